import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorMessage } from '@/core/common/errors';
import { createTrafficLog, type TrafficLog } from '@/core/monitor/trafficLog';
import { mergePortProviders } from '@/core/runtime/midi/mergePortProviders';
import type { PortProvider } from '@/core/runtime/ports';
import type { AppServices } from '@/services/AppServices';
import { createEditorStore, type EditorState } from './editorStore';
import { createLibraryStore, type LibraryState } from './libraryStore';
import { createNetworkStore, type NetworkState } from './networkStore';
import { createPlanStore, type PlanState } from './planStore';
import { publishShortcuts } from './publishShortcuts';
import { rememberBluetoothDevices } from './rememberBluetoothDevices';
import { removeUnusedData } from './removeUnusedData';
import { createRuntimeStore, type RuntimeState } from './runtimeStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createStorageStore, type StorageState } from './storageStore';

export interface StartupState {
  status: 'loading' | 'ready' | 'failed';
  failure: string | undefined;
  /** Reads everything that is stored. Call it again to retry after a failure. */
  start: () => Promise<void>;
}

export interface AppStores {
  startup: StoreApi<StartupState>;
  storage: StoreApi<StorageState>;
  settings: StoreApi<SettingsState>;
  plan: StoreApi<PlanState>;
  library: StoreApi<LibraryState>;
  editor: StoreApi<EditorState>;
  network: StoreApi<NetworkState>;
  runtime: StoreApi<RuntimeState>;
  /** Every MIDI port that is usable now. */
  hub: PortProvider;
  trafficLog: TrafficLog;
}

function createAppStores(services: AppServices): AppStores {
  const storage = createStorageStore(services);
  const settings = createSettingsStore(storage);
  const plan = createPlanStore(services, storage);
  const getPlan = (): PlanState['plan'] => plan.getState().plan;
  const library = createLibraryStore(services, storage, getPlan);
  const editor = createEditorStore(services, storage, library, getPlan);
  const network = createNetworkStore(services, storage, getPlan);
  const { portProvider, createOscPort } = network.getState();
  const hub = mergePortProviders([services.midi, portProvider], services.clock);
  const runtime = createRuntimeStore(
    { clock: services.clock, hub, createOscPort },
    services.windows,
    library,
    storage
  );
  const trafficLog = createTrafficLog(services.clock);
  runtime.getState().onTraffic(trafficLog.recordEntry);

  let loading: Promise<void> | undefined;
  async function loadStores(): Promise<void> {
    startup.setState({ status: 'loading', failure: undefined });
    try {
      await Promise.all([settings, plan, library].map((store) => store.getState().load()));
      // These two read the plan and the library.
      await Promise.all([editor, network].map((store) => store.getState().load()));
      await rememberBluetoothDevices(services.bluetooth, storage.getState());
    } catch (error) {
      loading = undefined;
      startup.setState({ status: 'failed', failure: getErrorMessage(error) });
      return;
    }
    await removeUnusedData(services, library.getState(), storage.getState());
    startup.setState({ status: 'ready' });
    publishShortcuts(services, library);
  }
  const startup = createStore<StartupState>(() => ({
    status: 'loading',
    failure: undefined,
    start: () => (loading ??= loadStores()),
  }));

  return { startup, storage, settings, plan, library, editor, network, runtime, hub, trafficLog };
}

const storesByServices = new WeakMap<AppServices, AppStores>();

/** The stores of `services`, created on first use. Windows on one set of services share them. */
export function getAppStores(services: AppServices): AppStores {
  const stores = storesByServices.get(services) ?? createAppStores(services);
  storesByServices.set(services, stores);
  return stores;
}
