import { cleanText } from '../importText';

const SYMBOL_SUBSTITUTES: Partial<Record<string, string>> = {
  '⏮': '|<',
  '⏭': '>|',
  '⏪': '<<',
  '⏩': '>>',
  '⏯': 'Play',
  '⏵': 'Play',
  '⏸': 'Pause',
  '⏹': 'Stop',
  '⏺': 'Rec',
  '◉': '●',
  'ⓘ': 'Info',
  '⇦': '←',
  '⇨': '→',
  '↦': '→',
  '↥': '↑',
  '↧': '↓',
};

/** Technical symbols, dingbats, emoji and icon fonts, which the surface's fonts lack. */
const UNSUPPORTED_SYMBOLS =
  /[◉ⓘ⇦⇨↦↥↧\u2300-\u23FF\u2500-\u259F\u2600-\u2BFF\uE000-\uF8FF\u{1F000}-\u{1FAFF}]|\uFE0F/gu;

export function cleanCaption(text: string): string {
  return cleanText(
    text.replace(UNSUPPORTED_SYMBOLS, (symbol) => SYMBOL_SUBSTITUTES[symbol] ?? ' ')
  );
}

/** "Goto start" for `/goto_start`, and "Mute" for `/strip/mute/3`. */
export function deriveCaption(oscAddress: string): string {
  const words =
    oscAddress
      .split('/')
      .filter((segment) => /^\D+$/.test(segment))
      .at(-1) ?? '';
  return cleanText(words.replace(/_/g, ' ')).replace(/^./, (letter) => letter.toUpperCase());
}
