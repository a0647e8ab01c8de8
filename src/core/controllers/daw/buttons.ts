import type { Clock } from '@/core/common/clock';
import type { ButtonId } from '@/core/protocols/dawSurface/buttonIds';
import type { Hold } from '@/core/runtime/output/MessageOutput';
import type { ReportChange } from './changes';

/** A modifier that is held for longer is being used to look at its labels, and does not latch. */
const LATCH_TIMEOUT_MS = 500;

export interface ButtonControls {
  /** True while a finger or a latch holds the button. */
  isButtonHeld: (id: ButtonId) => boolean;
  pressButton: (id: ButtonId) => void;
  /** A modifier that was tapped without touching another control stays held until its next tap. */
  liftButton: (id: ButtonId) => void;
  /** Releases without latching. */
  releaseButton: (id: ButtonId) => void;
}

export interface Buttons extends ButtonControls {
  /** Another control was used, so the modifiers under fingers are momentary. */
  preventLatching: () => void;
  isAnyHeld: () => boolean;
  releaseAll: () => void;
}

export interface ButtonOptions {
  clock: Clock;
  sendPress: (id: ButtonId) => Hold;
  isModifier: (id: ButtonId) => boolean;
  reportChange: ReportChange;
}

export function createButtons(options: ButtonOptions): Buttons {
  const { clock, sendPress, isModifier, reportChange } = options;
  const holds = new Map<ButtonId, Hold>();
  const latchDeadlinesMs = new Map<ButtonId, number>();

  function releaseButton(id: ButtonId): void {
    const hold = holds.get(id);
    if (!hold) return;
    holds.delete(id);
    latchDeadlinesMs.delete(id);
    hold.release();
    reportChange('button', id);
  }

  return {
    isButtonHeld: (id) => holds.has(id),
    releaseButton,
    pressButton(id) {
      if (holds.has(id)) return;
      if (isModifier(id)) latchDeadlinesMs.set(id, clock.getTimeMs() + LATCH_TIMEOUT_MS);
      else latchDeadlinesMs.clear();
      holds.set(id, sendPress(id));
      reportChange('button', id);
    },
    liftButton(id) {
      const latches = clock.getTimeMs() <= (latchDeadlinesMs.get(id) ?? -Infinity);
      latchDeadlinesMs.delete(id);
      if (!latches) releaseButton(id);
    },
    preventLatching: () => latchDeadlinesMs.clear(),
    isAnyHeld: () => holds.size > 0,
    releaseAll: () => [...holds.keys()].reverse().forEach(releaseButton),
  };
}
