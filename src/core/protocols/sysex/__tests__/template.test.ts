import { formatHex, parseHex } from '../../midi/hex';
import { computeChecksum } from '../checksums';
import { encodeSysexTemplate } from '../encodeTemplate';
import { formatSysexTemplate } from '../formatTemplate';
import { matchSysexTemplate } from '../matchTemplate';
import { parseSysexTemplate } from '../parseTemplate';
import { extendSign } from '../template';
import { createTemplateIndex } from '../templateIndex';

const ROLAND = { deviceId: 0x10, channel: 1 };
const YAMAHA = { deviceId: 0, channel: 1 };
const REVERB_LEVEL = 'F0 41 {id} 42 12 [40 01 33 VV] {negsum} F7';

const parse = (text) => parseSysexTemplate(text).template;
const encode = (text, ...rest) => formatHex(encodeSysexTemplate(parse(text), ...rest));
const match = (text, hex, address) => matchSysexTemplate(parse(text), parseHex(hex), address);

describe.each([
  ['7 bits', 'VV', 100, '64'],
  ['two bytes', '{v:7-13} VV', 1103, '08 4F'],
  ['two bytes, reversed', 'VV {v:7-13}', 1103, '4F 08'],
  ['three bytes', '{v:14-20} {v:7-13} VV', 100000, '06 0D 20'],
  ['three bytes, reversed', 'VV {v:7-13} {v:14-20}', 100000, '20 0D 06'],
  ['nibbles', '{v:4-7} {v:0-3}', 165, '0A 05'],
  ['nibbles, reversed', '{v:0-3} {v:4-7}', 165, '05 0A'],
  ['an offset of 64', 'VV', 64 - 12, '34'],
])('%s', (_name, pattern, value, hex) => {
  test('encodes', () => expect(encode(`F0 ${pattern} F7`, value)).toBe(`F0 ${hex} F7`));
  test('matches', () => expect(match(`F0 ${pattern} F7`, `F0 ${hex} F7`)).toBe(value));
});

describe.each([
  [7, 'F0 VV F7', 'F0 74 F7'],
  [14, 'F0 {v:7-13} VV F7', 'F0 7F 74 F7'],
])("two's complement in %i bits", (bitCount, text, hex) => {
  test('encodes', () => expect(encode(text, -12)).toBe(hex));
  test('matches', () => expect(extendSign(match(text, hex), bitCount)).toBe(-12));
});

describe('a shared byte', () => {
  const text = 'F0 {v:0-2+@sync:0-0<<3} F7';

  test('includes the bits of the other module', () => {
    expect(encode(text, 5, YAMAHA, (moduleId) => Number(moduleId === 'sync'))).toBe('F0 0D F7');
  });

  test('yields only its own bits', () => expect(match(text, 'F0 0D F7')).toBe(5));

  test('does not match when a bit outside its fields is set', () => {
    expect(match(text, 'F0 1D F7')).toBeUndefined();
  });
});

describe('checksums', () => {
  test.each([
    ['negsum', 0x18],
    ['xor', 0x46],
    ['sum', 0x68],
  ])('%s', (algorithm, expected) => {
    expect(computeChecksum(algorithm, parseHex('40 11 15 02'))).toBe(expected);
  });

  test('adds a constant to the sum, as the Kawai K4 does', () => {
    expect(encode('F0 [40 11 15 02] {sum+A5} F7', 0)).toBe('F0 40 11 15 02 0D F7');
  });

  test('can cover F0', () => {
    expect(encode('[F0 40 11 15 02] {xor} F7', 0)).toBe('F0 40 11 15 02 36 F7');
  });

  test('refuses a message with a wrong checksum', () => {
    expect(match(REVERB_LEVEL, 'F0 41 10 42 12 40 01 33 0C 01 F7', ROLAND)).toBeUndefined();
  });
});

describe.each([
  [
    'GS reset',
    'F0 41 {id} 42 12 [40 00 7F 00] {negsum} F7',
    0,
    ROLAND,
    'F0 41 10 42 12 40 00 7F 00 41 F7',
  ],
  ['GS reverb level', REVERB_LEVEL, 12, ROLAND, 'F0 41 10 42 12 40 01 33 0C 00 F7'],
  [
    'GS master tune',
    'F0 41 {id} 42 12 [40 00 00 {v:12-15} {v:8-11} {v:4-7} {v:0-3}] {negsum} F7',
    1024 + 79,
    ROLAND,
    'F0 41 10 42 12 40 00 00 00 04 04 0F 29 F7',
  ],
  [
    'GS request',
    'F0 41 {id} 42 11 [40 01 10 00 00 10] {negsum} F7',
    0,
    ROLAND,
    'F0 41 10 42 11 40 01 10 00 00 10 1F F7',
  ],
  [
    'GS rhythm part',
    'F0 41 {id} 42 12 [40 11 15 VV] {negsum} F7',
    2,
    ROLAND,
    'F0 41 10 42 12 40 11 15 02 18 F7',
  ],
  ['DX7 algorithm', 'F0 43 {10+id} 01 06 VV F7', 31, YAMAHA, 'F0 43 10 01 06 1F F7'],
  ['DX7 request', 'F0 43 {20+id} 00 F7', 0, YAMAHA, 'F0 43 20 00 F7'],
  ['XG System On', 'F0 43 {10+id} 4C 00 00 7E 00 F7', 0, YAMAHA, 'F0 43 10 4C 00 00 7E 00 F7'],
  ['XG reverb return', 'F0 43 {10+id} 4C 02 01 0C VV F7', 64, YAMAHA, 'F0 43 10 4C 02 01 0C 40 F7'],
  ['XG request', 'F0 43 {20+id} 4C 02 01 10 F7', 0, YAMAHA, 'F0 43 20 4C 02 01 10 F7'],
  ['Prophet request', 'F0 01 23 06 F7', 0, YAMAHA, 'F0 01 23 06 F7'],
  ['Korg channel', 'F0 42 {30+ch} VV F7', 9, { deviceId: 0, channel: 3 }, 'F0 42 32 09 F7'],
])('%s', (_name, text, value, address, hex) => {
  test('encodes', () => expect(encode(text, value, address)).toBe(hex));
  test('matches', () => expect(match(text, hex, address)).toBe(value));
  test('formats', () => expect(formatSysexTemplate(parse(text))).toBe(text));
});

test('does not match the message of another device id', () => {
  expect(match(REVERB_LEVEL, 'F0 41 11 42 12 40 01 33 0C 00 F7', ROLAND)).toBeUndefined();
});

test('reads the first of two VV', () => {
  expect(match('F0 7D VV VV F7', 'F0 7D 01 02 F7')).toBe(1);
});

test.each(['F0H 43H 0BH vv F7H', '0xF0, 0x43, 0x0b, VV, 0xF7', '$F0 $43 $0B VV $F7', 'f0430bvvf7'])(
  'reads hex as a manual prints it: %s',
  (text) => expect(formatSysexTemplate(parse(text))).toBe('F0 43 0B VV F7')
);

test.each([
  ['F0 41 [40 VV {negsum} F7', 'A [ is not closed'],
  ['F0 41 40 VV] {negsum} F7', 'A ] has no ['],
  ['F0 [41] [40] {sum} F7', 'one pair of [ ]'],
  ['F0 {id 40 F7', 'A { is not closed'],
  ['F0 id} F7', 'pairs of hex digits'],
  ['F0 {} F7', 'Something is missing'],
  ['F0 {value} F7', '“value” is not known'],
  ['F0 {id+id} F7', 'id only once'],
  ['F0 {v:0-7} F7', 'does not fit'],
  ['F0 {v:0-3<<4} F7', 'does not fit'],
  ['F0 {v:6-0} F7', 'lower bit first'],
  ['F0 {v:20-21} F7', 'bits 0 to 20'],
  ['F0 {v:0-3+@other:0-0<<3} F7', 'overlaps'],
  ['F0 40 {negsum} F7', 'Put [ ] around'],
  ['F0 [40] F7', 'Add a checksum'],
  ['F0 [40 {sum}] F7', 'outside [ ]'],
  ['F0 [40] {sum} {xor} F7', 'one checksum'],
  ['F0 [40] {sum+VV} F7', 'cannot share its byte'],
  ['F0 ?? F7', 'Replace ??'],
  ['F0 4 F7', 'Write 4 as 04'],
  ['F0 80 F7', '80 is too high'],
])('explains %s', (text, expected) => {
  expect(parseSysexTemplate(text).problem).toContain(expected);
});

test('an index visits every template that matches, and no other', () => {
  const index = createTemplateIndex(ROLAND);
  const texts = ['F0 {id} 01 VV F7', 'F0 {id} VV 05 F7', 'F0 {id} 02 VV F7', 'F0 {id} 01 VV 00 F7'];
  for (const text of texts) index.add(parse(text), text);
  const visit = jest.fn();

  index.visitMatches(parseHex('F0 10 01 05 F7'), visit);

  expect(visit.mock.calls).toEqual([
    ['F0 {id} 01 VV F7', 5],
    ['F0 {id} VV 05 F7', 1],
  ]);
});
