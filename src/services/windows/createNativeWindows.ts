import type { AppIntegrationModule } from '@modules/app-integration/AppIntegrationModule';
import { createListeners } from '@/core/common/listeners';
import { createControllerLink } from '@/core/document/links/links';
import type { WindowService } from './WindowService';

export function createNativeWindows(
  native: AppIntegrationModule,
  supportsMultipleWindows: boolean
): WindowService {
  const activeChanges = createListeners();
  const deferrals = new Set<{ windowId: string }>();
  native.addListener('onWindowsChanged', (event) => {
    activeWindows = event.activeWindows;
    activeChanges.emit();
  });
  let activeWindows = native.listActiveWindows();

  async function applyDeferral(windowId: string): Promise<void> {
    // One screen releases just before the next one defers. Waiting keeps Android's bar hidden.
    await Promise.resolve();
    const isDeferred = [...deferrals].some((deferral) => deferral.windowId === windowId);
    await native.setSystemGesturesDeferred(windowId, isDeferred);
  }

  return {
    supportsMultipleWindows,
    isWindowActive: (windowId) => activeWindows.some((window) => window.windowId === windowId),
    isWindowFocused: (windowId) =>
      activeWindows.some((window) => window.windowId === windowId && window.isFocused),
    isAppActive: () => activeWindows.length > 0,
    onActiveChange: activeChanges.subscribe,
    openInNewWindow: (controllerId) => void native.openWindow(createControllerLink(controllerId)),

    deferSystemGestures(windowId) {
      const deferral = { windowId };
      deferrals.add(deferral);
      void applyDeferral(windowId);
      return () => {
        deferrals.delete(deferral);
        void applyDeferral(windowId);
      };
    },

    watchLinks(windowId, listener) {
      function takeLinks(): void {
        for (const url of native.takeLinks(windowId)) listener(url);
      }
      const subscription = native.addListener('onLinksPending', takeLinks);
      // A link from Siri names no window, and waits for one to become active.
      const unsubscribe = activeChanges.subscribe(takeLinks);
      takeLinks();
      return () => {
        subscription.remove();
        unsubscribe();
      };
    },
  };
}
