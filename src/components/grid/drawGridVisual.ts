import { getBounds, insetRect, type Size } from '@/core/surface/geometry';
import { palette, radii } from '@/theme/tokens';
import { drawHostButton } from '@/components/host/drawHostButton';
import { BACKGROUND_COLORS } from '@/components/surface/drawing/backdrop';
import { drawControlVisual } from '@/components/surface/drawing/drawControlVisual';
import type { Painter } from '@/components/surface/drawing/Painter';
import { applyOpacity, getShades } from '@/components/surface/drawing/shades';
import { measureTextWidth } from '@/components/surface/drawing/text';
import { CONTROL_THEMES } from '@/components/surface/drawing/themes/controlThemes';
import { fitRadius } from '@/components/surface/drawing/themes/sharedParts';
import { drawGridPad, getPadRadius } from './drawGridPad';
import { drawTempo } from './drawTempo';
import { drawWell } from './drawWell';
import {
  FADER_INSET,
  type GridButtonVisual,
  type GridFaderVisual,
  type GridVisual,
  type HostLampVisual,
  splitFaderSlot,
  UNLIT_PAD,
} from '@/core/controllers/grid/scene/gridVisuals';

const LAMP_RADIUS = 4;
const LAMP_TEXT_OFFSET = 14;
const LAMP_STYLES: Record<HostLampVisual['status'], { label: string; color: string }> = {
  waiting: { label: 'No host', color: palette.statusWaiting },
  lost: { label: 'Lost', color: palette.statusLost },
  connected: { label: 'Host', color: palette.statusConnected },
};

/** Fades what has been drawn within `size`. */
export function dimControl(painter: Painter, size: Size): void {
  painter.fillRect(getBounds(size), applyOpacity(BACKGROUND_COLORS[painter.themeId], 0.55));
}

function drawButton(painter: Painter, visual: GridButtonVisual, size: Size): void {
  const bounds = getBounds(size);
  const maxRadius = CONTROL_THEMES[painter.themeId].radii.button;
  const radius = fitRadius(bounds, maxRadius, maxRadius > radii.card ? 0.5 : 0.25);
  drawHostButton(painter, visual.button, size);
  if (visual.outlineColor) painter.strokeRect(bounds, visual.outlineColor, radius, 1.5);
  if (visual.isDimmed) dimControl(painter, size);
}

function drawFader(painter: Painter, visual: GridFaderVisual, size: Size): void {
  const { fader, sideCaptions, isDimmed } = visual;
  if (!fader) return drawGridPad(painter, UNLIT_PAD, size);
  const bounds = getBounds(size);
  const shades = getShades(fader.color);
  const radius = getPadRadius(painter.themeId, size);
  painter.fillRect(bounds, shades.tint, radius);
  painter.strokeRect(bounds, shades.border, radius);
  const areas = splitFaderSlot(bounds);
  if (sideCaptions) {
    const style = { font: 'semibold', size: 12, color: palette.textSecondary } as const;
    painter.drawText(sideCaptions.label, areas.label, style);
    painter.drawText(sideCaptions.valueText, areas.value, { ...style, color: palette.textPrimary });
  }
  const body = sideCaptions ? areas.fader : insetRect(bounds, FADER_INSET);
  painter.drawAt(body, () => drawControlVisual(painter, fader, body));
  if (isDimmed) dimControl(painter, size);
}

function drawHostLamp(painter: Painter, { status, ledColor }: HostLampVisual, size: Size): void {
  const { label, color } = LAMP_STYLES[status];
  const bounds = getBounds(size);
  drawWell(painter, size);
  const style = { font: 'semibold', size: 12, color: palette.textSecondary } as const;
  const textWidth = measureTextWidth(label, style);
  const x = (size.width - textWidth - LAMP_TEXT_OFFSET) / 2;
  painter.fillCircle({ x: x + LAMP_RADIUS, y: size.height / 2 }, LAMP_RADIUS, ledColor ?? color);
  painter.drawText(label, { ...bounds, x: x + LAMP_TEXT_OFFSET, width: textWidth + 1 }, style);
}

export function drawGridVisual(painter: Painter, visual: GridVisual, size: Size): void {
  switch (visual.kind) {
    case 'gridPad':
      return drawGridPad(painter, visual, size);
    case 'gridButton':
      return drawButton(painter, visual, size);
    case 'gridFader':
      return drawFader(painter, visual, size);
    case 'hostLamp':
      return drawHostLamp(painter, visual, size);
    case 'tempo':
      return drawTempo(painter, visual, size);
  }
}
