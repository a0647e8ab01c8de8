export type CancelTimer = () => void;

/** Time and timers, passed in so that tests control both. */
export interface Clock {
  /** Monotonic milliseconds. */
  getTimeMs: () => number;
  /** The wall-clock time as an ISO 8601 string, for timestamps that are stored. */
  getTimestamp: () => string;
  /** On a phone the callback runs on the first display frame after `delayMs`. */
  startTimer: (callback: () => void, delayMs: number) => CancelTimer;
}

export const systemClock: Clock = {
  getTimeMs: () => performance.now(),
  getTimestamp: () => new Date().toISOString(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
