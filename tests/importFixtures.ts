import { fromByteArray } from 'base64-js';
import { strToU8, zipSync, zlibSync } from 'fflate';

// Small files in the formats of other products, written for the tests and benchmarks.

export const toBytes = (text: string) => strToU8(text);

export const CHART_HEADER =
  'manufacturer,device,section,parameter_name,parameter_description,cc_msb,cc_lsb,cc_min_value,' +
  'cc_max_value,cc_default_value,nrpn_msb,nrpn_lsb,nrpn_min_value,nrpn_max_value,' +
  'nrpn_default_value,orientation,notes,usage';

/** Cells by column name. */
export type ChartCells = Record<string, string | number>;

export function createChart(rows: ChartCells[], delimiter = ',') {
  const columns = CHART_HEADER.split(',');
  const formatRow = (row: ChartCells) =>
    columns.map((column) => `"${{ manufacturer: 'Acme', device: 'Mono', ...row }[column] ?? ''}"`);
  return [columns, ...rows.map(formatRow)].map((cells) => cells.join(delimiter)).join('\n');
}

export function createLargeChart(rowCount: number) {
  return createChart(
    Array.from({ length: rowCount }, (_, index) => ({
      section: `Voice ${Math.floor(index / 9) + 1}`,
      parameter_name: `Control ${index + 1}`,
      ...(index < 100 ? { cc_msb: index } : { nrpn_msb: index >> 7, nrpn_lsb: index % 128 }),
      usage: index % 5 === 4 ? '0-42: Saw; 43-85: Square; 86-127: Noise' : '',
    }))
  );
}

interface SoundSlot {
  name: string;
  remoteKey?: number;
  channelIndex?: number;
  transpose?: number;
  outputs: [status: number, data1: number, data2: number][];
}

const formatInt = (name: string, value: number) => `<int name="${name}" value="${value}"/>`;
const formatMember = (name: string, objects: string[]) =>
  `<member name="${name}"><list name="obj" type="obj">${objects.join('')}</list></member>`;

export function createExpressionMap(slots: SoundSlot[]) {
  const formatOutput = ([status, data1, data2]: SoundSlot['outputs'][number]) =>
    `<obj class="POutputEvent">${formatInt('status', status)}${formatInt('data1', data1)}${formatInt('data2', data2)}</obj>`;
  const formatSlot = ({
    name,
    remoteKey = -1,
    channelIndex = -1,
    transpose = 0,
    outputs,
  }: SoundSlot) => `
    <obj class="PSoundSlot">
      <obj class="PSlotThruTrigger">${formatInt('status', 144)}${formatInt('data1', remoteKey)}</obj>
      <obj class="PSlotMidiAction">
        ${formatMember('midiMessages', outputs.map(formatOutput))}
        ${formatInt('channel', channelIndex)}${formatInt('transpose', transpose)}
      </obj>
      <member name="name"><string name="s" value="${name}"/></member>
    </obj>`;
  return `<?xml version="1.0" encoding="utf-8"?>
    <InstrumentMap><string name="name" value="Violins"/>${formatMember('slots', slots.map(formatSlot))}</InstrumentMap>`;
}

type PlistValue = string | number | PlistValue[] | { [key: string]: PlistValue };

function formatPlistValue(value: PlistValue): string {
  if (typeof value === 'string') return `<string>${value}</string>`;
  if (typeof value === 'number') return `<integer>${value}</integer>`;
  if (Array.isArray(value)) return `<array>${value.map(formatPlistValue).join('')}</array>`;
  const pairs = Object.entries(value).map(
    ([key, item]) => `<key>${key}</key>${formatPlistValue(item)}`
  );
  return `<dict>${pairs.join('\n')}</dict>`;
}

export function createArticulationSet(articulations: PlistValue[]) {
  return `<?xml version="1.0" encoding="UTF-8"?>
    <!DOCTYPE plist PUBLIC "-//Apple//DTD PLIST 1.0//EN" "PropertyList-1.0.dtd">
    <plist version="1.0">${formatPlistValue({ Articulations: articulations, Name: 'Cello.plist' })}</plist>`;
}

export const STRINGS_REABANK = `// Written for the tests.
//! g="Acme/Strings" n="Violins" id=violins
Bank * * Acme Strings - Violins
//! c=legato o=note:24
20 legato
//! c=long o=note@2:25,90/cc:58,6
1 sustain
//! c=long-dark o=note:26
11 tremolo
//! c=short o=program:5
42 spiccato
//! c=#E1491C o=note:28
56 pizzicato
//! c=long-light g=2 o=cc:68,127
7 con sordino
//! c=default g=2 o=cc:68,0
2 senza sordino

//! g="Acme/Strings" n="Cellos" clone=violins
Bank 12 3 Acme Strings - Cellos
`;

type Fields = Record<string, string | number>;

const formatFields = (fields: Fields) =>
  Object.entries(fields)
    .map(([name, value]) => `<${name}>${value}</${name}>`)
    .join('');

export interface NodeSpec {
  id?: string;
  type: string;
  frame: [x: number, y: number, w: number, h: number];
  properties?: Fields;
  text?: string;
  messages?: string[];
  children?: NodeSpec[];
}

function formatNode({
  id = '',
  type,
  frame: [x, y, w, h],
  properties,
  text,
  messages = [],
  children = [],
}: NodeSpec): string {
  const formatProperty = (key: string, code: string, value: string) =>
    `<property type="${code}"><key><![CDATA[${key}]]></key><value>${value}</value></property>`;
  const scalars = Object.entries({ visible: 1, interactive: 1, ...properties }).map(
    ([key, value]) =>
      formatProperty(key, typeof value === 'string' ? 's' : 'i', `<![CDATA[${value}]]>`)
  );
  return `<node ID="${id}" type="${type}"><properties>
    ${formatProperty('frame', 'r', formatFields({ x, y, w, h }))}
    ${formatProperty('color', 'c', formatFields({ r: 1, g: 0.5, b: 0, a: 1 }))}${scalars.join('')}</properties>
    <values><value>${formatFields(text === undefined ? { key: 'x', default: 0 } : { key: 'text', default: text })}</value></values>
    <messages>${messages.join('')}</messages><children>${children.map(formatNode).join('')}</children></node>`;
}

export function createMk2Xml(children: NodeSpec[]) {
  const root = formatNode({ type: 'GROUP', frame: [0, 0, 1024, 768], children });
  return `<?xml version="1.0" encoding="UTF-8"?><lexml version="5">${root}</lexml>`;
}

export const createMk2File = (children: NodeSpec[]) => zlibSync(toBytes(createMk2Xml(children)));

export const CONSTANT_SOURCE = { type: 'CONSTANT' };
export const createValueSource = (scaleMin = 0, scaleMax = 127, key = 'x') => ({
  type: 'VALUE',
  key,
  scaleMin,
  scaleMax,
});

const formatCommonFields = (condition: string, triggerKey = 'x') =>
  formatFields({ enabled: 1, send: 1, receive: 1 }) +
  `<triggers><trigger>${formatFields({ var: triggerKey, condition })}</trigger></triggers>`;

/** `sources` are those of the two data fields. */
export function createMidiMessage(
  message: { type: string; channel: number; data1?: number },
  sources: Fields[] = [CONSTANT_SOURCE, createValueSource()],
  condition = 'ANY',
  triggerKey = 'x'
) {
  const values = [CONSTANT_SOURCE, ...sources].map(
    (source) => `<value>${formatFields(source)}</value>`
  );
  return `<midi>${formatCommonFields(condition, triggerKey)}<message>${formatFields(message)}</message><values>${values.join('')}</values></midi>`;
}

/** A string in `path` is a constant. `valueKeys` are the control's values that it sends as floats. */
export function createOscMessage(
  path: (string | Fields)[],
  valueKeys = ['x'],
  conversion = 'FLOAT'
) {
  const formatPartial = (partial: string | Fields) =>
    `<partial>${formatFields(typeof partial === 'string' ? { type: 'CONSTANT', value: partial } : partial)}</partial>`;
  const values = valueKeys.map((value) => ({
    type: 'VALUE',
    conversion,
    value,
    scaleMin: 0,
    scaleMax: 1,
  }));
  return `<osc>${formatCommonFields('ANY')}<path>${path.map(formatPartial).join('')}</path><arguments>${values.map(formatPartial).join('')}</arguments></osc>`;
}

/** By default it passes the control's value to that of the node `dstID`. */
export function createLocalMessage(fields: Fields, condition = 'ANY', triggerKey = 'x') {
  const defaults = { type: 'VALUE', value: 'x', dstType: 'VALUE', dstVar: 'x' };
  return `<local>${formatCommonFields(condition, triggerKey)}${formatFields({ ...defaults, ...fields })}</local>`;
}

/** A message by which a host sets `property`. */
export const createPropertyMessage = (address: string, property: string) =>
  createOscMessage([address], [property], 'STRING').replace('>VALUE<', '>PROPERTY<');

export const setConnections = (message: string, connections: string) =>
  message.replace('<enabled>', `<connections>${connections}</connections><enabled>`);

/** Pages of captioned faders in rows of 16, and on each page one button that only runs a script. */
export function createMixerNodes(pageCount: number, faderCount: number): NodeSpec[] {
  const rowHeight = 660 / Math.ceil(faderCount / 16);
  const createStrip = (_: unknown, index: number): NodeSpec[] => {
    const [x, y] = [(index % 16) * 64, Math.floor(index / 16) * rowHeight];
    const midi = createMidiMessage({ type: 'CONTROLCHANGE', channel: 0, data1: index % 120 });
    return [
      {
        type: 'FADER',
        frame: [x, y, 60, rowHeight * 0.8],
        messages: [midi, createOscMessage([`/level/${index}`])],
      },
      {
        type: 'LABEL',
        frame: [x, y + rowHeight * 0.8, 60, rowHeight * 0.1],
        text: `Ch ${index + 1}`,
      },
    ];
  };
  const pages = Array.from({ length: pageCount }, (_, index): NodeSpec => ({
    type: 'GROUP',
    frame: [0, 40, 1024, 728],
    properties: { tabLabel: `Mixer ${index + 1}` },
    children: [
      ...Array.from({ length: faderCount }, createStrip).flat(),
      {
        type: 'BUTTON',
        frame: [0, 670, 100, 50],
        properties: { name: 'Randomize', script: 'x = 1' },
      },
    ],
  }));
  return [{ type: 'PAGER', frame: [0, 0, 1024, 768], children: pages }];
}

const BASE64_ATTRIBUTES = ['name', 'text', 'osc_cs'];

function formatAttributes(attributes: Fields) {
  return Object.entries(attributes)
    .map(
      ([name, value]) =>
        `${name}="${BASE64_ATTRIBUTES.includes(name) ? fromByteArray(toBytes(`${value}`)) : value}"`
    )
    .join(' ');
}

export type Mk1Control = [attributes: Fields, ...midi: Fields[]];

export function createMk1Xml(pages: Mk1Control[][], orientation = 'horizontal') {
  const formatControl = ([attributes, ...midi]: Mk1Control) =>
    `<control ${formatAttributes({ x: 0, y: 40, w: 100, h: 300, color: 'red', ...attributes })}>
      ${midi.map((fields) => `<midi ${formatAttributes(fields)}/>`).join('')}</control>`;
  const tabs = pages.map(
    (controls, index) =>
      `<tabpage ${formatAttributes({ name: index + 1 })}>${controls.map(formatControl).join('')}</tabpage>`
  );
  return `<layout version="17" mode="1" orientation="${orientation}">${tabs.join('')}</layout>`;
}

export const createMk1File = (...parameters: Parameters<typeof createMk1Xml>) =>
  zipSync({ 'index.xml': toBytes(createMk1Xml(...parameters)) });
