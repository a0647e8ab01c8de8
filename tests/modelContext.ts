import { createModelContext } from '@/core/runtime/createModelContext';
import { createMessageOutput } from '@/core/runtime/output/createMessageOutput';
import { formatHex } from '@/core/protocols/midi/hex';
import { DEFAULT_MIDI_ROUTE_ID, DEFAULT_OSC_ROUTE_ID } from '@/core/runtime/routes/routeIds';
import { createManualClock } from './manualClock';

/** A connected DeviceContext with the real throttle. Timers fire on 17 ms frames. */
export function createTestContext() {
  const clock = createManualClock(17);
  const sentMidi: string[] = [];
  const sentNotes: string[] = [];
  const sentOsc: Uint8Array[] = [];
  const midi = createMessageOutput(clock, (message) => sentMidi.push(formatHex(message)));
  const notes = createMessageOutput(clock, (message) => sentNotes.push(formatHex(message)));
  const osc = createMessageOutput(clock, (packet) => sentOsc.push(packet));
  for (const output of [midi, notes, osc]) output.setConnected(true);
  const getOutput = (routeId: string) =>
    ({ [DEFAULT_MIDI_ROUTE_ID]: midi, [DEFAULT_OSC_ROUTE_ID]: osc })[routeId] ?? notes;
  return {
    context: { ...createModelContext(clock, getOutput), midi, osc },
    clock,
    sentMidi,
    sentNotes,
    sentOsc,
  };
}
