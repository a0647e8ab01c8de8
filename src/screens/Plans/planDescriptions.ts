import type { CheckListItem } from '@/components/fields/CheckList';
import { DAW_TEMPLATES } from '@/core/controllers/daw/dawTemplates';
import {
  CONTROLLER_LIMITS,
  type Feature,
  FEATURES,
  type Plan,
} from '@/core/document/plans/features';
import { getTemplateFeature } from '@/core/document/plans/requiredFeatures';

const ADVANCED_TEMPLATE_NAMES = DAW_TEMPLATES.filter(({ id }) => getTemplateFeature(id)).map(
  ({ name }) => name
);

function describeFeatures(text: string, features: readonly Feature[]): CheckListItem {
  return { text, detail: features.map((feature) => FEATURES[feature].title).join(' · ') };
}

export const PLAN_HIGHLIGHTS: Record<Plan, readonly CheckListItem[]> = {
  essential: [
    { text: 'Modular controller builder' },
    { text: 'Icons, chords, links, table editing and clock' },
    { text: 'Generic MCU and basic DAW templates' },
    { text: 'Grid launcher with billboard' },
    { text: 'Default, Minimal and Modern themes' },
    { text: 'Wired, network and Bluetooth MIDI' },
    { text: 'Share and import controllers' },
    { text: 'Setup guides that work offline' },
  ],
  daw: [
    { text: 'Everything in Essential' },
    { text: `${FEATURES.sixteenStrips.title} and ${FEATURES.findTrack.title}` },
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
    describeFeatures('Run a show', ['setLists', 'remoteMappings', 'multipleDestinations']),
    describeFeatures('Edit synthesizers', ['advancedMidi', 'presets', 'movement']),
    describeFeatures('Compose and mix', ['pageRules', 'vuMeters', 'customDawButtons']),
    describeFeatures('Go beyond MIDI', ['osc', 'liveSession']),
    describeFeatures('Make it yours', ['retroTheme', 'controlStyles', 'cloudSave']),
  ],
};

export function describeLimit(plan: Plan): string {
  const limit = CONTROLLER_LIMITS[plan];
  return `${Number.isFinite(limit) ? limit : 'Unlimited'} controllers`;
}
