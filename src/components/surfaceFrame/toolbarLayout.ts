import { clamp } from '@/core/common/math';
import { sizes } from '@/theme/tokens';

export const TOOLBAR_GAP = 6;

const ICON_WIDTH = sizes.touchTarget + TOOLBAR_GAP;
/** What a label adds to an icon button, on average. */
const LABEL_WIDTH = 84;
const MIN_SWITCHER_WIDTH = 104;
const FULL_SWITCHER_WIDTH = 180;
/** Below this toolbar width, the center content gets a row of its own. */
const INLINE_CENTER_WIDTH = 700;

export interface ToolbarContents {
  /** Back, status, lock, and Panic where the surface has it. */
  fixedButtonCount: number;
  /** The buttons that may be left to the controller menu. */
  optionalButtonCount: number;
  centerWidth: number;
  /** The factor by which the toolbar's text has grown. */
  fontScale: number;
}

export interface ToolbarLayout {
  isCenterInline: boolean;
  /** How many of the optional buttons fit. */
  visibleButtonCount: number;
  showsStatusText: boolean;
  /** Panic is needed in a hurry, so it gets its label before the other buttons do. */
  showsPanicLabel: boolean;
  showsLabels: boolean;
}

/** Status, Panic and the lock leave room for one more button in their row. */
export const STACKED_TOOLBAR_LAYOUT: ToolbarLayout = {
  isCenterInline: false,
  visibleButtonCount: 1,
  showsStatusText: false,
  showsPanicLabel: false,
  showsLabels: false,
};

export function computeToolbarLayout(width: number, contents: ToolbarContents): ToolbarLayout {
  const { fixedButtonCount, optionalButtonCount, centerWidth, fontScale } = contents;
  const labelWidth = LABEL_WIDTH * fontScale;
  const isCenterInline = width >= INLINE_CENTER_WIDTH;
  const reservedWidth = isCenterInline ? FULL_SWITCHER_WIDTH + centerWidth : MIN_SWITCHER_WIDTH;
  const freeWidth = width - reservedWidth - fixedButtonCount * ICON_WIDTH;
  const visibleButtonCount = clamp(Math.floor(freeWidth / ICON_WIDTH), 0, optionalButtonCount);
  const spareWidth = freeWidth - visibleButtonCount * ICON_WIDTH;
  return {
    isCenterInline,
    visibleButtonCount,
    showsStatusText: isCenterInline && spareWidth >= labelWidth,
    showsPanicLabel: isCenterInline && spareWidth >= 2 * labelWidth,
    showsLabels: isCenterInline && spareWidth >= (visibleButtonCount + 2) * labelWidth,
  };
}
