import type { Hold } from './MessageOutput';
import { CONTROL_CHANGE, getMessageType, NOTE_OFF, NOTE_ON } from '@/core/protocols/midi/messages';

/** Controllers 32..63 complete a value that the controller this far below them began. */
const LOW_BYTE_OFFSET = 32;

type Messages = readonly Uint8Array[];
type ReleaseKey = number | string;

export interface HoldTracker {
  addHold: (releaseMessages: Messages) => Hold;
  addReset: (message: Uint8Array) => void;
  /**
   * Removes every hold and reset, and returns their distinct messages: the latest hold's first,
   * the resets last.
   */
  takeReleaseMessages: () => Uint8Array[];
}

/** Tracks active notes and other held controls by the messages that release them. */
export function createHoldTracker(send: (messages: Messages) => void): HoldTracker {
  const releasesByHold = new Map<Hold, { messages: Messages; keys: ReleaseKey[] }>();
  const holdCounts = new Map<ReleaseKey, number>();
  const resetsByKey = new Map<ReleaseKey, Uint8Array>();

  function incrementHoldCount(key: ReleaseKey): void {
    holdCounts.set(key, (holdCounts.get(key) ?? 0) + 1);
  }

  function decrementHoldCount(key: ReleaseKey): void {
    const holdCount = (holdCounts.get(key) ?? 0) - 1;
    if (holdCount === 0) holdCounts.delete(key);
    else holdCounts.set(key, holdCount);
  }

  const isHeld = (key: ReleaseKey): boolean => holdCounts.has(key);

  function removeHold(hold: Hold): Messages {
    const release = releasesByHold.get(hold);
    if (!release) return [];
    releasesByHold.delete(hold);
    const { messages, keys } = release;
    keys.forEach(decrementHoldCount);
    return keys.some(isHeld) ? selectNeededMessages(messages, keys) : messages;
  }

  function selectNeededMessages(messages: Messages, keys: readonly ReleaseKey[]): Messages {
    // A Note Off is sent only by the last hold of that note. Other messages may belong to a group,
    // such as an NRPN, so they go out together or not at all.
    const isNeeded = (index: number): boolean => !isHeld(keys[index] ?? '');
    const sendsGroup = messages.some(
      (message, index) => !isNoteMessage(message) && isNeeded(index)
    );
    return messages.filter((message, index) =>
      isNoteMessage(message) ? isNeeded(index) : sendsGroup
    );
  }

  return {
    addHold(releaseMessages) {
      const hold: Hold = { release: () => send(removeHold(hold)) };
      const keys = releaseMessages.map(getReleaseKey);
      releasesByHold.set(hold, { messages: releaseMessages, keys });
      keys.forEach(incrementHoldCount);
      return hold;
    },
    addReset: (message) => void resetsByKey.set(getMessageKey(message), message),
    takeReleaseMessages() {
      const resets = [...resetsByKey].flatMap(([key, reset]) => (isHeld(key) ? [] : [reset]));
      resetsByKey.clear();
      return [...[...releasesByHold.keys()].reverse().flatMap(removeHold), ...resets];
    },
  };
}

/** A three-byte message has a number, which is faster to create and to hash than a string. */
function getMessageKey(message: Uint8Array): ReleaseKey {
  if (message.length !== 3) return message.join();
  return ((message[0] ?? 0) << 16) | ((message[1] ?? 0) << 8) | (message[2] ?? 0);
}

/** The second half of a controller pair, such as a HUI port after its zone, is identified by both halves. */
function getReleaseKey(message: Uint8Array, index: number, messages: Messages): ReleaseKey {
  const previous = index > 0 ? messages[index - 1] : undefined;
  const completesPair =
    previous &&
    getMessageType(message) === CONTROL_CHANGE &&
    previous[0] === message[0] &&
    previous[1] === (message[1] ?? 0) - LOW_BYTE_OFFSET;
  return completesPair ? `${previous.join()} ${message.join()}` : getMessageKey(message);
}

function isNoteMessage(message: Uint8Array): boolean {
  const type = getMessageType(message);
  return type === NOTE_OFF || type === NOTE_ON;
}
