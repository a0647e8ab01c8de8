import { useState } from 'react';

import { putBillboardMessage } from '@/core/controllers/grid/billboardMessages';
import type { BillboardMessage, GridState } from '@/core/document/gridStateSchema';
import type { UpdateGridState } from '../useGridState';

export interface SavedMessages {
  messages: readonly BillboardMessage[];
  /** What `undoDeletion` restores. The list offers it, because the sheet would cover a toast. */
  deletedMessage: BillboardMessage | undefined;
  /** The last save or undo found the list full. */
  isSaveRefused: boolean;
  putMessage: (message: BillboardMessage) => void;
  deleteMessage: (message: BillboardMessage) => void;
  undoDeletion: () => void;
}

export function useSavedMessages(grid: GridState, updateGrid: UpdateGridState): SavedMessages {
  const messages = grid.billboardMessages;
  const [deletion, setDeletion] = useState<{ message: BillboardMessage; index: number }>();
  const [isSaveRefused, setIsSaveRefused] = useState(false);

  /** Returns false when the list is full. */
  function putMessage(message: BillboardMessage, insertIndex?: number): boolean {
    const billboardMessages = putBillboardMessage(messages, message, insertIndex);
    setIsSaveRefused(!billboardMessages);
    if (billboardMessages) updateGrid(() => ({ billboardMessages }));
    return billboardMessages !== undefined;
  }

  return {
    messages,
    deletedMessage: deletion?.message,
    isSaveRefused,
    putMessage,
    deleteMessage(message) {
      updateGrid(({ billboardMessages }) => ({
        billboardMessages: billboardMessages.filter(({ id }) => id !== message.id),
      }));
      setDeletion({ message, index: messages.indexOf(message) });
      setIsSaveRefused(false);
    },
    undoDeletion() {
      if (deletion && putMessage(deletion.message, deletion.index)) setDeletion(undefined);
    },
  };
}
