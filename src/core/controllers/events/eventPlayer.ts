import { carriesValue, isRelativeEvent } from '@/core/eventTypes/eventProperties';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { isTouchTrigger } from '@/core/document/events/eventTriggers';
import type { Hold } from '@/core/runtime/output/MessageOutput';
import type { ModelContext } from '@/core/runtime/ControllerModel';
import { getEventRouteId, type RouteId } from '@/core/runtime/routes/routeIds';
import { createDelayQueue } from './delayQueue';
import { encodeEvent, encodeEventOff, encodeEventTicks } from '@/core/eventTypes/encodeEvent';
import { getEventAddress } from '@/core/eventTypes/eventAddress';
import type { EventScope } from '@/core/eventTypes/eventValues';
import { type ActionOrigin, type ActionRunner, createActionRunner } from '../actions/actionRunner';
import { type ActionBatch, createActionPlayer } from './actionPlayer';
import { resolveValueEvents, type ValueEvent } from './valueEvents';

type Messages = readonly Uint8Array[];

/** An ordered event list with what its events inherit. */
export interface EventSource extends EventScope, ActionOrigin {
  events: readonly ControlEvent[];
}

/** Returns the positions at which an event is to be sent. */
export type PositionSelector = (event: ControlEvent) => readonly number[];

export type SendListener<TSource> = (
  source: TSource,
  event: ControlEvent,
  messages: Messages,
  routeId: RouteId
) => void;

/**
 * Sends event lists in order. An event's `delayMs` counts from the event before it, so it also
 * delays those after it.
 */
export interface EventPlayer<TSource extends EventSource = EventSource> {
  /**
   * A momentary press: sends the `press` and `change` events at `position`, 1 by default. The
   * hold ends the notes, turns the `change` events off and sends the `release` events.
   */
  press: (source: TSource, position?: number) => Hold;
  /** Like `press`, but only the notes are held, so nothing else is undone by a release. */
  latch: (source: TSource) => Hold;
  /** Turns the `change` events off and sends the `release` events. Pass the hold of `latch`. */
  unlatch: (source: TSource, latchHold: Hold | undefined) => void;
  /** Sends values through the throttle. A note is struck and ended at once. */
  sendValues: (source: TSource, positions: readonly number[]) => void;
  /** Like `sendValues`, for one resolved event. The events of one change share `batch`. */
  sendValue: (
    batch: ActionBatch & { origin: TSource },
    valueEvent: ValueEvent,
    positions: readonly number[]
  ) => void;
  /** Sends `tickCount` to the relative events. */
  sendTicks: (source: TSource, tickCount: number) => void;
  /** Sends nothing now. The hold sends the selected values, as a spring control does. */
  holdValues: (source: TSource, selectPositions: PositionSelector) => Hold;
  /** Sends what `encode` returns for each event, unthrottled. Returns the count of messages. */
  sendEncoded: (source: TSource, encode: (event: ControlEvent) => Messages) => number;
  /** Sends the delayed events now, in order. */
  flushDelayed: () => void;
  /** Drops the delayed events of `routeId`, or of every route. Delayed releases are sent now. */
  cancelDelayed: (routeId?: RouteId) => void;
}

const runRelease = (release: () => void): void => release();

function combineReleases(releases: (() => void)[]): Hold {
  return { release: () => releases.splice(0).forEach(runRelease) };
}

/** Calls `visit` for the sending events that `isIncluded` accepts. Returns the last delay. */
function visitEvents(
  source: EventSource,
  isIncluded: (event: ControlEvent) => boolean,
  visit: (event: ControlEvent, delayMs: number) => void
): number {
  let delayMs = 0;
  // Every touch passes here. Without a JIT, an iterator allocates for each element.
  for (let index = 0; index < source.events.length; index++) {
    const event = source.events[index];
    if (!event?.sends || !isIncluded(event)) continue;
    delayMs += event.delayMs ?? 0;
    visit(event, delayMs);
  }
  return delayMs;
}

const isOnEvent = ({ trigger }: ControlEvent): boolean =>
  trigger === 'press' || trigger === 'change';
const isReleaseEvent = (event: ControlEvent): boolean => event.trigger === 'release';
const isValueEvent = (event: ControlEvent): boolean => !isTouchTrigger(event.trigger);

/** `onSend` is told of every absolute value that is sent, so that other controls can follow it. Without `actionRunner`, actions do nothing. */
export function createEventPlayer<TSource extends EventSource = EventSource>(
  context: ModelContext,
  onSend?: SendListener<TSource>,
  actionRunner: ActionRunner = createActionRunner(() => ({}))
): EventPlayer<TSource> {
  const { clock, getOutput } = context;
  const queue = createDelayQueue(context);
  const actions = createActionPlayer(actionRunner, queue);

  /** Sends `onMessages` after `delayMs`. Returns a function that schedules `offMessages`. */
  function holdMessages(
    source: TSource,
    event: ControlEvent,
    onMessages: Messages,
    offMessages: Messages,
    delayMs: number
  ): (releaseDelayMs: number) => void {
    const routeId = getEventRouteId(event);
    let hold: Hold | undefined;
    queue.schedule(
      (unsentMessages) => {
        hold = getOutput(routeId).sendHeld(unsentMessages, offMessages);
        onSend?.(source, event, onMessages, routeId);
      },
      delayMs,
      routeId,
      onMessages
    );
    return (releaseDelayMs) =>
      queue.scheduleRelease(
        () => {
          hold?.release();
          onSend?.(source, event, offMessages, routeId);
        },
        releaseDelayMs,
        routeId
      );
  }

  /** Holds an event for as long as the control is on: both edges have the same delay. */
  function holdEvent(source: TSource, event: ControlEvent, position: number, delayMs: number) {
    const onMessages = encodeEvent(event, source, [position]);
    const offMessages = encodeEventOff(event, source);
    const release = holdMessages(source, event, onMessages, offMessages, delayMs);
    return () => release(delayMs);
  }

  function sendOnce(
    source: TSource,
    event: ControlEvent,
    messages: Messages,
    delayMs: number
  ): void {
    const offMessages = event.type === 'note' ? encodeEventOff(event, source) : [];
    if (offMessages.length > 0 && messages[0]?.[2]) {
      holdMessages(source, event, messages, offMessages, delayMs)(delayMs);
      return;
    }
    const routeId = getEventRouteId(event);
    const isSysexValue =
      event.type === 'sysex' && event.valueMode === 'direct' && carriesValue(event);
    const key = isSysexValue ? getEventAddress(event, source.baseChannel) : undefined;
    queue.schedule(
      (unsentMessages) => {
        getOutput(routeId).send(unsentMessages, key);
        onSend?.(source, event, messages, routeId);
      },
      delayMs,
      routeId,
      messages
    );
  }

  /** The `release` events are registered at the press, so that a reconnect can still send them. */
  function holdReleaseEvent(source: TSource, event: ControlEvent): (delayMs: number) => void {
    const messages = encodeEvent(event, source, [0]);
    if (event.type === 'note' && messages[0]?.[2]) {
      return (delayMs) => sendOnce(source, event, messages, delayMs);
    }
    return holdMessages(source, event, [], messages, 0);
  }

  const sendValue: EventPlayer<TSource>['sendValue'] = (batch, valueEvent, positions) => {
    const { event, delayMs, routeId, scale, throttleKey } = valueEvent;
    if (event.type === 'action') return actions.fire(batch, event, positions[0] ?? 0, delayMs);
    const source = batch.origin;
    const messages = encodeEvent(event, source, positions, scale);
    if (throttleKey === undefined) return sendOnce(source, event, messages, delayMs);
    queue.schedule(
      () => {
        getOutput(routeId).sendAbsolute(throttleKey, messages);
        onSend?.(source, event, messages, routeId);
      },
      delayMs,
      routeId
    );
  };

  return {
    press(source, position = 1) {
      const releases: (() => void)[] = [];
      const batch = { origin: source };
      const releaseBatch = { origin: source };
      const lastDelayMs = visitEvents(source, isOnEvent, (event, delayMs) => {
        if (event.type === 'action') {
          const release = actions.hold(batch, event, position, delayMs);
          releases.push(() => release(releaseBatch));
        } else {
          releases.push(holdEvent(source, event, position, delayMs));
        }
      });
      const pressEndMs = clock.getTimeMs() + lastDelayMs;
      visitEvents(source, isReleaseEvent, (event, delayMs) => {
        const release =
          event.type === 'action'
            ? (releaseDelayMs: number) => actions.fire(releaseBatch, event, 0, releaseDelayMs)
            : holdReleaseEvent(source, event);
        releases.push(() => release(Math.max(0, pressEndMs - clock.getTimeMs()) + delayMs));
      });
      return combineReleases(releases);
    },

    latch(source) {
      const releases: (() => void)[] = [];
      const batch = { origin: source };
      visitEvents(source, isOnEvent, (event, delayMs) => {
        if (event.type === 'action') actions.fire(batch, event, 1, delayMs);
        else if (event.type === 'note') releases.push(holdEvent(source, event, 1, delayMs));
        else sendOnce(source, event, encodeEvent(event, source, [1]), delayMs);
      });
      return combineReleases(releases);
    },

    unlatch(source, latchHold) {
      latchHold?.release();
      const batch = { origin: source };
      const lastDelayMs = visitEvents(source, isOnEvent, (event, delayMs) => {
        const isEndedByHold = event.type === 'note' && latchHold !== undefined;
        if (event.type === 'action') actions.turnOff(batch, event, delayMs);
        else if (!isEndedByHold) sendOnce(source, event, encodeEventOff(event, source), delayMs);
      });
      visitEvents(source, isReleaseEvent, (event, delayMs) => {
        if (event.type === 'action') actions.fire(batch, event, 0, lastDelayMs + delayMs);
        else sendOnce(source, event, encodeEvent(event, source, [0]), lastDelayMs + delayMs);
      });
    },

    sendValues(source, positions) {
      const batch = { origin: source };
      for (const valueEvent of resolveValueEvents(source.events, source)) {
        sendValue(batch, valueEvent, positions);
      }
    },

    sendValue,

    sendTicks(source, tickCount) {
      visitEvents(source, isValueEvent, (event, delayMs) => {
        if (!isRelativeEvent(event)) return;
        const routeId = getEventRouteId(event);
        const encode = (sum: number): Messages => encodeEventTicks(event, source, sum);
        queue.schedule(
          () => getOutput(routeId).sendRelative(event, tickCount, encode),
          delayMs,
          routeId
        );
      });
    },

    holdValues(source, selectPositions) {
      const batch = { origin: source };
      const releases: (() => void)[] = [];
      visitEvents(source, isValueEvent, (event, delayMs) => {
        const positions = selectPositions(event);
        if (event.type === 'action') {
          releases.push(() => actions.returnTo(batch, event, positions[0] ?? 0, delayMs));
          return;
        }
        if (event.type === 'note' || !carriesValue(event)) return;
        const release = holdMessages(source, event, [], encodeEvent(event, source, positions), 0);
        releases.push(() => release(delayMs));
      });
      return combineReleases(releases);
    },

    sendEncoded(source, encode) {
      let messageCount = 0;
      let delayMs = 0;
      for (const event of source.events) {
        const messages = event.sends ? encode(event) : [];
        if (messages.length === 0) continue;
        delayMs += event.delayMs ?? 0;
        messageCount += messages.length;
        sendOnce(source, event, messages, delayMs);
      }
      return messageCount;
    },

    flushDelayed: queue.flush,
    cancelDelayed: queue.cancel,
  };
}
