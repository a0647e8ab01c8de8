// Replaces the decoder of osc-min, which runs every address and type tag string through
// TextDecoder. Hermes implements that in JavaScript, where it takes half the time of a message.

import type { OscMessage, OscValue } from './oscMessage';

const WORD_BYTES = 4;
const COMMA = 0x2c;
const NON_ASCII_CHARACTER = /[\x80-\xff]/;
/** Bounds the argument count of String.fromCharCode. */
const MAX_DIRECT_TEXT_BYTES = 512;
const OTHER_VALUE: OscValue = { type: 'other', value: undefined };

const utf8Decoder = new TextDecoder();

interface Reader {
  packet: Uint8Array;
  view: DataView;
  offset: number;
}

/** Returns the offset of the next `byteCount` bytes, and advances to the word after them. */
function takeBytes(reader: Reader, byteCount: number): number {
  const { offset, packet } = reader;
  if (offset + byteCount > packet.length) {
    throw new RangeError(`${byteCount} bytes at offset ${offset} exceed length ${packet.length}`);
  }
  reader.offset += Math.ceil(byteCount / WORD_BYTES) * WORD_BYTES;
  return offset;
}

/** Returns the offset of the zero that ends the string at `reader`, and advances past it. */
function takeString(reader: Reader): number {
  const { packet, offset } = reader;
  const endOffset = packet.indexOf(0, offset);
  if (endOffset === -1) throw new RangeError(`the string at offset ${offset} has no terminator`);
  reader.offset = endOffset + WORD_BYTES - (endOffset % WORD_BYTES);
  return endOffset;
}

function readString(reader: Reader): string {
  const { packet, offset } = reader;
  const bytes = packet.subarray(offset, takeString(reader));
  if (bytes.length > MAX_DIRECT_TEXT_BYTES) return utf8Decoder.decode(bytes);
  // A spread would run the iterator of `bytes`.
  const text = String(Reflect.apply(String.fromCharCode, undefined, bytes));
  return NON_ASCII_CHARACTER.test(text) ? utf8Decoder.decode(bytes) : text;
}

function createFloatValue(type: 'f' | 'd', value: number): OscValue {
  return Number.isFinite(value) ? { type, value } : OTHER_VALUE;
}

function readValue(reader: Reader, tag: string): OscValue {
  const { view } = reader;
  switch (tag) {
    case 'f':
      return createFloatValue(tag, view.getFloat32(takeBytes(reader, 4)));
    case 'd':
      return createFloatValue(tag, view.getFloat64(takeBytes(reader, 8)));
    case 'i':
      return { type: tag, value: view.getInt32(takeBytes(reader, 4)) };
    case 'h':
      return { type: tag, value: Number(view.getBigInt64(takeBytes(reader, 8))) };
    case 'T':
    case 'F':
      return { type: 'T', value: Number(tag === 'T') };
    case 's':
    case 'S':
      return { type: 's', value: readString(reader) };
    case 'c':
      return { type: 's', value: String.fromCharCode(view.getUint32(takeBytes(reader, 4))) };
    case 'b':
      takeBytes(reader, view.getUint32(takeBytes(reader, 4)));
      return OTHER_VALUE;
    case 't':
    case 'r':
    case 'm':
      takeBytes(reader, tag === 't' ? 8 : 4);
      return OTHER_VALUE;
    case 'N':
    case 'I':
      return OTHER_VALUE;
    default:
      throw new RangeError(`tag must be an OSC type tag, received "${tag}"`);
  }
}

/** `reader` is at the type tags. An array counts as one `other` argument. */
function readArguments(reader: Reader): OscValue[] {
  const { packet, offset } = reader;
  const tagsEnd = takeString(reader);
  const args: OscValue[] = [];
  let arrayDepth = 0;
  for (let tagOffset = offset + 1; tagOffset < tagsEnd; tagOffset++) {
    const tag = String.fromCharCode(packet[tagOffset] ?? 0);
    if (tag === ']') {
      arrayDepth--;
      continue;
    }
    const value = tag === '[' ? OTHER_VALUE : readValue(reader, tag);
    if (arrayDepth === 0) args.push(value);
    if (tag === '[') arrayDepth++;
  }
  return args;
}

/** Undefined for a malformed message, which OSC 1.0 says to discard. */
export function decodeOscMessage(packet: Uint8Array): OscMessage | undefined {
  const view = new DataView(packet.buffer, packet.byteOffset, packet.byteLength);
  const reader = { packet, view, offset: 0 };
  try {
    const address = readString(reader);
    // Senders that predate OSC 1.0 omit the type tags.
    const hasTags = packet[reader.offset] === COMMA;
    return { address, args: hasTags ? readArguments(reader) : [] };
  } catch {
    return undefined;
  }
}
