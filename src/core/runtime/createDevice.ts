import type { ControllerDocument } from '../controller/documentSchema';
import { createLaunchpadDevice, type LaunchpadDevice } from '../launchpad/launchpadDevice';
import { createMackieDevice, type MackieDevice } from '../mackie/mackieDevice';
import { createModularDevice, type ModularDevice } from '../modular/modularDevice';
import type { DeviceContext } from './DeviceModel';

/** Discriminated by `type`, which equals the controller's type. */
export type ControllerDevice = ModularDevice | MackieDevice | LaunchpadDevice;

export function createDevice(
  document: ControllerDocument,
  context: DeviceContext
): ControllerDevice {
  switch (document.controller.type) {
    case 'modular':
      return createModularDevice(document, context);
    case 'daw':
      return createMackieDevice(document, context);
    case 'grid':
      return createLaunchpadDevice(document, context);
  }
}
