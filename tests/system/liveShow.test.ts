/** The Live Rig starter, with several features at work at once. */

import { STARTER_LAYOUTS } from '@/content/starters/starterLayouts';
import { configureDestination } from '@/core/document/destinations/destinations';
import { findSongPreset } from '@/core/document/songs';
import { createThruZone } from '@/core/document/remote/thruZones';
import { clearPreset } from '@/core/controllers/modular/presetEdits';
import { exportText, importFile, openFile } from '../controllerFiles';
import { createFixtureId } from '../modularFixtures';
import { createMidiDevice, startStageRig } from '../stageRig';
import { startStores } from '../testStores';

const { createPages, completeDocument } = STARTER_LAYOUTS.find(({ id }) => id === 'live-rig');
const KEYS = createMidiDevice('Keys', 'Monitor', {
  isThruEnabled: true,
  thruZones: [createThruZone('module')],
});
const MODULE = createMidiDevice('Module', 'Monitor 2', { baseChannel: 3 });
const FIRST_SONG_PIANO_LEVEL = 112;

async function startShow() {
  const rig = await startStageRig([KEYS], (created) => {
    const pages = createPages(createFixtureId);
    const document = completeDocument({ ...created, pages }, createFixtureId);
    return { ...document, controller: configureDestination(document.controller, MODULE, 'module') };
  });
  const { model } = rig.runtime;
  const getDocument = () => rig.stores.library.getState().documents.get(rig.id);
  const findState = (kind, label) =>
    model.findModuleState(
      getDocument().pages[0].modules.find(
        (module) => module.kind === kind && module.label === label
      ).id
    );
  return {
    ...rig,
    model,
    getDocument,
    findState,
    pressPedal: () => rig.receiveHex('B0 50 7F B0 50 00', 'Monitor'),
    listSent: (prefix: string) => rig.sent.filter((text) => text.startsWith(prefix)),
    getLevel: (label) => model.getPresetValues()[findState('fader', label).module.id][0],
  };
}

test('the pedal on Keys sends one program to each synthesizer', async () => {
  const { pressPedal, sent } = await startShow();
  pressPedal();
  expect(sent.filter((text) => text.includes(': C'))).toEqual([
    'Monitor: C0 00',
    'Monitor 2: C2 59',
  ]);
});

test('a song ends the fade of the last one at its own levels', async () => {
  const show = await startShow();
  show.model.recallPreset(show.getDocument().presets.find(({ name }) => name === 'Silence').slot);
  await show.advanceTime(1_000);
  show.pressPedal();
  await show.advanceTime(5_000);
  expect(show.listSent('Monitor: B0 07').at(-1)).toBe('Monitor: B0 07 70');
});

test('a song replaces a morph that has not reached its targets', async () => {
  const show = await startShow();
  show.model.beginValueTouch(show.findState('xy', 'Morph')).setPositions([0, 0]);
  show.pressPedal();
  await show.advanceTime(1_000);
  expect(show.getLevel('Piano')).toBe(FIRST_SONG_PIANO_LEVEL);
});

test('a song keeps a thru note sounding', async () => {
  const show = await startShow();
  show.receiveHex('90 3C 64');
  show.pressPedal();
  await show.advanceTime(1_000);
  expect(show.listSent('Monitor 2: 82')).toEqual([]);
});

test('a key that was held through Panic plays again', async () => {
  const show = await startShow();
  show.receiveHex('90 3C 64');
  show.runtime.panic();
  show.receiveHex('80 3C 00 90 3C 64 80 3C 00');
  expect(show.sent.filter((text) => /: [89]2/.test(text)).map((text) => text.slice(-8))).toEqual([
    '92 3C 64',
    '82 3C 00',
    '92 3C 64',
    '82 3C 00',
  ]);
});

test('a clock port that returns gets the tempo of the song that it missed', async () => {
  const show = await startShow();
  show.runtime.midiClock.start();
  show.services.midi.dropPort('Monitor 2');
  await show.advanceTime(500);
  show.model.songs.selectSong(show.getDocument().setLists[0].songs[2].id);
  show.services.midi.restorePort('Monitor 2');
  await show.advanceTime(1_000);
  show.sent.length = 0;
  await show.advanceTime(10_000);
  expect(show.listSent('Monitor 2: F8').length / 24 / (10 / 60)).toBeCloseTo(96, 0);
});

test('a song whose preset was cleared still sends its programs', async () => {
  const show = await startShow();
  await show.stores.library.getState().updateDocument(show.id, (old) => clearPreset(old, 1));
  show.pressPedal();
  expect(show.sent).toEqual(['Monitor: C0 00', 'Monitor 2: C2 59']);
});

test('the pedal still plays the show after a refund', async () => {
  const show = await startShow();
  show.services.billing.ownedProductIds = [];
  await show.stores.plan.getState().refreshEntitlements();
  expect(show.stores.plan.getState().plan).not.toBe('pro');
  show.pressPedal();
  expect(show.listSent('Monitor 2: C2')).toEqual(['Monitor 2: C2 59']);
});

describe.each(['a shared file', 'a backup'])('%s', (kind) => {
  const exportShow = async (show) =>
    openFile((await exportText(show, kind === 'a backup' ? undefined : show.id)).text);

  /** Ids are left out, because an import may replace them. */
  const describeSongs = (document) =>
    document.setLists[0].songs.map((song) => ({
      texts: [song.name, song.key, song.cue, song.tempoBpm],
      programs: song.events.map(({ destinationId, fixedValue }) => [destinationId, fixedValue]),
      levels: Object.values(findSongPreset(document, song).values),
      pageName: document.pages.find(({ id }) => id === song.pageId).name,
    }));

  test('brings the set list to another device', async () => {
    const show = await startShow();
    const other = await startStores();
    await importFile(other, await exportShow(show));
    const [imported] = await other.loadAllDocuments();
    expect(describeSongs(imported)).toEqual(describeSongs(show.getDocument()));
  });
});
