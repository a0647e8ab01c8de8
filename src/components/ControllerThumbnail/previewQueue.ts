import type { Clock } from '@/core/common/clock';
import { getTouchActivity } from '@/components/surface/touchActivity';

/** The pause before each task, in which a scrolling list renders and touches are handled. */
const TASK_GAP_MS = 20;

const lastTasksByClock = new WeakMap<Clock, Promise<unknown>>();

async function waitUntilIdle(clock: Clock, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await new Promise<void>((resolve) => clock.startTimer(resolve, TASK_GAP_MS));
    if (!getTouchActivity(clock).isPlaying()) return;
  }
}

/**
 * Runs `drawPreview` after every earlier task, and never while the user plays. Resolves to
 * undefined when `signal` aborts before it starts.
 */
export function enqueuePreview(
  clock: Clock,
  signal: AbortSignal,
  drawPreview: () => Promise<string>
): Promise<string | undefined> {
  const task = (lastTasksByClock.get(clock) ?? Promise.resolve())
    .then(() => waitUntilIdle(clock, signal))
    .then(() => (signal.aborted ? undefined : drawPreview()));
  lastTasksByClock.set(
    clock,
    task.catch(() => undefined)
  );
  return task;
}
