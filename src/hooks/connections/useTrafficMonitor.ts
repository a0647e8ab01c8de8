import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';

import { createControlLabelFinder, type FindControlLabel } from '@/core/monitor/controlLabels';
import { createMessagePredicate, type TrafficFilter } from '@/core/monitor/trafficFilter';
import {
  createTrafficMonitor,
  type TrafficMonitorOptions,
  type TrafficSnapshot,
} from '@/core/monitor/trafficMonitor';
import { useActiveEffect } from '../window/useActiveEffect';
import { useAppContext, useAppStore } from '../useAppContext';

export interface MonitoredTraffic extends TrafficSnapshot {
  findControlLabel: FindControlLabel;
}

interface TrafficOptions extends Pick<TrafficMonitorOptions, 'skipsHistory'> {
  isPaused?: boolean;
}

/**
 * The logged traffic of one controller, or of all when `controllerId` is undefined. It follows the
 * log only while its screen is focused, so a covered monitor adds nothing to the touch path.
 */
export function useTrafficMonitor(
  controllerId: string | undefined,
  filter: TrafficFilter,
  { isPaused = false, skipsHistory }: TrafficOptions = {}
): MonitoredTraffic {
  const {
    services: { clock },
    stores: { trafficLog },
  } = useAppContext();
  const middleC = useAppStore('settings', ({ settings }) => settings.middleC);
  const document = useAppStore('library', ({ documents }) => documents.get(controllerId ?? ''));
  const monitor = useMemo(
    () => createTrafficMonitor(clock, trafficLog, { controllerId, skipsHistory }),
    [clock, trafficLog, controllerId, skipsHistory]
  );

  useEffect(() => monitor.setPaused(isPaused), [monitor, isPaused]);
  useEffect(
    () => monitor.setPredicate(createMessagePredicate(filter, middleC)),
    [monitor, filter, middleC]
  );
  useActiveEffect(
    useCallback(() => {
      monitor.start();
      return monitor.stop;
    }, [monitor])
  );

  return {
    ...useSyncExternalStore(monitor.subscribe, monitor.getSnapshot),
    findControlLabel: useMemo(() => createControlLabelFinder(document), [document]),
  };
}
