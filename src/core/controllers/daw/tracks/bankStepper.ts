import type { Clock } from '@/core/common/clock';
import type { Unsubscribe } from '@/core/common/listeners';
import { type ButtonId, getStripButtonId, type LedId } from '@/core/protocols/dawSurface/buttonIds';
import type { ReportChange } from '../changes';
import { areNamesEqual, type StripNames } from './trackList';
import { type TrackProblem, TrackProblemError } from './trackProblem';

/** At either end of the project a host sends nothing, so only this timeout reveals the end. */
const ANSWER_TIMEOUT_MS = 800;
/** The silence that ends an answer: short once every strip has a new name, otherwise long. */
const COMPLETE_SETTLE_MS = 50;
const PARTIAL_SETTLE_MS = 400;

export type BankButtonId = 'bankLeft' | 'bankRight' | 'channelLeft' | 'channelRight';

/** What Find track may read from the surface and send to the host. */
export interface TrackSurface {
  clock: Clock;
  getStripNames: () => StripNames;
  isLedLit: (id: LedId) => boolean;
  /** Sends the protocol's own press and release, also where a custom button replaces `id`. */
  tapButton: (id: ButtonId) => void;
  onChange: (listener: ReportChange) => Unsubscribe;
}

/** Presses one button at a time and waits for the host's answer. */
export interface BankStepper {
  getStripNames: () => StripNames;
  /** Resolves to whether the names changed. */
  step: (id: BankButtonId) => Promise<boolean>;
  /** Resolves to whether the host lit the strip's Select. */
  selectStrip: (stripIndex: number) => Promise<boolean>;
  /** Rejects the pending call and every later one, which then send nothing. */
  abort: (problem: TrackProblem) => void;
}

export function createBankStepper({
  clock,
  getStripNames,
  isLedLit,
  tapButton,
  onChange,
}: TrackSurface): BankStepper {
  let abortError: TrackProblemError | undefined;
  let endWait: (() => void) | undefined;

  function throwIfAborted(): void {
    if (abortError) throw abortError;
  }

  /** Taps `id` and waits. After each change, `getSettleMs` may restart the wait with a new duration. */
  async function tapAndWait(id: ButtonId, getSettleMs: () => number | undefined): Promise<void> {
    throwIfAborted();
    await new Promise<void>((resolve) => {
      const finish = (): void => {
        cancelTimer();
        unsubscribe();
        resolve();
      };
      let cancelTimer = clock.startTimer(finish, ANSWER_TIMEOUT_MS);
      const unsubscribe = onChange((part) => {
        const settleMs = part === 'display' || part === 'button' ? getSettleMs() : undefined;
        if (settleMs === undefined) return;
        cancelTimer();
        cancelTimer = clock.startTimer(finish, settleMs);
      });
      endWait = finish;
      tapButton(id);
    });
    throwIfAborted();
  }

  return {
    getStripNames,
    async step(id) {
      const initialNames = getStripNames();
      let latestNames = initialNames;
      await tapAndWait(id, () => {
        const names = getStripNames();
        if (areNamesEqual(names, latestNames)) return undefined;
        latestNames = names;
        const isComplete = names.every(
          (name, index) => name !== '' && name !== initialNames[index]
        );
        return isComplete ? COMPLETE_SETTLE_MS : PARTIAL_SETTLE_MS;
      });
      return !areNamesEqual(getStripNames(), initialNames);
    },
    async selectStrip(stripIndex) {
      const id = getStripButtonId('select', stripIndex);
      // In several hosts a second press deselects the track.
      if (!isLedLit(id)) await tapAndWait(id, () => (isLedLit(id) ? 0 : undefined));
      return isLedLit(id);
    },
    abort(problem) {
      abortError ??= new TrackProblemError(problem);
      endWait?.();
    },
  };
}
