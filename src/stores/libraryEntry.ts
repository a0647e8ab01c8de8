import { z } from 'zod';

import { type ControllerDocument, controllerSchema } from '@/core/document/documentSchema';
import { listImageUris } from '@/core/document/listImageUris';
import { featureSchema } from '@/core/document/plans/features';
import { listRequiredFeatures } from '@/core/document/plans/requiredFeatures';

/** The fields of a controller that the Library lists without reading its pages. */
export const libraryEntrySchema = z.object({
  controller: controllerSchema,
  requiredFeatures: z.array(featureSchema),
  imageUris: z.array(z.string()),
});

export type LibraryEntry = z.infer<typeof libraryEntrySchema>;

export function createLibraryEntry(document: ControllerDocument): LibraryEntry {
  return {
    controller: document.controller,
    requiredFeatures: listRequiredFeatures(document),
    imageUris: listImageUris(document),
  };
}

export function findEntry(
  entries: readonly LibraryEntry[],
  controllerId: string
): LibraryEntry | undefined {
  return entries.find(({ controller }) => controller.id === controllerId);
}

export function sortEntries(entries: readonly LibraryEntry[]): LibraryEntry[] {
  return [...entries].sort((first, second) => first.controller.order - second.controller.order);
}
