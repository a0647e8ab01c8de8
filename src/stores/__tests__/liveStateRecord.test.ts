import fc from 'fast-check';

import { flushPromises } from '@tests/manualClock';
import { restartApp, startStores } from '@tests/testStores';
import { loadLiveStateRecord } from '../liveStateRecord';

const getModuleId = (index) => String(index).padStart(36, 'm');

function createLiveState(valueCount, changedValues = {}) {
  const entries = Array.from({ length: valueCount }, (_, index) => [getModuleId(index), [63.5]]);
  return {
    pageId: 'main',
    values: { ...Object.fromEntries(entries), ...changedValues },
    shifts: {},
  };
}

async function startWithRecord() {
  const app = await startStores();
  const id = await app.addController();
  const [document] = await app.loadAllDocuments();
  const openRecord = () => loadLiveStateRecord(app.stores.storage.getState(), document);
  let record = await openRecord();
  return {
    ...app,
    id,
    async saveState(liveState, changedKeys = []) {
      record.saveModel({ getLiveState: () => liveState, takeChangedLiveKeys: () => changedKeys });
      await flushPromises();
    },
    async reopenRecord() {
      let restoredState;
      record = await openRecord();
      record.restoreModel({ restoreLiveState: (liveState) => (restoredState = liveState) });
      return restoredState;
    },
  };
}

test('the values of 64,000 modules are stored in values below 100 kB', async () => {
  const { services, saveState } = await startWithRecord();
  await saveState(createLiveState(64_000));
  const values = await services.storage.readValues(await services.storage.listKeys());
  expect(Math.max(...values.map((value) => value.length))).toBeLessThan(100_000);
});

test('a change of one value writes its segment and the record', async () => {
  const { services, saveState } = await startWithRecord();
  await saveState(createLiveState(5_000));
  const writeValue = jest.spyOn(services.storage, 'writeValue');
  await saveState(createLiveState(5_000, { [getModuleId(3_000)]: [1] }));
  expect(writeValue).toHaveBeenCalledTimes(2);
});

test('entries that change in place are stored, also when their first write failed', async () => {
  const { services, saveState, reopenRecord } = await startWithRecord();
  const liveState = createLiveState(1_200);
  await saveState(liveState);
  Object.assign(liveState.values, { [getModuleId(700)]: [1], added: [2] });
  delete liveState.values[getModuleId(3)];
  services.storage.remainingWriteCount = 0;
  await saveState(liveState, [getModuleId(700), 'added', getModuleId(3)]);
  services.storage.remainingWriteCount = Infinity;
  await saveState(liveState);
  expect(await reopenRecord()).toEqual(liveState);
});

test('a state equal to the restored one writes nothing', async () => {
  const { services, saveState, reopenRecord } = await startWithRecord();
  await saveState(createLiveState(1_200));
  await reopenRecord();
  const writeValue = jest.spyOn(services.storage, 'writeValue');
  await saveState(createLiveState(1_200));
  expect(writeValue).not.toHaveBeenCalled();
});

test('after any saves, interruptions and restarts, the last completed save is restored', async () => {
  const step = fc.record({
    valueCount: fc.nat(1_600),
    changedIndex: fc.nat(1_600),
    writeCount: fc.constantFrom(0, 1, 2, Infinity, Infinity),
    restarts: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 6 }), async (steps) => {
      const { services, stores, saveState, reopenRecord } = await startWithRecord();
      let expected;
      for (const { valueCount, changedIndex, writeCount, restarts } of steps) {
        const liveState = createLiveState(valueCount, { [getModuleId(changedIndex)]: [1] });
        services.storage.remainingWriteCount = writeCount;
        await saveState(liveState);
        if (!stores.storage.getState().writeFailure) expected = liveState;
        if (restarts) expect(await reopenRecord()).toEqual(expected);
      }
      expect(await reopenRecord()).toEqual(expected);
    }),
    { numRuns: 60 }
  );
});

test('the segments of a deleted controller are removed at the next launch', async () => {
  const app = await startWithRecord();
  await app.saveState(createLiveState(1_200));
  await app.stores.library.getState().deleteController(app.id);
  const keys = await (await restartApp(app)).services.storage.listKeys();
  expect(keys.filter((key) => key.startsWith('live'))).toEqual([]);
});
