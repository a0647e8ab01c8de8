import { MIN_MODULE_SIDE } from '@/core/document/layout/layoutFrames';
import type { Rect } from '@/core/surface/geometry';
import type { SlicedTask } from '@/core/common/slicedTask';
import type { Placement } from './placement';
import { createPlacementIndex } from './placementIndex';
import { findLargestRemainder, getArea } from './rectangles';

/** A fader, knob or piano key with a smaller control on it is a design, which shrinking would spoil. */
function canShrinkFor({ part, mappings }: Placement, obstacle: Placement): boolean {
  if (part.kind === 'display' || obstacle.part.kind === 'display') return true;
  const playsNote = mappings.some(({ events }) => events.some(({ type }) => type === 'note'));
  return part.kind === 'button' && !playsNote;
}

function isModuleSize({ width, height }: Rect): boolean {
  return Math.min(width, height) >= MIN_MODULE_SIDE;
}

/**
 * Shrinks each module to make room for the smaller ones that overlap it, because modules are opaque
 * where TouchOSC's controls can be transparent. Frames are in grid units.
 */
export async function separateModules(
  placements: readonly Placement[],
  task: SlicedTask
): Promise<void> {
  const modules = placements.filter(({ part }) => part.kind !== 'panel');
  const searchModules = createPlacementIndex(modules);
  for (const [index, placement] of modules.entries()) {
    const { frame } = placement;
    const obstacles = searchModules(frame)
      .filter((other) => other !== placement && canShrinkFor(placement, other))
      .map((other) => other.frame)
      .filter((obstacle) => getArea(obstacle) <= getArea(frame));
    placement.frame = findLargestRemainder(frame, obstacles, isModuleSize);
    await task.reportProgress(index / modules.length);
  }
}
