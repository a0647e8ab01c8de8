import { getRegisterByte, isDrumRackShown, type GridModelState } from './gridState';
import { createStaticLed, UNLIT_LED } from './leds';
import type { Led } from '@/core/protocols/launchpad/lightingCommand';
import { getLocalButton } from './localButtons';
import { getNoteRole, getPadNote, type NoteRole } from './noteLayouts';
import { PALETTE_INDICES } from '@/core/protocols/launchpad/palette';
import { getPadRow, isButtonLed, TOP_BUTTONS } from '@/core/protocols/launchpad/protocol';

const NOTE_COLOR_OFFSETS: Record<NoteRole, number> = { root: 1, inScale: 2, outOfScale: 3 };
const DRUM_QUADRANT_COLORS = [
  PALETTE_INDICES.yellow,
  PALETTE_INDICES.purple,
  PALETTE_INDICES.turquoise,
  PALETTE_INDICES.orange,
];

function isNoteShownAsActive(state: GridModelState, note: number): boolean {
  return (
    (state.playedNoteCounts[note] !== 0 && getRegisterByte(state, 'ledFeedback', 0) === 1) ||
    (state.receivedNotes[note] === 1 && getRegisterByte(state, 'ledFeedback', 1) === 1)
  );
}

function getInstrumentColor(state: GridModelState, padId: number, note: number): number {
  if (isNoteShownAsActive(state, note)) {
    return getRegisterByte(state, 'activeNoteColor') || getRegisterByte(state, 'noteColors');
  }
  if (state.layout === 'customDrums') return DRUM_QUADRANT_COLORS[(note - 36) >> 4] ?? 0;
  if (state.layout === 'customKeys') {
    return getPadRow(padId) % 2 === 0 ? PALETTE_INDICES.white : PALETTE_INDICES.purple;
  }
  const role = getNoteRole(state.noteSettings, note);
  return getRegisterByte(state, 'noteColors', NOTE_COLOR_OFFSETS[role]);
}

function getPadLed(state: GridModelState, padId: number): Led | undefined {
  if (state.layout === 'session') return state.sessionLeds[padId];
  if (state.layout.endsWith('Lights')) return state.programmerLeds[padId];
  const note = getPadNote(state, padId);
  if (note === undefined) return undefined;
  if (isDrumRackShown(state)) return state.drumLeds[note];
  return createStaticLed(getInstrumentColor(state, padId, note));
}

/** The mode button (Session, Note or Custom) of the current layout. */
export function getActiveModeButton({ layout }: GridModelState): number | undefined {
  if (layout === 'programmer') return undefined;
  if (layout === 'session' || layout === 'faders') return TOP_BUTTONS.session;
  return layout === 'note' ? TOP_BUTTONS.note : TOP_BUTTONS.custom;
}

function getButtonLed(state: GridModelState, buttonId: number): Led | undefined {
  if (buttonId === TOP_BUTTONS.note || buttonId === TOP_BUTTONS.custom) return undefined;
  if (buttonId === TOP_BUTTONS.session) {
    const [activeColor = 0, inactiveColor = 0] = state.registers.sessionColor;
    if (activeColor === 0) return undefined;
    return createStaticLed(getActiveModeButton(state) === buttonId ? activeColor : inactiveColor);
  }
  const localButton = getLocalButton(state, buttonId);
  if (!localButton) return state.sessionLeds[buttonId];
  const canScrollDrums = isDrumRackShown(state) && localButton.applyAction !== undefined;
  return canScrollDrums ? createStaticLed(PALETTE_INDICES.yellow) : undefined;
}

/** What the pad, button or logo `ledId` shows in the current layout, beneath any scrolling text. */
export function getVisibleLed(state: GridModelState, ledId: number): Led {
  if (getRegisterByte(state, 'sleep') === 0) return UNLIT_LED;
  if (state.layout === 'programmer') return state.programmerLeds[ledId] ?? UNLIT_LED;
  return (isButtonLed(ledId) ? getButtonLed(state, ledId) : getPadLed(state, ledId)) ?? UNLIT_LED;
}
