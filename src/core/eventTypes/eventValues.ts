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

/** The value that `event` sends for a control at `position` in 0..1. Fractional only for OSC. */
export function getEventValue(event: ControlEvent, scope: ValueRange, position: number): number {
  if (event.valueMode === 'fixed') return event.fixedValue ?? 0;
  const min = event.min ?? scope.min;
  const max = event.max ?? scope.max;
  const directed = event.isInverted ? 1 - position : position;
  const curved = event.curve ? directed ** CURVE_EXPONENTS[event.curve] : directed;
  const limit = getValueLimit(event);
  if (limit === Infinity) return min + curved * (max - min);
  return clamp(scalePosition(curved, min, max), isSignedEvent(event) ? -limit : 0, limit);
}

/** The inverse of getEventValue, for feedback. */
export function getEventPosition(event: ControlEvent, scope: ValueRange, value: number): number {
  const curved = normalizeValue(value, event.min ?? scope.min, event.max ?? scope.max);
  const directed = event.curve ? curved ** (1 / CURVE_EXPONENTS[event.curve]) : curved;
  return event.isInverted ? 1 - directed : directed;
}
