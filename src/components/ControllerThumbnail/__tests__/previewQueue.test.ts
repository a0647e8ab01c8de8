import { createManualClock, flushPromises, type ManualClock } from '@tests/manualClock';
import { getTouchActivity } from '@/components/surface/touchActivity';
import { enqueuePreview } from '../previewQueue';

const { signal } = new AbortController();

async function advanceTime(clock: ManualClock, durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 20) {
    await flushPromises();
    clock.advance(20);
  }
  await flushPromises();
}

test('starts no task while an earlier one runs', async () => {
  const clock = createManualClock();
  const drawSecond = jest.fn();
  void enqueuePreview(clock, signal, () => new Promise(() => undefined));
  void enqueuePreview(clock, signal, drawSecond);
  await advanceTime(clock, 200);
  expect(drawSecond).not.toHaveBeenCalled();
});

test('continues after a task fails', async () => {
  const clock = createManualClock();
  const results = Promise.allSettled([
    enqueuePreview(clock, signal, () => Promise.reject(new Error('page is damaged'))),
    enqueuePreview(clock, signal, async () => 'second'),
  ]);
  await advanceTime(clock, 200);
  expect(await results).toMatchObject([{ status: 'rejected' }, { value: 'second' }]);
});

test('skips a task whose card scrolled away', async () => {
  const controller = new AbortController();
  const drawPreview = jest.fn();
  const result = enqueuePreview(createManualClock(), controller.signal, drawPreview);
  controller.abort();
  expect(await result).toBeUndefined();
  expect(drawPreview).not.toHaveBeenCalled();
});

test('waits until the user has stopped playing', async () => {
  const clock = createManualClock();
  const drawPreview = jest.fn();
  getTouchActivity(clock).trackTouch(() => undefined);
  void enqueuePreview(clock, signal, drawPreview);
  await advanceTime(clock, 1_500);
  expect(drawPreview).not.toHaveBeenCalled();
  await advanceTime(clock, 1_000);
  expect(drawPreview).toHaveBeenCalledTimes(1);
});
