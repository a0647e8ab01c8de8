export const SONG_POSITION = 0xf2;
export const CLOCK_START = 0xfa;
export const CLOCK_CONTINUE = 0xfb;
export const CLOCK_STOP = 0xfc;

export const TICKS_PER_BEAT = 24;
/** Song Position counts sixteenth notes. */
export const TICKS_PER_SONG_POSITION = 6;

const MS_PER_MINUTE = 60_000;

export function getTickIntervalMs(tempoBpm: number): number {
  return MS_PER_MINUTE / TICKS_PER_BEAT / tempoBpm;
}

export function getTempoBpm(beatIntervalMs: number): number {
  return MS_PER_MINUTE / beatIntervalMs;
}
