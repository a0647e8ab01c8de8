import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

/** Lays fields out side by side. Give each the style `formStyles.cell`. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  return <View style={formStyles.row}>{children}</View>;
}

export const formStyles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  cell: { flex: 1 },
  wideCell: { flex: 2 },
  /** A button that is as high as the fields beside it. */
  fieldButton: { minHeight: 48 },
});
