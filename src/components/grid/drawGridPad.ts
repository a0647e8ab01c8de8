import { getContrastRatio, mixColors } from '@/core/common/color';
import type { ThemeId } from '@/core/document/documentSchema';
import { getBounds, getRectCenter, type Rect, type Size } from '@/core/surface/geometry';
import { palette } from '@/theme/tokens';
import type { Painter } from '@/components/surface/drawing/Painter';
import { createRadialGradient } from '@/components/surface/drawing/paints';
import {
  applyOpacity,
  BLACK,
  mixWithBlack,
  getShades,
  mixWithWhite,
  WHITE,
} from '@/components/surface/drawing/shades';
import type { GridPadVisual, PadMark } from '@/core/controllers/grid/scene/gridVisuals';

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
/** The gradient starts outside a label, so that the label has an even background. */
const LABEL_STOPS = [0.5, 1];

interface BodyColors {
  center: string;
  rim: string;
  stops: number[] | undefined;
}

interface Overlay {
  color: string;
  opacity: number;
}

function dimColor(color: string, brightness: number): string {
  return mixColors(palette.surfaceCard, color, brightness);
}

export function getPadRadius(themeId: ThemeId, { width, height }: Size): number {
  const ratio = RADIUS_RATIOS[themeId];
  return ratio === 0 ? 0 : Math.max(6, Math.min(width, height) * ratio);
}

/** The colors of the pad's radial gradient. The Minimal theme has no gradient. */
function getBodyColors({ fill, color, label }: GridPadVisual, themeId: ThemeId): BodyColors {
  const createColors = (center: string, rim: string, stops?: number[]): BodyColors => ({
    center: themeId === 'minimal' ? rim : center,
    rim,
    stops: label ? LABEL_STOPS : stops,
  });
  switch (fill) {
    case 'off':
      return createColors(UNLIT_COLORS[themeId].fill, UNLIT_COLORS[themeId].fill);
    case 'static':
      return createColors(dimColor(color, 0.78), dimColor(color, 0.5), [0.15, 1]);
    case 'bright':
      return createColors(mixWithWhite(color, 0.62), mixWithBlack(color, 0.06), [0, 0.7]);
    case 'outline':
      return createColors(mixWithBlack(color, 0.66), mixWithBlack(color, 0.84));
  }
}

function drawBody(painter: Painter, visual: GridPadVisual, bounds: Rect): void {
  const { themeId } = painter;
  const { fill, color } = visual;
  const radius = getPadRadius(themeId, bounds);
  const { center, rim, stops } = getBodyColors(visual, themeId);
  const reach = Math.hypot(bounds.width, bounds.height) / 2;
  const source =
    center === rim ? rim : createRadialGradient(getRectCenter(bounds), reach, [center, rim], stops);
  if (fill === 'bright' && themeId !== 'minimal') {
    painter.drawGlow(bounds, applyOpacity(color, 0.6), radius, 7);
  }
  painter.fillRect(bounds, source, radius);
  if (fill === 'off') painter.strokeRect(bounds, UNLIT_COLORS[themeId].border, radius);
  else if (fill === 'static') painter.strokeRect(bounds, dimColor(color, 0.74), radius);
  else if (fill === 'bright') painter.strokeRect(bounds, mixWithWhite(color, 0.6), radius, 1.5);
  else painter.strokeRect(bounds, color, radius, 2.5);
}

/** The translucent layers over the body: the phase of a pulse or flash, and the touch. */
function listOverlays({ fill, color, level, isTouched }: GridPadVisual): Overlay[] {
  const overlays: Overlay[] = [];
  if (level !== undefined) {
    const stepped = Math.round(level * LEVEL_STEP_COUNT) / LEVEL_STEP_COUNT;
    overlays.push(
      fill === 'outline'
        ? { color, opacity: 0.3 * stepped }
        : { color: mixWithBlack(color, 0.4), opacity: 0.7 * (1 - stepped) }
    );
  }
  if (isTouched) overlays.push({ color: WHITE, opacity: 0.16 });
  return overlays;
}

function getMarkColor({ fill, color }: GridPadVisual): string {
  if (fill === 'off') return mixWithBlack(palette.stateRecord, 0.15);
  if (fill === 'outline') return mixWithWhite(color, 0.6);
  return BLACK;
}

function drawMark(painter: Painter, visual: GridPadVisual, mark: PadMark, bounds: Rect): void {
  const side = Math.min(bounds.width, bounds.height);
  const isTriangle = mark === 'playing' || mark === 'queued';
  const size = (isTriangle ? 1 : 0.6) * Math.max(22, side * 0.4);
  painter.drawIcon(MARK_ICONS[mark], getRectCenter(bounds), size, getMarkColor(visual));
}

/** One of black and white reaches 4.5:1 on any even color. */
function getLabelColor(visual: GridPadVisual, themeId: ThemeId, overlays: Overlay[]): string {
  if (visual.fill === 'off' && !visual.isTouched) return palette.textSecondary;
  const background = overlays.reduce(
    (below, { color, opacity }) => mixColors(below, color, opacity),
    getBodyColors(visual, themeId).center
  );
  return getContrastRatio(background, WHITE) >= getContrastRatio(background, BLACK) ? WHITE : BLACK;
}

export function drawGridPad(painter: Painter, pad: GridPadVisual, size: Size): void {
  const { fill, mark, label } = pad;
  // A dark mark would vanish on a dim color.
  const visual = mark && fill === 'bright' ? { ...pad, color: getShades(pad.color).active } : pad;
  const bounds = getBounds(size);
  const radius = getPadRadius(painter.themeId, size);
  const key = `gridPad ${fill} ${visual.color} ${Boolean(label)} ${size.width} ${size.height}`;
  painter.drawCached(key, (part) => drawBody(part, visual, bounds));
  const overlays = listOverlays(visual);
  for (const { color, opacity } of overlays) {
    painter.fillRect(bounds, applyOpacity(color, opacity), radius);
  }
  if (visual.isTouched) painter.strokeRect(bounds, WHITE, radius, 2);
  if (mark) drawMark(painter, visual, mark, bounds);
  if (label) {
    painter.drawText(label, bounds, {
      font: 'semibold',
      size: Math.min(size.width, size.height) < 56 ? 11 : 14,
      color: getLabelColor(visual, painter.themeId, overlays),
    });
  }
}
