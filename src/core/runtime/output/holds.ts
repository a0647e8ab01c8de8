import type { Hold } from './MessageOutput';
import { CONTROL_CHANGE, getMessageType, NOTE_OFF, NOTE_ON } from '@/core/protocols/midi/messages';

/** Controllers 32..63 complete a value that the controller this far below them began. */
const LOW_BYTE_OFFSET = 32;

export interface HoldTracker {
  addHold: (releaseMessages: readonly Uint8Array[]) => Hold;
  addReset: (message: Uint8Array) => void;
  /**
   * Removes every hold and reset, and returns their distinct messages: the latest hold's first,
   * the resets last.
   */
  takeReleaseMessages: () => Uint8Array[];
}

/** Tracks active notes and other held controls by the messages that release them. */
export function createHoldTracker(send: (messages: readonly Uint8Array[]) => void): HoldTracker {
  const messagesByHold = new Map<Hold, readonly Uint8Array[]>();
  const holdCounts = new Map<string, number>();
  const resetsByKey = new Map<string, Uint8Array>();

  function changeHoldCount(key: string, change: 1 | -1): void {
    const holdCount = (holdCounts.get(key) ?? 0) + change;
    if (holdCount === 0) holdCounts.delete(key);
    else holdCounts.set(key, holdCount);
  }

  function removeHold(hold: Hold): Uint8Array[] {
    const messages = messagesByHold.get(hold) ?? [];
    messagesByHold.delete(hold);
    const keys = messages.map(getReleaseKey);
    for (const key of keys) changeHoldCount(key, -1);
    // A Note Off is sent only by the last hold of that note. Other messages may belong to a group,
    // such as an NRPN, so they go out together or not at all.
    const isNeeded = (index: number): boolean => !holdCounts.has(keys[index] ?? '');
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
      messagesByHold.set(hold, releaseMessages);
      for (const key of releaseMessages.map(getReleaseKey)) changeHoldCount(key, 1);
      return hold;
    },
    addReset: (message) => void resetsByKey.set(message.join(), message),
    takeReleaseMessages() {
      const resets = [...resetsByKey].flatMap(([key, reset]) =>
        holdCounts.has(key) ? [] : [reset]
      );
      resetsByKey.clear();
      return [...[...messagesByHold.keys()].reverse().flatMap(removeHold), ...resets];
    },
  };
}

/** The second half of a controller pair, such as a HUI port after its zone, is identified by both halves. */
function getReleaseKey(
  message: Uint8Array,
  index: number,
  messages: readonly Uint8Array[]
): string {
  const previous = messages[index - 1];
  const completesPair =
    previous &&
    getMessageType(message) === CONTROL_CHANGE &&
    previous[0] === message[0] &&
    previous[1] === (message[1] ?? 0) - LOW_BYTE_OFFSET;
  return completesPair ? `${previous.join()} ${message.join()}` : message.join();
}

function isNoteMessage(message: Uint8Array): boolean {
  const type = getMessageType(message);
  return type === NOTE_OFF || type === NOTE_ON;
}
