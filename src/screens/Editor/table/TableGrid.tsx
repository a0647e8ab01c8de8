import { type ReactElement, type Ref, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { COLUMN_NAMES, formatCell } from '@/core/editor/table/formatCell';
import type { CellContext } from '@/core/editor/table/parseCell';
import type { TableColumn, TableRow } from '@/core/editor/table/tableRows';
import { useFontScale } from '@/hooks/window/useFontScale';
import { palette, radii, spacing } from '@/theme/tokens';
import { TableCell } from './TableCell';

export interface CellPosition {
  rowIndex: number;
  column: TableColumn;
}

/** In points, at the default text size. The label takes the remaining width. */
const COLUMN_WIDTHS: Record<TableColumn, number> = {
  label: 88,
  icon: 44,
  color: 44,
  device: 120,
  channel: 44,
  number: 94,
};
const ROW_NUMBER_WIDTH = 32;
const ROW_HEIGHT = 45;
/** From this width on, the narrow columns get more room. */
const WIDE_TABLE_WIDTH = 560;
const WIDE_COLUMN_SCALE = 1.5;

interface TableGridProps {
  rows: readonly TableRow[];
  columns: readonly TableColumn[];
  context: CellContext;
  /** The index that the first of `rows` has in the whole table. */
  firstRowIndex?: number;
  selectedCell?: CellPosition;
  /** Absent in a preview. */
  onSelectCell?: (cell: CellPosition) => void;
  listRef?: Ref<FlatList<TableRow>>;
}

/** Virtualized, and scrolls sideways when its columns do not fit. */
export function TableGrid(props: TableGridProps): ReactElement {
  const { rows, columns, context, firstRowIndex = 0, selectedCell, onSelectCell, listRef } = props;
  const [viewportWidth, setViewportWidth] = useState(0);
  const textScale = Math.max(1, useFontScale());
  const isWide = viewportWidth >= WIDE_TABLE_WIDTH * textScale;
  const scale = textScale * (isWide ? WIDE_COLUMN_SCALE : 1);
  const rowHeight = Math.max(ROW_HEIGHT, Math.round(32 * textScale));
  const minWidth = columns.reduce((sum, column) => sum + COLUMN_WIDTHS[column], ROW_NUMBER_WIDTH);
  const rowNumberStyle = [styles.rowNumber, { width: ROW_NUMBER_WIDTH * scale }];
  const getColumnStyle = (column: TableColumn): ViewStyle =>
    column === 'label' ? styles.fill : { width: COLUMN_WIDTHS[column] * scale };

  function renderCell(row: TableRow, { rowIndex, column }: CellPosition): ReactElement {
    const style = getColumnStyle(column);
    if (!row.columns.includes(column)) return <View key={column} style={style} />;
    return (
      <TableCell
        key={column}
        row={row}
        column={column}
        name={`${COLUMN_NAMES[column]} of row ${rowIndex + 1}`}
        text={formatCell(row, column, context)}
        style={style}
        isSelected={selectedCell?.rowIndex === rowIndex && selectedCell.column === column}
        onPress={onSelectCell && (() => onSelectCell({ rowIndex, column }))}
      />
    );
  }

  return (
    <View style={styles.frame}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      >
        <View style={{ width: Math.max(viewportWidth, minWidth * scale) }}>
          <View aria-hidden style={styles.header}>
            <View style={rowNumberStyle} />
            {columns.map((column) => (
              <View key={column} style={getColumnStyle(column)}>
                <AppText variant="label" color={palette.textSecondary} style={styles.title}>
                  {column === 'channel' && !isWide ? 'Ch' : COLUMN_NAMES[column]}
                </AppText>
              </View>
            ))}
          </View>
          <FlatList
            ref={listRef}
            data={rows}
            tabIndex={onSelectCell ? undefined : 0}
            initialNumToRender={14}
            windowSize={3}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
            renderItem={({ item, index }) => (
              <View style={[styles.row, { height: rowHeight }]}>
                <View aria-hidden style={rowNumberStyle}>
                  <AppText variant="label" color={palette.textTertiary}>
                    {firstRowIndex + index + 1}
                  </AppText>
                </View>
                {columns.map((column) =>
                  renderCell(item, { rowIndex: firstRowIndex + index, column })
                )}
              </View>
            )}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.borderDefault,
    backgroundColor: palette.surfaceField,
  },
  header: { flexDirection: 'row', backgroundColor: palette.surfaceRaised },
  title: { paddingLeft: spacing.sm, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: palette.borderDivider },
  rowNumber: { alignItems: 'center', justifyContent: 'center' },
});
