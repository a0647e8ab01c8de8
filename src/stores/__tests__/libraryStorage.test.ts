import { createFaderPage } from '@dev/sampleDocuments';
import { restartApp, startStores } from '@tests/testStores';
import { DamagedRecordError } from '@/services/storage/storedJson';

const getLibrary = (app) => app.stores.library.getState();
const listNames = (app) => getLibrary(app).entries.map((entry) => entry.controller.name);

async function listKeys({ services }, prefix) {
  return (await services.storage.listKeys()).filter((key) => key.startsWith(prefix));
}

async function startWithLibrary() {
  const app = await startStores();
  const pages = [
    createFaderPage(2, app.services.createId),
    createFaderPage(3, app.services.createId),
  ];
  const id = await app.addController({ name: 'First', pages });
  await app.addController({ name: 'Second', type: 'daw' });
  await app.addController({ name: 'Third', type: 'grid' });
  return { ...app, id };
}

function editEveryPart(document) {
  return {
    controller: { ...document.controller, name: 'Edited' },
    pages: document.pages.map((page) => ({ ...page, name: 'Edited' })),
    presets: [{ id: 'preset', slot: 1, name: 'Edited', values: {} }],
  };
}

test('a failed write is reported', async () => {
  const app = await startWithLibrary();
  app.services.storage.remainingWriteCount = 0;
  expect(await getLibrary(app).updateDocument(app.id, editEveryPart)).toBe('failed');
  expect(app.stores.storage.getState().writeFailure).toBe('database or disk is full');
});

test('Retry stores a failed write', async () => {
  const app = await startWithLibrary();
  app.services.storage.remainingWriteCount = 0;
  await getLibrary(app).updateDocument(app.id, editEveryPart);
  app.services.storage.remainingWriteCount = Infinity;
  await app.stores.storage.getState().retryWrites();
  expect(app.stores.storage.getState().writeFailure).toBeUndefined();
  expect(listNames(await restartApp(app))).toContain('Edited');
});

test('a restart removes the parts of an interrupted save', async () => {
  const app = await startWithLibrary();
  const keysBefore = await listKeys(app, 'controller-part/');
  app.services.storage.remainingWriteCount = 2;
  await getLibrary(app).updateDocument(app.id, editEveryPart);
  expect(await listKeys(await restartApp(app), 'controller-part/')).toEqual(keysBefore);
});

test('a save writes only the page that changed, and the record', async () => {
  const app = await restartApp(await startWithLibrary());
  const writeValue = jest.spyOn(app.services.storage, 'writeValue');
  await getLibrary(app).updateDocument(getLibrary(app).entries[0].controller.id, (document) => ({
    ...document,
    pages: [document.pages[0], { ...document.pages[1], name: 'Edited' }],
  }));
  expect(writeValue).toHaveBeenCalledTimes(2);
});

test('the library opens without reading any page', async () => {
  const app = await startWithLibrary();
  const readValues = jest.spyOn(app.services.storage, 'readValues');
  await restartApp(app);
  expect(readValues.mock.calls.flat(2).filter((key) => key.includes('-part/'))).toEqual([]);
});

test('a page of several megabytes is stored in values below 1.5 MB and read back whole', async () => {
  const app = await startStores();
  const page = createFaderPage(1_000, app.services.createId);
  page.modules = page.modules.map((module) => ({ ...module, helpText: '音🎹'.repeat(600) }));
  await app.addController({ pages: [page] });

  const values = await app.services.storage.readValues(await listKeys(app, ''));
  expect(Math.max(...values.map((value) => Buffer.byteLength(value)))).toBeLessThan(1_500_000);
  expect(values.every((value) => value.isWellFormed())).toBe(true);
  expect(await (await restartApp(app)).loadAllDocuments()).toEqual(await app.loadAllDocuments());
});

describe.each([
  ['truncated', '{"schemaVersion":1,"da'],
  ['from a newer version', '{"schemaVersion":99,"data":{}}'],
])('a controller record that is %s', (_description, text) => {
  async function startWithDamagedRecord() {
    const app = await startWithLibrary();
    await app.services.storage.writeValue(`controller/${app.id}`, text);
    return { ...(await restartApp(app)), id: app.id };
  }

  test('is reported while the rest of the library opens', async () => {
    const app = await startWithDamagedRecord();
    expect([getLibrary(app).damagedIds, listNames(app)]).toEqual([[app.id], ['Second', 'Third']]);
  });

  test('is kept together with its pages', async () => {
    const app = await startWithDamagedRecord();
    const document = app.createDocument();
    await getLibrary(app).addDocument({
      ...document,
      controller: { ...document.controller, id: app.id },
    });
    expect(await app.services.storage.readValues([`controller/${app.id}`])).toEqual([text]);
    expect(await listKeys(app, `controller-part/${app.id}/`)).toHaveLength(2);
  });
});

test('a damaged page fails only its own controller and survives a rename', async () => {
  const original = await startWithLibrary();
  const [pageKey] = await listKeys(original, `controller-part/${original.id}/`);
  await original.services.storage.writeValue(pageKey, 'garbage');
  const app = await restartApp(original);

  await expect(getLibrary(app).loadDocument(original.id)).rejects.toThrow(DamagedRecordError);
  await getLibrary(app).renameController(original.id, 'Renamed');
  expect(await app.services.storage.readValues([pageKey])).toEqual(['garbage']);
});

test('damaged settings are reported and moved aside before they are replaced', async () => {
  const original = await startStores();
  await original.services.storage.writeValue('settings', 'garbage');
  const app = await restartApp(original);
  expect(app.stores.storage.getState().damagedRecordNames).toEqual(['your settings']);

  app.stores.settings.getState().updateSettings({ middleC: 'C4' });
  await app.stores.storage.getState().retryWrites();
  const damagedKeys = await listKeys(app, 'damaged/settings/');
  expect(await app.services.storage.readValues(damagedKeys)).toEqual(['garbage']);
});

test('a start that cannot read storage fails and can be retried', async () => {
  const { services } = await startWithLibrary();
  services.storage.failsReads = true;
  const app = await startStores('pro', { storage: services.storage });
  expect(app.stores.startup.getState().status).toBe('failed');

  services.storage.failsReads = false;
  await app.stores.startup.getState().start();
  expect(listNames(app)).toEqual(['First', 'Second', 'Third']);
});

test('two simultaneous edits both take effect', async () => {
  const original = await startWithLibrary();
  const app = await restartApp(original);
  const editController = (changes) =>
    getLibrary(app).updateDocument(original.id, (document) => ({
      ...document,
      controller: { ...document.controller, ...changes },
    }));
  await Promise.all([editController({ notes: 'Hello' }), editController({ themeId: 'modern' })]);
  const [document] = await (await restartApp(app)).loadAllDocuments();
  expect(document.controller).toMatchObject({ notes: 'Hello', themeId: 'modern' });
});

test('an edit that could not be read back is never written', async () => {
  const app = await startWithLibrary();
  const result = await getLibrary(app).updateDocument(app.id, (document) => ({
    ...document,
    pages: [{ ...document.pages[0], width: Number.NaN }],
  }));
  expect(result).toBe('failed');
  const [document] = await (await restartApp(app)).loadAllDocuments();
  expect(document.pages).toHaveLength(2);
});

test('a controller with the largest order does not keep the next one from being saved', async () => {
  const app = await startStores();
  const document = app.createDocument();
  const controller = { ...document.controller, order: Number.MAX_SAFE_INTEGER };
  await getLibrary(app).addDocument({ ...document, controller });
  expect(await getLibrary(app).addDocument(app.createDocument())).toBe('saved');
});
