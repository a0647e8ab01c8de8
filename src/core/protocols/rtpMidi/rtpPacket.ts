import { getDataLength, SYSEX_END, SYSEX_START, TIMING_CLOCK } from '../midi/messages';
import { decodeJournal, type JournalRepair } from './decodeJournal';
import { createDataView } from './sessionPackets';

const RTP_HEADER_LENGTH = 12;
const RTP_VERSION_2 = 0x80;
// The marker bit stays clear: macOS and rtpMIDI ignore the commands when it is set.
const MIDI_PAYLOAD_TYPE = 0x61;

const LONG_HEADER_FLAG = 0x80;
const JOURNAL_FLAG = 0x40;
const FIRST_DELTA_FLAG = 0x20;
const MAX_SHORT_LENGTH = 0x0f;
const MAX_DELTA_BYTES = 4;
const ZERO_DELTA_TIME = 0;

export interface RtpHeader {
  sequenceNumber: number;
  /** In 100 µs units. */
  timestamp: number;
  ssrc: number;
}

export interface RtpMidiPacket extends RtpHeader {
  type: 'midi';
  /** Messages with their status byte, and SysEx segments with both of their markers. */
  commands: Uint8Array[];
  /** Undefined when the journal is malformed. Decoded on demand, as it is needed after a loss only. */
  readJournal: () => JournalRepair[] | undefined;
}

/** The command list of `commands`, which all have the packet's timestamp. */
export function joinCommands(commands: readonly Uint8Array[]): Uint8Array {
  const [firstCommand = new Uint8Array(0), ...laterCommands] = commands;
  return laterCommands.reduce(
    (list, command) => Uint8Array.of(...list, ZERO_DELTA_TIME, ...command),
    firstCommand
  );
}

/** `command` is a command list, one SysEx segment, or empty. `journal` may be empty. */
export function encodeRtpPacket(
  header: RtpHeader,
  command: Uint8Array,
  journal: readonly number[]
): Uint8Array {
  const isLong = command.length > MAX_SHORT_LENGTH;
  const commandOffset = RTP_HEADER_LENGTH + (isLong ? 2 : 1);
  const bytes = new Uint8Array(commandOffset + command.length + journal.length);
  const view = createDataView(bytes);
  view.setUint8(0, RTP_VERSION_2);
  view.setUint8(1, MIDI_PAYLOAD_TYPE);
  view.setUint16(2, header.sequenceNumber);
  view.setUint32(4, header.timestamp);
  view.setUint32(8, header.ssrc);
  const flags = journal.length > 0 ? JOURNAL_FLAG : 0;
  if (isLong) view.setUint16(RTP_HEADER_LENGTH, ((flags | LONG_HEADER_FLAG) << 8) | command.length);
  else view.setUint8(RTP_HEADER_LENGTH, flags | command.length);
  bytes.set(command, commandOffset);
  bytes.set(journal, commandOffset + command.length);
  return bytes;
}

/** The offset after the delta time at `offset`. Deltas are skipped: commands apply on arrival. */
function skipDeltaTime(list: Uint8Array, offset: number): number | undefined {
  const endOffset = Math.min(offset + MAX_DELTA_BYTES, list.length);
  for (let index = offset; index < endOffset; index++) {
    if ((list[index] ?? 0) < 0x80) return index + 1;
  }
  return undefined;
}

function readSysexSegment(list: Uint8Array, offset: number): Uint8Array | undefined {
  for (let index = offset + 1; index < list.length; index++) {
    const byte = list[index] ?? 0;
    if (byte >= 0x80 && byte < TIMING_CLOCK) return list.subarray(offset, index + 1);
  }
  return undefined;
}

function readMessage(list: Uint8Array, dataOffset: number, status: number): Uint8Array | undefined {
  const message = new Uint8Array(1 + getDataLength(status));
  message[0] = status;
  for (let index = 1; index < message.length; index++) {
    const byte = list[dataOffset + index - 1];
    if (byte === undefined || byte >= 0x80) return undefined;
    message[index] = byte;
  }
  return message;
}

function decodeCommandList(list: Uint8Array, hasFirstDelta: boolean): Uint8Array[] | undefined {
  const commands: Uint8Array[] = [];
  let runningStatus: number | undefined;
  let offset = hasFirstDelta && list.length > 0 ? skipDeltaTime(list, 0) : 0;
  while (offset !== undefined && offset < list.length) {
    const firstByte = list[offset] ?? 0;
    const hasStatus = firstByte >= 0x80;
    const status = hasStatus ? firstByte : runningStatus;
    if (status === undefined) return undefined;
    const command =
      status === SYSEX_START || status === SYSEX_END
        ? readSysexSegment(list, offset)
        : readMessage(list, hasStatus ? offset + 1 : offset, status);
    if (!command) return undefined;
    commands.push(command);
    if (status < TIMING_CLOCK) runningStatus = status < SYSEX_START ? status : undefined;
    offset += hasStatus ? command.length : command.length - 1;
    if (offset < list.length) offset = skipDeltaTime(list, offset);
  }
  return offset === undefined ? undefined : commands;
}

/** Returns undefined unless the header and the whole command list are valid. Never throws. */
export function decodeRtpPacket(bytes: Uint8Array): RtpMidiPacket | undefined {
  const flags = bytes[RTP_HEADER_LENGTH];
  if (flags === undefined || bytes[0] !== RTP_VERSION_2) return undefined;
  const view = createDataView(bytes);
  if ((view.getUint8(1) & 0x7f) !== MIDI_PAYLOAD_TYPE) return undefined;

  const isLong = (flags & LONG_HEADER_FLAG) !== 0;
  const listOffset = RTP_HEADER_LENGTH + (isLong ? 2 : 1);
  if (listOffset > bytes.length) return undefined;
  const listLength = isLong ? view.getUint16(RTP_HEADER_LENGTH) & 0x0fff : flags & MAX_SHORT_LENGTH;
  const journalOffset = listOffset + listLength;
  if (journalOffset > bytes.length) return undefined;

  const list = bytes.subarray(listOffset, journalOffset);
  const commands = decodeCommandList(list, (flags & FIRST_DELTA_FLAG) !== 0);
  if (!commands) return undefined;
  return {
    type: 'midi',
    sequenceNumber: view.getUint16(2),
    timestamp: view.getUint32(4),
    ssrc: view.getUint32(8),
    commands,
    readJournal: () => (flags & JOURNAL_FLAG ? decodeJournal(bytes.subarray(journalOffset)) : []),
  };
}
