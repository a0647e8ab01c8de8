import fc from 'fast-check';

import { DEFAULT_LFO } from '@/core/moduleKinds/lfoSchema';
import { createModuleRow } from '../modularHarness';
import { startSysexRig } from '../sysexRig';
import { SYNTH_SETTINGS } from './combined/simulatedSynth';
import {
  deletingStep,
  deviceRemovalStep,
  DUMP_STEPS,
  interruptingStep,
  playingStep,
  startStudio,
  type StudioStep,
  waitStep,
} from './combined/startStudio';
import { SOUNDS } from './combined/studioLayout';

const RUNS = { numRuns: 60 };

const createSequence = (step: fc.Arbitrary<StudioStep>) =>
  fc.array(step, { maxLength: 20, size: 'max' });
const anyStep = fc.oneof(
  { weight: 8, arbitrary: playingStep },
  fc.oneof(...Object.values(DUMP_STEPS)),
  deletingStep,
  deviceRemovalStep,
  interruptingStep
);

async function playSteps(...steps: StudioStep[]) {
  const studio = await startStudio();
  await studio.runSteps(...steps);
  await studio.settle();
  return studio;
}

describe('after any sequence', () => {
  test.each(Object.entries(DUMP_STEPS))(
    'with %s dumps and no interruption, every control shows the value that the synthesizer has',
    async (_kind, dumpStep) => {
      const step = fc.oneof({ weight: 8, arbitrary: playingStep }, dumpStep, deletingStep);
      await fc.assert(
        fc.asyncProperty(createSequence(step), async (steps) => {
          expect((await playSteps(...steps)).listMismatches()).toEqual([]);
        }),
        RUNS
      );
    }
  );

  test('only a lit latch and a running clock are held', async () => {
    await fc.assert(
      fc.asyncProperty(createSequence(anyStep), async (steps) => {
        const { model, listHeld } = await playSteps(...steps);
        const allowed = [
          model.findModuleState('Drone')?.positions[0] === 1 && 'note 67 on channel 1',
          model.midiClock.getState().isRunning && 'clock',
        ];
        expect(listHeld().filter((name) => !allowed.includes(name))).toEqual([]);
      }),
      RUNS
    );
  });

  test('Panic ends everything, and no value or note follows it', async () => {
    await fc.assert(
      fc.asyncProperty(createSequence(anyStep), async (steps) => {
        const studio = await startStudio();
        await studio.runSteps(...steps, ['restorePort', 'Monitor'], ['restorePort', 'Keyboard']);
        await studio.runSteps(['panic']);
        studio.sent.length = 0;
        await studio.settle();
        const lateMessages = studio.sent.filter((text) => !/: (F8|F0 7D 20 F7)$/.test(text));
        expect([...studio.listHeld(), ...lateMessages]).toEqual([]);
      }),
      RUNS
    );
  });

  test('a song that reads as Now has reached the synthesizer whole', async () => {
    const sequences = fc.tuple(
      createSequence(playingStep),
      fc.constantFrom(...SOUNDS),
      fc.array(fc.oneof(waitStep, interruptingStep), { maxLength: 4 })
    );
    await fc.assert(
      fc.asyncProperty(sequences, async ([before, { name, value }, after]) => {
        const { model, synth } = await playSteps(...before, ['selectSong', name], ...after);
        const isNow = model.songs.getReadout().now.heading === 'Now';
        expect(isNow ? synth.parameters.filter((actual) => actual !== value) : []).toEqual([]);
      }),
      RUNS
    );
  });
});

describe('a dump during a recall', () => {
  test('does not replace the values that were sent after its request', async () => {
    const studio = await playSteps(['tap', 'GetPatch'], ['recallPreset', 2]);
    expect(studio.listMismatches()).toEqual([]);
  });

  test('replaces the values that were sent before its request', async () => {
    const studio = await startStudio();
    await studio.runSteps(['drag', 'P20', 5]);
    studio.synth.parameters[20] = 9;
    await studio.runSteps(['tap', 'GetPatch'], ['wait', 100]);
    expect(studio.model.getPresetValues().P20).toEqual([9]);
  });
});

describe.each<[string, StudioStep]>([
  ['Panic', ['panic']],
  ['a lost port', ['dropPort', 'Monitor']],
])('%s', (_name, interruption) => {
  test('marks a song whose SysEx still waits for the interval', async () => {
    const { model } = await playSteps(['selectSong', 'Loud'], ['wait', 100], interruption);
    expect(model.songs.getReadout().problem).toBe('Not sent to Synth.');
  });

  test('leaves a song as Now that was sent whole', async () => {
    const { model } = await playSteps(['selectSong', 'Loud'], ['wait', 1_000], interruption);
    expect(model.songs.getReadout().now.heading).toBe('Now');
  });

  test('says that it cut a recall short', async () => {
    const { problems } = await playSteps(['recallPreset', 2], ['wait', 100], interruption);
    expect(problems).toEqual(['Some values were not sent to Synth. Use Send all values.']);
  });

  test('says nothing after a finished recall', async () => {
    const { problems } = await playSteps(['recallPreset', 2], ['wait', 1_000], interruption);
    expect(problems).toEqual([]);
  });
});

test('Panic returns a SysEx parameter with an LFO to the value that it shows', async () => {
  const events = [{ type: 'sysex', sysexHex: 'F0 7D VV F7' }];
  const fields = { events, defaultValues: [64], lfo: DEFAULT_LFO };
  const rig = await startSysexRig(createModuleRow([['knob', 'Cutoff', fields]]), SYNTH_SETTINGS);
  rig.clock.advance(280);
  rig.runtime.panic();
  rig.clock.advance(1_000);
  expect(rig.listHex().findLast((hex) => hex.startsWith('F0'))).toBe('F0 7D 40 F7');
});

test('a song change during a morph ends on the values of the song', async () => {
  const { synth } = await playSteps(['drag', 'Morph', 90], ['wait', 20], ['selectSong', 'Swell']);
  expect(new Set(synth.parameters)).toEqual(new Set([60]));
});

describe('a page rule under a held note', () => {
  const steps: StudioStep[] = [
    ['press', 'Hit'],
    ['sendPageRule', 1],
    ['wait', 100],
  ];

  test('keeps the note sounding', async () => {
    const studio = await startStudio();
    await studio.runSteps(...steps);
    expect(studio.listHeld()).toEqual(['note 36 on channel 1']);
  });

  test('turns the page at the lift', async () => {
    const { model } = await playSteps(...steps);
    expect(model.getLastPageId()).toBe('Parameters');
  });

  test('yields to the page of a later song', async () => {
    const { model } = await playSteps(...steps, ['pressPedal']);
    expect(model.getLastPageId()).toBe('Play');
  });
});

test('Panic ends a note that both thru and a pad hold', async () => {
  const studio = await startStudio();
  await studio.runSteps(['playThru', 60, 100], ['press', 'Strum'], ['wait', 50], ['panic']);
  expect(studio.listHeld()).toEqual([]);
});
