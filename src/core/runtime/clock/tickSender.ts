/** Keeps the timeline of a clock, and schedules its ticks. */

import type { CancelTimer, Clock } from '@/core/common/clock';
import { DEFAULT_TEMPO_BPM } from '@/core/common/tempo';
import { getTickIntervalMs, TICKS_PER_BEAT } from '@/core/protocols/midi/clockMessages';
import { TIMING_CLOCK } from '@/core/protocols/midi/messages';
import type { MessageOutput } from '../output/MessageOutput';
import type { RouteId } from '../routes/routeIds';
import { LOOKAHEAD_MS, type TaskGroup } from '../scheduler';

const TICK_MESSAGES = [Uint8Array.of(TIMING_CLOCK)];
/** With a display frame on top, the ports always hold more than 400 ms of ticks. */
const REFILL_INTERVAL_MS = 50;
/** Receivers count ticks, so late ones are still sent. After a longer stall they are skipped. */
const MAX_CATCH_UP_MS = 1_000;

export interface TickSender {
  /** Without routes it schedules nothing, and only the position moves on. */
  setRoutes: (routeIds: readonly RouteId[]) => void;
  /** Applies from the next tick, which keeps its time, so none is lost or doubled. */
  setTempo: (tempoBpm: number) => void;
  /** Drops the scheduled ticks, and puts the tick with `tickIndex` at `timeMs`. */
  locate: (tickIndex: number, timeMs: number) => void;
  getBeatPosition: () => number;
}

export function createTickSender(
  clock: Clock,
  group: TaskGroup,
  getOutput: (routeId: RouteId) => MessageOutput
): TickSender {
  let routeIds: readonly RouteId[] = [];
  let intervalMs = getTickIntervalMs(DEFAULT_TEMPO_BPM);
  // Each due time is computed from the origin, so rounding errors do not add up.
  let origin = { tickIndex: 0, timeMs: clock.getTimeMs() };
  let nextTickIndex = 0;
  let firstUnsentIndex = 0;
  let cancelRefill: CancelTimer | undefined;

  const getDueMs = (tickIndex: number): number =>
    origin.timeMs + (tickIndex - origin.tickIndex) * intervalMs;
  const getTickPosition = (): number =>
    origin.tickIndex + (clock.getTimeMs() - origin.timeMs) / intervalMs;

  function skipPastTicks(): void {
    nextTickIndex = firstUnsentIndex = Math.max(nextTickIndex, Math.ceil(getTickPosition()));
  }

  function scheduleTick(tickIndex: number, routeId: RouteId): void {
    group.schedule({
      dueMs: getDueMs(tickIndex),
      routeId,
      messages: TICK_MESSAGES,
      run(unsentMessages) {
        firstUnsentIndex = tickIndex + 1;
        // Even an empty `send` would flush the throttle.
        if (unsentMessages.length > 0) getOutput(routeId).send(unsentMessages);
      },
    });
  }

  function scheduleTicks(): void {
    cancelRefill?.();
    if (routeIds.length === 0) return;
    const timeMs = clock.getTimeMs();
    if (getDueMs(nextTickIndex) < timeMs - MAX_CATCH_UP_MS) skipPastTicks();
    for (; getDueMs(nextTickIndex) <= timeMs + LOOKAHEAD_MS; nextTickIndex++) {
      for (const routeId of routeIds) scheduleTick(nextTickIndex, routeId);
    }
    cancelRefill = clock.startTimer(scheduleTicks, REFILL_INTERVAL_MS);
  }

  /** Takes back the ticks that are not due yet, so that they can be scheduled anew. */
  function withdrawTicks(): void {
    group.runDueTasks();
    group.cancel();
    nextTickIndex = firstUnsentIndex;
    if (routeIds.length === 0) skipPastTicks();
  }

  return {
    setRoutes(nextRouteIds) {
      withdrawTicks();
      routeIds = nextRouteIds;
      scheduleTicks();
    },
    setTempo(tempoBpm) {
      withdrawTicks();
      const tickIndex = routeIds.length > 0 ? nextTickIndex : getTickPosition();
      origin = { tickIndex, timeMs: getDueMs(tickIndex) };
      intervalMs = getTickIntervalMs(tempoBpm);
      scheduleTicks();
    },
    locate(tickIndex, timeMs) {
      group.cancel();
      origin = { tickIndex, timeMs };
      nextTickIndex = firstUnsentIndex = tickIndex;
      scheduleTicks();
    },
    getBeatPosition: () => Math.max(0, getTickPosition()) / TICKS_PER_BEAT,
  };
}
