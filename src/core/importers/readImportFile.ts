import type { ControllerFile } from '@/core/document/file/controllerFile';
import { FileProblemError } from '@/core/document/file/FileProblemError';
import { openControllerFile } from '@/core/document/file/openControllerFile';
import { createMemorySource } from '@/core/document/file/scanJson';
import { runSteps } from '@/core/common/steps';
import {
  combineFiles,
  NOT_ARTICULATIONS_PROBLEM,
  type TemplateFile,
} from './articulations/combineFiles';
import { readArticulationSet } from './articulations/readArticulationSet';
import { readExpressionMap } from './articulations/readExpressionMap';
import { findChartHeader } from './deviceChart/chartColumns';
import { readDeviceChart } from './deviceChart/readDeviceChart';
import type { ImportSource } from './importSource';
import { createSubtask, type SlicedTask } from '@/core/common/slicedTask';
import { getFileStem, removeExtension } from './importText';
import { inflateZlib, isZipArchive, isZlibStream, listZipEntries } from './reading/decompress';
import { parseXml } from './reading/parseXml';
import { isReabankText } from './reaticulate/parseReabank';
import { readReabank } from './reaticulate/readReabank';
import { readMk1Layout } from './touchOsc/mk1/readMk1Layout';
import { readMk2Layout } from './touchOsc/mk2/readMk2Layout';
import { createNodeCollector } from './touchOsc/mk2/mk2Nodes';

const HEAD_BYTE_COUNT = 8 * 1024;
const DECOMPRESSION_SHARE = 0.15;
const MK1_ENTRY = /^index\.xml$/i;
const ARTICULATION_ENTRY = /\.(expressionmap|plist|reabank|xml|txt)$/i;
/** Directories, and the hidden files that macOS and Windows add to an archive. */
const SYSTEM_ENTRY = /[/\\]$|(^|[/\\])(\.[^./\\]|__MACOSX|Thumbs\.db$|desktop\.ini$)/i;
const SUPPORTED_FORMATS =
  'a Faderloom controller, a TouchOSC layout, a Cubase expression map, a Logic articulation set, ' +
  'a Reaticulate bank or a device chart';
/** An HTML doctype or root element, after any XML declaration and comments. */
const WEB_PAGE_START = /^(<\?xml[^>]*>\s*)?(<!--[^>]*>\s*)*<(!doctype\s+html|html|head|body)\b/i;

export type ImportedFile =
  { kind: 'native'; file: ControllerFile } | { kind: 'foreign'; source: ImportSource };

export interface NamedFile {
  name: string;
  readBytes: () => Promise<Uint8Array>;
}

async function readXmlSource(chunks: Uint8Array[], task: SlicedTask): Promise<ImportSource> {
  const collector = createNodeCollector();
  const root = await parseXml(chunks, createSubtask(task, 0, 0.85), collector.consumeElement);
  const remainingTask = createSubtask(task, 0.85, 1);
  switch (root.name) {
    case 'lexml':
      return readMk2Layout(collector.listChildNodes(root), remainingTask);
    case 'layout':
      return readMk1Layout(root, remainingTask);
    case 'InstrumentMap':
      return readExpressionMap(root);
    case 'plist':
      return readArticulationSet(root);
    default:
      throw new FileProblemError(`This XML file is not ${SUPPORTED_FORMATS}.`);
  }
}

function readHead(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes.subarray(0, HEAD_BYTE_COUNT)).trimStart();
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((count, chunk) => count + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** A file of a template is never unpacked, so archives do not nest. */
function createTemplateFile({ name, readBytes }: NamedFile): TemplateFile {
  return {
    path: name,
    async readSource(task) {
      const bytes = await readBytes();
      const head = readHead(bytes);
      if (head.startsWith('<') || isReabankText(head)) return readTextSource(bytes, head, task);
      throw new FileProblemError(NOT_ARTICULATIONS_PROBLEM);
    },
  };
}

/** A TouchOSC Mk1 layout, or else the files of a template. */
async function readArchiveSource(bytes: Uint8Array, task: SlicedTask): Promise<ImportSource> {
  const entries = await listZipEntries(
    bytes,
    (path) => ARTICULATION_ENTRY.test(path) && !SYSTEM_ENTRY.test(path),
    createSubtask(task, 0, DECOMPRESSION_SHARE)
  );
  const remainingTask = createSubtask(task, DECOMPRESSION_SHARE, 1);
  const layoutChunks = entries.find(({ path }) => MK1_ENTRY.test(path))?.chunks;
  if (layoutChunks) return readXmlSource(layoutChunks, remainingTask);
  if (!entries.some(({ chunks }) => chunks)) {
    throw new FileProblemError(
      'This archive is not a TouchOSC layout, and has no articulation files. Unpack it and choose a file from inside.'
    );
  }
  const files = entries
    .filter(({ path }) => !SYSTEM_ENTRY.test(path))
    .map(({ path, chunks = [] }) => ({
      name: path.replace(/\\/g, '/'),
      readBytes: () => Promise.resolve(concatenateChunks(chunks)),
    }));
  return readTemplateFiles(files, remainingTask);
}

async function readSource(
  bytes: Uint8Array,
  head: string,
  task: SlicedTask
): Promise<ImportSource> {
  if (isZipArchive(bytes)) return readArchiveSource(bytes, task);
  if (!isZlibStream(bytes)) return readTextSource(bytes, head, task);
  const chunks = await inflateZlib(bytes, createSubtask(task, 0, DECOMPRESSION_SHARE));
  return readXmlSource(chunks, createSubtask(task, DECOMPRESSION_SHARE, 1));
}

function readTextSource(bytes: Uint8Array, head: string, task: SlicedTask): Promise<ImportSource> {
  if (WEB_PAGE_START.test(head)) {
    throw new FileProblemError(
      'This is a web page; download the file itself. On the page, look for Download or Raw.'
    );
  }
  if (head.startsWith('<')) return readXmlSource([bytes], task);
  if (isReabankText(head)) return readReabank(bytes, task);
  const chartHeader = findChartHeader(head.split(/\r\n?|\n/));
  if (chartHeader) return readDeviceChart(bytes, chartHeader, task);
  if (head.startsWith('bplist')) {
    throw new FileProblemError(
      'This is a binary property list. Save the articulation set from Logic Pro again, which writes XML.'
    );
  }
  if (bytes.length === 0) throw new FileProblemError('This file is empty.');
  throw new FileProblemError(
    `This file is not ${SUPPORTED_FORMATS}. A chart needs a header such as “Parameter,CC”, and text must be saved as UTF-8.`
  );
}

/**
 * Recognizes the format by content, because an Android `content:` URI may carry no name.
 * `fileName` only names a source that stores no name. Rejects with FileProblemError.
 */
export async function readImportFile(
  bytes: Uint8Array,
  fileName: string,
  task: SlicedTask
): Promise<ImportedFile> {
  const head = readHead(bytes);
  if (/^[{[]/.test(head)) {
    const file = await runSteps(openControllerFile(createMemorySource(bytes)), task);
    return { kind: 'native', file };
  }
  const source = await readSource(bytes, head, task);
  const name = removeExtension(source.name) || getFileStem(fileName);
  return { kind: 'foreign', source: { ...source, name } };
}

/** Combines the articulation files among `files` into one source. Rejects with FileProblemError. */
export function readTemplateFiles(
  files: readonly NamedFile[],
  task: SlicedTask
): Promise<ImportSource> {
  return combineFiles(files.map(createTemplateFile), task);
}
