import type { ButtonId, LedId } from '@/core/protocols/dawSurface/buttonIds';
import type { LedState } from '@/core/protocols/dawSurface/UnitProtocol';
import { encodeAscii, encodeFaderValue, encodeMackieSysex } from '@/core/protocols/mackie/encoder';
import { findNote, MACKIE_BUTTON_IDS } from '@/core/protocols/mackie/buttonNoteNumbers';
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
  RING_BASE_CONTROLLER,
  STRIP_COUNT,
  SYSEX_COMMANDS,
  VPOT_BASE_CONTROLLER,
} from '@/core/protocols/mackie/protocol';
import {
  CONTROL_CHANGE,
  decodePitchBend,
  encodeChannelPressure,
  encodeControlChange,
  encodeNoteOn,
  MAX_14_BIT,
  NOTE_ON,
  PITCH_BEND,
} from '@/core/protocols/midi/messages';
import { formatDemoPosition } from './demoDawProject';
import { encodeRing } from './demoParameters';
import type { CreateDemoUnit } from './DemoUnit';

const ASSIGNMENT_TEXTS: Partial<Record<ButtonId, string>> = {
  assignSend: 'SE',
  assignEq: 'EQ',
  assignPlugin: 'PL',
};
const LED_VELOCITIES: Partial<Record<LedState, number>> = { off: 0, blinking: 1 };
/** The ends of the first three timecode groups, counted from the start of the assignment text. */
const DOTTED_CHARACTER_INDEXES = [4, 6, 8];

export const createMackieUnit: CreateDemoUnit = ({ send, session, firstStripIndex, setButton }) => {
  const isMain = firstStripIndex === 0;
  const { state } = session;

  function sendLed([id, ledState]: [LedId, LedState]): void {
    const note = findNote(id);
    if (note !== undefined) send(encodeNoteOn(1, note, LED_VELOCITIES[ledState] ?? 127));
  }

  function sendCell(offset: number, text: string): void {
    const data = [offset, ...encodeAscii(text.padEnd(CELL_LENGTH).slice(0, CELL_LENGTH))];
    send(encodeMackieSysex(getModelId('mackieControl', !isMain), SYSEX_COMMANDS.displayText, data));
  }

  function sendStrip(unitIndex: number): void {
    const { name, valueText, vpot, fader } = session.getStrip(firstStripIndex + unitIndex);
    sendCell(unitIndex * CELL_LENGTH, name);
    sendCell(unitIndex * CELL_LENGTH + DISPLAY_ROW_LENGTH, valueText);
    send(encodeFaderValue(unitIndex, Math.round((fader?.position ?? 0) * MAX_14_BIT)));
    send(encodeControlChange(1, RING_BASE_CONTROLLER + unitIndex, encodeRing(vpot)));
    session.listStripLeds(firstStripIndex + unitIndex, unitIndex).forEach(sendLed);
  }

  function sendPosition(): void {
    const assignmentText = ASSIGNMENT_TEXTS[state.assignmentId] ?? 'PN';
    const codes = encodeAscii(
      assignmentText + formatDemoPosition(state.positionMs, state.showsBeats)
    );
    codes.forEach((code, index) => {
      const dotBit = DOTTED_CHARACTER_INDEXES.includes(index) ? 0x40 : 0;
      const controller = DIGIT_BASE_CONTROLLER + codes.length - 1 - index;
      send(encodeControlChange(1, controller, (code & 0x3f) | dotBit));
    });
  }

  function sendState(): void {
    listConsecutive(0, STRIP_COUNT).forEach(sendStrip);
    if (!isMain) return;
    send(encodeFaderValue(MASTER_FADER_INDEX, state.masterValue));
    session.listPanelLeds().forEach(sendLed);
    sendPosition();
  }

  function handleRotation(controller: number, value: number): void {
    const tickCount = value & 0x40 ? -(value & 0x3f) : value;
    const unitIndex = controller - VPOT_BASE_CONTROLLER;
    if (controller === JOG_CONTROLLER) session.turnJog(tickCount);
    else if (unitIndex >= 0 && unitIndex < STRIP_COUNT)
      session.turnVpot(firstStripIndex + unitIndex, tickCount);
  }

  function handleFader(faderIndex: number, value: number): void {
    if (faderIndex < STRIP_COUNT)
      return session.moveFader(firstStripIndex + faderIndex, value / MAX_14_BIT);
    state.masterValue = value;
    send(encodeFaderValue(faderIndex, value));
  }

  return {
    sendState,
    sendStrip,
    sendPosition,
    sendMeter(unitIndex, level) {
      if (level > 0) send(encodeChannelPressure(1, (unitIndex << 4) | level));
    },
    stop: () => undefined,
    receive(message) {
      const [status = 0, data1 = 0, data2 = 0] = message;
      const buttonId = MACKIE_BUTTON_IDS[data1];
      const faderIndex = status - PITCH_BEND;
      if (status === NOTE_ON && buttonId) setButton(buttonId, data2 > 0);
      else if (status === CONTROL_CHANGE) handleRotation(data1, data2);
      else if (faderIndex >= 0 && faderIndex <= MASTER_FADER_INDEX)
        handleFader(faderIndex, decodePitchBend(message));
      else if (isMackieSysex(message) && message[COMMAND_INDEX] === SYSEX_COMMANDS.connectionQuery)
        sendState();
    },
  };
};
