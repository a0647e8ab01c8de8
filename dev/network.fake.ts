import type { Clock } from '@/core/common/clock';
import { DEFAULT_CONTROL_PORT } from '@/core/runtime/network/rtpMidi/socketPair';
import type {
  BrowseListener,
  DiscoveredSession,
  NetworkService,
} from '@/services/network/NetworkService';
import { createDemoDaw } from './hosts/demoDaw';
import type { CreateHost } from './hosts/SimulatedHost';
import { createDemoComputer, type DemoComputer } from './network/demoComputer';
import { createVirtualLan, type VirtualHost, type VirtualLan } from './network/virtualLan';

const DISCOVERY_DELAY_MS = 200;

export interface FakeNetwork extends NetworkService {
  lan: VirtualLan;
  /** The phone or tablet that the app runs on. */
  device: VirtualHost;
  /** Records what it receives. Its host name is studio.local. */
  studioMac: DemoComputer;
  /** Runs the demo DAW. */
  rehearsalPc: DemoComputer;
  /** Advertises a session behind a firewall that blocks both of its ports. */
  frontOfHouse: DemoComputer;
  /** False: Bonjour finds no computer. */
  isDiscoveryWorking: boolean;
  advertisedSessions: Set<DiscoveredSession>;
  browseListeners: Set<BrowseListener>;
  setPermissionDenied: (isDenied: boolean) => void;
  /** Gives `computer` another address, as DHCP does, and announces it. */
  moveComputer: (computer: DemoComputer, address: string) => void;
}

function getSession({ name, host }: DemoComputer): DiscoveredSession {
  return { name, host: host.address, port: DEFAULT_CONTROL_PORT };
}

export function createFakeNetwork(clock: Clock): FakeNetwork {
  const lan = createVirtualLan(clock);
  const device = lan.addHost('192.168.1.57');
  const getDeviceAddress = (): { host: string; port: number } => ({
    host: device.address,
    port: DEFAULT_CONTROL_PORT,
  });
  const addComputer = (name: string, host: VirtualHost, createHost?: CreateHost): DemoComputer =>
    createDemoComputer({ clock, name, host, getDeviceAddress, createHost });
  let isPermissionDenied = false;

  function announceSessions(listener: BrowseListener): void {
    if (isPermissionDenied) return listener.onError('permissionDenied');
    const computers = [network.studioMac, network.rehearsalPc, network.frontOfHouse].filter(
      (computer) => computer.host.isOnline && device.isOnline && network.isDiscoveryWorking
    );
    // Bonjour also finds the device's own advertisement.
    [...network.advertisedSessions, ...computers.map(getSession)].forEach(listener.onFound);
  }

  const network: FakeNetwork = {
    lan,
    device,
    studioMac: addComputer('Studio Mac', lan.addHost('192.168.1.20', 'studio.local')),
    rehearsalPc: addComputer('Rehearsal PC', lan.addHost('192.168.1.34'), createDemoDaw),
    frontOfHouse: addComputer('Front of House', lan.addHost('192.168.1.41')),
    isDiscoveryWorking: true,
    advertisedSessions: new Set(),
    browseListeners: new Set(),
    openSocket: device.openSocket,
    resolveHost: device.resolveHost,
    getDeviceName: () => 'Stage Tablet',
    listLocalAddresses: () => Promise.resolve(device.isOnline ? [device.address] : []),
    advertiseSession(name, port) {
      const session = { name, host: device.address, port };
      network.advertisedSessions.add(session);
      return () => void network.advertisedSessions.delete(session);
    },
    browseSessions(listener) {
      network.browseListeners.add(listener);
      const cancelTimer = clock.startTimer(() => announceSessions(listener), DISCOVERY_DELAY_MS);
      return () => {
        cancelTimer();
        network.browseListeners.delete(listener);
      };
    },
    setPermissionDenied(isDenied) {
      isPermissionDenied = isDenied;
      device.canSend = !isDenied;
    },
    moveComputer(computer, address) {
      computer.host.address = address;
      for (const listener of network.browseListeners) listener.onFound(getSession(computer));
    },
  };
  network.frontOfHouse.host.blockedPorts = [DEFAULT_CONTROL_PORT, DEFAULT_CONTROL_PORT + 1];
  return network;
}
