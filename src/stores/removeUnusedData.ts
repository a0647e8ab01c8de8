import type { AppServices } from '@/services/AppServices';
import type { LibraryState } from './libraryStore';
import { LIVE_STATE_KEY_PREFIX } from './liveStateRecord';

/** The key prefixes of records that may refer to images which no library entry lists. */
const UNLISTED_IMAGE_OWNERS = ['draft/'];

/** Removes the values and images of deleted controllers. Runs at launch, before any edit. */
export async function removeUnusedData(
  { storage, images }: AppServices,
  { entries, damagedIds }: LibraryState
): Promise<void> {
  try {
    const keys = await storage.listKeys();
    const ids = new Set([...entries.map((entry) => entry.controller.id), ...damagedIds]);
    await storage.removeKeys(
      keys.filter(
        (key) =>
          key.startsWith(LIVE_STATE_KEY_PREFIX) && !ids.has(key.slice(LIVE_STATE_KEY_PREFIX.length))
      )
    );
    const areAllImagesListed =
      damagedIds.length === 0 &&
      !keys.some((key) => UNLISTED_IMAGE_OWNERS.some((prefix) => key.startsWith(prefix)));
    if (areAllImagesListed) {
      await images.deleteOtherImages(new Set(entries.flatMap((entry) => entry.imageUris)));
    }
  } catch {
    // Nothing is lost when this fails, and the next launch tries again.
  }
}
