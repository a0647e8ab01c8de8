/** Everything in a document that has events or names a target, to report what a deletion breaks. */

import { formatCount } from '@/core/common/formatCount';
import { memoizeByIdentity } from '@/core/common/memoizeByIdentity';
import { getEventTargetId } from '@/core/eventTypes/actionEvents';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { Controller, ControllerDocument, ControllerPage } from '../documentSchema';
import { listModuleEvents } from './listEvents';
import { getModuleName } from '../layout/moduleNames';
import { getSourceName } from '../remote/remoteMappings';
import type { SetList } from '../setListSchema';
import { listSongs } from '../songs';

export interface EventOwner {
  /** For the user, inside a sentence, as in `the song “Intro”`. */
  name: string;
  events: readonly ControlEvent[];
  /** The presets and pages that it names other than by an action. */
  targetIds?: readonly (string | undefined)[];
}

export type OwnerParts = Pick<ControllerDocument, 'pages' | 'setLists' | 'daw'> & {
  controller?: Pick<Controller, 'remoteMappings'>;
};

function listPageOwners({ name, events = [], modules }: ControllerPage): EventOwner[] {
  const moduleOwners = modules.map((module) => ({
    name: `“${getModuleName(module)}”`,
    events: listModuleEvents(module),
    targetIds: module.morphPresetIds,
  }));
  return [{ name: `the page “${name}”`, events }, ...moduleOwners];
}

const hasAction = ({ action }: ControlEvent): boolean => action !== undefined;

function canNameTarget(module: ControlModule): boolean {
  return module.morphPresetIds !== undefined || listModuleEvents(module).some(hasAction);
}

/** Most modules name no target, and need no `EventOwner`. */
function keepTargetingModules(page: ControllerPage): ControllerPage {
  return { ...page, modules: page.modules.filter(canNameTarget) };
}

/** The pages, modules, songs, custom DAW buttons and remote mappings. */
export function listEventOwners({ controller, pages, setLists, daw }: OwnerParts): EventOwner[] {
  return [
    ...pages.flatMap(listPageOwners),
    ...listSongs({ setLists }).map(({ name, events, presetId, pageId }) => ({
      name: `the song “${name}”`,
      events,
      targetIds: [presetId, pageId],
    })),
    ...Object.values(daw?.customButtons ?? {}).map(({ label, events }) => ({
      name: `“${label}”`,
      events,
    })),
    ...(controller?.remoteMappings ?? []).map(({ source, events }) => ({
      name: `the remote mapping of ${getSourceName(source, String)}`,
      events,
    })),
  ];
}

/** The names of the owners that name one of `ids`. */
export function listTargetUserNames(parts: OwnerParts, ids: ReadonlySet<string>): string[] {
  const isListed = (id: string | undefined): boolean => id !== undefined && ids.has(id);
  return listEventOwners({ ...parts, pages: parts.pages.map(keepTargetingModules) })
    .filter(
      ({ events, targetIds = [] }) =>
        targetIds.some(isListed) || events.some((event) => isListed(getEventTargetId(event)))
    )
    .map(({ name }) => name);
}

/** For the user, as in "“Intro” and 2 others". `names` must not be empty. */
export function formatUserNames([firstName, ...otherNames]: readonly string[]): string {
  const others = otherNames.length > 0 ? ` and ${formatCount(otherNames.length, 'other')}` : '';
  return `${firstName}${others}`;
}

function listOpenedIds(owners: readonly Pick<EventOwner, 'events'>[]): string[] {
  const ids: string[] = [];
  for (const { events } of owners) {
    for (const { action } of events) {
      if (action?.kind === 'openController' && action.targetId) ids.push(action.targetId);
    }
  }
  return ids;
}

// Every save asks, and most leave the pages and set lists as they were.
const listPageOpenedIds = memoizeByIdentity((page: ControllerPage) =>
  listOpenedIds(listPageOwners(keepTargetingModules(page)))
);
const listSetListOpenedIds = memoizeByIdentity(({ songs }: SetList) => listOpenedIds(songs));

/** The controllers that the actions of `document` open. */
export function listOpenedControllerIds(document: ControllerDocument): string[] {
  const { pages, setLists = [] } = document;
  const ids = [
    ...pages.flatMap(listPageOpenedIds),
    ...setLists.flatMap(listSetListOpenedIds),
    ...listOpenedIds(listEventOwners({ ...document, pages: [], setLists: [] })),
  ];
  return [...new Set(ids)];
}
