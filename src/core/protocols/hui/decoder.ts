import { findStripButton, type LedId, UNIT_STRIP_COUNT } from '../dawSurface/buttonIds';
import type {
  DecodeResult,
  HostCommands,
  LedState,
  UnitProtocol,
} from '../dawSurface/UnitProtocol';
import { CONTROL_CHANGE, NOTE_OFF, NOTE_ON, POLY_PRESSURE, SYSEX_START } from '../midi/messages';
import {
  CLIP_LEVEL,
  PARAMETER_COUNT,
  PORT_MASK,
  PORT_ON_BIT,
  RING_BASE_CONTROLLER,
  SECOND_CONTROLLER_OFFSET,
  ZONE_CONTROLLERS,
} from './protocol';
import { findSwitchId } from './switches';
import { decodeSysex } from './sysexDecoder';

const PORT_CONTROLLER = ZONE_CONTROLLERS.toSurface + SECOND_CONTROLLER_OFFSET;
/** In the port byte of a strip's Auto LED. With PORT_ON_BIT, its red, it gives orange. */
const GREEN_BIT = 0x20;

/** Core MIDI can turn the ping into a Note Off. `90 00 7F` is the reply, which some hosts echo. */
export function isPing(message: Uint8Array): boolean {
  if (message.length !== 3 || message[1] !== 0) return false;
  return message[0] === NOTE_OFF || (message[0] === NOTE_ON && message[2] === 0);
}

function decodeLedState(id: LedId, portByte: number): LedState {
  const isOn = (portByte & PORT_ON_BIT) !== 0;
  if (portByte & GREEN_BIT && findStripButton(id)?.kind === 'auto')
    return isOn ? 'orange' : 'green';
  return isOn ? 'on' : 'off';
}

function decodeMeter(stripIndex: number, value: number, commands: HostCommands): DecodeResult {
  const sideIndex = value >> 4;
  const level = value & 0x0f;
  if (stripIndex >= UNIT_STRIP_COUNT || sideIndex > 1 || level > CLIP_LEVEL) return 'ignored';
  commands.setMeterLevel(stripIndex, level, sideIndex === 0 ? 'left' : 'right');
  return 'applied';
}

/** Returns the decoder of one port. It keeps the zone and the faders' high bytes between messages. */
export function createDecoder(): UnitProtocol['decodeMessage'] {
  const faderHighBytes: (number | undefined)[] = [];
  let zone: number | undefined;

  function decodeControlChange(
    controller: number,
    value: number,
    commands: HostCommands
  ): DecodeResult {
    const faderIndex = controller - SECOND_CONTROLLER_OFFSET;
    const highByte = faderHighBytes[faderIndex];
    const ringIndex = controller - RING_BASE_CONTROLLER;
    if (controller === ZONE_CONTROLLERS.toSurface) {
      zone = value;
      return 'ignored';
    } else if (controller < UNIT_STRIP_COUNT) {
      faderHighBytes[controller] = value;
      return 'ignored';
    } else if (controller === PORT_CONTROLLER && zone !== undefined) {
      const id = findSwitchId({ zone, port: value & PORT_MASK });
      if (!id) return 'ignored';
      commands.setLed(id, decodeLedState(id, value));
    } else if (highByte !== undefined) {
      commands.setFaderValue(faderIndex, (highByte << 7) | value);
    } else if (ringIndex >= 0 && ringIndex < UNIT_STRIP_COUNT + PARAMETER_COUNT) {
      commands.setRing(ringIndex, value);
    } else {
      return 'ignored';
    }
    return 'applied';
  }

  return (message, commands) => {
    const status = message[0];
    if (status === SYSEX_START) return decodeSysex(message, commands);
    const data1 = message[1] ?? 0;
    const data2 = message[2] ?? 0;
    if (message.length !== 3 || (data1 | data2) > 0x7f) return 'ignored';
    if (status === CONTROL_CHANGE) return decodeControlChange(data1, data2, commands);
    if (status === POLY_PRESSURE) return decodeMeter(data1, data2, commands);
    return isPing(message) ? 'ping' : 'ignored';
  };
}
