import { formatHexColor } from '@/core/common/color';
import type { DecodeResult, HostCommands, LedState } from '../dawSurface/UnitProtocol';
import {
  CHANNEL_PRESSURE,
  CONTROL_CHANGE,
  decodePitchBend,
  getDataLength,
  NOTE_OFF,
  NOTE_ON,
  PITCH_BEND,
  SYSEX_START,
} from '../midi/messages';
import { decodeDisplayCharacter, decodeSegmentDigit } from './glyphs';
import { LED_IDS_BY_NOTE } from './buttonNoteNumbers';
import {
  ASSIGNMENT_DIGIT_COUNT,
  CELL_LENGTH,
  COMMAND_INDEX,
  DATA_INDEX,
  DIGIT_BASE_CONTROLLER,
  DISPLAY_ROW_LENGTH,
  FADER_COUNT,
  isMackieSysex,
  MAX_METER_LEVEL,
  RING_BASE_CONTROLLER,
  STRIP_COUNT,
  SYSEX_COMMANDS,
  TIMECODE_DIGIT_COUNT,
} from './protocol';

const CONTROL_CHANGE_CHANNEL_16 = CONTROL_CHANGE | 0x0f;
const SET_OVERLOAD = 0x0e;
const CLEAR_OVERLOAD = 0x0f;
const MAX_RGB_COMPONENT = 4;
const DISPLAY_LENGTH = 2 * DISPLAY_ROW_LENGTH;

/** The least and the most data bytes of each command that changes the surface. */
const DATA_LENGTHS: Record<number, [number, number]> = {
  [SYSEX_COMMANDS.displayText]: [2, 1 + DISPLAY_LENGTH],
  [SYSEX_COMMANDS.timecodeText]: [1, TIMECODE_DIGIT_COUNT],
  [SYSEX_COMMANDS.assignmentText]: [ASSIGNMENT_DIGIT_COUNT, ASSIGNMENT_DIGIT_COUNT],
  [SYSEX_COMMANDS.stripColors]: [STRIP_COUNT, STRIP_COUNT],
  [SYSEX_COMMANDS.stripRgbColors]: [2 * STRIP_COUNT, 2 * STRIP_COUNT],
  [SYSEX_COMMANDS.fadersToMinimum]: [0, 0],
  [SYSEX_COMMANDS.allLedsOff]: [0, 0],
  [SYSEX_COMMANDS.shutdown]: [1, 1],
  [SYSEX_COMMANDS.goOffline]: [1, 1],
  [SYSEX_COMMANDS.reset]: [0, 0],
};

/** X-Touch colors 0..7: off, red, green, yellow, blue, magenta, cyan, white. */
const STRIP_COLORS = [
  '#94949C',
  '#FF6B5E',
  '#6BDC6B',
  '#FFC247',
  '#6698FF',
  '#FF70B8',
  '#38C8F2',
  '#C9CBD3',
] as const;

function decodeLedState(velocity: number): LedState {
  if (velocity === 0x7f) return 'on';
  return velocity % 2 === 1 ? 'blinking' : 'off';
}

/** Digits 0..9 are the timecode from the right, 10 and 11 the assignment from the right. */
function decodeDigit(digitIndex: number, code: number, commands: HostCommands): void {
  const display = digitIndex < TIMECODE_DIGIT_COUNT ? 'timecode' : 'assignment';
  commands.setDigit(display, digitIndex % TIMECODE_DIGIT_COUNT, decodeSegmentDigit(code));
}

/** The display is one buffer, so a write can start inside a cell and continue into the next row. */
function decodeDisplayText(offset: number, codes: Uint8Array, commands: HostCommands): void {
  const text = codes.reduce((decoded, code) => decoded + decodeDisplayCharacter(code), '');
  for (let start = 0; start < text.length;) {
    const cellIndex = Math.floor((offset + start) / CELL_LENGTH);
    const columnIndex = (offset + start) % CELL_LENGTH;
    const end = start + CELL_LENGTH - columnIndex;
    const rowIndex = Math.floor(cellIndex / STRIP_COUNT);
    commands.writeStripText(cellIndex % STRIP_COUNT, rowIndex, columnIndex, text.slice(start, end));
    start = end;
  }
}

function decodeControlChange(message: Uint8Array, commands: HostCommands): DecodeResult {
  const controller = message[1] ?? 0;
  const value = message[2] ?? 0;
  const digitIndex = controller - DIGIT_BASE_CONTROLLER;
  const stripIndex = controller - RING_BASE_CONTROLLER;
  if (digitIndex >= 0 && digitIndex < TIMECODE_DIGIT_COUNT + ASSIGNMENT_DIGIT_COUNT) {
    decodeDigit(digitIndex, value, commands);
  } else if (message[0] === CONTROL_CHANGE && stripIndex >= 0 && stripIndex < STRIP_COUNT) {
    commands.setRing(stripIndex, value);
  } else {
    return 'ignored';
  }
  return 'applied';
}

function decodeMeter(value: number, commands: HostCommands): void {
  const stripIndex = value >> 4;
  const level = value & 0x0f;
  if (level === SET_OVERLOAD || level === CLEAR_OVERLOAD) {
    commands.setOverload(stripIndex, level === SET_OVERLOAD);
  } else {
    commands.setMeterLevel(stripIndex, Math.min(level, MAX_METER_LEVEL));
  }
}

/** Each strip has two bytes: `16 * green + red`, then `blue`. */
function decodeRgbColor(data: Uint8Array, stripIndex: number): string {
  const redAndGreen = data[2 * stripIndex] ?? 0;
  const blue = data[2 * stripIndex + 1] ?? 0;
  if (redAndGreen === 0 && blue === 0) return STRIP_COLORS[0];
  // The floor keeps dark colors readable on the dark surface.
  const scaleComponent = (component: number): number =>
    95 + (160 * Math.min(component, MAX_RGB_COMPONENT)) / MAX_RGB_COMPONENT;
  return formatHexColor([
    scaleComponent(redAndGreen & 0x0f),
    scaleComponent(redAndGreen >> 4),
    scaleComponent(blue),
  ]);
}

function hasValidLength(command: number, data: Uint8Array): boolean {
  const [minLength, maxLength] = DATA_LENGTHS[command] ?? [1, 0];
  return data.length >= minLength && data.length <= maxLength;
}

function decodeSysex(message: Uint8Array, commands: HostCommands): DecodeResult {
  const command = message[COMMAND_INDEX] ?? 0;
  const data = message.subarray(DATA_INDEX, -1);
  if (!isMackieSysex(message) || !hasValidLength(command, data)) return 'ignored';
  switch (command) {
    case SYSEX_COMMANDS.displayText: {
      const offset = data[0] ?? 0;
      if (offset >= DISPLAY_LENGTH) return 'ignored';
      decodeDisplayText(offset, data.subarray(1, 1 + DISPLAY_LENGTH - offset), commands);
      break;
    }
    case SYSEX_COMMANDS.timecodeText:
      data.forEach((code, index) => decodeDigit(index, code, commands));
      break;
    case SYSEX_COMMANDS.assignmentText:
      data.forEach((code, index) => decodeDigit(TIMECODE_DIGIT_COUNT + index, code, commands));
      break;
    case SYSEX_COMMANDS.stripColors:
      data.forEach((code, index) =>
        commands.setStripColor(index, STRIP_COLORS[code & 0x07] ?? STRIP_COLORS[0])
      );
      break;
    case SYSEX_COMMANDS.stripRgbColors:
      for (let index = 0; index < STRIP_COUNT; index++) {
        commands.setStripColor(index, decodeRgbColor(data, index));
      }
      break;
    case SYSEX_COMMANDS.fadersToMinimum:
      for (let index = 0; index < FADER_COUNT; index++) commands.setFaderValue(index, 0);
      break;
    case SYSEX_COMMANDS.allLedsOff:
      for (const id of LED_IDS_BY_NOTE.values()) commands.setLed(id, 'off');
      break;
    case SYSEX_COMMANDS.shutdown:
    case SYSEX_COMMANDS.goOffline:
    case SYSEX_COMMANDS.reset:
      commands.clearSurface();
      return 'offline';
  }
  return 'applied';
}

export function decodeHostMessage(message: Uint8Array, commands: HostCommands): DecodeResult {
  const status = message[0] ?? 0;
  if (status === SYSEX_START) return decodeSysex(message, commands);
  const data1 = message[1] ?? 0;
  const data2 = message[2] ?? 0;
  if (message.length !== getDataLength(status) + 1 || (data1 | data2) > 0x7f) return 'ignored';

  if (status === CONTROL_CHANGE || status === CONTROL_CHANGE_CHANNEL_16) {
    return decodeControlChange(message, commands);
  }
  if (status === NOTE_ON || status === NOTE_OFF) {
    const id = LED_IDS_BY_NOTE.get(data1);
    if (id) commands.setLed(id, status === NOTE_ON ? decodeLedState(data2) : 'off');
  } else if (status === CHANNEL_PRESSURE) {
    decodeMeter(data1, commands);
  } else if (status >= PITCH_BEND && status < PITCH_BEND + FADER_COUNT) {
    commands.setFaderValue(status - PITCH_BEND, decodePitchBend(message));
  } else {
    return 'ignored';
  }
  return 'applied';
}
