import {
  configureDestination,
  type DestinationSettings,
} from '@/core/document/destinations/destinations';
import { type Controller, controllerSchema } from '@/core/document/documentSchema';

export type ControllerChanges = Partial<Controller> & DestinationSettings;

/** Applies `changes`, of which the fields of a destination go to the default of their protocol. */
export function changeController(controller: Controller, changes: ControllerChanges): Controller {
  const entries = Object.entries(changes);
  const fields = entries.filter(([field]) => field in controllerSchema.shape);
  const settings = entries.filter(([field]) => !(field in controllerSchema.shape));
  return configureDestination(
    { ...controller, ...Object.fromEntries(fields) },
    Object.fromEntries(settings)
  );
}
