import { useEffect, useEffectEvent, useState } from 'react';

import type { LearnedAddress } from '@/core/editor/learn/learnMidi';
import { createLearnSession } from '@/core/editor/learn/learnSession';
import { useAppContext } from '@/hooks/useAppContext';
import { useHaptics } from '@/hooks/useHaptics';

export interface LearnState {
  isLearning: boolean;
  toggleLearning: () => void;
}

/** While learning, waits for the next control that the controller's ports receive. */
export function useLearn(
  controllerId: string,
  onLearn: (address: LearnedAddress) => void
): LearnState {
  const { services, stores } = useAppContext();
  const playHaptic = useHaptics();
  const [isLearning, setIsLearning] = useState(false);
  const finishLearning = useEffectEvent((address: LearnedAddress) => {
    setIsLearning(false);
    playHaptic('success');
    onLearn(address);
  });

  useEffect(() => {
    if (!isLearning) return undefined;
    const session = createLearnSession(services.clock, controllerId, (address) =>
      finishLearning(address)
    );
    const unsubscribe = stores.runtime.getState().onTraffic(session.receiveTraffic);
    return () => {
      unsubscribe();
      session.cancelLearning();
    };
  }, [controllerId, isLearning, services, stores]);

  return { isLearning, toggleLearning: () => setIsLearning(!isLearning) };
}
