import type { SlicedTask } from './slicedTask';

/** Synchronous work in short steps. After each it yields its progress, in 0..1. */
export type Steps<TResult> = Generator<number, TResult, void>;

/** `steps`, with their progress 0..1 mapped to `start`..`end`. */
export function* scaleSteps<TResult>(
  steps: Steps<TResult>,
  start: number,
  end: number
): Steps<TResult> {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    yield start + step.value * (end - start);
  }
}

/** Work whose result is known already. */
export function* createFinishedSteps<TResult>(result: TResult): Steps<TResult> {
  yield 1;
  return result;
}

/** Runs `steps` in the slices of `task`. Rejects with TaskCancelledError after a cancellation. */
export async function runSteps<TResult>(steps: Steps<TResult>, task: SlicedTask): Promise<TResult> {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    await task.reportProgress(step.value);
  }
}
