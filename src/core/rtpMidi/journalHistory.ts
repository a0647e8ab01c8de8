import { CONTROL_CHANGE, NOTE_ON, SUSTAIN_PEDAL } from '../midi/messages';
import { encodeJournal, type JournalEntry } from './encodeJournal';
import { getSilencedNoteStatus, getStateKey, getStateValue } from './journalFormat';
import { listSupersededKeys } from './parameterKeys';

/** Keeps a journal under 900 bytes when the peer's feedback is late or absent. */
const MAX_ENTRY_COUNT = 256;
/** Keeps the checkpoint within half of the 16-bit sequence space. */
const MAX_CHECKPOINT_AGE = 16_384;

/** What a sender has changed since the last packet that its peer confirmed. */
export interface JournalHistory {
  recordMessage: (message: Uint8Array, packetNumber: number) => void;
  /** Forgets what the packets up to and including `packetNumber` changed. */
  discardThrough: (packetNumber: number) => void;
  isEmpty: () => boolean;
  /** The Note Offs and sustain pedal releases that the peer has not confirmed. */
  listReleases: () => Uint8Array[];
  encodeForPacket: (packetNumber: number) => number[];
}

function isRelease({ key, value }: JournalEntry): boolean {
  const type = (key >> 8) & 0xf0;
  const isPedal = type === CONTROL_CHANGE && (key & 0x7f) === SUSTAIN_PEDAL;
  return value === 0 && (type === NOTE_ON || isPedal);
}

export function createJournalHistory(firstPacketNumber: number): JournalHistory {
  // In insertion order, which is oldest first.
  const entries = new Map<number, JournalEntry>();
  let checkpointNumber = firstPacketNumber;

  function discardThrough(packetNumber: number): void {
    if (packetNumber < checkpointNumber) return;
    checkpointNumber = packetNumber + 1;
    for (const entry of entries.values()) {
      if (entry.packetNumber > packetNumber) break;
      entries.delete(entry.key);
    }
  }

  function silenceNotes(noteStatus: number): void {
    for (const entry of entries.values()) {
      if (entry.key >> 8 === noteStatus) entry.value = 0;
    }
  }

  function discardSuperseded(key: number): void {
    for (const supersededKey of listSupersededKeys(key)) entries.delete(supersededKey);
  }

  return {
    discardThrough,
    isEmpty: () => entries.size === 0,
    listReleases: () =>
      [...entries.values()]
        .filter(isRelease)
        .map(({ key }) => Uint8Array.of(key >> 8, key & 0x7f, 0)),
    recordMessage(message, packetNumber) {
      const key = getStateKey(message);
      if (key === undefined) return;
      const silencedStatus = getSilencedNoteStatus(message);
      if (silencedStatus !== undefined) silenceNotes(silencedStatus);
      discardSuperseded(key);
      entries.delete(key);
      entries.set(key, { key, value: getStateValue(message), packetNumber });
      if (entries.size <= MAX_ENTRY_COUNT) return;
      const [oldestEntry] = entries.values();
      if (!oldestEntry) return;
      discardThrough(oldestEntry.packetNumber);
      // Data entry must not outlive an unconfirmed selection of its parameter.
      discardSuperseded(oldestEntry.key);
    },
    encodeForPacket(packetNumber) {
      discardThrough(packetNumber - MAX_CHECKPOINT_AGE);
      return encodeJournal(entries.values(), checkpointNumber, packetNumber);
    },
  };
}
