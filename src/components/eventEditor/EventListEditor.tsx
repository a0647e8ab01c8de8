import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getDestinationName,
  getEventDestination,
  hasSeveralDestinations,
} from '@/core/document/destinations/destinations';
import type { ValueRange } from '@/core/eventTypes/eventProperties';
import type { ControlEvent, EventTrigger, EventType } from '@/core/eventTypes/eventSchema';
import { listEventProblems } from '@/core/eventTypes/eventValidation';
import { MAX_EVENTS_PER_MODULE } from '@/core/common/limits';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { createListAction, createListEvent } from '@/core/editor/edits/eventEdits';
import { getEventDefinition } from '@/core/eventTypes/eventDefinitions';
import { summarizeEvent } from '@/core/editor/eventNames';
import { moveItem, removeItem, replaceItem } from '@/core/editor/edits/listItems';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import { useAppContext, useAppStore } from '@/hooks/useAppContext';
import { useFeatureGate, useHasFeature } from '@/hooks/useFeature';
import { useLibraryController } from '@/hooks/controller/useLibraryController';
import { palette, radii } from '@/theme/tokens';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ChoiceSheet } from '@/components/fields/ChoiceSheet';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { formStyles } from '@/components/liveForm/FieldRow';
import { ListItemActions } from '@/components/liveForm/ListItemActions';
import { EventCard } from './EventCard';
import { getDestinationScope } from './eventEditorScope';
import { EVENT_TYPE_OPTIONS } from './eventTypeOptions';
import { EVENT_VIEWS } from './eventTypes/eventViews';
import { ActionRow } from './actions/ActionRow';
import { listActionKindOptions } from './actions/actionViews';

export interface EventListEditorProps {
  /** Learn listens to this controller's ports. */
  controllerId: string;
  baseChannel: number;
  events: readonly ControlEvent[];
  /** The first is the trigger of a new event. */
  triggers: readonly EventTrigger[];
  /**
   * The events match `eventFieldsSchema` but may break a rule of their type, which the form shows
   * at the field.
   */
  onChange: (events: ControlEvent[]) => void;
  getWarning?: (event: ControlEvent) => string | undefined;
  /** The range that events inherit. */
  range?: ValueRange;
  /** The module whose own events these are. Absent for a keyswitch entry or a DAW button. */
  module?: ControlModule;
  /** The event that is open at first. Absent: the first. */
  initialEventId?: string;
  title?: string;
  emptyText?: string;
  /** "Add" offers the actions instead of the event types. */
  addsActions?: boolean;
}

/** An ordered list of events, one of which is open for editing. It does not scroll by itself. */
export function EventListEditor({
  events,
  onChange,
  getWarning,
  range = { min: 0, max: MAX_7_BIT },
  initialEventId,
  title = 'Events',
  emptyText = 'Nothing is sent or received yet. Add an event to choose a message.',
  addsActions = false,
  ...listProps
}: EventListEditorProps): ReactElement {
  const { createId } = useAppContext().services;
  const middleC = useAppStore('settings', ({ settings }) => settings.middleC);
  const controller = useLibraryController(listProps.controllerId);
  const requireFeature = useFeatureGate();
  const hasAdvancedMidi = useHasFeature('advancedMidi');
  const [openEventId, setOpenEventId] = useState(initialEventId);
  const [openSheet, setOpenSheet] = useState<'type' | 'action'>();
  const { min, max } = range;
  const scope = { ...listProps, min, max };
  const openEvent = events.find(({ id }) => id === openEventId) ?? events[0];
  const isFull = events.length >= MAX_EVENTS_PER_MODULE;

  function appendEvent(event: ControlEvent): void {
    setOpenEventId(event.id);
    onChange([...events, event]);
  }

  function addEvent(type: EventType): void {
    appendEvent(createListEvent(createId(), type, scope.triggers[0] ?? 'change', range));
  }

  function describeEvent(event: ControlEvent): string {
    const destination = controller && getEventDestination(controller, event);
    if (!destination || !hasSeveralDestinations(controller, destination.protocol)) {
      return summarizeEvent(event, scope, middleC);
    }
    const destinationScope = getDestinationScope(scope, controller, destination.id);
    return `To ${getDestinationName(destination)} · ${summarizeEvent(event, destinationScope, middleC)}`;
  }

  function renderEvent(event: ControlEvent, index: number): ReactElement {
    if (event !== openEvent && event.type === 'action') {
      return (
        <ActionRow
          key={event.id}
          controllerId={scope.controllerId}
          event={event}
          index={index}
          style={styles.closedEvent}
          onPress={() => setOpenEventId(event.id)}
        />
      );
    }
    if (event !== openEvent) {
      const problem = listEventProblems(event, range)[0]?.message ?? getWarning?.(event);
      return (
        <ListRow
          key={event.id}
          aria-label={`Event ${index + 1}: ${getEventDefinition(event.type).name}`}
          title={getEventDefinition(event.type).name}
          subtitle={problem ?? describeEvent(event).slice(0, 80)}
          subtitleColor={problem === undefined ? undefined : palette.textError}
          icon={problem === undefined ? EVENT_VIEWS[event.type].icon : 'alert-circle-outline'}
          style={styles.closedEvent}
          onPress={() => setOpenEventId(event.id)}
        />
      );
    }
    return (
      <EventCard
        key={event.id}
        event={event}
        scope={scope}
        getWarning={getWarning}
        onChange={(changed) => onChange(replaceItem(events, index, changed))}
        actions={
          <ListItemActions
            itemName={`event ${index + 1}`}
            index={index}
            itemCount={events.length}
            onMove={(targetIndex) => {
              setOpenEventId(event.id);
              onChange(moveItem(events, index, targetIndex));
            }}
            onDelete={() => onChange(removeItem(events, index))}
          />
        }
      />
    );
  }

  return (
    <View style={formStyles.column}>
      <SectionHeader
        title={`${title} · ${events.length}`}
        accessory={
          <ActionButton
            label={addsActions ? 'Add action' : 'Add event'}
            icon="plus"
            variant="text"
            isDisabled={isFull}
            style={styles.addButton}
            onPress={() => setOpenSheet(addsActions ? 'action' : 'type')}
          />
        }
      />
      {events.map(renderEvent)}
      {(isFull || events.length === 0) && (
        <AppText variant="label" color={palette.textTertiary}>
          {isFull ? `A list can have at most ${MAX_EVENTS_PER_MODULE} events.` : emptyText}
        </AppText>
      )}
      {!hasAdvancedMidi && !addsActions && (
        <ListRow
          title="OSC, SysEx, RPN or NRPN"
          titleColor={palette.textSecondary}
          icon="plus"
          feature="advancedMidi"
          trailing={null}
          style={styles.lockedTypes}
          onPress={() => requireFeature('advancedMidi', () => setOpenSheet('type'))}
        />
      )}
      <ChoiceSheet
        isVisible={openSheet === 'type'}
        title="Add event"
        options={EVENT_TYPE_OPTIONS}
        value={undefined}
        onChange={(type) => (type === 'action' ? setOpenSheet('action') : addEvent(type))}
        onClose={() => setOpenSheet(undefined)}
      />
      <ChoiceSheet
        isVisible={openSheet === 'action'}
        title="Add action"
        options={listActionKindOptions(controller)}
        value={undefined}
        onChange={(kind) =>
          appendEvent(createListAction(createId(), kind, scope.triggers, scope.module))
        }
        onClose={() => setOpenSheet(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  addButton: { marginVertical: -6, marginRight: -8 },
  closedEvent: {
    paddingHorizontal: 14,
    borderRadius: radii.panel,
    backgroundColor: palette.surfaceRaised,
  },
  lockedTypes: {
    paddingHorizontal: 12,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.trackIdle,
  },
});
