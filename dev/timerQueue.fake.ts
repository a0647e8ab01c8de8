import type { CancelTimer, Clock } from '@/core/common/clock';

interface FakeTimerQueue {
  /** Returns a function that removes the task, and returns false if the task has run. */
  addTask: (dueMs: number, run: () => void) => () => boolean;
  /** Call it before anything that the native thread's due tasks would have preceded. */
  runDueTasks: () => void;
}

/** Stands in for the native timer queue. It shares the JavaScript thread, so it may run late. */
export function createFakeTimerQueue(clock: Clock): FakeTimerQueue {
  const tasks: { dueMs: number; run: () => void; cancelTimer: CancelTimer }[] = [];

  function runTasksUntil(timeMs: number): void {
    while (tasks[0] && tasks[0].dueMs <= timeMs) {
      const task = tasks.shift();
      task?.cancelTimer();
      task?.run();
    }
  }

  function runDueTasks(): void {
    if (tasks.length > 0) runTasksUntil(clock.getTimeMs());
  }

  return {
    runDueTasks,
    addTask(dueMs, run) {
      const delayMs = dueMs - clock.getTimeMs();
      const cancelTimer = clock.startPreciseTimer(() => runTasksUntil(dueMs), delayMs);
      const task = { dueMs, run, cancelTimer };
      tasks.splice(tasks.findLastIndex((other) => other.dueMs <= dueMs) + 1, 0, task);
      return () => {
        runDueTasks();
        const index = tasks.indexOf(task);
        if (index === -1) return false;
        tasks.splice(index, 1);
        cancelTimer();
        return true;
      };
    },
  };
}
