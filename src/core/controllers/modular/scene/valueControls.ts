import { createDragBehavior, type DragCallbacks } from '@/core/surface/dragBehavior';
import {
  ENVELOPE_STAGE_NAMES,
  findEnvelopeStage,
  getEnvelopeAxis,
  getEnvelopeGeometry,
} from '@/core/surface/envelopeGeometry';
import { getFaderGeometry } from '@/core/surface/faderGeometry';
import type { Point } from '@/core/surface/geometry';
import type { ControlAccessibility } from '@/core/surface/scene';
import {
  createFaderBehavior,
  createKnobBehavior,
  createSliderBehavior,
  type SliderCallbacks,
} from '@/core/surface/sliderBehavior';
import { createEncoderBehavior } from '@/core/surface/tickBehavior';
import { getXyGeometry, getXyPositionAt } from '@/core/surface/xyGeometry';
import { getDragOrigin, getPosition, replacePosition } from '../moduleState';
import {
  convertPositionToTravel,
  convertTravelToPosition,
  getDefaultPositions,
  getIncrementCount,
  getRawValue,
  getStepCount,
} from '../moduleValues';
import type { ValueTouch } from '../valueInput';
import { formatStateValue } from '../valueText';
import { type ControlContext, type ControlParts, getFrameColumn } from './controlParts';

/** A screen reader crosses a continuous range in about this many swipes. */
const ACCESSIBLE_INCREMENT_COUNT = 32;

/** The callbacks of one drag at a time, and the touch that it has open. */
function createTouchCallbacks({ device, state }: ControlContext) {
  let touch: ValueTouch | undefined;
  const callbacks: DragCallbacks = {
    onTouch() {
      touch = device.beginValueTouch(state);
    },
    onRelease: () => touch?.release(),
  };
  return { callbacks, getTouch: () => touch };
}

function createSliderCallbacks(context: ControlContext, axisIndex: number): SliderCallbacks {
  const { state } = context;
  const { module } = state;
  const { callbacks, getTouch } = createTouchCallbacks(context);
  const setAxisPosition = (position: number): void =>
    getTouch()?.setPositions(replacePosition(state, axisIndex, position));
  return {
    ...callbacks,
    getPosition: () => convertPositionToTravel(module, getDragOrigin(state, axisIndex)),
    setPosition: (travel) => setAxisPosition(convertTravelToPosition(module, travel)),
    onDoubleTap: () => setAxisPosition(getDefaultPositions(module)[axisIndex] ?? 0),
  };
}

export function createAdjustableElement(
  { device, state, label }: ControlContext,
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
      const touch = device.beginValueTouch(state);
      touch.moveBySteps(direction * stepCount, axisIndex);
      touch.release();
    },
  };
}

function createAxisElements(
  context: ControlContext,
  axisNames: readonly string[]
): ControlAccessibility[] {
  return axisNames.map((axisName, axisIndex) => ({
    ...createAdjustableElement(context, axisIndex),
    label: `${context.label} ${axisName}`,
    frame: getFrameColumn(context.frame, axisIndex, axisNames.length),
  }));
}

export function createFaderParts(context: ControlContext): ControlParts {
  const { label, isHorizontal = false, jumpsToTouch } = context.state.module;
  const captions = { isHorizontal, hasLabel: label !== '', hasValue: true };
  const geometry = getFaderGeometry(context.frame, captions);
  return {
    behavior: createFaderBehavior(geometry, createSliderCallbacks(context, 0), jumpsToTouch),
    accessibility: [createAdjustableElement(context)],
  };
}

export function createKnobParts(context: ControlContext): ControlParts {
  const accessibility = [createAdjustableElement(context)];
  if (!context.state.module.isEndless) {
    return { behavior: createKnobBehavior(createSliderCallbacks(context, 0)), accessibility };
  }
  const { callbacks, getTouch } = createTouchCallbacks(context);
  const onTicks = (tickCount: number): void => getTouch()?.moveBySteps(tickCount);
  return { behavior: createEncoderBehavior({ ...callbacks, onTicks }), accessibility };
}

export function createXyParts(context: ControlContext): ControlParts {
  const { module } = context.state;
  const geometry = getXyGeometry(context.frame);
  const { callbacks, getTouch } = createTouchCallbacks(context);
  const onDoubleTap = (): void => getTouch()?.setPositions(getDefaultPositions(module));

  function followPoint(point: Point): void {
    const { x, y } = getXyPositionAt(geometry, point);
    getTouch()?.setPositions([x, y]);
  }

  return {
    behavior: createDragBehavior({ ...callbacks, onDoubleTap }, (start) => {
      followPoint(start);
      return followPoint;
    }),
    accessibility: createAxisElements(context, module.axisLabels ?? ['X', 'Y']),
  };
}

/** Each stage is its own slider, so several fingers can shape one envelope. */
export function createEnvelopeParts(context: ControlContext): ControlParts {
  const geometry = getEnvelopeGeometry(context.frame);
  const stageBehaviors = ENVELOPE_STAGE_NAMES.map((_, stageIndex) =>
    createSliderBehavior(
      getEnvelopeAxis(geometry, stageIndex),
      createSliderCallbacks(context, stageIndex)
    )
  );
  return {
    behavior: {
      begin(point, timeMs) {
        const stageIndex = findEnvelopeStage(geometry, context.state.positions, point);
        return stageBehaviors[stageIndex]?.begin(point, timeMs);
      },
    },
    accessibility: createAxisElements(context, ENVELOPE_STAGE_NAMES),
  };
}
