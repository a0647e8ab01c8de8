import type { CancelTimer, Clock } from '@/core/common/clock';
import type { Unsubscribe } from '@/core/common/listeners';

const UPDATE_INTERVAL_MS = 300;

export interface AccessibilityUpdates {
  /** Calls `refresh` after the control of `key` changed. */
  register: (key: string, refresh: () => void) => Unsubscribe;
  invalidate: (key: string) => void;
}

/** Throttles instead of debouncing, because a debounce never fires under DAW automation. */
export function createAccessibilityUpdates(clock: Clock): AccessibilityUpdates {
  const refreshers = new Map<string, () => void>();
  const changedKeys = new Set<string>();
  let lastUpdateMs = -Infinity;
  let cancelTimer: CancelTimer | undefined;

  function refreshChangedControls(): void {
    cancelTimer = undefined;
    lastUpdateMs = clock.getTimeMs();
    for (const key of changedKeys) refreshers.get(key)?.();
    changedKeys.clear();
  }

  return {
    register(key, refresh) {
      refreshers.set(key, refresh);
      return () => {
        refreshers.delete(key);
        if (refreshers.size > 0) return;
        cancelTimer?.();
        cancelTimer = undefined;
      };
    },
    invalidate(key) {
      if (!refreshers.has(key)) return;
      changedKeys.add(key);
      cancelTimer ??= clock.startTimer(
        refreshChangedControls,
        Math.max(0, lastUpdateMs + UPDATE_INTERVAL_MS - clock.getTimeMs())
      );
    },
  };
}
