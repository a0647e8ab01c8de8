import type { ModuleState } from '@/core/moduleKinds/moduleState';
import { hasStepList } from '@/core/moduleKinds/positions';
import type { SurfaceControl } from '@/core/surface/scene';
import type { ControlVisual } from '@/core/surface/visuals';

function applyAppearance(visual: ControlVisual, state: ModuleState): ControlVisual {
  if (!state.hostAppearance) return visual;
  const { label, color = visual.color } = state.hostAppearance;
  if (label === undefined || !('label' in visual)) return { ...visual, color };
  // A button with named steps shows the step as its label, and its own label below.
  return visual.kind === 'button' && hasStepList(state.module)
    ? { ...visual, color, detail: label }
    : { ...visual, color, label };
}

/** Makes `control` draw and announce what a host has set. Other controls stay as they are. */
export function showHostAppearance(
  control: SurfaceControl<ControlVisual>,
  state: ModuleState,
  moduleName: string
): SurfaceControl<ControlVisual> {
  if (!state.module.hostAddresses) return control;
  return {
    ...control,
    getVisual: (timeMs) => applyAppearance(control.getVisual(timeMs), state),
    accessibility: control.accessibility?.map((part) =>
      part.label === moduleName
        ? { ...part, getState: () => ({ ...part.getState(), label: state.hostAppearance?.label }) }
        : part
    ),
  };
}
