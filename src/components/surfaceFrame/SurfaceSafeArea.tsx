import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/theme/tokens';
import { usePaneInsets } from './usePaneInsets';

/** Fills the pane and keeps `children` clear of the system bars that the pane touches. */
export function SurfaceSafeArea({ children }: PropsWithChildren): ReactElement {
  const { top, right, bottom, left } = usePaneInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return <View style={[styles.area, padding]}>{children}</View>;
}

const styles = StyleSheet.create({ area: { flex: 1, backgroundColor: palette.surfaceBase } });
