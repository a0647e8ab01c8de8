import { configureDestination, removeDestination } from '@/core/document/destinations/destinations';
import { listRequiredFeatures } from '@/core/document/plans/requiredFeatures';
import { createThruZone, findThruProblem } from '@/core/document/remote/thruZones';
import { createMidiDevice, startStageRig } from '../stageRig';

const MODULE = createMidiDevice('Module', 'Monitor 2', { baseChannel: 3 });

function createKeys(...zones) {
  const thruZones = zones.map((zone) => ({ ...createThruZone('module'), ...zone }));
  return createMidiDevice('Keys', 'Monitor', { isThruEnabled: true, thruZones });
}

const startThru = (...zones) => startStageRig([createKeys(...zones), MODULE]);

const ECHO_PROBE = 'Monitor 2: 80 7F 00';

/** Each sent message that `isEchoed` accepts returns on the input of Keys. */
function echoToKeys(rig, delayMs, isEchoed = (_message, _portName) => true) {
  rig.services.midi.addSendListener((message, portName) => {
    if (!isEchoed(message, portName)) return;
    rig.clock.startTimer(() => rig.services.midi.injectMessage(message), delayMs);
  });
}

function playRepeatedly(rig, hex, repeatCount, intervalMs) {
  for (let count = 0; count < repeatCount; count++) {
    rig.receiveHex(hex);
    rig.clock.advance(intervalMs);
  }
}

/** Plays `hex`, lets its echoes end, and clears `rig.sent`. */
async function playAndSettle(rig, hex) {
  rig.receiveHex(hex);
  await rig.advanceTime(20_000);
  rig.sent.length = 0;
}

describe('zones', () => {
  test.each([
    ['a note', '90 3C 64', '92 3C 64'],
    ['a controller', 'B0 01 20', 'B2 01 20'],
    ['pitch bend', 'E0 00 50', 'E2 00 50'],
    ['channel pressure', 'D0 30', 'D2 30'],
    ['a program', 'C0 05', 'C2 05'],
  ])('pass %s on the channel of the target', async (_name, received, expected) => {
    const rig = await startThru({});
    rig.receiveHex(received);
    expect(rig.sent).toEqual([`Monitor 2: ${expected}`]);
  });

  test('pass no clock and no SysEx', async () => {
    const rig = await startThru({});
    rig.receiveHex('F8 FE F0 43 10 F7');
    expect(rig.sent).toEqual([]);
  });

  test('split the keyboard by key range', async () => {
    const rig = await startThru({ highestNote: 59, channel: 1 }, { lowestNote: 60, channel: 2 });
    rig.receiveHex('90 3B 64 90 3C 65');
    expect(rig.sent).toEqual(['Monitor 2: 90 3B 64', 'Monitor 2: 91 3C 65']);
  });

  test('layer where they overlap, each with its transposition', async () => {
    const rig = await startThru({}, { channel: 4, transposeSemitones: -12 });
    rig.receiveHex('90 3C 64 90 3C 00');
    expect(rig.sent.map((text) => text.slice(-8))).toEqual([
      '92 3C 64',
      '93 30 64',
      '82 3C 00',
      '83 30 00',
    ]);
  });

  test('drop a note that is transposed out of range', async () => {
    const rig = await startThru({ transposeSemitones: 12 });
    rig.receiveHex('90 7F 64 80 7F 00');
    expect(rig.sent).toEqual([]);
  });

  test('pass nothing while the controller is off screen', async () => {
    const rig = await startThru({});
    rig.detachView();
    rig.receiveHex('90 3C 64');
    expect(rig.sent).toEqual([]);
  });

  test('need the thru feature', async () => {
    const rig = await startThru({});
    const document = rig.stores.library.getState().documents.get(rig.id);
    expect(listRequiredFeatures(document)).toContain('thru');
  });
});

describe('releases', () => {
  const editKeys = (settings) => (rig) =>
    rig.editController((controller) => configureDestination(controller, settings, 'keys'));

  test.each([
    ['leaving', (rig) => rig.detachView()],
    ['Panic', (rig) => rig.runtime.panic()],
    ['losing the source', (rig) => rig.services.midi.dropPort('Monitor')],
    ['turning thru off', editKeys({ isThruEnabled: false })],
    ['changing a zone', editKeys({ thruZones: [{ ...createThruZone('module'), channel: 9 }] })],
    ['clearing the input', editKeys({ midiInPort: undefined })],
    ['removing the target', (rig) => rig.editController((old) => removeDestination(old, 'module'))],
  ])('%s releases notes, sustain and bend', async (_name, interrupt) => {
    const rig = await startThru({});
    rig.receiveHex('90 3C 64 B0 40 7F E0 00 60');
    await interrupt(rig);
    expect(rig.sent).toEqual(
      expect.arrayContaining(['Monitor 2: 82 3C 00', 'Monitor 2: B2 40 00', 'Monitor 2: E2 00 40'])
    );
  });

  test('a target that was lost gets the Note Off when it returns', async () => {
    const rig = await startThru({});
    rig.receiveHex('90 3C 64');
    rig.services.midi.dropPort('Monitor 2');
    rig.receiveHex('80 3C 00');
    rig.services.midi.restorePort('Monitor 2');
    await rig.advanceTime(100);
    expect(rig.sent).toEqual(['Monitor 2: 92 3C 64', 'Monitor 2: 82 3C 00']);
  });

  test('renaming a device keeps its notes sounding', async () => {
    const rig = await startThru({});
    rig.receiveHex('90 3C 64');
    await editKeys({ name: 'Piano' })(rig);
    expect(rig.sent).toEqual(['Monitor 2: 92 3C 64']);
  });

  test('Panic silences the channel of a zone', async () => {
    const rig = await startThru({ channel: 9 });
    rig.runtime.panic();
    expect(rig.sent).toContain('Monitor 2: B8 7B 00');
  });
});

describe('loops', () => {
  const LOOPING_MODULE = { ...MODULE, isThruEnabled: true, thruZones: [createThruZone('keys')] };

  test('zones that form a cycle pass nothing', async () => {
    const rig = await startStageRig([createKeys({}), LOOPING_MODULE]);
    rig.receiveHex('90 3C 64');
    expect(rig.sent).toEqual([]);
  });

  test('the problem names both devices', async () => {
    const { runtime } = await startThru({});
    expect(findThruProblem(runtime.getController(), MODULE, 'keys')).toBe(
      'This would loop: Keys already plays into Module.'
    );
  });

  test('a note that is echoed on another channel is passed once', async () => {
    const rig = await startThru({ channel: 3 });
    echoToKeys(rig, 5);
    rig.receiveHex('90 3C 64');
    await rig.advanceTime(200);
    rig.receiveHex('80 3C 00');
    await rig.advanceTime(1_000);
    expect(rig.sent).toHaveLength(2);
  });

  test.each([1, 100])('a burst that a host echoes after %i ms dies out', async (delayMs) => {
    const rig = await startThru({ channel: 1 });
    echoToKeys(rig, delayMs);
    await playAndSettle(rig, '90 3C 64 80 3C 00 B0 01 01 B0 01 02');
    await rig.advanceTime(1_000);
    expect(rig.sent).toEqual([]);
  });

  test('a loop ends when the host does not echo the probe', async () => {
    const rig = await startThru({ channel: 1 });
    echoToKeys(rig, 5, ([status]) => status === 0xb0);
    await playAndSettle(rig, 'B0 10 01');
    await rig.advanceTime(1_000);
    expect(rig.sent).toEqual([]);
  });

  test('a loop ends when one of two layered targets echoes', async () => {
    const keys = createKeys({ channel: 1, targetId: 'piano' }, { channel: 1 });
    const rig = await startStageRig([keys, MODULE, createMidiDevice('Piano', 'Loopback')]);
    echoToKeys(rig, 5, (_message, portName) => portName === 'Monitor 2');
    await playAndSettle(rig, '90 3C 64');
    await rig.advanceTime(1_000);
    expect(rig.sent).toEqual([]);
  });

  test.each([5, 100])(
    'after a first echo of %i ms, each message is passed once',
    async (delayMs) => {
      const rig = await startThru({ channel: 1 });
      echoToKeys(rig, delayMs);
      await playAndSettle(rig, '90 3C 64');
      playRepeatedly(rig, 'B0 10 01', 20, 20);
      await rig.advanceTime(1_000);
      expect(rig.sent).toEqual(Array(20).fill('Monitor 2: B0 10 01'));
    }
  );

  test('repeats are passed again after the host stops echoing', async () => {
    const rig = await startThru({ channel: 1 });
    let isEchoing = true;
    echoToKeys(rig, 5, () => isEchoing);
    await playAndSettle(rig, '90 3C 64');
    isEchoing = false;
    await playAndSettle(rig, '90 40 64');
    playRepeatedly(rig, 'B0 10 01', 4, 20);
    expect(rig.sent).toHaveLength(4);
  });
});

describe('repeats without an echo', () => {
  test('a repeated note and a repeated pedal are passed', async () => {
    const rig = await startThru({ channel: 1 });
    playRepeatedly(rig, '90 3C 64 80 3C 00 B0 40 7F B0 40 00', 32, 80);
    expect(rig.sent).toHaveLength(128);
  });

  test.each([
    ['a relative encoder', ['B0 10 01'], 10],
    ['a held key that is struck again', ['90 3C 64'], 30],
    ['a drum pad without Note Offs', ['90 3C 64'], 120],
    ['a sequencer', ['90 3C 64', '80 3C 00'], 20],
    ['a player', ['90 3C 64', '80 3C 00'], 120],
  ])('every message of %s is passed unchanged', async (_name, messages, intervalMs) => {
    const rig = await startThru({ channel: 1 });
    playRepeatedly(rig, messages.join(' '), 200, intervalMs);
    const expected = Array(200).fill(messages.map((hex) => `Monitor 2: ${hex}`));
    expect(rig.sent.filter((text) => text !== ECHO_PROBE)).toEqual(expected.flat());
  });

  test('a long run is probed once', async () => {
    const rig = await startThru({ channel: 1 });
    playRepeatedly(rig, 'B0 10 01', 200, 10);
    expect(rig.sent.filter((text) => text === ECHO_PROBE)).toHaveLength(1);
  });
});
