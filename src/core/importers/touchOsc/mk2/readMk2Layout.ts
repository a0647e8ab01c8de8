import { FileProblemError } from '@/core/document/file/FileProblemError';
import type { Point, Rect } from '@/core/surface/geometry';
import type { ImportSource } from '../../importSource';
import type { SlicedTask } from '@/core/common/slicedTask';
import { cleanText } from '../../importText';
import { createLayoutSource } from '../createLayoutSource';
import {
  checkPageCount,
  EMPTY_PAGE_PROBLEM,
  getTargetKey,
  isSendingItem,
  type LayoutItem,
  type LayoutMessage,
  type LayoutPage,
  type LayoutPart,
  type TouchOscLayout,
} from '../layoutModel';
import type { NodeScope } from './mk2Bindings';
import { readMk2Messages } from './mk2Messages';
import { createNodeIndex, isShownByHost } from './mk2NodeIndex';
import type { Mk2Node } from './mk2Nodes';
import { createHideablePart, createMk2Parts, isHiddenNode, isReversed } from './mk2Parts';
import { getIntersection } from '../placement/rectangles';

const CONTAINER_TYPES = ['GROUP', 'PAGER', 'GRID'];
/** A hidden group with this many working controls is a screen that a script would show. */
const MIN_HIDDEN_PAGE_CONTROLS = 4;
const MAX_PATH_DEPTH = 3;
const HIDDEN_PROBLEM = 'It is hidden in the layout.';

interface ReadContext {
  layout: TouchOscLayout;
  hiddenPages: LayoutPage[];
  /** The innermost one around the node that is being read. */
  hideablePanel?: LayoutItem;
  task: SlicedTask;
}

function getNodeName({ properties, type }: Mk2Node): string {
  return (
    cleanText(properties.get('tabLabel') ?? '') ||
    cleanText(properties.get('name') ?? '') ||
    type.toLowerCase()
  );
}

function getNodePath({ node, parent }: NodeScope, depth = MAX_PATH_DEPTH): string {
  const hasNamedParent = parent?.parent !== undefined && depth > 1;
  return (hasNamedParent ? `${getNodePath(parent, depth - 1)} › ` : '') + getNodeName(node);
}

function invertMessage(message: LayoutMessage): LayoutMessage {
  const eventsByPart = message.eventsByPart.map((events) =>
    events.map((event) => ({ ...event, isInverted: true }))
  );
  return { ...message, eventsByPart };
}

/** True when a host shows and hides the node's own module, which needs no panel for that. */
function isHostSwitchedModule({ node, nodes }: NodeScope): boolean {
  const isModule = node.type !== 'BOX' && !CONTAINER_TYPES.includes(node.type);
  return isModule && isShownByHost(node) && !nodes.hideableNodes.has(node);
}

/** Undefined for an unknown type of node. */
function createNodeParts(
  scope: NodeScope,
  frame: Rect,
  layout: TouchOscLayout
): LayoutPart[] | undefined {
  const { node, nodes } = scope;
  if (node.type === 'GROUP' && nodes.hideableNodes.has(node))
    return [createHideablePart(node, frame)];
  const startsHidden = isHiddenNode(node) && isHostSwitchedModule(scope);
  return createMk2Parts(node, frame, () => `Radio ${layout.items.length}`)?.map((part, index) => ({
    ...part,
    fields: { ...part.fields, ...(startsHidden && { startsHidden }) },
    targetKey: getTargetKey(node.id, index),
  }));
}

/** A hideable group is its own panel. Any other hideable node is put on one. */
function createEnclosingPanel(
  scope: NodeScope,
  frame: Rect | undefined,
  { hideablePanel }: ReadContext
): LayoutItem | undefined {
  const { node, nodes } = scope;
  if (!frame || node.type === 'GROUP' || !nodes.hideableNodes.has(node)) return undefined;
  const parts = [createHideablePart(node, frame)];
  return { name: getNodePath(scope), role: 'synthetic', parts, messages: [], hideablePanel };
}

function readItem(scope: NodeScope, frame: Rect | undefined, context: ReadContext): LayoutItem {
  const { node } = scope;
  const { layout, hideablePanel } = context;
  const name = getNodePath(scope);
  const nodeParts = createNodeParts(scope, frame ?? node.frame, layout);
  const { parts, messages } = readMk2Messages(scope, nodeParts ?? []);
  if (node.type === 'RADAR')
    layout.notes.push({ category: 'adjustment', name, reason: 'A radar became an XY pad.' });
  return {
    name,
    nodeId: node.id,
    hideablePanel,
    parts,
    messages: isReversed(node) ? messages.map(invertMessage) : messages,
    role: CONTAINER_TYPES.includes(node.type) ? 'container' : undefined,
    hasScript: Boolean(node.properties.get('script')),
    problem: nodeParts
      ? frame
        ? undefined
        : 'It lies outside the visible area.'
      : 'This kind of control is not known.',
  };
}

/** The first page shows the first page of every child. Each further page of a child adds one. */
function combineGroupPages(pagesByChild: readonly LayoutPage[][]): LayoutPage[] {
  const firstPages = pagesByChild.map((pages) => pages[0]);
  const listItems = (replacedIndex?: number, replacement?: LayoutPage): LayoutItem[] =>
    firstPages.flatMap(
      (page, index) => (index === replacedIndex ? replacement : page)?.items ?? []
    );
  const furtherPages = pagesByChild.flatMap((pages, index) =>
    pages.slice(1).map((page) => ({ page, index }))
  );
  checkPageCount(furtherPages.length + 1);
  return [
    { name: firstPages.find((page) => page?.name)?.name ?? '', items: listItems() },
    ...furtherPages.map(({ page, index }) => ({ name: page.name, items: listItems(index, page) })),
  ];
}

function combinePagerPages(
  pager: Mk2Node,
  pagesByChild: readonly LayoutPage[][],
  { notes }: TouchOscLayout
): LayoutPage[] {
  const pages = pager.children.flatMap((tab, index) =>
    (pagesByChild[index] ?? []).map((page) => ({
      ...page,
      name: `${getNodeName(tab)} ${page.name}`.trim(),
    }))
  );
  const isEmpty = (page: LayoutPage): boolean =>
    page.items.every(({ role }) => role === 'container');
  for (const { name } of pages.filter(isEmpty))
    notes.push({ category: 'page', name, reason: EMPTY_PAGE_PROBLEM });
  return pages.filter((page) => !isEmpty(page));
}

function handleHiddenNode(
  node: Mk2Node,
  pages: LayoutPage[],
  items: LayoutItem[],
  context: ReadContext
): void {
  if (items.filter(isSendingItem).length < MIN_HIDDEN_PAGE_CONTROLS) {
    for (const item of items) item.problem ??= HIDDEN_PROBLEM;
    return;
  }
  const name = getNodeName(node);
  context.hiddenPages.push(
    ...pages.map((page) => ({ ...page, name: `${name} ${page.name}`.trim() }))
  );
  const reason = 'No action can show this hidden group as TouchOSC does, so it became a page.';
  context.layout.notes.push({ category: 'adjustment', name, reason });
}

/** The states that the node can show: one, or one per page of the pagers inside it. */
async function readPages(
  scope: NodeScope,
  origin: Point,
  clip: Rect | undefined,
  context: ReadContext
): Promise<LayoutPage[]> {
  const { node, parent, nodes } = scope;
  const { items } = context.layout;
  const frame = { ...node.frame, x: origin.x + node.frame.x, y: origin.y + node.frame.y };
  const visibleFrame = clip && getIntersection(frame, clip);
  const enclosingPanel = createEnclosingPanel(scope, visibleFrame, context);
  const hideablePanel = enclosingPanel ?? context.hideablePanel;
  const item = readItem(scope, visibleFrame, { ...context, hideablePanel });
  const ownItems = enclosingPanel ? [enclosingPanel, item] : [item];
  items.push(...ownItems);
  await context.task.reportProgress(Math.min(1, items.length / nodes.nodeCount));

  const childContext = {
    ...context,
    hideablePanel: item.parts[0]?.isHideable ? item : hideablePanel,
  };
  const pagesByChild: LayoutPage[][] = [];
  for (const [index, child] of node.children.entries()) {
    pagesByChild.push(
      await readPages(
        { node: child, index, parent: scope, nodes },
        frame,
        visibleFrame,
        childContext
      )
    );
  }
  const childPages =
    node.type === 'PAGER'
      ? combinePagerPages(node, pagesByChild, context.layout)
      : combineGroupPages(pagesByChild);
  const pages = childPages.map((page) => ({ ...page, items: [...ownItems, ...page.items] }));
  // A pager stores every page but the selected one as hidden.
  if (!isHiddenNode(node) || !parent || parent.node.type === 'PAGER') return pages;
  if (nodes.hideableNodes.has(node) || isHostSwitchedModule(scope)) return pages;
  handleHiddenNode(node, pages, [...new Set(pages.flatMap((page) => page.items))], context);
  return [];
}

export async function readMk2Layout(
  [root]: readonly Mk2Node[],
  task: SlicedTask
): Promise<ImportSource> {
  if (!root) throw new FileProblemError('This TouchOSC layout has no controls.');
  const layout: TouchOscLayout = { formatName: 'TouchOSC layout', pages: [], items: [], notes: [] };
  const context: ReadContext = { layout, hiddenPages: [], task };
  const scope = { node: root, index: 0, nodes: createNodeIndex(root) };
  const pages = await readPages(scope, { x: 0, y: 0 }, root.frame, context);
  return createLayoutSource({ ...layout, pages: [...pages, ...context.hiddenPages] });
}
