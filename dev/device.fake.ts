import { createListeners } from '@/core/common/listeners';
import type { DeviceService, HapticKind } from '@/services/device/DeviceService';

export interface FakeDevice extends DeviceService {
  playedHaptics: HapticKind[];
  keepAwakeCount: number;
  openedUrls: string[];
  openSettingsCount: number;
  setOnline: (isOnline: boolean) => void;
}

export function createFakeDevice(): FakeDevice {
  const onlineChanges = createListeners<[boolean]>();
  let isOnline = true;
  const device: FakeDevice = {
    platform: 'ios',
    appVersion: '1.0.0',
    playedHaptics: [],
    keepAwakeCount: 0,
    openedUrls: [],
    openSettingsCount: 0,
    playHaptic: (kind) => void device.playedHaptics.push(kind),
    keepAwake() {
      device.keepAwakeCount++;
      return () => void device.keepAwakeCount--;
    },
    watchOnline(listener) {
      listener(isOnline);
      return onlineChanges.subscribe(listener);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      onlineChanges.emit(isOnline);
    },
    getActionTimeoutMs: (defaultTimeoutMs) => Promise.resolve(defaultTimeoutMs),
    openUrl: (url) => Promise.resolve(void device.openedUrls.push(url)),
    openSettings: () => Promise.resolve(void device.openSettingsCount++),
  };
  return device;
}
