import { z } from 'zod';

import { truncateText } from '@/core/document/controllerNames';
import { createIntegerSchema, hostSchema } from '@/core/common/fieldSchemas';
import type { PortInfo, PortReference } from '../ports';
import type { SocketAddress } from './udp';

const PORT_ID_PREFIX = 'network:';
/** The longest name that Bonjour allows. */
export const MAX_PEER_NAME_LENGTH = 63;

/** A session also uses the port after its control port. */
export const controlPortSchema = createIntegerSchema('a port', 1, 65534);

/** Where a session on a computer is. `host` is a host name or a numeric address. */
export interface PeerAddress extends SocketAddress {
  name: string;
  /** The numeric address that a host name last resolved to. */
  resolvedHost?: string;
}

export const networkPeerSchema = z.object({
  id: z.string(),
  name: z.string(),
  host: hostSchema,
  resolvedHost: hostSchema.optional(),
  port: z.int(),
});

/** A session that the user has joined or allowed. `id` stays the same when `host` changes. */
export type NetworkPeer = z.infer<typeof networkPeerSchema>;

export function getPeerPortId(peerId: string): string {
  return PORT_ID_PREFIX + peerId;
}

export function createPeerPort({ id, name }: NetworkPeer): PortInfo {
  return { id: getPeerPortId(id), name, kind: 'network', hasInput: true, hasOutput: true };
}

/** Makes `text`, which another computer chose, fit for display. A blank name becomes the address. */
export function createPeerName(text: string, { host, port }: SocketAddress): string {
  const name = text.replace(/[\p{Cc}\p{Cf}]/gu, '').trim();
  return name === '' ? `${host}:${port}` : truncateText(name, MAX_PEER_NAME_LENGTH);
}

export function hasSameHost(first: PeerAddress, second: PeerAddress): boolean {
  const getNumericHost = ({ host, resolvedHost }: PeerAddress): string => resolvedHost ?? host;
  return first.host === second.host || getNumericHost(first) === getNumericHost(second);
}

export function hasSameAddress(first: PeerAddress, second: PeerAddress): boolean {
  return hasSameHost(first, second) && first.port === second.port;
}

/** Consent covers one host, so a known name at another address does not inherit it. */
export function findPeerOnHost<TPeer extends PeerAddress>(
  peers: readonly TPeer[],
  target: PeerAddress
): TPeer | undefined {
  return (
    peers.find((peer) => hasSameHost(peer, target) && peer.name === target.name) ??
    peers.find((peer) => hasSameAddress(peer, target))
  );
}

/** The peer that a controller's network port means, by id or else by name. */
export function findPeerOfPort<TPeer extends NetworkPeer>(
  peers: readonly TPeer[],
  reference: PortReference
): TPeer | undefined {
  if (reference.kind !== 'network') return undefined;
  return (
    peers.find((peer) => getPeerPortId(peer.id) === reference.id) ??
    peers.find((peer) => peer.name === reference.name)
  );
}
