import { IMAGE_BASE64, IMAGE_URI } from '@tests/documentArbitraries';
import { flushPromises } from '@tests/manualClock';
import { restartApp, startStores } from '@tests/testStores';
import { acceptEdit } from '@/core/editor/edits/edit';
import { DRAFT_WRITE_DELAY_MS } from '../draftStorage';

const NEWER_TEXT = '{"schemaVersion":99,"data":{"futureField":1}}';

async function readValues({ services: { storage } }, prefix) {
  const keys = (await storage.listKeys()).filter((key) => key.startsWith(prefix));
  const values = await storage.readValues(keys);
  return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
}

async function editRecord(app, prefix, edit) {
  const [[key, text]] = Object.entries(await readValues(app, prefix));
  const record = JSON.parse(text);
  edit(record.data);
  await app.services.storage.writeValue(key, JSON.stringify(record));
}

async function restartWithNewerRecord(getKey) {
  const original = await startStores();
  const id = await original.addController();
  original.services.images.storedImages.set(IMAGE_URI, IMAGE_BASE64);
  await original.services.storage.writeValue(getKey(id), NEWER_TEXT);
  return { ...(await restartApp(original)), id, key: getKey(id) };
}

const renameFirstPage = ({ pages: [page], ...rest }) => ({
  ...rest,
  pages: [{ ...page, name: 'Edited' }],
});

describe('a draft of a newer version', () => {
  const restartWithNewerDraft = () => restartWithNewerRecord((id) => `draft/${id}`);

  test('is reported as newer, not as damaged', async () => {
    expect((await restartWithNewerDraft()).stores.storage.getState()).toMatchObject({
      newerRecordNames: ['unsaved changes from the Editor'],
      damagedRecordNames: [],
    });
  });

  test('stays under its key while the controller is edited', async () => {
    const app = await restartWithNewerDraft();
    await app.loadAllDocuments();
    app.stores.editor.getState().applyEdit(app.id, (layout) => acceptEdit(renameFirstPage(layout)));
    app.clock.advance(2 * DRAFT_WRITE_DELAY_MS);
    await flushPromises();
    expect(await readValues(app, 'draft')).toEqual({ [app.key]: NEWER_TEXT });
  });

  test('keeps the images over several launches', async () => {
    const app = await restartApp(await restartWithNewerDraft());
    expect([...app.services.images.storedImages.keys()]).toEqual([IMAGE_URI]);
  });
});

test('settings of a newer version are not replaced', async () => {
  const app = await restartWithNewerRecord(() => 'settings');
  app.stores.settings.getState().updateSettings({ middleC: 'C4' });
  await flushPromises();
  expect(await readValues(app, 'settings')).toEqual({ settings: NEWER_TEXT });
});

test('live values of a newer version are not replaced', async () => {
  const app = await restartWithNewerRecord((id) => `live/${id}`);
  await app.stores.runtime.getState().startRuntime(app.id);
  app.stores.runtime.getState().attachView(app.id)();
  await flushPromises();
  expect(await readValues(app, 'live')).toEqual({ [app.key]: NEWER_TEXT });
});

test('a controller of a newer version is listed as newer', async () => {
  const app = await restartWithNewerRecord((id) => `controller/${id}`);
  expect(app.stores.library.getState().newerIds).toEqual([app.id]);
});

test.each([
  ['a manifest field', (manifest, keys) => (manifest.futureKeys = keys)],
  ['a document field', (manifest, keys) => (manifest.fieldKeys.future = keys)],
])('an unknown part in %s counts as newer, and is kept', async (_description, addPart) => {
  const original = await startStores();
  const id = await original.addController();
  const partKey = `controller-part/${id}/future`;
  await original.services.storage.writeValue(partKey, '{}');
  await editRecord(original, 'controller/', (manifest) => addPart(manifest, [partKey]));
  const app = await restartApp(original);
  expect(app.stores.library.getState().newerIds).toEqual([id]);
  expect(await readValues(app, partKey)).toEqual({ [partKey]: '{}' });
});

test('unknown fields of a controller and of a module survive an edit', async () => {
  const original = await startStores();
  const id = await original.addController();
  await editRecord(original, 'controller/', ({ header }) => (header.controller.futureField = 1));
  await editRecord(original, 'controller-part/', (page) => (page.modules[0].futureField = 2));
  const app = await restartApp(original);
  await app.stores.library.getState().updateDocument(id, renameFirstPage);
  expect(await (await restartApp(app)).loadAllDocuments()).toMatchObject([
    { controller: { futureField: 1 }, pages: [{ name: 'Edited', modules: [{ futureField: 2 }] }] },
  ]);
});

test('an unknown setting survives a change of another', async () => {
  const original = await startStores();
  original.stores.settings.getState().updateSettings({ hasHaptics: false });
  await flushPromises();
  await editRecord(original, 'settings', (settings) => (settings.futureField = 1));
  const app = await restartApp(original);
  app.stores.settings.getState().updateSettings({ middleC: 'C4' });
  await flushPromises();
  const { settings } = await readValues(app, 'settings');
  expect(JSON.parse(settings).data).toMatchObject({ middleC: 'C4', futureField: 1 });
});
