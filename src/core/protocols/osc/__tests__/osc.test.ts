import fc from 'fast-check';

import { parseHex } from '../../midi/hex';
import { createOscAddressMatcher } from '../oscAddress';
import {
  decodeOscPacket,
  encodeOscMessage,
  formatOscMessage,
  MAX_OSC_BUNDLE_DEPTH,
} from '../oscPackets';

const FADER_PACKET = parseHex('2F 66 61 64 65 72 2F 31 00 00 00 00 2C 66 00 00 3F 00 00 00');
const BUNDLE_HEADER = parseHex('23 62 75 6E 64 6C 65 00 00 00 00 00 00 00 00 01');

function createBundle(...elements: Uint8Array[]) {
  const sized = elements.flatMap((element) => [
    0,
    0,
    element.length >> 8,
    element.length & 0xff,
    ...element,
  ]);
  return Uint8Array.from([...BUNDLE_HEADER, ...sized]);
}

function nestPacket(depth: number): Uint8Array {
  return depth === 0 ? FADER_PACKET : createBundle(nestPacket(depth - 1));
}

const decodeAsText = (packet: Uint8Array) => decodeOscPacket(packet).map(formatOscMessage);

describe('decodeOscPacket', () => {
  test('decodes a message', () => {
    expect(decodeAsText(FADER_PACKET)).toEqual(['/fader/1 0.5']);
  });

  test.each([
    ['booleans', '2C 54 46 00', '/a true false'],
    ['a 64-bit integer', '2C 68 00 00 FF FF FF FE 00 00 00 00', '/a -8589934592'],
    ['a double', '2C 64 00 00 3F B9 99 99 99 99 99 9A', '/a 0.1'],
    ['UTF-8 text', '2C 73 00 00 C3 A9 00 00', '/a "é"'],
    ['a value after a blob', '2C 62 69 00 00 00 00 01 07 00 00 00 00 00 00 05', '/a … 5'],
    ['a value after an array', '2C 5B 69 5D 54 00 00 00 00 00 00 05', '/a … true'],
    ['a message without type tags', '', '/a'],
  ])('reads %s', (_name, hex, expected) => {
    expect(decodeAsText(parseHex(`2F 61 00 00 ${hex}`))).toEqual([expected]);
  });

  test.each([
    ['an unknown type tag', '2C 78 00 00'],
    ['a truncated value', '2C 64 00 00 3F B9 99 99'],
    ['a blob longer than the packet', '2C 62 00 00 FF FF FF FF'],
  ])('discards a message with %s', (_name, hex) => {
    expect(decodeOscPacket(parseHex(`2F 61 00 00 ${hex}`))).toEqual([]);
  });

  test('flattens nested bundles in order', () => {
    const name = encodeOscMessage({ address: '/name', args: [{ type: 's', value: 'Vox' }] });
    expect(decodeAsText(createBundle(createBundle(name), FADER_PACKET))).toEqual([
      '/name "Vox"',
      '/fader/1 0.5',
    ]);
  });

  test('keeps the valid messages of a bundle with a malformed one', () => {
    expect(decodeAsText(createBundle(parseHex('2F 61 61 61'), FADER_PACKET))).toEqual([
      '/fader/1 0.5',
    ]);
  });

  test('decodes bundles up to the depth limit', () => {
    expect(decodeOscPacket(nestPacket(MAX_OSC_BUNDLE_DEPTH))).toHaveLength(1);
  });

  test('discards bundles beyond the depth limit', () => {
    expect(decodeOscPacket(nestPacket(MAX_OSC_BUNDLE_DEPTH + 1))).toEqual([]);
  });

  test('never throws on a damaged bundle', () => {
    const packet = createBundle(FADER_PACKET, nestPacket(2));
    const offset = fc.nat(packet.length - 1);
    fc.assert(
      fc.property(offset, fc.nat(255), offset, (changedOffset, byte, length) => {
        expect(() =>
          decodeOscPacket(packet.with(changedOffset, byte).subarray(0, length + 1))
        ).not.toThrow();
      })
    );
  });
});

test('any received pattern can be matched', () => {
  const pattern = fc.string({ unit: fc.constantFrom(...'/*?[]{},!-^\\(a1\n') });
  fc.assert(
    fc.property(pattern, (text) => {
      expect(() => createOscAddressMatcher(text)('/a/1')).not.toThrow();
    }),
    { numRuns: 1000 }
  );
});

test.each([
  ['/f/?', '/f/1', true],
  ['/f/?', '/f/12', false],
  ['/f?1', '/f/1', false],
  ['/f/*', '/f/12', true],
  ['/*', '/f/1', false],
  ['/f*r/*', '/fader/1', true],
  ['/[a-c]', '/b', true],
  ['/[!a-c]', '/b', false],
  ['/[a-]', '/-', true],
  ['/{mute,solo}/1', '/solo/1', true],
  ['/{mute,solo}/1', '/rec/1', false],
  ['/a.c', '/abc', false],
  ['/[a', '/a', false],
  ['/[z-a]', '/b', false],
  ['/a[+-9]b', '/a/b', false],
  ['/[*]', '/a', false],
  ['/*{abc,b}*c', '/abc', true],
  ['/*a*1/*b*2', '/xaxa1/b2', true],
  ['/(a|b)*', '/a', false],
  [`/${'{a,a}'.repeat(100)}b`, `/${'a'.repeat(100)}`, false],
  [`${'/{a,a,*}'.repeat(60)}b`, `${'/a'.repeat(60)}/c`, false],
  [`/${'*a'.repeat(60)}b`, `/${'a'.repeat(100)}`, false],
])('pattern %s against %s is %s', (pattern, address, expected) => {
  expect(createOscAddressMatcher(pattern)(address)).toBe(expected);
});
