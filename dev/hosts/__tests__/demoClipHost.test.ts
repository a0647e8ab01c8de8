import { parseHex } from '@/core/protocols/midi/hex';
import { createTestLaunchpad } from '@tests/launchpad';
import { createDemoClipHost } from '../demoClipHost';

const BAR_MS = 2000;

function connectDemoHost() {
  const launchpad = createTestLaunchpad();
  const host = createDemoClipHost(launchpad.clock, launchpad.parser.parse);
  function exchangeMessages(durationMs = 0) {
    launchpad.clock.advance(durationMs);
    for (const hex of launchpad.sentMidi.splice(0)) host.receive(parseHex(hex));
  }
  function tap(id: number, kind: 'pad' | 'button' = 'pad') {
    (kind === 'pad' ? launchpad.model.pressPad(id, 1) : launchpad.model.pressButton(id))?.release();
    exchangeMessages();
  }
  exchangeMessages(20);
  return { ...launchpad, host, exchangeMessages, tap };
}

test('completes the handshake and sends clock at 124 BPM', () => {
  const { model, exchangeMessages } = connectDemoHost();
  exchangeMessages(2 * BAR_MS);
  expect(model.state.isDawMode).toBe(true);
  expect(Math.abs(model.beatClock.getTempo()! - 124)).toBeLessThan(1.5);
});

test('queues a clip and plays it on the next bar', () => {
  const { tap, getLed, exchangeMessages } = connectDemoHost();
  tap(81);
  expect(getLed(81).flashRgb).toBe(0x00ff00);
  exchangeMessages(BAR_MS);
  expect([getLed(81).isPulsing, getLed(61).isPulsing]).toEqual([true, false]);
});

test('records into an empty slot of an armed track', () => {
  const { tap, getLed, exchangeMessages } = connectDemoHost();
  tap(88);
  exchangeMessages(BAR_MS);
  expect(getLed(88)).toEqual({ rgb: 0xff0000, isPulsing: true });
});

test('remembers a volume while another mixer page is shown', () => {
  const { model, tap, exchangeMessages } = connectDemoHost();
  model.selectMode('mixer');
  exchangeMessages();
  const touch = model.touchFader(0);
  touch?.setValue(33);
  touch?.release();
  tap(79, 'button');
  expect(model.getSnapshot().areFadersHorizontal).toBe(true);
  tap(89, 'button');
  expect(model.state.faderValues[21]).toBe(33);
});

test('solos a track from the bottom row', () => {
  const { model, tap, getLed } = connectDemoHost();
  model.selectMode('mixer');
  tap(29, 'button');
  tap(12);
  expect([getLed(11).rgb, getLed(12).rgb]).toEqual([0x191900, 0xffff00]);
});

test('has no timer after it stops', () => {
  const { host, clock } = connectDemoHost();
  host.stop();
  expect(clock.getTimerCount()).toBe(0);
});
