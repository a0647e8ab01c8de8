import { getControlHue } from '@/core/common/color';
import { MODULE_KIND_NAMES } from './moduleNames';
import type { ControlModule, ModuleKind } from './moduleSchema';

type KindDefaults = Pick<ControlModule, 'w' | 'h'> & Partial<ControlModule>;

const DEFAULTS_BY_KIND: Record<ModuleKind, KindDefaults> = {
  fader: { w: 6, h: 22 },
  knob: { w: 9, h: 10 },
  button: { w: 12, h: 5, buttonMode: 'momentary' },
  pad: { w: 10, h: 10, isVelocitySensitive: true },
  keyswitch: { w: 24, h: 16, keyswitch: { mode: 'tap', entries: [] } },
  xy: { w: 22, h: 20, defaultValues: [64, 64] },
  envelope: { w: 28, h: 20, defaultValues: [24, 56, 76, 64] },
  stepper: { w: 14, h: 4 },
  display: { w: 18, h: 6 },
  keyboard: {
    w: 64,
    h: 14,
    isVelocitySensitive: true,
    keyboard: { firstNote: 48, keyCount: 25, hasGlide: true, hasOctaveButtons: true },
  },
  panel: { w: 30, h: 24, defaultValues: [] },
};

/** A valid module of `kind` without events, with `fields` applied on top. */
export function createModule(
  id: string,
  kind: ModuleKind,
  fields: Partial<ControlModule> = {}
): ControlModule {
  return {
    id,
    kind,
    label: MODULE_KIND_NAMES[kind],
    x: 0,
    y: 0,
    color: getControlHue(0),
    style: 'standard',
    min: 0,
    max: 127,
    defaultValues: [0],
    events: [],
    ...DEFAULTS_BY_KIND[kind],
    ...fields,
  };
}
