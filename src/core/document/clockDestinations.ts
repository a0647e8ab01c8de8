import { getMidiDestination, listMidiDestinations } from './destinations';
import type { MidiDestination } from './destinationSchema';
import type { Controller } from './documentSchema';

/** The destination whose incoming clock the controller follows. */
export function findClockSource(controller: Controller): MidiDestination | undefined {
  return listMidiDestinations(controller).find(({ isClockSource }) => isClockSource);
}

/** The default destination receives the clock until the user decides, so one cable needs no set-up. */
export function isClockReceiver(controller: Controller, destination: MidiDestination): boolean {
  if (findClockSource(controller)) return false;
  return destination.sendsClock ?? destination.id === getMidiDestination(controller).id;
}

/** An undefined `destinationId` returns the controller to its own clock. */
export function setClockSource(
  controller: Controller,
  destinationId: string | undefined
): Controller {
  const destinations = controller.destinations.map((destination) =>
    destination.protocol === 'midi'
      ? { ...destination, isClockSource: destination.id === destinationId || undefined }
      : destination
  );
  return { ...controller, destinations };
}
