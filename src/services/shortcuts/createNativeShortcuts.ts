import type { AppIntegrationModule } from '@modules/app-integration/AppIntegrationModule';
import type { ControllerShortcut } from '@/core/document/links/shortcutCatalog';
import type { ShortcutService } from './ShortcutService';

export function createNativeShortcuts(
  native: AppIntegrationModule,
  updateWidget: (controllers: ControllerShortcut[]) => void
): ShortcutService {
  return {
    async publish(catalog) {
      updateWidget(catalog.recent);
      await native.publishShortcuts(JSON.stringify(catalog));
    },
  };
}
