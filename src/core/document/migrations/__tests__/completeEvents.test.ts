import { encodeEvent } from '@/core/eventTypes/encodeEvent';
import { eventFieldsSchema } from '@/core/eventTypes/eventSchema';
import { formatHex } from '@/core/protocols/midi/hex';
import { completeEvents } from '../version2/completeEvents';

const COMMON_FIELDS = {
  id: 'e',
  trigger: 'change',
  valueMode: 'direct',
  sends: true,
  receives: true,
};

function openEvent(fields) {
  const modules = [{ events: [{ ...COMMON_FIELDS, number: 0, ...fields }] }];
  const { pages } = completeEvents.migrateDocument({
    controller: {},
    pages: [{ modules }],
    presets: [],
  });
  return eventFieldsSchema.parse(pages[0].modules[0].events[0]);
}

test.each([
  [{ type: 'sysex', sysexHex: 'F0 43 1 4 V V F7' }, 'F0 43 14 7F F7'],
  [{ type: 'osc', oscAddress: '/go' }, '2F 67 6F 00 2C 00 00 00'],
  [{ type: 'note', number: 60, isHighResolution: true, relativeMode: 'signedBit' }, '90 3C 7F'],
  [{ type: 'aftertouch', number: 900 }, 'D0 7F'],
])('the version 1 event %j still sends %s', (fields, expected) => {
  const messages = encodeEvent(openEvent(fields), { baseChannel: 1, min: 0, max: 127 }, [1]);
  expect(messages.map(formatHex)).toEqual([expected]);
});

test('drops the fields of other types', () => {
  const event = openEvent({ type: 'mmc', mmcCommand: 'play', channel: 3, oscAddress: '/a' });
  expect(event).toEqual({ ...COMMON_FIELDS, type: 'mmc', mmcCommand: 'play' });
});

test.each([
  { type: 'cc', number: 200 },
  { type: 'note', number: 200, valueMode: 'fixed' },
  { type: 'sysex', sysexHex: 'F0 4 F7' },
  { type: 'osc', oscAddress: '', oscArguments: [{ oscArgType: 'i', constant: 0.5 }] },
])('keeps the unfinished draft event %j', (fields) => {
  expect(openEvent(fields)).toMatchObject(fields);
});
