import { getMidiDestination, listMidiDestinations } from './destinations';
import type { MidiDestination } from './destinationSchema';
import type { Controller, ControllerDocument } from '../documentSchema';

/** The destination whose incoming clock the controller follows. */
export function findClockSource(controller: Controller): MidiDestination | undefined {
  return listMidiDestinations(controller).find(({ isClockSource }) => isClockSource);
}

/** The default destination receives the clock until the user decides, so one cable needs no set-up. */
export function isClockReceiver(controller: Controller, destination: MidiDestination): boolean {
  if (findClockSource(controller)) return false;
  return destination.sendsClock ?? destination.id === getMidiDestination(controller).id;
}

/** Whether anything in `document` depends on the clock, so that its settings are worth showing. */
export function usesClock({ controller, pages }: ControllerDocument): boolean {
  const isConfigured = listMidiDestinations(controller).some(
    ({ isClockSource, sendsClock, sendsClockWhileStopped }) =>
      isClockSource === true || sendsClock !== undefined || sendsClockWhileStopped === true
  );
  return (
    isConfigured ||
    pages.some(({ modules }) =>
      modules.some(({ kind, lfo }) => kind === 'tempo' || lfo?.rateMode === 'beats')
    )
  );
}
