import type { MidiTransportModule } from '@modules/midi-transport/MidiTransportModule';
import type { Clock } from '@/core/common/clock';
import { rejectAfterTimeout } from '@/core/common/rejectAfterTimeout';
import type { BrowseListener, DiscoveredSession, NetworkService } from './NetworkService';

export const SESSION_SERVICE_TYPE = '_apple-midi._udp';

/** kDNSServiceErr_PolicyDenied: the user refused local network access on iOS. */
const POLICY_DENIED_CODE = -65570;
const RESOLVE_TIMEOUT_MS = 5_000;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
const LINK_LOCAL_PREFIX = '169.254.';

interface FoundService {
  /** Absent until the service is resolved. */
  session?: DiscoveredSession;
}

/** Returns `browseSessions`. All listeners share one native browse. */
export function createSessionBrowser(
  native: MidiTransportModule,
  clock: Clock,
  isOwnSession: (session: DiscoveredSession) => Promise<boolean>
): NetworkService['browseSessions'] {
  const listeners = new Set<BrowseListener>();
  const services = new Map<string, FoundService>();
  // Android before 14 refuses a resolution while another is running.
  let lastResolution = Promise.resolve();

  async function findSession(name: string): Promise<DiscoveredSession | undefined> {
    const resolution = native.resolveService(SESSION_SERVICE_TYPE, name);
    const { addresses, port } = await rejectAfterTimeout(clock, RESOLVE_TIMEOUT_MS, resolution);
    const host =
      addresses.find((address) => !address.startsWith(LINK_LOCAL_PREFIX)) ?? addresses[0];
    return host === undefined ? undefined : { name, host, port };
  }

  /** Resolves after the services found earlier, and retries for as long as `service` is listed. */
  function queueResolution(name: string, service: FoundService, retryDelayMs: number): void {
    const isListed = (): boolean => services.get(name) === service;
    async function resolveService(): Promise<void> {
      if (!isListed()) return;
      const session = await findSession(name).catch(() => undefined);
      if (!session) {
        const nextDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
        clock.startTimer(() => queueResolution(name, service, nextDelayMs), retryDelayMs);
      } else if (!(await isOwnSession(session)) && isListed()) {
        service.session = session;
        for (const listener of listeners) listener.onFound(session);
      }
    }
    lastResolution = lastResolution.then(resolveService).catch(() => undefined);
  }

  function reportError(reason: 'permissionDenied' | 'failed'): void {
    for (const listener of [...listeners]) listener.onError(reason);
  }

  native.addListener('onBonjourFound', ({ name }) => {
    if (listeners.size === 0) return;
    const service = { ...services.get(name) };
    services.set(name, service);
    queueResolution(name, service, FIRST_RETRY_DELAY_MS);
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
