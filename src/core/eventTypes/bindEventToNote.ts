import type { ControlEvent } from './eventSchema';

/**
 * Addresses a keyboard's event to one key. An OSC event with two or more value arguments carries
 * `note` in the first of them.
 */
export function bindEventToNote(event: ControlEvent, note: number): ControlEvent {
  if (event.type === 'note' || event.type === 'aftertouch') return { ...event, number: note };
  if (event.type !== 'osc') return event;
  const valueArguments = event.oscArguments.filter(({ constant }) => constant === undefined);
  if (valueArguments.length < 2) return event;
  const noteIndex = event.oscArguments.findIndex(({ constant }) => constant === undefined);
  const oscArguments = event.oscArguments.map((argument, index) =>
    index === noteIndex ? { ...argument, constant: note } : argument
  );
  return { ...event, oscArguments };
}
