import type { Clock } from '@/core/common/clock';
import { createDeferredTask } from '@/core/common/createDeferredTask';
import { CONTROLLERS } from '@/core/protocols/midi/controllerNumbers';
import {
  CHANNEL_PRESSURE,
  CONTROL_CHANGE,
  PITCH_BEND,
  TIMING_CLOCK,
} from '@/core/protocols/midi/messages';

/** With the delay of saving, a received value is still stored within five seconds. */
const MAX_DELAY_MS = 1_000;

/** Gives the value 0 of a controller an address of its own. No controller number has this bit. */
const OFF_VALUE_BIT = 0x80;

/** The meaning of these controllers depends on the messages around them. */
const SEQUENCE_CONTROLLERS: ReadonlySet<number> = new Set(Object.values(CONTROLLERS));

export interface FeedbackBacklog {
  addMessage: (message: Uint8Array) => void;
  flush: () => void;
}

/**
 * For idle runtimes. Keeps only the last value of each controller, bend and pressure. Any other
 * message is delivered at once: after the backlog, unless it is a realtime message.
 */
export function createFeedbackBacklog(
  clock: Clock,
  deliver: (message: Uint8Array) => void
): FeedbackBacklog {
  const messagesByAddress = new Map<number, Uint8Array>();
  const delivery = createDeferredTask(clock, deliverBacklog, MAX_DELAY_MS);

  function deliverBacklog(): void {
    for (const message of messagesByAddress.values()) deliver(message);
    messagesByAddress.clear();
  }

  function replaceMessage(address: number, message: Uint8Array): void {
    if (messagesByAddress.size === 0) delivery.request();
    // Deleting first keeps the order of arrival, such as an LSB after its MSB.
    messagesByAddress.delete(address);
    messagesByAddress.set(address, message);
  }

  return {
    flush: delivery.flush,
    addMessage(message) {
      const status = message[0] ?? 0;
      const number = message[1] ?? 0;
      const type = status & 0xf0;
      if (type === CONTROL_CHANGE && !SEQUENCE_CONTROLLERS.has(number)) {
        // A value of 0 must not replace the "on" that switched off the rest of an exclusive group.
        const offBit = message[2] === 0 ? OFF_VALUE_BIT : 0;
        replaceMessage((status << 8) | offBit | number, message);
      } else if (type === PITCH_BEND || type === CHANNEL_PRESSURE) {
        replaceMessage(status, message);
      } else {
        if (status < TIMING_CLOCK) delivery.flush();
        deliver(message);
      }
    },
  };
}
