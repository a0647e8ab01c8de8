import { clamp } from '@/core/common/math';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM, roundTempo } from '@/core/common/tempo';
import { getTempoBpm } from '@/core/protocols/midi/clockMessages';

const MAX_TAP_COUNT = 8;
/** A shorter interval is a bouncing finger or pedal. */
const MIN_INTERVAL_MS = 150;
/** A longer interval than a beat at `MIN_TEMPO_BPM` begins a new series. */
const MAX_INTERVAL_MS = 3_000;
/** An interval that differs from the previous one by more than this factor begins a new series. */
const MAX_INTERVAL_RATIO = 1.4;

/** Returns a function that takes the time of a tap, and returns the tempo once there is one. */
export function createTapCounter(): (timeMs: number) => number | undefined {
  let tapTimesMs: number[] = [];
  return (timeMs) => {
    const lastMs = tapTimesMs.at(-1) ?? -Infinity;
    const intervalMs = timeMs - lastMs;
    if (intervalMs < MIN_INTERVAL_MS) return undefined;
    const ratio = intervalMs / (lastMs - (tapTimesMs.at(-2) ?? lastMs - intervalMs));
    // After a pause, one tap alone must not set the tempo to the length of that pause.
    if (intervalMs > MAX_INTERVAL_MS || ratio > MAX_INTERVAL_RATIO) tapTimesMs = [];
    else if (ratio < 1 / MAX_INTERVAL_RATIO) tapTimesMs = [lastMs];
    tapTimesMs = [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);

    const [firstMs = timeMs] = tapTimesMs;
    if (tapTimesMs.length < 2) return undefined;
    const tempoBpm = getTempoBpm((timeMs - firstMs) / (tapTimesMs.length - 1));
    return clamp(roundTempo(tempoBpm), MIN_TEMPO_BPM, MAX_TEMPO_BPM);
  };
}
