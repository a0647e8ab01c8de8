import type { MidiTransportModule } from '@modules/midi-transport/MidiTransportModule';
import type { Clock } from '@/core/common/clock';
import { rejectAfterTimeout } from '@/core/common/rejectAfterTimeout';
import type { BrowseListener, DiscoveredSession, NetworkService } from './NetworkService';

export const SESSION_SERVICE_TYPE = '_apple-midi._udp';

/** kDNSServiceErr_PolicyDenied: the user refused local network access on iOS. */
const POLICY_DENIED_CODE = -65570;
const RESOLVE_TIMEOUT_MS = 5_000;
const LINK_LOCAL_PREFIX = '169.254.';

/** Returns `browseSessions`. All listeners share one native browse. */
export function createSessionBrowser(
  native: MidiTransportModule,
  clock: Clock,
  isOwnSession: (session: DiscoveredSession) => Promise<boolean>
): NetworkService['browseSessions'] {
  const listeners = new Set<BrowseListener>();
  // By name. An entry has no session until it is resolved.
  const services = new Map<string, { session?: DiscoveredSession }>();
  // Android before 13 refuses a resolution while another is running.
  let lastResolution = Promise.resolve();

  async function resolveService(name: string): Promise<void> {
    const service = services.get(name);
    if (!service) return;
    const resolution = native.resolveService(SESSION_SERVICE_TYPE, name);
    const { addresses, port } = await rejectAfterTimeout(clock, RESOLVE_TIMEOUT_MS, resolution);
    const host =
      addresses.find((address) => !address.startsWith(LINK_LOCAL_PREFIX)) ?? addresses[0];
    if (host === undefined) return;
    const session = { name, host, port };
    if ((await isOwnSession(session)) || services.get(name) !== service) return;
    service.session = session;
    for (const listener of listeners) listener.onFound(session);
  }

  function reportError(reason: 'permissionDenied' | 'failed'): void {
    for (const listener of [...listeners]) listener.onError(reason);
  }

  native.addListener('onBonjourFound', ({ name }) => {
    if (listeners.size === 0) return;
    if (!services.has(name)) services.set(name, {});
    // A service that does not resolve stays unlisted, and its address can still be typed in.
    lastResolution = lastResolution.then(() => resolveService(name)).catch(() => undefined);
  });
  native.addListener('onBonjourLost', ({ name }) => {
    const wasReported = services.get(name)?.session !== undefined;
    services.delete(name);
    if (wasReported) for (const listener of listeners) listener.onLost(name);
  });
  native.addListener('onBonjourError', ({ code }) =>
    reportError(code === POLICY_DENIED_CODE ? 'permissionDenied' : 'failed')
  );

  return (listener) => {
    listeners.add(listener);
    for (const { session } of services.values()) if (session) listener.onFound(session);
    if (listeners.size === 1) {
      native.startBrowsing(SESSION_SERVICE_TYPE).catch(() => reportError('failed'));
    }
    return () => {
      if (!listeners.delete(listener) || listeners.size > 0) return;
      services.clear();
      void native.stopBrowsing();
    };
  };
}
