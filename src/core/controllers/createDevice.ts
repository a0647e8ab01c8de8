import type { ControllerDocument } from '@/core/document/documentSchema';
import { createGridDevice, type GridDevice } from './grid/gridDevice';
import { createDawDevice, type DawDevice } from './daw/dawDevice';
import { createModularDevice, type ModularDevice } from './modular/modularDevice';
import type { DeviceContext } from '@/core/runtime/DeviceModel';

/** Discriminated by `type`, which equals the controller's type. */
export type ControllerDevice = ModularDevice | DawDevice | GridDevice;

export function createDevice(
  document: ControllerDocument,
  context: DeviceContext
): ControllerDevice {
  switch (document.controller.type) {
    case 'modular':
      return createModularDevice(document, context);
    case 'daw':
      return createDawDevice(document, context);
    case 'grid':
      return createGridDevice(document, context);
  }
}
