import { divideTask, type SlicedTask } from '@/core/common/slicedTask';
import { FileProblemError } from '@/core/document/file/FileProblemError';
import { addReportEntry, createReport } from '../importReport';
import type { ImportSource } from '../importSource';
import { getFileStem } from '../importText';
import type { ArticulationBank } from './articulation';
import { type BankCollection, createBankSource } from './createBankSource';

export const NOT_ARTICULATIONS_PROBLEM =
  'It is not an expression map, an articulation set or a Reaticulate bank.';

export interface TemplateFile {
  path: string;
  /** Rejects with FileProblemError. */
  readSource: (task: SlicedTask) => Promise<ImportSource>;
}

async function readCollection(file: TemplateFile, task: SlicedTask): Promise<BankCollection> {
  const { collection } = await file.readSource(task);
  if (!collection) throw new FileProblemError(NOT_ARTICULATIONS_PROBLEM);
  return collection;
}

/** One source with the banks of `files`, in the order of their paths. Other files are reported. */
export async function combineFiles(
  files: readonly TemplateFile[],
  task: SlicedTask
): Promise<ImportSource> {
  const { compare } = new Intl.Collator('en', { numeric: true });
  const createFileTask = divideTask(task, files.length);
  const report = createReport();
  const banks: ArticulationBank[] = [];
  for (const file of [...files].sort((first, second) => compare(first.path, second.path))) {
    try {
      const collection = await readCollection(file, createFileTask());
      for (const bank of collection.banks)
        banks.push({ ...bank, fallbackName: bank.fallbackName ?? getFileStem(file.path) });
      for (const { category, name, reason } of collection.notes ?? [])
        addReportEntry(report, category, `${file.path} › ${name}`, reason);
    } catch (error) {
      if (!(error instanceof FileProblemError)) throw error;
      addReportEntry(report, 'file', file.path, error.message);
    }
  }
  if (banks.length > 0)
    return createBankSource({ formatName: 'Template', name: '', banks, notes: report.entries });
  const damaged = report.entries.find(({ reason }) => reason !== NOT_ARTICULATIONS_PROBLEM);
  throw new FileProblemError(
    damaged
      ? `No file could be read. “${damaged.name}”: ${damaged.reason}`
      : 'Only articulation files can be imported together. Choose other files one at a time.'
  );
}
