import type {
  BankPositionVisual,
  DisplayCellVisual,
  MainDisplayVisual,
} from '@/core/controllers/daw/scene/dawVisuals';
import { getBounds, type Rect, type Size } from '@/core/surface/geometry';
import { palette } from '@/theme/tokens';
import type { Painter } from '@/components/surface/drawing/Painter';
import { getShades } from '@/components/surface/drawing/shades';
import type { ControlTheme } from '@/components/surface/drawing/themes/ControlTheme';
import { fitRadius } from '@/components/surface/drawing/themes/sharedParts';

/** JetBrains Mono's advance, in ems. */
const MONO_ADVANCE = 0.6;
const MAX_TEXT_SIZE = 19;
const VALUE_ROW_COLOR = '#9DB8CC';
const RETRO_TEXT_COLOR = '#FFB45C';

export function drawBezel(painter: Painter, size: Size, theme: ControlTheme): void {
  const bounds = getBounds(size);
  theme.drawWell(painter, bounds, getShades('neutral'), fitRadius(bounds, theme.radii.well, 0.25));
}

export function drawColorBar(painter: Painter, { width, height }: Size, color: string): void {
  const bar = { x: 7, y: height - 3, width: width - 14, height: 3 };
  painter.fillRect(bar, getShades(color).active, 1.5);
}

/** Draws `rows`, which have one length, in fixed columns. Spare width is on the right unless `isCentered`. */
function drawRows(
  painter: Painter,
  rows: readonly string[],
  area: Rect,
  isCentered: boolean
): void {
  const columnCount = rows[0]?.length ?? 1;
  const rowHeight = area.height / rows.length;
  const pitch = area.width / columnCount;
  const textSize = Math.floor(Math.min(MAX_TEXT_SIZE, pitch / MONO_ADVANCE, rowHeight * 0.86));
  const advance = Math.min(pitch, textSize * MONO_ADVANCE * 1.1);
  const margin = isCentered ? (area.width - advance * columnCount) / 2 : 0;
  const colors =
    painter.themeId === 'retro'
      ? [RETRO_TEXT_COLOR, RETRO_TEXT_COLOR]
      : [palette.textPrimary, VALUE_ROW_COLOR];
  rows.forEach((text, rowIndex) => {
    const row = {
      x: area.x + margin,
      y: area.y + rowIndex * rowHeight,
      width: area.width - margin + 1,
      height: rowHeight,
    };
    painter.drawText(text, row, {
      font: 'mono',
      size: textSize,
      color: colors[rowIndex] ?? palette.textPrimary,
      align: 'left',
      letterSpacing: advance / textSize - MONO_ADVANCE,
    });
  });
}

/** Two rows start at the left, so that text can run across several strips. A name alone is centered. */
export function drawDisplayCell(painter: Painter, visual: DisplayCellVisual, size: Size): void {
  const area = { x: 5, y: 5, width: size.width - 8, height: size.height - 11 };
  drawRows(painter, visual.rows, area, visual.rows.length === 1);
  drawColorBar(painter, size, visual.color);
}

export function drawMainDisplay(
  painter: Painter,
  { rows }: MainDisplayVisual,
  size: Size,
  theme: ControlTheme
): void {
  drawBezel(painter, size, theme);
  drawRows(painter, rows, { x: 8, y: 3, width: size.width - 16, height: size.height - 6 }, true);
}

export function drawBankPosition(
  painter: Painter,
  { text, range, color }: BankPositionVisual,
  size: Size,
  theme: ControlTheme
): void {
  drawBezel(painter, size, theme);
  const textArea = { x: 6, y: 0, width: size.width - 12, height: size.height - (range ? 16 : 0) };
  painter.drawText(text, textArea, {
    font: 'mono',
    size: 13,
    color: range ? palette.textPrimary : palette.textSecondary,
  });
  if (!range) return;
  const track = { x: 14, y: size.height - 20, width: size.width - 28, height: 5 };
  const [start, end] = range;
  const thumb = {
    ...track,
    x: track.x + start * track.width,
    width: Math.max(3, (end - start) * track.width),
  };
  painter.fillRect(track, palette.borderDefault, 2.5);
  painter.fillRect(thumb, getShades(color).active, 2.5);
}
