import type { ButtonId } from '@/core/protocols/dawSurface/buttonIds';
import type { Hold } from '@/core/runtime/output/MessageOutput';

/** No peer reports which packets it lost, and a repeat can be lost too. */
const REPEAT_COUNT = 3;

/** A button, or the index of a touched fader. */
type HoldKey = ButtonId | number;

interface SwitchState {
  holds: Set<Hold>;
  releaseMessages: Uint8Array[];
  remainingRepeatCount: number;
}

/**
 * A network's recovery journal keeps one value per controller, so after a loss it restores only the
 * last HUI zone and port. This stores releases so that the unit can send them again.
 */
export interface ReleaseRepeater {
  /** Returns `hold`, which now records its `releaseMessages` when it is released. */
  trackHold: (key: HoldKey, hold: Hold, releaseMessages: Uint8Array[]) => Hold;
  /** Returns each release in REPEAT_COUNT consecutive calls, unless its control is held again. */
  takeReleaseMessages: () => Uint8Array[];
}

export function createReleaseRepeater(): ReleaseRepeater {
  const switches = new Map<HoldKey, SwitchState>();
  return {
    trackHold(key, hold, releaseMessages) {
      const holds = switches.get(key)?.holds ?? new Set();
      holds.add(hold);
      switches.set(key, { holds, releaseMessages, remainingRepeatCount: REPEAT_COUNT });
      return {
        release() {
          hold.release();
          holds.delete(hold);
        },
      };
    },
    takeReleaseMessages() {
      const messages: Uint8Array[] = [];
      for (const [key, state] of switches) {
        if (state.holds.size > 0) continue;
        messages.push(...state.releaseMessages);
        state.remainingRepeatCount--;
        if (state.remainingRepeatCount === 0) switches.delete(key);
      }
      return messages;
    },
  };
}
