import { getControlHue, mixColors } from '@/core/common/color';
import type { BillboardLook } from '@/core/document/gridStateSchema';
import { MISSING_GLYPH, PIXEL_GLYPHS } from './pixelFont';
import { GRID_SIZE } from '@/core/protocols/launchpad/protocol';

const CAPITAL_TOP_ROW = 6;
const RAINBOW_HUE_COUNT = 8;
/** By billboard speed, 1..7. */
const PADS_PER_SECOND = [3, 5, 7, 10, 14, 19, 25];

/** Characters that Unicode decomposition does not reduce to the font. */
// prettier-ignore
const SUBSTITUTIONS: Readonly<Record<string, string>> = {
  ß: 'ss', Æ: 'AE', æ: 'ae', Œ: 'OE', œ: 'oe', Ø: 'O', ø: 'o', Ł: 'L', ł: 'l', Đ: 'D', đ: 'd',
  Ð: 'D', ð: 'd', Þ: 'Th', þ: 'th', ı: 'i', '‘': "'", '’': "'", '“': '"', '”': '"', '„': '"',
  '–': '-', '—': '-', '❤': '♥', '♫': '♪', '🎵': '♪',
};

export interface TextColumn {
  /** Bit 0 is the bottom row. */
  bits: number;
  glyphIndex: number;
}

export interface TextStyle {
  color: string;
  look: BillboardLook;
}

export function getPadsPerSecond(speed: number): number {
  return PADS_PER_SECOND[speed - 1] ?? 1;
}

/** Splits `text` into characters, without accents and variation selectors. */
function listBaseCharacters(text: string): string[] {
  const toolbarped = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|\ufe0f/g, '')
    .replace(/\s/g, ' ');
  return [...toolbarped].flatMap((character) => [...(SUBSTITUTIONS[character] ?? character)]);
}

/** The distinct characters of `text` that are drawn as a block. */
export function listMissingCharacters(text: string): string[] {
  return [...new Set(listBaseCharacters(text))].filter((character) => !PIXEL_GLYPHS[character]);
}

function rasterizeGlyph(glyph: string): number[] {
  const rows = glyph.split(' ');
  return [...(rows[0] ?? '')].map((_, column) =>
    rows.reduce(
      (bits, row, index) => (row[column] === '#' ? bits | (1 << (CAPITAL_TOP_ROW - index)) : bits),
      0
    )
  );
}

/** The columns of `text` from left to right, with one empty column after each glyph. */
export function rasterizeText(text: string): TextColumn[] {
  return listBaseCharacters(text).flatMap((character, glyphIndex) =>
    [...rasterizeGlyph(PIXEL_GLYPHS[character] ?? MISSING_GLYPH), 0].map((bits) => ({
      bits,
      glyphIndex,
    }))
  );
}

/** The color of the pixel in `row` (0 is the bottom) of `column`. Undefined when it is unlit. */
export function getPixelColor(
  { color, look }: TextStyle,
  column: TextColumn | undefined,
  row: number
): string | undefined {
  const isInGlyph = column !== undefined && (column.bits & (1 << row)) !== 0;
  if (look === 'inverted') return isInGlyph ? undefined : color;
  if (!isInGlyph) return undefined;
  if (look === 'rainbow') return getControlHue(column.glyphIndex % RAINBOW_HUE_COUNT);
  return look === 'gradient' ? mixColors(color, '#FFFFFF', (row / GRID_SIZE) ** 2) : color;
}
