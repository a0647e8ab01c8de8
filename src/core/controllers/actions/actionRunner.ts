/** Runs actions through a table of handlers, and ends every cycle among them. */

import type { Hold } from '@/core/common/Hold';
import type { ActionEvent } from '@/core/eventTypes/actionEvents';
import { followsControl } from '@/core/eventTypes/actions/actionDefinitions';
import type { Action, ActionKind, ActionOfKind } from '@/core/eventTypes/actions/actionSchema';
import type { RouteId } from '@/core/runtime/routes/routeIds';

export interface ActionOrigin {
  /** The module whose events these are. No link sets it in the same cause. */
  moduleId?: string;
  /** The route whose incoming message started the cause. */
  causeRouteId?: RouteId;
}

/** One touch, move or incoming message, with everything that follows from it. */
export interface ActionCause extends ActionOrigin {
  /** The commands that have run, and the keys of the module axes that have been set. */
  visited: Set<ActionEvent | string>;
}

export interface ActionFiring {
  event: ActionEvent;
  /** Of the control, in 0..1. */
  position: number;
  /** The control has turned off. Only an action that follows its control is told. */
  isOff?: boolean;
  cause: ActionCause;
}

/** A returned hold is released with a momentary control, and otherwise at once. */
export type ActionHandler<TAction extends Action = Action> = (
  action: TAction,
  firing: ActionFiring
) => Hold | void;

export type ActionHandlers<TKind extends ActionKind = ActionKind> = {
  [TEntry in TKind]: ActionHandler<ActionOfKind<TEntry>>;
};

export interface ActionRunner {
  /** The cause of the action that is running now, or else a new one. */
  getCause: (origin: ActionOrigin) => ActionCause;
  runAction: (firing: ActionFiring) => Hold | void;
  /** Calls `release`. The `release` events that it triggers run no commands, as no finger lifted. */
  runWithoutCommands: (release: () => void) => void;
}

/** An action without an entry in `getHandlers()` does nothing. */
export function createActionRunner(getHandlers: () => Partial<ActionHandlers>): ActionRunner {
  let currentCause: ActionCause | undefined;
  let allowsCommands = true;

  return {
    getCause: ({ moduleId, causeRouteId }) =>
      currentCause ?? { moduleId, causeRouteId, visited: new Set() },
    runAction(firing) {
      const { event, cause } = firing;
      if (!followsControl(event.action)) {
        if (!allowsCommands || cause.visited.has(event)) return undefined;
        cause.visited.add(event);
      }
      // The table's type guarantees that the handler of a kind takes an action of that kind.
      const handler = getHandlers()[event.action.kind] as ActionHandler | undefined;
      const previousCause = currentCause;
      currentCause = cause;
      try {
        return handler?.(event.action, firing);
      } finally {
        currentCause = previousCause;
      }
    },
    runWithoutCommands(release) {
      const previousAllowsCommands = allowsCommands;
      allowsCommands = false;
      try {
        release();
      } finally {
        allowsCommands = previousAllowsCommands;
      }
    },
  };
}
