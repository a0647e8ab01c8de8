import { type CreateId, createPage } from '@/core/document/createDocument';
import type { ControllerPage } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import {
  createKeyboardFields,
  createModuleFactory,
  CUTOFF_RANGE,
  getCellFrame,
  HUES,
  OCTAVE_STEPPER,
  PERCENT_RANGE,
  PITCH_WHEEL,
  type StarterFields,
} from './starterBuilder';

const ENVELOPE_FADERS = [
  { label: 'Attack', cc: 73, value: 14 },
  { label: 'Decay', cc: 75, value: 72 },
  { label: 'Sustain', cc: 79, value: 96 },
  { label: 'Release', cc: 72, value: 44 },
];

const EFFECTS = [
  { name: 'Chorus', color: HUES.cyan, amountCc: 93, firstCc: 102, labels: ['Rate', 'Depth'] },
  { name: 'Delay', color: HUES.green, amountCc: 12, firstCc: 105, labels: ['Time', 'Feedback'] },
  { name: 'Reverb', color: HUES.purple, amountCc: 91, firstCc: 108, labels: ['Size', 'Damping'] },
];

/** Named steps, evenly spread over 0..127. */
function createSelectorFields(cc: number, labels: readonly string[]): StarterFields {
  const getValue = (index: number): number => Math.round((index * 127) / (labels.length - 1));
  return { cc, stepList: labels.map((label, index) => ({ label, value: getValue(index) })) };
}

/** The same on both pages. The two Mod faders share a CC, so they stay in step. */
function createKeyboardSection(createId: CreateId): ControlModule[] {
  const create = createModuleFactory(createId, HUES.orange);
  return [
    create('fader', 'Pitch', [0, 43, 6, 19], PITCH_WHEEL),
    create('fader', 'Mod', [6, 43, 6, 19], { cc: 1 }),
    create('keyboard', 'Keys', [12, 43, 84, 19], createKeyboardFields(41, 32, true)),
  ];
}

function createVoiceModules(createId: CreateId): ControlModule[] {
  const createOscillator = createModuleFactory(createId, HUES.yellow);
  const createFilter = createModuleFactory(createId, HUES.orange);
  const createEnvelope = createModuleFactory(createId, HUES.cyan);
  const cutoff = createFilter('knob', 'Cutoff', [41, 4, 14, 15], {
    cc: 74,
    defaultValues: [78],
    displayRange: CUTOFF_RANGE,
    helpText: 'Tap the Frequency display to type an exact value.',
  });
  return [
    createOscillator('panel', 'Oscillator', [0, 0, 40, 43]),
    createOscillator(
      'knob',
      'Wave',
      [2, 4, 12, 15],
      createSelectorFields(70, ['Saw', 'Square', 'Pulse', 'Triangle'])
    ),
    createOscillator('knob', 'Sub', [14, 4, 12, 15], { cc: 22, defaultValues: [70] }),
    createOscillator('knob', 'Noise', [26, 4, 12, 15], { cc: 23, defaultValues: [18] }),
    createOscillator('knob', 'Glide time', [2, 20, 12, 14], { cc: 5, defaultValues: [40] }),
    createOscillator('knob', 'Detune', [14, 20, 12, 14], {
      cc: 94,
      defaultValues: [72],
      isBipolar: true,
    }),
    createOscillator('knob', 'Volume', [26, 20, 12, 14], { cc: 7, defaultValues: [100] }),
    createOscillator('stepper', 'Octave', [2, 35, 16, 6], {
      ...OCTAVE_STEPPER,
      cc: 15,
      defaultValues: [64],
    }),
    createOscillator('button', 'Glide', [18, 35, 10, 6], {
      cc: 65,
      buttonMode: 'toggle',
      defaultValues: [127],
    }),
    createOscillator('button', 'Legato', [28, 35, 10, 6], { cc: 68, buttonMode: 'toggle' }),
    createFilter('panel', 'Filter', [40, 0, 30, 43]),
    cutoff,
    createFilter('knob', 'Resonance', [55, 4, 14, 15], { cc: 71, defaultValues: [58] }),
    createFilter('display', 'Frequency', [42, 21, 26, 12], { sourceModuleId: cutoff.id }),
    createFilter(
      'stepper',
      'Slope',
      [42, 35, 26, 6],
      createSelectorFields(18, ['12 dB', '18 dB', '24 dB'])
    ),
    createEnvelope('panel', 'Envelope', [70, 0, 26, 43]),
    ...ENVELOPE_FADERS.map(({ label, cc, value }, index) =>
      createEnvelope('fader', label, getCellFrame([71, 4, 6, 37], 4, index), {
        cc,
        defaultValues: [value],
      })
    ),
  ];
}

function createEffectModules(createId: CreateId): ControlModule[] {
  return EFFECTS.flatMap(({ name, color, amountCc, firstCc, labels }, effectIndex) => {
    const create = createModuleFactory(createId, color);
    const x = effectIndex * 32;
    return [
      create('panel', name, [x, 0, 32, 43]),
      ...labels.map((label, index) =>
        create('knob', label, [x + 3, 4 + index * 15, 15, 15], {
          cc: firstCc + index,
          defaultValues: [48 + index * 30],
        })
      ),
      create('button', `${name} on`, [x + 3, 35, 15, 6], { cc: firstCc + 2, buttonMode: 'toggle' }),
      create('fader', `${name} mix`, [x + 20, 4, 10, 37], {
        cc: amountCc,
        defaultValues: [40],
        displayRange: PERCENT_RANGE,
      }),
    ];
  });
}

export function createMonoLeadPages(createId: CreateId): ControllerPage[] {
  return [
    { name: 'Voice', modules: createVoiceModules(createId) },
    { name: 'Effects', modules: createEffectModules(createId) },
  ].map(({ name, modules }) => ({
    ...createPage(createId(), name),
    modules: [...modules, ...createKeyboardSection(createId)],
  }));
}
