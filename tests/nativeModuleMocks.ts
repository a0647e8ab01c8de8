import type { AppIntegrationEvents } from '@modules/app-integration/AppIntegrationModule';
import type {
  MidiTransportEvents,
  NativeEndpoint,
  NativePacket,
} from '@modules/midi-transport/MidiTransportModule';

function createEventEmitter<TEvents extends Record<keyof TEvents, (event: never) => void>>() {
  const subscriptions = new Set<{ eventName: keyof TEvents; listener: (event: never) => void }>();
  return {
    addListener<TName extends keyof TEvents>(eventName: TName, listener: TEvents[TName]) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => void subscriptions.delete(subscription) };
    },
    emit<TName extends keyof TEvents>(eventName: TName, event?: Parameters<TEvents[TName]>[0]) {
      for (const subscription of [...subscriptions]) {
        if (subscription.eventName === eventName) subscription.listener(event as never);
      }
    },
  };
}

const createAsyncMock = () => jest.fn().mockResolvedValue(undefined);

/** These mocks test our side of the contract. They say nothing about the Swift and Kotlin. */
export function createMidiTransportMock() {
  const emitter = createEventEmitter<MidiTransportEvents>();
  const packets: NativePacket[] = [];
  return {
    ...emitter,
    deliverPacket(packet: Pick<NativePacket, 'source' | 'bytes'> & Partial<NativePacket>) {
      packets.push({ host: '', port: 0, arrivalMs: 0, ...packet });
      emitter.emit('onPacketsPending');
    },
    takePackets: jest.fn((maxCount: number) => packets.splice(0, maxCount)),
    startMidi: createAsyncMock(),
    listEndpoints: jest.fn((): NativeEndpoint[] => []),
    openEndpoint: createAsyncMock(),
    closeEndpoint: createAsyncMock(),
    sendMidi: jest.fn(),
    getUptimeMs: jest.fn(() => 0),
    scheduleMidi: jest.fn(),
    scheduleTimer: jest.fn(),
    cancelTask: jest.fn(() => true),
    openSocket: jest.fn((_socketId: number, port: number) => Promise.resolve(port || 50_000)),
    sendDatagram: jest.fn(),
    bindSocket: jest.fn(),
    closeSocket: jest.fn(),
    resolveHost: jest.fn().mockResolvedValue([]),
    listInterfaces: jest.fn().mockResolvedValue([]),
    startBrowsing: createAsyncMock(),
    stopBrowsing: createAsyncMock(),
    resolveService: jest.fn().mockResolvedValue({ addresses: [], port: 0 }),
    publishService: createAsyncMock(),
    unpublishService: createAsyncMock(),
    attachBluetoothDevice: createAsyncMock(),
    detachBluetoothDevice: createAsyncMock(),
    getBluetoothAuthorization: jest.fn().mockReturnValue('notAsked'),
    showAdvertisingScreen: createAsyncMock(),
    startPeripheral: createAsyncMock(),
    stopPeripheral: createAsyncMock(),
    notifyCentral: createAsyncMock(),
  };
}

/** Makes `native` list an endpoint for each peripheral that is handed to it, as the system does. */
export function listAttachedPeripherals(
  native: ReturnType<typeof createMidiTransportMock>,
  name: string
) {
  const endpoint = {
    direction: 'input',
    portIndex: 0,
    name,
    portName: '',
    driver: 'bluetooth',
  } as const;
  native.attachBluetoothDevice.mockImplementation(async (key: string) => {
    native.listEndpoints.mockReturnValue([
      { ...endpoint, handle: key, deviceKey: key, attachmentKey: key },
    ]);
    native.emit('onMidiEndpointsChanged');
  });
}

export function createAppIntegrationMock() {
  return {
    ...createEventEmitter<AppIntegrationEvents>(),
    listActiveWindows: jest.fn(() => [{ windowId: 'main', isFocused: true }]),
    takeLinks: jest.fn((_windowId: string): string[] => []),
    openWindow: createAsyncMock(),
    setSystemGesturesDeferred: createAsyncMock(),
    setWatchedKeys: createAsyncMock(),
    publishShortcuts: createAsyncMock(),
    readAppGroupString: jest.fn().mockReturnValue(null),
    getContentName: jest.fn().mockReturnValue(null),
  };
}
