import {
  areNoteSettingsEqual,
  type NoteSettings,
  noteSettingsSchema,
} from '@/core/document/gridStateSchema';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import {
  clearSessionLeds,
  type FaderSetup,
  getNoteChannel,
  type GridModelState,
  MAX_DRUM_RACK_POSITION,
  type RegisterName,
  setDawMode,
  setProgrammerMode,
} from './gridState';
import { createLedBank } from './leds';
import { applyHostLayout, applySessionColor } from './mixerMode';
import {
  COMMAND_IDS,
  decodeSigned7Bit,
  GRID_SIZE,
  LAYOUT_IDS,
  type LayoutName,
} from '@/core/protocols/launchpad/protocol';

export interface SettingCommand {
  /** The most data bytes that a readback request has. Absent: none. */
  maxRequestLength?: number;
  /** Returns the data of the reply. Absent: the command has no readback. */
  read?: (state: GridModelState, request: number[]) => number[];
  /** Leaves `state` unchanged when `data` is truncated or out of range. */
  write: (state: GridModelState, data: number[]) => void;
}

const FADER_ENTRY_LENGTH = 4;
const MAX_ANIMATION_LENGTH = 256;
const LAYOUT_NAMES = Object.keys(LAYOUT_IDS) as LayoutName[];

function isWithinLimits(data: number[], limits: number[]): boolean {
  return data.length === limits.length && data.every((byte, index) => byte <= (limits[index] ?? 0));
}

/** `limits` holds the highest value of each data byte. */
function defineRegister(name: RegisterName, limits: number[]): SettingCommand {
  return {
    read: (state) => state.registers[name],
    write(state, data) {
      if (isWithinLimits(data, limits)) state.registers[name] = data;
    },
  };
}

function defineSwitch(
  isOn: (state: GridModelState) => boolean,
  setOn: (state: GridModelState, isOn: boolean) => void
): SettingCommand {
  return {
    read: (state) => [Number(isOn(state))],
    write(state, data) {
      if (isWithinLimits(data, [1])) setOn(state, data[0] === 1);
    },
  };
}

function changeNoteSettings(state: GridModelState, changes: Partial<NoteSettings>): void {
  const { data } = noteSettingsSchema.safeParse({ ...state.noteSettings, ...changes });
  // Keeping the object when nothing differs keeps held notes sounding.
  if (data && !areNoteSettingsEqual(data, state.noteSettings)) state.noteSettings = data;
}

const layoutCommand: SettingCommand = {
  read: (state) => [LAYOUT_IDS[state.layout]],
  write(state, data) {
    const layout = LAYOUT_NAMES.find((name) => LAYOUT_IDS[name] === data[0]);
    if (!layout || data.length !== 1) return;
    applyHostLayout(state, layout);
    state.hasHost ||= layout === 'programmer' || layout === 'faders' || state.hasMissedMessages;
  },
};

const sessionColorCommand: SettingCommand = {
  read: (state) => state.registers.sessionColor,
  write(state, data) {
    if (isWithinLimits(data, [MAX_7_BIT, MAX_7_BIT])) applySessionColor(state, data);
  },
};

const faderBankCommand: SettingCommand = {
  read: ({ faders, areFadersHorizontal }) => [
    0,
    Number(areFadersHorizontal),
    ...faders.flatMap((fader, index) =>
      fader ? [index, Number(fader.isBipolar), fader.controlNumber, fader.paletteIndex] : []
    ),
  ],
  // The first byte is 0 in the manual, but Ardour sends other values.
  write(state, [, orientation, ...entries]) {
    if (orientation === undefined || orientation > 1) return;
    if (entries.length % FADER_ENTRY_LENGTH !== 0) return;
    const faders: (FaderSetup | undefined)[] = [...state.faders];
    for (let offset = 0; offset < entries.length; offset += FADER_ENTRY_LENGTH) {
      const entry = entries.slice(offset, offset + FADER_ENTRY_LENGTH);
      if (!isWithinLimits(entry, [GRID_SIZE - 1, 1, MAX_7_BIT, MAX_7_BIT])) return;
      const [index = 0, polarity, controlNumber = 0, paletteIndex = 0] = entry;
      faders[index] = { isBipolar: polarity === 1, controlNumber, paletteIndex };
    }
    state.faders = faders;
    state.areFadersHorizontal = orientation === 1;
  },
};

const velocityCurveCommand: SettingCommand = {
  read: ({ noteSettings }) => [noteSettings.velocityCurve, noteSettings.fixedVelocity],
  write(state, [velocityCurve, velocity, ...excess]) {
    if (velocity === undefined || excess.length > 0) return;
    const fixedVelocity = velocity || state.noteSettings.fixedVelocity;
    changeNoteSettings(state, { velocityCurve, fixedVelocity });
  },
};

const noteConfigurationCommand: SettingCommand = {
  maxRequestLength: 1,
  read(state, [requestedTarget]) {
    const settings = state.noteSettings;
    const isScale = requestedTarget === undefined ? settings.isScaleLayout : requestedTarget !== 0;
    return [
      Number(isScale),
      settings.octave & MAX_7_BIT,
      settings.transposition & MAX_7_BIT,
      getNoteChannel(state) - 1,
      isScale ? settings.scaleWidth : settings.chromaticWidth,
      ...(settings.customScale
        ? [1, ...settings.customScale.map(Number)]
        : [0, settings.scaleIndex]),
    ];
  },
  write(state, data) {
    const [target = 0, octave = 0, transposition = 0, channel = 0, width, isCustom, ...scale] =
      data;
    if (target > 1) return;
    const pitch = {
      octave: decodeSigned7Bit(octave),
      transposition: decodeSigned7Bit(transposition),
    };
    const layout = { channel: channel + 1, [target ? 'scaleWidth' : 'chromaticWidth']: width };
    if (data.length === 3) {
      changeNoteSettings(state, pitch);
    } else if (isCustom === 0 && scale.length === 1) {
      const preset = { scaleIndex: scale[0], customScale: undefined };
      changeNoteSettings(state, { ...pitch, ...layout, ...preset });
    } else if (isCustom === 1) {
      changeNoteSettings(state, { ...pitch, ...layout, customScale: scale.map(Boolean) });
    }
  },
};

const clearDawStateCommand: SettingCommand = {
  write(state, data) {
    if (!isWithinLimits(data, [1, 1, 1])) return;
    const [clearsPads, clearsDrumRack, clearsButtons] = data;
    if (clearsPads) clearSessionLeds(state, 'pads');
    if (clearsDrumRack) state.drumLeds = createLedBank();
    if (clearsButtons) clearSessionLeds(state, 'buttons');
  },
};

const startupAnimationCommand: SettingCommand = {
  read: (state) => state.registers.startupAnimation,
  write(state, data) {
    // An interval, then RGB triples.
    const isValid = data.length % 3 === 1 && data.length <= MAX_ANIMATION_LENGTH;
    if (isValid) state.registers.startupAnimation = data;
  },
};

/** Every SysEx command except LED lighting and text scrolling, by command id. */
export const SETTING_COMMANDS: Readonly<Record<number, SettingCommand>> = {
  [COMMAND_IDS.layout]: layoutCommand,
  [COMMAND_IDS.faderBank]: faderBankCommand,
  [COMMAND_IDS.velocityCurve]: velocityCurveCommand,
  [COMMAND_IDS.brightness]: defineRegister('brightness', [MAX_7_BIT]),
  [COMMAND_IDS.sleep]: defineRegister('sleep', [1]),
  [COMMAND_IDS.ledFeedback]: defineRegister('ledFeedback', [1, 1]),
  [COMMAND_IDS.aftertouch]: defineRegister('aftertouch', [2, 2]),
  [COMMAND_IDS.faderSensitivity]: defineRegister('faderSensitivity', [1]),
  [COMMAND_IDS.programmerMode]: defineSwitch(
    (state) => state.layout === 'programmer',
    (state, isOn) => {
      setProgrammerMode(state, isOn);
      state.hasHost = isOn || state.isDawMode;
    }
  ),
  [COMMAND_IDS.drumRackMode]: defineRegister('drumRackMode', [2]),
  [COMMAND_IDS.dawMode]: defineSwitch((state) => state.isDawMode, setDawMode),
  [COMMAND_IDS.clearDawState]: clearDawStateCommand,
  [COMMAND_IDS.drumRackPosition]: defineRegister('drumRackPosition', [MAX_DRUM_RACK_POSITION]),
  [COMMAND_IDS.sessionColor]: sessionColorCommand,
  [COMMAND_IDS.noteType]: defineSwitch(
    (state) => state.noteSettings.isScaleLayout,
    (state, isScaleLayout) => changeNoteSettings(state, { isScaleLayout })
  ),
  [COMMAND_IDS.noteConfiguration]: noteConfigurationCommand,
  [COMMAND_IDS.activeNoteColor]: defineRegister('activeNoteColor', [MAX_7_BIT]),
  [COMMAND_IDS.noteColors]: defineRegister('noteColors', new Array<number>(4).fill(MAX_7_BIT)),
  [COMMAND_IDS.rotation]: defineRegister('rotation', [1]),
  [COMMAND_IDS.startupAnimation]: startupAnimationCommand,
};
