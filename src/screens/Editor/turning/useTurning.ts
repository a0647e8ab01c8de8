import { useEffect, useState } from 'react';

import { createTurningSession, type TurningState } from '@/core/editor/turning/turningSession';
import { useAppContext } from '@/hooks/useAppContext';

/** While mounted, collects the parameters that the controller's ports receive. */
export function useTurning(
  controllerId: string
): TurningState & { removeParameter: (id: number) => void } {
  const { services, stores } = useAppContext();
  const [state, setState] = useState<TurningState>({ parameters: [] });
  const [session] = useState(() => createTurningSession(services.clock, controllerId, setState));

  useEffect(() => {
    const unsubscribe = stores.runtime.getState().onTraffic(session.receiveTraffic);
    return () => {
      unsubscribe();
      session.stop();
    };
  }, [session, stores]);

  return { ...state, removeParameter: session.removeParameter };
}
