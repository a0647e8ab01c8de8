import { type ReactElement, useSyncExternalStore } from 'react';

import { ChoiceSheet } from '@/components/fields/ChoiceSheet';
import type { LiveSession } from '@/core/controllers/grid/live/liveSession';
import { QUANTIZATION_NAMES } from '@/core/protocols/abletonOsc/commands';

const OPTIONS = QUANTIZATION_NAMES.map((label, value) => ({ label, value }));

interface QuantizationSheetProps {
  session: LiveSession;
  onClose: () => void;
}

export function QuantizationSheet({ session, onClose }: QuantizationSheetProps): ReactElement {
  const { quantization } = useSyncExternalStore(session.onSnapshot, session.getSnapshot);
  return (
    <ChoiceSheet
      isVisible
      title="Launch quantization"
      options={OPTIONS}
      value={quantization}
      onChange={session.setQuantization}
      onClose={onClose}
    />
  );
}
