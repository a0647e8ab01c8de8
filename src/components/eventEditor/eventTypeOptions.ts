import { getEventDefinition } from '@/core/eventTypes/eventDefinitions';
import { type EventType, eventTypeSchema } from '@/core/eventTypes/eventSchema';
import type { ChoiceOption } from '@/components/fields/choiceOption';
import { EVENT_VIEWS } from './eventTypes/eventViews';

export const EVENT_TYPE_OPTIONS: ChoiceOption<EventType>[] = eventTypeSchema.options.map((type) => {
  const { name, description, requiredFeature } = getEventDefinition(type);
  return {
    value: type,
    label: name,
    icon: EVENT_VIEWS[type].icon,
    description,
    feature: requiredFeature,
  };
});
