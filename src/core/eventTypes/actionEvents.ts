import { type Action, getActionTargetId } from './actions/actionSchema';
import { createEvent } from './createEvent';
import type { ControlEvent, EventFields, EventOfType } from './eventSchema';

export type ActionEvent = EventOfType<'action'>;

export function createActionEvent(id: string, action: Action, fields?: EventFields): ActionEvent {
  return createEvent(id, 'action', { ...fields, action });
}

/** True when `event` sets another module. */
export function isLink(event: ControlEvent): boolean {
  return event.action?.kind === 'setModule';
}

export function getEventTargetId({ action }: ControlEvent): string | undefined {
  return action && getActionTargetId(action);
}

/** Points an action at the copy of its target. `newIds` maps the ids of originals to their copies'. */
export function retargetEvent(
  event: ControlEvent,
  newIds: ReadonlyMap<string, string>
): ControlEvent {
  if (event.type !== 'action' || !('targetId' in event.action)) return event;
  const targetId = newIds.get(event.action.targetId ?? '');
  return targetId === undefined ? event : { ...event, action: { ...event.action, targetId } };
}
