import { copyModules } from '@/core/document/copyWithNewIds';
import type { ControllerPage } from '@/core/document/documentSchema';
import { findLfoCountProblem } from '@/core/document/validation/lfoCount';
import { findModuleCountProblem } from '@/core/document/validation/moduleCount';
import { MAX_MODULES_PER_PAGE } from '@/core/common/limits';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { Plan } from '@/core/document/plans/features';
import { listModuleFeatures } from '@/core/document/plans/requiredFeatures';
import type { Point } from '@/core/surface/geometry';
import { assignUnusedAddresses, createNumberRegistry } from './addresses';
import {
  acceptEdit,
  checkFeatures,
  createPageEdit,
  type EditResult,
  type LayoutEdit,
  refuseEdit,
} from './edit';
import {
  containsFrame,
  fitFrames,
  getFrameBounds,
  translateFrame,
} from '@/core/document/layout/layoutFrames';
import {
  type ControllerLayout,
  filterModules,
  listModules,
  removeDanglingSources,
  replacePage,
} from '../layout';
import { type DisplayLinks, restoreDisplayLinks } from '../displayLinks';
import { includePanelContents } from '@/core/document/layout/panelContents';
import { findFreePosition, isFrameFree, MODULE_GAP, getOccupiedPage } from './placement';

/** How far copies are shifted when the page has no free area, in grid units. */
const OVERLAP_OFFSET = 2;
/** Below this page width in grid units, two octaves of keys are too narrow to play. */
const MIN_TWO_OCTAVE_WIDTH = 48;
const ONE_OCTAVE_KEY_COUNT = 13;
const FULL_PAGE_NOTICE =
  'This page has no free space, so this lies on other modules. Make room, or enlarge the page.';

/** Every operation that adds modules ends here, so none bypasses the plan or the limit. */
export function insertModules(
  layout: ControllerLayout,
  page: ControllerPage,
  added: ControlModule[],
  plan: Plan
): EditResult {
  if (page.modules.length + added.length > MAX_MODULES_PER_PAGE) {
    return refuseEdit(`A page can have at most ${MAX_MODULES_PER_PAGE} modules.`);
  }
  const countProblem =
    findModuleCountProblem(layout.pages, added.length) ?? findLfoCountProblem(layout.pages, added);
  if (countProblem) return refuseEdit(countProblem);
  // A panel is a background: it goes behind every control, in front of earlier panels.
  const controlIndex = page.modules.findIndex((module) => module.kind !== 'panel');
  const panelCount = controlIndex === -1 ? page.modules.length : controlIndex;
  // Panels that show and hide keep their order, which says what is on which.
  const keepsOrder = added.some(({ startsHidden }) => startsHidden);
  const isBackground = ({ kind }: ControlModule): boolean => kind === 'panel' && !keepsOrder;
  const modules = [
    ...page.modules.slice(0, panelCount),
    ...added.filter(isBackground),
    ...page.modules.slice(panelCount),
    ...added.filter((module) => !isBackground(module)),
  ];
  return (
    checkFeatures(plan, added.flatMap(listModuleFeatures)) ??
    acceptEdit(
      replacePage(layout, { ...page, modules }),
      added.map((module) => module.id)
    )
  );
}

/** Moves `modules` together to the first of `candidates` that is free, or to any free position. */
function placeModules(
  page: ControllerPage,
  modules: ControlModule[],
  candidates: readonly Point[],
  panel?: ControlModule
): ControlModule[] {
  const fitted = fitFrames(modules, page);
  const bounds = getFrameBounds(fitted);
  const position = candidates.find(({ x, y }) => isFrameFree(page, { ...bounds, x, y })) ??
    findFreePosition(page, bounds, panel) ?? {
      x: bounds.x + OVERLAP_OFFSET,
      y: bounds.y + OVERLAP_OFFSET,
    };
  const offset = { x: position.x - bounds.x, y: position.y - bounds.y };
  return fitFrames(
    fitted.map((module) => translateFrame(module, offset)),
    page
  );
}

/** Tells the user when `placeModules` found no free area for the controls among `placed`. */
function reportOverlap(
  result: EditResult,
  page: ControllerPage,
  placed: readonly ControlModule[]
): EditResult {
  const hasOverlap = placed.some((module) => module.kind !== 'panel' && !isFrameFree(page, module));
  return result.status === 'applied' && hasOverlap
    ? { ...result, notice: FULL_PAGE_NOTICE }
    : result;
}

function findPanel(page: ControllerPage, inner: ControlModule): ControlModule | undefined {
  return page.modules
    .filter((module) => module.kind === 'panel' && containsFrame(module, inner))
    .at(-1);
}

function createNumberedLabel(label: string, layout: ControllerLayout): string {
  const labels = new Set(listModules(layout).map((module) => module.label));
  let number = 1;
  while (labels.has(`${label} ${number}`)) number++;
  return `${label} ${number}`;
}

function fitKeyboard(template: ControlModule, page: ControllerPage): ControlModule {
  if (!template.keyboard || page.width >= MIN_TWO_OCTAVE_WIDTH) return template;
  const keyboard = { ...template.keyboard, keyCount: ONE_OCTAVE_KEY_COUNT };
  return { ...template, w: page.width, keyboard };
}

export interface AddPlacement {
  /** In grid units. Absent: a free position. */
  position?: Point;
  /** Without `position`, this panel, or the panel that contains this module, is searched first. */
  neighborId?: string;
}

/** Adds a copy of `template` with a numbered label and unused CC or note numbers. */
export function addModule(
  pageId: string,
  template: ControlModule,
  { position, neighborId }: AddPlacement = {}
): LayoutEdit {
  return createPageEdit(pageId, (page, layout, { plan, createId, destinations }) => {
    const registry = createNumberRegistry(layout, destinations);
    const neighbor = page.modules.find((module) => module.id === neighborId);
    const label = createNumberedLabel(template.label, layout);
    const copies = copyModules(
      [{ ...fitKeyboard(template, page), ...position, label }],
      createId
    ).map((module) => assignUnusedAddresses(module, registry));
    const panel = neighbor && template.kind !== 'panel' ? findPanel(page, neighbor) : undefined;
    const occupied = getOccupiedPage(layout, page);
    const placed = position ? fitFrames(copies, page) : placeModules(occupied, copies, [], panel);
    const target = placed[0] && template.kind !== 'panel' ? findPanel(page, placed[0]) : undefined;
    const added = target ? placed.map((module) => ({ ...module, color: target.color })) : placed;
    const result = insertModules(layout, page, added, plan);
    return position ? result : reportOverlap(result, occupied, added);
  });
}

/**
 * Adds `modules`, which may come from another page or controller. They keep their messages. Modules
 * that were cut keep their ids too, and with them their preset values and their `displayLinks`.
 */
export function pasteModules(
  pageId: string,
  modules: readonly ControlModule[],
  displayLinks: DisplayLinks = new Map()
): LayoutEdit {
  return createPageEdit(pageId, (page, layout, { plan, createId }) => {
    if (modules.length === 0) return refuseEdit('Copy a module first.');
    const { x, y, w, h } = getFrameBounds(modules);
    const candidates = [
      { x, y },
      { x: x + w + MODULE_GAP, y },
      { x, y: y + h + MODULE_GAP },
    ];
    // isFrameFree ignores panels, so a copied panel would otherwise get the position of its original.
    const isOnPage = modules.some(({ id }) => page.modules.some((module) => module.id === id));
    const usedIds = new Set(listModules(layout).map(({ id }) => id));
    const isMove = !modules.some(({ id }) => usedIds.has(id));
    const copies = isMove ? [...modules] : copyModules(modules, createId);
    const occupied = getOccupiedPage(layout, page);
    const placed = placeModules(occupied, copies, isOnPage ? candidates.slice(1) : candidates);
    const result = reportOverlap(insertModules(layout, page, placed, plan), occupied, placed);
    if (result.status !== 'applied') return result;
    const linked = isMove ? restoreDisplayLinks(result.layout, displayLinks) : result.layout;
    return { ...result, layout: removeDanglingSources(linked) };
  });
}

export function duplicateModules(pageId: string, moduleIds: readonly string[]): LayoutEdit {
  return createPageEdit(pageId, (page, layout, context) => {
    const modules = includePanelContents(page, filterModules(page, moduleIds));
    return pasteModules(pageId, modules)(layout, context);
  });
}
