import { getContrast } from 'color2k';

/** The colors offered for modules, and the default colors of DAW strips. */
export const CONTROL_HUES = [
  '#FF7A33',
  '#FFC247',
  '#AEE04A',
  '#3DDCA8',
  '#38C8F2',
  '#6698FF',
  '#A988FF',
  '#FF70B8',
  '#C9CBD3',
] as const;

/** Red, green and blue, each in 0..255. */
export type RgbChannels = [number, number, number];

export function getControlHue(index: number): string {
  return CONTROL_HUES[index % CONTROL_HUES.length] ?? CONTROL_HUES[0];
}

/** Parses `#RRGGBB`. */
export function parseHexColor(color: string): RgbChannels {
  const packed = Number.parseInt(color.slice(1, 7), 16);
  return [packed >> 16, (packed >> 8) & 0xff, packed & 0xff];
}

export function formatHexColor([red, green, blue]: RgbChannels): string {
  const packed = (Math.round(red) << 16) | (Math.round(green) << 8) | Math.round(blue);
  return `#${packed.toString(16).padStart(6, '0').toUpperCase()}`;
}

/**
 * Interpolates sRGB channels: `ratio` 0 gives `from`, 1 gives `to`. Pads call it on every redraw,
 * and the `mix` of color2k takes about ten times as long without a JIT.
 */
export function mixColors(from: string, to: string, ratio: number): string {
  const start = parseHexColor(from);
  const end = parseHexColor(to);
  const mixChannel = (index: 0 | 1 | 2): number =>
    start[index] + (end[index] - start[index]) * ratio;
  return formatHexColor([mixChannel(0), mixChannel(1), mixChannel(2)]);
}

/** The WCAG 2 contrast ratio, in 1..21. */
export const getContrastRatio = getContrast;
