import type { CancelTimer, Clock } from '@/core/common/clock';
import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import type { TrafficEntry } from '@/core/runtime/ports';
import type { LoggedMessage } from './describeMessage';
import type { MessagePredicate } from './trafficFilter';
import { MAX_LOGGED_COUNT, type SequencedMessage, type TrafficLog } from './trafficLog';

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

export interface TrafficMonitorOptions {
  /** Undefined shows all controllers. */
  controllerId?: string;
  /** Leaves out the messages that `log` held when the monitor was created. */
  skipsHistory?: boolean;
}

/** A view of the traffic log. It publishes a snapshot a few times a second at any message rate. */
export interface TrafficMonitor {
  /** Hides logged messages that fail `predicate`, and keeps new ones from displacing the rest. */
  setPredicate: (predicate: MessagePredicate) => void;
  setPaused: (isPaused: boolean) => void;
  getSnapshot: () => TrafficSnapshot;
  subscribe: (listener: () => void) => Unsubscribe;
  /** Reads what the log recorded since `stop`, and follows it. */
  start: () => void;
  stop: () => void;
}

export function createTrafficMonitor(
  clock: Clock,
  log: TrafficLog,
  { controllerId, skipsHistory }: TrafficMonitorOptions = {}
): TrafficMonitor {
  const changes = createListeners();
  const countsByInterval = new Map<number, Record<Direction, number>>();
  // Oldest first. Each is trimmed to MAX_LOGGED_COUNT in batches, not for every message.
  let loggedMessages: LoggedMessage[] = [];
  let newMessages: LoggedMessage[] = [];
  let matchesFilter: MessagePredicate = () => true;
  let isPaused = false;
  let cancelTimer: CancelTimer | undefined;
  let lastSequenceNumber = skipsHistory ? log.getLastSequenceNumber() : 0;
  let unsubscribe: Unsubscribe | undefined;
  let snapshot = createSnapshot([]);

  function getIntervalIndex(timeMs: number): number {
    return Math.floor(timeMs / INTERVAL_MS);
  }

  function createSnapshot(messages: LoggedMessage[]): TrafficSnapshot {
    const firstIndex = getIntervalIndex(log.getTimeMs()) - INTERVAL_COUNT;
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

  function addMessage(message: SequencedMessage): void {
    lastSequenceNumber = message.sequenceNumber;
    if (controllerId !== undefined && message.controllerId !== controllerId) return;
    const intervalIndex = getIntervalIndex(message.timeMs);
    const counts = countsByInterval.get(intervalIndex) ?? { in: 0, out: 0 };
    countsByInterval.set(intervalIndex, counts);
    counts[message.direction]++;
    cancelTimer ??= clock.startTimer(refreshSnapshot, INTERVAL_MS);
    if (isPaused || !matchesFilter(message)) return;
    newMessages.push(message);
    if (newMessages.length >= 2 * MAX_LOGGED_COUNT) newMessages.splice(0, MAX_LOGGED_COUNT);
  }

  return {
    subscribe: changes.subscribe,
    getSnapshot: () => snapshot,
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
    start() {
      log.listMessagesAfter(lastSequenceNumber).forEach(addMessage);
      unsubscribe = log.onMessage(addMessage);
      cancelTimer?.();
      refreshSnapshot();
    },
    stop() {
      unsubscribe?.();
      cancelTimer?.();
      cancelTimer = undefined;
    },
  };
}
