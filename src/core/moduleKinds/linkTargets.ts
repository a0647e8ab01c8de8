import type { ValueRange } from '@/core/eventTypes/eventProperties';
import { hasStoredValue } from './moduleProperties';
import type { ControlModule } from './moduleSchema';
import { findBank } from './moduleState';

/** Whether a `setModule` action can set or press `module`. */
export function canBeLinked(module: ControlModule): boolean {
  const isPressable = ['button', 'pad', 'keyswitch'].includes(module.kind);
  return isPressable || module.hasSpringReturn === true || hasStoredValue(module);
}

/** The values that a link gives `module`. Those of a keyswitch bank are its entry numbers. */
export function getLinkRange(module: ControlModule): ValueRange {
  const bank = findBank(module);
  return bank ? { min: 1, max: bank.entries.length } : module;
}
