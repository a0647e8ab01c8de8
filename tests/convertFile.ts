import { convertSource, type ImportOptions } from '@/core/importers/importSource';
import { readImportFile } from '@/core/importers/readImportFile';
import { UNSLICED_TASK } from './unslicedTask';
import { toBytes } from './importFixtures';

/** Reads and converts a file of another product. Ids count up, so equal files give equal results. */
export async function convertFile(
  content: string | Uint8Array,
  options: ImportOptions = {},
  { task = UNSLICED_TASK, fileName = 'content' } = {}
) {
  const bytes = typeof content === 'string' ? toBytes(content) : content;
  const imported = await readImportFile(bytes, fileName, task);
  if (imported.kind !== 'foreign') throw new Error('expected a file of another product');
  const { source } = imported;
  let idCount = 0;
  const context = {
    task,
    createId: () => `imported-${++idCount}`,
    timestamp: '2027-01-01T00:00:00.000Z',
  };
  const { document, report } = await convertSource(
    source,
    { ...source.defaultOptions, ...options },
    context
  );
  const modules = document.pages.flatMap((page) => page.modules);
  const findModule = (label: string) => modules.find((module) => module.label === label);
  return { document, report, modules, findModule };
}
