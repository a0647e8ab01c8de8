import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import { createFaderPage } from '../../dev/sampleDocuments';
import type { ControllerDocument } from '../../src/core/controller/documentSchema';
import { createGridState } from '../../src/core/controller/gridStateSchema';
import { listImageUris } from '../../src/core/controller/listImageUris';
import { parseControllerFile } from '../../src/core/controllerFile/parseControllerFile';
import { acceptEdit } from '../../src/core/editor/edit';
import { createCustomButton, setCustomButton } from '../../src/core/mackie/customButtons';
import { getDawSettings } from '../../src/core/mackie/dawSettings';
import { setControllerNotes } from '../../src/core/modular/notes';
import { clearPreset, storePreset } from '../../src/core/modular/presetEdits';
import { DRAFT_WRITE_DELAY_MS } from '../../src/stores/draftStorage';
import { importControllers } from '../../src/stores/importControllers';
import { flushPromises } from '../manualClock';
import { startStores } from '../testStores';

const BACKUP = parseControllerFile(
  readFileSync('src/core/controllerFile/__tests__/fixtures/version-1.faderloom.json')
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

type StoresApp = Awaited<ReturnType<typeof startStores>>;
type TestApp = Awaited<ReturnType<typeof startWithLibrary>>;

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

function restartApp({ services }: StoresApp) {
  services.storage.remainingWriteCount = Infinity;
  return startStores('pro', { storage: services.storage });
}

/** Everything that the user expects to find again after a restart. */
async function describeUserData({ stores, loadAllDocuments }: StoresApp) {
  const documents = await loadAllDocuments();
  const { runtime, editor, settings, plan, network, storage, library } = stores;
  const modularId = documents[0]!.controller.id;
  const { device } = await runtime.getState().startRuntime(modularId);
  const userData = {
    documents,
    editorPages: editor.getState().histories.get(modularId)?.present.pages ?? documents[0]!.pages,
    liveState: device.getLiveState?.(),
    settings: settings.getState().settings,
    migrations: plan.getState().entitlements.filter(({ source }) => source === 'migration'),
    peers: network.getState().peers,
    damage: [...storage.getState().damagedRecordNames, ...library.getState().damagedIds],
  };
  return JSON.parse(JSON.stringify(userData)) as typeof userData;
}

function updateDocument(
  app: TestApp,
  type: keyof TestApp['ids'],
  edit: (document: ControllerDocument) => ControllerDocument
) {
  return app.stores.library.getState().updateDocument(app.ids[type], edit);
}

async function editDraft({ stores, clock, ids }: TestApp, name: string) {
  stores.editor
    .getState()
    .applyEdit(ids.modular, (layout) =>
      acceptEdit({ ...layout, pages: layout.pages.map((page) => ({ ...page, name })) })
    );
  clock.advance(2 * DRAFT_WRITE_DELAY_MS);
  await flushPromises();
}

interface SavingOperation {
  prepare?: (app: TestApp) => Promise<unknown>;
  run: (app: TestApp) => unknown;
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
          1,
          createCustomButton('event', getDawSettings(document).template, 1)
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
  'importing a controller with an image': {
    run: ({ services, stores }) =>
      importControllers(services, stores, {
        ...BACKUP,
        controllers: BACKUP.controllers.slice(0, 1),
      }),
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
    run: ({ stores }) =>
      stores.network.getState().joinSession({ name: 'Studio', host: '127.0.0.1', port: 5004 }),
  },
  'storing live values': {
    run({ stores, services, ids }) {
      const detachView = stores.runtime.getState().attachView(ids.modular);
      const { device } = stores.runtime.getState().runtimes.get(ids.modular)!;
      device.receiveMidi(Uint8Array.of(0xb0, 7, 100));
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

test('interrupting the restore of a backup leaves each of its controllers whole or absent', async () => {
  const documentCounts = new Set<number>();
  const operation: SavingOperation = {
    run: ({ services, stores }) => importControllers(services, stores, BACKUP),
  };
  for await (const { oldData, newData, restoredData } of interruptAtEachWrite(operation)) {
    expect(restoredData.documents).toEqual(expect.arrayContaining(oldData.documents));
    expect(newData.documents).toEqual(expect.arrayContaining(restoredData.documents));
    documentCounts.add(restoredData.documents.length);
  }
  expect([...documentCounts]).toEqual([3, 4, 5, 6]);
});

test('an import whose image cannot be stored adds no controller', async () => {
  const app = await startStores();
  expect(BACKUP.controllers.flatMap(listImageUris)).not.toEqual([]);
  jest.spyOn(app.services.images, 'writeImage').mockRejectedValue(new Error('disk is full'));
  await expect(importControllers(app.services, app.stores, BACKUP)).rejects.toThrow('disk is full');
  expect(await (await restartApp(app)).loadAllDocuments()).toEqual([]);
});
