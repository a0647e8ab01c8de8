import { CONTROL_HUES } from '@/core/common/color';
import { normalizeValue } from '@/core/common/math';
import { getFaderGeometry } from '@/core/surface/controlGeometry/faderGeometry';
import { insetRect, type Rect } from '@/core/surface/geometry';
import type { PointerBehavior } from '@/core/surface/scene';
import {
  createFaderBehavior,
  createKnobBehavior,
  type SliderCallbacks,
} from '@/core/surface/behaviors/sliderBehavior';
import type { ContinuousVisual } from '@/core/surface/visuals';
import { FADER_INSET } from '../../scene/gridVisuals';
import type { LiveParameter } from '../readMixer';
import { type LiveControl, type LiveControlContext, UPDATING_TEXT } from './liveControls';
import type { LiveVisual } from './liveVisuals';

const ACCESSIBLE_STEP_COUNT = 32;
/** Live shows pan from 50L to 50R. */
const PAN_RANGE = 50;

export interface ParameterSpec {
  /** The accessible name, and the control's key. */
  label: string;
  frame: Rect;
  getParameter: () => LiveParameter | undefined;
  getColor: () => string | undefined;
  /** Shown while the parameter has no value. */
  getPlaceholder: () => LiveVisual;
}

function getPosition(parameter: LiveParameter | undefined): number {
  if (parameter?.reading.value === undefined) return 0;
  return normalizeValue(parameter.reading.value, parameter.min, parameter.max);
}

/** The script gives no text for mixer values, so levels are in percent of the control's travel. */
function formatValue({ reading: { value = 0 }, valueText, min }: LiveParameter): string {
  if (valueText) return valueText.value ?? '';
  if (min === 0) return `${Math.round(value * 100)}%`;
  const pan = Math.round(value * PAN_RANGE);
  return pan === 0 ? 'C' : `${Math.abs(pan)}${pan < 0 ? 'L' : 'R'}`;
}

function createParameterControl(
  { session, touchChanges }: LiveControlContext,
  { label, frame, getParameter, getColor, getPlaceholder }: ParameterSpec,
  createBehavior: (callbacks: SliderCallbacks) => PointerBehavior,
  createVisual: (visual: ContinuousVisual, isUpdating: boolean) => LiveVisual
): LiveControl {
  let setValue: ((value: number) => void) | undefined;
  let range = { min: 0, max: 0 };

  function setPosition(position: number): void {
    setValue?.(range.min + position * (range.max - range.min));
    touchChanges.emit(label);
  }

  return {
    key: label,
    frame,
    getVisual() {
      const parameter = getParameter();
      if (parameter?.reading.value === undefined) return getPlaceholder();
      const visual: ContinuousVisual = {
        style: 'standard',
        color: getColor() ?? CONTROL_HUES[0],
        label: parameter.name,
        valueText: formatValue(parameter),
        position: getPosition(parameter),
        isBipolar: parameter.min === -parameter.max,
        isTouched: setValue !== undefined,
      };
      return createVisual(visual, !parameter.isConfirmed);
    },
    behavior: createBehavior({
      getPosition: () => getPosition(getParameter()),
      setPosition,
      onTouch() {
        const parameter = getParameter();
        setValue = session.beginChange(parameter);
        range = parameter ?? range;
        touchChanges.emit(label);
      },
      onDoubleTap() {
        if (range.min === -range.max) setPosition(0.5);
      },
      onRelease() {
        setValue = undefined;
        touchChanges.emit(label);
      },
    }),
    accessibility: [
      {
        label,
        role: 'adjustable',
        getState() {
          const parameter = getParameter();
          if (!parameter?.isConfirmed) return { text: parameter ? UPDATING_TEXT : 'Unused' };
          const value = { min: 0, max: 100, now: Math.round(getPosition(parameter) * 100) };
          return { value, text: `${parameter.name} ${formatValue(parameter)}` };
        },
        adjust(direction) {
          const parameter = getParameter();
          if (!parameter) return;
          const { reading, min, max, isQuantized } = parameter;
          const step = isQuantized ? 1 : (max - min) / ACCESSIBLE_STEP_COUNT;
          session.beginChange(parameter)?.((reading.value ?? min) + direction * step);
        },
      },
    ],
  };
}

export function createKnobControl(context: LiveControlContext, spec: ParameterSpec): LiveControl {
  return createParameterControl(context, spec, createKnobBehavior, (visual, isUpdating) => ({
    kind: 'parameterKnob',
    knob: { ...visual, kind: 'knob', isEndless: false },
    isUpdating,
  }));
}

export function createVolumeControl(context: LiveControlContext, spec: ParameterSpec): LiveControl {
  const options = { hasLabel: false, hasValue: true, isHorizontal: false };
  const geometry = getFaderGeometry(insetRect(spec.frame, FADER_INSET), options);
  return createParameterControl(
    context,
    spec,
    (callbacks) => createFaderBehavior(geometry, callbacks),
    (visual, isUpdating) => ({
      kind: 'gridFader',
      fader: { ...visual, kind: 'fader', label: '', isHorizontal: false },
      isDimmed: isUpdating,
    })
  );
}
