import { createEvent } from '@/core/eventTypes/createEvent';
import type { ControlEvent, EventType } from '@/core/eventTypes/eventSchema';
import { formatHex } from '@/core/protocols/midi/hex';
import { encodeEvent, encodeEventTicks } from '@/core/eventTypes/encodeEvent';
import { getEventPosition, getEventValue } from '@/core/eventTypes/eventValues';

const SCOPE = { baseChannel: 1, min: 0, max: 127 };
const FULL_14_BIT = { isHighResolution: true, min: 0, max: 16383 };

function encode(type: EventType, fields: Partial<ControlEvent>, position = 1) {
  return encodeEvent(createEvent('event', type, fields), SCOPE, [position])
    .map(formatHex)
    .join(', ');
}

test.each<[string, EventType, Partial<ControlEvent>, number, string]>([
  ['a CC', 'cc', { number: 7 }, 1, 'B0 07 7F'],
  ['a CC on its own channel', 'cc', { number: 7, channel: 16 }, 0, 'BF 07 00'],
  ['a 14-bit CC, MSB first', 'cc', { number: 1, ...FULL_14_BIT }, 0.5, 'B0 01 40, B0 21 00'],
  [
    'a 14-bit CC with any LSB',
    'cc',
    { number: 74, lsbNumber: 9, ...FULL_14_BIT },
    1,
    'B0 4A 7F, B0 09 7F',
  ],
  ['a Note On', 'note', { number: 60 }, 1, '90 3C 7F'],
  ['velocity 0 as a Note Off', 'note', { number: 60 }, 0, '80 3C 00'],
  ['a Program Change', 'programChange', { valueMode: 'fixed', fixedValue: 5 }, 1, 'C0 05'],
  [
    'a Program Change after its bank',
    'programChange',
    { bankMsb: 0, bankLsb: 2 },
    0,
    'B0 00 00, B0 20 02, C0 00',
  ],
  ['a centered pitch bend', 'pitchBend', {}, 0.5, 'E0 00 40'],
  ['a full pitch bend', 'pitchBend', {}, 1, 'E0 7F 7F'],
  ['channel aftertouch', 'aftertouch', {}, 1, 'D0 7F'],
  ['polyphonic aftertouch', 'aftertouch', { isPolyphonic: true, number: 60 }, 1, 'A0 3C 7F'],
  [
    'an RPN',
    'rpn',
    { number: 0, valueMode: 'fixed', fixedValue: 256 },
    1,
    'B0 65 00, B0 64 00, B0 06 02, B0 26 00',
  ],
  [
    'an NRPN with a null terminator',
    'nrpn',
    { number: 300, sendsNullTerminator: true },
    0.5,
    'B0 63 02, B0 62 2C, B0 06 40, B0 26 00, B0 65 7F, B0 64 7F',
  ],
  [
    'a 7-bit NRPN',
    'nrpn',
    { number: 300, isHighResolution: false, max: 127 },
    1,
    'B0 63 02, B0 62 2C, B0 06 7F',
  ],
  ['SysEx with its value', 'sysex', { sysexHex: 'f0 43 10 vv 01F7' }, 1, 'F0 43 10 7F 01 F7'],
  [
    'an OSC float',
    'osc',
    { oscAddress: '/fader/1' },
    0.5,
    '2F 66 61 64 65 72 2F 31 00 00 00 00 2C 66 00 00 3F 00 00 00',
  ],
  [
    'OSC without arguments',
    'osc',
    { oscAddress: '/go', oscArguments: [] },
    1,
    '2F 67 6F 00 2C 00 00 00',
  ],
  [
    'OSC with a constant string and an integer value',
    'osc',
    {
      oscAddress: '/go',
      max: 10,
      oscArguments: [{ oscArgType: 's', constant: 'a' }, { oscArgType: 'i' }],
    },
    0.48,
    '2F 67 6F 00 2C 73 69 00 61 00 00 00 00 00 00 05',
  ],
  ['a value in the range of the event', 'cc', { min: 10, max: 20 }, 0.55, 'B0 01 10'],
  ['an inverted value', 'cc', { isInverted: true }, 1, 'B0 01 00'],
  ['an exponential curve', 'cc', { curve: 'exponential' }, 0.5, 'B0 01 20'],
  ['a logarithmic curve', 'cc', { curve: 'logarithmic' }, 0.25, 'B0 01 40'],
])('encodes %s', (_title, type, fields, position, expected) => {
  expect(encode(type, fields, position)).toBe(expected);
});

test.each([
  ['stop', '01'],
  ['play', '02'],
  ['deferredPlay', '03'],
  ['fastForward', '04'],
  ['rewind', '05'],
  ['punchIn', '06'],
  ['punchOut', '07'],
  ['recordPause', '08'],
  ['pause', '09'],
  ['eject', '0A'],
  ['chase', '0B'],
  ['reset', '0D'],
] as const)('encodes MMC %s', (mmcCommand, expected) => {
  expect(encode('mmc', { mmcCommand })).toBe(`F0 7F 7F 06 ${expected} F7`);
});

test.each([
  ['clock', 'F8'],
  ['start', 'FA'],
  ['continue', 'FB'],
  ['stop', 'FC'],
] as const)('encodes realtime %s', (realtimeCommand, expected) => {
  expect(encode('realtime', { realtimeCommand })).toBe(expected);
});

test.each([
  ['twosComplement', 3, ['B0 01 03']],
  ['twosComplement', -3, ['B0 01 7D']],
  ['signedBit', -3, ['B0 01 43']],
  ['binaryOffset', -3, ['B0 01 3D']],
  ['binaryOffset', 64, ['B0 01 7F', 'B0 01 41']],
] as const)('encodes %s ticks of %i', (relativeMode, tickCount, expected) => {
  const event = createEvent('event', 'cc', { relativeMode });
  expect(encodeEventTicks(event, SCOPE, tickCount).map(formatHex)).toEqual(expected);
});

test.each(['linear', 'exponential', 'logarithmic'] as const)(
  'maps every received value back to itself through an inverted %s curve',
  (curve) => {
    const event = createEvent('event', 'cc', { curve, isInverted: true });
    const values = Array.from({ length: 128 }, (_, value) => value);
    const roundTrip = (value: number) =>
      getEventValue(event, SCOPE, getEventPosition(event, SCOPE, value));
    expect(values.map(roundTrip)).toEqual(values);
  }
);
