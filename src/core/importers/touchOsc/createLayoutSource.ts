import { createUniqueName } from '@/core/document/controllerNames';
import type { ControllerPage } from '@/core/document/documentSchema';
import { FileProblemError } from '@/core/document/file/FileProblemError';
import { addReportEntry } from '../importReport';
import type {
  ConversionContext,
  ConvertedPages,
  ImportOptions,
  ImportSource,
} from '../importSource';
import { createSubtask, divideTask, type SlicedTask } from '@/core/common/slicedTask';
import { type ArrangedPage, identifyPages, removeUnresolvedActions } from './actionTargets';
import { arrangePage, type MessageSelection } from './placement/arrangePage';
import { createLayoutPage } from './createLayoutPage';
import { createLayoutRoutes, listRouteDestinations } from './layoutDestinations';
import {
  checkPageCount,
  EMPTY_PAGE_PROBLEM,
  type LayoutMessage,
  type LayoutPage,
  listMessageEvents,
  type TouchOscLayout,
} from './layoutModel';
import {
  createLayoutReport,
  describeExclusion,
  type LayoutOutcome,
  recordPlacements,
} from './layoutReport';
import { listModulePlacements } from './placement/placement';

interface Arrangement {
  pages: ArrangedPage[];
  emptyPages: ArrangedPage[];
  /** For the user: why the options leave out a page. */
  exclusions: Map<LayoutPage, string>;
}

function dropPage({ items }: LayoutPage, outcome: LayoutOutcome, problem: string): void {
  for (const item of items) if (!outcome.problems.has(item)) outcome.problems.set(item, problem);
}

function listUsableMessages({ items }: Pick<TouchOscLayout, 'items'>): LayoutMessage[] {
  return items
    .flatMap((item) => (item.problem ? [] : item.messages))
    .filter(({ problem }) => !problem);
}

function hasWorkingModule({ placements }: ArrangedPage): boolean {
  return listModulePlacements(placements).some(({ mappings }) => mappings.length > 0);
}

async function arrangePages(
  layout: TouchOscLayout,
  options: ImportOptions,
  selection: MessageSelection,
  task: SlicedTask
): Promise<Arrangement> {
  const arrangement: Arrangement = { pages: [], emptyPages: [], exclusions: new Map() };
  const { pages, emptyPages, exclusions } = arrangement;
  const createPageTask = divideTask(task, layout.pages.length);
  for (const [index, page] of layout.pages.entries()) {
    const pageTask = createPageTask();
    if (options.excludedSections?.includes(index)) {
      exclusions.set(page, 'You left out its page.');
    } else if (options.isEssential && pages.length > 0) {
      exclusions.set(page, 'The Essential version has one page: the first that you chose.');
    } else {
      const arranged = { page, placements: await arrangePage(page, selection, pageTask) };
      (hasWorkingModule(arranged) ? pages : emptyPages).push(arranged);
    }
  }
  return arrangement;
}

function recordArrangement(outcome: LayoutOutcome, arrangement: Arrangement): void {
  for (const { placements } of arrangement.pages) recordPlacements(outcome, placements);
  for (const { page, placements } of arrangement.emptyPages) {
    recordPlacements(
      outcome,
      placements.filter(({ status }) => status === 'dropped')
    );
    dropPage(page, outcome, 'Nothing on its page has a MIDI or OSC message that was converted.');
  }
  for (const [page, problem] of arrangement.exclusions) dropPage(page, outcome, problem);
}

async function convertLayout(
  layout: TouchOscLayout,
  options: ImportOptions,
  { createId, task }: ConversionContext
): Promise<ConvertedPages> {
  const outcome: LayoutOutcome = {
    convertedItems: new Set(),
    convertedMessages: new Set(),
    problems: new Map(),
    unresolvedMessages: new Set(),
  };
  const layoutRoutes = createLayoutRoutes(listUsableMessages(layout));
  const selection: MessageSelection = {
    routes: options.isEssential ? [] : layoutRoutes,
    includesMessage: (message, item) =>
      !outcome.unresolvedMessages.has(message) && !describeExclusion(message, item, options),
  };
  async function arrangeAndResolve(passTask: SlicedTask): Promise<Arrangement> {
    const result = await arrangePages(layout, options, selection, passTask);
    for (const message of removeUnresolvedActions(result.pages))
      outcome.unresolvedMessages.add(message);
    return result;
  }

  let arrangement = await arrangeAndResolve(createSubtask(task, 0, 0.5));
  // A second pass leaves out the controls that had only unresolved actions.
  if (outcome.unresolvedMessages.size > 0)
    arrangement = await arrangeAndResolve(createSubtask(task, 0.5, 0.65));
  recordArrangement(outcome, arrangement);
  if (!arrangement.pages.some(hasWorkingModule))
    throw new FileProblemError('With these options, no page has a control that sends or receives.');

  const identified = identifyPages(arrangement.pages, createId);
  const createPageTask = divideTask(createSubtask(task, 0.65, 0.9), identified.pages.length);
  const pages: ControllerPage[] = [];
  for (const page of identified.pages) {
    const name = createUniqueName(
      page.name,
      pages.map((other) => other.name)
    );
    const context = { createId, task: createPageTask() };
    pages.push(await createLayoutPage({ ...page, name }, identified.firstTargetIds, context));
  }
  const report = await createLayoutReport(layout, outcome, options, createSubtask(task, 0.9, 1));
  for (const { page } of arrangement.emptyPages)
    addReportEntry(report, 'page', page.name, EMPTY_PAGE_PROBLEM);
  if (
    options.isEssential &&
    layoutRoutes.some(({ destination }) => destination.protocol === 'midi')
  ) {
    const reason = 'The Essential version sends the messages of every connection to one device.';
    addReportEntry(report, 'adjustment', 'MIDI connections', reason);
  }
  return { pages, report, destinations: listRouteDestinations(selection.routes) };
}

/** Throws FileProblemError for a layout in which nothing would work. */
export function createLayoutSource({
  pages: unnamedPages,
  ...content
}: TouchOscLayout): ImportSource {
  checkPageCount(unnamedPages.length);
  const messages = listUsableMessages(content);
  const sentTypes = messages
    .flatMap(listMessageEvents)
    .map(({ type }) => type)
    .filter((type) => type !== 'action');
  if (sentTypes.length === 0) {
    throw new FileProblemError(
      content.items.some(({ hasScript }) => hasScript)
        ? 'This layout works only through scripts, which Faderloom never runs. It has no MIDI or OSC message to convert.'
        : 'This layout has no control with a MIDI or OSC message that can be converted.'
    );
  }
  const pages = unnamedPages.map((page, index) => ({
    ...page,
    name: page.name || (index === 0 ? 'Main' : `Page ${index + 1}`),
  }));
  const hasMidi = sentTypes.some((type) => type !== 'osc');
  return {
    formatName: content.formatName,
    name: '',
    itemNoun: 'control',
    sections: pages.map(({ name, items }) => ({
      name,
      itemCount: items.filter(({ role }) => !role).length,
    })),
    defaultOptions: {
      ...(pages.length > 1 && { excludedSections: [] }),
      ...(hasMidi && { isEssential: false }),
      ...(messages.some(({ isDefaultMidi }) => isDefaultMidi) && { keepsDefaultMidi: true }),
    },
    convertPages: (options, context) => convertLayout({ ...content, pages }, options, context),
  };
}
