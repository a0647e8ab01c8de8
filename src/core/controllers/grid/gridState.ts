import type { BillboardContent, NoteSettings } from '@/core/document/gridStateSchema';
import { createLedBank, stopLedAnimation, UNLIT_LED } from './leds';
import type { Led } from '@/core/protocols/launchpad/lightingCommand';
import { PALETTE_INDICES } from '@/core/protocols/launchpad/palette';
import { FREE_CHANNELS, isButtonLed, type LayoutName } from '@/core/protocols/launchpad/protocol';
import type { FaderSetup, RegisterName } from '@/core/protocols/launchpad/settingCommand';

export const DRUM_RACK_MODES = { off: 0, simple: 1, intelligent: 2 } as const;

/** Settings that a host writes and reads as a list of data bytes. */
function createRegisters(): Record<RegisterName, number[]> {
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

export interface GridModelState {
  layout: LayoutName;
  lastCustomLayout: LayoutName;
  isDawMode: boolean;
  /** A host has selected a mode or lit an LED, and has not left since. */
  hasHost: boolean;
  /** The host's messages may have been missed since it last drew. */
  hasMissedMessages: boolean;
  /** The host has confirmed Mixer mode; see mixerMode.ts. */
  isMixer: boolean;
  /** The Session toggles sent so far lead to Mixer mode, if the host began in Session mode. */
  isMixerExpected: boolean;
  /** A handshake or the fader layout has shown the host's mode since the port connected. */
  isHostModeKnown: boolean;
  /**
   * A host in an unknown mode may answer the Mixer tab with Session (`armed`), which makes a second
   * toggle `due`. That happens once per connection, because some hosts answer both modes alike.
   */
  toggleRepeat: 'available' | 'armed' | 'due' | 'used';
  /** Set while Programmer mode was selected by the user, without the host's knowledge. */
  layoutBeforeProgrammer: LayoutName | undefined;
  /** A side button was sent in Mixer mode since the last press of Session. */
  isMixerPageRequested: boolean;
  /** By palette index: the mode in which the host first gave the Session button that color. */
  isMixerBySessionColor: Map<number, boolean>;
  /** The port was lost and has not returned. */
  isInterrupted: boolean;
  /** Notes have an output that differs from the host's port. */
  hasNotePort: boolean;
  /** The host is reached over OSC, so no MIDI channel has a meaning for it. */
  isOscHost: boolean;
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
  lastBillboard: BillboardContent | undefined;
  /** By note: the count of fingers on it. */
  playedNoteCounts: Uint8Array;
  /** By note: 1 while the host reports it as sounding. */
  receivedNotes: Uint8Array;
  registers: Record<RegisterName, number[]>;
}

export function createGridModelState(noteSettings: NoteSettings): GridModelState {
  return {
    layout: 'session',
    lastCustomLayout: 'customDrums',
    isDawMode: false,
    hasHost: false,
    hasMissedMessages: false,
    isMixer: false,
    isMixerExpected: false,
    isHostModeKnown: false,
    toggleRepeat: 'available',
    layoutBeforeProgrammer: undefined,
    isMixerPageRequested: false,
    isMixerBySessionColor: new Map(),
    isInterrupted: false,
    hasNotePort: false,
    isOscHost: false,
    sessionLeds: createLedBank(),
    programmerLeds: createLedBank(),
    drumLeds: createLedBank(),
    areFadersHorizontal: false,
    faders: [],
    faderValues: new Uint8Array(128),
    deferredFaderValues: new Map(),
    noteSettings,
    lastBillboard: undefined,
    playedNoteCounts: new Uint8Array(128),
    receivedNotes: new Uint8Array(128),
    registers: createRegisters(),
  };
}

export function disarmToggleRepeat(state: GridModelState): void {
  if (state.toggleRepeat === 'armed') state.toggleRepeat = 'available';
}

export function selectLayout(state: GridModelState, layout: LayoutName): void {
  state.layout = layout;
  state.layoutBeforeProgrammer = undefined;
  if (layout !== 'session') {
    state.isMixer = layout === 'faders';
    state.isMixerExpected = state.isMixer;
    state.isHostModeKnown ||= state.isMixer;
    disarmToggleRepeat(state);
  }
  if (layout.startsWith('custom')) state.lastCustomLayout = layout;
}

export function setProgrammerMode(state: GridModelState, isOn: boolean): void {
  const liveLayout = state.isDawMode ? 'session' : 'note';
  selectLayout(state, isOn ? 'programmer' : liveLayout);
}

/** The host is not told of the user's switch, so its layout and Mixer mode return afterwards. */
export function setUserProgrammerMode(state: GridModelState, isOn: boolean): void {
  const { layout, layoutBeforeProgrammer } = state;
  if (isOn === (layout === 'programmer')) return;
  if (!isOn && !layoutBeforeProgrammer) return setProgrammerMode(state, false);
  state.layout = layoutBeforeProgrammer ?? 'programmer';
  state.layoutBeforeProgrammer = isOn ? layout : undefined;
}

/** Keeps the clips' colors, because a host may never repeat them, but not what was playing. */
export function markHostUnconfirmed(state: GridModelState): void {
  state.hasMissedMessages ||= state.hasHost;
  state.hasHost = false;
  state.sessionLeds = state.sessionLeds.map(stopLedAnimation);
  state.receivedNotes.fill(0);
}

export function clearSessionLeds(state: GridModelState, area: 'pads' | 'buttons'): void {
  state.sessionLeds = state.sessionLeds.map((led, ledId) =>
    isButtonLed(ledId) === (area === 'buttons') ? UNLIT_LED : led
  );
}

/** Entering and leaving DAW mode both clear everything that the host has drawn. */
export function setDawMode(state: GridModelState, isOn: boolean): void {
  state.isDawMode = isOn;
  state.hasHost = isOn;
  state.hasMissedMessages = false;
  state.isMixer = false;
  state.isMixerExpected = false;
  state.isHostModeKnown = isOn;
  state.toggleRepeat = 'available';
  if (state.layoutBeforeProgrammer) state.layoutBeforeProgrammer = isOn ? 'session' : 'note';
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

export function getRegisterByte(state: GridModelState, name: RegisterName, index = 0): number {
  return state.registers[name][index] ?? 0;
}

export function isDrumRackShown(state: GridModelState): boolean {
  return state.layout === 'note' && getRegisterByte(state, 'drumRackMode') !== DRUM_RACK_MODES.off;
}

/** On the host's own port, a channel of the DAW protocol is replaced by a free one. */
export function getNoteChannel({ noteSettings, hasNotePort, isOscHost }: GridModelState): number {
  const { channel } = noteSettings;
  const isAllowed = hasNotePort || isOscHost || FREE_CHANNELS.includes(channel);
  return isAllowed ? channel : Math.min(...FREE_CHANNELS);
}
