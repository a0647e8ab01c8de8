/** What the ADSR envelope and the rate/level graph draw alike. */

import {
  ENVELOPE_STAGE_NAMES,
  type EnvelopeGeometry,
} from '@/core/surface/controlGeometry/envelopeGeometry';
import { insetRect, type Point, type Rect } from '@/core/surface/geometry';
import type { Painter } from '../Painter';
import { createVerticalGradient } from '../paints';
import { applyOpacity, type Shades } from '../shades';
import type { ControlTheme } from '../themes/ControlTheme';
import { fitRadius } from '../themes/sharedParts';
import { getValueStyle } from './captions';

export interface EnvelopeLook {
  geometry: EnvelopeGeometry;
  shades: Shades;
  theme: ControlTheme;
}

function drawReadout(
  painter: Painter,
  valueTexts: readonly string[],
  row: Rect,
  { shades, theme }: EnvelopeLook
): void {
  const valueStyle = getValueStyle(theme, shades);
  const width = row.width / ENVELOPE_STAGE_NAMES.length;
  const height = row.height / 2;
  ENVELOPE_STAGE_NAMES.forEach((name, index) => {
    const cell = insetRect({ x: index * width, y: 0, width, height }, 2, 0);
    painter.drawText(name, cell, theme.labelText);
    painter.drawText(valueTexts[index] ?? '', { ...cell, y: height }, valueStyle);
  });
}

/** The stages' names and `valueTexts`, the well, its grid, and a line below each of `stageEnds`. */
export function drawEnvelopeField(
  painter: Painter,
  valueTexts: readonly string[],
  stageEnds: readonly Point[],
  look: EnvelopeLook
): void {
  const { geometry, shades, theme } = look;
  const { field, plot, readout } = geometry;
  if (readout) drawReadout(painter, valueTexts, readout, look);
  theme.drawWell(painter, field, shades, fitRadius(field, theme.radii.well, 0.25));
  for (const fraction of [0.25, 0.5, 0.75]) {
    const y = field.y + field.height * fraction;
    painter.fillRect({ x: field.x + 3, y, width: field.width - 6, height: 1 }, shades.idle);
  }
  for (const { x, y } of stageEnds) {
    painter.fillRect({ x: x - 0.5, y, width: 1, height: plot.y + plot.height - y }, shades.border);
  }
}

/** An SVG segment that leaves `from` steeply and levels out at `to`, like an analog stage. */
export function getStageCurve(from: Point, to: Point): string {
  return `Q${from.x + (to.x - from.x) * 0.2} ${to.y + (from.y - to.y) * 0.04} ${to.x} ${to.y}`;
}

/** `curve` is SVG path data that starts at the plot's left edge. The area below it is filled. */
export function drawEnvelopeCurve(
  painter: Painter,
  curve: string,
  isTouched: boolean,
  { geometry: { plot }, shades, theme }: EnvelopeLook
): void {
  if (theme.hasFills) {
    const opacities = [isTouched ? 0.6 : 0.46, 0.03];
    const colors = opacities.map((opacity) => applyOpacity(shades.active, opacity));
    const area = `${curve}V${plot.y + plot.height}H${plot.x}Z`;
    painter.drawPath(area, createVerticalGradient(plot, colors));
  }
  painter.drawPath(curve, shades.active, { strokeWidth: theme.lineWidth + 0.5, isRound: true });
}

export function drawEnvelopeHandle(
  painter: Painter,
  center: Point,
  isTouched: boolean,
  { geometry: { handleRadius }, shades, theme }: EnvelopeLook
): void {
  painter.fillCircle(center, handleRadius, isTouched ? shades.border : shades.track);
  painter.strokeCircle(center, handleRadius, shades.light, theme.lineWidth);
}
