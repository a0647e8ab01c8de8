import type { Clock } from '@/core/common/clock';
import { createListeners, type Listeners, type Unsubscribe } from '@/core/common/listeners';
import type { PortInfo, PortKind, PortProvider } from '@/core/runtime/ports';
import { createFakeTimerQueue } from './timerQueue.fake';
import { createDemoClipHost } from './hosts/demoClipHost';
import { createDemoDawHosts } from './hosts/demoDaw';
import { createHuiUnit } from './hosts/demoHuiUnit';
import { createMackieUnit } from './hosts/demoMackieUnit';
import type { CreateHost, SimulatedHost } from './hosts/SimulatedHost';

const DEFAULT_PORT_NAME = 'Monitor';
const MAX_RECORDED_COUNT = 200_000;

export interface FakeMidi extends PortProvider {
  /** Everything sent to any fake port. */
  sentMessages: number[][];
  /**
   * `timeMs` is when the port transmits, on the clock that the fake was created with. Scheduled
   * output is reported with its due time, and cancelled output never.
   */
  addSendListener: (
    listener: (message: number[], portName: string, timeMs: number) => void
  ) => Unsubscribe;
  /** Delivers `bytes` as input from a port. `portName` defaults to "Monitor", here and below. */
  injectMessage: (bytes: ArrayLike<number>, portName?: string) => void;
  dropPort: (portName?: string) => void;
  /** `changes` lets the port return under another id or name. */
  restorePort: (portName?: string, changes?: Partial<PortInfo>) => void;
  addPort: (name: string, kind?: PortKind, createHost?: CreateHost) => void;
}

interface FakePort {
  info: PortInfo;
  isPresent: boolean;
  input: Listeners<[Uint8Array]>;
  createHost?: CreateHost;
  host?: SimulatedHost;
}

const createLoopbackHost: CreateHost = (_clock, send) => ({
  receive: send,
  stop: () => undefined,
});

export function getFakePortId(name: string): string {
  return `fake:${name}`;
}

export function createFakeMidi(clock: Clock): FakeMidi {
  const ports = new Map<string, FakePort>();
  const portChanges = createListeners();
  const sends = createListeners<[number[], string, number]>();
  const timerQueue = createFakeTimerQueue(clock);

  function getPort(predicate: (port: FakePort, name: string) => boolean): FakePort {
    const entry = [...ports].find(([name, port]) => predicate(port, name));
    if (!entry) throw new Error(`no fake port matches; the ports are ${[...ports.keys()].join()}`);
    return entry[1];
  }
  const getPortById = (id: string): FakePort => getPort((port) => port.info.id === id);
  const getPortByName = (portName: string): FakePort => getPort((_port, name) => name === portName);

  function transmit(port: FakePort, bytes: Uint8Array, timeMs: number): void {
    const message = Array.from(bytes);
    if (midi.sentMessages.length >= MAX_RECORDED_COUNT) midi.sentMessages.length = 0;
    midi.sentMessages.push(message);
    sends.emit(message, port.info.name, timeMs);
    port.host?.receive(bytes);
  }

  const midi: FakeMidi = {
    sentMessages: [],
    addSendListener: sends.subscribe,
    listPorts: () => [...ports.values()].filter((port) => port.isPresent).map((port) => port.info),
    onPortsChanged: portChanges.subscribe,
    openInput(portId, onBytes) {
      const port = getPortById(portId);
      const unsubscribe = port.input.subscribe(onBytes);
      // A host answers in a later task, as a real one does.
      const host = port.createHost?.(clock, (bytes) => {
        void Promise.resolve(bytes).then(port.input.emit);
      });
      port.host = host;
      return Promise.resolve({
        close() {
          unsubscribe();
          host?.stop();
          if (port.host === host) port.host = undefined;
        },
      });
    },
    openOutput(portId) {
      const port = getPortById(portId);
      return Promise.resolve({
        send(bytes) {
          timerQueue.runDueTasks();
          transmit(port, bytes, clock.getTimeMs());
        },
        enqueue: (bytes, dueMs) => timerQueue.addTask(dueMs, () => transmit(port, bytes, dueMs)),
        close: () => undefined,
      });
    },
    injectMessage(bytes, portName = DEFAULT_PORT_NAME) {
      getPortByName(portName).input.emit(Uint8Array.from(bytes));
    },
    dropPort(portName = DEFAULT_PORT_NAME) {
      timerQueue.runDueTasks();
      getPortByName(portName).isPresent = false;
      portChanges.emit();
    },
    restorePort(portName = DEFAULT_PORT_NAME, changes = {}) {
      const port = getPortByName(portName);
      port.isPresent = true;
      port.info = { ...port.info, ...changes };
      portChanges.emit();
    },
    addPort(name, kind = 'wired', createHost) {
      const info = { id: getFakePortId(name), name, kind, hasInput: true, hasOutput: true };
      ports.set(name, { info, isPresent: true, input: createListeners(), createHost });
      portChanges.emit();
    },
  };
  midi.addPort(DEFAULT_PORT_NAME);
  midi.addPort('Monitor 2');
  midi.addPort('Loopback', 'wired', createLoopbackHost);
  const [mackieMain, mackieExtender] = createDemoDawHosts(createMackieUnit);
  const [huiMain, huiExtender] = createDemoDawHosts(createHuiUnit);
  midi.addPort('Demo DAW', 'wired', mackieMain);
  midi.addPort('Demo Clip Host', 'wired', createDemoClipHost);
  midi.addPort('Demo Extender', 'wired', mackieExtender);
  midi.addPort('Demo HUI', 'wired', huiMain);
  midi.addPort('Demo Second HUI', 'wired', huiExtender);
  return midi;
}
