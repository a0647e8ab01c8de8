import { SYSEX_END } from '../midi/messages';

export const GRID_SIZE = 8;
export const GRID_INDICES = [0, 1, 2, 3, 4, 5, 6, 7] as const;

export const SYSEX_HEADER = [0xf0, 0x00, 0x20, 0x29, 0x02, 0x0c] as const;

/** Firmware 351 as real hardware reports it. The manual prints the Mini MK3's family by mistake. */
export const IDENTITY_REPLY = new Uint8Array([
  0xf0, 0x7e, 0x00, 0x06, 0x02, 0x00, 0x20, 0x29, 0x03, 0x01, 0x00, 0x00, 0x00, 0x03, 0x05, 0x01,
  0xf7,
]);

export const LAYOUT_IDS = {
  session: 0x00,
  note: 0x01,
  customDrums: 0x04,
  customKeys: 0x05,
  customDrumLights: 0x06,
  customSessionLights: 0x07,
  faders: 0x0d,
  programmer: 0x7f,
} as const;

export type LayoutName = keyof typeof LAYOUT_IDS;

export const COMMAND_IDS = {
  layout: 0x00,
  faderBank: 0x01,
  lighting: 0x03,
  velocityCurve: 0x04,
  textScroll: 0x07,
  brightness: 0x08,
  sleep: 0x09,
  ledFeedback: 0x0a,
  aftertouch: 0x0b,
  faderSensitivity: 0x0d,
  programmerMode: 0x0e,
  drumRackMode: 0x0f,
  dawMode: 0x10,
  clearDawState: 0x12,
  drumRackPosition: 0x13,
  sessionColor: 0x14,
  noteType: 0x15,
  noteConfiguration: 0x16,
  activeNoteColor: 0x17,
  noteColors: 0x22,
  rotation: 0x23,
  startupAnimation: 0x78,
} as const;

/** The flashing and pulsing channels follow `session` and `drumRack`. */
export const DAW_CHANNELS = {
  session: 1,
  faderPosition: 5,
  faderColor: 6,
  drumRack: 9,
  noteFeedback: 16,
} as const;

/** The channels that the DAW protocol leaves unused, where a note cannot launch a clip. */
export const FREE_CHANNELS: readonly number[] = [4, 7, 8, 12, 13, 14, 15];

/** CC numbers of the top row, left to right. */
export const TOP_BUTTONS = {
  up: 91,
  down: 92,
  left: 93,
  right: 94,
  session: 95,
  note: 96,
  custom: 97,
  capture: 98,
} as const;

/** CC numbers of the right column, top to bottom. */
export const SIDE_BUTTONS: readonly number[] = [89, 79, 69, 59, 49, 39, 29, 19];

export const LOGO_LED = 99;

/** `row` counts from the bottom and `column` from the left, both from 0. */
export function getPadId(row: number, column: number): number {
  return 10 * (row + 1) + column + 1;
}

export function getPadRow(padId: number): number {
  return Math.floor(padId / 10) - 1;
}

export function getPadColumn(padId: number): number {
  return (padId % 10) - 1;
}

/** True for the top row, the right column and the logo. */
export function isButtonLed(ledId: number): boolean {
  return ledId > 90 || ledId % 10 === 9;
}

export function isInstrumentLayout(layout: LayoutName): boolean {
  return layout !== 'session' && layout !== 'faders' && layout !== 'programmer';
}

export function encodeCommand(commandId: number, data: readonly number[]): Uint8Array {
  return new Uint8Array([...SYSEX_HEADER, commandId, ...data, SYSEX_END]);
}

export function decodeSigned7Bit(byte: number): number {
  return byte < 0x40 ? byte : byte - 0x80;
}

export const PAD_IDS: readonly number[] = GRID_INDICES.flatMap((row) =>
  GRID_INDICES.map((column) => getPadId(row, column))
);
