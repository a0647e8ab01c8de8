import { findHardwareKey } from '@/core/protocols/hardwareKeys';
import type { Controller } from '../documentSchema';
import { MAX_REMOTE_MAPPINGS, type RemoteMapping, type RemoteSource } from './remoteSchema';

/** Identifies the message or key of `source`, whatever its device and channel. */
export function getSourceAddress(source: RemoteSource): string {
  if (source.type === 'key') return `key ${source.code}`;
  return `${source.type} ${source.type === 'osc' ? source.address : source.number}`;
}

/** True when one message or key can match both. */
export function areSourcesOverlapping(first: RemoteSource, second: RemoteSource): boolean {
  if (getSourceAddress(first) !== getSourceAddress(second)) return false;
  if (first.type === 'key' || second.type === 'key') return true;
  if (first.destinationId !== second.destinationId) return false;
  if (first.type === 'osc' || second.type === 'osc') return true;
  return !first.channel || !second.channel || first.channel === second.channel;
}

/** For the user, as in "CC 80". `formatNote` names a note number. */
export function getSourceName(source: RemoteSource, formatNote: (note: number) => string): string {
  switch (source.type) {
    case 'key':
      return `${findHardwareKey(source.code)?.name ?? source.code} key`;
    case 'osc':
      return source.address;
    case 'note':
      return `Note ${formatNote(source.number)}`;
    case 'cc':
      return `CC ${source.number}`;
    case 'programChange':
      return `Program ${source.number}`;
  }
}

export function listMappedKeyCodes({ remoteMappings = [] }: Controller): string[] {
  return remoteMappings.flatMap(({ source }) => (source.type === 'key' ? source.code : []));
}

/** Replaces the mapping that has the id of `mapping`, or else appends it, within the limit. */
export function putRemoteMapping(controller: Controller, mapping: RemoteMapping): Controller {
  const { remoteMappings: mappings = [] } = controller;
  const remoteMappings = mappings.some(({ id }) => id === mapping.id)
    ? mappings.map((other) => (other.id === mapping.id ? mapping : other))
    : [...mappings, mapping];
  return remoteMappings.length > MAX_REMOTE_MAPPINGS
    ? controller
    : { ...controller, remoteMappings };
}

export function removeRemoteMapping(controller: Controller, mappingId: string): Controller {
  const remoteMappings = controller.remoteMappings?.filter(({ id }) => id !== mappingId);
  return { ...controller, remoteMappings };
}
