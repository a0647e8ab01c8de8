import { runNetworkSoak } from './soak/runNetworkSoak';

describe('after 15 simulated minutes over RTP-MIDI, with loss, outages and recalls', () => {
  let result: Awaited<ReturnType<typeof runNetworkSoak>>;

  beforeAll(async () => {
    result = await runNetworkSoak(2027, 90);
  });

  test('notes have been played and values compared', () => {
    expect(Math.min(result.pressCount, result.checkedValueCount)).toBeGreaterThan(1_000);
  });

  test('no note, pedal or pitch wheel stayed held', () => {
    expect(result.stuckControls.slice(0, 10)).toEqual([]);
  });

  test('the synthesizer holds every value that was sent since the session began', () => {
    expect(result.wrongValues.slice(0, 10)).toEqual([]);
  });
});
