import { createManualClock } from '../../../../tests/manualClock';
import { createMidiTransportMock } from '../../../../tests/nativeModuleMocks';
import { parseHex } from '../../../core/midi/hex';
import { createPeripheralPort } from '../createPeripheralPort';

const CONNECTED = { isAdvertising: true, hasCentral: true, centralName: 'Studio Mac', mtu: 23 };

function connectCentral(status = CONNECTED) {
  const native = createMidiTransportMock();
  const provider = createPeripheralPort(native, createManualClock());
  native.emit('onPeripheralStatus', status);
  return { native, provider, portId: provider.listPorts()[0].id };
}

test('lists a connected computer as a Bluetooth port', () => {
  expect(connectCentral().provider.listPorts()).toMatchObject([
    { name: 'Studio Mac', kind: 'bluetooth' },
  ]);
});

test('removes the port when the computer disconnects', () => {
  const { native, provider } = connectCentral();
  native.emit('onPeripheralStatus', { ...CONNECTED, hasCentral: false });
  expect(provider.listPorts()).toEqual([]);
});

test('decodes incoming packets', async () => {
  const { native, provider, portId } = connectCentral();
  const onBytes = jest.fn();
  await provider.openInput(portId, onBytes);
  native.emit('onPeripheralPacket', { bytes: parseHex('80 80 B0 07 7F') });
  expect(onBytes).toHaveBeenCalledWith(parseHex('B0 07 7F'));
});

test('fills outgoing packets up to the negotiated MTU', async () => {
  const { native, provider, portId } = connectCentral({ ...CONNECTED, mtu: 50 });
  (await provider.openOutput(portId)).send(parseHex(`F0 ${'01'.repeat(100)} F7`));
  expect(native.notifyCentral.mock.calls[0][0]).toHaveLength(47);
});
