import fc from 'fast-check';

import {
  findEnvelopeStage,
  getEnvelopeAxis,
  getEnvelopeGeometry,
  getEnvelopeHandles,
} from '../controlGeometry/envelopeGeometry';
import { getFaderGeometry } from '../controlGeometry/faderGeometry';
import { getDistance, getRectCenter } from '../geometry';
import {
  findOctaveDirection,
  findPianoKey,
  getKeyboardGeometry,
} from '../controlGeometry/keyboardGeometry';
import {
  findKeyswitchIndex,
  getKeyswitchCell,
  getKeyswitchGeometry,
  getRevealingScrollOffset,
  getScrollOffsetAt,
  getVisibleKeyswitchRange,
} from '../controlGeometry/keyswitchGeometry';
import { getStepperDirectionAt, getStepperGeometry } from '../controlGeometry/stepperGeometry';
import { clampViewport, fitViewport, toScenePoint, zoomViewport } from '../viewport';
import { getXyGeometry, getXyPositionAt, getXyPuckCenter } from '../controlGeometry/xyGeometry';

const side = fc.integer({ min: 6, max: 2000 });
const anySize = fc.record({ width: side, height: side });

test('a fader of any size has travel', () => {
  fc.assert(
    fc.property(anySize, fc.boolean(), (size, isHorizontal) => {
      const options = { isHorizontal, hasLabel: true, hasValue: true };
      expect(getFaderGeometry(size, options).travel).toBeGreaterThan(0);
    })
  );
});

test('an XY puck is drawn where the finger is', () => {
  const geometry = getXyGeometry({ width: 240, height: 200 });
  const point = { x: 70, y: 150 };
  const puck = getXyPuckCenter(geometry, getXyPositionAt(geometry, point));
  expect(getDistance(puck, point)).toBeCloseTo(0);
});

test('the top right corner of an XY pad is 1, 1', () => {
  const geometry = getXyGeometry({ width: 240, height: 200 });
  expect(getXyPositionAt(geometry, { x: 240, y: 0 })).toEqual({ x: 1, y: 1 });
});

describe.each([0, 1, 2, 3])('envelope stage %d', (stageIndex) => {
  const geometry = getEnvelopeGeometry({ width: 330, height: 230 });
  const positions = [0, 0, 0, 0];
  const handle = getEnvelopeHandles(geometry, positions)[stageIndex]!;

  test('can be grabbed when every stage is at 0', () => {
    expect(findEnvelopeStage(geometry, positions, handle)).toBe(stageIndex);
  });

  test('moves its handle by the travel of its axis', () => {
    const movedHandle = getEnvelopeHandles(geometry, positions.with(stageIndex, 1))[stageIndex]!;
    expect(getDistance(handle, movedHandle)).toBeCloseTo(
      getEnvelopeAxis(geometry, stageIndex).travel
    );
  });
});

test('a stepper of any size steps in the direction of the touched button', () => {
  fc.assert(
    fc.property(anySize, (size) => {
      const { decrement, increment } = getStepperGeometry(size);
      const directions = [decrement, increment].map((rect) =>
        getStepperDirectionAt(size, getRectCenter(rect))
      );
      expect(directions).toEqual([-1, 1]);
    })
  );
});

describe('keyswitch bank', () => {
  const size = { width: 280, height: 186 };
  const largeBank = getKeyswitchGeometry(size, 512);

  test('does not scroll when its entries fit', () => {
    expect(getKeyswitchGeometry(size, 6).scrollBar).toBeUndefined();
  });

  test('can reveal and hit each of 512 entries', () => {
    for (let index = 0; index < 512; index++) {
      const offset = getRevealingScrollOffset(largeBank, index, 1000);
      const center = getRectCenter(getKeyswitchCell(largeBank, index, offset));
      expect(findKeyswitchIndex(largeBank, center, offset)).toBe(index);
    }
  });

  test('shows the last entries when the scroll bar is dragged to its end', () => {
    const range = getVisibleKeyswitchRange(largeBank, getScrollOffsetAt(largeBank, size.height));
    expect(range).toEqual({ startIndex: 504, endIndex: 512 });
  });

  test('selects nothing on the scroll bar', () => {
    expect(findKeyswitchIndex(largeBank, { x: 275, y: 10 }, 0)).toBeUndefined();
  });

  test('selects nothing after the last entry', () => {
    expect(
      findKeyswitchIndex(getKeyswitchGeometry(size, 3), { x: 275, y: 180 }, 0)
    ).toBeUndefined();
  });
});

describe('keyboard', () => {
  const size = { width: 800, height: 160 };

  test('every key of any range is hit at its front edge', () => {
    const keyCounts = fc.integer({ min: 5, max: 88 });
    fc.assert(
      fc.property(fc.nat(39), keyCounts, fc.boolean(), (firstNote, keyCount, hasOctaveButtons) => {
        const geometry = getKeyboardGeometry(size, { firstNote, keyCount, hasOctaveButtons });
        const hitIndexes = [...geometry.whiteKeys, ...geometry.blackKeys].map(
          ({ frame }) =>
            findPianoKey(geometry, { x: getRectCenter(frame).x, y: frame.height - 1 })!.index
        );
        expect(hitIndexes.sort((first, second) => first - second)).toEqual([
          ...Array(keyCount).keys(),
        ]);
      })
    );
  });

  test('a black key at either end stays inside the frame', () => {
    const { blackKeys } = getKeyboardGeometry(size, {
      firstNote: 49,
      keyCount: 13,
      hasOctaveButtons: false,
    });
    const lastFrame = blackKeys.at(-1)!.frame;
    expect(blackKeys[0]!.frame.x).toBeCloseTo(0);
    expect(lastFrame.x + lastFrame.width).toBeCloseTo(size.width);
  });

  test('the octave buttons are up above down, and beside the keys', () => {
    const geometry = getKeyboardGeometry(size, {
      firstNote: 48,
      keyCount: 25,
      hasOctaveButtons: true,
    });
    const points = [
      { x: 20, y: 20 },
      { x: 20, y: 140 },
      { x: 60, y: 140 },
    ];
    expect(points.map((point) => findOctaveDirection(geometry, point))).toEqual([1, -1, undefined]);
  });
});

describe('viewport', () => {
  const scene = { width: 1000, height: 500 };
  const view = { width: 400, height: 800 };

  test('fits and centers a scene without distortion', () => {
    expect(fitViewport(scene, view)).toEqual({ scale: 0.4, offsetX: 0, offsetY: 300 });
  });

  test('keeps the focus in place while zooming', () => {
    const focus = { x: 100, y: 350 };
    expect(toScenePoint(zoomViewport(fitViewport(scene, view), 2, focus), focus)).toEqual({
      x: 250,
      y: 125,
    });
  });

  test('stops a pan at the edge, and centers the axis that fits', () => {
    const viewport = clampViewport({ scale: 1, offsetX: -900, offsetY: 0 }, scene, view);
    expect(viewport).toEqual({ scale: 1, offsetX: -600, offsetY: 150 });
  });
});
