/**
 * Runs output at a due time. Messages that are known in advance go to their port's own queue a
 * little early, so they leave on time while the JavaScript thread is busy. Everything else, and
 * every port without a queue, waits for a precise timer.
 */

import type { CancelTimer, Clock } from '@/core/common/clock';
import { SYSEX_START } from '@/core/protocols/midi/messages';
import type { TimedOutput } from './output/MessageOutput';
import type { WithdrawMessage } from './ports';
import type { RouteId } from './routes/routeIds';

/** How long before its due time a message is given to its port. It outlasts a slow page switch. */
export const LOOKAHEAD_MS = 500;

type Messages = readonly Uint8Array[];

export interface ScheduledTask {
  /** On the `getTimeMs` scale. */
  dueMs: number;
  /** Absent for a task that serves several routes. */
  routeId?: RouteId;
  /** What the task sends, if nothing can change that before `dueMs`. */
  messages?: Messages;
  /** Must send `unsentMessages`: those of `messages` that the port's queue has not sent. */
  run: (unsentMessages: Messages) => void;
  /** `cancel` runs the task instead of dropping it. */
  isRelease?: boolean;
}

/** Runs tasks in the order of their due times, and those due together in the order given. */
export interface TaskGroup {
  /** Also runs the tasks that are due, including `task`. */
  schedule: (task: ScheduledTask) => void;
  /** A timer can be late. */
  runDueTasks: () => void;
  isEmpty: () => boolean;
  /** Runs every task now, in order. */
  flush: () => void;
  /** Drops the tasks of `routeId`, or every task. Releases run now. */
  cancel: (routeId?: RouteId) => void;
}

export interface Scheduler {
  /** A group lasts as long as the scheduler. */
  createGroup: () => TaskGroup;
  /**
   * Takes the messages of `routeId` back from its port's queue, and runs the tasks whose messages
   * have left, so that their releases are registered. Call it before the route leaves a port.
   */
  withdrawMessages: (routeId: RouteId) => void;
}

interface QueuedTask extends ScheduledTask {
  /** One for each of `messages`, while they are in the port's queue. */
  withdrawals?: WithdrawMessage[];
}

const NO_MESSAGES: Messages = [];

/** Returns the messages of `task` that have not been sent. */
function withdrawTask(task: QueuedTask): Messages {
  const { messages = NO_MESSAGES, withdrawals } = task;
  task.withdrawals = undefined;
  return withdrawals ? messages.filter((_message, index) => withdrawals[index]?.()) : messages;
}

function createTaskGroup(
  clock: Clock,
  getOutput: (routeId: RouteId) => TimedOutput
): TaskGroup & Pick<Scheduler, 'withdrawMessages'> {
  let tasks: QueuedTask[] = [];
  let timer: { dueMs: number; cancel: CancelTimer } | undefined;

  /** SysEx stays out of the port's queue, which holds only short messages. */
  function enqueueTask(task: QueuedTask): void {
    const { routeId, messages, dueMs } = task;
    if (routeId === undefined || !messages || messages.some(([status]) => status === SYSEX_START)) {
      return;
    }
    task.withdrawals = getOutput(routeId).enqueue(messages, dueMs);
  }

  /** Returns the time at which the next task comes into the lookahead. */
  function enqueueUpcomingTasks(timeMs: number): number {
    // A message must not overtake an earlier task of its route that waits for the timer.
    const blockedRouteIds = new Set<RouteId | undefined>();
    for (const task of tasks) {
      if (task.dueMs - LOOKAHEAD_MS > timeMs) return task.dueMs - LOOKAHEAD_MS;
      if (!task.withdrawals && !blockedRouteIds.has(task.routeId)) enqueueTask(task);
      if (!task.withdrawals) blockedRouteIds.add(task.routeId);
    }
    return Infinity;
  }

  function handleTimer(): void {
    timer = undefined;
    runDueTasks();
  }

  function setTimer(dueMs: number): void {
    if (timer?.dueMs === dueMs) return;
    timer?.cancel();
    timer =
      dueMs === Infinity
        ? undefined
        : { dueMs, cancel: clock.startPreciseTimer(handleTimer, dueMs - clock.getTimeMs()) };
  }

  function runFirstTask(): void {
    const task = tasks.shift();
    task?.run(withdrawTask(task));
  }

  function runDueTasks(): void {
    const timeMs = clock.getTimeMs();
    while (tasks[0] && tasks[0].dueMs <= timeMs) runFirstTask();
    const enqueueMs = enqueueUpcomingTasks(timeMs);
    setTimer(Math.min(enqueueMs, tasks[0]?.dueMs ?? Infinity));
  }

  function withdrawMessages(routeId?: RouteId): void {
    const startedTasks = new Map<QueuedTask, Messages>();
    for (const task of tasks) {
      if (!task.withdrawals || (routeId !== undefined && task.routeId !== routeId)) continue;
      const unsentMessages = withdrawTask(task);
      if (unsentMessages.length !== task.messages?.length) startedTasks.set(task, unsentMessages);
    }
    tasks = tasks.filter((task) => !startedTasks.has(task));
    for (const [task, unsentMessages] of startedTasks) task.run(unsentMessages);
  }

  return {
    schedule(task) {
      const index = tasks.findLastIndex(({ dueMs }) => dueMs <= task.dueMs) + 1;
      tasks.splice(index, 0, { ...task });
      runDueTasks();
    },
    runDueTasks,
    isEmpty: () => tasks.length === 0,
    flush() {
      while (tasks.length > 0) runFirstTask();
      setTimer(Infinity);
    },
    cancel(routeId) {
      withdrawMessages(routeId);
      const isCancelled = (task: QueuedTask): boolean =>
        routeId === undefined || task.routeId === routeId;
      const releases = tasks.filter((task) => task.isRelease && isCancelled(task));
      tasks = tasks.filter((task) => !isCancelled(task));
      for (const task of releases) task.run(task.messages ?? NO_MESSAGES);
      runDueTasks();
    },
    withdrawMessages,
  };
}

export function createScheduler(
  clock: Clock,
  getOutput: (routeId: RouteId) => TimedOutput
): Scheduler {
  const groups: ReturnType<typeof createTaskGroup>[] = [];
  return {
    createGroup() {
      const group = createTaskGroup(clock, getOutput);
      groups.push(group);
      return group;
    },
    withdrawMessages(routeId) {
      for (const group of groups) group.withdrawMessages(routeId);
    },
  };
}
