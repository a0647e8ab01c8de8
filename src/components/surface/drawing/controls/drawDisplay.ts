import { clamp } from '@/core/common/math';
import { getBounds, insetRect, type Rect, type Size } from '@/core/surface/geometry';
import type { DisplayVisual } from '@/core/surface/visuals';
import type { Painter } from '../Painter';
import { drawSevenSegment } from '../sevenSegment';
import { getShades } from '../shades';
import { CAP_HEIGHT, measureTextWidth } from '../text';
import type { ControlTheme } from '../themes/ControlTheme';
import { fitRadius } from '../themes/sharedParts';
import { drawMeter } from './drawMeter';

const LABEL_HEIGHT = 18;
const UNIT_GAP = 6;
/** The value row's height at which a theme's display text has its own size. */
const NOMINAL_VALUE_HEIGHT = 34;
const NUMBER_PATTERN = /^[-+]?\d+(\.\d+)?$/;

/** Returns the drawn width and the height of the capitals. */
function drawValue(painter: Painter, visual: DisplayVisual, row: Rect, theme: ControlTheme): Size {
  const shades = getShades(visual.color);
  const scale = clamp(row.height / NOMINAL_VALUE_HEIGHT, 0.4, 3);
  if (!theme.displayText && NUMBER_PATTERN.test(visual.valueText)) {
    const digits = insetRect(row, 0, Math.max(0, row.height - 28 * scale) / 2);
    const text = visual.valueText.replace('+', '');
    const width = drawSevenSegment(painter, text, digits, { color: shades.active, align: 'left' });
    return { width, height: digits.height };
  }
  const look = theme.displayText ?? { font: 'mono', size: 22, isUppercase: true };
  const style = { ...look, color: theme.valueColor ?? shades.light, align: 'left' } as const;
  const fittingScale = row.width / Math.max(1, measureTextWidth(visual.valueText, style));
  const size = look.size * Math.min(scale, Math.max(fittingScale, 0.6));
  return {
    width: painter.drawText(visual.valueText, row, { ...style, size }),
    height: size * CAP_HEIGHT,
  };
}

export function drawDisplay(
  painter: Painter,
  visual: DisplayVisual,
  size: Size,
  theme: ControlTheme
): void {
  if (visual.level !== undefined) {
    drawMeter(painter, { ...visual, level: visual.level }, size, theme);
    return;
  }
  const bounds = getBounds(size);
  const shades = getShades(visual.color);
  const radius = fitRadius(bounds, theme.radii.well, 0.35);
  // Without fills, the well shrinks to a rule under the text.
  const rule = { ...bounds, y: size.height - 1, height: 1 };
  theme.drawWell(painter, theme.hasFills ? bounds : rule, shades, radius);

  const marginX = theme.hasFills ? Math.min(Math.max(12, radius * 0.8), size.width * 0.1) : 0;
  const area = insetRect(bounds, marginX, Math.min(6, size.height * 0.1));
  const labelHeight = visual.label !== '' && size.height >= 46 ? LABEL_HEIGHT : 0;
  if (labelHeight > 0) {
    const style = { ...theme.labelText, size: Math.min(11, theme.labelText.size) };
    painter.drawText(visual.label, { ...area, height: labelHeight }, { ...style, align: 'left' });
  }

  const unit = visual.unit ?? '';
  const color = theme.valueColor ?? shades.light;
  const unitStyle = { font: theme.keyText.font, size: 12, color, align: 'left' } as const;
  const unitWidth = Math.min(area.width * 0.35, measureTextWidth(unit, unitStyle));
  const row = {
    x: area.x,
    y: area.y + labelHeight,
    width: area.width - (unitWidth > 0 ? unitWidth + UNIT_GAP : 0),
    height: area.height - labelHeight,
  };
  const value = drawValue(painter, visual, row, theme);
  // The unit stands on the value's baseline.
  const unitY = row.y + (value.height - unitStyle.size * CAP_HEIGHT) / 2;
  const unitRect = { ...row, x: row.x + value.width + UNIT_GAP, y: unitY, width: unitWidth };
  painter.drawText(unit, unitRect, unitStyle);
}
