import {
  CONTROL_CHANGE,
  getMessageChannel,
  getMessageType,
  NOTE_OFF,
  NOTE_ON,
} from '@/core/protocols/midi/messages';
import { getNoteChannel, type GridDeviceState } from './gridState';
import { applyLedEffect, type Led, UNLIT_LED } from './leds';
import { getPadNote } from './noteLayouts';
import { DAW_CHANNELS, isButtonLed, PAD_IDS } from '@/core/protocols/launchpad/protocol';

/** Receives the parts of the device whose appearance a message changed. */
export interface ChangeSink {
  markLed: (ledId: number) => void;
  /** Every pad that plays `note`. */
  markNote: (note: number) => void;
  markFader: (controlNumber: number) => void;
}

const EFFECT_COUNT = 3;

function updateLed(bank: Led[], index: number, effect: number, paletteIndex: number): void {
  bank[index] = applyLedEffect(bank[index] ?? UNLIT_LED, effect, paletteIndex);
}

function applyFaderPosition(state: GridDeviceState, controlNumber: number, value: number): void {
  const { deferredFaderValues } = state;
  if (deferredFaderValues.has(controlNumber)) deferredFaderValues.set(controlNumber, value);
  else state.faderValues[controlNumber] = value;
}

function applyFaderColor(
  state: GridDeviceState,
  controlNumber: number,
  paletteIndex: number
): void {
  for (const fader of state.faders) {
    if (fader?.controlNumber === controlNumber) fader.paletteIndex = paletteIndex;
  }
}

/** Applies a Note On, Note Off or Control Change from the host. Ignores any other message. */
export function decodeChannelMessage(
  state: GridDeviceState,
  message: Uint8Array,
  changes: ChangeSink
): void {
  const type = getMessageType(message);
  const isNote = type === NOTE_ON || type === NOTE_OFF;
  if (message.length < 3 || (!isNote && type !== CONTROL_CHANGE)) return;
  const channel = getMessageChannel(message);
  const number = message[1] ?? 0;
  const value = type === NOTE_OFF ? 0 : (message[2] ?? 0);
  const sessionEffect = channel - DAW_CHANNELS.session;
  const drumEffect = channel - DAW_CHANNELS.drumRack;

  if (sessionEffect < EFFECT_COUNT) {
    // One port stands for both of the hardware's interfaces, so the mode selects the bank.
    const isCustomLighting = !state.isDawMode && state.layout.endsWith('Lights');
    const isProgrammer = state.layout === 'programmer';
    // Outside Programmer mode a CC addresses only buttons; CC 64 must not light pad 64.
    if (!isNote && !isProgrammer && !isButtonLed(number)) return;
    const ledId = isCustomLighting
      ? PAD_IDS.find((padId) => getPadNote(state, padId) === number)
      : number;
    if (ledId === undefined) return;
    const bank = isProgrammer || isCustomLighting ? state.programmerLeds : state.sessionLeds;
    updateLed(bank, ledId, sessionEffect, value);
    state.hasHost ||= value !== 0 && ledId > 10 && ledId < 100;
    changes.markLed(ledId);
  } else if (!isNote) {
    if (channel === DAW_CHANNELS.faderPosition) applyFaderPosition(state, number, value);
    else if (channel === DAW_CHANNELS.faderColor) applyFaderColor(state, number, value);
    else return;
    changes.markFader(number);
  } else if (drumEffect >= 0 && drumEffect < EFFECT_COUNT) {
    updateLed(state.drumLeds, number, drumEffect, value);
    changes.markNote(number);
  } else if (channel === DAW_CHANNELS.noteFeedback || channel === getNoteChannel(state)) {
    state.receivedNotes[number] = value === 0 ? 0 : 1;
    changes.markNote(number);
  }
}
