/**
 * Tells a host's echo of a thru message from playing. Equal bytes alone do not prove an echo,
 * because players and relative encoders repeat messages. Repeats are therefore passed, and a
 * sustained run of them sends a probe: a Note Off above the range of any keyboard. Only a route
 * that returns its probe has its echoes dropped, until one of its messages fails to return.
 */

import type { Clock } from '@/core/common/clock';
import { encodeNoteOff, getMessageChannel, MAX_7_BIT } from '@/core/protocols/midi/messages';
import type { RouteId } from '../routes/routeIds';
import { createRepeatRuns } from './repeatRuns';
import { createSentLog } from './sentLog';

const ECHO_TIMEOUT_MS = 250;
const FAST_REPEAT_MS = 50;
const FAST_PROBE_REPEAT_COUNT = 8;
const SLOW_PROBE_REPEAT_COUNT = 64;
/** Ends the loop through a host that echoes messages but filters the probe. */
const MAX_REPEAT_COUNT = 1_024;

interface Reception {
  message: Uint8Array;
  isEcho: boolean;
  needsProbe: boolean;
}

export interface ThruEchoFilter {
  /** `isKeyHeld`: `message` is the Note On of a key that is down already. */
  isEcho: (message: Uint8Array, isKeyHeld: boolean) => boolean;
  /** Records a message that is sent for the last argument of `isEcho`. It may send a probe. */
  addSent: (message: Uint8Array, routeId: RouteId) => void;
  /** `release` arrived, and may be a probe. */
  receiveRelease: (release: Uint8Array) => void;
}

export function createThruEchoFilter(
  clock: Clock,
  sendProbe: (probe: Uint8Array, routeId: RouteId) => void
): ThruEchoFilter {
  const expectedEchoes = createSentLog<RouteId>(clock, ECHO_TIMEOUT_MS);
  const probes = createSentLog<RouteId>(clock, ECHO_TIMEOUT_MS);
  const runs = createRepeatRuns(clock, ECHO_TIMEOUT_MS);
  const echoingRouteIds = new Set<RouteId>();
  let reception: Reception | undefined;

  function classifyMessage(message: Uint8Array, isKeyHeld: boolean): Reception {
    for (const { tag } of expectedEchoes.takeExpiredEntries()) echoingRouteIds.delete(tag);
    if (expectedEchoes.takeEntry(message)) return { message, isEcho: true, needsProbe: false };
    const run = runs.countRepeat(message);
    if (!run) return { message, isEcho: false, needsProbe: false };
    const isFast = clock.getTimeMs() - run.lastSentMs < FAST_REPEAT_MS;
    const probeCount = isFast || isKeyHeld ? FAST_PROBE_REPEAT_COUNT : SLOW_PROBE_REPEAT_COUNT;
    const needsProbe = !run.isProbed && run.repeatCount >= probeCount;
    run.isProbed ||= needsProbe;
    return { message, isEcho: run.repeatCount > MAX_REPEAT_COUNT, needsProbe };
  }

  function probeRoute(routeId: RouteId, channel: number): void {
    probes.takeExpiredEntries();
    const pendingProbes = probes.listEntries();
    if (pendingProbes.some(({ tag }) => tag === routeId)) return;
    // Each pending probe has its own note, which identifies the route that returns it.
    const probe = encodeNoteOff(channel, MAX_7_BIT - pendingProbes.length);
    probes.addEntry(probe, routeId);
    sendProbe(probe, routeId);
  }

  return {
    isEcho(message, isKeyHeld) {
      // Destinations that share an input port each receive the same array.
      if (reception?.message !== message) reception = classifyMessage(message, isKeyHeld);
      return reception.isEcho;
    },
    addSent(message, routeId) {
      if (!reception) return;
      const channel = getMessageChannel(message);
      // The player is not playing on a new channel, so what arrives on it needs no probe.
      const hasNewChannel = channel !== getMessageChannel(reception.message);
      if (hasNewChannel || echoingRouteIds.has(routeId)) {
        expectedEchoes.addEntry(message, routeId);
        return;
      }
      runs.addSent(message);
      if (reception.needsProbe) probeRoute(routeId, channel);
    },
    receiveRelease(release) {
      const probe = probes.takeEntry(release);
      if (probe) echoingRouteIds.add(probe.tag);
    },
  };
}
