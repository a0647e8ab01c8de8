import { useColumnScale, useFontScale } from '@/hooks/window/useFontScale';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { sizes } from '@/theme/tokens';

/** Every row has the same `height`, so that a list need not measure them. */
export function useMessageRowLayout(): { hasTwoLines: boolean; height: number } {
  const hasTwoLines = useLayoutSize().sizeClass === 'compactPortrait';
  const fontScale = useFontScale();
  const columnScale = useColumnScale();
  return { hasTwoLines, height: sizes.touchTarget * (hasTwoLines ? fontScale : columnScale) };
}
