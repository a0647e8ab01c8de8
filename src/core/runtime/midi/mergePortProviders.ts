import type { Clock } from '@/core/common/clock';
import { createListeners } from '@/core/common/listeners';
import { createStreamParser } from '@/core/protocols/midi/streamParser';
import type { OpenInput, OpenOutput, PortInfo, PortProvider } from '../ports';
import { createSharedInput } from './sharedInput';

interface SharedConnection<TConnection> {
  opening: Promise<TConnection>;
  referenceCount: number;
}

interface ConnectionPool<TConnection> {
  acquire: (portId: string) => Promise<{ connection: TConnection; release: () => void }>;
  /** Removes the connections of absent ports, so that a returning port is opened again. */
  evictAbsent: (ports: readonly PortInfo[]) => void;
}

function createConnectionPool<TConnection extends { close: () => void }>(
  open: (portId: string) => Promise<TConnection>
): ConnectionPool<TConnection> {
  const pool = new Map<string, SharedConnection<TConnection>>();
  return {
    async acquire(portId) {
      const shared = pool.get(portId) ?? { opening: open(portId), referenceCount: 0 };
      pool.set(portId, shared);
      shared.referenceCount++;
      const removeFromPool = (): void => {
        if (pool.get(portId) === shared) pool.delete(portId);
      };
      try {
        const connection = await shared.opening;
        const release = (): void => {
          if (--shared.referenceCount > 0) return;
          removeFromPool();
          connection.close();
        };
        return { connection, release };
      } catch (error) {
        removeFromPool();
        throw error;
      }
    },
    evictAbsent(ports) {
      for (const portId of pool.keys()) {
        if (!ports.some((port) => port.id === portId)) pool.delete(portId);
      }
    },
  };
}

/**
 * Merges `providers` into one. Each port is opened once and reference-counted, and its input is
 * parsed once: every listener receives the same complete message. `listPorts` returns
 * the same array until the ports change.
 */
export function mergePortProviders(providers: readonly PortProvider[], clock: Clock): PortProvider {
  const changes = createListeners();
  const siblingIdsByPortId = new Map<string, readonly string[]>();
  let ports = readPorts();

  function readPorts(): PortInfo[] {
    const presentPorts = providers.flatMap((provider) => provider.listPorts());
    const ids = presentPorts.map(({ id }) => id);
    for (const id of ids) siblingIdsByPortId.set(id, ids);
    return presentPorts;
  }

  function getProvider(portId: string): PortProvider {
    const provider = providers.find((candidate) =>
      candidate.listPorts().some((port) => port.id === portId)
    );
    if (!provider) throw new Error(`no provider lists portId "${portId}"`);
    return provider;
  }

  const outputs = createConnectionPool(async (portId) => getProvider(portId).openOutput(portId));
  const inputs = createConnectionPool(async (portId) => {
    const { subscribe, receiveMessage } = createSharedInput(clock);
    const { parse } = createStreamParser(receiveMessage);
    const { close } = await getProvider(portId).openInput(portId, parse);
    return { subscribe, close };
  });

  for (const provider of providers) {
    provider.onPortsChanged(() => {
      ports = readPorts();
      inputs.evictAbsent(ports);
      outputs.evictAbsent(ports);
      changes.emit();
    });
  }

  return {
    listPorts: () => ports,
    onPortsChanged: changes.subscribe,
    listSiblingIds: (portId) => siblingIdsByPortId.get(portId) ?? [],
    async openInput(portId, onBytes): Promise<OpenInput> {
      const { connection, release } = await inputs.acquire(portId);
      const subscription = connection.subscribe(onBytes);
      return {
        setIdle: subscription.setIdle,
        close() {
          subscription.close();
          release();
        },
      };
    },
    async openOutput(portId): Promise<OpenOutput> {
      const { connection, release } = await outputs.acquire(portId);
      return { send: connection.send, enqueue: connection.enqueue, close: release };
    },
  };
}
