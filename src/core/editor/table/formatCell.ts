import { getColorName } from '@/core/common/colorText';
import {
  getDestinationName,
  getEventDestination,
  getMidiDestination,
} from '@/core/document/destinations/destinations';
import { formatNoteName } from '@/core/protocols/midi/noteNames';
import type { CellContext } from './parseCell';
import type { TableColumn, TableRow } from './tableRows';

export const COLUMN_NAMES: Record<TableColumn, string> = {
  label: 'Label',
  icon: 'Icon',
  color: 'Color',
  device: 'Device',
  channel: 'Channel',
  number: 'Number',
};

function formatNumber({ event, number }: TableRow, { middleC }: CellContext): string {
  if (number === undefined) return '';
  if (!event) return `${number}`;
  if (event.type === 'note') return `${formatNoteName(number, middleC)} · ${number}`;
  if (event.type === 'programChange') return `PC ${number}`;
  return event.type === 'aftertouch' ? `${number}` : `${event.type.toUpperCase()} ${number}`;
}

/** What the user reads in a cell. */
export function formatCell(row: TableRow, column: TableColumn, context: CellContext): string {
  const { event } = row;
  const { controller } = context;
  switch (column) {
    case 'label':
      return row.label;
    case 'icon':
      return row.icon ?? '';
    case 'color':
      return getColorName(row.color);
    case 'device': {
      const destination = event && getEventDestination(controller, event);
      return destination ? getDestinationName(destination) : '';
    }
    case 'channel':
      return `${event?.channel ?? getMidiDestination(controller, event?.destinationId).baseChannel}`;
    case 'number':
      return formatNumber(row, context);
  }
}
