/** Delivers feedback to the modules of a controller. */

import { getMidiDestination } from '@/core/document/destinations/destinations';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { RouteId } from '@/core/runtime/routes/routeIds';
import { listPageScopedBanks } from '../pages/pageScopedBanks';
import type { ValueDependencies } from '../setModuleValue';
import { bindKeyswitchFeedback } from './keyswitchFeedback';
import { createFeedbackIndex } from './moduleFeedback';
import { createRoutedIndex, type RoutedIndex } from './routedIndex';

export interface ControllerFeedback extends Pick<RoutedIndex, 'receiveSent'> {
  receiveMidi: (message: Uint8Array, routeId: RouteId) => void;
  receiveOsc: (packet: Uint8Array, routeId: RouteId) => void;
}

export function createControllerFeedback(
  dependencies: ValueDependencies,
  { controller, pages }: ControllerDocument,
  getLastPageId: () => string | undefined
): ControllerFeedback {
  const { baseChannel } = getMidiDestination(controller);
  const pageScopedBanks = new Set(pages.flatMap(listPageScopedBanks));
  const globalIndex = createFeedbackIndex(dependencies, baseChannel, pageScopedBanks);
  let bound: { pageId: string | undefined; index: RoutedIndex } | undefined;

  function createPageIndex(pageId: string | undefined): RoutedIndex {
    const index = createRoutedIndex(baseChannel);
    const page = pages.find(({ id }) => id === pageId) ?? pages[0];
    for (const { id } of page ? listPageScopedBanks(page) : []) {
      const state = dependencies.registry.findState(id);
      if (state) bindKeyswitchFeedback(index, dependencies, state);
    }
    return index;
  }

  function getPageIndex(): RoutedIndex {
    const pageId = getLastPageId();
    if (!bound || bound.pageId !== pageId) bound = { pageId, index: createPageIndex(pageId) };
    return bound.index;
  }

  return {
    receiveMidi(message, routeId) {
      globalIndex.findIndex(routeId)?.receiveMidi(message);
      getPageIndex().findIndex(routeId)?.receiveMidi(message);
    },
    receiveOsc(packet, routeId) {
      globalIndex.findIndex(routeId)?.receiveOsc(packet);
      getPageIndex().findIndex(routeId)?.receiveOsc(packet);
    },
    receiveSent(sender, event, messages) {
      globalIndex.receiveSent(sender, event, messages);
      getPageIndex().receiveSent(sender, event, messages);
    },
  };
}
