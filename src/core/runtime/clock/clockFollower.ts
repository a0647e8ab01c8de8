/** Reads the tempo, position and transport of an incoming MIDI clock. */

import type { CancelTimer, Clock } from '@/core/common/clock';
import { clamp } from '@/core/common/math';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM, roundTempo } from '@/core/common/tempo';
import {
  CLOCK_CONTINUE,
  CLOCK_START,
  CLOCK_STOP,
  getTempoBpm,
  SONG_POSITION,
  TICKS_PER_BEAT,
  TICKS_PER_SONG_POSITION,
} from '@/core/protocols/midi/clockMessages';
import { TIMING_CLOCK } from '@/core/protocols/midi/messages';

const MIN_FIT_TICK_COUNT = 12;
const MAX_FIT_TICK_COUNT = 48;
const LOSS_TIMEOUT_MS = 500;
/** A smaller change of the fitted tempo is jitter, which would make the readout flicker. */
const TEMPO_TOLERANCE_BPM = 0.15;

export interface FollowerListener {
  onTempo: (tempoBpm: number) => void;
  onStop: () => void;
  /** The song runs, and was at the tick with `tickIndex` at `timeMs`. */
  onPosition: (tickIndex: number, timeMs: number) => void;
  onLoss: () => void;
}

export interface ClockFollower {
  /** Ignores a `message` that is not part of a clock. */
  receive: (message: Uint8Array, arrivalMs: number) => void;
  reset: () => void;
}

/** The least-squares slope of `timesMs` over their indexes. */
function fitIntervalMs(timesMs: readonly number[]): number {
  const count = timesMs.length;
  const [firstMs = 0] = timesMs;
  const covariance = timesMs.reduce(
    (sum, timeMs, index) => sum + (index - (count - 1) / 2) * (timeMs - firstMs),
    0
  );
  return covariance / ((count * (count * count - 1)) / 12);
}

export function createClockFollower(clock: Clock, listener: FollowerListener): ClockFollower {
  const arrivalTimesMs: number[] = [];
  let reportedBpm: number | undefined;
  let isRunning = false;
  let nextTickIndex = 0;
  let cancelLossTimer: CancelTimer | undefined;

  function forgetTempo(): void {
    cancelLossTimer?.();
    arrivalTimesMs.length = 0;
    reportedBpm = undefined;
  }

  function reportLoss(): void {
    forgetTempo();
    listener.onLoss();
  }

  function restartLossTimer(): void {
    cancelLossTimer?.();
    cancelLossTimer = clock.startTimer(reportLoss, LOSS_TIMEOUT_MS);
  }

  function receiveTick(arrivalMs: number): void {
    restartLossTimer();
    if (arrivalTimesMs.push(arrivalMs) > MAX_FIT_TICK_COUNT) arrivalTimesMs.shift();
    if (arrivalTimesMs.length >= MIN_FIT_TICK_COUNT) {
      const fittedBpm = getTempoBpm(fitIntervalMs(arrivalTimesMs) * TICKS_PER_BEAT);
      const tempoBpm = clamp(fittedBpm, MIN_TEMPO_BPM, MAX_TEMPO_BPM);
      if (reportedBpm === undefined || Math.abs(tempoBpm - reportedBpm) > TEMPO_TOLERANCE_BPM) {
        reportedBpm = roundTempo(tempoBpm);
        listener.onTempo(reportedBpm);
      }
    }
    if (isRunning) listener.onPosition(nextTickIndex++, arrivalMs);
  }

  function startRunning(arrivalMs: number): void {
    isRunning = true;
    // Many sources restart their ticks at Start, and that gap is not a tempo.
    arrivalTimesMs.length = 0;
    restartLossTimer();
    listener.onPosition(nextTickIndex, arrivalMs);
  }

  return {
    receive(message, arrivalMs) {
      switch (message[0]) {
        case TIMING_CLOCK:
          return receiveTick(arrivalMs);
        case CLOCK_START:
          nextTickIndex = 0;
          return startRunning(arrivalMs);
        case CLOCK_CONTINUE:
          return startRunning(arrivalMs);
        case CLOCK_STOP:
          isRunning = false;
          return listener.onStop();
        case SONG_POSITION:
          nextTickIndex = ((message[1] ?? 0) | ((message[2] ?? 0) << 7)) * TICKS_PER_SONG_POSITION;
      }
    },
    reset() {
      forgetTempo();
      isRunning = false;
      nextTickIndex = 0;
    },
  };
}
