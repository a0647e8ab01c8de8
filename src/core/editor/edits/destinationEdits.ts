import { getEventProtocol } from '@/core/document/destinations/destinations';
import type { DestinationProtocol } from '@/core/document/destinations/destinationSchema';
import { mapModuleEvents } from '@/core/document/events/mapEvents';
import { mapPageModules, replacePage } from '../layout';
import { acceptEdit, createPageEdit, type LayoutEdit } from './edit';

/** Sends every `protocol` event of the modules to `destinationId`; undefined is the default. */
export function setModuleDestination(
  pageId: string,
  moduleIds: readonly string[],
  protocol: DestinationProtocol,
  destinationId: string | undefined
): LayoutEdit {
  return createPageEdit(pageId, (page, layout) => {
    const ids = new Set(moduleIds);
    const changedPage = mapPageModules(page, (module) => {
      if (!ids.has(module.id)) return module;
      return mapModuleEvents(module, (event) =>
        getEventProtocol(event) === protocol && event.destinationId !== destinationId
          ? { ...event, destinationId }
          : event
      );
    });
    return acceptEdit(replacePage(layout, changedPage));
  });
}
