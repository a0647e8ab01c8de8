/** Everything that moves modules without a finger: LFOs, preset fades and morphs. */

import { getMidiDestination } from '@/core/document/destinations/destinations';
import type { ControllerDocument, Preset } from '@/core/document/documentSchema';
import type { ModuleState } from '@/core/moduleKinds/moduleState';
import { findLfo, findMorphPresetIds } from '@/core/moduleKinds/movement';
import { createStateSelector } from '../moduleRegistry';
import { createProtectedAddressFilter, type EventFilter, isExcluded } from '../recallRules';
import type { ValueDependencies } from '../setModuleValue';
import { planFade } from './fades';
import { createGlides } from './glides';
import { createLfoRunner } from './lfoRunner';
import { createMorph } from './morphs';
import { createMotionLoop } from './motionLoop';

export interface Movement {
  /** Call it after the registry has `document`. */
  setDocument: (document: ControllerDocument) => void;
  /** LFOs run only on screen. A fade goes on, as the rest of a recall does. */
  setOnScreen: (isOnScreen: boolean) => void;
  /**
   * Ends an earlier fade or morph, and fades what can fade over the preset's `fadeMs`. `recallValues`
   * receives the values to send at once.
   */
  recallPreset: (preset: Preset, recallValues: (values: Preset['values']) => void) => void;
  /** Jumps to the end of a fade. */
  flush: () => void;
  /** Stops everything. An LFO starts again when its control moves, and all do at a recall. */
  stop: () => void;
}

const selectMorphControls = createStateSelector((module) => Boolean(findMorphPresetIds(module)));

/** `recallPlayer` is the one that recalls send through. */
export function createMovement(
  dependencies: ValueDependencies,
  recallPlayer: ValueDependencies['player']
): Movement {
  const { context, registry } = dependencies;
  const loop = createMotionLoop(context);
  const lfos = createLfoRunner(dependencies, loop);
  const glides = createGlides({ ...dependencies, player: recallPlayer }, loop);
  let document: ControllerDocument | undefined;
  let baseChannel = 1;
  let isOnScreen = true;

  const createFilter = (): EventFilter =>
    createProtectedAddressFilter(registry, baseChannel, isExcluded);

  function connectModule(state: ModuleState, presets: readonly Preset[]): void {
    const morph = createMorph(state, presets, { registry, glides, createFilter });
    state.morphNames = morph?.presetNames;
    if (morph) registry.notifyChange(state);
    if (!morph && !findLfo(state.module)) {
      state.onMove = undefined;
      return;
    }
    state.onMove = () => {
      if (morph) loop.requestTask(morph.apply);
      if (isOnScreen && !state.isLfoRunning) lfos.start(state);
    };
  }

  function cancelGlides(): void {
    loop.cancelTasks();
    glides.cancelAll();
  }

  return {
    setDocument(nextDocument) {
      const { pages, presets, controller } = nextDocument;
      const hasSamePages = pages === document?.pages;
      const isUnchanged = hasSamePages && presets === document?.presets;
      document = nextDocument;
      baseChannel = getMidiDestination(controller).baseChannel;
      if (isUnchanged) return;
      loop.cancelTasks();
      const states = hasSamePages ? selectMorphControls(registry) : registry.listStates();
      for (const state of states) connectModule(state, presets);
      if (!hasSamePages) lfos.refreshModules();
      if (isOnScreen) lfos.startAll();
    },
    setOnScreen(nextIsOnScreen) {
      if (nextIsOnScreen === isOnScreen) return;
      isOnScreen = nextIsOnScreen;
      if (isOnScreen) lfos.startAll();
      else lfos.stopAll();
    },
    recallPreset(preset, recallValues) {
      cancelGlides();
      const { fadeMs: durationMs } = preset;
      if (durationMs) {
        const { immediateValues, fades } = planFade(registry, preset, baseChannel);
        recallValues(immediateValues);
        const startMs = context.clock.getTimeMs();
        for (const { state, getValue } of fades)
          glides.start(state, { getValue, startMs, durationMs });
      } else {
        recallValues(preset.values);
      }
      if (isOnScreen) lfos.startAll();
    },
    flush: glides.finishAll,
    stop() {
      lfos.stopAll();
      cancelGlides();
    },
  };
}
