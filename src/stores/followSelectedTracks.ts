/** Passes the track that is selected on a DAW surface to the page rules of modular controllers. */

import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/core/common/clock';
import { createDeferredTask } from '@/core/common/createDeferredTask';
import type { ControllerRuntime } from '@/core/controllers/createControllerRuntime';
import type { DawModel } from '@/core/controllers/daw/dawModel';
import type { LibraryState } from './libraryStore';
import type { RuntimeState } from './runtimeStore';

/** A host sends the LEDs and the names of a new selection in separate messages. */
const SETTLE_DELAY_MS = 50;

function listDawModels(runtimes: RuntimeState['runtimes']): DawModel[] {
  return [...runtimes.values()].flatMap(({ model }) => (model.type === 'daw' ? model : []));
}

/** As the first running DAW surface with a selected track shows it. */
export function findSelectedTrackName(runtimes: RuntimeState['runtimes']): string | undefined {
  return listDawModels(runtimes)
    .map((model) => model.getSelectedTrackName())
    .find(Boolean);
}

export function followSelectedTracks(
  clock: Clock,
  runtimeStore: StoreApi<RuntimeState>,
  library: StoreApi<LibraryState>
): void {
  let isStartingSurface = false;

  function watchSurface(dawModel: DawModel): void {
    let reportedName: string | undefined;
    function reportName(): void {
      // While a value covers the name, the name is undefined; its return is no new selection.
      const name = dawModel.getSelectedTrackName();
      if (name === undefined || name === reportedName) return;
      reportedName = name;
      for (const { model } of runtimeStore.getState().runtimes.values()) {
        if (model.type === 'modular') model.receiveTrackName(name);
      }
    }
    dawModel.onSelectedTrackChange(createDeferredTask(clock, reportName, SETTLE_DELAY_MS).request);
  }

  /** Without a running DAW surface no name arrives, so the one that was opened last is started. */
  async function startSurface(followerId: string): Promise<void> {
    const { entries, recentIds } = library.getState();
    const dawIds = entries.flatMap(({ controller }) =>
      controller.type === 'daw' ? controller.id : []
    );
    const dawId = recentIds.find((id) => dawIds.includes(id)) ?? dawIds[0];
    if (dawId === undefined || isStartingSurface) return;
    isStartingSurface = true;
    // A surface that cannot be read is reported when the user opens it.
    await Promise.allSettled([runtimeStore.getState().startRuntime(dawId)]);
    isStartingSurface = false;
    runtimeStore.getState().claimPorts(followerId);
  }

  function hasTrackRule(controllerId: string): boolean {
    const pages = library.getState().documents.get(controllerId)?.pages ?? [];
    return pages.some(({ rules }) => rules?.some(({ kind }) => kind === 'track'));
  }

  function handleStart(id: string, { model }: ControllerRuntime): void {
    if (model.type === 'daw') watchSurface(model);
    if (model.type !== 'modular' || !hasTrackRule(id)) return;
    const { runtimes } = runtimeStore.getState();
    if (listDawModels(runtimes).length === 0) void startSurface(id);
    else model.receiveTrackName(findSelectedTrackName(runtimes) ?? '');
  }

  runtimeStore.subscribe(({ runtimes }, previous) => {
    for (const [id, runtime] of runtimes) if (!previous.runtimes.has(id)) handleStart(id, runtime);
  });

  library.subscribe(({ documents }, previous) => {
    const { runtimes } = runtimeStore.getState();
    if (documents === previous.documents || listDawModels(runtimes).length > 0) return;
    const followerId = [...runtimes.keys()].find(hasTrackRule);
    if (followerId !== undefined) void startSurface(followerId);
  });
}
