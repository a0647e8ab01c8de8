import { getContrastRatio, mixColors } from '../../core/common/color';
import type { ThemeId } from '../../core/controller/documentSchema';
import { getBounds, getRectCenter, type Rect, type Size } from '../../core/surface/geometry';
import { palette } from '../../theme/tokens';
import type { Painter } from '../surface/drawing/Painter';
import { createRadialGradient } from '../surface/drawing/paints';
import { applyOpacity, BLACK, darkenColor, lightenColor, WHITE } from '../surface/drawing/shades';
import type { GridPadVisual, PadMark } from '../../core/launchpad/scene/gridVisuals';

/** Corner radii, as fractions of a pad's shorter side. */
const RADIUS_RATIOS: Record<ThemeId, number> = {
  default: 0.13,
  minimal: 0,
  modern: 0.26,
  retro: 0.08,
};
const UNLIT_COLORS: Record<ThemeId, { fill: string; border: string }> = {
  default: { fill: '#19191B', border: '#26262A' },
  minimal: { fill: BLACK, border: '#303034' },
  modern: { fill: '#181824', border: '#181824' },
  retro: { fill: '#2B2825', border: '#0A0908' },
};
const MARK_ICONS: Record<PadMark, string> = {
  playing: 'play',
  recording: 'circle',
  queued: 'play-outline',
  queuedToRecord: 'circle-outline',
  armed: 'circle-outline',
};
/** Levels are rounded, so that an animation needs only a few paints. */
const LEVEL_STEP_COUNT = 24;

export function getPadRadius(themeId: ThemeId, { width, height }: Size): number {
  const ratio = RADIUS_RATIOS[themeId];
  return ratio === 0 ? 0 : Math.max(6, Math.min(width, height) * ratio);
}

function drawBody(painter: Painter, { fill, color }: GridPadVisual, bounds: Rect): void {
  const radius = getPadRadius(painter.themeId, bounds);
  const isFlat = painter.themeId === 'minimal';
  const fillRadially = (center: string, rim: string, stops?: number[]): void => {
    const reach = Math.hypot(bounds.width, bounds.height) / 2;
    const gradient = createRadialGradient(getRectCenter(bounds), reach, [center, rim], stops);
    painter.fillRect(bounds, isFlat ? rim : gradient, radius);
  };
  if (fill === 'off') {
    const unlit = UNLIT_COLORS[painter.themeId];
    painter.fillRect(bounds, unlit.fill, radius);
    painter.strokeRect(bounds, unlit.border, radius);
  } else if (fill === 'static') {
    const dim = (ratio: number): string => mixColors(palette.surfaceCard, color, ratio);
    fillRadially(dim(0.78), dim(0.5), [0.15, 1]);
    painter.strokeRect(bounds, dim(0.74), radius);
  } else if (fill === 'bright') {
    if (!isFlat) painter.drawGlow(bounds, applyOpacity(color, 0.6), radius, 7);
    fillRadially(lightenColor(color, 0.62), darkenColor(color, 0.06), [0, 0.7]);
    painter.strokeRect(bounds, lightenColor(color, 0.6), radius, 1.5);
  } else {
    fillRadially(darkenColor(color, 0.66), darkenColor(color, 0.84));
    painter.strokeRect(bounds, color, radius, 2.5);
  }
}

function getMarkColor({ fill, color }: GridPadVisual): string {
  if (fill === 'off') return darkenColor(palette.stateRecord, 0.25);
  if (fill === 'outline') return lightenColor(color, 0.6);
  return darkenColor(color, 0.92);
}

function drawMark(painter: Painter, visual: GridPadVisual, mark: PadMark, bounds: Rect): void {
  const side = Math.min(bounds.width, bounds.height);
  const isTriangle = mark === 'playing' || mark === 'queued';
  const size = (isTriangle ? 1 : 0.6) * Math.max(22, side * 0.4);
  painter.drawIcon(MARK_ICONS[mark], getRectCenter(bounds), size, getMarkColor(visual));
}

function drawLabel(painter: Painter, visual: GridPadVisual, label: string, bounds: Rect): void {
  const ground = visual.fill === 'bright' ? visual.color : darkenColor(visual.color, 0.24);
  const isLight = visual.fill !== 'off' && getContrastRatio(ground, WHITE) < 4.5;
  const color = visual.fill === 'off' ? palette.textTertiary : isLight ? BLACK : WHITE;
  const size = Math.min(bounds.width, bounds.height) < 56 ? 11 : 14;
  painter.drawText(label, bounds, { font: 'semibold', size, color });
}

export function drawGridPad(painter: Painter, visual: GridPadVisual, size: Size): void {
  const { fill, color, level, mark, label } = visual;
  const bounds = getBounds(size);
  const radius = getPadRadius(painter.themeId, size);
  const key = `gridPad ${fill} ${color} ${size.width} ${size.height}`;
  painter.drawCached(key, (part) => drawBody(part, visual, bounds));
  if (level !== undefined) {
    const stepped = Math.round(level * LEVEL_STEP_COUNT) / LEVEL_STEP_COUNT;
    const overlay =
      fill === 'outline'
        ? applyOpacity(color, 0.4 * stepped)
        : applyOpacity(darkenColor(color, 0.4), 0.7 * (1 - stepped));
    painter.fillRect(bounds, overlay, radius);
  }
  if (mark) drawMark(painter, visual, mark, bounds);
  if (label) drawLabel(painter, visual, label, bounds);
  if (visual.isTouched) {
    painter.fillRect(bounds, applyOpacity(WHITE, 0.16), radius);
    painter.strokeRect(bounds, WHITE, radius, 2);
  }
}
