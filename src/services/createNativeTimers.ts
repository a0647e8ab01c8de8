import type { Clock } from '@/core/common/clock';
import type { WithdrawMessage } from '@/core/runtime/ports';
import type { MidiTransportModule } from '@modules/midi-transport/MidiTransportModule';
import type { PacketReceiver } from './createPacketReceiver';
import type { WindowService } from './windows/WindowService';

const OFFSET_SAMPLE_COUNT = 5;

/** The native module's timer queue, with every time on the scale of `clock`. */
export interface NativeTimers {
  /** `baseClock`, with the native precise timer and the native arrival times. */
  clock: Clock;
  sendMidiAt: (handle: string, bytes: Uint8Array, dueMs: number) => WithdrawMessage;
}

export function createNativeTimers(
  native: MidiTransportModule,
  packets: PacketReceiver,
  windows: Pick<WindowService, 'onActiveChange'>,
  baseClock: Clock
): NativeTimers {
  const callbacksByTaskId = new Map<number, () => void>();
  let lastTaskId = 0;

  /**
   * Native time minus `baseClock` time. Each sample is too small by the time between its two
   * readings, so the largest is the best, and a task that is due here is also due natively.
   */
  function measureOffsetMs(): number {
    const readOffsetMs = (): number => native.getUptimeMs() - baseClock.getTimeMs();
    return Math.max(...Array.from({ length: OFFSET_SAMPLE_COUNT }, readOffsetMs));
  }

  let offsetMs = measureOffsetMs();
  // One of the two clocks may stand still while the device sleeps.
  windows.onActiveChange(() => (offsetMs = measureOffsetMs()));

  native.addListener('onTimerDue', ({ taskId }) => {
    const callback = callbacksByTaskId.get(taskId);
    callbacksByTaskId.delete(taskId);
    callback?.();
  });

  return {
    clock: {
      ...baseClock,
      startPreciseTimer(callback, delayMs) {
        const taskId = ++lastTaskId;
        callbacksByTaskId.set(taskId, callback);
        native.scheduleTimer(taskId, baseClock.getTimeMs() + delayMs + offsetMs);
        return () => {
          if (callbacksByTaskId.delete(taskId)) native.cancelTask(taskId);
        };
      },
      getArrivalTimeMs() {
        const packet = packets.getCurrentPacket();
        return packet ? packet.arrivalMs - offsetMs : baseClock.getTimeMs();
      },
    },
    sendMidiAt(handle, bytes, dueMs) {
      const taskId = ++lastTaskId;
      native.scheduleMidi(taskId, dueMs + offsetMs, handle, bytes);
      return () => native.cancelTask(taskId);
    },
  };
}
