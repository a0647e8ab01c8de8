/** The names on the strips from left to right, trimmed. A strip without a track has "". */
export type StripNames = readonly string[];

/** What a scan found. */
export interface TrackList {
  /** In the host's order, as it abbreviates them. */
  names: readonly string[];
  /** How many tracks one Bank press moves by. */
  bankStep: number;
  /** False when the host never left its bank, so `names` may start anywhere in the project. */
  isComplete: boolean;
  scannedAtMs: number;
}

export function areNamesEqual(first: StripNames, second: StripNames): boolean {
  return first.every((name, index) => name === second[index]);
}

/** Each index of `names` at which `stripNames` can begin. Past the end, strips are blank. */
export function listOffsets(names: readonly string[], stripNames: StripNames): number[] {
  const offsets: number[] = [];
  for (let offset = 0; offset < names.length; offset++) {
    if (stripNames.every((name, index) => name === (names[offset + index] ?? '')))
      offsets.push(offset);
  }
  return offsets;
}

/** The first strip's track index, unless `stripNames` matches no part of `list` or several. */
export function findKnownOffset(list: TrackList, stripNames: StripNames): number | undefined {
  const offsets = list.isComplete ? listOffsets(list.names, stripNames) : [];
  return offsets.length === 1 ? offsets[0] : undefined;
}

/** True when the strips that `previous` and `next` share after a move by `shift` have equal names. */
export function isPossibleShift(previous: StripNames, next: StripNames, shift: number): boolean {
  return areNamesEqual(previous.slice(shift), next);
}

export function removeTrailingBlanks(names: readonly string[]): string[] {
  let length = names.length;
  while (length > 0 && names[length - 1] === '') length--;
  return names.slice(0, length);
}
