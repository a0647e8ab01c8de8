import type { CancelTimer, Clock } from './clock';

export interface DeferredTask {
  /** Runs the task once, `delayMs` after the first request. Further requests do not postpone it. */
  request: () => void;
  /** Runs a requested task now. */
  flush: () => void;
  cancel: () => void;
}

export function createDeferredTask(clock: Clock, task: () => void, delayMs: number): DeferredTask {
  let cancelTimer: CancelTimer | undefined;

  function cancel(): void {
    cancelTimer?.();
    cancelTimer = undefined;
  }

  function flush(): void {
    if (!cancelTimer) return;
    cancel();
    task();
  }

  return {
    request() {
      cancelTimer ??= clock.startTimer(flush, delayMs);
    },
    flush,
    cancel,
  };
}
