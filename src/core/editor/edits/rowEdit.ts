import { z } from 'zod';

import { truncateText } from '@/core/document/controllerNames';
import { copyModules } from '@/core/document/copyWithNewIds';
import { createIntegerSchema } from '@/core/common/fieldSchemas';
import { MAX_LABEL_LENGTH } from '@/core/common/limits';
import { listModuleEvents } from '@/core/document/listEvents';
import type { ControlModule } from '@/core/document/moduleSchema';
import { CHANNEL_COUNT } from '@/core/protocols/midi/messages';
import type { ControllerLayout } from '../layout';
import { createNumberRegistry } from './addresses';
import { checkSchema, createPageEdit, type LayoutEdit, refuseEdit } from './edit';
import { getFrameBounds } from '@/core/document/layoutFrames';
import { insertModules } from './insertEdits';
import { findFreePosition, isFrameFree, MODULE_GAP } from './placement';
import { advanceChannels, advanceNumbers, incrementText } from './rowMessages';

export const rowOptionsSchema = z.object({
  /** The source module counts as the first. */
  count: createIntegerSchema('a count', 2, 128),
  ascending: z.enum(['number', 'channel']),
});

export type RowOptions = z.infer<typeof rowOptionsSchema>;

/** Fewer than `count` - 1 when the channels or the free numbers run out. */
function createCopies(
  source: ControlModule,
  layout: ControllerLayout,
  { count, ascending }: RowOptions
): ControlModule[] {
  const registry = createNumberRegistry(layout);
  const copies: ControlModule[] = [];
  while (copies.length < count - 1) {
    const previous = copies.at(-1) ?? source;
    const copy =
      ascending === 'channel'
        ? advanceChannels(previous, layout.baseChannel)
        : advanceNumbers(previous, layout.baseChannel, registry);
    if (!copy || listModuleEvents(copy).some(({ channel = 1 }) => channel > CHANNEL_COUNT)) break;
    const label = previous.label && incrementText(previous.label, ' ');
    copies.push({ ...copy, label: truncateText(label, MAX_LABEL_LENGTH) });
  }
  return copies;
}

const SHORTAGE_MESSAGES = {
  channel: `The row would go past channel ${CHANNEL_COUNT}. Choose a lower count.`,
  number: 'There are not enough free numbers on this channel. Choose a lower count.',
};

/**
 * Repeats a module to its right with ascending labels and messages, and wraps at the page's edge.
 * When it would overlap other controls, the whole row moves to a free area.
 */
export function addModuleRow(pageId: string, sourceId: string, options: RowOptions): LayoutEdit {
  return createPageEdit(pageId, (page, layout, { plan, createId }) => {
    const source = page.modules.find((module) => module.id === sourceId);
    if (!source) return refuseEdit('This module has been deleted.');
    const refusal = checkSchema(rowOptionsSchema, options);
    if (refusal) return refusal;

    const copies = createCopies(source, layout, options).flatMap((copy) =>
      copyModules([copy], createId)
    );
    if (copies.length < options.count - 1) return refuseEdit(SHORTAGE_MESSAGES[options.ascending]);

    const pitch = { x: source.w + MODULE_GAP, y: source.h + MODULE_GAP };
    const arrangeRow = (x: number, y: number, width: number): ControlModule[] => {
      const columnCount = Math.max(1, Math.floor((width + MODULE_GAP) / pitch.x));
      return [source, ...copies].map((module, index) => ({
        ...module,
        x: x + (index % columnCount) * pitch.x,
        y: y + Math.floor(index / columnCount) * pitch.y,
      }));
    };
    const otherPage = { ...page, modules: page.modules.filter((module) => module !== source) };
    let row = arrangeRow(source.x, source.y, page.width - source.x);
    if (!isFrameFree(otherPage, getFrameBounds(row))) {
      const position = findFreePosition(otherPage, getFrameBounds(arrangeRow(0, 0, page.width)));
      if (!position) {
        return refuseEdit(
          `There is no room for ${options.count} of these. Choose a lower count, or make the module smaller or the page larger.`
        );
      }
      row = arrangeRow(position.x, position.y, page.width);
    }
    const [first = source, ...added] = row;
    const modules = page.modules.map((module) => (module === source ? first : module));
    return insertModules(layout, { ...page, modules }, added, plan);
  });
}
