import type { Clock } from '@/core/common/clock';
import type { EnqueueMessage } from '../ports';
import { createHoldTracker } from './holds';
import type { Hold, ThrottleKey, TimedOutput } from './MessageOutput';
import { createSysexQueue } from './sysexQueue';
import { createOutputThrottle } from './throttle';

export interface ManagedOutput extends TimedOutput {
  /** A disconnect keeps the release messages of all holds, and the next connect sends them. */
  setConnected: (isConnected: boolean) => void;
  /** Sends pending values and releases every hold. */
  releaseHolds: () => void;
  setSysexIntervalMs: (intervalMs: number) => void;
  /** Sends the waiting SysEx now, without its interval. For a port that is about to be left. */
  flushSysex: () => void;
  /** Stops a recall that waits for the SysEx interval. */
  dropSysexValues: () => void;
  /** Removes and returns the release messages that were kept at the disconnect. */
  takePendingReleases: () => Uint8Array[];
}

const INERT_HOLD: Hold = { release: () => undefined };

/** The output starts disconnected. */
export function createMessageOutput(
  clock: Clock,
  transmit: (message: Uint8Array) => void,
  enqueueMessage?: EnqueueMessage
): ManagedOutput {
  let isConnected = false;
  let pendingReleases: Uint8Array[] = [];
  let sentByteCount = 0;

  function transmitMessage(message: Uint8Array): void {
    if (!isConnected) return;
    sentByteCount += message.length;
    transmit(message);
  }

  const sysexQueue = createSysexQueue(clock, transmitMessage);
  const throttle = createOutputThrottle(clock, (message) => {
    if (sysexQueue.shouldQueue(message)) sysexQueue.addMessage(message);
    else transmitMessage(message);
  });
  const holds = createHoldTracker(throttle.send);

  /** Returns false, and does nothing, unless `messages` is a SysEx that must wait its turn. */
  function queueValue(messages: readonly Uint8Array[], key: ThrottleKey, isLive: boolean): boolean {
    const message = messages[0];
    if (!message || !sysexQueue.shouldQueue(message)) return false;
    sysexQueue.addMessage(message, key, isLive);
    return true;
  }

  return {
    send(messages, key) {
      if (key === undefined || !queueValue(messages, key, false)) throttle.send(messages);
    },
    sendAbsolute(key, messages) {
      if (!queueValue(messages, key, true)) throttle.sendAbsolute(key, messages);
    },
    sendRelative: throttle.sendRelative,
    flush: throttle.flush,
    enqueue(messages, dueMs) {
      const withdrawals = messages.flatMap((message) => enqueueMessage?.(message, dueMs) ?? []);
      if (withdrawals.length === 0) return undefined;
      for (const message of messages) sentByteCount += message.length;
      return withdrawals;
    },
    getSentByteCount: () => sentByteCount,
    isConnected: () => isConnected,
    getSysexDelayMs: sysexQueue.getDelayMs,
    hasQueuedSysex: sysexQueue.hasValue,
    setSysexIntervalMs: sysexQueue.setIntervalMs,
    dropSysexValues: sysexQueue.dropValues,
    flushSysex: () => sysexQueue.takeMessages().forEach(transmitMessage),
    sendHeld(pressMessages, releaseMessages) {
      if (!isConnected) return INERT_HOLD;
      const hold = holds.addHold(releaseMessages);
      throttle.send(pressMessages);
      return hold;
    },
    addReset(message) {
      if (isConnected) holds.addReset(message);
    },
    setConnected(nextIsConnected) {
      if (nextIsConnected === isConnected) return;
      throttle.reset();
      // At a disconnect the queue stays, so that the model can read which values were not sent.
      if (nextIsConnected) sysexQueue.takeMessages();
      isConnected = nextIsConnected;
      if (isConnected) throttle.send(pendingReleases);
      pendingReleases = isConnected ? [] : holds.takeReleaseMessages();
    },
    releaseHolds() {
      throttle.send(holds.takeReleaseMessages());
      throttle.reset();
    },
    takePendingReleases: () => pendingReleases.splice(0),
  };
}
