import type { NativeEndpoint } from '@modules/midi-transport/MidiTransportModule';
import type { PortInfo, PortKind } from '@/core/runtime/ports';

const UNNAMED_DEVICE_NAME = 'MIDI device';
const BLUETOOTH_DRIVER_PATTERN = /bluetooth/i;
/** iOS lists its own network session even when it has no peer. The app has its own sessions. */
const NETWORK_DRIVER_PATTERN = /rtp|network/i;
/** Android appends this to the name of some USB devices, with a new number at each attachment. */
const ATTACHMENT_SUFFIX_PATTERN = /\s*#\d+ MIDI [12]\.0/g;
/** Other apps list this app's own port as "Faderloom". */
const OWN_PORT_NAME = 'Faderloom port';

export interface SystemPort {
  info: PortInfo;
  attachmentKey: string;
  /** Tells devices with one `deviceKey` apart: 1 for the first that was attached, and so on. */
  instanceNumber: number;
  inputHandle: string | undefined;
  outputHandle: string | undefined;
}

function groupEndpoints(
  endpoints: readonly NativeEndpoint[],
  getKey: (endpoint: NativeEndpoint) => string | number
): [NativeEndpoint, ...NativeEndpoint[]][] {
  const groups = new Map<string | number, [NativeEndpoint, ...NativeEndpoint[]]>();
  for (const endpoint of endpoints) {
    const group = groups.get(getKey(endpoint));
    if (group) group.push(endpoint);
    else groups.set(getKey(endpoint), [endpoint]);
  }
  return [...groups.values()];
}

/** A device keeps its number while attached, so it never takes the id of an unplugged one. */
function assignInstanceNumbers(
  endpoints: readonly NativeEndpoint[],
  previousPorts: readonly SystemPort[]
): Map<string, number> {
  const numbers = new Map(previousPorts.map((port) => [port.attachmentKey, port.instanceNumber]));
  for (const group of groupEndpoints(endpoints, (endpoint) => endpoint.deviceKey)) {
    for (const { attachmentKey } of group) {
      if (numbers.has(attachmentKey)) continue;
      const usedNumbers = group.map((endpoint) => numbers.get(endpoint.attachmentKey));
      let instanceNumber = 1;
      while (usedNumbers.includes(instanceNumber)) instanceNumber++;
      numbers.set(attachmentKey, instanceNumber);
    }
  }
  return numbers;
}

function normalizeEndpoint(endpoint: NativeEndpoint): NativeEndpoint {
  const name = endpoint.driver === 'own' ? OWN_PORT_NAME : endpoint.name;
  return {
    ...endpoint,
    deviceKey: endpoint.deviceKey.replace(ATTACHMENT_SUFFIX_PATTERN, ''),
    name: name.replace(ATTACHMENT_SUFFIX_PATTERN, '').trim() || UNNAMED_DEVICE_NAME,
    portName: endpoint.portName.trim(),
  };
}

export function isBluetoothDriver(driver: string): boolean {
  return BLUETOOTH_DRIVER_PATTERN.test(driver);
}

function getPortKind(driver: string): PortKind {
  if (driver === 'virtual' || driver === 'own') return 'app';
  return isBluetoothDriver(driver) ? 'bluetooth' : 'wired';
}

/** Tells a port from the device's `others` by its own name where that differs, or else by number. */
function getPortName(
  { name, portName, portIndex }: NativeEndpoint,
  others: readonly NativeEndpoint[]
): string {
  if (others.every((other) => other.name !== name)) return name;
  if (portName === '' || others.some((other) => other.portName === portName)) {
    return `${name} Port ${portIndex + 1}`;
  }
  return portName.startsWith(name) ? portName : `${name} ${portName}`;
}

function createDevicePorts(
  endpoints: readonly NativeEndpoint[],
  instanceNumber: number
): SystemPort[] {
  const groups = groupEndpoints(endpoints, (endpoint) => endpoint.portIndex);
  return groups.map((group) => {
    const [{ attachmentKey, deviceKey, driver, portIndex }] = group;
    const inputHandle = group.find(({ direction }) => direction === 'input')?.handle;
    const outputHandle = group.find(({ direction }) => direction === 'output')?.handle;
    const others = endpoints.filter((endpoint) => endpoint.portIndex !== portIndex);
    const instanceSuffix = instanceNumber > 1 ? ` (${instanceNumber})` : '';
    const info: PortInfo = {
      id: `system:${deviceKey}:${instanceNumber}:${portIndex}`,
      name: getPortName(group[0], others) + instanceSuffix,
      kind: getPortKind(driver),
      hasInput: inputHandle !== undefined,
      hasOutput: outputHandle !== undefined,
    };
    return { info, attachmentKey, instanceNumber, inputHandle, outputHandle };
  });
}

/** Pairs the two directions of each port, and gives it an id that survives reattachment. */
export function listSystemPorts(
  allEndpoints: readonly NativeEndpoint[],
  previousPorts: readonly SystemPort[]
): SystemPort[] {
  const endpoints = allEndpoints
    .filter(({ driver }) => !NETWORK_DRIVER_PATTERN.test(driver))
    .map(normalizeEndpoint);
  const instanceNumbers = assignInstanceNumbers(endpoints, previousPorts);
  return groupEndpoints(endpoints, (endpoint) => endpoint.attachmentKey).flatMap((group) =>
    createDevicePorts(group, instanceNumbers.get(group[0].attachmentKey) ?? 1)
  );
}
