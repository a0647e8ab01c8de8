import { createManualClock } from '@tests/manualClock';
import { createModule } from '@/core/document/layout/createModule';
import { createEvent } from '@/core/eventTypes/createEvent';
import { formatHex, parseHex } from '@/core/protocols/midi/hex';
import { encodeOscMessage } from '@/core/protocols/osc/oscPackets';
import { previewEvent } from '../../previewEvent';
import { applyLearnedMessage } from '../applyLearnedMessage';
import { createControlLearner, LEARN_BURST_MS } from '../controlLearner';

const CONTROLLER = {
  destinations: [
    { id: 'midi', protocol: 'midi', baseChannel: 1 },
    { id: 'drums', protocol: 'midi', baseChannel: 10 },
  ],
};
const ENTRY = { baseChannel: 1, min: 0, max: 127 };
const BUTTON = { ...ENTRY, module: createModule('m', 'button') };
const KNOB = { ...ENTRY, module: createModule('m', 'knob', { defaultValues: [64] }) };
const CC_EVENT = createEvent('e', 'cc');
const KEYSWITCH_EVENT = createEvent('e', 'note', {
  trigger: 'press',
  valueMode: 'fixed',
  fixedValue: 100,
});

const listEntries = (hex, fields = {}) =>
  hex.split(',').map((text) => ({ bytes: parseHex(text), ...fields }));

function listOscEntries(...values) {
  const args = values.map(([type, value]) => ({ type, value }));
  return [{ protocol: 'osc', bytes: encodeOscMessage({ address: '/a', args }) }];
}

function receiveBursts(...bursts) {
  const clock = createManualClock();
  const learned = [];
  const requests = [];
  const learner = createControlLearner(clock, 'synth', {
    onLearn: (message) => learned.push(message),
    onReselectionRequest: (request) => requests.push(request),
  });
  const defaults = {
    controllerId: 'synth',
    destinationId: 'midi',
    direction: 'in',
    protocol: 'midi',
  };
  for (const entries of bursts) {
    for (const entry of entries) learner.receiveTraffic({ ...defaults, ...entry });
    clock.advance(LEARN_BURST_MS);
  }
  return { learned, requests };
}

function learnEvent(event, owner, entries) {
  return applyLearnedMessage(event, receiveBursts(entries).learned[0], owner, CONTROLLER);
}

test.each([
  ['B1 4A 10, B1 4A 11', { type: 'cc', channel: 2, number: 74, isHighResolution: false }],
  ['B0 07 10, B0 27 05', { type: 'cc', channel: 1, number: 7, isHighResolution: true }],
  ['B0 27 05, B0 07 10', { type: 'cc', channel: 1, number: 7, isHighResolution: true }],
  ['B0 07 10, B1 27 05', { type: 'cc', channel: 1, number: 7, isHighResolution: false }],
  ['B0 64 10, B0 64 11', { type: 'cc', number: 100 }],
  ['B0 63 01, B0 62 20, B0 06 40', { type: 'nrpn', number: 160, isHighResolution: false }],
  [
    'B0 63 01, B0 62 20, B0 06 40, B0 26 00, B0 65 7F, B0 64 7F',
    { type: 'nrpn', number: 160, isHighResolution: true },
  ],
  ['B0 65 00, B0 64 00, B0 06 0C', { type: 'rpn', channel: 1, number: 0, isHighResolution: false }],
  ['F8, FE, 80 30 00, 99 24 64', { type: 'note', channel: 10, number: 36 }],
  ['E2 00 40', { type: 'pitchBend', channel: 3 }],
  ['D0 40', { type: 'aftertouch', channel: 1, isPolyphonic: false }],
  ['A0 3C 40', { type: 'aftertouch', channel: 1, number: 60, isPolyphonic: true }],
])('identifies %s', (hex, expected) => {
  expect(receiveBursts(listEntries(hex)).learned).toMatchObject([expected]);
});

test.each([
  ['what the controller sends', { direction: 'out' }],
  ['another controller', { controllerId: 'other' }],
  ['a malformed OSC packet', { protocol: 'osc' }],
])('ignores %s', (_name, fields) => {
  expect(receiveBursts(listEntries('B0 07 10', fields)).learned).toEqual([]);
});

test('learns only the first control', () => {
  const entries = listOscEntries(['f', 0.5]);
  expect(receiveBursts([...entries, ...entries]).learned).toHaveLength(1);
});

describe('after Learn', () => {
  test.each([
    ['a button', 'B0 00 01, B0 20 03, C0 05', BUTTON, CC_EVENT],
    [
      'a button that had a bank',
      'C0 05',
      BUTTON,
      createEvent('e', 'programChange', { bankMsb: 9 }),
    ],
    ['a keyswitch entry', 'B0 20 05', ENTRY, KEYSWITCH_EVENT],
    ['a keyswitch entry', 'B0 63 01, B0 62 20, B0 06 40, B0 26 03', ENTRY, KEYSWITCH_EVENT],
    ['a keyswitch entry', 'E1 05 20', ENTRY, KEYSWITCH_EVENT],
    ['a keyswitch entry', 'C0 00', ENTRY, KEYSWITCH_EVENT],
    [
      'an entry that had the value 0',
      '90 18 40',
      ENTRY,
      { ...CC_EVENT, trigger: 'press', valueMode: 'fixed', fixedValue: 0 },
    ],
  ])('%s sends the learned %s', (_name, hex, owner, event) => {
    const learned = learnEvent(event, owner, listEntries(hex));
    expect(previewEvent(learned, owner).map(formatHex).join(', ')).toBe(hex);
  });

  test.each([
    ['a knob still sweeps the programs', KNOB, CC_EVENT, 'C0 05', 'C0 40'],
    ['a button still sends its full value', BUTTON, CC_EVENT, 'B0 07 10', 'B0 07 7F'],
    ['a keyswitch keeps its velocity', ENTRY, KEYSWITCH_EVENT, '90 18 21', '90 18 64'],
    [
      'a release keeps its value',
      BUTTON,
      { ...CC_EVENT, trigger: 'release' },
      'B0 07 7F',
      'B0 07 00',
    ],
  ])('%s', (_name, owner, event, hex, expected) => {
    const learned = learnEvent(event, owner, listEntries(hex));
    expect(previewEvent(learned, owner).map(formatHex)).toEqual([expected]);
  });

  test('the same kind of message keeps the range and inherits the base channel', () => {
    const event = createEvent('e', 'cc', { min: 10, max: 90, channel: 5 });
    const learned = learnEvent(event, KNOB, listEntries('B0 4A 00'));
    expect(learned).toMatchObject({ number: 74, min: 10, max: 90, channel: undefined });
  });

  test('a 14-bit message has its full range', () => {
    const learned = learnEvent(CC_EVENT, KNOB, listEntries('B1 07 10, B1 27 05'));
    expect(learned).toMatchObject({ min: 0, max: 16383, channel: 2 });
  });

  test('the event goes to the device that was moved', () => {
    const learned = learnEvent(CC_EVENT, KNOB, listEntries('B0 07 10', { destinationId: 'drums' }));
    expect(learned).toMatchObject({ destinationId: 'drums', channel: 1 });
  });
});

describe('an OSC message', () => {
  test('keeps the arguments before its value as constants', () => {
    const learned = learnEvent(CC_EVENT, KNOB, listOscEntries(['h', 3], ['T', 1], ['d', 0.5]));
    expect(learned.oscArguments).toEqual([
      { oscArgType: 'h', constant: 3 },
      { oscArgType: 'T', constant: true },
      { oscArgType: 'd' },
    ]);
  });

  test.each([
    [['i', 5], ['f', 0.5], { min: 0, max: 1 }],
    [['f', 0.5], ['i', 5], { min: 0, max: 127 }],
    [['i', 5], ['T', 1], { min: 0, max: 1 }],
    [['f', 0.5], ['i', 200], { min: 0, max: 200 }],
  ])('with %j, then one with %j, gives the range %j', (first, second, expected) => {
    const event = learnEvent(CC_EVENT, KNOB, listOscEntries(first));
    expect(learnEvent(event, KNOB, listOscEntries(second))).toMatchObject(expected);
  });
});

describe('a parameter that was selected before Learn began', () => {
  const dataEntry = listEntries('B0 06 40, B0 26 00');
  const otherKnob = listEntries('B0 63 01, B0 62 21, B0 06 10, B0 26 00');

  test('leads to a request to move another knob', () => {
    expect(receiveBursts(dataEntry)).toMatchObject({
      learned: [],
      requests: [{ dataEntry: { number: 6 } }],
    });
  });

  test('is not confused with the other knob', () => {
    expect(receiveBursts(dataEntry, otherKnob, dataEntry).learned).toEqual([]);
  });

  test.each(['B0 63 01, B0 62 20, B0 06 40', 'B0 62 20, B0 06 40'])(
    'is learned from %s after the other knob',
    (hex) => {
      const { learned } = receiveBursts(dataEntry, otherKnob, listEntries(hex));
      expect(learned).toMatchObject([{ type: 'nrpn', number: 160 }]);
    }
  );
});

test('learns a parameter whose value arrives long after its selection', () => {
  const { learned } = receiveBursts(listEntries('B0 63 01, B0 62 20'), listEntries('B0 06 40'));
  expect(learned).toMatchObject([{ type: 'nrpn', number: 160 }]);
});
