import { getFakePortId } from '@dev/midi.fake';
import { addDestination, removeDestination } from '@/core/document/destinations/destinations';
import { createEvent } from '@/core/eventTypes/createEvent';
import { setModuleDestination } from '@/core/editor/edits/destinationEdits';
import { formatHex, parseHex } from '@/core/protocols/midi/hex';
import {
  decodeOscPacket,
  encodeOscMessage,
  formatOscMessage,
} from '@/core/protocols/osc/oscPackets';
import { summarizeConnection } from '@/core/runtime/connectionSummary';
import { flushPromises } from '../manualClock';
import { createFixtureId, createFixtureModule, createFixturePage } from '../modularFixtures';
import { advanceTime } from '../networkTime';
import { startStores } from '../testStores';

const FRAME = [0, 0, 10, 10];
const MIXER_ADDRESS = '192.168.1.99';

function createMidiDestination(id, name, portName, baseChannel = 1) {
  const portId = getFakePortId(portName);
  const input = { midiInPort: portId, midiInPortName: portName };
  const output = { midiOutPort: portId, midiOutPortName: portName };
  return { id, name, protocol: 'midi', baseChannel, ...input, ...output };
}

const KEYS = createMidiDestination('keys', 'Keys', 'Monitor');
const MODULE = createMidiDestination('module', 'Module', 'Monitor 2');
const MIXER = {
  id: 'mixer',
  protocol: 'osc',
  oscHost: MIXER_ADDRESS,
  oscPort: 10023,
  isOscEnabled: true,
};

function createModule(kind, label, type, fields, moduleFields = {}) {
  const events = [createEvent(createFixtureId(), type, fields)];
  return createFixtureModule(kind, label, FRAME, { ...moduleFields, events });
}

const MODULES = [
  createModule('fader', 'Keys level', 'cc', { number: 7 }),
  createModule('fader', 'Module level', 'cc', { number: 7, destinationId: 'module' }),
  createModule('pad', 'Keys note', 'note', { number: 60 }),
  createModule('pad', 'Module note', 'note', { number: 62, destinationId: 'module' }),
  createModule('button', 'Keys drone', 'note', { number: 36 }, { buttonMode: 'toggle' }),
  createModule('fader', 'Keys delayed', 'cc', { number: 20, delayMs: 100 }),
];

let app;
let sent: string[];

beforeEach(async () => {
  app = await startStores();
  sent = [];
  app.services.midi.addSendListener((message, portName) => {
    sent.push(`${portName}: ${formatHex(message)}`);
  });
});

async function startRig(destinations = [KEYS, MODULE], type = 'modular') {
  const { library, runtime: runtimes, hub } = app.stores;
  const document = app.createDocument({ type, pages: [createFixturePage('Main', MODULES)] });
  const { id } = document.controller;
  await library
    .getState()
    .addDocument({ ...document, controller: { ...document.controller, destinations } });
  const runtime = await runtimes.getState().startRuntime(id);
  const detachView = runtimes.getState().attachView(id);
  await advanceTime(app.clock, 100);
  const model = runtime.model;
  const getState = (label) =>
    model.findModuleState(MODULES.find((module) => module.label === label).id);
  return {
    id,
    document,
    runtime,
    model,
    detachView,
    getState,
    setToTop: (label) => model.enterPosition(getState(label), 1),
    press: (label) => model.pressModule(getState(label), 1),
    getSummary: () =>
      summarizeConnection(runtime.getController(), runtime.getStatus(), hub.listPorts()),
    editController: (edit) =>
      library
        .getState()
        .updateDocument(id, (current) => ({ ...current, controller: edit(current.controller) })),
  };
}

describe('routing', () => {
  test('an event goes to its device, and otherwise to the first', async () => {
    const rig = await startRig();
    rig.setToTop('Module level');
    rig.setToTop('Keys level');
    expect(sent).toEqual(['Monitor 2: B0 07 7F', 'Monitor: B0 07 7F']);
  });

  test('an event inherits the channel of its device', async () => {
    const rig = await startRig([KEYS, { ...MODULE, baseChannel: 3 }]);
    rig.setToTop('Module level');
    expect(sent).toEqual(['Monitor 2: B2 07 7F']);
  });

  test('the events of a removed device go to the first', async () => {
    const rig = await startRig();
    await rig.editController((controller) => removeDestination(controller, 'module'));
    rig.setToTop('Module level');
    expect(sent).toEqual(['Monitor: B0 07 7F']);
  });

  test('removing the first device makes the second the default', async () => {
    const rig = await startRig();
    await rig.editController((controller) => removeDestination(controller, 'keys'));
    await flushPromises();
    rig.setToTop('Keys level');
    expect(sent).toEqual(['Monitor 2: B0 07 7F']);
  });

  test('a device that the Editor set for a selection is used after Save', async () => {
    const rig = await startRig();
    const edit = setModuleDestination(rig.document.pages[0].id, [MODULES[0].id], 'midi', 'module');
    app.stores.editor.getState().applyEdit(rig.id, edit);
    await app.stores.editor.getState().saveDraft(rig.id);
    rig.setToTop('Keys level');
    expect(sent).toEqual(['Monitor 2: B0 07 7F']);
  });

  test('a missing device never takes the similarly named port of another', async () => {
    app.services.midi.dropPort('Monitor 2');
    const rig = await startRig();
    rig.setToTop('Module level');
    expect(sent).toEqual([]);
  });
});

describe('feedback', () => {
  const getPositions = (rig) =>
    ['Keys level', 'Module level'].map((label) => rig.getState(label).positions[0]);

  test('CC 7 moves only the control of the device that sent it', async () => {
    const rig = await startRig();
    app.services.midi.injectMessage(parseHex('B0 07 00'), 'Monitor');
    app.services.midi.injectMessage(parseHex('B0 07 7F'), 'Monitor 2');
    expect(getPositions(rig)).toEqual([0, 1]);
  });

  test('a control does not move its twin on another device', async () => {
    const rig = await startRig();
    const [keysPosition] = getPositions(rig);
    rig.setToTop('Module level');
    expect(getPositions(rig)).toEqual([keysPosition, 1]);
  });

  test('a controller that was left shows the latest value when it is opened again', async () => {
    const rig = await startRig();
    rig.detachView();
    await startRig();
    app.services.midi.injectMessage(parseHex('B0 07 10 07 7F'), 'Monitor 2');
    app.stores.runtime.getState().attachView(rig.id);
    expect(getPositions(rig)[1]).toBe(1);
  });

  test('controllers that were left do not repeat a message in the traffic log', async () => {
    for (let index = 0; index < 3; index++) (await startRig()).detachView();
    app.services.midi.injectMessage(parseHex('B0 07 10'));
    expect(app.stores.trafficLog.listMessagesAfter(0)).toHaveLength(1);
  });

  test('a DAW controller does not read an added device as its host', async () => {
    const rig = await startRig([KEYS, MODULE], 'daw');
    app.services.midi.injectMessage(parseHex('E0 00 40'), 'Monitor 2');
    expect(rig.model.isHostOnline()).toBe(false);
  });
});

describe('losing one device', () => {
  test('names it in the status', async () => {
    const rig = await startRig();
    app.services.midi.dropPort('Monitor 2');
    expect(rig.getSummary()).toMatchObject({ status: 'lost', text: 'Module lost' });
  });

  test('says so when another app holds its port', async () => {
    app.services.midi.restorePort('Monitor 2', { isBusy: true });
    jest.spyOn(app.services.midi, 'openOutput').mockRejectedValue(new Error('busy'));
    const rig = await startRig([MODULE]);
    expect(rig.getSummary().text).toBe('Monitor 2 is in use by another app');
  });

  test('keeps a latched note of the other sounding', async () => {
    const rig = await startRig();
    rig.press('Keys drone').release();
    app.services.midi.dropPort('Monitor 2');
    expect(sent).toEqual(['Monitor: 90 24 7F']);
  });

  test('keeps a delayed event of the other', async () => {
    const rig = await startRig();
    rig.setToTop('Keys delayed');
    app.services.midi.dropPort('Monitor 2');
    await advanceTime(app.clock, 200);
    expect(sent).toEqual(['Monitor: B0 14 7F']);
  });

  test('releases only its own notes when it returns', async () => {
    const rig = await startRig();
    rig.press('Keys note');
    rig.press('Module note');
    app.services.midi.dropPort('Monitor 2');
    sent.length = 0;
    app.services.midi.restorePort('Monitor 2');
    await flushPromises();
    expect(sent).toEqual(['Monitor 2: 80 3E 00']);
  });

  test('names the separate note output of a grid', async () => {
    const host = createMidiDestination('midi', undefined, 'Monitor');
    const rig = await startRig(
      [host, createMidiDestination('notes', undefined, 'Loopback')],
      'grid'
    );
    app.services.midi.dropPort('Loopback');
    expect([rig.getSummary().text, rig.runtime.getStatus().midi]).toEqual([
      'Loopback lost',
      'connected',
    ]);
  });
});

test('Panic silences the channel of each device', async () => {
  const rig = await startRig([KEYS, { ...MODULE, baseChannel: 3 }]);
  rig.runtime.panic();
  expect(sent.filter((text) => text.endsWith('7B 00'))).toEqual([
    'Monitor: B0 7B 00',
    'Monitor 2: B2 7B 00',
  ]);
});

test('the status names a device that has no port yet', async () => {
  const rig = await startRig([KEYS]);
  await rig.editController((controller) => addDestination(controller, 'midi', 'added'));
  expect(rig.getSummary().text).toBe('Device 2 not set up');
});

test('a second MIDI device needs PRO', async () => {
  app = await startStores('daw');
  const rig = await startRig([KEYS]);
  expect(
    await rig.editController((controller) => addDestination(controller, 'midi', 'added'))
  ).toBe('locked');
});

describe('OSC', () => {
  const SUBSCRIBED_MIXER = { ...MIXER, connectMessages: ['/info'], repeatMessages: ['/xremote'] };

  /** `reply` answers the sender of the last datagram. */
  async function startMixer() {
    const received: string[] = [];
    let lastSender;
    const socket = await app.services.network.lan.addHost(MIXER_ADDRESS).openSocket(10023, {
      onError: () => undefined,
      onDatagram(bytes, sender) {
        received.push(...decodeOscPacket(bytes).map(formatOscMessage));
        lastSender = sender;
      },
    });
    const reply = () => socket.send(encodeOscMessage({ address: '/info', args: [] }), lastSender);
    return { received, reply };
  }

  test('sends the connection messages once and repeats the others', async () => {
    const mixer = await startMixer();
    await startRig([KEYS, SUBSCRIBED_MIXER]);
    await advanceTime(app.clock, 19_000);
    expect(mixer.received).toEqual(['/info', '/xremote', '/xremote', '/xremote']);
  });

  test('stops repeating when the controller leaves the screen', async () => {
    const mixer = await startMixer();
    (await startRig([KEYS, SUBSCRIBED_MIXER])).detachView();
    await advanceTime(app.clock, 19_000);
    expect(mixer.received).toEqual(['/info', '/xremote']);
  });

  test('an address is unconfirmed until it replies', async () => {
    const mixer = await startMixer();
    const rig = await startRig([
      { id: 'midi', protocol: 'midi', baseChannel: 1 },
      SUBSCRIBED_MIXER,
    ]);
    expect(rig.getSummary().status).toBe('unconfirmed');
    mixer.reply();
    await advanceTime(app.clock, 100);
    expect(rig.getSummary().status).toBe('connected');
  });

  test('a misspelled host is reported as OSC, not as the MIDI port', async () => {
    const port = createMidiDestination('midi', undefined, 'Monitor');
    const rig = await startRig([port, { ...MIXER, oscHost: 'studio.locl' }]);
    expect(rig.getSummary().text).toBe('OSC lost');
  });

  test('a controller keeps the reason when another with the same host is deleted', async () => {
    const destinations = [KEYS, { ...MIXER, oscHost: 'studio.locl' }];
    const [first, second] = [await startRig(destinations), await startRig(destinations)];
    await app.stores.library.getState().deleteController(second.id);
    expect(first.runtime.getStatus().destinations.get('mixer').oscProblem).toEqual({
      type: 'hostNotFound',
    });
  });
});
