import { getBounds, getRectCenter, insetRect, type Size } from '@/core/surface/geometry';
import type { PadVisual } from '@/core/surface/visuals';
import type { Painter } from '../Painter';
import { mixWithBlack, getShades } from '../shades';
import { shrinkTextStyle, wrapText } from '../text';
import type { ControlTheme } from '../themes/ControlTheme';
import { fitRadius } from '../themes/sharedParts';
import { drawKeyLegend } from './drawButton';

const LINE_HEIGHT = 16;
const MAX_ICON_SIZE = 36;
/** A few brightness levels keep the number of cached gradients small. */
const INTENSITY_LEVELS = 6;
const MAX_DIMMING = 0.3;

export function drawPad(
  painter: Painter,
  visual: PadVisual,
  size: Size,
  theme: ControlTheme
): void {
  const rect = getBounds(size);
  const isLit = visual.intensity > 0;
  const level = Math.ceil(visual.intensity * INTENSITY_LEVELS) / INTENSITY_LEVELS;
  const color = isLit ? mixWithBlack(visual.color, MAX_DIMMING * (1 - level)) : visual.color;
  const radius = fitRadius(rect, theme.radii.pad, 0.25);
  const key = { rect, radius, shades: getShades(color), isLit, isTouched: false, isPad: true };
  const colors = theme.drawKey(painter, key);

  if (size.width < 56 || size.height < 48) {
    const legend = { label: visual.label, icon: visual.icon, hasIndicator: false };
    drawKeyLegend(painter, legend, { area: insetRect(rect, 4), key, colors, theme });
    return;
  }
  const area = insetRect(rect, Math.max(10, radius * 0.7), Math.max(6, radius * 0.45));
  painter.drawText(
    visual.detail ?? '',
    { ...area, height: LINE_HEIGHT },
    { font: 'mono', size: 10, color: colors.detail, align: 'right' }
  );
  const style = { font: theme.keyText.font, size: 13, color: colors.label, align: 'left' } as const;
  const lines = wrapText(
    visual.label,
    style,
    area.height >= 3 * LINE_HEIGHT ? area.width : Infinity
  );
  const lineStyle = shrinkTextStyle(lines, style, area.width);
  if (visual.icon) {
    const freeHeight = area.height - lines.length * LINE_HEIGHT;
    const iconSize = Math.min(MAX_ICON_SIZE, freeHeight * 0.8, area.width * 0.45);
    // Without a label the icon is the pad's face; otherwise it stands above the label's start.
    const corner = { x: area.x + iconSize / 2, y: area.y + iconSize / 2 + 2 };
    const center = lines.length === 0 ? getRectCenter(rect) : corner;
    painter.drawIcon(visual.icon, center, iconSize, colors.label);
  }
  lines.forEach((line, index) => {
    const y = area.y + area.height - (lines.length - index) * LINE_HEIGHT;
    painter.drawText(line, { ...area, y, height: LINE_HEIGHT }, lineStyle);
  });
}
