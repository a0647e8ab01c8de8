import { clamp } from '@/core/common/math';
import { alignCaptions, type CaptionLayout, type Captions, stackCaptions } from './captionLayout';
import type { Point, Size } from '../geometry';

export interface FaderGeometry extends CaptionLayout {
  isHorizontal: boolean;
  /** The body's extent along the fader's axis. */
  length: number;
  /** The body's extent across the axis. */
  breadth: number;
  capLength: number;
  /** The distance between the cap's centers at positions 0 and 1. */
  travel: number;
}

export function getFaderGeometry(
  size: Size,
  options: Captions & { isHorizontal: boolean }
): FaderGeometry {
  const { isHorizontal } = options;
  const layout = isHorizontal ? alignCaptions(size, options) : stackCaptions(size, options);
  const length = isHorizontal ? layout.body.width : layout.body.height;
  const breadth = isHorizontal ? layout.body.height : layout.body.width;
  const capLength = Math.min(clamp(length * 0.13, 28, 48), length * 0.25, breadth);
  return { ...layout, isHorizontal, length, breadth, capLength, travel: length - capLength };
}

/** The position whose cap is centered on `point`. Beyond the ends it is outside 0..1. */
export function getFaderPositionAt(geometry: FaderGeometry, point: Point): number {
  const { body, isHorizontal, capLength, travel } = geometry;
  const distance = isHorizontal ? point.x - body.x : body.y + body.height - point.y;
  return (distance - capLength / 2) / travel;
}
