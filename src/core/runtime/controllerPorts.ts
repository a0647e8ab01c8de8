import type { Controller } from '@/core/document/documentSchema';
import { findPort } from './matchPort';
import type { OscEndpoint, PortInfo, PortReference } from './ports';

export type PortRole = 'midiIn' | 'midiOut' | 'noteOut';

/** The fields that say where a controller connects. Changing them is never an edit. */
export type PortSettings = Pick<
  Controller,
  | `${PortRole}Port`
  | `${PortRole}PortName`
  | `${PortRole}PortKind`
  | 'isNetworkMidiEnabled'
  | 'oscHost'
  | 'oscPort'
  | 'oscReceivePort'
  | 'oscAcceptsAnyHost'
  | 'isOscEnabled'
>;

export function getPortReference(
  controller: Controller,
  role: PortRole
): PortReference | undefined {
  const id = controller[`${role}Port`];
  if (id === undefined) return undefined;
  return { id, name: controller[`${role}PortName`] ?? id, kind: controller[`${role}PortKind`] };
}

/** The settings that assign `port` to `role`, or clear the role. Choosing a network port allows it. */
export function createPortAssignment(role: PortRole, port: PortInfo | undefined): PortSettings {
  return {
    [`${role}Port`]: port?.id,
    [`${role}PortName`]: port?.name,
    [`${role}PortKind`]: port?.kind,
    ...(port?.kind === 'network' && { isNetworkMidiEnabled: true }),
  };
}

export function isPortAllowed(controller: Controller, port: PortInfo): boolean {
  return port.kind !== 'network' || controller.isNetworkMidiEnabled === true;
}

export function getOscEndpoint(controller: Controller): OscEndpoint | undefined {
  const { isOscEnabled, oscHost, oscPort, oscReceivePort, oscAcceptsAnyHost } = controller;
  if (!isOscEnabled || oscHost === undefined || oscPort === undefined) return undefined;
  return {
    host: oscHost,
    sendPort: oscPort,
    receivePort: oscReceivePort,
    acceptsAnyHost: oscAcceptsAnyHost === true,
  };
}

/** Compares the ports that the references resolve to, because a replugged port can have a new id. */
export function sharesMidiPort(
  first: Controller,
  second: Controller,
  ports: readonly PortInfo[]
): boolean {
  return (['midiIn', 'midiOut'] as const).some((role) => {
    const candidates = ports.filter((port) => (role === 'midiIn' ? port.hasInput : port.hasOutput));
    const [firstId, secondId] = [first, second].map((controller) => {
      const reference = getPortReference(controller, role);
      return reference && (findPort(reference, candidates) ?? reference).id;
    });
    return firstId !== undefined && firstId === secondId;
  });
}
