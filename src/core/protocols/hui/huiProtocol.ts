import { encodeTicks, type TickFormat } from '../dawSurface/encodeTicks';
import type { UnitProtocol } from '../dawSurface/UnitProtocol';
import { encodeControlChange, encodeNoteOn } from '../midi/messages';
import { createDecoder, isPing } from './decoder';
import {
  FADER_TOUCH_PORT,
  JOG_CONTROLLER,
  PORT_ON_BIT,
  SECOND_CONTROLLER_OFFSET,
  VPOT_BASE_CONTROLLER,
  ZONE_CONTROLLERS,
} from './protocol';
import { findSwitchAddress, type SwitchAddress } from './switches';

const SYSTEM_RESET = 0xff;
/** The hardware resolves 9 bits. */
const FADER_VALUE_MASK = 0x3fe0;
/** Bit 6 means clockwise, the opposite of Mackie Control. */
const TICK_FORMAT: TickFormat = { maxMagnitude: 15, flaggedSign: 1 };

function encodePair(controller: number, first: number, second: number): Uint8Array[] {
  return [
    encodeControlChange(1, controller, first),
    encodeControlChange(1, controller + SECOND_CONTROLLER_OFFSET, second),
  ];
}

/** Always the complete pair, as the hardware sends it. */
function encodeSwitch({ zone, port }: SwitchAddress, isOn: boolean): Uint8Array[] {
  return encodePair(ZONE_CONTROLLERS.toHost, zone, isOn ? PORT_ON_BIT | port : port);
}

export function encodeFaderValue(faderIndex: number, value: number): Uint8Array[] {
  return encodePair(faderIndex, value >> 7, value & 0x7f);
}

export function createHuiProtocol(): UnitProtocol {
  return {
    faderValueMask: FADER_VALUE_MASK,
    encodeButton(id, isPressed) {
      const address = findSwitchAddress(id);
      return address ? encodeSwitch(address, isPressed) : [];
    },
    encodeFaderTouch: (faderIndex, isTouched) =>
      encodeSwitch({ zone: faderIndex, port: FADER_TOUCH_PORT }, isTouched),
    encodeFaderValue,
    encodeVpotRotation: (vpotIndex, tickCount) =>
      encodeTicks(VPOT_BASE_CONTROLLER + vpotIndex, tickCount, TICK_FORMAT),
    encodeJogRotation: (tickCount) => encodeTicks(JOG_CONTROLLER, tickCount, TICK_FORMAT),
    encodePowerOn: () => Uint8Array.of(SYSTEM_RESET),
    getReply: (message) => (isPing(message) ? encodeNoteOn(1, 0, 0x7f) : undefined),
    decodeMessage: createDecoder(),
  };
}
