import { flattenDocument } from '../flattenDestinations';
import { formatHex } from '@/core/protocols/midi/hex';
import { flushPromises } from '../manualClock';
import { advanceTime } from '../networkTime';
import { restartApp, type TestApp } from '../testStores';
import { parseVersion1Json } from '../parseVersion1Json';
import expectedJson from './fixtures/version-1.expected.json';
import snapshot from './fixtures/version-1.storage.json';
import { startReleasedApp } from './releasedApp';

// The last format version 1 build wrote both fixtures: its storage, and what it held in memory.
// They stand for users' data, so they are never regenerated. A new format needs a migration.

const expected: typeof expectedJson = parseVersion1Json(JSON.stringify(expectedJson));

let app: TestApp;

beforeEach(async () => {
  app = await startReleasedApp();
});

const getDraft = ({ stores }: TestApp) => stores.editor.getState().histories.get('synth')?.present;

async function startModel(controllerId: string) {
  const { model } = await app.stores.runtime.getState().startRuntime(controllerId);
  await flushPromises();
  return model;
}

describe('the storage of format version 1', () => {
  test('has no damaged record', async () => {
    await Promise.all(['synth', 'mixer', 'launcher'].map(startModel));
    expect(app.stores.library.getState().damagedIds).toEqual([]);
    expect(app.stores.storage.getState().damagedRecordNames).toEqual([]);
  });

  test('is rewritten once, so the next launch writes no controller', async () => {
    const writeValue = jest.spyOn(app.services.storage, 'writeValue');
    await restartApp(app);
    expect(writeValue.mock.calls.filter(([key]) => key.startsWith('controller'))).toEqual([]);
  });

  test('opens every controller whole and in order', async () => {
    expect((await app.loadAllDocuments()).map(flattenDocument)).toMatchObject(expected.documents);
  });

  test('keeps the images of the controllers and of the draft', () => {
    expect(Object.fromEntries(app.services.images.storedImages)).toEqual(snapshot.images);
  });

  test('restores the unsaved draft', async () => {
    await app.loadAllDocuments();
    expect(getDraft(app)).toMatchObject(expected.draft);
  });

  test('restores the values, page, preset and octave of a modular controller', async () => {
    expect((await startModel('synth')).getLiveState?.()).toMatchObject({
      pageId: 'page-effects',
      presetSlot: 128,
      values: { fader: [33], knob: [4095.75], xy: [10, 20], stepper: [5] },
      octaveShifts: { keyboard: 1 },
    });
  });

  test('restores the octave and root of a grid', async () => {
    expect(await startModel('launcher')).toMatchObject({
      state: { noteSettings: { octave: 2, transposition: 3, scaleIndex: 3 } },
    });
  });

  test('recalls a preset to the stored port', async () => {
    const model = await startModel('synth');
    if (model.type === 'modular') model.recallPreset(1);
    expect(app.services.midi.sentMessages.map(formatHex)).toContain('B0 07 64');
  });

  test('restores the settings', () => {
    expect(app.stores.settings.getState().settings).toMatchObject(expected.settings);
  });

  test('restores the recent controllers', () => {
    expect(app.stores.library.getState().recentIds).toEqual(expected.recentIds);
  });

  test('restores the purchased and the migrated entitlement', () => {
    const { entitlements } = expected;
    expect(app.stores.plan.getState()).toMatchObject({ plan: 'pro', entitlements });
  });

  test('restores the network settings', () => {
    expect(app.stores.network.getState()).toMatchObject(expected.network);
  });

  test('connects a controller to its remembered network session', async () => {
    await startModel('mixer');
    await advanceTime(app.clock, 3_000);
    expect(app.stores.runtime.getState().statuses.get('mixer')?.midi).toBe('connected');
  });

  test('is whole after a save by this version and another launch', async () => {
    await app.loadAllDocuments();
    await app.stores.editor.getState().saveDraft('synth');
    const [grid, modular, daw] = expected.documents;
    const documents = await (await restartApp(app)).loadAllDocuments();
    expect(documents.map(flattenDocument)).toMatchObject([
      grid,
      { pages: expected.draft.pages, presets: modular!.presets },
      daw,
    ]);
  });
});
