import fc from 'fast-check';

import { documentArbitrary, IMAGE_BASE64, IMAGE_URI } from '@tests/documentArbitraries';
import { exportText, importFile, openFile } from '@tests/controllerFiles';
import { startStores } from '@tests/testStores';
import { flattenDestinations } from '@tests/flattenDestinations';
import { TaskCancelledError } from '@/core/common/slicedTask';
import { createPage } from '@/core/document/createDocument';
import { createModule } from '@/core/document/layout/createModule';
import { listImageUris } from '@/core/document/listImageUris';
import { exportControllers } from '../exportControllers';

const PAGES_WITH_IMAGE = [
  {
    ...createPage('page', 'Main'),
    modules: [createModule('panel', 'panel', { imageUri: IMAGE_URI })],
  },
];

const listIds = (app) => app.stores.library.getState().entries.map((entry) => entry.controller.id);
const importText = (app, text, task?) => importFile(app, openFile(text), task);

async function startWithImage() {
  const app = await startStores();
  app.services.images.storedImages.set(IMAGE_URI, IMAGE_BASE64);
  return app;
}

test('export, then import on another device, is the identity', async () => {
  await fc.assert(
    fc.asyncProperty(documentArbitrary, async (document) => {
      const [source, target] = [await startWithImage(), await startStores()];
      expect(await source.stores.library.getState().addDocument(document)).toBe('saved');
      await importText(target, (await exportText(source)).text);

      const restarted = await startStores('pro', { storage: target.services.storage });
      expect(await restarted.loadAllDocuments()).toEqual(await source.loadAllDocuments());
      expect([...target.services.images.storedImages]).toEqual(
        listImageUris(document).map((uri) => [uri, IMAGE_BASE64])
      );
    })
  );
});

test('a backup restores the whole library in its order', async () => {
  const [source, target] = [await startStores(), await startStores()];
  for (const type of ['grid', 'modular', 'daw']) await source.addController({ type });
  await source.stores.library.getState().moveController(listIds(source)[2], 0);
  await importText(target, (await exportText(source)).text);
  expect(await target.loadAllDocuments()).toEqual(await source.loadAllDocuments());
});

test('a controller that is already in the library is added as a copy', async () => {
  const app = await startStores();
  await app.addController();
  await importText(app, (await exportText(app)).text);
  const [original, copy] = await app.loadAllDocuments();
  expect(copy.controller.name).toBe('Synth 2');
  expect(copy.pages[0].modules[0].id).not.toBe(original.pages[0].modules[0].id);
});

test('an import past the plan limit adds nothing', async () => {
  const [source, target] = [await startStores(), await startStores('essential')];
  for (let index = 0; index < 5; index++) await source.addController();
  expect((await importText(target, (await exportText(source)).text)).result).toBe('limitReached');
  expect(listIds(target)).toEqual([]);
});

test('network destinations in a file stay off', async () => {
  const [source, target] = [await startStores(), await startStores()];
  await source.stores.library.getState().configurePorts(await source.addController(), {
    oscHost: '192.0.2.10',
    oscPort: 8000,
    isOscEnabled: true,
    oscAcceptsAnyHost: true,
    isNetworkMidiEnabled: true,
  });
  await importText(target, (await exportText(source)).text);
  const [{ controller }] = await target.loadAllDocuments();
  const { oscHost, isOscEnabled, oscAcceptsAnyHost, isNetworkMidiEnabled } =
    flattenDestinations(controller);
  expect({ oscHost, isOscEnabled, oscAcceptsAnyHost, isNetworkMidiEnabled }).toEqual({
    oscHost: '192.0.2.10',
  });
});

test('a file never replaces another image of the same name', async () => {
  const [source, target] = [await startWithImage(), await startStores()];
  await source.addController({ pages: PAGES_WITH_IMAGE });
  target.services.images.storedImages.set(IMAGE_URI, 'other');
  await importText(target, (await exportText(source)).text);
  const [importedUri] = listImageUris((await target.loadAllDocuments())[0]);
  expect(Object.fromEntries(target.services.images.storedImages)).toEqual({
    [IMAGE_URI]: 'other',
    [importedUri]: IMAGE_BASE64,
  });
});

test('an image that cannot be stored leaves the library unchanged', async () => {
  const [source, target] = [await startWithImage(), await startStores()];
  await source.addController({ pages: PAGES_WITH_IMAGE });
  jest.spyOn(target.services.images, 'writeImage').mockRejectedValue(new Error('disk full'));
  expect((await importText(target, (await exportText(source)).text)).result).toBe('stopped');
  expect(listIds(target)).toEqual([]);
});

test('a missing image is reported and the rest still exports', async () => {
  const [source, target] = [await startStores(), await startStores()];
  await source.addController({ pages: PAGES_WITH_IMAGE });
  const { text, warnings } = await exportText(source);
  expect(warnings).toEqual(['A background image of “Synth” is missing and was left out.']);
  expect((await importText(target, text)).result).toBe('saved');
});

test('a controller with another id and a name in use gets a number', async () => {
  const [source, target] = [await startStores(), await startStores()];
  await source.addController();
  await target.addController();
  await importText(target, (await exportText(source)).text);
  const documents = await target.loadAllDocuments();
  expect(documents.map(({ controller }) => controller.name)).toEqual(['Synth', 'Synth 2']);
});

test('neither a backup nor its restore keeps controllers in memory', async () => {
  const [original, target] = [await startStores(), await startStores()];
  await original.addController();
  const source = await startStores('pro', { storage: original.services.storage });
  await importText(target, (await exportText(source)).text);
  const countLoaded = (app) => app.stores.library.getState().documents.size;
  expect([source, target].map(countLoaded)).toEqual([0, 0]);
});

describe('a controller with 26 images of 1.5 MB', () => {
  async function startWithLargeImages() {
    const app = await startStores();
    const modules = Array.from({ length: 26 }, (_, index) => {
      const imageUri = `images/image-${index}.jpg`;
      app.services.images.storedImages.set(imageUri, '/9j/'.padEnd(2 * 2 ** 20, 'Ab3+'));
      return createModule(`panel-${index}`, 'panel', { imageUri });
    });
    const id = await app.addController({ pages: [{ ...createPage('page', 'Main'), modules }] });
    return { ...app, id };
  }

  test('is backed up and restored', async () => {
    const [source, target] = [await startWithLargeImages(), await startStores()];
    await importText(target, (await exportText(source)).text);
    const restoredLengths = [...target.services.images.storedImages.values()].map(
      (base64) => base64.length
    );
    expect(restoredLengths).toEqual(Array(26).fill(2 * 2 ** 20));
  });

  test('is not shared, and the error names its images', async () => {
    const app = await startWithLargeImages();
    await expect(exportText(app, app.id)).rejects.toThrow(
      /would be 53 MB.*up to 50 MB\. Its background images take about 52 MB/
    );
  });
});

describe('a cancellation', () => {
  const createTask = (isCancelled) => ({
    async reportProgress() {
      if (isCancelled()) throw new TaskCancelledError();
    },
  });

  test('of a restore keeps the controllers that were added before it', async () => {
    const [source, target] = [await startStores(), await startStores()];
    for (const type of ['grid', 'modular', 'daw']) await source.addController({ type });
    const task = createTask(() => listIds(target).length === 2);
    expect(await importText(target, (await exportText(source)).text, task)).toMatchObject({
      result: 'stopped',
      addedIds: listIds(source).slice(0, 2),
    });
  });

  test('of a backup discards its file', async () => {
    const { services, stores, addController } = await startStores();
    await addController();
    const file = { appendBytes: jest.fn(), discard: jest.fn() };
    jest.spyOn(services.files, 'createFile').mockReturnValue(file);
    const task = createTask(() => true);
    await expect(
      exportControllers(services, stores.library, { title: 'All' }, task)
    ).rejects.toThrow(TaskCancelledError);
    expect(file.discard).toHaveBeenCalled();
  });
});
