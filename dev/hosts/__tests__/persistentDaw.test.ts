import { createDawDocument, createTestDaw } from '@tests/mackieHost';
import { createManualClock } from '@tests/manualClock';
import { changeController } from '@tests/changeController';
import { parseHex } from '@/core/protocols/midi/hex';
import { NOTES } from '@/core/protocols/mackie/protocol';
import { createDemoDaw } from '../demoDaw';

const MUTE_1 = 0x10;

/** A Demo DAW that keeps running while the port is lost or the app restarts. */
function setUpRig() {
  let receiver;
  const host = createDemoDaw(createManualClock(17), (bytes) => receiver?.receiveMidi(bytes));
  const rig = {
    app: undefined,
    host,
    deliverMessages: () => rig.app.sentMidi.splice(0).forEach((hex) => host.receive(parseHex(hex))),
    setReceiving: (isReceiving) => (receiver = isReceiving ? rig.app.device : undefined),
    connectPort() {
      rig.setReceiving(true);
      rig.app.device.handleConnect();
      rig.deliverMessages();
    },
    startApp() {
      rig.app = createTestDaw();
      rig.connectPort();
    },
    tapButton(note) {
      rig.app.device.buttons.pressButton(note);
      rig.app.device.buttons.liftButton(note);
      rig.deliverMessages();
    },
  };
  rig.startApp();
  return rig;
}

test('a restarted app shows the transport of the running host', () => {
  const rig = setUpRig();
  rig.tapButton(NOTES.play);
  rig.startApp();
  expect(rig.app.device.indicators.getLed(NOTES.play)).toBe('on');
});

test('a regained port shows what changed during the loss', () => {
  const rig = setUpRig();
  rig.setReceiving(false);
  rig.app.device.handleDisconnect();
  rig.host.receive(parseHex('E0 00 10'));
  rig.connectPort();
  expect(rig.app.device.faders.getFaderValue(0)).toBe(2048);
});

test('the return from the background shows what changed meanwhile', () => {
  const rig = setUpRig();
  const previousLed = rig.app.device.indicators.getLed(MUTE_1);
  rig.setReceiving(false);
  rig.host.receive(parseHex('90 10 7F'));
  rig.setReceiving(true);
  rig.app.device.handleResume();
  rig.deliverMessages();
  expect(rig.app.device.indicators.getLed(MUTE_1)).not.toBe(previousLed);
});

test('after the background the host is offline until it answers', () => {
  const { device } = setUpRig().app;
  device.handleResume();
  expect(device.isHostOnline()).toBe(false);
});

test('another port starts with a cleared surface', () => {
  const rig = setUpRig();
  const { device } = rig.app;
  const document = createDawDocument('generic');
  rig.tapButton(NOTES.record);
  device.setDocument({
    ...document,
    controller: changeController(document.controller, { midiInPort: 'other' }),
  });
  expect(device.indicators.getLed(NOTES.record)).toBe('off');
  expect(device.indicators.getDisplayRows(0).join('').trim()).toBe('');
  expect(device.isHostOnline()).toBe(false);
});
