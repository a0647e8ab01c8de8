/** One controller's clock: it sends to the chosen destinations, or follows one of them. */

import { deepEqual } from 'fast-equals';

import type { Clock } from '@/core/common/clock';
import type { Hold } from '@/core/common/Hold';
import { createListeners } from '@/core/common/listeners';
import {
  DEFAULT_TEMPO_BPM,
  type MidiClock,
  type MidiClockState,
  TEMPO_RANGE_MESSAGE,
  tempoSchema,
} from '@/core/common/tempo';
import { CLOCK_START, CLOCK_STOP } from '@/core/protocols/midi/clockMessages';
import type { MessageOutput } from '../output/MessageOutput';
import type { RouteId } from '../routes/routeIds';
import type { Scheduler } from '../scheduler';
import { createClockFollower } from './clockFollower';
import type { ClockRouting } from './clockRouting';
import { createTapCounter } from './tapTempo';
import { createTickSender } from './tickSender';

const START_MESSAGES = [Uint8Array.of(CLOCK_START)];
const STOP_MESSAGES = [Uint8Array.of(CLOCK_STOP)];
/** A receiver needs at least 1 ms between Start and the tick of the first beat. */
const FIRST_TICK_DELAY_MS = 2;

/** What the runtime needs beyond `MidiClock`. */
export interface ManagedMidiClock extends MidiClock {
  setRouting: (routing: ClockRouting) => void;
  /** Off screen the clock is stopped and sends no ticks. */
  setOnScreen: (isOnScreen: boolean) => void;
  /** Like `stop`, but sends nothing unless the clock runs. */
  release: () => void;
  receiveMidi: (message: Uint8Array, routeId: RouteId) => void;
}

export function createMidiClock(
  clock: Clock,
  scheduler: Scheduler,
  getOutput: (routeId: RouteId) => MessageOutput
): ManagedMidiClock {
  const changes = createListeners();
  const ticks = createTickSender(clock, scheduler.createGroup(), getOutput);
  const countTap = createTapCounter();
  // Stop is registered as the release of Start, so a port that is lost or left still gets it.
  const startHolds = new Map<RouteId, Hold>();
  let routing: ClockRouting = { receiverRouteIds: [], continuousRouteIds: [] };
  let isOnScreen = true;
  let state: MidiClockState = {
    tempoBpm: DEFAULT_TEMPO_BPM,
    isRunning: false,
    mode: 'internal',
    receiverCount: 0,
  };

  function updateState(fields: Partial<MidiClockState>): void {
    const nextState = { ...state, ...fields };
    if (deepEqual(nextState, state)) return;
    if (nextState.tempoBpm !== state.tempoBpm) ticks.setTempo(nextState.tempoBpm);
    state = nextState;
    changes.emit();
  }

  const follower = createClockFollower(clock, {
    onTempo: (tempoBpm) => updateState({ tempoBpm, mode: 'following' }),
    onStop: () => updateState({ isRunning: false }),
    onPosition(tickIndex, timeMs) {
      ticks.locate(tickIndex, timeMs);
      if (!state.isRunning) updateState({ isRunning: true });
    },
    onLoss: () => updateState({ mode: 'waiting', isRunning: false }),
  });

  const isInternal = (): boolean => state.mode === 'internal';

  function updateTickRoutes(): void {
    const routeIds = state.isRunning ? routing.receiverRouteIds : routing.continuousRouteIds;
    ticks.setRoutes(isOnScreen ? routeIds : []);
  }

  function releaseStartHolds(isReleased: (routeId: RouteId) => boolean): void {
    for (const [routeId, hold] of startHolds) {
      if (!isReleased(routeId)) continue;
      startHolds.delete(routeId);
      hold.release();
    }
  }

  function release(): void {
    if (!isInternal()) return;
    updateState({ isRunning: false });
    updateTickRoutes();
    releaseStartHolds(() => true);
  }

  function setTempo(tempoBpm: number): string | undefined {
    if (!tempoSchema.safeParse(tempoBpm).success) return TEMPO_RANGE_MESSAGE;
    if (isInternal()) updateState({ tempoBpm });
    return undefined;
  }

  return {
    start() {
      if (!isInternal() || !isOnScreen) return;
      release();
      ticks.setRoutes([]);
      for (const routeId of routing.receiverRouteIds) {
        startHolds.set(routeId, getOutput(routeId).sendHeld(START_MESSAGES, STOP_MESSAGES));
      }
      ticks.locate(0, clock.getTimeMs() + FIRST_TICK_DELAY_MS);
      ticks.setRoutes(routing.receiverRouteIds);
      updateState({ isRunning: true });
    },
    stop() {
      // A device that was started on its own panel stops too.
      const otherRouteIds = routing.receiverRouteIds.filter((routeId) => !startHolds.has(routeId));
      release();
      if (isOnScreen) for (const routeId of otherRouteIds) getOutput(routeId).send(STOP_MESSAGES);
    },
    tap() {
      const tempoBpm = countTap(clock.getTimeMs());
      if (tempoBpm !== undefined) setTempo(tempoBpm);
    },
    setTempo,
    getState: () => state,
    onChange: changes.subscribe,
    getBeatPosition: ticks.getBeatPosition,
    release,
    setRouting(nextRouting) {
      const hasNewSource = nextRouting.sourceRouteId !== routing.sourceRouteId;
      routing = nextRouting;
      if (hasNewSource) {
        follower.reset();
        const mode = routing.sourceRouteId === undefined ? 'internal' : 'waiting';
        updateState({ mode, isRunning: false });
      }
      updateTickRoutes();
      releaseStartHolds((routeId) => !routing.receiverRouteIds.includes(routeId));
      updateState({ receiverCount: routing.receiverRouteIds.length });
    },
    setOnScreen(nextIsOnScreen) {
      isOnScreen = nextIsOnScreen;
      if (isOnScreen) updateTickRoutes();
      else release();
    },
    receiveMidi(message, routeId) {
      if (routeId !== routing.sourceRouteId) return;
      follower.receive(message, clock.getArrivalTimeMs());
    },
  };
}
