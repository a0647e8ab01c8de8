import { TOUCH_TRIGGERS } from '@/core/moduleKinds/sharedMembers';
import type { EventTrigger } from '@/core/eventTypes/eventSchema';

export const KEYSWITCH_ENTRY_TRIGGERS: readonly EventTrigger[] = TOUCH_TRIGGERS;

export function isTouchTrigger(trigger: EventTrigger): boolean {
  return trigger === 'press' || trigger === 'release';
}
