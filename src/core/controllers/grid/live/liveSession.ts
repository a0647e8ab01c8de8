// The model of an Ableton Live set behind AbletonOSC: what is on screen, and the connection's state.

import { shallowEqual } from 'fast-equals';

import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import type { ModelContext } from '@/core/runtime/ControllerModel';
import { createLaunchQueue } from './launchQueue';
import { createLiveActions, type LiveActions } from './liveActions';
import { createPoller, type ReplyProblem } from './poller';
import { readSong } from './readSong';
import {
  INITIAL_POSITION,
  type LiveView,
  readView,
  type ViewPosition,
  type ViewRequest,
} from './readView';
import { createReplyCache } from './replyCache';
import { countReadItems, createSetCatalog, extendCatalog, type SetCatalog } from './setCatalog';

/** After a structural change the pads stay inert this long, for a finger that is already moving. */
const MIN_UPDATE_DURATION_MS = 500;
const LAUNCH_PROBLEM_DURATION_MS = 4_000;

/** The state that React shows. Playback never changes it. */
export interface LiveSnapshot {
  connection: 'connecting' | 'connected' | 'noReply' | 'preempted';
  /**
   * Live did not confirm what the pad of a recent tap showed. A `cancelled` launch was not sent,
   * and a `contradicted` one had been.
   */
  launchProblem: 'cancelled' | 'contradicted' | undefined;
  problemType: ReplyProblem['type'] | undefined;
  problemDetail: string | undefined;
  trackCount: number | undefined;
  sceneCount: number | undefined;
  exceedsLimits: boolean;
  quantization: number | undefined;
  /** How many tracks and scenes the catalog holds. */
  catalogItemCount: number;
}

export interface LiveSession extends LiveActions {
  getView: () => LiveView;
  /** Any control may look different. */
  onViewChange: (listener: () => void) => Unsubscribe;
  /** Returns the same object until one of its fields changes. */
  getSnapshot: () => LiveSnapshot;
  onSnapshot: (listener: () => void) => Unsubscribe;
  /** Has what `request` needs polled, until the returned function is called. */
  requestView: (request: ViewRequest) => Unsubscribe;
  moveView: (changes: Partial<ViewPosition>) => void;
  /** Has the whole set read afresh, until the returned function is called. */
  requestCatalog: () => Unsubscribe;
  getCatalog: () => SetCatalog;
}

export interface ManagedLiveSession extends LiveSession {
  /** It polls only while active. Becoming active confirms everything again. */
  setActive: (isActive: boolean) => void;
  /** Reports that it is inactive because another session has the reply port. */
  setPreempted: (isPreempted: boolean) => void;
  receivePacket: (packet: Uint8Array) => void;
}

export function createLiveSession({ clock, osc: output }: ModelContext): ManagedLiveSession {
  const cache = createReplyCache(clock);
  const launchQueue = createLaunchQueue({
    clock,
    output,
    onCheckFailure: onStructureChange,
    onLateContradiction,
  });
  const poller = createPoller({
    clock,
    output,
    cache,
    onPoll: updateView,
    onStructureChange,
    onReply: launchQueue.receiveMessage,
  });
  const viewChanges = createListeners();
  const snapshotChanges = createListeners();
  const requests = new Set<ViewRequest>();
  let catalog = createSetCatalog();
  let catalogRequestCount = 0;
  let structureVersion = 0;
  let stableFromMs = -Infinity;
  let launchProblem: LiveSnapshot['launchProblem'];
  let launchProblemEndMs = -Infinity;
  let isPreempted = false;
  let view = collectView(INITIAL_POSITION);
  let snapshot = createSnapshot();

  function collectView(position: ViewPosition): LiveView {
    return cache.collectQueries((read) => {
      const song = readSong(read);
      const isStable = song.areCountsConfirmed && clock.getTimeMs() >= stableFromMs;
      const context = { read, song, isStable };
      const nextView = readView(context, [...requests], position);
      if (catalogRequestCount > 0 && isStable) extendCatalog(context, catalog);
      return nextView;
    });
  }

  function createSnapshot(): LiveSnapshot {
    const { trackCount, sceneCount, exceedsLimits, quantization } = view.song;
    const problem = poller.getProblem();
    return {
      connection: isPreempted ? 'preempted' : poller.getConnection(),
      launchProblem: clock.getTimeMs() < launchProblemEndMs ? launchProblem : undefined,
      problemType: problem?.type,
      problemDetail: problem?.detail,
      trackCount,
      sceneCount,
      exceedsLimits,
      quantization,
      catalogItemCount: countReadItems(catalog),
    };
  }

  function updateView(position = view.position): void {
    view = collectView(position);
    const nextSnapshot = createSnapshot();
    if (!shallowEqual(nextSnapshot, snapshot)) {
      snapshot = nextSnapshot;
      snapshotChanges.emit();
    }
    viewChanges.emit();
  }

  function reportLaunchProblem(problem: LiveSnapshot['launchProblem']): void {
    launchProblem = problem;
    launchProblemEndMs = clock.getTimeMs() + LAUNCH_PROBLEM_DURATION_MS;
  }

  function onLateContradiction(): void {
    reportLaunchProblem('contradicted');
    onStructureChange();
  }

  function onStructureChange(): void {
    structureVersion++;
    if (launchQueue.cancelLaunches()) reportLaunchProblem('cancelled');
    stableFromMs = clock.getTimeMs() + MIN_UPDATE_DURATION_MS;
    catalog = createSetCatalog();
    cache.markUnconfirmed();
    updateView({ ...view.position, highlight: undefined });
  }

  return {
    ...createLiveActions({
      output,
      cache,
      launchQueue,
      getConnectedView: () => (poller.getConnection() === 'connected' ? view : undefined),
      getStructureVersion: () => structureVersion,
    }),
    getView: () => view,
    onViewChange: viewChanges.subscribe,
    getSnapshot: () => snapshot,
    onSnapshot: snapshotChanges.subscribe,
    requestView(request) {
      requests.add(request);
      updateView();
      // The next round drops the queries, so a request that replaces this one keeps their replies.
      return () => void requests.delete(request);
    },
    moveView: (changes) => updateView({ ...view.position, highlight: undefined, ...changes }),
    requestCatalog() {
      catalogRequestCount++;
      catalog = createSetCatalog();
      updateView();
      return () => void catalogRequestCount--;
    },
    getCatalog: () => catalog,
    setActive(isActive) {
      structureVersion++;
      launchQueue.cancelLaunches();
      poller.setRunning(isActive);
      updateView();
    },
    setPreempted(nextIsPreempted) {
      isPreempted = nextIsPreempted;
      updateView();
    },
    receivePacket: poller.receivePacket,
  };
}
