import { mixColors } from '@/core/common/color';
import { clamp } from '@/core/common/math';
import { centerRect, getPolarPoint } from '@/core/surface/geometry';
import { palette } from '@/theme/tokens';
import type { Painter } from '../Painter';
import { createDiagonalGradient, createVerticalGradient } from '../paints';
import { applyOpacity, mixWithWhite } from '../shades';
import type { ControlTheme, FaderShape, KnobShape } from './ControlTheme';
import {
  drawKnobArcs,
  drawTouchGlow,
  fitRadius,
  getCircleBounds,
  getValueRect,
  ORIGIN,
} from './sharedParts';

const GRIP_MARGIN = 9;
/** A fraction of the fader's travel. */
const END_ZONE = 0.15;

/** The edge stays under the finger like a cap, and speeds up near the ends to reach them. */
function getEdgeY({ capY, capLength, position }: FaderShape): number {
  const endProgress = Math.max(0, 1 - Math.min(position, 1 - position) / END_ZONE);
  return capY + (Math.sign(capY) * endProgress * capLength) / 2;
}

function drawFader(painter: Painter, fader: FaderShape): void {
  const { shades, length } = fader;
  const slab = centerRect(ORIGIN, Math.min(fader.breadth, fader.isSlim ? 20 : 96), length);
  const radius = fitRadius(slab, 16);
  const edgeY = getEdgeY(fader);
  const filled = getValueRect(fader, slab, edgeY);
  if (fader.isTouched) drawTouchGlow(painter, slab, shades.active, radius);
  painter.fillRect(slab, shades.border, radius);
  painter.drawClipped(filled, 0, () =>
    painter.drawCached(`fill ${fader.cacheKey}`, (part) =>
      part.fillRect(slab, createVerticalGradient(slab, [shades.light, shades.active]), radius)
    )
  );
  if (fader.unityPosition !== undefined) {
    const y = fader.travel * (0.5 - fader.unityPosition) - 1;
    const color = fader.position > fader.unityPosition ? shades.dark : shades.light;
    for (const x of [slab.x, slab.x + slab.width * 0.85])
      painter.fillRect({ x, y, width: slab.width * 0.15, height: 2 }, color);
  }
  // The grip sits just inside the filled part, or in the hue where nothing is filled.
  const isInside = filled.height >= 2 * GRIP_MARGIN;
  const inward = fader.isBipolar && edgeY > 0 ? -1 : 1;
  const offset = isInside ? inward * GRIP_MARGIN : -inward * (filled.height > 0 ? GRIP_MARGIN : 0);
  const limit = Math.max(0, length / 2 - GRIP_MARGIN);
  const gripCenter = { x: 0, y: clamp(edgeY + offset, -limit, limit) };
  const grip = centerRect(gripCenter, Math.min(20, slab.width * 0.45), 4);
  painter.fillRect(grip, isInside ? shades.dark : shades.active, 2);
}

function drawKnob(painter: Painter, knob: KnobShape): void {
  const { radius, shades } = knob;
  const width = radius * 0.42;
  const source = createVerticalGradient(getCircleBounds(radius), [shades.light, shades.active]);
  const trackColor = knob.isTouched ? mixWithWhite(shades.border, 0.08) : shades.border;
  drawKnobArcs(painter, knob, { trackColor, trackWidth: width, source, width });
  const tip = getPolarPoint(ORIGIN, radius - width / 2, knob.angle);
  painter.fillCircle(tip, width / 2, source);
  painter.fillCircle(tip, width * 0.29, shades.dark);
}

function drawDial(painter: Painter, { radius, angle, shades, isTouched }: KnobShape): void {
  const bounds = getCircleBounds(radius);
  if (isTouched) drawTouchGlow(painter, bounds, shades.active, radius);
  painter.fillCircle(ORIGIN, radius, createDiagonalGradient(bounds, [shades.light, shades.active]));
  painter.fillCircle(getPolarPoint(ORIGIN, radius * 0.62, angle), radius * 0.16, shades.dark);
}

export const modernTheme: ControlTheme = {
  labelText: { font: 'bold', size: 12, color: palette.textSecondary },
  keyText: { font: 'bold', size: 13 },
  displayText: { font: 'extrabold', size: 28 },
  radii: { button: 32, outline: 32, pad: 20, cell: 16, well: 20, panel: 24 },
  lineWidth: 3,
  lamps: { pitch: 16, fill: 0.75, isRound: true },
  titleMargin: { x: 18, y: 9 },
  hasFills: true,
  whiteKeyColors: ['#F1F1F7', '#F1F1F7'],
  drawFader,
  drawKnob,
  drawDial,

  drawKey(painter, { rect, radius, shades, isLit, isTouched }) {
    if (!isLit) {
      painter.fillRect(rect, isTouched ? mixWithWhite(shades.border, 0.14) : shades.border, radius);
      return { label: palette.textPrimary, detail: mixWithWhite(shades.light, 0.3) };
    }
    const colors = [shades.light, isTouched ? shades.light : shades.active];
    painter.drawGlow({ ...rect, y: rect.y + 3 }, applyOpacity(shades.active, 0.55), radius, 8);
    painter.fillRect(rect, createDiagonalGradient(rect, colors), radius);
    return { label: shades.dark, detail: shades.dark };
  },

  drawWell(painter, rect, shades, radius) {
    painter.fillRect(rect, mixColors(shades.track, shades.tint, 0.4), radius);
    painter.strokeRect(rect, shades.tint, radius, 1.5);
  },

  drawPanelGround(painter, rect, { active }, radius) {
    const colors = [mixColors('#0E0E12', active, 0.2), mixColors('#0E0E12', active, 0.05)];
    painter.fillRect(rect, createDiagonalGradient(rect, colors), radius);
  },

  drawPanelTrim(painter, { title, titleRect }) {
    painter.drawText(title, titleRect, {
      font: 'extrabold',
      size: 15,
      color: palette.textPrimary,
      align: 'left',
    });
  },
};
