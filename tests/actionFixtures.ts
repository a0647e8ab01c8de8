import type { StarterEvent } from '@/content/starters/starterBuilder';
import type { Action } from '@/core/eventTypes/actions/actionSchema';
import type { EventFields } from '@/core/eventTypes/eventSchema';

export const createAction = (action: Action, fields: EventFields = {}) =>
  ({ ...fields, type: 'action', action }) as StarterEvent;

export const createLink = (targetId: string, fields?: EventFields) =>
  createAction({ kind: 'setModule', targetId }, fields);
