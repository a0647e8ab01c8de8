import type { ReactElement } from 'react';

import { SelectField } from '@/components/fields/SelectField';
import { BufferedTextField } from '@/components/liveForm/BufferedField';
import {
  getDestinationName,
  getEventDestination,
  getEventProtocol,
  getStoredDestinationId,
} from '@/core/document/destinations/destinations';
import { COLUMN_NAMES } from '@/core/editor/table/formatCell';
import { CELL_ADVICE, type CellContext, parseCell } from '@/core/editor/table/parseCell';
import type { RowChanges, TableRow } from '@/core/editor/table/tableRows';
import { useActionAfterInput } from '@/hooks/usePendingInput';
import { ColorRow } from '../moduleFields/ColorRow';
import { IconField } from '../moduleFields/IconField';
import type { CellPosition } from './TableGrid';

interface CellEditorProps {
  row: TableRow;
  cell: CellPosition;
  context: CellContext;
  /** Why the table would refuse `changes`. */
  findRefusal: (changes: RowChanges) => string | undefined;
  onChange: (changes: RowChanges) => void;
  onNextRow: () => void;
}

function TypedCellEditor(props: CellEditorProps): ReactElement {
  const { row, cell, context, findRefusal, onChange, onNextRow } = props;
  const { column, rowIndex } = cell;
  const selectNextRow = useActionAfterInput(onNextRow);
  const number = column === 'channel' ? row.event?.channel : row.number;
  const parseText = (text: string): RowChanges | undefined =>
    column === 'channel' && text.trim() === ''
      ? { channel: undefined }
      : parseCell(column, text.trim(), context);
  return (
    <BufferedTextField
      label={`${COLUMN_NAMES[column]} of row ${rowIndex + 1}`}
      value={column === 'label' ? row.label : number?.toString()}
      placeholder={column === 'channel' ? 'Base channel' : undefined}
      inputMode={column === 'channel' ? 'numeric' : 'text'}
      autoCorrect={false}
      autoFocus
      selectTextOnFocus
      returnKeyType="next"
      submitBehavior="submit"
      validate={(text) => {
        const changes = parseText(text);
        return changes ? findRefusal(changes) : CELL_ADVICE[column];
      }}
      onChange={(text) => onChange(parseText(text) ?? {})}
      onSubmitEditing={() => selectNextRow()}
    />
  );
}

function DeviceCellEditor({ row, cell, context, onChange }: CellEditorProps): ReactElement | null {
  const { controller } = context;
  const protocol = row.event && getEventProtocol(row.event);
  if (!row.event || !protocol) return null;
  const options = controller.destinations
    .filter((destination) => destination.protocol === protocol)
    .map((destination) => ({ value: destination.id, label: getDestinationName(destination) }));
  return (
    <SelectField
      label={`Device of row ${cell.rowIndex + 1}`}
      options={options}
      value={getEventDestination(controller, row.event)?.id}
      onChange={(id) =>
        onChange({ device: { protocol, destinationId: getStoredDestinationId(controller, id) } })
      }
    />
  );
}

/** Edits the selected cell above the table, where neither scrolling nor the keyboard hides it. */
export function CellEditor(props: CellEditorProps): ReactElement {
  const { row, cell, onChange } = props;
  switch (cell.column) {
    case 'icon':
      return <IconField startsOpen value={row.icon} onChange={(icon) => onChange({ icon })} />;
    case 'color':
      return <ColorRow value={row.color} onChange={(color) => onChange({ color })} />;
    case 'device':
      return <DeviceCellEditor {...props} />;
    case 'label':
    case 'channel':
    case 'number':
      return <TypedCellEditor {...props} />;
  }
}
