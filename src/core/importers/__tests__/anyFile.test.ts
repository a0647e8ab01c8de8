import fc from 'fast-check';
import { zipSync } from 'fflate';

import { convertFile } from '@tests/convertFile';
import {
  createArticulationSet,
  createChart,
  createExpressionMap,
  createLocalMessage,
  createMidiMessage,
  createMk1File,
  createMk2File,
  createOscMessage,
  createPropertyMessage,
  setConnections,
  type Mk1Control,
  type NodeSpec,
  toBytes,
} from '@tests/importFixtures';
import { findDocumentProblems } from '@/core/document/validation/documentValidation';
import { FileProblemError } from '@/core/document/file/FileProblemError';
import { containsFrame } from '@/core/document/layout/layoutFrames';
import { listRequiredFeatures } from '@/core/document/plans/requiredFeatures';
import { countReportEntries } from '../importReport';
import type { ImportOptions } from '../importSource';

const RUN_COUNT = 150;

/** Mostly `usual`, so that most files still convert. */
const mixUnusual = <TValue>(usual: fc.Arbitrary<TValue>, ...unusual: TValue[]) =>
  fc.oneof({ weight: 5, arbitrary: usual }, fc.constantFrom(...unusual));

const byte = mixUnusual(fc.nat(127), -1, 0.5, 128, 16383, 16384, 1e21, Number.NaN);
const channel = mixUnusual(fc.nat(15), -1, 16, 17, 0.5);
const length = mixUnusual(fc.integer({ min: 20, max: 300 }), -50, 0, 0.001, 1e9, Number.NaN);
const name = mixUnusual(
  fc.stringMatching(/^[a-c]{1,3}( [a-c]{1,24})?$/),
  '',
  ' ',
  'constructor',
  '弦楽 é',
  '🎻'.repeat(300),
  'Local on/off'
);
const createListArbitrary = <TItem>(item: fc.Arbitrary<TItem>, maxLength = 12) =>
  fc.array(item, { maxLength, size: 'max' });
const createRecordArbitrary = (
  fields: Record<string, fc.Arbitrary<string | number>>,
  requiredKeys: string[] = []
) => fc.record(fields, { requiredKeys }) as fc.Arbitrary<Record<string, string | number>>;

const options: fc.Arbitrary<ImportOptions> = fc.record({
  keyswitchTarget: fc.constantFrom('remote', 'direct', 'direct'),
  excludedSections: fc.subarray([1, 2]),
  isEssential: fc.boolean(),
  prefersNrpn: fc.boolean(),
  shortNrpnByte: fc.constantFrom('msb', 'lsb'),
  keepsDefaultMidi: fc.boolean(),
});

const soundSlot = fc.record({
  name,
  remoteKey: byte,
  channelIndex: channel,
  outputs: createListArbitrary(fc.tuple(fc.constantFrom(144, 176, 192, 224), byte, byte), 40),
});

const articulation = fc.record({
  Name: name,
  Output: createListArbitrary(
    createRecordArbitrary(
      {
        Status: fc.constantFrom('Note On', 'Controller', 'Program', ''),
        MB1: byte,
        ValueLow: byte,
        MidiChannel: channel,
      },
      ['Status']
    ),
    3
  ),
});

const usage = createListArbitrary(
  fc.tuple(fc.constantFrom('0', '1', '2', '0-63', '64-127', '127', '9~99', '9-1', '16383'), name),
  4
).map((items) => items.map((item) => item.join(': ')).join('; '));
const NUMBER_COLUMNS = ['msb', 'lsb', 'min_value', 'max_value', 'default_value'].flatMap(
  (column) => [`cc_${column}`, `nrpn_${column}`]
);
const chartRow = createRecordArbitrary({
  ...Object.fromEntries(
    NUMBER_COLUMNS.map((column) => [column, mixUnusual<string | number>(byte, '', '', 0, 1)])
  ),
  section: mixUnusual(fc.constantFrom('Filter', 'LFO', ''), '弦'.repeat(200), 'constructor'),
  parameter_name: name,
  notes: name,
  orientation: fc.constantFrom('centered', '0-based'),
  usage,
});

const sourceType = fc.constantFrom('CONSTANT', 'CONSTANT', 'VALUE', 'INDEX', 'PROPERTY');
const valueKey = fc.constantFrom('x', 'x', 'y', 'touch', 'text', 'name', 'parent.parent.tag');
const source = createRecordArbitrary(
  { type: sourceType, key: valueKey, value: valueKey, scaleMin: byte, scaleMax: byte },
  ['type']
);
const midiType = fc.constantFrom(
  'CONTROLCHANGE',
  'NOTE_ON',
  'NOTE_OFF',
  'PITCHBEND',
  'PROGRAMCHANGE',
  'POLYPRESSURE',
  'CHANNELPRESSURE',
  ''
);
const message = fc.oneof(
  fc
    .tuple(
      fc.record({ type: midiType, channel, data1: byte }),
      fc.tuple(source, source),
      fc.constantFrom('ANY', 'RISE', 'FALL')
    )
    .map((parameters) => createMidiMessage(...parameters)),
  fc
    .tuple(
      createListArbitrary(fc.oneof(name, source), 2),
      createListArbitrary(valueKey, 2),
      fc.constantFrom('FLOAT', 'STRING', 'BOOLEAN')
    )
    .map(([path, keys, conversion]) => createOscMessage(['/a', ...path], keys, conversion))
);
const nodeId = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f');
const localMessage = createRecordArbitrary(
  {
    dstID: nodeId,
    dstType: fc.constantFrom('VALUE', 'PROPERTY'),
    dstVar: fc.constantFrom('x', 'y', 'page', 'visible', 'visible'),
    type: fc.constantFrom('VALUE', 'CONSTANT', 'INDEX'),
    scaleMin: fc.constantFrom(0, 1, -1e308),
    scaleMax: fc.constantFrom(0, 1, 1e308),
  },
  ['dstID', 'dstVar']
).map((fields) => createLocalMessage(fields));
const anyMessage = fc.oneof(
  { weight: 4, arbitrary: message },
  { weight: 3, arbitrary: localMessage },
  fc.tuple(message, fc.stringMatching(/^[01]{5,12}$/)).map((pair) => setConnections(...pair)),
  fc.constantFrom('color', 'visible').map((property) => createPropertyMessage('/a', property))
);
const flag = mixUnusual(fc.constant(1), 0);

function createNodeArbitrary(depth: number): fc.Arbitrary<NodeSpec> {
  return fc.record({
    id: nodeId,
    type: fc.constantFrom(
      'GROUP',
      'PAGER',
      'GRID',
      'BOX',
      'LABEL',
      'FADER',
      'BUTTON',
      'RADIAL',
      'ENCODER',
      'RADIO',
      'XY',
      'NEW'
    ),
    frame: fc.tuple(length, length, length, length),
    properties: createRecordArbitrary({
      name,
      tabLabel: name,
      color: name,
      script: name,
      visible: flag,
      background: flag,
      buttonType: channel,
      orientation: channel,
      steps: channel,
    }),
    text: name,
    messages: fc.oneof(
      { weight: 30, arbitrary: createListArbitrary(anyMessage, 6) },
      message.map((xml) => Array(40).fill(xml))
    ),
    children:
      depth === 0 ? fc.constant([]) : createListArbitrary(createNodeArbitrary(depth - 1), 2),
  });
}

const mk1Control = fc
  .tuple(
    createRecordArbitrary(
      {
        type: fc.constantFrom(
          'push',
          'toggle',
          'faderh',
          'rotaryv',
          'xy',
          'multitoggle',
          'multifaderv',
          'labelh',
          'encoder',
          'led',
          'multixy',
          'timeh'
        ),
        ...{
          name,
          text: name,
          osc_cs: name.map((text) => `/${text}`),
          x: length,
          y: length,
          w: length,
          h: length,
        },
        ...{
          number: channel,
          number_x: channel,
          scalef: byte,
          scalet: byte,
          sp: fc.constantFrom('true', 'false'),
        },
      },
      ['type']
    ),
    createListArbitrary(
      createRecordArbitrary(
        {
          var: fc.constantFrom('x', 'y', 'z', 'c', 'x2'),
          type: channel,
          channel,
          data1: byte,
          data2f: byte,
          data2t: byte,
          sysex: fc.constantFrom('F07D01F7', 'F0', 'zz'),
        },
        ['var', 'type']
      ),
      2
    )
  )
  .map(([attributes, midi]): Mk1Control => [attributes, ...midi]);

const countNodes = (nodes: NodeSpec[] = []): number =>
  nodes.reduce((count, node) => count + 1 + countNodes(node.children), 0);

const createFiles = <TItem>(
  item: fc.Arbitrary<TItem>,
  format: (items: TItem[]) => string,
  maxLength?: number
) =>
  createListArbitrary(item, maxLength).map((items) => ({
    bytes: toBytes(format(items)),
    itemCount: items.length,
  }));

const reabankOutput = fc.oneof(
  fc
    .tuple(
      fc.constantFrom('note', 'note-hold', 'cc', 'program', 'art', 'pitch'),
      channel,
      byte,
      byte
    )
    .map(([type, ...numbers]) => `${type}@${numbers[0] + 1}:${numbers[1]},${numbers[2]}`),
  fc.stringMatching(/^(note|art|cc)?[-@:,.%0-9]{0,6}$/)
);
const reabankProgram = fc
  .tuple(
    byte,
    name,
    channel,
    createListArbitrary(reabankOutput, 40),
    fc.constantFrom('long-dark', '#12', '')
  )
  .map(([number, text, group, outputs, color]) => {
    const program = Number.isInteger(number) && number < 1e6 ? Math.abs(number) : 0;
    return `//! c=${color} g=${group} o=${outputs.join('/')}\n${program} ${text}`;
  });
const reabankFiles = createListArbitrary(
  fc.tuple(name, createListArbitrary(reabankProgram)),
  4
).map((banks) => ({
  bytes: toBytes(banks.flatMap(([text, programs]) => [`Bank * * ${text}`, ...programs]).join('\n')),
  itemCount: banks.flatMap(([, programs]) => programs).length,
}));

const FILES = {
  'Reaticulate file': reabankFiles,
  archive: fc
    .tuple(reabankFiles, createFiles(soundSlot, createExpressionMap))
    .map(([bank, map]) => ({
      bytes: zipSync({ 'a.reabank': bank.bytes, 'b.expressionmap': map.bytes }),
      itemCount: bank.itemCount + map.itemCount,
    })),
  'expression map': createFiles(soundSlot, createExpressionMap),
  'articulation set': createFiles(articulation, createArticulationSet),
  chart: createFiles(chartRow, createChart, 60),
  'Mk2 layout': createListArbitrary(createNodeArbitrary(2), 7).map((nodes) => ({
    bytes: createMk2File(nodes),
    itemCount: 1 + countNodes(nodes),
  })),
  'Mk1 layout': fc
    .tuple(
      createListArbitrary(createListArbitrary(mk1Control, 6), 3),
      fc.constantFrom('horizontal', 'vertical')
    )
    .map(([pages, orientation]) => ({
      bytes: createMk1File(pages, orientation),
      itemCount: pages.flat().length,
    })),
};

/** Undefined when the file is refused. Any other failure, and an invalid result, fail the test. */
async function convertAndValidate(bytes: Uint8Array, chosenOptions: ImportOptions) {
  const conversion = await convertFile(bytes, chosenOptions).catch((error) => {
    if (error instanceof FileProblemError) return undefined;
    throw error;
  });
  if (!conversion) return undefined;
  const { document } = conversion;
  expect(findDocumentProblems(document)).toEqual([]);
  for (const { width: w, height: h, modules } of document.pages) {
    expect(modules.filter((module) => !containsFrame({ x: 0, y: 0, w, h }, module))).toEqual([]);
  }
  const modules = document.pages.flatMap((page) => page.modules);
  const ids = new Set([...document.pages, ...modules].map(({ id }) => id));
  const actions = modules.flatMap(({ events }) => events.flatMap(({ action }) => action ?? []));
  expect(actions.filter(({ targetId }) => !ids.has(targetId))).toEqual([]);
  if (chosenOptions.isEssential) expect(listRequiredFeatures(document)).toEqual([]);
  return conversion;
}

describe.each(Object.entries(FILES))('any %s', (_, files) => {
  test('is refused, or becomes a valid controller whose report accounts for every item', async () => {
    let convertedFileCount = 0;
    const property = fc.asyncProperty(
      files,
      options,
      async ({ bytes, itemCount }, chosenOptions) => {
        const conversion = await convertAndValidate(bytes, chosenOptions);
        if (!conversion) return;
        convertedFileCount++;
        const { report } = conversion;
        expect(report.convertedItemCount + countReportEntries(report, 'item')).toBe(itemCount);
      }
    );
    await fc.assert(property, { numRuns: RUN_COUNT, endOnFailure: true });
    expect(convertedFileCount).toBeGreaterThan(RUN_COUNT / 5);
  });

  test('with damaged bytes is refused or still valid', async () => {
    const damage = createListArbitrary(fc.tuple(fc.nat(), fc.nat(255)), 3);
    const property = fc.asyncProperty(files, damage, async ({ bytes }, changes) => {
      const damaged = bytes.slice();
      for (const [offset, value] of changes) damaged[offset % bytes.length] = value;
      await convertAndValidate(damaged, {});
    });
    await fc.assert(property, { numRuns: RUN_COUNT / 3, endOnFailure: true });
  });
});
