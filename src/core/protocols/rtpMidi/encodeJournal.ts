import {
  CHANNEL_PRESSURE,
  CONTROL_CHANGE,
  PITCH_BEND,
  POLY_PRESSURE,
  PROGRAM_CHANGE,
} from '../midi/messages';
import {
  CHANNEL_JOURNALS_FLAG,
  CHAPTER_FLAGS,
  EMPTY_NOTE_OFF_RANGE,
  SINGLE_LOSS_BIT,
} from './journalFormat';

/** The Y bit: a recovered note should be played. A journaled Note On is still held. */
const PLAY_NOTE_BIT = 0x80;
const NOTE_COUNT = 128;

/** The latest value of one state key. */
export interface JournalEntry {
  /** See `getStateKey`. */
  key: number;
  value: number;
  /** The sequence number of the packet that set the value, without the 16-bit wrap. */
  packetNumber: number;
}

interface ChannelChapters {
  program: number[];
  controllerLogs: number[];
  controllersBit: number;
  pitchBend: number[];
  noteLogs: number[];
  offNotes: number[];
  offNotesBit: number;
  channelPressure: number[];
  polyPressureLogs: number[];
  polyPressureBit: number;
  channelBit: number;
}

function createChapters(): ChannelChapters {
  return {
    program: [],
    controllerLogs: [],
    controllersBit: SINGLE_LOSS_BIT,
    pitchBend: [],
    noteLogs: [],
    offNotes: [],
    offNotesBit: SINGLE_LOSS_BIT,
    channelPressure: [],
    polyPressureLogs: [],
    polyPressureBit: SINGLE_LOSS_BIT,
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
  } else if (type === PROGRAM_CHANGE) {
    chapters.program.push(lossBit | (value >> 16), (value >> 8) & 0xff, value & 0x7f);
  } else if (type === CHANNEL_PRESSURE) {
    chapters.channelPressure.push(lossBit | value);
  } else if (type === POLY_PRESSURE) {
    chapters.polyPressureBit &= lossBit;
    chapters.polyPressureLogs.push(lossBit | number, value);
  } else if (type === PITCH_BEND) {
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

/** Chapters C and A: a count and two-byte logs. Empty without logs. */
function encodeLogChapter(lossBit: number, logs: number[]): number[] {
  return logs.length === 0 ? logs : [lossBit | (logs.length / 2 - 1)].concat(logs);
}

function encodeChannelJournal(channelIndex: number, chapters: ChannelChapters): number[] {
  const { noteLogs, offNotes, channelBit } = chapters;
  let flags = 0;
  let body: number[] = [];
  function addChapter(flag: number, bytes: number[]): void {
    if (bytes.length === 0) return;
    flags |= flag;
    body = body.concat(bytes);
  }
  addChapter(CHAPTER_FLAGS.program, chapters.program);
  addChapter(
    CHAPTER_FLAGS.controllers,
    encodeLogChapter(chapters.controllersBit, chapters.controllerLogs)
  );
  addChapter(CHAPTER_FLAGS.pitchBend, chapters.pitchBend);
  if (noteLogs.length > 0 || offNotes.length > 0) {
    addChapter(CHAPTER_FLAGS.notes, encodeNoteChapter(chapters));
  }
  addChapter(CHAPTER_FLAGS.channelPressure, chapters.channelPressure);
  addChapter(
    CHAPTER_FLAGS.polyPressure,
    encodeLogChapter(chapters.polyPressureBit, chapters.polyPressureLogs)
  );
  const length = body.length + 3;
  return [channelBit | (channelIndex << 3) | (length >> 8), length & 0xff, flags].concat(body);
}

/**
 * Encodes chapters P, C, W, N, T and A for the packet `packetNumber`. `entries` are oldest first, which is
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
