import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { ConfirmDialog } from '@/components/sheets/ConfirmDialog';
import { TextField } from '@/components/fields/TextField';
import { NoteField } from '@/components/eventEditor/NoteField';
import { FieldRow } from '@/components/liveForm/FieldRow';
import type { KeyswitchEntry } from '@/core/moduleKinds/moduleSchema';
import {
  createEntryBatch,
  createEntryBatchSchema,
  type EntryBatch,
  getNextEntryNote,
} from '@/core/editor/edits/keyswitchEntries';
import { useAppContext } from '@/hooks/useAppContext';

interface AddEntriesDialogProps {
  entries: readonly KeyswitchEntry[];
  onAdd: (added: KeyswitchEntry[]) => void;
  onClose: () => void;
}

export function AddEntriesDialog({ entries, onAdd, onClose }: AddEntriesDialogProps): ReactElement {
  const { createId } = useAppContext().services;
  const { control, handleSubmit } = useForm<EntryBatch>({
    resolver: zodResolver(createEntryBatchSchema(entries.length)),
    defaultValues: { names: '', firstNote: getNextEntryNote(entries) },
  });
  const names = useController({ control, name: 'names' });
  const firstNote = useController({ control, name: 'firstNote' });
  const submitBatch = handleSubmit((batch) => {
    onClose();
    onAdd(createEntryBatch(batch, createId));
  });
  return (
    <ConfirmDialog
      isVisible
      title="Add entries"
      message="Type or paste one articulation per line. Each gets the next note."
      confirmLabel="Add"
      onConfirm={() => void submitBatch()}
      onCancel={onClose}
    >
      <TextField
        label="Names"
        placeholder={'Spiccato\nTremolo'}
        multiline
        autoFocus
        value={names.field.value}
        error={names.fieldState.error?.message}
        onChange={names.field.onChange}
      />
      <FieldRow>
        <NoteField
          label="First note"
          value={firstNote.field.value}
          error={firstNote.fieldState.error?.message}
          onChange={(note) => firstNote.field.onChange(note ?? Number.NaN)}
        />
      </FieldRow>
    </ConfirmDialog>
  );
}
