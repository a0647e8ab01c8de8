import { createListeners } from '@/core/common/listeners';
import type { ControllerPage } from '@/core/document/documentSchema';
import { getModuleName } from '@/core/document/moduleNames';
import { convertToRect } from '@/core/document/layoutFrames';
import type { MiddleC } from '@/core/protocols/midi/noteNames';
import type { SurfaceControl, SurfaceScene } from '@/core/surface/scene';
import type { ControlVisual } from '@/core/surface/visuals';
import type { ModularDevice } from '../modularDevice';
import type { ModuleState } from '../moduleState';
import { createModuleVisual } from '../moduleVisual';
import { type ControlContext, type ControlParts, getModuleFrame } from './controlParts';
import { createKeyboardParts } from './keyboardControl';
import { createKeyswitchParts } from './keyswitchControl';
import { getPageSize } from './pageZoom';
import { createDisplayParts, createPressParts } from './pressControls';
import { createStepperParts } from './stepperControl';
import {
  createEnvelopeParts,
  createFaderParts,
  createKnobParts,
  createXyParts,
} from './valueControls';

export interface PageSceneOptions {
  middleC: MiddleC;
  /** The user tapped a display to type a value for the module with `state`. */
  onTypeValue?: (state: ModuleState) => void;
}

function createControlParts(context: ControlContext, options: PageSceneOptions): ControlParts {
  switch (context.state.module.kind) {
    case 'fader':
      return createFaderParts(context);
    case 'knob':
      return createKnobParts(context);
    case 'button':
    case 'pad':
      return createPressParts(context);
    case 'keyswitch':
      return createKeyswitchParts(context);
    case 'xy':
      return createXyParts(context);
    case 'envelope':
      return createEnvelopeParts(context);
    case 'stepper':
      return createStepperParts(context);
    case 'display':
      return createDisplayParts(context, options.onTypeValue);
    case 'keyboard':
      return createKeyboardParts(context);
    case 'panel':
      return {};
  }
}

/** The playable scene of one page in one window. Controls are keyed by module id. */
export function createPageScene(
  device: ModularDevice,
  page: ControllerPage,
  options: PageSceneOptions
): SurfaceScene<ControlVisual> {
  const { middleC } = options;
  const localChanges = createListeners<[string]>();
  // A display is redrawn when its source changes, which may be on another page.
  const keysByModuleId = new Map<string, string[]>();
  const controls: SurfaceControl<ControlVisual>[] = [];

  for (const module of page.modules) {
    const { id: key, sourceModuleId } = module;
    const state = device.findModuleState(key);
    if (!state) continue;
    const frame = getModuleFrame(module);
    const invalidate = (): void => localChanges.emit(key);
    const context = { device, state, frame, middleC, label: getModuleName(module), invalidate };
    controls.push({
      key,
      frame,
      hitFrame: convertToRect(module),
      getVisual: () => createModuleVisual(state, middleC),
      ...createControlParts(context, options),
    });
    const shownId = sourceModuleId ?? key;
    keysByModuleId.set(shownId, [...(keysByModuleId.get(shownId) ?? []), key]);
  }

  return {
    ...getPageSize(page),
    controls,
    subscribe(invalidate) {
      const unsubscribeLocal = localChanges.subscribe(invalidate);
      const unsubscribeDevice = device.onModuleChange((moduleId) => {
        keysByModuleId.get(moduleId)?.forEach((key) => invalidate(key));
      });
      return () => {
        unsubscribeLocal();
        unsubscribeDevice();
      };
    },
  };
}
