import { getControlHue } from '@/core/common/color';
import { clamp } from '@/core/common/math';
import { type CreateId, createPage } from '@/core/document/createDocument';
import { createEvent } from '@/core/eventTypes/createEvent';
import { createModule } from '@/core/document/createModule';
import type { ControllerPage } from '@/core/document/documentSchema';
import type { KeyswitchEntry } from '@/core/document/moduleSchema';

export const BANK_HUE_INDEX = 6;
const FADER_HUE_INDEX = 4;
const MAX_COLUMN_COUNT = 5;

const PERFORMANCE_FADERS = [
  { label: 'Dynamics', number: 1, value: 90 },
  { label: 'Expression', number: 11, value: 127 },
];

/** A page of the default size: the bank under its selection, beside dynamics and expression. */
export function createBankPage(entries: KeyswitchEntry[], createId: CreateId): ControllerPage {
  const color = getControlHue(BANK_HUE_INDEX);
  const faderColor = getControlHue(FADER_HUE_INDEX);
  const columnCount = clamp(Math.round(Math.sqrt(entries.length)), 1, MAX_COLUMN_COUNT);
  const bank = createModule(createId(), 'keyswitch', {
    ...{ label: 'Articulations', color, x: 1, y: 10, w: 72, h: 51 },
    keyswitch: { mode: 'tap', columnCount, entries },
  });
  const modules = [
    createModule(createId(), 'panel', { label: 'Articulations', color, w: 74, h: 62 }),
    createModule(createId(), 'panel', {
      label: 'Performance',
      color: faderColor,
      x: 74,
      w: 22,
      h: 62,
    }),
    createModule(createId(), 'display', {
      ...{ label: 'Now playing', color, x: 1, y: 3, w: 72, h: 7 },
      sourceModuleId: bank.id,
    }),
    bank,
    ...PERFORMANCE_FADERS.map(({ label, number, value }, index) =>
      createModule(createId(), 'fader', {
        ...{ label, color: faderColor, x: 75 + index * 10, y: 3, w: 10, h: 58 },
        defaultValues: [value],
        events: [createEvent(createId(), 'cc', { number })],
      })
    ),
  ];
  return { ...createPage(createId(), 'Articulations'), modules };
}
