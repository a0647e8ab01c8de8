import { clamp } from '@/core/common/math';
import { getBounds, insetRect, type Rect, type Size } from '@/core/surface/geometry';
import { divideRect, splitRows } from '@/core/surface/splitRect';
import { getTempoGeometry } from '@/core/surface/controlGeometry/tempoGeometry';
import type { TempoVisual } from '@/core/surface/visuals';
import { palette } from '@/theme/tokens';
import type { Painter } from '../Painter';
import { drawSevenSegment } from '../sevenSegment';
import { applyOpacity, getShades, type Shades } from '../shades';
import type { ControlTheme } from '../themes/ControlTheme';
import { fitRadius } from '../themes/sharedParts';
import { drawButton } from './drawButton';

const CAPTION_HEIGHT = 16;
const LAMP_GAP = 4;
/** The width of five mono digits, such as 120.0, in ems. */
const TEMPO_WIDTH_EMS = 3.1;

function drawBeatLamps(
  painter: Painter,
  { beatsPerBar, beatIndex }: TempoVisual,
  row: Rect,
  { shades, theme }: { shades: Shades; theme: ControlTheme }
): void {
  divideRect(row, beatsPerBar, 1, LAMP_GAP).forEach((lamp, index) => {
    const radius = fitRadius(lamp, theme.radii.button);
    const isLit = index === beatIndex;
    if (isLit && theme.hasFills)
      painter.drawGlow(lamp, applyOpacity(shades.active, 0.5), radius, 4);
    painter.fillRect(lamp, isLit ? shades.active : shades.scale, radius);
  });
}

function drawDigits(painter: Painter, visual: TempoVisual, row: Rect, theme: ControlTheme): void {
  const { tempoText } = visual;
  const size = Math.min(row.height * 0.95, row.width / TEMPO_WIDTH_EMS, 96);
  if (theme.displayText) {
    const color = palette.textPrimary;
    painter.drawText(tempoText, row, { ...theme.displayText, font: 'mono', size, color });
    return;
  }
  // Four cells for every tempo, so that the digits stay in place.
  const digits = insetRect(row, (row.width - size * TEMPO_WIDTH_EMS * 0.9) / 2, 0);
  const { active } = getShades(visual.color);
  drawSevenSegment(painter, tempoText.padStart(5), digits, { color: active, align: 'left' });
}

function drawReadout(painter: Painter, visual: TempoVisual, well: Rect, theme: ControlTheme): void {
  const shades = getShades(visual.color);
  theme.drawWell(painter, well, shades, fitRadius(well, theme.radii.well, 0.25));
  const area = insetRect(well, clamp(well.width * 0.07, 2, 14), clamp(well.height * 0.09, 2, 14));
  const captionHeight = area.height >= 52 ? CAPTION_HEIGHT : 0;
  const lampHeight = clamp(area.height * 0.11, 3, 14);
  const gap = clamp(area.height * 0.05, 1, 6);
  const [digits, caption, lamps] = splitRows(area, ['fill', captionHeight, lampHeight], gap);
  drawDigits(painter, visual, digits, theme);
  if (captionHeight > 0) {
    const text = visual.statusText === '' ? 'BPM' : `BPM · ${visual.statusText}`;
    painter.drawText(text, caption, { ...theme.labelText, size: theme.labelText.size - 1 });
  }
  drawBeatLamps(painter, visual, lamps, { shades, theme });
}

export function drawTempo(
  painter: Painter,
  visual: TempoVisual,
  size: Size,
  theme: ControlTheme
): void {
  const { color, pressedKey, hasKeys } = visual;
  const geometry = getTempoGeometry(size);
  drawReadout(painter, visual, hasKeys ? geometry.readout : getBounds(size), theme);
  if (!hasKeys) return;
  const isRunning = visual.beatIndex !== undefined;
  const keys = [
    { key: 'slower', icon: 'minus', label: '' },
    { key: 'faster', icon: 'plus', label: '' },
    { key: 'tap', icon: 'gesture-tap', label: 'Tap' },
    { key: 'transport', icon: isRunning ? 'stop' : 'play', label: isRunning ? 'Stop' : 'Start' },
  ] as const;
  for (const { key, icon, label } of keys) {
    const isTouched = key === pressedKey;
    const isLit = key === 'transport' ? isRunning : isTouched;
    const look = { color, style: 'standard', hasIndicator: false, isLit, isTouched } as const;
    painter.drawAt(geometry[key], () =>
      drawButton(painter, { kind: 'button', icon, label, ...look }, geometry[key], theme)
    );
  }
}
