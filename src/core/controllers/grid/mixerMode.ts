import { isInstrumentLayout, type LayoutName } from '@/core/protocols/launchpad/protocol';
import { type GridModelState, selectLayout } from './gridState';

// The host owns Mixer mode and has no message for it. These functions track the mode that the sent
// Session toggles lead to, and set `isMixer` only when a message of the host confirms it.

/** The Session button leaves an instrument layout, and otherwise toggles Mixer mode. */
export function applySessionPress(state: GridModelState): void {
  const isToggle = !isInstrumentLayout(state.layout);
  // A press on a lost port does not reach the host.
  state.isMixerExpected = isToggle && !state.isMixerExpected && !state.isInterrupted;
  state.isMixer = false;
  state.isMixerPageRequested = false;
  selectLayout(state, 'session');
}

/** Call when a toggle may have been lost, or another controller may have sent one. */
export function forgetHostMode(state: GridModelState): void {
  state.isMixer = false;
  state.isMixerExpected = false;
  state.isMixerPageRequested = false;
  state.isHostModeKnown = false;
  state.toggleRepeat = 'available';
  if (state.layout === 'faders') state.layout = 'session';
  if (state.layoutBeforeProgrammer === 'faders') state.layoutBeforeProgrammer = 'session';
}

/** The host redrew something that a toggle changes. That confirms only a toggle from a known mode. */
export function applyToggleAnswer(state: GridModelState): void {
  if (state.isHostModeKnown) state.isMixer = state.isMixerExpected;
  else state.isMixerExpected = false;
}

function applySessionAnswer(state: GridModelState): void {
  if (state.toggleRepeat === 'armed') state.toggleRepeat = 'due';
}

/** A host leaves its faders for a page of switches when asked to, and otherwise for Session. */
export function applyHostLayout(state: GridModelState, layout: LayoutName): void {
  if (layout === 'session') {
    if (state.layout === 'faders') state.isMixerExpected = state.isMixerPageRequested;
    applyToggleAnswer(state);
    applySessionAnswer(state);
  }
  selectLayout(state, layout);
}

/**
 * Some hosts recolor the Session button for each mode, in colors of their own. A new color is
 * recorded with the known mode, and a change back to a recorded color restores that mode.
 */
export function applySessionColor(state: GridModelState, colors: number[]): void {
  const [activeColor = 0] = colors;
  const hasChanged = activeColor !== state.registers.sessionColor[0];
  state.registers.sessionColor = colors;
  if (state.layout !== 'session' && state.layout !== 'faders') return;
  const isRecordedMixer = hasChanged ? state.isMixerBySessionColor.get(activeColor) : undefined;
  if (isRecordedMixer !== undefined) {
    state.isHostModeKnown = true;
    state.isMixerExpected = isRecordedMixer;
    if (!isRecordedMixer) applySessionAnswer(state);
  }
  applyToggleAnswer(state);
  if (hasChanged && state.isHostModeKnown)
    state.isMixerBySessionColor.set(activeColor, state.isMixer);
}
