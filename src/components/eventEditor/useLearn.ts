import { useEffect, useEffectEvent, useState } from 'react';

import type { LearnedMessage } from '@/core/editor/learn/LearnedMessage';
import { createControlLearner, type ReselectionRequest } from '@/core/editor/learn/controlLearner';
import { useAppContext } from '@/hooks/useAppContext';
import { useHaptics } from '@/hooks/useHaptics';

export interface LearnState {
  isLearning: boolean;
  reselectionRequest: ReselectionRequest | undefined;
  isReadingSysex: boolean;
  toggleLearning: () => void;
  finishLearning: (message: LearnedMessage) => void;
}

/** While learning, waits for the next control that the controller's ports receive. */
export function useLearn(
  controllerId: string,
  onLearn: (message: LearnedMessage) => void
): LearnState {
  const { services, stores } = useAppContext();
  const playHaptic = useHaptics();
  const [isLearning, setIsLearning] = useState(false);
  const [reselectionRequest, setReselectionRequest] = useState<ReselectionRequest>();
  const [isReadingSysex, setIsReadingSysex] = useState(false);

  function finishLearning(message: LearnedMessage): void {
    setIsLearning(false);
    playHaptic('success');
    onLearn(message);
  }

  function toggleLearning(): void {
    setReselectionRequest(undefined);
    setIsReadingSysex(false);
    setIsLearning(!isLearning);
  }

  const finishWithLatestProps = useEffectEvent(finishLearning);
  useEffect(() => {
    if (!isLearning) return undefined;
    const learner = createControlLearner(services.clock, controllerId, {
      onLearn: (message) => finishWithLatestProps(message),
      onReselectionRequest: setReselectionRequest,
      onSysexMove: () => setIsReadingSysex(true),
    });
    const unsubscribe = stores.runtime.getState().onTraffic(learner.receiveTraffic);
    return () => {
      unsubscribe();
      learner.cancelLearning();
    };
  }, [controllerId, isLearning, services, stores]);

  return { isLearning, reselectionRequest, isReadingSysex, toggleLearning, finishLearning };
}
