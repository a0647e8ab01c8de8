import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getEventProtocol, getStoredDestinationId } from '@/core/document/destinations';
import { type ControlEvent, eventFieldsSchema } from '@/core/document/eventSchema';
import { updateEvent } from '@/core/eventTypes/createEvent';
import { listEventProblems } from '@/core/document/eventValidation';
import { applyLearnedAddress } from '@/core/editor/edits/eventEdits';
import { getEventTypeFeature } from '@/core/document/plans/requiredFeatures';
import { useFeatureGate } from '@/hooks/useFeature';
import { useLibraryController } from '@/hooks/useLibraryController';
import { useToast } from '@/hooks/useToast';
import { ActionButton } from '@/components/common/ActionButton';
import { FieldButton } from '@/components/liveForm/FieldButton';
import { listSchemaIssues, useFieldBindings } from '@/components/liveForm/useFieldBindings';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { BytePreview } from './BytePreview';
import { DestinationField } from './DestinationField';
import { EventAddressFields } from './EventAddressFields';
import { type EventEditorScope, getDestinationScope } from './eventEditorScope';
import { EventOptionFields, OPTION_FIELD_NAMES } from './EventOptionFields';
import { LearnNotice } from './LearnNotice';
import { useLearn } from './useLearn';

interface EventFormProps {
  event: ControlEvent;
  scope: EventEditorScope;
  getWarning?: (event: ControlEvent) => string | undefined;
  onChange: (event: ControlEvent) => void;
  /** Buttons at the end of the last row. */
  actions: ReactNode;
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
  const getScope = (destinationId: string | undefined): EventEditorScope =>
    controller ? getDestinationScope(listScope, controller, destinationId) : listScope;
  const scope = getScope(event.destinationId);
  const form = useFieldBindings({
    values: event,
    listRefusals: (candidate) => listSchemaIssues(eventFieldsSchema, candidate),
    listProblems: (values) => listEventProblems(values, scope),
    onChange: (changes) => onChange(updateEvent(event, changes)),
  });
  const warning = getWarning?.(form.previewValues);
  const isValid = listEventProblems(form.previewValues, scope).length === 0;
  const { isLearning, toggleLearning } = useLearn(scope.controllerId, (message, sourceId) => {
    const destinationId = controller && getStoredDestinationId(controller, sourceId);
    const address = { ...message, destinationId };
    const learned = eventFieldsSchema.safeParse(
      applyLearnedAddress(event, address, getScope(destinationId))
    ).data;
    if (!learned) showToast('That message is too long to learn.', { tone: 'warning' });
    else requireFeature(getEventTypeFeature(learned.type), () => onChange(learned));
  });

  const [isExpanded, setIsExpanded] = useState(event.valueMode === 'fixed');
  if (!isExpanded && OPTION_FIELD_NAMES.some(form.getError)) setIsExpanded(true);

  const learnButton = (
    <FieldButton
      label={isLearning ? 'Cancel' : 'Learn'}
      variant={isLearning ? 'selected' : 'tonal'}
      onPress={toggleLearning}
    />
  );
  return (
    <>
      {warning !== undefined && <NoticeBanner tone="warning" message={warning} />}
      {controller && (
        <DestinationField
          controller={controller}
          protocol={getEventProtocol(event)}
          events={[event]}
          onChange={(destinationId) => form.setValues({ destinationId })}
        />
      )}
      <EventAddressFields form={form} scope={scope} learnButton={learnButton} />
      {isLearning && <LearnNotice controllerId={scope.controllerId} />}
      <BytePreview event={isValid ? form.previewValues : undefined} scope={scope} />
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
