import { createFaderPage } from '@dev/sampleDocuments';
import { restartApp, startStores } from '@tests/testStores';

const PRESETS = [1, 2, 3].map((slot) => ({
  id: `preset-${slot}`,
  slot,
  name: `Song ${slot}`,
  values: { 'preset-value': [slot] },
}));

async function restartWithPresets() {
  const original = await startStores();
  const pages = [0, 1, 2].map((count) => createFaderPage(count, original.services.createId));
  const document = { ...original.createDocument({ pages }), presets: PRESETS };
  await original.stores.library.getState().addDocument(document);
  const app = await restartApp(original);
  const parse = jest.spyOn(JSON, 'parse');
  const countParsedPresets = () =>
    parse.mock.calls.filter(([text]) => text.includes('preset-value')).length;
  const library = app.stores.library.getState();
  return { ...app, library, id: document.controller.id, countParsedPresets };
}

afterEach(() => jest.restoreAllMocks());

test('opening a controller parses no preset values', async () => {
  const { stores, id, countParsedPresets } = await restartWithPresets();
  await stores.runtime.getState().startRuntime(id);
  expect(countParsedPresets()).toBe(0);
});

test('the values of a preset are available without waiting', async () => {
  const { library, id, countParsedPresets } = await restartWithPresets();
  expect((await library.loadDocument(id)).presets[1]).toEqual(PRESETS[1]);
  expect(countParsedPresets()).toBe(1);
});

test('the presets of a loaded controller are parsed one per frame', async () => {
  const { library, id, clock, countParsedPresets } = await restartWithPresets();
  await library.loadDocument(id);
  clock.advance(2 * 17);
  expect(countParsedPresets()).toBe(2);
});

test('saving an edit parses no preset values', async () => {
  const { library, id, countParsedPresets } = await restartWithPresets();
  await library.updateDocument(id, (document) => ({ ...document, pages: document.pages.slice(1) }));
  expect(countParsedPresets()).toBe(0);
});

test('a preview reads only the pages up to the first with modules', async () => {
  const { library, id, services } = await restartWithPresets();
  const readValues = jest.spyOn(services.storage, 'readValues');
  const { pages } = await library.readDocument(id, 'preview');
  expect([pages.length, readValues.mock.calls.length]).toEqual([2, 2]);
});

test('a damaged preset is named, and the others keep their values', async () => {
  const { library, id, services, stores } = await restartWithPresets();
  const keys = await services.storage.listKeys();
  const texts = await services.storage.readValues(keys);
  const key = keys[texts.findIndex((text) => text.includes('"preset-value":[2]'))];
  await services.storage.writeValue(key, 'garbage');
  const { presets } = await library.loadDocument(id);
  expect(presets.map(({ values }) => values)).toEqual([PRESETS[0].values, {}, PRESETS[2].values]);
  expect(stores.storage.getState().damagedRecordNames).toEqual(['the preset “Song 2”']);
});
