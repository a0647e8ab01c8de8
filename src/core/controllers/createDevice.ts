import type { ControllerDocument, ControllerType } from '@/core/document/documentSchema';
import {
  createRuntime,
  type Runtime,
  type RuntimeDependencies,
} from '@/core/runtime/controllerRuntime';
import type { DeviceContext } from '@/core/runtime/DeviceModel';
import { createDawDevice, type DawDevice } from './daw/dawDevice';
import { createGridDevice, type GridDevice } from './grid/gridDevice';
import { createModularDevice, type ModularDevice } from './modular/modularDevice';

/** Discriminated by `type`, which equals the controller's type. */
export type ControllerDevice = ModularDevice | DawDevice | GridDevice;
export type ControllerRuntime = Runtime<ControllerDevice>;

const MODEL_FACTORIES: {
  [TType in ControllerType]: (
    document: ControllerDocument,
    context: DeviceContext
  ) => Extract<ControllerDevice, { type: TType }>;
} = {
  modular: createModularDevice,
  daw: createDawDevice,
  grid: createGridDevice,
};

export function createControllerRuntime(
  document: ControllerDocument,
  dependencies: RuntimeDependencies
): ControllerRuntime {
  const createModel = MODEL_FACTORIES[document.controller.type];
  return createRuntime<ControllerDevice>(document, createModel, dependencies);
}
