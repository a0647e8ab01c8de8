import { listBorrowedModules } from '@/core/document/layout/composePage';
import type { ControllerPage } from '@/core/document/documentSchema';
import type { Point } from '@/core/surface/geometry';
import {
  containsFrame,
  type LayoutFrame,
  intersectsFrame,
} from '@/core/document/layout/layoutFrames';
import { listUncoveredModules } from '@/core/document/layout/panelContents';
import type { ControllerLayout } from '../layout';

const PAGE_MARGIN = 2;
const PANEL_MARGIN = 1;
const PANEL_TITLE_HEIGHT = 3;
export const MODULE_GAP = 1;

/** `page` with the modules that occupy its area: those of other pages too, but no covered tab. */
export function getOccupiedPage({ pages }: ControllerLayout, page: ControllerPage): ControllerPage {
  const borrowed = listBorrowedModules(pages, page, () => false);
  return { ...page, modules: [...listUncoveredModules(page), ...borrowed] };
}

/** The first position in reading order where `w` × `h` fits in `area` beside `obstacles`. */
function findGap(
  { w, h }: LayoutFrame,
  area: LayoutFrame,
  obstacles: readonly LayoutFrame[]
): Point | undefined {
  // The rows are visited downward, so each obstacle enters and leaves `rowObstacles` once.
  const pending = [...obstacles].sort((first, second) => first.y - second.y);
  let rowObstacles: LayoutFrame[] = [];
  const tops = new Set([area.y, ...obstacles.map((frame) => frame.y + frame.h + MODULE_GAP)]);
  for (const y of [...tops].sort((first, second) => first - second)) {
    if (y < area.y || y + h > area.y + area.h) continue;
    const belowIndex = pending.findIndex((frame) => frame.y >= y + h);
    rowObstacles = rowObstacles
      .concat(pending.splice(0, belowIndex === -1 ? pending.length : belowIndex))
      .filter((frame) => y < frame.y + frame.h)
      .sort((first, second) => first.x - second.x);
    const x = rowObstacles.reduce(
      (left, frame) => (frame.x < left + w ? Math.max(left, frame.x + frame.w + MODULE_GAP) : left),
      area.x
    );
    if (x + w <= area.x + area.w) return { x, y };
  }
  return undefined;
}

function insetFrame({ x, y, w, h }: LayoutFrame, margin: number, top = margin): LayoutFrame {
  return { x: x + margin, y: y + top, w: w - 2 * margin, h: h - top - margin };
}

/** Whether `frame` is on the page and covers no control. Panels are backgrounds, so they may be covered. */
export function isFrameFree(page: ControllerPage, frame: LayoutFrame): boolean {
  return (
    containsFrame({ x: 0, y: 0, w: page.width, h: page.height }, frame) &&
    !page.modules.some((module) => module.kind !== 'panel' && intersectsFrame(module, frame))
  );
}

/**
 * A position for something of the size of `frame`: inside `panel` when it has room, otherwise on
 * an empty part of the page, otherwise over a panel. Undefined when the page is full.
 */
export function findFreePosition(
  page: ControllerPage,
  frame: LayoutFrame,
  panel?: LayoutFrame
): Point | undefined {
  const pageFrame = { x: 0, y: 0, w: page.width, h: page.height };
  const controls = page.modules.filter((module) => module.kind !== 'panel');
  return (
    (panel && findGap(frame, insetFrame(panel, PANEL_MARGIN, PANEL_TITLE_HEIGHT), controls)) ??
    findGap(frame, insetFrame(pageFrame, PAGE_MARGIN), page.modules) ??
    findGap(frame, pageFrame, controls)
  );
}
