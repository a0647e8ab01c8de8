import type { Clock } from '@/core/common/clock';
import { createMidiClock, type ManagedMidiClock } from './clock/midiClock';
import type { ModelContext } from './ControllerModel';
import type { TimedOutput } from './output/MessageOutput';
import { DEFAULT_MIDI_ROUTE_ID, DEFAULT_OSC_ROUTE_ID, type RouteId } from './routes/routeIds';
import { createScheduler } from './scheduler';

export function createModelContext(
  clock: Clock,
  getOutput: (routeId: RouteId) => TimedOutput
): ModelContext & { midiClock: ManagedMidiClock } {
  const scheduler = createScheduler(clock, getOutput);
  return {
    clock,
    midi: getOutput(DEFAULT_MIDI_ROUTE_ID),
    osc: getOutput(DEFAULT_OSC_ROUTE_ID),
    getOutput,
    scheduler,
    midiClock: createMidiClock(clock, scheduler, getOutput),
  };
}
