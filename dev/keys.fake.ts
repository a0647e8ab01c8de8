import { createListeners } from '@/core/common/listeners';
import type { KeyListener, KeyService } from '@/services/keys/KeyService';

export interface FakeKeys extends KeyService {
  /** `code` is a `KeyboardEvent.code`, such as "PageDown". */
  setKeyDown: KeyListener;
}

export function createFakeKeys(): FakeKeys {
  const changes = createListeners<Parameters<KeyListener>>();
  return {
    setKeyDown: changes.emit,
    watchKeys: (codes, listener) =>
      changes.subscribe((code, isDown) => {
        if (codes.includes(code)) listener(code, isDown);
      }),
  };
}
