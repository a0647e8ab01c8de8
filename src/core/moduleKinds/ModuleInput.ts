import type { Clock } from '@/core/common/clock';
import type { Hold } from '@/core/common/Hold';
import type { MidiClock } from '@/core/common/tempo';
import type { KeyboardModule } from './definitions/keyboard';
import type { ModuleSources } from './moduleSources';
import type { ModuleState } from './moduleState';
import type { SongInput } from './SongInput';

/** One finger on one module. `release` ends it; Panic can do so while the finger is still down. */
export interface ModuleTouch extends Hold {
  isActive: () => boolean;
}

/** A finger on a control with a value. After the touch has ended, its methods do nothing. */
export interface ValueTouch extends ModuleTouch {
  /** Sends the events whose value changes. */
  setPositions: (positions: readonly number[]) => void;
  /** Moves one axis by whole steps. An endless knob also sends them to its relative events. */
  moveBySteps: (stepCount: number, axisIndex?: number) => void;
}

/** A finger on a key. After the touch has ended, `slide` does nothing. */
export interface KeyTouch extends ModuleTouch {
  /** Both count from where the finger landed. `travel` is along the key, in -1..1. */
  slide: (semitones: number, travel: number) => void;
}

/** What a control can do to its module. */
export interface ModuleInput extends ModuleSources {
  clock: Clock;
  midiClock: MidiClock;
  songs: SongInput;
  beginValueTouch: (state: ModuleState) => ValueTouch;
  /** Sets and sends a typed value, even when the module already has it. */
  enterPosition: (state: ModuleState, position: number) => void;
  /** `velocity` is in 0..1, here and in `pressKey`. */
  pressModule: (state: ModuleState, velocity: number) => Hold;
  /** The touch ends the note that started, whatever the octave is by then. */
  pressKey: (state: ModuleState<KeyboardModule>, note: number, velocity: number) => KeyTouch;
  /** Returns a hold only in `hold` mode. */
  pressKeyswitch: (state: ModuleState, entryIndex: number) => Hold | undefined;
  shiftOctave: (state: ModuleState, direction: 1 | -1) => void;
}
