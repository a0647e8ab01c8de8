import { createContext, useContext } from 'react';
import { type ExtractState, useStore } from 'zustand';

import type { AppServices } from '@/services/AppServices';
import type { AppStores } from '@/stores/appStores';

export interface AppContextValue {
  services: AppServices;
  stores: AppStores;
  windowId: string;
}

export const AppContext = createContext<AppContextValue | undefined>(undefined);

export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('useAppContext must be called below <App>');
  return value;
}

type StoreName = Exclude<keyof AppStores, 'hub' | 'trafficLog'>;

/** Subscribes to one store: `useAppStore('plan', (state) => state.plan)`. */
export function useAppStore<TName extends StoreName, TSlice>(
  name: TName,
  selectSlice: (state: ExtractState<AppStores[TName]>) => TSlice
): TSlice {
  return useStore(useAppContext().stores[name], selectSlice);
}
