import { clamp } from '@/core/common/math';
import {
  centerRect,
  getBounds,
  getRectCenter,
  type Rect,
  type Size,
} from '@/core/surface/geometry';
import { splitColumns } from '@/core/surface/splitRect';
import type { BarVisual } from '@/core/surface/visuals';
import type { Painter } from '../Painter';
import { getShades } from '../shades';
import type { ControlTheme } from '../themes/ControlTheme';
import { fitRadius } from '../themes/sharedParts';

const LABEL_GAP = 8;
/** Of the width, beside a label. */
const BAR_FRACTION = 0.38;

/** A track that is filled from the left up to `level`, in 0..1. */
export function drawLevelTrack(
  painter: Painter,
  track: Rect,
  level: number,
  look: { color: string; trackColor: string; theme: ControlTheme }
): void {
  const radius = fitRadius(track, look.theme.radii.button);
  painter.fillRect(track, look.trackColor, radius);
  painter.fillRect({ ...track, width: track.width * level }, look.color, radius);
}

/** One row: the label, and a bar at its right. */
export function drawBar(
  painter: Painter,
  { color, label, level, notice }: BarVisual,
  size: Size,
  theme: ControlTheme
): void {
  const bounds = getBounds(size);
  const shades = getShades(color);
  const [labelRect, column] = splitColumns(bounds, ['fill', size.width * BAR_FRACTION], LABEL_GAP);
  const area = label === '' ? bounds : column;
  painter.drawText(label, labelRect, { ...theme.labelText, align: 'left' });
  if (notice !== undefined) {
    painter.drawText(notice, area, { ...theme.labelText, align: 'right' });
    return;
  }
  const thickness = theme.hasFills ? clamp(size.height * 0.3, 3, 12) : 2;
  const track = centerRect(getRectCenter(area), area.width, thickness);
  drawLevelTrack(painter, track, level, { color: shades.active, trackColor: shades.scale, theme });
}
