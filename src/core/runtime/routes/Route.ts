import type { Clock } from '@/core/common/clock';
import type { Destination } from '@/core/document/destinations/destinationSchema';
import type { Controller } from '@/core/document/documentSchema';
import { createMessageOutput, type ManagedOutput } from '../output/createMessageOutput';
import type { EnqueueMessage, MessagePort, OscProblem, PortStatus } from '../ports';

export interface DestinationStatus {
  status: PortStatus;
  oscProblem?: OscProblem;
  /** OSC: a packet has arrived from the host. UDP has no other confirmation of an address. */
  hasReply?: boolean;
}

export interface RouteListener {
  onReceive: (bytes: Uint8Array) => void;
  onSend: (bytes: Uint8Array) => void;
  /** Called before the port of `destination` opens. */
  onDestinationChange: (destination: Destination) => void;
  /** Called before the releases of a port that is lost or left are taken. */
  onOutputLeave: () => void;
  /** The output opened or closed. */
  onOutputChange: (isOpen: boolean) => void;
  onStatusChange: () => void;
}

/** One destination while its controller runs: its port, throttle and held controls. */
export interface Route<TDestination extends Destination = Destination> {
  output: ManagedOutput;
  getDestination: () => TDestination | undefined;
  getStatus: () => DestinationStatus;
  /** Releases what is held at the previous receiver, if that changes. Undefined closes the port. */
  setDestination: (destination: TDestination | undefined, controller: Controller) => void;
}

/** Creates the output that sends to `port` while the port is open, and reports to `listener`. */
export function connectPort(
  clock: Clock,
  port: MessagePort,
  listener: RouteListener
): ManagedOutput {
  function transmit(bytes: Uint8Array): void {
    port.send(bytes);
    listener.onSend(bytes);
  }
  const enqueueMessage: EnqueueMessage = (bytes, dueMs) => {
    const withdraw = port.enqueue?.(bytes, dueMs);
    if (!withdraw) return undefined;
    return () => {
      const isWithdrawn = withdraw();
      if (!isWithdrawn) listener.onSend(bytes);
      return isWithdrawn;
    };
  };
  const output = createMessageOutput(clock, transmit, enqueueMessage);
  let wasOpen = false;
  port.onMessage(listener.onReceive);
  port.onStatus(() => {
    const isOpen = port.isOutputOpen();
    if (wasOpen && !isOpen) listener.onOutputLeave();
    output.setConnected(isOpen);
    if (isOpen !== wasOpen) {
      wasOpen = isOpen;
      listener.onOutputChange(isOpen);
    }
    listener.onStatusChange();
  });
  return output;
}
