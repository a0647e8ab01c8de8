import { MAX_BILLBOARD_LENGTH } from '@/core/document/gridStateSchema';
import type { HostMessage } from '@/core/protocols/launchpad/decoder';
import type { Led } from '@/core/protocols/launchpad/lightingCommand';
import { getScreenColor } from '@/core/protocols/launchpad/palette';
import {
  DAW_CHANNELS,
  IDENTITY_REPLY,
  isButtonLed,
  PAD_IDS,
  SIDE_BUTTONS,
} from '@/core/protocols/launchpad/protocol';
import { encodeSetting } from '@/core/protocols/launchpad/settingCommand';
import type { TextCommand } from '@/core/protocols/launchpad/textCommand';
import { getNoteChannel, type GridModelState } from './gridState';
import { applyLedEffect, isLedLit, UNLIT_LED } from './leds';
import { applyToggleAnswer } from './mixerMode';
import { getPadNote } from './noteLayouts';
import { clearLeds, readSetting, writeSetting } from './settingCommands';
import type { TextScroller } from './textScroller';

/** Receives the parts of the model whose appearance changed. */
export interface ChangeSink {
  markLed: (ledId: number) => void;
  /** Every pad that plays `note`. */
  markNote: (note: number) => void;
  markFader: (controlNumber: number) => void;
  /** Any control may look different. */
  markAll: () => void;
}

export interface HostMessageTarget extends ChangeSink {
  state: GridModelState;
  scroller: TextScroller;
  sendReply: (message: Uint8Array) => void;
}

type MessageOfType<TType> = Extract<HostMessage, { type: TType }>;

function updateLed(
  bank: Led[],
  index: number,
  { effect, paletteIndex }: MessageOfType<'sessionLed' | 'drumLed'>
): void {
  bank[index] = applyLedEffect(bank[index] ?? UNLIT_LED, effect, paletteIndex);
}

/** A host that outlived the app has lit Session LEDs without selecting DAW mode again. */
function hasSessionHost({ isDawMode, sessionLeds }: GridModelState): boolean {
  return isDawMode || sessionLeds.some(isLedLit);
}

/** One port stands for both of the hardware's interfaces, so the mode selects the bank. */
function applySessionLed(message: MessageOfType<'sessionLed'>, target: HostMessageTarget): void {
  const { state } = target;
  const { number, isNote, paletteIndex } = message;
  const isCustomLighting = state.layout.endsWith('Lights') && !hasSessionHost(state);
  const isProgrammer = state.layout === 'programmer';
  // Outside Programmer mode a CC addresses only buttons; CC 64 must not light pad 64.
  const isSessionAddress = isNote || isButtonLed(number);
  if (!isSessionAddress && !isProgrammer) return;
  const ledId = isCustomLighting
    ? PAD_IDS.find((padId) => getPadNote(state, padId) === number)
    : number;
  if (ledId === undefined) return;

  const isProgrammerBank = isProgrammer || isCustomLighting;
  if (isProgrammerBank) updateLed(state.programmerLeds, ledId, message);
  // A host that did not select Programmer mode is still drawing its Session.
  if (!isProgrammerBank || (state.layoutBeforeProgrammer && isSessionAddress)) {
    updateLed(state.sessionLeds, ledId, message);
    if (SIDE_BUTTONS.includes(ledId)) applyToggleAnswer(state);
  }
  state.hasHost ||= paletteIndex !== 0 && ledId > 10 && ledId < 100;
  target.markLed(ledId);
}

function applyFaderPosition(state: GridModelState, controlNumber: number, value: number): void {
  const { deferredFaderValues } = state;
  if (deferredFaderValues.has(controlNumber)) deferredFaderValues.set(controlNumber, value);
  else state.faderValues[controlNumber] = value;
}

function applyFaderColor(state: GridModelState, controlNumber: number, paletteIndex: number): void {
  for (const fader of state.faders) {
    if (fader?.controlNumber === controlNumber) fader.paletteIndex = paletteIndex;
  }
}

function applyTextCommand(scroller: TextScroller, command: TextCommand): void {
  if (command === 'stop') return scroller.stop();
  const { isLooping, padsPerSecond, rgb, characterCodes } = command;
  const fields = {
    isLooping,
    // The manual gives speed 0 no meaning. A text that never moved would block the pads.
    ...(padsPerSecond !== undefined && { padsPerSecond: padsPerSecond || 1 }),
    ...(rgb !== undefined && { color: getScreenColor(rgb) }),
  };
  const text = String.fromCharCode(...characterCodes.subarray(0, MAX_BILLBOARD_LENGTH));
  if (text === '') scroller.update(fields);
  else scroller.start({ text, look: 'solid', padsPerSecond: 1, color: '#FFFFFF', ...fields });
}

/** Applies `message` to `target.state`, or answers it. */
export function applyHostMessage(message: HostMessage, target: HostMessageTarget): void {
  const { state } = target;
  switch (message.type) {
    case 'sessionLed':
      return applySessionLed(message, target);
    case 'drumLed':
      updateLed(state.drumLeds, message.number, message);
      return target.markNote(message.number);
    case 'faderPosition':
      applyFaderPosition(state, message.controlNumber, message.value);
      return target.markFader(message.controlNumber);
    case 'faderColor':
      applyFaderColor(state, message.controlNumber, message.value);
      return target.markFader(message.controlNumber);
    case 'note':
      if (![DAW_CHANNELS.noteFeedback, getNoteChannel(state)].includes(message.channel)) return;
      state.receivedNotes[message.note] = Number(message.isOn);
      return target.markNote(message.note);
    case 'identityRequest':
      return target.sendReply(IDENTITY_REPLY);
    case 'lighting':
      for (const { ledId, led } of message.entries) {
        state.programmerLeds[ledId] = led;
        state.hasHost = true;
        target.markLed(ledId);
      }
      return;
    case 'text':
      return applyTextCommand(target.scroller, message.command);
    case 'readSetting':
      return target.sendReply(encodeSetting(readSetting(target.state, message)));
    case 'writeSetting':
      writeSetting(target.state, message.setting);
      return target.markAll();
    case 'clearLeds':
      clearLeds(target.state, message);
      return target.markAll();
  }
}
