import { MAX_7_BIT, NOTE_ON, PITCH_BEND, PITCH_BEND_CENTER, SUSTAIN_PEDAL } from '../midi/messages';
import { encodeJournal, type JournalEntry } from './encodeJournal';
import { getSilencedNoteStatus, getStateKey, getStateValue } from './journalFormat';
import { isParameterKey, listSupersededKeys } from './parameterKeys';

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
  /** The releases of notes, pedals, buttons and pitch wheels that the peer has not confirmed. */
  listReleases: () => Uint8Array[];
  encodeForPacket: (packetNumber: number) => number[];
}

interface HistoryEntry extends JournalEntry {
  previousValue: number | undefined;
}

function isRelease({ key, value, previousValue }: HistoryEntry): boolean {
  const type = (key >> 8) & 0xf0;
  if (type === PITCH_BEND) return value === PITCH_BEND_CENTER;
  // Repeated alone, data entry would change the parameter that the peer last saw selected.
  if (isParameterKey(key)) return false;
  // A button jumps from 127 to 0, which tells it from a fader that is moved to 0.
  const isSwitch = (key & 0x7f) === SUSTAIN_PEDAL || previousValue === MAX_7_BIT;
  return value === 0 && (type === NOTE_ON || isSwitch);
}

function encodeRelease({ key, value }: HistoryEntry): Uint8Array {
  // A pitch bend's key has the number 0, which is also the low byte of its center.
  return Uint8Array.of(key >> 8, key & 0x7f, value >> 7);
}

export function createJournalHistory(firstPacketNumber: number): JournalHistory {
  // In insertion order, which is oldest first.
  const entries = new Map<number, HistoryEntry>();
  // By state key, confirmed or not, so there are at most 16 × 257 of them.
  const latestValues = new Map<number, number>();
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
    listReleases: () => [...entries.values()].filter(isRelease).map(encodeRelease),
    recordMessage(message, packetNumber) {
      const key = getStateKey(message);
      if (key === undefined) return;
      const silencedStatus = getSilencedNoteStatus(message);
      if (silencedStatus !== undefined) silenceNotes(silencedStatus);
      discardSuperseded(key);
      entries.delete(key);
      const value = getStateValue(message);
      entries.set(key, { key, value, previousValue: latestValues.get(key), packetNumber });
      latestValues.set(key, value);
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
