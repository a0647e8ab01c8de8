import { createVirtualLan } from '@dev/network/virtualLan';
import { createManualClock } from '@tests/manualClock';
import { advanceTime } from '@tests/networkTime';
import { encodeOscMessage } from '@/core/protocols/osc/oscPackets';
import type { OscEndpoint, OscProblem } from '../../ports';
import { createOscPorts } from '../oscPorts';

const PACKET = encodeOscMessage({ address: '/fader/1', args: [{ type: 'f', value: 0.5 }] });
const ENDPOINT = { host: 'studio.local', sendPort: 8000, receivePort: 9000, acceptsAnyHost: false };

async function createTestNetwork() {
  const clock = createManualClock();
  const lan = createVirtualLan(clock);
  const device = lan.addHost('10.0.0.1');
  const problems: (OscProblem | undefined)[] = [];
  const oscPorts = createOscPorts({ network: device, clock });

  async function addComputer(address: string, hostName?: string) {
    const senderPorts: number[] = [];
    const socket = await lan.addHost(address, hostName).openSocket(8000, {
      onDatagram: (_bytes, sender) => senderPorts.push(sender.port),
      onError: () => undefined,
    });
    function send(bytes = PACKET, port = 9000) {
      socket.send(bytes, { host: device.address, port });
      clock.advance(1);
    }
    return { senderPorts, send };
  }

  async function openPort(changes: Partial<OscEndpoint> = {}) {
    const port = oscPorts.createOscPort();
    const receivedPackets: Uint8Array[] = [];
    port.onMessage((bytes) => receivedPackets.push(bytes));
    port.onStatus(() => {
      if (port.getProblem() !== problems.at(-1)) problems.push(port.getProblem());
    });
    port.open({ ...ENDPOINT, ...changes });
    await advanceTime(clock, 100);
    return { port, receivedPackets };
  }

  const studio = await addComputer('10.0.0.2', 'studio.local');
  const otherComputer = await addComputer('10.0.0.3');
  return { clock, device, problems, oscPorts, studio, otherComputer, openPort };
}

test('sends from the receive port to the resolved host', async () => {
  const { clock, studio, openPort } = await createTestNetwork();
  (await openPort()).port.send(PACKET);
  clock.advance(1);
  expect(studio.senderPorts).toEqual([9000]);
});

test('receives an answer to the sending port when no receive port is set', async () => {
  const { clock, studio, openPort } = await createTestNetwork();
  const { port, receivedPackets } = await openPort({ receivePort: undefined });
  port.send(PACKET);
  clock.advance(1);
  studio.send(PACKET, studio.senderPorts[0]);
  expect(receivedPackets).toEqual([PACKET]);
});

test('drops and reports a packet from another host', async () => {
  const { oscPorts, problems, otherComputer, openPort } = await createTestNetwork();
  const { receivedPackets } = await openPort();
  otherComputer.send();
  expect([receivedPackets, oscPorts.getDroppedCount()]).toEqual([[], 1]);
  expect(problems).toEqual([{ type: 'foreignHost', host: '10.0.0.3' }]);
});

test('accepts another host when the endpoint allows it', async () => {
  const { otherComputer, openPort } = await createTestNetwork();
  const { receivedPackets } = await openPort({ acceptsAnyHost: true });
  otherComputer.send();
  expect(receivedPackets).toEqual([PACKET]);
});

test('drops and counts a truncated packet', async () => {
  const { oscPorts, studio, openPort } = await createTestNetwork();
  const { receivedPackets } = await openPort();
  studio.send(PACKET.subarray(0, -1));
  expect([receivedPackets, oscPorts.getDroppedCount()]).toEqual([[], 1]);
});

test('gives each port on a shared socket only its own host', async () => {
  const { problems, studio, openPort } = await createTestNetwork();
  const first = await openPort();
  const second = await openPort({ host: '10.0.0.3' });
  studio.send();
  expect([first.receivedPackets, second.receivedPackets, problems]).toEqual([[PACKET], [], []]);
});

test('closes a shared socket with its last port', async () => {
  const { clock, device, openPort } = await createTestNetwork();
  const [first, second] = [await openPort(), await openPort()];
  first.port.close();
  await advanceTime(clock, 100);
  expect(device.listOpenPorts()).toEqual([9000]);
  second.port.close();
  await advanceTime(clock, 100);
  expect(device.listOpenPorts()).toEqual([]);
});

test('opens a busy receive port once it is free', async () => {
  const { clock, device, problems, openPort } = await createTestNetwork();
  const otherSocket = await device.openSocket(9000, { onDatagram: jest.fn(), onError: jest.fn() });
  const { port } = await openPort();
  expect(port.getStatus()).toBe('lost');
  otherSocket.close();
  await advanceTime(clock, 2100);
  expect([port.getStatus(), problems]).toEqual(['connected', [{ type: 'portInUse' }, undefined]]);
});

test('reopens at once on return from the background', async () => {
  const { clock, device, oscPorts, studio, openPort } = await createTestNetwork();
  const [first, second] = [await openPort(), await openPort()];
  device.reclaimSockets();
  oscPorts.resume();
  await advanceTime(clock, 100);
  studio.send();
  expect([first.receivedPackets, second.receivedPackets]).toEqual([[PACKET], [PACKET]]);
});
