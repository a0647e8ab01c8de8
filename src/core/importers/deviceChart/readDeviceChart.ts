import Papa from 'papaparse';

import { FileProblemError } from '@/core/document/file/FileProblemError';
import type { ImportSource } from '../importSource';
import { createSubtask, type ImportTask } from '../importTask';
import { decodeText } from '../reading/decodeText';
import { type ChartRow, readParameter } from './chartParameter';
import { createChartSource } from './createChartSource';

/** More than MAX_PAGE_COUNT pages can show. */
const MAX_ROW_COUNT = 5_000;
const NAME_COLUMN = /(parameter|sound)[\s_-]*name"?[ \u00A0]*([,;\t|])/i;

export function isDeviceChart(head: string): boolean {
  return NAME_COLUMN.test(head);
}

/** "CC MSB", "cc-msb" and " cc_msb " are all `ccmsb`. */
function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z]/g, '');
}

/** The header and the rows below it. The header gives the delimiter; titles above it are ignored. */
function parseTable(text: string): string[][] {
  const match = NAME_COLUMN.exec(text);
  const headerStart = text.lastIndexOf('\n', match?.index) + 1;
  const table: string[][] = [];
  let rowNumber = text.slice(0, headerStart).split('\n').length - 1;
  Papa.parse<string[]>(text.slice(headerStart), {
    delimiter: match?.[2],
    newline: '\n',
    step({ data, errors }) {
      rowNumber++;
      if (errors.length > 0) {
        throw new FileProblemError(`Row ${rowNumber} has a misplaced or unclosed quotation mark.`);
      }
      if (data.some((cell) => cell.trim() !== '')) table.push(data);
      if (table.length > MAX_ROW_COUNT + 1) {
        const limit = MAX_ROW_COUNT.toLocaleString('en-US');
        throw new FileProblemError(`This chart has more than the limit of ${limit} rows.`);
      }
    },
  });
  return table;
}

function checkColumns(columns: readonly string[]): void {
  if (columns.includes('soundname')) {
    throw new FileProblemError(
      'This MIDI Guide file lists a device’s notes. Choose its parameter file, without “triggers” in the name.'
    );
  }
  if (!columns.includes('ccmsb') && !columns.includes('nrpnmsb')) {
    throw new FileProblemError('This chart has no cc_msb or nrpn_msb column.');
  }
}

export async function readDeviceChart(bytes: Uint8Array, task: ImportTask): Promise<ImportSource> {
  const parts: string[] = [];
  await decodeText([bytes], createSubtask(task, 0, 0.3), (part) => parts.push(part));
  const [header = [], ...records] = parseTable(parts.join('').replace(/\r\n?/g, '\n'));
  const columns = header.map(normalizeColumnName);
  checkColumns(columns);

  const parameters = [];
  for (const [index, cells] of records.entries()) {
    const row: ChartRow = {};
    columns.forEach((column, columnIndex) => (row[column] ??= cells[columnIndex]?.trim()));
    parameters.push(readParameter(row, index));
    await task.reportProgress(0.3 + (0.7 * index) / records.length);
  }
  if (parameters.length === 0) throw new FileProblemError('This chart has no parameters.');
  return createChartSource(parameters);
}
