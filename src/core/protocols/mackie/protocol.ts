export const STRIP_COUNT = 8;
export const MASTER_FADER_INDEX = 8;
export const FADER_COUNT = 9;
export const NOTE_COUNT = 128;

export const CELL_LENGTH = 7;
export const DISPLAY_ROW_LENGTH = STRIP_COUNT * CELL_LENGTH;
export const TIMECODE_DIGIT_COUNT = 10;
export const ASSIGNMENT_DIGIT_COUNT = 2;
export const RING_LED_COUNT = 11;
export const MAX_METER_LEVEL = 12;

/** The fader value at the 0 dB mark that is printed on hardware. */
export const DEFAULT_UNITY_VALUE = 12700;

/** The note of strip 1; add the strip index. */
export const STRIP_NOTES = { record: 0x00, solo: 0x08, mute: 0x10, select: 0x18 } as const;
export type StripButtonKind = keyof typeof STRIP_NOTES;

export const VPOT_PUSH_BASE_NOTE = 0x20;
export const FADER_TOUCH_BASE_NOTE = 0x68;

/** Named after the standard legend. A template may give a note another meaning. */
export const NOTES = {
  firstAssignment: 0x28,
  bankLeft: 0x2e,
  bankRight: 0x2f,
  flip: 0x32,
  globalView: 0x33,
  nameValue: 0x34,
  timeFormat: 0x35,
  firstFunction: 0x36,
  firstView: 0x3e,
  firstModifier: 0x46,
  firstAutomation: 0x4a,
  firstUtility: 0x50,
  marker: 0x54,
  cycle: 0x56,
  rewind: 0x5b,
  forward: 0x5c,
  stop: 0x5d,
  play: 0x5e,
  record: 0x5f,
  up: 0x60,
  zoom: 0x64,
  scrub: 0x65,
  smpteLed: 0x71,
  beatsLed: 0x72,
  soloLed: 0x73,
} as const;

export const VPOT_BASE_CONTROLLER = 0x10;
export const PEDAL_CONTROLLER = 0x2e;
export const RING_BASE_CONTROLLER = 0x30;
export const JOG_CONTROLLER = 0x3c;
export const DIGIT_BASE_CONTROLLER = 0x40;

/** A SysEx message is this header, a model id, a command, its data and F7. */
export const SYSEX_HEADER = [0xf0, 0x00, 0x00, 0x66] as const;
export const MODEL_ID_INDEX = 4;
export const COMMAND_INDEX = 5;
export const DATA_INDEX = 6;

export const SYSEX_COMMANDS = {
  deviceQuery: 0x00,
  connectionQuery: 0x01,
  connectionReply: 0x02,
  connectionConfirmation: 0x03,
  shutdown: 0x08,
  goOffline: 0x0f,
  timecodeText: 0x10,
  assignmentText: 0x11,
  displayText: 0x12,
  versionRequest: 0x13,
  versionReply: 0x14,
  serialRequest: 0x1a,
  serialReply: 0x1b,
  fadersToMinimum: 0x61,
  allLedsOff: 0x62,
  reset: 0x63,
  stripColors: 0x72,
  stripRgbColors: 0x73,
} as const;

export const MACKIE_MODELS = ['mackieControl', 'logicControl'] as const;
export type MackieModel = (typeof MACKIE_MODELS)[number];

const MAIN_MODEL_IDS: Record<MackieModel, number> = { logicControl: 0x10, mackieControl: 0x14 };
const KNOWN_MODEL_IDS = [0x10, 0x11, 0x14, 0x15];

export function getModelId(model: MackieModel, isExtender: boolean): number {
  return MAIN_MODEL_IDS[model] + (isExtender ? 1 : 0);
}

/** True for a complete SysEx command addressed to a Mackie Control, a Logic Control or an extender. */
export function isMackieSysex(message: Uint8Array): boolean {
  return (
    message.length > DATA_INDEX &&
    message[message.length - 1] === 0xf7 &&
    SYSEX_HEADER.every((byte, index) => message[index] === byte) &&
    KNOWN_MODEL_IDS.includes(message[MODEL_ID_INDEX] ?? 0)
  );
}

export function listConsecutive(first: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => first + index);
}
