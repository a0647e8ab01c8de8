import type { ControlEvent } from '@/core/document/eventSchema';
import type { Hold } from '@/core/runtime/output/MessageOutput';
import { canShiftOctave, getPosition, type ModuleState, setOctaveShift } from './moduleState';
import { hasStepList, isToggle } from './moduleValues';
import { beginValueTouch, type InputDependencies } from './valueInput';

/** Ends the notes of a toggle or a latched keyswitch entry. The caller updates the value. */
export function releaseLatch(state: ModuleState): void {
  state.latchHold?.release();
  state.latchHold = undefined;
}

function setToggle(
  { registry, player }: InputDependencies,
  state: ModuleState,
  isOn: boolean
): void {
  const source = registry.createSource(state);
  state.positions = [Number(isOn)];
  if (isOn) {
    // Feedback can turn a toggle off without ending its note.
    releaseLatch(state);
    const hold = player.latch(source);
    if (source.events.some((event) => event.type === 'note')) state.latchHold = hold;
  } else {
    player.unlatch(source, state.latchHold);
    state.latchHold = undefined;
  }
  registry.notifyChange(state);
}

function pressToggle(input: InputDependencies, state: ModuleState): Hold {
  // A member of an exclusive group is turned off only by another member.
  const isOn = Boolean(state.module.exclusiveGroup) || getPosition(state) === 0;
  for (const peer of input.registry.listGroupPeers(state)) {
    if (getPosition(peer) > 0) setToggle(input, peer, false);
  }
  setToggle(input, state, isOn);
  return input.touches.addTouch(state);
}

/** Presses a button or pad. `velocity` is in 0..1. */
export function pressModule(input: InputDependencies, state: ModuleState, velocity: number): Hold {
  const { registry, player, touches } = input;
  if (isToggle(state.module)) return pressToggle(input, state);
  if (state.module.kind === 'button' && hasStepList(state.module)) {
    const touch = beginValueTouch(input, state);
    touch.moveBySteps(1);
    return touch;
  }
  const hold = player.press(registry.createSource(state), velocity);
  state.positions = [velocity];
  return touches.addTouch(state, () => {
    hold.release();
    if (state.touchCount === 0) state.positions = [0];
  });
}

/** Addresses a keyboard's event to one key. */
function bindEventToNote(event: ControlEvent, note: number): ControlEvent {
  if (event.type === 'note' || event.type === 'aftertouch') return { ...event, number: note };
  const valueArguments = event.oscArguments?.filter(({ constant }) => constant === undefined) ?? [];
  if (event.type !== 'osc' || valueArguments.length < 2) return event;
  const noteIndex = event.oscArguments?.findIndex(({ constant }) => constant === undefined);
  const oscArguments = event.oscArguments?.map((argument, index) =>
    index === noteIndex ? { ...argument, constant: note } : argument
  );
  return { ...event, oscArguments };
}

/** The hold ends the note that started, whatever the octave is by then. */
export function pressKey(
  { registry, player, touches }: InputDependencies,
  state: ModuleState,
  note: number,
  velocity: number
): Hold {
  const events = state.module.events.map((event) => bindEventToNote(event, note));
  const hold = player.press(registry.createSource(state, events), velocity);
  state.pressedNotes.push(note);
  return touches.addTouch(state, () => {
    hold.release();
    state.pressedNotes.splice(state.pressedNotes.indexOf(note), 1);
  });
}

export function shiftOctave(
  { registry }: InputDependencies,
  state: ModuleState,
  direction: 1 | -1
): void {
  if (!canShiftOctave(state.module, state.octaveShift + direction)) return;
  setOctaveShift(state, state.octaveShift + direction);
  registry.notifyChange(state);
}

/**
 * `tap` ends the entry's notes at once and keeps the selection, `hold` ends both at the release,
 * and `latch` ends both when this or another entry is pressed.
 */
export function pressKeyswitch(
  { registry, player, touches }: InputDependencies,
  state: ModuleState,
  entryIndex: number
): Hold | undefined {
  const { keyswitch } = state.module;
  const entry = keyswitch?.entries[entryIndex];
  if (!entry) return undefined;
  const isUnlatching = state.latchHold !== undefined && state.selectedIndex === entryIndex;
  releaseLatch(state);
  touches.endTouches((touchedState) => touchedState === state);
  state.selectedIndex = isUnlatching ? undefined : entryIndex;
  registry.notifyChange(state);
  if (isUnlatching) return undefined;

  const hold = player.press(registry.createSource(state, entry.events));
  if (keyswitch.mode === 'hold') {
    return touches.addTouch(state, () => {
      hold.release();
      state.selectedIndex = undefined;
    });
  }
  if (keyswitch.mode === 'latch') state.latchHold = hold;
  else hold.release();
  return undefined;
}
