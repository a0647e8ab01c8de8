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
import { createSubtask } from '@/core/common/slicedTask';
import { arrangePage, type MessageFilter } from './arrangePage';
import { createLayoutPage } from './createLayoutPage';
import {
  checkPageCount,
  EMPTY_PAGE_PROBLEM,
  type LayoutPage,
  type TouchOscLayout,
} from './layoutModel';
import {
  createLayoutReport,
  describeExclusion,
  type LayoutOutcome,
  recordPlacements,
} from './layoutReport';

const ARRANGEMENT_SHARE = 0.9;

function dropPage({ items }: LayoutPage, outcome: LayoutOutcome, problem: string): void {
  for (const item of items) if (!outcome.problems.has(item)) outcome.problems.set(item, problem);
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
  };
  const includesMessage: MessageFilter = (message, item) =>
    describeExclusion(message, item, options) === undefined;
  const pageShare = ARRANGEMENT_SHARE / layout.pages.length;
  const pages: ControllerPage[] = [];
  const emptyPageNames: string[] = [];
  for (const [index, page] of layout.pages.entries()) {
    if (options.excludedSections?.includes(index)) {
      dropPage(page, outcome, 'You left out its page.');
      continue;
    }
    if (options.isEssential && pages.length > 0) {
      dropPage(page, outcome, 'The Essential version has one page: the first that you chose.');
      continue;
    }
    const pageTask = createSubtask(task, index * pageShare, (index + 1) * pageShare);
    const placements = await arrangePage(page, includesMessage, createSubtask(pageTask, 0, 0.7));
    const modules = placements.filter(({ status }) => status === 'module');
    if (modules.some(({ mappings }) => mappings.length > 0)) {
      recordPlacements(outcome, placements);
      const name = createUniqueName(
        page.name,
        pages.map((other) => other.name)
      );
      const context = { createId, task: createSubtask(pageTask, 0.7, 1) };
      pages.push(await createLayoutPage(name, modules, context));
    } else {
      recordPlacements(
        outcome,
        placements.filter(({ status }) => status === 'dropped')
      );
      emptyPageNames.push(page.name);
      dropPage(page, outcome, 'Nothing on its page has a MIDI or OSC message that was converted.');
    }
  }
  if (pages.length === 0)
    throw new FileProblemError('With these options, no page has a control that sends or receives.');
  const report = await createLayoutReport(
    layout,
    outcome,
    options,
    createSubtask(task, ARRANGEMENT_SHARE, 1)
  );
  for (const name of emptyPageNames) addReportEntry(report, 'page', name, EMPTY_PAGE_PROBLEM);
  return { pages, report };
}

/** Throws FileProblemError for a layout in which nothing would work. */
export function createLayoutSource({
  pages: unnamedPages,
  ...content
}: TouchOscLayout): ImportSource {
  checkPageCount(unnamedPages.length);
  const messages = content.items
    .flatMap((item) => (item.problem ? [] : item.messages))
    .filter(({ problem }) => !problem);
  if (messages.length === 0) {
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
  const hasMidi = messages.some(({ eventsByPart }) =>
    eventsByPart.some((events) => events.some(({ type }) => type !== 'osc'))
  );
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
