import type { Clock } from '@/core/common/clock';
import { decodePitchBend, TIMING_CLOCK } from '@/core/protocols/midi/messages';

const SONG_POSITION = 0xf2;
const START = 0xfa;
const TICKS_PER_BEAT = 24;
const TICKS_PER_SIXTEENTH = 6;
const TEMPO_WINDOW_TICKS = 96;
const CLOCK_TIMEOUT_MS = 500;
const BURST_GAP_MS = 2;

interface TickSample {
  index: number;
  timeMs: number;
}

/** The phase that all flashing and pulsing LEDs share. It runs on without a timer. */
export interface BeatClock {
  /** Handles Timing Clock, Start and Song Position. Returns true on the first tick of a beat. */
  receive: (message: Uint8Array) => boolean;
  getBeatPosition: (timeMs: number) => number;
  /** Beats per minute; undefined until a beat of MIDI clock has arrived. */
  getTempo: () => number | undefined;
  resetTempo: () => void;
}

export function createBeatClock(clock: Clock): BeatClock {
  let samples: TickSample[] = [];
  let lastTick: TickSample = { index: 0, timeMs: -Infinity };
  let measuredBeatMs: number | undefined;
  let nextTick = 0;
  let anchorBeat = 0;
  let anchorMs = clock.getTimeMs();

  function setAnchor(tick: number): void {
    anchorBeat = tick / TICKS_PER_BEAT;
    anchorMs = clock.getTimeMs();
  }

  /** Delayed ticks arrive in a burst. Only its last tick is on time, so only that one is measured. */
  function measureTempo(timeMs: number): void {
    const previous = lastTick;
    lastTick = { index: previous.index + 1, timeMs };
    const gapMs = timeMs - previous.timeMs;
    if (gapMs < BURST_GAP_MS) return;
    if (gapMs > CLOCK_TIMEOUT_MS) {
      samples = [];
      return;
    }
    samples.push(previous);
    while (previous.index - (samples[1] ?? previous).index >= TEMPO_WINDOW_TICKS) samples.shift();
    const [first = previous] = samples;
    const beatCount = (previous.index - first.index) / TICKS_PER_BEAT;
    if (beatCount >= 1) measuredBeatMs = (previous.timeMs - first.timeMs) / beatCount;
  }

  return {
    receive(message) {
      const status = message[0];
      if (status === TIMING_CLOCK) {
        setAnchor(nextTick);
        measureTempo(anchorMs);
        return nextTick++ % TICKS_PER_BEAT === 0;
      }
      if (status === START || status === SONG_POSITION) {
        // Song Position has the same 14-bit data as pitch bend.
        nextTick = status === START ? 0 : decodePitchBend(message) * TICKS_PER_SIXTEENTH;
        setAnchor(nextTick);
      }
      return false;
    },
    getBeatPosition: (timeMs) =>
      anchorBeat + Math.max(0, timeMs - anchorMs) / (measuredBeatMs ?? 500),
    getTempo: () => measuredBeatMs && 60_000 / measuredBeatMs,
    resetTempo() {
      samples = [];
      lastTick = { index: 0, timeMs: -Infinity };
      measuredBeatMs = undefined;
    },
  };
}
