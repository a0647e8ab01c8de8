import type { Clock } from '@/core/common/clock';
import type { EnqueueMessage } from '../ports';
import { createHoldTracker } from './holds';
import type { Hold, TimedOutput } from './MessageOutput';
import { createOutputThrottle } from './throttle';

export interface ManagedOutput extends TimedOutput {
  /** A disconnect keeps the release messages of all holds, and the next connect sends them. */
  setConnected: (isConnected: boolean) => void;
  /** Sends pending values and releases every hold. */
  releaseHolds: () => void;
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
  const throttle = createOutputThrottle(clock, (message) => {
    if (!isConnected) return;
    sentByteCount += message.length;
    transmit(message);
  });
  const holds = createHoldTracker(throttle.send);

  return {
    send: throttle.send,
    sendAbsolute: throttle.sendAbsolute,
    sendRelative: throttle.sendRelative,
    flush: throttle.flush,
    enqueue(messages, dueMs) {
      const withdrawals = messages.flatMap((message) => enqueueMessage?.(message, dueMs) ?? []);
      if (withdrawals.length === 0) return undefined;
      for (const message of messages) sentByteCount += message.length;
      return withdrawals;
    },
    getSentByteCount: () => sentByteCount,
    sendHeld(pressMessages, releaseMessages) {
      if (!isConnected) return INERT_HOLD;
      const hold = holds.addHold(releaseMessages);
      throttle.send(pressMessages);
      return hold;
    },
    setConnected(nextIsConnected) {
      if (nextIsConnected === isConnected) return;
      throttle.reset();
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
