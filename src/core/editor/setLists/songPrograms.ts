import type { CreateId } from '@/core/document/createDocument';
import { getEventDestination, getMidiDestination } from '@/core/document/destinations/destinations';
import type { Controller, ControllerDocument, Preset } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { MAX_EVENTS_PER_MODULE } from '@/core/common/limits';
import { normalizeValue } from '@/core/common/math';
import { createEvent } from '@/core/eventTypes/createEvent';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { getEventValue } from '@/core/eventTypes/eventValues';
import { isToggle } from '@/core/moduleKinds/positions';

interface SongContent {
  /** The song's own events. */
  events: ControlEvent[];
  /** The values of its preset. */
  values: Preset['values'];
}

const followsValueWithProgram = ({ type, trigger, sends }: ControlEvent): boolean =>
  type === 'programChange' && trigger === 'change' && sends;

function isProgramSelector(module: ControlModule): boolean {
  const { events } = module;
  return !isToggle(module) && events.length > 0 && events.every(followsValueWithProgram);
}

function getProgramAddress(controller: Controller, event: ControlEvent): string {
  const destinationId = getEventDestination(controller, event)?.id;
  const channel = event.channel ?? getMidiDestination(controller, destinationId).baseChannel;
  return `${event.type} ${destinationId} ${channel}`;
}

/**
 * Turns the values of the modules that only select programs into events of the song, which replace
 * its earlier programs on the same channels. A preset's programs would not reach the keyboard whose
 * pedal selects the song. Past the limit of events, `content` is returned unchanged.
 */
export function movePrograms(
  { controller, pages }: ControllerDocument,
  content: SongContent,
  createId: CreateId
): SongContent {
  const values = { ...content.values };
  const programs: ControlEvent[] = [];
  for (const module of pages.flatMap(({ modules }) => modules).filter(isProgramSelector)) {
    const value = values[module.id]?.[0];
    if (typeof value !== 'number') continue;
    delete values[module.id];
    const position = normalizeValue(value, module.min, module.max);
    for (const event of module.events) {
      const { destinationId, channel, bankMsb, bankLsb } = event;
      programs.push(
        createEvent(createId(), 'programChange', {
          ...{ destinationId, channel, bankMsb, bankLsb },
          trigger: 'press',
          valueMode: 'fixed',
          fixedValue: getEventValue(event, module, position),
        })
      );
    }
  }
  const addresses = new Set(programs.map((event) => getProgramAddress(controller, event)));
  const keptEvents = content.events.filter(
    (event) => !addresses.has(getProgramAddress(controller, event))
  );
  const events = [...programs, ...keptEvents];
  return events.length > MAX_EVENTS_PER_MODULE ? content : { events, values };
}
