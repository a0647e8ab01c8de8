import { getContrastRatio, mixColors } from '@/core/common/color';
import { palette } from '@/theme/tokens';
import { createBoundedCache } from './boundedCache';

export const BLACK = '#000000';
export const WHITE = '#FFFFFF';
const MIN_TEXT_CONTRAST = 4.5;

/** Every color of one control, derived from its hue. */
export interface Shades {
  /** Panel and strip. */
  tint: string;
  /** Track and display. */
  track: string;
  /** Unlit button. */
  idle: string;
  /** Border. */
  border: string;
  /** Unlit arc and scale marks. Translucent, so that it also shows on a texture or an image. */
  scale: string;
  /** Value, cap and lit button. */
  active: string;
  /** The far end of a value bar's gradient. */
  deep: string;
  /** Text on a dark background. */
  light: string;
  /** Text on `active`. */
  dark: string;
}

const NEUTRAL_SHADES: Shades = {
  tint: palette.surfaceCard,
  track: palette.surfaceSunken,
  idle: '#212124',
  border: '#38383D',
  scale: '#C9CBD33D',
  active: '#C9CBD3',
  deep: '#4C4D50',
  light: '#E4E4E8',
  dark: '#141415',
};

const getCachedShades = createBoundedCache<Shades>(512);

function createShades(color: string): Shades {
  let hue = color;
  while (getContrastRatio(hue, mixColors(BLACK, hue, 0.1)) < MIN_TEXT_CONTRAST) {
    hue = mixColors(hue, WHITE, 0.06);
  }
  return {
    tint: mixColors('#121214', hue, 0.085),
    track: mixColors(palette.surfaceSunken, hue, 0.05),
    idle: mixColors('#141416', hue, 0.15),
    border: mixColors('#141416', hue, 0.28),
    scale: applyOpacity(hue, 0.24),
    active: hue,
    deep: mixColors(hue, BLACK, 0.62),
    light: mixColors(hue, WHITE, 0.45),
    dark: mixColors(BLACK, hue, 0.1),
  };
}

/** `color` is #RRGGBB, lightened until text on it is readable, or `neutral` for the app's grays. */
export function getShades(color: string): Shades {
  return color === 'neutral' ? NEUTRAL_SHADES : getCachedShades(color, () => createShades(color));
}

/** Turns #RRGGBB into #RRGGBBAA. `opacity` is in 0..1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

export function mixWithWhite(color: string, ratio: number): string {
  return mixColors(color, WHITE, ratio);
}

export function mixWithBlack(color: string, ratio: number): string {
  return mixColors(color, BLACK, ratio);
}
