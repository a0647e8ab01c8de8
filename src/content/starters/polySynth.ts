import { type CreateId, createPage } from '@/core/document/createDocument';
import { createKeyswitchEntry } from '@/core/moduleKinds/keyswitchEntries';
import type { ControllerPage } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import {
  createKeyboardFields,
  createModuleFactory,
  CUTOFF_RANGE,
  ENVELOPE_RANGE,
  getCellFrame,
  HUES,
  listChordEvents,
  OCTAVE_STEPPER,
  PERCENT_RANGE,
  PITCH_WHEEL,
} from './starterBuilder';

const MIXER_LEVELS = [
  { label: 'Osc 1', cc: 20, value: 109 },
  { label: 'Osc 2', cc: 21, value: 89 },
  { label: 'Sub', cc: 22, value: 61 },
  { label: 'Noise', cc: 23, value: 20 },
  { label: 'Level', cc: 7, value: 99 },
];

const PLAYING_STYLES = ['Legato', 'Pluck', 'Swell', 'Stab', 'Tremolo', 'Drone'];

export const MINOR_CHORDS = [
  { label: 'Am7', caption: 'i', notes: [57, 60, 64, 67] },
  { label: 'Cmaj7', caption: 'III', notes: [60, 64, 67, 71] },
  { label: 'Dm9', caption: 'iv', notes: [50, 60, 64, 65, 69] },
  { label: 'Em7', caption: 'v', notes: [52, 59, 62, 67] },
  { label: 'Fmaj7', caption: 'VI', notes: [53, 57, 60, 64] },
  { label: 'G6', caption: 'VII', notes: [55, 59, 62, 64] },
];

function createOscillatorSection(createId: CreateId): ControlModule[] {
  const create = createModuleFactory(createId, HUES.yellow);
  const detuneRange = { min: -50, max: 50, unit: 'ct' };
  return [
    create('panel', 'Oscillators', [0, 0, 29, 24]),
    create('knob', 'Shape', [1, 3, 9, 10], { cc: 70, defaultValues: [84] }),
    create('knob', 'Detune', [10, 3, 9, 10], {
      cc: 94,
      defaultValues: [81],
      isBipolar: true,
      displayRange: detuneRange,
    }),
    create('knob', 'Width', [19, 3, 9, 10], {
      cc: 14,
      defaultValues: [48],
      displayRange: PERCENT_RANGE,
    }),
    create('stepper', 'Octave', [1, 13, 14, 5], { ...OCTAVE_STEPPER, cc: 15, defaultValues: [32] }),
    create('stepper', 'Voices', [1, 18, 14, 5], { cc: 16, min: 1, max: 8, defaultValues: [6] }),
    create('button', 'Unison', [15, 13, 13, 5], {
      cc: 80,
      buttonMode: 'toggle',
      defaultValues: [127],
    }),
    create('button', 'Hard sync', [15, 18, 13, 5], { cc: 81, buttonMode: 'toggle' }),
  ];
}

function createFilterSection(createId: CreateId): ControlModule[] {
  const create = createModuleFactory(createId, HUES.orange);
  return [
    create('panel', 'Filter', [29, 0, 37, 24], { caption: 'Low-pass 24 dB' }),
    create('knob', 'Cutoff', [30, 3, 17, 20], {
      cc: 74,
      defaultValues: [88],
      displayRange: CUTOFF_RANGE,
    }),
    create('knob', 'Resonance', [47, 3, 9, 10], { cc: 71, defaultValues: [53] }),
    create('knob', 'Drive', [56, 3, 9, 10], { cc: 17, defaultValues: [30] }),
    create('knob', 'Envelope', [47, 13, 9, 10], { cc: 18, defaultValues: [100], isBipolar: true }),
    create('knob', 'Key track', [56, 13, 9, 10], {
      cc: 19,
      defaultValues: [64],
      displayRange: PERCENT_RANGE,
    }),
  ];
}

function createShapingSections(createId: CreateId): ControlModule[] {
  const createEnvelope = createModuleFactory(createId, HUES.cyan);
  const createMixer = createModuleFactory(createId, HUES.green);
  const createSpace = createModuleFactory(createId, HUES.purple);
  return [
    createEnvelope('panel', 'Amp envelope', [66, 0, 30, 24]),
    createEnvelope('envelope', 'Amp', [67, 3, 28, 20], {
      cc: [73, 75, 79, 72],
      defaultValues: [47, 80, 74, 98],
      displayRange: ENVELOPE_RANGE,
    }),
    createMixer('panel', 'Mixer', [0, 24, 29, 25]),
    ...MIXER_LEVELS.map(({ label, cc, value }, index) =>
      createMixer('fader', label, getCellFrame([2, 27, 5, 21], 5, index), {
        cc,
        defaultValues: [value],
      })
    ),
    createSpace('panel', 'Space', [29, 24, 22, 25]),
    createSpace('xy', 'Space', [30, 27, 20, 21], {
      cc: [12, 91],
      defaultValues: [86, 84],
      axisLabels: ['Delay', 'Reverb'],
    }),
  ];
}

function createPerformanceSections(createId: CreateId): ControlModule[] {
  const createVoice = createModuleFactory(createId, HUES.blue);
  const createChord = createModuleFactory(createId, HUES.pink);
  const createWheel = createModuleFactory(createId, HUES.gray);
  const createKeys = createModuleFactory(createId, HUES.orange);
  const entries = PLAYING_STYLES.map((label, index) =>
    createKeyswitchEntry(createId, label, 24 + index)
  );
  const bank = createVoice('keyswitch', 'Voices', [52, 34, 21, 14], {
    keyswitch: { mode: 'tap', columnCount: 2, entries },
    defaultValues: [2],
  });
  return [
    createVoice('panel', 'Voice', [51, 24, 23, 25]),
    createVoice('display', 'Playing style', [52, 27, 21, 7], { sourceModuleId: bank.id }),
    bank,
    createChord('panel', 'Chords', [74, 24, 22, 25]),
    ...MINOR_CHORDS.map(({ label, caption, notes }, index) =>
      createChord('pad', label, getCellFrame([75, 27, 10, 7], 2, index), {
        caption,
        events: listChordEvents(notes),
      })
    ),
    createWheel('fader', 'Pitch', [0, 49, 5, 13], PITCH_WHEEL),
    createWheel('fader', 'Mod', [5, 49, 5, 13], { cc: 1 }),
    createKeys('keyboard', 'Keys', [10, 49, 86, 13], createKeyboardFields(48, 37, false)),
  ];
}

export function createPolySynthPages(createId: CreateId): ControllerPage[] {
  const modules = [
    ...createOscillatorSection(createId),
    ...createFilterSection(createId),
    ...createShapingSections(createId),
    ...createPerformanceSections(createId),
  ];
  return [{ ...createPage(createId(), 'Sound'), modules }];
}
