import { MAX_IMPORT_BYTES } from '@/core/common/limits';
import { createFinishedSteps, scaleSteps, type Steps } from '@/core/common/steps';
import type { ControllerDocument } from '../documentSchema';
import { FORMAT_VERSION } from '../migrations/migrate';
import { imageUriSchema } from '@/core/moduleKinds/moduleSchema';
import {
  type ControllerFile,
  FILE_FORMAT_NAME,
  type FileEntry,
  summarizeDocument,
} from './controllerFile';
import { createFieldError, FileProblemError } from './FileProblemError';
import { parseDocument } from './parseDocument';
import { parseField } from './parseInSteps';
import { indexFields, readJson, readRawString } from './readJson';
import {
  type ByteRange,
  type ByteSource,
  createSyntaxError,
  type JsonContainer,
  scanContainer,
  STEP_BYTE_COUNT,
} from './scanJson';

/** Controllers that start after this many bytes of others are read again when they are needed. */
const MAX_RETAINED_BYTES = 8 * 1024 * 1024;
const BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];
const HEADER_BYTE_COUNT = 1024;
/** The base64 of the first bytes of a JPEG and of a PNG file. */
const IMAGE_SIGNATURES = ['/9j/', 'iVBORw0KGgo'];
/** The progress after the scan of the whole file, and after that of its two lists. */
const FIELDS_PROGRESS = 0.05;
const OUTLINE_PROGRESS = 0.1;
const JSON_SHARE = 0.2;

interface FileOutline {
  version: number;
  controllerRanges: ByteRange[];
  imageRanges: Map<string, ByteRange>;
}

const getLength = ({ start, end }: ByteRange): number => end - start;

/** Whether the file declares itself a library backup, which has no size limit. */
export function hasBackupHeader(source: ByteSource): boolean {
  const header = source.readRange(0, Math.min(source.size, HEADER_BYTE_COUNT));
  return /"isBackup"\s*:\s*true/.test(new TextDecoder().decode(header));
}

function checkVersion(version: unknown): number {
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new FileProblemError(
      `This file comes from a newer version of Faderloom (schemaVersion ${version}). ` +
        'Update the app to open it.'
    );
  }
  if (typeof version !== 'number' || !Number.isInteger(version) || version < 1) {
    throw createFieldError(['schemaVersion'], `It must be from 1 to ${FORMAT_VERSION}.`);
  }
  return version;
}

function* readFields(source: ByteSource): Steps<Map<string, ByteRange>> {
  const firstBytes = source.readRange(0, Math.min(source.size, BYTE_ORDER_MARK.length));
  const start = firstBytes.join() === BYTE_ORDER_MARK.join() ? BYTE_ORDER_MARK.length : 0;
  const root = yield* scanContainer(source, { start, end: source.size });
  if (!root) throw createSyntaxError();
  return root.isList ? new Map() : yield* scaleSteps(indexFields(source, root), 1, 1);
}

function* readOutline(source: ByteSource): Steps<FileOutline> {
  const fields = yield* scaleSteps(readFields(source), 0, FIELDS_PROGRESS);
  function* readField(name: string): Steps<unknown> {
    const range = fields.get(name);
    return range && (yield* scaleSteps(readJson(source, range), FIELDS_PROGRESS, FIELDS_PROGRESS));
  }
  function* scanField(name: string, isList: boolean): Steps<JsonContainer> {
    const range = fields.get(name);
    const container = range && (yield* scanContainer(source, range));
    if (container?.isList === isList) return container;
    throw createFieldError([name], `It must be ${isList ? 'a list' : 'an object'}.`);
  }

  if ((yield* readField('format')) !== FILE_FORMAT_NAME) {
    throw new FileProblemError(
      `This JSON file is not a Faderloom controller: its format field is not "${FILE_FORMAT_NAME}".`
    );
  }
  const version = checkVersion(yield* readField('schemaVersion'));
  const scanning = scanField('controllers', true);
  const { members } = yield* scaleSteps(scanning, FIELDS_PROGRESS, OUTLINE_PROGRESS);
  if (members.length === 0) throw createFieldError(['controllers'], 'The list is empty.');
  const images = yield* scaleSteps(scanField('images', false), OUTLINE_PROGRESS, OUTLINE_PROGRESS);
  const indexing = indexFields(source, images);
  const imageRanges = yield* scaleSteps(indexing, OUTLINE_PROGRESS, OUTLINE_PROGRESS);
  return { version, controllerRanges: members, imageRanges };
}

/** atob also accepts white space and missing padding, which give another byte count. */
function isBase64(text: string, allowsPadding: boolean): boolean {
  const paddingLength = allowsPadding && text.endsWith('=') ? (text.endsWith('==') ? 2 : 1) : 0;
  try {
    return atob(text).length === (text.length / 4) * 3 - paddingLength;
  } catch {
    return false;
  }
}

function* checkImage(source: ByteSource, imageUri: string, range: ByteRange): Steps<string> {
  const path = ['images', imageUri];
  parseField(imageUriSchema, imageUri, path);
  const text = yield* scaleSteps(readRawString(source, range), 0, 0.5);
  const problem = createFieldError(path, 'An image must be a JPEG or PNG file in base64.');
  if (text === undefined || !IMAGE_SIGNATURES.some((start) => text.startsWith(start))) {
    throw problem;
  }
  for (let start = 0; start < text.length; start += STEP_BYTE_COUNT) {
    const end = start + STEP_BYTE_COUNT;
    if (!isBase64(text.slice(start, end), end >= text.length)) throw problem;
    yield 0.5 + (0.5 * start) / text.length;
  }
  return text;
}

function* readEntry(
  source: ByteSource,
  { version, controllerRanges, imageRanges }: FileOutline,
  range: ByteRange,
  index: number
): Steps<FileEntry> {
  function* readDocument(): Steps<ControllerDocument> {
    const json = yield* scaleSteps(readJson(source, range), 0, JSON_SHARE);
    return yield* scaleSteps(parseDocument(json, version, ['controllers', index]), JSON_SHARE, 1);
  }
  const document = yield* readDocument();
  const summary = summarizeDocument(document);
  const missingUri = summary.imageUris.find((imageUri) => !imageRanges.has(imageUri));
  if (missingUri) {
    throw createFieldError(['images'], `A panel's imageUri "${missingUri}" is not in the file.`);
  }
  const precedingByteCount = range.start - (controllerRanges[0]?.start ?? 0);
  return precedingByteCount > MAX_RETAINED_BYTES
    ? { ...summary, readDocument }
    : createRetainedEntry(summary, document);
}

// Separate from readEntry, whose closures would otherwise keep every document in memory.
function createRetainedEntry(
  summary: ReturnType<typeof summarizeDocument>,
  document: ControllerDocument
): FileEntry {
  return { ...summary, document, readDocument: () => createFinishedSteps(document) };
}

/**
 * Checks the whole file, one controller or image at a time. Throws FileProblemError, naming the
 * cause and the field, at the first problem. `source` must stay readable while the result is used.
 */
export function* openControllerFile(source: ByteSource): Steps<ControllerFile> {
  const outline = yield* readOutline(source);
  let checkedByteCount = 0;
  function trackProgress<TResult>(steps: Steps<TResult>, range: ByteRange): Steps<TResult> {
    const getProgress = (): number =>
      OUTLINE_PROGRESS + ((1 - OUTLINE_PROGRESS) * checkedByteCount) / source.size;
    const start = getProgress();
    checkedByteCount += getLength(range);
    return scaleSteps(steps, start, getProgress());
  }

  const entries = new Map<string, FileEntry>();
  for (const [index, range] of outline.controllerRanges.entries()) {
    const entry = yield* trackProgress(readEntry(source, outline, range, index), range);
    const { id } = entry.controller;
    if (entries.has(id)) {
      const path = ['controllers', index, 'controller', 'id'];
      throw createFieldError(path, `The id "${id}" is used twice.`);
    }
    entries.set(id, entry);
  }
  const retainedImages = new Map<string, string>();
  for (const [imageUri, range] of outline.imageRanges) {
    const base64 = yield* trackProgress(checkImage(source, imageUri, range), range);
    if (source.size <= MAX_IMPORT_BYTES) retainedImages.set(imageUri, base64);
  }
  return {
    entries: [...entries.values()],
    *readImage(imageUri) {
      const range = outline.imageRanges.get(imageUri);
      return retainedImages.get(imageUri) ?? (range && (yield* readRawString(source, range)));
    },
  };
}
