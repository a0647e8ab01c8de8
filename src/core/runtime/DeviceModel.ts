import type { Clock } from '@/core/common/clock';
import type { Unsubscribe } from '@/core/common/listeners';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { MessageOutput } from './output/MessageOutput';

export interface DeviceContext {
  clock: Clock;
  midi: MessageOutput;
  osc: MessageOutput;
  /** The controller's second MIDI output. Silent unless `controller.noteOutPort` is set. */
  notes: MessageOutput;
}

/** What a controller runtime needs from the modular, Mackie and Launchpad models. */
export interface DeviceModel {
  /** Applies a saved edit. Sends nothing except releases. */
  setDocument: (document: ControllerDocument) => void;
  /** Receives one complete MIDI message. */
  receiveMidi: (message: Uint8Array) => void;
  /** Receives one OSC packet, which may be malformed. */
  receiveOsc?: (packet: Uint8Array) => void;
  /** The MIDI port connected, or reconnected after a loss. */
  handleConnect?: () => void;
  /** The MIDI port was lost or closed. */
  handleDisconnect?: () => void;
  /** An output opened or closed. Drops delayed events and paced batches without sending them. */
  cancelScheduledOutput?: () => void;
  /**
   * The first view attached, or the last one detached. Off screen a model releases what it holds
   * and starts no output. Absent: `releaseAll` is called on leaving.
   */
  setOnScreen?: (isOnScreen: boolean) => void;
  /** The app enters the background, where timers stop. Sends the rest of a paced batch now. */
  flushScheduledOutput?: () => void;
  /** Releases everything held or latched and cancels delayed events. */
  releaseAll: () => void;
  /** The channels (1..16) that Panic may silence. Empty where the host would misread that. */
  listPanicChannels: () => number[];
  /** JSON state to keep between launches. */
  getLiveState?: () => unknown;
  /** `getLiveState` may have changed. Listeners run on the touch path. */
  onLiveStateChange?: (listener: () => void) => Unsubscribe;
  /** Receives stored JSON that it must validate. Sends nothing. */
  restoreLiveState?: (state: unknown) => void;
  /** Stops every timer. */
  dispose: () => void;
}
