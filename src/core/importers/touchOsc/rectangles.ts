import type { Rect } from '../../surface/geometry';

export function getArea({ width, height }: Rect): number {
  return width * height;
}

/** Undefined when the rectangles share no area. */
export function getIntersection(first: Rect, second: Rect): Rect | undefined {
  const x = Math.max(first.x, second.x);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  if (width <= 0) return undefined;
  const y = Math.max(first.y, second.y);
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return height > 0 ? { x, y, width, height } : undefined;
}

/** The fraction of `rect` that `cover` overlaps. */
export function getCoveredRatio(rect: Rect, cover: Rect): number {
  const intersection = getIntersection(rect, cover);
  return intersection ? getArea(intersection) / getArea(rect) : 0;
}

/** True when `container` covers nearly all of `rect`. Authors place controls by eye. */
export function isInside(rect: Rect, container: Rect): boolean {
  return getCoveredRatio(rect, container) > 0.9;
}

export function getUnion(first: Rect, second: Rect): Rect {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  const width = Math.max(first.x + first.width, second.x + second.width) - x;
  return { x, y, width, height: Math.max(first.y + first.height, second.y + second.height) - y };
}

/** The largest rectangle in `rect` that `obstacle` does not overlap. Its area can be 0. */
export function getLargestRemainder(rect: Rect, obstacle: Rect): Rect {
  const right = obstacle.x + obstacle.width;
  const bottom = obstacle.y + obstacle.height;
  return [
    { ...rect, height: Math.max(0, obstacle.y - rect.y) },
    { ...rect, y: bottom, height: Math.max(0, rect.y + rect.height - bottom) },
    { ...rect, width: Math.max(0, obstacle.x - rect.x) },
    { ...rect, x: right, width: Math.max(0, rect.x + rect.width - right) },
  ].reduce((largest, candidate) => (getArea(candidate) > getArea(largest) ? candidate : largest));
}
