import { getFakePortId } from '@dev/midi.fake';
import { flushPromises } from '@tests/manualClock';
import { advanceTime } from '@tests/networkTime';
import { startStores } from '@tests/testStores';
import { formatHex } from '@/core/protocols/midi/hex';

const OFF_SCREEN_MS = 10_000;

/** Shows a controller that is connected to the demo host on `portName`. */
async function showController(type: 'daw' | 'grid', portName: string) {
  const app = await startStores();
  const id = await app.addController({ type });
  const portId = getFakePortId(portName);
  await app.stores.library
    .getState()
    .configurePorts(id, { midiInPort: portId, midiOutPort: portId });
  const { model } = await app.stores.runtime.getState().startRuntime(id);
  const detachView = app.stores.runtime.getState().attachView(id);
  await advanceTime(app.clock, 2_000);

  /** Resolves to what the controller sends from leaving on. */
  async function leaveController() {
    const sent: string[] = [];
    app.stores.runtime.getState().onTraffic(({ direction, bytes }) => {
      if (direction === 'out') sent.push(formatHex(bytes));
    });
    detachView();
    await advanceTime(app.clock, OFF_SCREEN_MS);
    return sent;
  }
  return { model, leaveController };
}

describe('off screen, a DAW surface', () => {
  test('sends only the releases of what was held', async () => {
    const { model, leaveController } = await showController('daw', 'Demo DAW');
    model.faders.touchFader(0);
    model.buttons.pressButton('play');
    expect(await leaveController()).toEqual(['90 68 00', '90 5E 00']);
  });

  test('does not continue a scan for tracks', async () => {
    const { model, leaveController } = await showController('daw', 'Demo DAW');
    void model.trackFinder.scan();
    await flushPromises();
    expect(model.trackFinder.getState().activity).toBe('scanning');
    expect(await leaveController()).toEqual([]);
  });
});

describe('off screen, a grid', () => {
  test('sends only the releases of what was held', async () => {
    const { model, leaveController } = await showController('grid', 'Demo Clip Host');
    model.pressPad(81, 1);
    model.pressButton(89);
    expect(await leaveController()).toEqual(['90 51 00', 'B0 59 00']);
  });

  test('sends nothing for a running Billboard', async () => {
    const { model, leaveController } = await showController('grid', 'Demo Clip Host');
    model.startBillboard({ text: 'Encore', speed: 4, color: '#FF7A33', look: 'solid', loop: true });
    expect(await leaveController()).toEqual([]);
  });
});
