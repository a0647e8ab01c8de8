import type { Rect } from '@/core/surface/geometry';

const MIN_REMAINING_RATIO = 0.4;
/** Bounds the search, which each obstacle could otherwise multiply. */
const MAX_CANDIDATE_COUNT = 8;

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

function listRemainders(rect: Rect, obstacle: Rect): Rect[] {
  const right = obstacle.x + obstacle.width;
  const bottom = obstacle.y + obstacle.height;
  return [
    { ...rect, height: obstacle.y - rect.y },
    { ...rect, y: bottom, height: rect.y + rect.height - bottom },
    { ...rect, width: obstacle.x - rect.x },
    { ...rect, x: right, width: rect.x + rect.width - right },
  ];
}

/**
 * The largest usable rectangle in `rect` that is clear of `obstacles`. An obstacle that would leave
 * too little is ignored, so the result is `rect` itself when none can be avoided.
 */
export function findLargestRemainder(
  rect: Rect,
  obstacles: readonly Rect[],
  isUsable: (remainder: Rect) => boolean = () => true
): Rect {
  const minArea = getArea(rect) * MIN_REMAINING_RATIO;
  let candidates = [rect];
  for (const obstacle of obstacles.filter((other) => getIntersection(rect, other))) {
    const remainders = candidates
      .flatMap((candidate) =>
        getIntersection(candidate, obstacle) ? listRemainders(candidate, obstacle) : candidate
      )
      .filter((remainder) => getArea(remainder) >= minArea && isUsable(remainder))
      .sort((first, second) => getArea(second) - getArea(first));
    if (remainders.length > 0) candidates = remainders.slice(0, MAX_CANDIDATE_COUNT);
  }
  return candidates[0] ?? rect;
}
