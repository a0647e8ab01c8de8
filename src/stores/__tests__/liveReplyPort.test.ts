import { flushPromises } from '@tests/manualClock';
import { startStores } from '@tests/testStores';
import { selectLiveHost } from '@/core/controllers/grid/live/hostChoice';

/** Two Live controllers on screen. `second` was opened last. */
async function openTwoControllers() {
  const { stores, clock, createDocument } = await startStores();

  async function openController() {
    const document = selectLiveHost(createDocument({ type: 'grid', pages: [] }), 'studio.local');
    const { id } = document.controller;
    await stores.library.getState().addDocument(document);
    const { model } = await stores.runtime.getState().startRuntime(id);
    return { id, session: model.live, detachView: stores.runtime.getState().attachView(id) };
  }

  const first = await openController();
  const second = await openController();

  async function listConnections() {
    for (let step = 0; step < 10; step++) {
      await flushPromises();
      clock.advance(100);
    }
    return [first, second].map(({ session }) => session.getSnapshot().connection);
  }

  return { stores, first, second, listConnections };
}

test('the Live controller that was opened last has the reply port', async () => {
  const { listConnections } = await openTwoControllers();
  expect(await listConnections()).toEqual(['preempted', 'connected']);
});

test('a claim takes the reply port back', async () => {
  const { stores, first, listConnections } = await openTwoControllers();
  stores.runtime.getState().claimPorts(first.id);
  expect(await listConnections()).toEqual(['connected', 'preempted']);
});

test('the reply port returns when its holder leaves the screen', async () => {
  const { second, listConnections } = await openTwoControllers();
  second.detachView();
  expect((await listConnections())[0]).toBe('connected');
});
