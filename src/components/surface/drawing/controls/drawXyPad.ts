import { insetRect, type Point, type Rect, type Size } from '@/core/surface/geometry';
import type { XyVisual } from '@/core/surface/visuals';
import { getXyGeometry, getXyPuckCenter } from '@/core/surface/controlGeometry/xyGeometry';
import type { Painter } from '../Painter';
import { createRadialGradient, createVerticalGradient } from '../paints';
import { applyOpacity, getShades, type Shades } from '../shades';
import { measureTextWidth } from '../text';
import type { ControlTheme } from '../themes/ControlTheme';
import { fitRadius, getCircleBounds, ORIGIN } from '../themes/sharedParts';
import { getValueStyle } from './captions';
import { drawLfoLine, drawMorphCorners } from './movementMarks';

const GRID_DIVISIONS = 6;
const READOUT_GAP = 5;

function drawReadout(painter: Painter, visual: XyVisual, row: Rect, theme: ControlTheme): void {
  const valueStyle = getValueStyle(theme, getShades(visual.color), 13, 'left');
  const labelStyle = { ...theme.labelText, align: 'left' } as const;
  const maxWidth = row.width / 2 - READOUT_GAP;
  for (const axis of [0, 1] as const) {
    const valueWidth = Math.min(maxWidth, measureTextWidth(visual.valueTexts[axis], valueStyle));
    const labelWidth = Math.min(
      maxWidth - valueWidth - READOUT_GAP,
      measureTextWidth(visual.axisLabels[axis], labelStyle)
    );
    const valueOffset = labelWidth > 0 ? labelWidth + READOUT_GAP : 0;
    const x = axis === 0 ? 0 : row.width - valueOffset - valueWidth;
    painter.drawText(visual.axisLabels[axis], { ...row, x, width: labelWidth }, labelStyle);
    const valueRect = { ...row, x: x + valueOffset, width: valueWidth };
    painter.drawText(visual.valueTexts[axis], valueRect, valueStyle);
  }
}

function drawGrid(painter: Painter, area: Rect, shades: Shades): void {
  for (let index = 1; index < GRID_DIVISIONS; index++) {
    const fraction = index / GRID_DIVISIONS;
    painter.fillRect({ ...area, x: area.x + area.width * fraction - 0.5, width: 1 }, shades.idle);
    painter.fillRect({ ...area, y: area.y + area.height * fraction - 0.5, height: 1 }, shades.idle);
  }
}

export function drawXyPad(
  painter: Painter,
  visual: XyVisual,
  size: Size,
  theme: ControlTheme
): void {
  const geometry = getXyGeometry(size, visual.showsValues);
  const { field, readout, puckRadius } = geometry;
  const shades = getShades(visual.color);
  const radius = fitRadius(field, theme.radii.well, 0.25);
  const glass = insetRect(field, 1.5);
  const puck = getXyPuckCenter(geometry, visual);
  if (readout) drawReadout(painter, visual, readout, theme);
  theme.drawWell(painter, field, shades, radius);

  painter.drawClipped(glass, radius, () => {
    drawGrid(painter, glass, shades);
    const lineColor = applyOpacity(shades.active, visual.isTouched ? 0.8 : 0.5);
    painter.fillRect({ ...glass, x: puck.x - 0.5, width: 1 }, lineColor);
    painter.fillRect({ ...glass, y: puck.y - 0.5, height: 1 }, lineColor);
    if (!theme.hasFills) return;
    const haloRadius = puckRadius * 5;
    const colors = [visual.isTouched ? 0.55 : 0.34, 0].map((opacity) =>
      applyOpacity(shades.active, opacity)
    );
    painter.drawAt(puck, () =>
      painter.fillCircle(ORIGIN, haloRadius, createRadialGradient(ORIGIN, haloRadius, colors))
    );
  });
  const { lfoRange, morphShares } = visual;
  if (morphShares) drawMorphCorners(painter, morphShares, field, { shades, theme });
  if (lfoRange) {
    const getEnd = (position: number): Point =>
      getXyPuckCenter(geometry, { ...visual, [lfoRange.axisIndex === 0 ? 'x' : 'y']: position });
    drawLfoLine(painter, lfoRange, [getEnd(0), getEnd(1)], shades);
  }
  painter.drawAt(puck, () => {
    const coreRadius = puckRadius * (theme.hasFills ? 0.6 : 0.2);
    const core = createVerticalGradient(getCircleBounds(coreRadius), [shades.light, shades.active]);
    painter.strokeCircle(ORIGIN, puckRadius - 1, shades.light, 1.5);
    painter.fillCircle(ORIGIN, coreRadius, core);
  });
}
