import type { Painter } from '@/components/surface/drawing/Painter';
import { createVerticalGradient } from '@/components/surface/drawing/paints';
import { applyOpacity, getShades, mixWithWhite } from '@/components/surface/drawing/shades';
import { wrapText } from '@/components/surface/drawing/text';
import { mixColors } from '@/core/common/color';
import type {
  ClipPadVisual,
  EmptyPadVisual,
  ScenePadVisual,
} from '@/core/controllers/grid/live/scene/liveVisuals';
import { getBounds, getRectCenter, type Rect, type Size } from '@/core/surface/geometry';
import { palette } from '@/theme/tokens';
import { getPadRadius } from '../drawGridPad';
import { dimControl } from '../drawGridVisual';

const PADDING = 9;
const LINE_HEIGHT = 16;
const BAR_HEIGHT = 5;
const EMPTY_FILL = '#131315';
const ICON_SIZE = 17;
/** Keeps white text at a contrast of 4.5 on a stopped white clip. */
const STOPPED_TINTS = [0.36, 0.27];
const MIN_TWO_LINE_HEIGHT = 56;

export function getCellRadius(painter: Painter, size: Size): number {
  return Math.min(10, getPadRadius(painter.themeId, size));
}

/** The name takes two lines where `hasRoom`. */
function drawName(
  painter: Painter,
  name: string,
  size: Size,
  color: string,
  hasRoom: boolean
): void {
  const width = size.width - 2 * PADDING;
  const style = { font: 'semibold', size: width < 90 ? 12.5 : 14, color, align: 'left' } as const;
  const lines =
    hasRoom && size.height >= MIN_TWO_LINE_HEIGHT ? wrapText(name, style, width) : [name];
  lines.forEach((line, index) => {
    const y = (lines.length > 1 ? 5 : 8) + index * (LINE_HEIGHT - 1);
    painter.drawText(line, { x: PADDING, y, width, height: LINE_HEIGHT }, style);
  });
}

/** An icon at the left of `row`, and `text` at its right. */
function drawStatus(painter: Painter, row: Rect, icon: string, text: string, color: string): void {
  painter.drawIcon(icon, { x: row.x + 5, y: row.y + row.height / 2 }, ICON_SIZE, color);
  const textRect = { ...row, x: row.x + 14, width: row.width - 14 };
  painter.drawText(text, textRect, { font: 'semibold', size: 11.5, color, align: 'right' });
}

function getStatusRow({ width, height }: Size, bottomInset = 6): Rect {
  const y = height - LINE_HEIGHT - bottomInset;
  return { x: PADDING, y, width: width - 2 * PADDING, height: LINE_HEIGHT };
}

function drawOverlays(painter: Painter, visual: ClipPadVisual | ScenePadVisual, size: Size): void {
  const bounds = getBounds(size);
  const radius = getCellRadius(painter, size);
  if (visual.isTouched) painter.fillRect(bounds, applyOpacity(palette.textPrimary, 0.18), radius);
  if (visual.isHighlighted) painter.strokeRect(bounds, palette.textPrimary, radius, 3);
  if (!visual.isUpdating) return;
  dimControl(painter, size);
  drawStatus(painter, getStatusRow(size), 'sync', 'Updating', palette.textSecondary);
}

function drawRunningClip(painter: Painter, visual: ClipPadVisual, size: Size): void {
  const { name, state, progress, progressText = '' } = visual;
  const bounds = getBounds(size);
  const radius = getCellRadius(painter, size);
  const { active, dark } = getShades(state === 'recording' ? palette.stateRecord : visual.color);
  painter.drawCached(`running clip ${active} ${size.width} ${size.height}`, (part) => {
    part.drawGlow(bounds, applyOpacity(active, 0.4), radius, 4);
    part.fillRect(
      bounds,
      createVerticalGradient(bounds, [mixWithWhite(active, 0.25), active]),
      radius
    );
    part.strokeRect(bounds, mixWithWhite(active, 0.5), radius);
  });
  drawName(painter, name, size, dark, progress === undefined);
  if (state === 'recording') {
    return drawStatus(painter, getStatusRow(size), 'record', 'Recording', dark);
  }
  if (progress === undefined) return drawStatus(painter, getStatusRow(size), 'play', '', dark);
  const row = getStatusRow(size, BAR_HEIGHT + 8);
  drawStatus(painter, row, 'play', progressText, dark);
  const bar = { ...row, y: size.height - BAR_HEIGHT - 6, height: BAR_HEIGHT };
  painter.fillRect(bar, applyOpacity(dark, 0.22), BAR_HEIGHT / 2);
  painter.fillRect({ ...bar, width: bar.width * progress }, dark, BAR_HEIGHT / 2);
}

export function drawClipPad(painter: Painter, visual: ClipPadVisual, size: Size): void {
  const { name, state } = visual;
  const bounds = getBounds(size);
  const radius = getCellRadius(painter, size);
  const { active, light, idle } = getShades(visual.color);
  if (state === 'queued') {
    painter.fillRect(bounds, idle, radius);
    painter.strokeRect(bounds, active, radius, 2.5);
    drawName(painter, name, size, light, true);
    drawStatus(painter, getStatusRow(size), 'play-outline', 'Queued', light);
  } else if (state === 'stopped') {
    const fills = STOPPED_TINTS.map((ratio) => mixColors(EMPTY_FILL, active, ratio));
    painter.fillRect(bounds, createVerticalGradient(bounds, fills), radius);
    painter.strokeRect(bounds, mixColors(EMPTY_FILL, active, 0.55), radius);
    drawName(painter, name, size, palette.textPrimary, true);
    if (!visual.isUpdating) drawStatus(painter, getStatusRow(size), 'play', '', light);
  } else {
    drawRunningClip(painter, visual, size);
  }
  drawOverlays(painter, visual, size);
}

export function drawScenePad(painter: Painter, visual: ScenePadVisual, size: Size): void {
  const { name, number, color, state } = visual;
  const bounds = getBounds(size);
  const radius = getCellRadius(painter, size);
  const shades = getShades(state === 'stopped' ? (color ?? 'neutral') : palette.statusConnected);
  painter.fillRect(bounds, shades.idle, radius);
  if (state === 'stopped') painter.strokeRect(bounds, shades.border, radius);
  else painter.strokeRect(bounds, shades.active, radius, state === 'queued' ? 2.5 : 1.5);
  drawName(painter, name, size, palette.textPrimary, true);
  const icon = state === 'queued' ? 'play-outline' : 'play';
  if (!visual.isUpdating) drawStatus(painter, getStatusRow(size), icon, `${number}`, shades.active);
  drawOverlays(painter, visual, size);
}

export function drawEmptyPad(
  painter: Painter,
  { mark, isTouched }: EmptyPadVisual,
  size: Size
): void {
  const bounds = getBounds(size);
  const radius = getCellRadius(painter, size);
  const center = getRectCenter(bounds);
  if (mark !== 'none')
    painter.fillRect(bounds, isTouched ? palette.surfaceControl : EMPTY_FILL, radius);
  painter.strokeRect(bounds, mark === 'none' ? EMPTY_FILL : palette.surfaceRaised, radius);
  if (mark === 'stop') painter.drawIcon('stop', center, ICON_SIZE, palette.trackIdle);
  if (mark === 'record' || mark === 'queuedToRecord') {
    painter.strokeCircle(center, 6.5, palette.stateRecord, 1.5);
  }
  if (mark === 'queuedToRecord') painter.strokeRect(bounds, palette.stateRecord, radius, 2.5);
  if (mark === 'loading') {
    const line = { x: PADDING, y: 12, width: size.width * 0.55, height: 9 };
    painter.fillRect(line, palette.surfaceControl, line.height / 2);
  }
}
