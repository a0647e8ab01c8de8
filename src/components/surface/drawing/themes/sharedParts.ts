import { centerRect, getPolarPoint, insetRect, type Rect } from '@/core/surface/geometry';
import { palette } from '@/theme/tokens';
import type { Painter } from '../Painter';
import type { PaintSource } from '../paints';
import { applyOpacity } from '../shades';
import type { FaderShape, KnobShape } from './ControlTheme';

export const ORIGIN = { x: 0, y: 0 };

/** Limits `radius` so that it never exceeds `ratio` of the shorter side. */
export function fitRadius(rect: Rect, radius: number, ratio = 0.5): number {
  return Math.min(radius, ratio * Math.min(rect.width, rect.height));
}

export function getCircleBounds(radius: number): Rect {
  return centerRect(ORIGIN, 2 * radius, 2 * radius);
}

/** A fader's slot. It reaches `overhang` beyond the cap's center at both ends. */
export function getSlotRect(fader: FaderShape, width: number, overhang: number): Rect {
  return centerRect(ORIGIN, width, Math.min(fader.length, fader.travel + 2 * overhang));
}

/** The part of `slot` from its bottom, or for a bipolar fader from its middle, to `y`. */
export function getValueRect(fader: FaderShape, slot: Rect, y = fader.capY): Rect {
  const originY = fader.isBipolar ? 0 : slot.y + slot.height;
  return { x: slot.x, y: Math.min(y, originY), width: slot.width, height: Math.abs(originY - y) };
}

/** A closer tick would read as a second 0 dB mark. */
const MIN_UNITY_MARK_DISTANCE = 12;

/** Marks on both sides of the slot, from `innerX` outward. `longEvery` marks are the longer ones. */
export function drawFaderScale(
  painter: Painter,
  { tickCount, travel, unityPosition }: FaderShape,
  scale: { innerX: number; outerX: number; longEvery: number; color: string }
): void {
  const { innerX, outerX, longEvery, color } = scale;
  if (outerX - innerX < 3) return;
  const unityY = unityPosition === undefined ? Infinity : travel * (0.5 - unityPosition);
  for (let index = 0; index < tickCount; index++) {
    const y = travel * (index / (tickCount - 1) - 0.5) - 0.5;
    if (Math.abs(y - unityY) < MIN_UNITY_MARK_DISTANCE) continue;
    const width = (outerX - innerX) * (index % longEvery === 0 ? 1 : 0.62);
    painter.fillRect({ x: innerX, y, width, height: 1 }, color);
    painter.fillRect({ x: -innerX - width, y, width, height: 1 }, color);
  }
}

export function drawUnityMark(
  painter: Painter,
  { unityPosition, travel, breadth }: FaderShape
): void {
  if (unityPosition === undefined) return;
  const y = travel * (0.5 - unityPosition);
  const halfWidth = Math.min(24, breadth / 2);
  const color = palette.textSecondary;
  for (const x of [-halfWidth, 8])
    painter.fillRect({ x, y: y - 0.75, width: halfWidth - 8, height: 1.5 }, color);
}

/** Three flat layers. Every resting control has a shadow, and a blur would cost on each repaint. */
export function drawShadow(painter: Painter, rect: Rect, radius: number, depth: number): void {
  for (const fraction of [0.3, 0.65, 1]) {
    const spread = depth * fraction * 0.5;
    const layer = insetRect({ ...rect, y: rect.y + depth * fraction }, -spread);
    painter.fillRect(layer, '#00000038', radius + spread);
  }
}

export function drawTouchGlow(painter: Painter, rect: Rect, color: string, radius: number): void {
  painter.drawGlow(rect, applyOpacity(color, 0.6), radius, 8);
}

/** The unlit scale of a knob with its lit part on top, which glows while touched. */
export function drawKnobArcs(
  painter: Painter,
  knob: KnobShape,
  look: { trackColor: string; trackWidth: number; source: PaintSource; width: number }
): void {
  const circle = { center: ORIGIN, radius: knob.radius - look.width / 2 };
  const valueArc = { ...circle, ...knob.value };
  const stroke = { strokeWidth: look.width, isRound: true };
  painter.strokeArc({ ...circle, ...knob.range }, look.trackColor, {
    strokeWidth: look.trackWidth,
    isRound: true,
  });
  if (knob.isTouched) {
    painter.strokeArc(valueArc, applyOpacity(knob.shades.active, 0.8), { ...stroke, blurSigma: 6 });
  }
  painter.strokeArc(valueArc, look.source, stroke);
}

/** A radial line at the knob's angle. `from` and `to` are fractions of its radius. */
export function drawKnobPointer(
  painter: Painter,
  { radius, angle }: KnobShape,
  pointer: { from: number; to: number; color: string; width: number }
): void {
  painter.drawLine(
    getPolarPoint(ORIGIN, radius * pointer.from, angle),
    getPolarPoint(ORIGIN, radius * pointer.to, angle),
    pointer.color,
    pointer.width
  );
}
