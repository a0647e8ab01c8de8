import { createFakeMidi, getFakePortId } from '@dev/midi.fake';
import { createManualClock, flushPromises } from '@tests/manualClock';
import { createMidiPort } from '../createMidiPort';
import { findPort } from '../matchPort';
import { mergePortProviders } from '../mergePortProviders';

const MONITOR = { id: getFakePortId('Monitor'), name: 'Monitor' };
const MESSAGE = Uint8Array.of(0xb0, 7, 127);

let clock, midi, hub;

beforeEach(() => {
  clock = createManualClock();
  midi = createFakeMidi(clock);
  hub = mergePortProviders([midi], clock);
});

async function openPort(input = MONITOR, output = MONITOR) {
  const port = createMidiPort(hub, clock, () => true);
  port.open(input, output);
  await flushPromises();
  return port;
}

test('a lost port queues nothing and reconnects when it returns', async () => {
  const port = await openPort();
  midi.dropPort();
  expect(port.getStatus()).toBe('lost');
  port.send(MESSAGE);
  midi.restorePort();
  await flushPromises();
  expect(port.getStatus()).toBe('connected');
  expect(midi.sentMessages).toEqual([]);
});

test.each([
  { id: 'other' },
  { id: 'other', name: 'Monitor 3' },
  { id: 'other', name: '2- Monitor' },
  { id: 'other', name: 'Monitor (3)' },
])('reconnects to a port that returns as %o', async (changes) => {
  const port = await openPort();
  midi.dropPort();
  midi.restorePort('Monitor', changes);
  await flushPromises();
  port.send(MESSAGE);
  expect(midi.sentMessages).toEqual([[0xb0, 7, 127]]);
});

test('never switches to a second device with a similar name', async () => {
  const port = await openPort();
  midi.dropPort();
  await flushPromises();
  expect(port.getStatus()).toBe('lost');
});

test('does not open a similarly named device when the port was lost beforehand', async () => {
  midi.dropPort();
  expect((await openPort()).getStatus()).toBe('lost');
});

test('an ambiguous name matches no port', () => {
  midi.addPort('Synth 1');
  midi.addPort('Synth 2');
  expect(findPort({ id: 'absent', name: 'Synth' }, hub.listPorts())).toBeUndefined();
});

test('keeps sending when only the input is lost', async () => {
  const port = await openPort({ id: getFakePortId('Loopback'), name: 'Loopback' });
  midi.dropPort('Loopback');
  port.send(MESSAGE);
  expect([port.getStatus(), midi.sentMessages.length]).toEqual(['lost', 1]);
});

test('retries a port that failed to open', async () => {
  jest.spyOn(midi, 'openOutput').mockRejectedValueOnce(new Error('busy'));
  const port = await openPort();
  expect(port.getStatus()).toBe('lost');
  clock.advance(2_000);
  await flushPromises();
  expect(port.getStatus()).toBe('connected');
});

test('opens a shared port once and closes it with its last user', async () => {
  const close = jest.fn();
  const openOutput = jest.spyOn(midi, 'openOutput').mockResolvedValue({ send: jest.fn(), close });
  const [first, second] = [await openPort(), await openPort()];
  first.close();
  expect([openOutput.mock.calls.length, close.mock.calls.length]).toEqual([1, 0]);
  second.close();
  expect(close).toHaveBeenCalledTimes(1);
});

test('delivers input to every user of a shared port', async () => {
  const listener = jest.fn();
  for (const port of [await openPort(), await openPort()]) port.onMessage(listener);
  midi.injectMessage(MESSAGE);
  expect(listener).toHaveBeenCalledTimes(2);
});
