import { PointMode } from '@shopify/react-native-skia';

import { drawControlVisual } from '@/components/surface/drawing/drawControlVisual';
import type { DrawVisual, Painter } from '@/components/surface/drawing/Painter';
import { getPaint } from '@/components/surface/drawing/paints';
import { GRID_UNIT } from '@/core/document/limits';
import type { EditorVisual } from '@/core/editor/canvas/editorScene';
import { DOT_SPACING } from '@/core/editor/canvas/snapping';
import { getBounds, type Point, type Size } from '@/core/surface/geometry';
import { palette } from '@/theme/tokens';

/** A larger page has only every second or third dot, because every frame replays them all. */
const MAX_DOTS_PER_SIDE = 64;
const DOT_DIAMETER = 2.6;

function drawPage(painter: Painter, size: Size): void {
  const basePitch = DOT_SPACING * GRID_UNIT;
  const stride = Math.ceil(Math.max(size.width, size.height) / basePitch / MAX_DOTS_PER_SIDE);
  const pitch = basePitch * stride;
  const dots: Point[] = [];
  for (let y = pitch; y < size.height; y += pitch) {
    for (let x = pitch; x < size.width; x += pitch) dots.push({ x, y });
  }
  const paint = getPaint(palette.trackIdle, { strokeWidth: DOT_DIAMETER * stride, isRound: true });
  // Native Skia throws on an empty list, which a very flat page has.
  if (dots.length > 0) painter.canvas.drawPoints(PointMode.Points, dots, paint);
  painter.strokeRect(getBounds(size), palette.borderDefault, 8, 1.5 * stride);
}

export const drawEditorVisual: DrawVisual<EditorVisual> = (painter, visual, size) => {
  if (visual.kind === 'page') drawPage(painter, size);
  else drawControlVisual(painter, visual, size);
};
