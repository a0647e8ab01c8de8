/** The keys of a hardware keyboard or page-turner pedal that a remote mapping can use. */

export interface HardwareKey {
  /** The W3C `KeyboardEvent.code`, which documents store. */
  code: string;
  /** For the user. */
  name: string;
  /** On the USB HID keyboard page, which iOS reports. */
  hidUsage: number;
  androidKeyCode: number;
}

type KeyRow = [code: string, name: string, hidUsage: number, androidKeyCode: number];

const NAVIGATION_ROWS: KeyRow[] = [
  ['Enter', 'Return', 0x28, 66],
  ['Backspace', 'Backspace', 0x2a, 67],
  ['Space', 'Space', 0x2c, 62],
  ['Home', 'Home', 0x4a, 122],
  ['PageUp', 'Page Up', 0x4b, 92],
  ['End', 'End', 0x4d, 123],
  ['PageDown', 'Page Down', 0x4e, 93],
  ['ArrowRight', 'Right arrow', 0x4f, 22],
  ['ArrowLeft', 'Left arrow', 0x50, 21],
  ['ArrowDown', 'Down arrow', 0x51, 20],
  ['ArrowUp', 'Up arrow', 0x52, 19],
];
const LETTER_ROWS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map((letter, index): KeyRow => [
  `Key${letter}`,
  letter,
  0x04 + index,
  29 + index,
]);
// HID orders the digits from 1 to 0, and Android from 0 to 9.
const DIGIT_ROWS = [...'1234567890'].map((digit, index): KeyRow => [
  `Digit${digit}`,
  digit,
  0x1e + index,
  7 + Number(digit),
]);
const FUNCTION_ROWS = Array.from({ length: 12 }, (_, index): KeyRow => [
  `F${index + 1}`,
  `F${index + 1}`,
  0x3a + index,
  131 + index,
]);

export const HARDWARE_KEYS: readonly HardwareKey[] = [
  ...NAVIGATION_ROWS,
  ...LETTER_ROWS,
  ...DIGIT_ROWS,
  ...FUNCTION_ROWS,
].map(([code, name, hidUsage, androidKeyCode]) => ({ code, name, hidUsage, androidKeyCode }));

export function findHardwareKey(code: string): HardwareKey | undefined {
  return HARDWARE_KEYS.find((key) => key.code === code);
}
