import { buttonDefinition } from './definitions/button';
import { displayDefinition } from './definitions/display';
import { envelopeDefinition } from './definitions/envelope';
import { faderDefinition } from './definitions/fader';
import { keyboardDefinition } from './definitions/keyboard';
import { keyswitchDefinition } from './definitions/keyswitch';
import { knobDefinition } from './definitions/knob';
import { padDefinition } from './definitions/pad';
import { panelDefinition } from './definitions/panel';
import { rateLevelDefinition } from './definitions/rateLevel';
import { setListDefinition } from './definitions/setList';
import { stepperDefinition } from './definitions/stepper';
import { tempoDefinition } from './definitions/tempo';
import { xyDefinition } from './definitions/xy';
import type { ModuleKindDefinition } from './ModuleKindDefinition';
import type { ModuleKind, ModuleOfKind } from './moduleSchema';

const DEFINITIONS: { [TKind in ModuleKind]: ModuleKindDefinition<ModuleOfKind<TKind>> } = {
  fader: faderDefinition,
  knob: knobDefinition,
  button: buttonDefinition,
  pad: padDefinition,
  keyswitch: keyswitchDefinition,
  xy: xyDefinition,
  envelope: envelopeDefinition,
  stepper: stepperDefinition,
  display: displayDefinition,
  keyboard: keyboardDefinition,
  panel: panelDefinition,
  tempo: tempoDefinition,
  setList: setListDefinition,
  rateLevel: rateLevelDefinition,
};

/** Pass the definition only modules of `kind`. */
export function getModuleDefinition(kind: ModuleKind): ModuleKindDefinition {
  return DEFINITIONS[kind];
}
