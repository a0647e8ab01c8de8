import { z } from 'zod';

export const MIN_TEMPO_BPM = 20;
export const MAX_TEMPO_BPM = 300;
export const DEFAULT_TEMPO_BPM = 120;
export const TEMPO_RANGE_MESSAGE = `Choose a tempo from ${MIN_TEMPO_BPM} to ${MAX_TEMPO_BPM} BPM.`;

const error = TEMPO_RANGE_MESSAGE;
export const tempoSchema = z
  .number({ error })
  .min(MIN_TEMPO_BPM, { error })
  .max(MAX_TEMPO_BPM, { error });

export interface MidiClockState {
  readonly tempoBpm: number;
  /** Between Start and Stop. */
  readonly isRunning: boolean;
  /** `following` and `waiting`: a device is the clock source, and its ticks do or do not arrive. */
  readonly mode: 'internal' | 'following' | 'waiting';
  /** The count of connected destinations that are set to receive the clock. */
  readonly receiverCount: number;
}

/** A controller's musical clock. While it has a clock source, only that source changes it. */
export interface MidiClock {
  /** Sends Start and then ticks, from the first beat. While running, it starts again from there. */
  start: () => void;
  stop: () => void;
  /** From the second tap, sets the tempo to that of the recent taps. */
  tap: () => void;
  /** A `tempoBpm` that `tempoSchema` refuses changes nothing, and returns the user's message. */
  setTempo: (tempoBpm: number) => string | undefined;
  /** Returns the same object until the state changes. */
  getState: () => MidiClockState;
  onChange: (listener: () => void) => () => void;
  /** Quarter notes since the last Start. While stopped, it goes on at the current tempo. */
  getBeatPosition: () => number;
}

export function roundTempo(tempoBpm: number): number {
  return Math.round(tempoBpm * 10) / 10;
}
