import { useEffect, useEffectEvent } from 'react';

import type { RemoteSource } from '@/core/document/remote/remoteSchema';
import { HARDWARE_KEYS } from '@/core/protocols/hardwareKeys';
import { learnRemoteSource } from '@/core/runtime/remote/learnRemoteSource';
import { useAppContext } from '@/hooks/useAppContext';
import { useHaptics } from '@/hooks/useHaptics';

const KEY_CODES = HARDWARE_KEYS.map(({ code }) => code);

/** While mounted, calls `onLearn` once: for the first press that a port or a keyboard reports. */
export function useRemoteLearn(
  controllerId: string,
  onLearn: (source: RemoteSource) => void
): void {
  const { services, stores } = useAppContext();
  const playHaptic = useHaptics();
  const reportSource = useEffectEvent((source: RemoteSource) => {
    playHaptic('success');
    onLearn(source);
  });

  useEffect(() => {
    let isFinished = false;
    function finishLearning(source: RemoteSource | undefined): void {
      if (isFinished || !source) return;
      isFinished = true;
      reportSource(source);
    }
    const unsubscribeTraffic = stores.runtime.getState().onTraffic((entry) => {
      const isInput = entry.direction === 'in' && entry.controllerId === controllerId;
      if (isInput) finishLearning(learnRemoteSource(entry));
    });
    const unsubscribeKeys = services.keys.watchKeys(KEY_CODES, (code, isDown) => {
      if (isDown) finishLearning({ type: 'key', code });
    });
    return () => {
      unsubscribeTraffic();
      unsubscribeKeys();
    };
  }, [controllerId, services, stores]);
}
