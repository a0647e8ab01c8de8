import { deepEqual } from 'fast-equals';

import { getOscDestination } from '@/core/document/destinations/destinations';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { isLiveHost } from '@/core/document/gridStateSchema';
import type { ModelContext } from '@/core/runtime/ControllerModel';
import { getOscEndpoint } from '@/core/runtime/destinationPorts';
import type { OscEndpoint } from '@/core/runtime/ports';
import { createLiveSession, type LiveSession } from './liveSession';

/** Runs a Live session while its controller is on screen and has Live's address. */
export interface LiveHost {
  session: LiveSession;
  setDocument: (document: ControllerDocument) => void;
  setOnScreen: (isOnScreen: boolean) => void;
  needsReplyPort: () => boolean;
  /** While preempted, it neither polls nor reads replies. */
  setPreempted: (isPreempted: boolean) => void;
  /** Confirms everything again. */
  restart: () => void;
  receivePacket: (packet: Uint8Array) => void;
}

function getLiveEndpoint(document: ControllerDocument): OscEndpoint | undefined {
  return isLiveHost(document) ? getOscEndpoint(getOscDestination(document.controller)) : undefined;
}

export function createLiveHost(document: ControllerDocument, context: ModelContext): LiveHost {
  const session = createLiveSession(context);
  let endpoint = getLiveEndpoint(document);
  let isOnScreen = false;
  let isPreempted = false;

  const needsReplyPort = (): boolean => isOnScreen && endpoint !== undefined;

  function restart(): void {
    session.setActive(false);
    if (needsReplyPort() && !isPreempted) session.setActive(true);
  }

  return {
    session,
    restart,
    needsReplyPort,
    setPreempted(nextIsPreempted) {
      if (nextIsPreempted === isPreempted) return;
      isPreempted = nextIsPreempted;
      session.setPreempted(isPreempted);
      restart();
    },
    receivePacket: session.receivePacket,
    setDocument(nextDocument) {
      const nextEndpoint = getLiveEndpoint(nextDocument);
      if (deepEqual(nextEndpoint, endpoint)) return;
      endpoint = nextEndpoint;
      restart();
    },
    setOnScreen(nextIsOnScreen) {
      if (nextIsOnScreen === isOnScreen) return;
      isOnScreen = nextIsOnScreen;
      restart();
    },
  };
}
