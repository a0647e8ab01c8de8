import type { Clock } from '../common/clock';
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
  close: () => void;
}

/**
 * Keeps one packet in flight, as a GATT server requires. A message is sent at once on an idle
 * link; messages that arrive meanwhile share the following packets.
 */
export function createBlePacketSender(options: BlePacketSenderOptions): BlePacketSender {
  let pendingMessages: Uint8Array[] = [];
  let pendingByteCount = 0;
  let isSending = false;
  let isClosed = false;

  async function sendPendingMessages(): Promise<void> {
    isSending = true;
    while (pendingMessages.length > 0) {
      const timeMs = options.clock.getTimeMs();
      const packets = encodeBlePackets(pendingMessages, timeMs, options.getPacketSize());
      pendingMessages = [];
      pendingByteCount = 0;
      for (const packet of packets) {
        if (isClosed) return;
        // A disconnection is reported separately, and closes this sender.
        await options.sendPacket(packet).catch(() => undefined);
      }
    }
    isSending = false;
  }

  return {
    send(message) {
      if (isClosed || pendingByteCount + message.length > MAX_PENDING_BYTES) return;
      pendingMessages.push(message);
      pendingByteCount += message.length;
      if (!isSending) void sendPendingMessages();
    },
    close() {
      isClosed = true;
    },
  };
}
