import type { Rect } from '@/core/surface/geometry';
import { BUTTON_GAP, BUTTON_HEIGHT, type DawElement, layoutButtonRows } from './elements';

/** As on a computer keyboard. */
const TALL_ROWS = [
  ['keypadClear', 'keypadEquals', 'keypadDivide', 'keypadMultiply'],
  ['keypad7', 'keypad8', 'keypad9', 'keypadMinus'],
  ['keypad4', 'keypad5', 'keypad6', 'keypadPlus'],
  ['keypad1', 'keypad2', 'keypad3', 'keypadPoint'],
  ['keypad0', 'keypadEnter'],
] as const;

const WIDE_ROWS = [
  ['keypad7', 'keypad8', 'keypad9', 'keypadDivide', 'keypadMultiply', 'keypadClear'],
  ['keypad4', 'keypad5', 'keypad6', 'keypadMinus', 'keypadPlus', 'keypadEquals'],
  ['keypad1', 'keypad2', 'keypad3', 'keypad0', 'keypadPoint', 'keypadEnter'],
] as const;

export function layoutKeypad(rect: Rect): DawElement[] {
  const isTall = rect.height + BUTTON_GAP >= TALL_ROWS.length * (BUTTON_HEIGHT + BUTTON_GAP);
  return layoutButtonRows(rect, isTall ? TALL_ROWS : WIDE_ROWS);
}
