import { getFakePortId } from '@dev/midi.fake';
import { createPortDestination, startClockRig } from '../clockRig';
import { flushPromises } from '../manualClock';
import { createFixtureModule } from '../modularFixtures';

const TICK_MS = 2_500 / 120;

const listTickTimes = (rig, portName?: string) =>
  rig.listSent(portName).flatMap(({ hex, timeMs }) => (hex === 'F8' ? timeMs : []));

const listIntervals = (timesMs) => timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);

function getMaxErrorMs(timesMs, intervalMs = TICK_MS) {
  return timesMs.reduce(
    (maxMs, timeMs, index) => Math.max(maxMs, Math.abs(timeMs - timesMs[0] - index * intervalMs)),
    0
  );
}

async function startRunningRig(options?) {
  const rig = await startClockRig(options);
  rig.midiClock.start();
  rig.clock.advance(500);
  return rig;
}

describe('sending', () => {
  test('sends nothing until Start', async () => {
    const rig = await startClockRig();
    rig.clock.advance(1_000);
    expect(rig.sent).toEqual([]);
  });

  test('sends the first tick at least 1 ms after Start', async () => {
    const [start, tick] = (await startRunningRig()).sent;
    expect([start.hex, tick.hex]).toEqual(['FA', 'F8']);
    expect(tick.timeMs - start.timeMs).toBeGreaterThanOrEqual(1);
  });

  test.each([50, 400])('keeps every tick within 1 ms through stalls of %d ms', async (stallMs) => {
    const rig = await startRunningRig();
    for (let index = 0; index < 200; index++) {
      rig.clock.stall(stallMs);
      rig.clock.advance(20 + (index % 37));
    }
    expect(listTickTimes(rig).length).toBeGreaterThan(800);
    expect(getMaxErrorMs(listTickTimes(rig))).toBeLessThan(1);
  });

  test('does not drift in an hour', async () => {
    const rig = await startClockRig();
    rig.midiClock.setTempo(133);
    rig.midiClock.start();
    rig.clock.advance(3_600_000);
    expect(listTickTimes(rig)).toHaveLength(133 * 24 * 60);
    expect(getMaxErrorMs(listTickTimes(rig), 2_500 / 133)).toBeLessThan(0.001);
  });

  test('sends late ticks after a longer stall, so that the receiver keeps its position', async () => {
    const rig = await startRunningRig();
    rig.clock.stall(800);
    rig.clock.advance(200);
    expect(listTickTimes(rig)).toHaveLength(72);
  });

  test('changes the tempo without a lost or doubled tick', async () => {
    const rig = await startRunningRig();
    rig.midiClock.setTempo(60);
    rig.clock.advance(500);
    const intervals = listIntervals(listTickTimes(rig)).map((ms) => ms.toFixed(2));
    expect([...new Set(intervals)]).toEqual(['20.83', '41.67']);
  });

  test.each([19.9, 300.1, NaN])('refuses the tempo %d with a message', async (tempoBpm) => {
    const { midiClock } = await startClockRig();
    expect(midiClock.setTempo(tempoBpm)).toBe('Choose a tempo from 20 to 300 BPM.');
    expect(midiClock.getState().tempoBpm).toBe(120);
  });

  test('goes to the chosen devices only', async () => {
    const destinations = [
      createPortDestination('keys', 'Monitor', { sendsClock: false }),
      createPortDestination('drums', 'Monitor 2', { sendsClock: true }),
    ];
    const rig = await startRunningRig({ destinations });
    expect([rig.listSent().length, rig.listSent('Monitor 2').length]).toEqual([0, 25]);
  });

  test('goes once to a port that two devices share', async () => {
    const destinations = ['keys', 'drums'].map((id) =>
      createPortDestination(id, 'Monitor', { sendsClock: true })
    );
    expect(listTickTimes(await startRunningRig({ destinations }))).toHaveLength(24);
  });

  test('goes on after Stop to a device that asks for it', async () => {
    const destinations = [
      createPortDestination('keys', 'Monitor', { sendsClockWhileStopped: true }),
    ];
    const rig = await startRunningRig({ destinations });
    rig.midiClock.stop();
    rig.sent.length = 0;
    rig.clock.advance(500);
    expect(rig.listHex()).toEqual(Array(24).fill('F8'));
  });

  test('reports each tick as traffic once', async () => {
    const rig = await startClockRig();
    const onTraffic = jest.fn();
    rig.app.stores.runtime.getState().onTraffic(onTraffic);
    rig.midiClock.start();
    rig.clock.advance(500);
    rig.midiClock.stop();
    expect(onTraffic).toHaveBeenCalledTimes(rig.sent.length);
  });
});

describe('cancelling', () => {
  test.each([
    ['Stop', (rig) => rig.midiClock.stop()],
    ['Panic', (rig) => rig.runtime.panic()],
    ['leaving the screen', (rig) => rig.detachView()],
  ])('%s sends one Stop and none of the queued ticks', async (_name, act) => {
    const rig = await startRunningRig();
    rig.sent.length = 0;
    act(rig);
    rig.clock.advance(500);
    expect(rig.listHex().filter((hex) => hex.startsWith('F'))).toEqual(['FC']);
    expect(rig.midiClock.getState().isRunning).toBe(false);
  });

  test('a lost port gets no queued tick', async () => {
    const rig = await startRunningRig();
    rig.midi.dropPort();
    rig.sent.length = 0;
    rig.clock.advance(500);
    expect(rig.sent).toEqual([]);
  });

  test('a port that returns gets Stop, and then ticks', async () => {
    const rig = await startRunningRig();
    rig.midi.dropPort();
    rig.clock.advance(500);
    rig.sent.length = 0;
    rig.midi.restorePort();
    await flushPromises();
    rig.clock.advance(50);
    expect(rig.listHex()).toEqual(['FC', 'F8', 'F8', 'F8']);
  });

  test('a port that is left gets Stop last', async () => {
    const rig = await startRunningRig();
    const settings = { midiOutPort: getFakePortId('Monitor 2'), midiOutPortName: 'Monitor 2' };
    const { id } = rig.runtime.getController();
    await rig.app.stores.library.getState().configurePorts(id, settings);
    rig.clock.advance(500);
    expect(rig.listHex().at(-1)).toBe('FC');
  });
});

describe('delayed events', () => {
  async function pressDelayedNote() {
    const button = createFixtureModule('button', 'Echo', [0, 0, 10, 10], {
      events: [{ type: 'note', delayMs: 130 }],
    });
    const rig = await startClockRig({ modules: [button] });
    const { model } = rig.runtime;
    const pressMs = rig.clock.getTimeMs();
    model.pressModule(model.findModuleState(button.id), 1);
    rig.clock.advance(100);
    return { ...rig, pressMs };
  }

  test('leave on time during a stall', async () => {
    const rig = await pressDelayedNote();
    rig.clock.stall(50);
    rig.clock.advance(0);
    expect(rig.sent).toMatchObject([{ hex: '90 3C 7F', timeMs: rig.pressMs + 130 }]);
  });

  test('are taken back from the port by a release of everything', async () => {
    const rig = await pressDelayedNote();
    rig.runtime.releaseAll();
    rig.clock.advance(500);
    expect(rig.sent).toEqual([]);
  });

  test('end a note that left during a stall just before that release', async () => {
    const rig = await pressDelayedNote();
    rig.clock.stall(50);
    rig.runtime.releaseAll();
    expect(rig.listHex()).toEqual(['90 3C 7F', '80 3C 00']);
  });

  test('end a note that left during a stall just before its port was lost', async () => {
    const rig = await pressDelayedNote();
    rig.clock.stall(50);
    rig.midi.dropPort();
    rig.midi.restorePort();
    await flushPromises();
    expect(rig.listHex()).toEqual(['90 3C 7F', '80 3C 00']);
  });
});

describe('tapping', () => {
  async function tapAfter(intervalsMs: number[]) {
    const { clock, midiClock } = await startClockRig();
    midiClock.tap();
    for (const intervalMs of intervalsMs) {
      clock.advance(intervalMs);
      midiClock.tap();
    }
    return midiClock.getState().tempoBpm;
  }

  test.each([
    ['one tap changes nothing', [], 120],
    ['uneven taps are averaged', [610, 590, 600], 100],
    ['a bounce is ignored', [600, 40, 560], 100],
    ['one tap after a pause changes nothing', [600, 600, 2_000], 100],
    ['a faster series replaces the old one', [1_000, 1_000, 400, 400], 150],
    ['the tempo stays within its range', [160, 160], 300],
  ])('%s', async (_name, intervalsMs, expectedBpm) => {
    expect(await tapAfter(intervalsMs)).toBe(expectedBpm);
  });
});

describe('following', () => {
  const destinations = [
    createPortDestination('keys', 'Monitor', { isClockSource: true }),
    createPortDestination('drums', 'Monitor 2', { sendsClock: true }),
  ];

  function receiveTicks(rig, tickCount, tempoBpm, { jitterMs = 0, portName = 'Monitor' } = {}) {
    for (let index = 0; index < tickCount; index++) {
      rig.clock.advance(2_500 / tempoBpm + (index % 2 === 0 ? jitterMs : -jitterMs));
      rig.receive('F8', portName);
    }
  }

  test('reads the tempo through jitter', async () => {
    const rig = await startClockRig({ destinations });
    receiveTicks(rig, 96, 96, { jitterMs: 2 });
    expect(rig.midiClock.getState().mode).toBe('following');
    expect(rig.midiClock.getState().tempoBpm).toBeCloseTo(96, 0);
  });

  test('counts beats from Song Position and Continue', async () => {
    const rig = await startClockRig({ destinations });
    rig.receive('F2 00 01');
    rig.receive('FB');
    receiveTicks(rig, 25, 120);
    expect(rig.midiClock.getBeatPosition()).toBeCloseTo(33);
  });

  test('runs between Start and Stop', async () => {
    const rig = await startClockRig({ destinations });
    rig.receive('FA');
    expect(rig.midiClock.getState().isRunning).toBe(true);
    rig.receive('FC');
    expect(rig.midiClock.getState().isRunning).toBe(false);
  });

  test('reports a clock that has been silent for 500 ms', async () => {
    const rig = await startClockRig({ destinations });
    rig.receive('FA');
    receiveTicks(rig, 48, 96);
    rig.clock.advance(520);
    expect(rig.midiClock.getState()).toMatchObject({ mode: 'waiting', isRunning: false });
  });

  test('ignores the clock of another device', async () => {
    const rig = await startClockRig({ destinations });
    receiveTicks(rig, 48, 96, { portName: 'Monitor 2' });
    expect(rig.midiClock.getState().tempoBpm).toBe(120);
  });

  test('sends nothing, so an echo cannot loop', async () => {
    const rig = await startClockRig({ destinations });
    rig.receive('FA');
    receiveTicks(rig, 48, 96);
    rig.midiClock.start();
    rig.clock.advance(500);
    expect(rig.sent).toEqual([]);
  });
});
