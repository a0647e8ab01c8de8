import { getEventDefinition } from './eventDefinitions';
import type { ControlEvent } from './eventSchema';
import type { EventAddress } from './midiAddress';

export { type EventAddress, getMidiAddress, type MidiAddressType } from './midiAddress';

export function getEventAddress(event: ControlEvent, baseChannel: number): EventAddress {
  return getEventDefinition(event.type).getAddress(event, baseChannel);
}
