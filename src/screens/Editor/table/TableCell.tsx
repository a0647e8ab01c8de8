import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { isIconName } from '@/components/common/iconCatalog';
import type { TableColumn, TableRow } from '@/core/editor/table/tableRows';
import { useActionAfterInput } from '@/hooks/usePendingInput';
import { palette, radii, spacing } from '@/theme/tokens';

interface CellContentProps {
  row: TableRow;
  column: TableColumn;
  text: string;
}

function CellContent({ row, column, text }: CellContentProps): ReactElement {
  if (column === 'color') return <View style={[styles.swatch, { backgroundColor: row.color }]} />;
  if (column === 'icon' && isIconName(row.icon)) return <Icon name={row.icon} />;
  const isBlank = text === '' || column === 'icon';
  const isInherited = column === 'channel' && row.event?.channel === undefined;
  return (
    <AppText
      variant={column === 'channel' || column === 'number' ? 'valueSmall' : 'button'}
      numberOfLines={1}
      color={isBlank || isInherited ? palette.textTertiary : palette.textPrimary}
    >
      {isBlank ? '–' : text}
    </AppText>
  );
}

interface TableCellProps extends CellContentProps {
  /** The accessible name, without the value. */
  name: string;
  style: ViewStyle;
  isSelected: boolean;
  /** Absent in a preview. */
  onPress?: () => void;
}

/** A plain Pressable, because a table mounts too many cells for an animation in each. */
export function TableCell(props: TableCellProps): ReactElement {
  const { name, text, style, isSelected, onPress } = props;
  const runPress = useActionAfterInput(() => onPress?.());
  const label = `${name}: ${text || 'None'}`;
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label} style={[styles.cell, style]}>
        <CellContent {...props} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={isSelected}
      style={({ pressed }) => [
        styles.cell,
        style,
        pressed && styles.pressedCell,
        isSelected && styles.selectedCell,
      ]}
      onPress={() => runPress()}
    >
      <CellContent {...props} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    justifyContent: 'center',
    paddingHorizontal: spacing.sm - 1,
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  pressedCell: { backgroundColor: palette.surfaceControl },
  selectedCell: { borderColor: palette.accent, backgroundColor: palette.accentSurface },
  swatch: { width: 22, height: 22, borderRadius: 11 },
});
