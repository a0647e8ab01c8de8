import type { CancelTimer, Clock } from '@/core/common/clock';
import { SYSEX_END, SYSEX_START } from '../midi/messages';
import { createStreamParser } from '../midi/streamParser';
import type { JournalRepair } from './decodeJournal';
import { getSilencedNoteStatus, getStateKey, getStateValue } from './journalFormat';
import { getHuiPortKey, listSupersededKeys } from './parameterKeys';
import type { RtpMidiPacket } from './rtpPacket';
import { omitOrphanedPort } from './zonePairing';

const FEEDBACK_DELAY_MS = 200;
/** A packet further behind than this is not late: the peer's sequence has jumped. */
const MAX_REORDER_DISTANCE = 1_000;
/** Ends a SysEx message whose source omitted F7. */
const SYSEX_DROPPED_END = 0xf5;
const END_MARKER = Uint8Array.of(SYSEX_END);

export interface RtpReceiverOptions {
  clock: Clock;
  onMessage: (message: Uint8Array) => void;
  sendFeedback: (sequenceNumber: number) => void;
}

export interface RtpReceiver {
  /** Returns false when the packet is dropped: a duplicate, late, or with a malformed journal. */
  receivePacket: (packet: RtpMidiPacket) => boolean;
  stop: () => void;
}

/** The signed distance between two 16-bit sequence numbers. */
function getSequenceDistance(from: number, to: number): number {
  return ((to - from) << 16) >> 16;
}

export function createRtpReceiver(options: RtpReceiverOptions): RtpReceiver {
  const sysexParser = createStreamParser(options.onMessage);
  // By state key, so there are at most 16 × 387 of them.
  const deliveredValues = new Map<number, number>();
  let lastSequenceNumber: number | undefined;
  let lastDroppedNumber = NaN;
  let cancelFeedback: CancelTimer | undefined;

  function deliverMessage(message: Uint8Array): void {
    const key = getStateKey(message);
    if (key !== undefined) {
      for (const supersededKey of listSupersededKeys(key)) deliveredValues.delete(supersededKey);
      // After a zone, an unchanged port value addresses another switch and must be repaired.
      const portKey = getHuiPortKey(key);
      if (portKey !== undefined) deliveredValues.delete(portKey);
      deliveredValues.set(key, getStateValue(message, deliveredValues));
    }
    const silencedStatus = getSilencedNoteStatus(message);
    if (silencedStatus !== undefined) {
      for (let note = 0; note < 128; note++) deliveredValues.delete((silencedStatus << 8) | note);
    }
    options.onMessage(message);
  }

  function deliverSysexSegment(segment: Uint8Array): void {
    const marker = segment[segment.length - 1];
    sysexParser.parse(segment.subarray(segment[0] === SYSEX_START ? 0 : 1, -1));
    if (marker === SYSEX_END || marker === SYSEX_DROPPED_END) sysexParser.parse(END_MARKER);
    else if (marker !== SYSEX_START) sysexParser.reset();
  }

  function isDelivered(
    message: Uint8Array,
    value = getStateValue(message, deliveredValues)
  ): boolean {
    return deliveredValues.get(getStateKey(message) ?? 0) === value;
  }

  function applyRepair({ message, program, isFromPreviousPacket }: JournalRepair): void {
    if (!isFromPreviousPacket && isDelivered(message, program?.value)) return;
    for (const bankSelect of program?.bankSelects ?? []) {
      if (!isDelivered(bankSelect)) deliverMessage(bankSelect);
    }
    deliverMessage(message);
  }

  function isStale(sequenceNumber: number, distance: number): boolean {
    if (distance > 0) return false;
    // As in RFC 3550, two consecutive packets confirm a jump.
    const hasJumped = distance < -MAX_REORDER_DISTANCE && sequenceNumber === lastDroppedNumber + 1;
    lastDroppedNumber = sequenceNumber;
    return !hasJumped;
  }

  function sendFeedback(): void {
    cancelFeedback = undefined;
    if (lastSequenceNumber !== undefined) options.sendFeedback(lastSequenceNumber);
  }

  return {
    receivePacket({ sequenceNumber, commands, readJournal }) {
      // Packets may have been lost before the first one, so it counts as a gap.
      const distance =
        lastSequenceNumber === undefined
          ? Infinity
          : getSequenceDistance(lastSequenceNumber, sequenceNumber);
      if (isStale(sequenceNumber, distance)) return false;
      const repairs = distance === 1 ? [] : readJournal();
      if (!repairs) return false;

      lastSequenceNumber = sequenceNumber;
      cancelFeedback ??= options.clock.startTimer(sendFeedback, FEEDBACK_DELAY_MS);
      if (distance !== 1) {
        sysexParser.reset();
        omitOrphanedPort(repairs, commands[0]).forEach(applyRepair);
      }
      for (const command of commands) {
        if (command[0] === SYSEX_START || command[0] === SYSEX_END) deliverSysexSegment(command);
        else deliverMessage(command);
      }
      return true;
    },
    stop: () => cancelFeedback?.(),
  };
}
