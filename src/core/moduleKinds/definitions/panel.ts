import { z } from 'zod';

import type { PanelVisual } from '@/core/surface/visuals';
import { commonFieldsSchema } from '../commonFields';
import type { ModuleKindDefinition } from '../ModuleKindDefinition';
import type { ModuleState } from '../moduleState';
import { VALUELESS_MEMBERS } from '../sharedMembers';

export const panelSchema = commonFieldsSchema.extend({
  kind: z.literal('panel'),
  /** Shown with its contents on the other pages too, in front of their own modules. */
  isOnEveryPage: z.boolean().optional(),
  /** A dot in the title row shows whether the devices of the modules on it are connected. */
  showsConnection: z.boolean().optional(),
});

type PanelModule = z.infer<typeof panelSchema>;

function createVisual({ module }: ModuleState<PanelModule>): PanelVisual {
  const { color, label, caption, texture, imageUri, effect } = module;
  const connectionDot = module.showsConnection ? 'closed' : undefined;
  return { kind: 'panel', color, label, detail: caption, connectionDot, texture, imageUri, effect };
}

export const panelDefinition: ModuleKindDefinition<PanelModule> = {
  ...VALUELESS_MEMBERS,
  name: 'Panel',
  defaults: { w: 30, h: 24, defaultValues: [] },
  styles: ['standard'],
  triggers: [],
  createPlayableFields: () => ({}),
  isMomentary: () => false,
  getTargetSide: () => Infinity,
  createVisual,
  createControl: () => ({}),
};
