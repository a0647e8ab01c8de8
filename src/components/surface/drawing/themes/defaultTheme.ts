import { mixColors } from '@/core/common/color';
import { clamp } from '@/core/common/math';
import { centerRect, getRectCenter, insetRect } from '@/core/surface/geometry';
import { palette, radii } from '@/theme/tokens';
import type { Painter } from '../Painter';
import { createRadialGradient, createVerticalGradient } from '../paints';
import { applyOpacity, mixWithBlack, mixWithWhite } from '../shades';
import type { ControlTheme, FaderShape, KeyShape, KeyTextColors, KnobShape } from './ControlTheme';
import {
  drawFaderScale,
  drawKnobArcs,
  drawKnobPointer,
  drawShadow,
  drawTouchGlow,
  drawUnityMark,
  fitRadius,
  getCircleBounds,
  getSlotRect,
  getValueRect,
  ORIGIN,
} from './sharedParts';

function drawFaderCap(painter: Painter, fader: FaderShape): void {
  const { active, dark, light } = fader.shades;
  if (fader.isSlim) {
    const radius = Math.min(11, fader.capLength / 2);
    const bounds = getCircleBounds(radius);
    if (fader.isTouched) drawTouchGlow(painter, insetRect(bounds, -3), active, radius + 3);
    painter.fillCircle({ x: 0, y: 1.5 }, radius + 1, '#00000066');
    painter.fillCircle(ORIGIN, radius, createVerticalGradient(bounds, [light, active]));
    painter.fillCircle(ORIGIN, radius * 0.28, dark);
    return;
  }
  const cap = centerRect(
    ORIGIN,
    Math.min(fader.breadth, Math.max(44, fader.capLength)),
    fader.capLength
  );
  const radius = fitRadius(cap, 6, 0.25);
  if (fader.isTouched) drawTouchGlow(painter, insetRect(cap, -2), active, radius);
  else drawShadow(painter, cap, radius, 3);
  // A concave top between a lit upper edge and a shaded lower edge.
  const colors = [
    mixWithWhite(active, 0.55),
    mixWithWhite(active, 0.25),
    mixWithBlack(active, 0.24),
    active,
    mixWithWhite(active, 0.2),
    mixWithBlack(active, 0.25),
    mixWithBlack(active, 0.48),
  ];
  const stops = [0, 0.13, 0.16, 0.5, 0.84, 0.87, 1];
  painter.fillRect(cap, createVerticalGradient(cap, colors, stops), radius);
  painter.fillRect(centerRect(ORIGIN, cap.width * 0.78, 2.5), dark, 1.25);
}

function drawFader(painter: Painter, fader: FaderShape): void {
  const { shades, isSlim, breadth, cacheKey } = fader;
  const fullWidth = fader.capLength > 36 ? 13 : 16;
  const slot = getSlotRect(fader, Math.min(isSlim ? 6 : fullWidth, breadth * 0.4), isSlim ? 3 : 14);
  const radius = Math.min(6, slot.width / 2);
  painter.drawCached(`slot ${cacheKey}`, (part) => {
    part.fillRect(slot, isSlim ? shades.scale : shades.track, radius);
    if (isSlim) return;
    part.strokeRect(slot, shades.border, radius);
    const outerX = Math.min(24, breadth / 2);
    drawFaderScale(part, fader, { innerX: 13, outerX, longEvery: 4, color: shades.scale });
  });
  drawUnityMark(painter, fader);
  const bar = isSlim ? slot : insetRect(slot, slot.width * 0.19);
  const colors = [shades.active, shades.deep];
  const isFlat = isSlim || fader.isBipolar;
  const source = isFlat ? shades.active : createVerticalGradient(bar, colors, [0.15, 1]);
  painter.fillRect(getValueRect(fader, bar), source, bar.width * 0.4);
  painter.drawAt({ x: 0, y: fader.capY }, () =>
    painter.drawCached(`cap ${cacheKey} ${fader.isTouched}`, (part) => drawFaderCap(part, fader))
  );
}

function drawDial(painter: Painter, knob: KnobShape): void {
  const { radius } = knob;
  painter.drawCached(`dial ${radius}`, (part) => {
    const bounds = getCircleBounds(radius);
    drawShadow(part, bounds, radius, Math.min(4, radius * 0.12));
    part.fillCircle(ORIGIN, radius, createVerticalGradient(bounds, ['#3B3B41', '#1C1C1F']));
    part.strokeCircle(ORIGIN, radius - 0.5, createVerticalGradient(bounds, ['#55555D', '#2A2A2E']));
  });
  const color = knob.isTouched ? knob.shades.light : palette.textPrimary;
  drawKnobPointer(painter, knob, { from: 0.46, to: 0.82, color, width: clamp(radius / 9, 1.5, 4) });
}

function drawKnob(painter: Painter, knob: KnobShape): void {
  const { radius, shades } = knob;
  const width = Math.min(radius * 0.125, 3 + radius * 0.045);
  drawDial(painter, { ...knob, radius: radius - width * 2.15 });
  drawKnobArcs(painter, knob, {
    trackColor: shades.scale,
    trackWidth: width,
    source: shades.active,
    width,
  });
}

function drawKey(painter: Painter, key: KeyShape): KeyTextColors {
  const { rect, radius, shades } = key;
  if (!key.isLit) {
    const base = key.isTouched ? mixWithWhite(shades.border, 0.06) : shades.idle;
    painter.fillRect(rect, createVerticalGradient(rect, [mixWithWhite(base, 0.045), base]), radius);
    painter.strokeRect(rect, key.isTouched ? shades.active : shades.border, radius);
    return key.isTouched
      ? { label: palette.textPrimary, detail: palette.textPrimary }
      : { label: shades.light, detail: palette.textSecondary };
  }
  const base = key.isTouched ? mixWithWhite(shades.active, 0.12) : shades.active;
  const glowRadius = Math.max(rect.width, rect.height) * 0.6;
  const source = key.isPad
    ? createRadialGradient(getRectCenter(rect), glowRadius, [shades.light, base])
    : createVerticalGradient(rect, [mixWithWhite(base, 0.2), base]);
  painter.drawGlow(rect, applyOpacity(shades.active, 0.45), radius, 6);
  painter.fillRect(rect, source, radius);
  painter.strokeRect(rect, shades.light, radius);
  return { label: shades.dark, detail: shades.dark };
}

export const defaultTheme: ControlTheme = {
  labelText: { font: 'medium', size: 12, color: palette.textSecondary },
  keyText: { font: 'semibold', size: 13 },
  displayText: { font: 'mono', size: 24 },
  radii: { button: 10, outline: 10, pad: 12, cell: 10, well: radii.control, panel: radii.panel },
  lineWidth: 2,
  lamps: { pitch: 10, fill: 0.7, isRound: false },
  titleMargin: { x: 12, y: 8 },
  hasFills: true,
  whiteKeyColors: ['#B4B4BB', '#E4E4E8'],
  drawFader,
  drawKnob,
  drawDial,
  drawKey,

  drawIndicator(painter, rect, { shades, isLit }) {
    const color = isLit ? shades.dark : mixColors(shades.idle, shades.active, 0.4);
    painter.fillRect(centerRect(getRectCenter(rect), Math.min(16, rect.width), 3), color, 1.5);
  },

  drawWell(painter, rect, shades, radius) {
    painter.fillRect(rect, shades.track, radius);
    painter.strokeRect(rect, shades.border, radius);
  },

  drawPanelGround(painter, rect, { tint }, radius) {
    const colors = [mixWithWhite(tint, 0.008), mixColors(tint, '#111113', 0.72)];
    painter.fillRect(rect, createVerticalGradient(rect, colors), radius);
  },

  drawPanelTrim(painter, { rect, radius, shades, title, titleRect }) {
    painter.strokeRect(rect, applyOpacity(shades.active, 0.16), radius);
    if (title === '') return;
    painter.fillRect({ x: 12, y: 12, width: 3, height: 12 }, shades.active, 1.5);
    painter.drawText(
      title,
      { ...titleRect, x: titleRect.x + 10, width: titleRect.width - 10 },
      {
        font: 'bold',
        size: 11,
        color: shades.light,
        align: 'left',
        letterSpacing: 0.07,
        isUppercase: true,
      }
    );
  },
};
