import type { MidiTransportModule } from '@modules/midi-transport/MidiTransportModule';
import type { Clock } from '@/core/common/clock';
import type { PacketReceiver } from '../createPacketReceiver';
import { createNativeUdp } from './createNativeUdp';
import { createSessionBrowser, SESSION_SERVICE_TYPE } from './createSessionBrowser';
import type { DiscoveredSession, NetworkService } from './NetworkService';

/** Loopback, cellular and tunnel interfaces, which no computer on the local network can reach. */
const UNREACHABLE_INTERFACE_PATTERN = /^(lo|pdp_ip|rmnet|ccmni|v4-|clat|u?tun|ipsec)/;

export function createNativeNetwork(
  native: MidiTransportModule,
  packets: PacketReceiver,
  clock: Clock,
  deviceName: string
): NetworkService {
  const advertisedPorts = new Set<number>();

  // Compares addresses, because the system renames a service whose name is taken.
  async function isOwnSession({ host, port }: DiscoveredSession): Promise<boolean> {
    if (!advertisedPorts.has(port)) return false;
    return (await native.listInterfaces()).some(({ address }) => address === host);
  }

  return {
    ...createNativeUdp(native, packets),
    browseSessions: createSessionBrowser(native, clock, isOwnSession),
    advertiseSession(name, port) {
      advertisedPorts.add(port);
      // A session that is not advertised can still be reached by its address.
      native.publishService(SESSION_SERVICE_TYPE, name, port).catch(() => undefined);
      return () => {
        advertisedPorts.delete(port);
        void native.unpublishService(port);
      };
    },
    async listLocalAddresses() {
      return (await native.listInterfaces())
        .filter(({ name }) => !UNREACHABLE_INTERFACE_PATTERN.test(name))
        .map(({ address }) => address);
    },
    getDeviceName: () => deviceName,
  };
}
