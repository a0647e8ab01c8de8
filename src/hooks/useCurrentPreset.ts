import { useSyncExternalStore } from 'react';

import type { Preset } from '@/core/document/documentSchema';
import type { ModularDevice } from '@/core/controllers/modular/modularDevice';
import { findPreset } from '@/core/controllers/modular/presetEdits';

/** The preset that was last recalled or stored, in any window, unless it has been cleared. */
export function useCurrentPreset(
  device: ModularDevice,
  presets: readonly Preset[]
): Preset | undefined {
  return findPreset(presets, useSyncExternalStore(device.onPresetSlotChange, device.getPresetSlot));
}
