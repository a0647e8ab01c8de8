import type { NoteControlEvent } from '@/core/eventTypes/definitions/note';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import { getEventRouteId } from '@/core/runtime/routes/routeIds';
import {
  getFirstNote,
  type KeyboardChannel,
  type ModuleState,
} from '@/core/moduleKinds/moduleState';
import type { ModuleRegistry } from '../moduleRegistry';
import type { RoutedIndex } from './routedIndex';

function listKeyboardsWithNote(channel: KeyboardChannel, note: number): ModuleState[] {
  const cached = channel.keyboardsByNote.get(note);
  if (cached) return cached;
  const keyboards = channel.keyboards.filter((state) => {
    const keyIndex = note - getFirstNote(state);
    return keyIndex >= 0 && keyIndex < (state.module.keyboard?.keyCount ?? 0);
  });
  channel.keyboardsByNote.set(note, keyboards);
  return keyboards;
}

function bindChannel(
  index: RoutedIndex,
  registry: ModuleRegistry,
  event: NoteControlEvent
): KeyboardChannel {
  const channel: KeyboardChannel = { notes: new Set(), keyboards: [], keyboardsByNote: new Map() };
  for (let note = 0; note <= MAX_7_BIT; note++) {
    index.bind(undefined, { ...event, number: note }, (velocity) => {
      if (velocity === 0) channel.notes.delete(note);
      else channel.notes.add(note);
      listKeyboardsWithNote(channel, note).forEach(registry.notifyChange);
    });
  }
  return channel;
}

/** Lights the keys of the notes that the host or any module plays on a keyboard's channels. */
export function bindKeyboardFeedback(
  index: RoutedIndex,
  registry: ModuleRegistry,
  baseChannel: number
): void {
  const channels = new Map<string, KeyboardChannel>();
  for (const state of registry.listStates()) {
    const { keyboard, events } = state.module;
    if (!keyboard) continue;
    state.channels = events
      .filter((event) => event.type === 'note')
      .filter((event) => event.receives)
      .map((event) => {
        const channelKey = `${getEventRouteId(event)} ${event.channel ?? baseChannel}`;
        const channel = channels.get(channelKey) ?? bindChannel(index, registry, event);
        channels.set(channelKey, channel);
        channel.keyboards.push(state);
        return channel;
      });
  }
}
