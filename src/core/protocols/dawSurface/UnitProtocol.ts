import type { ButtonId, LedId } from './buttonIds';

export type DawProtocolId = 'mackie' | 'hui';

/** `green` and `orange` are the other colors of a two-color LED that is red when `on`. */
export type LedState = 'off' | 'blinking' | 'on' | 'green' | 'orange';

export type MeterSide = 'left' | 'right';

/** One character of a seven-segment display. */
export interface SegmentDigit {
  character: string;
  hasDot: boolean;
}

/**
 * Receives what a host message means. Every index is in range. Faders and V-pots past the strips
 * belong to the master section: the master fader, and the plug-in parameters.
 */
export interface HostCommands {
  setFaderValue: (faderIndex: number, value: number) => void;
  setLed: (id: LedId, state: LedState) => void;
  setRing: (vpotIndex: number, value: number) => void;
  /** `digitIndex` counts from the right. */
  setDigit: (display: 'timecode' | 'assignment', digitIndex: number, digit: SegmentDigit) => void;
  /** Replaces characters of one row of a strip's display, from `columnIndex`. */
  writeStripText: (stripIndex: number, rowIndex: number, columnIndex: number, text: string) => void;
  writeMainText: (rowIndex: number, columnIndex: number, text: string) => void;
  /** Without `side`, the meter is mono. */
  setMeterLevel: (stripIndex: number, level: number, side?: MeterSide) => void;
  setOverload: (stripIndex: number, isOverloaded: boolean) => void;
  setStripColor: (stripIndex: number, color: string) => void;
  clearSurface: () => void;
}

/** `offline`: the host has quit or closed the surface. `ping`: it expects to send more of them. */
export type DecodeResult = 'applied' | 'ignored' | 'offline' | 'ping';

/** The bytes of one unit of eight strips. The messages of one result must be sent together. */
export interface UnitProtocol {
  /** The bits of a 14-bit fader value that are transmitted. */
  faderValueMask: number;
  /** Empty when the protocol has no such button. */
  encodeButton: (id: ButtonId, isPressed: boolean) => Uint8Array[];
  encodeFaderTouch: (faderIndex: number, isTouched: boolean) => Uint8Array[];
  encodeFaderValue: (faderIndex: number, value: number) => Uint8Array[];
  encodeVpotRotation: (vpotIndex: number, tickCount: number) => Uint8Array[];
  encodeJogRotation: (tickCount: number) => Uint8Array[];
  /** What hardware sends at power-on. Neither protocol has another way to ask for a refresh. */
  encodePowerOn: () => Uint8Array;
  /** The reply that `message` requires at once, if any. */
  getReply: (message: Uint8Array) => Uint8Array | undefined;
  /** Calls `commands` for one MIDI message. Truncated, unknown and foreign messages call nothing. */
  decodeMessage: (message: Uint8Array, commands: HostCommands) => DecodeResult;
}
