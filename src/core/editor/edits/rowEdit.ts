import { z } from 'zod';

import { copyModules } from '@/core/document/copyWithNewIds';
import { createIntegerSchema } from '@/core/common/fieldSchemas';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { CHANNEL_COUNT } from '@/core/protocols/midi/messages';
import { createNumberRegistry, type NumberRegistry } from './addresses';
import { checkSchema, createPageEdit, type LayoutEdit, refuseEdit } from './edit';
import { placeGrid, placeRow } from './gridPlacement';
import { getOccupiedPage } from './placement';
import { insertModules } from './insertEdits';
import { advanceChannels, advanceNumbers } from './rowMessages';
import { advanceAcrossChannels, exceedsLastChannel, incrementLabel } from './rowSequence';

export const rowOptionsSchema = z
  .object({
    /** The modules in each row. The source module counts as the first. */
    count: createIntegerSchema('a count', 1, 128),
    /** Absent: 1. A single row wraps at the page's edge. */
    rowCount: createIntegerSchema('a count', 1, 32).optional(),
    ascending: z.enum(['number', 'channel']),
  })
  .refine(({ count, rowCount = 1 }) => count * rowCount > 1, {
    path: ['count'],
    error: 'Choose a count from 2 to 128.',
  });

export type RowOptions = z.infer<typeof rowOptionsSchema>;

/** Too few when the channels or the free numbers run out. */
function createCopies(
  source: ControlModule,
  registry: NumberRegistry,
  { count, rowCount = 1, ascending }: RowOptions
): ControlModule[] {
  // A grid can have more cells than a channel has free controllers.
  const advance = rowCount > 1 ? advanceAcrossChannels : advanceNumbers;
  const copies: ControlModule[] = [];
  while (copies.length < count * rowCount - 1) {
    const previous = copies.at(-1) ?? source;
    const copy =
      ascending === 'channel' ? advanceChannels(previous, registry) : advance(previous, registry);
    if (!copy || exceedsLastChannel(copy)) break;
    copies.push({ ...copy, label: incrementLabel(previous.label) });
  }
  return copies;
}

const SHORTAGE_MESSAGES = {
  channel: `The row would go past channel ${CHANNEL_COUNT}. Choose a lower count.`,
  number: 'There are not enough free numbers on this channel. Choose a lower count.',
};

/**
 * Repeats a module in a row or a grid, with ascending labels and messages. When they would overlap
 * other controls, they all move to a free area.
 */
export function addModuleRow(pageId: string, sourceId: string, options: RowOptions): LayoutEdit {
  return createPageEdit(pageId, (page, layout, { plan, createId, destinations }) => {
    const source = page.modules.find((module) => module.id === sourceId);
    if (!source) return refuseEdit('This module has been deleted.');
    const refusal = checkSchema(rowOptionsSchema, options);
    if (refusal) return refusal;

    const { count, rowCount = 1 } = options;
    const isGrid = rowCount > 1;
    const cellCount = count * rowCount;
    const registry = createNumberRegistry(layout, destinations);
    const copies = createCopies(source, registry, options).flatMap((copy) =>
      copyModules([copy], createId)
    );
    if (copies.length < cellCount - 1) return refuseEdit(SHORTAGE_MESSAGES[options.ascending]);

    const otherModules = page.modules.filter((module) => module !== source);
    const otherPage = getOccupiedPage(layout, { ...page, modules: otherModules });
    const frames = isGrid
      ? placeGrid(otherPage, source, { columnCount: count, cellCount })
      : placeRow(otherPage, source, cellCount);
    if (!frames) {
      return refuseEdit(
        `There is no room for ${cellCount} of these. Choose a lower count, or make the module smaller or the page larger.`
      );
    }
    const row = [source, ...copies].map((module, index) => ({ ...module, ...frames[index] }));
    const [first = source, ...added] = row;
    const modules = page.modules.map((module) => (module === source ? first : module));
    return insertModules(layout, { ...page, modules }, added, plan);
  });
}
