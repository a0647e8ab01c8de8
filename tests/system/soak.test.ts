import { runSoak } from './soak/runSoak';

describe('after one simulated hour on stage', () => {
  let result: Awaited<ReturnType<typeof runSoak>>;

  beforeAll(async () => {
    result = await runSoak(2027, 60);
  });

  test('every MIDI port and the OSC host have been played', () => {
    expect(Math.min(...result.pressCounts)).toBeGreaterThan(500);
  });

  test('patches have been requested', () => {
    expect(result.patchRequestCount).toBeGreaterThan(0);
  });

  test('Live has launched clips', () => {
    expect(result.launchCount).toBeGreaterThan(100);
  });

  test('no note, button or fader touch stayed held at any backgrounding', () => {
    expect(result.stuckControls.slice(0, 10)).toEqual([]);
  });

  test('no timer is left', () => {
    expect(result.timerCount).toBe(0);
  });

  test('every edit could be saved', () => {
    expect(result.writeFailure).toBeUndefined();
  });
});
