/** Converts the text of one cell, typed or pasted, to the change that it stands for. */

import { parseColorText } from '@/core/common/colorText';
import { MAX_LABEL_LENGTH } from '@/core/common/limits';
import {
  getDestinationName,
  getStoredDestinationId,
} from '@/core/document/destinations/destinations';
import type { Controller } from '@/core/document/documentSchema';
import { CHANNEL_COUNT } from '@/core/protocols/midi/messages';
import { type MiddleC, parseNoteName } from '@/core/protocols/midi/noteNames';
import type { NumberedType } from './rowEvents';
import type { RowChanges, TableColumn } from './tableRows';

export interface CellContext {
  controller: Pick<Controller, 'destinations'>;
  middleC: MiddleC;
  /** The name of the bundled icon that `text` means. */
  findIcon: (text: string) => string | undefined;
}

const TYPES_BY_PREFIX = new Map<string, NumberedType>([
  ['cc', 'cc'],
  ['controller', 'cc'],
  ['note', 'note'],
  ['keyswitch', 'note'],
  ['pc', 'programChange'],
  ['program', 'programChange'],
]);

/** The message type that a word such as "CC" names, in a header or before a number. */
export function findMessageType(word: string): NumberedType | undefined {
  return TYPES_BY_PREFIX.get(word.toLowerCase());
}

/** It excludes "1.000" and "1,000", which can mean 1 or 1000. */
const NUMBER_PATTERN = /^(?:([a-z]+)\.?)?[\s#']*\+?(\d+(?:[.,]\d{1,2})?(?:e\+\d+)?)$/i;

/** A word, if any, and an integer. A spreadsheet may format 20 as "20,00" or "2E+01". */
function splitNumber(text: string): { prefix: string; number: number } | undefined {
  const [, prefix = '', digits = ''] = NUMBER_PATTERN.exec(text.normalize('NFKC')) ?? [];
  const number = Number.parseFloat(digits.replace(',', '.'));
  return Number.isInteger(number) ? { prefix, number } : undefined;
}

function parseNumber(text: string, { middleC }: CellContext): RowChanges | undefined {
  const note = parseNoteName(text, middleC);
  if (note !== undefined) return { number: note, messageType: 'note' };
  const parts = splitNumber(text);
  if (parts?.prefix === '') return { number: parts.number };
  const messageType = parts && findMessageType(parts.prefix);
  return messageType && { number: parts.number, messageType };
}

function parseChannel(text: string): RowChanges | undefined {
  const { prefix = '', number = 0 } = splitNumber(text) ?? {};
  const isChannel = /^(ch|channel)?$/i.test(prefix) && number >= 1 && number <= CHANNEL_COUNT;
  return isChannel ? { channel: number } : undefined;
}

function parseDevice(text: string, { controller }: CellContext): RowChanges | undefined {
  const destination = controller.destinations.find(
    (candidate) => getDestinationName(candidate).toLowerCase() === text.toLowerCase()
  );
  if (!destination) return undefined;
  const destinationId = getStoredDestinationId(controller, destination.id);
  return { device: { protocol: destination.protocol, destinationId } };
}

/** Undefined when `text` is no value of `column`. */
export function parseCell(
  column: TableColumn,
  text: string,
  context: CellContext
): RowChanges | undefined {
  switch (column) {
    case 'label':
      return text.length <= MAX_LABEL_LENGTH ? { label: text } : undefined;
    case 'icon': {
      const icon = context.findIcon(text);
      return icon === undefined ? undefined : { icon };
    }
    case 'color': {
      const color = parseColorText(text);
      return color === undefined ? undefined : { color };
    }
    case 'device':
      return parseDevice(text, context);
    case 'channel':
      return parseChannel(text);
    case 'number':
      return parseNumber(text, context);
  }
}

/** What the user reads when `parseCell` refuses a text. */
export const CELL_ADVICE: Record<TableColumn, string> = {
  label: `Use at most ${MAX_LABEL_LENGTH} characters for a label.`,
  icon: 'Use the name of an icon from the list, such as content-cut.',
  color: 'Use a color such as Blue or #FF7A33.',
  device: 'Use the name of a device in Connections.',
  channel: `Choose a channel from 1 to ${CHANNEL_COUNT}.`,
  number: 'Use a whole number, or a message such as CC 20, C3 or PC 5.',
};
