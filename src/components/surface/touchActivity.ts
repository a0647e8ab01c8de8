import type { Clock } from '@/core/common/clock';
import { memoizeByIdentity } from '@/core/common/memoizeByIdentity';

/** Longer than the interval between two drum hits. */
const PLAYING_TIMEOUT_MS = 2_000;

type TimeSource = Pick<Clock, 'getTimeMs'>;

/** Reports recent touches, so that drawing can limit its use of the shared JavaScript thread. */
export interface TouchActivity {
  /** Runs `handleTouch` with the current time. */
  trackTouch: (handleTouch: (timeMs: number) => void) => void;
  /** True inside `trackTouch`: a change that is reported now comes from a finger. */
  isHandlingTouch: () => boolean;
  /** True shortly after a touch on any surface, in any window. */
  isPlaying: () => boolean;
  /** The touched surface was left, so no further touch is expected. */
  reset: () => void;
}

function createTouchActivity(clock: TimeSource): TouchActivity {
  let lastTouchMs = -Infinity;
  let isHandlingTouch = false;
  return {
    trackTouch(handleTouch) {
      lastTouchMs = clock.getTimeMs();
      isHandlingTouch = true;
      try {
        handleTouch(lastTouchMs);
      } finally {
        isHandlingTouch = false;
      }
    },
    isHandlingTouch: () => isHandlingTouch,
    isPlaying: () => clock.getTimeMs() - lastTouchMs < PLAYING_TIMEOUT_MS,
    reset() {
      lastTouchMs = -Infinity;
    },
  };
}

/** All windows share one JavaScript thread and one clock, and so one activity. */
export const getTouchActivity = memoizeByIdentity(createTouchActivity);
