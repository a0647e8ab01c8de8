import type { Painter } from '@/components/surface/drawing/Painter';
import type { TempoVisual } from '@/core/controllers/grid/scene/gridVisuals';
import { getBounds, insetRect, type Rect, type Size } from '@/core/surface/geometry';
import { divideRect, splitColumns, splitRows } from '@/core/surface/splitRect';
import { palette } from '@/theme/tokens';
import { drawWell } from './drawWell';

const BEAT_HEIGHT = 5;
const MAX_BEAT_COUNT = 12;
const VALUE_WIDTH = 96;
const MIN_TWO_COLUMN_WIDTH = 165;

function drawBeats(painter: Painter, { beatIndex, beatsPerBar }: TempoVisual, area: Rect): void {
  const row = insetRect(area, 0, (area.height - BEAT_HEIGHT) / 2);
  divideRect(row, Math.min(beatsPerBar, MAX_BEAT_COUNT), 1, 3).forEach((cell, index) => {
    const color = index === beatIndex ? palette.statusConnected : palette.trackIdle;
    painter.fillRect(cell, color, BEAT_HEIGHT / 2);
  });
}

export function drawTempo(painter: Painter, visual: TempoVisual, size: Size): void {
  const { tempo, detail } = visual;
  drawWell(painter, size);
  const content = insetRect(getBounds(size), size.width < 90 ? 5 : 12, (size.height - 32) / 2);
  const text = tempo?.toFixed(1) ?? '--';
  const style = { font: 'mono', size: 20, color: palette.textPrimary } as const;
  if (size.width < MIN_TWO_COLUMN_WIDTH) {
    const [valueRow, beatRow] = splitRows(content, ['fill', BEAT_HEIGHT], 3);
    painter.drawText(text, valueRow, { ...style, size: Math.min(18, content.width / 3) });
    return drawBeats(painter, visual, beatRow);
  }
  const [value, rest] = splitColumns(content, [VALUE_WIDTH, 'fill'], 6);
  const valueWidth = painter.drawText(text, value, { ...style, align: 'left' });
  const smallStyle = { font: 'semibold', size: 11, color: palette.textTertiary } as const;
  const unitRect = { ...value, x: value.x + valueWidth + 5, y: value.y + 3, width: 30 };
  painter.drawText('BPM', unitRect, { ...smallStyle, align: 'left' });
  if (detail === undefined) return drawBeats(painter, visual, rest);
  if (tempo === undefined)
    return void painter.drawText(detail, rest, { ...smallStyle, align: 'right' });
  const [positionRow, beatRow] = splitRows(rest, ['fill', BEAT_HEIGHT + 4], 2);
  painter.drawText(detail, positionRow, { font: 'mono', size: 13, color: palette.accentText });
  drawBeats(painter, visual, beatRow);
}
