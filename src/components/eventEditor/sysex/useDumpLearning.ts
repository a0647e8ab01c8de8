import { useEffect, useEffectEvent, useState } from 'react';

import {
  getDeviceAddress,
  type MidiDestination,
} from '@/core/document/destinations/destinationSchema';
import { createDumpLearner, type DumpLearnStep } from '@/core/editor/sysex/dumpLearner';
import type { DumpField } from '@/core/eventTypes/commonFields';
import type { ValueRange } from '@/core/eventTypes/eventProperties';
import { useAppContext } from '@/hooks/useAppContext';
import { useHaptics } from '@/hooks/useHaptics';

/** `waiting`: nothing has arrived yet. `failed`: `message` says why a request got no patch. */
export type DumpLearnStatus =
  | Exclude<DumpLearnStep, { status: 'found' }>
  | { status: 'waiting' }
  | { status: 'failed'; message: string };

interface DumpLearningOptions {
  controllerId: string;
  destination: MidiDestination;
  range: ValueRange;
  isText: boolean;
  onFind: (field: DumpField) => void;
}

/** While mounted, compares each patch that `destination` sends with the one before it. */
export function useDumpLearning(options: DumpLearningOptions): {
  learnStatus: DumpLearnStatus;
  requestPatch: () => void;
} {
  const {
    controllerId,
    destination,
    range: { min, max },
    isText,
  } = options;
  const { stores } = useAppContext();
  const playHaptic = useHaptics();
  const [learnStatus, setLearnStatus] = useState<DumpLearnStatus>({ status: 'waiting' });
  const model = stores.runtime.getState().runtimes.get(controllerId)?.model;

  const handleStep = useEffectEvent((step: DumpLearnStep) => {
    if (step.status !== 'found') return setLearnStatus(step);
    playHaptic('success');
    options.onFind(step.field);
  });

  useEffect(() => {
    const replies = destination.patchDump?.replies ?? [];
    const search = { range: { min, max }, isText };
    const learnMessage = createDumpLearner(replies, getDeviceAddress(destination), search);
    return stores.runtime.getState().onTraffic((entry) => {
      const isOwn = entry.controllerId === controllerId && entry.destinationId === destination.id;
      const step = isOwn && entry.direction === 'in' ? learnMessage(entry.bytes) : undefined;
      if (step) handleStep(step);
    });
  }, [controllerId, destination, min, max, isText, stores]);

  useEffect(
    () =>
      model?.onAppRequest?.((request) => {
        if (request.type === 'problem')
          setLearnStatus({ status: 'failed', message: request.message });
      }),
    [model]
  );

  return {
    learnStatus,
    requestPatch: () => model?.type === 'modular' && model.requestPatch(destination.id),
  };
}
