import { formatHexColor } from '@/core/common/color';

// LED drive levels as 0xRRGGBB, from Akai's APC40 Mk2 Communications Protocol v1.2. Novation's
// palette differs by at most 6 in any channel.
// prettier-ignore
const LED_DRIVE_LEVELS = [
  0x000000, 0x1e1e1e, 0x7f7f7f, 0xffffff, 0xff4c4c, 0xff0000, 0x590000, 0x190000,
  0xffbd6c, 0xff5400, 0x591d00, 0x271b00, 0xffff4c, 0xffff00, 0x595900, 0x191900,
  0x88ff4c, 0x54ff00, 0x1d5900, 0x142b00, 0x4cff4c, 0x00ff00, 0x005900, 0x001900,
  0x4cff5e, 0x00ff19, 0x00590d, 0x001902, 0x4cff88, 0x00ff55, 0x00591d, 0x001f12,
  0x4cffb7, 0x00ff99, 0x005935, 0x001912, 0x4cc3ff, 0x00a9ff, 0x004152, 0x001019,
  0x4c88ff, 0x0055ff, 0x001d59, 0x000819, 0x4c4cff, 0x0000ff, 0x000059, 0x000019,
  0x874cff, 0x5400ff, 0x190064, 0x0f0030, 0xff4cff, 0xff00ff, 0x590059, 0x190019,
  0xff4c87, 0xff0054, 0x59001d, 0x220013, 0xff1500, 0x993500, 0x795100, 0x436400,
  0x033900, 0x005735, 0x00547f, 0x0000ff, 0x00454f, 0x2500cc, 0x7f7f7f, 0x202020,
  0xff0000, 0xbdff2d, 0xafed06, 0x64ff09, 0x108b00, 0x00ff87, 0x00a9ff, 0x002aff,
  0x3f00ff, 0x7a00ff, 0xb21a7d, 0x402100, 0xff4a00, 0x88e106, 0x72ff15, 0x00ff00,
  0x3bff26, 0x59ff71, 0x38ffcc, 0x5b8aff, 0x3151c6, 0x877fe9, 0xd31dff, 0xff005d,
  0xff7f00, 0xb9b000, 0x90ff00, 0x835d07, 0x392b00, 0x144c10, 0x0d5038, 0x15152a,
  0x16205a, 0x693c1c, 0xa8000a, 0xde513d, 0xd86a1c, 0xffe126, 0x9ee12f, 0x67b50f,
  0x1e1e30, 0xdcff6b, 0x80ffbd, 0x9a99ff, 0x8e66ff, 0x404040, 0x757575, 0xe0ffff,
  0xa00000, 0x350000, 0x1ad000, 0x074200, 0xb9b000, 0x3f3100, 0xb35f00, 0x4b1502,
];

export const PALETTE_INDICES = {
  dimWhite: 1,
  white: 3,
  red: 5,
  dimmestRed: 7,
  orange: 9,
  yellow: 13,
  green: 21,
  turquoise: 37,
  blue: 41,
  purple: 49,
} as const;

const GAMMA = 0.55;
// A fully saturated blue is unreadable on black, so every color gets some white.
const WHITE_RATIO = 0.25;

/** The drive levels of palette entry `index`, as 0xRRGGBB. */
export function getPaletteRgb(index: number): number {
  return LED_DRIVE_LEVELS[index] ?? 0;
}

/** Expands three channels in 0..127 to 0xRRGGBB. */
export function packRgb(red: number, green: number, blue: number): number {
  return (expandChannel(red) << 16) | (expandChannel(green) << 8) | expandChannel(blue);
}

function expandChannel(channel: number): number {
  return (channel << 1) | (channel >> 6);
}

/** Converts drive levels, which are linear light, to a color in which the dimmest LED shows. */
export function getScreenColor(rgb: number): string {
  const applyGamma = (shift: number): number => 255 * (((rgb >> shift) & 0xff) / 255) ** GAMMA;
  const red = applyGamma(16);
  const green = applyGamma(8);
  const blue = applyGamma(0);
  const peak = Math.max(red, green, blue);
  const addWhite = (channel: number): number => channel + (peak - channel) * WHITE_RATIO;
  return formatHexColor([addWhite(red), addWhite(green), addWhite(blue)]);
}

export function isRedHue(rgb: number): boolean {
  const red = rgb >> 16;
  return red > 3 * ((rgb >> 8) & 0xff) && red > 3 * (rgb & 0xff);
}
