import { getLsbNumber } from '@/core/document/eventProperties';
import type { ControlEvent, EventOfType } from '@/core/document/eventSchema';
import { listModuleEvents } from '@/core/document/listEvents';
import type { ControlModule } from '@/core/document/moduleSchema';
import { CHANNEL_COUNT } from '@/core/protocols/midi/messages';
import { getMidiAddress } from '@/core/controllers/modular/eventAddress';
import { type ControllerLayout, listModules } from '../layout';

function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/**
 * In order of preference. Controllers that MIDI 1.0 leaves undefined come first. Bank select, data
 * entry, pedals, parameter numbers and channel mode messages are never assigned.
 */
const ASSIGNABLE_NUMBERS = {
  cc: [
    ...createRange(20, 31),
    ...createRange(102, 119),
    ...createRange(12, 19),
    ...createRange(70, 95),
    ...createRange(44, 63),
  ],
  note: [...createRange(36, 127), ...createRange(0, 35)],
};

/** A keyboard plays a range of notes, so the `number` of its note events is not an address. */
function hasAddress(
  module: ControlModule,
  event: ControlEvent
): event is EventOfType<'cc' | 'note'> {
  return event.type === 'cc' || (event.type === 'note' && module.kind !== 'keyboard');
}

/**
 * Returns a function that gives a CC or Note event the next number that `layout` does not use.
 * When a channel is full it continues on the next one. Other event types pass through.
 */
function createAddressAllocator(layout: ControllerLayout): (event: ControlEvent) => ControlEvent {
  const usedKeys = new Set<number>();
  for (const module of listModules(layout)) {
    for (const event of listModuleEvents(module)) {
      if (!hasAddress(module, event)) continue;
      const { type } = event;
      const channel = event.channel ?? layout.baseChannel;
      usedKeys.add(getMidiAddress(type, channel, event.number));
      if (type === 'cc' && event.isHighResolution) {
        usedKeys.add(getMidiAddress(type, channel, getLsbNumber(event)));
      }
    }
  }
  return (event) => {
    const { type } = event;
    if (type !== 'cc' && type !== 'note') return event;
    for (let offset = 0; offset < CHANNEL_COUNT; offset++) {
      const channel = ((layout.baseChannel - 1 + offset) % CHANNEL_COUNT) + 1;
      const number = ASSIGNABLE_NUMBERS[type].find(
        (candidate) => !usedKeys.has(getMidiAddress(type, channel, candidate))
      );
      if (number === undefined) continue;
      usedKeys.add(getMidiAddress(type, channel, number));
      return offset === 0 ? { ...event, number } : { ...event, number, channel };
    }
    return event;
  };
}

/** Keyswitch entries keep their notes, which the instrument dictates. */
export function assignUnusedAddresses(
  module: ControlModule,
  layout: ControllerLayout
): ControlModule {
  const allocateAddress = createAddressAllocator(layout);
  const events = module.events.map((event) =>
    hasAddress(module, event) ? allocateAddress(event) : event
  );
  return { ...module, events };
}
