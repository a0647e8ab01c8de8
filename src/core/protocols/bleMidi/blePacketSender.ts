import type { Clock } from '@/core/common/clock';
import { MAX_SYSEX_BYTES } from '../midi/messages';
import { encodeBlePackets } from './blePackets';

/** Reached only when the link has stalled. Later messages are dropped to bound the memory. */
export const MAX_PENDING_BYTES = 2 * MAX_SYSEX_BYTES;

export interface BlePacketSenderOptions {
  clock: Clock;
  getPacketSize: () => number;
  /** Settles when the link accepts the next packet. */
  sendPacket: (packet: Uint8Array) => Promise<void>;
}

export interface BlePacketSender {
  /** Sends one complete MIDI message. */
  send: (message: Uint8Array) => void;
  /** Discards everything that is not sent yet. */
  discardPending: () => void;
}

/**
 * Keeps one packet in flight, as a GATT server requires. A message is sent at once on an idle
 * link; messages that arrive meanwhile share the following packets.
 */
export function createBlePacketSender(options: BlePacketSenderOptions): BlePacketSender {
  let pendingMessages: Uint8Array[] = [];
  let pendingByteCount = 0;
  let pendingPackets: Uint8Array[] = [];
  let isSending = false;

  function takeNextPacket(): Uint8Array | undefined {
    if (pendingPackets.length === 0 && pendingMessages.length > 0) {
      const timeMs = options.clock.getTimeMs();
      pendingPackets = encodeBlePackets(pendingMessages, timeMs, options.getPacketSize());
      pendingMessages = [];
      pendingByteCount = 0;
    }
    return pendingPackets.shift();
  }

  async function sendPendingMessages(): Promise<void> {
    isSending = true;
    for (let packet = takeNextPacket(); packet; packet = takeNextPacket()) {
      // A disconnection is reported separately, and discards the rest.
      await options.sendPacket(packet).catch(() => undefined);
    }
    isSending = false;
  }

  return {
    send(message) {
      if (pendingByteCount + message.length > MAX_PENDING_BYTES) return;
      pendingMessages.push(message);
      pendingByteCount += message.length;
      if (!isSending) void sendPendingMessages();
    },
    discardPending() {
      pendingMessages = [];
      pendingByteCount = 0;
      pendingPackets = [];
    },
  };
}
