import { describeStoppedInputs } from '@/core/document/destinations/destinationUsage';
import { listTargetUserNames } from '@/core/document/events/eventOwners';
import { createThruZone } from '@/core/document/remote/thruZones';
import { deleteModules } from '@/core/editor/edits/moduleEdits';
import { deletePage } from '@/core/editor/edits/pageEdits';
import { listOpenerNames } from '@/stores/libraryEntry';
import { createFixtureModule, createFixturePage } from '../modularFixtures';
import { addStageLayout, createMapping, PEDAL } from '../remoteFixtures';
import { createMidiDevice, startStageRig } from '../stageRig';
import { restartApp } from '../testStores';

const DEVICES = [
  createMidiDevice('Keys', 'Monitor', { thruZones: [createThruZone('module')] }),
  createMidiDevice('Module', 'Monitor 2'),
];
const MORPH = createFixtureModule('fader', 'Blend', [0, 0, 5, 20], {
  morphPresetIds: ['preset-1', 'preset-2'],
});
const SECOND_PAGE = createFixturePage('Second', [MORPH]);

async function startShow(action = { kind: 'nextSong' }) {
  const rig = await startStageRig(DEVICES, (created) => {
    const document = addStageLayout(created, [createMapping(PEDAL, action)]);
    const song = {
      id: 'a',
      name: 'Intro',
      presetId: 'preset-1',
      pageId: SECOND_PAGE.id,
      events: [],
    };
    const setLists = [{ id: 'tour', name: 'Tour', songs: [song] }];
    return { ...document, pages: [...document.pages, SECOND_PAGE], setLists };
  });
  return {
    ...rig,
    document: rig.stores.library.getState().documents.get(rig.id),
    applyEdit: (edit) => rig.stores.editor.getState().applyEdit(rig.id, edit),
  };
}

test('deleting a module names the remote mapping that sets it', async () => {
  const { applyEdit, document } = await startShow({ kind: 'setModule', targetId: 'level' });
  expect(applyEdit(deleteModules(document.pages[0].id, ['level'])).notice).toMatch(
    /^The remote mapping of CC 80 has/
  );
});

test('deleting a page names the song that shows it', async () => {
  const { applyEdit } = await startShow();
  expect(applyEdit(deletePage(SECOND_PAGE.id)).notice).toMatch(/^The song “Intro” has/);
});

test('a preset is used by morphs, songs and actions', async () => {
  const { document } = await startShow({ kind: 'recallPreset', targetId: 'preset-1' });
  expect(listTargetUserNames(document, new Set(['preset-1']))).toEqual([
    '“Blend”',
    'the song “Intro”',
    'the remote mapping of CC 80',
  ]);
});

test('a controller that opens another is known after a restart, before it is loaded', async () => {
  const app = await startShow({ kind: 'openController', targetId: 'mixer' });
  const { entries } = (await restartApp(app)).stores.library.getState();
  expect(listOpenerNames(entries, 'mixer')).toEqual([app.document.controller.name]);
});

test.each([
  ['keys', '1 remote mapping and 1 thru zone will stop working.'],
  ['module', '1 thru zone will stop working.'],
])('removing the device %s says what stops', async (destinationId, expected) => {
  const { document } = await startShow();
  expect(describeStoppedInputs(document.controller, destinationId)).toBe(expected);
});
