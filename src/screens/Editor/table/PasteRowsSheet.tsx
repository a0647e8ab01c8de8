import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { TextField } from '@/components/fields/TextField';
import { formStyles } from '@/components/liveForm/FieldRow';
import { EmptyState } from '@/components/notices/EmptyState';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { formatCount } from '@/core/common/formatCount';
import { COLUMN_NAMES } from '@/core/editor/table/formatCell';
import type { CellContext } from '@/core/editor/table/parseCell';
import { parsePastedRows } from '@/core/editor/table/parsePastedRows';
import { previewTableEdit } from '@/core/editor/table/previewTableEdit';
import type { TableChanges, TableColumn, TableTarget } from '@/core/editor/table/tableRows';
import { palette } from '@/theme/tokens';
import { useWorkspaceState } from '../workspace';
import { TableGrid } from './TableGrid';

export const TABLE_SHEET_WIDTH = 820;

const POSITION_OPTIONS = [
  { value: 'top', label: 'Overwrite' },
  { value: 'end', label: 'Add' },
] as const;

interface PasteRowsSheetProps {
  target: TableTarget;
  rowCount: number;
  columns: readonly TableColumn[];
  context: CellContext;
  /** Kept by the caller, so that closing the sheet loses nothing. */
  text: string;
  onChangeText: (text: string) => void;
  onApply: (changes: TableChanges) => void;
  onClose: () => void;
}

function describeChanges({ startIndex, rows }: TableChanges, rowCount: number): string {
  const changedCount = Math.min(rows.length, rowCount - startIndex);
  const addedCount = rows.length - changedCount;
  if (changedCount === 0) return `Adds ${formatCount(addedCount, 'row')}.`;
  const changedText = `Changes ${formatCount(changedCount, 'row')}`;
  return addedCount === 0 ? `${changedText}.` : `${changedText} and adds ${addedCount}.`;
}

export function PasteRowsSheet(props: PasteRowsSheetProps): ReactElement {
  const { target, rowCount, columns, context, text, onChangeText, onApply, onClose } = props;
  const { layout, page } = useWorkspaceState((state) => state);
  const [position, setPosition] = useState<'top' | 'end'>('top');
  const shownText = useDeferredValue(text);
  const startIndex = position === 'top' ? 0 : rowCount;

  const { problem, preview } = useMemo(() => {
    if (shownText.trim() === '') return {};
    const pasted = parsePastedRows(shownText, columns, context);
    if ('problem' in pasted) return { problem: pasted.problem };
    const changes = { startIndex, rows: pasted.rows };
    const result = previewTableEdit(
      layout,
      page.id,
      target,
      changes,
      context.controller.destinations
    );
    if ('problem' in result) return { problem: result.problem };
    const summary = [describeChanges(changes, rowCount), result.notice, ...pasted.notices];
    return { preview: { changes, rows: result.rows, summary: summary.filter(Boolean).join(' ') } };
  }, [shownText, columns, context, startIndex, layout, page.id, target, rowCount]);

  function changeText(nextText: string): void {
    // After the first paste, the keyboard would only cover the preview.
    if (text === '' && nextText.trim().includes('\n')) Keyboard.dismiss();
    onChangeText(nextText);
  }

  return (
    <ModalSheet
      isVisible
      title="Paste rows"
      maxWidth={TABLE_SHEET_WIDTH}
      isScrollable={false}
      onClose={onClose}
      footer={
        <>
          <SegmentedControl
            label="Where the rows go"
            options={POSITION_OPTIONS}
            value={position}
            style={formStyles.wideCell}
            onChange={setPosition}
          />
          <ActionButton
            label="Apply"
            variant="primary"
            isDisabled={!preview || shownText !== text}
            style={formStyles.cell}
            onPress={() => preview && onApply(preview.changes)}
          />
        </>
      }
    >
      <TextField
        label="Rows from a spreadsheet"
        placeholder="Paste here"
        isMonospace
        multiline
        numberOfLines={problem ? 5 : 2}
        minInputHeight={44}
        autoFocus
        value={text}
        error={problem}
        onChange={changeText}
      />
      {preview ? (
        <>
          <AppText role="status" color={palette.textSecondary}>
            {preview.summary}
          </AppText>
          <TableGrid
            rows={preview.rows}
            columns={columns}
            context={context}
            firstRowIndex={startIndex}
          />
        </>
      ) : (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState
            icon="table-arrow-down"
            title={problem ? 'Correct the text above' : 'Copy cells, then paste them'}
            message={`Use any of these columns, with or without a header: ${columns
              .map((column) => COLUMN_NAMES[column])
              .join(', ')}. Nothing changes until you tap Apply.`}
          />
        </ScrollView>
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 } });
