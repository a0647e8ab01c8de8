import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { ActionButton } from '@/components/common/ActionButton';
import { DiscardDialog } from '@/components/sheets/DiscardDialog';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { TextField } from '@/components/fields/TextField';
import { type Controller, controllerSchema } from '@/core/document/documentSchema';
import { setControllerNotes } from '@/core/controllers/modular/notes';
import { useAppStore } from '@/hooks/useAppContext';
import { useColumnScale } from '@/hooks/useFontScale';

export const NOTES_CONTENT_WIDTH = 760;
const MIN_INPUT_HEIGHT = 280;

const notesSchema = controllerSchema.pick({ notes: true });

interface NotesEditorProps {
  controller: Controller;
  onClose: () => void;
}

export function NotesEditor({ controller, onClose }: NotesEditorProps): ReactElement {
  const updateDocument = useAppStore('library', (state) => state.updateDocument);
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

  const saveNotes = handleSubmit(({ notes = '' }) => {
    // A failed write keeps the text in memory, and the storage banner offers Retry.
    void updateDocument(controller.id, (document) => setControllerNotes(document, notes));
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
        onChange={field.onChange}
        error={fieldState.error?.message}
        placeholder="What it controls, how to set it up, and what to watch for on stage"
        multiline
        autoFocus
        minInputHeight={minInputHeight}
      />
      <DiscardDialog
        isVisible={isDiscardVisible}
        onConfirm={onClose}
        onCancel={() => setIsDiscardVisible(false)}
      />
    </ScreenFrame>
  );
}
