import type { Clock } from '@/core/common/clock';

/** Longer than a frame, because a yield on a phone lasts until the next frame. */
const SLICE_DURATION_MS = 24;

export class ImportCancelledError extends Error {}

export interface ImportTask {
  /**
   * Yields to the UI when the current slice is used up. `progress` is in 0..1. Rejects with
   * ImportCancelledError after a cancellation.
   */
  reportProgress: (progress: number) => Promise<void>;
}

export function createImportTask(
  clock: Clock,
  signal: AbortSignal,
  onProgress?: (progress: number) => void
): ImportTask {
  let sliceStartMs = clock.getTimeMs();
  return {
    async reportProgress(progress) {
      if (clock.getTimeMs() - sliceStartMs >= SLICE_DURATION_MS) {
        onProgress?.(progress);
        await new Promise<void>((resolve) => clock.startTimer(resolve, 0));
        sliceStartMs = clock.getTimeMs();
      }
      if (signal.aborted) throw new ImportCancelledError('signal was aborted');
    },
  };
}

/** A task whose progress 0..1 is `start`..`end` of `task`. */
export function createSubtask(task: ImportTask, start: number, end: number): ImportTask {
  return { reportProgress: (progress) => task.reportProgress(start + progress * (end - start)) };
}
