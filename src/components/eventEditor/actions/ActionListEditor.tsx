import type { ReactElement } from 'react';

import type { EventTrigger } from '@/core/eventTypes/eventSchema';
import { EventListEditor, type EventListEditorProps } from '../EventListEditor';

const PRESS_TRIGGERS: readonly EventTrigger[] = ['press'];

type ActionListEditorProps = Pick<
  EventListEditorProps,
  'controllerId' | 'baseChannel' | 'events' | 'onChange' | 'title' | 'emptyText'
> &
  Partial<Pick<EventListEditorProps, 'triggers'>>;

/** An event list whose "Add" offers the actions. An entry's type can still be changed to a message. */
export function ActionListEditor(props: ActionListEditorProps): ReactElement {
  return (
    <EventListEditor
      title="Actions"
      emptyText="Nothing happens yet. Add an action."
      triggers={PRESS_TRIGGERS}
      addsActions
      {...props}
    />
  );
}
