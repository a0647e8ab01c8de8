import fc from 'fast-check';

import { formatHex, parseHex } from '@/core/protocols/midi/hex';
import { decodeOscPacket, formatOscMessage } from '@/core/protocols/osc/oscPackets';
import { decodeRtpPacket } from '@/core/protocols/rtpMidi/rtpPacket';
import { createRtpReceiver } from '@/core/protocols/rtpMidi/rtpReceiver';
import { createRtpSender } from '@/core/protocols/rtpMidi/rtpSender';
import { createDamageArbitrary } from '../damageArbitrary';
import { createManualClock } from '../manualClock';
import { playPages } from '../modularHarness';
import { createOscPage, OSC_FEEDBACK_ADDRESSES } from './soak/oscPage';

// Random bytes rarely pass a header, so these inputs are valid packets with a few bytes changed.

const MANY_RUNS = { numRuns: 3_000 };

describe('an OSC packet with any type tags and arguments', () => {
  const padText = (text: string) => [...Buffer.from(text.padEnd((text.length + 4) & ~3, '\0'))];
  const word = fc.oneof(
    fc.uint8Array({ minLength: 4, maxLength: 4 }),
    fc.constantFrom('7F C0 00 00', 'FF 80 00 00', '00 00 00 04', '31 65 39 00').map(parseHex)
  );
  const packets = fc
    .tuple(
      fc.constantFrom(...OSC_FEEDBACK_ADDRESSES, '/xy', '/held/key'),
      fc.string({ unit: fc.constantFrom(...'fffisSbhdtcrmTFNI[]?'), maxLength: 4 }),
      fc.array(word, { maxLength: 6 })
    )
    .map(([address, typeTags, words]) =>
      Uint8Array.from([
        ...padText(address),
        ...padText(`,${typeTags}`),
        ...words.flatMap((bytes) => [...bytes]),
      ])
    );
  const damagedPackets = fc.oneof(packets, createDamageArbitrary(packets));

  test('decodes to messages that the monitor can show', () => {
    fc.assert(
      fc.property(damagedPackets, (packet) => {
        expect(() => decodeOscPacket(packet).map(formatOscMessage)).not.toThrow();
      }),
      MANY_RUNS
    );
  });

  test('keeps every control in range and causes no send', () => {
    const page = createOscPage();
    const { model, sentMidi, getSentOsc } = playPages([page]);
    const states = page.modules.map(({ id }) => model.findModuleState(id)!);
    fc.assert(
      fc.property(damagedPackets, (packet) => {
        model.receiveOsc?.(packet);
        return states.every(({ positions }) =>
          positions.every((value) => value >= 0 && value <= 1)
        );
      }),
      MANY_RUNS
    );
    expect([...sentMidi, ...getSentOsc()]).toEqual([]);
  });
});

test('damaged RTP-MIDI packets with journals deliver only well-formed messages', () => {
  const clock = createManualClock();
  const validPackets: Uint8Array[] = [];
  const sendDatagram = (bytes: Uint8Array) => void validPackets.push(bytes);
  const sender = createRtpSender({ clock, ssrc: 1, firstSequenceNumber: 0, sendDatagram });
  const messages = ['90 3C 64', 'B1 63 01', 'B1 06 05', 'E2 00 50', '80 3C 00', 'C0 05', 'F8'];
  for (const hex of [...messages, `F0 ${'2A '.repeat(600)}F7`]) sender.sendMessage(parseHex(hex));
  const wellFormedPattern =
    /^([89ABE]. [0-7]. [0-7].|[CD]. [0-7].|F0( [0-7].)* F7|F[13] [0-7].|F2 [0-7]. [0-7].|F[4-689A-F])$/;

  const packet = createDamageArbitrary(fc.constantFrom(...validPackets));
  fc.assert(
    fc.property(fc.array(packet, { minLength: 1, maxLength: 4 }), (packets) => {
      const delivered: string[] = [];
      const receiver = createRtpReceiver({
        clock,
        onMessage: (message) => delivered.push(formatHex(message)),
        sendFeedback: () => undefined,
      });
      for (const decoded of packets.map(decodeRtpPacket)) {
        if (decoded) receiver.receivePacket(decoded);
      }
      expect(delivered.filter((hex) => !wellFormedPattern.test(hex))).toEqual([]);
    }),
    MANY_RUNS
  );
});
