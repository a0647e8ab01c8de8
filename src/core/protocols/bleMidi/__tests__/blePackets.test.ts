import fc from 'fast-check';

import { formatHex, parseHex } from '../../midi/hex';
import { createStreamParser } from '../../midi/streamParser';
import { decodeBlePacket, encodeBlePackets, getPacketSize } from '../blePackets';

function encodeHex(messages: string[], timeMs = 0, packetSize = 20) {
  return encodeBlePackets(messages.map(parseHex), timeMs, packetSize).map(formatHex);
}

function decodeMessages(packets: Uint8Array[]) {
  const messages: string[] = [];
  const parser = createStreamParser((message) => messages.push(formatHex(message)));
  for (const packet of packets) parser.parse(decodeBlePacket(packet));
  return messages;
}

const dataByte = fc.integer({ min: 0, max: 0x7f });
const midiMessage = fc
  .oneof(
    fc.tuple(fc.integer({ min: 0x80, max: 0xbf }), dataByte, dataByte),
    fc.tuple(fc.integer({ min: 0xc0, max: 0xdf }), dataByte),
    fc.tuple(fc.constantFrom(0xe0, 0xf2), dataByte, dataByte),
    fc.tuple(fc.constantFrom(0xf6, 0xf8, 0xfa, 0xfc)),
    fc.array(dataByte, { maxLength: 300, size: 'max' }).map((data) => [0xf0, ...data, 0xf7])
  )
  .map((bytes) => Uint8Array.from(bytes));
const encodingInput = fc.tuple(fc.array(midiMessage), fc.nat(), fc.integer({ min: 20, max: 200 }));

describe('encodeBlePackets', () => {
  test('puts a header and a timestamp before a message', () => {
    expect(encodeHex(['B0 07 7F'])).toEqual(['80 80 B0 07 7F']);
  });

  test('splits the low 13 bits of the time between header and timestamp', () => {
    expect(encodeHex(['F8'], 8192 + 3 * 128 + 5.7)).toEqual(['83 85 F8']);
  });

  test('starts a new packet instead of splitting a channel message', () => {
    expect(encodeHex(['90 3C 7F', '80 3C 00'], 0, 8)).toEqual(['80 80 90 3C 7F', '80 80 80 3C 00']);
  });

  test('continues SysEx without a timestamp, and stamps its end', () => {
    expect(encodeHex(['F0 01 02 03 04 F7'], 0, 6)).toEqual(['80 80 F0 01 02 03', '80 04 80 F7']);
  });

  test('never exceeds the packet size', () => {
    fc.assert(
      fc.property(encodingInput, ([messages, timeMs, packetSize]) =>
        encodeBlePackets(messages, timeMs, packetSize).every(({ length }) => length <= packetSize)
      )
    );
  });
});

describe('decodeBlePacket', () => {
  test.each([
    ['running status without a timestamp', '80 80 90 3C 7F 3E 7F', ['90 3C 7F', '90 3E 7F']],
    ['running status with a timestamp', '80 80 90 3C 7F 81 3E 7F', ['90 3C 7F', '90 3E 7F']],
    [
      'running status across a system common message',
      '80 80 90 3C 7F 81 F3 01 82 3E 7F',
      ['90 3C 7F', 'F3 01', '90 3E 7F'],
    ],
    ['a realtime byte inside SysEx', '80 80 F0 01 81 F8 02 82 F7', ['F8', 'F0 01 02 F7']],
    ['a timestamp that equals the SysEx end byte', '80 80 F0 01 F7 F7', ['F0 01 F7']],
  ])('reads %s', (_description, packet, expected) => {
    expect(decodeMessages([parseHex(packet)])).toEqual(expected);
  });

  test.each(['', '00 80 F8', 'C0 80 F8'])('ignores the packet "%s"', (packet) => {
    expect(decodeBlePacket(parseHex(packet))).toHaveLength(0);
  });

  test('restores any encoded messages', () => {
    fc.assert(
      fc.property(encodingInput, ([messages, timeMs, packetSize]) => {
        const packets = encodeBlePackets(messages, timeMs, packetSize);
        expect(decodeMessages(packets)).toEqual(messages.map(formatHex));
      })
    );
  });

  test('returns no more bytes than an arbitrary packet holds', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 512, size: 'max' }), (bytes) => {
        const packet = Uint8Array.of(0x80, ...bytes);
        return decodeBlePacket(packet).length <= packet.length;
      })
    );
  });

  test('reads a valid message after arbitrary packets', () => {
    fc.assert(
      fc.property(fc.array(fc.uint8Array({ maxLength: 64 })), (packets) => {
        expect(decodeMessages([...packets, parseHex('80 80 B0 07 7F')]).pop()).toBe('B0 07 7F');
      })
    );
  });
});

test.each([
  [0, 20],
  [23, 20],
  [185, 182],
  [517, 512],
])('an MTU of %i gives packets of %i bytes', (mtu, expected) => {
  expect(getPacketSize(mtu)).toBe(expected);
});
