import {
  centerRect,
  getPolarPoint,
  getRectCenter,
  insetRect,
  type Point,
} from '@/core/surface/geometry';
import type { Painter } from '../Painter';
import { createRadialGradient, createVerticalGradient } from '../paints';
import { applyOpacity, mixWithBlack, mixWithWhite } from '../shades';
import { drawTexture } from '../textures';
import type { ControlTheme, KeyShape, KeyTextColors, PanelShape } from './ControlTheme';
import { CREAM, drawRetroDial, drawRetroFader, drawRetroKnob, INK } from './retroHardware';

const LEGEND = { font: 'bold', size: 10.5, letterSpacing: 0.06, isUppercase: true } as const;
/** Where the front edge of a raised key begins, as a fraction of its height. */
const FRONT_EDGE_START = 0.86;
const FRONT_EDGE_GAP = 1;

function drawRubberPad(painter: Painter, key: KeyShape): KeyTextColors {
  const { rect, radius, shades } = key;
  const face = insetRect(rect, 3);
  if (!key.isLit) {
    painter.fillRect(face, createVerticalGradient(face, ['#5D5B55', '#44423E']), radius - 2);
    painter.strokeRect(face, '#FFFFFF24', radius - 2);
    return { label: CREAM, detail: CREAM };
  }
  const glowRadius = Math.max(rect.width, rect.height) * 0.6;
  const backlight = createRadialGradient(getRectCenter(rect), glowRadius, [
    shades.light,
    shades.active,
  ]);
  painter.drawGlow(face, applyOpacity(shades.active, 0.5), radius, 5);
  painter.fillRect(face, backlight, radius - 2);
  painter.strokeRect(face, shades.light, radius - 2);
  return { label: shades.dark, detail: shades.dark };
}

function drawKey(painter: Painter, key: KeyShape): KeyTextColors {
  const { rect, radius } = key;
  painter.fillRect(rect, '#0C0B0A', radius);
  if (key.isPad) return drawRubberPad(painter, key);
  const face = insetRect(rect, 2);
  // A raised key shows its front edge; a pressed one sinks and hides it.
  const source =
    key.isLit || key.isTouched
      ? createVerticalGradient(face, ['#C2B9A2', '#E0D8C3', '#A0977F'], [0, 0.93, 0.96])
      : createVerticalGradient(face, ['#F7F0DD', '#D8CFB8', '#8F8773'], [0, FRONT_EDGE_START, 0.9]);
  painter.fillRect(face, source, radius - 2);
  const faceBottom = face.y + face.height * FRONT_EDGE_START - FRONT_EDGE_GAP;
  return { label: INK, detail: '#4A4439', faceBottom };
}

function drawScrew(painter: Painter, center: Point, angle: number): void {
  const head = createVerticalGradient(centerRect(center, 8, 8), ['#B9B5AA', '#625F58']);
  painter.fillCircle(center, 4.75, '#0C0B0A');
  painter.fillCircle(center, 3.75, head);
  painter.drawLine(getPolarPoint(center, 3, angle), getPolarPoint(center, -3, angle), INK, 1.2);
}

function drawPanelTrim(painter: Painter, panel: PanelShape): void {
  const { rect, radius, shades, title, titleRect: row } = panel;
  painter.strokeRect(rect, createVerticalGradient(rect, ['#6B6860', '#47453F']), radius);
  if (Math.min(rect.width, rect.height) >= 60) {
    const [right, bottom] = [rect.width - 9, rect.height - 9];
    drawScrew(painter, { x: 9, y: 9 }, 35);
    drawScrew(painter, { x: right, y: 9 }, 100);
    drawScrew(painter, { x: 9, y: bottom }, 130);
    drawScrew(painter, { x: right, y: bottom }, 5);
  }
  if (title === '') return;

  const style = { ...LEGEND, size: 11, letterSpacing: 0.14, color: CREAM, align: 'left' } as const;
  const stripeX = row.x + painter.drawText(title, row, style) + 12;
  const stripe = { x: stripeX, y: 16, width: row.x + row.width - stripeX, height: 2 };
  painter.fillRect(stripe, shades.active, 1);
}

export const retroTheme: ControlTheme = {
  labelText: { ...LEGEND, color: CREAM },
  keyText: { ...LEGEND, letterSpacing: 0.03 },
  radii: { button: 5, outline: 4, pad: 7, cell: 5, well: 4, panel: 4 },
  lineWidth: 2,
  lamps: { pitch: 12, fill: 0.55, isRound: false },
  titleMargin: { x: 24, y: 7 },
  hasFills: true,
  whiteKeyColors: ['#CFC5AC', '#F6EFDB'],
  drawFader: drawRetroFader,
  drawKnob: drawRetroKnob,
  drawDial: drawRetroDial,
  drawKey,
  needsIndicator: true,

  drawIndicator(painter, rect, { shades, isLit }) {
    const lamp = centerRect(getRectCenter(rect), Math.min(26, rect.width), 7);
    if (isLit) painter.drawGlow(insetRect(lamp, -2), shades.active, 4, 3.5);
    painter.fillRect(lamp, isLit ? mixWithBlack(shades.active, 0.55) : INK, 2.5);
    painter.fillRect(
      insetRect(lamp, 1.25),
      isLit ? mixWithWhite(shades.active, 0.15) : shades.border,
      1.5
    );
  },

  drawWell(painter, rect, shades, radius) {
    const glass = insetRect(rect, 3);
    painter.fillRect(rect, createVerticalGradient(rect, ['#22201D', '#6E6A61']), radius);
    painter.fillRect(glass, shades.track, radius - 2);
    const { x, y, width, height } = glass;
    const slant = Math.min(height * 0.5, width * 0.2);
    const glare = `M${x} ${y}h${width * 0.7}l${-slant} ${height}H${x}Z`;
    painter.drawPath(glare, '#FFFFFF05');
  },

  drawPanelGround(painter, rect, _shades, radius) {
    painter.drawClipped(rect, radius, () => {
      drawTexture(painter, 'brushedMetal', rect);
      painter.fillRect(rect, createVerticalGradient(rect, ['#00000014', '#00000055']));
    });
  },

  drawPanelTrim,
};
