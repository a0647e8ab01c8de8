import { createListeners } from '../src/core/common/listeners';
import type { WindowService } from '../src/services/windows/WindowService';

export interface FakeWindows extends WindowService {
  setAppActive: (isActive: boolean) => void;
  setWindowActive: (windowId: string, isActive: boolean) => void;
}

export function createFakeWindows(): FakeWindows {
  const changes = createListeners();
  const inactiveWindowIds = new Set<string>();
  let isAppActive = true;
  return {
    isAppActive: () => isAppActive,
    isWindowActive: (windowId) => isAppActive && !inactiveWindowIds.has(windowId),
    onActiveChange: changes.subscribe,
    setAppActive(isActive) {
      isAppActive = isActive;
      changes.emit();
    },
    setWindowActive(windowId, isActive) {
      if (isActive) inactiveWindowIds.delete(windowId);
      else inactiveWindowIds.add(windowId);
      changes.emit();
    },
  };
}
