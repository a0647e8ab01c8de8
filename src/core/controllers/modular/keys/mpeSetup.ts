/** Tells each device the zone and bend range of the MPE keyboards that play it. */

import { findMpe } from '@/core/moduleKinds/definitions/keyboard';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import {
  encodeZoneSetup,
  getManagerChannel,
  listMemberChannels,
  MAX_MEMBER_COUNT,
  type MpeZone,
} from '@/core/protocols/midi/mpe';
import type { ModelContext } from '@/core/runtime/ControllerModel';
import type { RouteId } from '@/core/runtime/routes/routeIds';
import { createStateSelector, type ModuleRegistry } from '../moduleRegistry';
import { listNoteRouteIds } from './startKey';

export interface MpeSetup {
  /** Sends the zone of `module` unless its devices have it. Keyboards may differ in theirs. */
  prepareKeyboard: (module: ControlModule) => void;
  /** Coming on screen sends every zone, because another controller may have changed them. */
  setOnScreen: (isOnScreen: boolean) => void;
  /** The output of `routeId` opened or closed. */
  handleOutputChange: (routeId: RouteId) => void;
  /** The manager and member channels of the zones on `routeId`. */
  listChannels: (routeId: RouteId) => number[];
}

const selectKeyboards = createStateSelector(({ kind }) => kind === 'keyboard');

function isSameZone(first: MpeZone, second: MpeZone): boolean {
  return (
    first.zone === second.zone &&
    first.memberCount === second.memberCount &&
    first.bendRange === second.bendRange
  );
}

/** A device keeps an earlier zone only when the new one is at the other end and leaves it room. */
function canCoexist(first: MpeZone, second: MpeZone): boolean {
  return first.zone !== second.zone && first.memberCount + second.memberCount < MAX_MEMBER_COUNT;
}

export function createMpeSetup({ getOutput }: ModelContext, registry: ModuleRegistry): MpeSetup {
  const sentZonesByRoute = new Map<RouteId, MpeZone[]>();
  let isOnScreen = false;

  function listZones(): { routeId: RouteId; zone: MpeZone }[] {
    return selectKeyboards(registry).flatMap(({ module }) => {
      const zone = findMpe(module);
      return zone ? listNoteRouteIds(module.events).map((routeId) => ({ routeId, zone })) : [];
    });
  }

  function sendZone(routeId: RouteId, zone: MpeZone): void {
    const sentZones = sentZonesByRoute.get(routeId) ?? [];
    const output = getOutput(routeId);
    if (!output.isConnected() || sentZones.some((sent) => isSameZone(sent, zone))) return;
    output.send(encodeZoneSetup(zone));
    sentZonesByRoute.set(routeId, [...sentZones.filter((sent) => canCoexist(sent, zone)), zone]);
  }

  /** Of keyboards whose zones exclude each other, the first one wins until another is played. */
  function sendMissingZones(): void {
    if (!isOnScreen) return;
    for (const { routeId, zone } of listZones()) {
      const sentZones = sentZonesByRoute.get(routeId) ?? [];
      if (sentZones.every((sent) => canCoexist(sent, zone))) sendZone(routeId, zone);
    }
  }

  return {
    prepareKeyboard(module) {
      const zone = findMpe(module);
      if (zone) for (const routeId of listNoteRouteIds(module.events)) sendZone(routeId, zone);
    },
    setOnScreen(nextIsOnScreen) {
      isOnScreen = nextIsOnScreen;
      if (!isOnScreen) sentZonesByRoute.clear();
      sendMissingZones();
    },
    handleOutputChange(routeId) {
      sentZonesByRoute.delete(routeId);
      sendMissingZones();
    },
    listChannels: (routeId) =>
      listZones()
        .filter((entry) => entry.routeId === routeId)
        .flatMap(({ zone }) => [getManagerChannel(zone), ...listMemberChannels(zone)]),
  };
}
