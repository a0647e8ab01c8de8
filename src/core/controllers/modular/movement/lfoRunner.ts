/** Runs the LFOs. Each swings around `userPositions`, which is the value that is stored. */

import { MAX_LFO_COUNT } from '@/core/common/limits';
import { getEventTargetId, isLink } from '@/core/eventTypes/actionEvents';
import type { Lfo } from '@/core/moduleKinds/lfoSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { getPosition, isCurrentValue, type ModuleState } from '@/core/moduleKinds/moduleState';
import { findLfo, getLfoStart } from '@/core/moduleKinds/movement';
import { quantizePosition } from '@/core/moduleKinds/positions';
import { setModuleValue, type ValueDependencies } from '../setModuleValue';
import { listBudgetRoutes } from './cableBudget';
import { getLfoLevel } from './lfoShapes';
import type { Motion, MotionLoop } from './motionLoop';

/** After a finger lifts, the control takes this long to rejoin its wave. */
const REJOIN_MS = 250;

export interface LfoRunner {
  /** Call it after the registry has a new document. */
  refreshModules: () => void;
  /** Starts every LFO that is not running. */
  startAll: () => void;
  /** Does nothing unless the LFO of `state` was stopped. */
  start: (state: ModuleState) => void;
  /** Returns each module to its stored value. */
  stopAll: () => void;
}

interface LfoRun extends Motion {
  state: ModuleState;
  module: ControlModule;
}

export function createLfoRunner(dependencies: ValueDependencies, loop: MotionLoop): LfoRunner {
  const { context, registry } = dependencies;
  const runs = new Map<ModuleState, LfoRun>();
  let lfoStates: ModuleState[] = [];
  // One origin for all, so that LFOs with related rates stay in phase.
  let originMs = 0;

  function getCycleCount(lfo: Lfo, timeMs: number): number {
    return lfo.rateMode === 'beats'
      ? context.midiClock.getBeatPosition() / lfo.beatCount
      : ((timeMs - originMs) / 1_000) * lfo.rateHz;
  }

  function setPositions(state: ModuleState, positions: readonly number[]): void {
    const value = { positions };
    if (!isCurrentValue(state, value)) setModuleValue(dependencies, state, value, 'lfo');
  }

  /** `module` and every module that its links reach. */
  function listLinkedModules(module: ControlModule): ControlModule[] {
    const modules = new Set([module]);
    for (const { events } of modules) {
      for (const event of events.filter(isLink)) {
        const target = registry.findState(getEventTargetId(event) ?? '');
        if (target) modules.add(target.module);
      }
    }
    return [...modules];
  }

  function createRun(state: ModuleState, lfo: Lfo): LfoRun {
    const { module } = state;
    const axisIndex = Math.min(lfo.axisIndex ?? 0, state.positions.length - 1);
    const seed = lfoStates.indexOf(state);
    let touch = { timeMs: -Infinity, position: 0 };

    function move(timeMs: number): boolean {
      if (state.touchCount > 0) {
        touch = { timeMs, position: getPosition(state, axisIndex) };
        return true;
      }
      const positions = state.userPositions.slice();
      const level = getLfoLevel(lfo.shape, getCycleCount(lfo, timeMs), seed);
      const wave = getLfoStart(lfo, positions[axisIndex] ?? 0) + (level * lfo.depth) / 100;
      const touchWeight = Math.max(0, 1 - (timeMs - touch.timeMs) / REJOIN_MS);
      positions[axisIndex] = quantizePosition(module, wave + (touch.position - wave) * touchWeight);
      setPositions(state, positions);
      return true;
    }
    return { state, module, move, routes: listBudgetRoutes(listLinkedModules(module)) };
  }

  function start(state: ModuleState): void {
    const lfo = findLfo(state.module);
    if (!lfo || runs.has(state) || !lfoStates.includes(state)) return;
    if (runs.size === 0) originMs = context.clock.getTimeMs();
    const run = createRun(state, lfo);
    state.userPositions = state.positions;
    state.isLfoRunning = true;
    runs.set(state, run);
    loop.addMotion(run);
  }

  function removeRun(run: LfoRun): void {
    run.state.isLfoRunning = false;
    runs.delete(run.state);
    loop.removeMotion(run);
    registry.notifyChange(run.state);
  }

  return {
    refreshModules() {
      lfoStates = registry
        .listStates()
        .filter(({ module }) => findLfo(module))
        .slice(0, MAX_LFO_COUNT);
      for (const run of runs.values()) {
        if (run.module !== run.state.module || !lfoStates.includes(run.state)) removeRun(run);
      }
    },
    startAll: () => lfoStates.forEach(start),
    start,
    stopAll() {
      // Two passes, because a link from one module would start the stopped LFO of another.
      for (const state of runs.keys()) {
        if (state.positions !== state.userPositions) setPositions(state, state.userPositions);
      }
      runs.forEach(removeRun);
    },
  };
}
