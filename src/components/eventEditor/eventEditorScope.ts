import type { ControlEvent, EventTrigger } from '@/core/document/eventSchema';
import type { EventScope } from '@/core/controllers/modular/eventValues';
import type { ChoiceOption } from '@/components/fields/choiceOption';
import type { FieldBindings } from '@/components/liveForm/useFieldBindings';

/** What every event of one list has in common. */
export interface EventEditorScope extends EventScope {
  controllerId: string;
  triggers: readonly EventTrigger[];
  previewPosition: number;
  isEndless: boolean;
  isKeyboard: boolean;
}

export interface EventFieldsProps {
  form: FieldBindings<ControlEvent>;
  scope: EventEditorScope;
}

export function listNamedOptions<TValue extends string>(
  names: Record<TValue, string>
): ChoiceOption<TValue>[] {
  return (Object.keys(names) as TValue[]).map((value) => ({ value, label: names[value] }));
}
