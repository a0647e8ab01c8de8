import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getEventProtocol, getMidiDestination } from '@/core/document/destinations/destinations';
import { type ControlEvent, eventFieldsSchema } from '@/core/eventTypes/eventSchema';
import { updateEvent } from '@/core/eventTypes/createEvent';
import { listEventProblems } from '@/core/eventTypes/eventValidation';
import { applyLearnedMessage } from '@/core/editor/learn/applyLearnedMessage';
import { getEventDefinition } from '@/core/eventTypes/eventDefinitions';
import { useFeatureGate } from '@/hooks/useFeature';
import { useLibraryController } from '@/hooks/controller/useLibraryController';
import { useToast } from '@/hooks/useToast';
import { ActionButton } from '@/components/common/ActionButton';
import { LearnButton } from './LearnButton';
import { listSchemaIssues, useFieldBindings } from '@/components/liveForm/useFieldBindings';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { BytePreview } from './BytePreview';
import { DestinationField } from './DestinationField';
import { type EventEditorScope, getDestinationScope } from './eventEditorScope';
import { EventOptionFields, OPTION_FIELD_NAMES } from './EventOptionFields';
import { EVENT_VIEWS } from './eventTypes/eventViews';
import { LearnNotice } from './LearnNotice';
import { useLearn } from './useLearn';
import { getDeviceAddress } from '@/core/document/destinations/destinationSchema';
import { listDumpFieldProblems } from '@/core/eventTypes/dumpFields';
import { bindEventToDevice } from '@/core/eventTypes/sysexEvents';
import { SysexSettingsRow } from '@/components/sysexSettings/SysexSettingsRow';
import { DumpPositionFields } from './sysex/DumpPositionFields';

interface EventFormProps {
  event: ControlEvent;
  scope: EventEditorScope;
  getWarning?: (event: ControlEvent) => string | undefined;
  onChange: (event: ControlEvent) => void;
  /** Buttons at the end of the last row. */
  actions: ReactNode;
}

/** A number out of range is refused, although the schema admits it for the sake of older drafts. */
function listRefusals(candidate: ControlEvent): ReturnType<typeof listSchemaIssues> {
  const issues = listSchemaIssues(eventFieldsSchema, candidate);
  if (issues.length > 0) return issues;
  return listEventProblems(candidate).filter(({ path }) => path[0] === 'number');
}

export function EventForm({
  event,
  scope: listScope,
  getWarning,
  onChange,
  actions,
}: EventFormProps): ReactElement {
  const requireFeature = useFeatureGate();
  const showToast = useToast();
  const controller = useLibraryController(listScope.controllerId);
  const scope = controller
    ? getDestinationScope(listScope, controller, event.destinationId)
    : listScope;
  const protocol = getEventProtocol(event);
  const midiDestination =
    controller && protocol === 'midi'
      ? getMidiDestination(controller, event.destinationId)
      : undefined;
  const form = useFieldBindings({
    values: event,
    listRefusals,
    listProblems: (values) => [
      ...listEventProblems(values, scope),
      ...listDumpFieldProblems(values, midiDestination?.patchDump?.replies ?? []),
    ],
    onChange: (changes) => onChange(updateEvent(event, changes)),
  });
  const warning = getWarning?.(form.previewValues);
  const isValid = listEventProblems(form.previewValues, scope).length === 0;
  const previewedEvent = midiDestination
    ? bindEventToDevice(form.previewValues, {
        ...getDeviceAddress(midiDestination),
        channel: scope.baseChannel,
      })
    : form.previewValues;
  const learn = useLearn(scope.controllerId, (message) => {
    if (!controller) return;
    const learned = eventFieldsSchema.safeParse(
      applyLearnedMessage(event, message, listScope, controller)
    ).data;
    if (!learned) showToast('That message is too long to learn.', { tone: 'warning' });
    else requireFeature(getEventDefinition(learned.type).requiredFeature, () => onChange(learned));
  });
  const { isLearning, toggleLearning } = learn;
  const { AddressFields } = EVENT_VIEWS[event.type];

  const [isExpanded, setIsExpanded] = useState(
    event.valueMode === 'fixed' && protocol !== undefined
  );
  if (!isExpanded && OPTION_FIELD_NAMES.some(form.getError)) setIsExpanded(true);

  const learnButton = <LearnButton isLearning={isLearning} onPress={toggleLearning} />;
  return (
    <>
      {warning !== undefined && <NoticeBanner tone="warning" message={warning} />}
      {controller && protocol && (
        <DestinationField
          controller={controller}
          protocol={protocol}
          events={[event]}
          onChange={(destinationId) => form.setValues({ destinationId })}
        />
      )}
      <AddressFields form={form} scope={scope} learnButton={learnButton} />
      {isLearning && <LearnNotice controllerId={scope.controllerId} learn={learn} />}
      {protocol && <BytePreview event={isValid ? previewedEvent : undefined} scope={scope} />}
      {midiDestination && <DumpPositionFields {...{ form, scope }} destination={midiDestination} />}
      {controller && event.type === 'sysex' && (
        <SysexSettingsRow controller={controller} destinationId={event.destinationId} />
      )}
      {isExpanded && <EventOptionFields form={form} scope={scope} />}
      <View style={styles.footer}>
        <ActionButton
          label="Options"
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          variant="text"
          aria-expanded={isExpanded}
          style={styles.optionsButton}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {actions}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', marginVertical: -8, marginHorizontal: -4 },
  optionsButton: { marginRight: 'auto' },
});
