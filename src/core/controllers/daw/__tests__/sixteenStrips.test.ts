import { setUpDawSurface } from '@tests/dawSurface';
import { createDawDocument, createTestDaw } from '@tests/mackieHost';
import type { DawState, DawTemplateId } from '@/core/document/dawStateSchema';
import { listRequiredFeatures } from '@/core/document/plans/requiredFeatures';
import { parseHex } from '@/core/protocols/midi/hex';
import { MASTER_FADER_INDEX } from '../controlIndexes';
import { setSixteenStrips } from '../dawSettings';

function createSixteenStrips(templateId: DawTemplateId = 'generic', daw?: Partial<DawState>) {
  const { sentMidi: sentMain, sentNotes: sentSecond, ...rest } = createTestDaw(templateId);
  rest.model.setDocument(setSixteenStrips(createDawDocument(templateId, daw), true));
  sentMain.length = 0;
  const receiveSecond = (...messages: string[]) =>
    messages.forEach((hex) => rest.model.receiveMidi(parseHex(hex), 'extender'));
  return { ...rest, sentMain, sentSecond, receiveSecond };
}

test.each([
  ['generic', ['90 12 7F']],
  ['proTools', ['B0 0F 02', 'B0 2F 42']],
] as const)('%s sends Mute 11 as Mute 3 of the second port', (templateId, expected) => {
  const { model, sentMain, sentSecond } = createSixteenStrips(templateId);
  model.buttons.pressButton('mute11');
  expect([sentMain, sentSecond]).toEqual([[], expected]);
});

test('the second port writes strips 9 to 16', () => {
  const { model, receiveSecond } = createSixteenStrips();
  receiveSecond('F0 00 00 66 15 12 00 56 6F 78 F7', 'E7 00 40', '90 10 7F');
  expect(model.indicators.getDisplayRows(8)[0]).toBe('Vox    ');
  expect(model.faders.getFaderValue(15)).toBe(8192);
  expect(model.indicators.getLed('mute9')).toBe('on');
});

test('the second port cannot change the master section', () => {
  const { model, receiveSecond } = createSixteenStrips();
  receiveSecond('90 5E 7F', 'E8 00 40');
  expect([model.indicators.getLed('play'), model.faders.getFaderValue(MASTER_FADER_INDEX)]).toEqual(
    ['off', 0]
  );
});

test('a shutdown on the second port clears only its strips', () => {
  const { model, receive, receiveSecond } = createSixteenStrips();
  receive('90 10 7F');
  receiveSecond('90 10 7F', 'F0 00 00 66 15 08 00 F7');
  expect([model.indicators.getLed('mute1'), model.indicators.getLed('mute9')]).toEqual([
    'on',
    'off',
  ]);
  expect([model.isHostOnline(), model.isHostOnline('extender')]).toEqual([true, false]);
});

test('the second port answers as an extender, with its own serial number', () => {
  const { receiveSecond, sentSecond } = createSixteenStrips();
  receiveSecond('F0 00 00 66 14 00 F7', 'F0 00 00 66 15 00 F7');
  expect(sentSecond).toEqual(['F0 00 00 66 15 01 58 59 5A 30 30 31 58 11 22 33 04 F7']);
});

test('each HUI answers its own ping and keeps its own zone', () => {
  const { model, receive, receiveSecond, sentMain, sentSecond } = createSixteenStrips('proTools');
  receive('B0 0C 0E');
  receiveSecond('90 00 00', 'B0 0C 01');
  receive('B0 2C 44');
  expect([model.indicators.getLed('play'), sentMain, sentSecond]).toEqual(['on', [], ['90 00 7F']]);
});

test('with the second port on the left, it has strip 1 and the first port keeps the transport', () => {
  const { model, sentMain, sentSecond } = createSixteenStrips('generic', {
    isSecondUnitLeft: true,
  });
  for (const id of ['mute1', 'mute10', 'play'] as const) model.buttons.pressButton(id);
  expect([sentSecond, sentMain]).toEqual([['90 10 7F'], ['90 11 7F', '90 5E 7F']]);
});

test('a lost second port freezes only its faders', () => {
  const { model } = createSixteenStrips();
  model.handleDisconnect!('extender');
  for (const index of [0, 8]) model.faders.moveFader(index, 100);
  expect([0, 8].map(model.faders.getFaderValue)).toEqual([100, 0]);
});

test('needs the DAW expansion and not PRO', () => {
  expect(listRequiredFeatures(setSixteenStrips(createDawDocument('generic'), true))).toEqual([
    'sixteenStrips',
  ]);
});

test.each([
  [-80, ['90 2F 7F', '90 2F 00']],
  [80, ['90 2E 7F', '90 2E 00']],
  [20, []],
])('a swipe of %i points on the display sends %j', (distance, expected) => {
  const { touch, getCenter, sentMidi } = setUpDawSurface();
  const start = getCenter('Display 4');
  const end = { ...start, x: start.x + distance };
  touch('down', start);
  touch('move', end);
  touch('up', end);
  expect(sentMidi).toEqual(expected);
});

test('a fader has its dB scale only while Flip is off', () => {
  const { receive, getVisual } = setUpDawSurface({}, 'ardour');
  expect(getVisual('Fader 1').scale).toContainEqual({ gainDb: -10, value: 8362 });
  receive('90 32 7F');
  expect(getVisual('Fader 1').scale).toEqual([]);
});
