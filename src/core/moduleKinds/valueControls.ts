/** The parts of a control that the kinds with positions share. */

import type { DragCallbacks } from '@/core/surface/behaviors/dragBehavior';
import type { ControlAccessibility } from '@/core/surface/scene';
import type { SliderCallbacks } from '@/core/surface/behaviors/sliderBehavior';
import type { ContinuousVisual } from '@/core/surface/visuals';
import { type ControlContext, getFrameColumn } from './controlContext';
import type { ValueTouch } from './ModuleInput';
import {
  getDragOrigin,
  getPosition,
  getValueColor,
  type ModuleState,
  replacePosition,
} from './moduleState';
import { findLfoRange, listMorphShares } from './movement';
import {
  convertPositionToTravel,
  convertTravelToPosition,
  getIncrementCount,
  getRawValue,
  getStepCount,
} from './positions';
import { formatStateValue } from './valueText';

/** A screen reader crosses a continuous range in about this many swipes. */
const ACCESSIBLE_INCREMENT_COUNT = 32;

/** The callbacks of one drag at a time, and the touch that it has open. */
export function createTouchCallbacks({ model, state }: ControlContext): {
  callbacks: DragCallbacks;
  getTouch: () => ValueTouch | undefined;
} {
  let touch: ValueTouch | undefined;
  const callbacks: DragCallbacks = {
    onTouch() {
      touch = model.beginValueTouch(state);
    },
    onRelease: () => touch?.release(),
  };
  return { callbacks, getTouch: () => touch };
}

export function createSliderCallbacks(context: ControlContext, axisIndex: number): SliderCallbacks {
  const { state } = context;
  const { module } = state;
  const { callbacks, getTouch } = createTouchCallbacks(context);
  const setAxisPosition = (position: number): void =>
    getTouch()?.setPositions(replacePosition(state, axisIndex, position));
  return {
    ...callbacks,
    getPosition: () => convertPositionToTravel(module, getDragOrigin(state, axisIndex)),
    setPosition: (travel) => setAxisPosition(convertTravelToPosition(module, travel)),
    onDoubleTap: () => setAxisPosition(state.defaultPositions[axisIndex] ?? 0),
  };
}

export function createAdjustableElement(
  { model, state, label }: ControlContext,
  axisIndex = 0
): ControlAccessibility {
  const { module } = state;
  const isCoarse = getStepCount(module) === undefined && !module.isEndless;
  const stepCount = isCoarse
    ? Math.ceil(getIncrementCount(module) / ACCESSIBLE_INCREMENT_COUNT)
    : 1;
  return {
    label,
    role: 'adjustable',
    hint: module.helpText,
    getState() {
      const position = getPosition(state, axisIndex);
      return {
        value: { min: module.min, max: module.max, now: getRawValue(module, position) },
        text: state.isUnknown ? 'Unknown' : formatStateValue(state, axisIndex),
      };
    },
    adjust(direction) {
      const touch = model.beginValueTouch(state);
      touch.moveBySteps(direction * stepCount, axisIndex);
      touch.release();
    },
  };
}

export function createAxisElements(
  context: ControlContext,
  axisNames: readonly string[]
): ControlAccessibility[] {
  return axisNames.map((axisName, axisIndex) => ({
    ...createAdjustableElement(context, axisIndex),
    label: `${context.label} ${axisName}`,
    frame: getFrameColumn(context.frame, axisIndex, axisNames.length),
  }));
}

/** What the visuals of a fader and a knob have in common. */
export function createContinuousVisual(state: ModuleState): ContinuousVisual {
  const { module } = state;
  const position = getPosition(state);
  const morphShare = listMorphShares(state)?.find(({ isHeaviest }) => isHeaviest);
  return {
    color: getValueColor(state),
    style: module.style,
    label: module.label,
    valueText: morphShare ? morphShare.name : formatStateValue(state),
    lfoRange: findLfoRange(state),
    position: convertPositionToTravel(module, position),
    isBipolar: module.isBipolar === true,
    isTouched: state.touchCount > 0,
    stepCount: getStepCount(module),
  };
}
