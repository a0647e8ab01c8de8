/**
 * Tells a host's echo of a thru message from playing. Equal bytes alone do not prove an echo,
 * because a player repeats notes, so an ambiguous message is passed a bounded number of times.
 */

import type { Clock } from '@/core/common/clock';
import { getMessageChannel } from '@/core/protocols/midi/messages';
import { createSentLog, type SentEntry } from './sentLog';

const ECHO_TIMEOUT_MS = 250;
/** No player repeats a message faster. */
const FAST_REPEAT_MS = 50;
const MAX_FAST_REPEAT_COUNT = 8;
const MAX_REPEAT_COUNT = 64;

interface Passage {
  /** The zone sent it on a channel that the player was not playing on. */
  hasNewChannel: boolean;
  /** How often in a row these bytes have arrived again after they were sent. */
  repeatCount: number;
}

export interface ThruEchoFilter {
  /** `isRedundant`: passing `message` would change nothing, as for a key that is down already. */
  isEcho: (message: Uint8Array, isRedundant: boolean) => boolean;
  /** Records a message that was sent for the last argument of `isEcho`. */
  addSent: (message: Uint8Array) => void;
}

export function createThruEchoFilter(clock: Clock): ThruEchoFilter {
  const sentLog = createSentLog<Passage>(clock, ECHO_TIMEOUT_MS);
  let incoming: { message: Uint8Array; repeatCount: number; isEcho: boolean } | undefined;

  /** A message that never returned proves that nothing echoes its status byte. */
  function resetRepeatCounts(): void {
    for (const expired of sentLog.takeExpiredEntries()) {
      for (const { message, tag } of sentLog.listEntries()) {
        if (message[0] === expired.message[0]) tag.repeatCount = 0;
      }
    }
  }

  function isEchoOf({ timeMs, tag }: SentEntry<Passage>): boolean {
    if (tag.hasNewChannel) return true;
    const isFast = clock.getTimeMs() - timeMs < FAST_REPEAT_MS;
    return tag.repeatCount >= (isFast ? MAX_FAST_REPEAT_COUNT : MAX_REPEAT_COUNT);
  }

  return {
    isEcho(message, isRedundant) {
      // Destinations that share an input port each receive the same array.
      if (incoming?.message === message) return incoming.isEcho;
      resetRepeatCounts();
      const entry = sentLog.takeEntry(message);
      const isEcho = entry !== undefined && (isRedundant || isEchoOf(entry));
      incoming = { message, repeatCount: entry ? entry.tag.repeatCount + 1 : 0, isEcho };
      return isEcho;
    },
    addSent(message) {
      if (!incoming) return;
      const hasNewChannel = getMessageChannel(message) !== getMessageChannel(incoming.message);
      sentLog.addEntry(message, { hasNewChannel, repeatCount: incoming.repeatCount });
    },
  };
}
