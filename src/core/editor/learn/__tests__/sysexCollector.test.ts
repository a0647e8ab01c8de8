import fc from 'fast-check';

import { createSysexCollector } from '../sysexCollector';

/** A 14-bit value in two's complement, in an unknown format. */
const encodeValue = (value: number) =>
  Uint8Array.of(0xf0, 0x7d, 0x10, value & 0x7f, (value >> 7) & 0x7f, 0xf7);

function collectValues(values: number[], listsAfterEach: boolean) {
  const collector = createSysexCollector('synth', () => 1);
  for (const value of values) {
    collector.receiveMessage(encodeValue(value), 0);
    if (listsAfterEach) collector.listParameters();
  }
  return collector.listParameters();
}

test('a knob that passes zero late in a long turn becomes signed', () => {
  const values = Array.from({ length: 300 }, (_, index) => 289 - index);
  expect(collectValues(values, true)).toMatchObject([{ range: { min: -10, max: 289 } }]);
});

test('the parameter does not depend on how often it was listed', () => {
  const steps = fc.array(fc.integer({ min: -9, max: 9 }), { minLength: 260, maxLength: 300 });
  fc.assert(
    fc.property(fc.integer({ min: -200, max: 200 }), steps, (start, stepList) => {
      let value = start;
      const values = stepList.map((step) => (value += step));
      expect(collectValues(values, true)).toEqual(collectValues(values, false));
    }),
    { numRuns: 15 }
  );
});
