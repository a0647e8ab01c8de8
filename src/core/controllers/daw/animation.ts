import type { CancelTimer, Clock } from '@/core/common/clock';
import type { LedId } from '@/core/protocols/dawSurface/buttonIds';
import type { ReportChange } from './changes';
import type { Meters } from './meters';

const BLINK_PHASE_MS = 250;
const TICK_INTERVAL_MS = 40;

/** Every blinking LED shares this phase, at 2 Hz. */
export function isBlinkPhaseLit(timeMs: number): boolean {
  return Math.floor(timeMs / BLINK_PHASE_MS) % 2 === 0;
}

export interface IndicatorAnimation {
  /** Counts one more view until the returned function is called. */
  addView: () => () => void;
  /** Starts the timer if a view exists and something blinks or decays. */
  resumeTimer: () => void;
  stopTimer: () => void;
}

/** Reports blinking LEDs and decaying meters, so that a surface redraws only when they change. */
export function createIndicatorAnimation(
  clock: Clock,
  blinkingIds: ReadonlySet<LedId>,
  meters: Meters,
  reportChange: ReportChange
): IndicatorAnimation {
  let viewCount = 0;
  let cancelTimer: CancelTimer | undefined;
  let wasPhaseLit = false;

  function handleTick(): void {
    cancelTimer = undefined;
    const isPhaseLit = isBlinkPhaseLit(clock.getTimeMs());
    if (isPhaseLit !== wasPhaseLit) blinkingIds.forEach((id) => reportChange('button', id));
    meters.reportDecay();
    resumeTimer();
  }

  function resumeTimer(): void {
    if (cancelTimer || viewCount === 0) return;
    if (blinkingIds.size === 0 && !meters.isDecaying()) return;
    wasPhaseLit = isBlinkPhaseLit(clock.getTimeMs());
    cancelTimer = clock.startTimer(handleTick, TICK_INTERVAL_MS);
  }

  function stopTimer(): void {
    cancelTimer?.();
    cancelTimer = undefined;
  }

  return {
    resumeTimer,
    stopTimer,
    addView() {
      viewCount++;
      resumeTimer();
      return () => {
        viewCount--;
        if (viewCount === 0) stopTimer();
      };
    },
  };
}
