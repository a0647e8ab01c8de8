import { z } from 'zod';

import { type ControllerDocument, controllerSchema } from '@/core/document/documentSchema';
import { listOpenedControllerIds } from '@/core/document/events/eventOwners';
import { listImageUris } from '@/core/document/listImageUris';
import { featureSchema } from '@/core/document/plans/features';
import { listRequiredFeatures } from '@/core/document/plans/requiredFeatures';

/** The fields of a controller that the Library lists without reading its pages. */
export const libraryEntrySchema = z.object({
  controller: controllerSchema,
  requiredFeatures: z.array(featureSchema),
  imageUris: z.array(z.string()),
  /** The controllers that its actions open. Absent: none. */
  openedControllerIds: z.array(z.string()).optional(),
});

export type LibraryEntry = z.infer<typeof libraryEntrySchema>;

export function createLibraryEntry(document: ControllerDocument): LibraryEntry {
  const openedControllerIds = listOpenedControllerIds(document);
  return {
    controller: document.controller,
    requiredFeatures: listRequiredFeatures(document),
    imageUris: listImageUris(document),
    ...(openedControllerIds.length > 0 && { openedControllerIds }),
  };
}

export function findEntry(
  entries: readonly LibraryEntry[],
  controllerId: string
): LibraryEntry | undefined {
  return entries.find(({ controller }) => controller.id === controllerId);
}

/** The names of the other controllers that have an action that opens `controllerId`. */
export function listOpenerNames(entries: readonly LibraryEntry[], controllerId: string): string[] {
  return entries
    .filter(({ openedControllerIds }) => openedControllerIds?.includes(controllerId))
    .flatMap(({ controller }) => (controller.id === controllerId ? [] : controller.name));
}

export function sortEntries(entries: readonly LibraryEntry[]): LibraryEntry[] {
  return [...entries].sort((first, second) => first.controller.order - second.controller.order);
}
