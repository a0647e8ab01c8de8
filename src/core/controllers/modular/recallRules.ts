/** Decides what a recall sends, and so which of a preset's values it may show. */

import { getEventDefinition } from '@/core/eventTypes/eventDefinitions';
import { carriesValue, isRelativeEvent } from '@/core/eventTypes/eventProperties';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { isTouchTrigger } from '@/core/document/events/eventTriggers';
import { listModuleEvents } from '@/core/document/events/listEvents';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { getEventRouteId, type RouteId } from '@/core/runtime/routes/routeIds';
import { findAxisIndex, hasStoredValue } from '@/core/moduleKinds/moduleProperties';
import {
  findBank,
  getPosition,
  listValueEvents,
  type ModuleState,
  type ModuleValue,
} from '@/core/moduleKinds/moduleState';
import { isToggle } from '@/core/moduleKinds/positions';
import { getEventAddress } from '@/core/eventTypes/eventAddress';
import type { ModuleRegistry } from './moduleRegistry';
import { isLink } from '@/core/eventTypes/actionEvents';

/** Returns true for an event that one recall leaves out. */
export type EventFilter = (event: ControlEvent) => boolean;

/** Accepts the Program Changes for the route whose incoming message caused a recall. */
export function createCauseProgramFilter(causeRouteId: RouteId | undefined): EventFilter {
  return (event) => event.type === 'programChange' && getEventRouteId(event) === causeRouteId;
}

/** Transport or an action. */
const isCommand = ({ type }: ControlEvent): boolean => getEventDefinition(type).role === 'command';

/** Whether a recall can send `event`. It runs no command and leaves no note sounding. */
export function isRecallableEvent(module: ControlModule, event: ControlEvent): boolean {
  if (!event.sends || isCommand(event)) return false;
  if (event.type === 'note') return findBank(module)?.mode === 'tap';
  if (findBank(module) || isToggle(module)) return true;
  const isRelative = module.isEndless === true && isRelativeEvent(event);
  return !isTouchTrigger(event.trigger) && !isRelative && carriesValue(event);
}

export const isExcluded = ({ module }: ModuleState): boolean =>
  module.isExcludedFromPresets === true && hasStoredValue(module);

/** A recall leaves a module alone that is excluded from presets or under a finger. */
export const isProtected = (state: ModuleState): boolean =>
  state.touchCount > 0 || isExcluded(state);

/** Accepts the events on the address of a protected module, which would change it indirectly. */
export function createProtectedAddressFilter(
  registry: ModuleRegistry,
  baseChannel: number,
  isIncluded = isProtected
): EventFilter {
  const getRoutedAddress = (event: ControlEvent): string =>
    `${getEventRouteId(event)} ${getEventAddress(event, baseChannel)}`;
  const addresses = new Set(
    registry
      .listStates()
      .filter(isIncluded)
      .flatMap((state) =>
        listModuleEvents(state.module).filter((event) => isRecallableEvent(state.module, event))
      )
      .map(getRoutedAddress)
  );
  return (event) => addresses.size > 0 && addresses.has(getRoutedAddress(event));
}

function canRecallToggle(state: ModuleState, isOn: boolean, isSkipped: EventFilter): boolean {
  const events = state.module.events.filter((event) => event.sends && !isLink(event));
  if (events.length === 0) return state.module.events.every(isLink);
  return events.every((event) => {
    const startsNote = event.type === 'note' && isOn !== (event.trigger === 'release');
    return !startsNote && !isCommand(event) && !isSkipped(event);
  });
}

function canRecallSelection(
  state: ModuleState,
  value: ModuleValue,
  isSkipped: EventFilter
): boolean {
  // No message deselects an entry of a `tap` bank.
  if (value.selectedIndex === undefined) return findBank(state.module)?.mode === 'latch';
  return listValueEvents(state.module, value).every(
    (event) =>
      !event.sends || isLink(event) || (isRecallableEvent(state.module, event) && !isSkipped(event))
  );
}

/** The part of `value` that a recall can send for `state`, or undefined when there is none. */
export function findRecallableValue(
  registry: ModuleRegistry,
  state: ModuleState,
  value: ModuleValue,
  isSkipped: EventFilter
): ModuleValue | undefined {
  const { module } = state;
  if (findBank(module)) return canRecallSelection(state, value, isSkipped) ? value : undefined;
  if (isToggle(module)) {
    const isOn = value.positions[0] !== 0;
    const hasProtectedPeer = registry
      .listGroupPeers(state)
      .some((peer) => isProtected(peer) && getPosition(peer) > 0);
    const isUnchanged = !state.isUnknown && isOn === getPosition(state) > 0;
    const canChange = canRecallToggle(state, isOn, isSkipped) && !(isOn && hasProtectedPeer);
    return isUnchanged || canChange ? value : undefined;
  }
  // A recall runs no link: the preset holds the values of the targets too.
  if (module.events.every(isLink)) return value;
  const isSentEvent: EventFilter = (event) => isRecallableEvent(module, event) && !isSkipped(event);
  if (!module.events.some(isSentEvent)) return undefined;
  if (value.positions.length === 1) return value;
  const sentEvents = module.events.filter(isSentEvent);
  const positions = value.positions.map((position, axisIndex) => {
    const followsAxis = (event: ControlEvent): boolean =>
      (findAxisIndex(module, event) ?? axisIndex) === axisIndex;
    const isSent = sentEvents.some(followsAxis) || module.events.filter(followsAxis).every(isLink);
    return isSent ? position : getPosition(state, axisIndex);
  });
  return { positions };
}
