import type { CheckListItem } from '@/components/fields/CheckList';
import { DAW_TEMPLATES } from '@/core/controllers/daw/dawTemplates';
import { CONTROLLER_LIMITS, FEATURES, type Plan } from '@/core/document/plans/features';
import { getTemplateFeature } from '@/core/document/plans/requiredFeatures';

const ADVANCED_TEMPLATE_NAMES = DAW_TEMPLATES.filter(({ id }) => getTemplateFeature(id)).map(
  ({ name }) => name
);

export const PLAN_HIGHLIGHTS: Record<Plan, readonly CheckListItem[]> = {
  essential: [
    { text: 'Modular controller builder' },
    { text: 'Icons and table editing' },
    { text: 'Generic MCU and basic DAW templates' },
    { text: 'Grid launcher with billboard' },
    { text: 'Default, Minimal and Modern themes' },
    { text: 'Wired, network and Bluetooth MIDI' },
    { text: 'Share and import controllers' },
    { text: 'Setup guides that work offline' },
  ],
  daw: [
    { text: 'Everything in Essential' },
    { text: '16 strips and Find track' },
    {
      text: FEATURES.extendedButtonMaps.title,
      detail: 'Function keys, views, automation and modifiers',
    },
    {
      text: FEATURES.advancedTemplates.title,
      detail: `Adds ${ADVANCED_TEMPLATE_NAMES.join(', ')}`,
    },
  ],
  pro: [
    { text: 'Everything in DAW' },
    { text: 'OSC, SysEx, RPN and NRPN' },
    { text: 'Pages, presets and set lists' },
    { text: 'Retro theme, styles and backgrounds' },
    { text: 'VU meters and custom DAW buttons' },
    { text: 'Multi-step controls and notes' },
    { text: 'Network auto-join and cloud save' },
  ],
};

export function describeLimit(plan: Plan): string {
  const limit = CONTROLLER_LIMITS[plan];
  return `${Number.isFinite(limit) ? limit : 'Unlimited'} controllers`;
}
