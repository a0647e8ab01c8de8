import { createContext, useContext } from 'react';

export type SizeClass = 'regular' | 'compactPortrait' | 'compactLandscape';

export interface LayoutSize {
  width: number;
  height: number;
  sizeClass: SizeClass;
}

export function getSizeClass(width: number, height: number): SizeClass {
  if (height < 500) return 'compactLandscape';
  return width < 700 ? 'compactPortrait' : 'regular';
}

/** True for a pane that is both short and narrow, such as one of two on a phone. */
export function isHalfPhone({ width, sizeClass }: LayoutSize): boolean {
  return sizeClass === 'compactLandscape' && width < 560;
}

export const LayoutSizeContext = createContext<LayoutSize | undefined>(undefined);

/** The size of the window, or of the pane when two controllers are side by side. */
export function useLayoutSize(): LayoutSize {
  const size = useContext(LayoutSizeContext);
  if (!size) throw new Error('useLayoutSize must be called below <LayoutSizeProvider>');
  return size;
}
