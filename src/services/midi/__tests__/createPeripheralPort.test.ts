import { createManualClock, flushPromises } from '@tests/manualClock';
import { createMidiTransportMock } from '@tests/nativeModuleMocks';
import { formatHex, parseHex } from '@/core/protocols/midi/hex';
import { createPacketReceiver } from '../../createPacketReceiver';
import { createPeripheralPort } from '../createPeripheralPort';

const CONNECTED = { isAdvertising: true, hasCentral: true, centralName: 'Studio Mac', mtu: 23 };

function connectCentral(status = CONNECTED) {
  const native = createMidiTransportMock();
  const provider = createPeripheralPort(native, createPacketReceiver(native), createManualClock());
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
  native.deliverPacket({ source: 'peripheral', bytes: parseHex('80 80 B0 07 7F') });
  expect(onBytes).toHaveBeenCalledWith(parseHex('B0 07 7F'));
});

test('fills outgoing packets up to the negotiated MTU', async () => {
  const { native, provider, portId } = connectCentral({ ...CONNECTED, mtu: 50 });
  (await provider.openOutput(portId)).send(parseHex(`F0 ${'01'.repeat(100)} F7`));
  expect(native.notifyCentral.mock.calls[0][0]).toHaveLength(47);
});

describe('messages that wait behind a packet in flight', () => {
  async function releaseTwoNotes() {
    const { native, provider, portId } = connectCentral();
    const output = await provider.openOutput(portId);
    for (const hex of ['80 3C 00', '80 3E 00']) output.send(parseHex(hex));
    const listPackets = () => native.notifyCentral.mock.calls.map(([packet]) => formatHex(packet));
    return { native, output, listPackets };
  }

  test('are sent after the output has closed', async () => {
    const { output, listPackets } = await releaseTwoNotes();
    output.close();
    await flushPromises();
    expect(listPackets()).toEqual(['80 80 80 3C 00', '80 80 80 3E 00']);
  });

  test('are not sent to the computer that connects next', async () => {
    const { native, listPackets } = await releaseTwoNotes();
    native.emit('onPeripheralStatus', { ...CONNECTED, hasCentral: false });
    native.emit('onPeripheralStatus', CONNECTED);
    await flushPromises();
    expect(listPackets()).toEqual(['80 80 80 3C 00']);
  });
});
