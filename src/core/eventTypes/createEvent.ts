import { getEventDefinition } from './eventDefinitions';
import {
  type ControlEvent,
  type EventFields,
  type EventOfType,
  type EventType,
  hasEventField,
} from './eventSchema';

function selectOwnFields(type: EventType, fields: EventFields): EventFields {
  const ownFields: Record<string, unknown> = {};
  for (const name in fields) {
    if (name !== 'type' && hasEventField(type, name)) {
      ownFields[name] = fields[name as keyof EventFields];
    }
  }
  return ownFields;
}

/** A copy of `event` with those of `fields` that its type has. */
export function updateEvent<TEvent extends ControlEvent>(
  event: TEvent,
  fields: EventFields
): TEvent {
  return { ...event, ...selectOwnFields(event.type, fields) };
}

/** A valid event of `type`, with those of `fields` that the type has applied on top. */
export function createEvent<TType extends EventType>(
  id: string,
  type: TType,
  fields: EventFields = {}
): EventOfType<TType> {
  return {
    id,
    trigger: 'change',
    type,
    valueMode: 'direct',
    sends: true,
    receives: true,
    ...getEventDefinition(type).defaults,
    ...selectOwnFields(type, fields),
  } as EventOfType<TType>;
}
