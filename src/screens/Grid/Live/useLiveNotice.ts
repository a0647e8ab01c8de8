import { useSyncExternalStore } from 'react';

import type { SurfaceNotice } from '@/components/host/useHostNotice';
import { useSurfacePane } from '@/components/surfaceFrame/useSurfacePane';
import type { LiveSession } from '@/core/controllers/grid/live/liveSession';
import { getOscDestination } from '@/core/document/destinations/destinations';
import { getOscEndpoint } from '@/core/runtime/destinationPorts';
import { useAppStore } from '@/hooks/useAppContext';
import { palette } from '@/theme/tokens';
import { describeLiveProblem } from './liveProblemTexts';

export interface LiveNotice extends SurfaceNotice {
  /** No pad works. Otherwise the confirmed ones still do. */
  isBlocking: boolean;
}

/** What is wrong between this controller and Live. Undefined while connecting or connected. */
export function useLiveNotice(session: LiveSession): LiveNotice | undefined {
  const { controller } = useSurfacePane();
  const snapshot = useSyncExternalStore(session.onSnapshot, session.getSnapshot);
  const destination = getOscDestination(controller);
  const oscProblem = useAppStore(
    'runtime',
    ({ statuses }) =>
      statuses.get(controller.id)?.destinations.get(destination?.id ?? '')?.oscProblem
  );
  const claimPorts = useAppStore('runtime', (state) => state.claimPorts);
  const action =
    snapshot.connection === 'preempted'
      ? { label: 'Use here', onPress: () => claimPorts(controller.id) }
      : undefined;
  const problem = describeLiveProblem(snapshot, getOscEndpoint(destination), oscProblem);
  const hue = problem?.isBlocking ? palette.statusLost : palette.statusWaiting;
  return problem && { ...problem, icon: 'lan-disconnect', hue, action };
}
