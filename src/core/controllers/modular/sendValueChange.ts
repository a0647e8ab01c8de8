/** What a change of value sends at once. `setModuleValue` chooses among these by origin. */

import { isTouchTrigger } from '@/core/document/events/eventTriggers';
import type { Hold } from '@/core/runtime/output/MessageOutput';
import { selectAxisPositions } from '@/core/moduleKinds/moduleProperties';
import {
  findBank,
  getPosition,
  isCurrentValue,
  listValueEvents,
  type ModuleState,
  type ModuleValue,
  releaseLatch,
} from '@/core/moduleKinds/moduleState';
import { isToggle } from '@/core/moduleKinds/positions';
import { encodeEventOff } from '@/core/eventTypes/encodeEvent';
import { hasNewValue } from './moduleValueEvents';
import type { ValueDependencies } from './setModuleValue';

/** Sends the events whose value differs from that at `previousPositions`, or without them all. */
function sendPositions(
  { registry, player }: ValueDependencies,
  state: ModuleState,
  previousPositions?: readonly number[]
): void {
  const { positions } = state;
  const { source, valueEvents } = registry.getValueSource(state);
  const batch = { origin: source };
  // Every move passes here. Without a JIT, an iterator allocates for each element.
  for (let index = 0; index < valueEvents.length; index++) {
    const moduleEvent = valueEvents[index];
    if (!moduleEvent) continue;
    if (previousPositions && !hasNewValue(moduleEvent, previousPositions, positions)) continue;
    const { valueEvent, axisIndex } = moduleEvent;
    player.sendValue(batch, valueEvent, selectAxisPositions(positions, axisIndex));
  }
}

function sendToggle({ registry, player }: ValueDependencies, state: ModuleState): void {
  const source = registry.createSource(state);
  if (getPosition(state) === 0) {
    player.unlatch(source, state.latchHold);
    state.latchHold = undefined;
    return;
  }
  // Feedback can turn a toggle off without ending its note.
  releaseLatch(state);
  const hold = player.latch(source);
  if (source.events.some((event) => event.type === 'note')) state.latchHold = hold;
}

/** `tap` ends the entry's notes at once; `latch` keeps them until the selection changes. */
function sendSelection({ registry, player }: ValueDependencies, state: ModuleState): void {
  releaseLatch(state);
  if (state.selectedIndex === undefined) return;
  const hold = player.press(registry.createSource(state, listValueEvents(state.module, state)));
  if (findBank(state.module)?.mode === 'latch') state.latchHold = hold;
  else hold.release();
}

/** Sends nothing for a momentary module or a `hold` bank, whose finger owns the messages. */
export function sendTouchedValue(
  dependencies: ValueDependencies,
  state: ModuleState,
  previous: ModuleValue
): void {
  const { module } = state;
  if (state.definition.isMomentary(module)) return;
  const bank = findBank(module);
  if (bank?.mode === 'hold') return;
  if (bank) sendSelection(dependencies, state);
  else if (isToggle(module)) sendToggle(dependencies, state);
  else sendPositions(dependencies, state, previous.isUnknown ? undefined : previous.positions);
}

/** Sends the `press` events of a module with a value. The hold sends its `release` events. */
export function pressTouchEvents(
  { context, registry, player }: ValueDependencies,
  state: ModuleState
): Hold {
  const touchEvents = state.module.events.filter((event) => isTouchTrigger(event.trigger));
  const hold =
    touchEvents.length > 0 ? player.press(registry.createSource(state, touchEvents)) : undefined;
  return {
    release() {
      context.midi.flush();
      context.osc.flush();
      hold?.release();
    },
  };
}

/** A host records automation only between the `press` and `release` events, so both are sent. */
export function sendEnteredValue(dependencies: ValueDependencies, state: ModuleState): void {
  const hold = pressTouchEvents(dependencies, state);
  sendPositions(dependencies, state);
  hold.release();
}

/** Ends the notes of the value that a recall replaced, also those that the host reported. */
export function endRecalledLatch(
  { registry, player }: ValueDependencies,
  state: ModuleState,
  previous: ModuleValue
): void {
  const canSound = state.latchHold !== undefined || isToggle(state.module);
  if (!canSound || isCurrentValue(state, previous)) return;
  if (!state.latchHold && previous.positions[0] !== 0) {
    const source = registry.createSource(state);
    player.sendEncoded(source, (event) =>
      event.type === 'note' ? encodeEventOff(event, source) : []
    );
  }
  releaseLatch(state);
}
