import type { Clock } from '@/core/common/clock';
import type { MidiDestination } from '@/core/document/destinations/destinationSchema';
import { createMidiPort } from '../midi/createMidiPort';
import { getPortReference, isPortAllowed } from '../destinationPorts';
import type { MidiPort, PortInfo, PortProvider, PortReference } from '../ports';
import { connectPort, type Route, type RouteListener } from './Route';

export type MidiRoute = Route<MidiDestination> & Pick<MidiPort, 'setIdle'>;

/** Opens `port` on `reference`, sends `messages` when that output returns, and closes it again. */
function sendOnReconnect(
  port: MidiPort,
  reference: PortReference,
  messages: readonly Uint8Array[]
): void {
  port.onStatus(() => {
    if (!port.isOutputOpen()) return;
    for (const message of messages) port.send(message);
    port.close();
  });
  port.open(undefined, reference);
}

export function createMidiRoute(
  clock: Clock,
  hub: PortProvider,
  listener: RouteListener
): MidiRoute {
  let destination: MidiDestination | undefined;
  let isAllowed = (_port: PortInfo): boolean => false;
  const port = createMidiPort(hub, clock, (candidate) => isAllowed(candidate));
  const output = connectPort(clock, port, listener);

  function leaveOutput(): void {
    listener.onOutputLeave();
    output.releaseHolds();
    output.flushSysex();
  }
  // A port that was matched by name is left when the chosen one returns.
  port.onLeaveOutput(leaveOutput);

  /** If the output of `previous` is lost, its receiver still needs the releases when it returns. */
  function detachPendingReleases(previous: MidiDestination): void {
    const messages = output.takePendingReleases();
    const reference = getPortReference(previous, 'midiOut');
    if (!reference || messages.length === 0) return;
    const siblingIds = port.getOutputSiblingIds();
    const wasAllowed = isAllowed;
    const isCandidate = (other: PortInfo): boolean =>
      wasAllowed(other) && (other.id === reference.id || !siblingIds.has(other.id));
    sendOnReconnect(createMidiPort(hub, clock, isCandidate), reference, messages);
  }

  return {
    output,
    setIdle: port.setIdle,
    getDestination: () => destination,
    getStatus: () => ({ status: port.getStatus() }),
    setDestination(next, controller) {
      const hasNewOutput = destination?.midiOutPort !== next?.midiOutPort;
      const losesNetwork = destination?.isNetworkMidiEnabled && !next?.isNetworkMidiEnabled;
      if (hasNewOutput || losesNetwork) leaveOutput();
      if (hasNewOutput && destination) detachPendingReleases(destination);
      if (!next) {
        port.close();
        destination = undefined;
        return;
      }
      destination = next;
      output.setSysexIntervalMs(next.sysexIntervalMs ?? 0);
      listener.onDestinationChange(next);
      isAllowed = (candidate) => isPortAllowed(controller, next, candidate);
      port.open(getPortReference(next, 'midiIn'), getPortReference(next, 'midiOut'));
    },
  };
}
