import fc from 'fast-check';

import { formatSysexTemplate } from '@/core/protocols/sysex/formatTemplate';
import { parseSysexTemplate } from '@/core/protocols/sysex/parseTemplate';
import { createConstantByte, createValueBytes } from '@/core/protocols/sysex/template';
import {
  canMoveByte,
  changeByteKind,
  findChecksumIndex,
  getAppendIndex,
  insertDeviceByte,
  moveByte,
  setChecksum,
  setValueBytes,
  spliceBytes,
} from '../templateEdits';

const editText = (text, edit) => formatSysexTemplate(edit(parseSysexTemplate(text).template));

test("replaces the literal checksum of a manual's example", () => {
  expect(
    editText('F0H 41H 10H 42H 12H 40H 11H 15H 02H 18H F7H', (template) =>
      setChecksum(template, 'negsum')
    )
  ).toBe('F0 41 10 42 12 [40 11 15 02] {negsum} F7');
});

test("starts Roland's checksum after the command, with a long model id too", () => {
  expect(
    editText('F0 41 10 00 00 64 12 19 00 VV F7', (template) => setChecksum(template, 'negsum'))
  ).toBe('F0 41 10 00 00 64 12 [19 00 VV] {negsum} F7');
});

test('keeps wider value bytes inside the checksum', () => {
  expect(
    editText('F0 41 [40 VV] {negsum} F7', (template) =>
      setValueBytes(template, createValueBytes(2, 4, 'msbFirst'))
    )
  ).toBe('F0 41 [40 {v:4-7} {v:0-3}] {negsum} F7');
});

test('removes the brackets with the checksum', () => {
  expect(editText('F0 41 [40 VV] {negsum} F7', (template) => spliceBytes(template, 4, 1, []))).toBe(
    'F0 41 40 VV F7'
  );
});

test.each([
  ['F0 41 10 42 F7', 'F0 41 {id} 42 F7'],
  ['F0 43 12 4C F7', 'F0 43 {10+id} 4C F7'],
])('turns the device byte of %s into a term', (text, expected) => {
  expect(editText(text, (template) => changeByteKind(template, 2, 'deviceId'))).toBe(expected);
});

test('every sequence of edits leaves a valid template', () => {
  const changeKind = (kind) => (template, index) => changeByteKind(template, index, kind);
  const edits = fc.constantFrom(
    ...['constant', 'value', 'deviceId', 'channel'].map(changeKind),
    (template, index) =>
      findChecksumIndex(template) ? template : changeByteKind(template, index, 'checksum'),
    (template) => setChecksum(template, 'negsum'),
    (template) => setChecksum(template, 'xor'),
    (template) => insertDeviceByte(template, 'deviceId'),
    (template) => setValueBytes(template, createValueBytes(2, 7, 'lsbFirst')),
    (template) => spliceBytes(template, getAppendIndex(template), 0, [createConstantByte(0)]),
    (template, index) =>
      template.bytes.length > 3 ? spliceBytes(template, index, 1, []) : template,
    (template, index) => (canMoveByte(template, index, 1) ? moveByte(template, index, 1) : template)
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(edits, fc.nat()), { maxLength: 12 }), (steps) => {
      const text = steps.reduce(
        (current, [edit, random]) =>
          editText(current, (template) =>
            edit(template, 1 + (random % (template.bytes.length - 2)))
          ),
        'F0 41 10 VV F7'
      );
      expect(parseSysexTemplate(text).problem).toBeUndefined();
    }),
    { numRuns: 500 }
  );
});
