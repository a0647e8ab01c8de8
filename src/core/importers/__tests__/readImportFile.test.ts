import { zipSync, zlibSync } from 'fflate';

import { convertFile } from '@tests/convertFile';
import {
  createExpressionMap,
  createMixerNodes,
  createMk2File,
  createMk2Xml,
  toBytes,
} from '@tests/importFixtures';
import { systemClock } from '@/core/common/clock';
import { MAX_DECOMPRESSED_BYTES } from '@/core/common/limits';
import { createSlicedTask, TaskCancelledError } from '@/core/common/slicedTask';
import { readImportFile } from '../readImportFile';

const NODES = createMixerNodes(1, 2);
const LAYOUT = createMk2File(NODES);
const createMap = (name: string) => createExpressionMap([{ name, outputs: [[144, 0, 1]] }]);

/** Every reading of the time uses up a slice. */
function createSlowClock() {
  let timeMs = 0;
  return { ...systemClock, getTimeMs: () => (timeMs += 100) };
}

test.each([
  ['uncompressed', createMk2Xml(NODES)],
  ['saved by a text editor', `\uFEFF\r\n${createMk2Xml(NODES).replaceAll('\n', '\r\n')}`],
  [
    'with a long comment full of tags',
    createMk2Xml(NODES).replace('<node', `<!--${'<x> '.repeat(100_000)}--><node`),
  ],
  ['written with spaces around "="', createMk2Xml(NODES).replaceAll(/ type=/g, ' type\n = ')],
])('a layout that is %s gives the same controller', async (_, variant) => {
  expect((await convertFile(variant)).document).toEqual((await convertFile(LAYOUT)).document);
});

test.each([
  ['Café_Set.TOSC', 'Café Set'],
  ['msf%3A1042', 'TouchOSC layout'],
])('the file name %s gives the name %s', async (fileName, expected) => {
  expect((await convertFile(LAYOUT, {}, { fileName })).document.controller.name).toBe(expected);
});

test('accepts a controller file whose timestamps have a UTC offset', async () => {
  const { document } = await convertFile(LAYOUT);
  const text = JSON.stringify({
    format: 'faderloom',
    schemaVersion: 2,
    controllers: [document],
    images: {},
  });
  const bytes = toBytes(text.replaceAll('.000Z', '+00:00'));
  const task = createSlicedTask(systemClock, new AbortController().signal);
  expect((await readImportFile(bytes, 'content', task)).kind).toBe('native');
});

test('expands predefined and numeric entities', async () => {
  const { modules } = await convertFile(createMap('Fl&#251;te &amp; &#x20BB7;'));
  expect(modules.find(({ keyswitch }) => keyswitch)?.keyswitch?.entries[0]?.label).toBe(
    'Flûte & 𠮷'
  );
});

test('keeps the spaces inside an attribute value that has spaces around its "="', async () => {
  const { modules } = await convertFile(createMap("A = 'B'").replaceAll(' value=', ' value = '));
  expect(modules.find(({ keyswitch }) => keyswitch)?.keyswitch?.entries[0]?.label).toBe("A = 'B'");
});

test('reads an attribute value with ">" that spans two decoded parts', async () => {
  const name = 'Long >'.padEnd(20_000);
  const { modules } = await convertFile(createMap(name));
  expect(modules.find(({ keyswitch }) => keyswitch)?.keyswitch?.entries[0]?.label).toBe('Long >');
});

test.each([
  ['an empty file', '', 'is empty'],
  ['another kind of text', 'Dear diary', 'is not a Faderloom controller'],
  ['another kind of XML', '<svg/>', 'This XML file is not'],
  ['a web page', '\n<!DOCTYPE html>\n<html lang=en><meta charset="utf-8">', 'This is a web page'],
  ['a web page after a comment', '<!-- saved from url -->\n<HTML><br>', 'This is a web page'],
  ['another property list', '<plist><dict/></plist>', 'has no Articulations'],
  ['a binary property list', 'bplist00', 'binary property list'],
  ['another archive', zipSync({ 'song.wav': toBytes('RIFF') }), 'not a TouchOSC layout'],
  ['a chart without numbers', 'Parameter,Comment\nCutoff,Bright', 'a header such as'],
  ['truncated XML', createMap('Long').slice(0, -40), 'damaged or incomplete near line'],
  ['a wrong closing tag far down', `<a>${'<b/>\n'.repeat(9000)}</c>`, 'near line 9001'],
  ['an attribute without quotes', '<plist version=1/>', 'missing attribute value quotes'],
  ['a repeated attribute', '<plist version = "1" version = "2"/>', 'already defined'],
  ['a reference to NUL', createMap('&#0;'), 'undefined entity “&#0;”'],
  ['a reference to a surrogate', createMap('&#xD800;'), 'undefined entity “&#xD800;”'],
  ['two documents', '<plist/><plist/>', 'more than one root element'],
  ['a bare ampersand', createMap('Horns & tuba'), 'undefined entity “&”'],
  ['a truncated layout', LAYOUT.subarray(0, -20), 'damaged or incomplete'],
  [
    'a wrong checksum',
    Uint8Array.of(...LAYOUT.subarray(0, -4), 0, 0, 0, 0),
    'damaged or incomplete',
  ],
  ['text that is not UTF-8', Uint8Array.of(...toBytes('<plist>'), 0xe9, 0x20), 'not UTF-8'],
  ['a declared entity', '<!DOCTYPE plist [<!ENTITY a "b">]><plist>&a;</plist>', 'undefined entity'],
  ['deep nesting', '<a>'.repeat(65), 'nested more than 64 levels'],
  ['too many elements', `<a>${'<b/>'.repeat(500_000)}`, 'limit of 500,000 XML elements'],
])('refuses %s with its cause', async (_, content, message) => {
  await expect(convertFile(content)).rejects.toThrow(message);
});

test('refuses a web page with the name of a layout, and says what to do', async () => {
  const webPage = '<!DOCTYPE html>\n<html lang="en"><head><meta charset="utf-8"></head></html>';
  await expect(convertFile(webPage, {}, { fileName: 'Mixer.tosc' })).rejects.toThrow(
    'This is a web page; download the file itself.'
  );
});

test('stops decompressing at the limit', async () => {
  const file = zlibSync(new Uint8Array(MAX_DECOMPRESSED_BYTES + 1), { level: 1 });
  await expect(convertFile(file)).rejects.toThrow('more than the limit of 64 MB');
});

test('reports progress between slices', async () => {
  const onProgress = jest.fn();
  await convertFile(
    LAYOUT,
    {},
    { task: createSlicedTask(createSlowClock(), new AbortController().signal, onProgress) }
  );
  const values = onProgress.mock.calls.flat();
  expect([Math.min(...values), Math.max(...values)]).toEqual([0, 1]);
});

test('stops at the first slice after a cancellation', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  const task = createSlicedTask(createSlowClock(), controller.signal, onProgress);
  await expect(convertFile(LAYOUT, {}, { task })).rejects.toThrow(TaskCancelledError);
  expect(onProgress).toHaveBeenCalledTimes(1);
});
