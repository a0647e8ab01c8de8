import type { Painter } from '@/components/surface/drawing/Painter';
import { convertToRect, type LayoutFrame } from '@/core/document/layout/layoutFrames';
import type { CanvasSnapshot } from '@/core/editor/canvas/canvasController';
import { listSelectionLinks } from '@/core/editor/moduleLinks';
import { centerRect, getRectCenter, type Point, type Rect } from '@/core/surface/geometry';
import { toViewRect } from '@/core/surface/viewport';
import { palette } from '@/theme/tokens';

const LINE_WIDTH = 2;
const DOT_DIAMETER = 8;
const ARROW_LENGTH = 12;
const ARROW_ANGLE = Math.PI / 7;

function drawArrow(painter: Painter, from: Point, to: Point): void {
  const color = palette.accentText;
  const direction = Math.atan2(to.y - from.y, to.x - from.x);
  painter.fillRect(centerRect(from, DOT_DIAMETER, DOT_DIAMETER), color, DOT_DIAMETER / 2);
  painter.drawLine(from, to, color, LINE_WIDTH);
  for (const angle of [direction - ARROW_ANGLE, direction + ARROW_ANGLE]) {
    const end = {
      x: to.x - ARROW_LENGTH * Math.cos(angle),
      y: to.y - ARROW_LENGTH * Math.sin(angle),
    };
    painter.drawLine(to, end, color, LINE_WIDTH);
  }
}

/** An arrow for each link on the page that starts or ends at the selection. */
export function drawLinks(painter: Painter, { page, selectedIds, viewport }: CanvasSnapshot): void {
  const getViewRect = (frame: LayoutFrame): Rect => toViewRect(viewport, convertToRect(frame));
  for (const { source, target } of listSelectionLinks(page.modules, selectedIds)) {
    drawArrow(painter, getRectCenter(getViewRect(source)), getRectCenter(getViewRect(target)));
  }
}
