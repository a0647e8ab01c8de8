import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { OscFormValues } from './oscFormValues';

/** The unsaved values of the OSC forms that are not mounted, by draft key. */
export const OscDraftsContext = createContext<Map<string, OscFormValues> | undefined>(undefined);

type DraftForm = Pick<UseFormReturn<OscFormValues>, 'formState' | 'getValues' | 'reset'>;

/** Keeps the unsaved values of `form` while another device or controller is shown. */
export function useOscDraft(draftKey: string, { formState, getValues, reset }: DraftForm): void {
  const drafts = useContext(OscDraftsContext);
  const { isDirty } = formState;
  const restoreDraft = useEffectEvent(() => {
    const draft = drafts?.get(draftKey);
    drafts?.delete(draftKey);
    if (draft) reset(draft, { keepDefaultValues: true });
  });
  const keepDraft = useEffectEvent(() => {
    if (isDirty) drafts?.set(draftKey, getValues());
  });
  useEffect(() => {
    restoreDraft();
    return () => keepDraft();
  }, []);
}
