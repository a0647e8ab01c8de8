import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurfaceSafeArea } from './SurfaceSafeArea';
import { SurfaceStrip, type SurfaceStripProps } from './SurfaceStrip';

type SurfaceFrameProps = PropsWithChildren<Omit<SurfaceStripProps, 'isStacked'>>;

/** The strip above `children`, which fill the rest of the safe area with no margin. */
export function SurfaceFrame({ children, ...strip }: SurfaceFrameProps): ReactElement {
  return (
    <SurfaceSafeArea>
      <SurfaceStrip {...strip} />
      <View style={styles.content}>{children}</View>
    </SurfaceSafeArea>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
