import type { ControlEvent } from '@/core/document/eventSchema';
import type { ControlModule } from '@/core/document/moduleSchema';
import type { Hold } from '@/core/runtime/output/MessageOutput';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import { getDefaultPositions } from './moduleValues';

/** A host that rounds differently echoes a value one 7-bit step away. */
const ECHO_TOLERANCE = 1.5 / MAX_7_BIT;

/** The sounding notes of one channel, which all keyboards on it share. */
export interface KeyboardChannel {
  notes: Set<number>;
  keyboards: ModuleState[];
  /** The keyboards that have a key for a note. Filled on demand. */
  keyboardsByNote: Map<number, ModuleState[]>;
}

export interface ModuleValue {
  /** One per axis, in 0..1. They stay fractional, whatever the resolution of the events. */
  readonly positions: readonly number[];
  /** Keyswitch: the index of the selected entry. */
  readonly selectedIndex?: number;
  /** Display: the last string received, or the caption until a value arrives. */
  readonly text?: string;
  /** The module has `startsUnknown`, and nothing has set it yet. */
  readonly isUnknown?: boolean;
}

/**
 * The live, mutable state of one module. Every window that shows the module shares it. Change its
 * value with `setModuleValue`.
 */
export interface ModuleState extends ModuleValue {
  module: ControlModule;
  /** Where the user last put each axis. */
  userPositions: readonly number[];
  /** Feedback that arrived during a touch. */
  deferredValue?: ModuleValue;
  touchCount: number;
  /** Present while the value waits in a paced recall. Feedback for such an event is out of date. */
  isEventQueued?: (event: ControlEvent) => boolean;
  /** Holds the notes of a toggle that is on, or of a latched keyswitch entry. */
  latchHold?: Hold;
  /** Keyboard: the distance from `firstNote`, in octaves. */
  octaveShift: number;
  /** Keyboard: one entry per finger. */
  pressedNotes: number[];
  /** Keyboard: each channel that it receives. */
  channels: readonly KeyboardChannel[];
}

export function createModuleState(module: ControlModule): ModuleState {
  const positions = getDefaultPositions(module);
  const defaultIndex = module.defaultValues[0] ?? 0;
  const hasDefaultEntry =
    module.keyswitch?.mode === 'tap' && module.keyswitch.entries[defaultIndex];
  return {
    module,
    positions,
    userPositions: positions,
    isUnknown: module.startsUnknown === true,
    touchCount: 0,
    selectedIndex: hasDefaultEntry ? defaultIndex : undefined,
    text: module.kind === 'display' ? module.caption : undefined,
    octaveShift: 0,
    pressedNotes: [],
    channels: [],
  };
}

/** Sends and notifies nothing. Only `setModuleValue` and a replaced module call it. */
export function assignValue(
  state: { -readonly [TField in keyof ModuleValue]: ModuleValue[TField] },
  value: ModuleValue
): void {
  state.positions = value.positions;
  state.selectedIndex = value.selectedIndex;
  state.text = value.text;
  state.isUnknown = false;
}

export function isCurrentValue(state: ModuleState, value: ModuleValue): boolean {
  return (
    Boolean(state.isUnknown) === Boolean(value.isUnknown) &&
    state.selectedIndex === value.selectedIndex &&
    state.text === value.text &&
    value.positions.every((position, index) => position === state.positions[index])
  );
}

/** The events that send `value`: those of a bank's selected entry, or else the module's own. */
export function listValueEvents(
  { keyswitch, events }: ControlModule,
  { selectedIndex = -1 }: ModuleValue
): readonly ControlEvent[] {
  return keyswitch ? (keyswitch.entries[selectedIndex]?.events ?? []) : events;
}

/** Ends the notes of a toggle or a latched keyswitch entry. The caller updates the value. */
export function releaseLatch(state: ModuleState): void {
  state.latchHold?.release();
  state.latchHold = undefined;
}

export function getPosition(state: ModuleState, axisIndex = 0): number {
  return state.positions[axisIndex] ?? 0;
}

/** The note of a keyboard's lowest key. */
export function getFirstNote({ module, octaveShift }: ModuleState): number {
  return (module.keyboard?.firstNote ?? 0) + octaveShift * 12;
}

export function setOctaveShift(state: ModuleState, octaveShift: number): void {
  state.octaveShift = octaveShift;
  for (const { keyboardsByNote } of state.channels) keyboardsByNote.clear();
}

/** Where a drag starts. It ignores the rounding of an echo, which would add up over many drags. */
export function getDragOrigin(state: ModuleState, axisIndex = 0): number {
  const position = getPosition(state, axisIndex);
  const userPosition = state.userPositions[axisIndex] ?? position;
  return Math.abs(position - userPosition) <= ECHO_TOLERANCE ? userPosition : position;
}

/** A copy of the positions in which one axis is at `position`. */
export function replacePosition(value: ModuleValue, axisIndex: number, position: number): number[] {
  const positions = value.positions.slice();
  positions[axisIndex] = position;
  return positions;
}

/** Whether every key of a keyboard stays within notes 0..127 at `octaveShift`. */
export function canShiftOctave({ keyboard }: ControlModule, octaveShift: number): boolean {
  if (!keyboard) return false;
  const firstNote = keyboard.firstNote + octaveShift * 12;
  return firstNote >= 0 && firstNote + keyboard.keyCount - 1 <= MAX_7_BIT;
}
