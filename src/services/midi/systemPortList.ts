import type { NativeEndpoint } from '@modules/midi-transport/MidiTransportModule';
import type { PortInfo } from '@/core/runtime/ports';

const UNNAMED_DEVICE_NAME = 'MIDI device';
const BLUETOOTH_DRIVER_PATTERN = /bluetooth/i;
/** iOS lists its own network session even when it has no peer. The app has its own sessions. */
const NETWORK_DRIVER_PATTERN = /rtp|network/i;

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

function createDevicePorts(
  endpoints: readonly NativeEndpoint[],
  instanceNumber: number
): SystemPort[] {
  const groups = groupEndpoints(endpoints, (endpoint) => endpoint.portIndex);
  return groups.map((group) => {
    const [{ attachmentKey, deviceKey, driver, name, portIndex }] = group;
    const inputHandle = group.find(({ direction }) => direction === 'input')?.handle;
    const outputHandle = group.find(({ direction }) => direction === 'output')?.handle;
    const isNameShared = groups.some((other) => other !== group && other[0].name === name);
    const portSuffix = isNameShared ? ` Port ${portIndex + 1}` : '';
    const instanceSuffix = instanceNumber > 1 ? ` (${instanceNumber})` : '';
    const info: PortInfo = {
      id: `system:${deviceKey}:${instanceNumber}:${portIndex}`,
      name: (name.trim() || UNNAMED_DEVICE_NAME) + portSuffix + instanceSuffix,
      kind: BLUETOOTH_DRIVER_PATTERN.test(driver) ? 'bluetooth' : 'wired',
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
  const endpoints = allEndpoints.filter(({ driver }) => !NETWORK_DRIVER_PATTERN.test(driver));
  const instanceNumbers = assignInstanceNumbers(endpoints, previousPorts);
  return groupEndpoints(endpoints, (endpoint) => endpoint.attachmentKey).flatMap((group) =>
    createDevicePorts(group, instanceNumbers.get(group[0].attachmentKey) ?? 1)
  );
}
