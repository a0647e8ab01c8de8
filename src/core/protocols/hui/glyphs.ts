import type { SegmentDigit } from '../dawSurface/UnitProtocol';

const SPACE = 0x20;
const FIRST_HIGH_SYMBOL = 0x7e;
const TIME_DOT_BIT = 0x10;

/** The glyphs of codes 00..1F, and of 7E and 7F. The codes between them are ASCII. */
export interface CharacterSet {
  lowSymbols: string;
  highSymbols: string;
}

export const SMALL_CHARACTERS: CharacterSet = {
  lowSymbols: 'ì↑→↓←¿àØøòùŇÇêÉéèÆæÅåÄäÖöÜü℃℉ß£¥',
  highSymbols: '~░',
};

/** Codes 00..0F are undefined, and 10..18 are fragments of a bar, of which 14 is full. */
export const MAIN_CHARACTERS: CharacterSet = {
  lowSymbols: `${' '.repeat(16)}▏▎▌▊█▐▐▐▕♪℃℉▼►◄▲`,
  highSymbols: '→←',
};

export function decodeText(codes: Uint8Array, { lowSymbols, highSymbols }: CharacterSet): string {
  return Array.from(codes, (code) => {
    if (code < SPACE) return lowSymbols.charAt(code);
    return code < FIRST_HIGH_SYMBOL
      ? String.fromCharCode(code)
      : highSymbols.charAt(code - FIRST_HIGH_SYMBOL);
  }).join('');
}

/** Codes 00..1F are a hexadecimal digit and its dot. 30 is a dot alone, and the rest are blank. */
export function decodeTimeDigit(code: number): SegmentDigit {
  if (code >= SPACE) return { character: ' ', hasDot: code === (SPACE | TIME_DOT_BIT) };
  return {
    character: (code & 0x0f).toString(16).toUpperCase(),
    hasDot: (code & TIME_DOT_BIT) !== 0,
  };
}
