import { CONTROL_CHANGE, NOTE_ON } from '../midi/messages';
import {
  CHANNEL_JOURNALS_FLAG,
  CHAPTER_FLAGS,
  EMPTY_NOTE_OFF_RANGE,
  SINGLE_LOSS_BIT,
} from './journalFormat';

/** The Y bit: a recovered note should be played. A journaled Note On is still held. */
const PLAY_NOTE_BIT = 0x80;
const NOTE_COUNT = 128;

/** The latest value of one note, controller or pitch bend. */
export interface JournalEntry {
  /** See `getStateKey`. */
  key: number;
  value: number;
  /** The sequence number of the packet that set the value, without the 16-bit wrap. */
  packetNumber: number;
}

interface ChannelChapters {
  controllerLogs: number[];
  controllersBit: number;
  pitchBend: number[];
  noteLogs: number[];
  offNotes: number[];
  offNotesBit: number;
  channelBit: number;
}

function createChapters(): ChannelChapters {
  return {
    controllerLogs: [],
    controllersBit: SINGLE_LOSS_BIT,
    pitchBend: [],
    noteLogs: [],
    offNotes: [],
    offNotesBit: SINGLE_LOSS_BIT,
    channelBit: SINGLE_LOSS_BIT,
  };
}

function addJournalEntry(
  chapters: ChannelChapters,
  { key, value }: JournalEntry,
  lossBit: number
): void {
  const type = (key >> 8) & 0xf0;
  const number = key & 0x7f;
  chapters.channelBit &= lossBit;
  if (type === CONTROL_CHANGE) {
    chapters.controllersBit &= lossBit;
    chapters.controllerLogs.push(lossBit | number, value);
  } else if (type !== NOTE_ON) {
    chapters.pitchBend.push(lossBit | (value & 0x7f), value >> 7);
  } else if (value > 0) {
    chapters.noteLogs.push(lossBit | number, PLAY_NOTE_BIT | value);
  } else {
    chapters.offNotesBit &= lossBit;
    chapters.offNotes.push(number);
  }
}

function encodeNoteChapter({ noteLogs, offNotes, offNotesBit }: ChannelChapters): number[] {
  const logCount = noteLogs.length / 2;
  if (offNotes.length === 0) {
    // With LEN 127, HIGH 0 means 128 logs and HIGH 1 means 127.
    const range = EMPTY_NOTE_OFF_RANGE | (logCount === NOTE_COUNT - 1 ? 1 : 0);
    return [offNotesBit | Math.min(logCount, NOTE_COUNT - 1), range].concat(noteLogs);
  }
  // Wireshark reads one Note Off octet per log, so empty octets widen the range to that count.
  const minOctetCount = Math.min(logCount, NOTE_COUNT / 8);
  const low = Math.min(Math.min(...offNotes) >> 3, NOTE_COUNT / 8 - minOctetCount);
  const high = Math.max(Math.max(...offNotes) >> 3, low + minOctetCount - 1);
  const octets = new Array<number>(high - low + 1).fill(0);
  for (const note of offNotes) {
    const index = (note >> 3) - low;
    octets[index] = (octets[index] ?? 0) | (0x80 >> (note & 7));
  }
  return [offNotesBit | logCount, (low << 4) | high].concat(noteLogs, octets);
}

function encodeChannelJournal(channelIndex: number, chapters: ChannelChapters): number[] {
  const { controllerLogs, controllersBit, pitchBend, noteLogs, offNotes, channelBit } = chapters;
  let flags = 0;
  let body: number[] = [];
  if (controllerLogs.length > 0) {
    flags |= CHAPTER_FLAGS.controllers;
    body = body.concat(controllersBit | (controllerLogs.length / 2 - 1), controllerLogs);
  }
  if (pitchBend.length > 0) {
    flags |= CHAPTER_FLAGS.pitchBend;
    body = body.concat(pitchBend);
  }
  if (noteLogs.length > 0 || offNotes.length > 0) {
    flags |= CHAPTER_FLAGS.notes;
    body = body.concat(encodeNoteChapter(chapters));
  }
  const length = body.length + 3;
  return [channelBit | (channelIndex << 3) | (length >> 8), length & 0xff, flags].concat(body);
}

/**
 * Encodes chapters C, W and N for the packet `packetNumber`. `entries` are oldest first, which is
 * the order in which a receiver replays controllers. Without entries the result is empty.
 */
export function encodeJournal(
  entries: Iterable<JournalEntry>,
  checkpointNumber: number,
  packetNumber: number
): number[] {
  const chaptersByChannel: ChannelChapters[] = [];
  let journalBit = SINGLE_LOSS_BIT;
  for (const entry of entries) {
    const lossBit = entry.packetNumber === packetNumber - 1 ? 0 : SINGLE_LOSS_BIT;
    journalBit &= lossBit;
    addJournalEntry(
      (chaptersByChannel[(entry.key >> 8) & 0x0f] ??= createChapters()),
      entry,
      lossBit
    );
  }
  const channelJournals: number[][] = [];
  chaptersByChannel.forEach((chapters, channelIndex) => {
    channelJournals.push(encodeChannelJournal(channelIndex, chapters));
  });
  if (channelJournals.length === 0) return [];
  const flags = journalBit | CHANNEL_JOURNALS_FLAG | (channelJournals.length - 1);
  return [flags, (checkpointNumber >> 8) & 0xff, checkpointNumber & 0xff].concat(
    ...channelJournals
  );
}
