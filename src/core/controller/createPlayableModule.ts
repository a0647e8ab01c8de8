import type { CreateId } from './createDocument';
import { createEvent } from './createEvent';
import { createModule } from './createModule';
import type { ControlEvent, EventTrigger } from './eventSchema';
import { AXIS_TRIGGERS_BY_KIND } from './eventTriggers';
import { listModuleEvents } from './listEvents';
import type { ControlModule, KeyswitchEntry, ModuleKind } from './moduleSchema';

const KEYSWITCH_VELOCITY = 100;
const FIRST_KEYSWITCH_NOTE = 24;
const DEFAULT_ARTICULATIONS = ['Legato', 'Sustain', 'Staccato', 'Pizzicato'];

function listRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

const CANDIDATE_NUMBERS = {
  // The controllers that MIDI 1.0 leaves undefined or general-purpose, so none has a side effect.
  cc: [...listRange(14, 31), ...listRange(102, 119), ...listRange(85, 87), ...listRange(80, 83)],
  note: listRange(36, 127),
};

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

function createUnusedEvents(
  createId: CreateId,
  type: 'cc' | 'note',
  triggers: readonly EventTrigger[],
  existingModules: readonly ControlModule[]
): ControlEvent[] {
  const usedNumbers = new Set<number>();
  for (const module of existingModules) {
    for (const event of listModuleEvents(module)) {
      if (event.type === type) usedNumbers.add(event.number);
    }
  }
  const candidates = CANDIDATE_NUMBERS[type];
  const numbers = [...candidates.filter((number) => !usedNumbers.has(number)), ...candidates];
  return triggers.map((trigger, index) =>
    createEvent(createId(), type, { trigger, number: numbers[index] ?? 0 })
  );
}

/** A module that plays at once, on CC or note numbers that `existingModules` leave free. */
export function createPlayableModule(
  createId: CreateId,
  kind: ModuleKind,
  existingModules: readonly ControlModule[]
): ControlModule {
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
    default: {
      const type = kind === 'pad' ? 'note' : 'cc';
      const triggers = AXIS_TRIGGERS_BY_KIND[kind] ?? ['change'];
      const events = createUnusedEvents(createId, type, triggers, existingModules);
      return createModule(id, kind, { events });
    }
  }
}
