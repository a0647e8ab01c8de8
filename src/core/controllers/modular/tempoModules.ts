/** Connects a controller's Tempo modules to its clock. */

import type { CancelTimer } from '@/core/common/clock';
import { DEFAULT_TEMPO_BPM } from '@/core/common/tempo';
import type { ModuleState } from '@/core/moduleKinds/moduleState';
import type { ValueDependencies } from './setModuleValue';

const MS_PER_MINUTE = 60_000;

export interface TempoModules {
  /** Call it after the registry has a new document. An edited tempo becomes the clock's. */
  refreshModules: () => void;
  /** The tempo to keep between launches. Undefined while it is that of the first module. */
  getLiveTempoBpm: () => number | undefined;
  dispose: () => void;
}

export function connectTempoModules({ context, registry }: ValueDependencies): TempoModules {
  const { clock, midiClock } = context;
  let states: ModuleState[] = [];
  let defaultTempoBpm = DEFAULT_TEMPO_BPM;
  let cancelBeatTimer: CancelTimer | undefined;

  /** Redraws the modules now, and while the clock runs, at each beat. */
  function redrawModules(): void {
    cancelBeatTimer?.();
    states.forEach(registry.notifyChange);
    const { isRunning, tempoBpm } = midiClock.getState();
    if (!isRunning || states.length === 0) return;
    const remainingBeats = 1 - (midiClock.getBeatPosition() % 1);
    const delayMs = Math.ceil((remainingBeats * MS_PER_MINUTE) / tempoBpm);
    cancelBeatTimer = clock.startTimer(redrawModules, delayMs);
  }

  const unsubscribe = midiClock.onChange(redrawModules);

  return {
    refreshModules() {
      states = registry.listStates().filter(({ module }) => module.kind === 'tempo');
      const module = states[0]?.module;
      if (module?.kind === 'tempo' && module.tempoBpm !== defaultTempoBpm) {
        defaultTempoBpm = module.tempoBpm;
        midiClock.setTempo(defaultTempoBpm);
      }
      redrawModules();
    },
    getLiveTempoBpm() {
      const { tempoBpm } = midiClock.getState();
      return tempoBpm === defaultTempoBpm ? undefined : tempoBpm;
    },
    dispose() {
      unsubscribe();
      cancelBeatTimer?.();
    },
  };
}
