import { flushPromises } from '@tests/manualClock';
import { startStores } from '@tests/testStores';

async function startWithControllers(names: string[]) {
  const { services, stores, addController } = await startStores();
  const ids: string[] = [];
  for (const name of names) ids.push(await addController({ name }));
  const { publishedCatalogs } = services.shortcuts;
  const listNames = (listName: 'recent' | 'all') =>
    publishedCatalogs.at(-1)?.[listName].map(({ name }) => name);
  const library = stores.library.getState();
  return { services, library, addController, ids, publishedCatalogs, listNames };
}

test('publishes an empty catalog for an empty library', async () => {
  const { publishedCatalogs } = await startWithControllers([]);
  expect(publishedCatalogs).toEqual([{ recent: [], all: [] }]);
});

test('publishes a new controller with its name, type and link', async () => {
  const { addController, publishedCatalogs } = await startWithControllers([]);
  const id = await addController({ name: 'Clips', type: 'grid', pages: [] });
  expect(publishedCatalogs.at(-1)?.recent).toEqual([
    { id, name: 'Clips', type: 'grid', typeLabel: 'Grid', url: `faderloom://controller/${id}` },
  ]);
});

test('lists opened controllers first, the latest at the top', async () => {
  const { library, ids, listNames } = await startWithControllers(['A', 'B', 'C', 'D']);
  library.markOpened(ids[3]);
  library.markOpened(ids[2]);
  expect(listNames('recent')).toEqual(['C', 'D', 'A', 'B']);
});

test('gives the widget four controllers and the voice assistant all', async () => {
  const { listNames } = await startWithControllers(['A', 'B', 'C', 'D', 'E']);
  expect([listNames('recent')?.length, listNames('all')?.length]).toEqual([4, 5]);
});

test('follows a rename', async () => {
  const { library, ids, listNames } = await startWithControllers(['A']);
  await library.renameController(ids[0], 'Lead');
  expect(listNames('all')).toEqual(['Lead']);
});

test('follows a deletion', async () => {
  const { library, ids, listNames } = await startWithControllers(['A', 'B']);
  await library.deleteController(ids[0]);
  expect(listNames('all')).toEqual(['B']);
});

test('does not publish an edit that changes no shortcut', async () => {
  const { library, ids, publishedCatalogs } = await startWithControllers(['A']);
  const publishedCount = publishedCatalogs.length;
  await library.updateDocument(ids[0], (document) => ({ ...document }));
  expect(publishedCatalogs).toHaveLength(publishedCount);
});

test('publishes again on the next change after a failure', async () => {
  const { services, library, ids, listNames } = await startWithControllers(['A']);
  jest.spyOn(services.shortcuts, 'publish').mockRejectedValueOnce(new Error('rate limit'));
  await library.renameController(ids[0], 'Lead');
  await flushPromises();
  library.markOpened(ids[0]);
  expect(listNames('all')).toEqual(['Lead']);
});
