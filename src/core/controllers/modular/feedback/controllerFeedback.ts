/** Delivers feedback to the modules of a controller. */

import { getMidiDestination } from '@/core/document/destinations/destinations';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import type { ModuleState } from '@/core/moduleKinds/moduleState';
import type { RouteId } from '@/core/runtime/routes/routeIds';
import { decodeOscPacket } from '@/core/protocols/osc/oscPackets';
import { listPageScopedBanks } from '../pages/pageScopedBanks';
import type { ValueDependencies } from '../setModuleValue';
import { bindKeyswitchFeedback } from './keyswitchFeedback';
import { createFeedbackIndex } from './moduleFeedback';
import { createRoutedIndex, type RoutedIndex } from './routedIndex';

export interface ControllerFeedback {
  /** Call it after the registry has `document`. */
  setDocument: (document: ControllerDocument) => void;
  receiveMidi: (message: Uint8Array, routeId: RouteId) => void;
  receiveOsc: (packet: Uint8Array, routeId: RouteId) => void;
  /** Delivers what `sender` has sent to every other module on the same route and address. */
  receiveSent: (
    sender: ModuleState | undefined,
    event: ControlEvent,
    messages: readonly Uint8Array[],
    routeId: RouteId
  ) => void;
}

export function createControllerFeedback(
  dependencies: ValueDependencies,
  initialDocument: ControllerDocument,
  getLastPageId: () => string | undefined
): ControllerFeedback {
  let document = initialDocument;
  let pageScopedBanks = new Set(document.pages.flatMap(listPageScopedBanks));
  let globalIndex = createGlobalIndex();
  let bound: { pageId: string | undefined; index: RoutedIndex } | undefined;

  function createGlobalIndex(): RoutedIndex {
    const { baseChannel } = getMidiDestination(document.controller);
    return createFeedbackIndex(dependencies, baseChannel, pageScopedBanks);
  }

  function createPageIndex(pageId: string | undefined): RoutedIndex {
    const { controller, pages } = document;
    const index = createRoutedIndex(getMidiDestination(controller).baseChannel);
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
    setDocument(nextDocument) {
      document = nextDocument;
      pageScopedBanks = new Set(document.pages.flatMap(listPageScopedBanks));
      globalIndex = createGlobalIndex();
      bound = undefined;
    },
    receiveMidi(message, routeId) {
      globalIndex.indexesByRoute.get(routeId)?.receiveMidi(message);
      if (pageScopedBanks.size > 0)
        getPageIndex().indexesByRoute.get(routeId)?.receiveMidi(message);
    },
    receiveOsc(packet, routeId) {
      decodeOscPacket(packet).forEach((message) => {
        globalIndex.indexesByRoute.get(routeId)?.receiveOsc(message);
        if (pageScopedBanks.size > 0)
          getPageIndex().indexesByRoute.get(routeId)?.receiveOsc(message);
      });
    },
    receiveSent(sender, event, messages, routeId) {
      globalIndex.indexesByRoute.get(routeId)?.receiveSent(sender, event, messages);
      if (pageScopedBanks.size > 0)
        getPageIndex().indexesByRoute.get(routeId)?.receiveSent(sender, event, messages);
    },
  };
}
