import { createTestLaunchpad } from '@tests/launchpad';
import { parseHexColor } from '@/core/common/color';
import { getPulseLevel, isFlashPhase, UNLIT_LED } from '../leds';
import { getPaletteRgb, getScreenColor } from '@/core/protocols/launchpad/palette';

describe('Session LEDs', () => {
  test('channel 2 flashes over the static color, and channel 3 pulses', () => {
    const { receive, getLed } = createTestLaunchpad();
    receive('90 0B 05  91 0B 15  92 0C 15');
    expect(getLed(11)).toEqual({ rgb: 0xff0000, isPulsing: false, flashRgb: 0x00ff00 });
    expect(getLed(12)).toEqual({ rgb: 0x00ff00, isPulsing: true });
  });

  test.each(['90 0B 00', '80 0B 40'])('%s ends a flash and a pulse', (hex) => {
    const { receive, getLed } = createTestLaunchpad();
    receive(`92 0B 05  91 0B 15  ${hex}`);
    expect(getLed(11)).toEqual(UNLIT_LED);
  });

  test('keep updating while Note mode is shown', () => {
    const { model, receive, getLed } = createTestLaunchpad();
    model.selectMode('note');
    receive('90 0B 05');
    model.selectMode('session');
    expect(getLed(11).rgb).toBe(0xff0000);
  });

  test.each([
    ['01 00 00', [false, true, true]],
    ['00 01 00', [true, false, true]],
    ['00 00 01', [true, true, false]],
  ])('command 12 %s clears only its part', (flags, expected) => {
    const { model, command, receive } = createTestLaunchpad();
    receive('90 0B 05  98 24 05  B0 59 05');
    command(`12 ${flags}`);
    const { sessionLeds, drumLeds } = model.state;
    expect([sessionLeds[11], drumLeds[36], sessionLeds[89]].map((led) => led?.rgb !== 0)).toEqual(
      expected
    );
  });

  test('the Session button shows the active or inactive color of command 14', () => {
    const { model, command, getLed } = createTestLaunchpad();
    command('14 05 2D');
    expect(getLed(95).rgb).toBe(0xff0000);
    model.selectMode('note');
    expect(getLed(95).rgb).toBe(0x0000ff);
  });

  test('sleep hides the LEDs until a touch', () => {
    const { model, command, receive, getLed } = createTestLaunchpad();
    receive('90 0B 05');
    command('09 00');
    expect(getLed(11)).toEqual(UNLIT_LED);
    model.pressPad(12, 0.5);
    expect(getLed(11).rgb).toBe(0xff0000);
  });
});

describe('the lighting command', () => {
  test('sets static, flashing, pulsing and RGB entries in Programmer mode', () => {
    const { command, getLed } = createTestLaunchpad();
    command('0E 01');
    command('03  00 0B 0D  01 0C 15 05  02 0D 2D  03 63 7F 40 00');
    expect([11, 12, 13, 99].map(getLed)).toEqual([
      { rgb: 0xffff00, isPulsing: false },
      { rgb: 0xff0000, isPulsing: false, flashRgb: 0x00ff00 },
      { rgb: 0x0000ff, isPulsing: true },
      { rgb: 0xff8100, isPulsing: false },
    ]);
  });

  test('leaves the Session LEDs alone', () => {
    const { command, getLed } = createTestLaunchpad();
    command('03 00 0B 0D');
    expect(getLed(11)).toEqual(UNLIT_LED);
  });
});

test('Custom 3 is lit by drum rack numbers outside DAW mode', () => {
  const { command, receive, getLed } = createTestLaunchpad();
  command('00 06');
  receive('90 44 05');
  expect(getLed(15).rgb).toBe(0xff0000);
});

test('every palette color except off is visible on a screen', () => {
  const peaks = Array.from({ length: 128 }, (_, index) =>
    Math.max(...parseHexColor(getScreenColor(getPaletteRgb(index))))
  );
  expect(peaks[0]).toBe(0);
  expect(Math.min(...peaks.slice(1))).toBeGreaterThanOrEqual(70);
});

describe('animation', () => {
  function receiveTicks(launchpad: ReturnType<typeof createTestLaunchpad>, tickCount: number) {
    for (let tick = 0; tick < tickCount; tick++) {
      launchpad.receive('F8');
      launchpad.clock.advance(25);
    }
  }

  test('runs at 120 BPM before any clock', () => {
    const { model } = createTestLaunchpad();
    expect(model.beatClock.getBeatPosition(750)).toBe(1.5);
    expect(model.beatClock.getTempo()).toBeUndefined();
  });

  test('keeps the last tempo after the clock stops', () => {
    const launchpad = createTestLaunchpad();
    receiveTicks(launchpad, 48);
    expect(launchpad.model.beatClock.getTempo()).toBeCloseTo(100);
    expect(launchpad.model.beatClock.getBeatPosition(6000)).toBeCloseTo(10);
  });

  test('measures the same tempo after a stall delivers ticks in a burst', () => {
    const launchpad = createTestLaunchpad();
    receiveTicks(launchpad, 48);
    launchpad.clock.advance(40 * 25);
    launchpad.receive('F8'.repeat(40));
    receiveTicks(launchpad, 30);
    expect(launchpad.model.beatClock.getTempo()).toBeCloseTo(100);
  });

  test.each([
    ['FA', 0],
    ['F2 0A 00', 2.5],
  ])('%s moves the phase to beat %d', (hex, expected) => {
    const launchpad = createTestLaunchpad();
    receiveTicks(launchpad, 30);
    launchpad.receive(`${hex} F8`);
    expect(launchpad.model.beatClock.getBeatPosition(launchpad.clock.getTimeMs())).toBe(expected);
  });

  test('clock reports a beat for every 24 ticks', () => {
    const launchpad = createTestLaunchpad();
    const onBeat = jest.fn();
    launchpad.model.onBeat(onBeat);
    receiveTicks(launchpad, 96);
    expect(onBeat).toHaveBeenCalledTimes(4);
  });

  test('clock changes no snapshot and starts no timer', () => {
    const launchpad = createTestLaunchpad();
    const onSnapshot = jest.fn();
    launchpad.model.onSnapshot(onSnapshot);
    launchpad.model.onBeat(jest.fn());
    receiveTicks(launchpad, 96);
    expect(onSnapshot).not.toHaveBeenCalled();
    expect(launchpad.clock.getTimerCount()).toBe(0);
  });

  test('a flash lasts the first half of each beat', () => {
    expect([0, 0.49, 0.5, 1.2].map(isFlashPhase)).toEqual([true, true, false, true]);
  });

  test('a pulse rises in half a beat and falls over one and a half', () => {
    expect([0, 0.5, 1.25, 2].map(getPulseLevel)).toEqual([0.25, 1, 0.625, 0.25]);
  });
});
