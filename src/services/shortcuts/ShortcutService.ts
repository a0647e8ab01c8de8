import type { ShortcutCatalog } from '@/core/document/links/shortcutCatalog';

/** The home-screen widget, the app icon's menu and the voice assistant. */
export interface ShortcutService {
  /** Replaces the controllers that all three offer. */
  publish: (catalog: ShortcutCatalog) => Promise<void>;
}
