/** Plays one event through the event player that Play uses, into an output that records. */

import type { Clock } from '@/core/common/clock';
import { clamp } from '@/core/common/math';
import { createEventPlayer } from '@/core/controllers/events/eventPlayer';
import { createMpeChannels } from '@/core/controllers/modular/keys/mpeChannels';
import { startKey } from '@/core/controllers/modular/keys/startKey';
import { isTouchTrigger } from '@/core/document/events/eventTriggers';
import { isRelativeEvent } from '@/core/eventTypes/eventProperties';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import type { EventScope } from '@/core/eventTypes/eventValues';
import {
  getDefaultPositions,
  isMomentary,
  selectEventPositions,
} from '@/core/moduleKinds/moduleProperties';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { expandChordEvents, listRootEvents } from '@/core/moduleKinds/padChord';
import { isToggle } from '@/core/moduleKinds/positions';
import type { ModelContext } from '@/core/runtime/ControllerModel';
import { createModelContext } from '@/core/runtime/createModelContext';
import { createMessageOutput } from '@/core/runtime/output/createMessageOutput';

const MIDDLE_C_NOTE = 60;

/** A preview has no delay and no second value to throttle, so no timer needs to fire. */
const STOPPED_CLOCK: Clock = {
  getTimeMs: () => 0,
  getTimestamp: () => '',
  startTimer: () => () => undefined,
  startPreciseTimer: () => () => undefined,
  getArrivalTimeMs: () => 0,
};

export interface EventOwner extends EventScope {
  /** Absent for a keyswitch entry or a DAW button, whose events are sent by a press. */
  module?: ControlModule;
}

/** True when `event` sends a value that the user moves, rather than one for a press or release. */
export function followsValue(event: ControlEvent, module: ControlModule | undefined): boolean {
  if (!module || isTouchTrigger(event.trigger)) return false;
  return !isMomentary(module) && !isToggle(module);
}

/** The events that a press of `module` makes of `event`: a key's, or a chord's without its strum. */
function expandEvent(
  context: ModelContext,
  event: ControlEvent,
  { module, baseChannel }: EventOwner
): readonly ControlEvent[] {
  if (module?.kind === 'keyboard') {
    const { firstNote, keyCount } = module.keyboard;
    const note = clamp(MIDDLE_C_NOTE, firstNote, firstNote + keyCount - 1);
    const dependencies = { context, mpeChannels: createMpeChannels(context) };
    return startKey(dependencies, { ...module, events: [event] }, note, baseChannel).events;
  }
  if (module?.kind !== 'pad' || !module.chord) return [event];
  const padEvents = module.events.map((other) => (other.id === event.id ? event : other));
  if (!listRootEvents(padEvents).includes(event)) return [event];
  return expandChordEvents({ ...module, chord: { ...module.chord, strumMs: 0 }, events: [event] });
}

function playEvent(context: ModelContext, event: ControlEvent, owner: EventOwner): void {
  const { module } = owner;
  const player = createEventPlayer(context);
  const source = { ...owner, events: expandEvent(context, event, owner) };
  if (!module || !followsValue(event, module)) {
    const hold = player.press(source);
    if (event.trigger === 'release') hold.release();
  } else if (module.isEndless && isRelativeEvent(event)) {
    player.sendTicks(source, 1);
  } else {
    player.sendValues(source, () =>
      selectEventPositions(module, event, getDefaultPositions(module))
    );
  }
}

/**
 * The messages that a valid `event` sends: for a press at full velocity, for a release, for one
 * clockwise tick, or at the module's default value. A keyboard plays the key nearest to middle C.
 */
export function previewEvent(event: ControlEvent, owner: EventOwner): Uint8Array[] {
  const messages: Uint8Array[] = [];
  const output = createMessageOutput(STOPPED_CLOCK, (message) => messages.push(message));
  output.setConnected(true);
  const context = createModelContext(STOPPED_CLOCK, () => output);
  playEvent(context, { ...event, sends: true, delayMs: 0 }, owner);
  return messages;
}
