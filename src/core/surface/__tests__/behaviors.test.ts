import { getFaderGeometry } from '../controlGeometry/faderGeometry';
import { getPolarPoint } from '../geometry';
import { createPressBehavior } from '../behaviors/pressBehavior';
import type { PointerBehavior } from '../scene';
import { createFaderBehavior, createSliderBehavior } from '../behaviors/sliderBehavior';
import { createEncoderBehavior, createJogBehavior } from '../behaviors/tickBehavior';

const ORIGIN = { x: 0, y: 0 };

function tapBehavior(behavior: PointerBehavior, timeMs: number) {
  behavior.begin(ORIGIN, timeMs)!.end('lift', timeMs + 50);
}

describe('slider', () => {
  function createSlider(isHorizontal = false) {
    const model = { position: 0.5, calls: [] as string[] };
    const callbacks = {
      getPosition: () => model.position,
      setPosition: (position: number) => {
        model.position = position;
        model.calls.push('value');
      },
      onTouch: () => model.calls.push('touch'),
      onRelease: (reason: string) => model.calls.push(reason),
      onDoubleTap: () => model.calls.push('doubleTap'),
    };
    const behavior = createSliderBehavior({ travel: 100, isHorizontal }, callbacks);
    return { model, callbacks, behavior };
  }

  test('moves by the dragged distance, wherever the finger lands', () => {
    const { model, behavior } = createSlider();
    behavior.begin({ x: 0, y: 90 }, 0)!.move!({ x: 0, y: 70 }, 0);
    expect(model.position).toBeCloseTo(0.7);
  });

  test('rises to the right when horizontal', () => {
    const { model, behavior } = createSlider(true);
    behavior.begin(ORIGIN, 0)!.move!({ x: 30, y: 0 }, 0);
    expect(model.position).toBeCloseTo(0.8);
  });

  test('moves a tenth as far with the finger well off the axis', () => {
    const { model, behavior } = createSlider();
    behavior.begin(ORIGIN, 0)!.move!({ x: 400, y: -20 }, 0);
    expect(model.position).toBeCloseTo(0.52);
  });

  test('turns back at once after an overshoot', () => {
    const { model, behavior } = createSlider();
    const drag = behavior.begin(ORIGIN, 0)!;
    drag.move!({ x: 0, y: -300 }, 0);
    drag.move!({ x: 0, y: -290 }, 0);
    expect(model.position).toBeCloseTo(0.9);
  });

  test('keeps its fractional position when the model rounds it', () => {
    const { model, behavior } = createSlider();
    const drag = behavior.begin(ORIGIN, 0)!;
    for (let step = 1; step <= 10; step++) {
      model.position = 0.5;
      drag.move!({ x: 0, y: -step }, 0);
    }
    expect(model.position).toBeCloseTo(0.6);
  });

  test('reports the touch before the value, and the release also on cancel', () => {
    const { model, behavior } = createSlider();
    const drag = behavior.begin(ORIGIN, 0)!;
    drag.move!({ x: 0, y: -10 }, 0);
    drag.end('cancel', 0);
    expect(model.calls).toEqual(['touch', 'value', 'cancel']);
  });

  test('refuses a second finger', () => {
    const { behavior } = createSlider();
    behavior.begin(ORIGIN, 0);
    expect(behavior.begin(ORIGIN, 0)).toBeUndefined();
  });

  test('reports a double tap before the second release', () => {
    const { model, behavior } = createSlider();
    tapBehavior(behavior, 0);
    tapBehavior(behavior, 200);
    expect(model.calls).toEqual(['touch', 'lift', 'touch', 'doubleTap', 'lift']);
  });

  test('takes two slow taps as no double tap', () => {
    const { model, behavior } = createSlider();
    tapBehavior(behavior, 0);
    tapBehavior(behavior, 600);
    expect(model.calls).not.toContain('doubleTap');
  });

  test('takes two quick taps at distant points as no double tap', () => {
    const { model, behavior } = createSlider();
    tapBehavior(behavior, 0);
    behavior.begin({ x: 0, y: 80 }, 100)!.end('lift', 150);
    expect(model.calls).not.toContain('doubleTap');
  });

  test('takes a tap and a drag as no double tap', () => {
    const { model, behavior } = createSlider();
    tapBehavior(behavior, 0);
    const drag = behavior.begin(ORIGIN, 100)!;
    drag.move!({ x: 0, y: -20 }, 120);
    drag.end('lift', 150);
    expect(model.calls).not.toContain('doubleTap');
  });

  test('a jumping fader puts its cap under the finger', () => {
    const { model, callbacks } = createSlider();
    const options = { isHorizontal: false, hasLabel: false, hasValue: false };
    const geometry = getFaderGeometry({ width: 60, height: 128 }, options);
    createFaderBehavior(geometry, callbacks, true).begin({ x: 30, y: 39 }, 0);
    expect(model.position).toBeCloseTo(0.75);
  });
});

describe('relative ticks', () => {
  let tickCounts: number[];
  const onTicks = (tickCount: number) => tickCounts.push(tickCount);
  beforeEach(() => {
    tickCounts = [];
  });

  test('an encoder carries fractions of a tick', () => {
    const drag = createEncoderBehavior({ onTicks }).begin(ORIGIN, 0)!;
    for (const y of [-9, -10.5, -12, -6]) drag.move!({ x: 0, y }, 0);
    expect(tickCounts).toEqual([3, 1, -2]);
  });

  test('an unsteady tap on an encoder is a tap without ticks', () => {
    const onTap = jest.fn();
    const drag = createEncoderBehavior({ onTicks, onTap }).begin(ORIGIN, 0)!;
    drag.move!({ x: 0, y: 4 }, 10);
    drag.end('lift', 50);
    expect([tickCounts, onTap.mock.calls.length]).toEqual([[], 1]);
  });

  test('a jog wheel counts only forward through a clockwise turn', () => {
    const getRimPoint = (angle: number) => getPolarPoint({ x: 50, y: 50 }, 40, angle);
    const drag = createJogBehavior({ width: 100, height: 100 }, { onTicks }).begin(
      getRimPoint(0),
      0
    )!;
    for (const angle of [91, 181, 271, 361]) drag.move!(getRimPoint(angle), 0);
    expect(tickCounts).toEqual([15, 15, 15, 15]);
  });

  test('a jog wheel ignores a finger that crosses its center', () => {
    const behavior = createJogBehavior({ width: 100, height: 100 }, { onTicks });
    const drag = behavior.begin({ x: 10, y: 50 }, 0)!;
    for (const x of [50, 90]) drag.move!({ x, y: 50 }, 0);
    expect(tickCounts).toEqual([]);
  });
});

describe('press', () => {
  test.each([
    [10, 1],
    [100, 0.2],
    [130, 0.2],
  ])('a touch at y %d of a pad 100 high has velocity %d', (y, expectedVelocity) => {
    const onPress = jest.fn();
    createPressBehavior({ onPress, velocityHeight: 100 }).begin({ x: 0, y }, 0);
    expect(onPress).toHaveBeenCalledWith(expectedVelocity);
  });

  test('two fingers make one press, which lasts until the last one lifts', () => {
    const calls: string[] = [];
    const behavior = createPressBehavior({
      onPress: () => calls.push('press'),
      onRelease: (reason) => calls.push(reason),
    });
    const [first, second] = [behavior.begin(ORIGIN, 0)!, behavior.begin(ORIGIN, 0)!];
    first.end('lift', 0);
    second.end('cancel', 0);
    expect(calls).toEqual(['press', 'cancel']);
  });
});
