import type { BankButtonId, BankStepper } from './bankStepper';
import { listOffsets, type StripNames, type TrackList } from './trackList';
import { TrackProblemError } from './trackProblem';

type KnownTracks = Pick<TrackList, 'names' | 'bankStep'>;

/** The first strip's track index. Where repeated names allow several, the one nearest `expectedOffset`. */
export function locateStrips(
  names: readonly string[],
  stripNames: StripNames,
  expectedOffset: number
): number {
  const [offset] = listOffsets(names, stripNames).sort(
    (first, second) => Math.abs(first - expectedOffset) - Math.abs(second - expectedOffset)
  );
  if (offset === undefined) throw new TrackProblemError('sessionChanged');
  return offset;
}

/**
 * Presses what `chooseButton` returns for each offset, until that is undefined, and returns the
 * last offset. Hosts differ in how far a press moves, so the names are located after each one.
 */
async function navigate(
  stepper: BankStepper,
  { names, bankStep }: KnownTracks,
  expectedOffset: number,
  chooseButton: (offset: number) => BankButtonId | undefined
): Promise<number> {
  const distances = { bankLeft: -bankStep, bankRight: bankStep, channelLeft: -1, channelRight: 1 };
  const visitedOffsets = new Set<number>();
  let offset = locateStrips(names, stepper.getStripNames(), expectedOffset);
  for (let id = chooseButton(offset); id; id = chooseButton(offset)) {
    visitedOffsets.add(offset);
    if (!(await stepper.step(id))) throw new TrackProblemError('noAnswer');
    offset = locateStrips(names, stepper.getStripNames(), offset + distances[id]);
    if (visitedOffsets.has(offset)) throw new TrackProblemError('sessionChanged');
  }
  return offset;
}

/** Banks until `trackIndex` is on a strip that shows its name, and returns that strip's index. */
export async function showTrack(
  stepper: BankStepper,
  tracks: KnownTracks,
  trackIndex: number
): Promise<number> {
  const stripCount = stepper.getStripNames().length;
  const offset = await navigate(stepper, tracks, trackIndex, (currentOffset) => {
    if (trackIndex < currentOffset) return 'bankLeft';
    return trackIndex >= currentOffset + stripCount ? 'bankRight' : undefined;
  });
  return trackIndex - offset;
}

/** Moves from the end of the project until the first strip has track index `targetOffset`. */
export async function returnToOffset(
  stepper: BankStepper,
  tracks: KnownTracks,
  targetOffset: number
): Promise<void> {
  await navigate(stepper, tracks, tracks.names.length, (offset) => {
    if (offset === targetOffset) return undefined;
    if (offset < targetOffset) return 'channelRight';
    return offset - targetOffset >= tracks.bankStep || targetOffset === 0
      ? 'bankLeft'
      : 'channelLeft';
  });
}
