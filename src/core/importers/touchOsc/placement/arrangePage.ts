import { MAX_EVENTS_PER_MODULE, MAX_MODULES_PER_PAGE } from '@/core/common/limits';
import { FileProblemError } from '@/core/document/file/FileProblemError';
import { createSubtask, divideTask, type SlicedTask } from '@/core/common/slicedTask';
import { attachLabels } from '../attachLabels';
import { type LayoutRoutes, listRoutedEvents } from '../layoutDestinations';
import {
  isControlPart,
  type LayoutItem,
  type LayoutMessage,
  type LayoutPage,
  listHideablePanels,
} from '../layoutModel';
import {
  dropPlacement,
  isSending,
  listModulePlacements,
  type Mapping,
  type Placement,
} from './placement';
import { createPlacementIndex } from './placementIndex';
import { getArea, getCoveredRatio, isInside } from './rectangles';

/** Labels merge into their controls, so a page can begin with more parts than it may have modules. */
const MAX_PARTS_PER_PAGE = 4 * MAX_MODULES_PER_PAGE;
/** In the layout's pixels. */
const MIN_PANEL_SIDE = 24;
const MIN_STACKED_RATIO = 0.5;

export interface MessageSelection {
  includesMessage: (message: LayoutMessage, item: LayoutItem) => boolean;
  routes: LayoutRoutes;
}

function checkModuleCount(page: LayoutPage, count: number, limit: number): void {
  if (count <= limit) return;
  throw new FileProblemError(
    `The page “${page.name}” has ${count} controls and labels. A page holds up to ${MAX_MODULES_PER_PAGE}.`
  );
}

/** The leading `mappings` whose events fit on one module. */
function limitMappings(mappings: readonly Mapping[]): Mapping[] {
  let eventCount = 0;
  const excessIndex = mappings.findIndex(
    ({ events }) => (eventCount += events.length) > MAX_EVENTS_PER_MODULE
  );
  return mappings.slice(0, excessIndex === -1 ? mappings.length : excessIndex);
}

function describeEmptyPart({ item, part, mappings }: Placement): string | undefined {
  if (part.isHideable) return undefined;
  if (part.kind === 'panel') {
    const isThin = Math.min(part.frame.width, part.frame.height) < MIN_PANEL_SIDE;
    return isThin ? 'It is a line or an ornament.' : undefined;
  }
  if (mappings.length > 0) return undefined;
  if (part.kind === 'display')
    return part.text === ''
      ? 'It is a label without text, or with only a symbol that cannot be shown.'
      : undefined;
  if (item.hasScript) return 'It works only through a script.';
  return 'It has no MIDI or OSC message that was converted, so it would do nothing.';
}

function createPlacements(
  item: LayoutItem,
  { includesMessage, routes }: MessageSelection
): Placement[] {
  const messages = item.messages.filter((message) => includesMessage(message, item));
  const hostMappings = messages.flatMap((message) =>
    message.hostAddresses ? { message, addresses: message.hostAddresses } : []
  );
  return item.parts.map((part, index) => {
    const mappings = messages
      .map((message) => ({ message, events: listRoutedEvents(message, index, routes) }))
      .filter(({ events }) => events.length > 0);
    const placement: Placement = {
      item,
      part,
      frame: part.frame,
      captions: [],
      mappings: limitMappings(mappings),
      hostMappings: [...hostMappings],
      status: 'module',
    };
    const problem = describeEmptyPart(placement);
    if (problem) dropPlacement(placement, problem);
    return placement;
  });
}

/** Drops what an opaque group with controls of its own covers. `modules` is back to front. */
async function dropCoveredModules(modules: readonly Placement[], task: SlicedTask): Promise<void> {
  const searchModules = createPlacementIndex(modules);
  for (const group of modules.filter(({ part }) => part.isOpaqueGroup)) {
    const stack = searchModules(group.frame).filter(({ frame }) => isInside(frame, group.frame));
    const groupIndex = stack.indexOf(group);
    const covered = stack.slice(groupIndex).some(isSending) ? stack.slice(0, groupIndex) : [];
    for (const placement of covered) dropPlacement(placement, 'It is hidden behind a group.');
    await task.reportProgress(0);
  }
}

/** Modules are opaque, so a lamp or meter cannot share its area with a control as it does in TouchOSC. */
function resolveIndicator(indicator: Placement, senders: readonly Placement[]): void {
  const { frame, part } = indicator;
  const sender = senders.find((other) => getCoveredRatio(frame, other.frame) >= MIN_STACKED_RATIO);
  if (!sender) return;
  if (part.kind === 'button' && sender.part.kind === 'button') {
    sender.mappings = limitMappings([...sender.mappings, ...indicator.mappings]);
    indicator.status = 'merged';
  } else {
    dropPlacement(indicator, 'It is a meter or lamp that would cover a control.');
  }
}

/** Keeps each panel that has a title or frames something, unless it repeats one that is kept. */
async function resolvePanels(modules: readonly Placement[], task: SlicedTask): Promise<void> {
  const panels = modules.filter(({ part }) => part.kind === 'panel');
  const contents = modules.filter(({ part }) => part.kind !== 'panel');
  const searchPanels = createPlacementIndex(panels);
  const searchContents = createPlacementIndex(contents);
  const keptPanels = new Set<Placement>();
  for (const [index, panel] of panels.entries()) {
    const { frame, captions } = panel;
    const framedCount = searchContents(frame).filter((content) =>
      isInside(content.frame, frame)
    ).length;
    const isRepeated = searchPanels(frame).some(
      (other) =>
        keptPanels.has(other) &&
        isInside(frame, other.frame) &&
        getArea(frame) > 0.8 * getArea(other.frame)
    );
    if (captions.length > 0) keptPanels.add(panel);
    else if (framedCount === 0) dropPlacement(panel, 'It is a background with nothing on it.');
    else if (isRepeated || framedCount === contents.length) {
      dropPlacement(panel, 'It is the background of the whole page, or repeats another.');
    } else keptPanels.add(panel);
    await task.reportProgress(index / panels.length);
  }
}

/** Arranges `placements`, which are shown and hidden together. */
async function arrangeLayer(placements: readonly Placement[], task: SlicedTask): Promise<void> {
  await dropCoveredModules(listModulePlacements(placements), task);
  const controls = listModulePlacements(placements).filter(({ part }) => isControlPart(part));
  const searchSenders = createPlacementIndex(controls.filter(isSending));
  for (const indicator of controls.filter((control) => !isSending(control))) {
    resolveIndicator(indicator, searchSenders(indicator.frame));
    await task.reportProgress(0.1);
  }
  await attachLabels(placements, createSubtask(task, 0.1, 0.9));
  await resolvePanels(listModulePlacements(placements), createSubtask(task, 0.9, 1));
}

function dropEmptyHideablePanels(modules: readonly Placement[]): void {
  const contents = modules.filter(({ part }) => !part.isHideable);
  const usedPanels = new Set(contents.flatMap(({ item }) => listHideablePanels(item)));
  for (const panel of modules.filter(({ part, item }) => part.isHideable && !usedPanels.has(item)))
    dropPlacement(panel, 'Nothing in this group was converted.');
}

/** Decides for every part of `page` whether it becomes a module, a caption or nothing. */
export async function arrangePage(
  page: LayoutPage,
  selection: MessageSelection,
  task: SlicedTask
): Promise<Placement[]> {
  const items = page.items.filter(({ problem }) => !problem);
  checkModuleCount(
    page,
    items.reduce((count, { parts }) => count + parts.length, 0),
    MAX_PARTS_PER_PAGE
  );
  const placements = items.flatMap((item) => createPlacements(item, selection));
  const contents = placements.filter(({ part }) => !part.isHideable);
  const panels = new Set(contents.map(({ item }) => item.hideablePanel));
  const createLayerTask = divideTask(task, panels.size);
  for (const panel of panels) {
    const layer = contents.filter(({ item }) => item.hideablePanel === panel);
    await arrangeLayer(layer, createLayerTask());
  }
  dropEmptyHideablePanels(listModulePlacements(placements));
  checkModuleCount(page, listModulePlacements(placements).length, MAX_MODULES_PER_PAGE);
  return placements;
}
