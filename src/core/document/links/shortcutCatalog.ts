import { CONTROLLER_TYPES } from '../controllerTypes';
import type { Controller } from '../documentSchema';
import { createControllerLink } from './links';

/** As many as the medium widget and a launcher's menu show. */
const MAX_RECENT_SHORTCUT_COUNT = 4;

/** The Swift and Kotlin of modules/app-integration read these field names. */
export interface ControllerShortcut {
  id: string;
  name: string;
  type: Controller['type'];
  typeLabel: string;
  url: string;
}

export interface ShortcutCatalog {
  /** For the widget and the app icon's menu. */
  recent: ControllerShortcut[];
  /** For voice assistants, in the same order as `recent`. */
  all: ControllerShortcut[];
}

/** Opened controllers come first, most recent first. The others keep their Library order. */
export function createShortcutCatalog(
  controllers: readonly Pick<Controller, 'id' | 'name' | 'type'>[],
  recentIds: readonly string[]
): ShortcutCatalog {
  const ranks = new Map(recentIds.map((id, index) => [id, index]));
  const getRank = (id: string): number => ranks.get(id) ?? recentIds.length;
  const all = [...controllers]
    .sort((first, second) => getRank(first.id) - getRank(second.id))
    .map(({ id, name, type }) => ({
      id,
      name,
      type,
      typeLabel: CONTROLLER_TYPES[type].name,
      url: createControllerLink(id),
    }));
  return { recent: all.slice(0, MAX_RECENT_SHORTCUT_COUNT), all };
}
