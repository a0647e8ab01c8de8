import { createRandomSource } from './soak/randomPlayer';
import { runNetworkSoak } from './soak/runNetworkSoak';

const SEED = 2027;
const RANDOM_RANGE = 2 ** 30;

describe('after 15 simulated minutes over RTP-MIDI, with loss, outages and recalls', () => {
  let result: Awaited<ReturnType<typeof runNetworkSoak>>;

  beforeAll(async () => {
    // RTP-MIDI draws its session tokens and sequence numbers from Math.random.
    const getRandomIndex = createRandomSource(SEED);
    const randomSpy = jest
      .spyOn(Math, 'random')
      .mockImplementation(() => getRandomIndex(RANDOM_RANGE) / RANDOM_RANGE);
    result = await runNetworkSoak(SEED, 90);
    randomSpy.mockRestore();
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
