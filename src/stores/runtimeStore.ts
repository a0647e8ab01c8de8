import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDeferredTask } from '@/core/common/createDeferredTask';
import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import {
  type ControllerRuntime,
  createControllerRuntime,
} from '@/core/controllers/createControllerRuntime';
import { arbitrateLiveHosts } from '@/core/controllers/grid/live/arbitrateLiveHosts';
import { type RuntimeDependencies, type RuntimeStatus } from '@/core/runtime/controllerRuntime';
import { arbitratePorts } from '@/core/runtime/midi/arbitratePorts';
import type { TrafficEntry } from '@/core/runtime/ports';
import type { WindowService } from '@/services/windows/WindowService';
import type { LibraryState } from './libraryStore';
import { type LiveStateRecord, loadLiveStateRecord } from './liveStateRecord';
import type { StorageState } from './storageStore';
import { followSelectedTracks } from './followSelectedTracks';

/** Leaves two seconds for the write, so that a change is stored within five. */
const LIVE_SAVE_DELAY_MS = 3_000;

export interface RuntimeState {
  runtimes: ReadonlyMap<string, ControllerRuntime>;
  statuses: ReadonlyMap<string, RuntimeStatus>;
  /** Loads the controller, restores its values and opens its ports. Sends no control values. */
  startRuntime: (controllerId: string) => Promise<ControllerRuntime>;
  /**
   * Marks a started controller as shown in one more view, and gives it its port. When the last
   * view detaches, everything held is released, the values are stored, and it starts no more output.
   */
  attachView: (controllerId: string) => Unsubscribe;
  /** Keeps a controller from idling while a screen has it loaded, such as the Editor for Learn. */
  retainRuntime: (controllerId: string) => Unsubscribe;
  /** Gives a DAW or grid controller its MIDI port and Live's reply port, from any other holder. */
  claimPorts: (controllerId: string) => void;
  /** Every message that any controller sends or receives. Listeners run on the touch path. */
  onTraffic: (listener: (entry: TrafficEntry) => void) => Unsubscribe;
}

export function createRuntimeStore(
  dependencies: Omit<RuntimeDependencies, 'onTraffic'>,
  windows: WindowService,
  library: StoreApi<LibraryState>,
  storage: StoreApi<StorageState>
): StoreApi<RuntimeState> {
  const traffic = createListeners<[TrafficEntry]>();
  const liveRecords = new Map<string, LiveStateRecord>();
  const viewCounts = new Map<string, number>();
  const retainCounts = new Map<string, number>();
  // Controller ids, in ascending priority for port arbitration.
  const claimOrder = new Set<string>();

  function resolvePortClaims(): void {
    const { runtimes } = store.getState();
    const claimants = [...claimOrder].reverse().flatMap((id) => runtimes.get(id) ?? []);
    arbitratePorts(claimants, dependencies.hub.listPorts());
    arbitrateLiveHosts(
      claimants.flatMap(({ model }) => (model.type === 'grid' ? model.liveHost : []))
    );
  }

  /** The controller that was opened last is never idle, so that the monitor has its input. */
  function updateIdleRuntimes(): void {
    const lastId = [...claimOrder].at(-1);
    for (const [id, runtime] of store.getState().runtimes) {
      runtime.setIdle(id !== lastId && !viewCounts.get(id) && !retainCounts.get(id));
    }
  }

  function publishRuntimes(runtimes: ReadonlyMap<string, ControllerRuntime>): void {
    const statuses = new Map([...runtimes].map(([id, runtime]) => [id, runtime.getStatus()]));
    store.setState({ runtimes, statuses });
  }

  const store = createStore<RuntimeState>((_set, get) => ({
    runtimes: new Map(),
    statuses: new Map(),
    onTraffic: traffic.subscribe,

    async startRuntime(id) {
      const running = get().runtimes.get(id);
      if (running) return running;
      const loaded = await library.getState().loadDocument(id);
      const record = await loadLiveStateRecord(storage.getState(), loaded);
      // Two windows may start the same controller at once.
      const startedMeanwhile = get().runtimes.get(id);
      if (startedMeanwhile) return startedMeanwhile;
      // Read after the last await: another window may have changed or deleted it meanwhile.
      const document = library.getState().documents.get(id);
      if (!document) throw new Error(`controller "${id}" was deleted while it started`);

      const runtime = createControllerRuntime(document, {
        ...dependencies,
        onTraffic: traffic.emit,
      });
      runtime.setOnScreen(Boolean(viewCounts.get(id)));
      record.restoreModel(runtime.model);
      const saveLiveState = (): void => liveRecords.get(id)?.saveModel(runtime.model);
      runtime.model.onLiveStateChange?.(
        createDeferredTask(dependencies.clock, saveLiveState, LIVE_SAVE_DELAY_MS).request
      );
      runtime.onStatus(() => publishRuntimes(get().runtimes));
      liveRecords.set(id, record);
      publishRuntimes(new Map(get().runtimes).set(id, runtime));
      get().claimPorts(id);
      return runtime;
    },

    attachView(id) {
      viewCounts.set(id, (viewCounts.get(id) ?? 0) + 1);
      get().runtimes.get(id)?.setOnScreen(true);
      get().claimPorts(id);
      return () => {
        viewCounts.set(id, (viewCounts.get(id) ?? 1) - 1);
        const runtime = get().runtimes.get(id);
        if (!runtime) return;
        if (viewCounts.get(id) === 0) runtime.setOnScreen(false);
        resolvePortClaims();
        updateIdleRuntimes();
        liveRecords.get(id)?.saveModel(runtime.model);
      };
    },

    retainRuntime(id) {
      function changeRetainCount(change: 1 | -1): void {
        retainCounts.set(id, (retainCounts.get(id) ?? 0) + change);
        updateIdleRuntimes();
      }
      changeRetainCount(1);
      return () => changeRetainCount(-1);
    },

    claimPorts(id) {
      claimOrder.delete(id);
      claimOrder.add(id);
      resolvePortClaims();
      updateIdleRuntimes();
    },
  }));

  dependencies.hub.onPortsChanged(resolvePortClaims);

  // Timers stop in the background, so paced output and the deferred save must happen now.
  windows.onActiveChange(() => {
    if (windows.isAppActive()) return;
    for (const [id, { model }] of store.getState().runtimes) {
      model.flushScheduledOutput?.();
      liveRecords.get(id)?.saveModel(model);
    }
  });

  let wasAppActive = windows.isAppActive();
  windows.onActiveChange(() => {
    const hasReturned = windows.isAppActive() && !wasAppActive;
    wasAppActive = windows.isAppActive();
    if (hasReturned) store.getState().runtimes.forEach(({ model }) => model.handleResume?.());
  });

  library.subscribe(({ documents }, previous) => {
    if (documents === previous.documents) return;
    const runtimes = new Map(store.getState().runtimes);
    for (const [id, runtime] of runtimes) {
      const document = documents.get(id);
      if (document) {
        runtime.setDocument(document);
      } else {
        runtime.dispose();
        runtimes.delete(id);
        liveRecords.delete(id);
        claimOrder.delete(id);
        publishRuntimes(new Map(runtimes));
      }
    }
    resolvePortClaims();
  });

  followSelectedTracks(dependencies.clock, store, library);

  return store;
}
