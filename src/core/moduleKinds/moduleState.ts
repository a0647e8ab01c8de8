import type { Hold } from '@/core/common/Hold';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import type { KeyswitchBank } from './commonFields';
import type { ModuleKindDefinition } from './ModuleKindDefinition';
import type { ControlModule } from './moduleSchema';
import { findStep } from './positions';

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
export interface ModuleState<TModule extends ControlModule = ControlModule> extends ModuleValue {
  module: TModule;
  definition: ModuleKindDefinition;
  /** Whether presets and the live state keep its value. */
  hasStoredValue: boolean;
  defaultPositions: readonly number[];
  /** Where the user last put each axis. */
  userPositions: readonly number[];
  /** While true, `positions` swings around `userPositions`, and feedback is ignored. */
  isLfoRunning?: boolean;
  /** The names of the presets that the module morphs between. */
  morphNames?: readonly string[];
  /** Present on a module with an LFO or a morph. Called after a change that was sent. */
  onMove?: () => void;
  /** Feedback that arrived during a touch. */
  deferredValue?: ModuleValue;
  touchCount: number;
  /** A button with the Compare action is lit while the original sounds. */
  isComparing?: boolean;
  /** What a host has set in place of the module's own. It is not stored. */
  hostAppearance?: { label?: string; color?: string };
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
  // Every incoming message passes here. Without a JIT, a callback costs more than the comparison.
  const { positions } = value;
  for (let index = 0; index < positions.length; index++) {
    if (positions[index] !== state.positions[index]) return false;
  }
  return (
    !state.isUnknown === !value.isUnknown &&
    state.selectedIndex === value.selectedIndex &&
    state.text === value.text
  );
}

/** Undefined for other kinds, even when a stored module of theirs has the `keyswitch` field. */
export function findBank(module: ControlModule): KeyswitchBank | undefined {
  return module.kind === 'keyswitch' ? module.keyswitch : undefined;
}

/** The events that send `value`: those of a bank's selected entry, or else the module's own. */
export function listValueEvents(
  module: ControlModule,
  { selectedIndex = -1 }: ModuleValue
): readonly ControlEvent[] {
  const bank = findBank(module);
  return bank ? (bank.entries[selectedIndex]?.events ?? []) : module.events;
}

/** Ends the notes of a toggle or a latched keyswitch entry. The caller updates the value. */
export function releaseLatch(state: ModuleState): void {
  state.latchHold?.release();
  state.latchHold = undefined;
}

export function getPosition(state: ModuleState, axisIndex = 0): number {
  return state.positions[axisIndex] ?? 0;
}

/** The color of the current named step, or else the module's. */
export function getValueColor(state: ModuleState): string {
  return findStep(state.module, getPosition(state))?.color ?? state.module.color;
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
  if (axisIndex === 0 && value.positions.length === 1) return [position];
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
