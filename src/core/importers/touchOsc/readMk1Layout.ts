import { clamp } from '@/core/common/math';
import { insetRect } from '@/core/surface/geometry';
import type { ImportSource } from '../importSource';
import type { SlicedTask } from '@/core/common/slicedTask';
import { parseNumber } from '../importText';
import { listChildren, type XmlElement } from '../reading/parseXml';
import { createFixedEvent, createLayoutMessage } from './bindingEvents';
import { cleanCaption, deriveCaption } from './captionText';
import { createLayoutSource } from './createLayoutSource';
import {
  checkPageCount,
  type EventTemplate,
  getCellRect,
  type LayoutItem,
  type LayoutPage,
  type LayoutPart,
  MAX_COORDINATE,
  type PartKind,
} from './layoutModel';
import { type Canvas, getBaseType, listCells, MK1_GRAY } from './mk1Cells';
import { decodeAttribute, readMk1Messages, readMk1TabMessages } from './mk1Messages';

/** The stored canvas width, by the layout's `mode`. Mode 3 has its own `w`. */
const CANVAS_WIDTHS = [320, 768, 320];
/** Where TouchOSC draws its tabs. */
const TAB_FRAME = { x: 0, y: 0, width: 240, height: 40 };

/** By control type, without the `multi` prefix and the `h` or `v` suffix. */
const KINDS = new Map<string, PartKind>([
  ['push', 'button'],
  ['toggle', 'button'],
  ['led', 'button'],
  ['fader', 'fader'],
  ['rotary', 'knob'],
  ['encoder', 'knob'],
  ['xy', 'xy'],
  ['label', 'display'],
]);

/** An OSC event cannot be relative, so each direction of the encoder becomes a button. */
function createEncoderButtons(
  { attributes }: XmlElement,
  part: LayoutPart,
  oscAddress: string
): Pick<LayoutItem, 'parts' | 'messages'> {
  const event: EventTemplate = {
    type: 'osc',
    oscAddress,
    oscArguments: [{ oscArgType: 'f' }],
    sends: true,
    receives: false,
  };
  const values = [parseNumber(attributes.scalef) ?? 0, parseNumber(attributes.scalet) ?? 1];
  const message = createLayoutMessage(
    `OSC ${oscAddress}`,
    values.map((value) => [createFixedEvent(event, 'press', value)])
  );
  return {
    parts: ['-', '+'].map((sign, column) => ({
      kind: 'button',
      frame: insetRect(getCellRect(part.frame, column, 0, 2, 1), 0, part.frame.height / 4),
      color: part.color,
      text: cleanCaption(`${deriveCaption(oscAddress)} ${sign}`),
      fields: {},
    })),
    messages: [
      { ...message, adjustment: 'The encoder became two buttons, one for each direction.' },
    ],
  };
}

function readControl(
  control: XmlElement,
  tab: XmlElement,
  canvas: Canvas,
  groupName: string
): LayoutItem {
  const { type = '', sp, sr } = control.attributes;
  const name = decodeAttribute(control.attributes.name);
  const baseType = getBaseType(type);
  // Authors draw backgrounds with a button that sends on neither edge.
  const kind = type === 'push' && sp === 'false' && sr === 'false' ? 'panel' : KINDS.get(baseType);
  const cells = kind ? listCells(control, kind, canvas, groupName) : [];
  const itemName = `${getTabName(tab)} › ${name || type}`;
  const address =
    decodeAttribute(control.attributes.osc_cs) ||
    `/${decodeAttribute(tab.attributes.name)}/${name}`;
  const [cell] = cells;
  if (cell && type === 'encoder' && control.children.length === 0) {
    return { name: itemName, ...createEncoderButtons(control, cell.part, address) };
  }
  const isStatus = baseType === 'time' || baseType === 'battery';
  const problem = isStatus
    ? 'Clocks and battery gauges have no equivalent.'
    : 'This kind of control has no equivalent.';
  return {
    name: itemName,
    parts: cells.map(({ part }) => part),
    messages: readMk1Messages(control, cells, address),
    problem: kind ? undefined : problem,
  };
}

function getTabName({ attributes }: XmlElement): string {
  return (
    decodeAttribute(attributes.li_t) ||
    decodeAttribute(attributes.la_t) ||
    decodeAttribute(attributes.name)
  );
}

/** Hosts such as Ardour set up their feedback when they receive a page's messages. */
function listTabButtons(tab: XmlElement): LayoutItem[] {
  const messages = readMk1TabMessages(tab);
  if (messages.length === 0) return [];
  const part: LayoutPart = {
    kind: 'button',
    frame: TAB_FRAME,
    color: MK1_GRAY,
    text: 'Announce page',
    fields: {},
  };
  return [{ name: getTabName(tab), role: 'synthetic', parts: [part], messages }];
}

export async function readMk1Layout(root: XmlElement, task: SlicedTask): Promise<ImportSource> {
  const { mode, orientation, w } = root.attributes;
  const canvas = {
    isRotated: orientation === 'vertical',
    storedWidth: CANVAS_WIDTHS[Number(mode)] ?? clamp(parseNumber(w) ?? 0, 0, MAX_COORDINATE),
  };
  const tabs = listChildren(root, 'tabpage');
  checkPageCount(tabs.length);
  const pages: LayoutPage[] = [];
  for (const tab of tabs) {
    const items = listTabButtons(tab);
    const controls = listChildren(tab, 'control');
    for (const [index, control] of controls.entries()) {
      items.push(readControl(control, tab, canvas, `Page ${pages.length + 1} group ${index + 1}`));
      await task.reportProgress((pages.length + index / controls.length) / tabs.length);
    }
    pages.push({ name: getTabName(tab), items });
  }
  const items = pages.flatMap((page) => page.items);
  return createLayoutSource({ formatName: 'TouchOSC Mk1 layout', pages, items, notes: [] });
}
