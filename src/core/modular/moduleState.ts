import type { ControlModule } from '../controller/moduleSchema';
import type { Hold } from '../midi/MessageOutput';
import { getDefaultPositions } from './moduleValues';

/** The live, mutable state of one module. Every window that shows the module shares it. */
export interface ModuleState {
  module: ControlModule;
  /** One per axis, in 0..1. They stay fractional, whatever the resolution of the events. */
  positions: number[];
  /** Where the user last put each axis. */
  userPositions: number[];
  /** Feedback that arrived during a touch, by axis. */
  deferredPositions: (number | undefined)[];
  touchCount: number;
  /** Holds the notes of a toggle that is on, or of a latched keyswitch entry. */
  latchHold?: Hold;
  /** Keyswitch: the index of the selected entry. */
  selectedIndex?: number;
  /** Display: the last string received. */
  text?: string;
  /** Keyboard: the distance from `firstNote`, in octaves. */
  octaveShift: number;
  /** Keyboard: one entry per finger. */
  pressedNotes: number[];
  /** Keyboard: the notes that the host or another module plays. */
  receivedNotes: Set<number>;
}

export function createModuleState(module: ControlModule): ModuleState {
  const positions = getDefaultPositions(module);
  const defaultIndex = module.defaultValues[0] ?? 0;
  const hasDefaultEntry =
    module.keyswitch?.mode === 'tap' && module.keyswitch.entries[defaultIndex];
  return {
    module,
    positions,
    userPositions: [...positions],
    deferredPositions: [],
    touchCount: 0,
    selectedIndex: hasDefaultEntry ? defaultIndex : undefined,
    octaveShift: 0,
    pressedNotes: [],
    receivedNotes: new Set(),
  };
}

export function getPosition(state: ModuleState, axisIndex = 0): number {
  return state.positions[axisIndex] ?? 0;
}

/** The note of a keyboard's lowest key. */
export function getFirstNote({ module, octaveShift }: ModuleState): number {
  return (module.keyboard?.firstNote ?? 0) + octaveShift * 12;
}
