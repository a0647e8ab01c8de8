import { z } from 'zod';

import { truncateText } from '@/core/document/controllerNames';
import { copyModules } from '@/core/document/copyWithNewIds';
import type { ControlEvent, EventType } from '@/core/document/eventSchema';
import { createIntegerSchema } from '@/core/document/fieldSchemas';
import { MAX_LABEL_LENGTH } from '@/core/document/limits';
import { listModuleEvents } from '@/core/document/listEvents';
import type { ControlModule } from '@/core/document/moduleSchema';
import { updateEvent } from '@/core/eventTypes/createEvent';
import { CHANNEL_COUNT, MAX_14_BIT, MAX_7_BIT } from '@/core/protocols/midi/messages';
import { checkSchema, createPageEdit, type LayoutEdit, refuseEdit } from './edit';
import { getFrameBounds } from '@/core/document/layoutFrames';
import { insertModules } from './insertEdits';
import { findFreePosition, isFrameFree, MODULE_GAP } from './placement';

export const rowOptionsSchema = z.object({
  /** The source module counts as the first. */
  count: createIntegerSchema('a count', 2, 128),
  ascending: z.enum(['number', 'channel']),
});

export type RowOptions = z.infer<typeof rowOptionsSchema>;

const MAX_NUMBER_BY_TYPE: Partial<Record<EventType, number>> = {
  cc: MAX_7_BIT,
  note: MAX_7_BIT,
  aftertouch: MAX_7_BIT,
  rpn: MAX_14_BIT,
  nrpn: MAX_14_BIT,
};

/** Applies `transform` to the module's own events and to those of its keyswitch entries. */
function mapModuleEvents(
  module: ControlModule,
  transform: (event: ControlEvent) => ControlEvent
): ControlModule {
  const { keyswitch } = module;
  const events = module.events.map(transform);
  if (!keyswitch) return { ...module, events };
  const entries = keyswitch.entries.map((entry) => ({
    ...entry,
    events: entry.events.map(transform),
  }));
  return { ...module, events, keyswitch: { ...keyswitch, entries } };
}

/** Adds `increment` to the last number in `text`. A text without one counts as number 1. */
function incrementText(text: string, increment: number, separator: string): string {
  const match = /^(.*?)(\d+)(\D*)$/.exec(text);
  if (!match) return `${text}${separator}${increment + 1}`;
  return `${match[1]}${Number(match[2]) + increment}${match[3]}`;
}

/** An XY pad on CC 20 and 21 is followed by one on 22 and 23. */
function getNumberStride(module: ControlModule, type: EventType): number {
  const events = listModuleEvents(module).filter((event) => event.type === type);
  const numbers = new Set(events.map((event) => event.number ?? 0));
  const isConsecutive = Math.max(...numbers) - Math.min(...numbers) === numbers.size - 1;
  return isConsecutive ? numbers.size : 1;
}

function advanceEvent(
  event: ControlEvent,
  source: ControlModule,
  index: number,
  ascending: RowOptions['ascending'],
  baseChannel: number
): ControlEvent {
  const { type, oscAddress, lsbNumber } = event;
  if (type === 'osc') return { ...event, oscAddress: incrementText(oscAddress ?? '', index, '/') };
  if (type === 'mmc' || type === 'realtime' || type === 'sysex') return event;
  if (ascending === 'channel') return { ...event, channel: (event.channel ?? baseChannel) + index };
  if (type === 'programChange' && event.valueMode === 'fixed') {
    return { ...event, fixedValue: (event.fixedValue ?? 0) + index };
  }
  if (event.number === undefined) return event;
  const increment = index * getNumberStride(source, type);
  return updateEvent(event, {
    number: event.number + increment,
    ...(lsbNumber !== undefined && { lsbNumber: lsbNumber + increment }),
  });
}

function describeOverflow(event: ControlEvent): string | undefined {
  if ((event.channel ?? 1) > CHANNEL_COUNT) {
    return `The row would go past channel ${CHANNEL_COUNT}. Choose a lower count.`;
  }
  const maxNumber = MAX_NUMBER_BY_TYPE[event.type] ?? MAX_14_BIT;
  if ((event.number ?? 0) <= maxNumber && (event.lsbNumber ?? 0) <= MAX_7_BIT) return undefined;
  return `The row would go past number ${maxNumber}. Choose a lower count.`;
}

/**
 * Repeats a module to its right with ascending labels and messages, and wraps at the page's edge.
 * When other controls are in the way, the whole row moves to a free area.
 */
export function addModuleRow(pageId: string, sourceId: string, options: RowOptions): LayoutEdit {
  return createPageEdit(pageId, (page, layout, { plan, createId }) => {
    const source = page.modules.find((module) => module.id === sourceId);
    if (!source) return refuseEdit('This module has been deleted.');
    const refusal = checkSchema(rowOptionsSchema, options);
    if (refusal) return refusal;

    const copies = Array.from({ length: options.count - 1 }, (_, copyIndex) => {
      const index = copyIndex + 1;
      const label = source.label && incrementText(source.label, index, ' ');
      const copy = mapModuleEvents(source, (event) =>
        advanceEvent(event, source, index, options.ascending, layout.baseChannel)
      );
      return copyModules([{ ...copy, label: truncateText(label, MAX_LABEL_LENGTH) }], createId);
    }).flat();
    const overflow = copies.flatMap(listModuleEvents).map(describeOverflow).find(Boolean);
    if (overflow) return refuseEdit(overflow);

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
