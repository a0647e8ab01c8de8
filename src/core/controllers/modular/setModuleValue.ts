/** The one way in which a module's value changes. The origin of the change decides what is sent. */

import type { ModelContext } from '@/core/runtime/ControllerModel';
import {
  assignValue,
  getPosition,
  isCurrentValue,
  type ModuleState,
  type ModuleValue,
  releaseLatch,
} from '@/core/moduleKinds/moduleState';
import { isToggle } from '@/core/moduleKinds/positions';
import type { EventPlayer } from '../events/eventPlayer';
import type { ModuleEventSource, ModuleRegistry } from './moduleRegistry';
import { endRecalledLatch, sendEnteredValue, sendTouchedValue } from './sendValueChange';

/**
 * - `touch`: a finger. Sends the events whose value changes.
 * - `entry`: a typed value. Fires `press`, every value event, and `release`.
 * - `link`: a `setModule` action. Sends like `touch`.
 * - `modulator`: a fade or a morph. Sends like `touch`.
 * - `lfo`: like `modulator`, but the value to store stays the one in `userPositions`.
 * - `feedback`: the host, or another module on the same address. Sends nothing.
 * - `preset`: a recall. Ends a latch; the paced sender sends the value afterwards.
 * - `release`: a hold ended and has sent its own messages. Sends nothing.
 * - `storage`: the value of the last launch. Sends nothing.
 */
export type ValueOrigin =
  'touch' | 'entry' | 'link' | 'modulator' | 'lfo' | 'feedback' | 'preset' | 'release' | 'storage';

export interface ValueDependencies {
  context: ModelContext;
  registry: ModuleRegistry;
  player: EventPlayer<ModuleEventSource>;
}

/** Sends what the change from `previous` to the current value of `state` calls for. */
type ChangeSender = (
  dependencies: ValueDependencies,
  state: ModuleState,
  previous: ModuleValue
) => void;

const SENDERS_BY_ORIGIN: Record<Exclude<ValueOrigin, 'feedback'>, ChangeSender | undefined> = {
  touch: sendTouchedValue,
  entry: sendEnteredValue,
  modulator: sendTouchedValue,
  lfo: sendTouchedValue,
  link: sendTouchedValue,
  preset: endRecalledLatch,
  release: (_dependencies, state) => releaseLatch(state),
  storage: undefined,
};

/** Like `feedback`, these show a value that was reached some other way, so they start no morph. */
const RESTORING_ORIGINS: readonly ValueOrigin[] = ['preset', 'storage'];

/** These turn off the other members of an exclusive group. */
const EXCLUSIVE_ORIGINS: readonly ValueOrigin[] = ['touch', 'modulator', 'link', 'feedback'];

function turnOffGroupPeers(
  dependencies: ValueDependencies,
  state: ModuleState,
  origin: ValueOrigin
): void {
  if (!isToggle(state.module) || !EXCLUSIVE_ORIGINS.includes(origin)) return;
  for (const peer of dependencies.registry.listGroupPeers(state)) {
    if (getPosition(peer) > 0) setModuleValue(dependencies, peer, { positions: [0] }, origin);
  }
}

export function setModuleValue(
  dependencies: ValueDependencies,
  state: ModuleState,
  value: ModuleValue,
  origin: ValueOrigin
): void {
  const { registry } = dependencies;
  if (origin === 'feedback') {
    if (state.isLfoRunning) return;
    if (state.touchCount > 0) {
      state.deferredValue = value;
      return;
    }
    if (isCurrentValue(state, value)) return;
  }

  // The other members of an exclusive group turn off first, so that this one sends last.
  if (state.module.exclusiveGroup !== undefined && value.positions[0] !== 0) {
    turnOffGroupPeers(dependencies, state, origin);
  }

  if (origin === 'feedback') {
    assignValue(state, value);
    registry.notifyValueChange(state);
    return;
  }

  const { positions, selectedIndex, isUnknown } = state;
  assignValue(state, value);
  if (origin !== 'lfo') {
    state.userPositions = state.positions;
    // The host is about to receive a newer value than the one that it reported.
    if (origin !== 'release') state.deferredValue = undefined;
  }
  SENDERS_BY_ORIGIN[origin]?.(dependencies, state, { positions, selectedIndex, isUnknown });
  if (origin === 'lfo') registry.notifyChange(state);
  else registry.notifyValueChange(state);
  if (state.onMove && !RESTORING_ORIGINS.includes(origin)) state.onMove();
}
