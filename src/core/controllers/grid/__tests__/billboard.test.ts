import { getHelloFrame } from '@tests/helloFrames';
import { createTestLaunchpad } from '@tests/launchpad';
import type { BillboardContent } from '@/core/document/gridStateSchema';
import { getPixelColor, listMissingCharacters, rasterizeText } from '../billboardText';
import { PIXEL_GLYPHS } from '../pixelFont';
import { GRID_INDICES } from '@/core/protocols/launchpad/protocol';

const HELLO: BillboardContent = {
  text: 'Hello',
  speed: 5,
  color: '#FF7A33',
  look: 'solid',
  loop: false,
};

function createBillboard() {
  const launchpad = createTestLaunchpad();
  const { scroller } = launchpad.model;
  const getFrame = () => {
    scroller.getText();
    return GRID_INDICES.map((index) =>
      GRID_INDICES.map((column) => (scroller.getPixel(7 - index, column) ? '#' : '.')).join('')
    );
  };
  return { ...launchpad, scroller, getFrame };
}

describe('the font', () => {
  test('has a distinct glyph for each printable ASCII character', () => {
    const glyphs = Array.from({ length: 95 }, (_, i) => PIXEL_GLYPHS[String.fromCharCode(32 + i)]);
    expect(new Set(glyphs.filter(Boolean)).size).toBe(95);
  });

  test('has rectangular glyphs of at most 7 rows', () => {
    for (const glyph of Object.values(PIXEL_GLYPHS)) {
      const rows = glyph.split(' ');
      expect(rows.length).toBeLessThanOrEqual(7);
      expect(new Set(rows.map((row) => row.length)).size).toBe(1);
    }
  });

  test('reduces accented letters and typographic marks', () => {
    expect(rasterizeText('Ça déjà, Straße Łódź’…')).toEqual(
      rasterizeText("Ca deja, Strasse Lodz'...")
    );
  });

  test('lists the characters that it lacks once each', () => {
    expect(listMissingCharacters('é東😀東❤️')).toEqual(['東', '😀']);
  });
});

test.each([
  ['solid', [undefined, '#FF0000', '#FF0000']],
  ['inverted', ['#FF0000', undefined, undefined]],
  ['gradient', [undefined, '#FF0404', '#FF8F8F']],
  ['rainbow', [undefined, '#FFC247', '#FFC247']],
] as const)('the %s look colors three rows of a letter as %j', (look, expectedColors) => {
  const [column] = rasterizeText('ll').slice(2);
  const colors = [0, 1, 6].map((row) => getPixelColor({ color: '#FF0000', look }, column, row));
  expect(colors).toEqual(expectedColors);
});

describe('scrolling', () => {
  test.each([3, 5, 7, 10, 14, 19, 25].map((rate, index) => [index + 1, rate]))(
    'speed %d moves %d pads per second',
    (speed, padsPerSecond) => {
      const { model, clock, getFrame } = createBillboard();
      model.startBillboard({ ...HELLO, speed });
      clock.advance(1001);
      expect(getFrame()).toEqual(getHelloFrame(padsPerSecond));
    }
  );

  test('ends after the text has left, and stops its timer', () => {
    const { model, scroller, clock } = createBillboard();
    scroller.onStep(() => undefined);
    model.startBillboard(HELLO);
    clock.advance(2100);
    expect(model.getSnapshot().scrollingText).toBeUndefined();
    expect(clock.getTimerCount()).toBe(0);
  });

  test('repeats with loop', () => {
    const { model, clock, getFrame } = createBillboard();
    model.startBillboard({ ...HELLO, loop: true });
    clock.advance(3001);
    expect(getFrame()).toEqual(getHelloFrame(14));
  });

  test('has a timer only while a view listens', () => {
    const { model, scroller, clock } = createBillboard();
    model.startBillboard({ ...HELLO, loop: true });
    expect(clock.getTimerCount()).toBe(0);
    const unsubscribes = [scroller.onStep(jest.fn()), scroller.onStep(jest.fn())];
    unsubscribes[0]?.();
    expect(clock.getTimerCount()).toBe(1);
    unsubscribes[1]?.();
    expect(clock.getTimerCount()).toBe(0);
  });

  test('a touch on the text sends nothing', () => {
    const { model, sentMidi } = createBillboard();
    model.startBillboard(HELLO);
    model.pressPad(11, 0.5);
    model.pressButton(89);
    expect(sentMidi).toEqual([]);
  });

  test('the host’s lighting is kept beneath the text', () => {
    const { model, scroller, receive, getLed } = createBillboard();
    model.startBillboard(HELLO);
    receive('90 0B 05');
    scroller.stop();
    expect(getLed(11).rgb).toBe(0xff0000);
  });
});

describe('the text command', () => {
  const HELLO_HEX = '48 65 6C 6C 6F';

  test('plays "Hi" once in palette color 21', () => {
    const { model, scroller, clock, receive } = createBillboard();
    receive('F0 00 20 29 02 0C 07 00 0A 00 15 48 69 F7');
    clock.advance(950);
    expect(scroller.getText()).toBe('Hi');
    expect(scroller.getPixel(6, 0)).toBe('#40FF40');
    clock.advance(700);
    expect(model.pressPad(11, 0.5)).toBeDefined();
  });

  test('scrolls left to right at a negative speed', () => {
    const { clock, command, getFrame } = createBillboard();
    command(`07 00 76 01 7F 00 00 ${HELLO_HEX}`);
    clock.advance(1050);
    expect(getFrame()).toEqual(getHelloFrame(17));
  });

  test('changes the speed of a running text without restarting it', () => {
    const { clock, command, getFrame } = createBillboard();
    command(`07 01 0A 00 15 ${HELLO_HEX}`);
    clock.advance(1000);
    command('07 01 02');
    clock.advance(1000);
    expect(getFrame()).toEqual(getHelloFrame(12));
  });

  test('stops at once without data', () => {
    const { scroller, command } = createBillboard();
    command(`07 01 0A 00 15 ${HELLO_HEX}`);
    command('07');
    expect(scroller.getText()).toBeUndefined();
  });
});
