import {
  createContext,
  startTransition,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { forwardToSheets } from './forwardedContexts';

/** A field whose typed text has not been committed. */
export interface PendingField {
  /** Returns whether there was valid typed text to pass on. */
  commitText: () => boolean;
  /** Why the typed text cannot be committed. */
  getRefusal: () => string | undefined;
  focus: () => void;
}

export function createPendingFieldStore(): StoreApi<{ fields: readonly PendingField[] }> {
  return createStore<{ fields: readonly PendingField[] }>(() => ({ fields: [] }));
}

export const PendingFieldsContext = forwardToSheets(createContext(createPendingFieldStore()));

export function useHasPendingInput(): boolean {
  return useStore(useContext(PendingFieldsContext), ({ fields }) => fields.length > 0);
}

/**
 * Returns a function that commits typed text, then calls `action`. A tap does not blur a field on a
 * phone. After a commit the call waits for the next render, so `action` sees the committed value.
 */
export function useActionAfterInput(action: () => void): () => void {
  const store = useContext(PendingFieldsContext);
  const [deferredCallCount, setDeferredCallCount] = useState(0);
  const runAction = useEffectEvent(action);
  useEffect(() => {
    if (deferredCallCount > 0) runAction();
  }, [deferredCallCount]);

  return () => {
    // Only the focused field can hold valid text, because a blur commits it.
    const hasCommitted = store.getState().fields.some((field) => field.commitText());
    // A transition renders after every synchronous render, that of a sheet's content included.
    if (hasCommitted) startTransition(() => setDeferredCallCount(deferredCallCount + 1));
    else action();
  };
}

/** Returns a function that focuses the first field with refused text and returns its message. */
export function useFocusRefusedField(): () => string | undefined {
  const store = useContext(PendingFieldsContext);
  return () => {
    const field = store.getState().fields.find(({ getRefusal }) => getRefusal() !== undefined);
    field?.focus();
    return field?.getRefusal();
  };
}
