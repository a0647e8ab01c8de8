import { parsePastedRows } from '../parsePastedRows';
import { TABLE_COLUMNS } from '../tableRows';

const findIcon = (text: string) => (text === 'undo' ? text : undefined);
const destinations = [
  { id: 'midi', protocol: 'midi', baseChannel: 1, name: 'Keys' },
  { id: 'rack', protocol: 'midi', baseChannel: 1, name: 'Rack' },
] as const;
const context = {
  controller: { destinations: [...destinations] },
  middleC: 'C3',
  findIcon,
} as const;
const parseText = (text: string) => parsePastedRows(text, TABLE_COLUMNS, context);

const EXPECTED_ROWS = [
  { label: 'Play', color: '#3DDCA8', number: 20 },
  { label: 'Cut, ripple', color: '#112233', number: 21 },
];

test.each([
  ['tabs without a header', 'Play\tGreen\t20\nCut, ripple\t#112233\t21'],
  ['a header in another order', 'Number\tColour\tName\n20\tgreen\tPlay\n21\t112233\tCut, ripple'],
  ['Windows line ends', '\ufeffPlay\tGreen\t20\r\nCut, ripple\t#112233\t21\r\n'],
  ['blank rows and spaces', '\n Play \tGreen\t20.0\n\t\t\nCut,\u00a0ripple\t#112233\t21\t\n'],
  ['commas', 'Label,Color,Number\nPlay,Green,20\n"Cut, ripple",#112233,21'],
  ['a code block', '```csv\nsep=;\nPlay;Green;2E+01\nCut, ripple;#112233;21\n```'],
  ['semicolons', 'Play;Green;20\nCut, ripple;#112233;21'],
  ['a line break in a cell', 'Play\tGreen\t20\n"Cut,\nripple"\t#112233\t21'],
])('reads %s', (_, text) => {
  expect(parseText(text)).toEqual({ rows: EXPECTED_ROWS, notices: [] });
});

test('reads all six columns without a header', () => {
  expect(parseText('Undo\tundo\tBlue\tRack\t2\t30').rows).toEqual([
    {
      label: 'Undo',
      icon: 'undo',
      color: '#6698FF',
      device: { protocol: 'midi', destinationId: 'rack' },
      channel: 2,
      number: 30,
    },
  ]);
});

test('keeps the commas and quotation marks of a single column', () => {
  expect(parseText('"Big" hit\nCut, ripple\n12" Tom').rows).toEqual([
    { label: '"Big" hit' },
    { label: 'Cut, ripple' },
    { label: '12" Tom' },
  ]);
});

test('takes a first label such as "Note" for data', () => {
  expect(parseText('Note\t20\nText\t21').rows).toHaveLength(2);
});

test.each([
  ['Legato\tC-2', { number: 0, messageType: 'note' }],
  ['Legato\tCC 32', { number: 32, messageType: 'cc' }],
  ['Name\tProgram\nLegato\t5', { number: 5, messageType: 'programChange' }],
  ['Name\tCC\tNote\nLegato\t\t7', { number: 7, messageType: 'note' }],
])('reads the message type of %j', (text, expected) => {
  expect(parseText(text).rows).toEqual([{ label: 'Legato', ...expected }]);
});

test('reports the lines and columns that it leaves out', () => {
  expect(parseText('My commands\nName\tShortcut\tCC\nUndo\tCmd Z\t20').notices).toEqual([
    'The lines above the header are left out.',
    'Columns left out: “Shortcut”.',
  ]);
});

test.each([
  ['A1x\tRed\nB\tBlue\nC\tBleu', 'Line 3 has “Bleu”. Use a color such as Blue or #FF7A33.'],
  ['Name\tChannel\nUndo\t17', 'Line 2 has “17”. Choose a channel from 1 to 16.'],
  ['Name\tIcon\nUndo\tconstructor', 'Line 2 has “constructor”. Use the name of an icon'],
  ['Name\tColor', 'There are no rows'],
  ['Undo\n'.repeat(2_000), 'Paste at most'],
])('names the cause of problem %#', (text, message) => {
  expect(parseText(text)).toEqual({ problem: expect.stringContaining(message) });
});
