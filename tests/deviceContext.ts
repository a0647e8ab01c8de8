import { createMessageOutput } from '@/core/runtime/output/createMessageOutput';
import { formatHex } from '@/core/protocols/midi/hex';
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
  return { context: { clock, midi, notes, osc }, clock, sentMidi, sentNotes, sentOsc };
}
