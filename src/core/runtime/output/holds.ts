import type { Hold } from './MessageOutput';
import { getMessageType, NOTE_OFF, NOTE_ON } from '@/core/protocols/midi/messages';

export interface HoldTracker {
  addHold: (releaseMessages: readonly Uint8Array[]) => Hold;
  /** Removes every hold and returns the distinct release messages, the latest hold's first. */
  takeReleaseMessages: () => Uint8Array[];
}

/** Tracks active notes and other held controls by the messages that release them. */
export function createHoldTracker(send: (messages: readonly Uint8Array[]) => void): HoldTracker {
  const messagesByHold = new Map<Hold, readonly Uint8Array[]>();
  const holdCounts = new Map<string, number>();

  function changeHoldCount(message: Uint8Array, change: 1 | -1): void {
    const key = message.join();
    const holdCount = (holdCounts.get(key) ?? 0) + change;
    if (holdCount === 0) holdCounts.delete(key);
    else holdCounts.set(key, holdCount);
  }

  function removeHold(hold: Hold): Uint8Array[] {
    const messages = messagesByHold.get(hold) ?? [];
    messagesByHold.delete(hold);
    for (const message of messages) changeHoldCount(message, -1);
    // A Note Off is sent only by the last hold of that note. Other messages may belong to a group,
    // such as an NRPN, so they go out together or not at all.
    const isNeeded = (message: Uint8Array): boolean => !holdCounts.has(message.join());
    const sendsGroup = messages.some((message) => !isNoteMessage(message) && isNeeded(message));
    return messages.filter((message) => (isNoteMessage(message) ? isNeeded(message) : sendsGroup));
  }

  return {
    addHold(releaseMessages) {
      const hold: Hold = { release: () => send(removeHold(hold)) };
      messagesByHold.set(hold, releaseMessages);
      for (const message of releaseMessages) changeHoldCount(message, 1);
      return hold;
    },
    takeReleaseMessages: () => [...messagesByHold.keys()].reverse().flatMap(removeHold),
  };
}

function isNoteMessage(message: Uint8Array): boolean {
  const type = getMessageType(message);
  return type === NOTE_OFF || type === NOTE_ON;
}
