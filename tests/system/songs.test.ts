import { findMappingProblem } from '@/core/document/validation/remoteProblems';
import { createActionEvent } from '@/core/eventTypes/actionEvents';
import { createEvent } from '@/core/eventTypes/createEvent';
import { movePrograms } from '@/core/editor/setLists/songPrograms';
import { createFixtureId } from '../modularFixtures';
import { addStageLayout } from '../remoteFixtures';
import { createMidiDevice, startStageRig } from '../stageRig';
import { restartApp } from '../testStores';

const createFixedEvent = (id: string, type, fields) =>
  createEvent(id, type, { trigger: 'press', valueMode: 'fixed', ...fields });

const createSong = (name: string, program: number) => ({
  id: name,
  name,
  events: [
    createFixedEvent('keys', 'programChange', { fixedValue: program }),
    createFixedEvent('module', 'programChange', { fixedValue: program, destinationId: 'module' }),
  ],
});

const createPedal = (type: 'cc' | 'programChange') => ({
  id: 'pedal',
  source: { type, destinationId: 'keys', number: 80 },
  events: [createActionEvent('next', { kind: 'nextSong' }, { trigger: 'press' })],
});

const DEVICES = [
  createMidiDevice('Keys', 'Monitor'),
  createMidiDevice('Module', 'Monitor 2', { baseChannel: 3 }),
];

function startShow(pedal = createPedal('cc')) {
  return startStageRig(DEVICES, (document) => ({
    ...document,
    controller: { ...document.controller, remoteMappings: [pedal] },
    setLists: [{ id: 'tour', name: 'Tour', songs: [createSong('One', 1), createSong('Two', 2)] }],
  }));
}

test('a pedal changes the program of its own keyboard and of the other device', async () => {
  const { receiveHex, sent } = await startShow();
  receiveHex('B0 50 7F', 'Monitor');
  expect(sent).toEqual(['Monitor: C0 01', 'Monitor 2: C2 01']);
});

test('a device whose Program Change selects the song gets no program back', async () => {
  const { receiveHex, sent } = await startShow(createPedal('programChange'));
  receiveHex('C0 50', 'Monitor');
  expect(sent).toEqual(['Monitor 2: C2 01']);
});

test('a song that sends the message of the pedal is reported as a loop', async () => {
  const { stores, id } = await startShow();
  const events = [createFixedEvent('echo', 'cc', { number: 80, fixedValue: 127 })];
  const setLists = [{ id: 'tour', name: 'Tour', songs: [{ id: 'one', name: 'One', events }] }];
  const document = { ...stores.library.getState().documents.get(id), setLists };
  expect(findMappingProblem(document, createPedal('cc'))).toMatch(/^This would loop: “One” sends/);
});

test('the current song, and the device that missed it, survive a killed process', async () => {
  const app = await startShow();
  app.services.midi.dropPort('Monitor 2');
  await app.advanceTime(100);
  app.runtime.model.songs.selectSong('Two');
  await app.advanceTime(5_000);

  const restarted = await restartApp(app);
  const { model } = await restarted.stores.runtime.getState().startRuntime(app.id);
  expect(model.songs.getReadout()).toMatchObject({ songNumber: 2, problem: 'Not sent to Module.' });
  expect(restarted.services.midi.sentMessages).toEqual([]);
});

describe('a song with a preset that holds programs', () => {
  /** `createContent` returns the song's events and its preset's values. */
  function startPresetShow(createContent = (_document, content) => content) {
    return startStageRig(DEVICES, (created) => {
      const document = addStageLayout(created, [createPedal('cc')]);
      const [, preset] = document.presets;
      const { events, values } = createContent(document, { events: [], values: preset.values });
      const songs = [{ id: 'one', name: 'One', presetId: preset.id, events }];
      const setLists = [{ id: 'tour', name: 'Tour', songs }];
      return { ...document, presets: [{ ...preset, values }], setLists };
    });
  }

  const startWithMovedPrograms = (events = []) =>
    startPresetShow((document, { values }) =>
      movePrograms(document, { events, values }, createFixtureId)
    );

  test('sends none of them back to the port of the pedal', async () => {
    const { receiveHex, sent } = await startPresetShow();
    receiveHex('B0 50 7F', 'Monitor');
    expect(sent).toEqual(['Monitor 2: C2 02', 'Monitor 2: B2 07 14']);
  });

  test('sends each once to every device after they became its events', async () => {
    const { receiveHex, sent } = await startWithMovedPrograms();
    receiveHex('B0 50 7F', 'Monitor');
    expect(sent).toEqual(['Monitor: C0 02', 'Monitor 2: C2 02', 'Monitor 2: B2 07 14']);
  });

  test('shows the programs of its events on their controls', async () => {
    const { receiveHex, runtime } = await startWithMovedPrograms();
    receiveHex('B0 50 7F', 'Monitor');
    expect(runtime.model.getPresetValues()).toMatchObject({
      'keys-program': [2],
      'module-program': [2],
    });
  });

  test('loses its earlier programs on the same channels', async () => {
    const { receiveHex, sent } = await startWithMovedPrograms(createSong('One', 9).events);
    receiveHex('B0 50 7F', 'Monitor');
    expect(sent).toEqual(['Monitor: C0 02', 'Monitor 2: C2 02', 'Monitor 2: B2 07 14']);
  });
});
