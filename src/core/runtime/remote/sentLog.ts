import type { Clock } from '@/core/common/clock';

export interface SentEntry<TTag> {
  message: Uint8Array;
  timeMs: number;
  tag: TTag;
}

/** The messages that were sent lately and may still return as an echo. */
export interface SentLog<TTag> {
  addEntry: (message: Uint8Array, tag: TTag) => void;
  /** Removes and returns the oldest entry with the bytes of `message`, and with `tag` if given. */
  takeEntry: (message: Uint8Array, tag?: TTag) => SentEntry<TTag> | undefined;
  /** Removes and returns the entries that are older than `timeoutMs`. */
  takeExpiredEntries: () => SentEntry<TTag>[];
  listEntries: () => readonly SentEntry<TTag>[];
}

function hasSameBytes(first: Uint8Array, second: Uint8Array): boolean {
  return first.length === second.length && first.every((byte, index) => byte === second[index]);
}

export function createSentLog<TTag>(clock: Clock, timeoutMs: number): SentLog<TTag> {
  const entries: SentEntry<TTag>[] = [];

  function takeExpiredEntries(): SentEntry<TTag>[] {
    const earliestMs = clock.getTimeMs() - timeoutMs;
    const index = entries.findIndex(({ timeMs }) => timeMs >= earliestMs);
    return entries.splice(0, index === -1 ? entries.length : index);
  }

  return {
    addEntry(message, tag) {
      takeExpiredEntries();
      entries.push({ message, timeMs: clock.getTimeMs(), tag });
    },
    takeEntry(message, tag) {
      takeExpiredEntries();
      const index = entries.findIndex(
        (entry) => (tag === undefined || entry.tag === tag) && hasSameBytes(entry.message, message)
      );
      return index === -1 ? undefined : entries.splice(index, 1)[0];
    },
    takeExpiredEntries,
    listEntries: () => entries,
  };
}
