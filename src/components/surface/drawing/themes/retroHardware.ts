import { centerRect, getPolarPoint, insetRect } from '@/core/surface/geometry';
import type { Painter } from '../Painter';
import { createDiagonalGradient, createVerticalGradient } from '../paints';
import { mixWithBlack } from '../shades';
import type { FaderShape, KnobShape } from './ControlTheme';
import {
  drawFaderScale,
  drawKnobPointer,
  drawShadow,
  drawTouchGlow,
  drawUnityMark,
  getCircleBounds,
  getSlotRect,
  ORIGIN,
} from './sharedParts';

export const CREAM = '#EFE7D2';
export const INK = '#1B1814';
const SCALE_COLOR = '#B5AE9C';
const KNOB_TICK_COUNT = 11;
const FLUTE_COUNT = 14;

function drawFaderCap(painter: Painter, fader: FaderShape): void {
  const { shades, isSlim, capLength, breadth } = fader;
  const width = Math.min(isSlim ? 30 : Math.max(26, capLength * 0.72), breadth);
  const cap = centerRect(ORIGIN, width, isSlim ? capLength * 0.5 : Math.min(capLength + 4, 48));
  if (fader.isTouched) drawTouchGlow(painter, insetRect(cap, -2), shades.active, 3);
  else drawShadow(painter, cap, 3, 3);
  const colors = isSlim
    ? ['#5A5852', '#2B2A27', '#1A1917', '#0C0B0A']
    : ['#FFFAEA', '#C9C0A9', '#EFE7D2', '#8F8773'];
  painter.fillRect(cap, createVerticalGradient(cap, colors, [0.08, 0.2, 0.82, 0.95]), 2.5);
  for (const offset of isSlim ? [] : [-0.3, -0.18, 0.18, 0.3]) {
    painter.fillRect(centerRect({ x: 0, y: offset * cap.height }, width - 4, 1), '#00000038');
  }
  const stripeColor = isSlim ? shades.active : mixWithBlack(shades.active, 0.2);
  painter.fillRect(centerRect(ORIGIN, width, 3), stripeColor);
}

export function drawRetroFader(painter: Painter, fader: FaderShape): void {
  painter.drawCached(`slot ${fader.cacheKey}`, (part) => {
    const slot = getSlotRect(fader, fader.isSlim ? 4 : 6, 10);
    part.fillRect(insetRect(slot, -1), '#FFFFFF1F', 4);
    part.fillRect(slot, '#050505', 3);
    const outerX = Math.min(fader.isSlim ? 13 : 20, fader.breadth / 2);
    drawFaderScale(part, fader, { innerX: 8, outerX, longEvery: 4, color: SCALE_COLOR });
  });
  drawUnityMark(painter, fader);
  painter.drawAt({ x: 0, y: fader.capY }, () =>
    painter.drawCached(`cap ${fader.cacheKey} ${fader.isTouched}`, (part) =>
      drawFaderCap(part, fader)
    )
  );
}

export function drawRetroDial(painter: Painter, knob: KnobShape): void {
  const { radius } = knob;
  const bounds = getCircleBounds(radius);
  if (knob.isTouched) drawTouchGlow(painter, insetRect(bounds, -2), knob.shades.active, radius + 2);
  painter.drawCached(`skirt ${radius}`, (part) => {
    drawShadow(part, bounds, radius, Math.min(4, radius * 0.1));
    part.fillCircle(ORIGIN, radius, createVerticalGradient(bounds, ['#201F1D', '#090908']));
    part.fillCircle(ORIGIN, radius * 0.82, createVerticalGradient(bounds, ['#3E3D39', '#161514']));
    const topRadius = radius * 0.55;
    const steel = ['#F3EEE2', '#D8D3C6', '#8E8A80', '#DEDACD', '#76736A'];
    part.fillCircle(ORIGIN, topRadius + 1.5, '#0C0B0A');
    part.fillCircle(ORIGIN, topRadius, createDiagonalGradient(getCircleBounds(topRadius), steel));
  });
  const drawFlutes = (part: Painter): void => {
    for (let index = 0; index < FLUTE_COUNT; index++) {
      const center = getPolarPoint(ORIGIN, radius * 0.85, ((index + 0.5) * 360) / FLUTE_COUNT);
      part.fillCircle(center, radius * 0.11, '#0E0D0C');
    }
  };
  painter.drawAt(ORIGIN, () => painter.drawCached(`flutes ${radius}`, drawFlutes), knob.angle);
  const width = Math.max(1.5, radius * 0.07);
  drawKnobPointer(painter, knob, { from: 0.14, to: 0.54, color: INK, width });
  drawKnobPointer(painter, knob, { from: 0.62, to: 0.94, color: CREAM, width: width * 1.2 });
}

export function drawRetroKnob(painter: Painter, knob: KnobShape): void {
  const { radius, range } = knob;
  painter.drawCached(`scale ${radius} ${range.sweepAngle}`, (part) => {
    for (let index = 0; index < KNOB_TICK_COUNT; index++) {
      const angle = range.startAngle + (range.sweepAngle * index) / (KNOB_TICK_COUNT - 1);
      const isMajor = index % 5 === 0;
      const tick = { from: 0.9, to: isMajor ? 0.99 : 0.97, width: isMajor ? 1.75 : 1.1 };
      drawKnobPointer(part, { ...knob, angle }, { ...tick, color: isMajor ? CREAM : SCALE_COLOR });
    }
  });
  drawRetroDial(painter, { ...knob, radius: radius * 0.8 });
}
