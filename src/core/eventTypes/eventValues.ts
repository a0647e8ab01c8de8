import { clamp, normalizeValue, scalePosition } from '@/core/common/math';
import type { ModuleValueGetter } from '@/core/protocols/sysex/encodeTemplate';
import { getValueLimit, isSignedEvent, type ValueRange } from './eventProperties';
import type { ControlEvent } from './eventSchema';

/** What an event inherits: the controller's channel and the module's range. */
export interface EventScope extends ValueRange {
  baseChannel: number;
  /** For a SysEx byte that other modules share. Absent: their bits are 0. */
  getModuleValue?: ModuleValueGetter;
}

const CURVE_EXPONENTS = { linear: 1, exponential: 2, logarithmic: 0.5 };

/** How one event maps positions to values. A caller that maps many values creates it once. */
export interface ValueScale extends ValueRange {
  fixedValue: number | undefined;
  isInverted: boolean;
  exponent: number;
  /** The bounds of the integer that the message holds. Infinite: any number, also a fraction. */
  lowerLimit: number;
  upperLimit: number;
}

export function createValueScale(event: ControlEvent, scope: ValueRange): ValueScale {
  const upperLimit = getValueLimit(event);
  return {
    min: event.min ?? scope.min,
    max: event.max ?? scope.max,
    fixedValue: event.valueMode === 'fixed' ? (event.fixedValue ?? 0) : undefined,
    isInverted: event.isInverted === true,
    exponent: event.curve ? CURVE_EXPONENTS[event.curve] : 1,
    lowerLimit: upperLimit === Infinity || isSignedEvent(event) ? -upperLimit : 0,
    upperLimit,
  };
}

/** The value for a control at `position` in 0..1. Fractional only for OSC. */
export function getScaleValue(scale: ValueScale, position: number): number {
  const { min, max, fixedValue, exponent, upperLimit } = scale;
  if (fixedValue !== undefined) return fixedValue;
  const directed = scale.isInverted ? 1 - position : position;
  const curved = exponent === 1 ? directed : directed ** exponent;
  if (upperLimit === Infinity) return min + curved * (max - min);
  return clamp(scalePosition(curved, min, max), scale.lowerLimit, upperLimit);
}

/** The inverse of getScaleValue, for feedback. */
export function getScalePosition(scale: ValueScale, value: number): number {
  const curved = normalizeValue(value, scale.min, scale.max);
  const directed = scale.exponent === 1 ? curved : curved ** (1 / scale.exponent);
  return scale.isInverted ? 1 - directed : directed;
}

/** The value that `event` sends for a control at `position` in 0..1. */
export function getEventValue(event: ControlEvent, scope: ValueRange, position: number): number {
  return getScaleValue(createValueScale(event, scope), position);
}

/** The inverse of getEventValue. */
export function getEventPosition(event: ControlEvent, scope: ValueRange, value: number): number {
  return getScalePosition(createValueScale(event, scope), value);
}
