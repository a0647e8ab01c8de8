import { clamp } from '@/core/common/math';
import { centerRect, containsPoint, insetRect, type Point, type Rect } from './geometry';
import type { PointerBehavior, SurfaceControl, SurfaceScene } from './scene';

const CELLS_PER_SIDE = 16;

export interface HitTarget {
  control: SurfaceControl<unknown>;
  behavior: PointerBehavior;
  area: Rect;
}

export interface HitIndex {
  /** The frontmost control whose touch area contains `point`. */
  findTarget: (point: Point) => HitTarget | undefined;
  /** The nearest control that would contain `point` if it were `targetSize` wide and high. */
  findNearTarget: (point: Point, targetSize: number) => HitTarget | undefined;
}

function getDistanceToRect(rect: Rect, { x, y }: Point): number {
  return Math.hypot(
    x - clamp(x, rect.x, rect.x + rect.width),
    y - clamp(y, rect.y, rect.y + rect.height)
  );
}

function enlargeRect(rect: Rect, minSide: number): Rect {
  const getInset = (side: number): number => Math.min(0, (side - minSide) / 2);
  return insetRect(rect, getInset(rect.width), getInset(rect.height));
}

/** Buckets the touchable controls in a uniform grid, so that a lookup reads only a few of them. */
export function createHitIndex(scene: SurfaceScene<unknown>): HitIndex {
  const cells = Array.from({ length: CELLS_PER_SIDE ** 2 }, (): HitTarget[] => []);
  const toCell = (coordinate: number, length: number): number =>
    clamp(Math.floor((coordinate / length) * CELLS_PER_SIDE), 0, CELLS_PER_SIDE - 1);

  function visitCells(rect: Rect, visit: (cell: HitTarget[]) => void): void {
    const firstColumn = toCell(rect.x, scene.width);
    const lastColumn = toCell(rect.x + rect.width, scene.width);
    const lastRow = toCell(rect.y + rect.height, scene.height);
    for (let row = toCell(rect.y, scene.height); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        visit(cells[row * CELLS_PER_SIDE + column] ?? []);
      }
    }
  }

  for (const control of [...scene.controls].reverse()) {
    if (!control.behavior) continue;
    const target = { control, behavior: control.behavior, area: control.hitFrame ?? control.frame };
    visitCells(target.area, (cell) => cell.push(target));
  }

  return {
    findTarget(point) {
      const index = toCell(point.y, scene.height) * CELLS_PER_SIDE + toCell(point.x, scene.width);
      return cells[index]?.find((target) => containsPoint(target.area, point));
    },
    findNearTarget(point, targetSize) {
      let nearest: HitTarget | undefined;
      let nearestDistance = Infinity;
      visitCells(centerRect(point, targetSize, targetSize), (cell) => {
        for (const target of cell) {
          const distance = getDistanceToRect(target.area, point);
          if (distance >= nearestDistance) continue;
          if (!containsPoint(enlargeRect(target.area, targetSize), point)) continue;
          nearest = target;
          nearestDistance = distance;
        }
      });
      return nearest;
    },
  };
}
