import type { CancelTimer, Clock } from '@/core/common/clock';
import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import type { TrafficEntry } from '@/core/runtime/ports';
import type { LoggedMessage } from './describeMessage';
import type { MessagePredicate } from './trafficFilter';

export const MAX_LOGGED_COUNT = 1_000;
export const MAX_LOGGED_BYTES = 1_024;
/** The length of one bar of the activity graph, and the least time between two snapshots. */
const INTERVAL_MS = 125;
const INTERVAL_COUNT = 44;
const INTERVALS_PER_SECOND = 1_000 / INTERVAL_MS;

type Direction = TrafficEntry['direction'];

export interface TrafficSnapshot {
  /** Newest first. */
  messages: LoggedMessage[];
  /** Messages in each completed interval, oldest first. The filter and pause do not apply. */
  intervalCounts: Record<Direction, number[]>;
  messagesPerSecond: Record<Direction, number>;
}

/** Keeps the latest messages, and publishes a snapshot a few times a second at any message rate. */
export interface TrafficMonitor {
  recordEntry: (entry: TrafficEntry) => void;
  /** Hides logged messages that fail `predicate`, and keeps new ones from displacing the rest. */
  setPredicate: (predicate: MessagePredicate) => void;
  setPaused: (isPaused: boolean) => void;
  getSnapshot: () => TrafficSnapshot;
  subscribe: (listener: () => void) => Unsubscribe;
  /** Brings the snapshot up to date after `stop`. */
  start: () => void;
  stop: () => void;
}

export function createTrafficMonitor(clock: Clock): TrafficMonitor {
  const changes = createListeners();
  const startTimeMs = clock.getTimeMs();
  const countsByInterval = new Map<number, Record<Direction, number>>();
  // Oldest first. Each is trimmed to MAX_LOGGED_COUNT in batches, not for every message.
  let loggedMessages: LoggedMessage[] = [];
  let newMessages: LoggedMessage[] = [];
  let matchesFilter: MessagePredicate = () => true;
  let isPaused = false;
  let cancelTimer: CancelTimer | undefined;
  let snapshot = createSnapshot([]);

  function getIntervalIndex(timeMs: number): number {
    return Math.floor(timeMs / INTERVAL_MS);
  }

  function createSnapshot(messages: LoggedMessage[]): TrafficSnapshot {
    const firstIndex = getIntervalIndex(clock.getTimeMs() - startTimeMs) - INTERVAL_COUNT;
    for (const index of countsByInterval.keys()) {
      if (index < firstIndex) countsByInterval.delete(index);
    }
    const listCounts = (direction: Direction): number[] =>
      Array.from(
        { length: INTERVAL_COUNT },
        (_, offset) => countsByInterval.get(firstIndex + offset)?.[direction] ?? 0
      );
    const sumLastSecond = (counts: number[]): number =>
      counts.slice(-INTERVALS_PER_SECOND).reduce((sum, count) => sum + count);
    const intervalCounts = { in: listCounts('in'), out: listCounts('out') };
    const messagesPerSecond = {
      in: sumLastSecond(intervalCounts.in),
      out: sumLastSecond(intervalCounts.out),
    };
    return { messages, intervalCounts, messagesPerSecond };
  }

  function publishSnapshot(shownMessages: LoggedMessage[]): void {
    const addedMessages = newMessages.slice(-MAX_LOGGED_COUNT);
    newMessages = [];
    loggedMessages = loggedMessages.concat(addedMessages).slice(-MAX_LOGGED_COUNT);
    snapshot = createSnapshot(
      addedMessages.length === 0
        ? shownMessages
        : addedMessages.reverse().concat(shownMessages).slice(0, MAX_LOGGED_COUNT)
    );
    changes.emit();
  }

  /** Repeats until the graph is flat, so an idle monitor runs no timer. */
  function refreshSnapshot(): void {
    publishSnapshot(snapshot.messages);
    cancelTimer =
      countsByInterval.size > 0 ? clock.startTimer(refreshSnapshot, INTERVAL_MS) : undefined;
  }

  return {
    subscribe: changes.subscribe,
    getSnapshot: () => snapshot,
    recordEntry({ controllerId, direction, protocol, bytes }) {
      const timeMs = clock.getTimeMs() - startTimeMs;
      const counts = countsByInterval.get(getIntervalIndex(timeMs)) ?? { in: 0, out: 0 };
      countsByInterval.set(getIntervalIndex(timeMs), counts);
      counts[direction]++;
      cancelTimer ??= clock.startTimer(refreshSnapshot, INTERVAL_MS);
      if (isPaused) return;

      const message = {
        controllerId,
        direction,
        protocol,
        bytes: bytes.length > MAX_LOGGED_BYTES ? bytes.slice(0, MAX_LOGGED_BYTES) : bytes,
        byteCount: bytes.length,
        timeMs,
      };
      if (!matchesFilter(message)) return;
      newMessages.push(message);
      if (newMessages.length >= 2 * MAX_LOGGED_COUNT) newMessages.splice(0, MAX_LOGGED_COUNT);
    },
    setPredicate(nextPredicate) {
      matchesFilter = nextPredicate;
      newMessages = newMessages.filter(matchesFilter);
      publishSnapshot(loggedMessages.filter(matchesFilter).reverse());
    },
    setPaused(nextIsPaused) {
      isPaused = nextIsPaused;
      // Pending messages appear now, so that no row moves after the pause.
      publishSnapshot(snapshot.messages);
    },
    start: refreshSnapshot,
    stop() {
      cancelTimer?.();
      cancelTimer = undefined;
    },
  };
}
