import { getEventAddress } from '@/core/eventTypes/eventAddress';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { isTouchTrigger } from '@/core/document/events/eventTriggers';
import { MAX_LABEL_LENGTH } from '@/core/common/limits';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import { findAxisIndex, isMomentary } from '@/core/moduleKinds/moduleProperties';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { getPosition, type ModuleState, replacePosition } from '@/core/moduleKinds/moduleState';
import { findChord } from '@/core/moduleKinds/padChord';
import { isToggle, quantizePosition } from '@/core/moduleKinds/positions';
import { parseValueText } from '@/core/moduleKinds/valueText';
import { getEventPosition, getEventValue } from '@/core/eventTypes/eventValues';
import { getEventRouteId } from '@/core/runtime/routes/routeIds';
import { setModuleValue, type ValueDependencies } from '../setModuleValue';
import { type FeedbackReceiver, isSameValue } from './addressIndex';
import { bindKeyboardFeedback } from './keyboardFeedback';
import { bindKeyswitchFeedback } from './keyswitchFeedback';
import { createRoutedIndex, type RoutedIndex } from './routedIndex';

function receivePosition(
  dependencies: ValueDependencies,
  state: ModuleState,
  axisIndex: number,
  position: number
): void {
  if (axisIndex >= state.positions.length) return;
  const positions = replacePosition(state.deferredValue ?? state, axisIndex, position);
  setModuleValue(dependencies, state, { positions }, 'feedback');
}

function createValueReceiver(
  dependencies: ValueDependencies,
  state: ModuleState,
  event: ControlEvent
): FeedbackReceiver | undefined {
  const { module } = state;
  if (isTouchTrigger(event.trigger) || event.valueMode === 'fixed') return undefined;
  const eventAxisIndex = findAxisIndex(module, event);

  function receiveNumber(value: number, axisIndex: number): void {
    const current = getPosition(state, axisIndex);
    // An exact echo must not round the fractional position.
    const position = isSameValue(value, getEventValue(event, module, current))
      ? current
      : quantizePosition(module, getEventPosition(event, module, value));
    receivePosition(dependencies, state, axisIndex, position);
  }

  function receiveText(text: string, axisIndex: number): void {
    if (module.kind === 'display') {
      const value = { positions: state.positions, text: text.slice(0, MAX_LABEL_LENGTH) };
      setModuleValue(dependencies, state, value, 'feedback');
    } else if (Number.isFinite(Number.parseFloat(text))) {
      receiveNumber(Number.parseFloat(text), axisIndex);
    } else {
      const stepPosition = parseValueText(module, text);
      if (stepPosition !== undefined) receivePosition(dependencies, state, axisIndex, stepPosition);
    }
  }

  return (value, valueIndex) => {
    const axisIndex = eventAxisIndex ?? valueIndex;
    if (value === undefined || (event.type === 'note' && value === 0)) return;
    if (typeof value === 'number') receiveNumber(value, axisIndex);
    else receiveText(value, axisIndex);
  };
}

/** For buttons and pads, which are on or off. */
function createSwitchReceiver(
  dependencies: ValueDependencies,
  state: ModuleState,
  event: ControlEvent
): FeedbackReceiver | undefined {
  const { module } = state;
  const isNote = event.type === 'note';
  // Every chord that contains the root would light a chord pad.
  if (isNote && findChord(module)) return undefined;
  // No message ever turns off a momentary control that sends only at the press.
  const hasOffMessage = isNote || (event.trigger === 'change' && event.type !== 'programChange');
  if (event.trigger === 'release' || !(hasOffMessage || isToggle(module))) return undefined;

  function getIntensity(value: number): number {
    if (isNote) return module.kind === 'pad' ? value / MAX_7_BIT : Math.sign(value);
    if (event.valueMode === 'fixed') return Number(isSameValue(value, event.fixedValue));
    const position = getEventPosition(event, module, value);
    return module.kind === 'pad' ? position : Math.round(position);
  }

  return (value) => {
    if (typeof value === 'number') receivePosition(dependencies, state, 0, getIntensity(value));
    else if (value === undefined && isToggle(module)) receivePosition(dependencies, state, 0, 1);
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
  const receive = (isSwitch ? createSwitchReceiver : createValueReceiver)(
    dependencies,
    state,
    event
  );
  if (!receive) return undefined;
  const isSysexQueued = createSysexQueueCheck(dependencies, state, event);
  return (value, valueIndex) => {
    // A value that has not been sent yet will replace the one that the device reports.
    if (!state.isEventQueued?.(event) && !isSysexQueued?.()) receive(value, valueIndex);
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
