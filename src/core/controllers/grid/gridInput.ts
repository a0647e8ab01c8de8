import { NOTE_DESTINATION_ID } from '@/core/document/destinations/destinations';
import type { Hold } from '@/core/runtime/output/MessageOutput';
import { encodeControlChange, encodeNoteOn, MAX_7_BIT } from '@/core/protocols/midi/messages';
import type { ModelContext } from '@/core/runtime/ControllerModel';
import type { ChangeSink } from './applyHostMessage';
import {
  disarmToggleRepeat,
  getNoteChannel,
  getRegisterByte,
  isDrumRackShown,
  type GridModelState,
  selectLayout,
} from './gridState';
import { getLocalButton } from './localButtons';
import { applySessionPress, forgetHostMode } from './mixerMode';
import { applyVelocityCurve, getPadNote } from './noteLayouts';
import {
  DAW_CHANNELS,
  isInstrumentLayout,
  SIDE_BUTTONS,
  TOP_BUTTONS,
} from '@/core/protocols/launchpad/protocol';

export type GridMode = 'session' | 'note' | 'mixer';

export interface FaderTouch extends Hold {
  /** Sends `value` in 0..127. Does nothing after the release. */
  setValue: (value: number) => void;
}

/** Each press returns undefined when the control is inactive. */
export interface GridInput {
  /** `strength`, in 0..1, sets the velocity of a note. A Session pad always sends 127. */
  pressPad: (padId: number, strength: number) => Hold | undefined;
  pressButton: (buttonId: number) => Hold | undefined;
  touchFader: (faderIndex: number) => FaderTouch | undefined;
  /** Presses only Session and Note, never the right column, which could launch a scene. */
  selectMode: (mode: GridMode) => void;
}

interface InputDependencies extends ChangeSink {
  state: GridModelState;
  context: ModelContext;
  /** The pads, buttons and faders that are down. */
  holds: Record<'pads' | 'buttons' | 'faders', Set<Hold>>;
  isTextShown: () => boolean;
}

function trackHold(holds: Set<Hold>, onRelease: () => void): Hold {
  const hold: Hold = {
    release() {
      if (holds.delete(hold)) onRelease();
    },
  };
  holds.add(hold);
  return hold;
}

export function createGridInput(dependencies: InputDependencies): GridInput {
  const { state, context, holds, isTextShown, markAll, markNote, markFader } = dependencies;

  function exitSleepMode(): void {
    if (getRegisterByte(state, 'sleep') === 1) return;
    state.registers.sleep = [1];
    markAll();
  }

  function countPlayedNote(note: number, change: 1 | -1): void {
    state.playedNoteCounts[note] = (state.playedNoteCounts[note] ?? 0) + change;
    markNote(note);
  }

  function playNote(note: number, strength: number): Hold {
    const isDrumRack = isDrumRackShown(state);
    const output =
      state.hasNotePort && !isDrumRack ? context.getOutput(NOTE_DESTINATION_ID) : context.midi;
    const channel = isDrumRack ? DAW_CHANNELS.drumRack : getNoteChannel(state);
    const velocity = applyVelocityCurve(state.noteSettings, strength);
    const sent = output.sendHeld(
      [encodeNoteOn(channel, note, velocity)],
      [encodeNoteOn(channel, note, 0)]
    );
    countPlayedNote(note, 1);
    return trackHold(holds.pads, () => {
      sent.release();
      countPlayedNote(note, -1);
    });
  }

  function sendPress(encode: typeof encodeNoteOn, number: number): Hold {
    const { session } = DAW_CHANNELS;
    return context.midi.sendHeld(
      [encode(session, number, MAX_7_BIT)],
      [encode(session, number, 0)]
    );
  }

  /** The layout changes before the CC is sent, so that the host's readback sees the new one. */
  function applyModeButton(buttonId: number): void {
    if (state.layout === 'programmer') {
      if (buttonId !== TOP_BUTTONS.session || !state.layoutBeforeProgrammer) return;
      // The host reads the press as a toggle.
      forgetHostMode(state);
    } else if (buttonId === TOP_BUTTONS.session) {
      applySessionPress(state);
    } else if (buttonId === TOP_BUTTONS.note) {
      selectLayout(state, 'note');
    } else if (buttonId === TOP_BUTTONS.custom) {
      selectLayout(state, state.lastCustomLayout);
    } else {
      return;
    }
    markAll();
  }

  function pressButton(buttonId: number): Hold | undefined {
    exitSleepMode();
    if (SIDE_BUTTONS.includes(buttonId) && isTextShown()) return undefined;
    const localButton = getLocalButton(state, buttonId);
    if (localButton) {
      if (!localButton.applyAction) return undefined;
      localButton.applyAction();
      markAll();
      return trackHold(holds.buttons, () => undefined);
    }
    disarmToggleRepeat(state);
    if (SIDE_BUTTONS.includes(buttonId)) state.isMixerPageRequested = state.isMixer;
    else applyModeButton(buttonId);
    return trackHold(holds.buttons, sendPress(encodeControlChange, buttonId).release);
  }

  return {
    pressButton,
    pressPad(padId, strength) {
      exitSleepMode();
      const note = getPadNote(state, padId);
      if (note === undefined || isTextShown()) return undefined;
      if (isInstrumentLayout(state.layout)) return playNote(note, strength);
      return trackHold(holds.pads, sendPress(encodeNoteOn, note).release);
    },
    touchFader(faderIndex) {
      exitSleepMode();
      const fader = state.faders[faderIndex];
      if (state.isInterrupted) return undefined;
      if (state.layout !== 'faders' || !fader?.paletteIndex || isTextShown()) return undefined;
      const { controlNumber } = fader;
      const { deferredFaderValues, faderValues } = state;
      if (deferredFaderValues.has(controlNumber)) return undefined;
      deferredFaderValues.set(controlNumber, undefined);
      markFader(controlNumber);
      const hold = trackHold(holds.faders, () => {
        context.midi.flush();
        const deferredValue = deferredFaderValues.get(controlNumber);
        if (deferredValue !== undefined) faderValues[controlNumber] = deferredValue;
        deferredFaderValues.delete(controlNumber);
        markFader(controlNumber);
      });
      return {
        release: hold.release,
        setValue(value) {
          if (!holds.faders.has(hold) || value === faderValues[controlNumber]) return;
          faderValues[controlNumber] = value;
          deferredFaderValues.set(controlNumber, undefined);
          const message = encodeControlChange(DAW_CHANNELS.faderPosition, controlNumber, value);
          context.midi.sendAbsolute(controlNumber, [message]);
          markFader(controlNumber);
        },
      };
    },
    selectMode(mode) {
      if (mode === 'note') {
        if (state.layout !== 'note') pressButton(TOP_BUTTONS.note)?.release();
        return;
      }
      const isLeavingInstrument = isInstrumentLayout(state.layout);
      if (isLeavingInstrument) pressButton(TOP_BUTTONS.session)?.release();
      if (mode === 'session') disarmToggleRepeat(state);
      if (state.layout !== 'programmer' && state.isMixerExpected === (mode === 'mixer')) return;
      pressButton(TOP_BUTTONS.session)?.release();
      // The press that leaves an instrument layout is itself answered with Session.
      const mayLeaveMixer = state.isMixerExpected && !state.isHostModeKnown && !isLeavingInstrument;
      if (mayLeaveMixer && state.toggleRepeat === 'available') state.toggleRepeat = 'armed';
    },
  };
}
