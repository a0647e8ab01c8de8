import { createDawModel } from '@/core/controllers/daw/dawModel';
import { tapButton } from '@/core/controllers/daw/scene/buttonInput';
import { formatSegmentDigits } from '@/core/protocols/mackie/glyphs';
import { createModelContext } from '@/core/runtime/createModelContext';
import { createMessageOutput } from '@/core/runtime/output/createMessageOutput';
import { createDawDocument } from '@tests/mackieHost';
import { createManualClock } from '@tests/manualClock';
import { createDemoDaw } from '../demoDaw';

function connectToDemoDaw() {
  const clock = createManualClock();
  const host = createDemoDaw(clock, (message) => model.receiveMidi(message));
  const midi = createMessageOutput(clock, host.receive);
  const model = createDawModel(
    createDawDocument('logic'),
    createModelContext(clock, () => midi)
  );
  midi.setConnected(true);
  model.handleConnect!();
  return { clock, model, host };
}

test('keeps a mute across a bank change', () => {
  const { model } = connectToDemoDaw();
  const readStrip = () => [model.indicators.getDisplayRows(0)[0], model.indicators.getLed('mute1')];
  tapButton(model, 'mute1');
  tapButton(model, 'bankRight');
  expect(readStrip()).toEqual(['Tom1   ', 'off']);
  tapButton(model, 'bankLeft');
  expect(readStrip()).toEqual(['Kick   ', 'on']);
});

test('moves the meters and the timecode during playback', () => {
  const { model, clock } = connectToDemoDaw();
  tapButton(model, 'play');
  clock.advance(1900);
  expect(formatSegmentDigits(model.indicators.getTimecodeDigits())).toBe(' 34.01.01.  1');
  expect(model.getMeter(0).level).toBeGreaterThan(0);
});

test('leaves no timer after it stops', () => {
  const { model, clock, host } = connectToDemoDaw();
  tapButton(model, 'play');
  host.stop();
  expect(clock.getTimerCount()).toBe(0);
});
