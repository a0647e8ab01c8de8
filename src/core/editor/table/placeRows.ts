/** Finds frames for the modules that pasted rows add. */

import { MAX_PAGE_SIZE } from '@/core/common/limits';
import type { ControllerPage } from '@/core/document/documentSchema';
import {
  containsFrame,
  intersectsFrame,
  type LayoutFrame,
} from '@/core/document/layout/layoutFrames';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { MODULE_GAP } from '../edits/placement';
import { hasIconField } from './tableRows';

/** In grid units. A narrower button has no room for its label. */
const MIN_KEY_WIDTH = 7;

/** The first `count` cells after `first`, in the grid that `first` is part of, that are free. */
function listFreeCells(
  first: LayoutFrame,
  count: number,
  area: { left: number; width: number; height: number },
  obstacles: readonly ControlModule[]
): LayoutFrame[] {
  const { w, h } = first;
  const left = area.left + ((first.x - area.left) % (w + MODULE_GAP));
  const cells: LayoutFrame[] = [];
  for (let y = first.y; y + h <= area.height && cells.length < count; y += h + MODULE_GAP) {
    const rowObstacles = obstacles.filter((other) => other.y < y + h && y < other.y + other.h);
    const startX = y === first.y ? first.x + w + MODULE_GAP : left;
    for (let x = startX; x + w <= area.width && cells.length < count; x += w + MODULE_GAP) {
      const cell = { x, y, w, h };
      const isBlocked = rowObstacles.some(
        (other) =>
          intersectsFrame(other, cell) &&
          !(other.kind === 'panel' && containsFrame(other, cell) && containsFrame(other, first))
      );
      if (!isBlocked) cells.push(cell);
    }
  }
  return cells;
}

/** The frame of `source`, and then narrower ones. A pad stays square. */
function listCandidateFrames({ x, y, w, h, kind }: ControlModule): LayoutFrame[] {
  return Array.from({ length: Math.max(1, w - MIN_KEY_WIDTH + 1) }, (_, index) => ({
    x,
    y,
    w: w - index,
    h: kind === 'pad' ? Math.min(h, w - index) : h,
  }));
}

export interface RowPlacement {
  /** The frame of the last module of the table, which the new ones follow. */
  lastFrame: LayoutFrame;
  frames: LayoutFrame[];
  pageHeight: number;
}

/**
 * Continues the grid of `modules` by `count` frames. A single button or pad narrows when all then
 * fit; otherwise the page grows downward. Undefined when even the highest page has no room.
 */
export function placeAddedModules(
  page: ControllerPage,
  modules: readonly ControlModule[],
  count: number
): RowPlacement | undefined {
  const last = modules.at(-1);
  if (!last) return undefined;
  const obstacles = page.modules.filter((module) => module !== last);
  const left = Math.min(...modules.map(({ x }) => x));
  const canShrink = modules.length === 1 && hasIconField(last);
  const candidates = listCandidateFrames(last).slice(0, canShrink ? undefined : 1);
  const attempts = [
    ...candidates.map((lastFrame) => ({ lastFrame, height: page.height })),
    ...candidates.map((lastFrame) => ({ lastFrame, height: MAX_PAGE_SIZE })),
  ];
  for (const { lastFrame, height } of attempts) {
    const frames = listFreeCells(lastFrame, count, { left, width: page.width, height }, obstacles);
    if (frames.length < count) continue;
    const pageHeight = Math.max(page.height, ...frames.map(({ y, h }) => y + h));
    return { lastFrame, frames, pageHeight };
  }
  return undefined;
}
