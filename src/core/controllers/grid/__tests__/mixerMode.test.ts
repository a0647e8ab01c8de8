import { createTestLaunchpad } from '@tests/launchpad';

const MUTE_BUTTON = 39;

function createConnectedLaunchpad() {
  const launchpad = createTestLaunchpad();
  launchpad.command('10 01');
  return { ...launchpad, isMixer: () => launchpad.model.getSnapshot().isMixer };
}

test('the fader layout means Mixer, even without a toggle', () => {
  const { command, isMixer } = createConnectedLaunchpad();
  command('00 0D');
  expect(isMixer()).toBe(true);
});

test('late answers to two quick toggles end in Session', () => {
  const { model, command, isMixer } = createConnectedLaunchpad();
  model.selectMode('mixer');
  model.selectMode('session');
  command('00 0D');
  command('00 00');
  expect(isMixer()).toBe(false);
});

test('leaving the faders for a requested page of switches stays in Mixer', () => {
  const { model, command, isMixer } = createConnectedLaunchpad();
  command('00 0D');
  model.pressButton(MUTE_BUTTON)?.release();
  command('00 00');
  expect(isMixer()).toBe(true);
});

test('follows a host that returns to a known Session button color', () => {
  const { model, command, isMixer } = createConnectedLaunchpad();
  command('14 15 01');
  model.selectMode('mixer');
  command('14 09 01');
  command('14 15 01');
  expect(isMixer()).toBe(false);
  command('14 09 01');
  expect(isMixer()).toBe(true);
});

test('ignores a Session button color that is the same in both modes', () => {
  const { model, command, isMixer } = createConnectedLaunchpad();
  command('14 15 01');
  model.selectMode('mixer');
  command('14 15 01');
  expect(isMixer()).toBe(true);
});

test('Mixer is shown only once the host has answered the toggle', () => {
  const { model, receive, isMixer } = createConnectedLaunchpad();
  model.selectMode('mixer');
  expect(isMixer()).toBe(false);
  receive('B0 59 03');
  expect(isMixer()).toBe(true);
});

test('a recolored column does not confirm Mixer for a host in an unknown mode', () => {
  const { model, receive } = createTestLaunchpad();
  model.selectMode('mixer');
  receive('B0 59 03');
  expect(model.getSnapshot().isMixer).toBe(false);
});

test('the toggle is repeated only once for a host that always answers with Session', () => {
  const { model, command, sentMidi } = createTestLaunchpad();
  model.selectMode('mixer');
  command('00 00');
  command('00 00');
  model.selectMode('mixer');
  command('00 00');
  expect(sentMidi.filter((hex) => hex === 'B0 5F 7F')).toHaveLength(3);
});

test('a fader that is dragged while the port is lost keeps its value', () => {
  const { model, command } = createConnectedLaunchpad();
  command('01 00 00  00 00 15 05');
  command('00 0D');
  const touch = model.touchFader(0);
  model.handleDisconnect();
  touch.setValue(100);
  expect(model.state.faderValues[0x15]).toBe(0);
});
