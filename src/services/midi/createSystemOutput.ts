import type { OpenOutput } from '@/core/runtime/ports';
import type { MidiTransportModule } from '@modules/midi-transport/MidiTransportModule';
import type { NativeTimers } from '../createNativeTimers';

/** The size of one Core MIDI packet. Longer SysEx is sent as consecutive chunks. */
const MAX_CHUNK_BYTES = 256;

/** An open endpoint that can be given to other apps while this one is in the background. */
export interface SystemOutput extends OpenOutput {
  suspend: () => void;
  /** Opens the endpoint again, then sends what waited for that. Rejects when it cannot be opened. */
  resume: () => Promise<void>;
}

/** `handle` must be open. */
export function createSystemOutput(
  native: MidiTransportModule,
  timers: NativeTimers,
  handle: string
): SystemOutput {
  let status: 'open' | 'suspended' | 'resuming' | 'closed' = 'open';
  const waitingMessages: Uint8Array[] = [];

  function send(bytes: Uint8Array): void {
    if (status === 'resuming') waitingMessages.push(bytes);
    if (status !== 'open') return;
    if (bytes.length <= MAX_CHUNK_BYTES) return native.sendMidi(handle, bytes);
    for (let offset = 0; offset < bytes.length; offset += MAX_CHUNK_BYTES) {
      native.sendMidi(handle, bytes.slice(offset, offset + MAX_CHUNK_BYTES));
    }
  }

  function closeEndpoint(nextStatus: 'suspended' | 'closed'): void {
    if (status === 'open') void native.closeEndpoint(handle);
    if (status !== 'closed') status = nextStatus;
    waitingMessages.length = 0;
  }

  let opening: Promise<void> | undefined;
  async function reopenEndpoint(): Promise<void> {
    await native.openEndpoint(handle).finally(() => (opening = undefined));
    if (status !== 'resuming') return native.closeEndpoint(handle);
    status = 'open';
    waitingMessages.splice(0).forEach(send);
  }

  return {
    send,
    enqueue: (bytes, dueMs) =>
      status === 'open' ? timers.sendMidiAt(handle, bytes, dueMs) : undefined,
    close: () => closeEndpoint('closed'),
    suspend: () => closeEndpoint('suspended'),
    async resume() {
      if (status !== 'suspended') return;
      status = 'resuming';
      await (opening ??= reopenEndpoint());
    },
  };
}
