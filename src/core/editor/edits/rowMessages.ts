// Gives each module of a row the messages that follow those of the module before it.

import { updateEvent } from '@/core/eventTypes/createEvent';
import type { ControlEvent, EventType } from '@/core/eventTypes/eventSchema';
import { listModuleEvents } from '@/core/document/events/listEvents';
import { mapModuleEvents } from '@/core/document/events/mapEvents';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import {
  getAddressKey,
  getLsbOffset,
  getNumberAddress,
  getNumberSpace,
  listFollowingNumbers,
  type NumberRegistry,
} from './addresses';
import { hasChannel } from '@/core/eventTypes/eventProperties';

/** Adds 1 to the last number in `text` and keeps its leading zeros. A text without one counts as 1. */
export function incrementText(text: string, separator: string): string {
  const [, prefix, digits, suffix] = /^(.*?)(\d+)(\D*)$/.exec(text) ?? [];
  if (digits === undefined) return `${text}${separator}2`;
  return `${prefix}${String(Number(digits) + 1).padStart(digits.length, '0')}${suffix}`;
}

function advanceOscAddress(event: ControlEvent): ControlEvent {
  if (event.type !== 'osc') return event;
  return { ...event, oscAddress: incrementText(event.oscAddress ?? '', '/') };
}

/** A switch that sends its value sends its max as the program. */
function sendsOneProgram(module: ControlModule, event: ControlEvent): boolean {
  const isSwitch = (module.kind === 'button' && !module.stepList) || module.kind === 'pad';
  return event.type === 'programChange' && (isSwitch || event.valueMode === 'fixed');
}

function hasNumber(module: ControlModule, event: ControlEvent): boolean {
  return sendsOneProgram(module, event) || getNumberSpace(module, event) !== undefined;
}

/** True when copies of `module` can differ only by channel, as with pitch bend or a keyboard. */
export function ascendsOnlyByChannel(module: ControlModule): boolean {
  const events = listModuleEvents(module);
  return events.some(hasChannel) && !events.some((event) => hasNumber(module, event));
}

/** The types of the events of `module` that are identical in every copy of a row. */
export function listRepeatedEventTypes(
  module: ControlModule,
  ascending: 'number' | 'channel'
): EventType[] {
  const ascends = (event: ControlEvent): boolean =>
    event.type === 'osc' ||
    (ascending === 'channel' ? hasChannel(event) : hasNumber(module, event));
  const repeatedEvents = listModuleEvents(module).filter((event) => !ascends(event));
  return [...new Set(repeatedEvents.map(({ type }) => type))];
}

/** Program 0 follows 127. */
function advanceProgram(module: ControlModule, event: ControlEvent, stride: number): ControlEvent {
  const isFixed = event.valueMode === 'fixed';
  const program = (isFixed ? event.fixedValue : event.max) ?? module.max;
  const trigger = !isFixed && event.trigger === 'change' ? 'press' : event.trigger;
  const fixedValue = (program + stride) % (MAX_7_BIT + 1);
  return { ...event, trigger, valueMode: 'fixed', fixedValue };
}

/** The result may be above the last channel. */
export function advanceChannels(module: ControlModule, registry: NumberRegistry): ControlModule {
  return mapModuleEvents(module, (event) => {
    if (!hasChannel(event)) return advanceOscAddress(event);
    return updateEvent(event, { channel: registry.getTarget(event).channel + 1 });
  });
}

/** Events that share a number share the next one too. Undefined when no number is free. */
export function advanceNumbers(
  module: ControlModule,
  registry: NumberRegistry
): ControlModule | undefined {
  const numbersByKey = new Map<string, number | undefined>();
  const programs = listModuleEvents(module).filter(({ type }) => type === 'programChange');
  const programCount = new Set(programs.map(({ fixedValue }) => fixedValue)).size;

  const advanced = mapModuleEvents(module, (event) => {
    if (sendsOneProgram(module, event)) return advanceProgram(module, event, programCount);
    const address = getNumberAddress(module, event, registry.getTarget(event));
    if (!address) return advanceOscAddress(event);
    const key = getAddressKey(address);
    const lsbOffset = getLsbOffset(event);
    if (!numbersByKey.has(key)) {
      numbersByKey.set(key, registry.allocate(address, listFollowingNumbers(address), lsbOffset));
    }
    const number = numbersByKey.get(key) ?? address.number;
    const hasOwnLsb = lsbOffset !== 0 && event.lsbNumber !== undefined;
    return updateEvent(event, { number, ...(hasOwnLsb && { lsbNumber: number + lsbOffset }) });
  });
  return [...numbersByKey.values()].includes(undefined) ? undefined : advanced;
}
