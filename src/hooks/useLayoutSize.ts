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

export const LayoutSizeContext = createContext<LayoutSize | undefined>(undefined);

/** The size of the window, or of the pane when two controllers are side by side. */
export function useLayoutSize(): LayoutSize {
  const size = useContext(LayoutSizeContext);
  if (!size) throw new Error('useLayoutSize must be called below <LayoutSizeProvider>');
  return size;
}
