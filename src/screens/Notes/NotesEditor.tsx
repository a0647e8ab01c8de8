import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { ActionButton } from '@/components/common/ActionButton';
import { DiscardDialog } from '@/components/sheets/DiscardDialog';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { TextField } from '@/components/fields/TextField';
import { type Controller, controllerSchema } from '@/core/document/documentSchema';
import { useColumnScale } from '@/hooks/window/useFontScale';
import { useNotesAutosave } from './useNotesAutosave';

export const NOTES_CONTENT_WIDTH = 760;
const MIN_INPUT_HEIGHT = 280;

const notesSchema = controllerSchema.pick({ notes: true });

interface NotesEditorProps {
  controller: Controller;
  onClose: () => void;
}

export function NotesEditor({ controller, onClose }: NotesEditorProps): ReactElement {
  const autosave = useNotesAutosave(controller);
  const minInputHeight = MIN_INPUT_HEIGHT * useColumnScale();
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(notesSchema),
    defaultValues: { notes: controller.notes ?? '' },
    mode: 'onChange',
  });
  const { field, fieldState } = useController({ control, name: 'notes' });

  const requestClose = (): void => (fieldState.isDirty ? setIsDiscardVisible(true) : onClose());
  usePreventRemove(fieldState.isDirty, requestClose);

  function changeNotes(notes: string): void {
    field.onChange(notes);
    if (notesSchema.safeParse({ notes }).success) autosave.saveSoon(notes);
  }

  function discardChanges(): void {
    autosave.revert();
    onClose();
  }

  const saveNotes = handleSubmit(({ notes = '' }) => {
    autosave.saveNow(notes);
    onClose();
  });

  return (
    <ScreenFrame
      title="Edit notes"
      subtitle={controller.name}
      hasBackButton
      onBack={requestClose}
      maxContentWidth={NOTES_CONTENT_WIDTH}
      actions={
        <ActionButton
          label="Save"
          variant="primary"
          icon="check"
          onPress={() => void saveNotes()}
        />
      }
    >
      <TextField
        label="Controller notes"
        value={field.value}
        onChange={changeNotes}
        error={fieldState.error?.message}
        placeholder="What it controls, how to set it up, and what to watch for on stage"
        multiline
        autoFocus
        minInputHeight={minInputHeight}
      />
      <DiscardDialog
        isVisible={isDiscardVisible}
        onConfirm={discardChanges}
        onCancel={() => setIsDiscardVisible(false)}
      />
    </ScreenFrame>
  );
}
