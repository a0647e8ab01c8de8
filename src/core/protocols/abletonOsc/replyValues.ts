import type { OscValue } from '../osc/oscMessage';

/** Reads the arguments that follow a reply's indexes. Returns undefined for a malformed reply. */
export type ParseReply<TValue> = (args: readonly OscValue[]) => TValue | undefined;

export interface TrackState {
  name: string;
  /** `0x00RRGGBB`. */
  rgb: number;
  /** Negative: no clip plays. */
  playingSceneIndex: number;
  /** -1: nothing is queued. QUEUED_STOP_INDEX: a stop is queued. */
  firedSceneIndex: number;
  meterLevel: number;
  isMuted: boolean;
  isSoloed: boolean;
}

export const QUEUED_STOP_INDEX = -2;

/** In the order of `TrackState`. `track.arm` is absent, because a group track fails the request. */
export const TRACK_STATE_PROPERTIES = [
  'track.name',
  'track.color',
  'track.playing_slot_index',
  'track.fired_slot_index',
  'track.output_meter_level',
  'track.mute',
  'track.solo',
];

export const parseText: ParseReply<string> = ([first]) =>
  first?.type === 's' ? first.value : undefined;

export const parseNumber: ParseReply<number> = ([first]) =>
  typeof first?.value === 'number' && Number.isFinite(first.value) ? first.value : undefined;

export const parseCount: ParseReply<number> = ([first]) =>
  first?.type === 'i' && first.value >= 0 ? first.value : undefined;

/** Live's time signatures have no larger numerator or denominator. */
const MAX_SIGNATURE_TERM = 99;

export const parseSignatureTerm: ParseReply<number> = (args) => {
  const term = parseCount(args) ?? 0;
  return term >= 1 && term <= MAX_SIGNATURE_TERM ? term : undefined;
};

export const parseBoolean: ParseReply<boolean> = ([first]) =>
  first?.type === 'T' || first?.type === 'i' ? first.value !== 0 : undefined;

/** Nil, which stands for an empty slot or a property that does not apply, becomes null. */
export function allowNil<TValue>(parse: ParseReply<TValue>): ParseReply<TValue | null> {
  return (args) => (args[0]?.type === 'other' ? null : parse(args));
}

export function createListParser<TValue>(parse: ParseReply<TValue>): ParseReply<TValue[]> {
  return (args) => {
    const values = args.map((argument) => parse([argument]));
    return values.every((value) => value !== undefined) ? values : undefined;
  };
}

function parseTrackState(args: readonly OscValue[]): TrackState | undefined {
  const name = parseText(args);
  const numbers = createListParser(parseNumber)(args.slice(1));
  if (name === undefined || !numbers) return undefined;
  const [rgb = 0, playingSceneIndex = -1, firedSceneIndex = -1, meterLevel = 0, mute, solo] =
    numbers;
  const switches = { isMuted: mute === 1, isSoloed: solo === 1 };
  return { name, rgb, playingSceneIndex, firedSceneIndex, meterLevel, ...switches };
}

export function createTrackStatesParser(trackCount: number): ParseReply<TrackState[]> {
  const { length } = TRACK_STATE_PROPERTIES;
  return (args) => {
    if (args.length !== trackCount * length) return undefined;
    const states = Array.from({ length: trackCount }, (_, index) =>
      parseTrackState(args.slice(index * length, (index + 1) * length))
    );
    return states.every((state) => state !== undefined) ? states : undefined;
  };
}
