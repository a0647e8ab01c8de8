import { createFakeWindows } from '@dev/windows.fake';
import { createManualClock } from '@tests/manualClock';
import { createMidiTransportMock } from '@tests/nativeModuleMocks';
import { createNativeTimers } from '../createNativeTimers';
import { createPacketReceiver } from '../createPacketReceiver';

const NATIVE_OFFSET_MS = 5_000;
const TICK = Uint8Array.of(0xf8);

function startTimers() {
  const baseClock = createManualClock();
  const native = createMidiTransportMock();
  native.getUptimeMs.mockImplementation(() => baseClock.getTimeMs() + NATIVE_OFFSET_MS);
  const packets = createPacketReceiver(native);
  const timers = createNativeTimers(native, packets, createFakeWindows(), baseClock);
  baseClock.advance(100);
  return { ...timers, native, packets };
}

test('converts the due time of a message to the native clock', () => {
  const { sendMidiAt, native } = startTimers();
  sendMidiAt('synth', TICK, 120.5);
  expect(native.scheduleMidi).toHaveBeenCalledWith(1, 5_120.5, 'synth', TICK);
});

test('reports a message that the native queue has already sent', () => {
  const { sendMidiAt, native } = startTimers();
  native.cancelTask.mockReturnValue(false);
  expect(sendMidiAt('synth', TICK, 120)()).toBe(false);
});

test('runs a precise timer when the native one is due', () => {
  const { clock, native } = startTimers();
  const callback = jest.fn();
  clock.startPreciseTimer(callback, 20);
  expect(native.scheduleTimer).toHaveBeenCalledWith(1, 5_120);
  native.emit('onTimerDue', { taskId: 1 });
  expect(callback).toHaveBeenCalledTimes(1);
});

test('ignores the event of a timer that was cancelled meanwhile', () => {
  const { clock, native } = startTimers();
  const callback = jest.fn();
  clock.startPreciseTimer(callback, 20)();
  native.emit('onTimerDue', { taskId: 1 });
  expect(callback).not.toHaveBeenCalled();
});

test('gives the native arrival time only while its packet is delivered', () => {
  const { clock, native, packets } = startTimers();
  const timesMs = [];
  packets.receivePackets('synth', () => timesMs.push(clock.getArrivalTimeMs()));
  native.deliverPacket({ source: 'synth', bytes: TICK, arrivalMs: 5_070 });
  expect([...timesMs, clock.getArrivalTimeMs()]).toEqual([70, 100]);
});
