import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import type { MidiClock } from '@/core/common/tempo';
import { listMidiDestinations } from '@/core/document/destinations/destinations';
import type { DestinationProtocol } from '@/core/document/destinations/destinationSchema';
import type { Controller, ControllerDocument } from '@/core/document/documentSchema';
import {
  ALL_NOTES_OFF,
  ALL_SOUND_OFF,
  encodeControlChange,
  SUSTAIN_PEDAL,
  TIMING_CLOCK,
} from '@/core/protocols/midi/messages';
import { getClockRouting } from './clock/clockRouting';
import type { ModelContext, ControllerModel } from './ControllerModel';
import { createModelContext } from './createModelContext';
import type { PortClaimant } from './midi/arbitratePorts';
import type { PortStatus, TrafficEntry } from './ports';
import { createRemoteControl } from './remote/remoteControl';
import { createEventResolver } from './routes/eventResolver';
import type { DestinationStatus, Route, RouteListener } from './routes/Route';
import { getRouteId, type RouteId } from './routes/routeIds';
import { createRouteTable, type RouteDependencies } from './routes/routeTable';

export interface RuntimeDependencies extends RouteDependencies {
  onTraffic: (entry: TrafficEntry) => void;
}

export interface RuntimeStatus {
  /** The status of the default destination of each protocol. */
  midi: PortStatus;
  osc: PortStatus;
  /** By destination id. A preempted destination has no entry. */
  destinations: ReadonlyMap<string, DestinationStatus>;
  /** Another DAW or grid controller, opened later, has taken this one's MIDI port. */
  isPreempted: boolean;
}

/** One controller's model and the routes to its destinations. It outlives screens. */
export interface Runtime<TModel extends ControllerModel> extends PortClaimant {
  model: TModel;
  midiClock: MidiClock;
  getController: () => Controller;
  /** Returns the same object until the status changes. */
  getStatus: () => RuntimeStatus;
  onStatus: (listener: () => void) => Unsubscribe;
  setDocument: (document: ControllerDocument) => void;
  /** Leaving releases everything held or latched, stops the clock, and lets a paced recall finish. */
  setOnScreen: (isOnScreen: boolean) => void;
  /**
   * While idle, MIDI feedback is coalesced and not reported as traffic, so that many opened
   * controllers on one port cost little. A model that uses a host's protocol is never idle.
   */
  setIdle: (isIdle: boolean) => void;
  /** Runs the remote mappings of a hardware key, while on screen. */
  receiveKey: (code: string, isDown: boolean) => void;
  releaseAll: () => void;
  /** Releases everything, then silences the channels that the controller uses on each destination. */
  panic: () => void;
  dispose: () => void;
}

function encodePanic(channel: number): Uint8Array[] {
  return [SUSTAIN_PEDAL, ALL_NOTES_OFF, ALL_SOUND_OFF].map((number) =>
    encodeControlChange(channel, number, 0)
  );
}

export function createRuntime<TModel extends ControllerModel>(
  initialDocument: ControllerDocument,
  createModel: (document: ControllerDocument, context: ModelContext) => TModel,
  dependencies: RuntimeDependencies
): Runtime<TModel> {
  const { clock, onTraffic } = dependencies;
  const controllerId = initialDocument.controller.id;
  const statusChanges = createListeners();
  const resolveEvents = createEventResolver();
  const routes = createRouteTable(initialDocument.controller, dependencies, createRouteListener);
  let document = initialDocument;
  let isPreempted = false;
  let isOnScreen = false;
  let isIdle = false;
  let status = readStatus();

  const openOutputRouteIds = new Set<RouteId>();
  const context = createModelContext(clock, (routeId) => getRoute(routeId).output);
  const { scheduler, midiClock } = context;
  midiClock.setOnScreen(isOnScreen);
  const model = createModel(resolveEvents(document), context);
  const remote = createRemoteControl(clock, context.getOutput, model.eventLists);
  remote.setController(document.controller);
  const isHostRoute = (routeId: RouteId): boolean => model.hostRouteIds?.includes(routeId) === true;

  function getRoute(routeId: RouteId): Omit<Route, 'setDestination'> {
    const route = routes.midiRoutes.get(routeId) ?? routes.oscRoutes.get(routeId);
    if (!route) throw new Error(`controller "${controllerId}" has no route "${routeId}"`);
    return route;
  }

  function listRoutes(): Omit<Route, 'setDestination'>[] {
    return [...routes.midiRoutes.values(), ...routes.oscRoutes.values()];
  }

  function createRouteListener(routeId: RouteId, protocol: DestinationProtocol): RouteListener {
    let destinationId = routeId;
    let isConnected = false;
    let isRoutedToModel = false;
    return {
      onSend(bytes) {
        const entry = { controllerId, destinationId, direction: 'out', protocol, bytes } as const;
        remote.handleSent(entry);
        onTraffic(entry);
      },
      onReceive(bytes) {
        if (protocol === 'midi') midiClock.receiveMidi(bytes, routeId);
        if (isIdle && protocol === 'midi') {
          if ((bytes[0] ?? 0) < TIMING_CLOCK) model.receiveMidi(bytes, routeId);
          return;
        }
        const entry = { controllerId, destinationId, direction: 'in', protocol, bytes } as const;
        onTraffic(entry);
        const isEcho = remote.receivePacket(entry, routeId);
        if (!isRoutedToModel) return;
        if (protocol === 'midi') model.receiveMidi(bytes, routeId, isEcho);
        else model.receiveOsc?.(bytes, routeId);
      },
      onDestinationChange(destination) {
        destinationId = destination.id;
        isRoutedToModel = protocol === 'osc' || !model.hostRouteIds || isHostRoute(routeId);
      },
      onOutputLeave: () => scheduler.withdrawMessages(routeId),
      // Both edges cancel what is scheduled: nothing done while disconnected is ever sent.
      onOutputChange(isOpen) {
        if (isOpen) openOutputRouteIds.add(routeId);
        else openOutputRouteIds.delete(routeId);
        routeClock();
        model.cancelScheduledOutput?.(routeId);
      },
      onStatusChange() {
        const wasConnected = isConnected;
        isConnected = getRoute(routeId).getStatus().status === 'connected';
        publishStatus();
        if (!isConnected) remote.handleDisconnect(destinationId, routeId);
        if (isConnected === wasConnected || protocol !== 'midi' || !isRoutedToModel) return;
        if (isConnected) model.handleConnect?.(routeId);
        else model.handleDisconnect?.(routeId);
      },
    };
  }

  function readStatus(): RuntimeStatus {
    const destinations = new Map<string, DestinationStatus>();
    for (const route of listRoutes()) {
      const destination = route.getDestination();
      if (destination) destinations.set(destination.id, route.getStatus());
    }
    return {
      midi: routes.defaultMidiRoute.getStatus().status,
      osc: routes.defaultOscRoute.getStatus().status,
      destinations,
      isPreempted,
    };
  }

  function publishStatus(): void {
    status = readStatus();
    statusChanges.emit();
  }

  function routeClock(): void {
    midiClock.setRouting(getClockRouting(document.controller, openOutputRouteIds));
  }

  function openRoutes(): void {
    routes.openRoutes(document.controller, (routeId) => !isPreempted || !isHostRoute(routeId));
    for (const route of routes.oscRoutes.values()) route.setOnScreen(isOnScreen);
    setIdle(isIdle);
    routeClock();
    publishStatus();
  }

  function setIdle(nextIsIdle: boolean): void {
    const canIdle = model.hostRouteIds === undefined;
    // The routes first: they deliver their backlog, which must run no remote mapping.
    for (const route of routes.midiRoutes.values()) route.setIdle(nextIsIdle && canIdle);
    isIdle = nextIsIdle && canIdle;
  }

  function releaseAll(): void {
    midiClock.release();
    model.releaseAll();
    remote.releaseThru();
    for (const { output } of listRoutes()) output.releaseHolds();
  }

  openRoutes();

  return {
    model,
    midiClock,
    getController: () => document.controller,
    getStatus: () => status,
    onStatus: statusChanges.subscribe,
    setDocument(nextDocument) {
      if (nextDocument === document) return;
      const hasNewDestinations =
        nextDocument.controller.destinations !== document.controller.destinations;
      document = nextDocument;
      remote.setController(document.controller);
      // Routes first: the model may send to a new destination, and never to one that was left.
      if (hasNewDestinations) openRoutes();
      model.setDocument(resolveEvents(document));
    },
    setOnScreen(nextIsOnScreen) {
      isOnScreen = nextIsOnScreen;
      for (const route of routes.oscRoutes.values()) route.setOnScreen(isOnScreen);
      midiClock.setOnScreen(isOnScreen);
      remote.setOnScreen(isOnScreen);
      model.setOnScreen?.(isOnScreen);
      if (isOnScreen) return;
      if (!model.setOnScreen) model.releaseAll();
      for (const { output } of listRoutes()) output.releaseHolds();
    },
    setIdle,
    receiveKey: remote.receiveKey,
    listExclusiveDestinations: () =>
      listMidiDestinations(document.controller).filter((destination) =>
        isHostRoute(getRouteId(document.controller, destination))
      ),
    setPreempted(nextIsPreempted) {
      if (nextIsPreempted === isPreempted) return;
      releaseAll();
      isPreempted = nextIsPreempted;
      openRoutes();
    },
    releaseAll,
    panic() {
      model.handlePanic?.();
      // Before the releases, which send values too, such as the return of an LFO.
      for (const { output } of routes.midiRoutes.values()) output.dropSysexValues();
      releaseAll();
      for (const [routeId, { output }] of routes.midiRoutes) {
        const channels = [...model.listPanicChannels(routeId), ...remote.listThruChannels(routeId)];
        output.send([...new Set(channels)].flatMap(encodePanic));
      }
    },
    dispose() {
      setIdle(false);
      releaseAll();
      routes.openRoutes(document.controller, () => false);
      model.dispose();
    },
  };
}
