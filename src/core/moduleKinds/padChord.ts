/** A pad's chord. Its root is the note of the pad's first Note event. */

import { z } from 'zod';

import { createIntegerSchema } from '@/core/common/fieldSchemas';
import { MAX_CHORD_NOTES, MAX_STRUM_MS } from '@/core/common/limits';
import { memoizeByIdentity } from '@/core/common/memoizeByIdentity';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { listChordNotes } from '@/core/protocols/midi/chords';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import type { ControlModule } from './moduleSchema';

function isAscendingFromZero(intervals: number[]): boolean {
  return (
    intervals[0] === 0 && intervals.every((value, index) => value > (intervals[index - 1] ?? -1))
  );
}

export const chordSchema = z.object({
  intervals: z
    .array(createIntegerSchema('an interval', 0, MAX_7_BIT))
    .max(MAX_CHORD_NOTES, { error: `A chord can have at most ${MAX_CHORD_NOTES} notes.` })
    .refine(isAscendingFromZero, { error: 'The intervals of a chord must rise from 0.' }),
  inversion: createIntegerSchema('an inversion', 0, MAX_CHORD_NOTES - 1),
  /** The time between two notes. 0 plays them together. */
  strumMs: createIntegerSchema('a strum time', 0, MAX_STRUM_MS),
  strumDirection: z.enum(['up', 'down']),
});

export type PadChord = z.infer<typeof chordSchema>;

export const DEFAULT_CHORD: PadChord = {
  intervals: [0, 4, 7],
  inversion: 0,
  strumMs: 0,
  strumDirection: 'up',
};

export function findChord(module: ControlModule): PadChord | undefined {
  return module.kind === 'pad' ? module.chord : undefined;
}

export function isPressedNote({ type, trigger }: ControlEvent): boolean {
  return type === 'note' && trigger !== 'release';
}

export function findChordRoot(events: readonly ControlEvent[]): number | undefined {
  return events.find(isPressedNote)?.number;
}

/** The events that play the chord. There are several when a pad layers devices or channels. */
export function listRootEvents(events: readonly ControlEvent[]): ControlEvent[] {
  const root = findChordRoot(events);
  return events.filter((event) => isPressedNote(event) && event.number === root);
}

/** Ascending. Empty without a chord or a root. */
export function listPadChordNotes(module: ControlModule): number[] {
  const chord = findChord(module);
  const root = chord && findChordRoot(module.events);
  return chord && root !== undefined ? listChordNotes(root, chord) : [];
}

/**
 * The events that a press of `module` sends. Each root event becomes the chord's first note, and
 * the other notes follow at the end, so that a strum delays no other event.
 */
export const expandChordEvents = memoizeByIdentity((module: ControlModule): ControlEvent[] => {
  const chord = findChord(module);
  if (!chord) return module.events;
  const notes = listPadChordNotes(module).filter((note) => note <= MAX_7_BIT);
  if (chord.strumDirection === 'down') notes.reverse();
  const rootEvents = listRootEvents(module.events).filter(({ sends }) => sends);
  const bindNote = (event: ControlEvent, number: number, delayMs?: number): ControlEvent =>
    event.type === 'note' ? { ...event, number, delayMs } : event;
  return [
    ...module.events.flatMap((event) =>
      rootEvents.includes(event)
        ? notes.slice(0, 1).map((note) => bindNote(event, note, event.delayMs))
        : event
    ),
    ...notes
      .slice(1)
      .flatMap((note) =>
        rootEvents.map((event, index) => bindNote(event, note, index === 0 ? chord.strumMs : 0))
      ),
  ];
});
