import { type Edge, type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSurfacePane } from './useSurfacePane';

/** The window's safe area insets, and 0 on an edge that faces the other pane. */
export function usePaneInsets(): EdgeInsets {
  const { safeEdges } = useSurfacePane();
  const insets = useSafeAreaInsets();
  const getInset = (edge: Edge): number => (safeEdges.includes(edge) ? insets[edge] : 0);
  return {
    top: getInset('top'),
    right: getInset('right'),
    bottom: getInset('bottom'),
    left: getInset('left'),
  };
}
