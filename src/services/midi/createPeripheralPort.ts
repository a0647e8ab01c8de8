import type {
  MidiTransportModule,
  PeripheralStatus,
} from '@modules/midi-transport/MidiTransportModule';
import { createBlePacketSender } from '@/core/protocols/bleMidi/blePacketSender';
import { decodeBlePacket, getPacketSize } from '@/core/protocols/bleMidi/blePackets';
import type { Clock } from '@/core/common/clock';
import { createListeners } from '@/core/common/listeners';
import type { PortProvider } from '@/core/runtime/ports';
import type { PacketReceiver } from '../createPacketReceiver';

/** One id for any computer, because Bluetooth addresses change for privacy. */
const PERIPHERAL_PORT_ID = 'bluetooth-peripheral';

/** The port of the computer that is connected to the app's GATT server. Only Android has one. */
export function createPeripheralPort(
  native: MidiTransportModule,
  packets: PacketReceiver,
  clock: Clock
): PortProvider {
  const changes = createListeners();
  let status: PeripheralStatus | undefined;
  // It outlives an open output, whose last messages are the Note Offs of a port change.
  const sender = createBlePacketSender({
    clock,
    getPacketSize: () => getPacketSize(status?.mtu ?? 0),
    sendPacket: (packet) => native.notifyCentral(packet),
  });

  native.addListener('onPeripheralStatus', (nextStatus) => {
    status = nextStatus;
    if (!status.hasCentral) sender.discardPending();
    changes.emit();
  });

  return {
    listPorts() {
      if (!status?.hasCentral) return [];
      const name = status.centralName || 'Computer';
      return [{ id: PERIPHERAL_PORT_ID, name, kind: 'bluetooth', hasInput: true, hasOutput: true }];
    },
    onPortsChanged: changes.subscribe,
    openInput(_portId, onBytes) {
      const close = packets.receivePackets('peripheral', ({ bytes }) =>
        onBytes(decodeBlePacket(bytes))
      );
      return Promise.resolve({ close });
    },
    openOutput: () => Promise.resolve({ send: sender.send, close: () => undefined }),
  };
}
