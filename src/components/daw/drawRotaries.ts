import { RING_LED_COUNT } from '@/core/protocols/mackie/protocol';
import type { JogVisual, VpotVisual } from '@/core/controllers/daw/scene/dawVisuals';
import {
  centerRect,
  getBounds,
  getPolarPoint,
  getRectCenter,
  type Size,
} from '@/core/surface/geometry';
import { palette } from '@/theme/tokens';
import type { Painter } from '@/components/surface/drawing/Painter';
import { createVerticalGradient } from '@/components/surface/drawing/paints';
import { getShades } from '@/components/surface/drawing/shades';
import type { ControlTheme } from '@/components/surface/drawing/themes/ControlTheme';
import { ORIGIN } from '@/components/surface/drawing/themes/sharedParts';

const RING_LED_ANGLE = 26;
const RING_RANGE = { startAngle: -143, sweepAngle: RING_LED_COUNT * RING_LED_ANGLE };
const MAX_RING_RADIUS = 33;
const JOG_MARK_ANGLE = 6;
const JOG_LIT_MARK_COUNT = 5;

function getLedAngle(ledNumber: number): number {
  return RING_RANGE.startAngle + (ledNumber - 0.5) * RING_LED_ANGLE;
}

export function drawVpot(
  painter: Painter,
  visual: VpotVisual,
  size: Size,
  theme: ControlTheme
): void {
  const { first, last, position, isCenterLit, isTouched, caption } = visual;
  const shades = getShades(visual.color);
  const radius = Math.min(MAX_RING_RADIUS, size.width / 2, size.height / 2 - 3);
  const strokeWidth = theme.hasFills ? radius * 0.18 : 2;
  const { isRound } = theme.lamps;
  const sweepAngle = RING_LED_ANGLE * (isRound ? 0.25 : 0.76);
  const ring = { center: ORIGIN, radius: radius - strokeWidth / 2, sweepAngle };
  const litColor = isTouched ? shades.light : shades.active;

  painter.drawAt(getRectCenter(getBounds(size)), () => {
    for (let ledNumber = 1; ledNumber <= RING_LED_COUNT; ledNumber++) {
      const isLit = ledNumber >= first && ledNumber <= last;
      const arc = { ...ring, startAngle: getLedAngle(ledNumber) - sweepAngle / 2 };
      painter.strokeArc(arc, isLit ? litColor : shades.border, { strokeWidth, isRound });
    }
    painter.fillCircle({ x: 0, y: radius - 2 }, 2.6, isCenterLit ? litColor : shades.border);
    if (caption) {
      const captionArea = centerRect(
        { x: 0, y: Math.min(radius + 9, size.height / 2) },
        size.width,
        12
      );
      painter.drawText(caption, captionArea, {
        font: 'semibold',
        size: 10,
        color: palette.textSecondary,
      });
    }
    theme.drawDial(painter, {
      radius: radius * 0.63,
      angle: position === 0 ? 0 : getLedAngle(position),
      range: RING_RANGE,
      value: RING_RANGE,
      isTouched,
      shades,
    });
  });
}

function drawJogMark(painter: Painter, radius: number, angle: number, color: string): void {
  const from = getPolarPoint(ORIGIN, radius * 0.89, angle);
  painter.drawLine(from, getPolarPoint(ORIGIN, radius * 0.95, angle), color, 1.5);
}

function drawJogBody(painter: Painter, radius: number, theme: ControlTheme): void {
  const bounds = centerRect(ORIGIN, 2 * radius, 2 * radius);
  if (theme.hasFills) {
    painter.fillCircle(ORIGIN, radius, palette.surfaceSunken);
    painter.fillCircle(
      ORIGIN,
      radius * 0.83,
      createVerticalGradient(bounds, ['#3B3B41', '#1C1C1F'])
    );
    painter.fillCircle(
      ORIGIN,
      radius * 0.66,
      createVerticalGradient(bounds, ['#1F1F22', '#2E2E33'])
    );
    painter.strokeCircle(ORIGIN, radius * 0.66, '#141416');
  }
  painter.strokeCircle(ORIGIN, radius, palette.borderDefault);
  painter.strokeCircle(ORIGIN, radius * 0.83, '#55555D');
  for (let angle = 0; angle < 360; angle += JOG_MARK_ANGLE) {
    drawJogMark(painter, radius, angle, '#45454C');
  }
  painter.drawText('JOG', centerRect(ORIGIN, radius, 14), {
    font: 'bold',
    size: 10,
    letterSpacing: 0.12,
    color: palette.textSecondary,
  });
}

export function drawJog(
  painter: Painter,
  visual: JogVisual,
  size: Size,
  theme: ControlTheme
): void {
  const radius = Math.min(size.width, size.height) / 2;
  const shades = getShades(visual.color);
  const litColor = visual.isTouched ? shades.light : shades.active;
  const dimple = getPolarPoint(ORIGIN, radius * 0.46, visual.angle);
  painter.drawAt(getRectCenter(getBounds(size)), () => {
    painter.drawCached(`jog ${radius}`, (part) => drawJogBody(part, radius, theme));
    for (let index = 0; index < JOG_LIT_MARK_COUNT; index++) {
      const offset = (index - (JOG_LIT_MARK_COUNT - 1) / 2) * JOG_MARK_ANGLE;
      drawJogMark(painter, radius, visual.angle + offset, litColor);
    }
    if (theme.hasFills) painter.fillCircle(dimple, radius * 0.15, palette.surfaceRaised);
    painter.strokeCircle(dimple, radius * 0.15, visual.isTouched ? litColor : '#55555D');
  });
}
