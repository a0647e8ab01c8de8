import { MAX_TRACK_COUNT } from '@/core/common/limits';
import { UNIT_STRIP_COUNT } from '@/core/protocols/dawSurface/buttonIds';
import { listConsecutive } from '@/core/protocols/mackie/protocol';
import { locateStrips, returnToOffset } from './bankNavigation';
import type { BankButtonId, BankStepper } from './bankStepper';
import {
  areNamesEqual,
  isPossibleShift,
  listOffsets,
  removeTrailingBlanks,
  type StripNames,
  type TrackList,
} from './trackList';
import { TrackProblemError } from './trackProblem';

/** One more than a project within the limit can need, so that a host that wraps around ends too. */
const MAX_STEP_COUNT = MAX_TRACK_COUNT / UNIT_STRIP_COUNT + 1;
/** Going back to an end takes one press, or two in a host that aligns its banks. */
const MAX_RETURN_STEP_COUNT = 2;
const OPPOSITE_IDS = { bankLeft: 'bankRight', bankRight: 'bankLeft' } as const;

type BankDirection = keyof typeof OPPOSITE_IDS;

export interface ScanOptions {
  isCanceled: () => boolean;
  onProgress: (trackCount: number) => void;
}

/** Presses `id` until the names stop changing or `isDone`, and returns the names after each press. */
async function stepRepeatedly(
  stepper: BankStepper,
  id: BankButtonId,
  isDone: (banks: StripNames[]) => boolean
): Promise<StripNames[]> {
  const banks: StripNames[] = [];
  while (banks.length < MAX_STEP_COUNT && !isDone(banks) && (await stepper.step(id))) {
    banks.push(stepper.getStripNames());
  }
  return banks;
}

/**
 * A host is as silent after a press that it ignored as at the end of the project. So this steps
 * away from the end that `id` reached and presses `id` again, which must stop on the same names.
 * Resolves to whether the host stepped away.
 */
async function confirmEnd(stepper: BankStepper, id: BankDirection): Promise<boolean> {
  const endNames = stepper.getStripNames();
  const hasSteppedAway = await stepper.step(OPPOSITE_IDS[id]);
  await stepRepeatedly(stepper, id, (banks) => banks.length > MAX_RETURN_STEP_COUNT);
  if (!areNamesEqual(stepper.getStripNames(), endNames)) throw new TrackProblemError('noAnswer');
  return hasSteppedAway;
}

/** Most hosts move by every strip. Reaper moves by one unit. */
function findBankStep([first = [], second]: readonly StripNames[]): number {
  return second && isPossibleShift(first, second, UNIT_STRIP_COUNT)
    ? UNIT_STRIP_COUNT
    : first.length;
}

/**
 * How far the last Bank Right moved: some hosts stop early so that no strip is blank. Repeated
 * names can allow several distances, and then Channel Left reveals the tracks before `last`.
 */
async function findLastShift(
  stepper: BankStepper,
  previous: StripNames,
  last: StripNames,
  bankStep: number
): Promise<number> {
  let shifts = listConsecutive(1, bankStep).filter((shift) =>
    isPossibleShift(previous, last, shift)
  );
  for (let stepCount = 1; shifts.length > 1 && stepCount <= bankStep; stepCount++) {
    const hasMoved = (await stepper.step('channelLeft')) || (await stepper.step('channelLeft'));
    if (!hasMoved) break;
    const [firstName] = stepper.getStripNames();
    shifts = shifts.filter(
      (shift) => shift < stepCount || previous[shift - stepCount] === firstName
    );
  }
  if (shifts[0] === undefined) throw new TrackProblemError('sessionChanged');
  return shifts[0];
}

async function joinBanks(
  stepper: BankStepper,
  banks: readonly StripNames[],
  bankStep: number
): Promise<string[]> {
  const [previous, last] = [banks[banks.length - 2], banks[banks.length - 1] ?? []];
  if (!previous) return removeTrailingBlanks(last);
  const lastShift = await findLastShift(stepper, previous, last, bankStep);
  const earlierNames = banks.slice(0, -2).flatMap((names) => names.slice(0, bankStep));
  return removeTrailingBlanks([...earlierNames, ...previous.slice(0, lastShift), ...last]);
}

/** Looks for `origin` in both directions, without a track list. A silent host stays where it is. */
async function searchForOrigin(
  stepper: BankStepper,
  origin: StripNames,
  firstId: BankDirection
): Promise<void> {
  const isAtOrigin = (): boolean => areNamesEqual(stepper.getStripNames(), origin);
  const overlapsOrigin = (): boolean => stepper.getStripNames().includes(origin[0] ?? '');
  await stepRepeatedly(stepper, firstId, overlapsOrigin);
  await stepRepeatedly(stepper, OPPOSITE_IDS[firstId], overlapsOrigin);
  if (!overlapsOrigin()) return;
  await stepRepeatedly(
    stepper,
    'channelRight',
    (banks) => isAtOrigin() || banks.length === origin.length
  );
}

/**
 * Steps to the first bank, then to the last, and returns to where it began. Resolves to undefined
 * when it is canceled. After a failure it also returns, if the host still answers.
 */
export async function scanTracks(
  stepper: BankStepper,
  { isCanceled, onProgress }: ScanOptions
): Promise<Omit<TrackList, 'scannedAtMs'> | undefined> {
  const origin = stepper.getStripNames();
  let returnId: BankDirection = 'bankRight';
  try {
    const leftBanks = await stepRepeatedly(stepper, 'bankLeft', isCanceled);
    const firstBank = stepper.getStripNames();
    const hasSeveralBanks = !isCanceled() && (await confirmEnd(stepper, 'bankLeft'));
    const rightBanks = await stepRepeatedly(stepper, 'bankRight', (laterBanks) => {
      const banks = [firstBank, ...laterBanks];
      onProgress(banks.length * findBankStep(banks));
      if (laterBanks.length > leftBanks.length) returnId = 'bankLeft';
      return isCanceled() || !hasSeveralBanks;
    });
    if (isCanceled()) {
      await searchForOrigin(stepper, origin, returnId);
      return undefined;
    }
    // The steps ran out before the end: the project is over the limit, or the host wraps around.
    if (rightBanks.length === MAX_STEP_COUNT) throw new TrackProblemError('tooManyTracks');
    if (hasSeveralBanks && !(await confirmEnd(stepper, 'bankRight')))
      throw new TrackProblemError('noAnswer');
    const banks = [firstBank, ...rightBanks];
    const bankStep = findBankStep(banks);
    const names = await joinBanks(stepper, banks, bankStep);
    if (names.length > MAX_TRACK_COUNT) throw new TrackProblemError('tooManyTracks');
    // The host stopped before the scan came back to the bank where it began.
    if (listOffsets(names, origin).length === 0) throw new TrackProblemError('noAnswer');
    const originOffset = locateStrips(names, origin, leftBanks.length * bankStep);
    await returnToOffset(stepper, { names, bankStep }, originOffset);
    return { names, bankStep, isComplete: hasSeveralBanks || names.length < origin.length };
  } catch (error) {
    // An aborted stepper rejects this too, with the same error.
    await searchForOrigin(stepper, origin, returnId);
    throw error;
  }
}
