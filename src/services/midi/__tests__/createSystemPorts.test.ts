import { createFakeWindows } from '@dev/windows.fake';
import type { NativeEndpoint } from '@modules/midi-transport/MidiTransportModule';
import { createManualClock, flushPromises } from '@tests/manualClock';
import { createMidiTransportMock } from '@tests/nativeModuleMocks';
import { createNativeTimers } from '../../createNativeTimers';
import { createPacketReceiver } from '../../createPacketReceiver';
import { createSystemPorts } from '../createSystemPorts';

function createDevice(attachmentKey: string, overrides: Partial<NativeEndpoint> = {}) {
  const portIndex = overrides.portIndex ?? 0;
  return (['input', 'output'] as const).map((direction) => ({
    handle: `${attachmentKey}/${direction}/${portIndex}`,
    direction,
    deviceKey: 'Acme/Synth',
    attachmentKey,
    portIndex,
    name: 'Synth',
    portName: '',
    driver: 'usb',
    ...overrides,
  }));
}

function createProvider(native, windows) {
  const packets = createPacketReceiver(native);
  const timers = createNativeTimers(native, packets, windows, createManualClock());
  return createSystemPorts({ native, packets, timers, windows, hasExclusiveOutputs: true });
}

async function startProvider(endpoints: NativeEndpoint[], native = createMidiTransportMock()) {
  const windows = createFakeWindows();
  native.listEndpoints.mockReturnValue(endpoints);
  const provider = createProvider(native, windows);
  await flushPromises();
  function setEndpoints(nextEndpoints: NativeEndpoint[]) {
    native.listEndpoints.mockReturnValue(nextEndpoints);
    native.emit('onMidiEndpointsChanged');
  }
  const listIds = () => provider.listPorts().map(({ id }) => id);
  const listNames = () => provider.listPorts().map(({ name }) => name);
  return { native, windows, provider, setEndpoints, listIds, listNames };
}

describe('the port list', () => {
  test('pairs the two directions of a port', async () => {
    const { provider } = await startProvider(createDevice('1'));
    expect(provider.listPorts()).toMatchObject([
      { name: 'Synth', kind: 'wired', hasInput: true, hasOutput: true },
    ]);
  });

  test('lists a keyboard that only sends', async () => {
    const { provider } = await startProvider(createDevice('1').slice(0, 1));
    expect(provider.listPorts()).toMatchObject([{ hasInput: true, hasOutput: false }]);
  });

  test('numbers the ports of an interface', async () => {
    const endpoints = [...createDevice('1'), ...createDevice('1', { portIndex: 1 })];
    expect((await startProvider(endpoints)).listNames()).toEqual(['Synth Port 1', 'Synth Port 2']);
  });

  test('names the ports of an interface as the interface does', async () => {
    const endpoints = [
      ...createDevice('1', { portName: 'Synth Keys' }),
      ...createDevice('1', { portIndex: 1, portName: 'DAW' }),
    ];
    expect((await startProvider(endpoints)).listNames()).toEqual(['Synth Keys', 'Synth DAW']);
  });

  test.each(['virtual', 'own'])('treats the driver %s as an app', async (driver) => {
    const { provider } = await startProvider(createDevice('1', { driver }));
    expect(provider.listPorts()).toMatchObject([{ kind: 'app' }]);
  });

  test('tells two devices of one model apart', async () => {
    const { listNames } = await startProvider([...createDevice('1'), ...createDevice('2')]);
    expect(listNames()).toEqual(['Synth', 'Synth (2)']);
  });

  test.each(['bluetooth', 'com.apple.AppleMIDIBluetoothDriver'])(
    'treats the driver %s as Bluetooth',
    async (driver) => {
      const { provider } = await startProvider(createDevice('1', { driver }));
      expect(provider.listPorts()).toMatchObject([{ kind: 'bluetooth' }]);
    }
  );

  test.each(['com.apple.AppleMIDIRTPDriver', 'com.apple.AppleMIDINetworkDriver'])(
    "omits the system's network session of the driver %s",
    async (driver) => {
      const endpoints = createDevice('1', { driver });
      expect((await startProvider(endpoints)).listNames()).toEqual([]);
    }
  );

  test('is not read before the MIDI client exists', () => {
    const native = createMidiTransportMock();
    createProvider(native, createFakeWindows()).listPorts();
    expect(native.listEndpoints).not.toHaveBeenCalled();
  });
});

describe('hot-plugging', () => {
  test('keeps the id of a device that is attached again', async () => {
    const { setEndpoints, listIds } = await startProvider(createDevice('1'));
    const expected = listIds();
    setEndpoints([]);
    setEndpoints(createDevice('7'));
    expect(listIds()).toEqual(expected);
  });

  test('ignores the number that Android changes in a USB name', async () => {
    const createNumberedDevice = (key: string) =>
      createDevice(key, {
        name: `Synth#${key} MIDI 1.0`,
        deviceKey: `Acme/Synth#${key} MIDI 1.0/`,
      });
    const { provider, setEndpoints } = await startProvider(createNumberedDevice('123'));
    const expected = provider.listPorts();
    setEndpoints(createNumberedDevice('456'));
    expect(provider.listPorts()).toEqual(expected);
  });

  test('does not give the id of an unplugged device to another of its model', async () => {
    const { setEndpoints, listIds } = await startProvider([
      ...createDevice('1'),
      ...createDevice('2'),
    ]);
    const secondId = listIds()[1];
    setEndpoints(createDevice('2'));
    expect(listIds()).toEqual([secondId]);
  });

  test('reports a port as absent when it was replugged between two notifications', async () => {
    const { provider, setEndpoints } = await startProvider(createDevice('1'));
    const portCounts: number[] = [];
    provider.onPortsChanged(() => portCounts.push(provider.listPorts().length));
    setEndpoints(createDevice('2'));
    expect(portCounts).toEqual([0, 1]);
  });

  test('ignores a notification that changes no port', async () => {
    const { provider, setEndpoints } = await startProvider(createDevice('1'));
    const listener = jest.fn();
    provider.onPortsChanged(listener);
    setEndpoints(createDevice('1'));
    expect(listener).not.toHaveBeenCalled();
  });

  test('finds a device that was attached in the background', async () => {
    const { native, windows, listNames } = await startProvider([]);
    native.listEndpoints.mockReturnValue(createDevice('1'));
    windows.setAppActive(true);
    expect(listNames()).toEqual(['Synth']);
  });

  test('starts again in the foreground after the MIDI client failed', async () => {
    const native = createMidiTransportMock();
    native.startMidi.mockRejectedValueOnce(new Error('no server'));
    const { windows, listNames } = await startProvider(createDevice('1'), native);
    windows.setAppActive(true);
    await flushPromises();
    expect(listNames()).toEqual(['Synth']);
  });
});

describe('an open port', () => {
  test('sends synchronously', async () => {
    const { native, provider, listIds } = await startProvider(createDevice('1'));
    const message = Uint8Array.of(0xb0, 7, 127);
    (await provider.openOutput(listIds()[0])).send(message);
    expect(native.sendMidi.mock.calls).toEqual([['1/output/0', message]]);
  });

  test('sends long SysEx whole, in chunks of at most 256 bytes', async () => {
    const { native, provider, listIds } = await startProvider(createDevice('1'));
    const sysex = [0xf0, ...Array.from({ length: 70_000 }, (_, index) => index % 128), 0xf7];
    (await provider.openOutput(listIds()[0])).send(Uint8Array.from(sysex));
    const chunks = native.sendMidi.mock.calls.map(([, bytes]) => Array.from(bytes));
    expect(chunks.flat()).toEqual(sysex);
    expect(Math.max(...chunks.map(({ length }) => length))).toBe(256);
  });

  test('receives only the bytes of its own endpoint', async () => {
    const { native, provider, listIds } = await startProvider(createDevice('1'));
    const onBytes = jest.fn();
    await provider.openInput(listIds()[0], onBytes);
    native.deliverPacket({ source: '2/input/0', bytes: Uint8Array.of(0xfc) });
    native.deliverPacket({ source: '1/input/0', bytes: Uint8Array.of(0xfa) });
    expect(onBytes.mock.calls).toEqual([[Uint8Array.of(0xfa)]]);
  });

  test('closes its endpoint', async () => {
    const { native, provider, listIds } = await startProvider(createDevice('1'));
    (await provider.openInput(listIds()[0], jest.fn())).close();
    expect(native.closeEndpoint).toHaveBeenCalledWith('1/input/0');
  });

  test('does not close an endpoint that was opened again since', async () => {
    const { native, provider, listIds } = await startProvider(createDevice('1'));
    const staleInput = await provider.openInput(listIds()[0], jest.fn());
    await provider.openInput(listIds()[0], jest.fn());
    staleInput.close();
    expect(native.closeEndpoint).not.toHaveBeenCalled();
  });
});

describe('an exclusive output', () => {
  const NOTE_OFF = Uint8Array.of(0x80, 60, 0);
  const BUSY_ERROR = Object.assign(new Error('busy'), { code: 'ERR_ENDPOINT_BUSY' });

  function fireTimers(native) {
    for (const [taskId] of native.scheduleTimer.mock.calls) native.emit('onTimerDue', { taskId });
  }

  async function openAndEnterBackground({ hasDrained = true } = {}) {
    const context = await startProvider(createDevice('1'));
    const output = await context.provider.openOutput(context.listIds()[0]);
    context.windows.setAppActive(false);
    await flushPromises();
    if (hasDrained) fireTimers(context.native);
    return { ...context, output };
  }

  test('stays open in the background for as long as a cable takes for 1,000 values', async () => {
    const { native } = await openAndEnterBackground({ hasDrained: false });
    expect(native.closeEndpoint).not.toHaveBeenCalled();
    expect(native.scheduleTimer.mock.calls).toEqual([[expect.any(Number), 1000]]);
  });

  test('stays open in the background while a paced SysEx recall continues', async () => {
    const { native, output } = await openAndEnterBackground({ hasDrained: false });
    const [[taskId]] = native.scheduleTimer.mock.calls;
    output.send(Uint8Array.of(0xf0, 0x7d, 0x01, 0xf7));
    native.emit('onTimerDue', { taskId });
    expect(native.closeEndpoint).not.toHaveBeenCalled();
  });

  test('is closed in the background after the last SysEx message', async () => {
    const { native, output } = await openAndEnterBackground({ hasDrained: false });
    output.send(Uint8Array.of(0xf0, 0x7d, 0x01, 0xf7));
    fireTimers(native);
    expect(native.closeEndpoint).toHaveBeenCalledTimes(1);
  });

  test('stays open when the app returns before it has drained', async () => {
    const { native, windows } = await openAndEnterBackground({ hasDrained: false });
    windows.setAppActive(true);
    fireTimers(native);
    expect(native.closeEndpoint).not.toHaveBeenCalled();
  });

  test('is closed in the background after its releases', async () => {
    const { native, provider, windows, listIds } = await startProvider(createDevice('1'));
    const output = await provider.openOutput(listIds()[0]);
    const calls: string[] = [];
    native.sendMidi.mockImplementation(() => calls.push('send'));
    native.closeEndpoint.mockImplementation(() => calls.push('close'));
    windows.onActiveChange(() => output.send(NOTE_OFF));
    windows.setAppActive(false);
    fireTimers(native);
    expect(calls).toEqual(['send', 'close']);
  });

  test('delivers what is sent while it opens again', async () => {
    const { native, windows, output } = await openAndEnterBackground();
    windows.setAppActive(true);
    output.send(NOTE_OFF);
    await flushPromises();
    expect(native.sendMidi.mock.calls).toEqual([['1/output/0', NOTE_OFF]]);
  });

  test('is reported as absent when another app has taken it meanwhile', async () => {
    const { native, provider, windows } = await openAndEnterBackground();
    const portCounts: number[] = [];
    provider.onPortsChanged(() => portCounts.push(provider.listPorts().length));
    native.openEndpoint.mockRejectedValue(BUSY_ERROR);
    windows.setAppActive(true);
    await flushPromises();
    expect(portCounts).toEqual([0, 1]);
  });

  test('is busy while another app holds it', async () => {
    const { native, provider, listIds } = await startProvider(createDevice('1'));
    native.openEndpoint.mockRejectedValueOnce(BUSY_ERROR);
    await provider.openOutput(listIds()[0]).catch(() => undefined);
    expect(provider.listPorts()).toMatchObject([{ isBusy: true }]);
  });

  test('is no longer busy once it opens', async () => {
    const { native, provider, listIds } = await startProvider(createDevice('1'));
    native.openEndpoint.mockRejectedValueOnce(BUSY_ERROR);
    await provider.openOutput(listIds()[0]).catch(() => provider.openOutput(listIds()[0]));
    expect(provider.listPorts()[0].isBusy).toBeUndefined();
  });
});

test('refuses to open an absent port', async () => {
  const { provider } = await startProvider([]);
  await expect(provider.openOutput('system:x')).rejects.toThrow('portId "system:x"');
});
