import fc from 'fast-check';

import { documentArbitrary, IMAGE_BASE64, IMAGE_URI } from '@tests/documentArbitraries';
import { startStores } from '@tests/testStores';
import { flattenDestinations } from '@tests/flattenDestinations';
import { createPage } from '@/core/document/createDocument';
import { createModule } from '@/core/document/createModule';
import { listImageUris } from '@/core/document/listImageUris';
import { parseControllerFile } from '@/core/document/file/parseControllerFile';
import { exportControllers } from '../exportControllers';
import { importControllers } from '../importControllers';

const PAGES_WITH_IMAGE = [
  {
    ...createPage('page', 'Main'),
    modules: [createModule('panel', 'panel', { imageUri: IMAGE_URI })],
  },
];

const listIds = (app) => app.stores.library.getState().entries.map((entry) => entry.controller.id);
const exportAll = (app) => exportControllers(app.services, app.stores.library, listIds(app));

function importText(app, text) {
  return importControllers(
    app.services,
    app.stores,
    parseControllerFile(new TextEncoder().encode(text))
  );
}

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
      await importText(target, (await exportAll(source)).text);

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
  await importText(target, (await exportAll(source)).text);
  expect(await target.loadAllDocuments()).toEqual(await source.loadAllDocuments());
});

test('a controller that is already in the library is added as a copy', async () => {
  const app = await startStores();
  await app.addController();
  await importText(app, (await exportAll(app)).text);
  const [original, copy] = await app.loadAllDocuments();
  expect(copy.controller.name).toBe('Synth 2');
  expect(copy.pages[0].modules[0].id).not.toBe(original.pages[0].modules[0].id);
});

test('an import past the plan limit adds nothing', async () => {
  const [source, target] = [await startStores(), await startStores('essential')];
  for (let index = 0; index < 5; index++) await source.addController();
  expect((await importText(target, (await exportAll(source)).text)).result).toBe('limitReached');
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
  await importText(target, (await exportAll(source)).text);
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
  await importText(target, (await exportAll(source)).text);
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
  await expect(importText(target, (await exportAll(source)).text)).rejects.toThrow('disk full');
  expect(listIds(target)).toEqual([]);
});

test('a missing image is reported and the rest still exports', async () => {
  const [source, target] = [await startStores(), await startStores()];
  await source.addController({ pages: PAGES_WITH_IMAGE });
  const { text, warnings } = await exportAll(source);
  expect(warnings).toEqual(['A background image of “Synth” is missing and was left out.']);
  expect((await importText(target, text)).result).toBe('saved');
});
