import type { CancelTimer, Clock } from '@/core/common/clock';

interface DelayedTask {
  dueMs: number;
  run: () => void;
  isRelease: boolean;
  group: string;
}

/** Runs tasks in the order of their due times, and those due together in the order given. */
export interface DelayQueue {
  /** Runs `task` at once when `delayMs` is 0. */
  schedule: (task: () => void, delayMs: number, group: string) => void;
  /** Like `schedule`, but `cancel` runs the task instead of dropping it. */
  scheduleRelease: (task: () => void, delayMs: number, group: string) => void;
  /** Runs every task now, in order. */
  flush: () => void;
  /** Without `group`, cancels every task. */
  cancel: (group?: string) => void;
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

  function addTask(run: () => void, delayMs: number, isRelease: boolean, group: string): void {
    if (delayMs <= 0 && tasks.length === 0) {
      run();
      return;
    }
    const dueMs = clock.getTimeMs() + delayMs;
    const index = tasks.findLastIndex((task) => task.dueMs <= dueMs) + 1;
    tasks.splice(index, 0, { dueMs, run, isRelease, group });
    // A timer can be a frame late, so overdue tasks run here, ahead of the new one.
    runDueTasks();
  }

  return {
    schedule: (task, delayMs, group) => addTask(task, delayMs, false, group),
    scheduleRelease: (task, delayMs, group) => addTask(task, delayMs, true, group),
    flush() {
      cancelTimer?.();
      for (const task of tasks.splice(0)) task.run();
    },
    cancel(group) {
      const isCancelled = (task: DelayedTask): boolean =>
        group === undefined || task.group === group;
      const previousTasks = tasks.splice(0);
      tasks.push(...previousTasks.filter((task) => !isCancelled(task)));
      for (const task of previousTasks) if (task.isRelease && isCancelled(task)) task.run();
      runDueTasks();
    },
  };
}
