import type { ButtonId } from '@/core/protocols/dawSurface/buttonIds';
import type { Hold } from '@/core/runtime/output/MessageOutput';

/** A button, or the index of a touched fader. */
type HoldKey = ButtonId | number;

/**
 * A network's recovery journal keeps one value per controller, so after a loss it restores only the
 * last HUI zone and port. This remembers releases so that the unit can send them once more.
 */
export interface ReleaseRepeater {
  /** Returns `hold`, which now records its `releaseMessages` when it is released. */
  trackHold: (key: HoldKey, hold: Hold, releaseMessages: Uint8Array[]) => Hold;
  /** The releases since the last call, except of controls that are held again. */
  takeReleaseMessages: () => Uint8Array[];
}

export function createReleaseRepeater(): ReleaseRepeater {
  const messagesByKey = new Map<HoldKey, Uint8Array[]>();
  return {
    trackHold(key, hold, releaseMessages) {
      messagesByKey.delete(key);
      return {
        release() {
          hold.release();
          messagesByKey.set(key, releaseMessages);
        },
      };
    },
    takeReleaseMessages() {
      const messages = [...messagesByKey.values()].flat();
      messagesByKey.clear();
      return messages;
    },
  };
}
