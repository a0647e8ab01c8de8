/**
 * Tells a host's echo of a thru message from playing. Equal bytes alone do not prove an echo,
 * because a player repeats notes. An ambiguous Note On is therefore never dropped: it is marked,
 * by a velocity that differs by 1. An echo returns the marked velocity, and a player does not.
 */

import type { Clock } from '@/core/common/clock';
import { getMessageChannel, getMessageType, NOTE_ON } from '@/core/protocols/midi/messages';
import { createSentLog, type SentEntry } from './sentLog';

const ECHO_TIMEOUT_MS = 250;
/** No finger repeats a message faster. */
const FAST_REPEAT_MS = 50;
const MAX_FAST_REPEAT_COUNT = 8;
const MAX_REPEAT_COUNT = 64;

interface Reception {
  message: Uint8Array;
  /** `message`, its marked copy, or undefined for an echo. */
  passedMessage: Uint8Array | undefined;
  /** How often in a row these bytes have arrived again after they were sent. */
  repeatCount: number;
}

interface SentTag {
  /** The zone sent it on a channel that the player was not playing on. */
  hasNewChannel: boolean;
  isMarked: boolean;
  repeatCount: number;
}

export interface ThruEchoFilter {
  /**
   * Returns the message to pass, or undefined for an echo. `isRedundant`: `message` repeats the
   * state of its source, as for a key that is down already.
   */
  filterMessage: (message: Uint8Array, isRedundant: boolean) => Uint8Array | undefined;
  /** Records a message that was sent for the last result of `filterMessage`. */
  addSent: (message: Uint8Array) => void;
}

function markNoteOn([status = 0, note = 0, velocity = 0]: Uint8Array): Uint8Array {
  return Uint8Array.of(status, note, velocity > 1 ? velocity - 1 : velocity + 1);
}

export function createThruEchoFilter(clock: Clock): ThruEchoFilter {
  const sentLog = createSentLog<SentTag>(clock, ECHO_TIMEOUT_MS);
  let reception: Reception | undefined;
  let hasMarkedNoteReturned = false;

  /** A message that never returned proves that nothing echoes its status byte. */
  function forgetExpiredEntries(): void {
    for (const expired of sentLog.takeExpiredEntries()) {
      hasMarkedNoteReturned = false;
      for (const { message, tag } of sentLog.listEntries()) {
        if (message[0] === expired.message[0]) tag.repeatCount = 0;
      }
    }
  }

  function filterRepeat(
    message: Uint8Array,
    { timeMs, tag }: SentEntry<SentTag>,
    isRedundant: boolean
  ): Uint8Array | undefined {
    hasMarkedNoteReturned ||= tag.isMarked;
    if (tag.hasNewChannel || tag.isMarked) return undefined;
    const isFast = clock.getTimeMs() - timeMs < FAST_REPEAT_MS;
    // Many keyboards and drum pads strike a note again without a Note Off.
    if (isRedundant && (isFast || hasMarkedNoteReturned)) return undefined;
    const maxRepeatCount = isFast ? MAX_FAST_REPEAT_COUNT : MAX_REPEAT_COUNT;
    if (!isRedundant && tag.repeatCount < maxRepeatCount) return message;
    return getMessageType(message) === NOTE_ON ? markNoteOn(message) : undefined;
  }

  return {
    filterMessage(message, isRedundant) {
      // Destinations that share an input port each receive the same array.
      if (reception?.message === message) return reception.passedMessage;
      forgetExpiredEntries();
      const entry = sentLog.takeEntry(message);
      const passedMessage = entry ? filterRepeat(message, entry, isRedundant) : message;
      reception = { message, passedMessage, repeatCount: entry ? entry.tag.repeatCount + 1 : 0 };
      return passedMessage;
    },
    addSent(message) {
      if (!reception) return;
      sentLog.addEntry(message, {
        hasNewChannel: getMessageChannel(message) !== getMessageChannel(reception.message),
        isMarked: reception.passedMessage !== reception.message,
        repeatCount: reception.repeatCount,
      });
    },
  };
}
