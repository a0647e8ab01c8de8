import { useState } from 'react';

import type { Destination } from '@/core/document/destinations/destinationSchema';
import type { Controller } from '@/core/document/documentSchema';
import {
  checkDevice,
  type DeviceCheck,
  type IdentityResults,
  runSoundcheck,
} from '@/core/runtime/soundcheck/soundcheck';
import { useAppContext } from '@/hooks/useAppContext';
import { useDeviceSummaries } from '../Devices/useDeviceSummaries';

export type CheckedDevice = DeviceCheck & { destination: Destination };

export interface SoundcheckState {
  isRunning: boolean;
  /** Undefined until the first check has finished. */
  report: { timestamp: string; devices: CheckedDevice[] } | undefined;
  startCheck: () => void;
}

export function useSoundcheck(controller: Controller): SoundcheckState {
  const { services, stores } = useAppContext();
  const summaries = useDeviceSummaries(controller);
  const [isRunning, setIsRunning] = useState(false);
  const [lastCheck, setLastCheck] = useState<{ timestamp: string; results: IdentityResults }>();

  async function runCheck(): Promise<void> {
    setIsRunning(true);
    const results = await runSoundcheck({ clock: services.clock, hub: stores.hub }, controller);
    setLastCheck({ timestamp: services.clock.getTimestamp(), results });
    setIsRunning(false);
  }

  // A destination that the user neither named nor set up is a default that nothing needs.
  const usedSummaries = summaries.filter(
    ({ destination, status }) => destination.name !== undefined || status !== 'closed'
  );
  const report = lastCheck && {
    timestamp: lastCheck.timestamp,
    devices: (usedSummaries.length > 0 ? usedSummaries : summaries).map((summary) => ({
      ...checkDevice(controller, summary, stores.hub, lastCheck.results),
      destination: summary.destination,
    })),
  };
  return { isRunning, report, startCheck: () => void runCheck() };
}
