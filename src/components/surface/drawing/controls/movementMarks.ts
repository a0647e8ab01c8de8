/** What an LFO and a morph add to a control. */

import { insetRect, type Point, type Rect } from '@/core/surface/geometry';
import { splitRows } from '@/core/surface/splitRect';
import type { LfoRange, MorphShare } from '@/core/surface/visuals';
import type { Painter } from '../Painter';
import { applyOpacity, type Shades } from '../shades';
import type { ControlTheme } from '../themes/ControlTheme';
import { fitRadius } from '../themes/sharedParts';

export const LFO_LINE_WIDTH = 2.5;
const CORNER_MARGIN = 6;

export function getLfoColor({ isRunning }: LfoRange, shades: Shades): string {
  return applyOpacity(shades.light, isRunning ? 0.9 : 0.4);
}

/** Marks the part of the way from `from` to `to` that the LFO sweeps. */
export function drawLfoLine(
  painter: Painter,
  range: LfoRange,
  [from, to]: readonly [Point, Point],
  shades: Shades
): void {
  const getPoint = (fraction: number): Point => ({
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  });
  const color = getLfoColor(range, shades);
  painter.drawLine(getPoint(range.start), getPoint(range.end), color, LFO_LINE_WIDTH);
}

/** Names each preset in its corner of `field`, with its share where there is room. */
export function drawMorphCorners(
  painter: Painter,
  shares: readonly MorphShare[],
  field: Rect,
  { shades, theme }: { shades: Shades; theme: ControlTheme }
): void {
  const area = insetRect(field, CORNER_MARGIN);
  const width = Math.min(112, area.width * 0.42);
  const hasShares = area.height >= 130;
  const height = Math.min(hasShares ? 44 : 22, area.height * 0.35);
  shares.forEach(({ name, shareText, isHeaviest }, index) => {
    const x = area.x + (index % 2) * (area.width - width);
    const rect = { x, y: area.y + (index >> 1) * (area.height - height), width, height };
    const radius = fitRadius(rect, theme.radii.cell);
    painter.fillRect(rect, isHeaviest && theme.hasFills ? shades.border : shades.tint, radius);
    painter.strokeRect(rect, isHeaviest ? shades.active : shades.border, radius);
    const textArea = insetRect(rect, 6, hasShares ? 5 : 0);
    const [nameRow, shareRow] = splitRows(textArea, ['fill', hasShares ? 15 : 0], 0);
    painter.drawText(name, nameRow, { ...theme.keyText, size: 12, color: shades.light });
    if (!hasShares) return;
    painter.drawText(shareText, shareRow, { font: 'mono', size: 11, color: shades.light });
  });
}
