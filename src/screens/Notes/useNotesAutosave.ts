import { useEffect, useState } from 'react';

import type { Clock } from '@/core/common/clock';
import { createDeferredTask } from '@/core/common/createDeferredTask';
import { setControllerNotes } from '@/core/controllers/modular/controllerNotes';
import type { Controller } from '@/core/document/documentSchema';
import { useAppContext } from '@/hooks/useAppContext';

const AUTOSAVE_DELAY_MS = 2_000;

export interface NotesAutosave {
  saveSoon: (notes: string) => void;
  saveNow: (notes: string) => void;
  /** Restores the notes as they were when editing began. */
  revert: () => void;
  flush: () => void;
}

function createNotesAutosave(
  clock: Clock,
  initialNotes: string,
  writeNotes: (notes: string) => void
): NotesAutosave {
  let typedNotes = initialNotes;
  let writtenNotes = initialNotes;
  const task = createDeferredTask(
    clock,
    () => {
      if (typedNotes !== writtenNotes) writeNotes(typedNotes);
      writtenNotes = typedNotes;
    },
    AUTOSAVE_DELAY_MS
  );

  function saveSoon(notes: string): void {
    typedNotes = notes;
    task.request();
  }

  function saveNow(notes: string): void {
    saveSoon(notes);
    task.flush();
  }

  return { saveSoon, saveNow, revert: () => saveNow(initialNotes), flush: task.flush };
}

/** Stores notes while they are typed, so that they are kept if the process ends. */
export function useNotesAutosave({ id, notes = '' }: Controller): NotesAutosave {
  const { services, stores } = useAppContext();
  const [autosave] = useState(() =>
    createNotesAutosave(services.clock, notes, (text) => {
      // A failed write keeps the text in memory, and the storage banner offers Retry.
      void stores.library
        .getState()
        .updateDocument(id, (document) => setControllerNotes(document, text));
    })
  );
  useEffect(() => {
    const unsubscribe = services.windows.onActiveChange(autosave.flush);
    return () => {
      unsubscribe();
      autosave.flush();
    };
  }, [autosave, services]);
  return autosave;
}
