import { createDawDocument, createTestDaw } from '@tests/mackieHost';
import { createManualClock } from '@tests/manualClock';
import { changeController } from '@tests/changeController';
import { parseHex } from '@/core/protocols/midi/hex';
import { createDemoDaw } from '../demoDaw';

const MUTE_1 = 'mute1';

/** A Demo DAW that keeps running while the port is lost or the app restarts. */
function setUpRig() {
  let receiver;
  const host = createDemoDaw(createManualClock(17), (bytes) => receiver?.receiveMidi(bytes));
  const rig = {
    app: undefined,
    host,
    deliverMessages: () => rig.app.sentMidi.splice(0).forEach((hex) => host.receive(parseHex(hex))),
    setReceiving: (isReceiving) => (receiver = isReceiving ? rig.app.model : undefined),
    connectPort() {
      rig.setReceiving(true);
      rig.app.model.handleConnect();
      rig.deliverMessages();
    },
    startApp() {
      rig.app = createTestDaw();
      rig.connectPort();
    },
    tapButton(note) {
      rig.app.model.buttons.pressButton(note);
      rig.app.model.buttons.liftButton(note);
      rig.deliverMessages();
    },
  };
  rig.startApp();
  return rig;
}

test('a restarted app shows the transport of the running host', () => {
  const rig = setUpRig();
  rig.tapButton('play');
  rig.startApp();
  expect(rig.app.model.indicators.getLed('play')).toBe('on');
});

test('a regained port shows what changed during the loss', () => {
  const rig = setUpRig();
  rig.setReceiving(false);
  rig.app.model.handleDisconnect();
  rig.host.receive(parseHex('E0 00 10'));
  rig.connectPort();
  expect(rig.app.model.faders.getFaderValue(0)).toBe(2048);
});

test('the return from the background shows what changed meanwhile', () => {
  const rig = setUpRig();
  const previousLed = rig.app.model.indicators.getLed(MUTE_1);
  rig.setReceiving(false);
  rig.host.receive(parseHex('90 10 7F'));
  rig.setReceiving(true);
  rig.app.model.handleResume();
  rig.deliverMessages();
  expect(rig.app.model.indicators.getLed(MUTE_1)).not.toBe(previousLed);
});

test('after the background the host is offline until it answers', () => {
  const { model } = setUpRig().app;
  model.handleResume();
  expect(model.isHostOnline()).toBe(false);
});

test('another port starts with a cleared surface', () => {
  const rig = setUpRig();
  const { model } = rig.app;
  const document = createDawDocument('generic');
  rig.tapButton('record');
  rig.tapButton('play');
  const listTransportLeds = () => ['record', 'play'].map(model.indicators.getLed);
  expect(listTransportLeds()).toEqual(['on', 'on']);
  model.setDocument({
    ...document,
    controller: changeController(document.controller, { midiInPort: 'other' }),
  });
  expect(listTransportLeds()).toEqual(['off', 'off']);
  expect(model.indicators.getDisplayRows(0).join('').trim()).toBe('');
  expect(model.isHostOnline()).toBe(false);
});
