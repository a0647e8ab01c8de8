import { findLfoCountProblem } from '@/core/document/validation/lfoCount';
import { commonFieldsSchema, type ControlModule } from '@/core/moduleKinds/moduleSchema';
import { listModuleFeatures } from '@/core/document/plans/requiredFeatures';
import type { Point } from '@/core/surface/geometry';
import {
  acceptEdit,
  checkFeatures,
  checkSchema,
  createPageEdit,
  type EditContext,
  type EditResult,
  type LayoutEdit,
  refuseEdit,
} from './edit';
import {
  clampFrame,
  clampOffset,
  getFrameBounds,
  translateFrame,
} from '@/core/document/layout/layoutFrames';
import {
  type ControllerLayout,
  filterModules,
  listModules,
  mapPageModules,
  removeDanglingSources,
  replacePage,
} from '../layout';
import { chordSchema } from '@/core/moduleKinds/padChord';
import { listSwitchedTabs } from '@/core/document/layout/panelContents';
import { describeLostSources, describeLostTargets } from '../moduleLinks';

/** Common fields, and those of one kind. The caller passes the latter only to that kind. */
export type ModuleChanges<TModule = ControlModule> = TModule extends unknown
  ? Partial<Omit<TModule, 'id' | 'kind'>>
  : never;

const moduleChangesSchema = commonFieldsSchema.extend({ chord: chordSchema }).partial();

/**
 * Sets fields of modules, their frames included. `changes` may break a rule between fields, such
 * as min equal to max: the draft keeps it and Save reports it.
 */
export function updateModules(
  pageId: string,
  moduleIds: readonly string[],
  changes: ModuleChanges
): LayoutEdit {
  return createPageEdit(pageId, (page, layout, { plan }) => {
    const changedKeys = Object.keys(changes) as (keyof ModuleChanges)[];
    // The tabs of one area keep one frame.
    const changesFrame = changedKeys.every((key) => ['x', 'y', 'w', 'h'].includes(key));
    const modules = filterModules(page, moduleIds).flatMap((module) =>
      changesFrame ? listSwitchedTabs(page, module) : module
    );
    const updated = modules.map((module) =>
      changedKeys.every((key) => module[key] === changes[key])
        ? module
        : clampFrame(Object.assign({}, module, changes), page)
    );
    if (updated.length === 0) return refuseEdit('This module has been deleted.');
    const updatedById = new Map(updated.map((module) => [module.id, module]));
    const updatedPage = mapPageModules(page, (module) => updatedById.get(module.id) ?? module);
    const updatedLayout = replacePage(layout, updatedPage);
    const lfoProblem = changes.lfo && findLfoCountProblem(updatedLayout.pages);
    if (lfoProblem) return refuseEdit(lfoProblem);
    return (
      checkSchema(moduleChangesSchema, changes) ??
      checkFeatures(plan, updated.flatMap(listModuleFeatures)) ??
      acceptEdit(updatedLayout)
    );
  });
}

/** Moves modules together by `offset` in grid units, as far as the page allows. */
export function moveModules(
  pageId: string,
  moduleIds: readonly string[],
  offset: Point
): LayoutEdit {
  return createPageEdit(pageId, (page, layout) => {
    const moved = new Set(filterModules(page, moduleIds));
    if (moved.size === 0) return acceptEdit(layout);
    const clampedOffset = clampOffset(getFrameBounds([...moved]), offset, page);
    const movedPage = mapPageModules(page, (module) =>
      moved.has(module) ? translateFrame(module, clampedOffset) : module
    );
    return acceptEdit(replacePage(layout, movedPage));
  });
}

/**
 * Actions and graphs keep a deleted id, so that pasting the module back restores them. The notice
 * names them, and the displays that lose their source.
 */
export function acceptDeletion(
  layout: ControllerLayout,
  deletedIds: ReadonlySet<string>,
  { document }: EditContext
): EditResult {
  const notices = [
    describeLostTargets({ ...document, pages: layout.pages }, deletedIds),
    describeLostSources(listModules(layout), deletedIds),
  ];
  const notice = notices.filter(Boolean).join(' ') || undefined;
  return { status: 'applied', layout: removeDanglingSources(layout), notice };
}

export function deleteModules(pageId: string, moduleIds: readonly string[]): LayoutEdit {
  return createPageEdit(pageId, (page, layout, context) => {
    const deletedIds = new Set(moduleIds);
    const modules = page.modules.filter((module) => !deletedIds.has(module.id));
    if (modules.length === page.modules.length) return acceptEdit(layout);
    return acceptDeletion(replacePage(layout, { ...page, modules }), deletedIds, context);
  });
}
