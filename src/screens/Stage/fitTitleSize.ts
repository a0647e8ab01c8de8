import type { Size } from '@/core/surface/geometry';

export const TITLE_LINE_HEIGHT = 1.12;
const MIN_TITLE_SIZE = 16;
const MAX_TITLE_SIZE = 180;
const SIZE_STEP = 2;
const SPACE_WIDTH = 0.26;

/** Infinity when one word is wider than `maxWidth`. */
function countLines(wordWidths: readonly number[], maxWidth: number): number {
  let lineCount = 0;
  let freeWidth = 0;
  for (const width of wordWidths) {
    if (width > maxWidth) return Infinity;
    if (width > freeWidth) {
      lineCount++;
      freeWidth = maxWidth;
    }
    freeWidth -= width + SPACE_WIDTH;
  }
  return lineCount;
}

/** The largest font size at which words of `wordWidths`, in ems, wrap into `area` unbroken. */
export function fitTitleSize(wordWidths: readonly number[], area: Size): number {
  for (let size = MAX_TITLE_SIZE; size > MIN_TITLE_SIZE; size -= SIZE_STEP) {
    const lineCount = countLines(wordWidths, area.width / size);
    if (lineCount * size * TITLE_LINE_HEIGHT <= area.height) return size;
  }
  return MIN_TITLE_SIZE;
}
