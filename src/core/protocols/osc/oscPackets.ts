import { fromBuffer, type OscArgOutputOrArray, toBuffer } from 'osc-min';

export const MAX_OSC_BUNDLE_DEPTH = 16;

/** `#bundle` and its terminator, followed by an 8-byte time tag. */
const BUNDLE_TAG = Array.from('#bundle\0', (character) => character.charCodeAt(0));
const BUNDLE_HEADER_BYTES = 16;
const ELEMENT_SIZE_BYTES = 4;

/** `other` stands for a received type without a usable value, such as a blob. */
export type OscValue =
  | { type: 'f' | 'i'; value: number }
  | { type: 's'; value: string }
  | { type: 'other'; value: undefined };

export interface OscMessage {
  address: string;
  args: OscValue[];
}

export function encodeOscMessage({ address, args }: OscMessage): Uint8Array {
  const view = toBuffer({
    address,
    args: args.map((argument) => {
      if (argument.type === 'other') return null;
      if (argument.type === 's') return { type: 'string', value: argument.value };
      return { type: argument.type === 'f' ? 'float' : 'integer', value: argument.value };
    }),
  });
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
}

function convertArgument(argument: OscArgOutputOrArray): OscValue {
  switch (argument.type) {
    case 'float':
    case 'double':
      if (!Number.isFinite(argument.value)) return { type: 'other', value: undefined };
      return { type: 'f', value: argument.value };
    case 'integer':
    case 'bigint':
    case 'true':
    case 'false':
      return { type: 'i', value: Number(argument.value) };
    case 'string':
    case 'symbol':
    case 'character':
      return { type: 's', value: argument.value };
    default:
      return { type: 'other', value: undefined };
  }
}

function decodeMessage(packet: Uint8Array): OscMessage[] {
  try {
    const message = fromBuffer(packet);
    if (message.oscType !== 'message') return [];
    return [{ address: message.address, args: message.args.map(convertArgument) }];
  } catch {
    // osc-min throws on a malformed message, which OSC 1.0 says to discard.
    return [];
  }
}

// Bundles are split here because osc-min recurses without a depth limit.
function decodeElement(packet: Uint8Array, depth: number): OscMessage[] {
  if (!BUNDLE_TAG.every((byte, index) => packet[index] === byte)) return decodeMessage(packet);
  if (depth >= MAX_OSC_BUNDLE_DEPTH) return [];
  const view = new DataView(packet.buffer, packet.byteOffset, packet.byteLength);
  const messages: OscMessage[] = [];
  let start = BUNDLE_HEADER_BYTES + ELEMENT_SIZE_BYTES;
  while (start <= packet.length) {
    const end = start + view.getUint32(start - ELEMENT_SIZE_BYTES);
    if (end > packet.length) break;
    messages.push(...decodeElement(packet.subarray(start, end), depth + 1));
    start = end + ELEMENT_SIZE_BYTES;
  }
  return messages;
}

/**
 * The messages of `packet` in order, ignoring time tags. Never throws: malformed elements and
 * bundles nested deeper than MAX_OSC_BUNDLE_DEPTH are discarded.
 */
export function decodeOscPacket(packet: Uint8Array): OscMessage[] {
  return decodeElement(packet, 0);
}

/** Formats a message as `/fader/1 0.5 "text"`. */
export function formatOscMessage({ address, args }: OscMessage): string {
  const argumentTexts = args.map((argument) => {
    if (argument.type === 'other') return '…';
    if (argument.type === 's') return `"${argument.value}"`;
    return argument.type === 'f' ? Number(argument.value.toPrecision(6)) : argument.value;
  });
  return [address, ...argumentTexts].join(' ');
}
