import { getEventDefinition } from './eventDefinitions';
import { type ControlEvent, hasEventField } from './eventSchema';

export { getLsbNumber } from './definitions/cc';

export interface ValueRange {
  min: number;
  max: number;
}

/** False for commands, whose bytes are the same at every value. */
export function carriesValue(event: ControlEvent): boolean {
  return getEventDefinition(event.type).carriesValue(event);
}

/** The largest integer that the message can hold. Infinity: any number, also a fraction. */
export function getValueLimit(event: ControlEvent): number {
  return getEventDefinition(event.type).getValueLimit(event);
}

export function canReceive(event: ControlEvent): boolean {
  return getEventDefinition(event.type).canReceive(event);
}

export function hasChannel({ type }: ControlEvent): boolean {
  return hasEventField(type, 'channel');
}

/** On an endless knob, `event` sends ticks instead of a value. */
export function isRelativeEvent(event: ControlEvent): boolean {
  return event.relativeMode !== undefined;
}
