import { createEvent } from '@/core/eventTypes/createEvent';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { formatNoteName, type MiddleC } from '@/core/protocols/midi/noteNames';
import type { KeyswitchVisual } from '@/core/surface/visuals';
import type { KeyswitchEntry } from './commonFields';

const KEYSWITCH_VELOCITY = 100;

type EntryVisuals = KeyswitchVisual['entries'];

// A bank has up to 512 entries and is drawn on every frame of a scroll.
const entryVisualCaches: Record<MiddleC, WeakMap<readonly KeyswitchEntry[], EntryVisuals>> = {
  C3: new WeakMap(),
  C4: new WeakMap(),
};

/** Always includes the note number, because products disagree on the octave of a note name. */
function describeEvent(event: ControlEvent, middleC: MiddleC): string {
  const value = event.fixedValue ?? '';
  switch (event.type) {
    case 'note':
      return `${formatNoteName(event.number, middleC)} · ${event.number}`;
    case 'cc':
      return `CC ${event.number}${value === '' ? '' : ` · ${value}`}`;
    case 'programChange':
      return `Program ${value}`.trim();
    default:
      return event.oscAddress ?? event.type.toUpperCase();
  }
}

/** The first message of a keyswitch entry, and the count of further ones. */
export function describeKeyswitchEntry({ events }: KeyswitchEntry, middleC: MiddleC): string {
  const [first, ...others] = events.filter((event) => event.trigger === 'press');
  if (!first) return '';
  return describeEvent(first, middleC) + (others.length > 0 ? ` +${others.length}` : '');
}

export function getEntryVisuals(
  entries: readonly KeyswitchEntry[],
  middleC: MiddleC
): EntryVisuals {
  const visuals =
    entryVisualCaches[middleC].get(entries) ??
    entries.map((entry) => ({
      label: entry.label,
      color: entry.color,
      icon: entry.icon,
      detail: describeKeyswitchEntry(entry, middleC),
    }));
  entryVisualCaches[middleC].set(entries, visuals);
  return visuals;
}

export function createKeyswitchEntry(
  createId: () => string,
  label: string,
  note: number
): KeyswitchEntry {
  const event = createEvent(createId(), 'note', {
    trigger: 'press',
    number: note,
    valueMode: 'fixed',
    fixedValue: KEYSWITCH_VELOCITY,
  });
  return { id: createId(), label, events: [event] };
}
