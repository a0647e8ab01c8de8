import { getMidiDestination } from '@/core/document/destinations/destinations';
import type { Controller } from '@/core/document/documentSchema';

/** True when `next` listens to another MIDI port, so that what the host of `previous` sent is void. */
export function hasDifferentHostPort(previous: Controller, next: Controller): boolean {
  return getMidiDestination(previous).midiInPort !== getMidiDestination(next).midiInPort;
}
