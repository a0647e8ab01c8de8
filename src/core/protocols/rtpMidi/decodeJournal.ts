import {
  encodeChannelPressure,
  encodeControlChange,
  encodeNoteOn,
  encodePitchBend,
  encodePolyPressure,
  encodeProgramChange,
  MAX_7_BIT,
} from '../midi/messages';
import { CONTROLLERS } from '../midi/controllerNumbers';
import {
  BANK_BIT,
  CHANNEL_JOURNALS_FLAG,
  CHAPTER_FLAGS,
  EMPTY_NOTE_OFF_RANGE,
  getStateKey,
  SINGLE_LOSS_BIT,
  SYSTEM_JOURNAL_FLAG,
} from './journalFormat';
import { listSupersededKeys } from './parameterKeys';

const HEADER_LENGTH = 3;
/** The A bit: the log holds a toggle or command count instead of a value. */
const ALTERNATIVE_LOG_BIT = 0x80;
const COUNT_TOOL_BIT = 0x40;

/** A message that brings one state key to the sender's state. */
export interface JournalRepair {
  message: Uint8Array;
  /** Of a Program Change with a bank: the controllers that selected its bank, and its state value. */
  program?: { bankSelects: Uint8Array[]; value: number };
  /** A controller or program from the packet just before this one. It was lost even if its value is not new. */
  isFromPreviousPacket: boolean;
}

interface ByteReader {
  /** Returns 0 past the end; `isOverrun` reports that afterwards. */
  readByte: () => number;
  skipBytes: (count: number) => void;
  isOverrun: () => boolean;
}

function createByteReader(bytes: Uint8Array): ByteReader {
  let offset = 0;
  return {
    readByte: () => bytes[offset++] ?? 0,
    skipBytes: (count) => void (offset += count),
    isOverrun: () => offset > bytes.length,
  };
}

/** The 10-bit LENGTH of a two-byte header. It counts the header too. */
function getLengthField(firstByte = 0, secondByte = 0): number {
  return ((firstByte & 0x03) << 8) | secondByte;
}

function readProgram(reader: ByteReader, channel: number): JournalRepair {
  const programByte = reader.readByte();
  const bankByte = reader.readByte();
  const bankLsb = reader.readByte() & 0x7f;
  const program = programByte & 0x7f;
  const hasBank = (bankByte & BANK_BIT) !== 0;
  const bankSelects = [
    encodeControlChange(channel, CONTROLLERS.bankMsb, bankByte & 0x7f),
    encodeControlChange(channel, CONTROLLERS.bankLsb, bankLsb),
  ];
  return {
    message: encodeProgramChange(channel, program),
    program: hasBank
      ? { bankSelects, value: (program << 16) | (bankByte << 8) | bankLsb }
      : undefined,
    isFromPreviousPacket: (programByte & SINGLE_LOSS_BIT) === 0,
  };
}

function readLogCount(reader: ByteReader): number {
  return (reader.readByte() & 0x7f) + 1;
}

function readControllers(reader: ByteReader, channel: number): JournalRepair[] {
  const repairs = new Map<number, JournalRepair>();
  const logCount = readLogCount(reader);
  for (let index = 0; index < logCount; index++) {
    const number = reader.readByte();
    let value = reader.readByte();
    if (value & ALTERNATIVE_LOG_BIT) {
      if (value & COUNT_TOOL_BIT) continue;
      // A switch such as the sustain pedal starts off, so an odd toggle count means on.
      value = value & 1 ? 127 : 0;
    }
    const isFromPreviousPacket = (number & SINGLE_LOSS_BIT) === 0;
    const message = encodeControlChange(channel, number, value);
    const key = getStateKey(message) ?? 0;
    for (const supersededKey of listSupersededKeys(key)) repairs.delete(supersededKey);
    repairs.set(key, { message, isFromPreviousPacket });
  }
  return [...repairs.values()];
}

/** Chapter M is not decoded, so the selection is unknown. The null RPN makes data entry inert. */
function skipParameters(reader: ByteReader, channel: number): Uint8Array[] {
  reader.skipBytes(Math.max(0, getLengthField(reader.readByte(), reader.readByte()) - 2));
  return [CONTROLLERS.rpnMsb, CONTROLLERS.rpnLsb].map((controller) =>
    encodeControlChange(channel, controller, MAX_7_BIT)
  );
}

function readPitchBend(reader: ByteReader, channel: number): Uint8Array {
  const lowBits = reader.readByte() & 0x7f;
  return encodePitchBend(channel, lowBits | ((reader.readByte() & 0x7f) << 7));
}

/** Note Offs come first. The Y bit is ignored, because a Note On may be the color of an LED. */
function readNotes(reader: ByteReader, channel: number): Uint8Array[] {
  const lengthField = reader.readByte() & 0x7f;
  const range = reader.readByte();
  const logCount = lengthField === 127 && range === EMPTY_NOTE_OFF_RANGE ? 128 : lengthField;
  const noteOns = Array.from({ length: logCount }, () =>
    encodeNoteOn(channel, reader.readByte(), reader.readByte())
  );
  const noteOffs: Uint8Array[] = [];
  for (let octetIndex = range >> 4; octetIndex <= (range & 0x0f); octetIndex++) {
    const octet = reader.readByte();
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      // Velocity 0 is the form of Note Off that Mackie Control and Launchpad hosts use.
      if (octet & (0x80 >> bitIndex))
        noteOffs.push(encodeNoteOn(channel, octetIndex * 8 + bitIndex, 0));
    }
  }
  return [...noteOffs, ...noteOns];
}

function readPolyPressures(reader: ByteReader, channel: number): Uint8Array[] {
  return Array.from({ length: readLogCount(reader) }, () =>
    encodePolyPressure(channel, reader.readByte() & 0x7f, reader.readByte() & 0x7f)
  );
}

function decodeChannelJournal(bytes: Uint8Array): JournalRepair[] | undefined {
  const reader = createByteReader(bytes);
  const channel = ((reader.readByte() >> 3) & 0x0f) + 1;
  reader.skipBytes(1);
  const flags = reader.readByte();

  const repairs = flags & CHAPTER_FLAGS.program ? [readProgram(reader, channel)] : [];
  if (flags & CHAPTER_FLAGS.controllers) repairs.push(...readControllers(reader, channel));
  const messages = flags & CHAPTER_FLAGS.parameters ? skipParameters(reader, channel) : [];
  if (flags & CHAPTER_FLAGS.pitchBend) messages.push(readPitchBend(reader, channel));
  if (flags & CHAPTER_FLAGS.notes) messages.push(...readNotes(reader, channel));
  if (flags & CHAPTER_FLAGS.noteExtras) reader.skipBytes(2 * readLogCount(reader));
  if (flags & CHAPTER_FLAGS.channelPressure) {
    messages.push(encodeChannelPressure(channel, reader.readByte() & 0x7f));
  }
  if (flags & CHAPTER_FLAGS.polyPressure) messages.push(...readPolyPressures(reader, channel));
  for (const message of messages) repairs.push({ message, isFromPreviousPacket: false });
  return reader.isOverrun() ? undefined : repairs;
}

/** Reads chapters P, C, W, N, T and A and skips the others. Returns undefined for a malformed journal. */
export function decodeJournal(bytes: Uint8Array): JournalRepair[] | undefined {
  const flags = bytes[0] ?? 0;
  let offset = HEADER_LENGTH;
  if (flags & SYSTEM_JOURNAL_FLAG) offset += getLengthField(bytes[offset], bytes[offset + 1]);

  const repairs: JournalRepair[] = [];
  const channelCount = flags & CHANNEL_JOURNALS_FLAG ? (flags & 0x0f) + 1 : 0;
  for (let index = 0; index < channelCount; index++) {
    const endOffset = offset + getLengthField(bytes[offset], bytes[offset + 1]);
    const channelRepairs = decodeChannelJournal(bytes.subarray(offset, endOffset));
    if (!channelRepairs) return undefined;
    repairs.push(...channelRepairs);
    offset = endOffset;
  }
  return offset > bytes.length ? undefined : repairs;
}
