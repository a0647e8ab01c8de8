import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { useIsTextLarge } from './useIsTextLarge';

interface FieldRowProps extends PropsWithChildren {
  /** How many fields share a line with large text. */
  largeTextColumnCount?: 1 | 2;
}

/** Lays fields out side by side. Give each the style `formStyles.cell`. */
export function FieldRow({ largeTextColumnCount = 2, children }: FieldRowProps): ReactElement {
  if (!useIsTextLarge()) return <View style={formStyles.row}>{children}</View>;
  const cellStyle = [styles.wrappingCell, largeTextColumnCount === 1 && styles.fullLine];
  return (
    <View style={[formStyles.row, styles.wrappingRow]}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexWrap: 'wrap', alignItems: 'stretch' },
  wrappingCell: { flexGrow: 1, flexBasis: '40%', flexDirection: 'row', gap: spacing.sm },
  fullLine: { flexBasis: '100%' },
});

export const formStyles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  cell: { flex: 1 },
  wideCell: { flex: 2 },
});
