import type { Clock } from '@/core/common/clock';
import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import { TIMING_CLOCK } from '@/core/protocols/midi/messages';
import type { TrafficEntry } from '@/core/runtime/ports';
import type { LoggedMessage } from './describeMessage';

export const MAX_LOGGED_COUNT = 1_000;
export const MAX_LOGGED_BYTES = 1_024;

export interface SequencedMessage extends LoggedMessage {
  /** Counts from 1 in the order of recording. */
  sequenceNumber: number;
}

/** The latest messages of all controllers. It records on the touch path, and runs no timer. */
export interface TrafficLog {
  recordEntry: (entry: TrafficEntry) => void;
  /** The messages recorded after `sequenceNumber`, oldest first. */
  listMessagesAfter: (sequenceNumber: number) => SequencedMessage[];
  getLastSequenceNumber: () => number;
  /** The current time on the scale of `LoggedMessage.timeMs`. */
  getTimeMs: () => number;
  /** Removes the messages of `controllerId`, or all when it is undefined. */
  clearMessages: (controllerId: string | undefined) => void;
  onMessage: (listener: (message: SequencedMessage) => void) => Unsubscribe;
}

interface RingBuffer {
  slots: (SequencedMessage | undefined)[];
  nextIndex: number;
}

const createRingBuffer = (): RingBuffer => ({ slots: [], nextIndex: 0 });

export function createTrafficLog(clock: Clock): TrafficLog {
  const messages = createListeners<[SequencedMessage]>();
  const startTimeMs = clock.getTimeMs();
  const getTimeMs = (): number => clock.getTimeMs() - startTimeMs;
  // Separate, so that a host's meters or clock ticks do not displace what the user sent.
  const buffers = { in: createRingBuffer(), out: createRingBuffer(), realtime: createRingBuffer() };
  let lastSequenceNumber = 0;

  return {
    getTimeMs,
    getLastSequenceNumber: () => lastSequenceNumber,
    onMessage: messages.subscribe,
    recordEntry(entry) {
      const { bytes } = entry;
      const message = {
        // Without a JIT, spreading `entry` costs more than encoding and sending the message.
        controllerId: entry.controllerId,
        destinationId: entry.destinationId,
        direction: entry.direction,
        protocol: entry.protocol,
        bytes: bytes.length > MAX_LOGGED_BYTES ? bytes.slice(0, MAX_LOGGED_BYTES) : bytes,
        byteCount: bytes.length,
        timeMs: getTimeMs(),
        sequenceNumber: ++lastSequenceNumber,
      };
      const buffer = buffers[(bytes[0] ?? 0) >= TIMING_CLOCK ? 'realtime' : entry.direction];
      buffer.slots[buffer.nextIndex] = message;
      buffer.nextIndex = (buffer.nextIndex + 1) % MAX_LOGGED_COUNT;
      messages.emit(message);
    },
    listMessagesAfter: (sequenceNumber) =>
      Object.values(buffers)
        .flatMap(({ slots }) => slots.filter((message) => message !== undefined))
        .filter((message) => message.sequenceNumber > sequenceNumber)
        .sort((first, second) => first.sequenceNumber - second.sequenceNumber),
    clearMessages(controllerId) {
      for (const buffer of Object.values(buffers)) {
        buffer.slots = buffer.slots.map((message) =>
          controllerId === undefined || message?.controllerId === controllerId ? undefined : message
        );
      }
    },
  };
}
