import { createDawDevice } from '@/core/controllers/daw/dawDevice';
import { NOTES } from '@/core/protocols/mackie/protocol';
import { tapButton } from '@/core/controllers/daw/scene/buttonInput';
import { formatSegmentDigits } from '@/core/protocols/mackie/glyphs';
import { createMessageOutput } from '@/core/runtime/output/createMessageOutput';
import { createDawDocument } from '@tests/mackieHost';
import { createManualClock } from '@tests/manualClock';
import { createDemoDaw } from '../demoDaw';

function connectToDemoDaw() {
  const clock = createManualClock();
  const host = createDemoDaw(clock, (message) => device.receiveMidi(message));
  const midi = createMessageOutput(clock, host.receive);
  const device = createDawDevice(createDawDocument('logic'), {
    clock,
    midi,
    osc: midi,
    notes: midi,
  });
  midi.setConnected(true);
  device.handleConnect!();
  return { clock, device, host };
}

test('keeps a mute across a bank change', () => {
  const { device } = connectToDemoDaw();
  const readStrip = () => [device.indicators.getDisplayRows(0)[0], device.indicators.getLed(0x10)];
  tapButton(device, 0x10);
  tapButton(device, NOTES.bankRight);
  expect(readStrip()).toEqual(['Tom1   ', 'off']);
  tapButton(device, NOTES.bankLeft);
  expect(readStrip()).toEqual(['Kick   ', 'on']);
});

test('moves the meters and the timecode during playback', () => {
  const { device, clock } = connectToDemoDaw();
  tapButton(device, NOTES.play);
  clock.advance(1900);
  expect(formatSegmentDigits(device.indicators.getTimecodeDigits())).toBe(' 34.01.01.  1');
  expect(device.getMeter(0).level).toBeGreaterThan(0);
});

test('leaves no timer after it stops', () => {
  const { device, clock, host } = connectToDemoDaw();
  tapButton(device, NOTES.play);
  host.stop();
  expect(clock.getTimerCount()).toBe(0);
});
