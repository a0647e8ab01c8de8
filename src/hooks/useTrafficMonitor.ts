import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';

import { createControlLabelFinder, type FindControlLabel } from '@/core/monitor/controlLabels';
import { createMessagePredicate, type TrafficFilter } from '@/core/monitor/trafficFilter';
import { createTrafficMonitor, type TrafficSnapshot } from '@/core/monitor/trafficMonitor';
import { useActiveEffect } from './useActiveEffect';
import { useAppContext, useAppStore } from './useAppContext';

export interface MonitoredTraffic extends TrafficSnapshot {
  findControlLabel: FindControlLabel;
}

/**
 * The traffic of one controller, or of all when `controllerId` is undefined. It listens only while
 * its screen is focused, so a covered monitor adds nothing to the touch path. A new `key` on
 * the calling component starts an empty log.
 */
export function useTrafficMonitor(
  controllerId: string | undefined,
  filter: TrafficFilter,
  isPaused = false
): MonitoredTraffic {
  const { clock } = useAppContext().services;
  const onTraffic = useAppStore('runtime', (state) => state.onTraffic);
  const middleC = useAppStore('settings', ({ settings }) => settings.middleC);
  const document = useAppStore('library', ({ documents }) => documents.get(controllerId ?? ''));
  const monitor = useMemo(() => createTrafficMonitor(clock), [clock]);

  useEffect(() => monitor.setPaused(isPaused), [monitor, isPaused]);
  useEffect(
    () => monitor.setPredicate(createMessagePredicate(filter, middleC)),
    [monitor, filter, middleC]
  );
  useActiveEffect(
    useCallback(() => {
      monitor.start();
      const unsubscribe = onTraffic((entry) => {
        if ((controllerId ?? entry.controllerId) === entry.controllerId) monitor.recordEntry(entry);
      });
      return () => {
        unsubscribe();
        monitor.stop();
      };
    }, [controllerId, monitor, onTraffic])
  );

  return {
    ...useSyncExternalStore(monitor.subscribe, monitor.getSnapshot),
    findControlLabel: useMemo(() => createControlLabelFinder(document), [document]),
  };
}
