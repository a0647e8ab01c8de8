export type CancelTimer = () => void;

/** Time and timers, passed in so that tests control both. */
export interface Clock {
  /** Monotonic milliseconds. */
  getTimeMs: () => number;
  /** The wall-clock time as an ISO 8601 string, for timestamps that are stored. */
  getTimestamp: () => string;
  /** On a phone the callback runs on the first display frame after `delayMs`. */
  startTimer: (callback: () => void, delayMs: number) => CancelTimer;
  /** Like `startTimer`, but independent of display frames. For output with a due time. */
  startPreciseTimer: (callback: () => void, delayMs: number) => CancelTimer;
  /** While incoming bytes are delivered, when they reached the device. Otherwise the current time. */
  getArrivalTimeMs: () => number;
}

function startTimer(callback: () => void, delayMs: number): CancelTimer {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}

/** The JavaScript engine's own time. `createNativeTimers` replaces the last two members. */
export const systemClock: Clock = {
  getTimeMs: () => performance.now(),
  getTimestamp: () => new Date().toISOString(),
  startTimer,
  // `setTimeout` truncates a fractional delay, and would fire early.
  startPreciseTimer: (callback, delayMs) => startTimer(callback, Math.ceil(delayMs)),
  getArrivalTimeMs: () => performance.now(),
};
