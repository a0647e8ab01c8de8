import { z } from 'zod';

import { type StoredValues, valuesByModuleSchema } from '@/core/document/documentSchema';
import { createModuleState } from '@/core/moduleKinds/createModuleState';
import { canShiftOctave, type ModuleState, setOctaveShift } from '@/core/moduleKinds/moduleState';
import type { ControllerModel } from '@/core/runtime/ControllerModel';
import type { ModularParts } from './modularParts';
import type { ModuleRegistry } from './moduleRegistry';
import { setModuleValue, type ValueDependencies } from './setModuleValue';
import { areValuesEqual, getStoredValues, parseStoredValues } from './storedValues';
import { songCursorSchema } from './songs/songCursor';

export const liveStateSchema = z.object({
  pageId: z.string().optional(),
  presetSlot: z.int().optional(),
  tempoBpm: z.number().optional(),
  songCursor: songCursorSchema.optional(),
  /** By module id, whether it is hidden, where that differs from `startsHidden`. */
  hiddenOverrides: z.record(z.string(), z.boolean()).optional(),
  /** By module id, only those that differ from the default. */
  values: valuesByModuleSchema,
  octaveShifts: z.record(z.string(), z.int()),
  /** By module id, the text that a display has read from a patch dump. */
  patchNames: z.record(z.string(), z.string()).optional(),
  /** By module id, the patch or preset that Compare returns to. */
  originalValues: valuesByModuleSchema.optional(),
  /** While Compare plays the original, by module id: the user's edits, and what it plays. */
  compareEdits: valuesByModuleSchema.optional(),
  compareOriginal: valuesByModuleSchema.optional(),
});

export type ModularLiveState = z.infer<typeof liveStateSchema>;
type LiveModuleValues = Pick<ModularLiveState, 'values' | 'octaveShifts' | 'patchNames'>;

function findLiveValues(state: ModuleState): StoredValues | undefined {
  // A latched note does not sound after a restart, so it must not be shown then.
  const values = state.latchHold ? undefined : getStoredValues(state);
  const defaultValues = values && getStoredValues(createModuleState(state.module));
  return areValuesEqual(values, defaultValues) ? undefined : values;
}

/** A host sends any other text again, and it may be out of date by then. */
function showsPatchName({ module }: ModuleState): boolean {
  return module.kind === 'display' && module.events.some(({ dumpField }) => dumpField?.textLength);
}

function findPatchName(state: ModuleState): string | undefined {
  return showsPatchName(state) && state.text !== state.module.caption ? state.text : undefined;
}

function setEntry<TValue>(record: Record<string, TValue>, key: string, value?: TValue): void {
  if (value !== undefined) record[key] = value;
  else if (key in record) delete record[key];
}

interface LiveValueTracker {
  /** Updates the same records each time, at the modules that changed since the last call. */
  getValues: () => LiveModuleValues;
  /** The modules that `getValues` has updated since the last call. */
  takeUpdatedIds: () => Iterable<string>;
}

function trackLiveModuleValues(registry: ModuleRegistry): LiveValueTracker {
  const changedIds = new Set<string>();
  let updatedIds = new Set<string>();
  const values: Record<string, StoredValues> = {};
  const octaveShifts: Record<string, number> = {};
  const patchNames: Record<string, string> = {};
  registry.onValueChange((moduleId) => changedIds.add(moduleId));

  return {
    getValues() {
      for (const moduleId of changedIds) {
        const state = registry.findState(moduleId);
        setEntry(values, moduleId, state && findLiveValues(state));
        setEntry(octaveShifts, moduleId, state?.octaveShift || undefined);
        setEntry(patchNames, moduleId, state && findPatchName(state));
        updatedIds.add(moduleId);
      }
      changedIds.clear();
      const hasPatchNames = Object.keys(patchNames).length > 0;
      return { values, octaveShifts, patchNames: hasPatchNames ? patchNames : undefined };
    },
    takeUpdatedIds() {
      const ids = updatedIds;
      updatedIds = new Set();
      return ids;
    },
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
): Pick<
  ControllerModel,
  'getLiveState' | 'takeChangedLiveKeys' | 'onLiveStateChange' | 'restoreLiveState'
> {
  const { input, pageSelector, presetSelector, songs, soundDesign, tempoModules, visibility } =
    parts;
  const tracker = trackLiveModuleValues(input.registry);
  return {
    getLiveState: (): ModularLiveState => ({
      pageId: pageSelector.controls.getLastPageId(),
      presetSlot: presetSelector.getSlot(),
      songCursor: songs.getSetList() && songs.getCursor(),
      hiddenOverrides: visibility.getOverrides(),
      tempoBpm: tempoModules.getLiveTempoBpm(),
      ...tracker.getValues(),
      ...soundDesign.getLiveState(),
    }),
    takeChangedLiveKeys: tracker.takeUpdatedIds,
    onLiveStateChange(listener) {
      const unsubscribeValues = input.registry.onValueChange(listener);
      const unsubscribeParts = parts.liveStateChanges.subscribe(listener);
      return () => {
        unsubscribeValues();
        unsubscribeParts();
      };
    },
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
