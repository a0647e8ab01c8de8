import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { BillboardStyle } from '@/core/controllers/grid/billboardPlayer';
import type { GridModel } from '@/core/controllers/grid/gridModel';
import {
  type BillboardContent,
  billboardContentSchema,
  type BillboardMessage,
  type GridState,
} from '@/core/document/gridStateSchema';
import { useAppContext } from '@/hooks/useAppContext';
import { palette } from '@/theme/tokens';
import type { UpdateGridState } from '../useGridState';
import { type SavedMessages, useSavedMessages } from './useSavedMessages';

export interface BillboardForm {
  control: UseFormReturn<BillboardContent>['control'];
  saved: SavedMessages;
  /** The saved message that `saveMessage` replaces. */
  editedId: string | undefined;
  /** Unsaved text that a saved message replaced in the field. */
  replacedDraft: BillboardContent | undefined;
  /** Starts the typed message, or shows why it is invalid. */
  startMessage: () => void;
  stopMessage: () => void;
  /** Sets the fields, and applies `changes` to the user's running message. */
  changeStyle: (changes: Partial<BillboardStyle>) => void;
  saveMessage: () => void;
  saveNewMessage: () => void;
  editMessage: (message: BillboardMessage) => void;
  playMessage: (message: BillboardMessage) => void;
  restoreDraft: () => void;
}

interface BillboardFormOptions {
  model: GridModel;
  grid: GridState;
  updateGrid: UpdateGridState;
  onStart: () => void;
}

const BLANK_CONTENT: BillboardContent = {
  text: '',
  speed: 4,
  color: palette.accent,
  look: 'solid',
  loop: false,
};

/** Call it in the sheet's parent, so that the form values outlast the sheet. */
export function useBillboardForm(options: BillboardFormOptions): BillboardForm {
  const { model, grid, updateGrid, onStart } = options;
  const { createId } = useAppContext().services;
  const saved = useSavedMessages(grid, updateGrid);
  const [selectedId, setSelectedId] = useState<string>();
  const [replacedDraft, setReplacedDraft] = useState<BillboardContent>();
  const { control, getValues, handleSubmit, reset } = useForm<BillboardContent>({
    resolver: zodResolver(billboardContentSchema),
    defaultValues: model.getLastBillboard() ?? saved.messages[0] ?? BLANK_CONTENT,
  });
  const editedId = saved.messages.find(({ id }) => id === selectedId)?.id;

  function playContent(content: BillboardContent): void {
    Keyboard.dismiss();
    model.startBillboard(content);
    onStart();
  }

  function loadContent(content: BillboardContent, messageId?: string): void {
    const draft = getValues();
    const isSaved = saved.messages.some(({ text }) => text === draft.text);
    if (draft.text.trim() !== '' && !isSaved) setReplacedDraft(draft);
    setSelectedId(messageId);
    reset(content);
    if (content.text === model.scroller.getText()) model.updateBillboard(content);
  }

  function saveContent(id: string): void {
    void handleSubmit((content) => saved.putMessage({ ...content, id }))();
  }

  return {
    control,
    saved,
    editedId,
    replacedDraft,
    startMessage: () => void handleSubmit(playContent)(),
    stopMessage: model.scroller.stop,
    changeStyle(changes) {
      reset({ ...getValues(), ...changes }, { keepErrors: true, keepIsSubmitted: true });
      model.updateBillboard(changes);
    },
    saveMessage: () => saveContent(editedId ?? createId()),
    saveNewMessage() {
      setSelectedId(undefined);
      saveContent(createId());
    },
    editMessage: (message) => loadContent(message, message.id),
    playMessage(message) {
      loadContent(message);
      playContent(message);
    },
    restoreDraft() {
      setReplacedDraft(undefined);
      if (replacedDraft) loadContent(replacedDraft);
    },
  };
}
