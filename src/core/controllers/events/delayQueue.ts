import type { ModelContext } from '@/core/runtime/ControllerModel';
import type { RouteId } from '@/core/runtime/routes/routeIds';
import type { ScheduledTask, TaskGroup } from '@/core/runtime/scheduler';

const NO_MESSAGES: readonly Uint8Array[] = [];

/** A group of the scheduler that takes delays. A task without one bypasses the scheduler. */
export interface DelayQueue extends Pick<TaskGroup, 'flush' | 'cancel'> {
  /** Pass `messages` when they are final, and have `run` send the ones that it receives. */
  schedule: (
    run: ScheduledTask['run'],
    delayMs: number,
    routeId: RouteId,
    messages?: readonly Uint8Array[]
  ) => void;
  /** Like `schedule`, but `cancel` runs the task instead of dropping it. */
  scheduleRelease: (run: () => void, delayMs: number, routeId: RouteId) => void;
}

export function createDelayQueue({ clock, scheduler }: ModelContext): DelayQueue {
  const group = scheduler.createGroup();
  // Behind other tasks, one without a delay is scheduled too, so that overdue ones run first.
  const isImmediate = (delayMs: number): boolean => delayMs <= 0 && group.isEmpty();

  return {
    schedule(run, delayMs, routeId, messages) {
      if (isImmediate(delayMs)) run(messages ?? NO_MESSAGES);
      else group.schedule({ dueMs: clock.getTimeMs() + delayMs, routeId, messages, run });
    },
    scheduleRelease(run, delayMs, routeId) {
      if (isImmediate(delayMs)) run();
      else group.schedule({ dueMs: clock.getTimeMs() + delayMs, routeId, run, isRelease: true });
    },
    flush: group.flush,
    cancel: group.cancel,
  };
}
