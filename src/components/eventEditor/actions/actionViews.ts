import type { ComponentType } from 'react';

import type { IconGlyphName } from '@/components/common/Icon';
import type { ChoiceOption } from '@/components/fields/choiceOption';
import { CONTROLLER_TYPES } from '@/core/document/controllerTypes';
import type { Controller } from '@/core/document/documentSchema';
import { getActionDefinition } from '@/core/eventTypes/actions/actionDefinitions';
import { ACTION_KINDS, type ActionKind } from '@/core/eventTypes/actions/actionSchema';
import type { ActionFieldsProps } from './ActionFieldsProps';
import { ClockCommandField } from './ClockCommandField';
import { LinkFields } from './LinkFields';
import { PanelModeFields } from './PanelModeFields';
import { GetPatchFields } from './GetPatchFields';
import { RandomizeFields } from './RandomizeFields';

interface ActionView {
  icon: IconGlyphName;
  /** The kind's own fields, below its target. */
  Fields: ComponentType<ActionFieldsProps> | undefined;
}

export const ACTION_VIEWS: Record<ActionKind, ActionView> = {
  setModule: { icon: 'link-variant', Fields: LinkFields },
  showPanel: { icon: 'eye-outline', Fields: PanelModeFields },
  goToPage: { icon: 'book-open-page-variant-outline', Fields: undefined },
  recallPreset: { icon: 'bookmark-outline', Fields: undefined },
  nextPreset: { icon: 'bookmark-plus-outline', Fields: undefined },
  previousPreset: { icon: 'bookmark-minus-outline', Fields: undefined },
  nextSong: { icon: 'skip-next-outline', Fields: undefined },
  previousSong: { icon: 'skip-previous-outline', Fields: undefined },
  recallSong: { icon: 'playlist-music-outline', Fields: undefined },
  resendSong: { icon: 'restore', Fields: undefined },
  clock: { icon: 'metronome', Fields: ClockCommandField },
  getPatch: { icon: 'tray-arrow-down', Fields: GetPatchFields },
  compare: { icon: 'compare-horizontal', Fields: undefined },
  randomizePage: { icon: 'dice-5-outline', Fields: RandomizeFields },
  randomizePanel: { icon: 'dice-3-outline', Fields: RandomizeFields },
  undoRandomize: { icon: 'undo', Fields: undefined },
  openController: { icon: 'view-dashboard-outline', Fields: undefined },
  panic: { icon: 'alert-octagon-outline', Fields: undefined },
};

/** The kinds that `controller` can run. */
export function listActionKindOptions(
  controller: Controller | undefined
): ChoiceOption<ActionKind>[] {
  const hasPages = !controller || CONTROLLER_TYPES[controller.type].hasPages;
  return ACTION_KINDS.flatMap((kind) => {
    const { name, description, requiredFeature, needsPages } = getActionDefinition(kind);
    if (needsPages && !hasPages) return [];
    const { icon } = ACTION_VIEWS[kind];
    return { value: kind, label: name, description, icon, feature: requiredFeature };
  });
}
