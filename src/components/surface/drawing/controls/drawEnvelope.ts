import {
  ENVELOPE_STAGE_NAMES,
  getEnvelopeGeometry,
  getEnvelopeHandles,
} from '@/core/surface/controlGeometry/envelopeGeometry';
import { insetRect, type Point, type Rect, type Size } from '@/core/surface/geometry';
import type { EnvelopeVisual } from '@/core/surface/visuals';
import type { Painter } from '../Painter';
import { createVerticalGradient } from '../paints';
import { applyOpacity, getShades } from '../shades';
import type { ControlTheme } from '../themes/ControlTheme';
import { fitRadius } from '../themes/sharedParts';
import { getValueStyle } from './captions';

function drawReadout(
  painter: Painter,
  visual: EnvelopeVisual,
  row: Rect,
  theme: ControlTheme
): void {
  const valueStyle = getValueStyle(theme, getShades(visual.color));
  const width = row.width / ENVELOPE_STAGE_NAMES.length;
  const height = row.height / 2;
  ENVELOPE_STAGE_NAMES.forEach((name, index) => {
    const cell = insetRect({ x: index * width, y: 0, width, height }, 2, 0);
    painter.drawText(name, cell, theme.labelText);
    painter.drawText(visual.valueTexts[index] ?? '', { ...cell, y: height }, valueStyle);
  });
}

/** An SVG segment that leaves `from` steeply and levels out at `to`, like an analog stage. */
function getStageCurve(from: Point, to: Point): string {
  return `Q${from.x + (to.x - from.x) * 0.2} ${to.y + (from.y - to.y) * 0.04} ${to.x} ${to.y}`;
}

export function drawEnvelope(
  painter: Painter,
  visual: EnvelopeVisual,
  size: Size,
  theme: ControlTheme
): void {
  const geometry = getEnvelopeGeometry(size);
  const { field, plot, readout, handleRadius } = geometry;
  const shades = getShades(visual.color);
  const handles = getEnvelopeHandles(geometry, visual.positions);
  const [attack, decay, sustain, release] = handles;
  const start = { x: plot.x, y: release.y };
  if (readout) drawReadout(painter, visual, readout, theme);
  theme.drawWell(painter, field, shades, fitRadius(field, theme.radii.well, 0.25));

  for (const fraction of [0.25, 0.5, 0.75]) {
    const y = field.y + field.height * fraction;
    painter.fillRect({ x: field.x + 3, y, width: field.width - 6, height: 1 }, shades.idle);
  }
  for (const { x, y } of [attack, decay, sustain]) {
    painter.fillRect({ x: x - 0.5, y, width: 1, height: start.y - y }, shades.border);
  }

  const curve =
    `M${start.x} ${start.y}Q${start.x + (attack.x - start.x) * 0.3} ${plot.y + plot.height * 0.2} ` +
    `${attack.x} ${attack.y}${getStageCurve(attack, decay)}H${sustain.x}` +
    getStageCurve(sustain, release);
  if (theme.hasFills) {
    const opacities = [visual.isTouched ? 0.6 : 0.46, 0.03];
    const colors = opacities.map((opacity) => applyOpacity(shades.active, opacity));
    painter.drawPath(`${curve}Z`, createVerticalGradient(plot, colors));
  }
  painter.drawPath(curve, shades.active, { strokeWidth: theme.lineWidth + 0.5, isRound: true });
  for (const handle of handles) {
    painter.fillCircle(handle, handleRadius, visual.isTouched ? shades.border : shades.track);
    painter.strokeCircle(handle, handleRadius, shades.light, theme.lineWidth);
  }
}
