import { getControlHue } from '@/core/common/color';
import { clamp } from '@/core/common/math';
import { type CreateId, createPage } from '@/core/document/createDocument';
import { createEvent } from '@/core/eventTypes/createEvent';
import { createModule } from '@/core/document/layout/createModule';
import type { ControllerPage } from '@/core/document/documentSchema';
import type { ControlModule, KeyswitchEntry } from '@/core/moduleKinds/moduleSchema';

export const BANK_HUE_INDEX = 6;
const FADER_HUE_INDEX = 4;
const MAX_COLUMN_COUNT = 5;

const PERFORMANCE_FADERS = [
  { label: 'Dynamics', number: 1, value: 90 },
  { label: 'Expression', number: 11, value: 127 },
];

/** In grid units. */
const BANK_AREA = { x: 1, y: 10, w: 72, h: 51 };
const MIN_GROUP_HEIGHT = 6;
const GROUP_GAP = 1;

/** Keys of which one is selected at a time. */
export interface KeyswitchGroup {
  number: number;
  mode: 'tap' | 'latch';
  entries: KeyswitchEntry[];
}

/** One keyswitch module for each group, from top to bottom, with a height by its row count. */
function createGroupModules(
  groups: readonly KeyswitchGroup[],
  createId: CreateId
): ControlModule[] {
  const largestCount = Math.max(...groups.map(({ entries }) => entries.length));
  const maxColumnCount = clamp(
    Math.round(Math.sqrt(largestCount)),
    groups.length,
    MAX_COLUMN_COUNT
  );
  const countRows = ({ entries }: KeyswitchGroup): number =>
    Math.ceil(entries.length / maxColumnCount);
  const rowCount = groups.reduce((count, group) => count + countRows(group), 0);
  const spareHeight = BANK_AREA.h + GROUP_GAP - groups.length * (MIN_GROUP_HEIGHT + GROUP_GAP);
  let nextY = BANK_AREA.y;
  return groups.map((group, index) => {
    const { number, mode, entries } = group;
    const y = nextY;
    const h =
      index === groups.length - 1
        ? BANK_AREA.y + BANK_AREA.h - y
        : MIN_GROUP_HEIGHT + Math.floor((spareHeight * countRows(group)) / rowCount);
    nextY += h + GROUP_GAP;
    return createModule(createId(), 'keyswitch', {
      ...{ ...BANK_AREA, y, h, color: getControlHue(BANK_HUE_INDEX) },
      label: index === 0 ? 'Articulations' : `Group ${number}`,
      keyswitch: { mode, columnCount: Math.min(maxColumnCount, entries.length), entries },
    });
  });
}

/** The groups on a panel, under the selection of the first. */
export function createBankModules(
  groups: readonly KeyswitchGroup[],
  createId: CreateId
): ControlModule[] {
  const color = getControlHue(BANK_HUE_INDEX);
  const banks = createGroupModules(groups, createId);
  return [
    createModule(createId(), 'panel', { label: 'Articulations', color, w: 74, h: 62 }),
    createModule(createId(), 'display', {
      ...{ label: 'Now playing', color, x: 1, y: 3, w: 72, h: 7 },
      sourceModuleId: banks[0]?.id,
    }),
    ...banks,
  ];
}

/** Dynamics and expression on a panel with `panelFields`. */
export function createPerformanceModules(
  createId: CreateId,
  panelFields: Partial<ControlModule> = {}
): ControlModule[] {
  const color = getControlHue(FADER_HUE_INDEX);
  return [
    createModule(createId(), 'panel', {
      ...{ label: 'Performance', color, x: 74, w: 22, h: 62 },
      ...panelFields,
    }),
    ...PERFORMANCE_FADERS.map(({ label, number, value }, index) =>
      createModule(createId(), 'fader', {
        ...{ label, color, x: 75 + index * 10, y: 3, w: 10, h: 58 },
        defaultValues: [value],
        events: [createEvent(createId(), 'cc', { number })],
      })
    ),
  ];
}

/** A page of the default size: the bank beside the faders. */
export function createBankPage(
  groups: readonly KeyswitchGroup[],
  createId: CreateId
): ControllerPage {
  const modules = [...createBankModules(groups, createId), ...createPerformanceModules(createId)];
  return { ...createPage(createId(), 'Articulations'), modules };
}
