import { type GridDeviceState, selectLayout } from './gridState';
import { isInstrumentLayout, type LayoutName } from '@/core/protocols/launchpad/protocol';

// The host owns Mixer mode and has no message for it. These functions infer it from the Session
// toggles that were sent, and correct it from the host's layouts and Session button colors.

/** The Session button leaves an instrument layout, and otherwise toggles Mixer mode. */
export function applySessionPress(state: GridDeviceState): void {
  const isToggle = !isInstrumentLayout(state.layout);
  // The press does not reach the host, which keeps its mode.
  if (isToggle && state.isInterrupted) return;
  state.isMixer = isToggle && !state.isMixer;
  state.isMixerPageRequested = false;
  selectLayout(state, 'session');
}

/** A host leaves its faders for a page of switches when asked to, and otherwise for Session. */
export function applyHostLayout(state: GridDeviceState, layout: LayoutName): void {
  if (state.layout === 'faders' && layout === 'session') state.isMixer = state.isMixerPageRequested;
  selectLayout(state, layout);
}

/**
 * Some hosts recolor the Session button for each mode, in colors of their own. A new color is
 * recorded with the current mode, and a change back to a recorded color restores that mode.
 */
export function applySessionColor(state: GridDeviceState, colors: number[]): void {
  const [activeColor = 0] = colors;
  const hasChanged = activeColor !== state.registers.sessionColor[0];
  state.registers.sessionColor = colors;
  if (!hasChanged || (state.layout !== 'session' && state.layout !== 'faders')) return;
  state.isMixer = state.isMixerBySessionColor.get(activeColor) ?? state.isMixer;
  state.isMixerBySessionColor.set(activeColor, state.isMixer);
}
