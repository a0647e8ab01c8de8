import { createTestLaunchpad } from '@tests/launchpad';
import { createManualClock } from '@tests/manualClock';
import { changeController } from '@tests/changeController';
import { formatHex, parseHex } from '@/core/protocols/midi/hex';
import { IDENTITY_REPLY } from '@/core/protocols/launchpad/protocol';
import { createDemoClipHost } from '../demoClipHost';

const BAR_MS = 2000;
const VOLUME_BUTTON = 89;
const PLAYING_PAD = 61;
const SESSION_BUTTON_TAP = ['B0 5F 7F', 'B0 5F 00'];

/** A Demo Clip Host that keeps running while the port is lost or the app restarts. */
function setUpRig({ ignoresRefresh = false } = {}) {
  const hostClock = createManualClock(17);
  const inbox = [];
  const host = createDemoClipHost(hostClock, (bytes) => inbox.push(bytes));
  let isHandshakeDone = false;
  const rig = {
    app: createTestLaunchpad(),
    exchangeMessages() {
      while (inbox.length + rig.app.sentMidi.length > 0) {
        inbox.splice(0).forEach((bytes) => rig.app.parser.parse(bytes));
        for (const hex of rig.app.sentMidi.splice(0)) {
          const isIgnored = ignoresRefresh && isHandshakeDone && hex === formatHex(IDENTITY_REPLY);
          if (!isIgnored) host.receive(parseHex(hex));
        }
      }
    },
    advanceTime(durationMs) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 20) {
        hostClock.advance(20);
        rig.app.clock.advance(20);
        rig.exchangeMessages();
      }
    },
    /** The host runs for `durationMs`, and its messages are lost. */
    dropMessages(durationMs) {
      hostClock.advance(durationMs);
      inbox.length = 0;
    },
    /** `hostMessages` reach the host from elsewhere while the port is lost. */
    interruptPort(...hostMessages) {
      rig.app.model.handleDisconnect();
      hostMessages.map(parseHex).forEach(host.receive);
      rig.dropMessages(BAR_MS);
      rig.app.model.handleConnect();
      rig.exchangeMessages();
    },
    restartApp() {
      rig.app = createTestLaunchpad();
      rig.app.model.handleConnect();
      rig.exchangeMessages();
    },
    selectMode(mode) {
      rig.app.model.selectMode(mode);
      rig.exchangeMessages();
    },
    tapButton(buttonId) {
      rig.app.model.pressButton(buttonId)?.release();
      rig.exchangeMessages();
    },
  };
  rig.advanceTime(BAR_MS);
  isHandshakeDone = true;
  return rig;
}

describe.each([false, true])('with ignoresRefresh %s', (ignoresRefresh) => {
  test.each([
    ['restartApp', 'mixer'],
    ['restartApp', 'session'],
    ['restartApp', 'note'],
    ['interruptPort', 'mixer'],
    ['interruptPort', 'session'],
    ['interruptPort', 'note'],
  ])('after %s with the host in %s, Mixer and Volume show faders', (interruption, hostMode) => {
    const rig = setUpRig({ ignoresRefresh });
    rig.selectMode(hostMode);
    rig[interruption]();
    rig.selectMode('mixer');
    rig.tapButton(VOLUME_BUTTON);
    expect(rig.app.model.getSnapshot()).toMatchObject({ layout: 'faders', isMixer: true });
  });

  test('Mixer and Volume show faders when the host entered Mixer during the loss', () => {
    const rig = setUpRig({ ignoresRefresh });
    rig.interruptPort(...SESSION_BUTTON_TAP);
    rig.selectMode('mixer');
    rig.tapButton(VOLUME_BUTTON);
    expect(rig.app.model.getSnapshot()).toMatchObject({ layout: 'faders', isMixer: true });
  });

  test('leaving Programmer mode shows the scene that was launched in it', () => {
    const rig = setUpRig({ ignoresRefresh });
    rig.app.model.setProgrammerMode(true);
    rig.tapButton(VOLUME_BUTTON);
    rig.advanceTime(BAR_MS);
    rig.app.model.setProgrammerMode(false);
    expect([81, PLAYING_PAD].map((padId) => rig.app.getLed(padId).isPulsing)).toEqual([
      true,
      false,
    ]);
  });
});

test('a regained port where nothing answers is unconfirmed, without playing clips or tempo', () => {
  const rig = setUpRig({ ignoresRefresh: true });
  rig.interruptPort();
  expect(rig.app.model.getSnapshot()).toMatchObject({ hasHost: false, isUnconfirmed: true });
  expect(rig.app.getLed(PLAYING_PAD).isPulsing).toBe(false);
  expect(rig.app.model.beatClock.getTempo()).toBeUndefined();
});

test('a host that answers the refresh confirms its playing clips', () => {
  const rig = setUpRig();
  rig.interruptPort();
  expect(rig.app.model.getSnapshot()).toMatchObject({ hasHost: true, isUnconfirmed: false });
  expect(rig.app.getLed(PLAYING_PAD).isPulsing).toBe(true);
});

test('the return from the background shows the clip that started meanwhile', () => {
  const rig = setUpRig();
  rig.app.model.pressPad(81, 1).release();
  rig.exchangeMessages();
  rig.dropMessages(BAR_MS);
  rig.app.model.handleResume();
  rig.exchangeMessages();
  expect(rig.app.getLed(81).isPulsing).toBe(true);
});

test('another port has no tempo', () => {
  const { model, document } = setUpRig().app;
  model.setDocument({
    ...document,
    controller: changeController(document.controller, { midiInPort: 'other' }),
  });
  expect(model.beatClock.getTempo()).toBeUndefined();
});
