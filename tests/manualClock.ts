import type { Clock } from '@/core/common/clock';

const EPOCH_MS = Date.UTC(2027, 0, 1);

export interface ManualClock extends Clock {
  /** Moves time forward and runs the timers that become due, in order. */
  advance: (durationMs: number) => void;
  /** Moves time forward without running a timer, as a busy JavaScript thread does. */
  stall: (durationMs: number) => void;
  getTimerCount: () => number;
}

/** With `frameMs`, timers fire only on multiples of it, as they do on a phone's display frames. */
export function createManualClock(frameMs = 0): ManualClock {
  const timers = new Set<{ dueMs: number; callback: () => void }>();
  let timeMs = 0;

  function findDueTimer(endMs: number) {
    let earliest;
    for (const timer of timers) {
      if (timer.dueMs <= endMs && (!earliest || timer.dueMs < earliest.dueMs)) earliest = timer;
    }
    return earliest;
  }

  function addTimer(callback: () => void, dueMs: number) {
    const timer = { dueMs, callback };
    timers.add(timer);
    return () => timers.delete(timer);
  }

  return {
    getTimeMs: () => timeMs,
    getArrivalTimeMs: () => timeMs,
    getTimestamp: () => new Date(EPOCH_MS + timeMs).toISOString(),
    getTimerCount: () => timers.size,
    startTimer(callback, delayMs) {
      const deadlineMs = timeMs + delayMs;
      const dueMs = frameMs > 0 ? (Math.floor(deadlineMs / frameMs) + 1) * frameMs : deadlineMs;
      return addTimer(callback, dueMs);
    },
    startPreciseTimer: (callback, delayMs) => addTimer(callback, timeMs + delayMs),
    stall(durationMs) {
      timeMs += durationMs;
    },
    advance(durationMs) {
      const endMs = timeMs + durationMs;
      for (let timer = findDueTimer(endMs); timer; timer = findDueTimer(endMs)) {
        timers.delete(timer);
        timeMs = Math.max(timeMs, timer.dueMs);
        timer.callback();
      }
      timeMs = endMs;
    },
  };
}

/** Resolves after every promise callback that is ready has run. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
