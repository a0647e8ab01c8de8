import { getDawTemplate } from '@/core/controllers/daw/dawTemplates';
import { THEME_NAMES } from '@/content/themeNames';
import { createSearchMatcher } from '@/core/common/createSearchMatcher';
import { CONTROLLER_TYPES } from '@/core/document/controllerTypes';
import type { Controller, ControllerType } from '@/core/document/documentSchema';
import type { LibraryEntry } from '@/stores/libraryEntry';
import type { AppSettings } from '@/stores/settingsStore';

export interface LibraryFilter {
  type: ControllerType | 'all';
  query: string;
}

export const NO_FILTER: LibraryFilter = { type: 'all', query: '' };

// One collator for all comparisons: Hermes creates a new one for each `localeCompare` call.
const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** The second line of a card, such as "DAW · Logic Pro". */
export function describeController({ type, templateId, themeId }: Controller): string {
  const { name, hasTemplate } = CONTROLLER_TYPES[type];
  const detail = hasTemplate ? getDawTemplate(templateId).name : THEME_NAMES[themeId];
  return `${name} · ${detail}`;
}

export function filterEntries(
  entries: readonly LibraryEntry[],
  { type, query }: LibraryFilter
): LibraryEntry[] {
  const matchesQuery = createSearchMatcher(query);
  return entries.filter(
    ({ controller }) =>
      (type === 'all' || controller.type === type) &&
      matchesQuery(`${controller.name} ${describeController(controller)}`)
  );
}

/** `entries` are in the user's own order, which also breaks ties. */
export function orderEntries(
  entries: readonly LibraryEntry[],
  sort: AppSettings['librarySort'],
  recentIds: readonly string[]
): readonly LibraryEntry[] {
  if (sort === 'custom') return entries;
  const recentRanks = new Map(recentIds.map((id, index) => [id, index]));
  const getRank = ({ id }: Controller): number => recentRanks.get(id) ?? recentIds.length;
  return [...entries].sort(({ controller: first }, { controller: second }) =>
    sort === 'name'
      ? nameCollator.compare(first.name, second.name)
      : getRank(first) - getRank(second)
  );
}
