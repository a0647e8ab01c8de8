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

/** A SysEx event with a negative value or range sends two's complement. */
export function isSignedEvent(event: ControlEvent): boolean {
  if (event.type !== 'sysex') return false;
  const { valueMode, fixedValue = 0, min = 0, max = 0 } = event;
  return valueMode === 'fixed' ? fixedValue < 0 : min < 0 || max < 0;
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
