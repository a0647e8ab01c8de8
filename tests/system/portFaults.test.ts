import { getStarterLayout } from '@dev/sampleDocuments';
import { removeDestination } from '@/core/document/destinations/destinations';
import { formatHex } from '@/core/protocols/midi/hex';
import { createPortAssignment } from '@/core/runtime/destinationPorts';
import { flushPromises } from '../manualClock';
import { createMidiDevice, startStageRig } from '../stageRig';
import { startStores, type TestApp } from '../testStores';

const KICK_NOTE_OFF = '89 24 00';

let app: TestApp;

beforeEach(async () => {
  app = await startStores();
});

const getLibrary = () => app.stores.library.getState();

function assignPort(id: string, portName: string) {
  const port = app.stores.hub.listPorts().find(({ name }) => name === portName);
  return getLibrary().configurePorts(id, {
    ...createPortAssignment('midiIn', port),
    ...createPortAssignment('midiOut', port),
  });
}

async function startController(options: Parameters<typeof app.addController>[0]) {
  const id = await app.addController(options);
  await assignPort(id, 'Monitor');
  const runtime = await app.stores.runtime.getState().startRuntime(id);
  await flushPromises();
  return { id, runtime, model: runtime.model };
}

async function startDrumKit() {
  const pages = getStarterLayout('drum-kit').createPages(app.services.createId);
  const controller = await startController({ pages });
  const { model } = controller;
  if (model.type !== 'modular') throw new Error(`model.type is "${model.type}"`);
  const kick = pages[0]!.modules.find(({ label }) => label === 'Kick')!;
  return { ...controller, holdKick: () => model.pressModule(model.findModuleState(kick.id)!, 1) };
}

/** Returns the list that collects what reaches the port from now on. */
function recordMessages(portName: string) {
  const messages: string[] = [];
  app.services.midi.addSendListener((message, receivingPortName) => {
    if (receivingPortName === portName) messages.push(formatHex(message));
  });
  return messages;
}

/** Resolves to what reaches the port from its return onwards. */
async function restorePort() {
  const messages = recordMessages('Monitor');
  app.services.midi.restorePort();
  await flushPromises();
  return messages;
}

describe('a note that was held when its port was lost', () => {
  let id: string;

  beforeEach(async () => {
    const controller = await startDrumKit();
    controller.holdKick();
    app.services.midi.dropPort();
    id = controller.id;
  });

  test('ends although the OSC settings changed meanwhile', async () => {
    await getLibrary().configurePorts(id, {
      isOscEnabled: true,
      oscHost: '127.0.0.1',
      oscPort: 8000,
    });
    expect(await restorePort()).toEqual([KICK_NOTE_OFF]);
  });

  test('ends although the controller moved to another port', async () => {
    await assignPort(id, 'Loopback');
    expect(await restorePort()).toEqual([KICK_NOTE_OFF]);
  });

  test('ends although the controller was deleted', async () => {
    await getLibrary().deleteController(id);
    expect(await restorePort()).toEqual([KICK_NOTE_OFF]);
  });

  test('ends although the controller stopped while the port reopened with a new id', async () => {
    const messages = recordMessages('Monitor');
    app.services.midi.restorePort('Monitor', { id: 'replugged' });
    app.stores.runtime.getState().runtimes.get(id)!.dispose();
    await flushPromises();
    expect(messages).toEqual([KICK_NOTE_OFF]);
  });

  test('is not ended on the port that replaced it', async () => {
    app.services.midi.sentMessages.length = 0;
    await assignPort(id, 'Loopback');
    await flushPromises();
    expect(app.services.midi.sentMessages).toEqual([]);
  });
});

describe('a note that is held on a port which was matched by name', () => {
  let controller: Awaited<ReturnType<typeof startDrumKit>>;

  beforeEach(async () => {
    controller = await startDrumKit();
    app.services.midi.dropPort();
    app.services.midi.addPort('Monitor (2)');
    await flushPromises();
    controller.holdKick();
  });

  test('ends on that port when the chosen port returns', async () => {
    const messages = recordMessages('Monitor (2)');
    await restorePort();
    expect(messages).toEqual([KICK_NOTE_OFF]);
  });

  test('keeps its port when another device of that name is plugged in', async () => {
    app.services.midi.addPort('Monitor (3)');
    await flushPromises();
    expect(controller.runtime.getStatus().midi).toBe('connected');
  });
});

test('a fader touch ends although another controller took the lost port', async () => {
  const { model } = await startController({ type: 'daw' });
  const gridId = await app.addController({ type: 'grid' });
  await assignPort(gridId, 'Monitor');
  if (model.type === 'daw') model.faders.touchFader(0);
  app.services.midi.dropPort();
  await app.stores.runtime.getState().startRuntime(gridId);
  expect(await restorePort()).toContain('90 68 00');
});

test('two DAW controllers that know one port by different ids never both have it', async () => {
  const first = await startController({ type: 'daw' });
  app.services.midi.dropPort();
  app.services.midi.restorePort('Monitor', { id: 'replugged' });
  await startController({ type: 'daw' });
  expect(first.runtime.getStatus().isPreempted).toBe(true);
});

test('a lost device does not take the similarly named port of a device that is removed', async () => {
  const rig = await startStageRig([
    createMidiDevice('Synth', 'Monitor'),
    createMidiDevice('Keys', 'Monitor 2'),
  ]);
  rig.services.midi.dropPort('Monitor');
  await rig.editController((controller) => removeDestination(controller, 'keys'));
  await flushPromises();
  expect(rig.runtime.getStatus().midi).toBe('lost');
});
