import { getEventAddress } from '@/core/eventTypes/eventAddress';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { isTouchTrigger } from '@/core/document/events/eventTriggers';
import { MAX_LABEL_LENGTH } from '@/core/common/limits';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import { findAxisIndex, isMomentary } from '@/core/moduleKinds/moduleProperties';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { type ModuleState, replacePosition } from '@/core/moduleKinds/moduleState';
import { findChord } from '@/core/moduleKinds/padChord';
import { getStepCount, isToggle, quantizePosition } from '@/core/moduleKinds/positions';
import { parseValueText } from '@/core/moduleKinds/valueText';
import { createValueScale, getScalePosition, getScaleValue } from '@/core/eventTypes/eventValues';
import { getEventRouteId } from '@/core/runtime/routes/routeIds';
import { setModuleValue, type ValueDependencies } from '../setModuleValue';
import { type FeedbackReceiver, type FeedbackValue, isSameValue } from './addressIndex';
import { bindKeyboardFeedback } from './keyboardFeedback';
import { bindKeyswitchFeedback } from './keyswitchFeedback';
import { createRoutedIndex, type RoutedIndex } from './routedIndex';

/** The position for a received `value`, on an axis at `currentPosition`. Undefined ignores it. */
type PositionDecoder = (value: FeedbackValue, currentPosition: number) => number | undefined;

function createValueDecoder(
  module: ControlModule,
  event: ControlEvent
): PositionDecoder | undefined {
  if (isTouchTrigger(event.trigger) || event.valueMode === 'fixed') return undefined;
  const scale = createValueScale(event, module);
  const isNote = event.type === 'note';
  const isStepped = getStepCount(module) !== undefined;

  return (value, currentPosition) => {
    if (value === undefined || (isNote && value === 0)) return undefined;
    const number = typeof value === 'number' ? value : Number.parseFloat(value);
    if (typeof value === 'string' && !Number.isFinite(number)) return parseValueText(module, value);
    // An exact echo must not round the fractional position.
    if (isSameValue(number, getScaleValue(scale, currentPosition))) return currentPosition;
    const position = getScalePosition(scale, number);
    return isStepped ? quantizePosition(module, position) : position;
  };
}

/** For buttons and pads, which are on or off. */
function createSwitchDecoder(
  module: ControlModule,
  event: ControlEvent
): PositionDecoder | undefined {
  const isNote = event.type === 'note';
  // Every chord that contains the root would light a chord pad.
  if (isNote && findChord(module)) return undefined;
  // No message ever turns off a momentary control that sends only at the press.
  const hasOffMessage = isNote || (event.trigger === 'change' && event.type !== 'programChange');
  if (event.trigger === 'release' || !(hasOffMessage || isToggle(module))) return undefined;
  const scale = createValueScale(event, module);
  const isPad = module.kind === 'pad';

  return (value) => {
    if (typeof value !== 'number') return value === undefined && isToggle(module) ? 1 : undefined;
    if (isNote) return isPad ? value / MAX_7_BIT : Math.sign(value);
    if (scale.fixedValue !== undefined) return Number(isSameValue(value, event.fixedValue));
    const position = getScalePosition(scale, value);
    return isPad ? position : Math.round(position);
  };
}

/** Returns a function that tells whether a value of `event` waits for the SysEx interval. */
function createSysexQueueCheck(
  { context, registry }: ValueDependencies,
  state: ModuleState,
  event: ControlEvent
): (() => boolean) | undefined {
  if (event.type !== 'sysex') return undefined;
  const address = getEventAddress(event, registry.createSource(state).baseChannel);
  const routeId = getEventRouteId(event);
  return () => context.getOutput(routeId).hasQueuedSysex(address);
}

/** Undefined when no value that arrives for `event` can change its module. */
export function createEventReceiver(
  dependencies: ValueDependencies,
  state: ModuleState,
  event: ControlEvent
): FeedbackReceiver | undefined {
  const { module } = state;
  const isSwitch = isMomentary(module) || isToggle(module);
  const decodePosition = (isSwitch ? createSwitchDecoder : createValueDecoder)(module, event);
  if (!decodePosition) return undefined;
  const eventAxisIndex = isSwitch ? 0 : findAxisIndex(module, event);
  const showsText = module.kind === 'display';
  const isSysexQueued = createSysexQueueCheck(dependencies, state, event);

  return (value, valueIndex = 0) => {
    // A value that has not been sent yet will replace the one that the device reports.
    if (state.isEventQueued?.(event) || isSysexQueued?.()) return;
    if (showsText && typeof value === 'string') {
      const text = value.slice(0, MAX_LABEL_LENGTH);
      return setModuleValue(dependencies, state, { positions: state.positions, text }, 'feedback');
    }
    const axisIndex = eventAxisIndex ?? valueIndex;
    const currentPosition = state.positions[axisIndex];
    if (currentPosition === undefined) return;
    const position = decodePosition(value, currentPosition);
    if (position === undefined) return;
    const positions = replacePosition(state.deferredValue ?? state, axisIndex, position);
    setModuleValue(dependencies, state, { positions }, 'feedback');
  };
}

/** Binds every receiving event but those of `skippedBanks`. Nothing that it reaches can send. */
export function createFeedbackIndex(
  dependencies: ValueDependencies,
  baseChannel: number,
  skippedBanks: ReadonlySet<ControlModule>
): RoutedIndex {
  const { registry } = dependencies;
  const index = createRoutedIndex(baseChannel);
  bindKeyboardFeedback(index, registry, baseChannel);
  for (const state of registry.listStates()) {
    if (state.module.kind === 'keyboard') continue;
    if (!skippedBanks.has(state.module)) bindKeyswitchFeedback(index, dependencies, state);
    for (const event of state.module.events) {
      // A patch name comes only from a dump.
      if (!event.receives || event.dumpField?.textLength) continue;
      const receive = createEventReceiver(dependencies, state, event);
      if (receive) index.bind(state, event, receive);
    }
  }
  return index;
}
