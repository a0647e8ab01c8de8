/** Moves modules once per display frame, in turns, as far as each device's budget allows. */

import type { CancelTimer } from '@/core/common/clock';
import type { ModelContext } from '@/core/runtime/ControllerModel';
import { type BudgetRoute, createCableBudget } from './cableBudget';

/** Just below one frame at 60 Hz, so that a phone's timer fires on the next one. */
const FRAME_INTERVAL_MS = 15;

export interface Motion {
  /** It waits while one of these has no credit. */
  routes: readonly BudgetRoute[];
  /** Sets the value that belongs to `timeMs`. Returns false when the motion has ended. */
  move: (timeMs: number) => boolean;
}

export interface MotionLoop {
  addMotion: (motion: Motion) => void;
  removeMotion: (motion: Motion) => void;
  /** Runs `task` once before the next frame's motions, however often it is requested. */
  requestTask: (task: () => void) => void;
  cancelTasks: () => void;
}

export function createMotionLoop(context: ModelContext): MotionLoop {
  const { clock } = context;
  const hasCredit = createCableBudget(context);
  // The motion that has waited longest is first.
  const motions = new Set<Motion>();
  const tasks = new Set<() => void>();
  let cancelTimer: CancelTimer | undefined;

  function updateTimer(): void {
    if (motions.size > 0 || tasks.size > 0) {
      cancelTimer ??= clock.startTimer(runFrame, FRAME_INTERVAL_MS);
    } else {
      cancelTimer?.();
      cancelTimer = undefined;
    }
  }

  function runFrame(): void {
    cancelTimer = undefined;
    for (const task of [...tasks]) if (tasks.delete(task)) task();
    const timeMs = clock.getTimeMs();
    const exhaustedRouteIds = new Set<string>();
    function canSend(route: BudgetRoute): boolean {
      if (exhaustedRouteIds.has(route.routeId)) return false;
      if (hasCredit(route, timeMs)) return true;
      exhaustedRouteIds.add(route.routeId);
      return false;
    }
    for (const motion of [...motions]) {
      if (!motion.routes.every(canSend) || !motions.delete(motion)) continue;
      motions.add(motion);
      if (!motion.move(timeMs)) motions.delete(motion);
    }
    updateTimer();
  }

  return {
    addMotion(motion) {
      motions.add(motion);
      updateTimer();
    },
    removeMotion(motion) {
      motions.delete(motion);
      updateTimer();
    },
    requestTask(task) {
      tasks.add(task);
      updateTimer();
    },
    cancelTasks() {
      tasks.clear();
      updateTimer();
    },
  };
}
