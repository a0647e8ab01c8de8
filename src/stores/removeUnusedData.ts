import type { AppServices } from '@/services/AppServices';
import type { LibraryState } from './libraryStore';
import { findLiveStateOwner } from './liveStateRecord';
import type { StorageState } from './storageStore';

/** Removes the values and images of deleted controllers. Runs at launch, before any edit. */
export async function removeUnusedData(
  { storage, images }: AppServices,
  { entries, damagedIds, newerIds }: LibraryState,
  { newerRecordNames }: StorageState
): Promise<void> {
  // A newer version may refer to this data in a way that this version cannot see.
  if (newerIds.length > 0 || newerRecordNames.length > 0) return;
  try {
    const keys = await storage.listKeys();
    const ids = new Set([...entries.map((entry) => entry.controller.id), ...damagedIds]);
    await storage.removeKeys(
      keys.filter((key) => {
        const ownerId = findLiveStateOwner(key);
        return ownerId !== undefined && !ids.has(ownerId);
      })
    );
    // Drafts and unreadable controllers may use images that no library entry lists.
    if (damagedIds.length > 0 || keys.some((key) => key.startsWith('draft/'))) return;
    await images.deleteOtherImages(new Set(entries.flatMap((entry) => entry.imageUris)));
  } catch {
    // Nothing is lost when this fails, and the next launch tries again.
  }
}
