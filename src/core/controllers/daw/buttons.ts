import type { Clock } from '@/core/common/clock';
import type { Hold } from '@/core/runtime/output/MessageOutput';
import type { ReportChange } from './changes';

/** A modifier that is held for longer is being used to look at its labels, and does not latch. */
const LATCH_TIMEOUT_MS = 500;

export interface ButtonControls {
  /** True while a finger or a latch holds the button. */
  isButtonHeld: (note: number) => boolean;
  pressButton: (note: number) => void;
  /** A modifier that was tapped without touching another control stays held until its next tap. */
  liftButton: (note: number) => void;
  /** Releases without latching. */
  releaseButton: (note: number) => void;
}

export interface Buttons extends ButtonControls {
  /** Another control was used, so the modifiers under fingers are momentary. */
  preventLatching: () => void;
  releaseAll: () => void;
}

export interface ButtonOptions {
  clock: Clock;
  sendPress: (note: number) => Hold;
  isModifier: (note: number) => boolean;
  reportChange: ReportChange;
}

export function createButtons(options: ButtonOptions): Buttons {
  const { clock, sendPress, isModifier, reportChange } = options;
  const holds = new Map<number, Hold>();
  const latchDeadlinesMs = new Map<number, number>();

  function releaseButton(note: number): void {
    const hold = holds.get(note);
    if (!hold) return;
    holds.delete(note);
    latchDeadlinesMs.delete(note);
    hold.release();
    reportChange('button', note);
  }

  return {
    isButtonHeld: (note) => holds.has(note),
    releaseButton,
    pressButton(note) {
      if (holds.has(note)) return;
      if (isModifier(note)) latchDeadlinesMs.set(note, clock.getTimeMs() + LATCH_TIMEOUT_MS);
      else latchDeadlinesMs.clear();
      holds.set(note, sendPress(note));
      reportChange('button', note);
    },
    liftButton(note) {
      const latches = clock.getTimeMs() <= (latchDeadlinesMs.get(note) ?? -Infinity);
      latchDeadlinesMs.delete(note);
      if (!latches) releaseButton(note);
    },
    preventLatching: () => latchDeadlinesMs.clear(),
    releaseAll: () => [...holds.keys()].reverse().forEach(releaseButton),
  };
}
