import { useColumnScale, useFontScale } from '@/hooks/useFontScale';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { sizes } from '@/theme/tokens';

/** Every row has the same `height`, so that a list need not measure them. */
export function useMessageRowLayout(): { hasTwoLines: boolean; height: number } {
  const hasTwoLines = useLayoutSize().sizeClass === 'compactPortrait';
  const fontScale = useFontScale();
  const columnScale = useColumnScale();
  return { hasTwoLines, height: sizes.touchTarget * (hasTwoLines ? fontScale : columnScale) };
}
