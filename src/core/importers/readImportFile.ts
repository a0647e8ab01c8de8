import type { ControllerFile } from '@/core/document/file/controllerFile';
import { FileProblemError } from '@/core/document/file/FileProblemError';
import { openControllerFile } from '@/core/document/file/openControllerFile';
import { createMemorySource } from '@/core/document/file/scanJson';
import { runSteps } from '@/core/common/steps';
import { readArticulationSet } from './articulations/readArticulationSet';
import { readExpressionMap } from './articulations/readExpressionMap';
import { findChartHeader } from './deviceChart/chartColumns';
import { readDeviceChart } from './deviceChart/readDeviceChart';
import type { ImportSource } from './importSource';
import { createSubtask, type SlicedTask } from '@/core/common/slicedTask';
import { extractZipEntry, inflateZlib, isZipArchive, isZlibStream } from './reading/decompress';
import { parseXml } from './reading/parseXml';
import { readMk1Layout } from './touchOsc/readMk1Layout';
import { readMk2Layout } from './touchOsc/readMk2Layout';
import { createNodeCollector } from './touchOsc/mk2Nodes';

const HEAD_BYTE_COUNT = 8 * 1024;
const DECOMPRESSION_SHARE = 0.15;
const KNOWN_EXTENSION = /\.(tosc|touchosc|expressionmap|plist|csv|tsv|txt|xml)$/i;
const SUPPORTED_FORMATS =
  'a Faderloom controller, a TouchOSC layout, a Cubase expression map, a Logic articulation set ' +
  'or a device chart';
/** An HTML doctype or root element, after any XML declaration and comments. */
const WEB_PAGE_START = /^(<\?xml[^>]*>\s*)?(<!--[^>]*>\s*)*<(!doctype\s+html|html|head|body)\b/i;

export type ImportedFile =
  { kind: 'native'; file: ControllerFile } | { kind: 'foreign'; source: ImportSource };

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

async function readCompressedSource(bytes: Uint8Array, task: SlicedTask): Promise<ImportSource> {
  const decompression = createSubtask(task, 0, DECOMPRESSION_SHARE);
  const chunks = await (isZipArchive(bytes)
    ? extractZipEntry(bytes, 'index.xml', decompression)
    : inflateZlib(bytes, decompression));
  if (chunks.length === 0) {
    throw new FileProblemError(
      'This archive is not a TouchOSC layout. Unpack it and choose a file from inside.'
    );
  }
  return readXmlSource(chunks, createSubtask(task, DECOMPRESSION_SHARE, 1));
}

function readSource(bytes: Uint8Array, head: string, task: SlicedTask): Promise<ImportSource> {
  if (isZipArchive(bytes) || isZlibStream(bytes)) return readCompressedSource(bytes, task);
  if (WEB_PAGE_START.test(head)) {
    throw new FileProblemError(
      'This is a web page; download the file itself. On the page, look for Download or Raw.'
    );
  }
  if (head.startsWith('<')) return readXmlSource([bytes], task);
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
  const head = new TextDecoder().decode(bytes.subarray(0, HEAD_BYTE_COUNT)).trimStart();
  if (/^[{[]/.test(head)) {
    const file = await runSteps(openControllerFile(createMemorySource(bytes)), task);
    return { kind: 'native', file };
  }
  const source = await readSource(bytes, head, task);
  const fileStem = KNOWN_EXTENSION.test(fileName) ? fileName.replace(KNOWN_EXTENSION, '') : '';
  const name = source.name.replace(KNOWN_EXTENSION, '').trim() || fileStem.replace(/_/g, ' ');
  return { kind: 'foreign', source: { ...source, name } };
}
