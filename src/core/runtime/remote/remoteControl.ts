/** Everything that the user has mapped incoming messages and keys to: remote mappings and thru. */

import type { Clock } from '@/core/common/clock';
import type { Controller } from '@/core/document/documentSchema';
import { getMessageType, PROGRAM_CHANGE } from '@/core/protocols/midi/messages';
import type { EventListRunner } from '../ControllerModel';
import type { MessageOutput } from '../output/MessageOutput';
import { resolveEvent } from '../routes/eventResolver';
import type { RouteId } from '../routes/routeIds';
import { createMappingRunner } from './mappingRunner';
import { decodeSignals, type RemotePacket, type RemoteSignal } from './remoteSignals';
import { createThru } from './thru';
import { createTriggerEchoFilter } from './triggerEchoFilter';

export interface RemoteControl {
  setController: (controller: Controller) => void;
  /** Off screen nothing runs and nothing is passed. */
  setOnScreen: (isOnScreen: boolean) => void;
  /** Returns true when `packet` is the echo of a sent message, and must not select anything. */
  receivePacket: (packet: RemotePacket, routeId: RouteId) => boolean;
  /** `code` is that of a `HardwareKey`. Auto-repeat must not be reported. */
  receiveKey: (code: string, isDown: boolean) => void;
  /** Runs on the touch path. */
  handleSent: (packet: RemotePacket) => void;
  /** The releases from this destination may never arrive. */
  handleDisconnect: (destinationId: string, routeId: RouteId) => void;
  releaseThru: () => void;
  listThruChannels: (routeId: RouteId) => number[];
}

function isProgramChange({ protocol, bytes }: RemotePacket): boolean {
  return protocol === 'midi' && getMessageType(bytes) === PROGRAM_CHANGE;
}

/** Without `eventLists` there are no mappings. */
export function createRemoteControl(
  clock: Clock,
  getOutput: (routeId: RouteId) => MessageOutput,
  eventLists: EventListRunner | undefined
): RemoteControl {
  const thru = createThru(clock, getOutput);
  const runner = eventLists && createMappingRunner(eventLists);
  const echoFilter = createTriggerEchoFilter(clock);
  let mappedDestinationIds = new Set<string>();
  let current: Controller | undefined;
  let isOnScreen = false;

  function listMappedSignals(packet: RemotePacket): RemoteSignal[] {
    if (!mappedDestinationIds.has(packet.destinationId)) return [];
    return decodeSignals(packet).filter(({ source }) => runner?.isMapped(source));
  }

  function isMappedAnywhere(packet: RemotePacket): boolean {
    return [...mappedDestinationIds].some(
      (destinationId) => listMappedSignals({ ...packet, destinationId }).length > 0
    );
  }

  return {
    setController(controller) {
      const isUnchanged =
        controller.destinations === current?.destinations &&
        controller.remoteMappings === current.remoteMappings;
      current = controller;
      if (isUnchanged) return;
      const { remoteMappings = [] } = controller;
      thru.setController(controller);
      runner?.setMappings(
        remoteMappings.map((mapping) => ({
          ...mapping,
          events: mapping.events.map((event) => resolveEvent(controller, event)),
        }))
      );
      mappedDestinationIds = new Set(
        remoteMappings.flatMap(({ source }) => (source.type === 'key' ? [] : source.destinationId))
      );
    },
    setOnScreen(nextIsOnScreen) {
      isOnScreen = nextIsOnScreen;
      if (isOnScreen) return;
      runner?.endPresses();
      thru.releaseAll();
    },
    receivePacket(packet, routeId) {
      if (!isOnScreen) return false;
      const signals = listMappedSignals(packet);
      const isTrigger = signals.length > 0 || isProgramChange(packet);
      const isEcho = isTrigger && echoFilter.isEcho(packet.bytes, packet.destinationId);
      // What looks like an echo may be the pedal's own release.
      if (isEcho && signals.length > 0) runner?.endPresses(packet.destinationId);
      if (isEcho) return true;
      // A key or pedal that is mapped does not also play.
      if (signals.length > 0) for (const signal of signals) runner?.runSignal(signal, routeId);
      else if (packet.protocol === 'midi') thru.receiveMidi(packet.bytes, routeId);
      return false;
    },
    receiveKey(code, isDown) {
      if (isOnScreen)
        runner?.runSignal({ source: { type: 'key', code }, position: Number(isDown) });
    },
    handleSent(packet) {
      const canTrigger =
        isProgramChange(packet) || (mappedDestinationIds.size > 0 && isMappedAnywhere(packet));
      if (canTrigger) echoFilter.addSent(packet.bytes, packet.destinationId);
    },
    handleDisconnect(destinationId, routeId) {
      runner?.endPresses(destinationId);
      thru.releaseSource(routeId);
    },
    releaseThru: thru.releaseAll,
    listThruChannels: thru.listChannels,
  };
}
