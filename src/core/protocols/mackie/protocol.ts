export const STRIP_COUNT = 8;
export const MASTER_FADER_INDEX = 8;
export const FADER_COUNT = 9;

export const CELL_LENGTH = 7;
export const DISPLAY_ROW_LENGTH = STRIP_COUNT * CELL_LENGTH;
export const TIMECODE_DIGIT_COUNT = 10;
export const ASSIGNMENT_DIGIT_COUNT = 2;
export const RING_LED_COUNT = 11;
export const MAX_METER_LEVEL = 12;

/** The fader value at the 0 dB mark that is printed on hardware. */
export const DEFAULT_UNITY_VALUE = 12700;

export const FADER_TOUCH_BASE_NOTE = 0x68;

export const INDICATOR_NOTES = { smpteLed: 0x71, beatsLed: 0x72, soloLed: 0x73 } as const;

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
