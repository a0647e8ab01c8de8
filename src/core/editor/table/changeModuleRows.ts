import { MAX_MODULES_PER_PAGE } from '@/core/common/limits';
import { copyModules } from '@/core/document/copyWithNewIds';
import type { Destination } from '@/core/document/destinations/destinationSchema';
import type { ControllerPage } from '@/core/document/documentSchema';
import { mapModuleEvents } from '@/core/document/events/mapEvents';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { createNumberRegistry } from '../edits/addresses';
import { type EditContext, type EditResult, refuseEdit } from '../edits/edit';
import { insertModules } from '../edits/insertEdits';
import { getOccupiedPage } from '../edits/placement';
import { advanceAcrossChannels, incrementLabel } from '../edits/rowSequence';
import { type ControllerLayout, mapPageModules, replacePage } from '../layout';
import { placeAddedModules } from './placeRows';
import { createEventChanger } from './rowEvents';
import { hasIconField, readModuleRow, type RowChanges, type TableChanges } from './tableRows';

function changeModule(module: ControlModule, changes: RowChanges): ControlModule {
  const { label = module.label, color = module.color } = changes;
  const row = readModuleRow(module);
  const number = row.columns.includes('number') ? changes.number : undefined;
  const changed = mapModuleEvents(module, createEventChanger(row.event, { ...changes, number }));
  const iconField = hasIconField(module) && 'icon' in changes ? { icon: changes.icon } : {};
  return { ...changed, label, color, ...iconField };
}

/**
 * Copies of `source`, one for each of `rows`. A row without a number takes the next one that
 * neither `layout` nor another row uses. Undefined when the numbers run out.
 */
function createAddedModules(
  source: ControlModule,
  rows: readonly RowChanges[],
  layout: ControllerLayout,
  page: ControllerPage,
  destinations: Destination[]
): ControlModule[] | undefined {
  const numbered = rows.flatMap((row) =>
    row.number === undefined ? [] : changeModule(source, row)
  );
  const pages = [...layout.pages, { ...page, modules: numbered }];
  const registry = createNumberRegistry({ ...layout, pages }, destinations);
  const hasNumber = readModuleRow(source).columns.includes('number');
  const added: ControlModule[] = [];
  for (const row of rows) {
    const { label, events, keyswitch } = added.at(-1) ?? source;
    const isContinued = row.number === undefined || !hasNumber;
    // Only the messages continue from the previous row. Its icon and color would be wrong here.
    const base = isContinued && keyswitch ? { ...source, keyswitch } : source;
    const module = changeModule(isContinued ? { ...base, events } : base, {
      label: incrementLabel(label),
      ...row,
    });
    const next = isContinued ? advanceAcrossChannels(module, registry) : module;
    if (!next) return undefined;
    added.push(next);
  }
  return added;
}

/** Applies `rows` to `modules` from `startIndex` on. Further rows add modules like the last. */
export function changeModuleRows(
  { layout, page }: { layout: ControllerLayout; page: ControllerPage },
  modules: readonly ControlModule[],
  { startIndex, rows }: TableChanges,
  { plan, createId, destinations }: EditContext
): EditResult {
  const last = modules.at(-1);
  const addedRows = rows.slice(Math.max(0, modules.length - startIndex));
  if (!last) return refuseEdit('These modules have been deleted.');
  if (page.modules.length + addedRows.length > MAX_MODULES_PER_PAGE) {
    return refuseEdit(`A page can have at most ${MAX_MODULES_PER_PAGE} modules.`);
  }
  const placement = placeAddedModules(getOccupiedPage(layout, page), modules, addedRows.length);
  if (!placement) return refuseEdit('There is no room for these rows. Paste some on another page.');

  const rowsByModule = new Map(modules.map((module, index) => [module, rows[index - startIndex]]));
  const changedPage = mapPageModules(page, (module) => {
    const row = rowsByModule.get(module);
    const changed = row ? changeModule(module, row) : module;
    const isResized = module === last && placement.lastFrame.w !== last.w;
    return isResized ? { ...changed, ...placement.lastFrame } : changed;
  });
  const changedLayout = replacePage(layout, changedPage);
  const lastRow = rowsByModule.get(last) ?? {};
  const source = changeModule(last, { ...lastRow, icon: undefined, color: last.color });
  const added = createAddedModules(source, addedRows, changedLayout, page, destinations)?.flatMap(
    (module, index) => copyModules([{ ...module, ...placement.frames[index] }], createId)
  );
  if (!added) return refuseEdit('There are not enough free numbers. Add a Number column.');

  const height = placement.pageHeight;
  const result = insertModules(changedLayout, { ...changedPage, height }, added, plan);
  return result.status === 'applied' && height > page.height
    ? { ...result, notice: 'The page becomes higher, so that every row has room.' }
    : result;
}
