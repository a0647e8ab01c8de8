/** A selection, a bank or a step list as rows. */

import { getEventProtocol } from '@/core/document/destinations/destinations';
import type { DestinationProtocol } from '@/core/document/destinations/destinationSchema';
import type { ControllerPage } from '@/core/document/documentSchema';
import { listModuleEvents } from '@/core/document/events/listEvents';
import { hasChannel } from '@/core/eventTypes/eventProperties';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import type { ControlModule, KeyswitchEntry, ModuleStep } from '@/core/moduleKinds/moduleSchema';
import { findMainEvent, getEventNumber, type NumberedType } from './rowEvents';

export type TableTarget =
  | { kind: 'modules'; moduleIds: readonly string[] }
  | { kind: 'entries' | 'steps'; moduleId: string };

export const TABLE_COLUMNS = ['label', 'icon', 'color', 'device', 'channel', 'number'] as const;
export type TableColumn = (typeof TABLE_COLUMNS)[number];

/** An absent key changes nothing. A key that is undefined restores the default. */
export interface RowChanges {
  label?: string;
  icon?: string;
  color?: string;
  device?: { protocol: DestinationProtocol; destinationId: string | undefined };
  channel?: number;
  /** The CC number, note, program or parameter of the row's main event, or the value of a step. */
  number?: number;
  /** Converts the main event, when `number` was written as "CC 20" or "C3". */
  messageType?: NumberedType;
}

export interface TableChanges {
  /** The row that the first of `rows` changes. Rows past the end of the table are added. */
  startIndex: number;
  rows: readonly RowChanges[];
}

export interface TableRow {
  /** The columns that apply to this row. */
  columns: readonly TableColumn[];
  label: string;
  icon?: string;
  color: string;
  /** The event whose device, channel and number the row shows. */
  event?: ControlEvent;
  number?: number;
}

export function hasIconField(module: ControlModule): module is ControlModule & { icon?: string } {
  return module.kind === 'button' || module.kind === 'pad';
}

function createRow(fields: Omit<TableRow, 'columns'>, { hasIcon }: { hasIcon: boolean }): TableRow {
  const { event, number } = fields;
  const applies: Record<TableColumn, boolean> = {
    label: true,
    icon: hasIcon,
    color: true,
    device: event !== undefined && (hasChannel(event) || getEventProtocol(event) === 'osc'),
    channel: event !== undefined && hasChannel(event),
    number: number !== undefined,
  };
  return { ...fields, columns: TABLE_COLUMNS.filter((column) => applies[column]) };
}

export function readModuleRow(module: ControlModule): TableRow {
  const { label, color, kind } = module;
  const event = findMainEvent(listModuleEvents(module));
  // The entries of a bank and the keys of a keyboard each have their own number.
  const hasNumber = event && kind !== 'keyswitch' && kind !== 'keyboard';
  const number = hasNumber ? getEventNumber(event) : undefined;
  const icon = hasIconField(module) ? module.icon : undefined;
  return createRow({ label, icon, color, event, number }, { hasIcon: hasIconField(module) });
}

function readEntryRow(module: ControlModule, entry: KeyswitchEntry): TableRow {
  const { label, icon, color = module.color } = entry;
  const event = findMainEvent(entry.events);
  const number = event && getEventNumber(event);
  return createRow({ label, icon, color, event, number }, { hasIcon: true });
}

function readStepRow(module: ControlModule, step: ModuleStep): TableRow {
  const { label, icon, color = module.color, value } = step;
  return createRow({ label, icon, color, number: value }, { hasIcon: module.kind === 'button' });
}

/** In the order of the target's ids, without those that were deleted. */
export function listTargetModules(page: ControllerPage, target: TableTarget): ControlModule[] {
  const modulesById = new Map(page.modules.map((module) => [module.id, module]));
  const ids = target.kind === 'modules' ? target.moduleIds : [target.moduleId];
  return ids.flatMap((id) => modulesById.get(id) ?? []);
}

export function readTableRows(page: ControllerPage, target: TableTarget): TableRow[] {
  return listTargetModules(page, target).flatMap((module) => {
    switch (target.kind) {
      case 'modules':
        return readModuleRow(module);
      case 'entries':
        return (module.keyswitch?.entries ?? []).map((entry) => readEntryRow(module, entry));
      case 'steps':
        return (module.stepList ?? []).map((step) => readStepRow(module, step));
    }
  });
}

/** The columns that apply to any of `rows`. Only a bank can have no rows, and it has them all. */
export function listTableColumns(rows: readonly TableRow[]): TableColumn[] {
  return TABLE_COLUMNS.filter(
    (column) => rows.length === 0 || rows.some(({ columns }) => columns.includes(column))
  );
}

/** `target` with the modules that an edit added. */
export function extendTarget(target: TableTarget, addedIds: readonly string[] = []): TableTarget {
  if (target.kind !== 'modules') return target;
  return { kind: 'modules', moduleIds: [...target.moduleIds, ...addedIds] };
}

/** A bank that is selected alone stands for its entries. */
export function getSelectionTarget(modules: readonly ControlModule[]): TableTarget {
  const [first, second] = modules;
  if (first?.kind === 'keyswitch' && !second) return { kind: 'entries', moduleId: first.id };
  const inReadingOrder = [...modules].sort((one, other) => one.y - other.y || one.x - other.x);
  return { kind: 'modules', moduleIds: inReadingOrder.map(({ id }) => id) };
}
