import type { ShortcutCatalog } from '@/core/document/links/shortcutCatalog';
import type { ShortcutService } from '@/services/shortcuts/ShortcutService';

export interface FakeShortcuts extends ShortcutService {
  /** Oldest first. */
  publishedCatalogs: ShortcutCatalog[];
}

export function createFakeShortcuts(): FakeShortcuts {
  const publishedCatalogs: ShortcutCatalog[] = [];
  return {
    publishedCatalogs,
    publish: (catalog) => Promise.resolve(void publishedCatalogs.push(catalog)),
  };
}
