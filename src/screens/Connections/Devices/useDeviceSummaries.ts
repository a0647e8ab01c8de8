import type { Destination } from '@/core/document/destinations/destinationSchema';
import type { Controller } from '@/core/document/documentSchema';
import { type ConnectionSummary, summarizeDestination } from '@/core/runtime/connectionSummary';
import { useAppStore } from '@/hooks/useAppContext';
import { usePorts } from '@/hooks/connections/usePorts';

export interface DeviceSummary extends ConnectionSummary {
  destination: Destination;
  isReady: boolean;
}

export function useDeviceSummaries(controller: Controller): DeviceSummary[] {
  const runtimeStatus = useAppStore('runtime', ({ statuses }) => statuses.get(controller.id));
  const ports = usePorts();
  return controller.destinations.map((destination) => {
    const summary = summarizeDestination(controller, destination, runtimeStatus, ports);
    const isReady = summary.status === 'connected' || summary.status === 'unconfirmed';
    return { ...summary, destination, isReady };
  });
}
