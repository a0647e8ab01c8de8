import type { ModuleKind } from '@/core/moduleKinds/moduleSchema';
import { buttonEditor } from './button';
import { displayEditor } from './display';
import { envelopeEditor } from './envelope';
import { faderEditor } from './fader';
import { keyboardEditor } from './keyboard';
import { keyswitchEditor } from './keyswitch';
import { knobEditor } from './knob';
import { padEditor } from './pad';
import { panelEditor } from './panel';
import { rateLevelEditor } from './rateLevel';
import { setListEditor } from './setList';
import { stepperEditor } from './stepper';
import { tempoEditor } from './tempo';
import { xyEditor } from './xy';
import type { KindEditor } from './KindEditor';

const KIND_EDITORS: Record<ModuleKind, KindEditor> = {
  fader: faderEditor,
  knob: knobEditor,
  button: buttonEditor,
  pad: padEditor,
  keyswitch: keyswitchEditor,
  xy: xyEditor,
  envelope: envelopeEditor,
  stepper: stepperEditor,
  display: displayEditor,
  keyboard: keyboardEditor,
  panel: panelEditor,
  tempo: tempoEditor,
  setList: setListEditor,
  rateLevel: rateLevelEditor,
};

export function getKindEditor(kind: ModuleKind): KindEditor {
  return KIND_EDITORS[kind];
}
