import { flushPromises } from '@tests/manualClock';
import { createMidiDevice, startStageRig } from '@tests/stageRig';
import { summarizeDestination } from '../../connectionSummary';
import { IDENTITY_TIMEOUT_MS } from '../requestIdentity';
import { checkDevice, describeSoundcheck, runSoundcheck } from '../soundcheck';

const KEYS = createMidiDevice('Keys', 'Monitor');
const MODULE = createMidiDevice('Module', 'Monitor 2');
const REPLY = 'F0 7E 10 06 02 41 42 00 00 00 00 00 00 00 F7';

/** `answer` runs 4 ms after the requests, and `afterCheck` before the results are read. */
async function checkRig(destinations, answer = (_rig) => {}, afterCheck = (_rig) => {}) {
  const rig = await startStageRig(destinations);
  const { hub } = rig.stores;
  const controller = rig.runtime.getController();
  const running = runSoundcheck({ clock: rig.clock, hub }, controller);
  await flushPromises();
  rig.clock.advance(4);
  answer(rig);
  await rig.advanceTime(2 * IDENTITY_TIMEOUT_MS);
  const results = await running;
  afterCheck(rig);
  const checks = destinations.map((destination) => {
    const ports = hub.listPorts();
    const summary = summarizeDestination(controller, destination, rig.runtime.getStatus(), ports);
    return checkDevice(controller, { ...summary, destination }, hub, results);
  });
  return { checks, sent: rig.sent };
}

test('sends one Identity Request to each port, and nothing else', async () => {
  const { sent } = await checkRig([KEYS, MODULE, createMidiDevice('Drums', 'Monitor')]);
  expect(sent).toEqual(['Monitor: F0 7E 7F 06 01 F7', 'Monitor 2: F0 7E 7F 06 01 F7']);
});

test('reports the round-trip time of the device that answers', async () => {
  const { checks } = await checkRig([KEYS, MODULE], (rig) => rig.receiveHex(REPLY));
  expect(checks).toEqual([
    { outcome: 'answered', detail: 'Answered on Monitor', roundTripMs: 4 },
    { outcome: 'silent', detail: 'Present on Monitor 2', note: 'No answer' },
  ]);
});

test('does not take the echo of the request for an answer', async () => {
  const { checks } = await checkRig([createMidiDevice('Keys', 'Loopback')]);
  expect(checks[0].outcome).toBe('silent');
});

test('does not credit one answer to two devices on a port', async () => {
  const devices = [KEYS, createMidiDevice('Drums', 'Monitor')];
  const { checks } = await checkRig(devices, (rig) => rig.receiveHex(REPLY));
  expect(checks.map(({ note }) => note)).toEqual(['1 of 2 answered', '1 of 2 answered']);
});

test('expects no reply from a device without an input', async () => {
  const { checks } = await checkRig([{ ...KEYS, midiInPort: undefined }]);
  expect(checks[0]).toMatchObject({ outcome: 'present', note: 'No reply expected' });
});

test('names the port of a device that was unplugged after it answered', async () => {
  const { checks } = await checkRig(
    [KEYS],
    (rig) => rig.receiveHex(REPLY),
    (rig) => rig.services.midi.dropPort('Monitor')
  );
  expect(checks).toEqual([{ outcome: 'missing', detail: 'Missing: no port named Monitor' }]);
});

test.each([
  [['answered', 'present'], 'Ready to play'],
  [['answered', 'silent'], 'Every port is present'],
  [['missing', 'silent'], 'One device is missing'],
  [['missing', 'missing'], '2 devices are missing'],
])('summarizes %j as "%s"', (outcomes, expected) => {
  expect(describeSoundcheck(outcomes.map((outcome) => ({ outcome })))).toBe(expected);
});
