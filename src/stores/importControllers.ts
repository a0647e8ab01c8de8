import { revokeNetworkAccess } from '@/core/document/destinations';
import { createUniqueName } from '@/core/document/controllerNames';
import { copyDocument } from '@/core/document/copyWithNewIds';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { listImageUris, replaceImageUris } from '@/core/document/listImageUris';
import type { ControllerFile } from '@/core/document/file/controllerFile';
import { canAddController } from '@/core/document/plans/features';
import type { AppServices } from '@/services/AppServices';
import type { AppStores } from './appStores';
import { findEntry } from './libraryEntry';
import type { SaveResult } from './libraryStore';

export interface ImportOutcome {
  result: SaveResult;
  addedIds: string[];
}

/** Stores the images that `file` uses, and returns the new names of those whose name was taken. */
async function storeImages(
  { images, createId }: AppServices,
  file: ControllerFile
): Promise<Map<string, string>> {
  const usedUris = new Set(file.controllers.flatMap(listImageUris));
  const renamedUris = new Map<string, string>();
  for (const [imageUri, base64] of Object.entries(file.images)) {
    if (!usedUris.has(imageUri)) continue;
    const storedBase64 = await images.readImage(imageUri);
    if (storedBase64 === base64) continue;
    if (storedBase64 !== undefined) {
      renamedUris.set(imageUri, imageUri.replace(/[\w-]+(?=\.)/, createId()));
    }
    await images.writeImage(renamedUris.get(imageUri) ?? imageUri, base64);
  }
  return renamedUris;
}

/**
 * Adds every controller of `file`, or none when they exceed the plan's limit. A controller whose
 * id is taken is added as a copy. Rejects, with the library unchanged, when an image cannot be stored.
 */
export async function importControllers(
  services: AppServices,
  { library, plan }: AppStores,
  file: ControllerFile
): Promise<ImportOutcome> {
  const countBeforeLast = library.getState().entries.length + file.controllers.length - 1;
  if (!canAddController(plan.getState().plan, countBeforeLast)) {
    return { result: 'limitReached', addedIds: [] };
  }
  const renamedUris = await storeImages(services, file);
  const outcome: ImportOutcome = { result: 'saved', addedIds: [] };

  for (const imported of file.controllers) {
    const { entries, damagedIds, addDocument } = library.getState();
    let document: ControllerDocument = {
      ...replaceImageUris(imported, renamedUris),
      controller: revokeNetworkAccess(imported.controller),
    };
    const { id, name } = document.controller;
    if (damagedIds.includes(id) || findEntry(entries, id)) {
      const copy = copyDocument(document, services.createId, services.clock.getTimestamp());
      const existingNames = entries.map((entry) => entry.controller.name);
      const controller = { ...copy.controller, name: createUniqueName(name, existingNames) };
      document = { ...copy, controller };
    }
    const result = await addDocument(document);
    if (result !== 'limitReached') outcome.addedIds.push(document.controller.id);
    if (result !== 'saved') outcome.result = result;
  }
  return outcome;
}
