import type { Preset } from '@/core/document/documentSchema';
import type { ModuleState, ModuleValue } from '@/core/moduleKinds/moduleState';
import type { ModuleRegistry } from '../moduleRegistry';
import { createProtectedAddressFilter } from '../recallRules';
import { getStoredValues } from '../storedValues';
import { blendValues, canBlend, parseBlendValue } from './blends';

export interface FadePlan {
  /** What an ordinary recall sends first: programs, notes, and values that do not change. */
  immediateValues: Preset['values'];
  fades: { state: ModuleState; getValue: (progress: number) => ModuleValue }[];
}

export function planFade(registry: ModuleRegistry, preset: Preset, baseChannel: number): FadePlan {
  const plan: FadePlan = { immediateValues: { ...preset.values }, fades: [] };
  const isSkipped = createProtectedAddressFilter(registry, baseChannel);
  for (const state of registry.listStates()) {
    const { module } = state;
    const storedValues = getStoredValues(state);
    const from = parseBlendValue(state, storedValues);
    const to = parseBlendValue(state, preset.values[module.id]);
    if (!storedValues || !from || !to || !canBlend(module, isSkipped)) continue;
    if (storedValues.join() === preset.values[module.id]?.join()) continue;
    const getValue = (progress: number): ModuleValue =>
      blendValues(module, [from, to], [1 - progress, progress]);
    plan.fades.push({ state, getValue });
    // A fade sends only the axes that change, and a Program Change may have reset the others.
    if (state.positions.length > 1) plan.immediateValues[module.id] = storedValues;
    else delete plan.immediateValues[module.id];
  }
  return plan;
}
