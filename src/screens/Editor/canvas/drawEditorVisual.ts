import { PointMode } from '@shopify/react-native-skia';

import { drawControlVisual } from '@/components/surface/drawing/drawControlVisual';
import type { DrawVisual, Painter } from '@/components/surface/drawing/Painter';
import { getPaint } from '@/components/surface/drawing/paints';
import { LAYOUT_UNIT } from '@/core/common/limits';
import type { EditorVisual } from '@/core/editor/canvas/editorScene';
import { DOT_SPACING } from '@/core/editor/canvas/snapping';
import { getBounds, type Point, type Size } from '@/core/surface/geometry';
import { palette } from '@/theme/tokens';

/** A larger page has only every second or third dot, because each pan replays them all. */
const MAX_DOTS_PER_SIDE = 64;
/** One call draws one tile, so that Skia skips the tiles outside a patch. */
const DOTS_PER_TILE_SIDE = 6;
const DOT_DIAMETER = 2.6;

function drawPage(painter: Painter, size: Size): void {
  const basePitch = DOT_SPACING * LAYOUT_UNIT;
  const stride = Math.ceil(Math.max(size.width, size.height) / basePitch / MAX_DOTS_PER_SIDE);
  const pitch = basePitch * stride;
  const paint = getPaint(palette.trackIdle, { strokeWidth: DOT_DIAMETER * stride, isRound: true });
  const tiles = new Map<string, Point[]>();
  const tileSize = pitch * DOTS_PER_TILE_SIDE;
  for (let y = pitch; y < size.height; y += pitch) {
    for (let x = pitch; x < size.width; x += pitch) {
      const tileKey = `${Math.floor(x / tileSize)} ${Math.floor(y / tileSize)}`;
      const dots = tiles.get(tileKey);
      if (dots) dots.push({ x, y });
      else tiles.set(tileKey, [{ x, y }]);
    }
  }
  for (const dots of tiles.values()) painter.canvas.drawPoints(PointMode.Points, dots, paint);
  painter.strokeRect(getBounds(size), palette.borderDefault, 8, 1.5 * stride);
}

export const drawEditorVisual: DrawVisual<EditorVisual> = (painter, visual, size) => {
  if (visual.kind === 'page') drawPage(painter, size);
  else drawControlVisual(painter, visual, size);
};
