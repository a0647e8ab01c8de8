/** Ends holds and scheduled output when the document, the screen or a port changes. */

import { getDestinationName, getMidiDestination } from '@/core/document/destinations/destinations';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { listModuleEvents } from '@/core/document/events/listEvents';
import { hasSlideExpression } from '@/core/moduleKinds/definitions/keyboard';
import type { ModuleState } from '@/core/moduleKinds/moduleState';
import type { ControllerModel } from '@/core/runtime/ControllerModel';
import {
  DEFAULT_MIDI_ROUTE_ID,
  getEventRouteId,
  getRouteId,
  type RouteId,
} from '@/core/runtime/routes/routeIds';
import { clearReceivedNotes, releaseLatches, usesRoute } from './heldModules';
import type { ModularParts } from './modularParts';
import { createStateSelector } from './moduleRegistry';
import { findMovedSlot } from './presetEdits';
import { createMissedValueTracker, listUnsentRouteIds } from './unsentValues';

type ModularLifecycle = Pick<
  ControllerModel,
  | 'setDocument'
  | 'handleDisconnect'
  | 'cancelScheduledOutput'
  | 'setOnScreen'
  | 'flushScheduledOutput'
  | 'handlePanic'
  | 'releaseAll'
  | 'listPanicChannels'
  | 'dispose'
>;

const selectNoteSenders = createStateSelector((module) =>
  listModuleEvents(module).some(({ type }) => type === 'note')
);

/** The base channel of the MIDI destination of `routeId`, or of the default one. */
function getBaseChannel({ controller }: ControllerDocument, routeId?: RouteId): number {
  return getMidiDestination(controller, routeId).baseChannel;
}

export function createModularLifecycle(parts: ModularParts): ModularLifecycle {
  const { modelState, input, actionRunner, listPlayer } = parts;
  const { movement, patchDumps, presetSelector, songs, tempoModules } = parts;
  const { registry, player, touches, valueSender } = input;
  const { mpeSetup } = parts.keyInput;
  const missedValues = createMissedValueTracker(registry);

  function cancelDelayed(routeId?: RouteId): void {
    player.cancelDelayed(routeId);
    listPlayer.cancelDelayed(routeId);
  }

  function reportRoutes(routeIds: readonly RouteId[]): void {
    const { controller } = modelState.document;
    const names = controller.destinations
      .filter((destination) => routeIds.includes(getRouteId(controller, destination)))
      .map(getDestinationName);
    if (names.length === 0) return;
    const message = `Some values were not sent to ${names.join(', ')}. Use Send all values.`;
    parts.appRequests.emit({ type: 'problem', message });
  }

  /** Call it before the waiting values of `routeId`, or of every route, are dropped. */
  function reportUnsentValues(routeId?: RouteId): void {
    songs.interrupt(routeId);
    reportRoutes(listUnsentRouteIds(input).filter((id) => id === (routeId ?? id)));
  }

  /** What was latched or changed while the output of `routeId` was closed has not been sent. */
  function handleOutputOpen(routeId: RouteId): void {
    if (missedValues.stopTracking(routeId)) reportRoutes([routeId]);
    releaseLatches(input, (state) => usesRoute(state, routeId));
  }

  /** Ends touches, latches and their delayed events. A paced recall continues. */
  function releaseInput(): void {
    actionRunner.runWithoutCommands(() => touches.endTouches(() => true));
    releaseLatches(input);
    cancelDelayed();
    clearReceivedNotes(input);
  }

  /** Ends the touches and latches of the modules that `nextDocument` changes or removes. */
  function releaseChangedModules(nextDocument: ControllerDocument): void {
    const hasNewChannel = getBaseChannel(nextDocument) !== getBaseChannel(modelState.document);
    const nextModules = new Set(nextDocument.pages.flatMap((page) => page.modules));
    const isChanged = ({ module }: ModuleState): boolean =>
      hasNewChannel || !nextModules.has(module);
    actionRunner.runWithoutCommands(() => touches.endTouches(isChanged));
    releaseLatches(input, isChanged);
    if (hasNewChannel) cancelDelayed();
  }

  return {
    setDocument(document) {
      const previous = modelState.document;
      const changesModules =
        document.pages !== previous.pages || getBaseChannel(document) !== getBaseChannel(previous);
      if (changesModules) releaseChangedModules(document);
      const movedSlot = findMovedSlot(previous.presets, document.presets, presetSelector.getSlot());
      modelState.document = document;
      if (movedSlot !== presetSelector.getSlot()) presetSelector.setSlot(movedSlot);
      songs.setDocument(document);
      if (changesModules) registry.setDocument(document);
      patchDumps.setDocument(document);
      movement.setDocument(document);
      if (!changesModules) return;
      tempoModules.refreshModules();
      valueSender.removeStates((state) => registry.findState(state.module.id) !== state);
      parts.feedback.setDocument(document);
      parts.hostAppearance.bindModules();
    },
    handleDisconnect(routeId = DEFAULT_MIDI_ROUTE_ID) {
      const isAffected = (state: ModuleState): boolean => usesRoute(state, routeId);
      releaseLatches(input, isAffected);
      clearReceivedNotes(input, isAffected);
    },
    cancelScheduledOutput(routeId = DEFAULT_MIDI_ROUTE_ID) {
      // A reconnect clears the registered release messages, so end the touches of modules with
      // `hasSpringReturn` or with slide expression.
      touches.endTouches(
        (state) =>
          (state.module.hasSpringReturn === true || hasSlideExpression(state.module)) &&
          usesRoute(state, routeId)
      );
      reportUnsentValues(routeId);
      valueSender.cancelRoute(routeId);
      cancelDelayed(routeId);
      mpeSetup.handleOutputChange(routeId);
      if (input.context.getOutput(routeId).isConnected()) handleOutputOpen(routeId);
      else missedValues.startTracking(routeId);
    },
    setOnScreen(isOnScreen) {
      modelState.isOnScreen = isOnScreen;
      mpeSetup.setOnScreen(isOnScreen);
      movement.setOnScreen(isOnScreen);
      if (isOnScreen) return;
      releaseInput();
      patchDumps.cancel();
    },
    flushScheduledOutput() {
      valueSender.flush();
      movement.flush();
      songs.flush();
    },
    handlePanic: () => reportUnsentValues(),
    releaseAll() {
      songs.interrupt();
      releaseInput();
      movement.stop();
      valueSender.cancel();
    },
    listPanicChannels(routeId = DEFAULT_MIDI_ROUTE_ID) {
      const baseChannel = getBaseChannel(modelState.document, routeId);
      const noteChannels = selectNoteSenders(registry)
        .flatMap(({ module }) => listModuleEvents(module))
        .filter((event) => getEventRouteId(event) === routeId)
        .flatMap((event) => (event.type === 'note' ? (event.channel ?? baseChannel) : []));
      return [...new Set([baseChannel, ...noteChannels, ...mpeSetup.listChannels(routeId)])];
    },
    dispose() {
      movement.stop();
      tempoModules.dispose();
      songs.interrupt();
      patchDumps.cancel();
      valueSender.cancel();
      cancelDelayed();
    },
  };
}
