import { createFaderPage } from '@dev/sampleDocuments';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { acceptEdit } from '@/core/editor/edits/edit';
import { DRAFT_WRITE_DELAY_MS } from '@/stores/draftStorage';
import { removeUnusedData } from '@/stores/removeUnusedData';
import { flushPromises } from '../manualClock';
import { restartApp, startStores, type TestApp } from '../testStores';

const getLibrary = (app: TestApp) => app.stores.library.getState();
const getSettings = (app: TestApp) => app.stores.settings.getState();

function renamePages(document: ControllerDocument, name = 'Edited'): ControllerDocument {
  return { ...document, pages: document.pages.map((page) => ({ ...page, name })) };
}

async function storeDraft(app: TestApp, id: string) {
  app.stores.editor
    .getState()
    .applyEdit(id, (layout) =>
      acceptEdit({ ...layout, pages: layout.pages.map((page) => ({ ...page, name: 'Draft' })) })
    );
  app.clock.advance(2 * DRAFT_WRITE_DELAY_MS);
  await flushPromises();
}

describe('after a failed write', () => {
  test('Retry does not overwrite a change that follows it', async () => {
    const app = await startStores();
    app.services.storage.remainingWriteCount = 0;
    getSettings(app).updateSettings({ hasHaptics: false });
    await flushPromises();
    app.services.storage.remainingWriteCount = Infinity;
    void app.stores.storage.getState().retryWrites();
    getSettings(app).updateSettings({ middleC: 'C4' });
    expect(getSettings(await restartApp(app)).settings).toMatchObject({
      hasHaptics: false,
      middleC: 'C4',
    });
  });

  test('the next edit stores both edits', async () => {
    const app = await startStores();
    const id = await app.addController();
    app.services.storage.remainingWriteCount = 0;
    await getLibrary(app).updateDocument(id, renamePages);
    app.services.storage.remainingWriteCount = Infinity;
    await getLibrary(app).renameController(id, 'Renamed');
    expect(await (await restartApp(app)).loadAllDocuments()).toMatchObject([
      { controller: { name: 'Renamed' }, pages: [{ name: 'Edited' }] },
    ]);
  });

  test('backgrounding retries it, because the system may then end the app', async () => {
    const app = await startStores();
    app.services.storage.remainingWriteCount = 0;
    await app.addController();
    app.services.storage.remainingWriteCount = Infinity;
    app.services.windows.setAppActive(false);
    expect(getLibrary(await restartApp(app)).entries).toHaveLength(1);
  });

  test('the parts that were written do not fill the disk further', async () => {
    const app = await startStores();
    const { storage, createId } = app.services;
    const id = await app.addController({
      pages: [1, 2].map((count) => createFaderPage(count, createId)),
    });
    const keysBefore = await storage.listKeys();
    const { writeValue } = storage;
    jest
      .spyOn(storage, 'writeValue')
      .mockImplementationOnce(writeValue)
      .mockRejectedValueOnce(new Error('database or disk is full'));
    await getLibrary(app).updateDocument(id, renamePages);
    expect(await storage.listKeys()).toEqual(keysBefore);
  });

  describe('of the record alone', () => {
    async function failAtRecord() {
      const app = await startStores();
      const id = await app.addController();
      const { storage } = app.services;
      const keyCount = (await storage.listKeys()).length;
      storage.remainingWriteCount = 1;
      await getLibrary(app).updateDocument(id, renamePages);
      return { app, id, storage, keyCount };
    }

    test('Retry needs no space for the parts again', async () => {
      const { app, storage } = await failAtRecord();
      storage.remainingWriteCount = 1;
      await app.stores.storage.getState().retryWrites();
      expect(await (await restartApp(app)).loadAllDocuments()).toMatchObject([
        { pages: [{ name: 'Edited' }] },
      ]);
    });

    test('the next save removes the parts that it replaces', async () => {
      const { app, id, storage, keyCount } = await failAtRecord();
      storage.remainingWriteCount = Infinity;
      await getLibrary(app).updateDocument(id, (document) => renamePages(document, 'Later'));
      expect(await storage.listKeys()).toHaveLength(keyCount);
    });
  });

  test('a backup replaces the damaged controller whose deletion failed', async () => {
    const original = await startStores();
    const document = original.createDocument();
    await original.services.storage.writeValue(`controller/${document.controller.id}`, '{');
    const app = await restartApp(original);
    app.services.storage.remainingWriteCount = 0;
    await getLibrary(app).deleteController(document.controller.id);
    app.services.storage.remainingWriteCount = Infinity;
    expect(await getLibrary(app).addDocument(document)).toBe('saved');
  });
});

describe('deleting a controller', () => {
  test('during its save leaves none of its records', async () => {
    const app = await startStores();
    const id = await app.addController();
    await Promise.all([
      getLibrary(app).updateDocument(id, renamePages),
      getLibrary(app).deleteController(id),
    ]);
    expect((await app.services.storage.listKeys()).filter((key) => key.includes(id))).toEqual([]);
  });

  test('makes an edit from another window fail without an exception', async () => {
    const app = await startStores();
    const id = await app.addController();
    await getLibrary(app).deleteController(id);
    expect(await getLibrary(app).updateDocument(id, renamePages)).toBe('failed');
  });
});

test('a controller that starts during an edit in another window gets that edit', async () => {
  const oscPorts = new Set<number>();
  for (let tickCount = 0; tickCount < 30; tickCount++) {
    const original = await startStores();
    const id = await original.addController();
    const app = await restartApp(original);
    const starting = app.stores.runtime.getState().startRuntime(id);
    for (let tick = 0; tick < tickCount; tick++) await Promise.resolve();
    await getLibrary(app).configurePorts(id, { oscPort: 9000 });
    oscPorts.add((await starting).getController().destinations[1]?.oscPort ?? 0);
  }
  expect([...oscPorts]).toEqual([9000]);
});

test('a start that failed while reading a draft loses nothing when it is retried', async () => {
  const original = await startStores();
  const id = await original.addController();
  await storeDraft(original, id);
  const { storage } = original.services;
  const { readValues } = storage;
  const readSpy = jest
    .spyOn(storage, 'readValues')
    .mockImplementation((keys) =>
      keys[0]?.startsWith('draft-part/')
        ? Promise.reject(new Error('disk I/O error'))
        : readValues(keys)
    );
  const app = await restartApp(original);
  expect(app.stores.startup.getState().status).toBe('failed');

  readSpy.mockImplementation(readValues);
  await app.stores.startup.getState().start();
  expect(await app.loadAllDocuments()).toEqual(await original.loadAllDocuments());
  expect(app.stores.editor.getState().histories.get(id)?.present.pages[0]?.name).toBe('Draft');
});

describe('the clean-up of images at launch', () => {
  async function listImagesAfterCleanUp(app: TestApp) {
    await app.services.images.writeImage('images/unlisted.jpg', 'AAAA');
    await removeUnusedData(app.services, getLibrary(app), app.stores.storage.getState());
    return [...app.services.images.storedImages.keys()];
  }

  test('removes an image that no controller uses', async () => {
    expect(await listImagesAfterCleanUp(await startStores())).toEqual([]);
  });

  test('keeps an image that a draft may use', async () => {
    const app = await startStores();
    await storeDraft(app, await app.addController());
    expect(await listImagesAfterCleanUp(app)).toHaveLength(1);
  });

  test('keeps an image that a damaged controller may use', async () => {
    const app = await startStores();
    await app.services.storage.writeValue('controller/damaged', '{');
    expect(await listImagesAfterCleanUp(await restartApp(app))).toHaveLength(1);
  });
});

describe('a draft', () => {
  test('is kept when the record of its controller is damaged', async () => {
    const original = await startStores();
    const id = await original.addController();
    await storeDraft(original, id);
    await original.services.storage.writeValue(`controller/${id}`, '{');
    const app = await restartApp(original);
    await app.addController();
    await flushPromises();
    expect(await app.services.storage.listKeys()).toContain(`draft/${id}`);
  });
});

describe('a controller record whose text is changed but still valid', () => {
  async function restartWithChange(change: (text: string, id: string) => string) {
    const original = await startStores();
    const id = await original.addController();
    const { storage } = original.services;
    const keys = await storage.listKeys();
    const [text = ''] = await storage.readValues([`controller/${id}`]);
    await storage.writeValue(`controller/${id}`, change(text, id));
    return { app: await restartApp(original), id, keys };
  }

  test('is reported as damaged when it names another id', async () => {
    const { app, id } = await restartWithChange((text, id) => text.replace(`"${id}"`, '"other"'));
    expect(getLibrary(app)).toMatchObject({ entries: [], damagedIds: [id] });
  });

  test('keeps its parts when it names a key that does not exist', async () => {
    const { app, keys } = await restartWithChange((text) => text.replace('"]]', 'x"]]'));
    expect(await app.services.storage.listKeys()).toEqual(keys);
  });
});
