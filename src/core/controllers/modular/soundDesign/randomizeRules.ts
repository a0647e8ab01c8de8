/** What Randomize leaves alone, and the values that it gives the rest. */

import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { getSysexTemplate } from '@/core/eventTypes/definitions/sysex';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import {
  getIncrementCount,
  getStepIndex,
  getStepPosition,
  hasStepList,
  isToggle,
} from '@/core/moduleKinds/positions';
import { hasStoredValue } from '@/core/moduleKinds/moduleProperties';
import { formatHex } from '@/core/protocols/midi/hex';
import { isRecallableEvent } from '../recallRules';

/** Bank Select, Volume and Expression with their LSBs, and the pedals that hold notes. */
const PROTECTED_CONTROLLER_NUMBERS = [0, 32, 7, 39, 11, 43, 64, 66, 69];
const FIRST_MODE_NUMBER = 120;
/** Matched against the constants of a template, in which a device id or a value reads 00. */
const PROTECTED_SYSEX_PATTERNS = [
  /^F0 7F .. 04 01/, // Universal master volume
  /^F0 41 .. 42 12 40 (00 04|1. (00|19))/, // GS master volume, tone number and part level
  /^F0 43 1. 4C (00 00 04|08 .. 0[123B])/, // XG master volume, bank, program and part volume
];
const PROTECTED_NAME_PATTERN =
  /volume|\bvol\b|\b(master|main|patch|part\s*\d*)[\s_/]*(level|gain)|\b(program|bank)\b/i;

function isProtectedEvent(event: ControlEvent): boolean {
  switch (event.type) {
    case 'programChange':
      return true;
    case 'cc':
      return (
        PROTECTED_CONTROLLER_NUMBERS.includes(event.number) || event.number >= FIRST_MODE_NUMBER
      );
    case 'osc':
      return /volume|gain|fader$/i.test(event.oscAddress);
    case 'sysex': {
      const hex = formatHex(getSysexTemplate(event).bytes.map(({ constant }) => constant));
      return PROTECTED_SYSEX_PATTERNS.some((pattern) => pattern.test(hex));
    }
    default:
      return false;
  }
}

/** Whether `module` is a sound parameter that is neither a volume nor a program. */
export function canRandomize(module: ControlModule): boolean {
  const isSelector = module.kind === 'keyswitch' || Boolean(module.exclusiveGroup);
  return (
    hasStoredValue(module) &&
    !isSelector &&
    module.morphPresetIds === undefined &&
    module.events.some((event) => isRecallableEvent(module, event)) &&
    !module.events.some(isProtectedEvent) &&
    !PROTECTED_NAME_PATTERN.test(module.label)
  );
}

export function isRandomized(module: ControlModule): boolean {
  return !module.isExcludedFromRandomize && !module.isExcludedFromPresets && canRandomize(module);
}

/**
 * Moves `position` the share `amount` (0..1) of the way to a random one. Switches and named values
 * have no "nearby", so `amount` is their chance of being drawn anew.
 */
export function getRandomPosition(
  module: ControlModule,
  position: number,
  amount: number,
  getRandom: () => number
): number {
  if (isToggle(module)) return getRandom() < amount ? Math.round(getRandom()) : position;
  const randomIndex = Math.floor(getRandom() * getIncrementCount(module));
  if (hasStepList(module)) {
    return getRandom() < amount ? getStepPosition(module, randomIndex) : position;
  }
  const index = getStepIndex(module, position);
  const nextIndex = Math.round(index + (randomIndex - index) * amount);
  return nextIndex === index ? position : getStepPosition(module, nextIndex);
}
