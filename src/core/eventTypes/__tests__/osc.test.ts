import { playModules } from '@tests/modularHarness';
import { formatHex } from '@/core/protocols/midi/hex';
import {
  decodeOscPacket,
  encodeOscMessage,
  formatOscMessage,
} from '@/core/protocols/osc/oscPackets';
import { createEvent } from '../createEvent';
import { encodeEvent, encodeEventTicks } from '../encodeEvent';
import { listEventProblems } from '../eventValidation';

const SCOPE = { baseChannel: 1, min: 0, max: 127 };
const ADDRESSES = [
  '/eos/cmd/effect 901 enter',
  '/*S',
  '/cue/*/stop',
  '/',
  '/At/5#',
  '/fx/2,3',
  '/éclairage/音',
];

function encodeAsHex(fields, position = 1) {
  return formatHex(encodeEvent(createEvent('e', 'osc', fields), SCOPE, [position])[0]);
}

function receiveOnFader(fields, message) {
  const { model, document } = playModules([
    'fader',
    'Level',
    { defaultValues: [0], events: [{ type: 'osc', ...fields }] },
  ]);
  model.receiveOsc(encodeOscMessage(message));
  return model.findModuleState(document.pages[0].modules[0].id).positions[0];
}

test.each(ADDRESSES)('accepts the address %s', (oscAddress) => {
  expect(listEventProblems(createEvent('e', 'osc', { oscAddress }))).toEqual([]);
});

test.each(ADDRESSES)('a button sends the address %s', (oscAddress) => {
  const events = [{ type: 'osc', oscAddress }];
  const { press, getSentOsc } = playModules(['button', 'Go', { events }]);
  press('Go');
  expect(getSentOsc()).toEqual([`${oscAddress} 1`]);
});

test.each([
  ['/', '2F 00 00 00'],
  ['/*S', '2F 2A 53 00'],
  ['/a #', '2F 61 20 23 00 00 00 00'],
  ['/éa', '2F C3 A9 61 00 00 00 00'],
])('sends the address %s as written', (oscAddress, expected) => {
  expect(encodeAsHex({ oscAddress, oscArguments: [] })).toBe(`${expected} 2C 00 00 00`);
});

test.each([
  [{ oscArgType: 'T' }, 1, '2C 54 00 00'],
  [{ oscArgType: 'T' }, 0.4, '2C 46 00 00'],
  [{ oscArgType: 'T', constant: false }, 1, '2C 46 00 00'],
  [{ oscArgType: 'h' }, 1, '2C 68 00 00 00 00 00 00 00 00 00 01'],
  [{ oscArgType: 'h', constant: -(2 ** 33) }, 1, '2C 68 00 00 FF FF FF FE 00 00 00 00'],
  [{ oscArgType: 'd' }, 0.1, '2C 64 00 00 3F B9 99 99 99 99 99 9A'],
])('sends the argument %j at position %d', (argument, position, expected) => {
  expect(encodeAsHex({ oscAddress: '/a', oscArguments: [argument] }, position)).toBe(
    `2F 61 00 00 ${expected}`
  );
});

test('refuses a 64-bit constant that a number cannot hold exactly', () => {
  const event = createEvent('e', 'osc', { oscArguments: [{ oscArgType: 'h', constant: 2 ** 53 }] });
  expect(listEventProblems(event)).toMatchObject([{ path: ['oscArguments', 0, 'constant'] }]);
});

test('sends min for each counterclockwise tick', () => {
  const event = createEvent('e', 'osc', { relativeMode: 'minMax', min: -1, max: 1 });
  const texts = encodeEventTicks(event, SCOPE, -2).flatMap(decodeOscPacket).map(formatOscMessage);
  expect(texts).toEqual(['/control -1', '/control -1']);
});

describe('feedback', () => {
  test.each(['T', 'h', 'd'])('moves a fader with an argument of type %s', (type) => {
    const message = { address: '/control', args: [{ type, value: 1 }] };
    expect(receiveOnFader({ oscArguments: [{ oscArgType: type }] }, message)).toBe(1);
  });

  test.each([
    [1, 1],
    [0, 0],
  ])('with the boolean %d against the constant true gives position %d', (value, expected) => {
    const oscArguments = [{ oscArgType: 'T', constant: true }, { oscArgType: 'f' }];
    const args = [
      { type: 'T', value },
      { type: 'f', value: 1 },
    ];
    expect(receiveOnFader({ oscArguments }, { address: '/control', args })).toBe(expected);
  });

  test.each([
    ['/éclairage/effect 901#', 1],
    ['/cue/*/level', 0],
  ])('on %s gives position %d', (address, expected) => {
    const message = { address, args: [{ type: 'f', value: 1 }] };
    expect(receiveOnFader({ oscAddress: address }, message)).toBe(expected);
  });
});
