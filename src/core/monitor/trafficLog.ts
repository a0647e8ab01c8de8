import type { Clock } from '@/core/common/clock';
import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import { TIMING_CLOCK } from '@/core/protocols/midi/messages';
import type { TrafficEntry } from '@/core/runtime/ports';
import type { LoggedMessage } from './describeMessage';

export const MAX_LOGGED_COUNT = 1_000;
export const MAX_LOGGED_BYTES = 1_024;
const MAX_PACKED_BYTES = 3;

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

/**
 * A slot of a ring buffer, which later messages overwrite. A short message is kept as a number, so
 * that it leaves no object for the garbage collector to move.
 */
interface LogRecord extends Omit<SequencedMessage, 'bytes'> {
  /** The bytes of a message of at most MAX_PACKED_BYTES, the first in the lowest bits. */
  packedBytes: number;
  /** Those of a longer message. */
  bytes: Uint8Array | undefined;
}

interface RingBuffer {
  slots: (LogRecord | undefined)[];
  nextIndex: number;
}

function createRecord(): LogRecord {
  return {
    controllerId: '',
    destinationId: '',
    direction: 'in',
    protocol: 'midi',
    packedBytes: 0,
    bytes: undefined,
    byteCount: 0,
    timeMs: 0,
    sequenceNumber: 0,
  };
}

function writeEntry(record: LogRecord, entry: TrafficEntry): void {
  const { bytes } = entry;
  const byteCount = bytes.length;
  record.controllerId = entry.controllerId;
  record.destinationId = entry.destinationId;
  record.direction = entry.direction;
  record.protocol = entry.protocol;
  record.byteCount = byteCount;
  record.packedBytes = (bytes[0] ?? 0) | ((bytes[1] ?? 0) << 8) | ((bytes[2] ?? 0) << 16);
  if (byteCount <= MAX_PACKED_BYTES) record.bytes = undefined;
  else record.bytes = byteCount > MAX_LOGGED_BYTES ? bytes.slice(0, MAX_LOGGED_BYTES) : bytes;
}

function unpackBytes({ packedBytes, byteCount }: LogRecord): Uint8Array {
  return new Uint8Array(byteCount).map((_byte, index) => packedBytes >> (8 * index));
}

function readRecord(record: LogRecord): SequencedMessage {
  const { controllerId, destinationId, direction, protocol, byteCount, timeMs, sequenceNumber } =
    record;
  const bytes = record.bytes ?? unpackBytes(record);
  return {
    controllerId,
    destinationId,
    direction,
    protocol,
    bytes,
    byteCount,
    timeMs,
    sequenceNumber,
  };
}

const createRingBuffer = (): RingBuffer => ({ slots: [], nextIndex: 0 });

export function createTrafficLog(clock: Clock): TrafficLog {
  const records = createListeners<[LogRecord]>();
  const startTimeMs = clock.getTimeMs();
  const getTimeMs = (): number => clock.getTimeMs() - startTimeMs;
  // Separate, so that a host's meters or clock ticks do not displace what the user sent.
  const buffers = { in: createRingBuffer(), out: createRingBuffer(), realtime: createRingBuffer() };
  let lastSequenceNumber = 0;

  return {
    getTimeMs,
    getLastSequenceNumber: () => lastSequenceNumber,
    onMessage: (listener) => records.subscribe((record) => listener(readRecord(record))),
    recordEntry(entry) {
      const buffer = buffers[(entry.bytes[0] ?? 0) >= TIMING_CLOCK ? 'realtime' : entry.direction];
      const record = (buffer.slots[buffer.nextIndex] ??= createRecord());
      buffer.nextIndex = (buffer.nextIndex + 1) % MAX_LOGGED_COUNT;
      writeEntry(record, entry);
      record.timeMs = getTimeMs();
      record.sequenceNumber = ++lastSequenceNumber;
      records.emit(record);
    },
    listMessagesAfter: (sequenceNumber) =>
      Object.values(buffers)
        .flatMap(({ slots }) => slots.filter((record) => record !== undefined))
        .filter((record) => record.sequenceNumber > sequenceNumber)
        .sort((first, second) => first.sequenceNumber - second.sequenceNumber)
        .map(readRecord),
    clearMessages(controllerId) {
      for (const buffer of Object.values(buffers)) {
        buffer.slots = buffer.slots.map((record) =>
          controllerId === undefined || record?.controllerId === controllerId ? undefined : record
        );
      }
    },
  };
}
