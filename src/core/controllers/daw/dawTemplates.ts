import type { DawTemplateId } from '@/core/document/dawStateSchema';
import type { DawTemplate } from './DawTemplate';
import { ARDOUR_TEMPLATE } from './templates/ardour';
import { AUDITION_TEMPLATE } from './templates/audition';
import { BITWIG_TEMPLATE } from './templates/bitwig';
import { CAKEWALK_TEMPLATE } from './templates/cakewalk';
import { CUBASE_TEMPLATE } from './templates/cubase';
import { DIGITAL_PERFORMER_TEMPLATE } from './templates/digitalPerformer';
import { FL_STUDIO_TEMPLATE } from './templates/flStudio';
import { GENERIC_TEMPLATE } from './templates/generic';
import { LIVE_TEMPLATE } from './templates/live';
import { LOGIC_TEMPLATE } from './templates/logic';
import { LUNA_TEMPLATE } from './templates/luna';
import { PREMIERE_TEMPLATE } from './templates/premiere';
import { PRO_TOOLS_TEMPLATE } from './templates/proTools';
import { REAPER_TEMPLATE } from './templates/reaper';
import { REASON_TEMPLATE } from './templates/reason';
import { RESOLVE_TEMPLATE } from './templates/resolve';
import { STUDIO_ONE_TEMPLATE } from './templates/studioOne';
import { VEGAS_TEMPLATE } from './templates/vegas';
import { WAVEFORM_TEMPLATE } from './templates/waveform';

const TEMPLATES_BY_ID: Record<DawTemplateId, DawTemplate> = {
  generic: GENERIC_TEMPLATE,
  logic: LOGIC_TEMPLATE,
  cubase: CUBASE_TEMPLATE,
  live: LIVE_TEMPLATE,
  reaper: REAPER_TEMPLATE,
  ardour: ARDOUR_TEMPLATE,
  proTools: PRO_TOOLS_TEMPLATE,
  cakewalk: CAKEWALK_TEMPLATE,
  luna: LUNA_TEMPLATE,
  studioOne: STUDIO_ONE_TEMPLATE,
  digitalPerformer: DIGITAL_PERFORMER_TEMPLATE,
  reason: REASON_TEMPLATE,
  vegas: VEGAS_TEMPLATE,
  waveform: WAVEFORM_TEMPLATE,
  bitwig: BITWIG_TEMPLATE,
  flStudio: FL_STUDIO_TEMPLATE,
  audition: AUDITION_TEMPLATE,
  premiere: PREMIERE_TEMPLATE,
  resolve: RESOLVE_TEMPLATE,
};

/** In the order that pickers show them: the templates of every plan come first. */
export const DAW_TEMPLATES: readonly DawTemplate[] = Object.values(TEMPLATES_BY_ID);

export function getDawTemplate(id: DawTemplateId = 'generic'): DawTemplate {
  return TEMPLATES_BY_ID[id];
}
