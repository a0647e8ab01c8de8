import type { Clock } from '@/core/common/clock';
import type { Preset } from '@/core/document/documentSchema';

/** Reads the `values` of one preset per timer task, so that a recall finds them parsed. */
export function preloadPresets(clock: Clock, [preset, ...laterPresets]: readonly Preset[]): void {
  if (!preset) return;
  clock.startTimer(() => {
    void preset.values;
    preloadPresets(clock, laterPresets);
  }, 0);
}
