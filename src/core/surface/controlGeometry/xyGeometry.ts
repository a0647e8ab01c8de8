import { normalizeValue } from '@/core/common/math';
import { insetRect, type Point, type Rect, type Size } from '../geometry';

const READOUT_HEIGHT = 24;

export interface XyGeometry {
  /** The row with both axes' labels and values. Absent in a small frame, or without `showsValues`. */
  readout?: Rect;
  field: Rect;
  /** Where the center of the puck can be. */
  travel: Rect;
  puckRadius: number;
}

export function getXyGeometry({ width, height }: Size, showsValues = true): XyGeometry {
  const top = showsValues && width >= 100 && height >= 96 ? READOUT_HEIGHT : 0;
  const field = { x: 0, y: top, width, height: height - top };
  const puckRadius = Math.min(18, Math.min(field.width, field.height) / 6);
  return {
    readout: top ? { x: 0, y: 0, width, height: top - 4 } : undefined,
    field,
    travel: insetRect(field, puckRadius),
    puckRadius,
  };
}

/** Both positions in 0..1; y is 0 at the bottom. */
export function getXyPositionAt({ travel }: XyGeometry, point: Point): Point {
  return {
    x: normalizeValue(point.x, travel.x, travel.x + travel.width),
    y: normalizeValue(point.y, travel.y + travel.height, travel.y),
  };
}

export function getXyPuckCenter({ travel }: XyGeometry, position: Point): Point {
  return {
    x: travel.x + position.x * travel.width,
    y: travel.y + (1 - position.y) * travel.height,
  };
}
