import type { SlicedTask } from '@/core/common/slicedTask';
import type { LayoutItem } from '../layoutModel';
import type { Placement } from './placement';
import { getArea, getUnion } from './rectangles';
import { separateModules } from './separateModules';

/** Fits `panel` around `contents`. A panel of the same frame would be its tab, so it gets one more row. */
function encloseContents(panel: Placement, contents: readonly Placement[]): void {
  const ownFrames = panel.part.isOpaqueGroup || contents.length === 0 ? [panel.frame] : [];
  const frame = [...ownFrames, ...contents.map((content) => content.frame)].reduce(getUnion);
  const hasEqualPanel = contents.some(
    (content) => content.part.kind === 'panel' && getArea(content.frame) === getArea(frame)
  );
  panel.frame = hasEqualPanel ? { ...frame, height: frame.height + 1 } : frame;
}

/**
 * Orders the modules on `hideablePanel` (absent: on the page) back to front, and separates those
 * that are shown together. A module belongs to the frontmost panel behind it that contains it, so
 * each hideable panel comes last with its contents, and a smaller one before a larger one. Frames
 * are in grid units.
 */
export async function stackModules<TPlacement extends Placement>(
  placements: readonly TPlacement[],
  task: SlicedTask,
  hideablePanel?: LayoutItem
): Promise<TPlacement[]> {
  const members = placements.filter(({ item }) => item.hideablePanel === hideablePanel);
  const fixedMembers = members.filter(({ part }) => !part.isHideable);
  await separateModules(fixedMembers, task);
  const stacks: { panel: TPlacement; contents: TPlacement[] }[] = [];
  for (const panel of members.filter(({ part }) => part.isHideable)) {
    const contents = await stackModules(placements, task, panel.item);
    encloseContents(panel, contents);
    stacks.push({ panel, contents });
  }
  stacks.sort((first, second) => getArea(first.panel.frame) - getArea(second.panel.frame));
  return [
    ...fixedMembers.filter(({ part }) => part.kind === 'panel'),
    ...fixedMembers.filter(({ part }) => part.kind !== 'panel'),
    ...stacks.flatMap(({ panel, contents }) => [panel, ...contents]),
  ];
}
