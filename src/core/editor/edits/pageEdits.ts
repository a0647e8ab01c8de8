import { createUniqueName } from '@/core/document/controllerNames';
import { copyPage } from '@/core/document/copyWithNewIds';
import { type ControllerPage, pageSchema, type ThemeId } from '@/core/document/documentSchema';
import { channelSchema, nameSchema } from '@/core/common/fieldSchemas';
import {
  DEFAULT_PAGE_HEIGHT,
  DEFAULT_PAGE_WIDTH,
  LAYOUT_UNIT,
  MAX_PAGE_COUNT,
} from '@/core/common/limits';
import { findLfoCountProblem } from '@/core/document/validation/lfoCount';
import { findModuleCountProblem } from '@/core/document/validation/moduleCount';
import { getThemeFeature } from '@/core/document/plans/requiredFeatures';
import type { Size } from '@/core/surface/geometry';
import {
  acceptEdit,
  checkFeatures,
  checkSchema,
  createPageEdit,
  type LayoutEdit,
  refuseEdit,
} from './edit';
import { fitFrames } from '@/core/document/layout/layoutFrames';
import { replacePage } from '../layout';
import { moveItem } from './listItems';
import { getSharedModules } from '@/core/document/layout/composePage';
import { acceptDeletion } from './moduleEdits';

/** Each fills the Play screen of its device at about 100%. In grid units. */
export const PAGE_SIZE_PRESETS = [
  { name: 'Tablet, landscape', width: DEFAULT_PAGE_WIDTH, height: DEFAULT_PAGE_HEIGHT },
  { name: 'Tablet, portrait', width: 66, height: 90 },
  { name: 'Phone, landscape', width: 62, height: 26 },
  { name: 'Phone, portrait', width: 32, height: 58 },
] as const;

/** The preset whose shape and size are closest to those of a window, in points. */
export function getPageSizeForWindow(window: Size): Size {
  const getMismatch = ({ width, height }: Size): number =>
    Math.hypot(width * LAYOUT_UNIT - window.width, height * LAYOUT_UNIT - window.height);
  const { width, height } = PAGE_SIZE_PRESETS.reduce((best, preset) =>
    getMismatch(preset) < getMismatch(best) ? preset : best
  );
  return { width, height };
}

export const pageSizeSchema = pageSchema.pick({ width: true, height: true });

function appendPage(
  sourceId: string,
  createFields: (
    source: ControllerPage,
    pageCount: number
  ) => Pick<ControllerPage, 'name' | 'modules' | 'events'>
): LayoutEdit {
  return createPageEdit(sourceId, (source, layout, { plan, createId }) => {
    if (layout.pages.length >= MAX_PAGE_COUNT) {
      return refuseEdit(`A controller can have at most ${MAX_PAGE_COUNT} pages.`);
    }
    const { name, modules, events } = createFields(source, layout.pages.length);
    const countProblem =
      findModuleCountProblem(layout.pages, modules.length) ??
      findLfoCountProblem(layout.pages, modules);
    if (countProblem) return refuseEdit(countProblem);
    const existingNames = layout.pages.map((page) => page.name);
    const { id, width, height } = source;
    // The rules stay behind: with the same rule on two pages, neither would be shown.
    const page = copyPage(
      { id, width, height, name: createUniqueName(name, existingNames), modules, events },
      createId
    );
    return (
      checkFeatures(plan, ['multiplePages']) ??
      acceptEdit({ ...layout, pages: [...layout.pages, page] }, [page.id])
    );
  });
}

/** Appends an empty page of the size of page `sizeSourceId`. */
export function addPage(sizeSourceId: string): LayoutEdit {
  return appendPage(sizeSourceId, (_source, pageCount) => ({
    name: `Page ${pageCount + 1}`,
    modules: [],
  }));
}

export function duplicatePage(pageId: string): LayoutEdit {
  return appendPage(pageId, (source) => ({
    ...source,
    // The copy shows the panels that are on every page anyway.
    modules: source.modules.filter((module) => !getSharedModules(source).has(module)),
  }));
}

export function renamePage(pageId: string, name: string): LayoutEdit {
  return createPageEdit(
    pageId,
    (page, layout) =>
      checkSchema(nameSchema, name) ??
      acceptEdit(name === page.name ? layout : replacePage(layout, { ...page, name }))
  );
}

export function movePage(pageId: string, indexOffset: number): LayoutEdit {
  return createPageEdit(pageId, (page, layout) => {
    const index = layout.pages.indexOf(page);
    return acceptEdit({ ...layout, pages: moveItem(layout.pages, index, index + indexOffset) });
  });
}

export function deletePage(pageId: string): LayoutEdit {
  return createPageEdit(pageId, (page, layout, context) => {
    const pages = layout.pages.filter((other) => other !== page);
    if (pages.length === 0) return refuseEdit('A controller needs at least one page.');
    const deletedIds = new Set([page.id, ...page.modules.map(({ id }) => id)]);
    return acceptDeletion({ ...layout, pages }, deletedIds, context);
  });
}

/** Modules that no longer fit are moved and scaled down together, so none is cut off. */
export function resizePage(pageId: string, { width, height }: Size): LayoutEdit {
  return createPageEdit(pageId, (page, layout) => {
    const refusal = checkSchema(pageSizeSchema, { width, height });
    if (refusal) return refusal;
    if (width === page.width && height === page.height) return acceptEdit(layout);
    const modules = fitFrames(page.modules, { width, height });
    return acceptEdit(replacePage(layout, { ...page, width, height, modules }));
  });
}

export function selectTheme(themeId: ThemeId): LayoutEdit {
  const feature = getThemeFeature(themeId);
  return (layout, { plan }) =>
    checkFeatures(plan, feature ? [feature] : []) ?? acceptEdit({ ...layout, themeId });
}

export function setBaseChannel(baseChannel: number): LayoutEdit {
  return (layout) =>
    checkSchema(channelSchema, baseChannel) ?? acceptEdit({ ...layout, baseChannel });
}
