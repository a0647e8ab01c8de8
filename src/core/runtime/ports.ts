import type { Unsubscribe } from '@/core/common/listeners';

export type PortKind = 'wired' | 'network' | 'bluetooth' | 'app' | 'osc';

export interface PortInfo {
  /** Unique across all providers, and stable across launches where the system allows. */
  id: string;
  name: string;
  kind: PortKind;
  /** The app can receive from this port. */
  hasInput: boolean;
  /** The app can send to this port. */
  hasOutput: boolean;
  /** Another app holds its output. */
  isBusy?: boolean;
}

/** The port that a controller was set to. It is found again by `name` when its `id` changes. */
export interface PortReference {
  id: string;
  name: string;
  /** Tells where to list the port while it is absent. */
  kind?: PortKind;
}

/** `closed`: no port is chosen. `lost`: a chosen port is absent or failed to open. */
export type PortStatus = 'closed' | 'connecting' | 'connected' | 'lost';

/** Removes a message from its port's queue. Returns false if it has been sent. Call it once. */
export type WithdrawMessage = () => boolean;

/**
 * Has one short MIDI message sent at `dueMs`, without the JavaScript thread. Returns undefined
 * when the port cannot do that now.
 */
export type EnqueueMessage = (bytes: Uint8Array, dueMs: number) => WithdrawMessage | undefined;

/** A two-way connection. Each call carries one complete MIDI message or one OSC packet. */
export interface MessagePort {
  /** Discards `bytes` unless `isOutputOpen()`. */
  send: (bytes: Uint8Array) => void;
  enqueue?: EnqueueMessage;
  /** An output keeps working when only the input is lost. */
  isOutputOpen: () => boolean;
  onMessage: (listener: (bytes: Uint8Array) => void) => Unsubscribe;
  /** Called whenever the status or `isOutputOpen()` changes. */
  onStatus: (listener: (status: PortStatus) => void) => Unsubscribe;
  getStatus: () => PortStatus;
  close: () => void;
}

export interface MidiPort extends MessagePort {
  listPorts: () => PortInfo[];
  /** Connects now if the ports are present, and again whenever they return. */
  open: (input: PortReference | undefined, output: PortReference | undefined) => void;
  /** Called before the output leaves a port that is still present. `send` still reaches it. */
  onLeaveOutput: (listener: () => void) => Unsubscribe;
  /** The ports that were present beside the output, and so are other devices whatever their name. */
  getOutputSiblingIds: () => ReadonlySet<string>;
  /** Applies `OpenInput.setIdle` to the current input and to later ones. */
  setIdle: (isIdle: boolean) => void;
}

export interface OscEndpoint {
  host: string;
  sendPort: number;
  receivePort?: number;
  /** Accepts packets from any address instead of from `host` only. */
  acceptsAnyHost: boolean;
}

export type OscProblem =
  | { type: 'hostNotFound' | 'portInUse' | 'unreachable' }
  /** Packets arrive from `host`, which the endpoint does not accept. */
  | { type: 'foreignHost'; host: string };

/** `onStatus` also reports changes of `getProblem()` and `hasReply()`. */
export interface OscPort extends MessagePort {
  getProblem: () => OscProblem | undefined;
  /** True from the first packet that the current endpoint accepts. */
  hasReply: () => boolean;
  /** Opens the socket for `endpoint`. Does nothing when an equal endpoint is already open. */
  open: (endpoint: OscEndpoint) => void;
}

export interface OpenInput {
  /** While idle, values are coalesced and arrive up to a second late. Only the port hub has it. */
  setIdle?: (isIdle: boolean) => void;
  close: () => void;
}

export interface OpenOutput {
  /** Sends one complete MIDI message. */
  send: (bytes: Uint8Array) => void;
  /** Absent where packets are numbered when they are encoded, so that none may be overtaken. */
  enqueue?: EnqueueMessage;
  close: () => void;
}

/**
 * One source of MIDI ports: the system, network sessions, or the Bluetooth peripheral. The port
 * hub opens each direction of a port at most once, and shares it among controllers.
 */
export interface PortProvider {
  /** The ports that are usable now. A lost port is absent until it returns. */
  listPorts: () => PortInfo[];
  onPortsChanged: (listener: () => void) => Unsubscribe;
  /** The ids of all ports at the last time that `portId` was present. Empty if it never was. */
  listSiblingIds?: (portId: string) => readonly string[];
  /** `onBytes` receives chunks of a byte stream, which need not be whole messages. */
  openInput: (portId: string, onBytes: (bytes: Uint8Array) => void) => Promise<OpenInput>;
  openOutput: (portId: string) => Promise<OpenOutput>;
}

/** One message that a controller sent or received, for the monitor and for Learn. */
export interface TrafficEntry {
  controllerId: string;
  destinationId: string;
  direction: 'in' | 'out';
  protocol: 'midi' | 'osc';
  /** One complete MIDI message or one OSC packet. */
  bytes: Uint8Array;
}
