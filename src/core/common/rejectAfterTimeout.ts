import type { Clock } from './clock';

/** Settles like `operation`, or rejects after `timeoutMs`. The operation itself keeps running. */
export function rejectAfterTimeout<TResult>(
  clock: Clock,
  timeoutMs: number,
  operation: Promise<TResult>
): Promise<TResult> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(
      () => reject(new Error(`no result within timeoutMs ${timeoutMs}`)),
      timeoutMs
    );
    void operation.finally(cancelTimer).then(resolve, reject);
  });
}
