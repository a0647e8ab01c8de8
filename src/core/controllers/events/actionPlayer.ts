/** Queues the action events of an event list, in order with its messages. */

import type { Hold } from '@/core/common/Hold';
import type { ActionEvent } from '@/core/eventTypes/actionEvents';
import { followsControl } from '@/core/eventTypes/actions/actionDefinitions';
import { NO_ROUTE_ID } from '@/core/runtime/routes/routeIds';
import type {
  ActionCause,
  ActionFiring,
  ActionOrigin,
  ActionRunner,
} from '../actions/actionRunner';
import type { DelayQueue } from './delayQueue';

/** The actions of one press, release or move. Those without a delay share a cause. */
export interface ActionBatch {
  origin: ActionOrigin;
  cause?: ActionCause;
}

export interface ActionPlayer {
  fire: (batch: ActionBatch, event: ActionEvent, position: number, delayMs: number) => void;
  /** Like `fire`, for a momentary control. Call the result at its release. */
  hold: (
    batch: ActionBatch,
    event: ActionEvent,
    position: number,
    delayMs: number
  ) => (releaseBatch: ActionBatch) => void;
  /** Returns the target of a `change` event that follows its control to the start of its range. */
  turnOff: (batch: ActionBatch, event: ActionEvent, delayMs: number) => void;
  /** Like `turnOff`, for a spring control that has returned to `position`. */
  returnTo: (batch: ActionBatch, event: ActionEvent, position: number, delayMs: number) => void;
}

export function createActionPlayer(runner: ActionRunner, queue: DelayQueue): ActionPlayer {
  function getCause(batch: ActionBatch, delayMs: number): ActionCause {
    if (delayMs > 0) return runner.getCause(batch.origin);
    batch.cause ??= runner.getCause(batch.origin);
    return batch.cause;
  }

  function scheduleRelease(firing: ActionFiring, delayMs: number): void {
    if (!followsControl(firing.event.action)) return;
    queue.scheduleRelease(() => runner.runAction(firing)?.release(), delayMs, NO_ROUTE_ID);
  }

  const turnOff: ActionPlayer['turnOff'] = (batch, event, delayMs) => {
    if (event.trigger !== 'change') return;
    scheduleRelease({ event, position: 0, isOff: true, cause: getCause(batch, delayMs) }, delayMs);
  };

  return {
    turnOff,
    returnTo: (batch, event, position, delayMs) =>
      scheduleRelease({ event, position, cause: getCause(batch, delayMs) }, delayMs),
    fire(batch, event, position, delayMs) {
      const firing = { event, position, cause: getCause(batch, delayMs) };
      queue.schedule(() => runner.runAction(firing)?.release(), delayMs, NO_ROUTE_ID);
    },
    hold(batch, event, position, delayMs) {
      const firing = { event, position, cause: getCause(batch, delayMs) };
      let hold: Hold | void;
      queue.schedule(() => (hold = runner.runAction(firing)), delayMs, NO_ROUTE_ID);
      return (releaseBatch) => {
        queue.scheduleRelease(() => hold?.release(), delayMs, NO_ROUTE_ID);
        turnOff(releaseBatch, event, delayMs);
      };
    },
  };
}
