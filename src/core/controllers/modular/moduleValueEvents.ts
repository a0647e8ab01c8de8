/** The value events of a module, and which of them a change of its positions sends. */

import { isLink } from '@/core/eventTypes/actionEvents';
import { carriesValue, isRelativeEvent } from '@/core/eventTypes/eventProperties';
import { type EventScope, getScaleValue } from '@/core/eventTypes/eventValues';
import { findAxisIndex } from '@/core/moduleKinds/moduleProperties';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { getRawValue } from '@/core/moduleKinds/positions';
import { resolveValueEvents, type ValueEvent } from '../events/valueEvents';

export interface ModuleValueEvent {
  valueEvent: ValueEvent;
  /** Undefined for a `change` event, which follows every axis. */
  axisIndex: number | undefined;
  /** Whether two positions give the event the same value, so that the second is not sent. */
  hasSameValue: (first: number, second: number) => boolean;
}

function createValueComparator(
  module: ControlModule,
  { event, scale }: ValueEvent
): ModuleValueEvent['hasSameValue'] {
  if (isLink(event)) return (first, second) => first === second;
  if (event.valueMode === 'direct' && carriesValue(event)) {
    return (first, second) => getScaleValue(scale, first) === getScaleValue(scale, second);
  }
  return (first, second) => getRawValue(module, first) === getRawValue(module, second);
}

/** Omits the relative events of an endless knob, which send ticks instead. */
export function resolveModuleValueEvents(
  module: ControlModule,
  scope: EventScope
): ModuleValueEvent[] {
  return resolveValueEvents(module.events, scope)
    .filter(({ event }) => !(module.isEndless && isRelativeEvent(event)))
    .map((valueEvent) => ({
      valueEvent,
      axisIndex: findAxisIndex(module, valueEvent.event),
      hasSameValue: createValueComparator(module, valueEvent),
    }));
}

export function hasNewValue(
  { axisIndex, hasSameValue }: ModuleValueEvent,
  previous: readonly number[],
  next: readonly number[]
): boolean {
  const lastIndex = axisIndex ?? next.length - 1;
  for (let index = axisIndex ?? 0; index <= lastIndex; index++) {
    const previousPosition = previous[index] ?? 0;
    const position = next[index] ?? 0;
    if (position !== previousPosition && !hasSameValue(previousPosition, position)) return true;
  }
  return false;
}
