import { createTestLaunchpad } from '@tests/launchpad';

const MUTE_BUTTON = 39;

function createConnectedLaunchpad() {
  const launchpad = createTestLaunchpad();
  launchpad.command('10 01');
  return { ...launchpad, isMixer: () => launchpad.device.getSnapshot().isMixer };
}

test('the fader layout means Mixer, even without a toggle', () => {
  const { command, isMixer } = createConnectedLaunchpad();
  command('00 0D');
  expect(isMixer()).toBe(true);
});

test('late answers to two quick toggles end in Session', () => {
  const { device, command, isMixer } = createConnectedLaunchpad();
  device.selectMode('mixer');
  device.selectMode('session');
  command('00 0D');
  command('00 00');
  expect(isMixer()).toBe(false);
});

test('leaving the faders for a requested page of switches stays in Mixer', () => {
  const { device, command, isMixer } = createConnectedLaunchpad();
  command('00 0D');
  device.pressButton(MUTE_BUTTON)?.release();
  command('00 00');
  expect(isMixer()).toBe(true);
});

test('follows a host that returns to a known Session button color', () => {
  const { device, command, isMixer } = createConnectedLaunchpad();
  command('14 15 01');
  device.selectMode('mixer');
  command('14 09 01');
  command('14 15 01');
  expect(isMixer()).toBe(false);
  command('14 09 01');
  expect(isMixer()).toBe(true);
});

test('ignores a Session button color that is the same in both modes', () => {
  const { device, command, isMixer } = createConnectedLaunchpad();
  command('14 15 01');
  device.selectMode('mixer');
  command('14 15 01');
  expect(isMixer()).toBe(true);
});

test('Mixer is shown only once the host has answered the toggle', () => {
  const { device, receive, isMixer } = createConnectedLaunchpad();
  device.selectMode('mixer');
  expect(isMixer()).toBe(false);
  receive('B0 59 03');
  expect(isMixer()).toBe(true);
});

test('a recolored column does not confirm Mixer for a host in an unknown mode', () => {
  const { device, receive } = createTestLaunchpad();
  device.selectMode('mixer');
  receive('B0 59 03');
  expect(device.getSnapshot().isMixer).toBe(false);
});

test('the toggle is repeated only once for a host that always answers with Session', () => {
  const { device, command, sentMidi } = createTestLaunchpad();
  device.selectMode('mixer');
  command('00 00');
  command('00 00');
  device.selectMode('mixer');
  command('00 00');
  expect(sentMidi.filter((hex) => hex === 'B0 5F 7F')).toHaveLength(3);
});

test('a fader that is dragged while the port is lost keeps its value', () => {
  const { device, command } = createConnectedLaunchpad();
  command('01 00 00  00 00 15 05');
  command('00 0D');
  const touch = device.touchFader(0);
  device.handleDisconnect();
  touch.setValue(100);
  expect(device.state.faderValues[0x15]).toBe(0);
});
