import { zipSync } from 'fflate';

import { convertFile } from '@tests/convertFile';
import { createArticulationSet, toBytes } from '@tests/importFixtures';
import { composePage } from '@/core/document/layout/composePage';
import { listRequiredFeatures } from '@/core/document/plans/requiredFeatures';
import { playFile } from './playFile';

const createBank = (name: string) => `Bank * * ${name}\n//! o=note:24\n1 long`;
const createArchive = (contents: Record<string, string>) =>
  zipSync(
    Object.fromEntries(Object.entries(contents).map(([path, text]) => [path, toBytes(text)]))
  );

const ARCHIVE = createArchive({
  'Brass/Horn 10.reabank': createBank('Horn 10'),
  'Brass/Horn 2.reabank': createBank('Horn 2'),
  'Cello.plist': createArticulationSet([{ Name: 'Arco', Output: { Status: 'Note On', MB1: 3 } }]),
  'Damaged.expressionmap': '<InstrumentMap><member',
  'Manual.pdf': '%PDF',
  '__MACOSX/._Cello.plist': 'attributes',
});

test('each bank becomes a page that follows its track, in the order of the file names', async () => {
  const { document } = await convertFile(ARCHIVE);
  expect(document.pages.map(({ name, rules }) => [name, rules])).toEqual([
    ['Horn 2', [{ kind: 'track' }]],
    ['Horn 10', [{ kind: 'track' }]],
    ['Cello', [{ kind: 'track' }]],
  ]);
});

test('every page shows the same two faders', async () => {
  const { document, findModule } = await convertFile(ARCHIVE);
  const faders = document.pages.map((page) =>
    composePage(document.pages, page).modules.filter(({ kind }) => kind === 'fader')
  );
  expect(faders).toEqual(Array(3).fill([findModule('Dynamics'), findModule('Expression')]));
});

test('a damaged file and one of another kind are reported', async () => {
  const { report } = await convertFile(ARCHIVE);
  const files = report.entries.filter(({ category }) => category === 'file');
  expect(files.map(({ name }) => name)).toEqual(['Damaged.expressionmap', 'Manual.pdf']);
});

test('the Essential version needs no expansion', async () => {
  const { document } = await convertFile(ARCHIVE, { isEssential: true });
  expect(listRequiredFeatures(document)).toEqual([]);
});

test('banks of one name are named after their lines or files', async () => {
  const set = createArticulationSet([{ Name: 'Arco', Output: { Status: 'Note On', MB1: 3 } }]);
  const { document } = await convertFile(createArchive({ 'Solo.plist': set, 'Tutti.plist': set }));
  expect(document.pages.map(({ name }) => name)).toEqual(['Solo', 'Tutti']);
});

test('a page that is numbered to be unique follows no track', async () => {
  const { document } = await convertFile(`${createBank('Horn')}\n${createBank('Horn')}`);
  expect(document.pages[1]).toMatchObject({ name: 'Horn 2', rules: [] });
});

test('a page whose name is cut follows the full name', async () => {
  const trackName = 'Symphonic Strings Violins 1 Decorative Techniques';
  const { document } = await convertFile(`${createBank(trackName)}\n${createBank('Horn')}`);
  expect(document.pages[0].rules).toEqual([{ kind: 'track', trackName }]);
});

test('an archive whose files are all damaged is refused with a cause', async () => {
  const archive = createArchive({ 'Empty.reabank': '// Nothing' });
  await expect(convertFile(archive)).rejects.toThrow(
    '“Empty.reabank”: This file has no “Bank” line'
  );
});

test('a selected track shows the page of its bank', async () => {
  const { model, document } = await playFile(ARCHIVE);
  model.receiveTrackName('Horn10');
  expect(model.getLastPageId()).toBe(document.pages[1].id);
});

test('a preset holds the faders and no bank', async () => {
  const { model, findModule } = await playFile(ARCHIVE);
  const faderIds = ['Dynamics', 'Expression'].map((label) => findModule(label).id);
  expect(Object.keys(model.getPresetValues())).toEqual(faderIds);
});
