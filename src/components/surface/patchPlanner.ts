import type { Clock } from '@/core/common/clock';
import { insetRect, type Rect } from '@/core/surface/geometry';

/** A changed control that stays unchanged for this long counts as idle. */
const IDLE_TIMEOUT_MS = 500;
/** The base is drawn again once idle patches have cost this many draws per control of the scene. */
const IDLE_DRAWS_PER_CONTROL = 2;
const MAX_PATCH_COUNT = 48;
/** Two rectangles merge when their union is at most this much larger than their summed areas. */
const MAX_MERGE_RATIO = 1.15;

interface ControlChange {
  /** Where the base layer shows the control. */
  baseBounds: Rect | undefined;
  bounds: Rect | undefined;
  timeMs: number;
}

/** A rectangle of the scene to draw over the base layer. */
export interface Patch<TItem> {
  rect: Rect;
  /** Every item that reaches into `rect`, back to front. */
  items: TItem[];
}

/** Tracks where the scene differs from the base layer. All rectangles are in scene coordinates. */
export interface PatchPlanner {
  markChanged: (key: string, previousBounds: Rect | undefined, bounds: Rect | undefined) => void;
  markAllChanged: () => void;
  /**
   * Returns the patches that bring the base layer up to date, each enlarged by `padding`.
   * Undefined: drawing the base layer again costs less, and the caller must do so.
   */
  planPatches: <TItem extends { bounds: Rect }>(
    items: readonly TItem[],
    padding: number
  ) => Patch<TItem>[] | undefined;
}

const getArea = ({ width, height }: Rect): number => width * height;

function uniteRects(first: Rect, second: Rect): Rect {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  const width = Math.max(first.x + first.width, second.x + second.width) - x;
  const height = Math.max(first.y + first.height, second.y + second.height) - y;
  return { x, y, width, height };
}

function addRect(rects: Rect[], rect: Rect): void {
  for (const [index, other] of rects.entries()) {
    const union = uniteRects(other, rect);
    if (getArea(union) <= (getArea(other) + getArea(rect)) * MAX_MERGE_RATIO) {
      rects[index] = union;
      return;
    }
  }
  rects.push(rect);
}

function filterIntersecting<TItem extends { bounds: Rect }>(
  items: readonly TItem[],
  { x, y, width, height }: Rect
): TItem[] {
  const right = x + width;
  const bottom = y + height;
  return items.filter(
    ({ bounds }) =>
      bounds.y < bottom &&
      bounds.y + bounds.height > y &&
      bounds.x < right &&
      bounds.x + bounds.width > x
  );
}

export function createPatchPlanner(clock: Pick<Clock, 'getTimeMs'>): PatchPlanner {
  const changes = new Map<string, ControlChange>();
  let isBaseValid = false;
  let idleDrawCount = 0;

  function listChangedRects(): Rect[] | undefined {
    const idleBeforeMs = clock.getTimeMs() - IDLE_TIMEOUT_MS;
    const rects: Rect[] = [];
    for (const { baseBounds, bounds, timeMs } of changes.values()) {
      if (timeMs < idleBeforeMs) idleDrawCount++;
      if (baseBounds) addRect(rects, baseBounds);
      if (bounds) addRect(rects, bounds);
      if (rects.length > MAX_PATCH_COUNT) return undefined;
    }
    return rects;
  }

  function findCheaperPatches<TItem extends { bounds: Rect }>(
    items: readonly TItem[],
    padding: number
  ): Patch<TItem>[] | undefined {
    if (!isBaseValid || changes.size >= items.length) return undefined;
    const rects = listChangedRects();
    if (!rects || idleDrawCount > items.length * IDLE_DRAWS_PER_CONTROL) return undefined;
    const patches = rects.map((changedRect) => {
      const rect = insetRect(changedRect, -padding);
      // The clip rounds to whole pixels, and antialiasing reaches beyond an item's bounds.
      return { rect, items: filterIntersecting(items, insetRect(rect, -padding)) };
    });
    const drawCount = patches.reduce((sum, patch) => sum + patch.items.length, 0);
    return drawCount < items.length ? patches : undefined;
  }

  return {
    markChanged(key, previousBounds, bounds) {
      if (!isBaseValid) return;
      const change = changes.get(key);
      const baseBounds = change ? change.baseBounds : previousBounds;
      changes.set(key, { baseBounds, bounds, timeMs: clock.getTimeMs() });
    },
    markAllChanged() {
      isBaseValid = false;
    },
    planPatches(items, padding) {
      const patches = findCheaperPatches(items, padding);
      if (patches) return patches;
      changes.clear();
      isBaseValid = true;
      idleDrawCount = 0;
      return undefined;
    },
  };
}
