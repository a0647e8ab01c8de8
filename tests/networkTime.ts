import { flushPromises, type ManualClock } from './manualClock';

const STEP_MS = 100;

/** Advances `clock` in steps, so that timers and promises that follow each other all run. */
export async function advanceTime(clock: ManualClock, durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await flushPromises();
    clock.advance(STEP_MS);
  }
  await flushPromises();
}
