import type { StoreApi } from 'zustand/vanilla';

import { createShortcutCatalog } from '@/core/document/links/shortcutCatalog';
import type { AppServices } from '@/services/AppServices';
import type { LibraryState } from './libraryStore';

/** Publishes the loaded library to the widget and shortcuts, now and whenever their data changes. */
export function publishShortcuts(
  { shortcuts }: AppServices,
  library: StoreApi<LibraryState>
): void {
  let publishedJson: string | undefined;

  function publishChanges({ entries, recentIds }: LibraryState): void {
    const controllers = entries.map((entry) => entry.controller);
    const catalog = createShortcutCatalog(controllers, recentIds);
    const json = JSON.stringify(catalog);
    // Both systems ration updates, and most edits change no name.
    if (json === publishedJson) return;
    publishedJson = json;
    shortcuts.publish(catalog).catch(() => {
      // The next change of the library, or the next launch, publishes again.
      publishedJson = undefined;
    });
  }

  publishChanges(library.getState());
  library.subscribe(publishChanges);
}
