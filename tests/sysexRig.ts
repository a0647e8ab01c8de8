import type { Preset } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { getPosition } from '@/core/moduleKinds/moduleState';
import { getRawValue } from '@/core/moduleKinds/positions';
import type { ModularModel } from '@/core/controllers/modular/modularModel';
import { createPortDestination, startClockRig } from './clockRig';
import { createWidePage, openPageWindow } from './modularHarness';

/** A controller on screen whose one device, "Synth", has `settings`. */
export async function startSysexRig(
  modules: ControlModule[],
  settings: object = {},
  presets: Preset[] = []
) {
  const destinations = [createPortDestination('synth', 'Monitor', { name: 'Synth', ...settings })];
  const rig = await startClockRig({ destinations, modules, presets });
  const model = rig.runtime.model as ModularModel;
  const messages: string[] = [];
  model.onAppRequest?.((request) => 'message' in request && messages.push(request.message));
  const getState = (label: string) =>
    model.findModuleState(modules.find((module) => module.label === label)!.id)!;
  return {
    ...rig,
    ...openPageWindow(model, rig.clock, createWidePage(modules)),
    model,
    /** What the user was told. */
    messages,
    getState,
    getRawValue: (label: string) =>
      getRawValue(getState(label).module, getPosition(getState(label))),
    enterValue(label: string, value: number) {
      const { min, max } = getState(label).module;
      model.enterPosition(getState(label), (value - min) / (max - min));
    },
  };
}
