/** Members that several definitions have in common. */

import { createEvent } from '@/core/eventTypes/createEvent';
import type { ControlEvent, EventTrigger } from '@/core/eventTypes/eventSchema';
import type { Size } from '@/core/surface/geometry';
import type { ModuleKindDefinition } from './ModuleKindDefinition';
import type { ControlModule } from './moduleSchema';
import { formatPosition, getPositionReadout } from './valueText';

/** MIDI 1.0 gives CC 14 to 31 no meaning, so they have no side effect. */
const FIRST_UNDEFINED_CC = 14;

export const TOUCH_TRIGGERS: readonly EventTrigger[] = ['press', 'release'];

/** One CC event for each of `triggers`, on consecutive numbers. */
export function createCcFields(
  createId: () => string,
  triggers: readonly EventTrigger[] = ['change']
): { events: ControlEvent[] } {
  const events = triggers.map((trigger, index) =>
    createEvent(createId(), 'cc', { trigger, number: FIRST_UNDEFINED_CC + index })
  );
  return { events };
}

export const getCellSide = (_module: ControlModule, cell: Size): number =>
  Math.min(cell.width, cell.height);

/** A module with `hasSpringReturn` is at its default whenever no finger is on it. */
export const keepsPosition = (module: ControlModule): boolean => !module.hasSpringReturn;

/** A kind that a finger moves to one position. */
export const SINGLE_POSITION_MEMBERS = {
  triggers: ['change', ...TOUCH_TRIGGERS],
  axisTriggers: [],
  createPlayableFields: (createId: () => string) => createCcFields(createId),
  isMomentary: () => false,
  hasStoredValue: keepsPosition,
  canTypeValue: keepsPosition,
  formatPosition,
  getReadout: getPositionReadout,
  getTargetSide: getCellSide,
} satisfies Partial<ModuleKindDefinition>;

/** A kind that keeps no value of its own. */
export const VALUELESS_MEMBERS = {
  axisTriggers: [],
  hasStoredValue: () => false,
  canTypeValue: () => false,
  formatPosition,
  getReadout: getPositionReadout,
} satisfies Partial<ModuleKindDefinition>;
