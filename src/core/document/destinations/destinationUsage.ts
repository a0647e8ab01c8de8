import { formatCount } from '@/core/common/formatCount';
import { getEventDestination, listMidiDestinations } from './destinations';
import type { Controller, ControllerDocument } from '../documentSchema';
import { listEventOwners } from '../events/eventOwners';

/** The count of event owners with an event that uses `destinationId`. */
export function countDestinationUsers(document: ControllerDocument, destinationId: string): number {
  const { controller } = document;
  return listEventOwners(document).filter(({ events }) =>
    events.some((event) => getEventDestination(controller, event)?.id === destinationId)
  ).length;
}

/** For the user: the remote mappings and thru zones that removing `destinationId` stops. */
export function describeStoppedInputs(
  controller: Controller,
  destinationId: string
): string | undefined {
  const mappings = (controller.remoteMappings ?? []).filter(
    ({ source }) => source.type !== 'key' && source.destinationId === destinationId
  );
  const zones = listMidiDestinations(controller).flatMap(({ id, thruZones = [] }) =>
    thruZones.filter(({ targetId }) => id === destinationId || targetId === destinationId)
  );
  const subjects = [
    ...(mappings.length > 0 ? [formatCount(mappings.length, 'remote mapping')] : []),
    ...(zones.length > 0 ? [formatCount(zones.length, 'thru zone')] : []),
  ];
  return subjects.length > 0 ? `${subjects.join(' and ')} will stop working.` : undefined;
}
