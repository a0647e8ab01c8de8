import { getFakePortId } from '@dev/midi.fake';
import { flushPromises } from '@tests/manualClock';
import { restartApp, startStores } from '@tests/testStores';
import { formatHex } from '@/core/protocols/midi/hex';
import { createPortAssignment } from '@/core/runtime/destinationPorts';

let app;

beforeEach(async () => {
  app = await startStores();
});

const getRuntimes = () => app.stores.runtime.getState();
const getStatus = (id) => getRuntimes().statuses.get(id);

async function startController(type, portName = 'Monitor', extraSettings = {}) {
  const id = await app.addController({ type });
  const port = app.stores.hub.listPorts().find(({ name }) => name === portName);
  await app.stores.library.getState().configurePorts(id, {
    ...createPortAssignment('midiIn', port),
    ...createPortAssignment('midiOut', port),
    ...extraSettings,
  });
  await getRuntimes().startRuntime(id);
  await flushPromises();
  return id;
}

test('starting a modular controller connects it and sends nothing', async () => {
  const id = await startController('modular');
  expect([getStatus(id).midi, app.services.midi.sentMessages]).toEqual(['connected', []]);
});

test('the status follows a port that is lost and returns', async () => {
  const id = await startController('modular');
  app.services.midi.dropPort();
  expect(getStatus(id).midi).toBe('lost');
  app.services.midi.restorePort();
  await flushPromises();
  expect(getStatus(id).midi).toBe('connected');
});

test('the DAW or grid controller that was opened last has a shared port', async () => {
  const [dawId, gridId] = [await startController('daw'), await startController('grid')];
  expect([getStatus(dawId).isPreempted, getStatus(gridId).isPreempted]).toEqual([true, false]);
  getRuntimes().attachView(dawId);
  expect([getStatus(dawId).isPreempted, getStatus(gridId).isPreempted]).toEqual([false, true]);
});

test('a modular controller shares a port with a DAW controller', async () => {
  const ids = [await startController('daw'), await startController('modular')];
  expect(ids.map((id) => getStatus(id).midi)).toEqual(['connected', 'connected']);
});

test('a network port stays closed until the user allows it', async () => {
  app.services.midi.addPort('Studio Mac', 'network');
  const id = await startController('modular', 'Studio Mac', { isNetworkMidiEnabled: undefined });
  expect(getStatus(id).midi).toBe('lost');
});

test('Panic silences the channels that the controller uses', async () => {
  const id = await startController('modular');
  getRuntimes().runtimes.get(id).panic();
  expect(app.services.midi.sentMessages.map(formatHex)).toEqual(
    expect.arrayContaining(['B0 40 00', 'B0 7B 00', 'B0 78 00'])
  );
});

test('deleting a controller closes its port', async () => {
  const close = jest.fn();
  const openOutput = jest.spyOn(app.services.midi, 'openOutput');
  openOutput.mockResolvedValue({ send: jest.fn(), close });
  await app.stores.library.getState().deleteController(await startController('modular'));
  expect(openOutput).toHaveBeenCalledWith(getFakePortId('Monitor'));
  expect(close).toHaveBeenCalledTimes(1);
});

describe('backgrounding while no surface is shown', () => {
  test('stores the values that changed meanwhile', async () => {
    const id = await startController('modular');
    app.services.midi.injectMessage([0xb0, 7, 100]);
    app.services.windows.setAppActive(false);
    const restarted = await (await restartApp(app)).stores.runtime.getState().startRuntime(id);
    expect(Object.values(restarted.model.getLiveState().values)).toEqual([[100]]);
  });

  test('writes nothing when no value changed since the last time', async () => {
    await startController('modular');
    for (const isActive of [false, true]) app.services.windows.setAppActive(isActive);
    await flushPromises();
    const writeValue = jest.spyOn(app.services.storage, 'writeValue');
    app.services.windows.setAppActive(false);
    await flushPromises();
    expect(writeValue).not.toHaveBeenCalled();
  });
});
