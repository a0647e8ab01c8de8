import type { CancelTimer } from '@/core/common/clock';
import { carriesValue } from '@/core/document/eventProperties';
import type { ControlEvent, EventType } from '@/core/document/eventSchema';
import { isTouchTrigger } from '@/core/document/eventTriggers';
import { encodeEvent, encodeEventOff } from './encodeEvent';
import { isRelativeEvent } from './eventPlayer';
import type { EventScope } from './eventValues';
import { getPosition, type ModuleState } from './moduleState';
import { isToggle, selectEventPositions } from './moduleValues';
import type { InputDependencies } from './valueInput';

/** About what a 5-pin MIDI cable carries: 3,125 bytes per second. */
const MESSAGES_PER_MS = 1;
const BATCH_INTERVAL_MS = 10;
/** Sizes the first batch, and caps the one after a late timer. */
const MAX_BATCH_MS = 50;

/** Types that start something instead of setting a value. */
const ACTION_TYPES: readonly EventType[] = ['note', 'mmc', 'realtime'];

/** Sends the current values of many modules, no faster than hardware takes them. */
export interface ValueSender {
  /** Each module is sent with the value that it has when its turn comes. */
  sendStates: (states: readonly ModuleState[], options?: { skipsPrograms: boolean }) => void;
  cancel: () => void;
}

function listCurrentEvents({ module, selectedIndex = -1 }: ModuleState): readonly ControlEvent[] {
  return module.keyswitch ? (module.keyswitch.entries[selectedIndex]?.events ?? []) : module.events;
}

function encodeCurrentValue(
  state: ModuleState,
  event: ControlEvent,
  scope: EventScope
): Uint8Array[] {
  const { module } = state;
  if (ACTION_TYPES.includes(event.type)) return [];
  if (module.keyswitch || (isToggle(module) && getPosition(state) > 0)) {
    return event.trigger === 'release' ? [] : encodeEvent(event, scope, [1]);
  }
  if (isToggle(module)) {
    if (event.trigger === 'release') return encodeEvent(event, scope, [0]);
    return encodeEventOff(event, scope);
  }
  const isRelative = module.isEndless === true && isRelativeEvent(event);
  if (isTouchTrigger(event.trigger) || isRelative || !carriesValue(event)) return [];
  return encodeEvent(event, scope, selectEventPositions(module, event, state.positions));
}

/**
 * A Program Change goes first because it replaces every other value. Toggles that are off come
 * next, so that the lit member of an exclusive group has the last word on a shared address.
 */
function getSendRank(state: ModuleState): number {
  if (listCurrentEvents(state).some((event) => event.type === 'programChange')) return 0;
  return isToggle(state.module) && getPosition(state) === 0 ? 1 : 2;
}

export function createValueSender({ context, registry, player }: InputDependencies): ValueSender {
  const { clock } = context;
  const queuedStates = new Set<ModuleState>();
  let skipsPrograms = false;
  let cancelTimer: CancelTimer | undefined;

  function sendState(state: ModuleState): number {
    const source = registry.createSource(state, listCurrentEvents(state));
    return player.sendEncoded(source, (event) =>
      skipsPrograms && event.type === 'programChange'
        ? []
        : encodeCurrentValue(state, event, source)
    );
  }

  // The batch is sized by the elapsed time, because a phone's timers fire only once per frame.
  function sendBatch(elapsedMs: number): void {
    let remainingCount = Math.min(elapsedMs, MAX_BATCH_MS) * MESSAGES_PER_MS;
    for (const state of queuedStates) {
      if (remainingCount <= 0) break;
      queuedStates.delete(state);
      state.isQueuedForSend = false;
      remainingCount -= sendState(state);
    }
    const startMs = clock.getTimeMs();
    cancelTimer =
      queuedStates.size > 0
        ? clock.startTimer(() => sendBatch(clock.getTimeMs() - startMs), BATCH_INTERVAL_MS)
        : undefined;
  }

  return {
    sendStates(states, options) {
      skipsPrograms = options?.skipsPrograms ?? false;
      const statesByRank: ModuleState[][] = [[], [], []];
      for (const state of new Set([...states, ...queuedStates])) {
        state.isQueuedForSend = true;
        statesByRank[getSendRank(state)]?.push(state);
      }
      queuedStates.clear();
      for (const state of statesByRank.flat()) queuedStates.add(state);
      if (!cancelTimer) sendBatch(MAX_BATCH_MS);
    },
    cancel() {
      cancelTimer?.();
      cancelTimer = undefined;
      for (const state of queuedStates) state.isQueuedForSend = false;
      queuedStates.clear();
    },
  };
}
