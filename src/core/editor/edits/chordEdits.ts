import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import type { ModuleOfKind } from '@/core/moduleKinds/moduleSchema';
import { DEFAULT_CHORD, isPressedNote, listRootEvents } from '@/core/moduleKinds/padChord';
import { identifyChord } from '@/core/protocols/midi/chords';

type ChordFields = Pick<ModuleOfKind<'pad'>, 'chord' | 'events'>;

export function setChordRoot(events: readonly ControlEvent[], root: number): ControlEvent[] {
  const rootEvents = listRootEvents(events);
  return events.map((event) =>
    event.type === 'note' && rootEvents.includes(event) ? { ...event, number: root } : event
  );
}

/** The Note events on the device and channel of the first one: a chord built event by event. */
function listVoicingEvents(events: readonly ControlEvent[]): ControlEvent[] {
  const notes = events.filter(isPressedNote);
  const [first] = notes;
  return notes.filter(
    ({ channel, destinationId }) =>
      channel === first?.channel && destinationId === first?.destinationId
  );
}

/** Makes a pad play exactly `notes`. It keeps its strum, and loses the events that it replaces. */
export function setChordNotes(
  { chord, events }: ChordFields,
  notes: readonly number[]
): ChordFields {
  const { root, shape } = identifyChord(notes);
  const replacedEvents = listVoicingEvents(events).slice(1);
  const keptEvents = events.filter((event) => !replacedEvents.includes(event));
  return {
    chord: { ...DEFAULT_CHORD, ...chord, ...shape },
    events: setChordRoot(keptEvents, root),
  };
}

/** A pad with several notes keeps its sound. One with a single note gets the major chord on it. */
export function enableChord(pad: ChordFields): ChordFields {
  const notes = listVoicingEvents(pad.events).flatMap(({ number }) => number ?? []);
  return notes.length > 1
    ? setChordNotes(pad, notes)
    : { chord: DEFAULT_CHORD, events: pad.events };
}
