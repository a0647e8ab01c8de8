import type { CancelTimer, Clock } from '@/core/common/clock';
import type { MessageOutput, ThrottleKey } from './MessageOutput';

export const THROTTLE_INTERVAL_MS = 5;

type Messages = readonly Uint8Array[];

const NO_MESSAGES: Messages = [];

interface ThrottleSlot {
  lastSentMs: number;
  pendingTickCount: number;
  pendingMessages: Messages;
  encodeTicks?: (tickCount: number) => Messages;
}

export interface OutputThrottle extends Omit<MessageOutput, 'sendHeld'> {
  /** Removes every key and its pending value. */
  reset: () => void;
}

/**
 * Throttles by timestamps, because a phone's timers fire only on display frames. The timer
 * sends only the trailing value.
 */
export function createOutputThrottle(
  clock: Clock,
  transmit: (message: Uint8Array) => void
): OutputThrottle {
  const slots = new Map<ThrottleKey, ThrottleSlot>();
  const pendingSlots = new Set<ThrottleSlot>();
  let cancelTimer: CancelTimer | undefined;

  function getSlot(key: ThrottleKey): ThrottleSlot {
    let slot = slots.get(key);
    if (!slot) {
      slot = { lastSentMs: -Infinity, pendingTickCount: 0, pendingMessages: NO_MESSAGES };
      slots.set(key, slot);
    }
    return slot;
  }

  function sendSlot(slot: ThrottleSlot, timeMs: number): void {
    const { pendingTickCount, encodeTicks } = slot;
    const messages =
      encodeTicks && pendingTickCount !== 0 ? encodeTicks(pendingTickCount) : slot.pendingMessages;
    pendingSlots.delete(slot);
    slot.lastSentMs = timeMs;
    slot.pendingTickCount = 0;
    slot.pendingMessages = NO_MESSAGES;
    messages.forEach(transmit);
  }

  function sendOrDefer(slot: ThrottleSlot): void {
    const timeMs = clock.getTimeMs();
    if (timeMs - slot.lastSentMs >= THROTTLE_INTERVAL_MS) {
      sendSlot(slot, timeMs);
      return;
    }
    pendingSlots.add(slot);
    cancelTimer ??= clock.startTimer(sendDueSlots, THROTTLE_INTERVAL_MS);
  }

  function sendDueSlots(): void {
    cancelTimer = undefined;
    for (const slot of [...pendingSlots]) sendOrDefer(slot);
  }

  function flush(): void {
    if (pendingSlots.size === 0) return;
    for (const slot of pendingSlots) sendSlot(slot, clock.getTimeMs());
  }

  return {
    send(messages) {
      flush();
      messages.forEach(transmit);
    },
    sendAbsolute(key, messages) {
      const slot = getSlot(key);
      slot.pendingMessages = messages;
      sendOrDefer(slot);
    },
    sendRelative(key, tickCount, encode) {
      const slot = getSlot(key);
      slot.pendingTickCount += tickCount;
      slot.encodeTicks = encode;
      sendOrDefer(slot);
    },
    flush,
    reset() {
      slots.clear();
      pendingSlots.clear();
      cancelTimer?.();
      cancelTimer = undefined;
    },
  };
}
