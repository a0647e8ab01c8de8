import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { themeIdSchema } from '@/core/document/documentSchema';
import type { StorageState } from './storageStore';

const settingsSchema = z.object({
  defaultThemeId: themeIdSchema.default('default'),
  hasHaptics: z.boolean().default(true),
  staysAwake: z.boolean().default(true),
  middleC: z.enum(['C3', 'C4']).default('C3'),
  /** Mounts the accessibility layer without a screen reader, for Voice and Switch Control. */
  labelsSurfaces: z.boolean().default(false),
  librarySort: z.enum(['custom', 'recent', 'name']).default('custom'),
});

export type AppSettings = z.infer<typeof settingsSchema>;

export interface SettingsState {
  settings: AppSettings;
  load: () => Promise<void>;
  updateSettings: (changes: Partial<AppSettings>) => void;
}

export function createSettingsStore(storage: StoreApi<StorageState>): StoreApi<SettingsState> {
  const record = storage.getState().openRecord('settings', 'your settings', settingsSchema);
  return createStore<SettingsState>((set, get) => ({
    settings: settingsSchema.parse({}),
    async load() {
      const settings = await record.load();
      if (settings) set({ settings });
    },
    updateSettings(changes) {
      set({ settings: { ...get().settings, ...changes } });
      void record.save(get().settings);
    },
  }));
}
