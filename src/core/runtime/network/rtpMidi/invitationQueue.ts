import type { CancelTimer, Clock } from '@/core/common/clock';
import type { PeerAddress } from '../peers';
import type { HandshakePacket } from '@/core/protocols/rtpMidi/sessionPackets';

const MAX_ENTRY_COUNT = 8;
const EXPIRY_MS = 90_000;

interface QueueEntry {
  inviter: PeerAddress;
  /** The latest invitation. Undefined once the user has declined it. */
  packet: HandshakePacket | undefined;
  cancelExpiry: CancelTimer;
}

/** Invitations that wait for the user's answer, at most one for each address. */
export interface InvitationQueue {
  listInviters: () => PeerAddress[];
  /** Returns false when the user has just declined `inviter`, or the queue is full. */
  add: (inviter: PeerAddress, packet: HandshakePacket) => boolean;
  /** Returns the invitation of `inviter`. A declined inviter cannot ask again until it expires. */
  resolve: (inviter: PeerAddress, isAccepted: boolean) => HandshakePacket | undefined;
  clear: () => void;
}

export function createInvitationQueue(clock: Clock, onChange: () => void): InvitationQueue {
  const entries = new Map<string, QueueEntry>();
  const getKey = ({ host, port }: PeerAddress): string => `${host}:${port}`;

  function removeEntry(key: string): void {
    entries.get(key)?.cancelExpiry();
    entries.delete(key);
    onChange();
  }

  return {
    listInviters: () =>
      [...entries.values()].filter((entry) => entry.packet).map((entry) => entry.inviter),
    add(inviter, packet) {
      const key = getKey(inviter);
      const entry = entries.get(key);
      if (entry) {
        entry.packet &&= packet;
        return entry.packet !== undefined;
      }
      if (entries.size >= MAX_ENTRY_COUNT) return false;
      const cancelExpiry = clock.startTimer(() => removeEntry(key), EXPIRY_MS);
      entries.set(key, { inviter, packet, cancelExpiry });
      onChange();
      return true;
    },
    resolve(inviter, isAccepted) {
      const entry = entries.get(getKey(inviter));
      if (!entry) return undefined;
      const { packet } = entry;
      entry.packet = undefined;
      if (isAccepted) removeEntry(getKey(inviter));
      else onChange();
      return packet;
    },
    clear: () => [...entries.keys()].forEach(removeEntry),
  };
}
