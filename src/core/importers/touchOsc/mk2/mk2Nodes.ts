import { formatHexColor } from '@/core/common/color';
import { clamp } from '@/core/common/math';
import type { Rect } from '@/core/surface/geometry';
import { parseNumber } from '../../importText';
import { findChild, getChildTexts, listChildren, type XmlElement } from '../../reading/parseXml';
import { MAX_COORDINATE } from '../layoutModel';

export type TextFields = Partial<Record<string, string>>;

export interface Mk2Message {
  /** `midi`, `osc`, `local` or `gamepad`. */
  protocol: string;
  /** Its scalar fields. For a local message, these include the source and the target. */
  flags: TextFields;
  triggers: TextFields[];
  /** MIDI: `type`, `channel`, `data1` and `data2`. */
  constants: TextFields;
  /** MIDI: the sources of the channel and of both data fields. OSC: the arguments. */
  sources: TextFields[];
  path: TextFields[];
}

export interface Mk2Node {
  /** Empty when the file gives none. */
  id: string;
  type: string;
  /** Scalar properties, and colors as #RRGGBB. */
  properties: Map<string, string>;
  /** Relative to the parent. */
  frame: Rect;
  /** The alpha of `color`, in 0..1. */
  opacity?: number;
  /** The default of each value, by key. */
  values: Map<string, string>;
  messages: Mk2Message[];
  children: Mk2Node[];
}

function readRect({ x, y, w, h }: TextFields): Rect {
  const readLength = (text?: string): number =>
    clamp(parseNumber(text) ?? 0, -MAX_COORDINATE, MAX_COORDINATE);
  return { x: readLength(x), y: readLength(y), width: readLength(w), height: readLength(h) };
}

function readColor({ r, g, b }: TextFields): string {
  const readChannel = (text?: string): number => 255 * clamp(parseNumber(text) ?? 0, 0, 1);
  return formatHexColor([readChannel(r), readChannel(g), readChannel(b)]);
}

function readList(parent: XmlElement, name: string): TextFields[] {
  return findChild(parent, name)?.children.map(getChildTexts) ?? [];
}

function readMessage(element: XmlElement): Mk2Message {
  return {
    protocol: element.name,
    flags: getChildTexts(element),
    triggers: readList(element, 'triggers'),
    constants: getChildTexts(findChild(element, 'message')),
    sources: readList(element, element.name === 'osc' ? 'arguments' : 'values'),
    path: readList(element, 'path'),
  };
}

function readNode(element: XmlElement, children: Mk2Node[]): Mk2Node {
  const node: Mk2Node = {
    id: element.attributes.ID ?? '',
    type: element.attributes.type ?? '',
    properties: new Map(),
    frame: readRect({}),
    values: new Map(
      readList(element, 'values').map((value) => [value.key ?? '', value.default ?? ''])
    ),
    messages: findChild(element, 'messages')?.children.map(readMessage) ?? [],
    children,
  };
  for (const property of findChild(element, 'properties')?.children ?? []) {
    const key = findChild(property, 'key')?.text.trim() ?? '';
    const value = findChild(property, 'value');
    if (key === 'frame') {
      node.frame = readRect(getChildTexts(value));
    } else if (property.attributes.type === 'c') {
      const channels = getChildTexts(value);
      node.properties.set(key, readColor(channels));
      if (key === 'color') node.opacity = parseNumber(channels.a);
    } else {
      node.properties.set(key, value?.text.trim() ?? '');
    }
  }
  return node;
}

/** Reads each `node` element as the parser completes it, so the whole XML tree is never in memory. */
export function createNodeCollector(): {
  consumeElement: (element: XmlElement) => boolean;
  listChildNodes: (parent: XmlElement) => Mk2Node[];
} {
  const nodes = new Map<XmlElement, Mk2Node>();
  const listChildNodes = (parent: XmlElement | undefined): Mk2Node[] =>
    listChildren(parent, 'node').flatMap((child) => nodes.get(child) ?? []);
  return {
    listChildNodes,
    consumeElement(element) {
      if (element.name !== 'node' || !findChild(element, 'properties')) return false;
      nodes.set(element, readNode(element, listChildNodes(findChild(element, 'children'))));
      return true;
    },
  };
}
