import type { CancelTimer, Clock } from '@/core/common/clock';
import { getSessionTime } from './rtpSender';

/** macOS settles its clock offset from the first few exchanges. */
const STARTUP_PROBE_COUNT = 6;
const FAST_INTERVAL_MS = 500;
const IDLE_INTERVAL_MS = 2_000;
const MAX_UNANSWERED_COUNT = 6;
/** An initiator that ignores our probes must still start an exchange of its own every 60 s. */
const MAX_IGNORED_COUNT = 140;

export interface ClockSyncOptions {
  clock: Clock;
  isInitiator: boolean;
  sendTimestamps: (timestamps: bigint[]) => void;
  onRoundTrip: (roundTripMs: number) => void;
  onTimeout: () => void;
}

export interface ClockSync {
  /** Starts an exchange now and restarts the schedule. */
  sendProbe: () => void;
  receiveTimestamps: (timestamps: readonly bigint[]) => void;
  /** Any packet from the peer shows that the session is alive. */
  markAlive: () => void;
  stop: () => void;
}

/**
 * The three-step clock exchange, which is also the session's keep-alive. The timeout counts
 * probes instead of time, because timers stop while the app is in the background.
 */
export function createClockSync(options: ClockSyncOptions): ClockSync {
  const { clock, sendTimestamps } = options;
  const readTimestamp = (): bigint => BigInt(getSessionTime(clock));
  let maxUnansweredCount = MAX_UNANSWERED_COUNT;
  let answersProbes = options.isInitiator;
  let probeCount = 0;
  let unansweredCount = 0;
  let probeTimestamp: bigint | undefined;
  let cancelTimer: CancelTimer | undefined;

  function scheduleProbe(delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.startTimer(sendProbe, delayMs);
  }

  function sendProbe(): void {
    if (unansweredCount >= maxUnansweredCount) return options.onTimeout();
    probeCount++;
    unansweredCount++;
    probeTimestamp = readTimestamp();
    scheduleProbe(FAST_INTERVAL_MS);
    sendTimestamps([probeTimestamp]);
  }

  // The initiator starts the first exchange.
  scheduleProbe(options.isInitiator ? 0 : FAST_INTERVAL_MS);

  return {
    sendProbe,
    receiveTimestamps(timestamps) {
      if (timestamps.length === 3) return;
      const timestamp = readTimestamp();
      sendTimestamps([...timestamps, timestamp]);
      if (timestamps.length === 1 || probeTimestamp === undefined) return;
      if (timestamps[0] !== probeTimestamp) return;
      options.onRoundTrip(Number(timestamp - probeTimestamp) / 10);
      probeTimestamp = undefined;
      answersProbes = true;
      maxUnansweredCount = MAX_UNANSWERED_COUNT;
      if (probeCount >= STARTUP_PROBE_COUNT) scheduleProbe(IDLE_INTERVAL_MS);
    },
    markAlive() {
      unansweredCount = 0;
      if (!answersProbes) maxUnansweredCount = MAX_IGNORED_COUNT;
    },
    stop: () => cancelTimer?.(),
  };
}
