import type { IconGlyphName } from '@/components/common/Icon';
import type { ModuleKind } from '@/core/document/moduleSchema';

export const MODULE_KIND_ICONS: Record<ModuleKind, IconGlyphName> = {
  fader: 'tune-vertical-variant',
  knob: 'knob',
  button: 'gesture-tap-button',
  pad: 'view-grid',
  keyswitch: 'view-module',
  xy: 'crosshairs-gps',
  envelope: 'chart-bell-curve',
  stepper: 'plus-minus-variant',
  display: 'counter',
  keyboard: 'piano',
  panel: 'rectangle-outline',
};
