import { z } from 'zod';

import { buttonSchema } from './definitions/button';
import { displaySchema } from './definitions/display';
import { envelopeSchema } from './definitions/envelope';
import { faderSchema } from './definitions/fader';
import { keyboardSchema } from './definitions/keyboard';
import { keyswitchSchema } from './definitions/keyswitch';
import { knobSchema } from './definitions/knob';
import { padSchema } from './definitions/pad';
import { panelSchema } from './definitions/panel';
import { rateLevelSchema } from './definitions/rateLevel';
import { setListModuleSchema } from './definitions/setList';
import { stepperSchema } from './definitions/stepper';
import { tempoModuleSchema } from './definitions/tempo';
import { xySchema } from './definitions/xy';

export type { ModuleStyle, PanelTexture } from '@/core/surface/visuals';
export {
  commonFieldsSchema,
  eventListSchema,
  imageUriSchema,
  type KeyswitchEntry,
  keyswitchEntrySchema,
  type ModuleStep,
  textureSchema,
} from './commonFields';

/** In the order of the Editor's palette. */
export const moduleFieldsSchema = z.discriminatedUnion('kind', [
  faderSchema,
  knobSchema,
  buttonSchema,
  padSchema,
  keyswitchSchema,
  xySchema,
  envelopeSchema,
  stepperSchema,
  displaySchema,
  keyboardSchema,
  panelSchema,
  tempoModuleSchema,
  setListModuleSchema,
  rateLevelSchema,
]);

export type ControlModule = z.infer<typeof moduleFieldsSchema>;
export type ModuleKind = ControlModule['kind'];
export type ModuleOfKind<TKind extends ModuleKind> = Extract<ControlModule, { kind: TKind }>;

export const moduleKindSchema = z.enum(
  moduleFieldsSchema.options.map(({ shape }) => shape.kind.value)
);
