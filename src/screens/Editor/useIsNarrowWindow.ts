import { useLayoutSize } from '@/hooks/window/useLayoutSize';

const NARROW_WINDOW_WIDTH = 360;

/** True where each of the Editor's bars omits one button, so that its text stays readable. */
export function useIsNarrowWindow(): boolean {
  return useLayoutSize().width < NARROW_WINDOW_WIDTH;
}
