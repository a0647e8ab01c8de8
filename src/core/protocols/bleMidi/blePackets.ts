import { SYSEX_END, SYSEX_START } from '../midi/messages';

export const BLE_MIDI_SERVICE_UUID = '03b80e5a-ede8-4b33-a751-6ce34ec4c700';
export const BLE_MIDI_CHARACTERISTIC_UUID = '7772e5db-3868-4112-a1a9-f2669d106bf3';

const HIGH_BIT = 0x80;
const HEADER_MASK = 0xc0;
const ATT_HEADER_SIZE = 3;
const MIN_PACKET_SIZE = 20;
const MAX_ATTRIBUTE_SIZE = 512;

export function getPacketSize(mtu: number): number {
  return Math.min(Math.max(mtu - ATT_HEADER_SIZE, MIN_PACKET_SIZE), MAX_ATTRIBUTE_SIZE);
}

/**
 * Packs complete MIDI `messages` into packets of at most `packetSize` bytes, all stamped with the
 * low 13 bits of `timeMs`. Only SysEx continues from one packet into the next.
 */
export function encodeBlePackets(
  messages: readonly Uint8Array[],
  timeMs: number,
  packetSize: number
): Uint8Array[] {
  const header = HIGH_BIT | ((timeMs >> 7) & 0x3f);
  const timestamp = HIGH_BIT | (timeMs & 0x7f);
  const packets: number[][] = [];

  function appendUnsplit(bytes: readonly number[]): void {
    const packet = packets[packets.length - 1];
    if (packet && packet.length + bytes.length <= packetSize) packet.push(...bytes);
    else packets.push([header, ...bytes]);
  }

  for (const message of messages) {
    if (message[0] === SYSEX_START) {
      appendUnsplit([timestamp, SYSEX_START]);
      for (const byte of message.subarray(1, -1)) appendUnsplit([byte]);
      appendUnsplit([timestamp, SYSEX_END]);
    } else {
      appendUnsplit([timestamp, ...message]);
    }
  }
  return packets.map((packet) => Uint8Array.from(packet));
}

/**
 * Returns the packet's part of the MIDI byte stream, without header and timestamps, for the stream
 * parser. A packet with an invalid header yields no bytes.
 */
export function decodeBlePacket(packet: Uint8Array): Uint8Array {
  const bytes: number[] = [];
  if (((packet[0] ?? 0) & HEADER_MASK) !== HIGH_BIT) return new Uint8Array(0);
  let followsTimestamp = false;
  let runningStatus: number | undefined;
  for (const byte of packet.subarray(1)) {
    if (byte >= HIGH_BIT && !followsTimestamp) {
      followsTimestamp = true;
      continue;
    }
    if (byte >= HIGH_BIT && byte < SYSEX_START) runningStatus = byte;
    // Unlike in a MIDI stream, system common messages do not cancel running status here.
    if (byte < HIGH_BIT && followsTimestamp && runningStatus) bytes.push(runningStatus);
    bytes.push(byte);
    followsTimestamp = false;
  }
  return Uint8Array.from(bytes);
}
