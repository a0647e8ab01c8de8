import { type CreateId, createPage } from '@/core/document/createDocument';
import { createKeyswitchEntry } from '@/core/moduleKinds/keyswitchEntries';
import type { ControllerPage } from '@/core/document/documentSchema';
import { createModuleFactory, getCellFrame, HUES } from './starterBuilder';

const ARTICULATIONS = [
  ...['Legato', 'Sustain', 'Con sordino', 'Flautando', 'Spiccato', 'Staccato'],
  ...['Marcato', 'Pizzicato', 'Col legno', 'Tremolo', 'Trill', 'Harmonics'],
];

const PERFORMANCE_FADERS = [
  { label: 'Dynamics', cc: 1, value: 92 },
  { label: 'Expression', cc: 11, value: 112 },
  { label: 'Vibrato', cc: 21, value: 58 },
];

const MICROPHONES = [
  { label: 'Close', cc: 22, value: 70 },
  { label: 'Tree', cc: 23, value: 104 },
  { label: 'Ambient', cc: 24, value: 46 },
];

export function createStringsPages(createId: CreateId): ControllerPage[] {
  const createBank = createModuleFactory(createId, HUES.purple);
  const createFader = createModuleFactory(createId, HUES.cyan);
  const createMicrophone = createModuleFactory(createId, HUES.pink);
  const entries = ARTICULATIONS.map((label, note) => createKeyswitchEntry(createId, label, note));
  const bank = createBank('keyswitch', 'Articulations', [2, 13, 54, 47], {
    keyswitch: { mode: 'tap', columnCount: 3, entries },
  });
  const modules = [
    createBank('panel', 'Articulations', [0, 0, 58, 62]),
    createBank('display', 'Now playing', [2, 4, 54, 8], { sourceModuleId: bank.id }),
    bank,
    createFader('panel', 'Performance', [58, 0, 38, 44]),
    ...PERFORMANCE_FADERS.map(({ label, cc, value }, index) =>
      createFader('fader', label, getCellFrame([59, 4, 12, 39], 3, index), {
        cc,
        defaultValues: [value],
      })
    ),
    createMicrophone('panel', 'Microphones', [58, 44, 38, 18]),
    ...MICROPHONES.map(({ label, cc, value }, index) =>
      createMicrophone('knob', label, getCellFrame([59, 48, 12, 13], 3, index), {
        cc,
        defaultValues: [value],
      })
    ),
  ];
  return [{ ...createPage(createId(), 'Strings'), modules }];
}
