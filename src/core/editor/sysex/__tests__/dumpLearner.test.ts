import { createEvent } from '@/core/eventTypes/createEvent';
import { listDumpFieldProblems } from '@/core/eventTypes/dumpFields';
import { parseHex } from '@/core/protocols/midi/hex';
import { DEFAULT_DEVICE_ADDRESS } from '@/core/protocols/sysex/template';
import { createDumpLearner } from '../dumpLearner';

const REPLIES = [{ id: 'voice', header: 'F0 7D', dataLength: 4 }];

function learnFrom(dumps, { min = 0, max = 99, isText = false } = {}) {
  const learnMessage = createDumpLearner(REPLIES, DEFAULT_DEVICE_ADDRESS, {
    range: { min, max },
    isText,
  });
  return dumps.map((data) => learnMessage(parseHex(`F0 7D ${data} F7`))).at(-1);
}

test.each([
  ['a whole byte', '05 00 05 05', '05 63 05 05', {}, { offset: 1 }],
  ['a byte that did not reach the ends', '05 10 05 05', '05 20 05 05', {}, { offset: 1 }],
  [
    'bits of a shared byte',
    '00 00 05 00',
    '00 00 1D 00',
    { max: 3 },
    { offset: 2, pattern: '{v:0-1<<3}' },
  ],
  ['two bytes', '00 00 00 00', '00 08 4F 00', { max: 1103 }, { offset: 1, pattern: '{v:7-13} VV' }],
  [
    'nibbles, low first',
    '00 00 00 00',
    '05 0A 00 00',
    { max: 165 },
    { offset: 0, pattern: '{v:0-3} {v:4-7}' },
  ],
  ['a signed byte', '00 00 00 74', '00 00 00 0C', { min: -12, max: 12 }, { offset: 3 }],
  ['a name', '00 41 42 43', '00 58 42 59', { isText: true }, { offset: 1, textLength: 3 }],
])('finds %s', (_name, before, after, search, field) => {
  expect(learnFrom([before, after], search)).toEqual({
    status: 'found',
    field: { replyId: 'voice', ...field },
  });
});

test.each([
  ['first', ['00 00 00 00']],
  ['same', ['00 00 00 00', '00 00 00 00']],
  ['ambiguous', ['00 00 00 00', '01 00 00 01']],
  ['damaged', ['00 00 00 00', '00 00 00']],
])('reports the status %s', (status, dumps) => {
  expect(learnFrom(dumps).status).toBe(status);
});

test.each([
  [{ offset: 4 }, 'offset', 'past the end of the dump, whose last byte is 3'],
  [{ offset: 3, pattern: '{v:7-13} VV' }, 'offset', 'past the end'],
  [{ offset: 1, textLength: 4 }, 'offset', 'past the end'],
  [{ offset: 0, pattern: '{v:0-2' }, 'pattern', 'not closed'],
  [{ offset: 0, pattern: '00' }, 'pattern', 'where the value is'],
  [{ offset: 0, replyId: 'removed' }, 'replyId', 'was removed'],
])('explains the field %j', (dumpField, name, text) => {
  expect(listDumpFieldProblems(createEvent('event', 'cc', { dumpField }), REPLIES)).toEqual([
    { path: ['dumpField', name], message: expect.stringContaining(text) },
  ]);
});
