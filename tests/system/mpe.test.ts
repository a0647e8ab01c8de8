import fc from 'fast-check';

import { createKeyboardFields } from '@/content/starters/starterBuilder';
import { createEvent } from '@/core/eventTypes/createEvent';
import { DEFAULT_MPE } from '@/core/moduleKinds/keyboardFields';
import { createModuleRow, createWidePage, openPageWindow } from '../modularHarness';
import { createMidiDevice, startStageRig } from '../stageRig';
import { createReceiverModel } from './soak/receiverModel';

const FINGER_COUNT = 10;
const FIRST_NOTE = 48;
const KEY_COUNT = 25;

async function startMpeRig(memberCount = DEFAULT_MPE.memberCount, ...otherModules) {
  const fields = {
    ...createKeyboardFields(FIRST_NOTE, KEY_COUNT, false),
    mpe: { ...DEFAULT_MPE, memberCount },
  };
  const page = createWidePage(createModuleRow([['keyboard', 'Keys', fields], ...otherModules]));
  const rig = await startStageRig([createMidiDevice('Synth', 'Monitor')], (document) => ({
    ...document,
    pages: [page],
  }));
  return { ...rig, window: openPageWindow(rig.runtime.model, rig.clock, page) };
}

type MpeRig = Awaited<ReturnType<typeof startMpeRig>>;

async function reconnectPort({ services, advanceTime }: MpeRig) {
  services.midi.dropPort('Monitor');
  await advanceTime(20);
  services.midi.restorePort('Monitor');
  await advanceTime(100);
}

const INTERRUPTIONS = {
  panic: ({ runtime }: MpeRig) => runtime.panic(),
  leave({ runtime }: MpeRig) {
    runtime.setOnScreen(false);
    runtime.setOnScreen(true);
  },
  losePort: reconnectPort,
};

/** Records each Note On that joins a busy channel while a member channel is free. */
function watchSharing({ services }: MpeRig, memberCount: number) {
  const receiver = createReceiverModel('synthesizer');
  const needlessShares: string[] = [];
  const listNotes = () => receiver.listHeld().filter((name) => name.startsWith('note'));
  services.midi.addSendListener((message) => {
    if (message[0] >> 4 === 0x9) {
      const busyChannels = new Set(listNotes().map((name) => Number(name.split(' ').at(-1))));
      const channel = (message[0] & 0x0f) + 1;
      if (busyChannels.has(channel) && busyChannels.size < memberCount) {
        needlessShares.push(`channel ${channel} beside ${listNotes().join(', ')}`);
      }
    }
    receiver.receive(message);
  });
  return { receiver, needlessShares, listNotes };
}

const fractionArbitrary = fc.integer({ min: 1, max: 99 }).map((percent) => percent / 100);
const pointArbitrary = fc.record({ x: fractionArbitrary, y: fractionArbitrary });
const fingerStepArbitrary = fc.record({
  id: fc.nat(FINGER_COUNT - 1),
  point: pointArbitrary,
  lifts: fc.constantFrom(false, false, true),
});
const stepArbitrary = fc.oneof(
  { weight: 30, arbitrary: fingerStepArbitrary },
  { weight: 1, arbitrary: fc.constantFrom(...Object.keys(INTERRUPTIONS)) }
);

/** All ten fingers land first. `check` receives the watcher after each interruption and at the end. */
function assertForRandomFingers(
  check: (watcher: ReturnType<typeof watchSharing>, moment: 'interruption' | 'end') => void
) {
  const property = fc.asyncProperty(
    fc.constantFrom(1, 4, 9, 10, 15),
    fc.array(pointArbitrary, { minLength: FINGER_COUNT, maxLength: FINGER_COUNT }),
    fc.array(stepArbitrary, { minLength: 60, maxLength: 120 }),
    async (memberCount, firstPoints, steps) => {
      const rig = await startMpeRig(memberCount);
      const watcher = watchSharing(rig, memberCount);
      const { router, getScene, cancelAll } = rig.window;
      const [{ frame }] = getScene().controls;
      const downIds = new Set<number>();
      const landings = firstPoints.map((point, id) => ({ id, point, lifts: false }));
      for (const step of [...landings, ...steps]) {
        if (typeof step === 'string') {
          await INTERRUPTIONS[step](rig);
          check(watcher, 'interruption');
          continue;
        }
        const { id, point, lifts } = step;
        const phaseWhileDown = lifts ? 'up' : 'move';
        const phase = downIds.has(id) ? phaseWhileDown : 'down';
        if (phase === 'up') downIds.delete(id);
        else downIds.add(id);
        const touch = {
          id,
          x: frame.x + frame.width * point.x,
          y: frame.y + frame.height * point.y,
        };
        router.routeTouches(phase, [touch], rig.clock.getTimeMs());
        rig.clock.advance(2);
      }
      cancelAll();
      expect(watcher.receiver.getPressCount()).toBeGreaterThanOrEqual(FINGER_COUNT);
      check(watcher, 'end');
    }
  );
  return fc.assert(property, { seed: 2027, numRuns: 60 });
}

describe('ten gliding fingers, through Panic, leaving and a lost port', () => {
  test('never share a channel while one is free', () =>
    assertForRandomFingers(({ needlessShares }) => expect(needlessShares).toEqual([])));

  test('leave nothing sounding', () =>
    assertForRandomFingers(({ listNotes }) => expect(listNotes()).toEqual([])));

  test('leave no channel bent after an interruption', () =>
    assertForRandomFingers(({ receiver }, moment) => {
      if (moment === 'interruption') expect(receiver.listHeld()).toEqual([]);
    }));
});

describe('the zone', () => {
  const countZones = ({ sent }: MpeRig) =>
    sent.filter((text) => text === 'Monitor: B0 06 0F').length;

  test('is sent once when the port returns', async () => {
    const rig = await startMpeRig();
    await reconnectPort(rig);
    expect(countZones(rig)).toBe(1);
  });

  test('is already sent when the first key is played', async () => {
    const rig = await startMpeRig();
    rig.window.tap('Keys C3');
    expect(countZones(rig)).toBe(0);
  });

  test('is not sent while the controller is off screen', async () => {
    const rig = await startMpeRig();
    rig.runtime.setOnScreen(false);
    await reconnectPort(rig);
    expect(countZones(rig)).toBe(0);
  });
});

test('a pitch wheel on a member channel springs back after a note on that channel', async () => {
  const events = [createEvent('bend', 'pitchBend', { channel: 2 })];
  const wheel = { events, max: 16383, defaultValues: [8192], hasSpringReturn: true };
  const { window, sent } = await startMpeRig(1, ['fader', 'Pitch', wheel]);
  window.tap('Keys C2');
  window.dragToEnd('Pitch');
  expect(sent.slice(-2)).toEqual(['Monitor: E1 7F 7F', 'Monitor: E1 00 40']);
});
