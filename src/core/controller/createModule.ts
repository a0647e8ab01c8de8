import { getControlHue } from '../common/color';
import type { ControlModule, ModuleKind } from './moduleSchema';

type KindDefaults = Pick<ControlModule, 'label' | 'w' | 'h'> & Partial<ControlModule>;

const DEFAULTS_BY_KIND: Record<ModuleKind, KindDefaults> = {
  fader: { label: 'Fader', w: 6, h: 22 },
  knob: { label: 'Knob', w: 9, h: 10 },
  button: { label: 'Button', w: 12, h: 5, buttonMode: 'momentary' },
  pad: { label: 'Pad', w: 10, h: 10, isVelocitySensitive: true },
  keyswitch: { label: 'Keyswitches', w: 24, h: 16, keyswitch: { mode: 'tap', entries: [] } },
  xy: { label: 'XY pad', w: 22, h: 20, defaultValues: [64, 64] },
  envelope: { label: 'Envelope', w: 28, h: 20, defaultValues: [24, 56, 76, 64] },
  stepper: { label: 'Stepper', w: 14, h: 4 },
  display: { label: 'Display', w: 18, h: 6 },
  keyboard: {
    label: 'Keyboard',
    w: 64,
    h: 14,
    isVelocitySensitive: true,
    keyboard: { firstNote: 48, keyCount: 25, hasGlide: true, hasOctaveButtons: true },
  },
  panel: { label: 'Panel', w: 30, h: 24, defaultValues: [] },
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
