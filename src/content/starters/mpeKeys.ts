import { SCALES } from '@/core/common/scales';
import { type CreateId, createPage } from '@/core/document/createDocument';
import type { ControllerPage } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { DEFAULT_MPE } from '@/core/moduleKinds/keyboardFields';
import { DEFAULT_CHORD } from '@/core/moduleKinds/padChord';
import { identifyChord } from '@/core/protocols/midi/chords';
import { createKeyboardFields, createModuleFactory, getCellFrame, HUES } from './starterBuilder';

const STRUM_MS = 25;
const A_MINOR_PENTATONIC = {
  root: 9,
  scaleIndex: SCALES.findIndex(({ name }) => name === 'Pentatonic'),
};

const CHORDS = [
  { label: 'i', notes: [57, 60, 64] },
  { label: 'III', notes: [55, 60, 64] },
  { label: 'iv', notes: [50, 53, 57, 60] },
  { label: 'v', notes: [52, 55, 59, 62] },
  { label: 'VI', notes: [53, 57, 60, 64] },
  { label: 'VII', notes: [55, 59, 62] },
];

/** On channel 1, the manager channel of the lower zone, so they act on every note. */
function createZoneControls(createId: CreateId): ControlModule[] {
  const create = createModuleFactory(createId, HUES.cyan);
  return [
    create('panel', 'All notes', [0, 0, 40, 20]),
    create('knob', 'Mod', [1, 4, 13, 15], { cc: 1 }),
    create('knob', 'Volume', [14, 4, 13, 15], { cc: 7, defaultValues: [100] }),
    create('button', 'Sustain', [28, 4, 11, 15], { cc: 64 }),
  ];
}

function createChordPads(createId: CreateId): ControlModule[] {
  const create = createModuleFactory(createId, HUES.pink);
  return [
    create('panel', 'Strummed chords', [40, 0, 56, 20], { caption: 'A minor' }),
    ...CHORDS.map(({ label, notes }, index) => {
      const { root, shape } = identifyChord(notes);
      return create('pad', label, getCellFrame([41, 4, 9, 15], CHORDS.length, index), {
        chord: { ...DEFAULT_CHORD, ...shape, strumMs: STRUM_MS },
        events: [{ type: 'note', number: root }],
      });
    }),
  ];
}

export function createMpeKeysPages(createId: CreateId): ControllerPage[] {
  const create = createModuleFactory(createId, HUES.purple);
  const keyboards = [
    {
      name: 'Piano',
      keyboard: create('keyboard', 'Keys', [0, 20, 96, 42], {
        ...createKeyboardFields(48, 25, true),
        mpe: DEFAULT_MPE,
      }),
    },
    {
      name: 'Scale',
      keyboard: create('keyboard', 'Scale keys', [0, 20, 96, 42], {
        ...createKeyboardFields(45, 37, true),
        scale: A_MINOR_PENTATONIC,
        mpe: { ...DEFAULT_MPE, roundsPitch: true },
      }),
    },
  ];
  return keyboards.map(({ name, keyboard }) => ({
    ...createPage(createId(), name),
    modules: [...createZoneControls(createId), ...createChordPads(createId), keyboard],
  }));
}
