import fc from 'fast-check';
import { readFileSync } from 'node:fs';

import { flattenDocument } from '@tests/flattenDestinations';
import { FileProblemError } from '../FileProblemError';
import { parseVersion1Json } from '@tests/parseVersion1Json';
import { openFile, parseControllerFile as parseText } from '@tests/controllerFiles';
import { openControllerFile } from '../openControllerFile';
import { createMemorySource } from '../scanJson';

// Every later release must open this file. Never regenerate it.
const VERSION_1_TEXT = readFileSync(require.resolve('./fixtures/version-1.faderloom.json'), 'utf8');

const getModule = (json, index) => json.controllers[0].pages[0].modules[index];

function reverseKeys(_key, value) {
  const isPlainObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isPlainObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test('opens a version 1 file whole', () => {
  const { controllers, images } = parseVersion1Json(VERSION_1_TEXT);
  const file = parseText(VERSION_1_TEXT);
  expect({ ...file, controllers: file.controllers.map(flattenDocument) }).toMatchObject({
    controllers,
    images,
  });
});

test.each([
  ['a byte-order mark', `\uFEFF${VERSION_1_TEXT}`],
  ['CRLF', VERSION_1_TEXT.replaceAll('\n', '\r\n')],
  ['tabs and reordered keys', JSON.stringify(JSON.parse(VERSION_1_TEXT), reverseKeys, '\t')],
])('%s makes no difference', (_description, text) => {
  expect(parseText(text)).toEqual(parseText(VERSION_1_TEXT));
});

test.each([
  ['text', 'hello', 'not JSON'],
  ['half a file', VERSION_1_TEXT.slice(0, 500), 'not JSON'],
  ['other JSON', '{"name":"x"}', 'not a Faderloom controller'],
  ['deep nesting', '['.repeat(5_000) + ']'.repeat(5_000), 'more than 64 levels'],
])('refuses %s', (_description, text, expectedMessage) => {
  expect(() => parseText(text)).toThrow(expectedMessage);
});

test.each([
  ['a newer version', (json) => (json.schemaVersion = 99), 'newer version of Faderloom'],
  ['no version', (json) => delete json.schemaVersion, 'field schemaVersion'],
  [
    'a channel out of range',
    (json) => (getModule(json, 1).events[0].channel = 17),
    'controllers[0] › pages[0] › modules[1] › events[0] › channel is not valid. Choose a channel from 1 to 16.',
  ],
  [
    'a CC number out of range',
    (json) => (getModule(json, 1).events[0].number = 128),
    'modules[1] › events[0] › number',
  ],
  ['a duplicate module id', (json) => (getModule(json, 2).id = 'fader'), 'modules[2] › id'],
  [
    'a duplicate controller id',
    (json) => (json.controllers[1].controller.id = 'synth'),
    '"synth" is used twice',
  ],
  [
    'a dangling source module',
    (json) => (getModule(json, 9).sourceModuleId = 'absent'),
    'modules[9] › sourceModuleId',
  ],
  ['a dangling image', (json) => (json.images = {}), '"images/backdrop.png" is not in the file'],
  [
    'an image that is not an image',
    (json) => (json.images['images/backdrop.png'] = btoa('<svg></svg>')),
    'JPEG or PNG',
  ],
  [
    'an image URL',
    (json) => (getModule(json, 0).imageUri = 'https://example.com/a.png'),
    'imageUri',
  ],
  [
    'an image path outside the image directory',
    (json) => (json.images['images/../a.png'] = json.images['images/backdrop.png']),
    'own "images" directory',
  ],
  [
    'an id that is a path',
    (json) => (json.controllers[0].controller.id = '../x'),
    'controller › id',
  ],
  [
    'a DAW controller without its state',
    (json) => delete json.controllers[1].daw,
    'controllers[1] › daw',
  ],
  [
    'too many pages',
    (json) => (json.controllers[0].pages = Array(513).fill(json.controllers[0].pages[1])),
    'at most 512 pages',
  ],
])('refuses %s and names the field', (_description, corruptJson, expectedMessage) => {
  const json = JSON.parse(VERSION_1_TEXT);
  corruptJson(json);
  expect(() => parseText(JSON.stringify(json))).toThrow(expectedMessage);
});

test('a file with any one value replaced either opens or gets a message', () => {
  const countValues = (value) =>
    typeof value === 'object'
      ? Object.values(value).reduce((sum, child) => sum + countValues(child), 1)
      : 1;
  const original = JSON.parse(VERSION_1_TEXT);
  fc.assert(
    fc.property(
      fc.nat(countValues(original)),
      fc.jsonValue({ maxDepth: 1 }),
      (valueIndex, replacement) => {
        let visitCount = 0;
        const text = JSON.stringify(original, (_key, value) =>
          visitCount++ === valueIndex ? replacement : value
        );
        let outcome = 'opened';
        try {
          parseText(text);
        } catch (error) {
          outcome = error instanceof FileProblemError ? 'refused' : error.stack;
        }
        expect(['opened', 'refused']).toContain(outcome);
      }
    ),
    { numRuns: 400 }
  );
});

function editVersion1File(edit) {
  const json = JSON.parse(VERSION_1_TEXT);
  edit(json);
  return JSON.stringify(json);
}

const fillWithFaders = (json, count) =>
  json.controllers[0].pages[1].modules.push(
    ...Array.from({ length: count }, (_, index) => ({ ...getModule(json, 1), id: `m${index}` }))
  );

test.each([
  [
    'modules',
    (json) => (json.controllers[0].pages[0].modules = Array(90_000).fill({})),
    'pages[0] › modules[0]',
  ],
  [
    'events',
    (json) => (getModule(json, 1).events = Array(90_000).fill({})),
    'modules[1] › events[0]',
  ],
  [
    'keyswitch entries',
    (json) => (getModule(json, 5).keyswitch.entries = Array(90_000).fill({})),
    'entries[0] › id',
  ],
])('stops at the first of very many empty %s', (_description, edit, expectedField) => {
  const text = editVersion1File(edit);
  const heapBefore = process.memoryUsage().heapUsed;
  expect(() => parseText(text)).toThrow(expectedField);
  expect(process.memoryUsage().heapUsed - heapBefore).toBeLessThan(100 * 1024 * 1024);
});

test('refuses a list of more than 100,000 items before it is parsed', () => {
  const text = editVersion1File((json) => (json.controllers[0].pages = Array(330_000).fill({})));
  expect(() => parseText(text)).toThrow('more than 100000 items');
});

test('names the limit of modules on a page', () => {
  const text = editVersion1File((json) => fillWithFaders(json, 1_001));
  expect(() => parseText(text)).toThrow('pages[1] › modules is not valid. A page can have at most');
});

test('a large controller is read in many steps whose progress never falls', () => {
  const bytes = Buffer.from(editVersion1File((json) => fillWithFaders(json, 1_000)));
  const progress = [...openControllerFile(createMemorySource(bytes))].map((value) =>
    value.toFixed(6)
  );
  expect(progress.length).toBeGreaterThan(100);
  expect(progress).toEqual([...progress].sort());
});

test('a controller after the first 8 MB is not kept in memory, and is read again', () => {
  const text = editVersion1File((json) => (json.controllers[0].padding = ' '.repeat(9 * 2 ** 20)));
  const isRetained = openFile(text).entries.map(({ document }) => document !== undefined);
  expect(isRetained).toEqual([true, false, false]);
  expect(parseText(text)).toEqual(parseText(VERSION_1_TEXT));
});
