import { z } from 'zod';

import { type StoredValues, storedValuesSchema } from '@/core/document/documentSchema';
import { createModuleState } from '@/core/moduleKinds/createModuleState';
import { canShiftOctave, type ModuleState, setOctaveShift } from '@/core/moduleKinds/moduleState';
import type { ControllerModel } from '@/core/runtime/ControllerModel';
import type { ModularParts } from './modularParts';
import type { ModuleRegistry } from './moduleRegistry';
import { setModuleValue, type ValueDependencies } from './setModuleValue';
import { getStoredValues, parseStoredValues } from './storedValues';
import { songCursorSchema } from './songs/songCursor';

export const liveStateSchema = z.object({
  pageId: z.string().optional(),
  presetSlot: z.int().optional(),
  tempoBpm: z.number().optional(),
  songCursor: songCursorSchema.optional(),
  /** By module id, whether it is hidden, where that differs from `startsHidden`. */
  hiddenOverrides: z.record(z.string(), z.boolean()).optional(),
  /** By module id, only those that differ from the default. */
  values: z.record(z.string(), storedValuesSchema),
  octaveShifts: z.record(z.string(), z.int()),
  /** By module id, the text that a display has read from a patch dump. */
  patchNames: z.record(z.string(), z.string()).optional(),
  /** By module id, the patch or preset that Compare returns to. */
  originalValues: z.record(z.string(), storedValuesSchema).optional(),
  /** While Compare plays the original, by module id: the user's edits, and what it plays. */
  compareEdits: z.record(z.string(), storedValuesSchema).optional(),
  compareOriginal: z.record(z.string(), storedValuesSchema).optional(),
});

export type ModularLiveState = z.infer<typeof liveStateSchema>;
type LiveModuleValues = Pick<ModularLiveState, 'values' | 'octaveShifts' | 'patchNames'>;

function findLiveValues(state: ModuleState): StoredValues | undefined {
  // A latched note does not sound after a restart, so it must not be shown then.
  const values = state.latchHold ? undefined : getStoredValues(state);
  const isDefault = values?.join() === getStoredValues(createModuleState(state.module))?.join();
  return isDefault ? undefined : values;
}

/** A host sends any other text again, and it may be out of date by then. */
function showsPatchName({ module }: ModuleState): boolean {
  return module.kind === 'display' && module.events.some(({ dumpField }) => dumpField?.textLength);
}

function findPatchName(state: ModuleState): string | undefined {
  return showsPatchName(state) && state.text !== state.module.caption ? state.text : undefined;
}

/** Returns a function that gives the live values. It reads only the modules that changed since. */
function trackLiveModuleValues(registry: ModuleRegistry): () => LiveModuleValues {
  const changedIds = new Set<string>();
  const values = new Map<string, StoredValues>();
  const octaveShifts = new Map<string, number>();
  const patchNames = new Map<string, string>();
  registry.onValueChange((moduleId) => changedIds.add(moduleId));

  return () => {
    for (const moduleId of changedIds) {
      const state = registry.findState(moduleId);
      const liveValues = state && findLiveValues(state);
      if (liveValues) values.set(moduleId, liveValues);
      else values.delete(moduleId);
      if (state?.octaveShift) octaveShifts.set(moduleId, state.octaveShift);
      else octaveShifts.delete(moduleId);
      const patchName = state && findPatchName(state);
      if (patchName === undefined) patchNames.delete(moduleId);
      else patchNames.set(moduleId, patchName);
    }
    changedIds.clear();
    return {
      values: Object.fromEntries(values),
      octaveShifts: Object.fromEntries(octaveShifts),
      patchNames: patchNames.size > 0 ? Object.fromEntries(patchNames) : undefined,
    };
  };
}

function restoreLiveModuleValues(
  dependencies: ValueDependencies,
  { values, octaveShifts, patchNames = {} }: LiveModuleValues
): void {
  const { registry } = dependencies;
  for (const [moduleId, storedValues] of Object.entries(values)) {
    const state = registry.findState(moduleId);
    const value = state && parseStoredValues(state, storedValues);
    if (state && value) setModuleValue(dependencies, state, value, 'storage');
  }
  for (const [moduleId, text] of Object.entries(patchNames)) {
    const state = registry.findState(moduleId);
    if (!state || !showsPatchName(state)) continue;
    setModuleValue(dependencies, state, { positions: state.positions, text }, 'storage');
  }
  for (const [moduleId, octaveShift] of Object.entries(octaveShifts)) {
    const state = registry.findState(moduleId);
    if (!state || !canShiftOctave(state.module, octaveShift)) continue;
    setOctaveShift(state, octaveShift);
    registry.notifyValueChange(state);
  }
}

/** Collects the live state from the parts of a model, and restores it to them. */
export function createLiveStateAccess(
  parts: ModularParts
): Pick<ControllerModel, 'getLiveState' | 'onLiveStateChange' | 'restoreLiveState'> {
  const { input, pageSelector, presetSelector, songs, soundDesign, tempoModules, visibility } =
    parts;
  const getLiveModuleValues = trackLiveModuleValues(input.registry);
  return {
    getLiveState: (): ModularLiveState => ({
      pageId: pageSelector.controls.getLastPageId(),
      presetSlot: presetSelector.getSlot(),
      songCursor: songs.getSetList() && songs.getCursor(),
      hiddenOverrides: visibility.getOverrides(),
      tempoBpm: tempoModules.getLiveTempoBpm(),
      ...getLiveModuleValues(),
      ...soundDesign.getLiveState(),
    }),
    onLiveStateChange: parts.liveStateChanges.subscribe,
    restoreLiveState(storedState) {
      const liveState = liveStateSchema.safeParse(storedState).data;
      if (!liveState) return;
      if (liveState.pageId !== undefined) pageSelector.controls.setLastPageId(liveState.pageId);
      presetSelector.restoreSlot(liveState.presetSlot);
      songs.restoreCursor(liveState.songCursor ?? {});
      visibility.restoreOverrides(liveState.hiddenOverrides ?? {});
      if (liveState.tempoBpm !== undefined) input.context.midiClock.setTempo(liveState.tempoBpm);
      restoreLiveModuleValues(input, liveState);
      soundDesign.restoreLiveState(liveState);
    },
  };
}
