import { useFontScale } from '@/hooks/window/useFontScale';
import { fontScaleLimits } from '@/theme/tokens';

/** The factor by which large text enlarges the Editor's bars, palette and inspector. */
export function useChromeScale(): number {
  return Math.min(useFontScale(), fontScaleLimits.chrome);
}
