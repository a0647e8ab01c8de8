/** Opens pages for the user, for actions and for page rules, and sends their opening events. */

import type { Clock } from '@/core/common/clock';
import type { Hold } from '@/core/common/Hold';
import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import { getMidiDestination } from '@/core/document/destinations/destinations';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { encodeEvent } from '@/core/eventTypes/encodeEvent';
import {
  getMessageChannel,
  getMessageType,
  MAX_7_BIT,
  PROGRAM_CHANGE,
} from '@/core/protocols/midi/messages';
import type { EventListRunner } from '@/core/runtime/ControllerModel';
import type { RouteId } from '@/core/runtime/routes/routeIds';
import { createPageRuleIndex, type PageRuleIndex } from './pageRuleIndex';

/** For this long after they are sent, the opening messages of a page select no page. */
const ECHO_TIMEOUT_MS = 500;

export interface PageControls {
  /** The page on which a window opens. */
  getLastPageId: () => string | undefined;
  /** Sends nothing. */
  setLastPageId: (pageId: string) => void;
  /** The user turned to the page in one window. Sends its opening events. */
  openPage: (pageId: string) => void;
  /** An action or a rule selected a page, which every window then shows. */
  onPageRequest: (listener: (pageId: string) => void) => Unsubscribe;
  /** A DAW surface has a newly selected track, which it shows as `shownName`. */
  receiveTrackName: (shownName: string) => void;
  /** Rules select no page until every such hold is released. Then the latest request applies. */
  deferPageRules: () => Hold;
}

export interface PageSelector {
  controls: PageControls;
  /** Shows the page in every window at once, as an action does. */
  showPage: (pageId: string, causeRouteId?: RouteId) => void;
  receiveMidi: (message: Uint8Array, routeId: RouteId) => void;
  receiveOsc: (packet: Uint8Array, routeId: RouteId) => void;
}

interface PageSelectorDependencies {
  clock: Clock;
  eventLists: EventListRunner;
  getDocument: () => ControllerDocument;
  isOnScreen: () => boolean;
  onLastPageChange: () => void;
}

export function createPageSelector(dependencies: PageSelectorDependencies): PageSelector {
  const { clock, eventLists, getDocument } = dependencies;
  const pageRequests = createListeners<[string]>();
  const echoDeadlinesMs = new Map<string, number>();
  let deferralCount = 0;
  let lastPageId: string | undefined;
  let deferredRequest: { pageId: string; routeId?: RouteId } | undefined;
  let rules = { document: getDocument(), index: createPageRuleIndex(getDocument()) };

  function getRuleIndex(): PageRuleIndex {
    const document = getDocument();
    if (rules.document !== document) rules = { document, index: createPageRuleIndex(document) };
    return rules.index;
  }

  function setLastPageId(pageId: string): void {
    lastPageId = pageId;
    deferredRequest = undefined;
    dependencies.onLastPageChange();
  }

  function sendOpeningEvents(pageId: string, causeRouteId?: RouteId): void {
    const { pages, controller } = getDocument();
    const events = pages.find(({ id }) => id === pageId)?.events;
    if (!events || !dependencies.isOnScreen()) return;
    const { baseChannel } = getMidiDestination(controller);
    let deadlineMs = clock.getTimeMs() + ECHO_TIMEOUT_MS;
    for (const event of events) {
      deadlineMs += event.delayMs ?? 0;
      for (const message of encodeEvent(event, { baseChannel, min: 0, max: MAX_7_BIT }, [1])) {
        echoDeadlinesMs.set(message.join(), deadlineMs);
      }
    }
    eventLists.press(events, causeRouteId).release();
  }

  function showPage(pageId: string, causeRouteId?: RouteId): void {
    const isOpen = pageId === (lastPageId ?? getDocument().pages[0]?.id);
    setLastPageId(pageId);
    pageRequests.emit(pageId);
    if (!isOpen) sendOpeningEvents(pageId, causeRouteId);
  }

  function requestPage(pageId: string | undefined, routeId?: RouteId): void {
    if (pageId === undefined) return;
    if (deferralCount > 0) deferredRequest = { pageId, routeId };
    else showPage(pageId, routeId);
  }

  function requestByMessage(pageId: string | undefined, bytes: Uint8Array, routeId: RouteId): void {
    if (pageId === undefined) return;
    const isEcho = clock.getTimeMs() < (echoDeadlinesMs.get(bytes.join()) ?? 0);
    if (!isEcho) requestPage(pageId, routeId);
  }

  function findByProgram(message: Uint8Array, routeId: RouteId): string | undefined {
    const { controller, pages } = getDocument();
    const selectsPage =
      controller.programChangeTarget === 'page' &&
      getMessageType(message) === PROGRAM_CHANGE &&
      getMessageChannel(message) === getMidiDestination(controller, routeId).baseChannel;
    return selectsPage ? pages[message[1] ?? 0]?.id : undefined;
  }

  function deferPageRules(): Hold {
    let isReleased = false;
    deferralCount++;
    return {
      release() {
        if (isReleased) return;
        isReleased = true;
        deferralCount--;
        if (deferredRequest) requestPage(deferredRequest.pageId, deferredRequest.routeId);
      },
    };
  }

  return {
    controls: {
      getLastPageId: () => lastPageId,
      setLastPageId,
      openPage(pageId) {
        setLastPageId(pageId);
        sendOpeningEvents(pageId);
      },
      deferPageRules,
      onPageRequest: pageRequests.subscribe,
      receiveTrackName: (name) => requestPage(getRuleIndex().findByTrackName(name)),
    },
    showPage,
    receiveMidi(message, routeId) {
      const ruleIndex = getRuleIndex();
      if (!ruleIndex.selectsByMidi) return;
      const rulePageId = ruleIndex.findByMidi(message, routeId);
      requestByMessage(rulePageId ?? findByProgram(message, routeId), message, routeId);
    },
    receiveOsc(packet, routeId) {
      const ruleIndex = getRuleIndex();
      if (ruleIndex.selectsByOsc) requestByMessage(ruleIndex.findByOsc(packet), packet, routeId);
    },
  };
}
