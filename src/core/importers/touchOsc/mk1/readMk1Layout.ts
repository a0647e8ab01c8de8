import { clamp } from '@/core/common/math';
import type { ImportSource } from '../../importSource';
import type { SlicedTask } from '@/core/common/slicedTask';
import { parseNumber } from '../../importText';
import { listChildren, type XmlElement } from '../../reading/parseXml';
import { createLayoutSource } from '../createLayoutSource';
import {
  checkPageCount,
  type LayoutItem,
  type LayoutPage,
  type LayoutPart,
  MAX_COORDINATE,
  type PartKind,
} from '../layoutModel';
import { type Canvas, getBaseType, listCells, MK1_GRAY } from './mk1Cells';
import { decodeAddress, decodeAttribute, readMk1Messages, readMk1TabMessages } from './mk1Messages';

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

interface TabNames {
  label: string;
  /** The first part of the address of a control that has none of its own. */
  addressName: string;
}

function readControl(
  control: XmlElement,
  tabNames: TabNames,
  canvas: Canvas,
  groupName: string
): LayoutItem {
  const { type = '', sp, sr } = control.attributes;
  const name = decodeAttribute(control.attributes.name);
  const baseType = getBaseType(type);
  // Authors draw backgrounds with a button that sends on neither edge.
  const kind = type === 'push' && sp === 'false' && sr === 'false' ? 'panel' : KINDS.get(baseType);
  const cells = kind ? listCells(control, kind, canvas, groupName) : [];
  const itemName = `${tabNames.label} › ${name || type}`;
  const address = decodeAddress(control.attributes.osc_cs) || `/${tabNames.addressName}/${name}`;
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
    const tabNames = { label: getTabName(tab), addressName: decodeAttribute(tab.attributes.name) };
    const controls = listChildren(tab, 'control');
    for (const [index, control] of controls.entries()) {
      items.push(
        readControl(control, tabNames, canvas, `Page ${pages.length + 1} group ${index + 1}`)
      );
      await task.reportProgress((pages.length + index / controls.length) / tabs.length);
    }
    pages.push({ name: tabNames.label, items });
  }
  const items = pages.flatMap((page) => page.items);
  return createLayoutSource({ formatName: 'TouchOSC Mk1 layout', pages, items, notes: [] });
}
