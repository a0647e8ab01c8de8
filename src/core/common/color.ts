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

/** Interpolates sRGB channels: `ratio` 0 gives `from`, 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const start = parseHexColor(from);
  const end = parseHexColor(to);
  const mixChannel = (index: 0 | 1 | 2): number =>
    start[index] + (end[index] - start[index]) * ratio;
  return formatHexColor([mixChannel(0), mixChannel(1), mixChannel(2)]);
}

function getRelativeLuminance(color: string): number {
  const linearizeChannel = (channel: number): number =>
    channel <= 10 ? channel / 255 / 12.92 : ((channel / 255 + 0.055) / 1.055) ** 2.4;
  const [red, green, blue] = parseHexColor(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** The WCAG 2 contrast ratio, in 1..21. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [getRelativeLuminance(first), getRelativeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
