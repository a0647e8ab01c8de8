import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { PendingInputProvider } from '@/components/liveForm/PendingInputProvider';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { ConfirmDialog } from '@/components/sheets/ConfirmDialog';
import { DiscardDialog } from '@/components/sheets/DiscardDialog';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import type { ModularModel } from '@/core/controllers/modular/modularModel';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { SetListSong } from '@/core/document/setListSchema';
import { songFormSchema } from '@/core/document/validation/setListValidation';
import {
  type DocumentEdit,
  putSong,
  putSongWithPreset,
  removeSong,
} from '@/core/editor/setLists/setListEdits';
import { movePrograms } from '@/core/editor/setLists/songPrograms';
import { useAppContext } from '@/hooks/useAppContext';
import { useActionAfterInput, useFocusRefusedField } from '@/hooks/usePendingInput';
import { NEW_PRESET_ID, SongFields } from './SongFields';
import { useDocumentEdit } from './useDocumentEdit';

interface SongSheetProps {
  document: ControllerDocument;
  model: ModularModel;
  setListId: string;
  /** Absent: the sheet adds a song. */
  song?: SetListSong;
  onClose: () => void;
}

function SongForm({ document, model, setListId, song, onClose }: SongSheetProps): ReactElement {
  const { createId } = useAppContext().services;
  const applyEdit = useDocumentEdit(document.controller.id);
  const [defaultValues] = useState<SetListSong>(() => ({
    id: createId(),
    name: '',
    key: '',
    cue: '',
    presetId: '',
    pageId: '',
    tempoBpm: undefined,
    events: [],
    ...song,
  }));
  const { control, handleSubmit, setError, formState } = useForm<SetListSong>({
    defaultValues,
    resolver: zodResolver(songFormSchema),
  });
  const { isDirty, errors } = formState;
  const focusRefusedField = useFocusRefusedField();
  const [question, setQuestion] = useState<'discard' | 'delete'>();
  const requestClose = useActionAfterInput(isDirty ? () => setQuestion('discard') : onClose);

  function putCurrentValues(fields: SetListSong): DocumentEdit {
    const content = { events: fields.events, values: model.getPresetValues() };
    const { events, values } = movePrograms(document, content, createId);
    return putSongWithPreset(setListId, { ...fields, events, presetId: createId() }, values);
  }

  function saveSong(fields: SetListSong): void {
    // Input such as channel 17 stays in its field and never reaches `fields`.
    const message = focusRefusedField();
    if (message !== undefined) return setError('events', { message });
    applyEdit(
      fields.presetId === NEW_PRESET_ID ? putCurrentValues(fields) : putSong(setListId, fields)
    );
    onClose();
  }

  return (
    <ModalSheet
      isVisible
      title={song ? 'Edit song' : 'New song'}
      subtitle="What you leave empty stays as it is."
      placement="side"
      onClose={requestClose}
      footer={
        <>
          {song && (
            <ActionButton
              label="Delete song"
              style={styles.footerButton}
              onPress={() => setQuestion('delete')}
            />
          )}
          <ActionButton
            label="Save song"
            variant="primary"
            style={styles.footerButton}
            onPress={() => void handleSubmit(saveSong)()}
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
      <SongFields document={document} control={control} />
      <DiscardDialog
        isVisible={question === 'discard'}
        onConfirm={onClose}
        onCancel={() => setQuestion(undefined)}
      />
      <ConfirmDialog
        isVisible={question === 'delete'}
        title={`Delete “${defaultValues.name}”?`}
        message="It leaves this set list. Its preset stays."
        confirmLabel="Delete"
        isDestructive
        onCancel={() => setQuestion(undefined)}
        onConfirm={() => {
          applyEdit(removeSong(setListId, defaultValues.id));
          onClose();
        }}
      />
    </ModalSheet>
  );
}

export function SongSheet(props: SongSheetProps): ReactElement {
  return (
    <PendingInputProvider>
      <SongForm {...props} />
    </PendingInputProvider>
  );
}

const styles = StyleSheet.create({ footerButton: { flexGrow: 1, flexShrink: 1 } });
