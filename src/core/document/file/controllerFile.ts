import { createFinishedSteps, type Steps } from '@/core/common/steps';
import { countContent, type DocumentCounts } from '../countContent';
import type { Controller, ControllerDocument } from '../documentSchema';
import { listImageUris } from '../listImageUris';
import { FORMAT_VERSION } from '../migrations/migrate';
import { parseDocument } from './parseDocument';

export const FILE_FORMAT_NAME = 'faderloom';

/** One controller of a file. Everything but its document is always in memory. */
export interface FileEntry {
  controller: Controller;
  counts: DocumentCounts;
  imageUris: string[];
  /** Absent where keeping it would take too much memory. */
  document?: ControllerDocument;
  /** The result is validated. Throws FileProblemError. */
  readDocument: () => Steps<ControllerDocument>;
}

/** A shared controller, or a backup of many. docs/file-format.md describes it. */
export interface ControllerFile {
  entries: FileEntry[];
  /** Base64, or undefined when the file has no image `imageUri`. */
  readImage: (imageUri: string) => Steps<string | undefined>;
}

export function summarizeDocument(
  document: ControllerDocument
): Pick<FileEntry, 'controller' | 'counts' | 'imageUris'> {
  const { controller } = document;
  return { controller, counts: countContent(document), imageUris: listImageUris(document) };
}

/** A file of `documents` that have no images, such as the result of a conversion. */
export function createControllerFile(documents: readonly ControllerDocument[]): ControllerFile {
  return {
    entries: documents.map((document, index) => ({
      ...summarizeDocument(document),
      document,
      readDocument: () => parseDocument(document, FORMAT_VERSION, ['controllers', index]),
    })),
    readImage: () => createFinishedSteps(undefined),
  };
}
