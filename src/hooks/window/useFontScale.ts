import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { clamp } from '@/core/common/math';
import { fontScaleLimits } from '@/theme/tokens';

/** The largest factor by which the text below it follows the system size. */
export const FontScaleLimitContext = createContext<number>(fontScaleLimits.content);

/** The factor by which text here has grown, at least 1. Divide a width by it to choose a layout. */
export function useFontScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, useContext(FontScaleLimitContext));
}

/** The factor for a column's minimum width. Text wraps, so it is half the growth of the text. */
export function useColumnScale(): number {
  return (1 + useFontScale()) / 2;
}
