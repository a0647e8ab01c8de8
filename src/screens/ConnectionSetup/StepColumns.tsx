import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { spacing } from '@/theme/tokens';

/** Stacks its children. In a short window they are side by side, so that none is out of view. */
export function StepColumns({ children }: PropsWithChildren): ReactElement {
  const isShort = useLayoutSize().sizeClass === 'compactLandscape';
  return (
    <View style={[styles.stack, isShort && styles.row]}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={[styles.stack, isShort && styles.column]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flex: 1, minWidth: 220 },
});
