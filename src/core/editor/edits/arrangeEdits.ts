import type { ControllerPage } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { acceptEdit, createPageEdit, type LayoutEdit, refuseEdit } from './edit';
import { clampFrame, getFrameBounds } from '@/core/document/layout/layoutFrames';
import { filterModules, mapPageModules, replacePage } from '../layout';
import { listPanelContents } from '@/core/document/layout/panelContents';

export type LayoutAxis = 'x' | 'y';
export type Alignment = 'start' | 'center' | 'end';

const SIZE_KEYS = { x: 'w', y: 'h' } as const;
const ALIGNMENT_RATIOS: Record<Alignment, number> = { start: 0, center: 0.5, end: 1 };

/** Moves each module of `positions` along `axis`. Other modules follow the panel that they are on. */
function applyPositions(
  page: ControllerPage,
  axis: LayoutAxis,
  positions: ReadonlyMap<ControlModule, number>
): ControllerPage {
  const offsets = new Map<ControlModule, number>();
  positions.forEach((position, module) => {
    const offset = Math.round(position) - module[axis];
    offsets.set(module, offset);
    for (const content of listPanelContents(page, module)) {
      if (!positions.has(content)) offsets.set(content, offset);
    }
  });
  return mapPageModules(page, (module) => {
    const offset = offsets.get(module);
    return offset ? clampFrame({ ...module, [axis]: module[axis] + offset }, page) : module;
  });
}

export function alignModules(
  pageId: string,
  moduleIds: readonly string[],
  axis: LayoutAxis,
  alignment: Alignment
): LayoutEdit {
  return createPageEdit(pageId, (page, layout) => {
    const modules = filterModules(page, moduleIds);
    if (modules.length < 2) return refuseEdit('Select at least two modules to align them.');
    const bounds = getFrameBounds(modules);
    const sizeKey = SIZE_KEYS[axis];
    const getPosition = (module: ControlModule): number =>
      bounds[axis] + (bounds[sizeKey] - module[sizeKey]) * ALIGNMENT_RATIOS[alignment];
    const positions = new Map(modules.map((module) => [module, getPosition(module)]));
    return acceptEdit(replacePage(layout, applyPositions(page, axis, positions)));
  });
}

/** Makes the gaps between modules equal, within the bounds that they have now. */
export function distributeModules(
  pageId: string,
  moduleIds: readonly string[],
  axis: LayoutAxis
): LayoutEdit {
  return createPageEdit(pageId, (page, layout) => {
    const modules = filterModules(page, moduleIds).sort(
      (first, second) => first[axis] - second[axis]
    );
    if (modules.length < 3) return refuseEdit('Select at least three modules to space them.');
    const bounds = getFrameBounds(modules);
    const sizeKey = SIZE_KEYS[axis];
    const totalSize = modules.reduce((sum, module) => sum + module[sizeKey], 0);
    const gap = (bounds[sizeKey] - totalSize) / (modules.length - 1);
    const positions = new Map<ControlModule, number>();
    let position = bounds[axis];
    for (const module of modules) {
      positions.set(module, position);
      position += module[sizeKey] + gap;
    }
    return acceptEdit(replacePage(layout, applyPositions(page, axis, positions)));
  });
}

/** Changes the z-order. The modules keep their order among themselves. */
export function restackModules(
  pageId: string,
  moduleIds: readonly string[],
  target: 'front' | 'back'
): LayoutEdit {
  return createPageEdit(pageId, (page, layout) => {
    const moved = new Set(filterModules(page, moduleIds));
    const others = page.modules.filter((module) => !moved.has(module));
    const modules = target === 'front' ? [...others, ...moved] : [...moved, ...others];
    const isUnchanged = modules.every((module, index) => module === page.modules[index]);
    return acceptEdit(isUnchanged ? layout : replacePage(layout, { ...page, modules }));
  });
}
