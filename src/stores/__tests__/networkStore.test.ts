import { advanceTime } from '@tests/networkTime';
import { startStores } from '@tests/testStores';
import { createPeerPort } from '@/core/runtime/network/peers';
import { listMovedSessions, listSessionEntries } from '@/core/runtime/network/rtpMidi/sessionList';
import type { Plan } from '@/core/document/plans/features';
import { encodeSessionPacket } from '@/core/protocols/rtpMidi/sessionPackets';
import { createPortAssignment } from '@/core/runtime/destinationPorts';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

const STUDIO_MAC = { name: 'Studio Mac', host: '192.168.1.20', port: 5004 };
const REHEARSAL_PC = { name: 'Rehearsal PC', host: '192.168.1.34', port: 5004 };

async function startApp(plan: Plan = 'essential', storage?: KeyValueStorage) {
  const app = await startStores(plan, { storage });
  const getState = app.stores.network.getState;
  const wait = (durationMs = 500) => advanceTime(app.clock, durationMs);
  await wait();
  return {
    ...app,
    network: app.services.network,
    getState,
    wait,
    listPortNames: () =>
      getState()
        .portProvider.listPorts()
        .map(({ name }) => name),
    relaunch: () => startApp(plan, app.services.storage),
    async join(address = STUDIO_MAC) {
      const peer = getState().joinSession(address);
      await wait();
      return peer;
    },
    async receiveInvitation() {
      getState().setEnabled(true);
      await wait();
      app.services.network.studioMac.inviteDevice();
      await wait();
      return getState().inviters[0]!;
    },
  };
}

describe('safe defaults', () => {
  const listActivity = ({ network }: Awaited<ReturnType<typeof startApp>>) => [
    ...network.device.listOpenPorts(),
    ...network.advertisedSessions,
    ...network.browseListeners,
  ];

  test('opens, advertises and browses nothing at first', async () => {
    expect(listActivity(await startApp('pro'))).toEqual([]);
  });

  test('stops everything when network MIDI is turned off', async () => {
    const app = await startApp();
    await app.join();
    app.getState().setEnabled(false);
    await app.wait();
    expect(listActivity(app)).toEqual([]);
    expect(app.network.studioMac.isConnected()).toBe(false);
  });

  test('lists nearby sessions without its own', async () => {
    const { getState, wait } = await startApp();
    getState().setEnabled(true);
    await getState().refreshLocalAddresses();
    await wait();
    const names = listSessionEntries(getState()).map(({ address }) => address.name);
    expect(names).toEqual(['Front of House', 'Rehearsal PC', 'Studio Mac']);
  });
});

describe('consent', () => {
  test('connects an unknown computer only after the user allows it', async () => {
    const { getState, wait, listPortNames, receiveInvitation } = await startApp();
    const inviter = await receiveInvitation();
    expect(listPortNames()).toEqual([]);
    getState().acceptInvitation(inviter);
    await wait();
    expect(listPortNames()).toEqual(['Studio Mac']);
  });

  test('invites a computer that gave up while the user was deciding', async () => {
    const { network, getState, wait, listPortNames, receiveInvitation } = await startApp();
    const inviter = await receiveInvitation();
    network.studioMac.disconnectDevice();
    getState().acceptInvitation(inviter);
    await wait(7000);
    expect(listPortNames()).toEqual(['Studio Mac']);
  });

  test('does not ask again right after a refusal', async () => {
    const { getState, listPortNames, receiveInvitation } = await startApp();
    getState().declineInvitation(await receiveInvitation());
    expect([await receiveInvitation(), listPortNames()]).toEqual([undefined, []]);
  });

  test('is remembered after a relaunch', async () => {
    const app = await startApp();
    app.getState().acceptInvitation(await app.receiveInvitation());
    await app.wait();
    const { listPortNames, receiveInvitation } = await app.relaunch();
    expect([await receiveInvitation(), listPortNames()]).toEqual([undefined, ['Studio Mac']]);
  });

  test('is needed again after the computer is forgotten', async () => {
    const { getState, join, listPortNames, receiveInvitation } = await startApp();
    getState().forgetPeer((await join()).id);
    expect([await receiveInvitation(), listPortNames()]).toEqual([STUDIO_MAC, []]);
  });

  test('does not cover a known name at another address', async () => {
    const { network, getState, join, receiveInvitation } = await startApp();
    getState().leaveSession((await join()).id);
    network.moveComputer(network.studioMac, '192.168.1.99');
    expect(await receiveInvitation()).toMatchObject({ host: '192.168.1.99' });
  });

  test('keeps at most 8 invitations', async () => {
    const { network, getState, wait } = await startApp();
    getState().setEnabled(true);
    const host = network.lan.addHost('192.168.1.66');
    for (let ssrc = 0; ssrc < 50; ssrc++) {
      const socket = await host.openSocket(0, { onDatagram: jest.fn(), onError: jest.fn() });
      const invitation = encodeSessionPacket({ type: 'invite', token: 1, ssrc, name: 'Laptop' });
      socket.send(invitation, { host: network.device.address, port: 5004 });
    }
    await wait();
    expect(getState().inviters).toHaveLength(8);
  });
});

describe('joining', () => {
  test.each<[Plan, string[]]>([
    ['pro', ['Studio Mac']],
    ['daw', []],
  ])('auto-join on the %s plan joins %j at launch', async (plan, expectedNames) => {
    const app = await startApp(plan);
    app.getState().setJoinsAutomatically(true);
    await app.join();
    app.getState().leaveSession((await app.join(REHEARSAL_PC)).id);
    await app.wait();
    expect((await app.relaunch()).listPortNames()).toEqual(expectedNames);
  });

  test('auto-join resumes when network MIDI is turned on again', async () => {
    const { getState, join, wait, listPortNames } = await startApp('pro');
    getState().setJoinsAutomatically(true);
    await join();
    getState().setEnabled(false);
    await wait();
    getState().setEnabled(true);
    await wait();
    expect(listPortNames()).toEqual(['Studio Mac']);
  });

  test('gives a session the same port id after a relaunch', async () => {
    const app = await startApp();
    const port = createPeerPort(await app.join());
    const { getState, wait } = await app.relaunch();
    getState().joinPort(port);
    await wait();
    expect(getState().portProvider.listPorts()).toEqual([port]);
  });

  test('stops after a refusal', async () => {
    const { network, getState, join } = await startApp();
    network.studioMac.acceptsInvitations = false;
    const { id } = await join();
    expect(getState().sessions.get(id)).toEqual({ state: 'ended', failure: 'refused' });
  });

  test('keeps the sessions of two controllers apart', async () => {
    const { network, stores, join, wait, addController } = await startApp();
    const runtimes = [];
    for (const address of [STUDIO_MAC, REHEARSAL_PC]) {
      const id = await addController();
      const assignment = createPortAssignment('midiOut', createPeerPort(await join(address)));
      await stores.library.getState().configurePorts(id, assignment);
      runtimes.push(await stores.runtime.getState().startRuntime(id));
    }
    await wait();
    runtimes[0]!.panic();
    await wait();
    expect(network.studioMac.receivedMidi).toContainEqual([0xb0, 123, 0]);
    expect(network.rehearsalPc.receivedMidi).toEqual([]);
  });
});

describe('reconnecting on every plan', () => {
  test('follows a computer to its new address once the user allows it', async () => {
    const { network, getState, join, wait } = await startApp();
    const port = createPeerPort(await join());
    network.moveComputer(network.studioMac, '192.168.1.99');
    await wait(20_000);
    await join(listMovedSessions(getState())[0]);
    expect(getState().portProvider.listPorts()).toEqual([port]);
  });

  test('rejoins after the system closed the sockets in the background', async () => {
    const { network, services, join, wait, listPortNames } = await startApp();
    await join();
    services.windows.setAppActive(false);
    network.device.reclaimSockets();
    expect(listPortNames()).toEqual([]);
    services.windows.setAppActive(true);
    await wait(200);
    expect(listPortNames()).toEqual(['Studio Mac']);
  });

  test('searches again after the permission was granted in Settings', async () => {
    const { network, services, getState, join, wait, listPortNames } = await startApp();
    network.setPermissionDenied(true);
    await join();
    expect(getState().browseFailure).toBe('permissionDenied');
    services.windows.setAppActive(false);
    network.setPermissionDenied(false);
    services.windows.setAppActive(true);
    await wait();
    expect([getState().browseFailure, listPortNames()]).toEqual([undefined, ['Studio Mac']]);
  });
});

describe('another computer that announces a saved name', () => {
  const NAMESAKE = { ...STUDIO_MAC, host: REHEARSAL_PC.host };

  async function announceNamesake() {
    const app = await startApp();
    const peer = await app.join();
    app.network.studioMac.host.isOnline = false;
    for (const listener of app.network.browseListeners) listener.onFound(NAMESAKE);
    await app.wait(20_000);
    return { ...app, peer };
  }

  test('is offered to the user, and neither joined nor trusted', async () => {
    const { getState, listPortNames } = await announceNamesake();
    expect(listMovedSessions(getState())).toEqual([NAMESAKE]);
    expect([listPortNames(), getState().peers]).toMatchObject([[], [STUDIO_MAC]]);
  });

  test('is not joined for the port of a controller', async () => {
    const { getState, peer, wait, listPortNames } = await announceNamesake();
    getState().joinPort(createPeerPort(peer));
    await wait();
    expect(listPortNames()).toEqual([]);
  });

  test('is not offered again after the user declines', async () => {
    const { getState } = await announceNamesake();
    getState().declineMovedSession(NAMESAKE);
    expect(listMovedSessions(getState())).toEqual([]);
  });
});

describe('a computer that is added by host name', () => {
  const BY_HOST_NAME = { name: 'studio.local:5004', host: 'studio.local', port: 5004 };

  test('has one row when it is discovered later', async () => {
    const { getState, wait } = await startApp();
    await getState().addSession(BY_HOST_NAME);
    await getState().refreshLocalAddresses();
    await wait();
    expect(listSessionEntries(getState())).toHaveLength(3);
  });

  test('stays one connected peer when it was joined before', async () => {
    const { getState, join, wait } = await startApp();
    const port = createPeerPort(await join());
    await getState().addSession(BY_HOST_NAME);
    await wait();
    expect([getState().peers.length, getState().portProvider.listPorts()]).toEqual([1, [port]]);
  });

  test('keeps its host name when it is joined by address', async () => {
    const { getState, join } = await startApp();
    await getState().addSession(BY_HOST_NAME);
    await join();
    expect(getState().peers).toMatchObject([{ host: 'studio.local' }]);
  });
});
