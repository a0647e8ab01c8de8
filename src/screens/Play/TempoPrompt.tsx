import type { ReactElement } from 'react';
import { z } from 'zod';

import { parseNumberText } from '@/components/fields/numberText';
import { PromptDialog } from '@/components/fields/PromptDialog';
import {
  MAX_TEMPO_BPM,
  type MidiClock,
  MIN_TEMPO_BPM,
  roundTempo,
  tempoSchema,
} from '@/core/common/tempo';

const tempoTextSchema = z
  .string()
  .transform((text) => parseNumberText(text) ?? Number.NaN)
  .pipe(tempoSchema);

interface TempoPromptProps {
  midiClock: MidiClock;
  onClose: () => void;
}

export function TempoPrompt({ midiClock, onClose }: TempoPromptProps): ReactElement {
  return (
    <PromptDialog
      isVisible
      title="Tempo"
      message={`Now ${midiClock.getState().tempoBpm.toFixed(1)} BPM`}
      label="BPM"
      placeholder={`${MIN_TEMPO_BPM} to ${MAX_TEMPO_BPM}`}
      keyboardType="decimal-pad"
      schema={tempoTextSchema}
      confirmLabel="Set"
      onSubmit={(text) => {
        midiClock.setTempo(roundTempo(tempoTextSchema.parse(text)));
        onClose();
      }}
      onCancel={onClose}
    />
  );
}
