import type { CancelTimer, Clock } from '@/core/common/clock';
import { SYSEX_START } from '@/core/protocols/midi/messages';
import type { ThrottleKey } from './MessageOutput';
import { THROTTLE_INTERVAL_MS } from './throttle';

interface QueueEntry {
  message: Uint8Array;
  /** Absent for a command, such as a reset or a request. No value is moved past one. */
  key: ThrottleKey | undefined;
  /** The value comes from a drag or a modulator. */
  isLive: boolean;
}

/** Keeps the SysEx messages of one device an interval apart. Other messages do not wait. */
export interface SysexQueue {
  /** 0 turns pacing off. */
  setIntervalMs: (intervalMs: number) => void;
  shouldQueue: (message: Uint8Array) => boolean;
  /** A message replaces the waiting one of the same `key`, so the last value is always sent. */
  addMessage: (message: Uint8Array, key?: ThrottleKey, isLive?: boolean) => void;
  hasValue: (key: ThrottleKey) => boolean;
  /** How long a message that is added now would wait. */
  getDelayMs: () => number;
  /** Removes the waiting values. Commands and releases stay. */
  dropValues: () => void;
  /** Empties the queue. */
  takeMessages: () => Uint8Array[];
}

/** A transport command must not wait behind a recall. */
function isMachineControl(message: Uint8Array): boolean {
  return message[1] === 0x7f && message[3] === 0x06;
}

export function createSysexQueue(
  clock: Clock,
  transmit: (message: Uint8Array) => void
): SysexQueue {
  let entries: QueueEntry[] = [];
  /** The entries after the last command. */
  const replaceableEntries = new Map<ThrottleKey, QueueEntry>();
  let intervalMs = 0;
  let lastSentMs = -Infinity;
  let wasLastLive = false;
  let cancelTimer: CancelTimer | undefined;

  const getWaitMs = (): number => Math.max(0, lastSentMs + intervalMs - clock.getTimeMs());

  /** Live values alternate with the others, so that a drag is sent during a long recall. */
  function takeNextEntry(): QueueEntry | undefined {
    const liveIndex = wasLastLive
      ? 0
      : entries.findIndex(({ key, isLive }) => isLive || key === undefined);
    const [entry] = entries.splice(entries[liveIndex]?.isLive ? liveIndex : 0, 1);
    wasLastLive = entry?.isLive === true;
    if (entry?.key !== undefined && replaceableEntries.get(entry.key) === entry) {
      replaceableEntries.delete(entry.key);
    }
    return entry;
  }

  function sendDueMessages(): void {
    while (getWaitMs() === 0) {
      const entry = takeNextEntry();
      if (!entry) return;
      lastSentMs = clock.getTimeMs();
      transmit(entry.message);
    }
    if (entries.length === 0) return;
    cancelTimer ??= clock.startPreciseTimer(() => {
      cancelTimer = undefined;
      sendDueMessages();
    }, getWaitMs());
  }

  return {
    setIntervalMs(nextIntervalMs) {
      // The queue takes the place of the throttle.
      intervalMs = nextIntervalMs && Math.max(nextIntervalMs, THROTTLE_INTERVAL_MS);
      sendDueMessages();
    },
    shouldQueue: (message) =>
      intervalMs > 0 && message[0] === SYSEX_START && !isMachineControl(message),
    addMessage(message, key, isLive = false) {
      const waitingEntry = key === undefined ? undefined : replaceableEntries.get(key);
      const entry = Object.assign(waitingEntry ?? {}, { message, key, isLive });
      if (!waitingEntry) entries.push(entry);
      if (key === undefined) replaceableEntries.clear();
      else replaceableEntries.set(key, entry);
      sendDueMessages();
    },
    hasValue: (key) => entries.length > 0 && entries.some((entry) => entry.key === key),
    getDelayMs: () => getWaitMs() + entries.length * intervalMs,
    dropValues() {
      entries = entries.filter(({ key }) => key === undefined);
      replaceableEntries.clear();
    },
    takeMessages() {
      cancelTimer?.();
      cancelTimer = undefined;
      replaceableEntries.clear();
      return entries.splice(0).map(({ message }) => message);
    },
  };
}
