import type { CancelTimer, Clock } from '@/core/common/clock';
import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import { getPixelColor, rasterizeText, type TextColumn, type TextStyle } from './billboardText';

/** The pads and the right column. */
const TEXT_WINDOW_WIDTH = 9;

export interface TextScroll extends TextStyle {
  text: string;
  /** Positive scrolls right to left. Never 0. */
  padsPerSecond: number;
  isLooping: boolean;
}

export interface TextScroller {
  start: (scroll: TextScroll) => void;
  /** Changes the running scroll from its current position. */
  update: (changes: Partial<Omit<TextScroll, 'text'>>) => void;
  stop: () => void;
  /** The text that is scrolling now. */
  getText: () => string | undefined;
  /** `row` counts from the bottom and `column` from the left. Undefined for an unlit pixel. */
  getPixel: (row: number, column: number) => string | undefined;
  /** Reports each step. The scroller has a timer only while it has a text and a listener. */
  onStep: (listener: () => void) => Unsubscribe;
}

interface ScrollRun extends TextScroll {
  columns: TextColumn[];
  /** The text's columns that had entered the window from the right at `anchorMs`. */
  anchorOffset: number;
  anchorMs: number;
  offset: number;
}

/** `onToggle` is called when a text starts, is replaced or ends. */
export function createTextScroller(clock: Clock, onToggle: () => void): TextScroller {
  const steps = createListeners();
  let listenerCount = 0;
  let run: ScrollRun | undefined;
  let cancelTimer: CancelTimer | undefined;

  function setRun(nextRun: ScrollRun | undefined): void {
    run = nextRun;
    advance();
    onToggle();
    steps.emit();
  }

  /** Derives the position from the time, so that a late timer does not slow the text. */
  function advance(): void {
    cancelTimer?.();
    cancelTimer = undefined;
    if (!run) return;
    const stepMs = 1000 / Math.abs(run.padsPerSecond);
    const elapsedMs = clock.getTimeMs() - run.anchorMs;
    const period = run.columns.length + TEXT_WINDOW_WIDTH;
    const offset = run.anchorOffset + Math.sign(run.padsPerSecond) * Math.floor(elapsedMs / stepMs);
    if (!run.isLooping && (offset < 0 || offset >= period)) return setRun(undefined);
    const delayMs = Math.ceil(stepMs - (elapsedMs % stepMs));
    if (listenerCount > 0) cancelTimer = clock.startTimer(advance, delayMs);
    const previousOffset = run.offset;
    run.offset = ((offset % period) + period) % period;
    if (run.offset !== previousOffset) steps.emit();
  }

  return {
    start(scroll) {
      const columns = rasterizeText(scroll.text);
      const offset = scroll.padsPerSecond > 0 ? 0 : columns.length + TEXT_WINDOW_WIDTH - 1;
      setRun({ ...scroll, columns, offset, anchorOffset: offset, anchorMs: clock.getTimeMs() });
    },
    update(changes) {
      advance();
      if (!run) return;
      setRun({ ...run, ...changes, anchorOffset: run.offset, anchorMs: clock.getTimeMs() });
    },
    stop() {
      if (run) setRun(undefined);
    },
    getText() {
      // Without a timer, nothing else notices that the text has ended.
      if (!cancelTimer) advance();
      return run?.text;
    },
    getPixel: (row, column) =>
      run && getPixelColor(run, run.columns[run.offset - TEXT_WINDOW_WIDTH + column], row),
    onStep(listener) {
      const unsubscribe = steps.subscribe(listener);
      listenerCount++;
      advance();
      return () => {
        unsubscribe();
        listenerCount--;
        advance();
      };
    },
  };
}
