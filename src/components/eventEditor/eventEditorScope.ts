import { getMidiDestination } from '@/core/document/destinations/destinations';
import type { Controller } from '@/core/document/documentSchema';
import type { ControlEvent, EventTrigger } from '@/core/eventTypes/eventSchema';
import type { EventOwner } from '@/core/editor/previewEvent';
import type { ChoiceOption } from '@/components/fields/choiceOption';
import type { FieldBindings } from '@/components/liveForm/useFieldBindings';

/** What every event of one list has in common. */
export interface EventEditorScope extends EventOwner {
  controllerId: string;
  triggers: readonly EventTrigger[];
}

export interface EventFieldsProps {
  form: FieldBindings<ControlEvent>;
  scope: EventEditorScope;
}

/** `scope` with the base channel of `destinationId`. The default's is that of the unsaved draft. */
export function getDestinationScope(
  scope: EventEditorScope,
  controller: Controller,
  destinationId: string | undefined
): EventEditorScope {
  const destination = getMidiDestination(controller, destinationId);
  const isDefault = destination === getMidiDestination(controller);
  return isDefault ? scope : { ...scope, baseChannel: destination.baseChannel };
}

export function listNamedOptions<TValue extends string>(
  names: Record<TValue, string>
): ChoiceOption<TValue>[] {
  return (Object.keys(names) as TValue[]).map((value) => ({ value, label: names[value] }));
}
