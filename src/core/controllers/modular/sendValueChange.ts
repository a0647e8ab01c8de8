/** What a change of value sends at once. `setModuleValue` chooses among these by origin. */

import { carriesValue, isRelativeEvent } from '@/core/eventTypes/eventProperties';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { isTouchTrigger } from '@/core/document/events/eventTriggers';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { Hold } from '@/core/runtime/output/MessageOutput';
import { selectEventPositions } from '@/core/moduleKinds/moduleProperties';
import {
  findBank,
  getPosition,
  isCurrentValue,
  listValueEvents,
  type ModuleState,
  type ModuleValue,
  releaseLatch,
} from '@/core/moduleKinds/moduleState';
import { getRawValue, isToggle } from '@/core/moduleKinds/positions';
import { encodeEventOff } from '@/core/eventTypes/encodeEvent';
import { createValueScale, getScaleValue } from '@/core/eventTypes/eventValues';
import type { ValueDependencies } from './setModuleValue';
import { isLink } from '@/core/eventTypes/actionEvents';

/** Compares the values of `event` at both positions, or else those of the module. */
function hasNewValue(
  module: ControlModule,
  event: ControlEvent,
  previous: readonly number[],
  next: readonly number[]
): boolean {
  const sendsPosition = !isLink(event) && event.valueMode === 'direct' && carriesValue(event);
  const scale = sendsPosition ? createValueScale(event, module) : undefined;
  for (let index = 0; index < next.length; index++) {
    const previousPosition = previous[index] ?? 0;
    const position = next[index] ?? 0;
    if (position === previousPosition) continue;
    const isChanged = scale
      ? getScaleValue(scale, position) !== getScaleValue(scale, previousPosition)
      : isLink(event) || getRawValue(module, position) !== getRawValue(module, previousPosition);
    if (isChanged) return true;
  }
  return false;
}

/** Sends the events whose value differs from that at `previousPositions`, or without them all. */
function sendPositions(
  { registry, player }: ValueDependencies,
  state: ModuleState,
  previousPositions?: readonly number[]
): void {
  const { module, positions } = state;
  player.sendValues(registry.createSource(state), (event) => {
    if (module.isEndless && isRelativeEvent(event)) return undefined;
    const next = selectEventPositions(module, event, positions);
    if (!previousPositions) return next;
    const previous = selectEventPositions(module, event, previousPositions);
    return hasNewValue(module, event, previous, next) ? next : undefined;
  });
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
  const bank = findBank(module);
  if (state.definition.isMomentary(module) || bank?.mode === 'hold') return;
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
