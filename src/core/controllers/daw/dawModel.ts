import { getMidiDestination } from '@/core/document/destinations/destinations';
import type { ButtonLayer } from './DawTemplate';
import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { Hold } from '@/core/runtime/output/MessageOutput';
import { BUTTON_GROUPS, type ButtonId } from '@/core/protocols/dawSurface/buttonIds';
import { formatSegmentDigits } from '@/core/protocols/mackie/glyphs';
import { DEFAULT_MIDI_ROUTE_ID, type RouteId } from '@/core/runtime/routes/routeIds';
import { createActionRunner } from '../actions/actionRunner';
import { createEventListRunner } from '../events/eventListRunner';
import { createSharedActionHandlers } from '../actions/sharedActionHandlers';
import { createEventPlayer } from '../events/eventPlayer';
import type { AppRequest, ModelContext, ControllerModel } from '@/core/runtime/ControllerModel';
import { createIndicatorAnimation } from './animation';
import { getButtonName, type HostContext, isModifierButton, listActiveLayers } from './buttonMap';
import { type ButtonControls, createButtons } from './buttons';
import type { DawPart, PartKey, ReportChange } from './changes';
import { getDawSettings } from './dawSettings';
import { createFaders, type FaderControls } from './faders';
import { createHostUnits, HOST_ROUTE_IDS } from './hostUnits';
import { createIndicators, type IndicatorReader } from './indicators';
import { createPointerTracker, type PointerTracker } from './pointerTracker';
import { createMeters, type MeterReading } from './meters';
import { findSelectedTrackName } from './tracks/stripNames';
import { createSurfaceTrackFinder } from './tracks/surfaceTrackFinder';
import type { TrackFinderControls } from './tracks/trackFinder';

const TRANSPORT_IDS = new Set<ButtonId>(BUTTON_GROUPS.transport);

export interface DawModel extends ControllerModel {
  type: 'daw';
  indicators: IndicatorReader;
  faders: FaderControls;
  buttons: ButtonControls;
  pointers: PointerTracker;
  trackFinder: TrackFinderControls;
  getMeter: (stripIndex: number) => MeterReading;
  /** The template's layers whose conditions hold now, strongest first. */
  getActiveLayers: () => readonly ButtonLayer[];
  /** The name of a modifier that a finger or a latch holds, such as "Shift". `ids` limits the search. */
  getHeldModifierName: (ids?: readonly ButtonId[]) => string | undefined;
  /** The name on the one selected strip. Undefined while Find track passes other banks. */
  getSelectedTrackName: () => string | undefined;
  /** `getSelectedTrackName` may have changed. A host sends names and LEDs in any order. */
  onSelectedTrackChange: (listener: () => void) => Unsubscribe;
  /** True from the host's first message on this connection until it goes offline. */
  isHostOnline: (routeId?: RouteId) => boolean;
  onHostChange: (listener: () => void) => Unsubscribe;
  turnVpot: (vpotIndex: number, tickCount: number) => void;
  turnJog: (tickCount: number) => void;
  /** Sends the protocol's own Bank button, also where a custom button replaces it. */
  changeBank: (id: 'bankLeft' | 'bankRight') => void;
  /** Asks the host to resend its state. */
  requestRefresh: () => void;
  /** LEDs blink and meters decay, on a timer, only while a listener exists. */
  subscribe: (listener: ReportChange) => Unsubscribe;
}

/** One control surface of one or two units: what the host has shown on it, and what the user holds. */
export function createDawModel(
  initialDocument: ControllerDocument,
  context: ModelContext
): DawModel {
  const { clock } = context;
  let document = initialDocument;
  let settings = getDawSettings(document);
  let activeLayers: readonly ButtonLayer[] = [];
  const lostRouteIds = new Set<RouteId>();
  const changes = createListeners<[DawPart, PartKey]>();
  const hostChanges = createListeners();
  const appRequests = createListeners<[AppRequest]>();
  const actionHandlers = createSharedActionHandlers(appRequests.emit);
  const actionRunner = createActionRunner(() => actionHandlers);
  const eventPlayer = createEventPlayer(context, undefined, actionRunner);
  const eventLists = createEventListRunner(
    eventPlayer,
    () => getMidiDestination(document.controller).baseChannel
  );

  const reportChange: ReportChange = (part, key) => {
    if (part === 'button' || part === 'digits') updateLayers();
    changes.emit(part, key);
  };
  const indicators = createIndicators(() => settings.protocolId, reportChange);
  const faders = createFaders((faderIndex) => units.getUnit(faderIndex), reportChange);
  const meters = createMeters(clock, () => settings.template.holdsMeters === true, reportChange);
  const units = createHostUnits(context, { indicators, faders, meters }, hostChanges.emit);
  const isModifier = (id: ButtonId): boolean =>
    isModifierButton(settings.template, id) && !settings.customButtons[id];
  const buttons = createButtons({ clock, sendPress, isModifier, reportChange });
  const animation = createIndicatorAnimation(clock, indicators.blinkingIds, meters, changes.emit);
  const trackFinder = createSurfaceTrackFinder({
    ...{ clock, indicators, units, reportChange },
    getSettings: () => settings,
    isAnyControlHeld: () => faders.isAnyTouched() || buttons.isAnyHeld(),
    onChange: changes.subscribe,
  });
  units.configureUnits(document.controller, settings);

  const hostContext: HostContext = {
    // A custom button does not send its own message, so the host does not know that it is held.
    isButtonHeld: (id) => buttons.isButtonHeld(id) && !settings.customButtons[id],
    getLed: indicators.getLed,
    getAssignmentText: () => formatSegmentDigits(indicators.getAssignmentDigits()),
  };

  function updateLayers(): void {
    const layers = listActiveLayers(settings.template, hostContext);
    const isUnchanged =
      layers.length === activeLayers.length &&
      layers.every((layer, index) => layer === activeLayers[index]);
    if (isUnchanged) return;
    activeLayers = layers;
    changes.emit('layers', 0);
  }

  function sendPress(id: ButtonId): Hold {
    const events = settings.customButtons[id]?.events;
    return events ? eventLists.press(events) : units.getUnit(id).pressButton(id);
  }

  /** A position that cannot reach the host is not shown, and during Find track it would reach another track. */
  function canMoveFader(faderIndex: number): boolean {
    return !trackFinder.isBusy() && !lostRouteIds.has(units.getUnit(faderIndex).routeId);
  }

  function releaseAll(): void {
    trackFinder.abort('interrupted');
    faders.releaseAll();
    actionRunner.runWithoutCommands(buttons.releaseAll);
    eventPlayer.cancelDelayed();
  }

  const requestRefresh = (): void => units.listUnits().forEach((unit) => unit.requestRefresh());
  const setOffline = (): void => units.listUnits().forEach((unit) => unit.setOffline());

  return {
    type: 'daw',
    hostRouteIds: HOST_ROUTE_IDS,
    eventLists,
    onAppRequest: appRequests.subscribe,
    indicators,
    trackFinder,
    pointers: createPointerTracker(),
    buttons: {
      ...buttons,
      pressButton(id) {
        if (!trackFinder.isBusy() || TRANSPORT_IDS.has(id)) buttons.pressButton(id);
      },
    },
    faders: {
      ...faders,
      touchFader(faderIndex) {
        buttons.preventLatching();
        if (canMoveFader(faderIndex)) faders.touchFader(faderIndex);
      },
      moveFader(faderIndex, value) {
        if (canMoveFader(faderIndex)) faders.moveFader(faderIndex, value);
      },
    },
    getMeter: meters.getMeter,
    getActiveLayers: () => activeLayers,
    getHeldModifierName(ids = settings.template.modifierIds) {
      const id = ids.find(hostContext.isButtonHeld);
      return id && getButtonName(settings.template, id);
    },
    getSelectedTrackName: () =>
      trackFinder.isBusy() ? undefined : findSelectedTrackName(indicators, settings),
    onSelectedTrackChange(listener) {
      const unsubscribeFinder = trackFinder.onStateChange(listener);
      const unsubscribeChanges = changes.subscribe((part) => {
        if (part === 'display' || part === 'button') listener();
      });
      return () => {
        unsubscribeFinder();
        unsubscribeChanges();
      };
    },
    isHostOnline: (routeId) => units.findUnit(routeId)?.isOnline() ?? false,
    onHostChange: hostChanges.subscribe,
    requestRefresh,
    releaseAll,
    cancelScheduledOutput: eventPlayer.cancelDelayed,
    // A host would read All Notes Off as V-pot or pedal data, or record it.
    listPanicChannels: () => [],

    turnVpot(vpotIndex, tickCount) {
      buttons.preventLatching();
      if (!trackFinder.isBusy()) units.getUnit(vpotIndex).turnVpot(vpotIndex, tickCount);
    },
    turnJog(tickCount) {
      buttons.preventLatching();
      units.findUnit()?.turnJog(tickCount);
    },
    changeBank(id) {
      if (!trackFinder.isBusy()) units.getUnit(id).pressButton(id).release();
    },
    subscribe(listener) {
      const unsubscribe = changes.subscribe(listener);
      const removeView = animation.addView();
      return () => {
        unsubscribe();
        removeView();
      };
    },

    receiveMidi(message, routeId) {
      units.findUnit(routeId)?.receiveMessage(message);
      animation.resumeTimer();
    },
    setDocument(nextDocument) {
      const { controller, daw } = nextDocument;
      // A held button can mean something else afterwards: Shift is Undo in Cubase.
      const isRemapped =
        daw !== document.daw ||
        controller.templateId !== document.controller.templateId ||
        controller.destinations !== document.controller.destinations;
      if (isRemapped) releaseAll();
      document = nextDocument;
      settings = getDawSettings(document);
      if (units.configureUnits(controller, settings)) trackFinder.forgetTracks();
      updateLayers();
    },
    handleResume() {
      setOffline();
      requestRefresh();
    },
    handleConnect(routeId = DEFAULT_MIDI_ROUTE_ID) {
      lostRouteIds.delete(routeId);
      releaseAll();
      units.findUnit(routeId)?.requestRefresh();
    },
    handleDisconnect(routeId = DEFAULT_MIDI_ROUTE_ID) {
      lostRouteIds.add(routeId);
      trackFinder.abort('offline');
      releaseAll();
      units.findUnit(routeId)?.clearMeters();
      units.findUnit(routeId)?.setOffline();
    },
    dispose() {
      trackFinder.abort('interrupted');
      setOffline();
      animation.stopTimer();
      eventPlayer.cancelDelayed();
    },
  };
}
