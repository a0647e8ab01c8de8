import type { ControlEvent } from '@/core/document/eventSchema';
import { isTouchTrigger } from '@/core/document/eventTriggers';
import { MAX_LABEL_LENGTH } from '@/core/document/limits';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import { getEventPosition, getEventValue } from '../eventValues';
import type { ModuleRegistry } from '../moduleRegistry';
import { getPosition, type ModuleState, replacePosition } from '../moduleState';
import { findAxisIndex, isMomentary, isToggle, quantizePosition } from '../moduleValues';
import { parseValueText } from '../valueText';
import {
  type AddressIndex,
  createAddressIndex,
  type FeedbackReceiver,
  isSameValue,
} from './addressIndex';
import { bindKeyboardFeedback } from './keyboardFeedback';
import { bindKeyswitchFeedback } from './keyswitchFeedback';

/** Moves a control without sending. A touched control keeps the position for its release. */
export function receivePosition(
  registry: ModuleRegistry,
  state: ModuleState,
  axisIndex: number,
  position: number
): void {
  if (state.isQueuedForSend || axisIndex >= state.positions.length) return;
  if (state.touchCount > 0) {
    state.deferredPositions[axisIndex] = position;
    return;
  }
  if (position === state.positions[axisIndex] && state.text === undefined) return;
  state.positions = replacePosition(state, axisIndex, position);
  state.text = undefined;
  registry.notifyChange(state);
  if (position === 0 || !isToggle(state.module)) return;
  for (const peer of registry.listGroupPeers(state)) receivePosition(registry, peer, 0, 0);
}

function createValueReceiver(
  registry: ModuleRegistry,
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
    receivePosition(registry, state, axisIndex, position);
  }

  function receiveText(text: string, axisIndex: number): void {
    if (module.kind === 'display') {
      state.text = text.slice(0, MAX_LABEL_LENGTH);
      registry.notifyChange(state);
    } else if (Number.isFinite(Number.parseFloat(text))) {
      receiveNumber(Number.parseFloat(text), axisIndex);
    } else {
      const stepPosition = parseValueText(module, text);
      if (stepPosition !== undefined) receivePosition(registry, state, axisIndex, stepPosition);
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
  registry: ModuleRegistry,
  state: ModuleState,
  event: ControlEvent
): FeedbackReceiver | undefined {
  const { module } = state;
  const isNote = event.type === 'note';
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
    if (typeof value === 'number') receivePosition(registry, state, 0, getIntensity(value));
    else if (value === undefined && isToggle(module)) receivePosition(registry, state, 0, 1);
  };
}

function bindEventFeedback(
  index: AddressIndex,
  registry: ModuleRegistry,
  state: ModuleState,
  event: ControlEvent
): void {
  const { module } = state;
  const isSwitch = isMomentary(module) || isToggle(module);
  const receive = (isSwitch ? createSwitchReceiver : createValueReceiver)(registry, state, event);
  if (receive) index.bind(state, event, receive);
}

/** Binds every receiving event of every page. Nothing that it reaches can send. */
export function createFeedbackIndex(registry: ModuleRegistry, baseChannel: number): AddressIndex {
  const index = createAddressIndex(baseChannel);
  bindKeyboardFeedback(index, registry, baseChannel);
  for (const state of registry.listStates()) {
    if (state.module.kind === 'keyboard') continue;
    bindKeyswitchFeedback(index, registry, state);
    for (const event of state.module.events) {
      if (event.receives) bindEventFeedback(index, registry, state, event);
    }
  }
  return index;
}
