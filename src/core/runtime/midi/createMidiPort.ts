import type { Clock } from '@/core/common/clock';
import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import { keepPortOpen } from './keepPortOpen';
import type { MidiPort, PortInfo, PortProvider, PortStatus } from '../ports';

const STATUSES_BY_SEVERITY: readonly PortStatus[] = ['lost', 'connecting', 'connected'];

/** The worst status among the directions that are in use. */
function combineStatuses(statuses: readonly PortStatus[]): PortStatus {
  return STATUSES_BY_SEVERITY.find((status) => statuses.includes(status)) ?? 'closed';
}

/** `isPortAllowed` hides ports from this instance. It is called again on every `open`. */
export function createMidiPort(
  hub: PortProvider,
  clock: Clock,
  isPortAllowed: (port: PortInfo) => boolean
): MidiPort {
  const messages = createListeners<[Uint8Array]>();
  const statusChanges = createListeners<[PortStatus]>();
  const outputLeaves = createListeners();
  const listPorts = (): PortInfo[] => hub.listPorts().filter(isPortAllowed);
  const getStatus = (): PortStatus => combineStatuses([input.getStatus(), output.getStatus()]);
  const onChange = (): void => statusChanges.emit(getStatus());
  let unsubscribe: Unsubscribe | undefined;
  let isIdle = false;

  const input = keepPortOpen({
    clock,
    listSiblingIds: hub.listSiblingIds,
    listPorts: () => hub.listPorts().filter((port) => port.hasInput),
    isPortAllowed,
    open: (portId) => hub.openInput(portId, messages.emit),
    onChange() {
      input.getConnection()?.setIdle?.(isIdle);
      onChange();
    },
  });
  const output = keepPortOpen({
    clock,
    listSiblingIds: hub.listSiblingIds,
    listPorts: () => hub.listPorts().filter((port) => port.hasOutput),
    isPortAllowed,
    open: hub.openOutput,
    onChange,
    onLeave: outputLeaves.emit,
  });

  return {
    listPorts,
    open(inputReference, outputReference) {
      unsubscribe ??= hub.onPortsChanged(() => {
        output.refreshPorts();
        input.refreshPorts();
      });
      // The output opens first, so that a host's first query can be answered.
      output.setReference(outputReference);
      input.setReference(inputReference);
    },
    close() {
      unsubscribe?.();
      unsubscribe = undefined;
      output.setReference(undefined);
      input.setReference(undefined);
    },
    setIdle(nextIsIdle) {
      isIdle = nextIsIdle;
      input.getConnection()?.setIdle?.(isIdle);
    },
    send: (bytes) => output.getConnection()?.send(bytes),
    enqueue: (bytes, dueMs) => output.getConnection()?.enqueue?.(bytes, dueMs),
    isOutputOpen: () => output.getConnection() !== undefined,
    getOutputSiblingIds: output.getSiblingIds,
    onMessage: messages.subscribe,
    onStatus: statusChanges.subscribe,
    onLeaveOutput: outputLeaves.subscribe,
    getStatus,
  };
}
