import type { SocketAddress, UdpNetwork, UdpSocket } from './udp';

export interface SocketUser {
  /** Returns false when the datagram is not for this user. */
  acceptDatagram: (bytes: Uint8Array, sender: SocketAddress) => boolean;
  /** No user of the socket accepted a datagram. */
  onUnclaimed: (bytes: Uint8Array, sender: SocketAddress) => void;
  onError: (reason: 'unreachable' | 'closed') => void;
}

export interface SocketLease {
  /** Resolves to undefined when the port cannot be bound. */
  opening: Promise<UdpSocket | undefined>;
  release: () => void;
}

/** Binds each local port once, for any number of users. */
export interface SharedSockets {
  acquire: (localPort: number, user: SocketUser) => SocketLease;
  getUnclaimedCount: () => number;
}

interface SharedSocket {
  opening: Promise<UdpSocket | undefined>;
  users: Set<SocketUser>;
}

export function createSharedSockets(network: UdpNetwork): SharedSockets {
  const socketsByPort = new Map<number, SharedSocket>();
  let unclaimedCount = 0;

  function deliverDatagram(users: Set<SocketUser>, bytes: Uint8Array, sender: SocketAddress): void {
    let isClaimed = false;
    for (const user of users) isClaimed = user.acceptDatagram(bytes, sender) || isClaimed;
    if (isClaimed) return;
    unclaimedCount++;
    for (const user of users) user.onUnclaimed(bytes, sender);
  }

  function openSharedSocket(localPort: number): SharedSocket {
    const users = new Set<SocketUser>();
    const opening = network
      .openSocket(localPort, {
        onDatagram: (bytes, sender) => deliverDatagram(users, bytes, sender),
        onError: (reason) => [...users].forEach((user) => user.onError(reason)),
      })
      .catch(() => undefined);
    return { opening, users };
  }

  return {
    getUnclaimedCount: () => unclaimedCount,
    acquire(localPort, user) {
      const shared = socketsByPort.get(localPort) ?? openSharedSocket(localPort);
      // Port 0 means any free port, so that socket is not shared.
      if (localPort !== 0) socketsByPort.set(localPort, shared);
      shared.users.add(user);
      return {
        opening: shared.opening,
        release() {
          shared.users.delete(user);
          // `users` is checked after `opening` settles, so that a later `acquire` keeps the socket.
          void shared.opening.then((socket) => {
            if (shared.users.size > 0) return;
            if (socketsByPort.get(localPort) === shared) socketsByPort.delete(localPort);
            socket?.close();
          });
        },
      };
    },
  };
}
