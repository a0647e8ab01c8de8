import type { ControlEvent } from '../../controller/eventSchema';
import { MAX_7_BIT } from '../../midi/messages';
import type { ModuleRegistry } from '../moduleRegistry';
import type { ModuleState } from '../moduleState';
import type { AddressIndex } from './addressIndex';

/** The sounding notes of one channel, which all keyboards on it share. */
interface ChannelNotes {
  notes: Set<number>;
  keyboards: { state: ModuleState; firstNote: number; keyCount: number }[];
}

function bindChannel(
  index: AddressIndex,
  registry: ModuleRegistry,
  event: ControlEvent
): ChannelNotes {
  const notes = new Set<number>();
  const keyboards: ChannelNotes['keyboards'] = [];
  for (let note = 0; note <= MAX_7_BIT; note++) {
    index.bind(undefined, { ...event, number: note }, (velocity) => {
      if (velocity === 0) notes.delete(note);
      else notes.add(note);
      // Without a JIT, an iterator costs more than the body of this loop.
      for (let keyboardIndex = 0; keyboardIndex < keyboards.length; keyboardIndex++) {
        const keyboard = keyboards[keyboardIndex];
        if (!keyboard) continue;
        const keyIndex = note - keyboard.firstNote - keyboard.state.octaveShift * 12;
        if (keyIndex >= 0 && keyIndex < keyboard.keyCount) registry.notifyChange(keyboard.state);
      }
    });
  }
  return { notes, keyboards };
}

/** Lights the keys of the notes that the host or any module plays on a keyboard's channels. */
export function bindKeyboardFeedback(
  index: AddressIndex,
  registry: ModuleRegistry,
  baseChannel: number
): void {
  const channels = new Map<number, ChannelNotes>();
  for (const state of registry.listStates()) {
    const { keyboard, events } = state.module;
    if (!keyboard) continue;
    state.channelNotes = events
      .filter((event) => event.type === 'note' && event.receives)
      .map((event) => {
        const channel = event.channel ?? baseChannel;
        const channelNotes = channels.get(channel) ?? bindChannel(index, registry, event);
        channels.set(channel, channelNotes);
        channelNotes.keyboards.push({
          state,
          firstNote: keyboard.firstNote,
          keyCount: keyboard.keyCount,
        });
        return channelNotes.notes;
      });
  }
}
