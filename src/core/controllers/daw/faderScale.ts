import { MAX_14_BIT } from '@/core/protocols/midi/messages';

export interface FaderMark {
  gainDb: number;
  /** The fader value at which the host has this gain. */
  value: number;
}

const MARKED_GAINS_DB = [6, -5, -10, -20, -30, -40];

/** The marks of a host whose curve is `getPosition`, with results in 0..1 of `maxValue`. */
export function computeFaderScale(
  getPosition: (gainDb: number) => number,
  maxValue = MAX_14_BIT
): FaderMark[] {
  return MARKED_GAINS_DB.map((gainDb) => ({
    gainDb,
    value: Math.min(maxValue, Math.round(maxValue * getPosition(gainDb))),
  }));
}
