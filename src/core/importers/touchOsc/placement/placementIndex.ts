import Flatbush from 'flatbush';

import type { Rect } from '@/core/surface/geometry';
import type { Placement } from './placement';

/** The placements that touch `area`, in their original order. */
export type SearchPlacements = (area: Rect) => Placement[];

/** Indexes the frames as they are now, so that a search does not visit the whole page. */
export function createPlacementIndex(placements: readonly Placement[]): SearchPlacements {
  if (placements.length === 0) return () => [];
  const tree = new Flatbush(placements.length);
  for (const { frame } of placements) {
    tree.add(frame.x, frame.y, frame.x + frame.width, frame.y + frame.height);
  }
  tree.finish();
  return ({ x, y, width, height }) =>
    tree
      .search(x, y, x + width, y + height)
      .sort((first, second) => first - second)
      .flatMap((index) => placements[index] ?? []);
}
