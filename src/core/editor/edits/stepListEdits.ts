import { scalePosition } from '@/core/common/math';
import type { ValueRange } from '@/core/eventTypes/eventProperties';
import type { ModuleStep } from '@/core/moduleKinds/moduleSchema';

export function spreadSteps(steps: readonly ModuleStep[], { min, max }: ValueRange): ModuleStep[] {
  const lastIndex = Math.max(1, steps.length - 1);
  return steps.map((step, index) => ({
    ...step,
    value: scalePosition(index / lastIndex, min, max),
  }));
}

export function isEvenlySpread(steps: readonly ModuleStep[], range: ValueRange): boolean {
  return spreadSteps(steps, range).every(({ value }, index) => value === steps[index]?.value);
}

/** Evenly spread steps stay so. Values that the user typed are kept, and the new step follows them. */
export function appendStep(steps: readonly ModuleStep[], range: ValueRange): ModuleStep[] {
  const isSpread = isEvenlySpread(steps, range);
  const lastValue = steps.at(-1)?.value ?? range.min;
  const step = { label: `Step ${steps.length + 1}`, value: Math.min(lastValue + 1, range.max) };
  return isSpread ? spreadSteps([...steps, step], range) : [...steps, step];
}

export function createStepList(range: ValueRange): ModuleStep[] {
  return appendStep(appendStep(appendStep([], range), range), range);
}
