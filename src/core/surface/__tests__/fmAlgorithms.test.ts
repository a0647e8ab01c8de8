import { intersectsRect } from '@tests/intersectsRect';
import { getAlgorithmGeometry } from '../controlGeometry/algorithmGeometry';
import {
  FM_ALGORITHM_COUNT,
  getFmAlgorithm,
  getFmAlgorithmNumber,
  OPERATORS,
} from '../fmAlgorithms';
import { containsPoint } from '../geometry';

const NUMBERS = Array.from({ length: FM_ALGORITHM_COUNT }, (_, index) => index + 1);
const algorithms = NUMBERS.map(getFmAlgorithm);

// The expected values are decoded from the bus flags of the open-source MSFA engine, eight per row.
test('each algorithm has the carriers of the DX7', () => {
  const expected = `
    13 13 14 14 135 135 13 13
    13 14 14 13 13 13 13 1
    1 1 145 124 1245 1345 1245 12345
    12345 124 124 136 1235 1236 12345 123456`;
  expect(algorithms.map(({ carriers }) => carriers.join(''))).toEqual(expected.trim().split(/\s+/));
});

test('each algorithm feeds back into the operator of the DX7', () => {
  const expected = ['62666664', '23626626', '23633666', '66356566'];
  expect(algorithms.map(({ feedback }) => feedback.to).join('')).toBe(expected.join(''));
});

test('only algorithms 4 and 6 have a loop through several operators', () => {
  const loops = algorithms.flatMap(({ feedback: { from, to } }, index) =>
    from === to ? [] : [[index + 1, from, to]]
  );
  expect(loops).toEqual([
    [4, 4, 6],
    [6, 5, 6],
  ]);
});

test('a range of 0..31 selects each algorithm once', () => {
  expect(NUMBERS.map((number) => getFmAlgorithmNumber((number - 1) / 31))).toEqual(NUMBERS);
});

test('a range of 0..127 selects each algorithm with four values', () => {
  const selected = Array.from({ length: 128 }, (_, value) => getFmAlgorithmNumber(value / 127));
  expect(selected).toEqual(NUMBERS.flatMap((number) => Array(4).fill(number)));
});

describe('the diagram', () => {
  const AREA = { x: 8, y: 8, width: 290, height: 188 };
  const listFailingNumbers = (isValid) =>
    NUMBERS.filter((number) => {
      const algorithm = getFmAlgorithm(number);
      return !isValid(getAlgorithmGeometry(algorithm, AREA).getBox, algorithm);
    });

  test('has every operator inside its area', () => {
    const isInside = ({ x, y, width, height }) =>
      containsPoint(AREA, { x, y }) && containsPoint(AREA, { x: x + width, y: y + height });
    expect(listFailingNumbers((getBox) => OPERATORS.map(getBox).every(isInside))).toEqual([]);
  });

  test('has no overlapping operators', () => {
    const hasNoOverlap = (getBox) =>
      OPERATORS.every((first) =>
        OPERATORS.slice(first).every((second) => !intersectsRect(getBox(first), getBox(second)))
      );
    expect(listFailingNumbers(hasNoOverlap)).toEqual([]);
  });

  test('has each modulator above its target', () => {
    const isOrdered = (getBox, { links }) =>
      links.every(({ from, to }) => getBox(from).y < getBox(to).y);
    expect(listFailingNumbers(isOrdered)).toEqual([]);
  });
});
