import {
  MAX_OCTAVE,
  MAX_TRANSPOSITION,
  MIN_OCTAVE,
  type NoteSettings,
} from '@/core/document/gridStateSchema';
import { DRUM_RACK_MODES, getRegisterByte, type GridModelState, selectLayout } from './gridState';
import {
  isInstrumentLayout,
  type LayoutName,
  SIDE_BUTTONS,
  TOP_BUTTONS,
} from '@/core/protocols/launchpad/protocol';
import { MAX_DRUM_RACK_POSITION } from '@/core/protocols/launchpad/settingCommand';
import { SCALES } from '@/core/common/scales';

/** A button that the model handles by itself in the current layout. It sends nothing. */
export interface LocalButton {
  label: string;
  isSelected: boolean;
  /** Absent while the button has no effect. */
  applyAction?: () => void;
}

const UNUSED_BUTTON: LocalButton = { label: '', isSelected: false };

/** By side button, after the chromatic layout on the first. */
const SHORTCUT_SCALE_INDICES = [0, 1, 2, 3, 4, 8, 9];

const CUSTOM_LAYOUTS: readonly { layout: LayoutName; label: string }[] = [
  { layout: 'customDrums', label: 'Drums' },
  { layout: 'customKeys', label: 'Keys' },
  { layout: 'customDrumLights', label: 'Lights 1' },
  { layout: 'customSessionLights', label: 'Lights 2' },
];

interface ArrowStep {
  label: string;
  octave: number;
  semitone: number;
  drumNotes: number;
}

const ARROW_STEPS: Record<number, ArrowStep> = {
  [TOP_BUTTONS.up]: { label: 'Octave +', octave: 1, semitone: 0, drumNotes: 16 },
  [TOP_BUTTONS.down]: { label: 'Octave −', octave: -1, semitone: 0, drumNotes: -16 },
  [TOP_BUTTONS.left]: { label: 'Root −', octave: 0, semitone: -1, drumNotes: -4 },
  [TOP_BUTTONS.right]: { label: 'Root +', octave: 0, semitone: 1, drumNotes: 4 },
};

function createNoteChange(state: GridModelState, changes: Partial<NoteSettings>): () => void {
  return () => {
    state.noteSettings = { ...state.noteSettings, ...changes };
  };
}

function getArrowButton(state: GridModelState, buttonId: number): LocalButton | undefined {
  const step = ARROW_STEPS[buttonId];
  const drumRackMode = getRegisterByte(state, 'drumRackMode');
  if (!step || state.layout !== 'note' || drumRackMode === DRUM_RACK_MODES.simple) return undefined;

  if (drumRackMode === DRUM_RACK_MODES.intelligent) {
    const position = getRegisterByte(state, 'drumRackPosition') + step.drumNotes;
    const applyAction = (): void => {
      state.registers.drumRackPosition = [position];
    };
    const isInRange = position >= 0 && position <= MAX_DRUM_RACK_POSITION;
    return { label: '', isSelected: false, applyAction: isInRange ? applyAction : undefined };
  }

  const octave = state.noteSettings.octave + step.octave;
  const transposition = state.noteSettings.transposition + step.semitone;
  const isInRange =
    octave >= MIN_OCTAVE && octave <= MAX_OCTAVE && Math.abs(transposition) <= MAX_TRANSPOSITION;
  return {
    label: step.label,
    isSelected: false,
    applyAction: isInRange ? createNoteChange(state, { octave, transposition }) : undefined,
  };
}

function getScaleButton(state: GridModelState, sideIndex: number): LocalButton {
  const settings = state.noteSettings;
  const scaleIndex = SHORTCUT_SCALE_INDICES[sideIndex - 1];
  if (scaleIndex === undefined) {
    const applyAction = createNoteChange(state, { isScaleLayout: false });
    return { label: 'Chromatic', isSelected: !settings.isScaleLayout, applyAction };
  }
  return {
    label: SCALES[scaleIndex]?.name ?? '',
    isSelected:
      settings.isScaleLayout && !settings.customScale && settings.scaleIndex === scaleIndex,
    applyAction: createNoteChange(state, {
      isScaleLayout: true,
      scaleIndex,
      customScale: undefined,
    }),
  };
}

function getCustomLayoutButton(state: GridModelState, sideIndex: number): LocalButton {
  const custom = CUSTOM_LAYOUTS[sideIndex];
  if (!custom) return UNUSED_BUTTON;
  return {
    label: custom.label,
    isSelected: state.layout === custom.layout,
    applyAction: () => selectLayout(state, custom.layout),
  };
}

/**
 * Returns undefined for a button that goes to the host. The right column is local in every
 * instrument layout, so that a finger that misses a note cannot launch a scene.
 */
export function getLocalButton(state: GridModelState, buttonId: number): LocalButton | undefined {
  if (!isInstrumentLayout(state.layout)) return undefined;
  const sideIndex = SIDE_BUTTONS.indexOf(buttonId);
  if (sideIndex < 0) return getArrowButton(state, buttonId);
  if (state.layout !== 'note') return getCustomLayoutButton(state, sideIndex);
  const hasDrumRack = getRegisterByte(state, 'drumRackMode') !== DRUM_RACK_MODES.off;
  return hasDrumRack ? UNUSED_BUTTON : getScaleButton(state, sideIndex);
}
