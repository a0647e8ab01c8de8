/** Counts how often in a row the bytes that thru sent arrive again, as an echo or as playing. */

import type { Clock } from '@/core/common/clock';

export interface RepeatRun {
  status: number | undefined;
  lastSentMs: number;
  repeatCount: number;
  isProbed: boolean;
}

export interface RepeatRuns {
  addSent: (message: Uint8Array) => void;
  /** Counts `message` in its run. Undefined when its bytes were not sent within `timeoutMs`. */
  countRepeat: (message: Uint8Array) => RepeatRun | undefined;
}

export function createRepeatRuns(clock: Clock, timeoutMs: number): RepeatRuns {
  /** In the order of `lastSentMs`. */
  const runsByBytes = new Map<string, RepeatRun>();

  function removeExpiredRuns(): void {
    const earliestMs = clock.getTimeMs() - timeoutMs;
    for (const [key, expired] of runsByBytes) {
      if (expired.lastSentMs >= earliestMs) return;
      runsByBytes.delete(key);
      if (expired.repeatCount > 0) continue;
      // A message that never returned shows that nothing echoes its status byte.
      for (const run of runsByBytes.values()) {
        if (run.status === expired.status) run.repeatCount = 0;
      }
    }
  }

  return {
    addSent(message) {
      const key = message.join();
      const { repeatCount = 0, isProbed = false } = runsByBytes.get(key) ?? {};
      const lastSentMs = clock.getTimeMs();
      runsByBytes.delete(key);
      runsByBytes.set(key, { status: message[0], lastSentMs, repeatCount, isProbed });
    },
    countRepeat(message) {
      removeExpiredRuns();
      const run = runsByBytes.get(message.join());
      if (run) run.repeatCount++;
      return run;
    },
  };
}
