import fc from 'fast-check';

import { getFakePortId } from '@dev/midi.fake';
import { flushPromises } from '@tests/manualClock';
import { createFixtureId, createFixtureModule } from '@tests/modularFixtures';
import { createModuleRow, createWidePage, openPageWindow } from '@tests/modularHarness';
import { restartApp, startStores } from '@tests/testStores';
import { createKeyswitchEntry } from '@/core/moduleKinds/keyswitchEntries';
import { formatHex } from '@/core/protocols/midi/hex';

const createFaders = (count: number, firstChannel = 1) =>
  Array.from({ length: count }, (_, index) =>
    createFixtureModule('fader', `F${index}`, [0, 0, 4, 20], {
      events: [
        { type: 'cc', number: index % 100, channel: firstChannel + Math.floor(index / 100) },
      ],
    })
  );

const createPreset = (slot: number, modules, getValues) => ({
  id: `preset-${slot}`,
  slot,
  name: `Preset ${slot}`,
  values: Object.fromEntries(modules.map((module) => [module.id, getValues(module)])),
});

/** Starts a controller on the Monitor port that recalls its presets by Program Change. */
async function startController(app, modules, presets) {
  const document = app.createDocument({ pages: modules.map(createWidePage) });
  const { id } = document.controller;
  const library = app.stores.library.getState();
  const controller = { ...document.controller, programChangeTarget: 'preset' };
  await library.addDocument({ ...document, controller, presets });
  const portId = getFakePortId('Monitor');
  await library.configurePorts(id, { midiInPort: portId, midiOutPort: portId });
  const { model } = await app.stores.runtime.getState().startRuntime(id);
  await flushPromises();
  const attachView = () => app.stores.runtime.getState().attachView(id);
  return { id, model, pages: document.pages, attachView };
}

function startFaders(app, count: number, value: number) {
  const faders = createFaders(count);
  return startController(app, [faders], [createPreset(1, faders, () => [value])]);
}

describe('a recall of 1,000 values arrives whole', () => {
  async function startRecall() {
    const app = await startStores();
    const { model, attachView } = await startFaders(app, 1000, 9);
    const detachView = attachView();
    model.recallPreset(1);
    app.clock.advance(200);
    return { ...app, detachView };
  }

  test('after leaving', async () => {
    const app = await startRecall();
    app.detachView();
    app.clock.advance(2000);
    expect(app.services.midi.sentMessages).toHaveLength(1000);
  });

  test('after switching to another controller', async () => {
    const app = await startRecall();
    app.detachView();
    (await startFaders(app, 1, 0)).attachView();
    app.clock.advance(2000);
    expect(app.services.midi.sentMessages).toHaveLength(1000);
  });

  test('in the background, where no timer fires', async () => {
    const app = await startRecall();
    app.services.windows.setAppActive(false);
    app.detachView();
    expect(app.services.midi.sentMessages).toHaveLength(1000);
  });
});

test('only the controller on screen recalls by Program Change', async () => {
  const app = await startStores();
  const [first, second] = [await startFaders(app, 1, 1), await startFaders(app, 1, 2)];
  first.attachView()();
  second.attachView()();
  first.attachView();
  app.services.midi.injectMessage([0xc0, 0]);
  expect(app.services.midi.sentMessages.map(formatHex)).toEqual(['B0 00 01']);
});

test('values, page and preset survive a kill five seconds after the change', async () => {
  const app = await startStores();
  const { id, model, attachView } = await startFaders(app, 1, 9);
  attachView();
  model.recallPreset(1);
  model.setLastPageId('chorus');
  // Continuous feedback must not postpone the save.
  for (let elapsedMs = 0; elapsedMs < 5000; elapsedMs += 100) {
    app.services.midi.injectMessage([0xb0, 0, elapsedMs % 200 ? 20 : 21]);
    app.clock.advance(100);
    await flushPromises();
  }
  const restarted = await (await restartApp(app)).stores.runtime.getState().startRuntime(id);
  const { values, pageId, presetSlot } = restarted.model.getLiveState();
  const [level] = Object.values(values).flat();
  expect([level >= 20, pageId, presetSlot]).toEqual([true, 'chorus', 1]);
});

test('the state of a grid controller survives a kill five seconds after the change', async () => {
  const app = await startStores();
  const id = await app.addController({ type: 'grid' });
  const { model } = await app.stores.runtime.getState().startRuntime(id);
  model.startBillboard({ text: 'Encore', speed: 4, color: '#FF7A33', look: 'solid', loop: true });
  for (let second = 0; second < 5; second++) {
    app.clock.advance(1000);
    await flushPromises();
  }
  const restarted = await (await restartApp(app)).stores.runtime.getState().startRuntime(id);
  expect(restarted.model.getLiveState().lastBillboard.text).toBe('Encore');
});

test('a held note keeps sounding when the library saves a label on another page', async () => {
  const app = await startStores();
  const pad = createModuleRow([['pad', 'Kick', { events: [{ type: 'note' }] }]]);
  const { id, model, pages, attachView } = await startController(app, [pad, createFaders(1)], []);
  attachView();
  openPageWindow(model, app.clock, pages[0]).press('Kick', 0.5, 0);
  const renamedPage = { ...pages[1], modules: [{ ...pages[1].modules[0], label: 'New' }] };
  await app.stores.library
    .getState()
    .updateDocument(id, (document) => ({ ...document, pages: [document.pages[0], renamedPage] }));
  expect(app.services.midi.sentMessages.map(formatHex)).toEqual(['90 3C 7F']);
});

describe('after any sequence of touches, recalls, leaving and backgrounding', () => {
  const LATCH_NOTES = [40, 41];
  const DRONE_NOTE = 50;

  function createBank(mode: string, notes: number[]) {
    const entries = notes.map((note) => createKeyswitchEntry(createFixtureId, `N${note}`, note));
    return ['keyswitch', mode, { keyswitch: { mode, entries } }];
  }

  const createTouchedModules = () =>
    createModuleRow([
      ['fader', 'Volume', { cc: 7 }],
      ['knob', 'Volume twin', { cc: 7 }],
      ['fader', 'Mod', { cc: 1, isExcludedFromPresets: true }],
      ['xy', 'Space', { cc: [1, 13], defaultValues: [0, 0] }],
      ['button', 'Chorus', { buttonMode: 'toggle', cc: 93 }],
      ['button', 'Drone', { buttonMode: 'toggle', events: [{ type: 'note', number: DRONE_NOTE }] }],
      createBank('tap', [0, 1, 2]),
      createBank('latch', LATCH_NOTES),
    ]);

  const touch = fc.record({
    phase: fc.constantFrom('down', 'down', 'move', 'move', 'up'),
    id: fc.integer({ min: 0, max: 3 }),
    x: fc.integer({ min: 0, max: 8 * 360 }),
    y: fc.integer({ min: 0, max: 240 }),
  });
  const step = fc.oneof(
    { weight: 10, arbitrary: touch },
    { weight: 3, arbitrary: fc.record({ slot: fc.integer({ min: 1, max: 2 }) }) },
    { weight: 3, arbitrary: fc.record({ waitMs: fc.integer({ min: 1, max: 120 }) }) },
    { weight: 1, arbitrary: fc.constantFrom({ exit: 'leave' }, { exit: 'background' }) }
  );

  async function playSteps(steps) {
    const app = await startStores();
    const { clock, services } = app;
    // The first page makes a recall last long enough to be interrupted before the second is sent.
    const pages = [createFaders(150, 2), createTouchedModules()];
    const presets = [0, 1].map((index) =>
      createPreset(index + 1, pages.flat(), ({ keyswitch, defaultValues }) =>
        keyswitch ? [index] : defaultValues.map(() => (index ? 127 : 20))
      )
    );
    const { model, attachView, ...controller } = await startController(app, pages, presets);
    const view = openPageWindow(model, clock, controller.pages[1]);
    let detachView = attachView();
    for (const { phase, slot, waitMs, exit, ...point } of steps) {
      if (phase) view.router.routeTouches(phase, [point], clock.getTimeMs());
      if (slot) model.recallPreset(slot);
      if (waitMs) clock.advance(waitMs);
      if (!exit) continue;
      if (exit === 'background') services.windows.setAppActive(false);
      view.cancelAll();
      detachView();
      services.windows.setAppActive(true);
      detachView = attachView();
    }
    view.cancelAll();
    clock.advance(1000);
    return { view, model, faders: pages[0], messages: services.midi.sentMessages };
  }

  function createReceiver(messages) {
    const receiver = { values: new Map(), soundingNotes: new Set(), keyswitch: 0 };
    for (const [status, number, value] of messages) {
      if (status >> 4 === 0xb) receiver.values.set(`${(status & 15) + 1}/${number}`, value);
      if (status === 0x80) receiver.soundingNotes.delete(number);
      if (status === 0x90) receiver.soundingNotes.add(number);
      if (status === 0x90 && number <= 2) receiver.keyswitch = number;
    }
    return receiver;
  }

  test('a model receiver holds what the screen shows', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 60 }), async (steps) => {
        const { view, model, faders, messages } = await playSteps(steps);
        const { values, soundingNotes, keyswitch } = createReceiver(messages);
        const getReceived = (number: number, channel = 1) =>
          values.get(`${channel}/${number}`) ?? 0;
        const shownValues = model.getPresetValues();
        expect({
          volume: [view.getValue('Volume'), view.getValue('Volume twin')],
          mod: [view.getValue('Mod'), view.getValue('Space X')],
          spaceY: view.getValue('Space Y'),
          chorus: view.isChecked('Chorus') ? 127 : 0,
          keyswitch: [0, 1, 2].find((note) => view.isChecked(`N${note}`)),
          notes: new Set([
            ...LATCH_NOTES.filter((note) => view.isChecked(`N${note}`)),
            ...(view.isChecked('Drone') ? [DRONE_NOTE] : []),
          ]),
          faders: faders.map(({ id }) => shownValues[id][0]),
        }).toEqual({
          volume: [getReceived(7), getReceived(7)],
          mod: [getReceived(1), getReceived(1)],
          spaceY: getReceived(13),
          chorus: getReceived(93),
          keyswitch,
          notes: soundingNotes,
          faders: faders.map(({ events: [event] }) => getReceived(event.number, event.channel)),
        });
      }),
      { numRuns: 100 }
    );
  });
});
