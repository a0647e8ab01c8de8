import fc from 'fast-check';

import { encodeSysexTemplate } from '../encodeTemplate';
import { formatSysexTemplate } from '../formatTemplate';
import { matchSysexTemplate } from '../matchTemplate';
import { parseSysexTemplate } from '../parseTemplate';
import { bindDeviceAddress, extendSign, getValueBitCount } from '../template';

const OPTIONS = { seed: 19, numRuns: 500 };

const fixedByte = fc.constantFrom('00', '41', '7F', '{id}', '{10+id}', '{30+ch}', '{id+ch}');
const fieldSuffix = fc.constantFrom('', '+40', '+id', '+ch');

/** Bytes that hold each bit of a value once, in any order, some beside another module's bit. */
const valueBytes = fc
  .array(
    fc.record({
      width: fc.integer({ min: 1, max: 7 }),
      shift: fc.nat(6),
      suffix: fieldSuffix,
      isShared: fc.boolean(),
    }),
    { minLength: 1, maxLength: 6 }
  )
  .chain((groups) => {
    let lowBit = 0;
    const bytes = groups.flatMap(({ width, shift: rawShift, suffix, isShared }) => {
      if (lowBit + width > 21) return [];
      const shift = Math.min(rawShift, 7 - width);
      const shared = isShared && shift > 0 ? `+@other:0-${shift - 1}` : '';
      lowBit += width;
      return `{v:${lowBit - width}-${lowBit - 1}<<${shift}${shared}${suffix}}`;
    });
    return fc.shuffledSubarray(bytes, { minLength: bytes.length });
  });

const templates = fc
  .tuple(
    fc.array(fixedByte),
    valueBytes,
    fc.constantFrom('', 'negsum', 'sum', 'xor', 'sum+A5'),
    fc.nat()
  )
  .map(([header, value, checksum, rawStartIndex]) => {
    const bytes = ['F0', ...header, ...value];
    if (checksum === '') return `${bytes.join(' ')} F7`;
    bytes.splice(rawStartIndex % bytes.length, 0, '[');
    return `${bytes.join(' ')} ] {${checksum}} F7`;
  })
  .map((text) => parseSysexTemplate(text).template);

const addresses = fc.record({ deviceId: fc.nat(127), channel: fc.integer({ min: 1, max: 16 }) });

test('matching inverts encoding', () => {
  fc.assert(
    fc.property(templates, addresses, fc.nat(), fc.nat(), (template, address, random, other) => {
      const value = random % 2 ** getValueBitCount(template);
      const message = encodeSysexTemplate(template, value, address, () => other);
      expect(matchSysexTemplate(template, message, address)).toBe(value);
    }),
    OPTIONS
  );
});

test('matching inverts the encoding of a signed value', () => {
  fc.assert(
    fc.property(templates, addresses, fc.nat(), (template, address, random) => {
      const bitCount = getValueBitCount(template);
      const value = (random % 2 ** bitCount) - 2 ** (bitCount - 1);
      const message = encodeSysexTemplate(template, value, address);
      expect(extendSign(matchSysexTemplate(template, message, address), bitCount)).toBe(value);
    }),
    OPTIONS
  );
});

test('every byte between F0 and F7 is a data byte', () => {
  fc.assert(
    fc.property(templates, addresses, fc.integer(), (template, address, value) => {
      const message = encodeSysexTemplate(template, value, address, () => value);
      expect(Math.max(...message.subarray(1, -1))).toBeLessThan(0x80);
    }),
    OPTIONS
  );
});

test('binding the device address does not change the message', () => {
  fc.assert(
    fc.property(templates, addresses, fc.nat(), (template, address, value) => {
      expect(encodeSysexTemplate(bindDeviceAddress(template, address), value)).toEqual(
        encodeSysexTemplate(template, value, address)
      );
    }),
    OPTIONS
  );
});

test('parsing inverts formatting', () => {
  fc.assert(
    fc.property(templates, (template) => {
      expect(parseSysexTemplate(formatSysexTemplate(template)).template).toEqual(template);
    }),
    OPTIONS
  );
});

test('any text gives a template or a problem', () => {
  const tokens = fc.constantFrom(
    ...'F0 F7 VV [ ] { } + id v:0-6 @a:1-2 << 3 ?? sum H 0x'.split(' '),
    ' '
  );
  fc.assert(
    fc.property(fc.array(tokens), (parts) => {
      const { template, problem } = parseSysexTemplate(parts.join(''));
      expect(template ?? problem).toBeDefined();
    }),
    OPTIONS
  );
});
