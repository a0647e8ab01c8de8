import { MAX_7_BIT } from '../midi/messages';
import { matchSysexTemplate } from './matchTemplate';
import { type DeviceAddress, getFixedSum, isFixedByte, type SysexTemplate } from './template';

/** Longer than the header and address of any parameter change. */
const MAX_TRIE_DEPTH = 24;
const VARIABLE_BYTE_KEY = -1;

interface TrieNode<TItem> {
  children: Map<number, TrieNode<TItem>>;
  entries: { template: SysexTemplate; item: TItem }[];
}

/** A trie over the fixed bytes, so that matching takes the same time for any count of templates. */
export interface TemplateIndex<TItem> {
  add: (template: SysexTemplate, item: TItem) => void;
  /** Calls `visit` for each template that `message` matches, with the unsigned value. */
  visitMatches: (message: Uint8Array, visit: (item: TItem, value: number) => void) => void;
}

export function createTemplateIndex<TItem>(address: DeviceAddress): TemplateIndex<TItem> {
  const createNode = (): TrieNode<TItem> => ({ children: new Map(), entries: [] });
  const root = createNode();

  return {
    add(template, item) {
      let node = root;
      for (const byte of template.bytes.slice(0, MAX_TRIE_DEPTH)) {
        const key = isFixedByte(byte) ? getFixedSum(byte, address) & MAX_7_BIT : VARIABLE_BYTE_KEY;
        const child = node.children.get(key) ?? createNode();
        node.children.set(key, child);
        node = child;
      }
      node.entries.push({ template, item });
    },
    visitMatches(message, visit) {
      const leafDepth = Math.min(message.length, MAX_TRIE_DEPTH);
      function visitNode(node: TrieNode<TItem> | undefined, depth: number): void {
        if (!node) return;
        if (depth < leafDepth) {
          visitNode(node.children.get((message[depth] ?? 0) & MAX_7_BIT), depth + 1);
          visitNode(node.children.get(VARIABLE_BYTE_KEY), depth + 1);
          return;
        }
        for (const { template, item } of node.entries) {
          const value = matchSysexTemplate(template, message, address);
          if (value !== undefined) visit(item, value);
        }
      }
      visitNode(root, 0);
    },
  };
}
