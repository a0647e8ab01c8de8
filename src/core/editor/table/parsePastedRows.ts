/** Reads rows that were copied from a spreadsheet or a CSV file. */

import Papa from 'papaparse';

import { MAX_MODULES_PER_PAGE, MAX_STEP_LIST_ENTRIES } from '@/core/common/limits';
import { CELL_ADVICE, type CellContext, parseCell } from './parseCell';
import { guessColumns, type PastedColumns, readHeader } from './pastedColumns';
import type { RowChanges, TableColumn } from './tableRows';

const MAX_PASTED_ROWS = Math.max(MAX_MODULES_PER_PAGE, MAX_STEP_LIST_ENTRIES);
const MAX_PASTED_LENGTH = 500_000;
const MAX_PASTED_COLUMNS = 64;
/** Titles and notes above a header. */
const MAX_TITLE_ROWS = 10;
const MAX_QUOTED_LENGTH = 30;
const DELIMITERS = ['\t', ';', ','];
/** The fence of a code block, and Excel's declaration of the delimiter. */
const MARKUP_LINE = /^(```\w*|sep=.)$/gm;

/** `notices` say what was left out. `problem` is for the user too. */
export type PastedRows = { rows: RowChanges[]; notices: string[] } | { problem: string };

interface PastedRecord {
  lineNumber: number;
  cells: string[];
}

/** A cell can hold line breaks, no-break spaces and invisible characters. */
function cleanCell(text: string): string {
  return text
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
}

function splitRecords(text: string, delimiter: string): PastedRecord[] {
  const options = { delimiter, newline: '\n' } as const;
  const quoted = Papa.parse<string[]>(text, options);
  // A spreadsheet does not quote a copied cell that only contains a quotation mark, as in 12" Tom.
  const { data } =
    quoted.errors.length > 0 ? Papa.parse<string[]>(text, { ...options, fastMode: true }) : quoted;
  return data
    .map((cells, index) => ({ lineNumber: index + 1, cells: cells.map(cleanCell) }))
    .filter(({ cells }) => cells.some(Boolean));
}

function findHeaderIndex(records: readonly PastedRecord[]): number {
  return records.slice(0, MAX_TITLE_ROWS + 1).findIndex(({ cells }, index) => {
    const titleCount = readHeader(cells)?.filter(Boolean).length ?? 0;
    return titleCount > (index === 0 ? 0 : 1);
  });
}

/** A spreadsheet copies tabs. Another delimiter counts only in a header or on most lines. */
function readRecords(text: string): PastedRecord[] {
  for (const delimiter of DELIMITERS.filter((candidate) => text.includes(candidate))) {
    const records = splitRecords(text, delimiter);
    const header = records[findHeaderIndex(records)];
    const splitCount = records.filter(({ cells }) => cells.length > 1).length;
    if (header ? header.cells.length > 1 : splitCount > records.length / 2) return records;
  }
  return splitRecords(text, '\t');
}

function quoteCell(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/** A blank cell changes nothing. */
function readRows(
  records: readonly PastedRecord[],
  columns: PastedColumns,
  context: CellContext
): RowChanges[] | string {
  const rows: RowChanges[] = [];
  for (const { lineNumber, cells } of records) {
    const row: RowChanges = {};
    for (const [index, pasted] of columns.entries()) {
      const text = cells[index];
      if (!pasted || !text) continue;
      const changes = parseCell(pasted.column, text, context);
      if (!changes)
        return `Line ${lineNumber} has ${quoteCell(text)}. ${CELL_ADVICE[pasted.column]}`;
      if (pasted.column === 'number' && row.number !== undefined) {
        return `Line ${lineNumber} has two numbers. Keep one of them.`;
      }
      Object.assign(row, pasted.messageType && { messageType: pasted.messageType }, changes);
    }
    rows.push(row);
  }
  return rows;
}

function listUnusedColumns(
  records: readonly PastedRecord[],
  columns: PastedColumns,
  header: PastedRecord | undefined
): string[] {
  const columnCount = Math.max(...records.map(({ cells }) => cells.length));
  return Array.from({ length: columnCount }).flatMap((_, index) => {
    const firstCell = columns[index] ? undefined : records.find(({ cells }) => cells[index]);
    return firstCell ? quoteCell(header?.cells[index] || (firstCell.cells[index] ?? '')) : [];
  });
}

/** Keeps the first column of each kind that the table has. "CC" and "Note" may stand side by side. */
function selectColumns(columns: PastedColumns, available: readonly TableColumn[]): PastedColumns {
  const hasTypedNumber = columns.some((pasted) => pasted?.messageType);
  return columns.map((pasted, index) => {
    if (!pasted || !available.includes(pasted.column)) return undefined;
    if (pasted.column === 'number' && hasTypedNumber) return pasted.messageType && pasted;
    const isFirst = columns.findIndex((other) => other?.column === pasted.column) === index;
    return isFirst ? pasted : undefined;
  });
}

export function parsePastedRows(
  text: string,
  availableColumns: readonly TableColumn[],
  context: CellContext
): PastedRows {
  const tooManyRows = `Paste at most ${MAX_PASTED_ROWS.toLocaleString('en-US')} rows at a time.`;
  if (text.length > MAX_PASTED_LENGTH) return { problem: `This is too much text. ${tooManyRows}` };
  const allRecords = readRecords(text.replace(/\r\n?/g, '\n').replace(MARKUP_LINE, ''));
  const headerIndex = findHeaderIndex(allRecords);
  const header = allRecords[headerIndex];
  const headerText = header?.cells.join();
  const records = allRecords
    .slice(headerIndex + 1)
    .filter(({ cells }) => cells.join() !== headerText);
  if (records.length === 0) return { problem: 'There are no rows here yet. Paste at least one.' };
  if (records.length > MAX_PASTED_ROWS) return { problem: tooManyRows };
  if (records.some(({ cells }) => cells.slice(MAX_PASTED_COLUMNS).some(Boolean))) {
    return { problem: `Paste at most ${MAX_PASTED_COLUMNS} columns.` };
  }

  const cellRows = records.map(({ cells }) => cells.slice(0, MAX_PASTED_COLUMNS));
  const columns = selectColumns(
    (header && readHeader(header.cells)) ?? guessColumns(cellRows, availableColumns, context),
    availableColumns
  );
  const rows = readRows(records, columns, context);
  if (typeof rows === 'string') return { problem: rows };
  const unusedColumns = listUnusedColumns(records, columns, header);
  const notices = [
    headerIndex > 0 && 'The lines above the header are left out.',
    unusedColumns.length > 0 && `Columns left out: ${unusedColumns.join(', ')}.`,
  ];
  return { rows, notices: notices.filter((notice) => notice !== false) };
}
