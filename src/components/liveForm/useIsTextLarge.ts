import { useFontScale } from '@/hooks/window/useFontScale';

/** From this font scale, three fields side by side would cut their labels. */
const LARGE_FONT_SCALE = 1.35;

export function useIsTextLarge(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
