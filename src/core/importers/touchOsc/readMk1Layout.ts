import { clamp } from '../../common/math';
import type { ControlModule } from '../../controller/moduleSchema';
import { insetRect, type Rect } from '../../surface/geometry';
import type { ImportSource } from '../importSource';
import type { ImportTask } from '../importTask';
import { parseNumber } from '../importText';
import { listChildren, type XmlElement } from '../reading/parseXml';
import { createFixedEvent, createLayoutMessage } from './bindingEvents';
import { cleanCaption, deriveCaption } from './captionText';
import { createLayoutSource } from './createLayoutSource';
import {
  checkPageCount,
  type EventTemplate,
  getCellRect,
  isDescriptiveName,
  type LayoutItem,
  type LayoutPage,
  type LayoutPart,
  type PartKind,
} from './layoutModel';
import { decodeAttribute, type Mk1Cell, readMk1Messages } from './mk1Messages';

/** The stored canvas width, by the layout's `mode`. Mode 3 has its own `w`. */
const CANVAS_WIDTHS = [320, 768, 320];
const MAX_COORDINATE = 100_000;
const MAX_CELLS_PER_SIDE = 64;
/** Where TouchOSC draws its tabs. */
const TAB_FRAME = { x: 0, y: 0, width: 240, height: 40 };
const GRAY = '#B2B2B2';

const COLORS = new Map([
  ['red', '#FF4545'],
  ['green', '#75CC26'],
  ['blue', '#00C4A8'],
  ['yellow', '#FFED00'],
  ['purple', '#AA7FAA'],
  ['orange', '#F9A01C'],
  ['brown', '#A67B5B'],
  ['pink', '#FF66C4'],
]);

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

/** A `vertical` layout is stored rotated by a quarter turn. */
interface Canvas {
  isRotated: boolean;
  storedWidth: number;
}

function toDisplayRect(rect: Rect, { isRotated, storedWidth }: Canvas): Rect {
  if (!isRotated) return rect;
  return {
    x: rect.y,
    y: storedWidth - rect.x - rect.width,
    width: rect.height,
    height: rect.width,
  };
}

function getBaseType(type: string): string {
  return type === 'multixy'
    ? type
    : type.replace(/^multi/, '').replace(/^(fader|rotary|label|time|battery)[hv]$/, '$1');
}

function getFields(
  { attributes }: XmlElement,
  baseType: string,
  { isRotated }: Canvas
): Partial<ControlModule> {
  const centered = attributes.centered === 'true' && { isBipolar: true, defaultValues: [64] };
  switch (baseType) {
    case 'toggle':
      return { buttonMode: 'toggle' };
    case 'encoder':
      return { isEndless: true };
    case 'rotary':
      return { ...centered };
    case 'fader': {
      const isHorizontal = attributes.type?.endsWith('h') !== isRotated;
      return { ...centered, isHorizontal, jumpsToTouch: attributes.response !== 'relative' };
    }
    default:
      return {};
  }
}

/** The stored column and row counts. A multifader is one row or one column. */
function getCellCounts({ attributes }: XmlElement): [number, number] {
  const readCount = (text?: string): number =>
    clamp(Math.round(parseNumber(text) ?? 1), 1, MAX_CELLS_PER_SIDE);
  if (attributes.type === 'multifaderv') return [readCount(attributes.number), 1];
  if (attributes.type === 'multifaderh') return [1, readCount(attributes.number)];
  return [readCount(attributes.number_x), readCount(attributes.number_y)];
}

function listCells(
  control: XmlElement,
  kind: PartKind,
  canvas: Canvas,
  groupName: string
): Mk1Cell[] {
  const {
    type = '',
    x,
    y,
    w,
    h,
    color = '',
    name,
    text,
    ex_mode: isExclusive,
  } = control.attributes;
  const readLength = (value?: string, min = 0): number =>
    clamp(parseNumber(value) ?? 0, min, MAX_COORDINATE);
  const frame = {
    x: readLength(x),
    y: readLength(y),
    width: readLength(w, 1),
    height: readLength(h, 1),
  };
  const [columnCount, rowCount] = getCellCounts(control);
  const isMulti = type.startsWith('multi');
  const ownName =
    isDescriptiveName(decodeAttribute(name)) && !isMulti && type !== 'led' ? name : '';
  const fields = {
    ...getFields(control, getBaseType(type), canvas),
    ...(isExclusive === 'true' && { exclusiveGroup: groupName }),
  };
  return Array.from({ length: columnCount * rowCount }, (_, index) => {
    const [column, row] = [index % columnCount, Math.floor(index / columnCount)];
    const cellPath = kind === 'fader' ? `/${index + 1}` : `/${column + 1}/${row + 1}`;
    return {
      addressSuffix: isMulti ? cellPath : '',
      part: {
        kind,
        frame: toDisplayRect(getCellRect(frame, column, row, columnCount, rowCount), canvas),
        color: COLORS.get(color) ?? GRAY,
        text: cleanCaption(decodeAttribute(kind === 'display' ? text : ownName)),
        fields,
      },
    };
  });
}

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

/** Hosts such as Ardour set up their feedback when they receive a page's address. */
function listTabButtons(tab: XmlElement): LayoutItem[] {
  const oscAddress = decodeAttribute(tab.attributes.osc_cs);
  if (oscAddress === '') return [];
  const event = createFixedEvent(
    { type: 'osc', oscAddress, oscArguments: [], sends: true, receives: false },
    'press',
    1
  );
  const adjustment = 'TouchOSC sends this when the page opens. Here, tap “Announce page”.';
  return [
    {
      name: getTabName(tab),
      role: 'synthetic',
      parts: [{ kind: 'button', frame: TAB_FRAME, color: GRAY, text: 'Announce page', fields: {} }],
      messages: [{ ...createLayoutMessage(`OSC ${oscAddress}`, [[event]]), adjustment }],
    },
  ];
}

export async function readMk1Layout(root: XmlElement, task: ImportTask): Promise<ImportSource> {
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
