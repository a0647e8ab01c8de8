import { formatHex } from '@/core/protocols/midi/hex';
import { openPageWindow } from '../modularHarness';
import { advanceTime } from '../networkTime';
import { startReleasedApp } from './releasedApp';

// The expected bytes were recorded from the last format version 1 build, and are never regenerated.

async function startController(controllerId: string) {
  const app = await startReleasedApp();
  const { midi } = app.services;
  const { model } = await app.stores.runtime.getState().startRuntime(controllerId);
  app.stores.runtime.getState().attachView(controllerId);
  await advanceTime(app.clock, 3_000);
  const sentByPort: Record<string, string[]> = {};
  midi.addSendListener((message, portName) =>
    (sentByPort[portName] ??= []).push(formatHex(message))
  );
  const { pages } = await app.stores.library.getState().loadDocument(controllerId);
  return { ...app, model, pages, sentByPort };
}

async function playSynth(play: (surface: ReturnType<typeof openPageWindow>) => void) {
  const { model, clock, pages, sentByPort, services } = await startController('synth');
  play(openPageWindow(model, clock, pages[0]!));
  await advanceTime(clock, 500);
  return {
    midi: sentByPort.Monitor?.join(', '),
    oscPackets: services.network.studioMac.receivedOsc.map(formatHex),
  };
}

test.each([
  ['Level', 'B0 07 7F'],
  [
    'Cutoff',
    'B0 63 02, B0 62 2C, B0 06 7F, B0 26 7F, B0 65 7F, B0 64 7F, B0 01 7F, B0 21 7F, E1 00 00',
  ],
  ['XY pad Reverb', 'D0 48, D0 7F'],
])('dragging %s to its top sends the released bytes', async (label, expected) => {
  expect((await playSynth((surface) => surface.dragToEnd(label))).midi).toBe(expected);
});

test.each([
  ['Play', 0.5, 'F0 7F 7F 06 02 F7, FA'],
  ['Kick', 0.5, '99 24 55, 89 24 00'],
  ['Legato', 0.5, '90 18 64'],
  ['Program', 0.05, 'B0 00 00, B0 20 01, C0 00'],
  ['Keyboard C3', 0.5, '90 48 55, 80 48 00'],
])('tapping %s sends the released bytes', async (label, x, expected) => {
  expect((await playSynth((surface) => surface.tap(label, x))).midi).toBe(expected);
});

test('dragging the XY pad sends the released OSC packet to the stored host', async () => {
  const { oscPackets } = await playSynth((surface) => surface.dragToEnd('XY pad Reverb'));
  expect(oscPackets.at(-1)).toBe(
    '2F 73 70 61 63 65 00 00 2C 73 66 66 00 00 00 00 68 61 6C 6C 00 00 00 00 3F 4A 60 DD 3F 80 00 00'
  );
});

test('Send all values sends the released bytes of the stored live values', async () => {
  const { model, clock, sentByPort } = await startController('synth');
  model.sendAllValues();
  await advanceTime(clock, 500);
  expect(sentByPort.Monitor?.join(', ')).toBe(
    'B0 00 00, B0 20 01, C0 05, B0 07 21, B0 63 02, B0 62 2C, B0 06 20, B0 26 00, B0 65 7F, B0 64 7F, B0 01 08, B0 21 00, E1 7F 5F, D0 14, B0 65 00, B0 64 02, B0 06 18, B0 26 18, F0 7D 38 F7'
  );
});

test('a recall sends the released bytes', async () => {
  const { model, clock, sentByPort } = await startController('synth');
  model.recallPreset(1);
  await advanceTime(clock, 500);
  expect(sentByPort.Monitor?.join(', ')).toBe(
    'B0 00 00, B0 20 01, C0 00, B0 07 64, B0 63 02, B0 62 2C, B0 06 20, B0 26 00, B0 65 7F, B0 64 7F, B0 01 08, B0 21 00, E1 7F 5F, D0 40, B0 65 00, B0 64 02, B0 06 18, B0 26 18, F0 7D 38 F7'
  );
});

test('the custom DAW button sends the released bytes to the stored network session', async () => {
  const { model, clock, services } = await startController('mixer');
  model.buttons.pressButton('f1');
  model.buttons.liftButton('f1');
  await advanceTime(clock, 500);
  expect(formatHex(services.network.studioMac.receivedMidi.at(-1)!)).toBe('BF 50 7F');
});

test('a pad in Note mode sends the released bytes to the stored note port', async () => {
  const { model, clock, sentByPort } = await startController('launcher');
  model.selectMode('note');
  await advanceTime(clock, 500);
  model.pressPad(11, 1)?.release();
  expect(sentByPort.Loopback?.join(', ')).toBe('91 3F 7F, 91 3F 00');
});
