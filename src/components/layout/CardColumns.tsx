import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColumnScale } from '@/hooks/window/useFontScale';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { spacing } from '@/theme/tokens';

const MIN_TWO_COLUMN_WIDTH = 740;

/** Two columns of cards, or one after the other in a narrow window. */
export function CardColumns({ start, end }: { start: ReactNode; end: ReactNode }): ReactElement {
  const isWide = useLayoutSize().width >= MIN_TWO_COLUMN_WIDTH * useColumnScale();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={columnStyle}>{start}</View>
      <View style={columnStyle}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
