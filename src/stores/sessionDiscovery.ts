import type { Unsubscribe } from '@/core/common/listeners';
import { createPeerName, type PeerAddress } from '@/core/runtime/network/peers';
import type { NetworkService } from '@/services/network/NetworkService';

const MAX_NEARBY_COUNT = 64;

export interface DiscoveryState {
  /** The sessions that Bonjour finds, this device's own included. */
  nearbySessions: PeerAddress[];
  browseFailure: 'permissionDenied' | 'failed' | undefined;
}

/** Browses for sessions and advertises this device's own. */
export interface SessionDiscovery {
  /** Starts over with `localPort`. Undefined stops both browsing and advertising. */
  restart: (localPort: number | undefined) => void;
}

export function createSessionDiscovery(
  network: NetworkService,
  onChange: (changes: Partial<DiscoveryState>) => void
): SessionDiscovery {
  const sessionsByName = new Map<string, PeerAddress>();
  const publishSessions = (): void => onChange({ nearbySessions: [...sessionsByName.values()] });
  let subscriptions: Unsubscribe[] = [];

  function browseSessions(): Unsubscribe {
    return network.browseSessions({
      onFound({ name, host, port }) {
        if (sessionsByName.size >= MAX_NEARBY_COUNT && !sessionsByName.has(name)) return;
        const session = { name: createPeerName(name, { host, port }), host, port };
        sessionsByName.set(name, session);
        publishSessions();
      },
      onLost(name) {
        if (sessionsByName.delete(name)) publishSessions();
      },
      onError: (browseFailure) => onChange({ browseFailure }),
    });
  }

  return {
    restart(localPort) {
      for (const unsubscribe of subscriptions) unsubscribe();
      sessionsByName.clear();
      onChange({ nearbySessions: [], browseFailure: undefined });
      subscriptions =
        localPort === undefined
          ? []
          : [browseSessions(), network.advertiseSession(network.getDeviceName(), localPort)];
    },
  };
}
