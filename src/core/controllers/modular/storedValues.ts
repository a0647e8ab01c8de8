import { normalizeValue } from '@/core/common/math';
import type { StoredValues } from '@/core/document/documentSchema';
import type { ModuleState, ModuleValue } from '@/core/moduleKinds/moduleState';
import { isToggle, quantizePosition } from '@/core/moduleKinds/positions';

/** Four decimals keep a 14-bit position exact on a module with the range 0..127. */
const VALUE_PRECISION = 10_000;

/** In the units of `defaultValues`, but fractional. A bank has its selected entry's id, or none. */
export function getStoredValues(state: ModuleState): StoredValues | undefined {
  const { module, selectedIndex } = state;
  const positions = state.isLfoRunning ? state.userPositions : state.positions;
  if (!state.hasStoredValue || state.isUnknown || state.text !== undefined) return undefined;
  if (module.kind === 'keyswitch') {
    const entry = selectedIndex === undefined ? undefined : module.keyswitch.entries[selectedIndex];
    return entry ? [entry.id] : [];
  }
  return positions.map((position) => {
    const value = module.min + position * (module.max - module.min);
    return Math.round(value * VALUE_PRECISION) / VALUE_PRECISION;
  });
}

export function areValuesEqual(first?: StoredValues, second?: StoredValues): boolean {
  if (!first || !second) return first === second;
  if (first.length !== second.length) return false;
  for (let index = 0; index < first.length; index++) {
    if (first[index] !== second[index]) return false;
  }
  return true;
}

/** Fits `values` to the module as it is now, which may differ from when they were stored. */
export function parseStoredValues(
  state: ModuleState,
  values: Readonly<StoredValues>
): ModuleValue | undefined {
  const { module } = state;
  if (!state.hasStoredValue) return undefined;
  if (module.kind === 'keyswitch') {
    const index = module.keyswitch.entries.findIndex(({ id }) => id === values[0]);
    const selectedIndex = index === -1 ? undefined : index;
    return { positions: state.positions, selectedIndex };
  }
  const positions = state.positions.map((currentPosition, axisIndex) => {
    const value = values[axisIndex];
    if (typeof value !== 'number') return currentPosition;
    const position = normalizeValue(value, module.min, module.max);
    return isToggle(module) ? Math.round(position) : quantizePosition(module, position);
  });
  return { positions };
}
