import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';

/** The module's own events, followed by those of its keyswitch entries. */
export function listModuleEvents(module: ControlModule): ControlEvent[] {
  if (!module.keyswitch) return module.events;
  return [...module.events, ...module.keyswitch.entries.flatMap((entry) => entry.events)];
}
