import { createManualClock, flushPromises } from '@tests/manualClock';
import { createMidiTransportMock } from '@tests/nativeModuleMocks';
import { createPacketReceiver } from '../../createPacketReceiver';
import { createNativeNetwork } from '../createNativeNetwork';

const PEER = { host: '192.0.2.20', port: 5004 };

function createNetwork() {
  const native = createMidiTransportMock();
  const clock = createManualClock();
  native.resolveService.mockResolvedValue({ addresses: [PEER.host], port: PEER.port });
  const network = createNativeNetwork(native, createPacketReceiver(native), clock, 'Tablet');

  async function openSocket() {
    const listener = { onDatagram: jest.fn(), onError: jest.fn() };
    const socket = await network.openSocket(0, listener);
    return { ...listener, socket, socketId: native.openSocket.mock.lastCall![0] };
  }
  function startBrowsing() {
    const listener = { onFound: jest.fn(), onLost: jest.fn(), onError: jest.fn() };
    return { ...listener, stopBrowsing: network.browseSessions(listener) };
  }
  function findService(name: string) {
    native.emit('onBonjourFound', { name });
    return flushPromises();
  }
  return { native, clock, network, openSocket, startBrowsing, findService };
}

test('calls no native function until it is used', () => {
  const mocks = Object.values(createNetwork().native).filter(jest.isMockFunction);
  expect(mocks.flatMap((mock) => mock.mock.calls)).toEqual([]);
});

describe('sockets', () => {
  test('report the port that the system picked', async () => {
    expect((await createNetwork().openSocket()).socket.localPort).toBe(50_000);
  });

  test('send synchronously', async () => {
    const { native, openSocket } = createNetwork();
    const { socket, socketId } = await openSocket();
    socket.send(Uint8Array.of(1), PEER);
    expect(native.sendDatagram).toHaveBeenCalledWith(socketId, Uint8Array.of(1), PEER.host, 5004);
  });

  test('receive only their own datagrams', async () => {
    const { native, openSocket } = createNetwork();
    const [first, second] = [await openSocket(), await openSocket()];
    native.deliverPacket({ source: `udp:${second.socketId}`, bytes: Uint8Array.of(1), ...PEER });
    expect(first.onDatagram).not.toHaveBeenCalled();
    expect(second.onDatagram).toHaveBeenCalledWith(Uint8Array.of(1), PEER);
  });

  test('ignore a datagram that was queued before the close', async () => {
    const { native, openSocket } = createNetwork();
    const { socket, socketId, onDatagram } = await openSocket();
    socket.close();
    native.deliverPacket({ source: `udp:${socketId}`, bytes: Uint8Array.of(1), ...PEER });
    expect(onDatagram).not.toHaveBeenCalled();
  });

  test.each([
    [true, 'closed'],
    [false, 'unreachable'],
  ])('report an error with isClosed %s as %s', async (isClosed, expected) => {
    const { native, openSocket } = createNetwork();
    const { socketId, onError } = await openSocket();
    native.emit('onUdpError', { socketId, isClosed });
    expect(onError).toHaveBeenCalledWith(expected);
  });
});

describe('addresses', () => {
  test('an unknown host is rejected by name', async () => {
    await expect(createNetwork().network.resolveHost('studio.invalid')).rejects.toThrow(
      'host "studio.invalid"'
    );
  });

  test('local addresses omit loopback, cellular and tunnel interfaces', async () => {
    const { native, network } = createNetwork();
    const names = ['lo0', 'pdp_ip0', 'rmnet_data0', 'utun3', 'wlan0'];
    native.listInterfaces.mockResolvedValue(
      names.map((name, index) => ({ name, address: `192.0.2.${index}` }))
    );
    expect(await network.listLocalAddresses()).toEqual(['192.0.2.4']);
  });
});

describe('browsing', () => {
  test('reports a session with its routable address', async () => {
    const { native, startBrowsing, findService } = createNetwork();
    native.resolveService.mockResolvedValue({ addresses: ['169.254.3.4', PEER.host], port: 5004 });
    const { onFound } = startBrowsing();
    await findService('Studio');
    expect(onFound).toHaveBeenCalledWith({ name: 'Studio', ...PEER });
  });

  test('reports a lost session', async () => {
    const { native, startBrowsing, findService } = createNetwork();
    const { onLost } = startBrowsing();
    await findService('Studio');
    native.emit('onBonjourLost', { name: 'Studio' });
    expect(onLost).toHaveBeenCalledWith('Studio');
  });

  test('omits a session that is lost while it resolves', async () => {
    const { native, startBrowsing, findService } = createNetwork();
    native.resolveService.mockImplementation(() => {
      native.emit('onBonjourLost', { name: 'Studio' });
      return Promise.resolve({ addresses: [PEER.host], port: PEER.port });
    });
    const { onFound } = startBrowsing();
    await findService('Studio');
    expect(onFound).not.toHaveBeenCalled();
  });

  test("omits this device's own session under any name", async () => {
    const { native, network, startBrowsing, findService } = createNetwork();
    native.listInterfaces.mockResolvedValue([{ name: 'en0', address: PEER.host }]);
    network.advertiseSession('Tablet', PEER.port);
    const { onFound } = startBrowsing();
    await findService('Tablet (2)');
    expect(onFound).not.toHaveBeenCalled();
  });

  test('resolves the next service only after the previous one has timed out', async () => {
    const { native, clock, startBrowsing, findService } = createNetwork();
    native.resolveService.mockReturnValueOnce(new Promise(() => {}));
    const { onFound } = startBrowsing();
    await findService('Silent');
    await findService('Studio');
    expect(onFound).not.toHaveBeenCalled();
    clock.advance(5_000);
    await flushPromises();
    expect(onFound.mock.calls).toEqual([[{ name: 'Studio', ...PEER }]]);
  });

  test('retries a failed resolution', async () => {
    const { native, clock, startBrowsing, findService } = createNetwork();
    const { onFound } = startBrowsing();
    native.resolveService.mockResolvedValueOnce({ addresses: [], port: 0 });
    await findService('Studio');
    clock.advance(1_100);
    await flushPromises();
    expect(onFound.mock.calls).toEqual([[{ name: 'Studio', ...PEER }]]);
  });

  test('does not retry a service that was lost', async () => {
    const { native, clock, startBrowsing, findService } = createNetwork();
    startBrowsing();
    native.resolveService.mockResolvedValueOnce({ addresses: [], port: 0 });
    await findService('Studio');
    native.emit('onBonjourLost', { name: 'Studio' });
    clock.advance(60_000);
    await flushPromises();
    expect(native.resolveService).toHaveBeenCalledTimes(1);
  });

  test('gives a later listener the sessions found so far', async () => {
    const { startBrowsing, findService } = createNetwork();
    startBrowsing();
    await findService('Studio');
    expect(startBrowsing().onFound).toHaveBeenCalledTimes(1);
  });

  test('stops with the last listener', () => {
    const { native, startBrowsing } = createNetwork();
    const [first, second] = [startBrowsing(), startBrowsing()];
    first.stopBrowsing();
    expect(native.stopBrowsing).not.toHaveBeenCalled();
    second.stopBrowsing();
    expect(native.stopBrowsing).toHaveBeenCalledTimes(1);
  });

  test.each([
    [-65570, 'permissionDenied'],
    [3, 'failed'],
  ])('reports the error code %i as %s', (code, expected) => {
    const { native, startBrowsing } = createNetwork();
    const { onError } = startBrowsing();
    native.emit('onBonjourError', { code });
    expect(onError).toHaveBeenCalledWith(expected);
  });
});

describe('a socket beside a Wi-Fi network', () => {
  async function sendTo(host: string) {
    const { native, openSocket } = createNetwork();
    const subnets = [{ networkId: 'wifi', address: '192.0.2.7', prefixLength: 24 }];
    native.emit('onLocalSubnetsChanged', { subnets });
    const opened = await openSocket();
    opened.socket.send(Uint8Array.of(1), { host, port: 9000 });
    opened.socket.send(Uint8Array.of(2), { host, port: 9000 });
    return { native, ...opened };
  }

  test('is bound once to the network of its peer', async () => {
    const { native, socketId } = await sendTo(PEER.host);
    expect(native.bindSocket.mock.calls).toEqual([[socketId, 'wifi']]);
  });

  test('stays unbound for a peer on the hotspot', async () => {
    const { native } = await sendTo('198.51.100.4');
    expect(native.bindSocket).not.toHaveBeenCalled();
  });

  test('is reported as closed when its network is lost', async () => {
    const { native, onError } = await sendTo(PEER.host);
    native.emit('onLocalSubnetsChanged', { subnets: [] });
    expect(onError.mock.calls).toEqual([['closed']]);
  });
});

test('withdraws an advertised session', () => {
  const { native, network } = createNetwork();
  network.advertiseSession('Tablet', 5004)();
  expect(native.publishService).toHaveBeenCalledWith('_apple-midi._udp', 'Tablet', 5004);
  expect(native.unpublishService).toHaveBeenCalledWith(5004);
});
