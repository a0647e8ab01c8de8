import { getFakePortId } from '@dev/midi.fake';
import { createFaderPage } from '@dev/sampleDocuments';
import { flushPromises } from '@tests/manualClock';
import { startStores } from '@tests/testStores';

const VOLUME_STATUS_AND_NUMBER = [0xb0, 7];
/** One second, and the frame on which its timer fires. */
const BACKLOG_TIMEOUT_MS = 1_020;

/** Opens three controllers on one port. The first two are idle. */
async function openControllers() {
  const { stores, services, clock, addController } = await startStores();
  const portId = getFakePortId('Monitor');

  async function openController() {
    const page = createFaderPage(1, services.createId);
    const id = await addController({ pages: [page] });
    await stores.library.getState().configurePorts(id, { midiInPort: portId, midiOutPort: portId });
    const { model } = await stores.runtime.getState().startRuntime(id);
    await flushPromises();
    const getPosition = () => model.findModuleState(page.modules[0].id).positions[0];
    return { id, model, getPosition };
  }

  return {
    controllers: [await openController(), await openController(), await openController()],
    runtimeStore: stores.runtime.getState(),
    midi: services.midi,
    clock,
    receiveVolume: (value) => services.midi.injectMessage([...VOLUME_STATUS_AND_NUMBER, value]),
  };
}

test('every idle controller follows its port', async () => {
  const { controllers, clock, receiveVolume } = await openControllers();
  receiveVolume(127);
  clock.advance(BACKLOG_TIMEOUT_MS);
  expect(controllers.map(({ getPosition }) => getPosition())).toEqual([1, 1, 1]);
});

test('an idle controller applies only the last of several values', async () => {
  const { controllers, clock, receiveVolume } = await openControllers();
  const onChange = jest.fn();
  controllers[0].model.onModuleChange(onChange);
  [10, 20, 30].forEach(receiveVolume);
  clock.advance(BACKLOG_TIMEOUT_MS);
  expect(onChange).toHaveBeenCalledTimes(1);
});

test('an idle controller is up to date as soon as it is shown', async () => {
  const { controllers, runtimeStore, receiveVolume } = await openControllers();
  receiveVolume(127);
  runtimeStore.attachView(controllers[0].id);
  expect(controllers[0].getPosition()).toBe(1);
});

test('the backlog of a controller that is shown is not reported as traffic', async () => {
  const { controllers, runtimeStore, receiveVolume } = await openControllers();
  receiveVolume(127);
  const onTraffic = jest.fn();
  runtimeStore.onTraffic(onTraffic);
  runtimeStore.attachView(controllers[0].id);
  expect(onTraffic).not.toHaveBeenCalled();
});

test('an idle controller keeps the value that arrived just before its port was lost', async () => {
  const { controllers, midi, receiveVolume } = await openControllers();
  receiveVolume(127);
  midi.dropPort();
  expect(controllers[0].getPosition()).toBe(1);
});

test('a controller stays idle when its port returns', async () => {
  const { controllers, midi, receiveVolume } = await openControllers();
  midi.dropPort();
  midi.restorePort();
  await flushPromises();
  receiveVolume(127);
  expect(controllers[0].getPosition()).toBeLessThan(1);
});
