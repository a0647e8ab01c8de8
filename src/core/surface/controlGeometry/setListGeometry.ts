import { clamp } from '@/core/common/math';
import { containsPoint, type Point, type Rect, type Size } from '../geometry';
import { splitColumns, splitRows } from '../splitRect';

const MARGIN = 10;
const TITLE_HEIGHT = 32;
const GAP = 6;
/** Below this width, the next song has a row of its own above the buttons. */
const MIN_SINGLE_ROW_WIDTH = 440;
const MIN_TITLED_HEIGHT = 200;

export interface SetListGeometry {
  hasTitle: boolean;
  now: Rect;
  next: Rect;
  previousButton: Rect;
  nextButton: Rect;
}

export function getSetListGeometry({ width, height }: Size): SetListGeometry {
  const hasTitle = height >= MIN_TITLED_HEIGHT;
  const margin = Math.min(MARGIN, width * 0.05, height * 0.05);
  const y = hasTitle ? TITLE_HEIGHT : margin;
  const area = { x: margin, y, width: width - 2 * margin, height: height - y - margin };
  const rowHeight = Math.min(clamp(area.height * 0.26, 44, 96), area.height * 0.45);
  if (width < MIN_SINGLE_ROW_WIDTH && hasTitle) {
    const [now, next, buttons] = splitRows(area, ['fill', rowHeight * 0.8, rowHeight * 0.8], GAP);
    const [previousButton, nextButton] = splitColumns(buttons, [area.width * 0.38, 'fill'], GAP);
    return { hasTitle, now, next, previousButton, nextButton };
  }
  const [now, row] = splitRows(area, ['fill', rowHeight], GAP);
  const widths = [area.width * 0.19, 'fill', area.width * 0.26] as const;
  const [previousButton, next, nextButton] = splitColumns(row, widths, GAP);
  return { hasTitle, now, next, previousButton, nextButton };
}

/** Undefined outside both buttons, so that a stray touch changes no song. */
export function findSongDirectionAt(size: Size, point: Point): 1 | -1 | undefined {
  const { previousButton, nextButton } = getSetListGeometry(size);
  if (containsPoint(nextButton, point)) return 1;
  return containsPoint(previousButton, point) ? -1 : undefined;
}
