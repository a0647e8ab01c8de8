import type { Mk2Message, Mk2Node } from './mk2Nodes';

/** What the messages of a layout can refer to. */
export interface NodeIndex {
  nodeCount: number;
  nodesById: ReadonlyMap<string, Mk2Node>;
  /** The nodes that become a panel which shows and hides. */
  hideableNodes: ReadonlySet<Mk2Node>;
}

function listDescendants(node: Mk2Node): Mk2Node[] {
  return node.children.flatMap((child) => [child, ...listDescendants(child)]);
}

/** The property that a host sets through `message`. */
export function findReceivedProperty({ protocol, flags, sources }: Mk2Message): string | undefined {
  const [source] = sources;
  const isReceived = protocol === 'osc' && flags.enabled !== '0' && flags.receive !== '0';
  return isReceived && sources.length === 1 && source?.type === 'PROPERTY'
    ? source.value
    : undefined;
}

export function isShownByHost({ messages }: Mk2Node): boolean {
  return messages.some((message) => findReceivedProperty(message) === 'visible');
}

function listShownIds({ type, messages }: Mk2Node): string[] {
  if (type !== 'BUTTON' && type !== 'RADIO') return [];
  return messages.flatMap(({ flags: { enabled, dstVar, dstID } }) =>
    enabled !== '0' && dstVar === 'visible' && dstID ? dstID : []
  );
}

export function createNodeIndex(root: Mk2Node): NodeIndex {
  const nodes = listDescendants(root);
  const shownIds = new Set(nodes.flatMap(listShownIds));
  const pagers = nodes.filter(({ type }) => type === 'PAGER');
  const tabs = new Set(pagers.flatMap(({ children }) => children));
  // A panel lies on one page, so it cannot stand for a node that spans several.
  const isOnOnePage = (node: Mk2Node): boolean =>
    !tabs.has(node) && [node, ...listDescendants(node)].every(({ type }) => type !== 'PAGER');
  const isSwitched = (node: Mk2Node): boolean =>
    shownIds.has(node.id) || (node.type === 'GROUP' && isShownByHost(node));
  return {
    nodeCount: nodes.length + 1,
    nodesById: new Map(nodes.filter(({ id }) => id !== '').map((node) => [node.id, node])),
    hideableNodes: new Set(nodes.filter((node) => isSwitched(node) && isOnOnePage(node))),
  };
}
