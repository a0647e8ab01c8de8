/** Asks the MIDI devices of a controller who they are, and words the result for each device. */

import type { Clock } from '@/core/common/clock';
import { isHostDestination, listMidiDestinations } from '@/core/document/destinations/destinations';
import type {
  Destination,
  MidiDestination,
  OscDestination,
} from '@/core/document/destinations/destinationSchema';
import type { Controller } from '@/core/document/documentSchema';
import { type ConnectionSummary, getTargetName } from '../connectionSummary';
import { resolvePortChoices } from '../midi/resolvePortChoices';
import type { PortProvider } from '../ports';
import { type PortPair, requestIdentity } from './requestIdentity';

interface PortResult {
  roundTripsMs: number[];
  /** The destinations on this pair of ports. A reply does not say which of them sent it. */
  deviceCount: number;
}

/** By `getPairKey`. */
export type IdentityResults = ReadonlyMap<string, PortResult>;

/** `detail` and `note` are for the user. */
export interface DeviceCheck {
  /** `silent`: it was asked and did not answer. `present`: it was not asked. */
  outcome: 'answered' | 'silent' | 'present' | 'missing';
  detail: string;
  note?: string;
  roundTripMs?: number;
}

const getPairKey = ({ inputId, outputId }: PortPair): string => `${inputId}\n${outputId}`;

/** Undefined unless both ports are present. A DAW or clip host asks us, and is never asked. */
function findPortPair(
  controller: Controller,
  destination: MidiDestination,
  hub: PortProvider
): PortPair | undefined {
  const { portIds, missingPorts } = resolvePortChoices(
    controller,
    destination,
    hub.listPorts(),
    false,
    hub.listSiblingIds
  );
  const { midiIn: inputId, midiOut: outputId } = portIds;
  if (missingPorts.length > 0 || isHostDestination(controller, destination)) return undefined;
  return inputId && outputId ? { inputId, outputId } : undefined;
}

/** Sends one Identity Request to each pair of ports. A port that fails to open has no replies. */
export async function runSoundcheck(
  dependencies: { clock: Clock; hub: PortProvider },
  controller: Controller
): Promise<IdentityResults> {
  const pairs = listMidiDestinations(controller).flatMap(
    (destination) => findPortPair(controller, destination, dependencies.hub) ?? []
  );
  const pairsByKey = new Map(pairs.map((pair) => [getPairKey(pair), pair]));
  const requests = [...pairsByKey].map(async ([key, pair]): Promise<[string, PortResult]> => {
    const deviceCount = pairs.filter((other) => getPairKey(other) === key).length;
    const roundTripsMs = await requestIdentity(dependencies, pair, deviceCount).catch(() => []);
    return [key, { roundTripsMs, deviceCount }];
  });
  return new Map(await Promise.all(requests));
}

function checkOscDevice({ oscHost }: OscDestination, summary: ConnectionSummary): DeviceCheck {
  if (summary.status === 'connected') {
    return { outcome: 'present', detail: `Has replied from ${oscHost}` };
  }
  if (summary.status === 'unconfirmed') {
    return { outcome: 'present', detail: `Sending to ${oscHost}`, note: 'No reply expected' };
  }
  return { outcome: 'missing', detail: `OSC: ${summary.text}` };
}

function describeReplies(portName: string, result: PortResult | undefined): DeviceCheck {
  const detail = `Present on ${portName}`;
  if (!result) return { outcome: 'present', detail, note: 'Not asked yet' };
  const { roundTripsMs, deviceCount } = result;
  if (roundTripsMs.length >= deviceCount) {
    const roundTripMs = Math.max(...roundTripsMs);
    return { outcome: 'answered', detail: `Answered on ${portName}`, roundTripMs };
  }
  const replyCount = roundTripsMs.length;
  const note = replyCount === 0 ? 'No answer' : `${replyCount} of ${deviceCount} answered`;
  return { outcome: 'silent', detail, note };
}

/** Presence is that of `summary` and `hub` now, so a device that is unplugged later is missing. */
export function checkDevice(
  controller: Controller,
  summary: ConnectionSummary & { destination: Destination },
  hub: PortProvider,
  results: IdentityResults
): DeviceCheck {
  const { destination, status, text } = summary;
  if (destination.protocol === 'osc') return checkOscDevice(destination, summary);
  const portName = getTargetName(destination) ?? '';
  if (status !== 'connected') {
    const [missing] = resolvePortChoices(
      controller,
      destination,
      hub.listPorts(),
      true,
      hub.listSiblingIds
    ).missingPorts;
    const detail = missing ? `Missing: no port named ${missing.reference.name}` : text;
    return { outcome: 'missing', detail };
  }
  const pair = findPortPair(controller, destination, hub);
  if (pair) return describeReplies(portName, results.get(getPairKey(pair)));
  return { outcome: 'present', detail: `Present on ${portName}`, note: 'No reply expected' };
}

export function describeSoundcheck(checks: readonly DeviceCheck[]): string {
  const missingCount = checks.filter(({ outcome }) => outcome === 'missing').length;
  if (missingCount === 1) return 'One device is missing';
  if (missingCount > 1) return `${missingCount} devices are missing`;
  return checks.some(({ outcome }) => outcome === 'silent')
    ? 'Every port is present'
    : 'Ready to play';
}
