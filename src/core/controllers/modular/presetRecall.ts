import { memoizeByIdentity } from '@/core/common/memoizeByIdentity';
import type { Preset, StoredValues } from '@/core/document/documentSchema';
import type { ModuleState, ModuleValue } from '@/core/moduleKinds/moduleState';
import {
  createProtectedAddressFilter,
  type EventFilter,
  findRecallableValue,
  isProtected,
} from './recallRules';
import { setModuleValue, type ValueDependencies } from './setModuleValue';
import { getStoredValues, parseStoredValues } from './storedValues';
import { hasSendOrder, MAX_BATCH_MESSAGE_COUNT, type ValueSender } from './valueSender';

const acceptEvent: EventFilter = () => true;

export function getPresetValue(state: ModuleState): StoredValues | undefined {
  return state.module.isExcludedFromPresets ? undefined : getStoredValues(state);
}

/** The values that a preset stored now would hold. */
export function getPresetValues(states: readonly ModuleState[]): Preset['values'] {
  const values: Preset['values'] = {};
  for (const state of states) {
    const storedValues = getPresetValue(state);
    if (storedValues) values[state.module.id] = storedValues;
  }
  return values;
}

const getOrderedStates = memoizeByIdentity(
  (states: readonly ModuleState[]) => new Set(states.filter(hasSendOrder))
);

/** The ordered modules and enough others to fill a batch, in document order; then the rest. */
function splitStates(
  allStates: readonly ModuleState[],
  values: Preset['values']
): [ModuleState[], ModuleState[]] {
  const orderedStates = getOrderedStates(allStates);
  const [firstStates, laterStates]: [ModuleState[], ModuleState[]] = [[], []];
  for (const state of allStates) {
    if (!values[state.module.id]) continue;
    const isFirst = firstStates.length < MAX_BATCH_MESSAGE_COUNT || orderedStates.has(state);
    (isFirst ? firstStates : laterStates).push(state);
  }
  return [firstStates, laterStates];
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

  /** Returns those of `states` that it has set. */
  function setStates(states: readonly ModuleState[]): ModuleState[] {
    const changes: { state: ModuleState; value: ModuleValue }[] = [];
    for (const state of states) {
      const storedValues = isProtected(state) ? undefined : values[state.module.id];
      const storedValue = storedValues && parseStoredValues(state, storedValues);
      const value = storedValue && findRecallableValue(registry, state, storedValue, isSkipped);
      if (!value) continue;
      changes.push({ state, value });
      // Set first, because the release of one latch is feedback for modules on the same address.
      state.isEventQueued = acceptEvent;
    }
    changes.forEach(({ state, value }) => setModuleValue(dependencies, state, value, 'preset'));
    return changes.map(({ state }) => state);
  }

  // The first batch leaves before the later modules are set, however large the preset is.
  const [firstStates, laterStates] = splitStates(registry.listStates(), values);
  valueSender.sendStates(setStates(firstStates), isSkipped);
  if (laterStates.length > 0) valueSender.appendStates(setStates(laterStates), isSkipped);
}
