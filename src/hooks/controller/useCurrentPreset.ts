import { useSyncExternalStore } from 'react';

import type { Preset } from '@/core/document/documentSchema';
import type { ModularModel } from '@/core/controllers/modular/modularModel';
import { findPreset } from '@/core/controllers/modular/presetEdits';

/** The preset that was last recalled or stored, in any window, unless it has been cleared. */
export function useCurrentPreset(
  model: ModularModel,
  presets: readonly Preset[]
): Preset | undefined {
  return findPreset(presets, useSyncExternalStore(model.onPresetSlotChange, model.getPresetSlot));
}
