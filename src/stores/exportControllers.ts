import type { StoreApi } from 'zustand/vanilla';

import { divideTask, type SlicedTask } from '@/core/common/slicedTask';
import { runSteps } from '@/core/common/steps';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { type ControllerFileWriter, createFileWriter } from '@/core/document/file/createFileWriter';
import { FileProblemError } from '@/core/document/file/FileProblemError';
import { createFileName } from '@/core/document/file/fileNames';
import { listImageUris, replaceImageUris } from '@/core/document/listImageUris';
import type { AppServices } from '@/services/AppServices';
import type { OutgoingFile } from '@/services/files/FileService';
import type { ImageService } from '@/services/files/ImageService';
import { NewerRecordError, UnreadableRecordError } from '@/services/storage/storedJson';
import type { LibraryState } from './libraryStore';

export interface ExportRequest {
  title: string;
  /** Absent: a backup of the whole library. */
  controllerId?: string;
}

export interface ExportedFile {
  file: OutgoingFile;
  /** Sentences for the user about what could not be included. */
  warnings: string[];
}

async function removeMissingImages(
  images: ImageService,
  document: ControllerDocument
): Promise<ControllerDocument> {
  const missingImages = new Map<string, undefined>();
  for (const imageUri of listImageUris(document)) {
    if (!(await images.hasImage(imageUri))) missingImages.set(imageUri, undefined);
  }
  return replaceImageUris(document, missingImages);
}

/** Holds one controller or image in memory at a time. Resolves to the warnings. */
async function writeContent(
  images: ImageService,
  { entries: allEntries, damagedIds, readDocument }: LibraryState,
  controllerId: string | undefined,
  writer: ControllerFileWriter,
  task: SlicedTask
): Promise<string[]> {
  const isIncluded = (id: string): boolean => controllerId === undefined || id === controllerId;
  const entries = allEntries.filter(({ controller }) => isIncluded(controller.id));
  const warnings = damagedIds.some(isIncluded) ? ['Unreadable controllers were left out.'] : [];
  const itemCount = entries.length + new Set(entries.flatMap((entry) => entry.imageUris)).size;
  const imageUris = new Set<string>();
  const createItemTask = divideTask(task, itemCount);
  let hasController = false;

  for (const { controller } of entries) {
    try {
      const stored = await readDocument(controller.id);
      const document = await removeMissingImages(images, stored);
      if (document !== stored) {
        warnings.push(`A background image of “${controller.name}” is missing and was left out.`);
      }
      for (const imageUri of listImageUris(document)) imageUris.add(imageUri);
      await runSteps(writer.writeDocument(document), createItemTask());
      hasController = true;
    } catch (error) {
      if (!(error instanceof UnreadableRecordError)) throw error;
      const cause = error instanceof NewerRecordError ? 'needs an app update' : 'is damaged';
      warnings.push(`“${controller.name}” ${cause} and was left out.`);
    }
  }
  if (!hasController) {
    throw new FileProblemError(warnings[0] ?? 'There are no controllers to save yet.');
  }
  for (const imageUri of imageUris) {
    const base64 = await images.readImage(imageUri);
    if (base64 === undefined) throw new Error(`image "${imageUri}" was deleted during the export`);
    await runSteps(writer.writeImage(imageUri, base64), createItemTask());
  }
  writer.finish();
  return warnings;
}

/**
 * Writes a controller file. A damaged controller or a missing image is left out with a warning.
 * After a failure or a cancellation of `task`, no file is left.
 */
export async function exportControllers(
  { files, images }: AppServices,
  library: StoreApi<LibraryState>,
  { title, controllerId }: ExportRequest,
  task: SlicedTask
): Promise<ExportedFile> {
  const file = files.createFile(createFileName(title));
  try {
    const writer = createFileWriter(file.appendBytes, { isBackup: controllerId === undefined });
    const warnings = await writeContent(images, library.getState(), controllerId, writer, task);
    return { file, warnings };
  } catch (error) {
    file.discard();
    throw error;
  }
}
