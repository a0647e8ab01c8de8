import type { CancelTimer, Clock } from '@/core/common/clock';

interface DelayedTask {
  dueMs: number;
  run: () => void;
  isRelease: boolean;
}

/** Runs tasks in the order of their due times, and those due together in the order given. */
export interface DelayQueue {
  /** Runs `task` at once when `delayMs` is 0. */
  schedule: (task: () => void, delayMs: number) => void;
  /** Like `schedule`, but `cancel` runs the task instead of dropping it. */
  scheduleRelease: (task: () => void, delayMs: number) => void;
  /** Runs every task now, in order. */
  flush: () => void;
  cancel: () => void;
}

export function createDelayQueue(clock: Clock): DelayQueue {
  const tasks: DelayedTask[] = [];
  let cancelTimer: CancelTimer | undefined;

  function runDueTasks(): void {
    cancelTimer?.();
    const timeMs = clock.getTimeMs();
    while (tasks[0] && tasks[0].dueMs <= timeMs) tasks.shift()?.run();
    cancelTimer = tasks[0] && clock.startTimer(runDueTasks, tasks[0].dueMs - timeMs);
  }

  function addTask(run: () => void, delayMs: number, isRelease: boolean): void {
    if (delayMs <= 0 && tasks.length === 0) {
      run();
      return;
    }
    const dueMs = clock.getTimeMs() + delayMs;
    const index = tasks.findLastIndex((task) => task.dueMs <= dueMs) + 1;
    tasks.splice(index, 0, { dueMs, run, isRelease });
    // A timer can be a frame late, so overdue tasks run here, ahead of the new one.
    runDueTasks();
  }

  return {
    schedule: (task, delayMs) => addTask(task, delayMs, false),
    scheduleRelease: (task, delayMs) => addTask(task, delayMs, true),
    flush() {
      cancelTimer?.();
      for (const task of tasks.splice(0)) task.run();
    },
    cancel() {
      cancelTimer?.();
      for (const task of tasks.splice(0)) if (task.isRelease) task.run();
    },
  };
}
