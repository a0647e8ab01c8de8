import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import {
  type BillboardContent,
  billboardContentSchema,
  type BillboardMessage,
  type GridState,
  MAX_BILLBOARD_MESSAGES,
} from '@/core/document/gridStateSchema';
import type { GridDevice } from '@/core/controllers/grid/gridDevice';
import { useAppContext } from '@/hooks/useAppContext';
import { palette } from '@/theme/tokens';
import type { UpdateGridState } from '../useGridState';

export interface BillboardForm {
  control: UseFormReturn<BillboardContent>['control'];
  savedMessages: readonly BillboardMessage[];
  /** What `undoDeletion` restores. The list offers it, because the sheet would cover a toast. */
  deletedMessage: BillboardMessage | undefined;
  /** The last save found the list full. */
  isSaveRefused: boolean;
  /** Starts the typed message, or shows why it is invalid. */
  startMessage: () => void;
  stopMessage: () => void;
  saveMessage: () => void;
  loadMessage: (message: BillboardMessage) => void;
  playMessage: (message: BillboardMessage) => void;
  deleteMessage: (message: BillboardMessage) => void;
  undoDeletion: () => void;
}

interface BillboardFormOptions {
  device: GridDevice;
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

/** The draft lives above the sheet, so closing the sheet keeps what was typed. */
export function useBillboardForm(options: BillboardFormOptions): BillboardForm {
  const { device, grid, updateGrid, onStart } = options;
  const { createId } = useAppContext().services;
  const [deletedMessage, setDeletedMessage] = useState<BillboardMessage>();
  const [isSaveRefused, setIsSaveRefused] = useState(false);
  const { control, handleSubmit, reset } = useForm<BillboardContent>({
    resolver: zodResolver(billboardContentSchema),
    defaultValues: grid.billboardMessages[0] ?? BLANK_CONTENT,
  });

  function playContent(content: BillboardContent): void {
    Keyboard.dismiss();
    device.startBillboard(content);
    onStart();
  }

  /** A saved message with the same text is replaced. */
  function addMessage(message: BillboardMessage): void {
    updateGrid(({ billboardMessages }) => {
      const others = billboardMessages.filter(({ text }) => text !== message.text);
      const hasCapacity = others.length < MAX_BILLBOARD_MESSAGES;
      setIsSaveRefused(!hasCapacity);
      return hasCapacity ? { billboardMessages: [message, ...others] } : {};
    });
  }

  return {
    control,
    savedMessages: grid.billboardMessages,
    deletedMessage,
    isSaveRefused,
    startMessage: () => void handleSubmit(playContent)(),
    stopMessage: device.scroller.stop,
    saveMessage: () => void handleSubmit((content) => addMessage({ ...content, id: createId() }))(),
    loadMessage: (message) => reset(message),
    playMessage: playContent,
    deleteMessage(message) {
      updateGrid(({ billboardMessages }) => ({
        billboardMessages: billboardMessages.filter(({ id }) => id !== message.id),
      }));
      setDeletedMessage(message);
      setIsSaveRefused(false);
    },
    undoDeletion() {
      if (deletedMessage) addMessage(deletedMessage);
      setDeletedMessage(undefined);
    },
  };
}
