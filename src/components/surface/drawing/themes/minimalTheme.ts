import { centerRect } from '@/core/surface/geometry';
import { palette } from '@/theme/tokens';
import type { Painter } from '../Painter';
import { BLACK, WHITE } from '../shades';
import type { ControlTheme, FaderShape, KnobShape } from './ControlTheme';
import {
  drawKnobArcs,
  drawKnobPointer,
  drawUnityMark,
  getSlotRect,
  getValueRect,
  ORIGIN,
} from './sharedParts';

const HAIRLINE_COLOR = '#5C5C63';

function drawFader(painter: Painter, fader: FaderShape): void {
  const { shades, isTouched } = fader;
  const markerColor = isTouched ? shades.light : WHITE;
  const center = { x: 0, y: fader.capY };
  drawUnityMark(painter, fader);
  painter.fillRect(getSlotRect(fader, 1, 10), HAIRLINE_COLOR);
  painter.fillRect(getValueRect(fader, getSlotRect(fader, isTouched ? 3 : 2, 10)), shades.active);
  if (fader.isSlim) {
    const radius = Math.min(isTouched ? 8 : 6, fader.capLength / 2);
    painter.fillCircle(center, radius, BLACK);
    painter.strokeCircle(center, radius, markerColor, 1.5);
  } else {
    const width = Math.min(fader.breadth, isTouched ? 40 : 32);
    painter.fillRect(centerRect(center, width, isTouched ? 3 : 2), markerColor);
  }
}

function drawDial(painter: Painter, knob: KnobShape): void {
  const color = knob.isTouched ? knob.shades.light : WHITE;
  drawKnobPointer(painter, knob, { from: 0, to: 1, color, width: 1.5 });
  painter.fillCircle(ORIGIN, 2.25, color);
}

function drawKnob(painter: Painter, knob: KnobShape): void {
  const radius = knob.radius * 0.95;
  const width = knob.isTouched ? 3 : 2;
  drawKnobArcs(
    painter,
    { ...knob, radius, isTouched: false },
    { trackColor: HAIRLINE_COLOR, trackWidth: 1, source: knob.shades.active, width }
  );
  drawDial(painter, { ...knob, radius: radius - 1 });
}

export const minimalTheme: ControlTheme = {
  labelText: { font: 'medium', size: 12, color: palette.textSecondary },
  keyText: { font: 'medium', size: 13 },
  valueColor: WHITE,
  displayText: { font: 'light', size: 30 },
  radii: { button: 0, outline: Infinity, pad: 0, cell: 0, well: 0, panel: 0 },
  lineWidth: 1.5,
  lamps: { pitch: 6, fill: 0.25, isRound: false },
  titleMargin: { x: 12, y: 4 },
  hasFills: false,
  whiteKeyColors: [BLACK, BLACK],
  drawFader,
  drawKnob,
  drawDial,

  drawKey(painter, { rect, radius, shades, isLit, isTouched }) {
    if (!isLit) {
      painter.strokeRect(rect, isTouched ? WHITE : HAIRLINE_COLOR, radius);
      return { label: isTouched ? WHITE : palette.textSecondary, detail: palette.textTertiary };
    }
    painter.strokeRect(rect, isTouched ? shades.light : shades.active, radius, 2);
    if (radius === 0 && Math.min(rect.width, rect.height) >= 28) {
      painter.fillRect({ x: rect.x + 6, y: rect.y + 6, width: 6, height: 6 }, shades.active);
    }
    return { label: shades.light, detail: palette.textSecondary };
  },

  drawWell(painter, rect) {
    if (rect.height > 2) painter.strokeRect(rect, HAIRLINE_COLOR);
    else painter.fillRect(rect, HAIRLINE_COLOR);
  },

  drawPanelGround: (painter, rect) => painter.fillRect(rect, BLACK),

  drawPanelTrim(painter, { rect, shades, title, titleRect }) {
    if (title === '') {
      painter.strokeRect(rect, palette.borderDefault);
      return;
    }
    const rule = { x: 12, y: 27, width: rect.width - 24, height: 1 };
    painter.drawText(title, titleRect, { font: 'medium', size: 13, color: WHITE, align: 'left' });
    painter.fillRect(rule, HAIRLINE_COLOR);
    painter.fillRect({ ...rule, width: Math.min(32, rule.width) }, shades.active);
  },
};
