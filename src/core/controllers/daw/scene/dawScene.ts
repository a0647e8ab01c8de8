import { createListeners } from '@/core/common/listeners';
import type { Size } from '@/core/surface/geometry';
import type { SurfaceScene } from '@/core/surface/scene';
import type { DawPart, PartKey } from '../changes';
import type { DawElement } from '../layout/elements';
import { createButtonControl, createTimecodeControl } from './buttonControls';
import type { DawVisual } from './dawVisuals';
import {
  createBankPositionControl,
  createDisplayControl,
  createMainDisplayControl,
} from './displayControls';
import { createJogControl, createVpotControl } from './rotaryControls';
import type { DawControl, DawSceneOptions, DawSceneSource, SceneContext } from './sceneContext';
import { createFaderControl, createMeterControl, createStripBackground } from './stripControls';
import { createViewSwitchControl } from './viewSwitchControl';

export type CreateDawScene = (
  layout: Size & { elements: readonly DawElement[] }
) => SurfaceScene<DawVisual>;

/** A surface with every feature and no screen around it. */
const DEFAULT_OPTIONS: DawSceneOptions = {
  showsMeters: true,
  hasExtendedButtons: true,
  isMotionReduced: false,
  assignmentGesture: 'none',
  onChangeView: () => undefined,
  onOpenAssignment: () => undefined,
  onLockedButton: () => undefined,
};

/** These have no assignment, and must not change the mix in Customize mode. */
const CONTINUOUS_KINDS: readonly DawElement['kind'][] = [
  'fader',
  'vpot',
  'jog',
  'display',
  'mainDisplay',
];

function createControl(context: SceneContext, element: DawElement): DawControl {
  const { frame } = element;
  const createDecoration = (visual: DawVisual): DawControl => ({
    key: `${element.kind} ${frame.x} ${frame.y}`,
    frame,
    sources: [],
    getVisual: () => visual,
  });
  switch (element.kind) {
    case 'button':
      return createButtonControl(context, element.id, frame);
    case 'fader':
      return createFaderControl(context, element.index, element);
    case 'vpot':
      return createVpotControl(context, element.index, frame);
    case 'meter':
      return createMeterControl(context, element.index, frame);
    case 'display':
      return createDisplayControl(context, element.index, frame);
    case 'strip':
      return createStripBackground(context, element);
    case 'timecode':
      return createTimecodeControl(context, frame);
    case 'mainDisplay':
      return createMainDisplayControl(context, frame);
    case 'bankPosition':
      return createBankPositionControl(context, frame);
    case 'jog':
      return createJogControl(context, frame);
    case 'viewSwitch':
      return createViewSwitchControl(context, element, frame);
    case 'heading':
      return createDecoration({ kind: 'heading', text: element.text });
    case 'card':
    case 'bezel':
    case 'masterLabel':
      return createDecoration({ kind: element.kind });
  }
}

/** Keeps the touch area of `control`, so that a touch on it does not reach a nearby button. */
function disableControl(control: DawControl): DawControl {
  return {
    ...control,
    behavior: { begin: () => undefined },
    accessibility: control.accessibility?.map(({ label, role, getState }) => ({
      label,
      role,
      getState,
    })),
  };
}

function createInteractiveControl(context: SceneContext, element: DawElement): DawControl {
  const control = createControl(context, element);
  if (!control.behavior) return control;
  if (context.assignmentGesture === 'tap' && CONTINUOUS_KINDS.includes(element.kind)) {
    return disableControl(control);
  }
  return { ...control, behavior: context.model.pointers.trackBehavior(control.behavior) };
}

/** The keys of the controls to redraw, by model part and its key. */
function indexKeysBySource(controls: readonly DawControl[]): Map<DawPart, Map<PartKey, string[]>> {
  const keysByPart = new Map<DawPart, Map<PartKey, string[]>>();
  for (const { key, sources } of controls) {
    for (const [part, partKey] of sources) {
      const keysByPartKey = keysByPart.get(part) ?? new Map<PartKey, string[]>();
      keysByPartKey.set(partKey, [...(keysByPartKey.get(partKey) ?? []), key]);
      keysByPart.set(part, keysByPartKey);
    }
  }
  return keysByPart;
}

/**
 * Returns a function from layouts to scenes. An element that two successive layouts share keeps
 * its control, so a finger stays on a fader or a modifier while another one changes the tab.
 */
export function createDawSceneFactory(
  options: DawSceneSource & Partial<DawSceneOptions>
): CreateDawScene {
  const localChanges = createListeners<[string]>();
  const context: SceneContext = { ...DEFAULT_OPTIONS, ...options, invalidate: localChanges.emit };
  let controlsByElement = new Map<string, DawControl>();

  return ({ width, height, elements }) => {
    const previousControls = controlsByElement;
    controlsByElement = new Map(
      elements.map((element) => {
        const signature = JSON.stringify(element);
        return [
          signature,
          previousControls.get(signature) ?? createInteractiveControl(context, element),
        ];
      })
    );
    const controls = [...controlsByElement.values()];
    const keysByPart = indexKeysBySource(controls);
    return {
      width,
      height,
      controls,
      subscribe(invalidate) {
        const unsubscribeLocal = localChanges.subscribe(invalidate);
        const unsubscribeDevice = options.model.subscribe((part, partKey) => {
          const keys = keysByPart.get(part)?.get(partKey);
          if (keys) for (const key of keys) invalidate(key);
        });
        return () => {
          unsubscribeLocal();
          unsubscribeDevice();
        };
      },
    };
  };
}
