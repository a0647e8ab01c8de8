import fc from 'fast-check';

import { finishSteps } from '@tests/controllerFiles';
import { FileProblemError } from '../FileProblemError';
import { MAX_PARSE_BYTE_COUNT, readJson } from '../readJson';
import { createMemorySource } from '../scanJson';

function readText(text) {
  const bytes = new TextEncoder().encode(text);
  return finishSteps(readJson(createMemorySource(bytes), { start: 0, end: bytes.length }));
}

function getOutcome(parse, expectedError) {
  try {
    return { json: JSON.stringify(parse()) };
  } catch (error) {
    if (error.name !== expectedError.name && !(error instanceof expectedError)) throw error;
    return 'refused';
  }
}

/** Long enough to be read in steps, whose boundaries fall at varying offsets. */
const longString = fc
  .tuple(fc.constantFrom('a', '\\', '"', '音', '🎹', '],{', '\\"'), fc.nat(7))
  .map(
    ([unit, offset]) =>
      'x'.repeat(offset) + unit.repeat(MAX_PARSE_BYTE_COUNT / Buffer.byteLength(unit))
  );

const { value: largeValue } = fc.letrec((tie) => ({
  value: fc.oneof(
    { maxDepth: 2 },
    fc.jsonValue({ maxDepth: 1 }),
    longString,
    fc.array(tie('value'), { maxLength: 4 }),
    fc.dictionary(fc.constantFrom('a', 'b:,', '"', '__proto__'), tie('value'))
  ),
}));

test('gives what JSON.parse gives', () => {
  fc.assert(
    fc.property(largeValue, fc.nat(2), (value, indent) => {
      const text = JSON.stringify(value, null, indent);
      expect(JSON.stringify(readText(text))).toBe(JSON.stringify(JSON.parse(text)));
    }),
    { numRuns: 30 }
  );
});

test('refuses what JSON.parse refuses', () => {
  const long = JSON.stringify('a'.repeat(MAX_PARSE_BYTE_COUNT));
  const token = fc.constantFrom(long, '"a"', '1', ...'{}[],: ');
  const validTokens = ['{', '"a"', ':', '[', long, ',', '1', ']', ',', '"b"', ':', long, '}'];
  fc.assert(
    fc.property(fc.nat(13), fc.nat(2), fc.array(token, { maxLength: 2 }), (start, count, added) => {
      const text = validTokens.toSpliced(start, count, ...added).join('');
      fc.pre(!text.includes(`${long}:`));
      expect(getOutcome(() => readText(text), FileProblemError)).toEqual(
        getOutcome(() => JSON.parse(text), SyntaxError)
      );
    }),
    { numRuns: 200 }
  );
});
