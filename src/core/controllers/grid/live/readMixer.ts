import { TRACK_QUERIES } from '@/core/protocols/abletonOsc/queries';
import type { LiveTrack, ReadContext } from './readClips';
import { FREQUENT, listIndexes } from './readOptions';
import type { Reading } from './replyCache';

/** Live allows twelve return tracks. */
const MAX_SEND_COUNT = 12;
/** More failures in a row mean that the return track was deleted. */
const MAX_SEND_MISS_COUNT = 3;

/** A continuous value that a fader or knob shows and sets. */
export interface LiveParameter {
  name: string;
  reading: Reading<number>;
  min: number;
  max: number;
  isQuantized?: boolean;
  /** Live's own text for the value. Mixer values have none. */
  valueText?: Reading<string>;
  isConfirmed: boolean;
}

export interface MixerStrip {
  volume: LiveParameter;
  /** Pan, then the sends. Those outside the requested range are undefined. */
  knobs: (LiveParameter | undefined)[];
}

export interface LiveMixer {
  strips: MixerStrip[];
  /** "Pan", "Send A" and so on. */
  knobNames: string[];
}

export interface IndexRange {
  firstIndex: number;
  count: number;
}

/** Asks for one send after another until a request fails. */
function readSendCount({ read, song }: ReadContext, trackIndex: number): number {
  const options = { ...FREQUENT, role: 'fallible', isBlocked: !song.areCountsConfirmed } as const;
  let sendCount = 0;
  while (sendCount < MAX_SEND_COUNT) {
    const { value, missCount } = read(TRACK_QUERIES.send(trackIndex, sendCount), options);
    if (value === undefined || missCount > MAX_SEND_MISS_COUNT) break;
    sendCount++;
  }
  return sendCount;
}

export function readMixer(
  context: ReadContext,
  tracks: readonly LiveTrack[],
  knobRange: IndexRange
): LiveMixer {
  const { read, song } = context;
  const options = { ...FREQUENT, isBlocked: !song.areCountsConfirmed };
  // Every track has the same sends, and track 0 keeps their count while the view moves.
  const sendCount = tracks.length > 0 ? readSendCount(context, 0) : 0;
  const sendNames = Array.from(
    { length: sendCount },
    (_, index) => `Send ${String.fromCharCode('A'.charCodeAt(0) + index)}`
  );
  const knobNames = ['Pan', ...sendNames];
  const knobIndexes = listIndexes(knobRange.firstIndex, knobRange.count, knobNames.length);

  const strips = tracks.map((track) => {
    const createParameter = (name: string, reading: Reading<number>, min = 0): LiveParameter => {
      const isConfirmed = track.isConfirmed && reading.isConfirmed;
      return { name, reading, min, max: 1, isConfirmed };
    };
    const knobs = knobNames.map((name, knobIndex) => {
      if (!knobIndexes.includes(knobIndex)) return undefined;
      return knobIndex === 0
        ? createParameter(name, read(TRACK_QUERIES.pan(track.index), options), -1)
        : createParameter(name, read(TRACK_QUERIES.send(track.index, knobIndex - 1), options));
    });
    const volume = createParameter('Volume', read(TRACK_QUERIES.volume(track.index), options));
    return { volume, knobs };
  });
  return { strips, knobNames };
}
