import type { AppIntegrationModule } from '@modules/app-integration/AppIntegrationModule';
import { HARDWARE_KEYS, type HardwareKey } from '@/core/protocols/hardwareKeys';
import type { KeyListener, KeyService } from './KeyService';

interface NativeKeyOptions {
  /** The field that holds this platform's key codes. */
  codeField: 'hidUsage' | 'androidKeyCode';
  isTyping: () => boolean;
}

export function createNativeKeys(
  native: AppIntegrationModule,
  { codeField, isTyping }: NativeKeyOptions
): KeyService {
  const watchers = new Set<{ codes: readonly string[]; listener: KeyListener }>();

  function updateWatchedKeys(): void {
    const isWatched = ({ code }: HardwareKey): boolean =>
      [...watchers].some(({ codes }) => codes.includes(code));
    void native.setWatchedKeys(HARDWARE_KEYS.filter(isWatched).map((key) => key[codeField]));
  }

  native.addListener('onKey', ({ keyCode, isDown }) => {
    const key = HARDWARE_KEYS.find((candidate) => candidate[codeField] === keyCode);
    if (!key || (isDown && isTyping())) return;
    for (const { codes, listener } of [...watchers]) {
      if (codes.includes(key.code)) listener(key.code, isDown);
    }
  });

  return {
    watchKeys(codes, listener) {
      const watcher = { codes, listener };
      watchers.add(watcher);
      updateWatchedKeys();
      return () => {
        watchers.delete(watcher);
        updateWatchedKeys();
      };
    },
  };
}
