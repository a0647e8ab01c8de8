import { getEventDestination } from './destinations';
import type { ControllerDocument } from './documentSchema';
import { listModuleEvents } from './listEvents';

/** The count of modules and custom DAW buttons with an event that uses `destinationId`. */
export function countDestinationUsers(
  { controller, pages, daw }: ControllerDocument,
  destinationId: string
): number {
  return [
    ...pages.flatMap((page) => page.modules.map(listModuleEvents)),
    ...Object.values(daw?.customButtons ?? {}).map(({ events }) => events),
  ].filter((events) =>
    events.some((event) => getEventDestination(controller, event)?.id === destinationId)
  ).length;
}
