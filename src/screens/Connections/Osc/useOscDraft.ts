import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { createDestination, listOscDestinations } from '@/core/document/destinations/destinations';
import type { OscDestination } from '@/core/document/destinations/destinationSchema';
import type { Controller } from '@/core/document/documentSchema';
import type { OscFormValues } from './oscFormValues';

interface OscDrafts {
  /** The unsaved values of the OSC forms that are not mounted, by draft key. */
  valuesByKey: Map<string, OscFormValues>;
  /** Whether each form, mounted or not, has unsaved values. */
  isDirtyByKey: Record<string, boolean>;
  setDirty: (draftKey: string, isDirty: boolean) => void;
}

export const OscDraftsContext = createContext<OscDrafts | undefined>(undefined);

type DraftForm = Pick<UseFormReturn<OscFormValues>, 'formState' | 'getValues' | 'reset'>;

/** Without `destination`, the key of the form that adds the first one. */
export function getOscDraftKey(controllerId: string, destination?: OscDestination): string {
  return `${controllerId}/${(destination ?? createDestination('osc')).id}`;
}

/** Returns the value for `OscDraftsContext`. */
export function useOscDrafts(): OscDrafts {
  const [valuesByKey] = useState(() => new Map<string, OscFormValues>());
  const [isDirtyByKey, setIsDirtyByKey] = useState<Record<string, boolean>>({});
  return {
    valuesByKey,
    isDirtyByKey,
    setDirty: (draftKey, isDirty) => setIsDirtyByKey((old) => ({ ...old, [draftKey]: isDirty })),
  };
}

/** The draft of a removed destination does not count. */
export function useHasOscDraft(controller: Controller): boolean {
  const drafts = useContext(OscDraftsContext);
  const destinations = listOscDestinations(controller);
  return (destinations.length > 0 ? destinations : [undefined]).some(
    (destination) => drafts?.isDirtyByKey[getOscDraftKey(controller.id, destination)]
  );
}

/** Keeps the unsaved values of `form` while another device or controller is shown. */
export function useOscDraft(draftKey: string, { formState, getValues, reset }: DraftForm): void {
  const drafts = useContext(OscDraftsContext);
  const { isDirty } = formState;
  const restoreDraft = useEffectEvent(() => {
    const draft = drafts?.valuesByKey.get(draftKey);
    drafts?.valuesByKey.delete(draftKey);
    if (draft) reset(draft, { keepDefaultValues: true });
  });
  const keepDraft = useEffectEvent(() => {
    if (isDirty) drafts?.valuesByKey.set(draftKey, getValues());
  });
  useEffect(() => {
    restoreDraft();
    return () => keepDraft();
  }, []);

  const reportDirty = useEffectEvent(() => drafts?.setDirty(draftKey, isDirty));
  useEffect(() => reportDirty(), [isDirty]);
}
