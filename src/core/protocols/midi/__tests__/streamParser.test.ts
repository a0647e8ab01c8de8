import fc from 'fast-check';

import { formatHex, parseHex } from '../hex';
import { getDataLength, MAX_SYSEX_BYTES } from '../messages';
import { createStreamParser } from '../streamParser';

function parseChunks(...chunks) {
  const messages = [];
  const parser = createStreamParser((message) => messages.push(formatHex(message)));
  for (const chunk of chunks) parser.parse(typeof chunk === 'string' ? parseHex(chunk) : chunk);
  return messages;
}

test('restores running status', () => {
  expect(parseChunks('90 3C 64 3E 64 D0 10 11')).toEqual([
    '90 3C 64',
    '90 3E 64',
    'D0 10',
    'D0 11',
  ]);
});

test('joins SysEx that is split across chunks', () => {
  expect(parseChunks('F0 00 00', '66 14', 'F7')).toEqual(['F0 00 00 66 14 F7']);
});

test('passes a realtime byte inside a message through first', () => {
  expect(parseChunks('B0 07 F8 7F F0 01 FA 02 F7')).toEqual([
    'F8',
    'B0 07 7F',
    'FA',
    'F0 01 02 F7',
  ]);
});

test('drops a message that a new status byte interrupts', () => {
  expect(parseChunks('F0 01 02 90 3C B0 07 7F')).toEqual(['B0 07 7F']);
});

test('ends running status at a system common message', () => {
  expect(parseChunks('90 3C 64 F3 01 3E 64')).toEqual(['90 3C 64', 'F3 01']);
});

test('accepts SysEx at the size limit', () => {
  expect(parseChunks('F0', new Uint8Array(MAX_SYSEX_BYTES - 2), 'F7')).toHaveLength(1);
});

test('drops SysEx above the size limit and continues', () => {
  expect(parseChunks('F0', new Uint8Array(MAX_SYSEX_BYTES - 1), 'F7 C0 05')).toEqual(['C0 05']);
});

test('emits only well-formed messages for arbitrary bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 300, size: 'max' }), (bytes) => {
      for (const [status, ...data] of parseChunks(bytes).map(parseHex)) {
        expect(status).toBeGreaterThanOrEqual(0x80);
        if (status === 0xf0) expect(data.pop()).toBe(0xf7);
        else expect(data).toHaveLength(getDataLength(status));
        expect(data.every((byte) => byte < 0x80)).toBe(true);
      }
    })
  );
});

test('gives the same messages wherever the stream is split', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 100, size: 'max' }), fc.nat(100), (bytes, index) => {
      expect(parseChunks(bytes.subarray(0, index), bytes.subarray(index))).toEqual(
        parseChunks(bytes)
      );
    })
  );
});
