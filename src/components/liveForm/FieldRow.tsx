import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme/tokens';

/** From this font scale, three fields side by side would cut their labels. */
const WRAPPING_FONT_SCALE = 1.35;

/** Lays fields out side by side. Give each the style `formStyles.cell`. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const { fontScale } = useWindowDimensions();
  if (fontScale < WRAPPING_FONT_SCALE) return <View style={formStyles.row}>{children}</View>;
  return (
    <View style={[formStyles.row, styles.wrappingRow]}>
      {Children.map(children, (child) => child && <View style={styles.halfRow}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexWrap: 'wrap' },
  halfRow: { flexGrow: 1, flexBasis: '40%', flexDirection: 'row', gap: spacing.sm },
});

export const formStyles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  cell: { flex: 1 },
  wideCell: { flex: 2 },
  /** A button that is as high as the fields beside it. */
  fieldButton: { minHeight: 48 },
});
