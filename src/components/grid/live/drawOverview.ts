import type { Painter } from '@/components/surface/drawing/Painter';
import { applyOpacity } from '@/components/surface/drawing/shades';
import { formatRange, type OverviewVisual } from '@/core/controllers/grid/live/scene/liveVisuals';
import { getBounds, insetRect, type Rect, type Size } from '@/core/surface/geometry';
import { divideRect, splitColumns, splitRows } from '@/core/surface/splitRect';
import { palette } from '@/theme/tokens';
import { drawWell } from '../drawWell';

const MIN_FRAME_SIDE = 6;
const DOT_PITCH = 4;
const MIN_STACKED_HEIGHT = 56;

type MapContent = Pick<OverviewVisual, 'trackCount' | 'sceneCount' | 'visibleRange'>;

/** Marks the visible part of a set that fills `map`. */
export function drawVisibleFrame(painter: Painter, content: MapContent, map: Rect): void {
  const { trackCount, sceneCount, visibleRange: range } = content;
  const width = Math.max(MIN_FRAME_SIDE, (map.width * range.trackCount) / trackCount);
  const height = Math.max(MIN_FRAME_SIDE, (map.height * range.sceneCount) / sceneCount);
  const x = Math.min((map.width * range.firstTrackIndex) / trackCount, map.width - width);
  const y = Math.min((map.height * range.firstSceneIndex) / sceneCount, map.height - height);
  const frame = { x: map.x + x, y: map.y + y, width, height };
  painter.fillRect(frame, applyOpacity(palette.accent, 0.22), 3);
  painter.strokeRect(frame, palette.textPrimary, 3, 1.5);
}

export function drawOverview(painter: Painter, visual: OverviewVisual, size: Size): void {
  const { trackCount, sceneCount, visibleRange: range } = visual;
  drawWell(painter, size);
  if (visual.isTouched) painter.fillRect(getBounds(size), palette.surfaceRaised, 10);
  const content = insetRect(getBounds(size), 7, 6);
  const isStacked = size.height >= MIN_STACKED_HEIGHT;
  const [map, textArea] = isStacked
    ? splitRows(content, ['fill', 12], 2)
    : splitColumns(content, [Math.min(56, content.width * 0.25), 'fill'], 8);
  const columnCount = Math.min(trackCount, Math.floor(map.width / DOT_PITCH));
  const rowCount = Math.min(sceneCount, Math.floor(map.height / DOT_PITCH));
  for (const dot of divideRect(map, columnCount, rowCount, 1.5)) {
    painter.fillRect(dot, palette.trackIdle);
  }
  drawVisibleFrame(painter, visual, map);

  const tracks = formatRange(range.firstTrackIndex, range.trackCount, trackCount);
  const scenes = formatRange(range.firstSceneIndex, range.sceneCount, sceneCount);
  const style = { font: 'semibold', size: 11, color: palette.textSecondary } as const;
  if (isStacked) return void painter.drawText(tracks, textArea, style);
  const [trackRow, sceneRow] = splitRows(textArea, ['fill', 'fill'], 0);
  painter.drawText(`Tracks ${tracks}`, trackRow, { ...style, align: 'left' });
  painter.drawText(`Scenes ${scenes}`, sceneRow, { ...style, align: 'left' });
}
