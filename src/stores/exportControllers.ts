import type { StoreApi } from 'zustand/vanilla';

import type { ControllerDocument } from '@/core/document/documentSchema';
import { listImageUris, replaceImageUris } from '@/core/document/listImageUris';
import { serializeControllerFile } from '@/core/document/file/controllerFile';
import { FileProblemError } from '@/core/document/file/FileProblemError';
import type { AppServices } from '@/services/AppServices';
import { UnreadableRecordError } from '@/services/storage/storedJson';
import type { LibraryState } from './libraryStore';

export interface ExportedFile {
  text: string;
  /** Sentences for the user about what could not be included. */
  warnings: string[];
}

/** Serializes the controllers in `ids`. A damaged controller or a missing image costs nothing else. */
export async function exportControllers(
  services: AppServices,
  library: StoreApi<LibraryState>,
  ids: readonly string[]
): Promise<ExportedFile> {
  const controllers: ControllerDocument[] = [];
  const images: Record<string, string> = {};
  const hasUnreadableRecord = library.getState().damagedIds.some((id) => ids.includes(id));
  const warnings = hasUnreadableRecord ? ['Unreadable controllers were left out.'] : [];
  const entries = library
    .getState()
    .entries.filter(({ controller }) => ids.includes(controller.id));

  for (const { controller } of entries) {
    let document: ControllerDocument;
    try {
      document = await library.getState().loadDocument(controller.id);
    } catch (error) {
      if (!(error instanceof UnreadableRecordError)) throw error;
      warnings.push(`“${controller.name}” is damaged and was left out.`);
      continue;
    }
    const missingImages = new Map<string, undefined>();
    for (const imageUri of listImageUris(document)) {
      const base64 = images[imageUri] ?? (await services.images.readImage(imageUri));
      if (base64 === undefined) missingImages.set(imageUri, undefined);
      else images[imageUri] = base64;
    }
    if (missingImages.size > 0) {
      warnings.push(`A background image of “${controller.name}” is missing and was left out.`);
    }
    controllers.push(replaceImageUris(document, missingImages));
  }

  if (controllers.length === 0) {
    throw new FileProblemError(warnings[0] ?? 'There are no controllers to save yet.');
  }
  return { text: serializeControllerFile({ controllers, images }), warnings };
}
