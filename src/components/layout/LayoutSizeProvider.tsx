import { type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Size } from '@/core/surface/geometry';
import { getSizeClass, LayoutSizeContext } from '@/hooks/window/useLayoutSize';

/** Measures its own view, because React Native's window dimensions describe one window only. */
export function LayoutSizeProvider({ children }: PropsWithChildren): ReactElement {
  const estimatedSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size>();
  const { width, height } = measuredSize ?? estimatedSize;
  const layoutSize = useMemo(
    () => ({ width, height, sizeClass: getSizeClass(width, height) }),
    [width, height]
  );
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another may report an empty layout.
        if (layout.width > 0 && layout.height > 0) setMeasuredSize(layout);
      }}
    >
      <LayoutSizeContext value={layoutSize}>{children}</LayoutSizeContext>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
