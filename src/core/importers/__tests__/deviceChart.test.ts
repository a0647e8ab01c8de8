import { convertFile } from '@tests/convertFile';
import { CHART_HEADER, createChart, createLargeChart } from '@tests/importFixtures';
import { containsFrame, intersectsFrame } from '@/core/document/layout/layoutFrames';
import { listRequiredFeatures } from '@/core/document/plans/requiredFeatures';
import { playFile } from './playFile';

const ROWS = [
  {
    section: 'Filter',
    parameter_name: 'Filter cutoff',
    parameter_description: 'Öffnet, 明るさ',
    cc_msb: 74,
    cc_default_value: 90,
  },
  {
    section: 'Filter',
    parameter_name: 'Drive',
    cc_msb: 19,
    cc_lsb: 50,
    nrpn_msb: 3,
    nrpn_lsb: 5,
    nrpn_max_value: 16383,
  },
  { section: 'Voice', parameter_name: 'Detune', cc_msb: 20, orientation: 'centered' },
  {
    section: 'Voice',
    parameter_name: 'Wave',
    cc_msb: 21,
    usage: '0-42: Saw; 43-85: Square; 86-127: Noise',
  },
  { section: 'Voice', parameter_name: 'Sync', cc_msb: 22, usage: '0-63: Off; 64-127: On' },
  { section: 'Voice', parameter_name: 'Spread', nrpn_msb: 2, nrpn_lsb: 44, nrpn_max_value: 100 },
  { section: 'Voice', parameter_name: 'Unassigned' },
];
const CHART = createChart(ROWS);

test.each([
  ['a CC', 'Cutoff', {}, ['B0 4A 7F']],
  ['a CC pair', 'Drive', {}, ['B0 13 7F', 'B0 32 7F']],
  [
    'a preferred NRPN',
    'Drive',
    { prefersNrpn: true },
    ['B0 63 03', 'B0 62 05', 'B0 06 7F', 'B0 26 7F'],
  ],
  [
    'a short NRPN in CC 6',
    'Spread',
    { shortNrpnByte: 'msb' },
    ['B0 63 02', 'B0 62 2C', 'B0 06 64'],
  ],
  [
    'a short NRPN in CC 38',
    'Spread',
    { shortNrpnByte: 'lsb' },
    ['B0 63 02', 'B0 62 2C', 'B0 06 00', 'B0 26 64'],
  ],
] as const)('a knob sends %s', async (_, label, options, expected) => {
  const { press, move, sentMidi } = await playFile(CHART, options);
  press(label);
  move(label, 0.5, -10);
  expect(sentMidi).toEqual(expected);
});

test('a stepper sends the middle of the next named range', async () => {
  const { tap, getText, sentMidi } = await playFile(CHART);
  tap('Wave', 0.9);
  expect([getText('Wave'), sentMidi]).toEqual(['Square', ['B0 15 40']]);
});

test('an off and on pair is a toggle', async () => {
  const { tap, sentMidi } = await playFile(CHART);
  tap('Sync');
  tap('Sync');
  expect(sentMidi).toEqual(['B0 16 7F', 'B0 16 00']);
});

test('a channel mode message is a button', async () => {
  const { tap, sentMidi } = await playFile(
    createChart([{ parameter_name: 'All notes off', cc_msb: 123 }])
  );
  tap('All notes off');
  expect(sentMidi).toEqual(['B0 7B 00']);
});

test('keeps defaults, descriptions and centering', async () => {
  const { findModule } = await convertFile(CHART);
  expect(findModule('Cutoff')).toMatchObject({ defaultValues: [90], helpText: 'Öffnet, 明るさ' });
  expect(findModule('Detune')).toMatchObject({ isBipolar: true, defaultValues: [64] });
});

test('a usage that only marks some values leaves a knob', async () => {
  const { findModule } = await convertFile(
    createChart([{ parameter_name: 'Rate', cc_msb: 3, usage: '0: Off; 64: 1 Hz' }])
  );
  expect(findModule('Rate')).toMatchObject({ kind: 'knob', helpText: '0: Off; 64: 1 Hz' });
});

test('reports the rows of a section that the user left out', async () => {
  const { report } = await convertFile(CHART, { excludedSections: [0] });
  const names = report.entries
    .filter(({ category }) => category === 'item')
    .map(({ name }) => name);
  expect(names).toEqual(['Filter cutoff', 'Drive', 'Unassigned']);
});

test('the Essential version of a long chart needs no expansion', async () => {
  const { document } = await convertFile(createLargeChart(200), { isEssential: true });
  expect(listRequiredFeatures(document)).toEqual([]);
});

test('every control lies on a panel and covers no other', async () => {
  const { document } = await convertFile(createLargeChart(200));
  const misplaced = document.pages.flatMap(({ modules }) => {
    const panels = modules.filter(({ kind }) => kind === 'panel');
    const controls = modules.filter(({ kind }) => kind !== 'panel');
    return controls.filter(
      (control) =>
        !panels.some((panel) => containsFrame(panel, control)) ||
        controls.some((other) => other !== control && intersectsFrame(control, other))
    );
  });
  expect(misplaced).toEqual([]);
});

test.each([
  ['a byte-order mark', `\uFEFF${CHART}`],
  ['CRLF', CHART.replaceAll('\n', '\r\n')],
  ['semicolons', createChart(ROWS, ';')],
  ['tabs', createChart(ROWS, '\t')],
  [
    'other header spelling',
    CHART.replace(
      CHART_HEADER,
      CHART_HEADER.toUpperCase().replaceAll('_', ' ').replaceAll(',', ' , ')
    ),
  ],
  ['a title row', `My synth; version 2\n\n${CHART}`],
  ['empty rows', CHART.replaceAll('\n', '\n\n,,,\n')],
  ['a thousands separator', CHART.replace('16383', '16,383')],
  ['full-width digits', CHART.replace('74', '７４')],
  ['decomposed accents', CHART.normalize('NFD')],
])('%s gives the same controller', async (_, variant) => {
  expect((await convertFile(variant)).document).toEqual((await convertFile(CHART)).document);
});

test('names the row of an unclosed quotation mark', async () => {
  await expect(convertFile(`${CHART_HEADER}\nAcme,Mono,,"Cutoff,,74`)).rejects.toThrow('Row 2');
});
