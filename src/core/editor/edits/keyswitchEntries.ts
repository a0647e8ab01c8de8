import { z } from 'zod';

import type { CreateId } from '@/core/document/createDocument';
import { createKeyswitchEntry } from '@/core/moduleKinds/keyswitchEntries';
import { dataByteSchema } from '@/core/common/fieldSchemas';
import { MAX_KEYSWITCH_ENTRIES, MAX_LABEL_LENGTH } from '@/core/common/limits';
import type { ControlModule, KeyswitchEntry } from '@/core/moduleKinds/moduleSchema';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import type { ModuleChanges } from './moduleEdits';

export interface EntryBatch {
  /** One name per line. */
  names: string;
  firstNote: number;
}

function listNames(names: string): string[] {
  return names
    .split('\n')
    .map((name) => name.trim())
    .filter(Boolean);
}

/** The note after the highest that `entries` play. */
export function getNextEntryNote(entries: readonly KeyswitchEntry[]): number {
  const notes = entries.flatMap(({ events }) =>
    events.filter((event) => event.type === 'note').map((event) => event.number)
  );
  return Math.min(MAX_7_BIT, Math.max(-1, ...notes) + 1);
}

/** Replaces the entries of a bank. Its default follows its entry, or else becomes the first. */
export function getEntryListChanges(
  { keyswitch, defaultValues: [defaultIndex = 0] }: ControlModule,
  entries: KeyswitchEntry[]
): ModuleChanges {
  const defaultId = keyswitch?.entries[defaultIndex]?.id;
  const index = entries.findIndex(({ id }) => id === defaultId);
  return { keyswitch: keyswitch && { ...keyswitch, entries }, defaultValues: [Math.max(0, index)] };
}

function describeNamesProblem(
  { names, firstNote }: EntryBatch,
  entryCount: number
): string | undefined {
  const list = listNames(names);
  if (list.length === 0) return 'Enter at least one name.';
  if (list.some((name) => name.length > MAX_LABEL_LENGTH)) {
    return `Use at most ${MAX_LABEL_LENGTH} characters for a name.`;
  }
  if (entryCount + list.length > MAX_KEYSWITCH_ENTRIES) {
    return `A keyswitch bank can have at most ${MAX_KEYSWITCH_ENTRIES} entries.`;
  }
  return firstNote + list.length - 1 > MAX_7_BIT
    ? 'The last entry would be above note 127. Start lower or add fewer.'
    : undefined;
}

/** For a bank that has `entryCount` entries. */
export function createEntryBatchSchema(entryCount: number): z.ZodType<EntryBatch, EntryBatch> {
  return z
    .object({ names: z.string(), firstNote: dataByteSchema })
    .superRefine((batch, context) => {
      const message = describeNamesProblem(batch, entryCount);
      if (message) context.addIssue({ code: 'custom', path: ['names'], message });
    });
}

/** One entry per name, on ascending notes. */
export function createEntryBatch(
  { names, firstNote }: EntryBatch,
  createId: CreateId
): KeyswitchEntry[] {
  return listNames(names).map((name, index) =>
    createKeyswitchEntry(createId, name, firstNote + index)
  );
}
