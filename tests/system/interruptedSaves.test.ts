import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import { createFaderPage } from '@dev/sampleDocuments';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { createGridState } from '@/core/document/gridStateSchema';
import { listImageUris } from '@/core/document/listImageUris';
import { acceptEdit } from '@/core/editor/edits/edit';
import { createCustomButton, setCustomButton } from '@/core/controllers/daw/customButtons';
import { getDawSettings, setSixteenStrips } from '@/core/controllers/daw/dawSettings';
import { selectLiveHost } from '@/core/controllers/grid/live/hostChoice';
import { setControllerNotes } from '@/core/controllers/modular/controllerNotes';
import { clearPreset, storePreset } from '@/core/controllers/modular/presetEdits';
import { moveSong } from '@/core/editor/setLists/setListEdits';
import { addBankToController } from '@/stores/addBankToController';
import { DRAFT_WRITE_DELAY_MS } from '@/stores/draftStorage';
import { importFile, openFile } from '../controllerFiles';
import { convertFile } from '../convertFile';
import { createExpressionMap } from '../importFixtures';
import { flushPromises } from '../manualClock';
import { restartApp, startStores, type TestApp } from '../testStores';
import { addStudioLayout } from './combined/studioLayout';
import { createReleasedApp, startReleasedApp } from './releasedApp';

const BACKUP = openFile(
  readFileSync('src/core/document/file/__tests__/fixtures/version-1.faderloom.json')
);
const PRESET = { id: 'verse', slot: 1, name: 'Verse', values: {} };
const BILLBOARD_MESSAGE = {
  id: 'hello',
  text: 'Hello',
  speed: 5,
  color: '#FF0000',
  look: 'solid',
  loop: true,
} as const;

const STUDIO_SESSION = { name: 'Studio', host: '127.0.0.1', port: 5004 };

type LibraryApp = Awaited<ReturnType<typeof startWithLibrary>>;

async function startWithLibrary() {
  const app = await startStores();
  const pages = [1, 2].map((faderCount) => createFaderPage(faderCount, app.services.createId));
  const ids = {
    modular: await app.addController({ pages }),
    daw: await app.addController({ type: 'daw' }),
    grid: await app.addController({ type: 'grid' }),
  };
  await app.stores.library
    .getState()
    .updateDocument(ids.modular, (document) => storePreset(document, PRESET));
  await flushPromises();
  return { ...app, ids };
}

/** Everything that the user expects to find again after a restart. */
async function describeUserData({ services, stores, loadAllDocuments }: TestApp) {
  const documents = await loadAllDocuments();
  const { runtime, editor, settings, plan, network, storage, library } = stores;
  const describeController = async (document: ControllerDocument) => {
    const { controller, pages } = document;
    const { model } = await runtime.getState().startRuntime(controller.id);
    return {
      // A move may respace the order numbers, so only the sequence counts.
      document: { ...document, controller: { ...controller, order: 0 } },
      images: await Promise.all(listImageUris(document).map(services.images.readImage)),
      editorPages: editor.getState().histories.get(controller.id)?.present.pages ?? pages,
      liveState: model.getLiveState?.(),
    };
  };
  const userData = {
    controllers: await Promise.all(documents.map(describeController)),
    recentIds: library.getState().recentIds,
    settings: settings.getState().settings,
    migrations: plan.getState().entitlements.filter(({ source }) => source === 'migration'),
    peers: network.getState().peers,
    damage: [...storage.getState().damagedRecordNames, ...library.getState().damagedIds],
  };
  return JSON.parse(JSON.stringify(userData)) as typeof userData;
}

const getLibrary = ({ stores }: TestApp) => stores.library.getState();
const moveLastToFront = (app: TestApp) =>
  getLibrary(app).moveController(getLibrary(app).entries.at(-1)!.controller.id, 0);

function updateDocument(
  app: LibraryApp,
  type: keyof LibraryApp['ids'],
  edit: (document: ControllerDocument) => ControllerDocument
) {
  return getLibrary(app).updateDocument(app.ids[type], edit);
}

async function editDraft({ stores, clock, ids }: LibraryApp, name: string) {
  stores.editor
    .getState()
    .applyEdit(ids.modular, (layout) =>
      acceptEdit({ ...layout, pages: layout.pages.map((page) => ({ ...page, name })) })
    );
  clock.advance(2 * DRAFT_WRITE_DELAY_MS);
  await flushPromises();
}

const addStudio = (app: LibraryApp) => updateDocument(app, 'modular', addStudioLayout);

interface SavingOperation {
  prepare?: (app: LibraryApp) => Promise<unknown>;
  run: (app: LibraryApp) => unknown;
}

/** Interrupts `operation` at its first write, then its second, and so on until it completes. */
async function* interruptAtEachWrite({ prepare, run }: SavingOperation) {
  for (let writeCount = 0, isComplete = false; !isComplete; writeCount++) {
    const app = await startWithLibrary();
    await prepare?.(app);
    await flushPromises();
    const oldData = await describeUserData(app);
    app.services.storage.remainingWriteCount = writeCount;
    await run(app);
    await flushPromises();
    isComplete = app.services.storage.remainingWriteCount > 0;
    const newData = await describeUserData(app);
    yield { oldData, newData, restoredData: await describeUserData(await restartApp(app)) };
  }
}

const OPERATIONS: Record<string, SavingOperation> = {
  'adding a controller': { run: (app) => app.addController() },
  'duplicating a controller': {
    run: (app) => getLibrary(app).duplicateController(app.ids.modular),
  },
  'renaming a controller': { run: (app) => getLibrary(app).renameController(app.ids.daw, 'Mix') },
  'choosing ports': {
    run: (app) => getLibrary(app).configurePorts(app.ids.modular, { midiOutPort: 'port' }),
  },
  'a move that respaces the order': {
    async prepare(app) {
      for (let moveCount = 0; moveCount < 10; moveCount++) await moveLastToFront(app);
    },
    run: moveLastToFront,
  },
  'deleting a controller that has a draft': {
    prepare: (app) => editDraft(app, 'Draft'),
    run: (app) => getLibrary(app).deleteController(app.ids.modular),
  },
  'marking a controller as opened': { run: (app) => getLibrary(app).markOpened(app.ids.grid) },
  'changing every part of a controller': {
    run: (app) =>
      updateDocument(app, 'modular', ({ controller, pages }) => ({
        controller: { ...controller, name: 'Edited' },
        pages: pages.map((page) => ({ ...page, name: 'Edited' })),
        presets: [{ ...PRESET, name: 'Edited' }],
      })),
  },
  'replacing a draft': {
    prepare: (app) => editDraft(app, 'Older'),
    run: (app) => editDraft(app, 'Newer'),
  },
  'discarding a draft': {
    prepare: (app) => editDraft(app, 'Draft'),
    run: ({ stores, ids }) => stores.editor.getState().discardDraft(ids.modular),
  },
  'storing a preset': {
    run: (app) =>
      updateDocument(app, 'modular', (document) =>
        storePreset(document, { ...PRESET, name: 'Chorus' })
      ),
  },
  'clearing a preset': {
    run: (app) => updateDocument(app, 'modular', (document) => clearPreset(document, PRESET.slot)),
  },
  'saving notes': {
    run: (app) =>
      updateDocument(app, 'modular', (document) => setControllerNotes(document, 'Tune down')),
  },
  'Save in the Editor, with the removal of its draft': {
    prepare: (app) => editDraft(app, 'Draft'),
    run: ({ stores, ids }) => stores.editor.getState().saveDraft(ids.modular),
  },
  'saving a custom button': {
    run: (app) =>
      updateDocument(app, 'daw', (document) =>
        setCustomButton(
          document,
          'record2',
          createCustomButton('event', getDawSettings(document).template, 'record2')
        )
      ),
  },
  'saving a billboard message': {
    run: (app) =>
      updateDocument(app, 'grid', (document) => ({
        ...document,
        grid: { ...createGridState(), billboardMessages: [BILLBOARD_MESSAGE] },
      })),
  },
  'adding devices, thru, a pedal, a patch dump, page rules and a set list': { run: addStudio },
  'moving a song': {
    prepare: addStudio,
    run: (app) => updateDocument(app, 'modular', moveSong('show', 'Soft-song', 2)),
  },
  'storing the current song, its tempo and a comparison': {
    prepare: addStudio,
    run({ stores, services, ids }) {
      const detachView = stores.runtime.getState().attachView(ids.modular);
      const { model } = stores.runtime.getState().runtimes.get(ids.modular)!;
      model.songs.selectSong('Loud-song');
      model.enterPosition(model.findModuleState('P9'), 0);
      model.pressModule(model.findModuleState('Compare'), 1).release();
      services.windows.setAppActive(false);
      detachView();
    },
  },
  'choosing 16 strips': {
    run: (app) => updateDocument(app, 'daw', (document) => setSixteenStrips(document, true)),
  },
  'choosing the Live session': {
    run: (app) => updateDocument(app, 'grid', (document) => selectLiveHost(document, '127.0.0.1')),
  },
  'importing a controller with an image': {
    run: (app) => importFile(app, { ...BACKUP, entries: BACKUP.entries.slice(0, 1) }),
  },
  'changing settings': {
    run: ({ stores }) =>
      stores.settings.getState().updateSettings({ middleC: 'C4', hasHaptics: false }),
  },
  'storing an entitlement': {
    run({ services, stores }) {
      services.billing.legacyReceipts = [{ productId: 'earlier.daw', plan: 'daw' }];
      return stores.plan.getState().checkMigration();
    },
  },
  'remembering a network session': {
    prepare: async ({ stores }) => stores.network.getState().setEnabled(true),
    run: ({ stores }) => stores.network.getState().joinSession(STUDIO_SESSION),
  },
  'forgetting a network session': {
    prepare: async ({ stores }) => stores.network.getState().joinSession(STUDIO_SESSION),
    run({ stores }) {
      const { peers, forgetPeer } = stores.network.getState();
      forgetPeer(peers[0]!.id);
    },
  },
  'storing live values': {
    run({ stores, services, ids }) {
      const detachView = stores.runtime.getState().attachView(ids.modular);
      const { model } = stores.runtime.getState().runtimes.get(ids.modular)!;
      model.receiveMidi(Uint8Array.of(0xb0, 7, 100));
      services.windows.setAppActive(false);
      detachView();
    },
  },
};

test.each(Object.entries(OPERATIONS))(
  'interrupting %s at each write leaves the old data or the new',
  async (_name, operation) => {
    const outcomes = new Set<string>();
    for await (const { oldData, newData, restoredData } of interruptAtEachWrite(operation)) {
      const isOld = isDeepStrictEqual(restoredData, oldData);
      expect(restoredData).toEqual(isOld ? oldData : newData);
      outcomes.add(isOld ? 'old' : 'new');
    }
    expect([...outcomes]).toEqual(['old', 'new']);
  }
);

test('interrupting the migration from version 1 at each write loses nothing', async () => {
  const expected = await describeUserData(await startReleasedApp());
  let writeCount = 0;
  for (let isComplete = false; !isComplete; writeCount++) {
    const app = await createReleasedApp();
    app.services.storage.remainingWriteCount = writeCount;
    await app.stores.startup.getState().start();
    isComplete = app.services.storage.remainingWriteCount > 0;
    expect(await describeUserData(app)).toEqual(expected);
    expect(await describeUserData(await restartApp(app))).toEqual(expected);
  }
  expect(writeCount).toBeGreaterThan(10);
});

test('interrupting the restore of a backup leaves each of its controllers whole or absent', async () => {
  const documentCounts = new Set<number>();
  const operation: SavingOperation = {
    run: (app) => importFile(app, BACKUP),
  };
  for await (const { oldData, newData, restoredData } of interruptAtEachWrite(operation)) {
    expect(restoredData.controllers).toEqual(expect.arrayContaining(oldData.controllers));
    expect(newData.controllers).toEqual(expect.arrayContaining(restoredData.controllers));
    documentCounts.add(restoredData.controllers.length);
  }
  expect([...documentCounts]).toEqual([3, 4, 5, 6]);
});

test('interrupting the import of a bank leaves it absent, in the draft, or saved', async () => {
  const bank = await convertFile(createExpressionMap([{ name: 'Long', outputs: [[144, 0, 1]] }]));
  const operation: SavingOperation = {
    run: ({ stores, ids }) => addBankToController(stores, ids.modular, bank.document),
  };
  for await (const { oldData, newData, restoredData } of interruptAtEachWrite(operation)) {
    const [oldState, newState] = [oldData.controllers[0]!, newData.controllers[0]!];
    const draftState = { ...oldState, editorPages: newState.editorPages };
    expect([oldState, draftState, newState]).toContainEqual(restoredData.controllers[0]);
  }
});

test('an import whose image cannot be stored adds no controller', async () => {
  const app = await startStores();
  expect(BACKUP.entries.flatMap((entry) => entry.imageUris)).not.toEqual([]);
  jest.spyOn(app.services.images, 'writeImage').mockRejectedValue(new Error('disk is full'));
  expect(await importFile(app, BACKUP)).toMatchObject({ error: new Error('disk is full') });
  expect(await (await restartApp(app)).loadAllDocuments()).toEqual([]);
});
