import type { ControlModule, ModuleKind } from './moduleSchema';

export const MODULE_KIND_NAMES: Record<ModuleKind, string> = {
  fader: 'Fader',
  knob: 'Knob',
  button: 'Button',
  pad: 'Pad',
  keyswitch: 'Keyswitch',
  xy: 'XY pad',
  envelope: 'Envelope',
  stepper: 'Stepper',
  display: 'Display',
  keyboard: 'Keyboard',
  panel: 'Panel',
};

/** The label, or the name of the kind when the label is empty. */
export function getModuleName({ label, kind }: ControlModule): string {
  return label.trim() === '' ? MODULE_KIND_NAMES[kind] : label;
}
