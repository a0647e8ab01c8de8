import fc from 'fast-check';

import { containsPoint, type Rect } from '../geometry';
import { createHitIndex } from '../hitIndex';
import { createPointerRouter, type TouchPhase } from '../pointerRouter';
import type { SurfaceControl, SurfaceScene } from '../scene';

let calls: string[];
beforeEach(() => {
  calls = [];
});

function createControl(key: string, frame: Rect, glideGroup?: string): SurfaceControl<null> {
  return {
    key,
    frame,
    getVisual: () => null,
    behavior: {
      glideGroup,
      begin({ x, y }) {
        calls.push(`${key} begin ${x},${y}`);
        return {
          move: (point) => calls.push(`${key} move ${point.x},${point.y}`),
          end: (reason) => calls.push(`${key} ${reason}`),
        };
      },
    },
  };
}

const createColumn = (index: number, glideGroup?: string) =>
  createControl(`c${index}`, { x: index * 100, y: 0, width: 100, height: 100 }, glideGroup);

function createScene(controls: SurfaceControl<null>[]): SurfaceScene<null> {
  return { width: 1000, height: 1000, controls, subscribe: () => () => undefined };
}

function createRouter(controls: SurfaceControl<null>[]) {
  const router = createPointerRouter();
  router.setScene(createScene(controls), 0);
  const touch = (phase: TouchPhase, id: number, x = 0, y = 0) =>
    router.routeTouches(phase, [{ id, x, y }], 0);
  return { router, touch };
}

test('keeps ten pointers on their own controls', () => {
  const ids = [...Array(10).keys()];
  const { touch } = createRouter(ids.map((id) => createColumn(id)));
  for (const id of ids) touch('down', id, id * 100 + 50, 50);
  calls = [];
  for (const id of ids) touch('move', id, id * 100 + 50, id);
  expect(calls).toEqual(ids.map((id) => `c${id} move 50,${id}`));
});

test('keeps a pointer on its control after it leaves the frame', () => {
  const { touch } = createRouter([createColumn(0), createColumn(1)]);
  touch('down', 0, 50, 50);
  touch('move', 0, 150, 50);
  expect(calls).toEqual(['c0 begin 50,50', 'c0 move 150,50']);
});

test('ignores a cancel that follows the lift', () => {
  const { touch } = createRouter([createColumn(0)]);
  touch('down', 0, 50, 50);
  touch('up', 0);
  touch('cancel', 0);
  expect(calls).toEqual(['c0 begin 50,50', 'c0 lift']);
});

test('cancels a pointer whose id lands again without a lift', () => {
  const { touch } = createRouter([createColumn(0), createColumn(1)]);
  touch('down', 0, 50, 50);
  touch('down', 0, 150, 50);
  expect(calls).toEqual(['c0 begin 50,50', 'c0 cancel', 'c1 begin 50,50']);
});

test('releases the first control before a glide begins on the next', () => {
  const { touch } = createRouter([createColumn(0, 'pads'), createColumn(1, 'pads')]);
  touch('down', 0, 50, 50);
  touch('move', 0, 110, 50);
  expect(calls).toEqual(['c0 begin 50,50', 'c0 glide', 'c1 begin 10,50']);
});

test('does not glide into another group', () => {
  const { touch } = createRouter([createColumn(0, 'pads'), createColumn(1, 'keys')]);
  touch('down', 0, 50, 50);
  touch('move', 0, 110, 50);
  expect(calls).toEqual(['c0 begin 50,50', 'c0 move 110,50']);
});

test('cancels only the pointers of controls that a new scene replaces', () => {
  const keptControl = createColumn(0);
  const { router, touch } = createRouter([keptControl, createColumn(1)]);
  touch('down', 0, 50, 50);
  touch('down', 1, 150, 50);
  calls = [];
  router.setScene(createScene([keptControl, createColumn(1)]), 0);
  expect(calls).toEqual(['c1 cancel']);
});

test('passes a touch through a control without a behavior', () => {
  const { touch } = createRouter([createColumn(0), { ...createColumn(0), behavior: undefined }]);
  touch('down', 0, 50, 50);
  expect(calls).toEqual(['c0 begin 50,50']);
});

test('keeps the viewport of the touch-down while another finger pans', () => {
  const { router, touch } = createRouter([createColumn(0)]);
  router.setViewport({ scale: 2, offsetX: 10, offsetY: 20 });
  touch('down', 0, 110, 120);
  router.setViewport({ scale: 2, offsetX: -300, offsetY: -300 });
  touch('move', 0, 110, 100);
  expect(calls).toEqual(['c0 begin 50,50', 'c0 move 50,40']);
});

describe('a control smaller than 44 points', () => {
  const createSmallControl = (key: string, x: number) =>
    createControl(key, { x, y: 100, width: 20, height: 20 });

  test('takes a touch within 22 points of its center, and none beyond', () => {
    const { touch } = createRouter([createSmallControl('small', 100)]);
    touch('down', 0, 131, 110);
    touch('down', 1, 133, 110);
    expect(calls).toEqual(['small begin 31,10']);
  });

  test('reaches 44 view points in a scene that is scaled down', () => {
    const { router, touch } = createRouter([createSmallControl('small', 100)]);
    router.setViewport({ scale: 0.5, offsetX: 0, offsetY: 0 });
    touch('down', 0, 55 + 21, 55);
    expect(calls).toEqual(['small begin 52,10']);
  });

  test('yields a near miss to a nearer control', () => {
    const { touch } = createRouter([
      createSmallControl('left', 100),
      createSmallControl('right', 130),
    ]);
    touch('down', 0, 124, 110);
    expect(calls).toEqual(['left begin 24,10']);
  });
});

const coordinate = fc.integer({ min: -50, max: 1050 });

test('the hit index finds the same control as a search from front to back', () => {
  const side = fc.integer({ min: 1, max: 400 });
  const frames = fc.array(fc.record({ x: coordinate, y: coordinate, width: side, height: side }), {
    minLength: 30,
  });
  fc.assert(
    fc.property(frames, fc.record({ x: coordinate, y: coordinate }), (rects, point) => {
      const controls = rects.map((frame, index) => createControl(`c${index}`, frame));
      const expected = controls.findLast(({ frame }) => containsPoint(frame, point));
      expect(createHitIndex(createScene(controls)).findTarget(point)?.control).toBe(expected);
    })
  );
});

test('ends every drag exactly once, after any sequence of touches and cancelAll', () => {
  const phase = fc.constantFrom<TouchPhase>('down', 'move', 'up', 'cancel');
  const steps = fc.array(fc.tuple(phase, fc.nat(9), fc.nat(999), fc.nat(120)), { size: 'large' });
  fc.assert(
    fc.property(steps, (touches) => {
      calls = [];
      const columns = [...Array(10).keys()].map((index) =>
        createColumn(index, index < 5 ? 'pads' : undefined)
      );
      const { router, touch } = createRouter(columns);
      for (const step of touches) touch(...step);
      router.cancelAll(0);
      const countCalls = (pattern: RegExp) => calls.filter((call) => pattern.test(call)).length;
      expect(countCalls(/lift|glide|cancel/)).toBe(countCalls(/begin/));
    })
  );
});
