/** The values between presets, for fades and morphs. */

import type { StoredValues } from '@/core/document/documentSchema';
import { isTouchTrigger } from '@/core/document/events/eventTriggers';
import { listModuleEvents } from '@/core/document/events/listEvents';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { findBank, type ModuleState, type ModuleValue } from '@/core/moduleKinds/moduleState';
import { findHeaviestIndex, findMorphPresetIds, isMovableEvent } from '@/core/moduleKinds/movement';
import { getStepCount, isToggle } from '@/core/moduleKinds/positions';
import type { EventFilter } from '../recallRules';
import { parseStoredValues } from '../storedValues';

const isSwitch = (module: ControlModule): boolean =>
  findBank(module) !== undefined || isToggle(module);

/** False for a module that plays notes, programs or transport, or has an event that `isSkipped` accepts. */
export function canBlend(module: ControlModule, isSkipped: EventFilter): boolean {
  if (module.isExcludedFromPresets || module.isEndless || findMorphPresetIds(module)) return false;
  const events = listModuleEvents(module).filter(
    (event) => isSwitch(module) || !isTouchTrigger(event.trigger)
  );
  // A module that only receives cannot make the device follow.
  const canSend = events.length === 0 || events.some((event) => event.sends);
  return canSend && events.every((event) => isMovableEvent(event) && !isSkipped(event));
}

export function parseBlendValue(
  state: ModuleState,
  storedValues: StoredValues | undefined
): ModuleValue | undefined {
  const value = storedValues && parseStoredValues(state, storedValues);
  // No message deselects an entry of a bank.
  return findBank(state.module) && value?.selectedIndex === undefined ? undefined : value;
}

/** `weights` has one entry for each of `values`, and sums to 1. A stepped value takes the heaviest. */
export function blendValues(
  module: ControlModule,
  values: readonly ModuleValue[],
  weights: readonly number[]
): ModuleValue {
  const heaviest = values[findHeaviestIndex(weights)] ?? { positions: [] };
  if (isSwitch(module) || getStepCount(module) !== undefined) return heaviest;
  // Offsets from the heaviest value keep a value that all presets share exact.
  const positions = heaviest.positions.map((origin, axisIndex) =>
    values.reduce(
      (sum, value, index) =>
        sum + ((value.positions[axisIndex] ?? origin) - origin) * (weights[index] ?? 0),
      origin
    )
  );
  return { positions };
}
