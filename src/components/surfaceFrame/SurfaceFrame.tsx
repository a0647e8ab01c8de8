import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurfaceSafeArea } from './SurfaceSafeArea';
import { SurfaceToolbar, type SurfaceToolbarProps } from './SurfaceToolbar';
import { useAppRequests } from './useAppRequests';

type SurfaceFrameProps = PropsWithChildren<Omit<SurfaceToolbarProps, 'isStacked'>>;

/** The toolbar above `children`, which fill the rest of the safe area with no margin. */
export function SurfaceFrame({ children, ...toolbar }: SurfaceFrameProps): ReactElement {
  useAppRequests();
  return (
    <SurfaceSafeArea>
      <SurfaceToolbar {...toolbar} />
      <View style={styles.content}>{children}</View>
    </SurfaceSafeArea>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
