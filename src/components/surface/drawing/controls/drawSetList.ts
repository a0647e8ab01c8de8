import { clamp } from '@/core/common/math';
import { getRectCenter, insetRect, type Rect, type Size } from '@/core/surface/geometry';
import { getSetListGeometry } from '@/core/surface/controlGeometry/setListGeometry';
import { divideRect, splitColumns, splitRows } from '@/core/surface/splitRect';
import type { SetListVisual, SongTexts } from '@/core/surface/visuals';
import { palette } from '@/theme/tokens';
import type { Painter } from '../Painter';
import { applyOpacity, getShades, type Shades } from '../shades';
import { measureTextWidth, type SurfaceTextStyle, wrapText } from '../text';
import type { ControlTheme } from '../themes/ControlTheme';
import { fitRadius } from '../themes/sharedParts';
import { drawPanel } from './drawPanel';

const HEADING_STYLE = {
  font: 'bold',
  size: 11,
  align: 'left',
  isUppercase: true,
  letterSpacing: 0.07,
} as const;
const HEADING_HEIGHT = 22;
const COLUMN_GAP = 14;
/** A longer set list shares this many segments. */
const MAX_SEGMENT_COUNT = 32;

/** The part of `rect` between `leftInset` and `rightInset`. */
function trimRect(rect: Rect, leftInset: number, rightInset = 0): Rect {
  return { ...rect, x: rect.x + leftInset, width: rect.width - leftInset - rightInset };
}

function drawProgress(painter: Painter, visual: SetListVisual, row: Rect, shades: Shades): void {
  const segmentCount = Math.min(visual.songCount, MAX_SEGMENT_COUNT);
  const litCount = Math.ceil((visual.songNumber / visual.songCount) * segmentCount);
  const bar = insetRect(row, 0, row.height / 2 - 2.5);
  divideRect(bar, segmentCount, 1, 4).forEach((segment, index) => {
    const litColor = applyOpacity(shades.active, index === litCount - 1 ? 1 : 0.55);
    painter.fillRect(segment, index < litCount ? litColor : palette.trackIdle, 2.5);
  });
}

function drawIconLine(
  painter: Painter,
  { icon, text, size, color }: { icon: string; text: string; size: number; color: string },
  row: Rect
): void {
  painter.drawIcon(icon, { x: row.x + size / 2, y: getRectCenter(row).y }, size * 1.1, color);
  const style = { font: 'semibold', size, color, align: 'left' } as const;
  painter.drawText(text.replace(/\s+/g, ' '), trimRect(row, size * 1.5), style);
}

/** A problem takes the place of the heading, so that an unsent song never reads as "Now". */
function drawHeadingRow(painter: Painter, visual: SetListVisual, row: Rect, shades: Shades): void {
  const { songNumber, songCount, problem, now } = visual;
  const countText = songCount > 0 ? `${songNumber || '–'} / ${songCount}` : '';
  const countStyle = { font: 'mono', size: 16, color: shades.light, align: 'right' } as const;
  const rest = trimRect(row, 0, painter.drawText(countText, row, countStyle) + COLUMN_GAP);
  if (problem !== '') {
    const line = { icon: 'alert', text: problem, size: 15, color: palette.textError };
    return drawIconLine(painter, line, rest);
  }
  const width = painter.drawText(now.heading, rest, { ...HEADING_STYLE, color: shades.light });
  drawProgress(painter, visual, trimRect(rest, width > 0 ? width + COLUMN_GAP : 0), shades);
}

/** The key above the tempo, at the right of `area`. Returns the width that they take. */
function drawDetails(
  painter: Painter,
  { key, tempo }: SongTexts,
  area: Rect,
  look: Pick<SurfaceTextStyle, 'size' | 'color'>
): number {
  const lines = [key, tempo].filter((line) => line !== '');
  const column = trimRect(area, area.width * 0.7);
  const widths = lines.map((line, index) => {
    const y = column.y + (index - (lines.length - 1) / 2) * look.size * 1.5;
    return painter.drawText(line, { ...column, y }, { ...look, font: 'mono', align: 'right' });
  });
  return lines.length > 0 ? Math.max(...widths) + 2 * COLUMN_GAP : 0;
}

/** As large as `area` allows, on one line or two. */
function drawTitle(painter: Painter, title: string, area: Rect, color: string): void {
  const style = { font: 'extrabold', size: 100, color, align: 'left' } as const;
  const fitSize = (lines: string[]): number => {
    const width = Math.max(1, ...lines.map((line) => measureTextWidth(line, style)));
    return Math.min((area.height * 0.8) / lines.length, (style.size * area.width) / width);
  };
  const wrappedLines = wrapText(title, style, 0);
  const lines = fitSize(wrappedLines) > fitSize([title]) ? wrappedLines : [title];
  const size = Math.max(11, Math.floor(fitSize(lines)));
  lines.forEach((line, index) => {
    const y = area.y + (index - (lines.length - 1) / 2) * size * 1.12;
    painter.drawText(line, { ...area, y }, { ...style, size });
  });
}

function drawNow(painter: Painter, visual: SetListVisual, well: Rect, shades: Shades): void {
  const { now, songNumber } = visual;
  const area = insetRect(well, Math.min(16, well.width * 0.05), Math.min(9, well.height * 0.05));
  const headingHeight = area.height >= 56 ? HEADING_HEIGHT : 0;
  const cueHeight = now.cue !== '' && area.height >= 100 ? Math.min(44, area.height * 0.26) : 0;
  const [heading, body, cue] = splitRows(area, [headingHeight, 'fill', cueHeight], 0);
  if (headingHeight > 0) drawHeadingRow(painter, visual, heading, shades);
  const detailSize = Math.floor(clamp(Math.min(body.height / 4, body.width / 26), 10, 24));
  const detailsWidth = drawDetails(painter, now, body, { size: detailSize, color: shades.light });
  const isSent = songNumber > 0 && visual.problem === '';
  const color = isSent ? palette.textPrimary : palette.textTertiary;
  drawTitle(painter, now.title, trimRect(body, 0, detailsWidth), color);
  if (cueHeight === 0) return;
  painter.fillRect({ ...cue, height: 1 }, shades.border);
  const size = Math.floor(clamp(Math.min(cueHeight / 2, cue.width / 26), 12, 22));
  const cueColor = getShades(palette.statusWaiting).light;
  drawIconLine(
    painter,
    { icon: 'flag-variant', text: now.cue, size, color: cueColor },
    { ...cue, y: cue.y + 4 }
  );
}

function drawNext(painter: Painter, { next }: SetListVisual, well: Rect): void {
  const area = insetRect(well, Math.min(14, well.width * 0.05), well.height * 0.12);
  const color = palette.textSecondary;
  const detailsWidth =
    area.width >= 240 ? drawDetails(painter, next, area, { size: 13, color }) : 0;
  const [heading, title] = splitRows(
    trimRect(area, 0, detailsWidth),
    [area.height * 0.36, 'fill'],
    0
  );
  painter.drawText(next.heading, heading, { ...HEADING_STYLE, color: palette.textTertiary });
  const size = Math.floor(clamp(title.height * 0.8, 10, 34));
  painter.drawText(next.title, title, {
    font: 'bold',
    size,
    color: palette.textPrimary,
    align: 'left',
  });
}

function drawStepButton(
  painter: Painter,
  { visual, rect, direction }: { visual: SetListVisual; rect: Rect; direction: 1 | -1 },
  theme: ControlTheme
): void {
  const isNext = direction === 1;
  const isEnabled = isNext ? visual.canStepForward : visual.canStepBack;
  const { label: color } = theme.drawKey(painter, {
    rect,
    radius: fitRadius(rect, theme.radii.button, 0.3),
    shades: getShades(isEnabled ? visual.color : 'neutral'),
    isLit: isNext && isEnabled,
    isTouched: visual.pressedDirection === direction,
    isPad: false,
  });
  const size = isNext && rect.width >= 130 ? 19 : 14;
  const style = { font: 'bold', size, color, align: 'left' } as const;
  const iconSize = Math.min(size * 1.5, rect.height * 0.7, rect.width * 0.7);
  const text = isNext ? 'Next' : 'Previous';
  const fullWidth = measureTextWidth(text, style) + 4;
  const textWidth = fullWidth + iconSize + 12 <= rect.width ? fullWidth : 0;
  const content = insetRect(rect, (rect.width - iconSize - textWidth) / 2, 0);
  const [iconRect, textRect] = splitColumns(content, [iconSize, textWidth], 4);
  painter.drawIcon(
    isNext ? 'skip-next' : 'skip-previous',
    getRectCenter(iconRect),
    iconSize,
    color
  );
  if (textWidth > 0) painter.drawText(text, textRect, style);
}

export function drawSetList(
  painter: Painter,
  visual: SetListVisual,
  size: Size,
  theme: ControlTheme
): void {
  const { color, label, setListName } = visual;
  const { hasTitle, now, next, previousButton, nextButton } = getSetListGeometry(size);
  const shades = getShades(color);
  const titles = hasTitle ? { label, detail: setListName } : { label: '' };
  drawPanel(painter, { kind: 'panel', color, ...titles }, size, theme);
  for (const well of [now, next]) {
    theme.drawWell(painter, well, shades, fitRadius(well, theme.radii.well, 0.2));
  }
  drawNow(painter, visual, now, shades);
  drawNext(painter, visual, next);
  drawStepButton(painter, { visual, rect: previousButton, direction: -1 }, theme);
  drawStepButton(painter, { visual, rect: nextButton, direction: 1 }, theme);
}
