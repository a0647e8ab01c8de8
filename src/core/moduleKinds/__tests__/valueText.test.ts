import { CUTOFF_RANGE, PERCENT_RANGE } from '@/content/starters/starterBuilder';
import { createModule } from '@/core/document/layout/createModule';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { formatPosition, parseValueText } from '../valueText';

const createKnob = (fields: Partial<ControlModule>) => createModule('knob', 'knob', fields);

test.each<[Partial<ControlModule>, number, string]>([
  [{}, 1, '127'],
  [{ isBipolar: true }, 0.5, '0'],
  [{ isBipolar: true }, 1, '+63'],
  [{ displayRange: PERCENT_RANGE }, 0.38, '38 %'],
  [{ displayRange: CUTOFF_RANGE }, 0, '20 Hz'],
  [{ displayRange: CUTOFF_RANGE }, 2 / 3, '2.00 kHz'],
  [{ displayRange: { min: -12, max: 12, unit: 'dB' } }, 0.25, '-6.0 dB'],
  [{ displayRange: { min: -12, max: 12, unit: 'dB' } }, 0.4999, '0.0 dB'],
  [{ displayRange: { min: -2, max: 2, unit: '' }, steps: 5 }, 0.75, '+1'],
])('formats %j at %f as %s', (fields, position, expected) => {
  expect(formatPosition(createKnob(fields), position)).toBe(expected);
});

test.each<[Partial<ControlModule>, string, string]>([
  [{}, '100', '100'],
  [{ isBipolar: true }, '-20', '-20'],
  [{ displayRange: CUTOFF_RANGE }, '440', '440 Hz'],
  [{ displayRange: CUTOFF_RANGE }, '1.39 kHz', '1.39 kHz'],
  [{ displayRange: CUTOFF_RANGE }, '440hz', '440 Hz'],
  [{ displayRange: PERCENT_RANGE }, '38 %', '38 %'],
  [{ displayRange: { min: -12, max: 12, unit: 'dB' } }, '+6.0 dB', '+6.0 dB'],
  [{ displayRange: { min: 0, max: 1, unit: '' } }, '0,25', '0.25'],
])('shows what was typed for %j: %s', (fields, text, expected) => {
  const knob = createKnob(fields);
  expect(formatPosition(knob, parseValueText(knob, text)!)).toBe(expected);
});

test.each(['', '128', '-1', 'loud', '5 kHz'])('refuses the text "%s"', (text) => {
  expect(parseValueText(createKnob({}), text)).toBeUndefined();
});
