/** Plays one event through the event player that Play uses, into an output that records. */

import type { Clock } from '@/core/common/clock';
import { isMidiNoteInScale } from '@/core/common/scales';
import { createEventPlayer } from '@/core/controllers/events/eventPlayer';
import { createMpeChannels } from '@/core/controllers/modular/keys/mpeChannels';
import { startKey } from '@/core/controllers/modular/keys/startKey';
import type { ControllerPage } from '@/core/document/documentSchema';
import { isTouchTrigger } from '@/core/document/events/eventTriggers';
import { isRelativeEvent } from '@/core/eventTypes/eventProperties';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import type { EventScope } from '@/core/eventTypes/eventValues';
import type { KeyboardModule } from '@/core/moduleKinds/definitions/keyboard';
import {
  getDefaultPositions,
  getSharedByteValue,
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

/** The note of the key nearest to middle C; the lower of two. */
function findMiddleNote({ keyboard, scale }: KeyboardModule): number {
  const getDistance = (note: number): number => Math.abs(note - MIDDLE_C_NOTE);
  const notes = Array.from({ length: keyboard.keyCount }, (_, index) => keyboard.firstNote + index)
    .filter((note) => !scale || isMidiNoteInScale(note, scale))
    .sort((first, second) => getDistance(first) - getDistance(second) || first - second);
  return notes[0] ?? keyboard.firstNote;
}

function getDefaultSharedByteValue(pages: readonly ControllerPage[], moduleId: string): number {
  const module = pages.flatMap(({ modules }) => modules).find(({ id }) => id === moduleId);
  return module ? getSharedByteValue(module, getDefaultPositions(module)) : 0;
}

/** The events that a press of `module` makes of `event`: a key's, or a chord's without its strum. */
function expandEvent(
  context: ModelContext,
  event: ControlEvent,
  { module, baseChannel }: EventOwner
): readonly ControlEvent[] {
  if (module?.kind === 'keyboard') {
    const note = findMiddleNote(module);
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
    player.sendValues(source, selectEventPositions(module, event, getDefaultPositions(module)));
  }
}

/**
 * The messages that a valid `event` sends: for a press at full velocity, for a release, for one
 * clockwise tick, or at the module's default value. A keyboard plays the key nearest to middle C.
 * The modules of `pages` that share a SysEx byte with `event` are at their default values.
 */
export function previewEvent(
  event: ControlEvent,
  owner: EventOwner,
  pages: readonly ControllerPage[] = []
): Uint8Array[] {
  const messages: Uint8Array[] = [];
  const output = createMessageOutput(STOPPED_CLOCK, (message) => messages.push(message));
  output.setConnected(true);
  const context = createModelContext(STOPPED_CLOCK, () => output);
  const getModuleValue = (moduleId: string): number => getDefaultSharedByteValue(pages, moduleId);
  playEvent(context, { ...event, sends: true, delayMs: 0 }, { ...owner, getModuleValue });
  return messages;
}
