import { useEffect, useEffectEvent, useState } from 'react';

import { createChordLearner } from '@/core/editor/learn/learnChord';
import { useAppContext } from '@/hooks/useAppContext';
import { useHaptics } from '@/hooks/useHaptics';

interface ChordLearn {
  isLearning: boolean;
  toggleLearning: () => void;
}

/** While learning, waits for the next chord that the controller's ports receive. */
export function useChordLearn(
  controllerId: string,
  onLearn: (notes: number[]) => void
): ChordLearn {
  const { stores } = useAppContext();
  const playHaptic = useHaptics();
  const [isLearning, setIsLearning] = useState(false);

  const finishLearning = useEffectEvent((notes: number[]) => {
    setIsLearning(false);
    playHaptic('success');
    onLearn(notes);
  });
  useEffect(() => {
    if (!isLearning) return undefined;
    const receiveTraffic = createChordLearner(controllerId, (notes) => finishLearning(notes));
    return stores.runtime.getState().onTraffic(receiveTraffic);
  }, [controllerId, isLearning, stores]);

  return { isLearning, toggleLearning: () => setIsLearning(!isLearning) };
}
