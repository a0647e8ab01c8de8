import type { Clock } from './clock';

/** Just under a frame, because a yield on a phone lasts until the next frame. */
const SLICE_DURATION_MS = 14;

export class TaskCancelledError extends Error {}

export interface SlicedTask {
  /**
   * Yields to the UI when the current slice is used up. `progress` is in 0..1. Rejects with
   * TaskCancelledError after a cancellation.
   */
  reportProgress: (progress: number) => Promise<void>;
}

export function createSlicedTask(
  clock: Clock,
  signal: AbortSignal,
  onProgress?: (progress: number) => void
): SlicedTask {
  let sliceStartMs = clock.getTimeMs();
  return {
    async reportProgress(progress) {
      if (clock.getTimeMs() - sliceStartMs >= SLICE_DURATION_MS) {
        onProgress?.(progress);
        await new Promise<void>((resolve) => clock.startTimer(resolve, 0));
        sliceStartMs = clock.getTimeMs();
      }
      if (signal.aborted) throw new TaskCancelledError('signal was aborted');
    },
  };
}

/** A task whose progress 0..1 is `start`..`end` of `task`. */
export function createSubtask(task: SlicedTask, start: number, end: number): SlicedTask {
  return { reportProgress: (progress) => task.reportProgress(start + progress * (end - start)) };
}

/** Returns a function whose calls give the next of `itemCount` equal subtasks of `task`. */
export function divideTask(task: SlicedTask, itemCount: number): () => SlicedTask {
  let itemIndex = 0;
  return () => createSubtask(task, itemIndex / itemCount, ++itemIndex / itemCount);
}
