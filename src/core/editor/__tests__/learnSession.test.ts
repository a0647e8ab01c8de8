import { createManualClock } from '@tests/manualClock';
import { createEvent } from '@/core/document/createEvent';
import { parseHex } from '@/core/protocols/midi/hex';
import { encodeOscMessage } from '@/core/protocols/osc/oscPackets';
import type { TrafficEntry } from '@/core/runtime/ports';
import { applyLearnedAddress } from '../edits/eventEdits';
import { createLearnSession, LEARN_BURST_MS } from '../learn/learnSession';

function learnFrom(entries: Partial<TrafficEntry>[]) {
  const clock = createManualClock();
  const onLearn = jest.fn();
  const session = createLearnSession(clock, 'synth', onLearn);
  for (const entry of entries) {
    session.receiveTraffic({ controllerId: 'synth', direction: 'in', protocol: 'midi', ...entry });
  }
  clock.advance(LEARN_BURST_MS);
  return onLearn.mock.calls.map(([address]) => address);
}

const listEntries = (hex: string) => hex.split(',').map((text) => ({ bytes: parseHex(text) }));

test.each([
  ['B1 4A 10, B1 4A 11', { type: 'cc', channel: 2, number: 74, isHighResolution: false }],
  ['B0 07 10, B0 27 05', { type: 'cc', channel: 1, number: 7, isHighResolution: true }],
  ['B0 27 05, B0 07 10', { type: 'cc', channel: 1, number: 7, isHighResolution: true }],
  ['B0 07 10, B1 27 05', { type: 'cc', channel: 1, number: 7, isHighResolution: false }],
  [
    'B0 63 01, B0 62 20, B0 06 40',
    { type: 'nrpn', channel: 1, number: 160, isHighResolution: false },
  ],
  [
    'B0 63 01, B0 62 20, B0 06 40, B0 26 00, B0 65 7F, B0 64 7F',
    { type: 'nrpn', channel: 1, number: 160, isHighResolution: true },
  ],
  ['B0 65 00, B0 64 00, B0 06 0C', { type: 'rpn', channel: 1, number: 0, isHighResolution: false }],
  ['F8, FE, 80 30 00, 99 24 64', { type: 'note', channel: 10, number: 36 }],
  ['E2 00 40', { type: 'pitchBend', channel: 3 }],
  ['D0 40', { type: 'aftertouch', channel: 1, isPolyphonic: false }],
  ['A0 3C 40', { type: 'aftertouch', channel: 1, number: 60, isPolyphonic: true }],
  ['B0 00 01, B0 20 00, C0 05', { type: 'programChange', channel: 1, fixedValue: 5 }],
])('learns %s', (hex, expected) => {
  expect(learnFrom(listEntries(hex))).toEqual([expected]);
});

test.each([
  ['what the controller sends', { direction: 'out' }],
  ['another controller', { controllerId: 'other' }],
  ['a malformed OSC packet', { protocol: 'osc' }],
] as const)('ignores %s', (_name, fields) => {
  expect(learnFrom([{ bytes: parseHex('B0 07 10'), ...fields }])).toEqual([]);
});

test('learns an OSC address and keeps a strip index as a constant', () => {
  const bytes = encodeOscMessage({
    address: '/strip/gain',
    args: [
      { type: 'i', value: 3 },
      { type: 'f', value: 0.5 },
    ],
  });
  expect(
    learnFrom([
      { protocol: 'osc', bytes },
      { protocol: 'osc', bytes },
    ])
  ).toEqual([
    {
      type: 'osc',
      oscAddress: '/strip/gain',
      oscArguments: [{ oscArgType: 'i', constant: 3 }, { oscArgType: 'f' }],
    },
  ]);
});

describe('applyLearnedAddress', () => {
  const scope = { baseChannel: 1, min: 0, max: 127 };
  const event = createEvent('e', 'cc', { min: 10, max: 90, channel: 5 });

  test('keeps the range for the same kind of message, and inherits the base channel', () => {
    const learned = applyLearnedAddress(event, { type: 'cc', channel: 1, number: 74 }, scope);
    expect(learned).toMatchObject({ number: 74, min: 10, max: 90, channel: undefined });
  });

  test('gives a 14-bit message its full range', () => {
    const address = { type: 'cc', channel: 2, number: 7, isHighResolution: true } as const;
    expect(applyLearnedAddress(event, address, scope)).toMatchObject({
      min: 0,
      max: 16383,
      channel: 2,
    });
  });
});
