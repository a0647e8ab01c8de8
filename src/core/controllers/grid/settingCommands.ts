import {
  areNoteSettingsEqual,
  type NoteSettings,
  noteSettingsSchema,
} from '@/core/document/gridStateSchema';
import type { Setting, SettingCommand } from '@/core/protocols/launchpad/settingCommand';
import {
  clearSessionLeds,
  getNoteChannel,
  type GridModelState,
  setDawMode,
  setProgrammerMode,
} from './gridState';
import { createLedBank } from './leds';
import { applyHostLayout, applySessionColor } from './mixerMode';

type CommandOfType<TType> = Extract<SettingCommand, { type: TType }>;

function changeNoteSettings(state: GridModelState, changes: Partial<NoteSettings>): void {
  const { data } = noteSettingsSchema.safeParse({ ...state.noteSettings, ...changes });
  // Keeping the object when nothing differs keeps held notes sounding.
  if (data && !areNoteSettingsEqual(data, state.noteSettings)) state.noteSettings = data;
}

function getNoteChanges(
  setting: Extract<Setting, { name: 'noteConfiguration' }>
): Partial<NoteSettings> {
  const { isScale, octave, transposition, layout } = setting;
  if (!layout) return { octave, transposition };
  const { channel, rowInterval, scale } = layout;
  return {
    octave,
    transposition,
    channel,
    [isScale ? 'scaleWidth' : 'chromaticWidth']: rowInterval,
    ...(typeof scale === 'number'
      ? { scaleIndex: scale, customScale: undefined }
      : { customScale: scale }),
  };
}

export function readSetting(state: GridModelState, command: CommandOfType<'readSetting'>): Setting {
  const settings = state.noteSettings;
  const { name, isScale = settings.isScaleLayout } = command;
  switch (name) {
    case 'layout':
      return { name, layout: state.layout };
    case 'programmerMode':
      return { name, isOn: state.layout === 'programmer' };
    case 'dawMode':
      return { name, isOn: state.isDawMode };
    case 'noteType':
      return { name, isOn: settings.isScaleLayout };
    case 'faderBank':
      return { name, isHorizontal: state.areFadersHorizontal, faders: state.faders };
    case 'velocityCurve':
      return { name, curve: settings.velocityCurve, fixedVelocity: settings.fixedVelocity };
    case 'noteConfiguration': {
      const layout = {
        channel: getNoteChannel(state),
        rowInterval: isScale ? settings.scaleWidth : settings.chromaticWidth,
        scale: settings.customScale ?? settings.scaleIndex,
      };
      return {
        name,
        isScale,
        octave: settings.octave,
        transposition: settings.transposition,
        layout,
      };
    }
    default:
      return { name, bytes: state.registers[name] };
  }
}

/** Leaves `state` unchanged for note settings that are out of range. */
export function writeSetting(state: GridModelState, setting: Setting): void {
  switch (setting.name) {
    case 'layout':
      applyHostLayout(state, setting.layout);
      state.hasHost ||=
        ['programmer', 'faders'].includes(setting.layout) || state.hasMissedMessages;
      return;
    case 'programmerMode':
      setProgrammerMode(state, setting.isOn);
      state.hasHost = setting.isOn || state.isDawMode;
      return;
    case 'dawMode':
      return setDawMode(state, setting.isOn);
    case 'noteType':
      return changeNoteSettings(state, { isScaleLayout: setting.isOn });
    case 'faderBank':
      state.faders = setting.faders.map((fader, index) => fader ?? state.faders[index]);
      state.areFadersHorizontal = setting.isHorizontal;
      return;
    case 'velocityCurve': {
      const fixedVelocity = setting.fixedVelocity || state.noteSettings.fixedVelocity;
      return changeNoteSettings(state, { velocityCurve: setting.curve, fixedVelocity });
    }
    case 'noteConfiguration':
      return changeNoteSettings(state, getNoteChanges(setting));
    case 'sessionColor':
      return applySessionColor(state, setting.bytes);
    default:
      state.registers[setting.name] = setting.bytes;
  }
}

export function clearLeds(state: GridModelState, command: CommandOfType<'clearLeds'>): void {
  if (command.pads) clearSessionLeds(state, 'pads');
  if (command.drumRack) state.drumLeds = createLedBank();
  if (command.buttons) clearSessionLeds(state, 'buttons');
}
