import type { Clock } from '@/core/common/clock';
import type { Unsubscribe } from '@/core/common/listeners';
import type { MidiClock } from '@/core/common/tempo';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { MessageOutput, TimedOutput } from './output/MessageOutput';
import type { RouteId } from './routes/routeIds';
import type { Scheduler } from './scheduler';
import type { Hold } from '@/core/common/Hold';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';

export interface ModelContext {
  clock: Clock;
  /** The outputs of the default MIDI and OSC destinations. */
  midi: MessageOutput;
  osc: MessageOutput;
  /** The output of any destination of the current document. */
  getOutput: (routeId: RouteId) => TimedOutput;
  scheduler: Scheduler;
  midiClock: MidiClock;
}

/** What an action asks of the runtime or the screen. `message` is for the user. */
export type AppRequest =
  | { type: 'panic' }
  | { type: 'openController'; controllerId: string | undefined }
  | { type: 'problem' | 'notice'; message: string };

/**
 * Runs resolved events that belong to no module, with the range 0..127. `causeRouteId` is the route
 * whose incoming message caused it. Called by an action, it continues that action's cause.
 */
export interface EventListRunner {
  /** Runs the `press` and `change` events. The hold ends them and runs the `release` events. */
  press: (events: readonly ControlEvent[], causeRouteId?: RouteId) => Hold;
  /** Runs the `change` events at `position` in 0..1. */
  sendValue: (events: readonly ControlEvent[], position: number, causeRouteId?: RouteId) => void;
}

/** What a controller runtime needs from the modular, DAW and grid models. */
export interface ControllerModel {
  /**
   * The routes on which the model uses a host's protocol. Their ports serve one controller at a
   * time, and the model receives from no other MIDI route. Absent: it receives from every route.
   */
  hostRouteIds?: readonly RouteId[];
  /** Absent, like `onAppRequest`, for a model without events. */
  eventLists?: EventListRunner;
  onAppRequest?: (listener: (request: AppRequest) => void) => Unsubscribe;
  /** Applies a saved edit, with its events resolved. Sends nothing except releases. */
  setDocument: (document: ControllerDocument) => void;
  /**
   * Receives one complete MIDI message. An omitted `routeId` is the default route, also below.
   * `isEcho`: the controller has just sent this Program Change, so it must recall nothing.
   */
  receiveMidi: (message: Uint8Array, routeId?: RouteId, isEcho?: boolean) => void;
  /** Receives one OSC packet, which may be malformed. */
  receiveOsc?: (packet: Uint8Array, routeId?: RouteId) => void;
  /** A MIDI port connected, or reconnected after a loss. */
  handleConnect?: (routeId?: RouteId) => void;
  /** A MIDI port was lost or closed. */
  handleDisconnect?: (routeId?: RouteId) => void;
  /** An output opened or closed. Drops its delayed events and paced batches without sending them. */
  cancelScheduledOutput?: (routeId?: RouteId) => void;
  /**
   * The first view attached, or the last one detached. Off screen a model releases what it holds
   * and starts no output. Absent: `releaseAll` is called on leaving.
   */
  setOnScreen?: (isOnScreen: boolean) => void;
  /** The app enters the background, where timers stop. Sends the rest of a paced batch now. */
  flushScheduledOutput?: () => void;
  /** Called before Panic drops the waiting values and calls `releaseAll`. */
  handlePanic?: () => void;
  /** The app returned from the background, where it may have missed incoming messages. */
  handleResume?: () => void;
  /** Releases everything held or latched and cancels delayed events. */
  releaseAll: () => void;
  /** The channels (1..16) that Panic may silence. Empty where the host would misread that. */
  listPanicChannels: (routeId?: RouteId) => number[];
  /** JSON state to keep between launches. A later call may update its records in place. */
  getLiveState?: () => unknown;
  /** The keys at which `getLiveState` has updated a record in place since the last call. */
  takeChangedLiveKeys?: () => Iterable<string>;
  /** `getLiveState` may have changed. Listeners run on the touch path. */
  onLiveStateChange?: (listener: () => void) => Unsubscribe;
  /** Receives stored JSON that it must validate. Sends nothing. */
  restoreLiveState?: (state: unknown) => void;
  /** Stops every timer. */
  dispose: () => void;
}
