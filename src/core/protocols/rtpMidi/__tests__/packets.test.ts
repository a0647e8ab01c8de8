import fc from 'fast-check';

import { formatHex, parseHex } from '../../midi/hex';
import { decodeJournal } from '../decodeJournal';
import { createJournalHistory } from '../journalHistory';
import { decodeRtpPacket, encodeRtpPacket } from '../rtpPacket';
import { decodeSessionPacket, encodeSessionPacket, type SessionPacket } from '../sessionPackets';

const RTP_HEADER = '80 61 00 01 00 00 00 64 11 22 33 44';

const decodeCommands = (payload: string) =>
  decodeRtpPacket(parseHex(`${RTP_HEADER} ${payload}`))?.commands.map(formatHex);

const decodeRepairs = (journal: ArrayLike<number>) =>
  decodeJournal(Uint8Array.from(journal))?.map(({ message }) => formatHex(message));

function encodeHistory(messages: Uint8Array[]) {
  const history = createJournalHistory(1);
  messages.forEach((message, index) => history.recordMessage(message, index + 1));
  return history.encodeForPacket(messages.length + 1);
}

describe('session packets', () => {
  test('encodes an invitation', () => {
    const packet = encodeSessionPacket({ type: 'invite', token: 1, ssrc: 0x11223344, name: 'Pad' });
    expect(formatHex(packet)).toBe('FF FF 49 4E 00 00 00 02 00 00 00 01 11 22 33 44 50 61 64 00');
  });

  test.each<SessionPacket>([
    { type: 'accept', token: 0xffffffff, ssrc: 2, name: 'Zoë’s Mac' },
    { type: 'end', token: 1, ssrc: 2, name: '' },
    { type: 'feedback', ssrc: 2, sequenceNumber: 65535 },
  ])('round-trips $type', (packet) => {
    expect(decodeSessionPacket(encodeSessionPacket(packet))).toEqual(packet);
  });

  test('keeps all 64 bits of a timestamp', () => {
    const packet = encodeSessionPacket({
      type: 'clockSync',
      ssrc: 2,
      timestamps: [2n ** 64n - 1n],
    });
    expect(formatHex(encodeSessionPacket(decodeSessionPacket(packet)!))).toBe(formatHex(packet));
  });

  test.each(['12 34 00 00', '00 00 12 34'])('reads feedback from the field %s', (field) => {
    const packet = decodeSessionPacket(parseHex(`FF FF 52 53 00 00 00 02 ${field}`));
    expect(packet).toMatchObject({ sequenceNumber: 0x1234 });
  });
});

describe('command section', () => {
  test('encodes the reference packet with the marker bit clear', () => {
    const header = { sequenceNumber: 1, timestamp: 100, ssrc: 0x11223344 };
    const packet = encodeRtpPacket(header, parseHex('B0 07 7F'), []);
    expect(formatHex(packet)).toBe(`${RTP_HEADER} 03 B0 07 7F`);
  });

  test.each([
    ['running status', '06 90 0B 05 00 0C 15', ['90 0B 05', '90 0C 15']],
    [
      'running status across realtime',
      '08 90 0B 05 00 F8 00 0C 15',
      ['90 0B 05', 'F8', '90 0C 15'],
    ],
    ['a first delta of four bytes', '27 81 80 80 00 B0 07 7F', ['B0 07 7F']],
    ['a final delta alone', '04 B0 07 7F 05', ['B0 07 7F']],
    ['a long header', '80 03 B0 07 7F', ['B0 07 7F']],
    ['an empty list', '00', []],
  ])('decodes %s', (_name, payload, expectedCommands) => {
    expect(decodeCommands(payload)).toEqual(expectedCommands);
  });

  test.each([
    ['a list longer than the packet', '04 B0 07 7F'],
    ['a truncated message', '02 B0 07'],
    ['data without a status', '02 07 7F'],
    ['running status after system common', '08 90 0B 05 00 F6 00 0C 15'],
    ['an unterminated SysEx', '03 F0 01 02'],
    ['a delta of five bytes', '28 80 80 80 80 00 B0 07 7F'],
  ])('rejects %s', (_name, payload) => {
    expect(decodeCommands(payload)).toBeUndefined();
  });
});

describe('journal', () => {
  test('encodes chapters C, W and N, and clears the S bits of the previous packet', () => {
    const journal = encodeHistory(['91 3C 64', '81 3E 00', 'E1 08 64', 'B1 07 7F'].map(parseHex));
    expect(formatHex(journal)).toBe('20 00 01 08 0D 58 00 07 7F 88 64 81 77 BC E4 02');
  });

  test('encodes chapters P, T and A', () => {
    const journal = encodeHistory(['B0 00 02', 'C0 05', 'D0 30', 'A0 3C 11'].map(parseHex));
    expect(formatHex(journal)).toBe('20 00 01 00 0D C3 85 82 00 80 80 02 B0 00 3C 11');
  });

  test.each([127, 128])('round-trips %i sounding notes', (noteCount) => {
    const notes = Array.from({ length: noteCount }, (_, note) => Uint8Array.of(0x90, note, 1));
    expect(decodeRepairs(encodeHistory(notes))).toEqual(notes.map(formatHex));
  });

  test('skips the system journal, reads chapters P and T, and clears the selection for chapter M', () => {
    const journal = parseHex('60 00 01  20 03 05  00 0F F2 05 00 00 80 87 40 00 03 00 80 40 90');
    expect(decodeRepairs(journal)).toEqual([
      'C0 05',
      'B0 07 40',
      'B0 65 7F',
      'B0 64 7F',
      'E0 00 40',
      'D0 10',
    ]);
  });

  test('reads an even toggle count as a released pedal', () => {
    expect(decodeRepairs(parseHex('20 00 01 00 06 40 00 40 82'))).toEqual(['B0 40 00']);
  });

  test('does not revive a note that All Notes Off ended', () => {
    const journal = encodeHistory(['90 3C 64', 'B0 7B 00'].map(parseHex));
    expect(decodeRepairs(journal)).toEqual(['B0 7B 00', '90 3C 00']);
  });

  test('rejects a truncated journal', () => {
    expect(decodeRepairs(encodeHistory([parseHex('B0 07 7F')]).slice(0, -1))).toBeUndefined();
  });
});

describe('arbitrary bytes', () => {
  const createInput = (prefix: string) =>
    fc.uint8Array({ maxLength: 80 }).map((bytes) => Uint8Array.of(...parseHex(prefix), ...bytes));

  function assertProperty(prefix: string, checkBytes: (bytes: Uint8Array) => void) {
    fc.assert(fc.property(createInput(prefix), checkBytes), { numRuns: 1000 });
  }

  test.each(['', 'FF FF 49 4E 00 00 00 02', 'FF FF 43 4B', 'FF FF 52 53'])(
    'never make the session decoder throw after "%s"',
    (prefix) =>
      assertProperty(prefix, (bytes) => expect(() => decodeSessionPacket(bytes)).not.toThrow())
  );

  test.each(['', RTP_HEADER, `${RTP_HEADER} 46 90`])(
    'decode to commands that start with a status byte after "%s"',
    (prefix) =>
      assertProperty(prefix, (bytes) => {
        const commands = decodeRtpPacket(bytes)?.commands ?? [];
        expect(commands.filter((command) => command[0]! < 0x80)).toEqual([]);
      })
  );

  test.each(['', '20 00 01 00 08'])('decode to valid repairs after "%s"', (prefix) =>
    assertProperty(prefix, (bytes) => {
      const invalidRepairs = decodeRepairs(bytes)?.filter(
        (hex) => !/^([9ABE]. [0-7].|[CD].) [0-7].$/.test(hex)
      );
      expect(invalidRepairs ?? []).toEqual([]);
    })
  );
});
