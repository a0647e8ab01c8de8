import { useEffect, useEffectEvent, useRef } from 'react';

import type { ConnectionSummary } from '@/core/runtime/connectionSummary';
import { useToast } from '@/hooks/useToast';

/** Shows the `text` of a loss that happens during play. A toast moves no control and takes no touch. */
export function useLostDeviceToast({ status, text }: ConnectionSummary, isEnabled: boolean): void {
  const showToast = useToast();
  const hasConnected = useRef(false);
  const reportLoss = useEffectEvent(() => {
    if (isEnabled && hasConnected.current) showToast(`${text}.`, { tone: 'warning' });
  });
  useEffect(() => {
    if (status === 'connected' || status === 'unconfirmed') hasConnected.current = true;
    if (status === 'lost') reportLoss();
  }, [status, text]);
}
