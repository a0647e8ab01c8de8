import type { Painter } from '@/components/surface/drawing/Painter';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { CanvasSnapshot } from '@/core/editor/canvas/canvasController';
import type { DragPreview } from '@/core/editor/canvas/canvasDrags';
import { getHandleCenter, listHandles } from '@/core/editor/canvas/canvasHitTest';
import { convertToRect, type LayoutFrame } from '@/core/document/layout/layoutFrames';
import { filterModules } from '@/core/editor/layout';
import { centerRect, insetRect, type Rect } from '@/core/surface/geometry';
import { toViewRect } from '@/core/surface/viewport';
import { palette } from '@/theme/tokens';
import { drawLinks } from './drawLinks';

const OUTLINE_WIDTH = 1.5;
const DRAG_BADGE_SIZE = { width: 76, height: 22 };
const GUIDE_COLOR = `${palette.accent}70`;
const MARQUEE_FILL = `${palette.accent}22`;

function drawHandles(painter: Painter, rect: Rect): void {
  for (const handle of listHandles(rect)) {
    const width = handle.x === 0 ? 16 : handle.y === 0 ? 7 : 14;
    const height = handle.y === 0 ? 16 : handle.x === 0 ? 7 : 14;
    const shape = centerRect(getHandleCenter(rect, handle), width, height);
    const radius = Math.min(width, height) / 2;
    painter.fillRect(shape, palette.textPrimary, radius);
    painter.strokeRect(shape, palette.accent, radius, OUTLINE_WIDTH);
  }
}

function drawBadge(painter: Painter, rect: Rect, text: string): void {
  const y = Math.max(2, rect.y - DRAG_BADGE_SIZE.height - 6);
  const badge = { ...DRAG_BADGE_SIZE, x: Math.max(2, rect.x), y };
  painter.fillRect(badge, palette.accent, 6);
  painter.drawText(text, insetRect(badge, 4), { font: 'mono', size: 12, color: palette.onAccent });
}

/** Draws a line along each edge of the dragged frame that another module shares. */
function drawGuides(
  painter: Painter,
  snapshot: CanvasSnapshot,
  preview: DragPreview,
  rect: Rect
): void {
  const { frame } = preview;
  const isDragged = (module: ControlModule): boolean =>
    preview.kind === 'move'
      ? preview.modules.has(module)
      : preview.kind === 'resize' && preview.module === module;
  const others = snapshot.page.modules.filter((module) => !isDragged(module));
  const { width, height } = snapshot.viewSize;
  for (const ratio of [0, 1]) {
    const gridX = frame.x + frame.w * ratio;
    const gridY = frame.y + frame.h * ratio;
    const x = rect.x + rect.width * ratio;
    const y = rect.y + rect.height * ratio;
    if (others.some((other) => other.x === gridX || other.x + other.w === gridX)) {
      painter.drawLine({ x, y: 0 }, { x, y: height }, GUIDE_COLOR);
    }
    if (others.some((other) => other.y === gridY || other.y + other.h === gridY)) {
      painter.drawLine({ x: 0, y }, { x: width, y }, GUIDE_COLOR);
    }
  }
}

function listOutlinedFrames({ page, selectedIds, preview }: CanvasSnapshot): LayoutFrame[] {
  return preview && preview.kind !== 'marquee' ? [preview.frame] : filterModules(page, selectedIds);
}

/** The selection, its handles and the drag feedback, in view coordinates so they keep their size. */
export function drawOverlay(painter: Painter, snapshot: CanvasSnapshot): void {
  const { viewport, preview, isMultiSelect } = snapshot;
  const getViewRect = (frame: LayoutFrame): Rect => toViewRect(viewport, convertToRect(frame));
  if (!preview) drawLinks(painter, snapshot);
  const rects = listOutlinedFrames(snapshot).map(getViewRect);
  for (const rect of rects) painter.strokeRect(rect, palette.accent, 0, OUTLINE_WIDTH);
  const [firstRect] = rects;
  const hasHandles =
    rects.length === 1 && !isMultiSelect && (!preview || preview.kind === 'resize');
  if (firstRect && hasHandles) drawHandles(painter, firstRect);
  if (!preview) return;

  const rect = getViewRect(preview.frame);
  if (preview.kind === 'marquee') {
    painter.fillRect(rect, MARQUEE_FILL);
    painter.strokeRect(rect, palette.accentText);
    return;
  }
  const { x, y, w, h } = preview.frame;
  drawGuides(painter, snapshot, preview, rect);
  drawBadge(painter, rect, preview.kind === 'move' ? `${x}, ${y}` : `${w} × ${h}`);
}
