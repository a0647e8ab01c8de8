import { copyDocument } from '@/core/document/copyWithNewIds';
import { removeDestination } from '@/core/document/destinations/destinations';
import { findDocumentProblems } from '@/core/document/validation/documentValidation';
import { listRequiredFeatures } from '@/core/document/plans/requiredFeatures';
import { findMappingProblem } from '@/core/document/validation/remoteProblems';
import { createThruZone } from '@/core/document/remote/thruZones';
import { createEvent } from '@/core/eventTypes/createEvent';
import { encodeOscMessage } from '@/core/protocols/osc/oscPackets';
import { createFixtureId } from '../modularFixtures';
import { addStageLayout, createMapping, PEDAL } from '../remoteFixtures';
import { createMidiDevice, startStageRig } from '../stageRig';
import { restartApp } from '../testStores';
import { createOscHost, OSC_HOST_ADDRESS, OSC_HOST_PORTS, OSC_RECEIVE_PORT } from './soak/oscHost';

const KEYS = createMidiDevice('Keys', 'Monitor');
const MODULE = createMidiDevice('Module', 'Monitor 2');
const PLAY_DRONE = { kind: 'setModule', targetId: 'drone' };
const PAGE_DOWN = { type: 'key', code: 'PageDown' };

async function startRemote(mappings, destinations = [KEYS, MODULE]) {
  const rig = await startStageRig(destinations, (document) => addStageLayout(document, mappings));
  return {
    ...rig,
    getSlot: () => rig.runtime.model.getPresetSlot(),
    getDocument: () => rig.stores.library.getState().documents.get(rig.id),
  };
}

/** What is sent to `fromPortName` returns on the input of `toPortName`. */
function addEcho(rig, fromPortName, toPortName = fromPortName) {
  rig.services.midi.addSendListener((message, portName) => {
    if (portName !== fromPortName) return;
    rig.clock.startTimer(() => rig.services.midi.injectMessage(message, toPortName), 20);
  });
}

describe('two presses run the actions twice', () => {
  test.each([
    ['a normal pedal', [127, 0, 127, 0], undefined],
    ['a reversed pedal', [0, 127, 0, 127], undefined],
    ['a pedal that sends no release', [127, 127], undefined],
    ['a half-damper pedal that wavers', [5, 60, 70, 62, 70, 127, 30, 0, 64, 127, 0], undefined],
    ['a latching switch', [127, 0], 'latching'],
    ['a learned pedal that reports its rest first', [0, 127, 0, 127, 0], 'high'],
    ['a pedal that was swapped for a reversed one', [0, 127, 0, 127], 'high'],
  ])('of %s', async (_name, values, polarity) => {
    const rig = await startRemote([createMapping({ ...PEDAL, polarity })]);
    for (const value of values) rig.services.midi.injectMessage([0xb0, 80, value]);
    expect(rig.getSlot()).toBe(2);
  });

  test.each([
    ['note', '90 50 01 90 50 00 90 50 7F 80 50 40'],
    ['programChange', 'C0 50 C0 50'],
  ])('of a %s', async (type, hex) => {
    const rig = await startRemote([createMapping({ ...PEDAL, type })]);
    rig.receiveHex(hex);
    expect(rig.getSlot()).toBe(2);
  });

  test('of a hardware key', async () => {
    const rig = await startRemote([createMapping(PAGE_DOWN)]);
    for (const isDown of [true, false, true, false]) rig.runtime.receiveKey('PageDown', isDown);
    expect(rig.getSlot()).toBe(2);
  });
});

describe('a mapping ignores', () => {
  test('another device', async () => {
    const rig = await startRemote([createMapping(PEDAL)]);
    rig.receiveHex('B0 50 7F', 'Monitor 2');
    expect(rig.getSlot()).toBeUndefined();
  });

  test('another channel', async () => {
    const rig = await startRemote([createMapping({ ...PEDAL, channel: 2 })]);
    rig.receiveHex('B0 50 7F');
    expect(rig.getSlot()).toBeUndefined();
  });

  test('everything while its controller is off screen', async () => {
    const rig = await startRemote([createMapping(PEDAL), createMapping(PAGE_DOWN)]);
    rig.detachView();
    rig.receiveHex('B0 50 7F');
    rig.runtime.receiveKey('PageDown', true);
    expect(rig.sent).toEqual([]);
  });
});

test('an OSC message runs the actions', async () => {
  const rig = await startRemote(
    [createMapping({ type: 'osc', destinationId: 'desk', address: '/go' })],
    [
      KEYS,
      MODULE,
      {
        id: 'desk',
        protocol: 'osc',
        isOscEnabled: true,
        oscHost: OSC_HOST_ADDRESS,
        oscPort: OSC_HOST_PORTS[0],
        oscReceivePort: OSC_RECEIVE_PORT,
      },
    ]
  );
  const { lan, device } = rig.services.network;
  const host = await createOscHost(lan);
  host.sendPacket(encodeOscMessage({ address: '/go', args: [] }), device.address);
  await rig.advanceTime(100);
  expect(rig.getSlot()).toBe(1);
});

test('an expression pedal moves a linked fader', async () => {
  const mapping = createMapping(PEDAL, { kind: 'setModule', targetId: 'level' }, 'change');
  const rig = await startRemote([mapping]);
  rig.receiveHex('B0 50 20');
  await rig.advanceTime(20);
  rig.receiveHex('B0 50 21');
  expect(rig.sent).toEqual(['Monitor 2: B0 07 20', 'Monitor 2: B0 07 21']);
});

test('a mapped message is not passed thru', async () => {
  const keys = { ...KEYS, isThruEnabled: true, thruZones: [createThruZone('module')] };
  const rig = await startRemote([createMapping(PEDAL, { kind: 'panic' })], [keys, MODULE]);
  rig.receiveHex('B0 50 7F');
  expect(rig.sent).not.toContain('Monitor 2: B0 50 7F');
});

test('a message of a mapping goes to the default device once its own is removed', async () => {
  const fields = { number: 9, trigger: 'press', destinationId: 'module' };
  const events = [createEvent(createFixtureId(), 'cc', fields)];
  const rig = await startRemote([{ ...createMapping(PEDAL), events }]);
  await rig.editController((controller) => removeDestination(controller, 'module'));
  rig.receiveHex('B0 50 7F');
  expect(rig.sent).toEqual(['Monitor: B0 09 7F']);
});

test.each([
  ['lifting the pedal', (rig) => rig.receiveHex('B0 50 00')],
  ['losing the pedal', (rig) => rig.services.midi.dropPort('Monitor')],
  ['leaving', (rig) => rig.detachView()],
  ['deleting the mapping', (rig) => rig.editController((old) => ({ ...old, remoteMappings: [] }))],
])('%s releases the note that the pedal holds', async (_name, interrupt) => {
  const rig = await startRemote([createMapping(PEDAL, PLAY_DRONE)]);
  rig.receiveHex('B0 50 7F');
  expect(rig.sent).toEqual(['Monitor 2: 90 24 7F']);
  await interrupt(rig);
  expect(rig.sent.slice(1)).toEqual(['Monitor 2: 80 24 00']);
});

describe('a recall', () => {
  async function startProgramRecall() {
    const rig = await startRemote([]);
    await rig.editController((controller) => ({ ...controller, programChangeTarget: 'preset' }));
    return rig;
  }

  test('by a pedal sends the program to every other device', async () => {
    const rig = await startRemote([createMapping(PEDAL)]);
    rig.receiveHex('B0 50 7F');
    expect(rig.sent).toEqual(['Monitor 2: C0 01', 'Monitor 2: B0 07 0A']);
  });

  test('by a hardware key sends the program to every device', async () => {
    const rig = await startRemote([createMapping(PAGE_DOWN)]);
    rig.runtime.receiveKey('PageDown', true);
    expect(rig.sent).toEqual(['Monitor: C0 01', 'Monitor 2: C0 01', 'Monitor 2: B0 07 0A']);
  });

  test('by Program Change sends the program to every other device', async () => {
    const rig = await startProgramRecall();
    rig.receiveHex('C0 01');
    expect(rig.sent).toEqual(['Monitor 2: C0 02', 'Monitor 2: B0 07 14']);
  });

  test('by Program Change is not repeated by devices that echo', async () => {
    const rig = await startProgramRecall();
    addEcho(rig, 'Monitor');
    addEcho(rig, 'Monitor 2');
    rig.receiveHex('C0 00');
    await rig.advanceTime(2_000);
    expect(rig.getSlot()).toBe(1);
  });

  test('by Program Change ends when another device returns the program', async () => {
    const rig = await startProgramRecall();
    addEcho(rig, 'Monitor 2', 'Monitor');
    rig.receiveHex('C0 00');
    await rig.advanceTime(2_000);
    expect(rig.getSlot()).toBe(5);
  });
});

describe('a mapping whose recall sends its own message', () => {
  const MAPPING = createMapping({
    type: 'cc',
    destinationId: 'module',
    number: 7,
    polarity: 'low',
  });

  test('gets a message that names the control', async () => {
    const rig = await startRemote([MAPPING]);
    expect(findMappingProblem(rig.getDocument(), MAPPING)).toMatch(
      /^This would loop: “level” sends the same message back to Module\./
    );
  });

  test('gets a message that names the song', async () => {
    const rig = await startRemote([]);
    const events = [createEvent(createFixtureId(), 'cc', { number: 80 })];
    const setLists = [{ id: 'tour', name: 'Tour', songs: [{ id: 'one', name: 'Intro', events }] }];
    const mapping = createMapping(PEDAL, { kind: 'nextSong' });
    expect(findMappingProblem({ ...rig.getDocument(), setLists }, mapping)).toMatch(
      /“Intro” sends/
    );
  });

  test('gets a message that names the page that it opens', async () => {
    const rig = await startRemote([]);
    const events = [createEvent(createFixtureId(), 'cc', { number: 80 })];
    const page = { ...rig.getDocument().pages[0], events };
    const mapping = createMapping(PEDAL, { kind: 'goToPage', targetId: page.id });
    expect(findMappingProblem({ ...rig.getDocument(), pages: [page] }, mapping)).toMatch(
      /“Main” sends/
    );
  });

  test('gets a message when it sends its own Program Change', async () => {
    const rig = await startRemote([]);
    const source = { type: 'programChange', destinationId: 'keys', number: 5 };
    const fields = { valueMode: 'fixed', fixedValue: 5 };
    const events = [createEvent(createFixtureId(), 'programChange', fields)];
    expect(findMappingProblem(rig.getDocument(), { source, events })).toMatch(/^This would loop/);
  });

  test('is not run by the echo', async () => {
    const rig = await startRemote([MAPPING]);
    addEcho(rig, 'Monitor 2');
    rig.receiveHex('B0 07 00', 'Monitor 2');
    await rig.advanceTime(2_000);
    expect(rig.getSlot()).toBe(1);
  });
});

describe('the document', () => {
  test('reports a mapping whose device was removed', async () => {
    const mapping = createMapping({ ...PEDAL, destinationId: 'drums' });
    const rig = await startRemote([mapping]);
    expect(findMappingProblem(rig.getDocument(), mapping)).toMatch(/device was removed/);
  });

  test('refuses a mapping past the limit', async () => {
    const rig = await startRemote(Array.from({ length: 129 }, () => createMapping(PEDAL)));
    expect(findDocumentProblems(rig.getDocument()).map(({ message }) => message)).toEqual([
      'A controller can have at most 128 remote mappings.',
    ]);
  });

  test('points the mappings of a copy at the copied modules', async () => {
    const rig = await startRemote([createMapping(PEDAL, PLAY_DRONE)]);
    const copy = copyDocument(rig.getDocument(), createFixtureId, rig.clock.getTimestamp());
    const [{ events }] = copy.controller.remoteMappings;
    expect(events[0].action.targetId).toBe(copy.pages[0].modules[3].id);
  });

  test('keeps its mappings over a restart', async () => {
    const mappings = [createMapping(PEDAL), createMapping(PAGE_DOWN)];
    const [document] = await (await restartApp(await startRemote(mappings))).loadAllDocuments();
    expect(document.controller.remoteMappings).toEqual(mappings);
  });

  test('needs the remote mappings feature', async () => {
    const rig = await startRemote([createMapping(PEDAL)]);
    expect(listRequiredFeatures(rig.getDocument())).toContain('remoteMappings');
  });
});
