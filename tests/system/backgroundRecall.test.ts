import { createDemoComputer } from '@dev/network/demoComputer';
import { createFixtureModule } from '@tests/modularFixtures';
import { createWidePage } from '@tests/modularHarness';
import { advanceTime } from '@tests/networkTime';
import { startStores } from '@tests/testStores';
import { formatHex } from '@/core/protocols/midi/hex';
import { createPortAssignment } from '@/core/runtime/destinationPorts';
import { createPeerPort } from '@/core/runtime/network/peers';

const FADER_COUNT = 1000;
const FADERS_PER_CHANNEL = 64;
/** Above the bank, data entry and pedal controllers, and below the RPN and NRPN ones. */
const CONTROLLER_NUMBERS = Array.from({ length: 96 }, (_, number) => number).filter(
  (number) => ![0, 6, 32, 38, 64].includes(number)
);
const ADDRESS = { name: 'Synthesizer', host: '192.168.1.80', port: 5004 };

const createFaders = (delayMs: number) =>
  Array.from({ length: FADER_COUNT }, (_, index) => {
    const number = CONTROLLER_NUMBERS[index % FADERS_PER_CHANNEL];
    const channel = 1 + Math.floor(index / FADERS_PER_CHANNEL);
    const events = [{ type: 'cc', number, channel, delayMs }];
    return createFixtureModule('fader', `F${index}`, [0, 0, 4, 20], { events });
  });

/** Recalls 1,000 values to `port`. The returned function enters the background. */
async function startRecall(app, port, delayMs = 0) {
  const faders = createFaders(delayMs);
  const document = app.createDocument({ pages: [createWidePage(faders)] });
  const values = Object.fromEntries(faders.map(({ id }) => [id, [9]]));
  const presets = [{ id: 'preset', slot: 1, name: 'Preset', values }];
  const { library, runtime } = app.stores;
  const { id } = document.controller;
  await library.getState().addDocument({ ...document, presets });
  await library.getState().configurePorts(id, createPortAssignment('midiOut', port));
  const { model } = await runtime.getState().startRuntime(id);
  const detachView = runtime.getState().attachView(id);
  await advanceTime(app.clock, 100);
  model.recallPreset(1);
  await advanceTime(app.clock, 200);
  return function enterBackground() {
    app.services.windows.setAppActive(false);
    detachView();
  };
}

async function joinSynthesizer() {
  const app = await startStores();
  const { lan, device } = app.services.network;
  const receivedMessages = new Set<string>();
  const computer = createDemoComputer({
    clock: app.clock,
    name: ADDRESS.name,
    host: lan.addHost(ADDRESS.host),
    getDeviceAddress: () => ({ host: device.address, port: 5004 }),
    createHost: () => ({
      receive: (message) => receivedMessages.add(formatHex(message)),
      stop: () => undefined,
    }),
  });
  const port = createPeerPort(app.stores.network.getState().joinSession(ADDRESS));
  await advanceTime(app.clock, 500);
  return { app, port, computer, receivedMessages };
}

describe('a recall of 1,000 values that the background interrupts arrives whole', () => {
  test('and once, with delayed events in the queue of the port', async () => {
    const app = await startStores();
    const port = app.stores.hub.listPorts().find(({ name }) => name === 'Monitor');
    (await startRecall(app, port, 150))();
    const countInBackground = app.services.midi.sentMessages.length;
    await advanceTime(app.clock, 2000);
    const messages = app.services.midi.sentMessages.map(formatHex);
    expect([countInBackground, messages.length, new Set(messages).size]).toEqual([
      FADER_COUNT,
      FADER_COUNT,
      FADER_COUNT,
    ]);
  });

  test('over network MIDI', async () => {
    const { app, port, receivedMessages } = await joinSynthesizer();
    (await startRecall(app, port))();
    await advanceTime(app.clock, 100);
    expect(receivedMessages.size).toBe(FADER_COUNT);
  });

  test('over network MIDI that drops the burst, once timers run again', async () => {
    const { app, port, computer, receivedMessages } = await joinSynthesizer();
    const enterBackground = await startRecall(app, port);
    computer.host.isOnline = false;
    enterBackground();
    await advanceTime(app.clock, 100);
    computer.host.isOnline = true;
    app.services.windows.setAppActive(true);
    await advanceTime(app.clock, 10_000);
    expect(receivedMessages.size).toBe(FADER_COUNT);
  });
});
