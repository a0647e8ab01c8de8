import { FIRST_PARAMETER_INDEX } from '@/core/controllers/daw/controlIndexes';
import { createDawModel } from '@/core/controllers/daw/dawModel';
import { tapButton } from '@/core/controllers/daw/scene/buttonInput';
import { formatSegmentDigits } from '@/core/protocols/mackie/glyphs';
import { createModelContext } from '@/core/runtime/createModelContext';
import { createMessageOutput } from '@/core/runtime/output/createMessageOutput';
import { createDawDocument } from '@tests/mackieHost';
import { createManualClock } from '@tests/manualClock';
import { createDemoDawHosts } from '../demoDaw';
import { createHuiUnit } from '../demoHuiUnit';
import { createMackieUnit } from '../demoMackieUnit';

function connectToDemoDaw(templateId: 'logic' | 'proTools' = 'logic') {
  const clock = createManualClock();
  const [createHost] = createDemoDawHosts(
    templateId === 'logic' ? createMackieUnit : createHuiUnit
  );
  const host = createHost(clock, (message) => model.receiveMidi(message));
  const midi = createMessageOutput(clock, host.receive);
  const model = createDawModel(
    createDawDocument(templateId),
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

test.each([
  ['assignSend', 'Plate'],
  ['assignEq', 'LowF'],
  ['assignPlugin', 'Thresh'],
] as const)("%s shows the selected track's %s", (id, expectedName) => {
  const { model } = connectToDemoDaw();
  tapButton(model, id);
  expect(model.indicators.getDisplayRows(0)[0].trim()).toBe(expectedName);
});

test.each([
  ['logic', 'assignSend'],
  ['proTools', 'sendA'],
] as const)(
  'with Flip in %s, a fader sets the send and leaves the volume',
  (templateId, sendId) => {
    const { model } = connectToDemoDaw(templateId);
    const expectedVolume = model.faders.getFaderValue(0);
    tapButton(model, sendId);
    tapButton(model, 'flip');
    model.faders.moveFader(0, 16383);
    model.faders.releaseFader(0);
    tapButton(model, 'flip');
    expect([model.faders.getFaderValue(0), model.indicators.getRing(0).position]).toEqual([
      expectedVolume,
      11,
    ]);
  }
);

describe('as a HUI host', () => {
  test('keeps the surface online with pings', () => {
    const { model, clock } = connectToDemoDaw('proTools');
    clock.advance(10_000);
    expect(model.isHostOnline()).toBe(true);
  });

  test('shows a turned plug-in parameter on the main display', () => {
    const { model } = connectToDemoDaw('proTools');
    model.turnVpot(FIRST_PARAMETER_INDEX, 64);
    expect(model.indicators.getMainRows().map((row) => row.slice(0, 10).trim())).toEqual([
      'Thresh',
      '0dB',
    ]);
  });

  test('gives a strip the latched automation mode', () => {
    const { model } = connectToDemoDaw('proTools');
    tapButton(model, 'touch');
    tapButton(model, 'auto1');
    expect(model.indicators.getLed('auto1')).toBe('orange');
  });
});
