import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import {
  getDestinationName,
  isHostDestination,
  listMidiDestinations,
} from '../destinations/destinations';
import type { MidiDestination } from '../destinations/destinationSchema';
import type { Controller } from '../documentSchema';
import type { ThruZone } from './thruSchema';

export function createThruZone(targetId: string): ThruZone {
  return { targetId, lowestNote: 0, highestNote: MAX_7_BIT };
}

export function listEnabledZones({ isThruEnabled, thruZones = [] }: MidiDestination): ThruZone[] {
  return isThruEnabled ? thruZones : [];
}

export function usesThru(controller: Controller): boolean {
  return listMidiDestinations(controller).some((source) => listEnabledZones(source).length > 0);
}

/** The destinations that can be a source or a target. To a DAW or clip host, a note is a button. */
export function listThruDestinations(controller: Controller): MidiDestination[] {
  return listMidiDestinations(controller).filter((other) => !isHostDestination(controller, other));
}

/** The ids of `start` and of every destination that its input reaches through enabled zones. */
function findReachableIds(controller: Controller, start: MidiDestination): Set<string> {
  const destinations = listThruDestinations(controller);
  const reachableIds = new Set([start.id]);
  for (const id of reachableIds) {
    const destination = destinations.find((other) => other.id === id);
    for (const zone of destination ? listEnabledZones(destination) : []) {
      reachableIds.add(zone.targetId);
    }
  }
  return reachableIds;
}

/** For the user: why `source` cannot pass its input to `targetId`. Such a zone passes nothing. */
export function findThruProblem(
  controller: Controller,
  source: MidiDestination,
  targetId: string
): string | undefined {
  const target = listThruDestinations(controller).find(({ id }) => id === targetId);
  if (!target) return 'Its device was removed. Choose another.';
  if (!findReachableIds(controller, target).has(source.id)) return undefined;
  const sourceName = getDestinationName(source);
  return target.id === source.id
    ? `This would loop: ${sourceName} would play into itself.`
    : `This would loop: ${getDestinationName(target)} already plays into ${sourceName}.`;
}
