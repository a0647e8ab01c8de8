import type { Preset } from '@/core/document/documentSchema';
import type { ModuleState, ModuleValue } from '@/core/moduleKinds/moduleState';
import { findMorphPresetIds, getMorphWeights } from '@/core/moduleKinds/movement';
import type { EventFilter } from '../recallRules';
import type { ModuleRegistry } from '../moduleRegistry';
import { blendValues, canBlend, parseBlendValue } from './blends';
import type { GlidePath, Glides } from './glides';

const MISSING_PRESET_NAME = 'Preset cleared';

interface MorphTarget {
  state: ModuleState;
  path: GlidePath;
}

export interface Morph {
  presetNames: string[];
  /** Glides every target to the blend at the control's position. */
  apply: () => void;
}

/** The modules that every one of `presets` has a value for. With a preset missing there is none. */
function listTargets(
  registry: ModuleRegistry,
  presets: readonly (Preset | undefined)[],
  isSkipped: EventFilter,
  getWeights: () => readonly number[]
): MorphTarget[] {
  return registry.listStates().flatMap((state) => {
    const values = presets.flatMap(
      (preset) => parseBlendValue(state, preset?.values[state.module.id]) ?? []
    );
    if (values.length < presets.length || !canBlend(state.module, isSkipped)) return [];
    const getValue = (): ModuleValue => blendValues(state.module, values, getWeights());
    return { state, path: { getValue, startMs: 0, durationMs: 0 } };
  });
}

/** Undefined unless `control` morphs. The result is valid until the document changes. */
export function createMorph(
  control: ModuleState,
  allPresets: readonly Preset[],
  dependencies: { registry: ModuleRegistry; glides: Glides; createFilter: () => EventFilter }
): Morph | undefined {
  const { registry, glides, createFilter } = dependencies;
  const presets = findMorphPresetIds(control.module)?.map((presetId) =>
    allPresets.find(({ id }) => id === presetId)
  );
  if (!presets) return undefined;
  let weights: readonly number[] = [];
  let targets: MorphTarget[] | undefined;

  return {
    presetNames: presets.map((preset) => preset?.name ?? MISSING_PRESET_NAME),
    apply() {
      targets ??= listTargets(registry, presets, createFilter(), () => weights);
      weights = getMorphWeights(control.positions);
      for (const { state, path } of targets) glides.start(state, path);
    },
  };
}
