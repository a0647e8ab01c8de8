import type { Rect } from '@/core/surface/geometry';
import {
  createEncoderBehavior,
  createJogBehavior,
  createTickAccumulator,
} from '@/core/surface/tickBehavior';
import { RING_LED_COUNT, VPOT_PUSH_BASE_NOTE } from '@/core/protocols/mackie/protocol';
import { tapButton } from './buttonInput';
import type { DawControl, SceneContext } from './sceneContext';

/** A drag of this many behavior ticks sends the template's `vpotTickCount`. */
const DEFAULT_VPOT_TICK_COUNT = 64;
const JOG_DEGREES_PER_TICK = 6;
const INITIAL_JOG_ANGLE = 48;

export function createVpotControl(
  { model, settings, invalidate }: SceneContext,
  index: number,
  frame: Rect
): DawControl {
  const key = `vpot ${index}`;
  const { vpotTickCount = DEFAULT_VPOT_TICK_COUNT } = settings.template;
  let isTouched = false;
  const addTicks = createTickAccumulator((tickCount) => model.turnVpot(index, tickCount));
  const pushVpot = (): void => tapButton(model, VPOT_PUSH_BASE_NOTE + index);
  function setTouched(nextIsTouched: boolean): void {
    isTouched = nextIsTouched;
    invalidate(key);
  }

  return {
    key,
    frame,
    sources: [
      ['ring', index],
      ['color', index],
    ],
    behavior: createEncoderBehavior({
      onTicks: (tickCount) => addTicks((tickCount * vpotTickCount) / DEFAULT_VPOT_TICK_COUNT),
      onTap: pushVpot,
      onTouch: () => setTouched(true),
      onRelease: () => setTouched(false),
    }),
    getVisual: () => ({
      kind: 'vpot',
      color: model.indicators.getStripColor(index),
      ...model.indicators.getRing(index),
      isTouched,
    }),
    accessibility: [
      {
        label: `V-pot ${index + 1}`,
        role: 'adjustable',
        adjust: (direction) => model.turnVpot(index, direction),
        activate: pushVpot,
        getState: () => ({
          value: { min: 0, max: RING_LED_COUNT, now: model.indicators.getRing(index).position },
        }),
      },
    ],
  };
}

export function createJogControl(
  { model, settings, invalidate }: SceneContext,
  frame: Rect
): DawControl {
  const key = 'jog';
  const { color } = settings.template;
  let angle = INITIAL_JOG_ANGLE;
  let isTouched = false;
  function setTouched(nextIsTouched: boolean): void {
    isTouched = nextIsTouched;
    invalidate(key);
  }
  function turnWheel(tickCount: number): void {
    model.turnJog(tickCount);
    angle = (angle + tickCount * JOG_DEGREES_PER_TICK) % 360;
    invalidate(key);
  }
  return {
    key,
    frame,
    sources: [],
    behavior: createJogBehavior(frame, {
      onTicks: turnWheel,
      onTouch: () => setTouched(true),
      onRelease: () => setTouched(false),
    }),
    getVisual: () => ({ kind: 'jog', color, angle, isTouched }),
    accessibility: [
      { label: 'Jog wheel', role: 'adjustable', adjust: turnWheel, getState: () => ({}) },
    ],
  };
}
