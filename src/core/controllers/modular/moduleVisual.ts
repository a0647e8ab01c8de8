import type { ControlEvent } from '@/core/document/eventSchema';
import type { ControlModule, KeyswitchEntry } from '@/core/document/moduleSchema';
import { formatNoteName, type MiddleC } from '@/core/protocols/midi/noteNames';
import type { ControlVisual, DisplayVisual, KeyswitchVisual } from '@/core/surface/visuals';
import { createModuleState, getFirstNote, getPosition, type ModuleState } from './moduleState';
import {
  convertPositionToTravel,
  findStep,
  getStepCount,
  hasStepList,
  isToggle,
} from './moduleValues';
import { formatStateValue, getValueParts, NO_VALUE_TEXT } from './valueText';

type EntryVisuals = KeyswitchVisual['entries'];

// A bank has up to 512 entries and is drawn on every frame of a scroll.
const entryVisualCaches: Record<MiddleC, WeakMap<readonly KeyswitchEntry[], EntryVisuals>> = {
  C3: new WeakMap(),
  C4: new WeakMap(),
};

/** Always includes the note number, because products disagree on the octave of a note name. */
function describeEvent(event: ControlEvent, middleC: MiddleC): string {
  const value = event.fixedValue ?? '';
  switch (event.type) {
    case 'note':
      return `${formatNoteName(event.number, middleC)} · ${event.number}`;
    case 'cc':
      return `CC ${event.number}${value === '' ? '' : ` · ${value}`}`;
    case 'programChange':
      return `Program ${value}`.trim();
    default:
      return event.oscAddress ?? event.type.toUpperCase();
  }
}

/** The first message of a keyswitch entry, and the count of further ones. */
export function describeKeyswitchEntry({ events }: KeyswitchEntry, middleC: MiddleC): string {
  const [first, ...others] = events.filter((event) => event.trigger === 'press');
  if (!first) return '';
  return describeEvent(first, middleC) + (others.length > 0 ? ` +${others.length}` : '');
}

function getEntryVisuals(entries: readonly KeyswitchEntry[], middleC: MiddleC): EntryVisuals {
  const visuals =
    entryVisualCaches[middleC].get(entries) ??
    entries.map((entry) => ({
      label: entry.label,
      color: entry.color,
      detail: describeKeyswitchEntry(entry, middleC),
    }));
  entryVisualCaches[middleC].set(entries, visuals);
  return visuals;
}

function getPadDetail({ caption, events }: ControlModule, middleC: MiddleC): string | undefined {
  const note = events.find((event) => event.type === 'note');
  return caption ?? (note && formatNoteName(note.number, middleC));
}

/** What a display shows of `state`, which is its own or that of its source module. */
export function getDisplayContent(state: ModuleState): Pick<DisplayVisual, 'valueText' | 'unit'> {
  const { module, positions, selectedIndex = -1 } = state;
  if (state.text !== undefined) return { valueText: state.text };
  if (state.isUnknown) return { valueText: NO_VALUE_TEXT };
  if (module.keyswitch) {
    return { valueText: module.keyswitch.entries[selectedIndex]?.label ?? NO_VALUE_TEXT };
  }
  if (module.kind === 'button' && !hasStepList(module)) {
    return { valueText: getPosition(state) > 0 ? 'On' : 'Off' };
  }
  if (positions.length > 1) return { valueText: listValueTexts(state).join(' · ') };
  const { text, unit } = getValueParts(module, getPosition(state));
  return { valueText: text, unit: unit === '' ? undefined : unit };
}

function listValueTexts(state: ModuleState): string[] {
  return state.positions.map((_, axisIndex) => formatStateValue(state, axisIndex));
}

function createContinuousVisual(state: ModuleState, kind: 'fader' | 'knob'): ControlVisual {
  const { module } = state;
  const position = getPosition(state);
  return {
    kind,
    color: findStep(module, position)?.color ?? module.color,
    style: module.style,
    label: module.label,
    valueText: formatStateValue(state),
    position: convertPositionToTravel(module, position),
    isBipolar: module.isBipolar === true,
    isTouched: state.touchCount > 0,
    stepCount: getStepCount(module),
    isHorizontal: module.isHorizontal === true,
    isEndless: module.isEndless === true,
  };
}

/** `sourceState` is the state of the module that a display is bound to. */
export function createModuleVisual(
  state: ModuleState,
  middleC: MiddleC,
  sourceState: ModuleState = state
): ControlVisual {
  const { module, positions } = state;
  const { kind, label } = module;
  const position = getPosition(state);
  const step = findStep(module, position);
  const color = step?.color ?? module.color;
  const isTouched = state.touchCount > 0;
  switch (kind) {
    case 'fader':
    case 'knob':
      return createContinuousVisual(state, kind);
    case 'button':
      return {
        kind,
        color,
        style: module.style,
        label: step ? formatStateValue(state) : label,
        detail: step ? label : state.isUnknown ? NO_VALUE_TEXT : module.caption,
        hasIndicator: isToggle(module),
        isLit: convertPositionToTravel(module, position) > 0,
        isTouched,
      };
    case 'pad':
      return { kind, color, label, detail: getPadDetail(module, middleC), intensity: position };
    case 'keyswitch':
      return {
        kind,
        color,
        entries: getEntryVisuals(module.keyswitch?.entries ?? [], middleC),
        columnCount: module.keyswitch?.columnCount,
        selectedIndex: state.selectedIndex,
        scrollOffset: 0,
      };
    case 'xy': {
      const [xText = '', yText = ''] = listValueTexts(state);
      const axisLabels = module.axisLabels ?? ['X', 'Y'];
      const y = getPosition(state, 1);
      return { kind, color, axisLabels, valueTexts: [xText, yText], x: position, y, isTouched };
    }
    case 'envelope':
      return {
        kind,
        color,
        positions,
        valueTexts: listValueTexts(state),
        isTouched,
      };
    case 'stepper':
      return { kind, color, label, valueText: formatStateValue(state) };
    case 'display':
      return { kind, color, label, ...getDisplayContent(sourceState) };
    case 'keyboard':
      return {
        kind,
        color,
        firstNote: getFirstNote(state),
        keyCount: module.keyboard?.keyCount ?? 0,
        hasOctaveButtons: module.keyboard?.hasOctaveButtons === true,
        activeNotes: new Set([
          ...state.pressedNotes,
          ...state.channels.flatMap(({ notes }) => [...notes]),
        ]),
        formatNote: (note) => formatNoteName(note, middleC),
      };
    case 'panel': {
      const { texture, imageUri, effect } = module;
      return { kind, color, label, detail: module.caption, texture, imageUri, effect };
    }
  }
}

/** How `module` looks at its default values. `sourceModule` is the one that a display shows. */
export function createRestingVisual(
  module: ControlModule,
  middleC: MiddleC,
  sourceModule?: ControlModule
): ControlVisual {
  const sourceState = sourceModule && createModuleState(sourceModule);
  return createModuleVisual(createModuleState(module), middleC, sourceState);
}
