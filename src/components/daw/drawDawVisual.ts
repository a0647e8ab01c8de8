import type {
  DawButtonVisual,
  DawFaderVisual,
  DawVisual,
  StripVisual,
  TabVisual,
} from '@/core/controllers/daw/scene/dawVisuals';
import { DAW_FADER_OPTIONS } from '@/core/controllers/daw/scene/stripControls';
import { getFaderGeometry } from '@/core/surface/controlGeometry/faderGeometry';
import { centerRect, getBounds, insetRect, type Size } from '@/core/surface/geometry';
import { MAX_14_BIT } from '@/core/protocols/midi/messages';
import { palette } from '@/theme/tokens';
import { drawHostButton } from '@/components/host/drawHostButton';
import { drawControlVisual } from '@/components/surface/drawing/drawControlVisual';
import type { Painter } from '@/components/surface/drawing/Painter';
import { applyOpacity, getShades } from '@/components/surface/drawing/shades';
import type { ControlTheme } from '@/components/surface/drawing/themes/ControlTheme';
import { CONTROL_THEMES } from '@/components/surface/drawing/themes/controlThemes';
import { fitRadius } from '@/components/surface/drawing/themes/sharedParts';
import {
  drawBankPosition,
  drawBezel,
  drawColorBar,
  drawDisplayCell,
  drawMainDisplay,
} from './drawDisplays';
import { drawMeter, drawTimecode } from './drawReadouts';
import { drawJog, drawVpot } from './drawRotaries';

const STRIP_LABEL_HEIGHT = 28;
const DOT_PITCH = 9;
const MIN_MARK_DISTANCE = 14;
const MIN_LONG_LABEL_WIDTH = 64;
const SHORT_LABELS = new Map([
  ['Instrument', 'Inst'],
  ['Dynamics', 'Dyn'],
]);

/** The theme's panel without its title and screws, which would lie under the controls. */
function drawCardBackground(
  painter: Painter,
  size: Size,
  color: string,
  theme: ControlTheme
): number {
  const bounds = getBounds(size);
  const shades = getShades(color);
  const radius = Math.min(14, fitRadius(bounds, theme.radii.panel, 0.25));
  theme.drawPanelGround(painter, bounds, shades, radius);
  painter.strokeRect(bounds, applyOpacity(shades.active, theme.hasFills ? 0.13 : 0.22), radius);
  return radius;
}

function drawStrip(painter: Painter, visual: StripVisual, size: Size, theme: ControlTheme): void {
  const bounds = getBounds(size);
  const shades = getShades(visual.color);
  const radius = drawCardBackground(painter, size, visual.color, theme);
  if (visual.isSelected) {
    if (theme.hasFills) painter.fillRect(bounds, applyOpacity(shades.active, 0.09), radius);
    painter.strokeRect(bounds, applyOpacity(shades.active, 0.75), radius);
  }
  const labelRow = { ...bounds, y: size.height - STRIP_LABEL_HEIGHT, height: STRIP_LABEL_HEIGHT };
  painter.drawText(
    visual.label,
    labelRow,
    visual.isLabelDimmed
      ? { font: 'medium', size: 11, color: palette.textSecondary }
      : { font: 'bold', size: 13, color: shades.light }
  );
  visual.dotColors.forEach((color, index) => {
    painter.fillCircle({ x: 7.5, y: 9 + index * DOT_PITCH }, 3.2, color);
  });
}

/** In the margin to the left of the fader's frame, which a narrow fader's cap fills. */
function drawScaleLabel(painter: Painter, text: string, y: number, size: number): void {
  const style = { font: 'mono', size, align: 'right', color: palette.textSecondary } as const;
  painter.drawText(text, centerRect({ x: -7.5, y }, 12, 12), style);
}

/** As on a console, marks below 0 dB have no sign. */
function drawFaderScale(
  painter: Painter,
  { unityPosition = 0, scale }: DawFaderVisual,
  size: Size
): void {
  const { travel } = getFaderGeometry(size, DAW_FADER_OPTIONS);
  const getY = (position: number): number => size.height / 2 + travel * (0.5 - position);
  const unityY = getY(unityPosition);
  drawScaleLabel(painter, '0', unityY, 10);
  if (scale.length === 0) return;
  painter.drawCached(
    `scale ${size.height} ${unityY} ${scale.map(({ value }) => value).join()}`,
    (part) => {
      let previousY = -Infinity;
      for (const { gainDb, value } of scale) {
        const y = getY(value / MAX_14_BIT);
        if (Math.min(y - previousY, Math.abs(y - unityY)) < MIN_MARK_DISTANCE) continue;
        previousY = y;
        drawScaleLabel(part, gainDb > 0 ? `+${gainDb}` : String(-gainDb), y, 9);
      }
    }
  );
}

function shortenLabel(visual: DawButtonVisual, { width }: Size): DawButtonVisual {
  const label = width < MIN_LONG_LABEL_WIDTH ? SHORT_LABELS.get(visual.label) : undefined;
  return label ? { ...visual, label } : visual;
}

/** On the corner, where it covers no part of a long label. */
function drawLockBadge(painter: Painter, { width }: Size): void {
  const center = { x: width - 4.5, y: 3.5 };
  painter.fillCircle(center, 6.5, palette.accentSurface);
  painter.drawIcon('lock', center, 9, palette.accentText);
}

function drawTab(painter: Painter, visual: TabVisual, size: Size, theme: ControlTheme): void {
  const bounds = getBounds(size);
  const { isSelected } = visual;
  if (isSelected && visual.kind === 'tab') {
    const underline = centerRect({ x: size.width / 2, y: size.height - 7 }, 32, 3);
    painter.fillRect(underline, getShades(visual.color).active, 1.5);
  } else if (isSelected) {
    const radius = Math.min(10, theme.radii.button);
    if (theme.hasFills) painter.fillRect(bounds, palette.surfaceControl, radius);
    painter.strokeRect(bounds, '#55555D', radius);
  }
  const textArea = { ...insetRect(bounds, 1), y: visual.kind === 'tab' ? -2 : 1 };
  painter.drawText(visual.label, textArea, {
    font: isSelected ? 'bold' : 'medium',
    size: 13,
    color: isSelected ? palette.textPrimary : palette.textSecondary,
  });
}

/** The `DrawVisual` of the DAW Surface. Faders and buttons are the surface engine's own. */
export function drawDawVisual(painter: Painter, visual: DawVisual, size: Size): void {
  const theme = CONTROL_THEMES[painter.themeId];
  const bounds = getBounds(size);
  switch (visual.kind) {
    case 'fader':
      drawFaderScale(painter, visual, size);
      return drawControlVisual(painter, visual, size);
    case 'button':
      drawHostButton(painter, shortenLabel(visual, size), size);
      if (visual.hasLockBadge) drawLockBadge(painter, size);
      return;
    case 'vpot':
      return drawVpot(painter, visual, size, theme);
    case 'jog':
      return drawJog(painter, visual, size, theme);
    case 'meter':
      return drawMeter(painter, visual, size, theme);
    case 'displayCell':
      return drawDisplayCell(painter, visual, size);
    case 'mainDisplay':
      return drawMainDisplay(painter, visual, size, theme);
    case 'bankPosition':
      return drawBankPosition(painter, visual, size, theme);
    case 'timecode':
      return drawTimecode(painter, visual, size, theme);
    case 'strip':
      return drawStrip(painter, visual, size, theme);
    case 'tab':
    case 'segment':
      return drawTab(painter, visual, size, theme);
    case 'bezel':
      return drawBezel(painter, size, theme);
    case 'card':
      drawCardBackground(painter, size, 'neutral', theme);
      return;
    case 'masterLabel':
      painter.drawText('Master', bounds, { font: 'bold', size: 12, color: palette.textPrimary });
      return drawColorBar(painter, size, 'neutral');
    case 'heading':
      painter.drawText(
        visual.text,
        { ...bounds, x: 2, y: 1 },
        {
          font: 'bold',
          size: 10,
          letterSpacing: 0.08,
          isUppercase: true,
          align: 'left',
          color: palette.textTertiary,
        }
      );
  }
}
