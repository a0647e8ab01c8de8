import { convertFile } from '@tests/convertFile';
import { STRINGS_REABANK } from '@tests/importFixtures';
import { playFile } from './playFile';

const DIRECT = { keyswitchTarget: 'direct' } as const;
const createBank = (...lines: string[]) => ['Bank * * Horn', ...lines].join('\n');
const listGroups = ({ modules }) => modules.flatMap(({ keyswitch }) => keyswitch ?? []);
const listLabels = (page) =>
  listGroups(page).map(({ entries }) => entries.map(({ label }) => label));

test('a key sends the program that Reaticulate listens for', async () => {
  const { tap, sentMidi } = await playFile(STRINGS_REABANK);
  tap('legato');
  expect(sentMidi).toEqual(['C0 14']);
});

test.each([
  ['note:24', ['90 18 7F', '80 18 00']],
  ['note@2:25,90/cc:58,6', ['91 19 5A', 'B0 3A 06', '81 19 00']],
  ['program:5', ['C0 05']],
  ['note-hold:24', ['90 18 7F']],
  ['art:2/art:1', ['B0 44 7F']],
])('the direct output of o=%s is %j', async (output, expected) => {
  const file = createBank(`//! o=${output}`, '1 long', '//! o=cc:68,127', '2 muted');
  const { tap, sentMidi } = await playFile(file, DIRECT);
  tap('long');
  expect(sentMidi).toEqual(expected);
});

test('each group has its own selection', async () => {
  const { document } = await convertFile(STRINGS_REABANK);
  expect(listLabels(document.pages[0])).toEqual([
    ['legato', 'sustain', 'tremolo', 'spiccato', 'pizzicato'],
    ['con sordino', 'senza sordino'],
  ]);
});

test('a clone has the articulations of its source', async () => {
  const [violins, cellos] = (await convertFile(STRINGS_REABANK)).document.pages;
  expect(listLabels(cellos)).toEqual(listLabels(violins));
});

test('a key has its named or its hexadecimal color', async () => {
  const file = createBank('//! c=long', '1 long', '//! c=#e1491c', '2 short');
  const [{ entries }] = listGroups(await convertFile(file));
  expect(entries.map(({ color }) => color)).toEqual(['#6698FF', '#E1491C']);
});

test.each([
  ['//! o=note:1%7', 'It depends on another group, which needs Reaticulate.'],
  ['//! o=note:C0', 'It is not written as Reaticulate’s manual describes.'],
  ['//! o=note:1 f=hidden', 'It is hidden in Reaticulate.'],
  ['//! o=note@3:1', 'Only Reaticulate can move the notes you play to its channel or bus.'],
  ['stray text', 'It is neither a bank nor a program below one.'],
])('%s is reported', async (line, reason) => {
  const { report } = await convertFile(
    createBank('//! o=note:0', '1 long', line, '2 other'),
    DIRECT
  );
  expect(report.entries.map((entry) => entry.reason)).toContain(reason);
});

test.each([
  ['a byte-order mark and CRLF', `\uFEFF${STRINGS_REABANK.replaceAll('\n', '\r\n')}`],
  ['indentation and empty lines', STRINGS_REABANK.replaceAll('\n', ' \n\n\t')],
  ['a long comment first', '// Licence text\n'.repeat(1_000) + STRINGS_REABANK],
])('a file with %s gives the same result', async (_, text) => {
  expect((await convertFile(text)).document).toEqual((await convertFile(STRINGS_REABANK)).document);
});

test.each([
  ['only comments', '// Empty', 'no “Bank” line'],
  ['too many banks', 'Bank * * A\n1 long\n'.repeat(513), 'There are 513 banks'],
])('a file with %s is refused', async (_, text, message) => {
  await expect(convertFile(text)).rejects.toThrow(message);
});
