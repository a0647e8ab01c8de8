import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { getEventValue } from '@/core/eventTypes/eventValues';
import { getModuleDefinition } from './moduleDefinitions';
import type { ControlModule } from './moduleSchema';
import { getRawValue, getValuePosition, isToggle, quantizePosition } from './positions';

/** The axis that `event` follows. Undefined for a `change` event, which follows all of them. */
export function findAxisIndex(module: ControlModule, event: ControlEvent): number | undefined {
  const axisIndex = getModuleDefinition(module.kind).axisTriggers.indexOf(event.trigger);
  return axisIndex === -1 ? undefined : axisIndex;
}

/** Without `axisIndex`, all of `positions`. */
export function selectAxisPositions(
  positions: readonly number[],
  axisIndex: number | undefined
): readonly number[] {
  return axisIndex === undefined ? positions : [positions[axisIndex] ?? 0];
}

/** The part of a module's `positions` that `event` sends. */
export function selectEventPositions(
  module: ControlModule,
  event: ControlEvent,
  positions: readonly number[]
): readonly number[] {
  return selectAxisPositions(positions, findAxisIndex(module, event));
}

/** For a shared SysEx byte: what the own SysEx of `module` sends at `positions`, or else its value. */
export function getSharedByteValue(module: ControlModule, positions: readonly number[]): number {
  const event = module.events.find(({ type }) => type === 'sysex');
  const position = positions[(event && findAxisIndex(module, event)) ?? 0] ?? 0;
  return event?.valueMode === 'direct'
    ? getEventValue(event, module, position)
    : getRawValue(module, position);
}

/** Momentary buttons, pads and keys have no value to keep, store or recall. */
export function isMomentary(module: ControlModule): boolean {
  return getModuleDefinition(module.kind).isMomentary(module);
}

/** Whether presets and the live state keep a value for `module`. */
export function hasStoredValue(module: ControlModule): boolean {
  return getModuleDefinition(module.kind).hasStoredValue(module);
}

export function canTypeValue(module: ControlModule): boolean {
  return getModuleDefinition(module.kind).canTypeValue(module);
}

export function getDefaultPositions(module: ControlModule): number[] {
  const axisCount = Math.max(1, getModuleDefinition(module.kind).axisTriggers.length);
  return Array.from({ length: axisCount }, (_, axisIndex) => {
    if (isMomentary(module)) return 0;
    const value = module.defaultValues[axisIndex] ?? module.min;
    if (isToggle(module)) return value > module.min ? 1 : 0;
    return quantizePosition(module, getValuePosition(module, value));
  });
}
