import type { Unsubscribe } from '@/core/common/listeners';
import type {
  MidiTransportModule,
  NativePacket,
} from '@modules/midi-transport/MidiTransportModule';

/** A touch that arrives during a burst waits for at most this many packets. */
const MAX_BATCH_SIZE = 32;

/** Takes the native module's incoming MIDI, UDP and Bluetooth packets, and routes them. */
export interface PacketReceiver {
  /** `source` is that of a NativePacket. A later listener for it replaces an earlier one. */
  receivePackets: (source: string, listener: (packet: NativePacket) => void) => Unsubscribe;
  /** The packet whose listener is running. */
  getCurrentPacket: () => NativePacket | undefined;
}

export function createPacketReceiver(native: MidiTransportModule): PacketReceiver {
  const listeners = new Map<string, (packet: NativePacket) => void>();
  let currentPacket: NativePacket | undefined;
  native.addListener('onPacketsPending', () => {
    for (const packet of native.takePackets(MAX_BATCH_SIZE)) {
      currentPacket = packet;
      listeners.get(packet.source)?.(packet);
    }
    currentPacket = undefined;
  });
  return {
    getCurrentPacket: () => currentPacket,
    receivePackets(source, listener) {
      listeners.set(source, listener);
      return () => {
        if (listeners.get(source) === listener) listeners.delete(source);
      };
    },
  };
}
