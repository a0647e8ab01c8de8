import type { BillboardContent } from '@/core/document/gridStateSchema';
import { getPadsPerSecond } from './billboardText';
import type { TextScroll, TextScroller } from './textScroller';

export type BillboardStyle = Omit<BillboardContent, 'text'>;

/** The user's own scrolling message. The host's text command shares the scroller. */
export interface BillboardPlayer {
  startBillboard: (content: BillboardContent) => void;
  /** Changes the user's message from its current position, if it is running. */
  updateBillboard: (changes: Partial<BillboardStyle>) => void;
  /** The message that the user started last. */
  getLastBillboard: () => BillboardContent | undefined;
}

function toTextScroll({ text, speed, color, look, loop }: BillboardContent): TextScroll {
  return { text, color, look, padsPerSecond: getPadsPerSecond(speed), isLooping: loop };
}

export function createBillboardPlayer(
  scroller: TextScroller,
  state: { lastBillboard: BillboardContent | undefined }
): BillboardPlayer {
  return {
    getLastBillboard: () => state.lastBillboard,
    startBillboard(content) {
      state.lastBillboard = content;
      scroller.start(toTextScroll(content));
    },
    updateBillboard(changes) {
      if (!state.lastBillboard || scroller.getText() !== state.lastBillboard.text) return;
      state.lastBillboard = { ...state.lastBillboard, ...changes };
      scroller.update(toTextScroll(state.lastBillboard));
    },
  };
}
