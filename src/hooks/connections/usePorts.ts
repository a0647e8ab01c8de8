import { useSyncExternalStore } from 'react';

import type { Controller } from '@/core/document/documentSchema';
import { type ControllerSummary, summarizeConnection } from '@/core/runtime/connectionSummary';
import type { PortInfo } from '@/core/runtime/ports';
import { useAppContext, useAppStore } from '../useAppContext';

/** Every MIDI port that is usable now. */
export function usePorts(): PortInfo[] {
  const { hub } = useAppContext().stores;
  return useSyncExternalStore(hub.onPortsChanged, hub.listPorts);
}

export function useConnectionSummary(controller: Controller): ControllerSummary {
  const status = useAppStore('runtime', ({ statuses }) => statuses.get(controller.id));
  return summarizeConnection(controller, status, usePorts());
}
