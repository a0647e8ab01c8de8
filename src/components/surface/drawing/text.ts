import {
  Skia,
  type SkCanvas,
  type SkFont,
  type SkParagraph,
  type SkTextBlob,
} from '@shopify/react-native-skia';

import { clamp } from '@/core/common/math';
import type { Point, Rect } from '@/core/surface/geometry';
import { createBoundedCache, createSkiaCache } from './boundedCache';
import { getFont, getTypeface } from './fonts';
import type { SurfaceFont } from './loadTypefaces';
import { getPaint } from './paints';

/** Text shrinks to this fraction of its size before it is cut with an ellipsis. */
const MIN_SHRINK = 0.75;
const MIN_SHRINK_BEFORE_WRAP = 0.88;
/** The height of a capital letter in Inter and JetBrains Mono, in ems. */
export const CAP_HEIGHT = 0.727;
const ELLIPSIS = '…';
const COMBINING_MARK = /\p{M}/u;
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

export interface SurfaceTextStyle {
  font: SurfaceFont;
  size: number;
  color: string;
  /** Absent: `center`. */
  align?: keyof typeof ALIGNMENT_FRACTIONS;
  /** In ems. */
  letterSpacing?: number;
  isUppercase?: boolean;
  /** The text is cut without shrinking first. */
  hasFixedSize?: boolean;
}

const getCachedAdvance = createBoundedCache<number | null>(4096);

/** The advance in ems, or null when `character` needs a paragraph. */
function getAdvance(character: string, name: SurfaceFont): number | null {
  return getCachedAdvance(name + character, () => {
    // Only a paragraph places a combining mark over its letter.
    if (COMBINING_MARK.test(character)) return null;
    const font = getFont(name, 100);
    const glyphs = font?.getGlyphIDs(character);
    if (!font || !glyphs?.[0]) return null;
    return (font.getGlyphWidths(glyphs)[0] ?? 0) / 100;
  });
}

/** Advances in ems, or undefined when one of the characters needs a paragraph. */
function getAdvances(text: string, name: SurfaceFont): number[] | undefined {
  const advances = [...text].map((character) => getAdvance(character, name));
  return advances.every((advance) => advance !== null) ? advances : undefined;
}

const getCachedWidth = createBoundedCache<number | null>(8192);

/** The width in ems, or null when the text needs a system font. */
function getEmWidth(text: string, { font, letterSpacing = 0 }: SurfaceTextStyle): number | null {
  return getCachedWidth(`${font} ${letterSpacing} ${text}`, () => {
    const advances = getAdvances(text, font);
    return advances?.reduce((sum, advance) => sum + advance + letterSpacing, 0) ?? null;
  });
}

function truncateText(text: string, style: SurfaceTextStyle, maxEmWidth: number): string {
  const characters = [...text];
  const advances = getAdvances(text, style.font) ?? [];
  let width = getEmWidth(ELLIPSIS, style) ?? 1;
  const endIndex = advances.findIndex((advance) => {
    width += advance + (style.letterSpacing ?? 0);
    return width > maxEmWidth;
  });
  return endIndex <= 0 ? '' : characters.slice(0, endIndex).join('').trimEnd() + ELLIPSIS;
}

/** A paragraph is slower than plain glyphs, but falls back to system fonts and shapes any script. */
function createParagraph(text: string, style: SurfaceTextStyle, maxWidth: number): SkParagraph {
  const provider = Skia.TypefaceFontProvider.Make();
  const typeface = getTypeface(style.font);
  if (typeface) provider.registerFont(typeface, style.font);
  const paragraph = Skia.ParagraphBuilder.Make({ maxLines: 1, ellipsis: ELLIPSIS }, provider)
    .pushStyle({ fontFamilies: [style.font], fontSize: style.size, color: Skia.Color(style.color) })
    .addText(text)
    .build();
  paragraph.layout(maxWidth);
  provider.dispose();
  return paragraph;
}

function getAlignedX(rect: Rect, width: number, { align = 'center' }: SurfaceTextStyle): number {
  return rect.x + (rect.width - width) * ALIGNMENT_FRACTIONS[align];
}

function drawParagraph(
  canvas: SkCanvas,
  text: string,
  rect: Rect,
  style: SurfaceTextStyle
): number {
  const paragraph = createParagraph(text, style, rect.width);
  const width = paragraph.getLongestLine();
  const top = rect.y + (rect.height - paragraph.getHeight()) / 2;
  paragraph.paint(canvas, getAlignedX(rect, width, style), top);
  paragraph.dispose();
  return width;
}

interface GlyphRun {
  glyphs: number[];
  positions: Point[];
}

const getCachedGlyphRun = createBoundedCache<GlyphRun>(2048);

const getCachedBlob = createSkiaCache<SkTextBlob>(4096);

function createGlyphRun(text: string, font: SkFont, spacing: number): GlyphRun {
  const glyphs = font.getGlyphIDs(text);
  let nextX = 0;
  const positions = font.getGlyphWidths(glyphs).map((width) => {
    const position = { x: nextX, y: 0 };
    nextX += width + spacing;
    return position;
  });
  return { glyphs, positions };
}

/** Applies the case, and composes a letter and its accent into one character where one exists. */
function prepareText(text: string, style: SurfaceTextStyle): string {
  return (style.isUppercase ? text.toUpperCase() : text).normalize();
}

/** The width of `text` on one line, without shrinking. */
export function measureTextWidth(text: string, style: SurfaceTextStyle): number {
  if (text === '') return 0;
  const preparedText = prepareText(text, style);
  const emWidth = getEmWidth(preparedText, style);
  if (emWidth !== null) return emWidth * style.size;
  const paragraph = createParagraph(preparedText, style, Number.MAX_SAFE_INTEGER);
  const width = paragraph.getLongestLine();
  paragraph.dispose();
  return Math.ceil(width);
}

/** A line as it is drawn: shrunk, and then cut. */
interface FittedLine {
  text: string;
  size: number;
  width: number;
  /** Identifies its glyphs. */
  key: string;
}

/** Null when `source` needs a paragraph. */
function fitLine(source: string, style: SurfaceTextStyle, maxWidth: number): FittedLine | null {
  let text = prepareText(source, style);
  let emWidth = getEmWidth(text, style);
  if (emWidth === null) return null;
  const minSize = style.hasFixedSize ? style.size : style.size * MIN_SHRINK;
  const fittedSize = clamp(maxWidth / emWidth, minSize, style.size);
  // Half-point sizes keep the number of fonts small.
  const size = Math.floor(fittedSize * 2 + 0.01) / 2;
  if (emWidth * size > maxWidth + 0.5) {
    text = truncateText(text, style, maxWidth / size);
    emWidth = getEmWidth(text, style) ?? 0;
  }
  const key = `${style.font} ${size} ${style.letterSpacing} ${text}`;
  return { text, size, width: emWidth * size, key };
}

const getCachedLine = createBoundedCache<FittedLine | null>(8192);

/** Draws one line, centered vertically in `rect` and fitted to its width. Returns the width. */
export function drawFittedText(
  canvas: SkCanvas,
  source: string,
  rect: Rect,
  style: SurfaceTextStyle
): number {
  if (source === '' || rect.width <= 0) return 0;
  const { letterSpacing = 0, isUppercase, hasFixedSize } = style;
  const variant = (isUppercase ? 'u' : '') + (hasFixedSize ? 'f' : '');
  const line = getCachedLine(
    `${style.font}${variant} ${style.size} ${letterSpacing} ${rect.width} ${source}`,
    () => fitLine(source, style, rect.width)
  );
  if (!line) return drawParagraph(canvas, prepareText(source, style), rect, style);
  const { text, size, width, key } = line;
  const font = text === '' ? undefined : getFont(style.font, size);
  if (!font) return 0;

  const x = getAlignedX(rect, width, style);
  const baseline = rect.y + (rect.height + size * CAP_HEIGHT) / 2;
  if (letterSpacing) {
    const { glyphs, positions } = getCachedGlyphRun(key, () =>
      createGlyphRun(text, font, letterSpacing * size)
    );
    canvas.drawGlyphs(glyphs, positions, x, baseline, font, getPaint(style.color));
  } else {
    const blob = getCachedBlob(key, () => Skia.TextBlob.MakeFromText(text, font));
    canvas.drawTextBlob(blob, x, baseline, getPaint(style.color));
  }
  return width;
}

/** One line if `text` nearly fits `maxWidth`; otherwise two, broken at the space nearest the middle. */
export function wrapText(text: string, style: SurfaceTextStyle, maxWidth: number): string[] {
  if (text === '') return [];
  if (measureTextWidth(text, style) * MIN_SHRINK_BEFORE_WRAP <= maxWidth) return [text];
  const middle = text.length / 2;
  const [breakIndex] = [text.indexOf(' ', middle), text.lastIndexOf(' ', middle)]
    .filter((index) => index > 0)
    .sort((first, second) => Math.abs(first - middle) - Math.abs(second - middle));
  return breakIndex ? [text.slice(0, breakIndex), text.slice(breakIndex + 1)] : [text];
}

/** `style` at the size that the widest of several lines needs, so that they all match. */
export function shrinkTextStyle(
  lines: readonly string[],
  style: SurfaceTextStyle,
  maxWidth: number
): SurfaceTextStyle {
  if (lines.length < 2) return style;
  const width = Math.max(...lines.map((line) => measureTextWidth(line, style)));
  const scale = clamp(maxWidth / width, MIN_SHRINK * MIN_SHRINK_BEFORE_WRAP, 1);
  return { ...style, size: style.size * scale, hasFixedSize: true };
}
