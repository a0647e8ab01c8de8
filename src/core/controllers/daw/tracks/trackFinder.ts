import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import { showTrack } from './bankNavigation';
import { type BankStepper, createBankStepper, type TrackSurface } from './bankStepper';
import { scanTracks } from './scanTracks';
import { findKnownOffset, type TrackList } from './trackList';
import { type TrackProblem, TrackProblemError } from './trackProblem';

export interface TrackFinderState {
  activity: 'idle' | 'scanning' | 'selecting';
  /** While scanning: the strips read so far. */
  scannedCount: number;
  list?: TrackList;
  /** Why the last scan or selection did not succeed. */
  problem?: TrackProblem;
}

export interface TrackFinderControls {
  /** Returns the same object until the state changes. */
  getState: () => TrackFinderState;
  onStateChange: (listener: () => void) => Unsubscribe;
  /** The first strip's track index, while the displays match exactly one part of the list. */
  getOffset: () => number | undefined;
  scan: () => Promise<void>;
  /** Resolves to the strip index of the selected track, or to undefined after a problem. */
  selectTrack: (trackIndex: number) => Promise<number | undefined>;
  /** A scan returns to the bank where it began. A selection stops where it is. Clears `problem`. */
  cancel: () => void;
}

export interface TrackFinder extends TrackFinderControls {
  isBusy: () => boolean;
  /** Stops at once and sends nothing more. */
  abort: (problem: TrackProblem) => void;
  forgetTracks: () => void;
  /** Call it after a strip's display has changed. */
  updateOffset: () => void;
}

export interface TrackFinderOptions extends TrackSurface {
  /** Why the surface must not change banks now, if anything. */
  findObstacle: () => TrackProblem | undefined;
  onOffsetChange: () => void;
}

export function createTrackFinder(options: TrackFinderOptions): TrackFinder {
  const stateChanges = createListeners();
  let state: TrackFinderState = { activity: 'idle', scannedCount: 0 };
  let stepper: BankStepper | undefined;
  let isCanceled = false;
  let offset: number | undefined;
  /** Some names no longer match, so the numbers of the others may be wrong too. */
  let isListStale = false;

  function updateOffset(): void {
    const nextOffset =
      state.list && !isListStale ? findKnownOffset(state.list, options.getStripNames()) : undefined;
    if (nextOffset === offset) return;
    offset = nextOffset;
    options.onOffsetChange();
  }

  function setState(changes: Partial<TrackFinderState>): void {
    state = { ...state, ...changes };
    updateOffset();
    stateChanges.emit();
  }

  async function runActivity<TResult>(
    activity: TrackFinderState['activity'],
    run: (activeStepper: BankStepper) => Promise<TResult>
  ): Promise<TResult | undefined> {
    if (stepper) return undefined;
    const obstacle = options.findObstacle();
    if (obstacle) {
      setState({ problem: obstacle });
      return undefined;
    }
    stepper = createBankStepper(options);
    isCanceled = false;
    setState({ activity, scannedCount: 0, problem: undefined });
    try {
      return await run(stepper);
    } catch (error) {
      if (!(error instanceof TrackProblemError)) throw error;
      isListStale ||= error.problem === 'sessionChanged';
      if (!isCanceled) setState({ problem: error.problem });
      return undefined;
    } finally {
      stepper = undefined;
      setState({ activity: 'idle' });
    }
  }

  return {
    getState: () => state,
    onStateChange: stateChanges.subscribe,
    getOffset: () => offset,
    isBusy: () => stepper !== undefined,
    updateOffset,
    abort: (problem) => stepper?.abort(problem),
    forgetTracks: () => setState({ list: undefined, problem: undefined }),
    cancel() {
      isCanceled = true;
      if (state.activity === 'selecting') stepper?.abort('interrupted');
      if (state.problem) setState({ problem: undefined });
    },
    scan: () =>
      runActivity('scanning', async (activeStepper) => {
        setState({ list: undefined });
        const tracks = await scanTracks(activeStepper, {
          isCanceled: () => isCanceled,
          onProgress: (scannedCount) => setState({ scannedCount }),
        });
        if (!tracks) return;
        isListStale = false;
        const list = { ...tracks, scannedAtMs: options.clock.getTimeMs() };
        setState({ list, problem: list.isComplete ? undefined : 'singleBank' });
      }),
    selectTrack: (trackIndex) =>
      runActivity('selecting', async (activeStepper) => {
        if (state.list?.names[trackIndex] === undefined)
          throw new TrackProblemError('sessionChanged');
        const stripIndex = await showTrack(activeStepper, state.list, trackIndex);
        if (!(await activeStepper.selectStrip(stripIndex)))
          throw new TrackProblemError('notSelected');
        return stripIndex;
      }),
  };
}
