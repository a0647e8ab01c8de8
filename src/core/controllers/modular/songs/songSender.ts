/** Sends everything that one song sets. */

import { getMidiDestination } from '@/core/document/destinations/destinations';
import type { Controller, ControllerDocument } from '@/core/document/documentSchema';
import type { SetListSong } from '@/core/document/setListSchema';
import { findSongPreset } from '@/core/document/songs';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import type { ModelContext } from '@/core/runtime/ControllerModel';
import { getEventRouteId, getRouteId, type RouteId } from '@/core/runtime/routes/routeIds';
import type { EventPlayer } from '../../events/eventPlayer';
import type { ModuleRegistry } from '../moduleRegistry';
import { createCauseProgramFilter } from '../recallRules';
import { listUnsentRouteIds } from '../unsentValues';

export interface SongSender {
  sendSong: (document: ControllerDocument, song: SetListSong, causeRouteId?: RouteId) => void;
  canSend: (routeId: RouteId) => boolean;
  /** The routes for which the last song still has delayed events, a fade or a paced recall. */
  listPendingRouteIds: () => RouteId[];
  /** Drops the delayed events of `routeId`, or of every route. */
  cancel: (routeId?: RouteId) => void;
  /** Sends the delayed events now. */
  flush: () => void;
}

export interface SongSenderDependencies {
  context: ModelContext;
  registry: ModuleRegistry;
  /** One that nothing else uses, so that leaving the surface keeps a song's delayed events. */
  player: EventPlayer;
  showPage: (pageId: string) => void;
  recallPreset: (slot: number, causeRouteId?: RouteId) => void;
}

/** The count of events that go before the preset, because a Program Change replaces every value. */
function countLeadingEvents(events: readonly ControlEvent[]): number {
  const delayedIndex = events.findIndex(({ delayMs = 0 }) => delayMs > 0);
  const undelayedEvents = delayedIndex < 0 ? events : events.slice(0, delayedIndex);
  return undelayedEvents.map(({ type }) => type).lastIndexOf('programChange') + 1;
}

/**
 * Whether a Program Change from `routeId` runs actions, so that the echo of one could loop. If not,
 * the song's own Program Changes go to `routeId` too. Those of its preset never do.
 */
function hasProgramMapping(controller: Controller, routeId: RouteId | undefined): boolean {
  const { destinations, remoteMappings = [] } = controller;
  const destination = destinations.find((other) => getRouteId(controller, other) === routeId);
  return remoteMappings.some(
    ({ source }) => source.type === 'programChange' && source.destinationId === destination?.id
  );
}

export function createSongSender(dependencies: SongSenderDependencies): SongSender {
  const { context, player } = dependencies;
  let dueTimesByRoute = new Map<RouteId, number>();

  function recordDueTimes(
    controller: Controller,
    events: readonly ControlEvent[],
    fadeMs = 0
  ): void {
    const startMs = context.clock.getTimeMs();
    let delayMs = 0;
    dueTimesByRoute = new Map(
      controller.destinations.map((destination) => [
        getRouteId(controller, destination),
        startMs + fadeMs,
      ])
    );
    for (const event of events) {
      delayMs += event.delayMs ?? 0;
      dueTimesByRoute.set(getEventRouteId(event), startMs + Math.max(delayMs, fadeMs));
    }
  }

  return {
    sendSong(document, song, causeRouteId) {
      const echoRouteId = hasProgramMapping(document.controller, causeRouteId)
        ? causeRouteId
        : undefined;
      const isLeftOut = createCauseProgramFilter(echoRouteId);
      const events = song.events.filter((event) => event.sends && !isLeftOut(event));
      const { baseChannel } = getMidiDestination(document.controller);
      const scope = { baseChannel, min: 0, max: MAX_7_BIT, causeRouteId };
      const leadingCount = countLeadingEvents(events);
      const preset = findSongPreset(document, song);
      const page = document.pages.find(({ id }) => id === song.pageId);

      player.cancelDelayed();
      recordDueTimes(document.controller, events, preset?.fadeMs);
      player.press({ ...scope, events: events.slice(0, leadingCount) }).release();
      if (preset) dependencies.recallPreset(preset.slot, causeRouteId);
      if (song.tempoBpm !== undefined) context.midiClock.setTempo(song.tempoBpm);
      if (page) dependencies.showPage(page.id);
      player.press({ ...scope, events: events.slice(leadingCount) }).release();
    },
    canSend: (routeId) => context.getOutput(routeId).isConnected(),
    listPendingRouteIds() {
      const timeMs = context.clock.getTimeMs();
      const delayedRoutes = [...dueTimesByRoute].filter(([, dueMs]) => dueMs > timeMs);
      return [...listUnsentRouteIds(dependencies), ...delayedRoutes.map(([id]) => id)];
    },
    cancel: player.cancelDelayed,
    flush() {
      player.flushDelayed();
      dueTimesByRoute.clear();
    },
  };
}
