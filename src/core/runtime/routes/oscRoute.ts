import { deepEqual } from 'fast-equals';

import type { CancelTimer, Clock } from '@/core/common/clock';
import {
  DEFAULT_REPEAT_INTERVAL_SECONDS,
  type OscDestination,
} from '@/core/document/destinations/destinationSchema';
import { parseOscMessageText } from '@/core/protocols/osc/oscMessageText';
import { encodeOscMessage } from '@/core/protocols/osc/oscPackets';
import { getOscEndpoint } from '../destinationPorts';
import type { OscPort } from '../ports';
import { connectPort, type Route, type RouteListener } from './Route';

export interface OscRoute extends Route<OscDestination> {
  /** The connection and repeat messages are sent only while the controller is on screen. */
  setOnScreen: (isOnScreen: boolean) => void;
}

function encodeMessageTexts(texts: readonly string[] = []): Uint8Array[] {
  return texts.flatMap((text) => parseOscMessageText(text) ?? []).map(encodeOscMessage);
}

function getSubscription(destination: OscDestination | undefined): Partial<OscDestination> {
  const { connectMessages, repeatMessages, repeatIntervalSeconds } = destination ?? {};
  return { connectMessages, repeatMessages, repeatIntervalSeconds };
}

export function createOscRoute(clock: Clock, port: OscPort, listener: RouteListener): OscRoute {
  let destination: OscDestination | undefined;
  let isOnScreen = false;
  let cancelRepeat: CancelTimer | undefined;
  const output = connectPort(clock, port, {
    ...listener,
    onOutputChange(isOpen) {
      listener.onOutputChange(isOpen);
      restartSubscription();
    },
  });

  function repeatMessages(packets: readonly Uint8Array[], intervalMs: number): void {
    output.send(packets);
    cancelRepeat = clock.startTimer(() => repeatMessages(packets, intervalMs), intervalMs);
  }

  function restartSubscription(): void {
    cancelRepeat?.();
    if (!destination || !isOnScreen || !port.isOutputOpen()) return;
    const { repeatIntervalSeconds = DEFAULT_REPEAT_INTERVAL_SECONDS } = destination;
    output.send(encodeMessageTexts(destination.connectMessages));
    const packets = encodeMessageTexts(destination.repeatMessages);
    if (packets.length > 0) repeatMessages(packets, repeatIntervalSeconds * 1_000);
  }

  return {
    output,
    getDestination: () => destination,
    getStatus: () => ({
      status: port.getStatus(),
      oscProblem: port.getProblem(),
      hasReply: port.hasReply(),
    }),
    setDestination(next) {
      const endpoint = getOscEndpoint(next);
      if (!deepEqual(endpoint, getOscEndpoint(destination))) {
        output.releaseHolds();
        output.takePendingReleases();
      }
      const hasNewSubscription = !deepEqual(getSubscription(next), getSubscription(destination));
      destination = next;
      if (next) listener.onDestinationChange(next);
      if (endpoint) port.open(endpoint);
      else port.close();
      if (hasNewSubscription) restartSubscription();
    },
    setOnScreen(nextIsOnScreen) {
      if (nextIsOnScreen === isOnScreen) return;
      isOnScreen = nextIsOnScreen;
      restartSubscription();
    },
  };
}
