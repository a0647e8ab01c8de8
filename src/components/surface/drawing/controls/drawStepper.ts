import { getBounds, getRectCenter, insetRect, type Rect, type Size } from '@/core/surface/geometry';
import { getStepperGeometry } from '@/core/surface/controlGeometry/stepperGeometry';
import type { StepperVisual } from '@/core/surface/visuals';
import { palette } from '@/theme/tokens';
import type { Painter } from '../Painter';
import { getShades, type Shades } from '../shades';
import type { ControlTheme } from '../themes/ControlTheme';
import { fitRadius } from '../themes/sharedParts';

/** A key that shows only an icon, and lights while it is pressed. */
export function drawIconKey(
  painter: Painter,
  { rect, icon, shades, isLit }: { rect: Rect; icon: string; shades: Shades; isLit: boolean },
  theme: ControlTheme
): void {
  const radius = fitRadius(rect, theme.radii.well, 0.4);
  const key = { rect, radius, shades, isLit, isTouched: false, isPad: false };
  const colors = theme.drawKey(painter, key);
  const iconSize = Math.min(20, rect.width * 0.7, rect.height * 0.7);
  painter.drawIcon(icon, getRectCenter(rect), iconSize, colors.label);
}

export function drawStepper(
  painter: Painter,
  { color, label, valueText, pressedDirection }: StepperVisual,
  size: Size,
  theme: ControlTheme
): void {
  const { decrement, readout, increment } = getStepperGeometry(size);
  const bounds = getBounds(size);
  const shades = getShades(color);
  theme.drawWell(painter, bounds, shades, fitRadius(decrement, theme.radii.well, 0.4));
  const minus = { rect: decrement, icon: 'minus', shades, isLit: pressedDirection === -1 };
  const plus = { rect: increment, icon: 'plus', shades, isLit: pressedDirection === 1 };
  drawIconKey(painter, minus, theme);
  drawIconKey(painter, plus, theme);

  const area = insetRect(readout, 4, 0);
  const hasLabel = label !== '' && area.height >= 36;
  const valueSize = area.height >= 64 && area.width >= 64 ? 20 : 15;
  const valueRect = { ...area, y: area.y - (hasLabel ? 7.5 : 0) };
  painter.drawText(valueText, valueRect, {
    font: 'mono',
    size: valueSize,
    color: palette.textPrimary,
  });
  if (!hasLabel) return;
  const labelRect = { ...area, y: area.y + valueSize / 2 + 2 };
  painter.drawText(label, labelRect, { ...theme.labelText, size: theme.labelText.size - 1 });
}
