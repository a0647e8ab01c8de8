import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useMemo, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { ActionListEditor } from '@/components/eventEditor/actions/ActionListEditor';
import { PendingInputProvider } from '@/components/liveForm/PendingInputProvider';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { DiscardDialog } from '@/components/sheets/DiscardDialog';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { getMidiDestination } from '@/core/document/destinations/destinations';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { findMappingProblem } from '@/core/document/validation/remoteProblems';
import { mappingFormSchema, type RemoteMapping } from '@/core/document/remote/remoteSchema';
import type { EventTrigger } from '@/core/eventTypes/eventSchema';
import { useActionAfterInput, useFocusRefusedField } from '@/hooks/usePendingInput';
import { SourceFields } from './SourceFields';
import { useSourceTexts } from './useSourceTexts';

const TRIGGERS: readonly EventTrigger[] = ['press', 'change'];

interface MappingSheetProps {
  document: ControllerDocument;
  mapping: RemoteMapping;
  onSave: (mapping: RemoteMapping) => void;
  /** Absent for a mapping that has not been saved. */
  onDelete: (() => void) | undefined;
  onClose: () => void;
}

function MappingForm({
  document,
  mapping,
  onSave,
  onDelete,
  onClose,
}: MappingSheetProps): ReactElement {
  const { controller } = document;
  const { control, handleSubmit, setError, formState } = useForm<RemoteMapping>({
    defaultValues: mapping,
    resolver: zodResolver(mappingFormSchema),
  });
  const { isDirty, errors } = formState;
  const { value: source, onChange: setSource } = useController({ control, name: 'source' }).field;
  const { value: events, onChange: setEvents } = useController({ control, name: 'events' }).field;
  const { name, origin } = useSourceTexts(controller, source);
  const problem = useMemo(
    () => findMappingProblem(document, { source, events }),
    [document, source, events]
  );
  const focusRefusedField = useFocusRefusedField();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = useActionAfterInput(isDirty ? () => setIsConfirmingDiscard(true) : onClose);

  function submitMapping(edited: RemoteMapping): void {
    const message = focusRefusedField();
    if (message === undefined) onSave(edited);
    else setError('events', { message });
  }

  return (
    <ModalSheet
      isVisible
      title={name}
      subtitle={origin}
      placement="side"
      onClose={requestClose}
      footer={
        <>
          {onDelete && (
            <ActionButton
              label="Delete"
              variant="destructive"
              style={styles.footerButton}
              onPress={onDelete}
            />
          )}
          <ActionButton
            label="Save mapping"
            variant="primary"
            style={styles.footerButton}
            onPress={() => void handleSubmit(submitMapping)()}
          />
        </>
      }
    >
      {errors.events && (
        <NoticeBanner
          tone="error"
          message={errors.events.message ?? 'Correct the marked action, then save again.'}
        />
      )}
      {problem && <NoticeBanner tone="warning" message={problem} />}
      <SourceFields controller={controller} source={source} onChange={setSource} />
      <ActionListEditor
        controllerId={controller.id}
        baseChannel={getMidiDestination(controller).baseChannel}
        events={events}
        triggers={TRIGGERS}
        onChange={setEvents}
      />
      <DiscardDialog
        isVisible={isConfirmingDiscard}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </ModalSheet>
  );
}

export function MappingSheet(props: MappingSheetProps): ReactElement {
  return (
    <PendingInputProvider>
      <MappingForm {...props} />
    </PendingInputProvider>
  );
}

const styles = StyleSheet.create({ footerButton: { flexGrow: 1, flexShrink: 1 } });
