import type { ModuleInput } from '@/core/moduleKinds/ModuleInput';
import type { InputDependencies } from '../valueInput';
import { createMpeChannels } from './mpeChannels';
import { createMpeSetup, type MpeSetup } from './mpeSetup';
import { startKey } from './startKey';

export interface KeyInput extends Pick<ModuleInput, 'pressKey'> {
  mpeSetup: MpeSetup;
}

/** Plays the keys of every keyboard of one controller. */
export function createKeyInput({
  context,
  registry,
  player,
  touches,
}: InputDependencies): KeyInput {
  const dependencies = { context, mpeChannels: createMpeChannels(context) };
  const mpeSetup = createMpeSetup(context, registry);
  return {
    mpeSetup,
    pressKey(state, note, velocity) {
      mpeSetup.prepareKeyboard(state.module);
      const source = registry.createSource(state);
      const { events, expressions } = startKey(
        dependencies,
        state.module,
        note,
        source.baseChannel
      );
      const hold = player.press({ ...source, events }, velocity);
      state.pressedNotes.push(note);
      const touch = touches.addTouch(state, () => {
        for (const expression of expressions) expression.release();
        hold.release();
        state.pressedNotes.splice(state.pressedNotes.indexOf(note), 1);
      });
      return {
        ...touch,
        slide(semitones, travel) {
          if (!touch.isActive()) return;
          for (const expression of expressions) expression.slide(semitones, travel);
        },
      };
    },
  };
}
