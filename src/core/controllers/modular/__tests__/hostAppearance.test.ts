import { encodeOscMessage } from '@/core/protocols/osc/oscPackets';
import { playModules } from '@tests/modularHarness';

const hostAddresses = { label: '/pad/label', color: '/pad/color', visible: '/pad/visible' };

function playPad() {
  const rig = playModules([
    'pad',
    'Pad',
    { hostAddresses, events: [{ type: 'note', number: 60 }] },
  ]);
  const sendOsc = (address: string, type = 's', ...values) =>
    rig.model.receiveOsc(
      encodeOscMessage({ address, args: values.map((value) => ({ type, value })) })
    );
  const [page] = rig.document.pages;
  const [pad] = page.modules;
  const removeAddresses = () => {
    const modules = [{ ...pad, hostAddresses: undefined }];
    rig.model.setDocument({ ...rig.document, pages: [{ ...page, modules }] });
  };
  return {
    ...rig,
    sendOsc,
    removeAddresses,
    isHidden: () => rig.model.visibility.isHidden(pad.id),
  };
}

test('a host sets the label that is drawn and announced', () => {
  const { sendOsc, getVisual, getElement } = playPad();
  sendOsc('/pad/label', 's', 'Timpani');
  expect(getVisual('Pad').label).toBe('Timpani');
  expect(getElement('Pad').getState().label).toBe('Timpani');
});

test('a message without arguments restores the label', () => {
  const { sendOsc, getVisual } = playPad();
  sendOsc('/pad/label', 's', 'Timpani');
  sendOsc('/pad/label');
  expect(getVisual('Pad').label).toBe('Pad');
});

test.each([
  ['s', ['blue'], '#6698FF'],
  ['s', ['00FF00FF'], '#00FF00'],
  ['f', [1, 0.5, 0, 1], '#FF8000'],
  ['i', [0, 1, 300], '#0001FF'],
])('a host sets the color as %s %j', (type, values, expected) => {
  const { sendOsc, getVisual } = playPad();
  sendOsc('/pad/color', type, ...values);
  expect(getVisual('Pad').color).toBe(expected);
});

test.each([
  ['s', ['no color']],
  ['f', [Number.NaN, 0, 0]],
  ['f', [1]],
])('an unreadable color (%s %j) changes nothing', (type, values) => {
  const { sendOsc, getVisual } = playPad();
  sendOsc('/pad/color', 's', '#112233');
  sendOsc('/pad/color', type, ...values);
  expect(getVisual('Pad').color).toBe('#112233');
});

test('hiding a held pad ends its note', () => {
  const { sendOsc, press, sentMidi, isHidden } = playPad();
  press('Pad');
  sendOsc('/pad/visible', 'i', 0);
  expect(isHidden()).toBe(true);
  expect(sentMidi.slice(1)).toEqual([expect.stringMatching(/^80 3C/)]);
});

test('an address pattern shows a hidden module', () => {
  const { sendOsc, isHidden } = playPad();
  sendOsc('/pad/visible', 'T', 0);
  sendOsc('/*/visible', 'f', 1);
  expect(isHidden()).toBe(false);
});

test('a module whose address is removed does not stay hidden', () => {
  const { sendOsc, removeAddresses, isHidden } = playPad();
  sendOsc('/pad/visible', 'i', 0);
  removeAddresses();
  expect(isHidden()).toBe(false);
});

test('a meter shows the level that it receives, and keeps it out of presets', () => {
  const { receive, getVisual, model } = playModules(['display', 'Out', { style: 'meter', cc: 20 }]);
  receive('B0 14 7F');
  expect(getVisual('Out').level).toBe(1);
  expect(model.getPresetValues()).toEqual({});
});
