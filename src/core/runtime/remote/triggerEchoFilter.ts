/** Keeps the echo of a sent message from running a remote mapping or recalling a preset. */

import type { Clock } from '@/core/common/clock';
import { createSentLog } from './sentLog';

const ECHO_TIMEOUT_MS = 1_000;
/** A message that returns from another device may be the user's, but not this often in a row. */
const MAX_INDIRECT_ECHO_COUNT = 4;

export interface TriggerEchoFilter {
  addSent: (message: Uint8Array, destinationId: string) => void;
  isEcho: (message: Uint8Array, destinationId: string) => boolean;
}

export function createTriggerEchoFilter(clock: Clock): TriggerEchoFilter {
  const sentLog = createSentLog<string>(clock, ECHO_TIMEOUT_MS);
  let indirectEchoCount = 0;
  return {
    addSent: sentLog.addEntry,
    isEcho(message, destinationId) {
      const entry = sentLog.takeEntry(message, destinationId) ?? sentLog.takeEntry(message);
      if (entry?.tag === destinationId) return true;
      indirectEchoCount = entry ? indirectEchoCount + 1 : 0;
      return indirectEchoCount > MAX_INDIRECT_ECHO_COUNT;
    },
  };
}
