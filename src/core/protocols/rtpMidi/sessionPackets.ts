import { strFromU8, strToU8 } from 'fflate';

const SESSION_SIGNATURE = 0xffff;

const PROTOCOL_VERSION = 2;
const HANDSHAKE_LENGTH = 16;
const CLOCK_SYNC_LENGTH = 36;
const FEEDBACK_LENGTH = 12;
const MAX_NAME_BYTES = 128;

/** Two ASCII letters each: IN, OK, NO, BY, CK and RS. */
const COMMAND_CODES = {
  invite: 0x494e,
  accept: 0x4f4b,
  reject: 0x4e4f,
  end: 0x4259,
  clockSync: 0x434b,
  feedback: 0x5253,
} as const;

const HANDSHAKE_TYPES = ['invite', 'accept', 'reject', 'end'] as const;

export interface HandshakePacket {
  type: (typeof HANDSHAKE_TYPES)[number];
  /** Chosen by the initiator and echoed by the responder. */
  token: number;
  ssrc: number;
  name: string;
}

export interface ClockSyncPacket {
  type: 'clockSync';
  ssrc: number;
  /** One to three, in 100 µs units. The peer's are opaque 64-bit values that must be echoed. */
  timestamps: bigint[];
}

export interface FeedbackPacket {
  type: 'feedback';
  ssrc: number;
  /** The latest RTP sequence number that the receiver has. */
  sequenceNumber: number;
}

/** A packet of Apple's MIDI Network Driver Protocol, which sets up and keeps an RTP-MIDI session. */
export type SessionPacket = HandshakePacket | ClockSyncPacket | FeedbackPacket;

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function allocatePacket(type: SessionPacket['type'], length: number): [Uint8Array, DataView] {
  const bytes = new Uint8Array(length);
  const view = createDataView(bytes);
  view.setUint16(0, SESSION_SIGNATURE);
  view.setUint16(2, COMMAND_CODES[type]);
  return [bytes, view];
}

function encodeHandshake({ type, token, ssrc, name }: HandshakePacket): Uint8Array {
  const nameBytes = strToU8(name === '' ? '' : `${name}\0`);
  const [bytes, view] = allocatePacket(type, HANDSHAKE_LENGTH + nameBytes.length);
  view.setUint32(4, PROTOCOL_VERSION);
  view.setUint32(8, token);
  view.setUint32(12, ssrc);
  bytes.set(nameBytes, HANDSHAKE_LENGTH);
  return bytes;
}

function encodeClockSync({ ssrc, timestamps }: ClockSyncPacket): Uint8Array {
  const [bytes, view] = allocatePacket('clockSync', CLOCK_SYNC_LENGTH);
  view.setUint32(4, ssrc);
  view.setUint8(8, timestamps.length - 1);
  timestamps.forEach((timestamp, index) => view.setBigUint64(12 + 8 * index, timestamp));
  return bytes;
}

function encodeFeedback({ ssrc, sequenceNumber }: FeedbackPacket): Uint8Array {
  const [bytes, view] = allocatePacket('feedback', FEEDBACK_LENGTH);
  view.setUint32(4, ssrc);
  view.setUint16(8, sequenceNumber);
  return bytes;
}

export function encodeSessionPacket(packet: SessionPacket): Uint8Array {
  if (packet.type === 'clockSync') return encodeClockSync(packet);
  return packet.type === 'feedback' ? encodeFeedback(packet) : encodeHandshake(packet);
}

function decodeName(bytes: Uint8Array): string {
  const endIndex = bytes.indexOf(0);
  const nameBytes = bytes.subarray(0, endIndex < 0 ? bytes.length : endIndex);
  try {
    return strFromU8(nameBytes);
  } catch {
    // Without a TextDecoder, fflate throws on invalid UTF-8. Latin-1 accepts every byte.
    return strFromU8(nameBytes, true);
  }
}

/** Returns undefined unless `bytes` is a complete packet of a known command. Never throws. */
export function decodeSessionPacket(bytes: Uint8Array): SessionPacket | undefined {
  if (bytes.length < FEEDBACK_LENGTH) return undefined;
  const view = createDataView(bytes);
  if (view.getUint16(0) !== SESSION_SIGNATURE) return undefined;
  const code = view.getUint16(2);

  if (code === COMMAND_CODES.feedback) {
    // Most peers put the number in the first half of the field, and rtpmidid in the second.
    const sequenceNumber = view.getUint16(8) || view.getUint16(10);
    return { type: 'feedback', ssrc: view.getUint32(4), sequenceNumber };
  }
  if (code === COMMAND_CODES.clockSync) {
    const length = view.getUint8(8) + 1;
    if (bytes.length < CLOCK_SYNC_LENGTH || length > 3) return undefined;
    const timestamps = Array.from({ length }, (_, index) => view.getBigUint64(12 + 8 * index));
    return { type: 'clockSync', ssrc: view.getUint32(4), timestamps };
  }
  const type = HANDSHAKE_TYPES.find((candidate) => COMMAND_CODES[candidate] === code);
  if (!type || bytes.length < HANDSHAKE_LENGTH) return undefined;
  if (view.getUint32(4) !== PROTOCOL_VERSION) return undefined;
  const name = decodeName(bytes.subarray(HANDSHAKE_LENGTH, HANDSHAKE_LENGTH + MAX_NAME_BYTES));
  return { type, token: view.getUint32(8), ssrc: view.getUint32(12), name };
}
