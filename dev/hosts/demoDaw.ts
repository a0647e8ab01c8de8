import type { CancelTimer } from '@/core/common/clock';
import { clamp } from '@/core/common/math';
import { encodeAscii, encodeFaderValue, encodeMackieSysex } from '@/core/protocols/mackie/encoder';
import {
  CELL_LENGTH,
  COMMAND_INDEX,
  DIGIT_BASE_CONTROLLER,
  DISPLAY_ROW_LENGTH,
  getModelId,
  isMackieSysex,
  JOG_CONTROLLER,
  listConsecutive,
  MASTER_FADER_INDEX,
  NOTES,
  RING_BASE_CONTROLLER,
  STRIP_COUNT,
  STRIP_NOTES,
  SYSEX_COMMANDS,
  VPOT_BASE_CONTROLLER,
  VPOT_PUSH_BASE_NOTE,
} from '@/core/protocols/mackie/protocol';
import {
  CONTROL_CHANGE,
  decodePitchBend,
  encodeChannelPressure,
  encodeControlChange,
  encodeNoteOn,
  NOTE_ON,
  PITCH_BEND,
} from '@/core/protocols/midi/messages';
import {
  BAR_MS,
  createDemoTracks,
  type DemoTrack,
  formatDemoPosition,
  getDemoLevel,
  MAX_PAN,
} from './demoDawProject';
import type { CreateHost } from './SimulatedHost';

const PLAYBACK_INTERVAL_MS = 100;
const JOG_TICK_MS = 125;
const MACKIE_MODEL_ID = getModelId('mackieControl', false);
const STRIP_BUTTON_KINDS = ['record', 'solo', 'mute', 'select'] as const;
const PAN_NOTE = 0x2a;
const BANK_STEPS: Record<number, number> = { 0x2e: -8, 0x2f: 8, 0x30: -1, 0x31: 1 };
const TOGGLE_NOTES = [...listConsecutive(NOTES.marker, 7), NOTES.record, NOTES.zoom, NOTES.scrub];

const ASSIGNMENT_TEXT = 'PN';
/** The ends of the first three timecode groups, counted from the start of ASSIGNMENT_TEXT. */
const DOTTED_CHARACTER_INDEXES = [4, 6, 8];

/** A 40-track project on a Mackie Control port. The V-pots always control pan. */
export const createDemoDaw: CreateHost = (clock, send) => {
  const tracks = createDemoTracks();
  const toggledNotes = new Set<number>([NOTES.cycle]);
  let masterValue = 12443;
  let firstTrackIndex = 0;
  let positionMs = 32 * BAR_MS;
  let showsBeats = true;
  let cancelPlayback: CancelTimer | undefined;

  const getTrack = (stripIndex: number): DemoTrack | undefined =>
    stripIndex >= 0 && stripIndex < STRIP_COUNT ? tracks[firstTrackIndex + stripIndex] : undefined;
  const hasSolo = (): boolean => tracks.some((track) => track.solo);
  const sendLed = (note: number, isOn: boolean): void =>
    send(encodeNoteOn(1, note, isOn ? 127 : 0));

  function sendCell(offset: number, text: string): void {
    const data = [offset, ...encodeAscii(text.padEnd(CELL_LENGTH))];
    send(encodeMackieSysex(MACKIE_MODEL_ID, SYSEX_COMMANDS.displayText, data));
  }

  function sendStrip(stripIndex: number): void {
    const track = getTrack(stripIndex);
    if (!track) return;
    const { name, pan } = track;
    const ringValue = (pan === 0 ? 0x50 : 0x10) | (6 + Math.round((5 * pan) / MAX_PAN));
    sendCell(stripIndex * CELL_LENGTH, name);
    sendCell(
      stripIndex * CELL_LENGTH + DISPLAY_ROW_LENGTH,
      `${pan > 0 ? '+' : ''}${pan}`.padStart(4)
    );
    send(encodeFaderValue(stripIndex, track.faderValue));
    send(encodeControlChange(1, RING_BASE_CONTROLLER + stripIndex, ringValue));
    for (const kind of STRIP_BUTTON_KINDS) sendLed(STRIP_NOTES[kind] + stripIndex, track[kind]);
  }

  function sendDigits(): void {
    const codes = encodeAscii(ASSIGNMENT_TEXT + formatDemoPosition(positionMs, showsBeats));
    codes.forEach((code, index) => {
      const dotBit = DOTTED_CHARACTER_INDEXES.includes(index) ? 0x40 : 0;
      const controller = DIGIT_BASE_CONTROLLER + codes.length - 1 - index;
      send(encodeControlChange(1, controller, (code & 0x3f) | dotBit));
    });
  }

  function sendState(): void {
    listConsecutive(0, STRIP_COUNT).forEach(sendStrip);
    send(encodeFaderValue(MASTER_FADER_INDEX, masterValue));
    for (const note of TOGGLE_NOTES) sendLed(note, toggledNotes.has(note));
    sendLed(PAN_NOTE, true);
    sendLed(NOTES.play, cancelPlayback !== undefined);
    sendLed(NOTES.stop, cancelPlayback === undefined);
    sendLed(NOTES.beatsLed, showsBeats);
    sendLed(NOTES.smpteLed, !showsBeats);
    send(encodeNoteOn(1, NOTES.soloLed, hasSolo() ? 1 : 0));
    sendDigits();
  }

  function advancePlayback(): void {
    cancelPlayback = clock.startTimer(advancePlayback, PLAYBACK_INTERVAL_MS);
    positionMs += PLAYBACK_INTERVAL_MS;
    sendDigits();
    for (let stripIndex = 0; stripIndex < STRIP_COUNT; stripIndex++) {
      const track = getTrack(stripIndex);
      if (!track || track.mute || (hasSolo() && !track.solo)) continue;
      const level = getDemoLevel(track, firstTrackIndex + stripIndex, positionMs);
      send(encodeChannelPressure(1, (stripIndex << 4) | level));
    }
  }

  function stopPlayback(): void {
    cancelPlayback?.();
    cancelPlayback = undefined;
  }

  function movePlayhead(distanceMs: number): void {
    positionMs = Math.max(0, positionMs + distanceMs);
  }

  function handleStripPress(note: number): void {
    const track = getTrack(note % STRIP_COUNT);
    const kind = STRIP_BUTTON_KINDS[Math.floor(note / STRIP_COUNT)];
    if (!track) return;
    if (kind === 'select') tracks.forEach((other) => (other.select = other === track));
    else if (kind) track[kind] = !track[kind];
    else track.pan = 0;
  }

  function handlePress(note: number): void {
    const bankStep = BANK_STEPS[note];
    if (note < VPOT_PUSH_BASE_NOTE + STRIP_COUNT) handleStripPress(note);
    else if (bankStep)
      firstTrackIndex = clamp(firstTrackIndex + bankStep, 0, tracks.length - STRIP_COUNT);
    else if (note === NOTES.timeFormat) showsBeats = !showsBeats;
    else if (note === NOTES.rewind) movePlayhead(-BAR_MS);
    else if (note === NOTES.forward) movePlayhead(BAR_MS);
    else if (note === NOTES.stop) stopPlayback();
    else if (note === NOTES.play && !cancelPlayback) advancePlayback();
    else if (!toggledNotes.delete(note)) toggledNotes.add(note);
    sendState();
  }

  function handleRotation(controller: number, value: number): void {
    const tickCount = value & 0x40 ? -(value & 0x3f) : value;
    const stripIndex = controller - VPOT_BASE_CONTROLLER;
    const track = getTrack(stripIndex);
    if (track) {
      track.pan = clamp(track.pan + tickCount, -MAX_PAN, MAX_PAN);
      sendStrip(stripIndex);
    } else if (controller === JOG_CONTROLLER) {
      movePlayhead(tickCount * JOG_TICK_MS);
      sendDigits();
    }
  }

  function handleFader(faderIndex: number, value: number): void {
    const track = getTrack(faderIndex);
    if (track) track.faderValue = value;
    else masterValue = value;
    send(encodeFaderValue(faderIndex, value));
  }

  return {
    stop: stopPlayback,
    receive(message) {
      const [status = 0, data1 = 0, data2 = 0] = message;
      const faderIndex = status - PITCH_BEND;
      if (status === NOTE_ON && data2 > 0 && data1 <= NOTES.scrub) {
        handlePress(data1);
      } else if (status === CONTROL_CHANGE) {
        handleRotation(data1, data2);
      } else if (faderIndex >= 0 && faderIndex <= MASTER_FADER_INDEX) {
        handleFader(faderIndex, decodePitchBend(message));
      } else if (
        isMackieSysex(message) &&
        message[COMMAND_INDEX] === SYSEX_COMMANDS.connectionQuery
      ) {
        sendState();
      }
    },
  };
};
