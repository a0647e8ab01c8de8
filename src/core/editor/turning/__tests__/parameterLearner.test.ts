import { createManualClock } from '@tests/manualClock';
import { parseHex } from '@/core/protocols/midi/hex';
import { describeParameter } from '../describeParameter';
import { createParameterLearner, type TurningState } from '../parameterLearner';

const PAUSE = 'pause';

function startLearner() {
  const clock = createManualClock();
  let state: TurningState = { parameters: [] };
  const learner = createParameterLearner(clock, 'controller', (nextState) => (state = nextState));
  const entry = { controllerId: 'controller', destinationId: 'synth', direction: 'in' } as const;
  function receive(...messages: (string | number[])[]) {
    for (const message of [...messages, PAUSE]) {
      clock.advance(message === PAUSE ? 1_000 : 5);
      if (message === PAUSE) continue;
      const bytes = typeof message === 'string' ? parseHex(message) : Uint8Array.from(message);
      learner.receiveTraffic({ ...entry, protocol: 'midi', bytes });
    }
    return state.parameters;
  }
  return { learner, receive };
}

const receiveMessages = (...messages: (string | number[])[]) => startLearner().receive(...messages);
const listValues = (count: number) => Array.from({ length: count }, (_, value) => value);

describe('SysEx of an unknown format', () => {
  test('has its value in two bytes, low first', () => {
    const messages = listValues(300).map((value) => [0xf0, 0x7d, 5, value & 127, value >> 7, 0xf7]);
    expect(receiveMessages(...messages)).toMatchObject([
      { message: { sysexHex: 'F0 7D 05 VV {v:7-13} F7' }, range: { min: 0, max: 299 } },
    ]);
  });

  test('has an XOR checksum', () => {
    const messages = listValues(20).map((value) => [0xf0, 0x7d, 5, value, 0x08 ^ value, 0xf7]);
    expect(receiveMessages(...messages)).toMatchObject([
      { message: { sysexHex: '[F0 7D 05 VV] {xor} F7' } },
    ]);
  });

  test('has a sum with an addend', () => {
    const messages = listValues(20).map((value) => [0xf0, 0x40, 5, value, 0x2a + value, 0xf7]);
    expect(receiveMessages(...messages)).toMatchObject([
      { message: { sysexHex: '[F0 40 05 VV] {75+sum} F7' }, range: { min: 0, max: 19 } },
    ]);
  });

  test('is another parameter when the changed bytes cannot be one value', () => {
    const parameters = receiveMessages(
      ...['F0 7D 11 20 20 00 F7', 'F0 7D 11 20 20 01 F7', 'F0 7D 12 20 20 01 F7']
    );
    expect(parameters).toHaveLength(2);
  });

  test('is another parameter when another byte changes after a pause', () => {
    const parameters = receiveMessages(
      ...['F0 7D 01 00 F7', 'F0 7D 01 01 F7', PAUSE, 'F0 7D 02 01 F7', 'F0 7D 02 02 F7']
    );
    expect(parameters.map(({ message }) => message.sysexHex)).toEqual([
      'F0 7D 01 VV F7',
      'F0 7D 02 VV F7',
    ]);
  });

  test('is one parameter when it is stepped slowly', () => {
    expect(receiveMessages('F0 7D 01 00 F7', PAUSE, 'F0 7D 01 01 F7')).toHaveLength(1);
  });
});

test('an NRPN that is selected once takes every later value', () => {
  const parameters = receiveMessages('B0 63 01', 'B0 62 08', 'B0 06 10', 'B0 06 11', 'B0 06 30');
  expect(parameters).toMatchObject([
    { message: { type: 'nrpn', number: 136 }, range: { min: 16, max: 48 } },
  ]);
});

test('an NRPN keeps its null terminator', () => {
  const parameters = receiveMessages('B0 63 01', 'B0 62 08', 'B0 06 10', 'B0 65 7F', 'B0 64 7F');
  expect(parameters).toMatchObject([{ message: { sendsNullTerminator: true } }]);
});

test('an LSB without its MSB continues a 14-bit CC', () => {
  const parameters = receiveMessages('B0 01 02', 'B0 21 00', 'B0 21 05');
  expect(parameters).toMatchObject([{ range: { min: 256, max: 261 } }]);
});

test('notes, programs with their bank, and dumps are not knobs', () => {
  const dump = [0xf0, 0x43, ...listValues(100), 0xf7];
  expect(receiveMessages('90 3C 64', 'B0 00 01', 'B0 20 00', 'C0 05', 'B0 7B 00', dump)).toEqual(
    []
  );
});

test('turning an earlier knob again widens its range', () => {
  const parameters = receiveMessages('B0 4A 10', 'B0 47 00', PAUSE, 'B0 4A 7F');
  expect(parameters.map(({ range }) => range.max)).toEqual([127, 0]);
});

test('a removed knob starts anew', () => {
  const { learner, receive } = startLearner();
  learner.removeParameter(receive('B0 4A 10')[0]!.id);
  expect(receive('B0 4A 20')).toMatchObject([{ range: { min: 32, max: 32 } }]);
});

test('the description names the value bytes and the checksum', () => {
  const [parameter] = receiveMessages('F0 41 10 42 12 40 00 00 00 04 04 0F 29 F7');
  expect(describeParameter(parameter!)).toBe('SysEx · 4 value nibbles · Roland-style checksum');
});
