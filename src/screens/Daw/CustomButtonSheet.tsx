import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { ColorSwatches } from '@/components/fields/ColorSwatches';
import { DiscardDialog } from '@/components/sheets/DiscardDialog';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { TextField } from '@/components/fields/TextField';
import { EventListEditor } from '@/components/eventEditor/EventListEditor';
import { PendingInputProvider } from '@/components/liveForm/PendingInputProvider';
import { getMidiDestination, isHostEvent } from '@/core/document/destinations/destinations';
import type { CustomButton } from '@/core/document/dawStateSchema';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { getButtonName } from '@/core/controllers/daw/buttonMap';
import {
  createCustomButton,
  customButtonFormSchema,
  setCustomButton,
} from '@/core/controllers/daw/customButtons';
import { getDawSettings } from '@/core/controllers/daw/dawSettings';
import { getConflictWarning, getOscHostWarning } from '@/core/controllers/daw/eventConflicts';
import type { ButtonId } from '@/core/protocols/dawSurface/buttonIds';
import { useAppContext } from '@/hooks/useAppContext';
import { useActionAfterInput, useFocusRefusedField } from '@/hooks/usePendingInput';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';

interface CustomButtonSheetProps {
  document: ControllerDocument;
  buttonId: ButtonId;
  onClose: () => void;
}

function CustomButtonForm({ document, buttonId, onClose }: CustomButtonSheetProps): ReactElement {
  const { services, stores } = useAppContext();
  const { id } = document.controller;
  const { baseChannel } = getMidiDestination(document.controller);
  const settings = getDawSettings(document);
  const { template, customButtons } = settings;
  const savedButton = customButtons[buttonId];
  const templateName = getButtonName(template, buttonId);
  const [defaultValues] = useState(
    () => savedButton ?? createCustomButton(services.createId(), template, buttonId)
  );
  const { control, handleSubmit, setError, formState } = useForm<CustomButton>({
    defaultValues,
    resolver: zodResolver(customButtonFormSchema),
  });
  const { isDirty, errors } = formState;
  const focusRefusedField = useFocusRefusedField();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = useActionAfterInput(isDirty ? () => setIsConfirmingDiscard(true) : onClose);

  function saveButton(button: CustomButton | undefined): void {
    // The storage banner reports a failed write and offers Retry.
    void stores.library
      .getState()
      .updateDocument(id, (latest) => setCustomButton(latest, buttonId, button));
    onClose();
  }

  function submitButton(button: CustomButton): void {
    // Input such as channel 17 stays in its field and never reaches `button`.
    const message = focusRefusedField();
    if (message === undefined) saveButton(button);
    else setError('events', { message });
  }

  return (
    <ModalSheet
      isVisible
      title={`Customize ${templateName}`}
      subtitle="Your events replace this button’s function in the DAW."
      placement="side"
      onClose={requestClose}
      footer={
        <>
          {savedButton && (
            <ActionButton
              label="Reset to template"
              style={styles.footerButton}
              onPress={() => saveButton(undefined)}
            />
          )}
          <ActionButton
            label="Save button"
            variant="primary"
            style={styles.footerButton}
            onPress={() => void handleSubmit(submitButton)()}
          />
        </>
      }
    >
      {errors.events && (
        <NoticeBanner
          tone="error"
          message={errors.events.message ?? 'Correct the marked event, then save again.'}
        />
      )}
      <Controller
        control={control}
        name="label"
        render={({ field, fieldState }) => (
          <TextField label="Label" {...field} error={fieldState.error?.message} />
        )}
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => (
          <ColorSwatches label="Color" value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="events"
        render={({ field }) => (
          <EventListEditor
            controllerId={id}
            baseChannel={baseChannel}
            events={field.value}
            triggers={getModuleDefinition('button').triggers}
            onChange={(events) => field.onChange(events)}
            getWarning={(event) =>
              getOscHostWarning(event, settings) ??
              (isHostEvent(document.controller, event)
                ? getConflictWarning(event, baseChannel, template)
                : undefined)
            }
          />
        )}
      />
      <DiscardDialog
        isVisible={isConfirmingDiscard}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </ModalSheet>
  );
}

/** Gives button `buttonId` a label, a color and events of the user's own. */
export function CustomButtonSheet(props: CustomButtonSheetProps): ReactElement {
  return (
    <PendingInputProvider>
      <CustomButtonForm {...props} />
    </PendingInputProvider>
  );
}

const styles = StyleSheet.create({ footerButton: { flexGrow: 1, flexShrink: 1 } });
