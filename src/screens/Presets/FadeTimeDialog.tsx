import type { ReactElement } from 'react';
import { z } from 'zod';

import { parseNumberText } from '@/components/fields/numberText';
import { PromptDialog } from '@/components/fields/PromptDialog';
import { MAX_FADE_MS } from '@/core/common/limits';
import { storePreset } from '@/core/controllers/modular/presetEdits';
import type { Preset } from '@/core/document/documentSchema';
import { useAppStore } from '@/hooks/useAppContext';

const error = `Choose a time from 0 to ${MAX_FADE_MS / 1_000} seconds.`;
/** Converts seconds to milliseconds. Blank text means no fade. */
const fadeTextSchema = z
  .string()
  .transform((text) => Math.round((parseNumberText(text) ?? 0) * 1_000))
  .pipe(z.number({ error }).min(0, { error }).max(MAX_FADE_MS, { error }));

interface FadeTimeDialogProps {
  controllerId: string;
  preset: Preset;
  onClose: () => void;
}

export function FadeTimeDialog({
  controllerId,
  preset,
  onClose,
}: FadeTimeDialogProps): ReactElement {
  const updateDocument = useAppStore('library', (state) => state.updateDocument);

  function saveFadeTime(text: string): void {
    const fadeMs = fadeTextSchema.parse(text) || undefined;
    void updateDocument(controllerId, (document) => {
      const current = document.presets.find(({ id }) => id === preset.id);
      return current ? storePreset(document, { ...current, fadeMs }) : document;
    });
    onClose();
  }

  return (
    <PromptDialog
      isVisible
      title={`Fade to “${preset.name}”`}
      message="Levels glide there in this time. Programs change at once, and switches halfway."
      label="Seconds"
      initialValue={preset.fadeMs ? `${preset.fadeMs / 1_000}` : ''}
      placeholder="No fade"
      keyboardType="decimal-pad"
      schema={fadeTextSchema}
      confirmLabel="Save"
      onSubmit={saveFadeTime}
      onCancel={onClose}
    />
  );
}
