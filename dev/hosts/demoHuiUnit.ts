import { clamp } from '@/core/common/math';
import { isButtonId, type LedId, UNIT_STRIP_COUNT } from '@/core/protocols/dawSurface/buttonIds';
import type { LedState } from '@/core/protocols/dawSurface/UnitProtocol';
import { encodeFaderValue } from '@/core/protocols/hui/huiProtocol';
import {
  JOG_CONTROLLER,
  MAIN_BLOCK_LENGTH,
  PARAMETER_COUNT,
  PORT_MASK,
  PORT_ON_BIT,
  RING_BASE_CONTROLLER,
  SECOND_CONTROLLER_OFFSET,
  SMALL_TEXT_LENGTH,
  SYSEX_COMMANDS,
  SYSEX_HEADER,
  VPOT_BASE_CONTROLLER,
  ZONE_CONTROLLERS,
} from '@/core/protocols/hui/protocol';
import { findSwitchAddress, findSwitchId } from '@/core/protocols/hui/switches';
import { encodeAscii } from '@/core/protocols/mackie/encoder';
import { listConsecutive } from '@/core/protocols/mackie/protocol';
import {
  CONTROL_CHANGE,
  encodeControlChange,
  encodeNoteOn,
  encodePolyPressure,
  MAX_14_BIT,
  SYSEX_END,
} from '@/core/protocols/midi/messages';
import { formatDemoPosition } from './demoDawProject';
import { type DemoParameter, encodeRing, getPluginParameter } from './demoParameters';
import type { CreateDemoUnit } from './DemoUnit';

const PING_INTERVAL_MS = 1_000;
const SYSTEM_RESET = 0xff;
const LED_BITS: Record<LedState, number> = {
  off: 0,
  on: 0x40,
  blinking: 0x40,
  green: 0x30,
  orange: 0x60,
};
/** Of the eight time digits, from the left. */
const DOTTED_DIGIT_INDEXES = [2, 4];
const PARAMETER_PAGE_COUNT = 2;

/** Drops vowels from the end, then cuts, and keeps a final digit. */
function abbreviateName(name: string): string {
  let text = name.replace('-', '');
  while (text.length > SMALL_TEXT_LENGTH && /.[aeiou]/.test(text))
    text = text.replace(/^(.+)[aeiou]/, '$1');
  const digit = /\d$/.exec(text)?.[0] ?? '';
  return text.length > SMALL_TEXT_LENGTH
    ? text.slice(0, SMALL_TEXT_LENGTH - digit.length) + digit
    : text;
}

export const createHuiUnit: CreateDemoUnit = ({
  clock,
  send,
  session,
  firstStripIndex,
  setButton,
}) => {
  const { state } = session;
  const faderHighBytes: number[] = [];
  let zone = 0;
  let parameterPageIndex = 0;
  let cancelPing = clock.startTimer(sendPing, PING_INTERVAL_MS);

  function sendPing(): void {
    cancelPing = clock.startTimer(sendPing, PING_INTERVAL_MS);
    send(encodeNoteOn(1, 0, 0));
  }

  function sendSysex(command: number, data: readonly number[]): void {
    send(Uint8Array.of(...SYSEX_HEADER, command, ...data, SYSEX_END));
  }

  function sendText(command: number, index: number, text: string): void {
    const length = command === SYSEX_COMMANDS.smallText ? SMALL_TEXT_LENGTH : MAIN_BLOCK_LENGTH;
    sendSysex(command, [index, ...encodeAscii(text.padEnd(length).slice(0, length))]);
  }

  function sendLed([id, ledState]: [LedId, LedState]): void {
    const address = findSwitchAddress(id);
    if (!address) return;
    send(encodeControlChange(1, ZONE_CONTROLLERS.toSurface, address.zone));
    send(
      encodeControlChange(
        1,
        ZONE_CONTROLLERS.toSurface + SECOND_CONTROLLER_OFFSET,
        LED_BITS[ledState] | address.port
      )
    );
  }

  function sendMeter(unitIndex: number, level: number): void {
    // Every second track is stereo.
    const rightLevel = unitIndex % 2 === 0 ? Math.max(0, level - 1) : 0;
    send(encodePolyPressure(1, unitIndex, level));
    send(encodePolyPressure(1, unitIndex, 0x10 | rightLevel));
  }

  function sendStrip(unitIndex: number): void {
    const { name, vpot, fader } = session.getStrip(firstStripIndex + unitIndex);
    sendText(SYSEX_COMMANDS.smallText, unitIndex, abbreviateName(name));
    encodeFaderValue(unitIndex, Math.round((fader?.position ?? 0) * MAX_14_BIT)).forEach(send);
    send(encodeControlChange(1, RING_BASE_CONTROLLER + unitIndex, encodeRing(vpot)));
    session.listStripLeds(firstStripIndex + unitIndex, unitIndex).forEach(sendLed);
    if (!session.isPlaying()) sendMeter(unitIndex, 0);
  }

  function getParameter(knobIndex: number): DemoParameter | undefined {
    const track = session.getInsertTrack();
    return track && getPluginParameter(track, parameterPageIndex * PARAMETER_COUNT + knobIndex);
  }

  function sendParameters(): void {
    for (let knobIndex = 0; knobIndex < PARAMETER_COUNT; knobIndex++) {
      const parameter = getParameter(knobIndex);
      sendText(SYSEX_COMMANDS.mainText, knobIndex, parameter?.name ?? '');
      sendText(SYSEX_COMMANDS.mainText, PARAMETER_COUNT + knobIndex, parameter?.text ?? '');
      send(
        encodeControlChange(
          1,
          RING_BASE_CONTROLLER + UNIT_STRIP_COUNT + knobIndex,
          encodeRing(parameter)
        )
      );
    }
  }

  function sendPosition(): void {
    // Bars, beats and ticks, without the subdivision of a Mackie Control.
    const text = formatDemoPosition(state.positionMs, true);
    const codes = Array.from(
      text.slice(0, 5) + text.slice(7).replace(/ /g, '0'),
      (character, index) =>
        character === ' '
          ? 0x20
          : Number(character) | (DOTTED_DIGIT_INDEXES.includes(index) ? 0x10 : 0)
    );
    sendSysex(SYSEX_COMMANDS.timeDigits, codes.reverse());
  }

  function sendState(): void {
    listConsecutive(0, UNIT_STRIP_COUNT).forEach(sendStrip);
    if (firstStripIndex > 0) return;
    const assignmentText =
      state.assignmentId === 'assignPan' ? 'Pan' : `Snd${state.assignmentId.slice(-1)}`;
    sendText(SYSEX_COMMANDS.smallText, UNIT_STRIP_COUNT, assignmentText);
    session.listPanelLeds().forEach(sendLed);
    sendParameters();
    sendPosition();
  }

  function turnKnob(knobIndex: number, tickCount: number): void {
    if (knobIndex < UNIT_STRIP_COUNT)
      return session.turnVpot(firstStripIndex + knobIndex, tickCount);
    const isScrollKnob = knobIndex === UNIT_STRIP_COUNT + PARAMETER_COUNT;
    const parameter = isScrollKnob ? undefined : getParameter(knobIndex - UNIT_STRIP_COUNT);
    parameter?.setPosition(parameter.position + tickCount / 64);
    if (isScrollKnob)
      parameterPageIndex = clamp(parameterPageIndex + tickCount, 0, PARAMETER_PAGE_COUNT - 1);
    sendParameters();
  }

  function handleControlChange(controller: number, value: number): void {
    const tickCount = value & 0x40 ? value & 0x3f : -value;
    const faderIndex = controller - SECOND_CONTROLLER_OFFSET;
    const highByte = faderHighBytes[faderIndex];
    if (controller === ZONE_CONTROLLERS.toHost) zone = value;
    else if (controller === JOG_CONTROLLER) session.turnJog(tickCount);
    else if (controller < UNIT_STRIP_COUNT) faderHighBytes[controller] = value;
    else if (controller >= VPOT_BASE_CONTROLLER)
      turnKnob(controller - VPOT_BASE_CONTROLLER, tickCount);
    else if (highByte !== undefined)
      session.moveFader(firstStripIndex + faderIndex, ((highByte << 7) | value) / MAX_14_BIT);
    else if (faderIndex === ZONE_CONTROLLERS.toHost) {
      const id = findSwitchId({ zone, port: value & PORT_MASK });
      if (id && isButtonId(id)) setButton(id, (value & PORT_ON_BIT) !== 0);
    }
  }

  return {
    sendState,
    sendStrip,
    sendPosition,
    sendMeter,
    stop: () => cancelPing(),
    receive([status, data1 = 0, data2 = 0]) {
      if (status === CONTROL_CHANGE) handleControlChange(data1, data2);
      else if (status === SYSTEM_RESET) sendState();
    },
  };
};
