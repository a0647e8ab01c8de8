// Every SysEx command except LED lighting and text scrolling: a write, or a request to read back.

import { MAX_7_BIT } from '../midi/messages';
import {
  COMMAND_IDS,
  decodeSigned7Bit,
  encodeCommand,
  GRID_SIZE,
  LAYOUT_IDS,
  type LayoutName,
} from './protocol';

export const MAX_DRUM_RACK_POSITION = 64;
const FADER_ENTRY_LENGTH = 4;
const MAX_ANIMATION_LENGTH = 256;
const LAYOUT_NAMES = Object.keys(LAYOUT_IDS) as LayoutName[];

/** Settings that are a fixed list of bytes, with the highest value of each. */
const REGISTER_LIMITS = {
  brightness: [MAX_7_BIT],
  sleep: [1],
  ledFeedback: [1, 1],
  aftertouch: [2, 2],
  faderSensitivity: [1],
  drumRackMode: [2],
  drumRackPosition: [MAX_DRUM_RACK_POSITION],
  sessionColor: [MAX_7_BIT, MAX_7_BIT],
  activeNoteColor: [MAX_7_BIT],
  noteColors: [MAX_7_BIT, MAX_7_BIT, MAX_7_BIT, MAX_7_BIT],
  rotation: [1],
};

export type RegisterName = keyof typeof REGISTER_LIMITS | 'startupAnimation';

export interface FaderSetup {
  isBipolar: boolean;
  controlNumber: number;
  /** 0 disables and hides the fader. */
  paletteIndex: number;
}

export interface NoteLayout {
  /** In 1..16. */
  channel: number;
  rowInterval: number;
  /** The index of a preset, or one flag for each semitone above the root. */
  scale: number | boolean[];
}

export type Setting =
  | { name: RegisterName; bytes: number[] }
  | { name: 'programmerMode' | 'dawMode' | 'noteType'; isOn: boolean }
  | { name: 'layout'; layout: LayoutName }
  /** `faders` is by fader index. A write leaves the undefined ones as they are. */
  | { name: 'faderBank'; isHorizontal: boolean; faders: readonly (FaderSetup | undefined)[] }
  /** A `fixedVelocity` of 0 keeps the current one. */
  | { name: 'velocityCurve'; curve: number; fixedVelocity: number }
  | {
      name: 'noteConfiguration';
      isScale: boolean;
      octave: number;
      transposition: number;
      layout?: NoteLayout;
    };

export type SettingName = Setting['name'];

export type SettingCommand =
  | { type: 'writeSetting'; setting: Setting }
  /** `isScale` chooses which of the two note configurations is read. Absent: the current one. */
  | { type: 'readSetting'; name: SettingName; isScale?: boolean }
  | { type: 'clearLeds'; pads: boolean; drumRack: boolean; buttons: boolean };

const SETTING_NAMES: SettingName[] = [
  ...(Object.keys(REGISTER_LIMITS) as RegisterName[]),
  'startupAnimation',
  'programmerMode',
  'dawMode',
  'noteType',
  'layout',
  'faderBank',
  'velocityCurve',
  'noteConfiguration',
];

function isWithinLimits(data: number[], limits: number[]): boolean {
  return data.length === limits.length && data.every((byte, index) => byte <= (limits[index] ?? 0));
}

// The first byte is 0 in the manual, but Ardour sends other values.
function decodeFaderBank([, orientation, ...entries]: number[]): Setting | undefined {
  if (orientation === undefined || orientation > 1) return undefined;
  const faders = new Array<FaderSetup | undefined>(GRID_SIZE).fill(undefined);
  for (let offset = 0; offset < entries.length; offset += FADER_ENTRY_LENGTH) {
    const entry = entries.slice(offset, offset + FADER_ENTRY_LENGTH);
    if (!isWithinLimits(entry, [GRID_SIZE - 1, 1, MAX_7_BIT, MAX_7_BIT])) return undefined;
    const [index = 0, polarity, controlNumber = 0, paletteIndex = 0] = entry;
    faders[index] = { isBipolar: polarity === 1, controlNumber, paletteIndex };
  }
  return { name: 'faderBank', isHorizontal: orientation === 1, faders };
}

function decodeNoteConfiguration(data: number[]): Setting | undefined {
  const [
    target = 0,
    octave = 0,
    transposition = 0,
    channel = 0,
    rowInterval = 0,
    isCustom,
    ...scaleBytes
  ] = data;
  if (target > 1) return undefined;
  const pitch = {
    name: 'noteConfiguration',
    isScale: target === 1,
    octave: decodeSigned7Bit(octave),
    transposition: decodeSigned7Bit(transposition),
  } as const;
  if (data.length === 3) return pitch;
  const presetIndex = isCustom === 0 && scaleBytes.length === 1 ? scaleBytes[0] : undefined;
  const scale = isCustom === 1 ? scaleBytes.map(Boolean) : presetIndex;
  if (scale === undefined) return undefined;
  return { ...pitch, layout: { channel: channel + 1, rowInterval, scale } };
}

function decodeSetting(name: SettingName, data: number[]): Setting | undefined {
  const [first = 0, second = 0] = data;
  switch (name) {
    case 'faderBank':
      return decodeFaderBank(data);
    case 'noteConfiguration':
      return decodeNoteConfiguration(data);
    case 'velocityCurve':
      return data.length === 2 ? { name, curve: first, fixedVelocity: second } : undefined;
    case 'layout': {
      const layout = LAYOUT_NAMES.find((candidate) => LAYOUT_IDS[candidate] === first);
      return layout && data.length === 1 ? { name, layout } : undefined;
    }
    case 'programmerMode':
    case 'dawMode':
    case 'noteType':
      return isWithinLimits(data, [1]) ? { name, isOn: first === 1 } : undefined;
    case 'startupAnimation':
      // An interval, then RGB triples.
      return data.length % 3 === 1 && data.length <= MAX_ANIMATION_LENGTH
        ? { name, bytes: data }
        : undefined;
    default:
      return isWithinLimits(data, REGISTER_LIMITS[name]) ? { name, bytes: data } : undefined;
  }
}

/** Returns undefined for an unknown, truncated or out-of-range command. */
export function decodeSettingCommand(
  commandId: number,
  data: number[]
): SettingCommand | undefined {
  if (commandId === COMMAND_IDS.clearDawState) {
    if (!isWithinLimits(data, [1, 1, 1])) return undefined;
    return {
      type: 'clearLeds',
      pads: data[0] === 1,
      drumRack: data[1] === 1,
      buttons: data[2] === 1,
    };
  }
  const name = SETTING_NAMES.find((candidate) => COMMAND_IDS[candidate] === commandId);
  if (name === undefined) return undefined;
  if (data.length === 0) return { type: 'readSetting', name };
  if (name === 'noteConfiguration' && data.length === 1) {
    return { type: 'readSetting', name, isScale: data[0] !== 0 };
  }
  const setting = decodeSetting(name, data);
  return setting && { type: 'writeSetting', setting };
}

function encodeNoteLayout({ channel, rowInterval, scale }: NoteLayout): number[] {
  const scaleBytes = typeof scale === 'number' ? [0, scale] : [1, ...scale.map(Number)];
  return [channel - 1, rowInterval, ...scaleBytes];
}

function encodeSettingData(setting: Setting): number[] {
  if ('bytes' in setting) return setting.bytes;
  if ('isOn' in setting) return [Number(setting.isOn)];
  switch (setting.name) {
    case 'layout':
      return [LAYOUT_IDS[setting.layout]];
    case 'velocityCurve':
      return [setting.curve, setting.fixedVelocity];
    case 'faderBank':
      return [
        0,
        Number(setting.isHorizontal),
        ...setting.faders.flatMap((fader, index) =>
          fader ? [index, Number(fader.isBipolar), fader.controlNumber, fader.paletteIndex] : []
        ),
      ];
    case 'noteConfiguration':
      return [
        Number(setting.isScale),
        setting.octave & MAX_7_BIT,
        setting.transposition & MAX_7_BIT,
        ...(setting.layout ? encodeNoteLayout(setting.layout) : []),
      ];
  }
}

/** The reply to a `readSetting` command. */
export function encodeSetting(setting: Setting): Uint8Array {
  return encodeCommand(COMMAND_IDS[setting.name], encodeSettingData(setting));
}
