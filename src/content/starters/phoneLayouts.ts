import { type CreateId, createPage } from '@/core/document/createDocument';
import type { ControllerPage } from '@/core/document/documentSchema';
import { MINOR_CHORDS } from './polySynth';
import {
  createKeyboardFields,
  createModuleFactory,
  CUTOFF_RANGE,
  ENVELOPE_RANGE,
  getCellFrame,
  HUES,
  listChordEvents,
} from './starterBuilder';

/** For a phone in landscape. */
export function createPocketSynthPages(createId: CreateId): ControllerPage[] {
  const createFilter = createModuleFactory(createId, HUES.orange);
  const createEnvelope = createModuleFactory(createId, HUES.cyan);
  const createSpace = createModuleFactory(createId, HUES.purple);
  const createSwitch = createModuleFactory(createId, HUES.yellow);
  const modules = [
    createFilter('panel', 'Filter', [0, 0, 24, 17]),
    createFilter('knob', 'Cutoff', [1, 3, 12, 13], {
      cc: 74,
      defaultValues: [88],
      displayRange: CUTOFF_RANGE,
    }),
    createFilter('fader', 'Reso', [13, 3, 5, 13], { cc: 71, defaultValues: [53] }),
    createFilter('fader', 'Drive', [18, 3, 5, 13], { cc: 17, defaultValues: [30] }),
    createEnvelope('panel', 'Amp envelope', [24, 0, 24, 17]),
    createEnvelope('envelope', 'Amp', [25, 3, 22, 13], {
      cc: [73, 75, 79, 72],
      defaultValues: [47, 80, 74, 98],
      displayRange: ENVELOPE_RANGE,
    }),
    createSpace('panel', 'Space', [48, 0, 16, 17]),
    createSpace('xy', 'Space', [49, 3, 14, 13], {
      cc: [12, 91],
      defaultValues: [86, 79],
      axisLabels: ['Delay', 'Reverb'],
    }),
    createSwitch('button', 'Glide', [0, 17, 10, 5], { cc: 65, buttonMode: 'toggle' }),
    createSwitch('button', 'Sustain', [0, 22, 10, 5], { cc: 64 }),
    createFilter('keyboard', 'Keys', [10, 17, 54, 10], createKeyboardFields(48, 20, true)),
  ];
  return [{ ...createPage(createId(), 'Sound'), width: 64, height: 27, modules }];
}

/** For a phone in portrait. */
export function createPocketChordsPages(createId: CreateId): ControllerPage[] {
  const createFilter = createModuleFactory(createId, HUES.cyan);
  const createSpace = createModuleFactory(createId, HUES.purple);
  const createChord = createModuleFactory(createId, HUES.pink);
  const modules = [
    createFilter('panel', 'Filter', [0, 0, 32, 21]),
    createFilter('xy', 'Filter', [1, 3, 30, 17], {
      cc: [74, 71],
      defaultValues: [90, 48],
      axisLabels: ['Cutoff', 'Resonance'],
    }),
    createSpace('panel', 'Sound', [0, 21, 32, 14]),
    createSpace('knob', 'Attack', [1, 24, 10, 10], { cc: 73, defaultValues: [24] }),
    createSpace('knob', 'Release', [11, 24, 10, 10], { cc: 72, defaultValues: [76] }),
    createSpace('knob', 'Reverb', [21, 24, 10, 10], { cc: 91, defaultValues: [58] }),
    createChord('panel', 'Chords', [0, 35, 32, 22], { caption: 'A minor' }),
    ...MINOR_CHORDS.map(({ label, caption, notes }, index) =>
      createChord('pad', label, getCellFrame([1, 38, 10, 9], 3, index), {
        caption,
        events: listChordEvents(notes),
      })
    ),
  ];
  return [{ ...createPage(createId(), 'Chords'), width: 32, height: 57, modules }];
}
