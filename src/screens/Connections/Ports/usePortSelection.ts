import {
  type DestinationSettings,
  getMidiDestination,
} from '@/core/document/destinations/destinations';
import type { MidiDestination } from '@/core/document/destinations/destinationSchema';
import type { Controller } from '@/core/document/documentSchema';
import { type PortChoices, resolvePortChoices } from '@/core/runtime/midi/resolvePortChoices';
import {
  createPortAssignment,
  getPortReference,
  type PortRole,
} from '@/core/runtime/destinationPorts';
import type { PortInfo } from '@/core/runtime/ports';
import { useAppContext, useAppStore } from '@/hooks/useAppContext';
import { usePorts } from '@/hooks/connections/usePorts';

export interface PortSelection extends PortChoices {
  controller: Controller;
  destination: MidiDestination;
  isPreempted: boolean;
  /** The destination has neither an input nor an output, so a default replaces nothing. */
  isUnassigned: boolean;
  /** The input or the output is set and present. */
  hasPresentPort: boolean;
  /** Undefined clears `roles`. */
  assignPort: (roles: readonly PortRole[], port: PortInfo | undefined) => void;
  /** Assigns `output`, and the input that belongs to the same device. */
  assignDevice: (output: PortInfo) => void;
  /** Like `assignDevice`, but keeps an input that the user has set apart from the output. */
  assignOutput: (output: PortInfo) => void;
}

/** Some systems list the two directions of a device as separate ports with one name. */
function findInput(output: PortInfo, ports: readonly PortInfo[]): PortInfo | undefined {
  if (output.hasInput) return output;
  return ports.find(
    ({ name, kind, hasInput }) => hasInput && name === output.name && kind === output.kind
  );
}

/** The ports of a MIDI destination, by default the first, and how to change them. */
export function usePortSelection(controller: Controller, destinationId?: string): PortSelection;
export function usePortSelection(
  controller: Controller | undefined,
  destinationId?: string
): PortSelection | undefined;
export function usePortSelection(
  controller: Controller | undefined,
  destinationId?: string
): PortSelection | undefined {
  const { hub } = useAppContext().stores;
  const ports = usePorts();
  const status = useAppStore('runtime', ({ statuses }) => statuses.get(controller?.id ?? ''));
  const configurePorts = useAppStore('library', (state) => state.configurePorts);
  if (!controller) return undefined;
  const destination = getMidiDestination(controller, destinationId);
  const isLost = status?.destinations.get(destination.id)?.status === 'lost';
  const choices = resolvePortChoices(controller, destination, ports, isLost, hub.listSiblingIds);
  const { midiIn, midiOut } = choices.portIds;
  const isUnassigned = midiIn === undefined && midiOut === undefined;
  const isInputPaired =
    getPortReference(destination, 'midiIn')?.name ===
    getPortReference(destination, 'midiOut')?.name;
  const controllerId = controller.id;

  function assignPorts(...assignments: [PortRole, PortInfo | undefined][]): void {
    const settings = assignments.reduce<DestinationSettings>(
      (merged, [role, port]) => ({ ...merged, ...createPortAssignment(role, port) }),
      {}
    );
    void configurePorts(controllerId, settings, destination.id);
  }

  const assignDevice = (output: PortInfo): void =>
    assignPorts(['midiOut', output], ['midiIn', findInput(output, ports)]);

  return {
    ...choices,
    controller,
    destination,
    isPreempted: status?.isPreempted ?? false,
    isUnassigned,
    hasPresentPort: ports.some(({ id }) => id === midiIn || id === midiOut),
    assignPort: (roles, port) =>
      assignPorts(...roles.map((role): [PortRole, PortInfo | undefined] => [role, port])),
    assignDevice,
    assignOutput(output) {
      if (isInputPaired) assignDevice(output);
      else assignPorts(['midiOut', output]);
    },
  };
}
