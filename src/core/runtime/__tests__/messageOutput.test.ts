import { createTestContext } from '@tests/modelContext';
import { parseHex } from '@/core/protocols/midi/hex';

const toMessages = (...hexMessages) => hexMessages.map(parseHex);
const encodeTicks = (tickCount) => [Uint8Array.of(0xb0, 0x10, tickCount)];

let output, clock, sentMidi;

beforeEach(() => {
  const testContext = createTestContext();
  ({ clock, sentMidi } = testContext);
  output = testContext.context.midi;
});

describe('throttle', () => {
  test('sends the first value at once and the last value on the next frame', () => {
    for (const hex of ['B0 07 01', 'B0 07 02', 'B0 07 03'])
      output.sendAbsolute('a', toMessages(hex));
    expect(sentMidi).toEqual(['B0 07 01']);
    clock.advance(17);
    expect(sentMidi).toEqual(['B0 07 01', 'B0 07 03']);
  });

  test('sends every 5 ms although timers fire only every 17 ms', () => {
    for (let value = 0; value < 16; value++) {
      output.sendAbsolute('a', [Uint8Array.of(0xb0, 7, value)]);
      clock.advance(1);
    }
    expect(sentMidi).toEqual(['B0 07 00', 'B0 07 05', 'B0 07 0A', 'B0 07 0F']);
  });

  test('throttles each key on its own', () => {
    output.sendAbsolute('x', toMessages('B0 01 01'));
    output.sendAbsolute('y', toMessages('B0 02 01'));
    expect(sentMidi).toEqual(['B0 01 01', 'B0 02 01']);
  });

  test('keeps a 14-bit pair together', () => {
    output.sendAbsolute('a', toMessages('B0 01 00', 'B0 21 00'));
    output.sendAbsolute('a', toMessages('B0 01 01', 'B0 21 01'));
    output.sendAbsolute('a', toMessages('B0 01 02', 'B0 21 02'));
    output.flush();
    expect(sentMidi).toEqual(['B0 01 00', 'B0 21 00', 'B0 01 02', 'B0 21 02']);
  });

  test('sums relative ticks', () => {
    for (const tickCount of [1, 2, 3]) output.sendRelative('a', tickCount, encodeTicks);
    clock.advance(17);
    expect(sentMidi).toEqual(['B0 10 01', 'B0 10 05']);
  });

  test('sends nothing for ticks that cancel out', () => {
    for (const tickCount of [1, 2, -2]) output.sendRelative('a', tickCount, encodeTicks);
    clock.advance(17);
    expect(sentMidi).toEqual(['B0 10 01']);
  });

  test('sends a pending value before a note', () => {
    output.sendAbsolute('a', toMessages('B0 07 01'));
    output.sendAbsolute('a', toMessages('B0 07 02'));
    output.sendHeld(toMessages('90 3C 64'), toMessages('80 3C 00'));
    expect(sentMidi).toEqual(['B0 07 01', 'B0 07 02', '90 3C 64']);
  });
});

describe('holds', () => {
  const holdNote = (note) =>
    output.sendHeld(toMessages(`90 ${note} 64`), toMessages(`80 ${note} 00`));

  test('releases only once', () => {
    const hold = holdNote('3C');
    hold.release();
    hold.release();
    expect(sentMidi).toEqual(['90 3C 64', '80 3C 00']);
  });

  test('ends a note when the last of two fingers lifts', () => {
    const [first, second] = [holdNote('3C'), holdNote('3C')];
    first.release();
    expect(sentMidi).not.toContain('80 3C 00');
    second.release();
    expect(sentMidi.at(-1)).toBe('80 3C 00');
  });

  test('sends a whole NRPN release although another hold shares a message of it', () => {
    const first = output.sendHeld([], toMessages('B0 63 00', 'B0 62 01', 'B0 06 00'));
    output.sendHeld([], toMessages('B0 63 00', 'B0 62 02', 'B0 06 00'));
    first.release();
    expect(sentMidi).toEqual(['B0 63 00', 'B0 62 01', 'B0 06 00']);
  });

  test('releaseHolds ends every note', () => {
    holdNote('3C');
    holdNote('40');
    output.releaseHolds();
    expect(sentMidi.slice(2)).toEqual(['80 40 00', '80 3C 00']);
  });

  test('a reconnect releases what was held at the loss and nothing else', () => {
    const heldAtLoss = holdNote('3C');
    output.setConnected(false);
    heldAtLoss.release();
    const heldWhileLost = holdNote('40');
    output.sendAbsolute('a', toMessages('B0 07 01'));
    output.sendAbsolute('a', toMessages('B0 07 02'));
    output.setConnected(true);
    heldWhileLost.release();
    clock.advance(100);
    expect(sentMidi).toEqual(['90 3C 64', '80 3C 00']);
  });
});
