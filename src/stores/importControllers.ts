import { divideTask, type SlicedTask } from '@/core/common/slicedTask';
import { runSteps } from '@/core/common/steps';
import { createUniqueName } from '@/core/document/controllerNames';
import { retargetControllers } from '@/core/document/copyWithNewIds';
import { revokeNetworkAccess } from '@/core/document/destinations/destinations';
import type { ControllerFile } from '@/core/document/file/controllerFile';
import { replaceImageUris } from '@/core/document/listImageUris';
import { canAddController } from '@/core/document/plans/features';
import type { AppServices } from '@/services/AppServices';
import type { AppStores } from './appStores';
import { isIdTaken } from './libraryStore';

/** `stopped`: `error` is the failure or the cancellation. The controllers added before it stay. */
export type ImportOutcome =
  | { result: 'saved' | 'limitReached'; addedIds: string[] }
  | { result: 'stopped'; addedIds: string[]; error: unknown };

/** Stores the images in `imageUris`, and returns the new names of those whose name was taken. */
async function storeImages(
  { images, createId }: AppServices,
  file: ControllerFile,
  imageUris: ReadonlySet<string>,
  createItemTask: () => SlicedTask
): Promise<Map<string, string>> {
  const renamedUris = new Map<string, string>();
  for (const imageUri of imageUris) {
    const base64 = await runSteps(file.readImage(imageUri), createItemTask());
    const storedBase64 = await images.readImage(imageUri);
    if (base64 === undefined || storedBase64 === base64) continue;
    if (storedBase64 !== undefined) {
      renamedUris.set(imageUri, imageUri.replace(/[\w-]+(?=\.)/, createId()));
    }
    await images.writeImage(renamedUris.get(imageUri) ?? imageUri, base64);
  }
  return renamedUris;
}

/**
 * Adds the controllers of `file` one at a time, or none when they exceed the plan's limit. Every
 * image is stored before the first controller. A name that the library has already gets a number.
 */
export async function importControllers(
  services: AppServices,
  { library, plan }: AppStores,
  file: ControllerFile,
  task: SlicedTask
): Promise<ImportOutcome> {
  const listNames = (): string[] =>
    library.getState().entries.map((entry) => entry.controller.name);
  const initialNames = listNames();
  const addedIds: string[] = [];
  if (!canAddController(plan.getState().plan, initialNames.length + file.entries.length - 1)) {
    return { result: 'limitReached', addedIds };
  }
  const fileNames = file.entries.map((entry) => entry.controller.name);
  const imageUris = new Set(file.entries.flatMap((entry) => entry.imageUris));
  const createItemTask = divideTask(task, imageUris.size + file.entries.length);
  // Known before the first controller is stored, because an action may open a later one.
  const copyIds = new Map(
    file.entries
      .filter(({ controller }) => isIdTaken(library.getState(), controller.id))
      .map(({ controller }) => [controller.id, services.createId()])
  );

  try {
    const renamedUris = await storeImages(services, file, imageUris, createItemTask);
    for (const entry of file.entries) {
      const document = await runSteps(entry.readDocument(), createItemTask());
      const imported = retargetControllers(document, copyIds);
      const controller = revokeNetworkAccess(imported.controller);
      const name = initialNames.includes(controller.name)
        ? createUniqueName(controller.name, [...listNames(), ...fileNames])
        : controller.name;
      const id = await library.getState().importDocument(
        {
          ...replaceImageUris(imported, renamedUris),
          controller: { ...controller, name },
        },
        copyIds.get(controller.id)
      );
      if (id === undefined) return { result: 'limitReached', addedIds };
      addedIds.push(id);
    }
  } catch (error) {
    return { result: 'stopped', addedIds, error };
  }
  return { result: 'saved', addedIds };
}
