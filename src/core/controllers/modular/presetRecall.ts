import type { Preset } from '@/core/document/documentSchema';
import type { ModuleState, ModuleValue } from '@/core/moduleKinds/moduleState';
import {
  createProtectedAddressFilter,
  type EventFilter,
  findRecallableValue,
  isProtected,
} from './recallRules';
import { setModuleValue, type ValueDependencies } from './setModuleValue';
import { getStoredValues, parseStoredValues } from './storedValues';
import type { ValueSender } from './valueSender';

const acceptEvent: EventFilter = () => true;

/** The values that a preset stored now would hold. */
export function getPresetValues(states: readonly ModuleState[]): Preset['values'] {
  const values: Preset['values'] = {};
  for (const state of states) {
    const storedValues = state.module.isExcludedFromPresets ? undefined : getStoredValues(state);
    if (storedValues) values[state.module.id] = storedValues;
  }
  return values;
}

/** Shows each of `values` that can be sent without the events that `isLeftOut` accepts, and sends it. */
export function recallValues(
  dependencies: ValueDependencies & { valueSender: ValueSender },
  values: Preset['values'],
  baseChannel: number,
  isLeftOut?: EventFilter
): void {
  const { registry, valueSender } = dependencies;
  const hasProtectedAddress = createProtectedAddressFilter(registry, baseChannel);
  const isSkipped: EventFilter = (event) =>
    hasProtectedAddress(event) || isLeftOut?.(event) === true;
  const valuesByState = new Map<ModuleState, ModuleValue>();
  for (const state of registry.listStates()) {
    const storedValues = isProtected(state) ? undefined : values[state.module.id];
    const storedValue = storedValues && parseStoredValues(state, storedValues);
    const value = storedValue && findRecallableValue(registry, state, storedValue, isSkipped);
    if (!value) continue;
    valuesByState.set(state, value);
    // Set first, because the release of one latch is feedback for modules on the same address.
    state.isEventQueued = acceptEvent;
  }
  valuesByState.forEach((value, state) => setModuleValue(dependencies, state, value, 'preset'));
  valueSender.sendStates([...valuesByState.keys()], isSkipped);
}
