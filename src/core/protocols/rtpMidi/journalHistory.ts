import {
  CHANNEL_PRESSURE,
  CONTROL_CHANGE,
  MAX_7_BIT,
  PITCH_BEND,
  PITCH_BEND_CENTER,
  PROGRAM_CHANGE,
  SUSTAIN_PEDAL,
} from '../midi/messages';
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
  /** Discards what the packets up to and including `packetNumber` changed. */
  discardThrough: (packetNumber: number) => void;
  /**
   * Moves evicted entries back into the journal up to MAX_ENTRY_COUNT, as changes of `packetNumber`.
   * Returns whether any was moved.
   */
  restoreEvicted: (packetNumber: number) => boolean;
  isEmpty: () => boolean;
  /** The releases of notes, pedals, buttons, pressure and pitch wheels that the peer has not confirmed. */
  listReleases: () => Uint8Array[];
  encodeForPacket: (packetNumber: number) => number[];
}

interface HistoryEntry extends JournalEntry {
  previousValue: number | undefined;
}

function isRelease({ key, value, previousValue }: HistoryEntry): boolean {
  const type = (key >> 8) & 0xf0;
  if (type === PITCH_BEND) return value === PITCH_BEND_CENTER;
  if (type !== CONTROL_CHANGE) return type !== PROGRAM_CHANGE && value === 0;
  // Repeated alone, data entry would change the parameter that the peer last saw selected.
  if (isParameterKey(key)) return false;
  // A button jumps from 127 to 0, which tells it from a fader that is moved to 0.
  const isSwitch = (key & 0x7f) === SUSTAIN_PEDAL || previousValue === MAX_7_BIT;
  return value === 0 && isSwitch;
}

function encodeRelease({ key, value }: HistoryEntry): Uint8Array {
  if (((key >> 8) & 0xf0) === CHANNEL_PRESSURE) return Uint8Array.of(key >> 8, 0);
  // A pitch bend's key has the number 0, which is also the low byte of its center.
  return Uint8Array.of(key >> 8, key & 0x7f, value >> 7);
}

export function createJournalHistory(firstPacketNumber: number): JournalHistory {
  // In insertion order, which is oldest first.
  const entries = new Map<number, HistoryEntry>();
  // Entries that did not fit. Feedback cannot tell whether their packets arrived.
  const evictedEntries = new Map<number, HistoryEntry>();
  const listAllEntries = (): HistoryEntry[] => [...evictedEntries.values(), ...entries.values()];
  // By state key, confirmed or not, so there are at most 16 × 387 of them.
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
    for (const entry of listAllEntries()) {
      if (entry.key >> 8 === noteStatus) entry.value = 0;
    }
  }

  function discardSuperseded(key: number): void {
    for (const supersededKey of listSupersededKeys(key)) entries.delete(supersededKey);
  }

  /** The oldest entry that is not a release, so that a stuck note is repaired first. */
  function findEvictableEntry(): HistoryEntry | undefined {
    for (const entry of entries.values()) if (!isRelease(entry)) return entry;
    const [oldestEntry] = entries.values();
    return oldestEntry;
  }

  function evictEntry(entry: HistoryEntry): void {
    entries.delete(entry.key);
    // Data entry is valid only after the selection of its parameter, so neither is restored.
    if (isParameterKey(entry.key)) discardSuperseded(entry.key);
    else evictedEntries.set(entry.key, entry);
  }

  return {
    discardThrough,
    restoreEvicted(packetNumber) {
      const initialSize = entries.size;
      for (const entry of evictedEntries.values()) {
        if (entries.size >= MAX_ENTRY_COUNT) break;
        evictedEntries.delete(entry.key);
        entries.set(entry.key, { ...entry, packetNumber });
      }
      return entries.size > initialSize;
    },
    isEmpty: () => entries.size === 0,
    listReleases: () => listAllEntries().filter(isRelease).map(encodeRelease),
    recordMessage(message, packetNumber) {
      const key = getStateKey(message);
      if (key === undefined) return;
      const silencedStatus = getSilencedNoteStatus(message);
      if (silencedStatus !== undefined) silenceNotes(silencedStatus);
      discardSuperseded(key);
      entries.delete(key);
      evictedEntries.delete(key);
      const value = getStateValue(message, latestValues);
      entries.set(key, { key, value, previousValue: latestValues.get(key), packetNumber });
      latestValues.set(key, value);
      const evictedEntry = entries.size > MAX_ENTRY_COUNT && findEvictableEntry();
      if (evictedEntry) evictEntry(evictedEntry);
    },
    encodeForPacket(packetNumber) {
      discardThrough(packetNumber - MAX_CHECKPOINT_AGE);
      return encodeJournal(entries.values(), checkpointNumber, packetNumber);
    },
  };
}
