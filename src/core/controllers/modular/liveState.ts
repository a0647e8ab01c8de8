import { z } from 'zod';

import { canShiftOctave, createModuleState, type ModuleState, setOctaveShift } from './moduleState';
import { applyStoredValues, getStoredValues } from './storedValues';

export const liveStateSchema = z.object({
  pageId: z.string().optional(),
  presetSlot: z.int().optional(),
  /** By module id, only those that differ from the default. */
  values: z.record(z.string(), z.array(z.number())),
  octaveShifts: z.record(z.string(), z.int()),
});

export type ModularLiveState = z.infer<typeof liveStateSchema>;
type LiveModuleValues = Pick<ModularLiveState, 'values' | 'octaveShifts'>;

export function getLiveModuleValues(states: readonly ModuleState[]): LiveModuleValues {
  const live: LiveModuleValues = { values: {}, octaveShifts: {} };
  for (const state of states) {
    const { module, octaveShift } = state;
    const values = getStoredValues(state);
    const isChanged = values?.join() !== getStoredValues(createModuleState(module))?.join();
    if (values && isChanged) live.values[module.id] = values;
    if (octaveShift !== 0) live.octaveShifts[module.id] = octaveShift;
  }
  return live;
}

export function restoreLiveModuleValues(
  findState: (moduleId: string) => ModuleState | undefined,
  { values, octaveShifts }: LiveModuleValues
): void {
  for (const [moduleId, moduleValues] of Object.entries(values)) {
    const state = findState(moduleId);
    if (state) applyStoredValues(state, moduleValues);
  }
  for (const [moduleId, octaveShift] of Object.entries(octaveShifts)) {
    const state = findState(moduleId);
    if (state && canShiftOctave(state.module, octaveShift)) setOctaveShift(state, octaveShift);
  }
}
