import { getLsbNumber } from '@/core/eventTypes/eventProperties';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { listMidiDestinations } from '@/core/document/destinations/destinations';
import type { Destination } from '@/core/document/destinations/destinationSchema';
import { listModuleEvents } from '@/core/document/events/listEvents';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { CHANNEL_COUNT, MAX_14_BIT, MAX_7_BIT } from '@/core/protocols/midi/messages';
import { type ControllerLayout, listModules } from '../layout';

/** A range of numbers, per destination and channel. Polyphonic aftertouch uses that of the notes. */
type NumberSpace = 'cc' | 'note' | 'rpn' | 'nrpn';

/** Where a MIDI event is sent. */
interface EventTarget {
  /** Undefined for the default destination. */
  destinationId: string | undefined;
  channel: number;
}

export interface NumberAddress extends EventTarget {
  space: NumberSpace;
  number: number;
}

/** The numbers that a layout uses. */
export interface NumberRegistry {
  getTarget: (event: ControlEvent) => EventTarget;
  /** Marks the first of `numbers` that is free, with its LSB at `lsbOffset`, as used. */
  allocate: (
    address: Omit<NumberAddress, 'number'>,
    numbers: readonly number[],
    lsbOffset?: number
  ) => number | undefined;
}

function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/**
 * Controllers that are never assigned: bank select, data entry, volume, pedals,
 * parameter numbers and channel mode messages.
 */
const RESERVED_CONTROLLERS: ReadonlySet<number> = new Set([
  ...[0, 32, 6, 38, 7, 39],
  ...createRange(64, 69),
  ...createRange(96, 101),
  ...createRange(120, 127),
]);

/** In order of preference. Controllers that MIDI 1.0 leaves undefined come first. */
const PREFERRED_NUMBERS = {
  cc: [
    ...createRange(20, 31),
    ...createRange(102, 119),
    ...createRange(12, 19),
    ...createRange(70, 95),
    ...createRange(44, 63),
  ],
  note: [...createRange(36, 127), ...createRange(0, 35)],
};

/** Undefined for an event without a number, and for the notes of a keyboard, which its keys choose. */
export function getNumberSpace(
  module: ControlModule,
  event: ControlEvent
): NumberSpace | undefined {
  if (event.type === 'cc' || event.type === 'rpn' || event.type === 'nrpn') return event.type;
  const hasNote = event.type === 'note' || (event.type === 'aftertouch' && event.isPolyphonic);
  return hasNote && module.kind !== 'keyboard' ? 'note' : undefined;
}

export function getNumberAddress(
  module: ControlModule,
  event: ControlEvent,
  { destinationId, channel }: EventTarget
): NumberAddress | undefined {
  const space = getNumberSpace(module, event);
  return space && { destinationId, channel, space, number: event.number ?? 0 };
}

/** The numbers above that of `address`. Controllers then continue with the preferred ones. */
export function listFollowingNumbers({ space, number }: NumberAddress): number[] {
  const isParameter = space === 'rpn' || space === 'nrpn';
  const higherNumbers = createRange(number + 1, isParameter ? MAX_14_BIT : MAX_7_BIT);
  return space === 'cc' ? [...higherNumbers, ...PREFERRED_NUMBERS.cc] : higherNumbers;
}

export function getAddressKey({
  destinationId = '',
  space,
  channel,
  number,
}: NumberAddress): string {
  return `${destinationId}/${space}/${channel}/${number}`;
}

/** The distance from the controller of a 14-bit CC to that of its LSB; 0 for any other event. */
export function getLsbOffset(event: ControlEvent): number {
  return event.type === 'cc' && event.isHighResolution ? getLsbNumber(event) - event.number : 0;
}

export function createNumberRegistry(
  layout: ControllerLayout,
  destinations: Destination[]
): NumberRegistry {
  const usedKeys = new Set<string>();
  const [, ...addedDestinations] = listMidiDestinations({ destinations });
  function getTarget(event: ControlEvent): EventTarget {
    const destination = addedDestinations.find(({ id }) => id === event.destinationId);
    const { baseChannel } = destination ?? layout;
    return { destinationId: destination?.id, channel: event.channel ?? baseChannel };
  }
  function markUsed(address: NumberAddress, lsbOffset: number): void {
    usedKeys.add(getAddressKey(address));
    if (lsbOffset === 0) return;
    usedKeys.add(getAddressKey({ ...address, number: address.number + lsbOffset }));
  }
  function isFree(address: NumberAddress): boolean {
    const { space, number } = address;
    const isReserved = number < 0 || number > MAX_7_BIT || RESERVED_CONTROLLERS.has(number);
    return !(space === 'cc' && isReserved) && !usedKeys.has(getAddressKey(address));
  }

  for (const module of listModules(layout)) {
    for (const event of listModuleEvents(module)) {
      const address = getNumberAddress(module, event, getTarget(event));
      if (address) markUsed(address, getLsbOffset(event));
    }
  }
  return {
    getTarget,
    allocate(address, numbers, lsbOffset = 0) {
      const number = numbers.find(
        (candidate) =>
          isFree({ ...address, number: candidate }) &&
          isFree({ ...address, number: candidate + lsbOffset })
      );
      if (number !== undefined) markUsed({ ...address, number }, lsbOffset);
      return number;
    },
  };
}

/**
 * Gives each CC and Note event the next number that is free in `registry`. When a channel is full
 * it continues on the next one. Keyswitch entries keep their notes, which the instrument defines.
 */
export function assignUnusedAddresses(
  module: ControlModule,
  registry: NumberRegistry
): ControlModule {
  const events = module.events.map((event) => {
    if (event.type !== 'cc' && event.type !== 'note') return event;
    const address = getNumberAddress(module, event, registry.getTarget(event));
    if (!address) return event;
    for (let offset = 0; offset < CHANNEL_COUNT; offset++) {
      const channel = ((address.channel - 1 + offset) % CHANNEL_COUNT) + 1;
      const number = registry.allocate({ ...address, channel }, PREFERRED_NUMBERS[event.type]);
      if (number === undefined) continue;
      return offset === 0 ? { ...event, number } : { ...event, number, channel };
    }
    return event;
  });
  return { ...module, events };
}
