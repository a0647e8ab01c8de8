import type { ControllerDocument, ControllerType } from '@/core/document/documentSchema';
import {
  createRuntime,
  type Runtime,
  type RuntimeDependencies,
} from '@/core/runtime/controllerRuntime';
import type { ModelContext } from '@/core/runtime/ControllerModel';
import { createDawModel, type DawModel } from './daw/dawModel';
import { createGridModel, type GridModel } from './grid/gridModel';
import { createModularModel, type ModularModel } from './modular/modularModel';

/** Discriminated by `type`, which equals the controller's type. */
export type AnyControllerModel = ModularModel | DawModel | GridModel;
export type ControllerRuntime = Runtime<AnyControllerModel>;

const MODEL_FACTORIES: {
  [TType in ControllerType]: (
    document: ControllerDocument,
    context: ModelContext
  ) => Extract<AnyControllerModel, { type: TType }>;
} = {
  modular: createModularModel,
  daw: createDawModel,
  grid: createGridModel,
};

export function createControllerRuntime(
  document: ControllerDocument,
  dependencies: RuntimeDependencies
): ControllerRuntime {
  const createModel = MODEL_FACTORIES[document.controller.type];
  const runtime = createRuntime<AnyControllerModel>(document, createModel, dependencies);
  runtime.model.onAppRequest?.(({ type }) => {
    if (type === 'panic') runtime.panic();
  });
  return runtime;
}
