import { useEffect, useEffectEvent, useState } from 'react';

import { createLearnSession, type LearnListener } from '@/core/editor/learn/learnSession';
import { useAppContext } from '@/hooks/useAppContext';
import { useHaptics } from '@/hooks/useHaptics';

export interface LearnState {
  isLearning: boolean;
  toggleLearning: () => void;
}

/** While learning, waits for the next control that the controller's ports receive. */
export function useLearn(controllerId: string, onLearn: LearnListener): LearnState {
  const { services, stores } = useAppContext();
  const playHaptic = useHaptics();
  const [isLearning, setIsLearning] = useState(false);
  const finishLearning = useEffectEvent<LearnListener>((address, destinationId) => {
    setIsLearning(false);
    playHaptic('success');
    onLearn(address, destinationId);
  });

  useEffect(() => {
    if (!isLearning) return undefined;
    const session = createLearnSession(services.clock, controllerId, (address, destinationId) =>
      finishLearning(address, destinationId)
    );
    const unsubscribe = stores.runtime.getState().onTraffic(session.receiveTraffic);
    return () => {
      unsubscribe();
      session.cancelLearning();
    };
  }, [controllerId, isLearning, services, stores]);

  return { isLearning, toggleLearning: () => setIsLearning(!isLearning) };
}
