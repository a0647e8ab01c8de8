import type { CreateId } from './createDocument';
import { createEvent } from './createEvent';
import { createModule } from './createModule';
import type { EventTrigger } from './eventSchema';
import { AXIS_TRIGGERS_BY_KIND } from './eventTriggers';
import type { ControlModule, KeyswitchEntry, ModuleKind } from './moduleSchema';

/** MIDI 1.0 gives CC 14 to 31 no meaning, so they have no side effect. */
const FIRST_UNDEFINED_CC = 14;
const FIRST_PAD_NOTE = 36;
const KEYSWITCH_VELOCITY = 100;
const FIRST_KEYSWITCH_NOTE = 24;
const DEFAULT_ARTICULATIONS = ['Legato', 'Sustain', 'Staccato', 'Pizzicato'];

export function createKeyswitchEntry(
  createId: CreateId,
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

/** A module with the events that make it play at once, on the first CC or note numbers. */
export function createPlayableModule(createId: CreateId, kind: ModuleKind): ControlModule {
  const id = createId();
  switch (kind) {
    case 'panel':
      return createModule(id, kind);
    case 'keyboard':
      return createModule(id, kind, { events: [createEvent(createId(), 'note')] });
    case 'keyswitch': {
      const entries = DEFAULT_ARTICULATIONS.map((label, index) =>
        createKeyswitchEntry(createId, label, FIRST_KEYSWITCH_NOTE + index)
      );
      return createModule(id, kind, { keyswitch: { mode: 'tap', entries } });
    }
    case 'pad':
      return createModule(id, kind, {
        events: [createEvent(createId(), 'note', { number: FIRST_PAD_NOTE })],
      });
    default: {
      const triggers: readonly EventTrigger[] = AXIS_TRIGGERS_BY_KIND[kind] ?? ['change'];
      const events = triggers.map((trigger, index) =>
        createEvent(createId(), 'cc', { trigger, number: FIRST_UNDEFINED_CC + index })
      );
      return createModule(id, kind, { events });
    }
  }
}
