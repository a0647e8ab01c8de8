import { getControlHue } from '@/core/common/color';
import { type CreateId, createPage } from '@/core/document/createDocument';
import type { ControllerPage } from '@/core/document/documentSchema';
import type { MmcCommand } from '@/core/eventTypes/eventSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { createModuleFactory, getCellFrame, HUES, type StarterEvent } from './starterBuilder';

const STRIP_WIDTH = 12;

const STEMS = [
  { name: 'Drums', level: 104 },
  { name: 'Bass', level: 96 },
  { name: 'Guitars', level: 80 },
  { name: 'Keys', level: 72 },
  { name: 'Synths', level: 88 },
  { name: 'Vocals', level: 108 },
  { name: 'Choir', level: 64 },
  { name: 'Effects', level: 48 },
];

const TRANSPORT_BUTTONS: { label: string; mmcCommand: MmcCommand }[] = [
  { label: 'Rewind', mmcCommand: 'rewind' },
  { label: 'Forward', mmcCommand: 'fastForward' },
  { label: 'Stop', mmcCommand: 'stop' },
  { label: 'Play', mmcCommand: 'play' },
  { label: 'Punch in', mmcCommand: 'punchIn' },
  { label: 'Punch out', mmcCommand: 'punchOut' },
];

/** Each strip uses the same controllers on its own channel. */
function createStrip(
  createId: CreateId,
  name: string,
  level: number,
  index: number
): ControlModule[] {
  const create = createModuleFactory(createId, getControlHue(index));
  const x = index * STRIP_WIDTH;
  const listEvents = (number: number): StarterEvent[] => [
    { type: 'cc', number, channel: index + 1 },
  ];
  return [
    create('panel', name, [x, 0, STRIP_WIDTH, 55]),
    create('knob', `Pan ${index + 1}`, [x + 1, 4, 10, 11], {
      events: listEvents(10),
      isBipolar: true,
      defaultValues: [64],
    }),
    create('fader', `Level ${index + 1}`, [x + 2, 16, 8, 32], {
      events: listEvents(7),
      defaultValues: [level],
    }),
    create('button', `Mute ${index + 1}`, [x + 1, 49, 10, 5], {
      events: listEvents(80),
      buttonMode: 'toggle',
    }),
  ];
}

export function createStemMixerPages(createId: CreateId): ControllerPage[] {
  const createButton = createModuleFactory(createId, HUES.gray);
  const modules = [
    ...STEMS.flatMap(({ name, level }, index) => createStrip(createId, name, level, index)),
    ...TRANSPORT_BUTTONS.map(({ label, mmcCommand }, index) =>
      createButton('button', label, getCellFrame([0, 56, 16, 6], 6, index), {
        events: [{ type: 'mmc', mmcCommand }],
      })
    ),
  ];
  return [{ ...createPage(createId(), 'Stems'), modules }];
}
