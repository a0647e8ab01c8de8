import { type ReactElement, useMemo, useRef, useState } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { formStyles } from '@/components/liveForm/FieldRow';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { formatCount } from '@/core/common/formatCount';
import { hasSeveralDestinations } from '@/core/document/destinations/destinations';
import type { CellContext } from '@/core/editor/table/parseCell';
import { previewTableEdit } from '@/core/editor/table/previewTableEdit';
import { changeTableRows } from '@/core/editor/table/tableEdit';
import {
  extendTarget,
  listTableColumns,
  readTableRows,
  type RowChanges,
  type TableChanges,
  type TableRow,
  type TableTarget,
} from '@/core/editor/table/tableRows';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { palette } from '@/theme/tokens';
import { useIsKeyboardVisible } from '@/hooks/window/useIsKeyboardVisible';
import { useWorkspace, useWorkspaceState } from '../workspace';
import { CellEditor } from './CellEditor';
import { PasteRowsSheet, TABLE_SHEET_WIDTH } from './PasteRowsSheet';
import { type CellPosition, TableGrid } from './TableGrid';
import { useTableContext } from './useTableContext';

interface TableSheetProps {
  /** Read once. The table then follows its own edits. */
  initialTarget: TableTarget;
  onClose: () => void;
}

function OpenTable(props: TableSheetProps & { context: CellContext }): ReactElement {
  const { initialTarget, context, onClose } = props;
  const { runEdit, updateView } = useWorkspace();
  const { layout, page } = useWorkspaceState((state) => state);
  const [target, setTarget] = useState(initialTarget);
  const [selectedCell, setSelectedCell] = useState<CellPosition>();
  const [isPasting, setIsPasting] = useState(false);
  const [pastedText, setPastedText] = useState('');
  const isLandscapePhone = useLayoutSize().sizeClass === 'compactLandscape';
  // Above the keyboard of a phone in landscape there is room only for the cell's field.
  const hasFooter = !(useIsKeyboardVisible() && isLandscapePhone);
  const listRef = useRef<FlatList<TableRow>>(null);
  const rows = useMemo(() => readTableRows(page, target), [page, target]);
  const columns = useMemo(() => {
    const hasDeviceChoice = hasSeveralDestinations(context.controller);
    return listTableColumns(rows).filter((column) => column !== 'device' || hasDeviceChoice);
  }, [rows, context]);
  const selectedRow = selectedCell && rows[selectedCell.rowIndex];

  function closeTable(): void {
    onClose();
    // Earlier, a new selection would have replaced the inspector that renders this sheet.
    if (target.kind === 'modules') updateView({ selectedIds: [...target.moduleIds] });
  }

  function applyPastedRows(changes: TableChanges): void {
    runEdit(changeTableRows(page.id, target, changes), {
      onApplied(addedIds) {
        setTarget(extendTarget(target, addedIds));
        setPastedText('');
        setIsPasting(false);
      },
    });
  }

  function selectNextRow({ rowIndex, column }: CellPosition): void {
    const index = rows.findIndex((row, other) => other > rowIndex && row.columns.includes(column));
    setSelectedCell(index === -1 ? undefined : { rowIndex: index, column });
    if (index !== -1) listRef.current?.scrollToIndex({ index, viewPosition: 0.3 });
  }

  function renderCellEditor(row: TableRow, cell: CellPosition): ReactElement {
    const toTableChanges = (changes: RowChanges): TableChanges => ({
      startIndex: cell.rowIndex,
      rows: [changes],
    });
    return (
      <CellEditor
        key={`${cell.rowIndex} ${cell.column}`}
        row={row}
        cell={cell}
        context={context}
        findRefusal={(changes) => {
          // `parseCell` has accepted a label or a channel; only a number depends on the module.
          if (changes.number === undefined) return undefined;
          const preview = previewTableEdit(
            layout,
            page.id,
            target,
            toTableChanges(changes),
            context.controller.destinations
          );
          return 'problem' in preview ? preview.problem : undefined;
        }}
        onChange={(changes) => runEdit(changeTableRows(page.id, target, toTableChanges(changes)))}
        onNextRow={() => selectNextRow(cell)}
      />
    );
  }

  return (
    <>
      <ModalSheet
        isVisible
        title="Edit as a table"
        subtitle={formatCount(rows.length, 'row')}
        maxWidth={TABLE_SHEET_WIDTH}
        isScrollable={false}
        contentGap={8}
        onClose={closeTable}
        footer={
          hasFooter && (
            <>
              <ActionButton
                label="Paste rows"
                icon="content-paste"
                style={formStyles.cell}
                onPress={() => {
                  setSelectedCell(undefined);
                  setIsPasting(true);
                }}
              />
              <ActionButton
                label="Done"
                variant="primary"
                style={formStyles.cell}
                onPress={closeTable}
              />
            </>
          )
        }
      >
        <View style={styles.editorBar}>
          {selectedRow ? (
            renderCellEditor(selectedRow, selectedCell)
          ) : (
            <AppText color={palette.textSecondary}>
              {rows.length > 0 && 'Tap a cell to change it. '}
              Paste rows from a spreadsheet to fill the table and add more.
            </AppText>
          )}
        </View>
        <TableGrid
          rows={rows}
          columns={columns}
          context={context}
          selectedCell={selectedCell}
          listRef={listRef}
          onSelectCell={setSelectedCell}
        />
      </ModalSheet>
      {isPasting && (
        <PasteRowsSheet
          target={target}
          rowCount={rows.length}
          columns={columns}
          context={context}
          text={pastedText}
          onChangeText={setPastedText}
          onApply={applyPastedRows}
          onClose={() => setIsPasting(false)}
        />
      )}
    </>
  );
}

export function TableSheet(props: TableSheetProps): ReactElement | undefined {
  const context = useTableContext();
  return context && <OpenTable {...props} context={context} />;
}

const styles = StyleSheet.create({ editorBar: { minHeight: 48, justifyContent: 'center' } });
