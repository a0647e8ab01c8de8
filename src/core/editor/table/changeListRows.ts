/** Applies rows to the entries of a bank and to a step list. */

import type { CreateId } from '@/core/document/createDocument';
import { updateEvent } from '@/core/eventTypes/createEvent';
import type { ValueRange } from '@/core/eventTypes/eventProperties';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { createKeyswitchEntry } from '@/core/moduleKinds/keyswitchEntries';
import type { KeyswitchEntry, ModuleStep } from '@/core/moduleKinds/moduleSchema';
import { incrementLabel } from '../edits/rowSequence';
import { isEvenlySpread, spreadSteps } from '../edits/stepListEdits';
import { createEventChanger, findMainEvent } from './rowEvents';
import type { RowChanges, TableChanges } from './tableRows';

type ListItem = Pick<ModuleStep, 'label' | 'icon' | 'color'>;

function changeLook<TItem extends ListItem>(item: TItem, changes: RowChanges): TItem {
  const { label = item.label, color = item.color } = changes;
  return { ...item, label, color, icon: 'icon' in changes ? changes.icon : item.icon };
}

/** The next note, or else the next value of the same message, as for programs and UACC. */
function advanceEvent(event: ControlEvent): ControlEvent {
  if (event.type === 'note') return { ...event, number: event.number + 1 };
  const { fixedValue } = event;
  return fixedValue === undefined ? event : updateEvent(event, { fixedValue: fixedValue + 1 });
}

/** It has only the main event of `previous`, because further ones belong to that articulation. */
function createNextEntry(
  previous: KeyswitchEntry | undefined,
  row: RowChanges,
  createId: CreateId
): KeyswitchEntry {
  const event = previous && findMainEvent(previous.events);
  if (!event) return createKeyswitchEntry(createId, 'Entry 1', 0);
  const nextEvent = row.number === undefined ? advanceEvent(event) : event;
  const label = incrementLabel(previous.label);
  return { id: createId(), label, events: [{ ...nextEvent, id: createId() }] };
}

export function changeEntryRows(
  entries: readonly KeyswitchEntry[],
  { startIndex, rows }: TableChanges,
  createId: CreateId
): KeyswitchEntry[] {
  const changed = [...entries];
  rows.forEach((row, offset) => {
    const index = Math.min(startIndex + offset, changed.length);
    const entry = changed[index] ?? createNextEntry(changed[index - 1], row, createId);
    const events = entry.events.map(createEventChanger(findMainEvent(entry.events), row));
    changed[index] = { ...changeLook(entry, row), events };
  });
  return changed;
}

/** Evenly spread steps stay so unless a row has a value. Otherwise a new step counts up by 1. */
export function changeStepRows(
  steps: readonly ModuleStep[],
  { startIndex, rows }: TableChanges,
  range: ValueRange
): ModuleStep[] {
  const changed = [...steps];
  rows.forEach((row, offset) => {
    const index = Math.min(startIndex + offset, changed.length);
    const nextValue = (changed[index - 1]?.value ?? range.min - 1) + 1;
    const step = changed[index] ?? { label: `Step ${index + 1}`, value: nextValue };
    changed[index] = { ...changeLook(step, row), value: row.number ?? step.value };
  });
  const staysSpread = isEvenlySpread(steps, range) && rows.every((row) => row.number === undefined);
  return staysSpread ? spreadSteps(changed, range) : changed;
}
