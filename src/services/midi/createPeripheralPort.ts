import type {
  MidiTransportModule,
  PeripheralStatus,
} from '../../../modules/midi-transport/MidiTransportModule';
import { createBlePacketSender } from '../../core/bleMidi/blePacketSender';
import { decodeBlePacket, getPacketSize } from '../../core/bleMidi/blePackets';
import type { Clock } from '../../core/common/clock';
import { createListeners } from '../../core/common/listeners';
import type { PortProvider } from '../../core/runtime/ports';

/** One id for any computer, because Bluetooth addresses change for privacy. */
const PERIPHERAL_PORT_ID = 'bluetooth-peripheral';

/** The port of the computer that is connected to the app's GATT server. Only Android has one. */
export function createPeripheralPort(native: MidiTransportModule, clock: Clock): PortProvider {
  const changes = createListeners();
  let status: PeripheralStatus | undefined;

  native.addListener('onPeripheralStatus', (nextStatus) => {
    status = nextStatus;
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
      const subscription = native.addListener('onPeripheralPacket', ({ bytes }) =>
        onBytes(decodeBlePacket(bytes))
      );
      return Promise.resolve({ close: () => subscription.remove() });
    },
    openOutput: () =>
      Promise.resolve(
        createBlePacketSender({
          clock,
          getPacketSize: () => getPacketSize(status?.mtu ?? 0),
          sendPacket: (packet) => native.notifyCentral(packet),
        })
      ),
  };
}
