import { getBounds, insetRect, type Rect, type Size } from '@/core/surface/geometry';
import {
  getKeyswitchCell,
  getKeyswitchGeometry,
  getScrollThumbHeight,
  getVisibleKeyswitchRange,
  type KeyswitchGeometry,
} from '@/core/surface/controlGeometry/keyswitchGeometry';
import type { KeyswitchVisual } from '@/core/surface/visuals';
import type { Painter } from '../Painter';
import { getShades } from '../shades';
import type { ControlTheme } from '../themes/ControlTheme';
import { fitRadius } from '../themes/sharedParts';
import { drawKeyLegend } from './drawButton';

const SCROLL_TRACK_WIDTH = 10;

function drawCells(
  painter: Painter,
  visual: KeyswitchVisual,
  geometry: KeyswitchGeometry,
  theme: ControlTheme
): void {
  const { startIndex, endIndex } = getVisibleKeyswitchRange(geometry, visual.scrollOffset);
  visual.entries.slice(startIndex, endIndex).forEach((entry, offset) => {
    const cell = getKeyswitchCell(geometry, startIndex + offset, visual.scrollOffset);
    const rect = getBounds(cell);
    const key = {
      rect,
      radius: fitRadius(rect, theme.radii.cell, 0.35),
      shades: getShades(entry.color ?? visual.color),
      isLit: startIndex + offset === visual.selectedIndex,
      isTouched: false,
      // Where a lit key shows only a small lamp, a backlit pad makes the selection obvious.
      isPad: theme.needsIndicator ?? false,
    };
    painter.drawAt(cell, () => {
      const colors = theme.drawKey(painter, key);
      const legend = { ...entry, hasIndicator: false };
      drawKeyLegend(painter, legend, { area: insetRect(rect, 6, 2), key, colors, theme });
    });
  });
}

function drawScrollBar(
  painter: Painter,
  visual: KeyswitchVisual,
  geometry: KeyswitchGeometry,
  bar: Rect
): void {
  const shades = getShades(visual.color);
  const track = insetRect(bar, Math.max(0, bar.width - SCROLL_TRACK_WIDTH) / 2, 0);
  const height = getScrollThumbHeight(geometry);
  const y = (visual.scrollOffset / geometry.maxScrollOffset) * (track.height - height);
  painter.fillRect(track, shades.idle, track.width / 2);
  painter.fillRect({ ...track, y, height }, shades.active, track.width / 2);
}

export function drawKeyswitch(
  painter: Painter,
  visual: KeyswitchVisual,
  size: Size,
  theme: ControlTheme
): void {
  const bounds = getBounds(size);
  if (visual.entries.length === 0) {
    theme.drawWell(painter, bounds, getShades(visual.color), fitRadius(bounds, theme.radii.well));
    painter.drawText('No keyswitches yet', insetRect(bounds, 8), theme.labelText);
    return;
  }
  const geometry = getKeyswitchGeometry(size, visual.entries.length, visual.columnCount);
  if (!geometry.scrollBar) {
    drawCells(painter, visual, geometry, theme);
    return;
  }
  painter.drawClipped(insetRect(bounds, -8, 0), 0, () =>
    drawCells(painter, visual, geometry, theme)
  );
  drawScrollBar(painter, visual, geometry, geometry.scrollBar);
}
