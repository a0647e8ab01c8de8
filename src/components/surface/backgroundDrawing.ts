import type { Clock } from '../../core/common/clock';

/** The pause before each task, in which a scrolling list renders and touches are handled. */
const TASK_GAP_MS = 20;
/** No task starts this soon after a touch on a surface, in any window. */
const TOUCH_IDLE_TIMEOUT_MS = 3_000;

/** Runs slow drawing, such as thumbnails, one task at a time and never while the user plays. */
export interface BackgroundDrawing {
  /** Resolves to undefined when `signal` aborts before the task starts. */
  enqueue: <TResult>(
    runTask: () => Promise<TResult>,
    signal: AbortSignal
  ) => Promise<TResult | undefined>;
  reportTouch: (timeMs: number) => void;
  /** The touched surface was left, so tasks need not wait any longer. */
  reportSurfaceLeft: () => void;
}

function createBackgroundDrawing(clock: Clock): BackgroundDrawing {
  let lastTask: Promise<unknown> = Promise.resolve();
  let lastTouchMs = -Infinity;

  async function waitUntilIdle(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      await new Promise<void>((resolve) => clock.startTimer(resolve, TASK_GAP_MS));
      if (clock.getTimeMs() - lastTouchMs >= TOUCH_IDLE_TIMEOUT_MS) return;
    }
  }

  return {
    enqueue(runTask, signal) {
      const task = lastTask
        .then(() => waitUntilIdle(signal))
        .then(() => (signal.aborted ? undefined : runTask()));
      lastTask = task.catch(() => undefined);
      return task;
    },
    reportTouch(timeMs) {
      lastTouchMs = timeMs;
    },
    reportSurfaceLeft() {
      lastTouchMs = -Infinity;
    },
  };
}

const queuesByClock = new WeakMap<Clock, BackgroundDrawing>();

/** All windows share one JavaScript thread and one clock, and so one queue. */
export function getBackgroundDrawing(clock: Clock): BackgroundDrawing {
  const queue = queuesByClock.get(clock) ?? createBackgroundDrawing(clock);
  queuesByClock.set(clock, queue);
  return queue;
}
