import type { NoteSettings } from '@/core/document/gridStateSchema';
import { createLedBank, type Led, UNLIT_LED } from './leds';
import { PALETTE_INDICES } from '@/core/protocols/launchpad/palette';
import { FREE_CHANNELS, isButtonLed, type LayoutName } from '@/core/protocols/launchpad/protocol';

export const MAX_DRUM_RACK_POSITION = 64;
export const DRUM_RACK_MODES = { off: 0, simple: 1, intelligent: 2 } as const;

export interface FaderSetup {
  isBipolar: boolean;
  controlNumber: number;
  /** 0 disables and hides the fader. */
  paletteIndex: number;
}

/** Settings that a host writes and reads as a list of data bytes. */
function createRegisters() {
  const { green, purple, blue } = PALETTE_INDICES;
  return {
    brightness: [127],
    /** 0 turns the LEDs off. */
    sleep: [1],
    /** Whether played notes, and received notes, light their pads. */
    ledFeedback: [1, 1],
    /** Off: a touchscreen reports no pressure. */
    aftertouch: [2, 1],
    faderSensitivity: [1],
    drumRackMode: [0],
    drumRackPosition: [36],
    /** Active and inactive. An active color of 0 selects the defaults. */
    sessionColor: [0, 0],
    /** 0 selects the first of `noteColors`. */
    activeNoteColor: [0],
    /** Active, root, in scale and out of scale. */
    noteColors: [green, purple, blue, 0],
    rotation: [0],
    startupAnimation: [0],
  } satisfies Record<string, number[]>;
}

export type RegisterName = keyof ReturnType<typeof createRegisters>;

export interface GridDeviceState {
  layout: LayoutName;
  lastCustomLayout: LayoutName;
  isDawMode: boolean;
  /** A host has selected a mode or lit an LED, and has not left since. */
  hasHost: boolean;
  /** Inferred in mixerMode.ts, because the host never reports it. */
  isMixer: boolean;
  /** A side button was sent in Mixer mode since the last press of Session. */
  isMixerPageRequested: boolean;
  /** By palette index: the mode in which the host first gave the Session button that color. */
  isMixerBySessionColor: Map<number, boolean>;
  /** The port was lost and has not returned. */
  isInterrupted: boolean;
  /** Notes have an output that differs from the host's port. */
  hasNotePort: boolean;
  /** By pad or button number. */
  sessionLeds: Led[];
  programmerLeds: Led[];
  /** By note. */
  drumLeds: Led[];
  areFadersHorizontal: boolean;
  /** By fader index. */
  faders: (FaderSetup | undefined)[];
  /** By CC number, so that positions may arrive before the bank. */
  faderValues: Uint8Array;
  /** By CC number, for each fader under a finger: the position received since it last moved. */
  deferredFaderValues: Map<number, number | undefined>;
  noteSettings: NoteSettings;
  /** By note: the count of fingers on it. */
  playedNoteCounts: Uint8Array;
  /** By note: 1 while the host reports it as sounding. */
  receivedNotes: Uint8Array;
  registers: Record<RegisterName, number[]>;
}

export function createGridDeviceState(noteSettings: NoteSettings): GridDeviceState {
  return {
    layout: 'session',
    lastCustomLayout: 'customDrums',
    isDawMode: false,
    hasHost: false,
    isMixer: false,
    isMixerPageRequested: false,
    isMixerBySessionColor: new Map(),
    isInterrupted: false,
    hasNotePort: false,
    sessionLeds: createLedBank(),
    programmerLeds: createLedBank(),
    drumLeds: createLedBank(),
    areFadersHorizontal: false,
    faders: [],
    faderValues: new Uint8Array(128),
    deferredFaderValues: new Map(),
    noteSettings,
    playedNoteCounts: new Uint8Array(128),
    receivedNotes: new Uint8Array(128),
    registers: createRegisters(),
  };
}

export function selectLayout(state: GridDeviceState, layout: LayoutName): void {
  state.layout = layout;
  if (layout === 'faders') state.isMixer = true;
  else if (layout !== 'session') state.isMixer = false;
  if (layout.startsWith('custom')) state.lastCustomLayout = layout;
}

export function setProgrammerMode(state: GridDeviceState, isOn: boolean): void {
  const liveLayout = state.isDawMode ? 'session' : 'note';
  selectLayout(state, isOn ? 'programmer' : liveLayout);
}

export function clearSessionLeds(state: GridDeviceState, area: 'pads' | 'buttons'): void {
  state.sessionLeds = state.sessionLeds.map((led, ledId) =>
    isButtonLed(ledId) === (area === 'buttons') ? UNLIT_LED : led
  );
}

/** Entering and leaving DAW mode both clear everything that the host has drawn. */
export function setDawMode(state: GridDeviceState, isOn: boolean): void {
  state.isDawMode = isOn;
  state.hasHost = isOn;
  state.isMixer = false;
  state.isMixerPageRequested = false;
  state.isMixerBySessionColor.clear();
  state.sessionLeds = createLedBank();
  state.drumLeds = createLedBank();
  state.faders = [];
  state.faderValues.fill(0);
  state.receivedNotes.fill(0);
  state.registers.sessionColor = [0, 0];
  state.registers.drumRackMode = [DRUM_RACK_MODES.off];
  if (state.layout === 'session' || state.layout === 'faders') {
    state.layout = isOn ? 'session' : 'note';
  }
}

export function getRegisterByte(state: GridDeviceState, name: RegisterName, index = 0): number {
  return state.registers[name][index] ?? 0;
}

export function isDrumRackShown(state: GridDeviceState): boolean {
  return state.layout === 'note' && getRegisterByte(state, 'drumRackMode') !== DRUM_RACK_MODES.off;
}

/** On the host's own port, a channel of the DAW protocol is replaced by a free one. */
export function getNoteChannel({
  noteSettings: { channel },
  hasNotePort,
}: GridDeviceState): number {
  return hasNotePort || FREE_CHANNELS.includes(channel) ? channel : Math.min(...FREE_CHANNELS);
}
