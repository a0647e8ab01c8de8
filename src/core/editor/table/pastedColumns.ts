/** Decides what each pasted column holds: from a header, or else from its cells. */

import { type CellContext, findMessageType, parseCell } from './parseCell';
import type { NumberedType } from './rowEvents';
import { TABLE_COLUMNS, type TableColumn } from './tableRows';

export interface PastedColumn {
  column: TableColumn;
  /** From a header such as "CC" or "Note". */
  messageType?: NumberedType;
}

/** Undefined for a column that is not used. */
export type PastedColumns = (PastedColumn | undefined)[];

const HEADER_PATTERNS: Record<TableColumn, RegExp> = {
  label: /^(label|name|title|text|(command|articulation|patch|button|step)( name)?)$/,
  icon: /^(icon|symbol)( name)?$/,
  color: /^colou?r$/,
  device: /^(device|destination|port|to)$/,
  channel: /^(midi )?(channel|chan|ch)$/,
  number: /^(midi )?(number|value|(cc|controller|note|keyswitch|pc|program)( number| no)?)$/,
};

/** The columns whose type is guessed from this many rows at most. */
const SAMPLE_ROW_COUNT = 50;

function readHeaderCell(text: string): PastedColumn | undefined {
  const words = text.toLowerCase().match(/[a-z\d]+/g) ?? [];
  const column = TABLE_COLUMNS.find((name) => HEADER_PATTERNS[name].test(words.join(' ')));
  return column && { column, messageType: words.map(findMessageType).find(Boolean) };
}

/** Undefined when `cells` are data: "Text" or "Note" alone can be the label of a command. */
export function readHeader(cells: readonly string[]): PastedColumns | undefined {
  const columns = cells.map(readHeaderCell);
  const filledCells = cells.filter(Boolean);
  const isSingleTitle = filledCells.length === 1 && /^(label|name)$/i.test(filledCells.join());
  const hasNumber = filledCells.some((cell) => /^[\d#]+\d$|^\d$/.test(cell));
  const isHeader = isSingleTitle || (columns.filter(Boolean).length >= 2 && !hasNumber);
  return isHeader ? columns : undefined;
}

/**
 * The first column of text is the label. Other columns are recognized by most of their cells. Of
 * the numeric ones, the last is the number and the one before it the channel.
 */
export function guessColumns(
  records: readonly (readonly string[])[],
  availableColumns: readonly TableColumn[],
  context: CellContext
): PastedColumns {
  const columnCount = Math.max(...records.map((cells) => cells.length));
  const samples = Array.from({ length: columnCount }, (_, index) =>
    records.flatMap((cells) => cells[index] || []).slice(0, SAMPLE_ROW_COUNT)
  );
  const columns: PastedColumns = samples.map(() => undefined);
  const isMostly = (column: TableColumn, index: number): boolean => {
    const cells = samples[index] ?? [];
    return cells.filter((cell) => parseCell(column, cell, context)).length > cells.length / 2;
  };
  const listFreeIndexes = (): number[] =>
    samples.flatMap((cells, index) => (cells.length > 0 && !columns[index] ? index : []));
  const assignColumn = (column: TableColumn, index: number | undefined): void => {
    if (index !== undefined && availableColumns.includes(column)) columns[index] = { column };
  };
  const findLastIndex = (column: TableColumn): number | undefined =>
    listFreeIndexes()
      .filter((index) => isMostly(column, index))
      .at(-1);

  const isText = (index: number): boolean =>
    !isMostly('number', index) && !isMostly('color', index);
  const labelIndex = listFreeIndexes().find(isText);
  assignColumn('label', labelIndex);
  for (const column of ['number', 'color', 'device', 'icon'] as const) {
    assignColumn(column, findLastIndex(column));
  }
  // Numbers before the label count the rows.
  const channelIndex = findLastIndex('channel');
  if (channelIndex !== undefined && channelIndex > (labelIndex ?? -1)) {
    assignColumn('channel', channelIndex);
  }
  if (labelIndex === undefined) assignColumn('label', listFreeIndexes()[0]);
  return columns;
}
