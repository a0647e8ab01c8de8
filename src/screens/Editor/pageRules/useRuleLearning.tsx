import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { LearnNotice } from '@/components/eventEditor/LearnNotice';
import { LearnButton } from '@/components/eventEditor/LearnButton';
import type { PageRule } from '@/core/document/pageRuleSchema';
import type { TrafficEntry } from '@/core/runtime/ports';
import { useAppContext } from '@/hooks/useAppContext';
import { useHaptics } from '@/hooks/useHaptics';
import { useWorkspace } from '../workspace';

const PROMPT = 'Listening. Select the track, or send the message that shows this page.';

/** While learning, passes the incoming messages of `protocol` to `learnRule` until it returns a rule. */
export function useRuleLearning(
  protocol: 'midi' | 'osc',
  learnRule: (bytes: Uint8Array) => PageRule | undefined,
  onLearn: (rule: PageRule) => void
): { learnButton: ReactNode; learnNotice: ReactNode } {
  const { controllerId } = useWorkspace();
  const { stores } = useAppContext();
  const playHaptic = useHaptics();
  const [isLearning, setIsLearning] = useState(false);

  const receiveTraffic = useEffectEvent((entry: TrafficEntry): boolean => {
    const isIncoming = entry.controllerId === controllerId && entry.direction === 'in';
    const rule = isIncoming && entry.protocol === protocol ? learnRule(entry.bytes) : undefined;
    if (!rule) return false;
    setIsLearning(false);
    playHaptic('success');
    onLearn(rule);
    return true;
  });
  useEffect(() => {
    if (!isLearning) return undefined;
    const unsubscribe = stores.runtime.getState().onTraffic((entry) => {
      if (receiveTraffic(entry)) unsubscribe();
    });
    return unsubscribe;
  }, [isLearning, stores]);

  return {
    learnButton: <LearnButton isLearning={isLearning} onPress={() => setIsLearning(!isLearning)} />,
    learnNotice: isLearning && (
      <LearnNotice controllerId={controllerId} protocol={protocol} prompt={PROMPT} />
    ),
  };
}
