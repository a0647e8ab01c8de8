import type { Hold } from '@/core/runtime/output/MessageOutput';
import {
  canShiftOctave,
  findBank,
  getPosition,
  type ModuleState,
  setOctaveShift,
} from '@/core/moduleKinds/moduleState';
import { expandChordEvents, findChord } from '@/core/moduleKinds/padChord';
import { hasStepList, isToggle } from '@/core/moduleKinds/positions';
import { setModuleValue } from './setModuleValue';
import { beginValueTouch, type InputDependencies } from './valueInput';

function pressToggle(input: InputDependencies, state: ModuleState): Hold {
  // A member of an exclusive group is turned off only by another member.
  const isOn = Boolean(state.module.exclusiveGroup) || getPosition(state) === 0;
  setModuleValue(input, state, { positions: [Number(isOn)] }, 'touch');
  return input.touches.addTouch(state);
}

/** Presses a button or pad. `velocity` is in 0..1. */
export function pressModule(input: InputDependencies, state: ModuleState, velocity: number): Hold {
  const { registry, player, touches } = input;
  const { module } = state;
  if (isToggle(module)) return pressToggle(input, state);
  if (module.kind === 'button' && hasStepList(module)) {
    const touch = beginValueTouch(input, state);
    touch.moveBySteps(1);
    return touch;
  }
  const events = findChord(module) ? expandChordEvents(module) : module.events;
  const hold = player.press(registry.createSource(state, events), velocity);
  setModuleValue(input, state, { positions: [velocity] }, 'touch');
  return touches.addTouch(state, () => {
    hold.release();
    if (state.touchCount === 0) setModuleValue(input, state, { positions: [0] }, 'release');
  });
}

export function shiftOctave(
  { registry }: InputDependencies,
  state: ModuleState,
  direction: 1 | -1
): void {
  if (!canShiftOctave(state.module, state.octaveShift + direction)) return;
  setOctaveShift(state, state.octaveShift + direction);
  registry.notifyValueChange(state);
}

/**
 * `tap` ends the entry's notes at once and keeps the selection, `hold` ends both at the release,
 * and `latch` ends both when this or another entry is pressed.
 */
export function pressKeyswitch(
  input: InputDependencies,
  state: ModuleState,
  entryIndex: number
): Hold | undefined {
  const { registry, player, touches } = input;
  const { module, positions } = state;
  const entry = findBank(module)?.entries[entryIndex];
  if (!entry) return undefined;
  const isUnlatching = state.latchHold !== undefined && state.selectedIndex === entryIndex;
  touches.endTouches((touchedState) => touchedState === state);
  const selectedIndex = isUnlatching ? undefined : entryIndex;
  setModuleValue(input, state, { positions, selectedIndex }, 'touch');
  if (findBank(module)?.mode !== 'hold') return undefined;

  const hold = player.press(registry.createSource(state, entry.events));
  return touches.addTouch(state, () => {
    hold.release();
    setModuleValue(input, state, { positions }, 'release');
  });
}
