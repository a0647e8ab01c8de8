import type { Clock } from '../common/clock';
import { decodePitchBend, TIMING_CLOCK } from '../midi/messages';

const SONG_POSITION = 0xf2;
const START = 0xfa;
const TICKS_PER_BEAT = 24;
const TICKS_PER_SIXTEENTH = 6;
// Wireless ports deliver ticks in bursts, so the tempo is averaged over four beats.
const TEMPO_WINDOW_TICKS = 96;
const CLOCK_TIMEOUT_MS = 500;
const MIN_BEAT_MS = 60;

/** The phase that all flashing and pulsing LEDs share. It runs on without a timer. */
export interface BeatClock {
  /** Handles Timing Clock, Start and Song Position. Returns true on the first tick of a beat. */
  receive: (message: Uint8Array) => boolean;
  getBeatPosition: (timeMs: number) => number;
  /** Beats per minute; undefined until a beat of MIDI clock has arrived. */
  getTempo: () => number | undefined;
}

export function createBeatClock(clock: Clock): BeatClock {
  let tickTimesMs: number[] = [];
  let measuredBeatMs: number | undefined;
  let nextTick = 0;
  let anchorBeat = 0;
  let anchorMs = clock.getTimeMs();

  function setAnchor(tick: number): void {
    anchorBeat = tick / TICKS_PER_BEAT;
    anchorMs = clock.getTimeMs();
  }

  function measureTempo(timeMs: number): void {
    if (timeMs - (tickTimesMs.at(-1) ?? timeMs) > CLOCK_TIMEOUT_MS) tickTimesMs = [];
    tickTimesMs.push(timeMs);
    if (tickTimesMs.length > TEMPO_WINDOW_TICKS + 1) tickTimesMs.shift();
    const intervalCount = tickTimesMs.length - 1;
    if (intervalCount < TICKS_PER_BEAT) return;
    const beatMs = ((timeMs - (tickTimesMs[0] ?? 0)) / intervalCount) * TICKS_PER_BEAT;
    if (beatMs >= MIN_BEAT_MS) measuredBeatMs = beatMs;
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
  };
}
