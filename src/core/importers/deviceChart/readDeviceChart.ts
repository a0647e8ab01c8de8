import Papa from 'papaparse';

import { FileProblemError } from '@/core/document/file/FileProblemError';
import type { ImportSource } from '../importSource';
import { createSubtask, type SlicedTask } from '@/core/common/slicedTask';
import { decodeText } from '../reading/decodeText';
import { type ChartHeader, readChartRow } from './chartColumns';
import { type ChartParameter, readParameter, readSounds } from './chartParameter';
import { createChartSource } from './createChartSource';

const MAX_ROW_COUNT = 5_000;

/** The rows of `text` below `header`, without the empty ones. */
function parseRecords(text: string, { lineIndex, delimiter }: ChartHeader): string[][] {
  const records: string[][] = [];
  let rowNumber = lineIndex + 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    skipFirstNLines: lineIndex + 1,
    step({ data, errors }) {
      rowNumber++;
      if (errors.length > 0) {
        throw new FileProblemError(`Row ${rowNumber} has a misplaced or unclosed quotation mark.`);
      }
      if (data.some((cell) => cell.trim() !== '')) records.push(data);
      if (records.length > MAX_ROW_COUNT) {
        const limit = MAX_ROW_COUNT.toLocaleString('en-US');
        throw new FileProblemError(`This chart has more than the limit of ${limit} rows.`);
      }
    },
  });
  return records;
}

export async function readDeviceChart(
  bytes: Uint8Array,
  header: ChartHeader,
  task: SlicedTask
): Promise<ImportSource> {
  const parts: string[] = [];
  await decodeText([bytes], createSubtask(task, 0, 0.3), (part) => parts.push(part));
  const records = parseRecords(parts.join('').trimStart().replace(/\r\n?/g, '\n'), header);

  const parameters: ChartParameter[] = [];
  for (const [index, cells] of records.entries()) {
    const row = readChartRow(header, cells);
    parameters.push(...(header.listsNotes ? readSounds(row, index) : [readParameter(row, index)]));
    await task.reportProgress(0.3 + (0.7 * index) / records.length);
  }
  if (parameters.length === 0) throw new FileProblemError('This chart has no rows.');
  return createChartSource(parameters, header.listsNotes ? 'sound' : 'parameter');
}
