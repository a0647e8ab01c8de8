import { useEffect, useState } from 'react';

import { createParameterLearner, type TurningState } from '@/core/editor/turning/parameterLearner';
import { useAppContext } from '@/hooks/useAppContext';

/** While mounted, collects the parameters that the controller's ports receive. */
export function useTurning(
  controllerId: string
): TurningState & { removeParameter: (id: number) => void } {
  const { services, stores } = useAppContext();
  const [state, setState] = useState<TurningState>({ parameters: [] });
  const [learner] = useState(() => createParameterLearner(services.clock, controllerId, setState));

  useEffect(() => {
    const unsubscribe = stores.runtime.getState().onTraffic(learner.receiveTraffic);
    return () => {
      unsubscribe();
      learner.stop();
    };
  }, [learner, stores]);

  return { ...state, removeParameter: learner.removeParameter };
}
