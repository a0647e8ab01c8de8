import { clamp } from '@/core/common/math';
import { getBounds, insetRect, type Rect, type Size } from '@/core/surface/geometry';
import { palette } from '@/theme/tokens';
import type { Painter } from '../Painter';
import { getShades } from '../shades';
import type { ControlTheme } from '../themes/ControlTheme';
import { fitRadius } from '../themes/sharedParts';

const LABEL_HEIGHT = 20;
const MIN_LABELED_HEIGHT = 44;
const SEGMENT_PITCH = 10;
const SEGMENT_GAP = 2.5;
const MAX_SEGMENT_COUNT = 40;
const WARNING_LEVEL = 0.8;
const PEAK_LEVEL = 0.94;

interface MeterVisual {
  color: string;
  label: string;
  /** In 0..1. */
  level: number;
}

/** Segment 0 is at the bottom of an upright `bar`, and otherwise at its left. */
function getSegmentRect(bar: Rect, index: number, count: number, isUpright: boolean): Rect {
  const pitch = ((isUpright ? bar.height : bar.width) + SEGMENT_GAP) / count;
  const length = pitch - SEGMENT_GAP;
  return isUpright
    ? { ...bar, y: bar.y + (count - 1 - index) * pitch, height: length }
    : { ...bar, x: bar.x + index * pitch, width: length };
}

function getLitColor(segmentLevel: number, color: string): string {
  if (segmentLevel > PEAK_LEVEL) return palette.stateRecord;
  return segmentLevel > WARNING_LEVEL ? palette.stateSolo : color;
}

/** A bar of segments along the longer side, with the label below it. */
export function drawMeter(
  painter: Painter,
  { color, label, level }: MeterVisual,
  size: Size,
  theme: ControlTheme
): void {
  const shades = getShades(color);
  const isUpright = size.height > size.width;
  const labelHeight = label !== '' && size.height >= MIN_LABELED_HEIGHT ? LABEL_HEIGHT : 0;
  const well = { ...getBounds(size), height: size.height - labelHeight };
  const thickness = Math.min(well.width, well.height);
  const bar = insetRect(well, theme.hasFills ? Math.min(7, thickness * 0.2) : 0);
  const length = isUpright ? bar.height : bar.width;
  const segmentCount = clamp(Math.floor(length / SEGMENT_PITCH), 1, MAX_SEGMENT_COUNT);
  const litCount = Math.round(level * segmentCount);

  if (theme.hasFills) {
    theme.drawWell(painter, well, shades, fitRadius(well, Math.min(theme.radii.well, 8), 0.25));
  }
  for (let index = 0; index < segmentCount; index++) {
    const litColor = getLitColor((index + 1) / segmentCount, shades.active);
    const rect = getSegmentRect(bar, index, segmentCount, isUpright);
    painter.fillRect(rect, index < litCount ? litColor : shades.scale, 1.5);
  }
  if (labelHeight > 0) {
    painter.drawText(
      label,
      { ...well, y: well.height + 2, height: labelHeight - 2 },
      theme.labelText
    );
  }
}
