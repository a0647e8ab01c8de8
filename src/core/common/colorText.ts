import { parseToRgba } from 'color2k';

import { CONTROL_HUES, formatHexColor } from './color';

const HUE_NAMES = ['Orange', 'Amber', 'Lime', 'Mint', 'Cyan', 'Blue', 'Violet', 'Pink', 'Silver'];

export const CONTROL_COLORS = CONTROL_HUES.map((color, index) => ({
  color,
  name: HUE_NAMES[index] ?? color,
}));

const [, amber, , mint, , , violet, , silver] = CONTROL_HUES;

/** These take precedence over the CSS colors of the same name, which are too dark or too harsh. */
const COLORS_BY_NAME = new Map<string, string>([
  ...CONTROL_COLORS.map(({ name, color }) => [name.toLowerCase(), color] as const),
  ['red', '#FF5A5C'],
  ['yellow', amber],
  ['green', mint],
  ['purple', violet],
  ['gray', silver],
  ['grey', silver],
]);

/** Converts a color's name, its hex digits or any CSS color to `#RRGGBB`. Opacity is ignored. */
export function parseColorText(text: string): string | undefined {
  const input = text.trim().toLowerCase();
  const namedColor = COLORS_BY_NAME.get(input);
  if (namedColor) return namedColor;
  try {
    const hasBareDigits = /^[\da-f]{6}([\da-f]{2})?$/.test(input);
    const [red, green, blue] = parseToRgba(hasBareDigits ? `#${input}` : input.replace(/ /g, ''));
    return Math.max(red, green, blue) > 255 ? undefined : formatHexColor([red, green, blue]);
  } catch {
    return undefined;
  }
}

/** The name of a standard color, or else `color` itself. */
export function getColorName(color: string): string {
  return CONTROL_COLORS.find((named) => named.color === color.toUpperCase())?.name ?? color;
}
