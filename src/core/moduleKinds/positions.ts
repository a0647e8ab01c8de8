import { clamp, normalizeValue, scalePosition } from '@/core/common/math';
import type { ModuleStep } from './commonFields';
import type { ControlModule } from './moduleSchema';

const MAX_SHORT_LIST_LENGTH = 12;

// A position is a value's fraction of the module's range. A travel is the fraction of the way
// along the control. They differ only with a step list, whose values need not be evenly spaced.

export function getRawValue(module: ControlModule, position: number): number {
  return scalePosition(position, module.min, module.max);
}

/** The middle value maps to exactly 0.5, so that a 7-bit module centers a 14-bit pitch bend. */
export function getValuePosition(module: ControlModule, value: number): number {
  const isMiddle = value === getRawValue(module, 0.5) && value !== module.max;
  return isMiddle ? 0.5 : normalizeValue(value, module.min, module.max);
}

export function isToggle(module: ControlModule): boolean {
  return module.kind === 'button' && module.buttonMode === 'toggle' && !hasStepList(module);
}

export function hasStepList({ stepList }: ControlModule): boolean {
  return stepList !== undefined && stepList.length > 1;
}

/** A list that is too long to step through is searched instead. */
export function hasLongStepList({ stepList = [] }: ControlModule): boolean {
  return stepList.length > MAX_SHORT_LIST_LENGTH;
}

/** Undefined for a continuous control. */
export function getStepCount(module: ControlModule): number | undefined {
  if (hasStepList(module)) return module.stepList?.length;
  return module.steps ?? (module.kind === 'stepper' ? module.max - module.min + 1 : undefined);
}

/** The count of values that one increment moves between. */
export function getIncrementCount(module: ControlModule): number {
  return Math.max(2, getStepCount(module) ?? module.max - module.min + 1);
}

/** The index of the step nearest to `position`. A continuous control has one step per value. */
export function getStepIndex(module: ControlModule, position: number): number {
  if (!hasStepList(module)) return Math.round(position * (getIncrementCount(module) - 1));
  const value = getRawValue(module, position);
  let nearestIndex = 0;
  let nearestDistance = Infinity;
  const { stepList = [] } = module;
  for (let index = 0; index < stepList.length && nearestDistance > 0; index++) {
    const distance = Math.abs((stepList[index]?.value ?? Infinity) - value);
    if (distance >= nearestDistance) continue;
    nearestIndex = index;
    nearestDistance = distance;
  }
  return nearestIndex;
}

export function getStepPosition(module: ControlModule, stepIndex: number): number {
  const lastIndex = getIncrementCount(module) - 1;
  const index = clamp(stepIndex, 0, lastIndex);
  const step = hasStepList(module) ? module.stepList?.[index] : undefined;
  return step ? normalizeValue(step.value, module.min, module.max) : index / lastIndex;
}

export function findStep(module: ControlModule, position: number): ModuleStep | undefined {
  return hasStepList(module) ? module.stepList?.[getStepIndex(module, position)] : undefined;
}

export function quantizePosition(module: ControlModule, position: number): number {
  if (getStepCount(module) === undefined) return position;
  return getStepPosition(module, getStepIndex(module, position));
}

export function convertPositionToTravel(module: ControlModule, position: number): number {
  if (!hasStepList(module)) return position;
  return getStepIndex(module, position) / (getIncrementCount(module) - 1);
}

export function convertTravelToPosition(module: ControlModule, travel: number): number {
  const stepCount = getStepCount(module);
  if (stepCount === undefined) return travel;
  return getStepPosition(module, Math.round(travel * (stepCount - 1)));
}
