import { memoizeByIdentity } from '@/core/common/memoizeByIdentity';
import { getEventDefinition } from '@/core/eventTypes/eventDefinitions';
import { findMpe } from '@/core/moduleKinds/definitions/keyboard';
import type { DawTemplateId } from '../dawStateSchema';
import {
  findExtenderDestination,
  hasSeveralDestinations,
  listMidiDestinations,
} from '../destinations/destinations';
import type { ControllerDocument, ControllerPage, ThemeId } from '../documentSchema';
import { isLiveHost } from '../gridStateSchema';
import { listModuleEvents } from '../events/listEvents';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { usesThru } from '../remote/thruZones';
import type { Feature } from './features';
import { getActionDefinition } from '@/core/eventTypes/actions/actionDefinitions';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';

const BASIC_TEMPLATE_IDS: readonly DawTemplateId[] = [
  'generic',
  'logic',
  'live',
  'cubase',
  'reaper',
  'ardour',
];

export function getTemplateFeature(templateId: DawTemplateId): Feature | undefined {
  return BASIC_TEMPLATE_IDS.includes(templateId) ? undefined : 'advancedTemplates';
}

export function getThemeFeature(themeId: ThemeId): Feature | undefined {
  return themeId === 'retro' ? 'retroTheme' : undefined;
}

function listDistinctFeatures(candidates: (Feature | undefined)[]): Feature[] {
  return [...new Set(candidates)].filter((feature) => feature !== undefined);
}

export function getEventFeature({ type, action }: ControlEvent): Feature | undefined {
  return (action ? getActionDefinition(action.kind) : getEventDefinition(type)).requiredFeature;
}

export const listModuleFeatures = memoizeByIdentity((module: ControlModule): Feature[] => {
  const hasBackground = module.texture ?? module.imageUri ?? module.effect;
  return listDistinctFeatures([
    module.style === 'standard' ? undefined : 'controlStyles',
    module.kind === 'rateLevel' ? 'controlStyles' : undefined,
    module.stepList?.length ? 'multiStep' : undefined,
    hasBackground ? 'backgrounds' : undefined,
    module.kind === 'setList' ? 'setLists' : undefined,
    module.hostAddresses && 'osc',
    (module.lfo ?? module.morphPresetIds) ? 'movement' : undefined,
    findMpe(module) && 'mpe',
    module.helpText ? 'notes' : undefined,
    ...listModuleEvents(module).map(getEventFeature),
  ]);
});

// Every save asks, and most leave the pages as they were.
const listPageFeatures = memoizeByIdentity(({ modules }: ControllerPage) =>
  listDistinctFeatures(modules.flatMap(listModuleFeatures))
);

/** The paid features that `document` uses. A plan that lacks one can play it but not edit it. */
export function listRequiredFeatures(document: ControllerDocument): Feature[] {
  const { controller, pages, presets, daw } = document;
  return listDistinctFeatures([
    getThemeFeature(controller.themeId),
    controller.templateId && getTemplateFeature(controller.templateId),
    controller.notes ? 'notes' : undefined,
    findExtenderDestination(controller) ? 'sixteenStrips' : undefined,
    hasSeveralDestinations(controller) ? 'multipleDestinations' : undefined,
    listMidiDestinations(controller).some(({ patchDump }) => patchDump)
      ? 'advancedMidi'
      : undefined,
    usesThru(controller) ? 'thru' : undefined,
    controller.remoteMappings?.length ? 'remoteMappings' : undefined,
    ...(controller.remoteMappings ?? []).flatMap(({ events }) => events.map(getEventFeature)),
    pages.length > 1 ? 'multiplePages' : undefined,
    pages.some(({ rules, events }) => rules?.length || events?.length) ? 'pageRules' : undefined,
    presets.length > 0 ? 'presets' : undefined,
    document.setLists?.length ? 'setLists' : undefined,
    Object.keys(daw?.customButtons ?? {}).length > 0 ? 'customDawButtons' : undefined,
    isLiveHost(document) ? 'liveSession' : undefined,
    ...pages.flatMap(listPageFeatures),
  ]);
}
