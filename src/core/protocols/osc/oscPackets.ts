import { type OscArgInput, toBuffer } from 'osc-min';

import { decodeOscMessage } from './decodeOscMessage';
import type { OscMessage, OscValue } from './oscMessage';

export type { OscMessage, OscValue };

export const MAX_OSC_BUNDLE_DEPTH = 16;

/** `#bundle` and its terminator, followed by an 8-byte time tag. */
const BUNDLE_TAG = Array.from('#bundle\0', (character) => character.charCodeAt(0));
const BUNDLE_HEADER_BYTES = 16;
const ELEMENT_SIZE_BYTES = 4;

function createLibraryArgument({ type, value }: OscValue): OscArgInput {
  switch (type) {
    case 'f':
      return { type: 'float', value };
    case 'd':
      return { type: 'double', value };
    case 'i':
      return { type: 'integer', value };
    case 'h':
      return { type: 'bigint', value: BigInt(value) };
    case 'T':
      return value !== 0;
    case 's':
      return { type: 'string', value };
    case 'other':
      return null;
  }
}

export function encodeOscMessage({ address, args }: OscMessage): Uint8Array {
  const view = toBuffer({ address, args: args.map(createLibraryArgument) });
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
}

function decodeElement(packet: Uint8Array, depth: number): OscMessage[] {
  if (packet[0] !== BUNDLE_TAG[0] || !BUNDLE_TAG.every((byte, index) => packet[index] === byte)) {
    const message = decodeOscMessage(packet);
    return message ? [message] : [];
  }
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
    if (argument.type === 'T') return argument.value !== 0;
    return argument.type === 'f' ? Number(argument.value.toPrecision(6)) : argument.value;
  });
  return [address, ...argumentTexts].join(' ');
}
