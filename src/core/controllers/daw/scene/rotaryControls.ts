import type { Rect } from '@/core/surface/geometry';
import {
  createEncoderBehavior,
  createJogBehavior,
  createTickAccumulator,
} from '@/core/surface/behaviors/tickBehavior';
import {
  BUTTON_GROUPS,
  type ButtonId,
  getStripButtonId,
} from '@/core/protocols/dawSurface/buttonIds';
import { RING_LED_COUNT } from '@/core/protocols/mackie/protocol';
import { FIRST_PARAMETER_INDEX, SCROLL_KNOB_INDEX } from '../controlIndexes';
import { tapButton } from './buttonInput';
import type { DawControl, SceneContext } from './sceneContext';

/** A drag of this many behavior ticks sends the template's `vpotTickCount`. */
const DEFAULT_VPOT_TICK_COUNT = 64;
const JOG_DEGREES_PER_TICK = 6;
const INITIAL_JOG_ANGLE = 48;

/** The name of V-pot `index`, and the button that a tap on it presses. */
function describeVpot(index: number): { label: string; caption?: string; pushId?: ButtonId } {
  if (index < FIRST_PARAMETER_INDEX)
    return { label: `V-pot ${index + 1}`, pushId: getStripButtonId('vpot', index) };
  if (index === SCROLL_KNOB_INDEX) return { label: 'Parameter page', caption: 'Page' };
  const parameterIndex = index - FIRST_PARAMETER_INDEX;
  return {
    label: `Parameter ${parameterIndex + 1}`,
    caption: String(parameterIndex + 1),
    pushId: BUTTON_GROUPS.plugin[parameterIndex],
  };
}

export function createVpotControl(
  { model, settings, invalidate }: SceneContext,
  index: number,
  frame: Rect
): DawControl {
  const key = `vpot ${index}`;
  const { vpotTickCount = DEFAULT_VPOT_TICK_COUNT } = settings.template;
  let isTouched = false;
  const addTicks = createTickAccumulator((tickCount) => model.turnVpot(index, tickCount));
  const { label, caption, pushId } = describeVpot(index);
  const pushVpot = (): void => pushId && tapButton(model, pushId);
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
      color:
        index < FIRST_PARAMETER_INDEX
          ? model.indicators.getStripColor(index)
          : settings.template.color,
      caption,
      ...model.indicators.getRing(index),
      isTouched,
    }),
    accessibility: [
      {
        label,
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
