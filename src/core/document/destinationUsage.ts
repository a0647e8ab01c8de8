import { getEventDestination } from './destinations';
import type { ControllerDocument } from './documentSchema';
import { listModuleEvents } from './listEvents';
import { listSongs } from './songs';

/** The count of modules, pages, songs, custom DAW buttons and remote mappings with an event that uses `destinationId`. */
export function countDestinationUsers(
  { controller, pages, setLists, daw }: ControllerDocument,
  destinationId: string
): number {
  return [
    ...pages.flatMap((page) => page.modules.map(listModuleEvents)),
    ...pages.map(({ events = [] }) => events),
    ...listSongs({ setLists }).map(({ events }) => events),
    ...Object.values(daw?.customButtons ?? {}).map(({ events }) => events),
    ...(controller.remoteMappings ?? []).map(({ events }) => events),
  ].filter((events) =>
    events.some((event) => getEventDestination(controller, event)?.id === destinationId)
  ).length;
}
