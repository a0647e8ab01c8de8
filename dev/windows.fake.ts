import { createListeners } from '@/core/common/listeners';
import { MAIN_WINDOW_ID, type WindowService } from '@/services/windows/WindowService';

export interface FakeWindows extends WindowService {
  /** The controllers passed to `openInNewWindow`. No window opens. */
  openedControllerIds: string[];
  /** The number of unreleased `deferSystemGestures` calls. */
  gestureDeferralCount: number;
  /** False sends the app to the background. */
  setAppActive: (isActive: boolean) => void;
  /** False covers the app with a system overlay. */
  setAppFocused: (isFocused: boolean) => void;
  setWindowActive: (windowId: string, isActive: boolean) => void;
  /** Gives `url` to a window, as the system does. It waits until that window watches. */
  deliverLink: (url: string, windowId?: string) => void;
}

export function createFakeWindows(): FakeWindows {
  const changes = createListeners();
  const linkArrivals = createListeners();
  const inactiveWindowIds = new Set<string>();
  const pendingLinks = new Set<{ url: string; windowId: string }>();
  let isAppActive = true;
  let isAppFocused = true;

  const windows: FakeWindows = {
    supportsMultipleWindows: true,
    openedControllerIds: [],
    gestureDeferralCount: 0,
    isAppActive: () => isAppActive,
    isWindowActive: (windowId) => isAppActive && !inactiveWindowIds.has(windowId),
    isWindowFocused: (windowId) => isAppFocused && windows.isWindowActive(windowId),
    onActiveChange: changes.subscribe,
    openInNewWindow: (controllerId) => void windows.openedControllerIds.push(controllerId),
    deferSystemGestures() {
      windows.gestureDeferralCount++;
      return () => void windows.gestureDeferralCount--;
    },
    watchLinks(windowId, listener) {
      function takeLinks(): void {
        for (const link of pendingLinks) {
          if (link.windowId !== windowId) continue;
          pendingLinks.delete(link);
          listener(link.url);
        }
      }
      takeLinks();
      return linkArrivals.subscribe(takeLinks);
    },
    deliverLink(url, windowId = MAIN_WINDOW_ID) {
      pendingLinks.add({ url, windowId });
      linkArrivals.emit();
    },
    setAppActive(isActive) {
      isAppActive = isActive;
      changes.emit();
    },
    setAppFocused(isFocused) {
      isAppFocused = isFocused;
      changes.emit();
    },
    setWindowActive(windowId, isActive) {
      if (isActive) inactiveWindowIds.delete(windowId);
      else inactiveWindowIds.add(windowId);
      changes.emit();
    },
  };
  return windows;
}
