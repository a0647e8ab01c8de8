import type { Painter } from '@/components/surface/drawing/Painter';
import type { LiveSession } from '@/core/controllers/grid/live/liveSession';
import { formatRgb } from '@/core/controllers/grid/live/readOptions';
import type { ViewRequest } from '@/core/controllers/grid/live/readView';
import {
  describeVisibleRange,
  getVisibleRange,
} from '@/core/controllers/grid/live/scene/navigationControls';
import { getBounds, type Rect } from '@/core/surface/geometry';
import { divideRect, splitRows } from '@/core/surface/splitRect';
import { palette } from '@/theme/tokens';
import type { CardDrawing } from '../CardCanvas';
import { drawVisibleFrame } from './drawOverview';

export const MAP_CAPTION_HEIGHT = 24;
/** A larger set shares each cell among several slots. */
const MAX_CELLS_PER_SIDE = 32;

function drawCells(painter: Painter, session: LiveSession, map: Rect): void {
  const { trackCount = 0, sceneCount = 0 } = session.getView().song;
  const { tracks } = session.getCatalog();
  const columnCount = Math.min(trackCount, MAX_CELLS_PER_SIDE);
  const rowCount = Math.min(sceneCount, MAX_CELLS_PER_SIDE);
  const getSceneIndex = (row: number): number => Math.floor((row * sceneCount) / rowCount);
  divideRect(map, columnCount, rowCount, 2).forEach((cell, index) => {
    const row = Math.floor(index / columnCount);
    const track = tracks[Math.floor(((index % columnCount) * trackCount) / columnCount)];
    const rgbs = track?.clipRgbs.slice(getSceneIndex(row), getSceneIndex(row + 1));
    const rgb = rgbs?.find((candidate) => candidate !== null);
    painter.fillRect(cell, rgb === undefined ? palette.surfaceControl : `${formatRgb(rgb)}B0`, 1.5);
  });
}

export function createSetMapDrawing(session: LiveSession, request: ViewRequest): CardDrawing {
  const describeView = (): string => describeVisibleRange(session.getView(), request);
  const getContentKey = (): string => `${describeView()} ${session.getSnapshot().catalogItemCount}`;
  return {
    accessibility: {
      label: 'Visible part',
      role: 'text',
      getState: () => ({ text: describeView() }),
    },
    subscribe(redraw) {
      let drawnKey: string | undefined;
      return session.onViewChange(() => {
        if (getContentKey() === drawnKey) return;
        drawnKey = getContentKey();
        redraw();
      });
    },
    draw(painter, size) {
      const view = session.getView();
      const { trackCount = 0, sceneCount = 0 } = view.song;
      if (trackCount === 0 || sceneCount === 0) return;
      const [map, caption] = splitRows(getBounds(size), ['fill', MAP_CAPTION_HEIGHT], 0);
      const visibleRange = getVisibleRange(view, request);
      drawCells(painter, session, map);
      drawVisibleFrame(painter, { trackCount, sceneCount, visibleRange }, map);
      painter.drawText(describeView(), caption, {
        font: 'medium',
        size: 12,
        color: palette.textSecondary,
      });
    },
  };
}
